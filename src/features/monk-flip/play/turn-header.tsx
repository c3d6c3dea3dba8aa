import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import { TatamiEdge } from '../../../ui/art/tatami';
import { useLayout } from '../../../ui/layout/use-layout';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { Header } from '../../../ui/screen/header';
import { PauseButton } from '../../../ui/screen/pause-menu';
import { Text } from '../../../ui/text/text';
import { durationsMs, spacing, textScaleLimits } from '../../../ui/theme';
import { fitNameSize } from '../name-size';
import { PlayerAvatar } from '../player-avatar';
import type { PlayerProfile } from '../player-profiles';
import { RulesButton } from '../rules-button';
import { describeTurn } from './flip-text';

const REGULAR_SIZES = { avatarSize: 56, minSize: 36, maxSize: 60 };
const SHORT_SIZES = { avatarSize: 42, minSize: 28, maxSize: 42 };
const NAME_LINE_HEIGHT_RATIO = 1.2;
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

const NextPlayer = memo(function NextPlayer({
  profile,
  isVisible,
}: {
  profile: PlayerProfile;
  isVisible: boolean;
}) {
  const { width, isShort } = useLayout();
  const sizes = isShort ? SHORT_SIZES : REGULAR_SIZES;
  const nameSize = fitNameSize(profile.name, width - sizes.avatarSize - 3 * spacing.sm, sizes);
  return (
    <BannerLayer isVisible={isVisible}>
      <PlayerAvatar {...profile} size={sizes.avatarSize} />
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
  const { isShort } = useLayout();
  const isFinished = game.state === 'finished';
  const caption = (
    <Text
      aria-hidden
      variant="button"
      size={22}
      maxScale={textScaleLimits.regular}
      color="onInverseAccent"
    >
      {t(isFinished ? 'title' : 'play.next')}
    </Text>
  );

  return (
    <Header
      center={caption}
      leading={<PauseButton onPress={onPause} />}
      trailing={<RulesButton origin="game" />}
    >
      <View
        accessible
        role="heading"
        aria-label={describeTurn(game, profiles, t)}
        style={[styles.banner, isShort && styles.shortBanner]}
      >
        {profiles.map((profile) => (
          <NextPlayer
            key={profile.playerIndex}
            profile={profile}
            isVisible={!isFinished && profile.playerIndex === game.currentPlayerIndex}
          />
        ))}
        <BannerLayer isVisible={isFinished}>
          <Text variant="button" size={26} maxScale={1} color="onInverse" align="center">
            {t('play.finished')}
          </Text>
        </BannerLayer>
      </View>
      <TatamiEdge />
    </Header>
  );
});

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', marginTop: -spacing.xxs, marginBottom: spacing.md },
  shortBanner: { marginBottom: spacing.xxs },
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
