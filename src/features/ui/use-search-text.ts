import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

interface SearchText {
  /** What the field shows. */
  searchText: string;
  /** `searchText`, trimmed and debounced. Clearing the field applies at once. */
  query: string;
  setSearchText: (text: string) => void;
}

export function useSearchText(): SearchText {
  const [searchText, setFieldText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function setSearchText(text: string): void {
    setFieldText(text);
    scheduleQuery(text.trim());
    if (text === '') scheduleQuery.flush();
  }

  return { searchText, query, setSearchText };
}
