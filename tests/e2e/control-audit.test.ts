import { findInaccessibleControls } from '../../scripts/preview/control-audit';
import { loadScenes } from '../../scripts/scenes/load-scenes';
import { prepareScene } from '../../scripts/scenes/scene';
import { openApp } from '../support/browser';

const scenes = loadScenes();

test.each([
  'onboarding',
  'nearby',
  'origin-sheet',
  'arrow',
  'arrow-expanded',
  'arrow-help-tv',
  'site-detail',
  'transmitter-detail',
  'map-callout',
  'explore',
  'favourites',
  'settings',
  'site-editor-blank',
])('every control in the %s scene has a label and a 48-point target', async (sceneName) => {
  const scene = scenes.find(({ name }) => name === sceneName);
  const page = await openApp(scene);
  await prepareScene(page, scene);

  expect(await findInaccessibleControls(page)).toEqual([]);
});

test('the audit reports a control that is too small or has no label', async () => {
  const page = await openApp({ route: '/settings' });
  await page.setContent(`
    <button aria-label="Valid" style="width: 48px; height: 48px">Valid</button>
    <button aria-label="Small" style="width: 48px; height: 47px">Small</button>
    <button style="width: 48px; height: 48px">Unlabelled</button>`);

  expect(await findInaccessibleControls(page)).toMatchObject([
    { textContent: 'Small' },
    { textContent: 'Unlabelled' },
  ]);
});
