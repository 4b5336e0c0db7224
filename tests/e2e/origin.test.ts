import { LOCALITIES } from '../../dev/localities';
import { SMALL_PHONE } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';

test('the origin button shows all of "Maryborough" at 320 points', async () => {
  const page = await openApp({
    phone: SMALL_PHONE,
    simulatorState: { position: LOCALITIES.Maryborough },
  });
  const name = page.getByRole('button', { name: 'Measure from' }).getByText('Maryborough');
  expect(await name.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('the town sheet accepts typing without a tap on its field', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Measure from' }).tap();
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('Echuca');
  expect(await page.getByRole('searchbox', { name: 'Search towns' }).inputValue()).toBe('Echuca');
});
