import { createSearchKey } from './search-key';

/** One interpretation of the search text. */
export interface LocalityQuery {
  /** Empty when the text is only a postcode. */
  name: string;
  /** `null` allows every state. */
  states: string[] | null;
  postcode: string | null;
}

const STATE_NAMES = {
  ACT: 'Australian Capital Territory',
  NSW: 'New South Wales',
  NT: 'Northern Territory',
  QLD: 'Queensland',
  SA: 'South Australia',
  TAS: 'Tasmania',
  VIC: 'Victoria',
  WA: 'Western Australia',
};
/** "New South Wales Australia" */
const MAX_STATE_WORD_COUNT = 4;
const POSTCODE = /(?:^|[\s,])(\d{4})(?=$|[\s,])/;
/** The one town whose name is written as a number. No postcode is 1770. */
const SEVENTEEN_SEVENTY = /^\s*(town of )?1770\b/i;

/** The keys that name each state. An address may end in "Australia". */
const STATE_KEYS = Object.entries(STATE_NAMES).map(([state, stateName]) => ({
  state,
  keys: [state, stateName, ''].map((name) => createSearchKey(`${name} Australia`)),
}));

/** The states that `text` can start to name. */
function findStates(text: string): string[] {
  const textKey = createSearchKey(text);
  return STATE_KEYS.filter(({ keys }) => keys.some((key) => key.startsWith(textKey))).map(
    ({ state }) => state,
  );
}

/**
 * Every interpretation of `text` as "name state postcode", where each part is optional, longest
 * name first. "Mount Victoria" is a whole name, or "Mount" in Victoria.
 */
export function parseLocalityQueries(text: string): LocalityQuery[] {
  const addressText = text.replace(SEVENTEEN_SEVENTY, 'Seventeen Seventy');
  const postcode = POSTCODE.exec(addressText)?.[1] ?? null;
  const words = addressText
    .replace(POSTCODE, '')
    .split(/[\s,]+/)
    .filter((word) => createSearchKey(word) !== '');
  if (words.length === 0 && postcode === null) return [];

  const queries: LocalityQuery[] = [{ name: words.join(' '), states: null, postcode }];
  const maxStateWordCount = Math.min(words.length, MAX_STATE_WORD_COUNT);
  for (let stateWordCount = 1; stateWordCount <= maxStateWordCount; stateWordCount += 1) {
    const name = words.slice(0, -stateWordCount).join(' ');
    const states = findStates(words.slice(-stateWordCount).join(' '));
    if (states.length > 0 && (name !== '' || postcode !== null)) {
      queries.push({ name, states, postcode });
    }
  }
  return queries;
}
