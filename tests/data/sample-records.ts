import { loadBundledDataset } from '../../src/data/bundled-dataset';

const bundledDataset = loadBundledDataset();

/** A valid dataset of the bundled sites from `startIndex` up to, but excluding, `endIndex`. */
export function createDatasetSlice(startIndex, endIndex, editionDate) {
  const sites = bundledDataset.sites.slice(startIndex, endIndex);
  const siteIds = new Set(sites.map((site) => site.id));
  const transmitters = bundledDataset.transmitters.filter(({ siteId }) => siteIds.has(siteId));
  const meta = {
    version: `${editionDate}.20270107`,
    publishedAt: `${editionDate}T00:00:00.000Z`,
    siteCount: sites.length,
    transmitterCount: transmitters.length,
  };
  return { ...bundledDataset, meta, sites, transmitters };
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
