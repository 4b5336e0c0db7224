import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { IndexedSite } from '../../domain/site-index';
import { usePosition } from '../location/location-provider';
import { openSiteDetail } from '../sites/site-routes';
import { SiteRow } from '../sites/site-row';
import { CardSegment } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { SCREEN_PADDING } from '../ui/theme';

/** Fills the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 14;

/** The sites behind a label or count when it was tapped. It does not follow the heading. */
export interface SiteListing {
  title: string;
  sites: readonly IndexedSite[];
}

interface SiteListSheetProps extends SiteListing {
  onClose: () => void;
}

export function SiteListSheet({ title, sites, onClose }: SiteListSheetProps): ReactNode {
  const origin = usePosition();

  function selectSite(siteId: string): void {
    onClose();
    openSiteDetail(siteId);
  }

  // Unlike FlashList, FlatList takes its content's height, so a short list makes a short sheet.
  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList
        data={sites}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.list}
        renderItem={({ item: site, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRow site={site} origin={origin} onPress={() => selectSite(site.id)} />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
