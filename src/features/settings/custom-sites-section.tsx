import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { IndexedSite } from '@/domain/sites/site-index';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { usePosition } from '@/features/common/location/location-provider';
import { openNewSiteEditor, openSiteDetail } from '@/features/common/routes/routes';
import { SiteListSheet } from '@/features/common/sites/site-list-sheet';
import { useSiteIndex, useSitesStore } from '@/features/common/sites-store/sites-provider';
import { formatCount } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { ConfirmSheet } from '@/features/common/ui/feedback/confirm-sheet';
import { dismissAllToasts, showToast } from '@/features/common/ui/feedback/toast';
import { Card } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';

import { SettingRow } from './setting-row';

interface CustomSitesSheetProps {
  sites: readonly IndexedSite[];
  onClose: () => void;
}

/** A separate component, so that Settings follows the position only while the list is open. */
function CustomSitesSheet({ sites, onClose }: CustomSitesSheetProps): ReactNode {
  const position = usePosition();
  return (
    <SiteListSheet
      title="Added by you"
      sites={sites}
      origin={position}
      onSelect={(site) => openSiteDetail({ siteId: site.id })}
      onClose={onClose}
    />
  );
}

function DeleteAllButton({ siteCount }: { siteCount: number }): ReactNode {
  const { logError } = useDependencies();
  const deleteAllCustomSites = useSitesStore((state) => state.deleteAllCustomSites);
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(siteCount, 'custom site');

  async function deleteSites(): Promise<void> {
    setIsConfirming(false);
    dismissAllToasts();
    try {
      await deleteAllCustomSites();
      showToast({ tone: 'success', message: `Deleted ${countText}` });
    } catch (error) {
      logError('Deleting all custom sites failed', error);
      showToast({ tone: 'error', message: 'Couldn’t delete your custom sites. Try again.' });
    }
  }

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete all custom sites"
        disabled={siteCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all custom sites?"
          message="This removes every site you added, including any in your favourites. Official sites stay. You can’t undo it."
          confirmLabel={`Delete ${countText}`}
          cancelLabel="Cancel"
          onConfirm={deleteSites}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CustomSitesSection(): ReactNode {
  const { sites } = useSiteIndex();
  const [isListOpen, setIsListOpen] = useState(false);
  const customSites = sites.filter((site) => site.source === 'custom');
  return (
    <Section title="Custom sites">
      <Card>
        {customSites.length > 0 ? (
          <SettingRow
            label="Added by you"
            description={formatCount(customSites.length, 'site')}
            onPress={() => setIsListOpen(true)}
          />
        ) : (
          <SettingRow
            label="Add your first site"
            description="For a transmitter that isn’t listed"
            onPress={() => openNewSiteEditor()}
          />
        )}
      </Card>
      <DeleteAllButton siteCount={customSites.length} />
      {isListOpen && <CustomSitesSheet sites={customSites} onClose={() => setIsListOpen(false)} />}
    </Section>
  );
}
