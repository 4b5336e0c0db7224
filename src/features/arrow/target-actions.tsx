import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openReceptionHelp, openSiteDetail } from '@/features/common/routes/routes';
import { FavouriteButton } from '@/features/common/sites/favourite-button';
import { SiteRow } from '@/features/common/sites/site-row';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { Button } from '@/features/common/ui/controls/button';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';
import { Card } from '@/features/common/ui/layout/card';
import { CARD_RADIUS } from '@/features/common/ui/theme';

import { getHelpTitle } from './help/help-text';
import { selectType, type ArrowTarget } from './use-arrow-target';

export function ReceptionHelpButton({ site, type, transmitterId }: ArrowTarget): ReactNode {
  return (
    <Button
      variant="secondary"
      icon={LifeBuoy}
      label={getHelpTitle(type)}
      onPress={() => openReceptionHelp({ siteId: site.id, type, transmitterId })}
      style={styles.helpButton}
    />
  );
}

/** The type selector, and the site's details and star. */
export function TargetActions({ site, type, transmitterId }: ArrowTarget): ReactNode {
  const siteTarget = { siteId: site.id, type, transmitterId };
  return (
    <>
      {site.types.length > 1 && (
        <SegmentedControl
          label="Antenna type"
          values={site.types}
          selectedValue={type}
          formatValue={(value) => TYPE_LABELS[value]}
          onSelect={selectType}
        />
      )}
      <Card>
        <SiteRow
          site={site}
          origin={null}
          accessory={<FavouriteButton site={site} />}
          onPress={() => openSiteDetail(siteTarget)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ helpButton: { borderRadius: CARD_RADIUS } });
