import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message` each time it changes to a string. With `isQueued`,
 * VoiceOver first finishes its current speech; Android has no such option.
 */
export function useAnnouncement(message: string | null, { isQueued = false } = {}): void {
  useEffect(() => {
    if (!message) return;
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isQueued, message]);
}
