import { addShortNames } from '../../scripts/dataset/short-name';

function createSite(officialName, overrides = {}) {
  return { officialName, licenceArea: null, latitude: -35, longitude: 138, ...overrides };
}

test.each([
  ['ABC Tower 221 Pacific Highway GORE HILL', 'Gore Hill'],
  ['Tower MOUNT COOT-THA', 'Mount Coot-tha'],
  ['Tower MCLAREN VALE', 'McLaren Vale'],
  ["Tower O'HALLORAN HILL", "O'Halloran Hill"],
  ['Tower Grey St ST GEORGE', 'St George'],
  ['Tower CUMBER MELON MTN', 'Cumber Melon Mountain'],
  ['Tower Radhill RD CARNAMAH', 'Carnamah'],
  ['Tower WRC RBS2 WESTERN RIDGE MINE', 'Western Ridge Mine'],
  ['Tower 55 km N of LEINSTER', '55 km N of Leinster'],
  ['Tower 130km NNW NEWMAN', '130 km NNW of Newman'],
  ['Tower 78 Km North East of NEWMAN', '78 km NE of Newman'],
  ['Tower 3 km NE of TEXAS', 'Texas'],
  ['Tower 30 km N of Lismore MOUNT NARDI', 'Mount Nardi'],
  ['Tower Mount Sugarloaf 3A Mount Sugarloaf Rd WEST WALLSEND', 'Mount Sugarloaf'],
  ['Tower Mount Cenn Cruaich Access Road MOUNT CENN CRUAICH', 'Mount Cenn Cruaich'],
  ['BAI Site Mount Bingar Rd YENDA', 'Mount Bingar'],
  ['Telstra Tower Little Duval Mtn Exmouth Rd DUMARESQ', 'Little Duval Mountain'],
  ['Tower Baldy Peak Cumber Melon Range via KANDOS', 'Baldy Peak'],
  ['Commercial Site Moresby Range off Chapman Valley Rd WAGGRAKINE', 'Moresby Range'],
  ['Tower Rifle Range Road DUBBO', 'Dubbo'],
  ['Council Site Southern Peak of Colliers Hill MUDGEE', 'Mudgee'],
  ['Broadcast Site 195 Mount Bride Rd THREE BRIDGES', 'Three Bridges'],
  ['Tower Old Mount Barker Road ECHUNGA', 'Echunga'],
  ['Tower Mount Alexander Golf Course CASTLEMAINE', 'Castlemaine'],
  ['Tower 33 km NE of Mount Stuart HAMERSLEY RANGE', 'Hamersley Range'],
])('shortens "%s" to "%s"', (officialName, expected) => {
  expect(addShortNames([createSite(officialName)])[0].name).toBe(expected);
});

test.each([
  ['Telstra Hill Alyangula', 'Alyangula', 'Alyangula'],
  ['Tower BOMBALA BOMBALA', 'Bombala', 'Bombala'],
  ['Tower WAGGA WAGGA', 'Wagga Wagga', 'Wagga Wagga'],
  ['Ramp 10 MORANBAH', 'Caval Ridge Mine Sth', 'Caval Ridge Mine'],
  ['Mine Site 55 km N of LEINSTER', 'Yakabindie Mine', '55 km N of Leinster'],
  ['Hub 26km NE of MOUNT MARSH MULGA DOWNS', 'Cloudbreak Mine Hub', 'Cloudbreak Mine'],
])('shortens "%s", which serves %s, to "%s"', (officialName, licenceArea, expected) => {
  expect(addShortNames([createSite(officialName, { licenceArea })])[0].name).toBe(expected);
});

test('a summit names the adjacent sites only', () => {
  const sites = addShortNames([
    createSite('Tower 115 Mount Lofty Summit Road CRAFERS'),
    createSite('Tower Summit Road CRAFERS', { latitude: -35.002 }),
    createSite('Tower Main Street CRAFERS', { latitude: -35.02 }),
  ]);
  expect(sites.map(({ name }) => name)).toEqual(['Mount Lofty', 'Mount Lofty', 'Crafers']);
});

test("an address that starts with an adjacent site's locality takes that name", () => {
  const sites = addShortNames([
    createSite('WIN television mast KNIGHTS HILL'),
    createSite('WIN Tower Knights Hill WOLLONGONG', { latitude: -35.001 }),
    createSite('WIN Tower Knights Hill WOLLONGONG', { latitude: -35.02 }),
  ]);
  expect(sites.map(({ name }) => name)).toEqual(['Knights Hill', 'Knights Hill', 'Wollongong']);
});
