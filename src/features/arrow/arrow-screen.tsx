import Navigation from 'lucide-react-native/icons/navigation';
import { Fragment, useState, type ReactNode } from 'react';

import { HeadingProvider } from '@/features/common/heading/heading-provider';
import { LocationNotice } from '@/features/common/location/location-notice';
import { EmptyState } from '@/features/common/ui/feedback/empty-state';
import { StackHeader } from '@/features/common/ui/layout/headers';
import { ScrollScreen } from '@/features/common/ui/layout/screen';

import { ArrowGuidance } from './arrow-guidance';
import { SitePicker } from './picker/site-picker';
import { RecommendationFollower } from './recommendation-follower';
import { useArrowTarget, useIsBestTvTarget } from './use-arrow-target';

export function ArrowScreen(): ReactNode {
  const target = useArrowTarget();
  const isBestTvTarget = useIsBestTvTarget();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  return (
    <HeadingProvider axis="forward">
      {target ? (
        // A new site starts in normal mode, which shows its name and mounting.
        <Fragment key={target.site.id}>
          <ArrowGuidance {...target} onOpenPicker={openPicker} />
          {isBestTvTarget && <RecommendationFollower siteId={target.site.id} />}
        </Fragment>
      ) : (
        <ScrollScreen header={<StackHeader />}>
          <LocationNotice />
          <EmptyState
            icon={Navigation}
            title="No site to point at"
            message="Pick the transmitter that you want to aim at."
            action={{ label: 'Choose a site', onPress: openPicker }}
          />
        </ScrollScreen>
      )}
      {isPickerOpen && <SitePicker target={target} onClose={() => setIsPickerOpen(false)} />}
    </HeadingProvider>
  );
}
