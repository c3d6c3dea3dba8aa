import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const UNFOLDED_WINDOW = { width: 840, height: 700 };

export async function setWindow(window: { width: number; height: number; fontScale?: number }) {
  await act(() => Dimensions.set({ window: { scale: 2, fontScale: 1, ...window } }));
}
