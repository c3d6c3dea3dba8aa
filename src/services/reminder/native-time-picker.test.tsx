import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Pressable } from 'react-native';

import { NativeTimePicker } from './native-time-picker';

const MINUTE_MS = 60_000;

async function advancePickerTime(durationMs: number) {
  const control = screen.getByLabelText('Time');
  if (Platform.OS === 'ios') {
    await fireEvent(control, 'change', {
      nativeEvent: { timestamp: control.props.date + durationMs },
    });
    return;
  }
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ value, onValueChange }) => {
    const timestamp = value.getTime() + durationMs;
    onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
  });
  await fireEvent.press(control);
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
  await advancePickerTime(35 * MINUTE_MS);
  expect(onSelect.mock.calls).toEqual([['07:05']]);
});
