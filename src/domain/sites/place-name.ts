/** States, compass points and other initialisms that occur in the regulator's place names. */
const INITIALISM = /^(ACT|NSW|NT|QLD|SA|TAS|VIC|WA|[NS][EW]|BHP|CBD|MIA|RAAF)$/;
const MINOR_WORD = /^(AND|OF|THE)$/;
const UPPER_CASE_WORD = /\b(?:Mc|Mac)?[A-Z][A-Z']*[A-Z]\b/g;
/** The first letter of a word, and the letter after "Mc", "O'" or "D'". */
const CAPITALISED_LETTERS = /^(?:(mc|[od]')(?=[a-z]{2}))?([a-z])/;

function convertWordToTitleCase(word: string): string {
  return word
    .toLowerCase()
    .replace(
      CAPITALISED_LETTERS,
      (_match, prefix = '', letter: string) => prefix + letter.toUpperCase(),
    )
    .replace(/^./, (letter) => letter.toUpperCase());
}

/** Converts the upper-case words of `placeName`, and leaves its mixed-case words as they are. */
export function convertToTitleCase(placeName: string): string {
  return placeName
    .replace(UPPER_CASE_WORD, (word: string, index: number) => {
      if (INITIALISM.test(word)) return word;
      return index > 0 && MINOR_WORD.test(word) ? word.toLowerCase() : convertWordToTitleCase(word);
    })
    .replace(/-Tha\b/, '-tha');
}

/** Expands "Mt" in the letter case of the word that follows it. */
export function expandMountAbbreviation(placeName: string): string {
  return placeName
    .replace(/\bM[Tt](?:\. ?| )(?=(?:Mc)?[A-Z][A-Z'])/g, 'MOUNT ')
    .replace(/\bmt(?:\. ?| )(?=[a-z])/gi, 'Mount ');
}
