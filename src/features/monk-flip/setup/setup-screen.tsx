import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { readUnfinishedMonkFlipGame, replaceMonkFlipGame } from '../../../db/monk-flip-games';
import { createGame, createPlayers } from '../../../domain/monk-flip/game';
import { PLAY_MODES } from '../../../domain/monk-flip/setup';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { useTransaction } from '../../../hooks/use-transaction';
import { useServices } from '../../../services/services';
import { TatamiEdge } from '../../../ui/art/tatami';
import { Button } from '../../../ui/controls/button';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Columns } from '../../../ui/layout/columns';
import { ContentColumn } from '../../../ui/layout/content-column';
import { useLayout } from '../../../ui/layout/use-layout';
import { ConfirmationSheet } from '../../../ui/screen/confirmation-sheet';
import { Header } from '../../../ui/screen/header';
import { Screen } from '../../../ui/screen/screen';
import { SectionHeader } from '../../../ui/text/section-header';
import { spacing } from '../../../ui/theme';
import { RulesButton } from '../rules-button';
import { CardKindsPanel } from './card-kinds-panel';
import { ComputerPlayersPanel } from './computer-players-panel';
import { GroupPlayersPanel } from './group-players-panel';
import { OptionalRulesPanel } from './optional-rules-panel';
import { UnfinishedGamePanel } from './unfinished-game-panel';
import { useNameFieldScroll } from './use-name-field-scroll';
import { useSetupDraft } from './use-setup-draft';

function openGame() {
  router.replace('/monk-flip/play');
}

export function MonkFlipSetupScreen() {
  const { t } = useTranslation(['monkFlip', 'common']);
  const { isWide, isLandscapePhone, isNarrowForText } = useLayout();
  const { random } = useServices();
  const runTransaction = useTransaction();
  const unfinishedGame = useDatabaseQuery(readUnfinishedMonkFlipGame);
  const [setup, updateSetup] = useSetupDraft();
  const { scrollViewRef, contentRef, inputsRef, scrollToFocusedField } = useNameFieldScroll();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const players = createPlayers(setup);
  const PlayersPanel = setup.mode === 'group' ? GroupPlayersPanel : ComputerPlayersPanel;
  const closeSheet = () => setIsConfirmingDiscard(false);

  function startGame() {
    closeSheet();
    runTransaction(
      (database) => replaceMonkFlipGame(database, createGame(players, setup, random)),
      openGame,
    );
  }

  function requestStart() {
    Keyboard.dismiss();
    if (unfinishedGame) setIsConfirmingDiscard(true);
    else startGame();
  }

  return (
    <Screen
      tone="indigo"
      contentWidth="full"
      header={
        <Header title={t('setup.title')} trailing={<RulesButton origin="setup" />}>
          <TatamiEdge />
        </Header>
      }
      footer={
        <Button
          variant={unfinishedGame ? 'secondary' : 'primary'}
          label={t('setup.start', { playerCount: players.length })}
          trailingIcon={isNarrowForText ? undefined : CaretRightIcon}
          onPress={requestStart}
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedField}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ContentColumn>
            {unfinishedGame && <UnfinishedGamePanel game={unfinishedGame} onResume={openGame} />}
            <SegmentedControl
              label={t('setup.mode')}
              options={PLAY_MODES.map((mode) => ({ value: mode, label: t(`setup.modes.${mode}`) }))}
              selectedValue={setup.mode}
              onSelect={(mode) => updateSetup({ mode })}
            />
            <Columns
              start={
                <>
                  <SectionHeader title={t('setup.players')} note={t(`setup.notes.${setup.mode}`)} />
                  <PlayersPanel setup={setup} inputsRef={inputsRef} onChange={updateSetup} />
                </>
              }
              end={
                <>
                  <SectionHeader title={t('setup.optionalRules')} />
                  <OptionalRulesPanel rules={setup} onChange={updateSetup} />
                  {isWide && !isLandscapePhone && <CardKindsPanel />}
                </>
              }
            />
          </ContentColumn>
        </View>
      </ScrollView>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('setup.discardTitle')}
          message={t('setup.discardMessage')}
          confirmLabel={t('setup.discard')}
          cancelLabel={t('common:cancel')}
          onConfirm={startGame}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
