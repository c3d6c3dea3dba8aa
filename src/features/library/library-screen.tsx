import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/tab-header';

export function LibraryScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.library')} />}>{null}</Screen>;
}
