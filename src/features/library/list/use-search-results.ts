import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';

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
 * Returns the results to list, and the function that receives the text of the input. An IME passes
 * through text that matches nothing, as あきぬ precedes あきの on a 12-key keyboard, so the empty
 * results of such text are listed only after a pause.
 */
export function useSearchResults() {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchPoems(query, language), [query, language]);
  const [listedResults, setListedResults] = useState(results);

  const isDebounced = results.length === 0 && isPossiblyComposing(query);
  if (!isDebounced && listedResults !== results) setListedResults(results);

  useEffect(() => {
    if (!isDebounced) return;
    const timer = setTimeout(() => setListedResults(results), COMPOSITION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebounced, results]);
  useEffect(() => scheduleIndexing(), []);

  const updateQuery = useCallback((text: string) => startTransition(() => setQuery(text)), []);
  return [listedResults, updateQuery] as const;
}
