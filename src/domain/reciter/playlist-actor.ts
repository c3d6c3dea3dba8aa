import { fromCallback } from 'xstate';

import type { Clip } from '../clip';
import type { AudioService, Playback, PlaybackPosition, PlaybackStatus } from '../playback';

export interface PlaybackReport {
  type: 'playbackChanged';
  playback: Playback;
  status: PlaybackStatus;
  position: PlaybackPosition;
}

interface PlaylistInput {
  audio: AudioService;
  clips: readonly Clip[];
  lockScreenTitle: string;
}

/** Plays `clips` while it runs. Reports each change, and the current state after each event. */
export const playlistActor = fromCallback<{ type: 'pause' | 'synchronize' }, PlaylistInput>(
  ({ input: { audio, clips, lockScreenTitle }, receive, sendBack }) => {
    const playback = audio.play(clips, { lockScreenTitle });

    function reportState() {
      sendBack({
        type: 'playbackChanged',
        playback,
        status: playback.getStatus(),
        position: playback.getPosition(),
      } satisfies PlaybackReport);
    }

    const unsubscribe = playback.subscribe(reportState);
    receive(({ type }) => {
      if (type === 'pause') playback.pause();
      reportState();
    });
    return () => {
      unsubscribe();
      playback.stop();
    };
  },
);
