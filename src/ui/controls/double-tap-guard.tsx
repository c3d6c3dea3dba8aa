import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Ignores touches briefly after it mounts and after `stepIndex` changes, so that the second tap
 * of a double tap cannot press a control that the first tap brought up.
 */
export function DoubleTapGuard({
  stepIndex = 0,
  timeoutMs = DOUBLE_TAP_TIMEOUT_MS,
  style,
  ...viewProps
}: ViewProps & { stepIndex?: number; timeoutMs?: number }) {
  const [enabledStepIndex, setEnabledStepIndex] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setEnabledStepIndex(stepIndex), timeoutMs);
    return () => clearTimeout(timer);
  }, [stepIndex, timeoutMs]);

  return (
    <View
      collapsable={false}
      style={[style, enabledStepIndex !== stepIndex && styles.disabled]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
