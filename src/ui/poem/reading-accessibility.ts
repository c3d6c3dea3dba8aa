import type { ViewProps } from 'react-native';

/** Returns the props that make a view one accessibility element, spoken as `reading` in Japanese. */
export function getReadingAccessibilityProps(reading: string): ViewProps {
  return { accessible: true, role: 'group', 'aria-label': reading, accessibilityLanguage: 'ja-JP' };
}
