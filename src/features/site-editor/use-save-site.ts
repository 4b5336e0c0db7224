import { useRef, useState } from 'react';

import { buildCustomSite } from '@/domain/custom-site/custom-site';
import type { SiteFormOutput } from '@/domain/custom-site/site-form';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { openSiteDetail } from '@/features/common/routes/routes';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { showToast } from '@/features/common/ui/feedback/toast';

type SaveState = { status: 'unsaved' | 'saving' | 'saved' } | { status: 'failed'; error: unknown };

interface SiteSaver {
  saveState: SaveState;
  /** Never rejects. A call during or after a successful write does nothing. */
  saveSite: (output: SiteFormOutput) => Promise<void>;
}

/** Replaces `storedSite`, or creates a site when there is none. */
export function useSaveSite(storedSite: IndexedSite | undefined): SiteSaver {
  const { clock, createUuid, logError } = useDependencies();
  const saveCustomSite = useSitesStore((state) => state.saveCustomSite);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'unsaved' });
  // A second tap can arrive before the render that follows the first.
  const isLockedRef = useRef(false);

  async function saveSite(output: SiteFormOutput): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSaveState({ status: 'saving' });
    const currentDate = clock.getCurrentDate();
    const { site, transmitters } = buildCustomSite(output, { storedSite, currentDate, createUuid });
    try {
      await saveCustomSite(site, transmitters);
    } catch (error) {
      logError(`Failed to save custom site ${site.id}`, error);
      isLockedRef.current = false;
      setSaveState({ status: 'failed', error });
      return;
    }
    setSaveState({ status: 'saved' });
    showToast({
      tone: 'success',
      message: `Saved ${site.name}`,
      // The filters of Nearby may hide a new site.
      action: storedSite
        ? undefined
        : { label: 'View', onPress: () => openSiteDetail({ siteId: site.id }) },
    });
  }

  return { saveState, saveSite };
}
