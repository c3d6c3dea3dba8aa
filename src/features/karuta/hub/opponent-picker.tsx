import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPPONENT_IDS } from '../../../domain/karuta/opponent';
import { TatamiEdge, TatamiFloor } from '../../../ui/art/tatami';
import { Waves } from '../../../ui/art/waves';
import { useLayout } from '../../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { Text } from '../../../ui/text/text';
import { spacing } from '../../../ui/theme';
import { OpponentTile } from './opponent-tile';

/** In landscape, the smaller size leaves the top of the practice list in view. */
const MAX_DISC_SIZES = { large: 210, regular: 150, landscapePhone: 84 };
const MAX_TILES_WIDTHS = { large: 900, regular: 720 };
const ROW_DISC_SIZE = 72;
/** The part of a disc that rises above the mat. */
const SKY_HEIGHT_RATIO = 0.85;

export function OpponentPicker() {
  const { t } = useTranslation('karuta');
  const { isLargeWindow, width, isWide, isLandscapePhone, isNarrowForText } = useLayout();
  const { margins } = useSideInsetStyles();
  const sizeClass = isLargeWindow ? 'large' : 'regular';
  const maxWidth = MAX_TILES_WIDTHS[sizeClass];
  const gap = isWide ? spacing.xl : spacing.xs;
  const columnWidth = (width - 2 * spacing.md - 2 * gap) / OPPONENT_IDS.length;
  const maxDiscSize = MAX_DISC_SIZES[isLandscapePhone ? 'landscapePhone' : sizeClass];
  const discSize = isNarrowForText ? ROW_DISC_SIZE : Math.min(maxDiscSize, columnWidth);

  return (
    <>
      <Text
        role="heading"
        variant="bodyBold"
        color="onInverseAccent"
        align="center"
        style={styles.prompt}
      >
        {t('hub.prompt')}
      </Text>
      <View>
        <View style={StyleSheet.absoluteFill}>
          <View style={{ ...margins, height: isNarrowForText ? 0 : discSize * SKY_HEIGHT_RATIO }}>
            <Waves />
          </View>
          <TatamiEdge />
          <TatamiFloor style={styles.mat} />
        </View>
        <View
          style={[styles.tiles, isNarrowForText ? styles.rows : styles.columns, { gap, maxWidth }]}
        >
          {OPPONENT_IDS.map((opponent) => (
            <OpponentTile
              key={opponent}
              opponent={opponent}
              discSize={discSize}
              isRow={isNarrowForText}
            />
          ))}
        </View>
      </View>
      <TatamiEdge />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  mat: { flex: 1 },
  tiles: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  columns: { flexDirection: 'row' },
  rows: { paddingTop: spacing.xl },
});
