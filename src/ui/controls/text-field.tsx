import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { PhraseText } from '../text/phrase-text';
import { useTextScale } from '../text/text-scale';
import { useAnnouncement } from '../text/use-announcement';
import { colors, radii, spacing } from '../theme';

const FONT_SIZE = 16;

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  errorMessage?: string | null;
  /** The height of a multiline input. */
  height?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  errorMessage = null,
  height,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = FONT_SIZE * useTextScale();
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={[styles.box, (isFocused || errorMessage !== null) && styles.emphasizedBox]}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.secondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { fontSize, height },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== null && (
        <PhraseText role="alert" variant="label" color="secondary">
          {errorMessage}
        </PhraseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  emphasizedBox: { borderColor: colors.secondary, boxShadow: `0 0 0 1px ${colors.secondary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 160, textAlignVertical: 'top' },
});
