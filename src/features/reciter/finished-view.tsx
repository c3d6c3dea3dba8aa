import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { useTranslation } from 'react-i18next';

import type { ReciterSession } from '../../domain/reciter/session';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { useLayout } from '../../ui/layout/use-layout';
import { ResultsBackdrop } from '../../ui/results/results-backdrop';
import { Header } from '../../ui/screen/header';
import { navigateBack } from '../../ui/screen/navigate-back';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { Quantity } from '../../ui/text/quantity';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { openReadList } from './navigation';

export function FinishedView({ session }: { session: ReciterSession }) {
  const { t } = useTranslation(['reciter', 'poem']);
  const { isShort } = useLayout();
  const cardCount = session.poemNumbers.length;
  useAnnouncement(t('finished.title'));
  return (
    <Screen
      backdrop={<ResultsBackdrop isCelebration />}
      header={<Header leading={null} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={ListNumbersIcon}
            label={t('readList.title')}
            onPress={openReadList}
          />
          <Button label={t('finished.done')} onPress={navigateBack} />
        </ButtonRow>
      }
    >
      <EmptyState pose="cheering" title={t('finished.title')} message={t('finished.message')}>
        {!isShort && (
          <Quantity
            value={cardCount}
            unit={t('poem:cardTotal', { cardCount })}
            size={48}
            color="primary"
            unitColor="textSecondary"
          />
        )}
      </EmptyState>
    </Screen>
  );
}
