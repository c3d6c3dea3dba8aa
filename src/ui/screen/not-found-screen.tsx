import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/button';
import { EmptyState } from '../surfaces/empty-state';
import { Header } from './header';
import { Screen } from './screen';

/** For an unknown route, and for a route whose parameters are invalid. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('goHome')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}
