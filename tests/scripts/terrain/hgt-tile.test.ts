import { parseHgtTile } from '../../../scripts/terrain/hgt-tile';
import { createHgtTile } from '../../support/synthetic-terrain';

const VOID = -32768;
const CENTRE_INDEX = 120 * 241 + 120;

function readCentreElevationM(getElevationM, sideLength) {
  return parseHgtTile('S38E145.hgt', createHgtTile(getElevationM, sideLength)).elevationsM[
    CENTRE_INDEX
  ];
}

test.each([
  ['S38E145.hgt', -38, 145],
  ['N51W001.hgt', 51, -1],
  ['tiles/s38e145.HGT', -38, 145],
  ['S38E145.SRTMGL1.hgt', -38, 145],
])('%s has its south-west corner at %d, %d', (fileName, southLatitude, westLongitude) => {
  expect(
    parseHgtTile(
      fileName,
      createHgtTile(() => 0),
    ),
  ).toMatchObject({ southLatitude, westLongitude });
});

test.each([
  { arcSeconds: 3, sideLength: 1201, sampleCount: 25 },
  { arcSeconds: 1, sideLength: 3601, sampleCount: 225 },
])(
  'a $arcSeconds arc-second tile is averaged over $sampleCount samples',
  ({ sideLength, sampleCount }) => {
    const centre = (sideLength - 1) / 2;
    const getElevationM = (row, column) => (row === centre && column === centre + 2 ? 2250 : 0);
    expect(readCentreElevationM(getElevationM, sideLength)).toBe(2250 / sampleCount);
  },
);

test('voids are excluded from the average', () => {
  expect(readCentreElevationM((row) => (row % 2 === 0 ? VOID : 800), 1201)).toBe(800);
});

test('a void wider than the averaging window takes the surrounding elevation', () => {
  const getElevationM = (row, column) => (Math.hypot(row - 120, column - 120) < 5 ? VOID : 800);
  expect(readCentreElevationM(getElevationM)).toBe(800);
});
