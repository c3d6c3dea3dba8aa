import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/controls/icon';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

const TERMS = ['oneTime', 'noSubscription', 'noAdvertising'] as const;

export function PurchaseTerms() {
  const { t } = useTranslation('unlock');
  return (
    <View style={styles.terms}>
      {TERMS.map((term) => (
        <View key={term} style={styles.term}>
          <Icon glyph={CheckIcon} color="success" size={15} />
          <Text variant="label" color="success">
            {t(`terms.${term}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
