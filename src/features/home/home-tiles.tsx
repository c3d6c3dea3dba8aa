import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DECORATIONS } from '../../content/images';
import { Illustration } from '../../ui/art/illustration';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { panelSurface } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { artTints, radii, spacing } from '../../ui/theme';

const ART_ASPECT_RATIO = 110 / 84;
const TILE_TINTS = {
  learn: artTints.blue,
  karuta: artTints.green,
  group: artTints.pink,
  library: artTints.gold,
};

function HomeTile({ name, href }: { name: keyof typeof TILE_TINTS; href: string }) {
  const { t } = useTranslation('home');
  const { isNarrowForText, isTablet } = useLayout();
  const title = t(`tiles.${name}.title`);
  const subtitle = t(`tiles.${name}.subtitle`);

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => router.navigate(href)}
      style={[styles.tile, isNarrowForText && styles.rowTile]}
    >
      <View style={isNarrowForText ? styles.rowArtArea : styles.artArea}>
        <View style={[styles.disc, { backgroundColor: TILE_TINTS[name] }]} />
        <Illustration source={DECORATIONS[`tile-${name}`]} style={styles.art} />
      </View>
      <View style={[styles.texts, isNarrowForText && styles.rowTexts]}>
        <Text variant="heading" size={isTablet ? 22 : 19}>
          {title}
        </Text>
        <PhraseText variant="caption" size={isTablet ? 15 : 13} color="textSecondary">
          {subtitle}
        </PhraseText>
      </View>
    </Touchable>
  );
}

/** `nextCourseId` is undefined when no numbered course has a poem left to learn. */
export const HomeTiles = memo(function HomeTiles({ nextCourseId }: { nextCourseId?: string }) {
  return (
    <View style={styles.tiles}>
      <HomeTile name="learn" href={nextCourseId ? `/learn/${nextCourseId}` : '/courses'} />
      <HomeTile name="karuta" href="/karuta" />
      <HomeTile name="group" href="/group" />
      <HomeTile name="library" href="/library" />
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
  },
  tile: {
    ...panelSurface,
    flexGrow: 1,
    width: '40%',
    overflow: 'hidden',
  },
  rowTile: { width: '100%', flexDirection: 'row-reverse' },
  artArea: { flexGrow: 1, minHeight: 66 },
  rowArtArea: { width: 88, height: 66 },
  disc: {
    position: 'absolute',
    top: '-50%',
    right: -8,
    height: '156%',
    aspectRatio: 1,
    borderRadius: radii.round,
  },
  art: { position: 'absolute', top: 1, right: 3, height: '104%', aspectRatio: ART_ASPECT_RATIO },
  texts: { paddingLeft: 14, paddingRight: spacing.xxs, paddingBottom: 9 },
  rowTexts: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
