import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceMonkFlipGame } from '../../../db/monk-flip-games';
import { createGame, type MonkFlipGame } from '../../../domain/monk-flip/game';
import { rankPlayers } from '../../../domain/monk-flip/ranking';
import { useTransaction } from '../../../hooks/use-transaction';
import { useServices } from '../../../services/services';
import { TatamiEdge } from '../../../ui/art/tatami';
import { Button } from '../../../ui/controls/button';
import { ButtonRow } from '../../../ui/controls/button-row';
import { Columns } from '../../../ui/layout/columns';
import { useLayout } from '../../../ui/layout/use-layout';
import { CloseButton, Header } from '../../../ui/screen/header';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { spacing } from '../../../ui/theme';
import { createPlayerProfile } from '../player-profiles';
import { RankingRow } from './ranking-row';
import { WinnerBanner } from './winner-banner';

/** More tall rows would not fit below the banner on a phone. */
const MAX_TALL_ROW_COUNT = 4;

export function RankingScreen({ game }: { game: MonkFlipGame }) {
  const { t } = useTranslation('monkFlip');
  const { isWide, isShort, isNarrowForText } = useLayout();
  const { random } = useServices();
  const runTransaction = useTransaction();
  const ranking = rankPlayers(
    game.players.map((player, playerIndex) => ({
      profile: createPlayerProfile(player, playerIndex, t),
      handCount: player.handCount,
    })),
  );
  const winners = ranking.filter(({ rank }) => rank === 1).map(({ profile }) => profile);
  const hasTallRows = !isShort && (isWide || ranking.length <= MAX_TALL_ROW_COUNT);

  function restartGame() {
    runTransaction((database) =>
      replaceMonkFlipGame(database, createGame(game.players, game, random)),
    );
  }

  const setupButton = (
    <Button
      variant="secondary"
      label={t('ranking.changePlayers')}
      onPress={() => router.replace('/monk-flip')}
    />
  );
  const banner = <WinnerBanner winners={winners} isDraw={winners.length === ranking.length} />;
  const list = (
    <>
      <ListPanel style={styles.list}>
        {ranking.map((entry) => (
          <RankingRow key={entry.profile.playerIndex} {...entry} isTall={hasTallRows} />
        ))}
      </ListPanel>
      {game.pileCount > 0 && (
        <PhraseText variant="caption" color="textSecondary" align="center">
          {t('ranking.unownedPile', { count: game.pileCount })}
        </PhraseText>
      )}
      {isNarrowForText && setupButton}
    </>
  );

  return (
    <Screen
      tone="indigo"
      header={
        <Header title={t('ranking.title')} leading={<CloseButton />}>
          {!isWide && banner}
          <TatamiEdge />
        </Header>
      }
      footer={
        <ButtonRow>
          {!isNarrowForText && setupButton}
          <Button
            label={t('ranking.playAgain')}
            icon={isNarrowForText ? undefined : ArrowCounterClockwiseIcon}
            onPress={restartGame}
          />
        </ButtonRow>
      }
    >
      {isWide ? (
        <Columns start={banner} end={<View style={styles.listColumn}>{list}</View>} />
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listColumn: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  list: { overflow: 'hidden', paddingHorizontal: 0 },
});
