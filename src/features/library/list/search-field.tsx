import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { memo, useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUERY_LENGTH } from '../../../domain/search/query';
import { Icon } from '../../../ui/controls/icon';
import { IconButton } from '../../../ui/controls/icon-button';
import { TextField } from '../../../ui/controls/text-field';

const SEARCH_ICON = <Icon glyph={MagnifyingGlassIcon} color="textSecondary" size={20} />;

export interface SearchFieldHandle {
  clearText: () => void;
}

interface SearchFieldProps {
  ref: Ref<SearchFieldHandle>;
  onChangeText: (text: string) => void;
}

/** The input is uncontrolled, because writing a value to it ends the composition of an IME. */
export const SearchField = memo(function SearchField({ ref, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation('library');
  const inputRef = useRef<ComponentRef<typeof TextField>>(null);
  const [hasText, setHasText] = useState(false);

  function changeText(text: string) {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText() {
    inputRef.current?.clear();
    changeText('');
  }

  useImperativeHandle(ref, () => ({ clearText }));

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      label={t('searchLabel')}
      placeholder={t('searchPlaceholder')}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      disableFullscreenUI
      onChangeText={changeText}
      leading={SEARCH_ICON}
      trailing={
        hasText && <IconButton label={t('clearSearch')} icon={XCircleIcon} onPress={clearText} />
      }
    />
  );
});
