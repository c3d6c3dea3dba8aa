import type { ReactNode } from 'react';

import type { Language } from '../../domain/language';
import type { TimeOfDay } from '../../domain/reminder';

export interface TimePickerProps {
  label: string;
  language: Language;
  time: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
  /** Draws the button of a picker that is a dialog. The iOS picker has its own button. */
  renderButton: (openDialog: () => void) => ReactNode;
}
