import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../../ui/art/character';
import { Decoration } from '../../../ui/art/decoration';
import { TATAMI_EDGE_HEIGHT } from '../../../ui/art/tatami';
import { Waves } from '../../../ui/art/waves';
import { Icon } from '../../../ui/controls/icon';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { FallingPetals } from '../../../ui/results/falling-petals';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import {
  colors,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  radii,
  spacing,
  textScaleLimits,
} from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';

/** With more winners the banner shows only their avatars. */
const MAX_NAMED_WINNER_COUNT = 2;
const SIZES = {
  short: { artSize: 104, avatarSize: 28, minSize: 14, maxSize: 22 },
  landscape: { artSize: 150, avatarSize: 36, minSize: 12, maxSize: 24 },
  regular: { artSize: 180, avatarSize: 44, minSize: 14, maxSize: 28 },
  stacked: { artSize: 260, avatarSize: 52, minSize: 16, maxSize: 40 },
  large: { artSize: 320, avatarSize: 64, minSize: 16, maxSize: 48 },
};
/** The height that the screen uses above and below the panel, without its header bar. */
const HEIGHT_AROUND_PANEL = TATAMI_EDGE_HEIGHT + spacing.sm + spacing.md + FOOTER_HEIGHT;

/** Lies on the header of a phone, and is a panel of its own on a wide screen. */
export function WinnerBanner({ winners, isDraw }: { winners: PlayerProfile[]; isDraw: boolean }) {
  const { t } = useTranslation('monkFlip');
  const { width, isShort, isWide, isLargeWindow, isLandscapePhone } = useLayout();
  const { columnWidth, height } = useContentSize();
  const isStacked = isWide && !isLandscapePhone;
  const stackedSizes = isLargeWindow ? SIZES.large : SIZES.stacked;
  const panelSizes = isStacked ? stackedSizes : SIZES.landscape;
  const headerSizes = isShort ? SIZES.short : SIZES.regular;
  const sizes = isWide ? panelSizes : headerSizes;
  const bannerWidth = isWide ? columnWidth : width;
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
    <View
      style={[
        styles.banner,
        isWide && [styles.panel, { minHeight: height - HEIGHT_AROUND_PANEL }],
        isStacked && styles.stackedPanel,
      ]}
    >
      {isWide && <Waves />}
      <View style={[styles.art, isStacked && styles.stackedArt, { width: sizes.artSize }]}>
        <Decoration name="full-moon" width={sizes.artSize} style={styles.moon} />
        <FallingPetals topOffset={HEADER_HEIGHT + spacing.lg} />
        <Character name="rabbit-cheering" height={sizes.artSize} />
      </View>
      <View
        accessible
        role="heading"
        aria-label={label}
        style={[styles.texts, isStacked && styles.stackedTexts, { width: textWidth }]}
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
    paddingTop: spacing.sm,
  },
  art: { alignSelf: 'flex-end', alignItems: 'center', marginBottom: -spacing.xs },
  stackedArt: { alignSelf: 'center' },
  moon: { position: 'absolute', top: 0 },
  texts: { maxWidth: '100%', gap: 2, paddingBottom: spacing.xs },
  stackedTexts: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
