import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TitleId } from '../../domain/study/titles';
import { Text } from '../text/text';
import { colors } from '../theme';

const TITLE_GLYPHS: Record<TitleId, string> = {
  memorized10: '芽',
  memorized25: '詠',
  memorized50: '歌',
  memorized75: '匠',
  memorized100: '聖',
  oneSyllable: '一',
  longDeciding: '六',
};

/** A vermilion stamp. */
export function Seal({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View style={[styles.seal, { width: size, height: size }]}>
      <View style={styles.innerFrame}>{children}</View>
    </View>
  );
}

interface TitleSealProps {
  titleId: TitleId;
  isEarned: boolean;
  size: number;
}

export function TitleSeal({ titleId, isEarned, size }: TitleSealProps) {
  const glyph = (
    <Text
      variant="score"
      size={size / 2}
      maxScale={1}
      color={isEarned ? 'onPrimary' : 'textSecondary'}
    >
      {TITLE_GLYPHS[titleId]}
    </Text>
  );
  if (isEarned) return <Seal size={size}>{glyph}</Seal>;
  return <View style={[styles.outline, { width: size, height: size }]}>{glyph}</View>;
}

const styles = StyleSheet.create({
  seal: {
    padding: 2.5,
    borderRadius: 9,
    backgroundColor: colors.primary,
    transform: [{ rotate: '-4deg' }],
  },
  innerFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.onPrimary,
  },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
