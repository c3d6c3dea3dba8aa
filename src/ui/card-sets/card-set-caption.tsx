import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardSet } from '../../domain/card-sets';
import { getCardSetName } from '../../i18n/card-set-name';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../text/text';

interface CardSetCaptionProps {
  cardSet: CardSet;
  details: string[];
  nameSize?: number;
}

/** The text under the icon of a preset. */
export function CardSetCaption({ cardSet, details, nameSize = 13 }: CardSetCaptionProps) {
  const { t } = useTranslation('poem');
  const isNamedByIcon = useLanguage() === 'ja' && cardSet.kind === 'syllable';
  return (
    <View>
      {!isNamedByIcon && (
        <Text variant="label" size={nameSize} align="center">
          {getCardSetName(cardSet, t)}
        </Text>
      )}
      {details.map((detail) => (
        <Text key={detail} variant="micro" color="textSecondary" align="center">
          {detail}
        </Text>
      ))}
    </View>
  );
}
