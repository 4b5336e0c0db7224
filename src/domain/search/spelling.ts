import { distance as countEdits } from 'fastest-levenshtein';

const DIGIT = /\d/;

/** Two edits turn most short words into unrelated names, and one turns a number into another. */
function getMaxEditCount(queryKey: string): number {
  if (queryKey.length < 4 || DIGIT.test(queryKey)) return 0;
  return queryKey.length < 5 ? 1 : 2;
}

function splitIntoThirds(key: string): [string, string, string] {
  const length = Math.round(key.length / 3);
  return [key.slice(0, length), key.slice(length, 2 * length), key.slice(2 * length)];
}

/**
 * The members of `items` whose `nameKey` is within two edits of `queryKey`, fewest edits first and
 * otherwise in their order in `items`.
 */
export function findSpellingCorrections<Item extends { nameKey: string }>(
  items: readonly Item[],
  queryKey: string,
): Item[] {
  const maxEditCount = getMaxEditCount(queryKey);
  // Two edits leave at least one third of `queryKey` intact, which is quicker to test than to count.
  const [start, middle, end] = splitIntoThirds(queryKey);
  return items
    .filter(({ nameKey }) => Math.abs(nameKey.length - queryKey.length) <= maxEditCount)
    .filter(
      ({ nameKey }) => nameKey.includes(start) || nameKey.includes(middle) || nameKey.includes(end),
    )
    .map((item) => ({ item, editCount: countEdits(queryKey, item.nameKey) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((first, second) => first.editCount - second.editCount)
    .map(({ item }) => item);
}
