import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { parseCoordinates } from '@/domain/custom-site/coordinate-input';
import { createNewSiteInput, createSiteInput } from '@/domain/custom-site/custom-site';
import { MissingSiteScreen } from '@/features/common/sites/missing-site-screen';
import { useSite } from '@/features/common/sites-store/sites-provider';
import { MessageScreen } from '@/features/common/ui/feedback/message-screen';

import { SiteEditorForm } from './site-editor-form';

export function SiteEditorScreen(): ReactNode {
  // A parameter that a link repeats arrives as an array.
  const { siteId, latitude = '', longitude = '' } = useLocalSearchParams();
  const site = useSite(siteId?.toString());

  if (siteId === undefined) {
    const texts = { latitude: latitude.toString(), longitude: longitude.toString() };
    return <SiteEditorForm defaultValues={createNewSiteInput(parseCoordinates(texts))} />;
  }
  if (!site) return <MissingSiteScreen />;
  if (site.source === 'official') {
    return (
      <MessageScreen
        icon={Lock}
        title="This site can’t be edited"
        message={`${site.name} comes from the official licence data. You can only edit sites that you added.`}
        action={{ label: 'Go back', onPress: () => router.back() }}
      />
    );
  }
  return (
    <SiteEditorForm
      key={site.id}
      storedSite={site}
      defaultValues={createSiteInput(site, site.transmitters)}
    />
  );
}
