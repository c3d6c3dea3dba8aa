import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getPoem } from '../../../content/poems';
import { readUnfinishedMonkFlipGame, replaceMonkFlipGame } from '../../../db/monk-flip-games';
import { OPTIONAL_RULES } from '../../../domain/monk-flip/example-cards';
import { createGame, createPlayers } from '../../../domain/monk-flip/game';
import { PLAY_MODES } from '../../../domain/monk-flip/setup';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { useTransaction } from '../../../hooks/use-transaction';
import { useServices } from '../../../services/services';
import { TatamiEdge } from '../../../ui/art/tatami';
import { Button } from '../../../ui/controls/button';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { ToggleRow } from '../../../ui/controls/toggle-row';
import { Columns } from '../../../ui/layout/columns';
import { useLayout } from '../../../ui/layout/use-layout';
import { PoetAvatar } from '../../../ui/poem/poet-avatar';
import { ConfirmationSheet } from '../../../ui/screen/confirmation-sheet';
import { Header } from '../../../ui/screen/header';
import { Screen } from '../../../ui/screen/screen';
import { ListPanel } from '../../../ui/surfaces/panel';
import { SectionHeader } from '../../../ui/text/section-header';
import { RulesButton } from '../rules-button';
import { ComputerPlayersPanel } from './computer-players-panel';
import { GroupPlayersPanel } from './group-players-panel';
import { UnfinishedGamePanel } from './unfinished-game-panel';
import { useSetupDraft } from './use-setup-draft';

function openGame() {
  router.replace('/monk-flip/play');
}

export function SetupScreen() {
  const { t } = useTranslation(['monkFlip', 'common']);
  const { isNarrowForText } = useLayout();
  const { random } = useServices();
  const runTransaction = useTransaction();
  const unfinishedGame = useDatabaseQuery(readUnfinishedMonkFlipGame);
  const [setup, updateSetup] = useSetupDraft();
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
            <PlayersPanel setup={setup} onChange={updateSetup} />
          </>
        }
        end={
          <>
            <SectionHeader title={t('setup.optionalRules')} />
            <ListPanel>
              {OPTIONAL_RULES.map(({ ruleName, poemNumber }) => (
                <ToggleRow
                  key={ruleName}
                  title={t(`${ruleName}.title`)}
                  subtitle={t(`${ruleName}.description`)}
                  leading={
                    <PoetAvatar poem={getPoem(poemNumber)} size={isNarrowForText ? 32 : 48} />
                  }
                  isOn={setup[ruleName]}
                  onChange={(isOn) => updateSetup({ [ruleName]: isOn })}
                />
              ))}
            </ListPanel>
          </>
        }
      />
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
