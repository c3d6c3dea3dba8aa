import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { createSeededRandom } from '../dev/seeded-random';
import { pickRandomItem } from '../src/domain/random';
import { advanceTime, renderApp } from './render-app';

const SEED = Number(process.env.RANDOM_USE_SEED ?? 1);
const ACTION_COUNT = 2000;
const RESTART_PROBABILITY = 0.015;
const BACK_PRESS_PROBABILITY = 0.06;
/** From a double tap to a wait for the opponent or the next verse. */
const DELAYS_MS = [0, 400, 400, 1500];
/** A larger group of sibling controls, such as a grid of poems, counts as this many. */
const MAX_GROUP_WEIGHT = 12;

const random = createSeededRandom(SEED);

function findOpenSheet(): TestInstance | undefined {
  return screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
}

function collectControls(element: TestInstance | string): TestInstance[] {
  if (typeof element === 'string' || element.props['aria-hidden']) return [];
  if (element.props.onResponderGrant) return [element];
  const controls = element.children.flatMap(collectControls);
  if (controls.length <= MAX_GROUP_WEIGHT) return controls;
  return Array.from({ length: MAX_GROUP_WEIGHT }, () => pickRandomItem(controls, random));
}

async function tapRandomControl(): Promise<string> {
  const control = pickRandomItem(collectControls(findOpenSheet() ?? screen.container), random);
  const label: string = control.props.accessibilityLabel;
  await fireEvent(control, control.props.onTouchStart ? 'touchStart' : 'press', {
    timeStamp: performance.now(),
  });
  return label;
}

async function pressBackButton(): Promise<void> {
  const sheet = findOpenSheet();
  if (sheet) await fireEvent(sheet, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

// An exception fails the test, and so does the `console.error` of an error boundary.
test('2,000 random taps, back presses and restarts raise no error', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { restartApp } = await renderApp({ seed: SEED });
  const tappedLabels = new Set<string>();

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    if (random() < RESTART_PROBABILITY) await restartApp();
    else if (random() < BACK_PRESS_PROBABILITY) await pressBackButton();
    else tappedLabels.add(await tapRandomControl());
    await advanceTime(pickRandomItem(DELAYS_MS, random));
  }

  // A run that is stuck on one screen would also raise no error.
  expect(tappedLabels.size).toBeGreaterThan(200);
}, 600_000);
