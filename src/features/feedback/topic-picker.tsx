import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FEEDBACK_TOPICS, type FeedbackTopic } from '../../domain/api-schemas';
import { useLanguage } from '../../i18n/use-language';
import { Chip } from '../../ui/controls/chip';
import { SectionHeader } from '../../ui/text/section-header';
import { useTextScale } from '../../ui/text/text-scale';
import { spacing } from '../../ui/theme';

/** At a text scale of 1. */
const LONGEST_LABEL_WIDTHS = { ja: 72, en: 108 };
/** The padding, the border and the check mark of a chip, which do not scale. */
const CHIP_INSET = 40;

interface TopicPickerProps {
  topics: FeedbackTopic[];
  onChange: (topics: FeedbackTopic[]) => void;
}

export const TopicPicker = memo(function TopicPicker({ topics, onChange }: TopicPickerProps) {
  const { t } = useTranslation('feedback');
  const flexBasis = LONGEST_LABEL_WIDTHS[useLanguage()] * useTextScale() + CHIP_INSET;

  function toggleTopic(topic: FeedbackTopic) {
    const otherTopics = topics.filter((selectedTopic) => selectedTopic !== topic);
    onChange(topics.includes(topic) ? otherTopics : [...topics, topic]);
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('topicsTitle')} note={t('optional')} />
      <View style={styles.grid}>
        {FEEDBACK_TOPICS.map((topic) => (
          <View key={topic} style={[styles.cell, { flexBasis }]}>
            <Chip
              role="checkbox"
              label={t(`topics.${topic}`)}
              isSelected={topics.includes(topic)}
              trailingIcon={topics.includes(topic) ? CheckIcon : undefined}
              onPress={() => toggleTopic(topic)}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
