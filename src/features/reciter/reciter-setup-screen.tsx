import { router } from 'expo-router';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readReciterSession, replaceReciterSession } from '../../db/reciter-sessions';
import { isNewReciterSessionLocked } from '../../domain/locks';
import { RECITER_OPTIONS } from '../../domain/reciter/options';
import { createReciterSession, isSessionUnfinished } from '../../domain/reciter/session';
import { useSelectedCardSet } from '../../hooks/use-card-sets';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useEntitlement } from '../../hooks/use-entitlement';
import { useSettingsSection } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useTransaction } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';
import { RuleDiagram } from '../../ui/art/rule-diagram';
import { CardSetRow } from '../../ui/card-sets/card-set-row';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { ContentColumn } from '../../ui/layout/content-column';
import { useLayout } from '../../ui/layout/use-layout';
import { ConfirmationSheet } from '../../ui/screen/confirmation-sheet';
import { Header, HeaderButton } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { Notice } from '../../ui/surfaces/notice';
import { ListPanel } from '../../ui/surfaces/panel';
import { spacing } from '../../ui/theme';
import { LimitSheet } from './limit-sheet';
import { playReading } from './navigation';
import { OptionRows } from './option-rows';
import { SetupBanner } from './setup-banner';

export function ReciterSetupScreen() {
  const { t } = useTranslation(['reciter', 'common']);
  const { isWide, isShort, isNarrowForText } = useLayout();
  const { random } = useServices();
  const { isUnlocked } = useEntitlement();
  const today = useToday();
  const runTransaction = useTransaction();
  const session = useDatabaseQuery(readReciterSession);
  const selection = useSelectedCardSet('reciter');
  const [options, updateOptions] = useSettingsSection(RECITER_OPTIONS);
  const [openSheet, setOpenSheet] = useState<'limit' | 'discard' | null>(null);

  const isLocked = isNewReciterSessionLocked(session?.startDate ?? null, today, isUnlocked);
  const canResume = session !== null && isSessionUnfinished(session);
  const isSetEmpty = selection.availablePoemNumbers.length === 0;
  const isBannerInHeader = !isWide && !isShort && !isNarrowForText;
  const hasDiagram = isWide && !isShort;
  const closeSheet = () => setOpenSheet(null);

  function startSession() {
    closeSheet();
    const newSession = createReciterSession(selection.availablePoemNumbers, options, random);
    runTransaction((database) => replaceReciterSession(database, newSession), playReading);
  }

  function requestStart() {
    if (isLocked) setOpenSheet('limit');
    else if (canResume) setOpenSheet('discard');
    else startSession();
  }

  const banner = <SetupBanner session={session} />;
  const cardSetPanel = (
    <>
      <ListPanel>
        <CardSetRow activity="reciter" {...selection} />
      </ListPanel>
      {isSetEmpty && <Notice title={t('setup.emptyTitle')} message={t('setup.emptyMessage')} />}
    </>
  );
  const limitNotice = !isUnlocked && (
    <Notice
      title={t(isLocked ? 'setup.usedTitle' : 'setup.freeTitle')}
      message={t(isLocked && !canResume ? 'limit.message' : 'setup.freeMessage')}
    />
  );

  return (
    <Screen
      tone="indigo"
      header={
        <Header
          title={t('setup.title')}
          trailing={
            <HeaderButton
              icon={QuestionIcon}
              label={t('setup.help')}
              onPress={() => router.navigate('/rules/scattered')}
            />
          }
        >
          {isBannerInHeader && <ContentColumn style={styles.headerBanner}>{banner}</ContentColumn>}
        </Header>
      }
      footer={
        <Button
          icon={SpeakerHighIcon}
          isIconFilled
          label={t(canResume ? 'setup.startOver' : 'setup.start')}
          isDisabled={isSetEmpty}
          onPress={requestStart}
        />
      }
    >
      <Columns
        start={
          <>
            {!isBannerInHeader && banner}
            {hasDiagram ? <RuleDiagram name="scattered-play" /> : cardSetPanel}
            {isWide && limitNotice}
          </>
        }
        end={
          <>
            {hasDiagram && cardSetPanel}
            <ListPanel>
              <OptionRows options={options} onChange={updateOptions} />
            </ListPanel>
            {!isWide && limitNotice}
          </>
        }
      />
      {openSheet === 'limit' && <LimitSheet canResume={canResume} onClose={closeSheet} />}
      {openSheet === 'discard' && (
        <ConfirmationSheet
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('common:cancel')}
          onConfirm={startSession}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerBanner: { paddingBottom: spacing.sm },
});
