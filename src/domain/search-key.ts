const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const MOUNT_ABBREVIATION = /\bmt\b/g;
/** White space, ASCII punctuation and the General Punctuation block (dashes, curly quotes). */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

function removeAccents(text: string): string {
  // On Android, Hermes implements `normalize` with a call into Java: skip it for ASCII text.
  return NON_ASCII.test(text) ? text.normalize('NFKD').replace(COMBINING_ACCENTS, '') : text;
}

/** Folds `text` for comparison: "Mt. Coot-tha" and "mount coottha" give the same key. */
export function createSearchKey(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(MOUNT_ABBREVIATION, 'mount')
    .replace(SEPARATORS, '');
}
