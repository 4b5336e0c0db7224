import { convertToTitleCase } from '../../src/domain/place-name';

const TRAILING_LOCALITY = /(?:^| )([A-Z][A-Z' -]+)$/;

export function createShortName(officialName: string, areasServed: readonly string[]): string {
  const locality = TRAILING_LOCALITY.exec(officialName)?.[1];
  return locality ? convertToTitleCase(locality) : (areasServed[0] ?? officialName);
}
