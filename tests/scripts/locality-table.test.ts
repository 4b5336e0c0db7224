import { createLocalityTable } from '../../scripts/dataset/locality-table';

const HEADER = 'name,state,postcode,latitude,longitude,population';
const BALLAN_ROW = 'Ballan,VIC,3342,-37.599,144.2256,3392';

function readLines(lines) {
  return createLocalityTable({
    name: 'localities.csv',
    rows: lines.map((line) => line.split(',')),
  });
}

function createTable(...rows) {
  return readLines([HEADER, ...rows]);
}

test('rows are ordered by descending population', () => {
  const table = createTable(BALLAN_ROW, 'Ballarat,VIC,3350,-37.5662,143.8496,116201');
  expect(table.name).toEqual(['Ballarat', 'Ballan']);
});

test('coordinates are rounded to 4 decimal places', () => {
  expect(createTable('Ballan,VIC,3342,-37.59904,144.22556,3392')).toMatchObject({
    latitude: [-37.599],
    longitude: [144.2256],
  });
});

test('a landmark needs no postcode or population', () => {
  expect(createTable('Uluru,NT,,-25.3443,131.0328,')).toMatchObject({
    postcode: [null],
    population: [0],
  });
});

test.each(['0852', '852'])('the postcode %s is stored as "0852"', (postcode) => {
  expect(createTable(`Mataranka,NT,${postcode},-14.92,133.07,890`).postcode).toEqual(['0852']);
});

test.each([
  ['a title and a blank row', ['Localities', HEADER, ',,,,,', BALLAN_ROW]],
  ['upper-case headers', [HEADER.toUpperCase(), BALLAN_ROW]],
  ['the state "Vic."', [HEADER, BALLAN_ROW.replace('VIC', 'Vic.')]],
])('a file with %s gives the same table', (_description, lines) => {
  expect(readLines(lines)).toEqual(createTable(BALLAN_ROW));
});

test('an invalid cell is reported with its row and column', () => {
  expect(() => createTable(BALLAN_ROW, 'Echuca,VIC,3564,,144.75,15056')).toThrow(
    'row 3, column "latitude"',
  );
});

test('a file without data rows is rejected', () => {
  expect(() => createTable()).toThrow('no data rows');
});
