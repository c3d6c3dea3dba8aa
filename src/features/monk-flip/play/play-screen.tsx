import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import type { TurnActor } from '../../../domain/monk-flip/turn-machine';
import { useLanguage } from '../../../i18n/use-language';
import { TatamiEdge, TatamiFloor } from '../../../ui/art/tatami';
import { useLayout } from '../../../ui/layout/use-layout';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { Screen } from '../../../ui/screen/screen';
import { useTextScale } from '../../../ui/text/text-scale';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { spacing } from '../../../ui/theme';
import { createPlayerProfile } from '../player-profiles';
import { CardAnchorProvider } from './card-anchors';
import { CardArea } from './card-area';
import { CardTransferLayer } from './card-transfer-layer';
import { EffectPanel } from './effect-panel';
import { createFlipAnnouncement } from './flip-text';
import { HandGrid } from './hand-grid';
import { Pile } from './pile';
import { TurnHeader } from './turn-header';

/** The window height per unit of text scale that the large pile and effect panel need. */
const MIN_LARGE_LAYOUT_HEIGHT = 620;

interface PlayScreenProps {
  actor: TurnActor;
  /** The game as of the last card that has finished turning over. */
  game: MonkFlipGame;
  isDeckEnabled: boolean;
  onDeckPress: () => void;
  onPause: () => void;
}

export const PlayScreen = memo(function PlayScreen({
  actor,
  game,
  isDeckEnabled,
  onDeckPress,
  onPause,
}: PlayScreenProps) {
  const { t } = useTranslation(['monkFlip', 'poem']);
  const { height, isWide, isShort } = useLayout();
  const textScale = useTextScale();
  const { margins, padding } = useSideInsetStyles();
  const [initialPlayers] = useState(game.players);
  const profiles = useMemo(
    () => initialPlayers.map((player, playerIndex) => createPlayerProfile(player, playerIndex, t)),
    [initialPlayers, t],
  );
  useAnnouncement(createFlipAnnouncement(game, profiles, useLanguage(), t), { isQueued: true });

  const isLarge = isWide && !isShort && height / textScale >= MIN_LARGE_LAYOUT_HEIGHT;
  const isCompact = isShort && !isWide;
  const pile = useMemo(
    () => <Pile cardCount={game.pileCount} isLarge={isLarge} />,
    [isLarge, game.pileCount],
  );

  return (
    <Screen
      tone="indigo"
      contentWidth="full"
      header={<TurnHeader game={game} profiles={profiles} onPause={onPause} />}
    >
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        style={margins}
        contentContainerStyle={[styles.content, padding]}
      >
        <CardAnchorProvider>
          <TatamiFloor style={[styles.mat, isShort && styles.shortMat, isWide && styles.wideMat]}>
            <CardArea
              actor={actor}
              game={game}
              pile={isCompact ? pile : null}
              isDeckEnabled={isDeckEnabled}
              onDeckPress={onDeckPress}
            />
            <View style={isWide && styles.effectColumn}>
              <EffectPanel
                flip={game.lastFlip}
                profiles={profiles}
                pile={isCompact ? null : pile}
                isLarge={isLarge}
              />
            </View>
          </TatamiFloor>
          {!isShort && <TatamiEdge />}
          <HandGrid game={game} profiles={profiles} />
          <CardTransferLayer flip={game.lastFlip} />
        </CardAnchorProvider>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  mat: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  shortMat: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  wideMat: { flexDirection: 'row', gap: spacing.xl, paddingHorizontal: spacing.xl },
  effectColumn: { flex: 1, justifyContent: 'center' },
});
