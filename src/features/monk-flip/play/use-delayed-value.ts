import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, and the previous one until then. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);
  return delayedValue;
}
