import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhraseText } from '../text/phrase-text';
import { spacing } from '../theme';
import { Icon, type IconGlyph } from './icon';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row in a `ListPanel`. */
export function ListRow({ title, subtitle, leading, trailing }: ListRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <PhraseText variant="bodyBold">{title}</PhraseText>
        {subtitle !== undefined && (
          <PhraseText variant="caption" color="textSecondary">
            {subtitle}
          </PhraseText>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface LinkRowProps extends ListRowProps {
  onPress: () => void;
  /** What a screen reader says, when that is more than `title`. */
  label?: string;
  linkIcon?: IconGlyph;
}

/** A row that opens something. */
export function LinkRow({
  onPress,
  label,
  linkIcon = CaretRightIcon,
  trailing,
  ...rowProps
}: LinkRowProps) {
  return (
    <Touchable
      label={label ?? rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onPress()}
    >
      <ListRow
        {...rowProps}
        trailing={
          <>
            {trailing}
            <Icon glyph={linkIcon} color="textSecondary" size={18} />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
