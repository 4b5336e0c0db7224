import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { replaceMapLink } from '@/domain/custom-site/coordinate-input';
import { MAX_QUERY_LENGTH } from '@/domain/search/search-query';

const SEARCH_DEBOUNCE_MS = 250;

interface SearchText {
  /** What the field shows: at most `MAX_QUERY_LENGTH` characters. */
  searchText: string;
  /** `searchText`, trimmed and debounced. Clearing the field applies at once. */
  query: string;
  setSearchText: (text: string) => void;
}

export function useSearchText(): SearchText {
  const [searchText, setFieldText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function setSearchText(typedText: string): void {
    // A link's point may come after `MAX_QUERY_LENGTH` characters.
    const text = replaceMapLink(typedText).slice(0, MAX_QUERY_LENGTH);
    setFieldText(text);
    scheduleQuery(text.trim());
    if (text === '') scheduleQuery.flush();
  }

  return { searchText, query, setSearchText };
}
