import type { TimePickerProps } from '../../src/services/reminder/time-picker';

/** A dialog in which the user always picks 07:30. */
export function FakeTimePicker({ onSelect, renderButton }: TimePickerProps) {
  return renderButton(() => onSelect('07:30'));
}
