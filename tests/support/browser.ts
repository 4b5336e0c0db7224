import { FIXTURE_DATASET_JSON } from './fixture-dataset';
import { launchChromium, openPreviewPage } from '../../scripts/preview/preview-page';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const pages = browser.contexts().flatMap((context) => context.pages());
  const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(pageErrors.flat()).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the preview with `PageOptions`. An uncaught error in the page fails the test. */
export function openApp(options = {}) {
  return openPreviewPage(browser, process.env.PREVIEW_URL, {
    bundledDatasetJson: FIXTURE_DATASET_JSON,
    ...options,
  });
}

/** Opens the preview as a developer sees it, with the simulator panel. */
export async function openShell(viewport) {
  const page = await browser.newPage({ viewport });
  await page.goto(process.env.PREVIEW_URL);
  return page;
}
