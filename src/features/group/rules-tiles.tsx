import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getPoem } from '../../content/poems';
import { GROUP_GAME_IDS, type GroupGameId } from '../../domain/group-games';
import { EXAMPLE_POEM_NUMBERS } from '../../domain/monk-flip/example-cards';
import { RuleDiagram } from '../../ui/art/rule-diagram';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { panelSurface } from '../../ui/surfaces/panel';
import { Text } from '../../ui/text/text';
import { colors, spacing } from '../../ui/theme';

const DIAGRAM_NAMES = {
  'monk-flip': 'monk-flip-table',
  scattered: 'scattered-play',
  'two-team': 'two-team-play',
} as const;
const VIEW_BOX = { width: 72, height: 52 };
/** The center of each card in `VIEW_BOX`, and its rotation. */
const CARD_PLACEMENTS = {
  scattered: [
    { x: 13, y: 15, degrees: -22 },
    { x: 36, y: 13, degrees: 14 },
    { x: 59, y: 18, degrees: 52 },
    { x: 23, y: 38, degrees: 76 },
    { x: 49, y: 39, degrees: -18 },
  ],
  'two-team': [
    { x: 17, y: 12, degrees: 0 },
    { x: 36, y: 12, degrees: 0 },
    { x: 55, y: 12, degrees: 0 },
    { x: 17, y: 40, degrees: 0 },
    { x: 36, y: 40, degrees: 0 },
    { x: 55, y: 40, degrees: 0 },
  ],
};

function GameIcon({ gameId }: { gameId: GroupGameId }) {
  if (gameId === 'monk-flip')
    return <PoetAvatar poem={getPoem(EXAMPLE_POEM_NUMBERS.monk)} size={VIEW_BOX.height} />;
  return (
    <Svg {...VIEW_BOX} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {CARD_PLACEMENTS[gameId].map(({ x, y, degrees }, cardIndex) => (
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
  const hasDiagrams = isWide && !isNarrowForText;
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
            hasDiagrams && styles.diagramTile,
          ]}
        >
          {hasDiagrams ? (
            <RuleDiagram name={DIAGRAM_NAMES[gameId]} />
          ) : (
            <View style={styles.icon}>
              <GameIcon gameId={gameId} />
            </View>
          )}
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
  rowTile: { flex: 1, paddingHorizontal: spacing.xxs },
  stackedTile: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  diagramTile: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  icon: { minWidth: VIEW_BOX.width, alignItems: 'center' },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
