import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { LogError } from '@/domain/ports/device';
import type { Site } from '@/domain/sites/site';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { openSiteEditor } from '@/features/common/routes/routes';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { Button, ButtonRow } from '@/features/common/ui/controls/button';
import { ConfirmSheet } from '@/features/common/ui/feedback/confirm-sheet';
import { showToast } from '@/features/common/ui/feedback/toast';

/** Shows the result in a toast. A failure's toast offers another attempt. */
async function deleteSite(
  site: Site,
  deleteCustomSite: (siteId: string) => Promise<void>,
  logError: LogError,
): Promise<void> {
  try {
    await deleteCustomSite(site.id);
    showToast({ tone: 'success', message: `Deleted ${site.name}` });
  } catch (error) {
    logError(`Failed to delete custom site ${site.id}`, error);
    showToast({
      tone: 'error',
      message: `Couldn’t delete ${site.name}`,
      action: { label: 'Try again', onPress: () => deleteSite(site, deleteCustomSite, logError) },
    });
  }
}

export function CustomSiteActions({ site }: { site: Site }): ReactNode {
  const { logError } = useDependencies();
  const deleteCustomSite = useSitesStore((state) => state.deleteCustomSite);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    // Screens under this one may show the site too, so they all close before it disappears.
    router.dismissAll();
    void deleteSite(site, deleteCustomSite, logError);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit"
          onPress={() => openSiteEditor(site.id)}
        />
        <Button
          variant="destructive"
          icon={Trash}
          label="Delete"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this site?"
          message={`This removes ${site.name} and its transmitters from your phone. You can’t undo it.`}
          confirmLabel="Delete site"
          cancelLabel="Keep site"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
