import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CARD_SET_NAME_LENGTH } from '../../domain/card-set-draft';
import type { CardSetDraft, ParsedCardSetDraft } from '../../domain/card-set-draft';
import { TextField } from '../../ui/controls/text-field';
import { Text } from '../../ui/text/text';
import { spacing, textScaleLimits } from '../../ui/theme';

const MAX_QUOTED_LENGTH = 20;

function FieldLabel({ label }: { label: string }) {
  return (
    <Text aria-hidden variant="label" maxScale={textScaleLimits.regular} color="secondary">
      {label}
    </Text>
  );
}

interface DraftFieldsProps {
  draft: CardSetDraft;
  parsedDraft: ParsedCardSetDraft;
  defaultName: string;
  /** False while the numbers are being typed, since `1-` is then not yet an error. */
  showsRangesError: boolean;
  onChangeName: (name: string) => void;
  onChangeRanges: (rangesText: string) => void;
  onBlurRanges: () => void;
}

export function DraftFields({
  draft,
  parsedDraft,
  defaultName,
  showsRangesError,
  onChangeName,
  onChangeRanges,
  onBlurRanges,
}: DraftFieldsProps) {
  const { t } = useTranslation('cardSets');
  const { isNameTooLong, invalidPart, poemNumbers } = parsedDraft;

  function getRangesError(): string | null {
    if (!invalidPart) return poemNumbers.length === 0 ? t('editor.errors.empty') : null;
    const part = [...invalidPart.text].slice(0, MAX_QUOTED_LENGTH).join('');
    return t(`editor.errors.${invalidPart.reason}`, { part });
  }

  return (
    <View style={styles.fields}>
      <TextField
        label={t('editor.name')}
        leading={<FieldLabel label={t('editor.name')} />}
        value={draft.name}
        placeholder={defaultName}
        errorMessage={
          isNameTooLong
            ? t('editor.errors.nameTooLong', { maxLength: MAX_CARD_SET_NAME_LENGTH })
            : null
        }
        returnKeyType="done"
        onChangeText={onChangeName}
      />
      <TextField
        label={t('editor.numbers')}
        leading={<FieldLabel label={t('editor.numbers')} />}
        value={draft.rangesText}
        placeholder={t('editor.numbersExample')}
        errorMessage={showsRangesError ? getRangesError() : null}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChangeRanges}
        onBlur={onBlurRanges}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
});
