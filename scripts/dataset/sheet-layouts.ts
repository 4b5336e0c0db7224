import type { Transmitter, TransmitterType } from '@/domain/sites/site';

import type { Column } from './table';

export const COLUMNS = {
  areaServed: ['Area Served'],
  bslNumber: ['BSL'],
  callSign: ['Callsign'],
  channel: ['Channel'],
  erp: ['Maximum ERP (W)', 'ERP (W)'],
  expiryDate: ['Expiry Date'],
  frequencyBlock: ['Frequency Block'],
  frequencyKhz: ['Frequency (kHz)'],
  frequencyMhz: ['Frequency (MHz)'],
  height: ['Antenna Height', 'Antenna Height (m)', 'Mast Height (m)', 'Mast/Antenna Height'],
  hoursOfOperation: ['Hours of Operation'],
  latitude: ['Latitude'],
  licenceArea: ['Licence Area', 'Licence Area Name'],
  licenceNumber: ['Licence Number'],
  longitude: ['Longitude'],
  mode: ['Mode'],
  pattern: ['Antenna Pattern', 'Pattern'],
  polarisation: ['Polarisation'],
  purpose: ['Purpose'],
  siteId: ['Site Id'],
  siteName: ['Site Name'],
  specificationNumber: ['Technical Specification Number'],
  startDate: ['Start Date'],
  state: ['State'],
  status: ['Status'],
  transmitterPower: ['Transmitter Power (W)'],
} satisfies Record<string, Column>;

export interface SheetLayout {
  sheetName: string;
  /** Null for temporary licences, where each row gives its type in the Mode column. */
  type: TransmitterType | null;
  frequencyUnit: Transmitter['frequencyUnit'];
  columns: Column[];
}

const COMMON_COLUMNS = [
  COLUMNS.areaServed,
  COLUMNS.callSign,
  COLUMNS.purpose,
  COLUMNS.polarisation,
  COLUMNS.height,
  COLUMNS.pattern,
  COLUMNS.specificationNumber,
  COLUMNS.licenceNumber,
  COLUMNS.siteId,
  COLUMNS.siteName,
  COLUMNS.latitude,
  COLUMNS.longitude,
  COLUMNS.state,
  COLUMNS.bslNumber,
  COLUMNS.licenceArea,
];
const VHF_UHF_COLUMNS = [...COMMON_COLUMNS, COLUMNS.frequencyMhz, COLUMNS.erp, COLUMNS.status];

export const SHEET_LAYOUTS: readonly SheetLayout[] = [
  {
    sheetName: 'AM',
    type: 'AM',
    frequencyUnit: 'kHz',
    columns: [
      ...COMMON_COLUMNS,
      COLUMNS.frequencyKhz,
      COLUMNS.transmitterPower,
      COLUMNS.hoursOfOperation,
      COLUMNS.status,
    ],
  },
  { sheetName: 'FM', type: 'FM', frequencyUnit: 'MHz', columns: VHF_UHF_COLUMNS },
  {
    sheetName: 'DTV',
    type: 'DTV',
    frequencyUnit: 'MHz',
    columns: [...VHF_UHF_COLUMNS, COLUMNS.channel],
  },
  {
    sheetName: 'DR',
    type: 'DAB',
    frequencyUnit: 'MHz',
    columns: [...VHF_UHF_COLUMNS, COLUMNS.frequencyBlock],
  },
  {
    sheetName: 'Temporary Licences',
    type: null,
    frequencyUnit: 'kHz',
    columns: [
      ...COMMON_COLUMNS,
      COLUMNS.frequencyKhz,
      COLUMNS.erp,
      COLUMNS.transmitterPower,
      COLUMNS.channel,
      COLUMNS.hoursOfOperation,
      COLUMNS.startDate,
      COLUMNS.expiryDate,
      COLUMNS.mode,
    ],
  },
];
