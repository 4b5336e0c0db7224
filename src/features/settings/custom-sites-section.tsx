import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { formatCount } from '../../domain/format';
import { useSiteIndex, useSitesStore } from '../sites/sites-provider';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { Section } from '../ui/section';
import { showToast } from '../ui/toast';
import { ValueRow } from '../ui/value-row';

export function CustomSitesSection(): ReactNode {
  const { sites } = useSiteIndex();
  const deleteAllCustomSites = useSitesStore((state) => state.deleteAllCustomSites);
  const [isConfirming, setIsConfirming] = useState(false);
  const siteCount = sites.filter((site) => site.source === 'custom').length;
  const countText = formatCount(siteCount, 'custom site');

  async function deleteSites(): Promise<void> {
    setIsConfirming(false);
    try {
      await deleteAllCustomSites();
      showToast({ tone: 'success', message: `Deleted ${countText}` });
    } catch {
      showToast({ tone: 'error', message: 'Couldn’t delete your custom sites. Try again.' });
    }
  }

  return (
    <Section title="Custom sites">
      <Card>
        <ValueRow
          label="Added by you"
          value={siteCount === 0 ? 'None' : formatCount(siteCount, 'site')}
        />
      </Card>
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
    </Section>
  );
}
