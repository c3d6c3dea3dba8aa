export interface Stopwatch {
  start(): void;
  stop(): void;
  getElapsedMs(): number;
}

export function createStopwatch(getMonotonicMs: () => number): Stopwatch {
  let accumulatedMs = 0;
  let startedAtMs: number | null = null;

  function getElapsedMs() {
    return startedAtMs === null ? accumulatedMs : accumulatedMs + getMonotonicMs() - startedAtMs;
  }

  return {
    getElapsedMs,
    start() {
      startedAtMs ??= getMonotonicMs();
    },
    stop() {
      accumulatedMs = getElapsedMs();
      startedAtMs = null;
    },
  };
}
