import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Site } from '../../domain/site';
import { openSiteEditor } from '../sites/site-routes';
import { useSitesStore } from '../sites/sites-provider';
import { Button, ButtonRow } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { showToast } from '../ui/toast';

export function CustomSiteActions({ site }: { site: Site }): ReactNode {
  const deleteCustomSite = useSitesStore((state) => state.deleteCustomSite);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteSite(): Promise<void> {
    try {
      await deleteCustomSite(site.id);
    } catch {
      const action = { label: 'Try again', onPress: deleteSite };
      showToast({ tone: 'error', message: `Couldn’t delete ${site.name}`, action });
      return;
    }
    showToast({ tone: 'success', message: `Deleted ${site.name}` });
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    // Screens under this one may show the site too, so they all close before it disappears.
    router.dismissAll();
    void deleteSite();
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
