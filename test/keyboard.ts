import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export async function emitKeyboardEvent(
  name: 'keyboardDidShow' | 'keyboardDidHide',
): Promise<void> {
  const endCoordinates = { screenX: 0, screenY: 308, width: 320, height: 260 };
  await act(() => DeviceEventEmitter.emit(name, { endCoordinates }));
}
