import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppState, Platform, type AppStateStatus } from 'react-native';
import { addVolumeListener, getVolume, type VolumeResult } from 'react-native-volume-manager';

import { createNativeVolumeService } from './native-volume-service';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() }, Platform: {} }));
jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(),
  getVolume: jest.fn(),
}));

function createService(platform: 'ios' | 'android', volume: number) {
  Platform.OS = platform;
  jest.mocked(getVolume).mockResolvedValue({ volume });
  return createNativeVolumeService();
}

function emitVolumeEvent(event: VolumeResult) {
  jest.mocked(addVolumeListener).mock.lastCall?.[0](event);
}

async function returnToForeground(previousState: AppStateStatus) {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  listener?.(previousState);
  listener?.('active');
  await flushPromises();
}

describe.each([
  ['ios', 0, null],
  ['ios', 0.25, 0.25],
  ['android', 0, 0],
] as const)('on %s a getVolume result of %d is %s', (platform, volume, expectedVolume) => {
  test('at launch', async () => {
    const service = await createService(platform, volume);
    expect(service.getMediaVolume()).toBe(expectedVolume);
  });

  test('after the background', async () => {
    const service = await createService(platform, 1);
    jest.mocked(getVolume).mockResolvedValue({ volume });
    await returnToForeground('background');
    expect(service.getMediaVolume()).toBe(expectedVolume);
  });
});

test('an iOS event with volume 0 still applies after Control Center closes', async () => {
  const service = await createService('ios', 0);
  emitVolumeEvent({ volume: 0 });
  await returnToForeground('inactive');
  expect(service.getMediaVolume()).toBe(0);
});

test("only Android's music stream notifies the listeners", async () => {
  const service = await createService('android', 1);
  const volumes: (number | null)[] = [];
  service.subscribe(() => volumes.push(service.getMediaVolume()));
  emitVolumeEvent({ volume: 0, type: 'ring' });
  emitVolumeEvent({ volume: 0.5, type: 'music' });
  expect(volumes).toEqual([0.5]);
});
