import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { CloseButton, Header } from '../../ui/screen/header';
import { navigateBack } from '../../ui/screen/navigate-back';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';
import { useAnnouncement } from '../../ui/text/use-announcement';

export function SentScreen() {
  const { t } = useTranslation('feedback');
  useAnnouncement(t('steps.sent.title'));
  return (
    <Screen
      header={<Header title={t('title')} leading={<CloseButton />} />}
      footer={<Button label={t('done')} onPress={navigateBack} />}
    >
      <EmptyState pose="cheering" title={t('steps.sent.title')} message={t('steps.sent.message')} />
    </Screen>
  );
}
