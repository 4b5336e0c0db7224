import type { TypeFilter } from '@/domain/sites/site';

import { listQuerySpellings } from './search-key';

export const MAX_QUERY_LENGTH = 100;

/** One word of a query, or the whole query read as a phrase. */
export interface SearchTerm {
  key: string;
  /** Whether the term is too common inside names to match anything but a transmitter's keyword. */
  isKeywordOnly: boolean;
}

/** One way to read a query: every term must match. */
export interface QueryReading {
  terms: SearchTerm[];
  /** Substrings of every match. Those that other queries are most likely to share come first. */
  requiredKeys: string[];
  /** Set for a spelling correction, which must match exactly and then has this rank. */
  correctionRank?: number;
}

export const TYPE_KEYWORDS: Record<TypeFilter, string[]> = {
  DTV: ['tv', 'dtv', 'television', 'digital'],
  FM: ['fm', 'radio'],
  AM: ['am', 'radio'],
  DAB: ['dab', 'digital', 'radio'],
  TEMPORARY: ['temporary'],
};

const GENERIC_KEYWORDS = new Set([...Object.values(TYPE_KEYWORDS).flat(), 'khz', 'mhz']);
const SINGLE_DIGIT = /^\d$/;
const DECIMAL_COMMA = /(\d),(?=\d)/g;

/** Joins the words that form one keyword, and separates the keywords that were typed as one word. */
const TERM_REPLACEMENTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/\b(?:rf|[uv]hf) ?(?:ch(?:annel)?)? ?(?=\d)/g, 'rf'],
  [/\bch(?:annel)? ?(?=\d|seven|nine|ten)/g, 'channel'],
  [/\bblock (?=\d)/g, 'block'],
  [/\btriple (?=[a-z]\b)/g, 'triple'],
  [/\b(fm|am)(?=\d)/g, '$1 '],
  [/([a-z]{2})(?=\d\d[\d.])/g, '$1 '],
  // The unit after a frequency may be partly typed.
  [/(\d{3}|\.\d+) ?am?\b/g, '$1 am'],
  [/(\d\d|\.\d) ?fm?\b/g, '$1 fm'],
  [/(\d\d|\.\d) ?([km])(?:hz?)?\b/g, '$1 $2hz'],
];

/** Whether `keyword` is a type or a unit, which identifies no station. */
export function isGenericKeyword(keyword: string): boolean {
  return GENERIC_KEYWORDS.has(keyword);
}

/** Starts with prefixes of the first key, which the previous keystrokes also required. */
function listRequiredKeys(keys: readonly string[]): string[] {
  const firstKey = keys[0] ?? '';
  return [...new Set([firstKey.slice(0, 2), firstKey.slice(0, 3), ...keys])];
}

export function createPhraseReading(key: string, termKeys: readonly string[] = []): QueryReading {
  return {
    terms: [{ key, isKeywordOnly: false }],
    requiredKeys: listRequiredKeys([...termKeys.filter((termKey) => key.includes(termKey)), key]),
  };
}

function createTerm(key: string): SearchTerm {
  return { key, isKeywordOnly: isGenericKeyword(key) || SINGLE_DIGIT.test(key) };
}

/** Each spelling of `query` as one phrase, which ignores its spaces, and as separate terms. */
export function parseQueryReadings(query: string): QueryReading[] {
  return listQuerySpellings(query.replace(DECIMAL_COMMA, '$1.')).flatMap((spelling) => {
    const termKeys = TERM_REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      spelling,
    ).split(' ');
    const phrase = createPhraseReading(spelling.replaceAll(' ', ''), termKeys);
    if (termKeys[0] === spelling) return [phrase];
    return [phrase, { terms: termKeys.map(createTerm), requiredKeys: listRequiredKeys(termKeys) }];
  });
}
