import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Ignores touches briefly after it mounts and after `resetKey` changes, so that the second tap
 * of a double tap cannot press a control that the first tap brought up.
 */
export function DoubleTapGuard({
  resetKey = '',
  timeoutMs = DOUBLE_TAP_TIMEOUT_MS,
  style,
  ...viewProps
}: ViewProps & { resetKey?: string; timeoutMs?: number }) {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(resetKey), timeoutMs);
    return () => clearTimeout(timer);
  }, [resetKey, timeoutMs]);

  return (
    <View
      collapsable={false}
      style={[style, enabledKey !== resetKey && styles.disabled]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
