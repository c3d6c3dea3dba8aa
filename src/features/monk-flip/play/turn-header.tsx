import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import { TatamiEdge } from '../../../ui/art/tatami';
import { DeferredContent } from '../../../ui/layout/deferred-content';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { Header } from '../../../ui/screen/header';
import { PauseButton } from '../../../ui/screen/pause-menu';
import { Text } from '../../../ui/text/text';
import { durationsMs, MIN_TOUCH_SIZE, spacing, textScaleLimits } from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';
import { RulesButton } from '../rules-button';
import { describeTurn } from './flip-text';

const REGULAR_SIZES = { avatarSize: 56, minSize: 36, maxSize: 60 };
const SHORT_SIZES = { avatarSize: 42, minSize: 28, maxSize: 42 };
const LANDSCAPE_SIZES = { avatarSize: 36, minSize: 24, maxSize: 34 };
const NAME_LINE_HEIGHT_RATIO = 1.2;
const MAX_CAPTION_WIDTH = 100;
/** In landscape, the name shares the header bar with two buttons and the caption. */
const BAR_ITEMS_WIDTH = 2 * (MIN_TOUCH_SIZE + spacing.sm) + MAX_CAPTION_WIDTH;
const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDelay: durationsMs.take,
  transitionDuration: durationsMs.reducedMotion,
} as const;

/** All layers overlap in one row, so the header keeps the height of the tallest between turns. */
function BannerLayer({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  return (
    <AnimatedView
      aria-hidden={!isVisible}
      style={[styles.layer, FADE_TRANSITION, { opacity: isVisible ? 1 : 0 }]}
    >
      {children}
    </AnimatedView>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text
      aria-hidden
      variant="button"
      size={22}
      maxScale={textScaleLimits.regular}
      color="onInverseAccent"
    >
      {text}
    </Text>
  );
}

interface NextPlayerProps {
  profile: PlayerProfile;
  isVisible: boolean;
}

const NextPlayer = memo(function NextPlayer({ profile, isVisible }: NextPlayerProps) {
  const { t } = useTranslation('monkFlip');
  const { isShort, isLandscapePhone } = useLayout();
  const width = useContentSize().safeWidth - (isLandscapePhone ? BAR_ITEMS_WIDTH : 0);
  const portraitSizes = isShort ? SHORT_SIZES : REGULAR_SIZES;
  const sizes = isLandscapePhone ? LANDSCAPE_SIZES : portraitSizes;
  const nameSize = fitNameSize(profile.name, width - sizes.avatarSize - 3 * spacing.sm, sizes);
  return (
    <BannerLayer isVisible={isVisible}>
      {isLandscapePhone && <Caption text={t('play.next')} />}
      <View style={{ width: sizes.avatarSize, height: sizes.avatarSize }}>
        <DeferredContent isDeferred={!isVisible}>
          <PlayerAvatar {...profile} size={sizes.avatarSize} />
        </DeferredContent>
      </View>
      <Text
        isUserText
        variant="button"
        size={nameSize}
        maxScale={1}
        color="onInverse"
        style={[styles.name, { lineHeight: nameSize * NAME_LINE_HEIGHT_RATIO }]}
      >
        {profile.name}
      </Text>
    </BannerLayer>
  );
});

interface TurnHeaderProps {
  game: MonkFlipGame;
  profiles: PlayerProfile[];
  onPause: () => void;
}

export const TurnHeader = memo(function TurnHeader({ game, profiles, onPause }: TurnHeaderProps) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const { isShort, isLandscapePhone } = useLayout();
  const isFinished = game.state === 'finished';
  const banner = (
    <View
      accessible
      role="heading"
      aria-label={describeTurn(game, profiles, t)}
      style={styles.banner}
    >
      {profiles.map((profile) => (
        <NextPlayer
          key={profile.playerIndex}
          profile={profile}
          isVisible={!isFinished && profile.playerIndex === game.currentPlayerIndex}
        />
      ))}
      <BannerLayer isVisible={isFinished}>
        {isFinished && (
          <Text variant="button" size={26} maxScale={1} color="onInverse" align="center">
            {t('play.finished')}
          </Text>
        )}
      </BannerLayer>
    </View>
  );

  return (
    <Header
      center={isLandscapePhone ? banner : <Caption text={t(isFinished ? 'title' : 'play.next')} />}
      leading={<PauseButton onPress={onPause} />}
      trailing={<RulesButton origin="game" />}
    >
      {!isLandscapePhone && (
        <View style={[styles.bannerRow, isShort && styles.shortBannerRow]}>{banner}</View>
      )}
      <TatamiEdge />
    </Header>
  );
});

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', flexDirection: 'row' },
  bannerRow: { marginTop: -spacing.xxs, marginBottom: spacing.md },
  shortBannerRow: { marginBottom: spacing.xxs },
  layer: {
    width: '100%',
    marginRight: '-100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
});
