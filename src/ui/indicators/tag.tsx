import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
import { colors, radii } from '../theme';

const TONES = {
  neutral: { background: 'surfaceMuted', text: 'text' },
  secondary: { background: 'secondaryMuted', text: 'secondary' },
  accent: { background: 'accentMuted', text: 'accentText' },
} as const;

export function Tag({ label, tone = 'secondary' }: { label: string; tone?: keyof typeof TONES }) {
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="label" size={12} color={TONES[tone].text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 2, borderRadius: radii.round },
});
