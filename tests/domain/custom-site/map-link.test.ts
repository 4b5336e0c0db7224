import { parseCoordinates, readCoordinate } from '@/domain/custom-site/coordinate-input';

const PIN = { latitude: -36.7301, longitude: 146.9602 };

function parseLink(link) {
  return parseCoordinates({ latitude: link, longitude: link });
}

test.each([
  'geo:-36.7301,146.9602',
  'geo:-36.7301,146.9602,320;u=35',
  'geo:0,0?q=-36.7301,146.9602(Bright)',
  'https://www.google.com/maps/@-36.7301,146.9602,15z',
  'google.com.au/maps/@-36.7301,146.9602,1200m/data=!3m1!1e3',
  'https://maps.google.com/?q=-36.7301,146.9602',
  'https://www.google.com/maps/search/?api=1&query=-36.7301%2C146.9602',
  'https://maps.apple.com/?ll=-36.7301,146.9602&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=-36.7301%2C146.9602&name=Marked%20Location',
  'https://www.openstreetmap.org/#map=15/-36.7301/146.9602',
  'Dropped pin\nhttps://maps.google.com/?q=-36.7301,+146.9602',
  'https://maps.google.com/?q=-36.7301,146.9602 is the hill',
  'https://maps.apple.com/?q=100%&ll=-36.7301,146.9602',
])('reads the point in %j', (link) => {
  expect(parseLink(link)).toEqual(PIN);
});

test.each([
  'https://www.google.com/maps/place/Bright/@-36.5,146.5,12z/data=!4m6!3m5!1s0x6b:0x50!8m2!3d-36.7301!4d146.9602!16zL20',
  'https://www.google.com/maps/search/-36.7301,+146.9602/@-36.5,146.5,12z',
  'https://maps.google.com/?ll=-36.5,146.5&q=-36.7301,146.9602',
  'https://www.openstreetmap.org/?mlat=-36.7301&mlon=146.9602#map=9/-36.5/146.5',
])('prefers the pin to the centre of the view in %j', (link) => {
  expect(parseLink(link)).toEqual(PIN);
});

test('prefers the last of two Google pins', () => {
  const link =
    'https://www.google.com/maps/place/Bright/data=!8m2!3d-37.8!4d144.9!3m4!8m2!3d-36.7301!4d146.9602';
  expect(parseLink(link)).toEqual(PIN);
});

test.each([
  'https://maps.app.goo.gl/Ab12Cd34',
  'geo:0,0?q=Bright',
  'https://maps.apple.com/?q=Bright&sll=-36.5,146.5',
  'https://maps.google.com/?q=2,15+Gavan+St',
  'https://maps.google.com/?q=2,15%20Gavan%20St',
  'https://www.google.com/maps/dir/Melbourne/Bright/@-37.1,145.9,9z',
  'https://www.openstreetmap.org/directions?route=-37.8,145.3;-36.1,144.2#map=8/-37.0/144.7',
])('refuses %j, which has no single point', (link) => {
  expect(readCoordinate(link, 'latitude').error).toContain('copy them from the pin');
});
