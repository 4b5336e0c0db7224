import { LOCALITIES } from '../../dev/localities';
import { SMALL_PHONE } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';
import { waitUntilPassing } from '../support/wait-until-passing';

function getField(page, name) {
  return page.getByRole('textbox', { name }).last();
}

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

function getFocusedField(page) {
  return page.locator('input:focus');
}

async function openEditor(options) {
  const page = await openApp({ simulatorState: { position: LOCALITIES.Sydney }, ...options });
  await tapButton(page, 'Add a custom site');
  return page;
}

async function fillSite(page) {
  await getField(page, 'Frequency').fill('191.625');
  await getField(page, 'Latitude').fill('-33.8705, 151.21');
  await getField(page, 'Name').fill('Hill test');
}

test('a double tap on Save stores one site, which persists after a reload', async () => {
  const page = await openEditor();
  await fillSite(page);
  await page.getByRole('button', { name: 'Save' }).dblclick();
  await page.getByText('Saved Hill test').waitFor();
  await page.goto(process.env.PREVIEW_URL);
  await page.getByTestId('site-row').first().waitFor();
  expect(await page.getByTestId('site-row').filter({ hasText: 'Hill test' }).count()).toBe(1);
});

test('Save moves the focus to the first error', async () => {
  const page = await openEditor();
  await getField(page, 'Name').fill('Hill test');
  await tapButton(page, 'Save');
  await page.getByText('Enter a latitude.').waitFor();
  await waitUntilPassing(async () => {
    expect(await getFocusedField(page).getAttribute('aria-label')).toBe('Latitude');
  });
});

test('on a small phone, Save scrolls to an error that is off screen', async () => {
  const page = await openEditor({ phone: SMALL_PHONE });
  await fillSite(page);
  await tapButton(page, 'Add a transmitter');
  await getField(page, 'Frequency').fill('120');
  await getField(page, 'Name').tap();
  await tapButton(page, 'Save');
  await waitUntilPassing(async () => {
    const { y, height } = await page.getByText('or change the type').boundingBox();
    expect(y + height).toBeLessThanOrEqual(SMALL_PHONE.height);
  });
});

test('the return key splits a pair that was typed key by key', async () => {
  const page = await openEditor();
  await getField(page, 'Latitude').pressSequentially('-34.5, 151.25\n');
  await waitUntilPassing(async () => {
    expect(await getField(page, 'Latitude').inputValue()).toBe('-34.5');
    expect(await getField(page, 'Longitude').inputValue()).toBe('151.25');
  });
});

test("a new transmitter's frequency field is focused", async () => {
  const page = await openEditor();
  await tapButton(page, 'Add a transmitter');
  await getFocusedField(page).fill('177.5');
  expect(await getField(page, 'Frequency').inputValue()).toBe('177.5');
});

test('a channel and a power in kW, typed key by key, reopen as entered', async () => {
  const page = await openEditor();
  await fillSite(page);
  await getField(page, 'Frequency').clear();
  await getField(page, 'Frequency').pressSequentially('28');
  await getField(page, 'Power').pressSequentially('1.5');
  await page.getByRole('radio', { name: 'kW' }).tap();
  for (const buttonName of ['Save', 'View', 'Edit']) await tapButton(page, buttonName);
  await page.getByText('RF 28 · 529.5 MHz').last().waitFor();
  expect(await getField(page, 'Power').inputValue()).toBe('1.5');
  expect(await page.getByRole('radio', { name: 'kW' }).isChecked()).toBe(true);
});

test("a toast is above Site Detail's footer", async () => {
  const page = await openEditor({ phone: SMALL_PHONE });
  await fillSite(page);
  for (const buttonName of ['Save', 'View', 'Edit', 'Save']) await tapButton(page, buttonName);
  const buttonBounds = await page.getByRole('button', { name: 'Point to site' }).boundingBox();
  const toastBounds = await page.getByTestId('toast').boundingBox();
  expect(toastBounds.y + toastBounds.height).toBeLessThan(buttonBounds.y);
});

test('deleting a site never shows "No longer listed"', async () => {
  const page = await openEditor();
  await fillSite(page);
  await tapButton(page, 'Save');
  await page.getByTestId('site-row').filter({ hasText: 'Hill test' }).tap();
  await tapButton(page, 'Delete');
  const renderedTexts = await page.evaluateHandle(() => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { childList: true, subtree: true });
    return texts;
  });
  await tapButton(page, 'Delete site');
  await page.getByText('Deleted Hill test').waitFor();
  const renderedText = (await renderedTexts.jsonValue()).join();
  expect(renderedText).toContain('Deleted Hill test');
  expect(renderedText).not.toContain('No longer listed');
});
