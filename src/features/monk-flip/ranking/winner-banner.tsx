import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../../ui/art/character';
import { Decoration } from '../../../ui/art/decoration';
import { Waves } from '../../../ui/art/waves';
import { Icon } from '../../../ui/controls/icon';
import { useLayout } from '../../../ui/layout/use-layout';
import { FallingPetals } from '../../../ui/results/falling-petals';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { colors, radii, spacing, textScaleLimits } from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';

/** With more winners the banner shows only their avatars. */
const MAX_NAMED_WINNER_COUNT = 2;
const REGULAR_SIZES = { artSize: 180, avatarSize: 44, minSize: 16, maxSize: 32 };
const SHORT_SIZES = { artSize: 104, avatarSize: 28, minSize: 14, maxSize: 22 };

/** Lies on the header of a phone, and is a panel of its own on a wide screen. */
export function WinnerBanner({ winners, isDraw }: { winners: PlayerProfile[]; isDraw: boolean }) {
  const { t } = useTranslation('monkFlip');
  const { width, isShort, isWide } = useLayout();
  const sizes = isShort ? SHORT_SIZES : REGULAR_SIZES;
  const isStacked = isWide && !isShort;
  const bannerWidth = isWide ? width / 2 - 2 * spacing.xxl : width;
  const textWidth = bannerWidth - spacing.xl - (isStacked ? 0 : sizes.artSize);
  const nameSize = Math.min(...winners.map(({ name }) => fitNameSize(name, textWidth, sizes)));
  const winTitle =
    winners.length === 1
      ? t('ranking.winner')
      : t('ranking.sharedWin', { winnerCount: winners.length });
  const title = isDraw ? t('ranking.draw') : winTitle;
  const label = `${title} ${winners.map(({ name }) => name).join(', ')}`;
  useAnnouncement(label);

  return (
    <View style={[styles.banner, isWide && styles.panel, isStacked && styles.stackedPanel]}>
      {isWide && <Waves />}
      <View style={[styles.art, isStacked && styles.stackedArt, { width: sizes.artSize }]}>
        <Decoration name="full-moon" width={sizes.artSize} style={styles.moon} />
        <View style={styles.petals}>
          <FallingPetals />
        </View>
        <Character name="rabbit-cheering" height={sizes.artSize} />
      </View>
      <View
        accessible
        role="heading"
        aria-label={label}
        style={[styles.texts, { width: textWidth }]}
      >
        <View style={styles.row}>
          {winners.map((winner) => (
            <PlayerAvatar key={winner.playerIndex} {...winner} size={sizes.avatarSize} />
          ))}
        </View>
        <View style={styles.row}>
          <Icon glyph={CrownIcon} color="onInverseAccent" isFilled />
          <Text variant="button" maxScale={textScaleLimits.tight} color="onInverseAccent">
            {title}
          </Text>
        </View>
        {winners.length <= MAX_NAMED_WINNER_COUNT &&
          winners.map(({ playerIndex, name }) => (
            <Text
              key={playerIndex}
              isUserText
              variant="button"
              size={nameSize}
              maxScale={1}
              color="onInverse"
              align="center"
            >
              {name}
            </Text>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  panel: { borderRadius: radii.panel, backgroundColor: colors.inverseSurface },
  stackedPanel: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
  },
  // `FallingPetals` positions its blossoms from the top of a screen.
  petals: { position: 'absolute', top: -72, right: 0, bottom: 0, left: 0 },
  art: { alignSelf: 'flex-end', alignItems: 'center', marginBottom: -spacing.xs },
  stackedArt: { alignSelf: 'center' },
  moon: { position: 'absolute', top: 0 },
  texts: { maxWidth: '100%', gap: 2, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
