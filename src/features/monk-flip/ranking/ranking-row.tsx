import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Rank } from '../../../domain/monk-flip/ranking';
import { Tag } from '../../../ui/indicators/tag';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { Seal } from '../../../ui/results/seal';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { artTints, spacing } from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';

const RANK_MARK_SIZE = 40;
const AVATAR_SIZE = 32;
/** Before text scaling. */
const COUNT_WIDTHS = { withUnit: 72, withoutUnit: 38 };
const ROW_PADDING = spacing.sm;
const CELL_GAP = spacing.xs;
const FIXED_WIDTH = RANK_MARK_SIZE + AVATAR_SIZE + 2 * ROW_PADDING + 3 * CELL_GAP;
const MIN_NAME_SIZE = 14;
const NAME_SIZE = 16;
const RANK_SUFFIX_KEYS = ['first', 'second', 'third'] as const;

function RankMark({ rank }: { rank: number }) {
  const { t } = useTranslation('monkFlip');
  const color = rank === 1 ? 'onPrimary' : 'secondary';
  const ordinal = (
    <View style={styles.ordinal}>
      <Text variant="score" size={21} maxScale={1} color={color}>
        {rank}
      </Text>
      <Text variant="score" size={12} maxScale={1} color={color}>
        {t(`ranking.rankSuffixes.${RANK_SUFFIX_KEYS[rank - 1] ?? 'other'}`)}
      </Text>
    </View>
  );
  return rank === 1 ? <Seal size={RANK_MARK_SIZE}>{ordinal}</Seal> : ordinal;
}

interface RankingRowProps extends Rank {
  profile: PlayerProfile;
  handCount: number;
  isTall: boolean;
}

export function RankingRow({ profile, handCount, rank, isTied, isTall }: RankingRowProps) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const { isNarrowForText } = useLayout();
  const { endColumnWidth } = useContentSize();
  const textScale = useTextScale();
  const countWidth = COUNT_WIDTHS[isNarrowForText ? 'withoutUnit' : 'withUnit'] * textScale;
  const nameSize = fitNameSize(profile.name, endColumnWidth - FIXED_WIDTH - countWidth, {
    minSize: MIN_NAME_SIZE,
    maxSize: NAME_SIZE * textScale,
  });
  const label = [
    t('ranking.rank', { rank }),
    isTied && t('ranking.tie'),
    profile.name,
    t('poem:cardCount', { count: handCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, isTall && styles.tallRow, rank === 1 && styles.winnerRow]}
    >
      <RankMark rank={rank} />
      <PlayerAvatar {...profile} size={AVATAR_SIZE} />
      <View style={styles.nameCell}>
        <Text isUserText variant="bodyBold" size={nameSize} maxScale={1} style={styles.name}>
          {profile.name}
        </Text>
        {isTied && <Tag label={t('ranking.tie')} />}
      </View>
      <Quantity
        accessible={false}
        value={handCount}
        unit={isNarrowForText ? undefined : t('cardUnit', { count: handCount })}
        size={28}
        color={rank === 1 ? 'primary' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.xs,
  },
  tallRow: { minHeight: 74 },
  winnerRow: { backgroundColor: artTints.gold },
  ordinal: {
    width: RANK_MARK_SIZE,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  nameCell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
