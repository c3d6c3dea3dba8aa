import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isNameTooLong,
  MAX_NAME_LENGTH,
  normalizePlayerName,
} from '../../../domain/monk-flip/player-name';
import { TextField } from '../../../ui/controls/text-field';
import { PlayerAvatar } from '../player-avatar';

interface NameFieldProps extends ComponentProps<typeof TextField> {
  playerIndex: number;
  value: string;
  onChangeText: (name: string) => void;
}

/** Truncates only on blur: `maxLength`, or rewriting `value`, would end an IME's composition. */
export function NameField({ playerIndex, ...fieldProps }: NameFieldProps) {
  const { t } = useTranslation('monkFlip');
  const { value, onChangeText } = fieldProps;

  function normalizeValue() {
    const name = normalizePlayerName(value);
    if (name !== value) onChangeText(name);
  }

  return (
    <TextField
      placeholder={t('defaultName', { playerNumber: playerIndex + 1 })}
      leading={<PlayerAvatar playerIndex={playerIndex} size={30} />}
      errorMessage={
        isNameTooLong(value) ? t('setup.nameTooLong', { maxLength: MAX_NAME_LENGTH }) : null
      }
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
      onBlur={normalizeValue}
      {...fieldProps}
    />
  );
}
