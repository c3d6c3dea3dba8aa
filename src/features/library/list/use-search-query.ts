import { startTransition, useCallback, useEffect, useRef, useState } from 'react';

import { extendSearchIndex, searchPoems } from '../../../content/search';
import { isPossiblyComposing } from '../../../domain/search/query';
import { useLanguage } from '../../../i18n/use-language';

const POEMS_PER_INDEX_BATCH = 5;
const COMPOSITION_DEBOUNCE_MS = 800;

/** Builds the index in short tasks, so that it delays neither a frame nor the first keystroke. */
function scheduleIndexing(): () => void {
  let timer = setTimeout(function indexBatch() {
    if (extendSearchIndex(POEMS_PER_INDEX_BATCH) > 0) timer = setTimeout(indexBatch, 0);
  }, 0);
  return () => clearTimeout(timer);
}

/**
 * Returns the query to list results for, and the function that receives the text of the input.
 * An IME passes through text that matches nothing, as あきぬ precedes あきの on a 12-key keyboard,
 * so such text becomes the query only after a pause.
 */
export function useSearchQuery() {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => scheduleIndexing(), []);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  const updateQuery = useCallback(
    (text: string) => {
      clearTimeout(debounceTimer.current);
      if (isPossiblyComposing(text) && searchPoems(text, language).length === 0) {
        debounceTimer.current = setTimeout(() => setQuery(text), COMPOSITION_DEBOUNCE_MS);
        return;
      }
      startTransition(() => setQuery(text));
    },
    [language],
  );
  return [query, updateQuery] as const;
}
