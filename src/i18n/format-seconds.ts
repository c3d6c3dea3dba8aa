/** Truncates to tenths of a second, as a stopwatch does. */
export function formatSeconds(durationMs: number): string {
  return (Math.floor(durationMs / 100) / 10).toFixed(1);
}
