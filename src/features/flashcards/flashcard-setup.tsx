import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { useSelectedCardSet } from '../../hooks/use-card-sets';
import { CardSetRow } from '../../ui/card-sets/card-set-row';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { Screen } from '../../ui/screen/screen';
import { LockNotice, Notice } from '../../ui/surfaces/notice';
import { ListPanel } from '../../ui/surfaces/panel';
import { BestTimeRow } from './best-time-row';
import { InstructionsPanel } from './instructions-panel';
import { SetupHeader } from './setup-header';

export function FlashcardSetup({ onStart }: { onStart: (poemNumbers: readonly number[]) => void }) {
  const { t } = useTranslation('flashcards');
  const selection = useSelectedCardSet('karuta');
  const { cardSet, availablePoemNumbers } = selection;
  const hasCards = availablePoemNumbers.length > 0;
  const lockedCount = cardSet.poemNumbers.length - availablePoemNumbers.length;

  const footer = (
    <Button
      label={t('setup.start')}
      trailingIcon={CaretRightIcon}
      isDisabled={!hasCards}
      onPress={() => onStart(availablePoemNumbers)}
    />
  );
  const options = (
    <>
      <ListPanel>
        <CardSetRow activity="karuta" {...selection} />
        {hasCards && <BestTimeRow poemNumbers={availablePoemNumbers} />}
      </ListPanel>
      {cardSet.poemNumbers.length === 0 && <Notice message={t('setup.emptySet')} />}
      {lockedCount > 0 && (
        <LockNotice
          message={hasCards ? t('setup.lockedCards', { count: lockedCount }) : t('setup.lockedSet')}
        />
      )}
    </>
  );

  return (
    <Screen tone="indigo" header={<SetupHeader />} footer={footer}>
      <Columns start={options} end={<InstructionsPanel />} />
    </Screen>
  );
}
