import { Platform, type ViewProps } from 'react-native';

// The roles `tab` and `tablist` map to no iOS trait, so VoiceOver would read tabs as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
