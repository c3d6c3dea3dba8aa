import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhraseText } from '../../ui/text/phrase-text';
import { Text } from '../../ui/text/text';
import { colors, radii, spacing } from '../../ui/theme';

const NUMBER_SIZE = 28;

interface RuleStepProps {
  stepNumber: number;
  title: string;
  body: string;
  children?: ReactNode;
}

export function RuleStep({ stepNumber, title, body, children }: RuleStepProps) {
  return (
    <View style={styles.step}>
      <View style={styles.row}>
        <View style={styles.number}>
          <Text variant="score" size={16} maxScale={1} color="onSecondary">
            {stepNumber}
          </Text>
        </View>
        <View style={styles.texts}>
          <PhraseText role="heading" variant="heading">
            {title}
          </PhraseText>
          <PhraseText size={15} color="textSecondary">
            {body}
          </PhraseText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: 10 },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
