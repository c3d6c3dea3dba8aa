import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/tab-header';

export function CoursesScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.courses')} />}>{null}</Screen>;
}
