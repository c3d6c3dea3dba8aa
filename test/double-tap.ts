import { act } from '@testing-library/react-native';

import { pressControl } from './render-app';

/** Presses twice within one `act`, so that no render can disable the button in between. */
export async function doubleTapButton(name: string): Promise<void> {
  await act(async () => {
    await pressControl(name);
    await pressControl(name);
  });
}
