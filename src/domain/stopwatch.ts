export interface ClockState {
  elapsedMs: number;
  /** When `elapsedMs` was measured, or `null` while the clock is stopped. */
  runningSinceMs: number | null;
}

export interface Stopwatch {
  start(): void;
  stop(): void;
  getElapsedMs(): number;
}

export const INITIAL_CLOCK_STATE: ClockState = { elapsedMs: 0, runningSinceMs: null };

export function readClock({ elapsedMs, runningSinceMs }: ClockState, nowMs: number): number {
  return runningSinceMs === null ? elapsedMs : elapsedMs + nowMs - runningSinceMs;
}

export function startClock(clock: ClockState, nowMs: number): ClockState {
  return { elapsedMs: readClock(clock, nowMs), runningSinceMs: nowMs };
}

export function stopClock(clock: ClockState, nowMs: number): ClockState {
  return { elapsedMs: readClock(clock, nowMs), runningSinceMs: null };
}

export function createStopwatch(getMonotonicMs: () => number): Stopwatch {
  let clock = INITIAL_CLOCK_STATE;

  return {
    getElapsedMs: () => readClock(clock, getMonotonicMs()),
    start() {
      clock = startClock(clock, getMonotonicMs());
    },
    stop() {
      clock = stopClock(clock, getMonotonicMs());
    },
  };
}
