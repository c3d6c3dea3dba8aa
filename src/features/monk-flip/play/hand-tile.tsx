import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/controls/icon';
import { panelSurface } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { useTextScale } from '../../../ui/text/text-scale';
import { colors, radii, spacing } from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';
import { CardAnchor } from './card-anchors';
import { HandCards } from './hand-cards';

const MIN_NAME_SIZE = 11;
const SIZES = {
  minimal: { maxNameSize: 11, countSize: 18, cardHeight: 0 },
  compact: { maxNameSize: 14, countSize: 21, cardHeight: 8 },
  regular: { maxNameSize: 14, countSize: 30, cardHeight: 14 },
  large: { maxNameSize: 18, countSize: 36, cardHeight: 16 },
};

function ChangeBadge({ change }: { change: number }) {
  return (
    <View
      style={[
        styles.changeBadge,
        { backgroundColor: change > 0 ? colors.primary : colors.secondary },
      ]}
    >
      <Text variant="button" size={12} maxScale={1} color="onPrimary">
        {change > 0 ? `+${change}` : change}
      </Text>
    </View>
  );
}

interface HandTileProps {
  profile: PlayerProfile;
  width: number;
  handCount: number;
  handCountChange: number;
  isNext: boolean;
  isLeading: boolean;
  size: keyof typeof SIZES;
}

export const HandTile = memo(function HandTile({
  profile,
  width,
  handCount,
  handCountChange,
  isNext,
  isLeading,
  size,
}: HandTileProps) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const { maxNameSize, countSize, cardHeight } = SIZES[size];
  const nameSize = fitNameSize(profile.name, width - spacing.xs, {
    minSize: MIN_NAME_SIZE,
    maxSize: maxNameSize * useTextScale(),
  });
  const color = isNext ? 'onSecondary' : 'text';
  const label = `${profile.name}: ${t('poem:cardCount', { count: handCount })}`;

  return (
    <CardAnchor
      name={profile.playerIndex}
      accessible
      role="img"
      aria-label={isLeading ? `${label}, ${t('play.leader')}` : label}
      style={[
        styles.tile,
        (size === 'minimal' || size === 'compact') && styles.compactTile,
        isNext && styles.nextTile,
        { width },
      ]}
    >
      <View style={styles.name}>
        <Text isUserText variant="button" size={nameSize} maxScale={1} color={color} align="center">
          {profile.name}
        </Text>
      </View>
      <View style={styles.countRow}>
        <PlayerAvatar {...profile} size={countSize} />
        <Text variant="score" size={countSize} maxScale={1} color={color}>
          {handCount}
        </Text>
      </View>
      {cardHeight > 0 && (
        <HandCards cardCount={handCount} width={width - spacing.lg} height={cardHeight} />
      )}
      {isLeading && (
        <View style={styles.crown}>
          <Icon glyph={CrownIcon} color="accentStrong" size={22} isFilled />
        </View>
      )}
      {handCountChange !== 0 && <ChangeBadge change={handCountChange} />}
    </CardAnchor>
  );
});

const styles = StyleSheet.create({
  tile: {
    ...panelSurface,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  compactTile: { paddingTop: 5, paddingBottom: 3 },
  nextTile: { borderColor: colors.secondary, backgroundColor: colors.secondary },
  name: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 2 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  crown: { position: 'absolute', top: -15, left: spacing.xs },
  changeBadge: {
    position: 'absolute',
    top: -12,
    right: 2,
    paddingHorizontal: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.surface,
  },
});
