import { useState } from 'react';

import type { TimePickerProps } from '../../src/services/reminder/time-picker';
import { ButtonRow } from '../../src/ui/controls/button-row';
import { Chip } from '../../src/ui/controls/chip';
import { Sheet } from '../../src/ui/screen/sheet';

const TIMES = ['06:00', '07:30', '08:00', '12:00', '16:00', '19:00', '19:30', '21:00'];

/** Replaces the native picker, which draws nothing in a browser. */
export function PreviewTimePicker({ label, time, onSelect, renderButton }: TimePickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(selectedTime: string) {
    setIsOpen(false);
    onSelect(selectedTime);
  }

  return (
    <>
      {renderButton(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ButtonRow>
            {TIMES.map((option) => (
              <Chip
                key={option}
                label={option}
                isSelected={option === time}
                onPress={() => selectTime(option)}
              />
            ))}
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
