import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countFeedbackCharacters,
  MAX_FEEDBACK_CHARACTERS,
  type FeedbackDraft,
} from '../../domain/api-schemas';
import { TextField } from '../../ui/controls/text-field';
import { SectionHeader } from '../../ui/text/section-header';
import { spacing } from '../../ui/theme';

interface MessageFieldProps {
  draft: FeedbackDraft;
  showsBlankError: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** Has no `maxLength`, which would cut off the end of a long paste. */
export function MessageField({ draft, showsBlankError, ...inputProps }: MessageFieldProps) {
  const { t } = useTranslation('feedback');
  const characterCount = countFeedbackCharacters(draft.text);
  const maxCount = MAX_FEEDBACK_CHARACTERS;

  function getErrorMessage(): string | null {
    if (characterCount > maxCount) return t('errors.tooLong', { maxCount });
    return characterCount === 0 && showsBlankError ? t('errors.blank') : null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('details')} note={t('counter', { characterCount, maxCount })} />
      <TextField
        multiline
        label={t('details')}
        placeholder={t(`examples.${draft.kind}`)}
        value={draft.text}
        errorMessage={getErrorMessage()}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
