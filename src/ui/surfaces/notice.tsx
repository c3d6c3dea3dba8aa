import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../controls/icon';
import { Touchable } from '../controls/touchable';
import { LockBadge } from '../indicators/lock-badge';
import { PhraseText } from '../text/phrase-text';
import { useAnnouncement } from '../text/use-announcement';
import { colors, radii, spacing } from '../theme';

interface NoticeTextProps {
  title?: string;
  message?: string;
}

function NoticeText({ title, message }: NoticeTextProps) {
  return (
    <View style={styles.texts}>
      {title !== undefined && (
        <PhraseText variant="label" color="secondary">
          {title}
        </PhraseText>
      )}
      {message !== undefined && (
        <PhraseText variant="caption" size={14} color="secondary">
          {message}
        </PhraseText>
      )}
    </View>
  );
}

interface NoticeProps extends NoticeTextProps {
  icon?: IconGlyph;
  /** An alert reports the outcome of an action, and a screen reader announces it. */
  isAlert?: boolean;
}

export function Notice({
  title,
  message,
  isAlert = false,
  icon = isAlert ? WarningCircleIcon : InfoIcon,
}: NoticeProps) {
  useAnnouncement(isAlert ? [title, message].join(' ').trim() : null);
  return (
    <View accessible role={isAlert ? 'alert' : undefined} style={styles.notice}>
      <Icon glyph={icon} color="secondary" />
      <NoticeText title={title} message={message} />
    </View>
  );
}

/** Says what the purchase would open here, and links to Unlock. */
export function LockNotice({ message }: { message: string }) {
  return (
    <Touchable label={message} onPress={() => router.navigate('/unlock')} style={styles.notice}>
      <LockBadge />
      <NoticeText message={message} />
      <Icon glyph={CaretRightIcon} color="secondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.secondaryMuted,
  },
  texts: { flex: 1, gap: 2 },
});
