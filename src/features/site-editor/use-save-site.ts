import { useRef, useState } from 'react';

import { buildCustomSite } from '../../domain/custom-site';
import type { SiteFormOutput } from '../../domain/site-form';
import type { IndexedSite } from '../../domain/site-index';
import { useDependencies } from '../dependencies/dependencies-context';
import { openSiteDetail } from '../sites/site-routes';
import { useSitesStore } from '../sites/sites-provider';
import { showToast } from '../ui/toast';

type SaveStatus = 'unsaved' | 'saving' | 'saved' | 'failed';

interface SiteSaver {
  saveStatus: SaveStatus;
  /** Never rejects. A call during or after a successful write does nothing. */
  saveSite: (output: SiteFormOutput) => Promise<void>;
}

/** Replaces `storedSite`, or creates a site when there is none. */
export function useSaveSite(storedSite: IndexedSite | undefined): SiteSaver {
  const { clock, createUuid } = useDependencies();
  const saveCustomSite = useSitesStore((state) => state.saveCustomSite);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('unsaved');
  // A second tap can arrive before the render that follows the first.
  const isLockedRef = useRef(false);

  async function saveSite(output: SiteFormOutput): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSaveStatus('saving');
    const currentDate = clock.getCurrentDate();
    const { site, transmitters } = buildCustomSite(output, { storedSite, currentDate, createUuid });
    try {
      await saveCustomSite(site, transmitters);
    } catch {
      isLockedRef.current = false;
      setSaveStatus('failed');
      return;
    }
    setSaveStatus('saved');
    showToast({
      tone: 'success',
      message: `Saved ${site.name}`,
      // The filters of Nearby may hide a new site.
      action: storedSite ? undefined : { label: 'View', onPress: () => openSiteDetail(site.id) },
    });
  }

  return { saveStatus, saveSite };
}
