const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** White space and punctuation, including dashes and curly quotes, but not a decimal point. */
const SEPARATOR = /[\s!-\-/:-@[-`{-~\u200b-\u2027]+|(?<!\d)\.|\.(?!\d)/g;

const ABBREVIATION = /\b(?:mt|st|pt)\b/g;
const ABBREVIATION_BEFORE_END = /\b(?:mt|st|pt)\b(?!$)/g;
const UNSPACED_ABBREVIATION = /^(?:mt|st|pt)|\b(?:mt|st|pt)\b/g;
const PARTIAL_POINT = /poin?$/;

function expandAbbreviation(abbreviation: string): string {
  if (abbreviation === 'mt') return 'mount';
  return abbreviation === 'st' ? 'saint' : 'port';
}

function foldLetters(text: string): string {
  // On Android, Hermes implements `normalize` with a call into Java: skip it for ASCII text.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** "Pt" abbreviates both "Port" and "Point", so the three share one spelling. */
function unifyPoint(text: string): string {
  return text.replaceAll('point', 'port');
}

function unifySpelling(text: string, abbreviations: RegExp): string {
  return unifyPoint(text.replace(abbreviations, expandAbbreviation));
}

/** Folds `text` for comparison: "Mt. Coot-tha" and "mount coottha" give the same key. */
export function createSearchKey(text: string): string {
  return unifySpelling(foldLetters(text), ABBREVIATION).replace(SEPARATOR, '');
}

function splitWords(text: string): string[] {
  return text.split(SEPARATOR).filter(Boolean);
}

/** The key of each word of `text`. Joined, they equal `createSearchKey(text)`. */
export function createWordKeys(text: string): string[] {
  return splitWords(unifySpelling(foldLetters(text), ABBREVIATION));
}

/**
 * The word keys of each spelling of `text`. An abbreviation is also kept as written, since a query
 * without spaces ("deanst" for Dean St) does not show where it starts.
 */
export function listTextSpellings(text: string): string[][] {
  const writtenText = unifyPoint(foldLetters(text));
  const expandedText = writtenText.replace(ABBREVIATION, expandAbbreviation);
  return (expandedText === writtenText ? [writtenText] : [expandedText, writtenText]).map(
    splitWords,
  );
}

/**
 * The distinct spellings that `query` can stand for, as word keys separated by one space. There are
 * several when the last word may be partly typed ("Mount St" for Mount Stuart, "poi" for Point
 * Cook), or when no space follows an abbreviation ("mtlofty").
 */
export function listQuerySpellings(query: string): string[] {
  const text = foldLetters(query).trim();
  const spellings = [
    unifySpelling(text, ABBREVIATION),
    unifySpelling(text.replace(PARTIAL_POINT, 'point'), ABBREVIATION_BEFORE_END),
    unifySpelling(text, UNSPACED_ABBREVIATION),
  ];
  return [...new Set(spellings.map((spelling) => splitWords(spelling).join(' ')))];
}

/** The key of each spelling of `query`. A name matches if its key contains any of them. */
export function createQueryKeys(query: string): string[] {
  return listQuerySpellings(query).map((spelling) => spelling.replaceAll(' ', ''));
}
