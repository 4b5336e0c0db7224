import { loadFixtureDataset } from './fixture-dataset';

const fixtureDataset = loadFixtureDataset();

/** A valid dataset of `sites`, with those of `allTransmitters` that belong to them. */
export function createEdition(editionDate, sites, allTransmitters = fixtureDataset.transmitters) {
  const siteIds = new Set(sites.map((site) => site.id));
  const transmitters = allTransmitters.filter(({ siteId }) => siteIds.has(siteId));
  const meta = {
    version: `${editionDate}.20270107`,
    publishedAt: `${editionDate}T00:00:00.000Z`,
    siteCount: sites.length,
    transmitterCount: transmitters.length,
  };
  return { ...fixtureDataset, meta, sites, transmitters };
}

/** A valid dataset of the fixture's sites from `startIndex` up to, but excluding, `endIndex`. */
export function createDatasetSlice(startIndex, endIndex, editionDate) {
  return createEdition(editionDate, fixtureDataset.sites.slice(startIndex, endIndex));
}

/** The December edition of `dataset`, in which `siteId` takes `fields`, which can include `id`. */
export function changeSite(dataset, siteId, fields) {
  return createEdition(
    '2026-12-15',
    dataset.sites.map((site) => (site.id === siteId ? { ...site, ...fields } : site)),
    dataset.transmitters.map((transmitter) =>
      transmitter.siteId === siteId ? { ...transmitter, siteId: fields.id ?? siteId } : transmitter,
    ),
  );
}

export const CURRENT_DATASET = createDatasetSlice(0, 10, '2026-10-15');
/** Lacks the first two sites of `CURRENT_DATASET`, and adds two. */
export const NEWER_DATASET = createDatasetSlice(2, 12, '2026-12-15');
export const [REMOVED_SITE, OTHER_REMOVED_SITE, RETAINED_SITE, OTHER_RETAINED_SITE] =
  CURRENT_DATASET.sites;

export const CUSTOM_SITE = {
  id: 'custom-1',
  source: 'custom',
  name: 'Hill test',
  officialName: null,
  latitude: -34.000000000000014,
  longitude: 151,
  licenceArea: null,
  state: null,
  createdAt: '2027-01-07T00:00:00.000Z',
  updatedAt: '2027-01-07T00:00:00.000Z',
};

function createCustomTransmitter(id, frequencyValue) {
  return {
    id,
    siteId: CUSTOM_SITE.id,
    type: 'FM',
    temporary: false,
    callSign: null,
    frequencyValue,
    frequencyUnit: 'MHz',
    channel: null,
    powerWatts: null,
    antennaHeightM: null,
    pattern: null,
    azimuthDeg: null,
    polarisation: 'V',
    licenceArea: null,
    status: null,
    licenceNumber: null,
    notes: 'Behind the shed',
    areaServed: null,
    licencePurpose: null,
    tvNetwork: null,
    hoursOfOperation: null,
    startDate: null,
    expiryDate: null,
  };
}

/** Sorted by neither id nor frequency. */
export const CUSTOM_TRANSMITTERS = [
  createCustomTransmitter('custom-1-b', 99.9),
  createCustomTransmitter('custom-1-c', 88.1),
  createCustomTransmitter('custom-1-a', 104.5),
];
