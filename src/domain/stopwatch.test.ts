import { createStopwatch } from './stopwatch';

test.each([
  ['excludes the time before the first start', ['stop', 'start'], 100],
  ['excludes the time while stopped', ['start', 'stop', 'start'], 200],
  ['keeps its time on a repeated start', ['start', 'start'], 200],
  ['keeps its time on a repeated stop', ['start', 'stop', 'stop'], 100],
] as const)('a stopwatch %s', (_rule, commands, expectedMs) => {
  let nowMs = 5000;
  const stopwatch = createStopwatch(() => nowMs);
  for (const command of commands) {
    stopwatch[command]();
    nowMs += 100;
  }
  expect(stopwatch.getElapsedMs()).toBe(expectedMs);
});
