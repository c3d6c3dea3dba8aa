import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../domain/arrays';
import { MAX_LEVEL } from '../../domain/study/progress';
import { colors, radii } from '../theme';

export function LevelDots({ level }: { level: number }) {
  const { t } = useTranslation('poem');
  return (
    <View accessible role="img" aria-label={t('level', { level })} style={styles.row}>
      {createRange(MAX_LEVEL).map((index) => (
        <View key={index} style={[styles.dot, index < level && styles.filledDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  filledDot: { borderColor: colors.success, backgroundColor: colors.success },
});
