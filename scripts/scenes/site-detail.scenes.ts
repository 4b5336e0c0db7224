import type { Scene } from './scene';
import { LOCALITIES } from '../../dev/localities';
import { chooseLocality, searchNearby } from '../preview/nearby-actions';

const MOUNT_LOFTY = {
  route: '/site/acma-23139',
  simulatorState: { position: LOCALITIES.Gumeracha },
};

export const scenes: Scene[] = [
  { name: 'site-detail', ...MOUNT_LOFTY, expectedText: 'TV signal where you are' },
  {
    name: 'site-detail-neighbours',
    ...MOUNT_LOFTY,
    prepare: (page) => page.getByText('Other sites within').scrollIntoViewIfNeeded(),
    expectedText: 'Other sites within',
  },
  {
    name: 'site-detail-chosen-origin',
    async prepare(page) {
      await chooseLocality(page, 'Halls Gap');
      await page.getByRole('button', { name: 'Best for TV' }).click();
    },
    expectedText: 'TV signal at Halls Gap',
  },
  {
    name: 'site-detail-station',
    async prepare(page) {
      await searchNearby(page, 'triple j');
      await page.getByRole('button', { name: 'triple j · 107.5 MHz' }).click();
      await page.getByText('Selected').scrollIntoViewIfNeeded();
    },
    expectedText: 'Selected',
  },
  {
    name: 'site-detail-licence',
    route: '/site/acma-10022408',
    simulatorState: { clockOffsetMs: Date.parse('2028-01-15') - Date.now() },
    expectedText: 'May have been renewed',
  },
  { name: 'site-detail-missing', route: '/site/acma-0', expectedText: 'No longer listed' },
  {
    name: 'transmitter-detail',
    ...MOUNT_LOFTY,
    prepare: (page) => page.getByRole('button', { name: 'ABC · 226.5 MHz' }).click(),
    expectedText: 'Licence number',
  },
];
