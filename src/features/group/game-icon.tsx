import Svg, { Path } from 'react-native-svg';

import { getPoem } from '../../content/poems';
import type { GroupGameId } from '../../domain/group-games';
import { EXAMPLE_POEM_NUMBERS } from '../../domain/monk-flip/example-cards';
import { PoetAvatar } from '../../ui/poem/poet-avatar';
import { colors } from '../../ui/theme';

export const GAME_ICON_SIZE = { width: 72, height: 52 };
/** The center of each card in the icon, and its rotation. */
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

/** An offset from the center of a card. */
type Point = [x: number, y: number];

const CARD_OUTLINE: Point[] = [
  [-7, -9.5],
  [7, -9.5],
  [7, 9.5],
  [-7, 9.5],
  [-7, -9.5],
];
const CARD_TEXT_LINES: Point[][] = [
  [
    [-3, -5.5],
    [-3, 3.5],
  ],
  [
    [0, -5.5],
    [0, 5.5],
  ],
  [
    [3, -5.5],
    [3, 5.5],
  ],
];

/** Repeats `polylines` at each placement in one path, because each SVG element is a native view. */
function buildCardsPath(polylines: Point[][], gameId: keyof typeof CARD_PLACEMENTS): string {
  return CARD_PLACEMENTS[gameId]
    .flatMap(({ x, y, degrees }) => {
      const radians = (degrees * Math.PI) / 180;
      const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
      const formatPoint = ([offsetX, offsetY]: Point) =>
        `${x + offsetX * cos - offsetY * sin},${y + offsetX * sin + offsetY * cos}`;
      return polylines.map((points) => `M${points.map(formatPoint).join(' L')}`);
    })
    .join(' ');
}

export function GameIcon({ gameId }: { gameId: GroupGameId }) {
  if (gameId === 'monk-flip')
    return <PoetAvatar poem={getPoem(EXAMPLE_POEM_NUMBERS.monk)} size={GAME_ICON_SIZE.height} />;
  return (
    <Svg {...GAME_ICON_SIZE}>
      <Path
        d={buildCardsPath([CARD_OUTLINE], gameId)}
        fill={colors.cardFace}
        stroke={colors.cardBorder}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={buildCardsPath(CARD_TEXT_LINES, gameId)} stroke={colors.textSecondary} />
    </Svg>
  );
}
