import { StyleSheet } from 'react-native';

import { PhraseText } from '../text/phrase-text';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconGlyph;
  /** A `subtle` button is small and gray. */
  variant?: 'regular' | 'subtle';
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  variant = 'regular',
  isDisabled = false,
}: TextButtonProps) {
  const isSubtle = variant === 'subtle';
  const color = isSubtle || isDisabled ? 'textSecondary' : 'secondary';
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      {icon && <Icon glyph={icon} color={color} size={isSubtle ? 15 : 18} />}
      <PhraseText
        variant={isSubtle ? 'caption' : 'bodyBold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </PhraseText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
