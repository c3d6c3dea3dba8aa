import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { TatamiEdge } from '../../ui/art/tatami';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Text } from '../../ui/text/text';
import { colors, radii, spacing, textScaleLimits } from '../../ui/theme';

const DISC_SIZE = 104;

export function SetupHeader() {
  const { t } = useTranslation('flashcards');
  const { isShort } = useLayout();
  return (
    <Header title={t('title')}>
      {!isShort && (
        <View style={styles.introduction}>
          <View style={styles.disc}>
            <Character name="rabbit-reading" height={DISC_SIZE - spacing.xs} />
          </View>
          <View style={styles.texts}>
            <Text variant="title" size={22} color="onInverse" maxScale={textScaleLimits.tight}>
              {t('setup.headline')}
            </Text>
            <Text variant="caption" size={14} color="onInverse" maxScale={textScaleLimits.regular}>
              {t('setup.description')}
            </Text>
          </View>
        </View>
      )}
      <TatamiEdge />
    </Header>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onInverseAccent,
  },
  texts: { flexShrink: 1, gap: 2 },
});
