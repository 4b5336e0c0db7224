/** A parsed value, or the message that tells the user why their text was refused. */
export type InputResult<Value> = { value: Value; error?: never } | { value?: never; error: string };

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
/** Zero-width and text direction marks, which web pages put on the clipboard. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/**
 * Folds the typographic variants in numeric `text` to upper-case ASCII and "°".
 * Unicode NFKC is unsuitable: it would turn "3²" into 32.
 */
export function normaliseNumericText(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}
