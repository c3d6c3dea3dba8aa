import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getPoem } from '../../content/poems';
import { GROUP_GAME_IDS, type GroupGameId } from '../../domain/group-games';
import { EXAMPLE_POEM_NUMBERS } from '../../domain/monk-flip/example-cards';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { panelSurface } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { colors, spacing } from '../../ui/theme';

/** The center and the rotation in degrees of each card, in a view box of 72 by 52. */
const CARD_PLACEMENTS = {
  scattered: [
    [13, 15, -22],
    [36, 13, 14],
    [59, 18, 52],
    [23, 38, 76],
    [49, 39, -18],
  ],
  'two-team': [
    [17, 12, 0],
    [36, 12, 0],
    [55, 12, 0],
    [17, 40, 0],
    [36, 40, 0],
    [55, 40, 0],
  ],
};

function GameIcon({ gameId, height }: { gameId: GroupGameId; height: number }) {
  if (gameId === 'monk-flip')
    return <PoetAvatar poem={getPoem(EXAMPLE_POEM_NUMBERS.monk)} size={height} />;
  return (
    <Svg width={(height * 72) / 52} height={height} viewBox="0 0 72 52">
      {CARD_PLACEMENTS[gameId].map(([x, y, degrees], cardIndex) => (
        <G key={cardIndex} transform={`translate(${x} ${y}) rotate(${degrees})`}>
          <Rect
            x={-7}
            y={-9.5}
            width={14}
            height={19}
            rx={1}
            fill={colors.cardFace}
            stroke={colors.cardBorder}
            strokeWidth={2}
          />
          <Path d="M-3 -5.5v9M0 -5.5v11M3 -5.5v11" stroke={colors.textSecondary} />
        </G>
      ))}
    </Svg>
  );
}

export function RulesTiles() {
  const { t } = useTranslation('rules');
  const { isWide, isNarrowForText } = useLayout();
  const align = isNarrowForText ? undefined : 'center';
  return (
    <View style={[styles.tiles, !isNarrowForText && styles.tileRow]}>
      {GROUP_GAME_IDS.map((gameId) => (
        <Touchable
          key={gameId}
          label={`${t('title')}: ${t(`games.${gameId}.title`)}`}
          onPress={() => router.navigate(`/rules/${gameId}`)}
          style={[
            styles.tile,
            isNarrowForText ? styles.stackedTile : styles.rowTile,
            isWide && styles.wideTile,
          ]}
        >
          <View style={styles.icon}>
            <GameIcon gameId={gameId} height={isWide ? 76 : 50} />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyBold" size={isWide ? 17 : 15} align={align}>
              {t(`games.${gameId}.title`)}
            </Text>
            <Text variant="micro" color="textSecondary" align={align}>
              {t(`games.${gameId}.summary`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.xs },
  tileRow: { flexDirection: 'row' },
  tile: { ...panelSurface, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  rowTile: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxs },
  stackedTile: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  wideTile: { minHeight: 220 },
  icon: { minWidth: 72, alignItems: 'center' },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
