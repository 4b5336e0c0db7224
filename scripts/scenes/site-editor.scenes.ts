import type { Page } from 'playwright-core';

import { MAX_TRANSMITTER_COUNT } from '@/domain/custom-site/site-form';

import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';

type Step = (page: Page) => Promise<unknown>;

function fillField(label: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name: label }).last().fill(text);
}

function pressControl(name: string, role: 'button' | 'radio' | 'checkbox' = 'button'): Step {
  return (page) => page.getByRole(role, { name, exact: true }).last().click();
}

/** The preview's SQLite runs in a web worker. */
function disconnectDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('The scene disconnected the SQLite worker');
    };
  });
}

function createScene(
  nameSuffix: string,
  expectedText: string,
  steps: Step[],
  simulatorState: Scene['simulatorState'] = {},
): Scene {
  return {
    name: `site-editor-${nameSuffix}`,
    route: '/site-editor',
    simulatorState: { position: LOCALITIES.Sydney, ...simulatorState },
    async prepare(page) {
      for (const step of steps) await step(page);
    },
    expectedText,
  };
}

const FILL_SITE = [
  pressControl('FM', 'radio'),
  fillField('Frequency', '99.9'),
  pressControl('Vertical', 'checkbox'),
  fillField('Call sign', '2HIL'),
  fillField('Power', '1.5 kW'),
  fillField('Latitude', `34°00'30"S 151°00'15"E`),
  fillField('Name', 'Hill test'),
];
const SAVE = pressControl('Save');
const VIEW_SITE = [...FILL_SITE, SAVE, pressControl('View')];
const ADD_TRANSMITTER = [...FILL_SITE, pressControl('Add a transmitter')];
const USE_LOCATION = [pressControl('Use my location')];

export const scenes: Scene[] = [
  createScene('blank', 'New site', []),
  createScene('filled', 'New site', FILL_SITE),
  createScene('errors', 'Enter a name', [
    fillField('Latitude', '-34 N'),
    fillField('Frequency', '120'),
    SAVE,
  ]),
  createScene('missing-minus', 'north of the equator', [fillField('Latitude', '34.2, 151.0')]),
  createScene('confirm-latitude', 'Is this site in Australia?', [
    ...FILL_SITE,
    fillField('Latitude', '38.0'),
    SAVE,
  ]),
  createScene('channel', 'RF 28 · 529.5 MHz', [fillField('Frequency', '28')]),
  createScene('block', 'Block 9A · 202.928 MHz', [
    pressControl('DAB+', 'radio'),
    fillField('Power', '5 kW ERP'),
    fillField('Frequency', '9A'),
  ]),
  createScene('power', 'Power (optional)', [
    fillField('Power', '1.5'),
    pressControl('kW', 'radio'),
  ]),
  createScene('short-link', 'copy them from the pin', [
    fillField('Name', 'Hill test'),
    fillField('Latitude', 'https://maps.app.goo.gl/Ab12Cd34'),
    fillField('Frequency', '72'),
    SAVE,
  ]),
  createScene('limit', 'add a second site', [
    ...Array<Step>(MAX_TRANSMITTER_COUNT - 1).fill(pressControl('Add a transmitter')),
    (page) => page.getByText('add a second site').scrollIntoViewIfNeeded(),
  ]),
  createScene('outside', 'You can still save it', [fillField('Latitude', '-29.03, 167.95')]),
  createScene('transmitters', 'Transmitter 2', ADD_TRANSMITTER),
  createScene('remove', 'Keep it', [...ADD_TRANSMITTER, pressControl('Remove transmitter 1')]),
  createScene('locating', 'Waiting for GPS…', USE_LOCATION, { position: null }),
  createScene('location-timeout', 'GPS hasn’t found you', USE_LOCATION, { position: null }),
  createScene('location-off', 'Location is off', USE_LOCATION, { locationPermission: 'blocked' }),
  createScene('approximate', 'only approximate', USE_LOCATION, { positionAccuracyM: 2000 }),
  createScene('discard', 'Discard your changes?', [...FILL_SITE, pressControl('Cancel')]),
  createScene('save-failed', 'Couldn’t save', [...FILL_SITE, disconnectDatabase, SAVE]),
  createScene('saved', 'Saved Hill test', [...FILL_SITE, SAVE]),
  createScene('site-detail', 'Point to site', VIEW_SITE),
  createScene('edit', 'Edit site', [...VIEW_SITE, pressControl('Edit')]),
  createScene('edited', 'Saved Hill test', [...VIEW_SITE, pressControl('Edit'), SAVE]),
  createScene('delete', 'Delete this site?', [...VIEW_SITE, pressControl('Delete')]),
  {
    name: 'site-editor-official',
    route: '/site-editor?siteId=acma-23139',
    expectedText: 'can’t be edited',
  },
];
