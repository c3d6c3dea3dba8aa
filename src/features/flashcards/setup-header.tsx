import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../ui/art/character';
import { TatamiEdge } from '../../ui/art/tatami';
import { useLayout } from '../../ui/layout/use-layout';
import { Header } from '../../ui/screen/header';
import { Text } from '../../ui/text/text';
import { colors, radii, spacing, textScaleLimits } from '../../ui/theme';

const BANNER_SIZES = {
  large: { disc: 190, headline: 36, description: 18 },
  regular: { disc: 104, headline: 22, description: 14 },
};

export function SetupHeader() {
  const { t } = useTranslation('flashcards');
  const { isShort, isLargeWindow } = useLayout();
  const sizes = BANNER_SIZES[isLargeWindow ? 'large' : 'regular'];
  return (
    <Header title={t('title')}>
      {!isShort && (
        <View style={styles.introduction}>
          <View style={[styles.disc, { width: sizes.disc, height: sizes.disc }]}>
            <Character name="rabbit-reading" height={sizes.disc - spacing.xs} />
          </View>
          <View style={styles.texts}>
            <Text
              variant="title"
              size={sizes.headline}
              color="onInverse"
              maxScale={textScaleLimits.tight}
            >
              {t('setup.headline')}
            </Text>
            <Text
              variant="caption"
              size={sizes.description}
              color="onInverse"
              maxScale={textScaleLimits.regular}
            >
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
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onInverseAccent,
  },
  texts: { flexShrink: 1, gap: 2 },
});
