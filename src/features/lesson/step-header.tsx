import { StyleSheet, View } from 'react-native';

import { FeedbackHeaderButton } from '../../ui/screen/feedback-links';
import { CloseButton, Header } from '../../ui/screen/header';
import { Text } from '../../ui/text/text';
import { colors, radii, spacing, textScaleLimits } from '../../ui/theme';

// Constant elements are skipped when a step re-renders the header.
const CLOSE_BUTTON = <CloseButton />;
const FEEDBACK_BUTTON = <FeedbackHeaderButton poemNumber={null} />;

export type StepStatus = 'completed' | 'missed' | 'current' | 'upcoming';

interface StepHeaderProps {
  statuses: StepStatus[];
  stepIndex: number;
  /** What a screen reader says instead of the bar. */
  label: string;
}

export function StepHeader({ statuses, stepIndex, label }: StepHeaderProps) {
  return (
    <Header
      leading={CLOSE_BUTTON}
      trailing={FEEDBACK_BUTTON}
      center={
        <View accessible role="img" aria-label={label} style={styles.bar}>
          {statuses.map((status, index) => (
            <View key={index} style={[styles.segment, styles[status]]} />
          ))}
          <Text variant="label" size={15} maxScale={textScaleLimits.regular} style={styles.count}>
            {`${stepIndex + 1} / ${statuses.length}`}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  segment: { flex: 1, height: 8, borderRadius: radii.round },
  completed: { backgroundColor: colors.success },
  missed: { height: 4, backgroundColor: colors.secondary },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.border },
  count: { marginLeft: spacing.xs },
});
