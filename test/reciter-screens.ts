import { act, screen } from '@testing-library/react-native';

import type { FakeAudioService } from '../dev/fakes/fake-audio-service';
import { playUntilClip } from './reciter-actor';

export async function advanceToClip(audio: FakeAudioService, clipName: string): Promise<void> {
  await act(() => playUntilClip(audio, clipName));
}

export function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

/** Returns the poem numbers that the Read List shows, in its order. */
export function getListedPoemNumbers(): number[] {
  return screen
    .queryAllByText(/^No\. \d+$/)
    .map(({ children }) => Number(children.join('').replace('No. ', '')));
}
