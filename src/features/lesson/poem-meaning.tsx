import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPoemReference } from '../../content/references';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text/text';

export function PoemMeaning({ poemNumber }: { poemNumber: number }) {
  const { t } = useTranslation('learn');
  const { translation } = getPoemReference(poemNumber, useLanguage());
  return (
    <View>
      <Text variant="label" size={13} color="accentText">
        {t('meaning')}
      </Text>
      <Text>{translation}</Text>
    </View>
  );
}
