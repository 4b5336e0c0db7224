import {
  describeAreaServed,
  describeLicenceArea,
  describeLicencePurpose,
  describeShortArea,
} from '@/domain/sites/regulator-codes';

test.each([
  ['HPON', 'Special-interest service (narrowcast)'],
  ['TCBL', 'Temporary community station'],
  ['s212 Retransmission', 'Local rebroadcast'],
  ['Category 3', 'National stations (ABC and SBS)'],
  ['Unlisted Purpose', 'Unlisted Purpose'],
])('describes the licence purpose "%s" as "%s"', (licencePurpose, expected) => {
  expect(describeLicencePurpose(licencePurpose)).toBe(expected);
});

test.each([
  ['Mt Cowley IBL', 'Mount Cowley (relay link)'],
  ['Sydney City (SE)', 'Sydney City (special event)'],
  ['Kingston SE/Robe', 'Kingston SE/Robe'],
  ['Melbourne SE Suburbs', 'Melbourne South East Suburbs'],
  ['SW Slopes/E Riverina', 'South West Slopes/East Riverina'],
  ['Streaky Bay (Islands CP)', 'Streaky Bay (Islands Caravan Park)'],
  ['Peak Downs Mine Sth Cent', 'Peak Downs Mine South Central'],
  ['Burra IBL, Kingston SE, Karte IBL', 'Burra (relay link), Kingston SE, Karte (relay link)'],
])('describes the area served "%s" as "%s"', (areaServed, expected) => {
  expect(describeAreaServed(areaServed)).toBe(expected);
});

test.each([
  ['ADELAIDE RA1', 'Adelaide (radio area 1)'],
  ['MT ISA TV1', 'Mount Isa (TV area 1)'],
  ['GRIFFITH AND MIA TV1', 'Griffith and MIA (TV area 1)'],
  ['UNLISTED FORM', 'UNLISTED FORM'],
])('describes the licence area "%s" as "%s"', (licenceArea, expected) => {
  expect(describeLicenceArea(licenceArea)).toBe(expected);
});

test.each([
  ['Lookout Hill', 'Ballarat (Lookout Hill)', 'Ballarat'],
  ['Mount Yarrabah', 'Cairns (Mt Yarrabah)', 'Cairns'],
  ['Mount Herbert', 'Bendigo (City)', 'Bendigo (City)'],
])('beside %s, the area "%s" is "%s"', (siteName, areaServed, expectedArea) => {
  expect(describeShortArea(siteName, areaServed)).toBe(expectedArea);
});
