import { router } from 'expo-router';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../ui/screen/header';

export function RulesButton({ origin }: { origin: 'setup' | 'game' }) {
  const { t } = useTranslation('rules');
  return (
    <HeaderButton
      icon={QuestionIcon}
      label={t('title')}
      onPress={() => router.navigate(`/rules/monk-flip?origin=${origin}`)}
    />
  );
}
