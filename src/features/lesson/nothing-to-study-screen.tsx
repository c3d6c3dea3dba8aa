import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/button';
import { Header } from '../../ui/screen/header';
import { Screen } from '../../ui/screen/screen';
import { EmptyState } from '../../ui/surfaces/empty-state';

export function NothingToStudyScreen({ title }: { title: string }) {
  const { t } = useTranslation('learn');
  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('openCourses')} onPress={() => router.dismissTo('/courses')} />}
    >
      <EmptyState title={title} />
    </Screen>
  );
}
