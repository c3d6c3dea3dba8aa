import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Pressable } from 'react-native';

import { NativeTimePicker } from './native-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MINUTE_MS = 60_000;

async function openPicker() {
  const control = screen.getByLabelText('Time');
  if (Platform.OS === 'ios') return control.props;
  await fireEvent.press(control);
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('the picker starts at the given time and reports the selection as HH:mm', async () => {
  const onSelect = jest.fn();
  await render(
    <NativeTimePicker
      label="Time"
      language="en"
      time="06:30"
      onSelect={onSelect}
      renderButton={(openDialog) => <Pressable aria-label="Time" onPress={openDialog} />}
    />,
  );
  const picker = await openPicker();
  picker?.onValueChange({}, new Date(picker.value.getTime() + 35 * MINUTE_MS));
  expect(onSelect.mock.calls).toEqual([['07:05']]);
});
