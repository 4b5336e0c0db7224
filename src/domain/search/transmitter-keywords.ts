import { getCallSignPrefix } from '@/domain/reception/tv-networks';
import type { Transmitter } from '@/domain/sites/site';

import { createSearchKey, createWordKeys } from './search-key';
import { TYPE_KEYWORDS } from './search-query';

interface ServiceKeys {
  callSignKey: string;
  /** The search keys that match a transmitter exactly. Its frequency is compared as a number. */
  keywords: string[];
  joinedKeywords: string;
}

export type ServiceKeysCache = Map<string, ServiceKeys>;

/** Viewers name a network by either word: "Seven", "7", "Channel Seven" or "Channel 7". */
const NETWORK_SYNONYMS = [
  ['abc', '2'],
  ['seven', '7'],
  ['nine', '9'],
  ['ten', '10'],
];
const NETWORK_WORDS = NETWORK_SYNONYMS.flat();
/** A call sign such as 3RRR is spoken as "triple R". */
const TRIPLE_CALL_SIGN = /^\d([a-z])\1\1$/;
const MINOR_WORD = /^(.|and|of|the)$/;
const CAMEL_CASE_BOUNDARY = /([a-z])(?=[A-Z])/g;

/** Each run of consecutive words: "ABC NewsRadio" gives "abc", "abcnews", "newsradio" and so on. */
function listStationKeywords(stationName: string): string[] {
  const words = createWordKeys(stationName.replace(CAMEL_CASE_BOUNDARY, '$1 '));
  return words
    .flatMap((_firstWord, startIndex) =>
      words.slice(startIndex).map((_lastWord, index, run) => run.slice(0, index + 1).join('')),
    )
    .filter((keyword) => !MINOR_WORD.test(keyword));
}

function listNetworkKeywords(tvNetwork: string): string[] {
  return tvNetwork
    .toLowerCase()
    .split(' and ')
    .flatMap((network) => NETWORK_SYNONYMS.find((names) => names.includes(network)) ?? network)
    .flatMap((name) => [name, `channel${name}`]);
}

function listCallSignKeywords({ type }: Transmitter, callSignKey: string): string[] {
  if (type === 'DTV')
    return [callSignKey, getCallSignPrefix(callSignKey.toUpperCase()).toLowerCase()];
  const letter = TRIPLE_CALL_SIGN.exec(callSignKey)?.[1];
  return letter ? [callSignKey, letter.repeat(3), `triple${letter}`] : [callSignKey];
}

function listChannelKeywords({ type, channel }: Transmitter): string[] {
  if (channel === null) return [];
  const key = channel.toLowerCase();
  const keywords = [key, type === 'DAB' ? `block${key}` : `rf${key}`];
  // "Channel 7" means the network, whatever is on RF channel 7.
  return NETWORK_WORDS.includes(key) ? keywords : [...keywords, `channel${key}`];
}

function createServiceKeys(transmitter: Transmitter): ServiceKeys {
  const { type, temporary, callSign, stationName, tvNetwork, frequencyUnit } = transmitter;
  const callSignKey = createSearchKey(callSign ?? '');
  const keywords = TYPE_KEYWORDS[type].concat(
    temporary ? TYPE_KEYWORDS.TEMPORARY : [],
    stationName ? listStationKeywords(stationName) : [],
    tvNetwork ? listNetworkKeywords(tvNetwork) : [],
    listCallSignKeywords(transmitter, callSignKey),
    listChannelKeywords(transmitter),
    frequencyUnit.toLowerCase(),
  );
  return { callSignKey, keywords, joinedKeywords: keywords.join(' ') };
}

/** The transmitters of one service share their keys, which are created once and kept in `cache`. */
export function getServiceKeys(transmitter: Transmitter, cache: ServiceKeysCache): ServiceKeys {
  const { type, temporary, callSign, stationName, tvNetwork, channel } = transmitter;
  const serviceId = `${type} ${temporary} ${callSign} ${stationName} ${tvNetwork} ${channel}`;
  const serviceKeys = cache.get(serviceId) ?? createServiceKeys(transmitter);
  cache.set(serviceId, serviceKeys);
  return serviceKeys;
}
