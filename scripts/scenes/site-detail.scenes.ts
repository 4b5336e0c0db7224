import type { Scene } from './scene';

const MOUNT_LOFTY_ROUTE = '/site/acma-23139';
const IN_ADELAIDE = { position: { latitude: -34.929, longitude: 138.601 } };

export const scenes: Scene[] = [
  {
    name: 'site-detail',
    route: MOUNT_LOFTY_ROUTE,
    simulatorState: IN_ADELAIDE,
    expectedText: 'TV signal where you are',
  },
  {
    name: 'site-detail-neighbours',
    route: MOUNT_LOFTY_ROUTE,
    simulatorState: IN_ADELAIDE,
    prepare: (page) => page.getByText('Other masts within').scrollIntoViewIfNeeded(),
    expectedText: 'Other masts within',
  },
  { name: 'site-detail-missing', route: '/site/acma-0', expectedText: 'No longer listed' },
  {
    name: 'transmitter-detail',
    route: MOUNT_LOFTY_ROUTE,
    prepare: (page) => page.getByRole('button', { name: 'ABC · ' }).first().click(),
    expectedText: 'Licence number',
  },
];
