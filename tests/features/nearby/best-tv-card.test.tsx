import { screen } from 'expo-router/testing-library';

import { LOCALITIES } from '../../../dev/localities';
import { pressControl, renderApp, typeText } from '../../support/render-app';

const QUILPIE = { latitude: -26.613, longitude: 144.269 };

function renderAt(position) {
  return renderApp({ simulatorState: { position } });
}

test('the card names the area served, the set-up and the grade', async () => {
  await renderAt(LOCALITIES.Berwick);
  expect(screen.getByText('Best for TV · serves Melbourne')).toBeVisible();
  expect(screen.getByText('21.7 km · 359° N · Horizontal · VHF')).toBeVisible();
  expect(screen.getByText('Strong (estimate)')).toBeVisible();
});

test('the card ignores the radius', async () => {
  await renderAt(LOCALITIES.Gulgong);
  expect(
    screen.getByRole('button', { name: /^Best for TV: Mount Cenn Cruaich, 122.8 km/ }),
  ).toBeVisible();
});

test('one card has both labels when the nearest site is the best', async () => {
  await renderAt(LOCALITIES.Winton);
  expect(screen.getByText(/^Nearest site/)).toHaveTextContent(/Best for TV/);
});

test('the card says where a missing network comes from', async () => {
  await renderAt(LOCALITIES.Winton);
  expect(screen.getByText('No ABC here: it comes from 16.6 km north')).toBeVisible();
});

test('the card says when every licence of the choice has ended', async () => {
  await renderAt(QUILPIE);
  expect(screen.getByRole('button', { name: /Best for TV/ })).toHaveTextContent(/Licence ended/);
});

test('the list of choices says when every licence of one has ended', async () => {
  await renderAt(QUILPIE);
  await pressControl(/other choice/);
  expect(screen.getAllByRole('button', { name: /estimate/ })[0]).toHaveTextContent(/Licence ended/);
});

test('a screen reader gets the licence warning', async () => {
  await renderAt(QUILPIE);
  expect(screen.getByLabelText(/Best for TV: Quilpie.*Licence ended$/)).toBeVisible();
});

test('with no choice the card names VAST', async () => {
  await renderAt(LOCALITIES.Nullarbor);
  expect(screen.getByText(/VAST satellite TV/)).toBeVisible();
});

test('with only Weak choices the card also names VAST', async () => {
  await renderAt({ latitude: -24.2, longitude: 133.88 });
  expect(screen.getByText('Weak (estimate)')).toBeVisible();
  expect(screen.getByText(/VAST satellite TV/)).toBeVisible();
});

test('another choice opens in Arrow', async () => {
  await renderAt(LOCALITIES.Berwick);
  await pressControl('2 other choices');
  await pressControl(/^Selby, .*Fair estimate/);
  expect(screen.getByRole('button', { name: 'Selby, change site' })).toBeVisible();
});

test('the card is hidden when only radio is selected', async () => {
  await renderApp({ preferences: { listTypes: ['FM'] } });
  expect(screen.queryByText(/Best for TV/)).toBeNull();
});

test('the card is hidden during a search', async () => {
  await renderApp();
  await typeText('Search sites', 'mount');
  expect(screen.queryByText(/Best for TV/)).toBeNull();
});
