import type { Page } from 'playwright-core';

export function searchNearby(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

/** Makes the first locality named `name` the origin, through Nearby's search. */
export async function chooseLocality(page: Page, name: string): Promise<void> {
  await searchNearby(page, name);
  await page.getByText('Measure from a place').waitFor();
  await page.getByRole('button', { name }).first().click();
  await page.getByText(`Measured from ${name}`).waitFor();
}
