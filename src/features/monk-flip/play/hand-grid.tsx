import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemAt } from '../../../domain/arrays';
import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';
import type { PlayerProfile } from '../player-profiles';
import { HandTile } from './hand-tile';

const MIN_TILE_WIDTH = 70;
const MAX_TILE_WIDTH = 220;
const TILE_GAP = spacing.xxs;
const GRID_MARGIN = spacing.xs;
/** The window height per unit of text scale that two rows of compact tiles need. */
const MIN_TWO_ROW_HEIGHT = 480;

function calculateTileLayout(gridWidth: number, playerCount: number) {
  const getTileWidth = (columnCount: number) =>
    Math.floor((gridWidth + TILE_GAP) / columnCount - TILE_GAP);
  const hasTwoRows = getTileWidth(playerCount) < MIN_TILE_WIDTH;
  const columnCount = hasTwoRows ? Math.ceil(playerCount / 2) : playerCount;
  return { hasTwoRows, tileWidth: Math.min(getTileWidth(columnCount), MAX_TILE_WIDTH) };
}

export const HandGrid = memo(function HandGrid({
  game,
  profiles,
}: {
  game: MonkFlipGame;
  profiles: PlayerProfile[];
}) {
  const { height, isShort, isWide } = useLayout();
  const textScale = useTextScale();
  const { safeWidth } = useContentSize();
  const { tileWidth, hasTwoRows } = calculateTileLayout(
    safeWidth - 2 * GRID_MARGIN,
    profiles.length,
  );
  const smallTileSize =
    hasTwoRows && height / textScale < MIN_TWO_ROW_HEIGHT ? 'minimal' : 'compact';
  const fullTileSize = isWide ? 'large' : 'regular';
  const largestHandCount = Math.max(...game.players.map(({ handCount }) => handCount));

  return (
    <View style={[styles.grid, isShort && styles.shortGrid]}>
      {game.players.map(({ handCount }, playerIndex) => (
        <HandTile
          key={playerIndex}
          profile={getItemAt(profiles, playerIndex)}
          width={tileWidth}
          size={isShort || hasTwoRows ? smallTileSize : fullTileSize}
          handCount={handCount}
          handCountChange={game.lastFlip?.handCountChanges[playerIndex] ?? 0}
          isNext={game.state === 'playing' && playerIndex === game.currentPlayerIndex}
          isLeading={handCount > 0 && handCount === largestHandCount}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: spacing.sm,
    padding: GRID_MARGIN,
    paddingTop: spacing.lg,
  },
  shortGrid: { rowGap: 10, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
