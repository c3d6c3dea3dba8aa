import './hermes-globals';
import '@shopify/flash-list/jestSetup';
import 'react-native-unistyles/mocks';

import { installAppState } from './app-state';

beforeEach(() => {
  installAppState();
  jest.spyOn(console, 'error').mockClear();
});

// React reports invalid props, missing keys and updates outside `act` through `console.error`.
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
