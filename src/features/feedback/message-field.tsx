import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countFeedbackCharacters,
  MAX_FEEDBACK_CHARACTERS,
  type FeedbackDraft,
} from '../../domain/api-schemas';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { TextField } from '../../ui/controls/text-field';
import { useLayout } from '../../ui/layout/use-layout';
import { SectionHeader } from '../../ui/text/section-header';
import { spacing } from '../../ui/theme';

const FIELD_HEIGHT = 160;
const TALL_FIELD_HEIGHT = 380;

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
  const { isWide, isShort } = useLayout();
  const isTall = !useIsKeyboardVisible() && isWide && !isShort;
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
        height={isTall ? TALL_FIELD_HEIGHT : FIELD_HEIGHT}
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
