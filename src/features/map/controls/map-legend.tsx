import Hand from 'lucide-react-native/icons/hand';
import Layers from 'lucide-react-native/icons/layers';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TRANSMITTER_TYPES } from '@/domain/sites/site';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { TYPE_LABELS } from '@/features/common/sites/type-labels';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { SegmentedControl } from '@/features/common/ui/controls/segmented-control';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Card } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';
import { Text } from '@/features/common/ui/text';
import { useIsTextLarge } from '@/features/common/ui/use-is-text-large';

import { CLUSTER_SIZE } from '../markers/map-markers';
import { USER_DOT_LABEL } from '../markers/marker-descriptions';
import { ClusterBadge, Pin, UserDot } from '../markers/marker-graphics';

function LegendEntry({ label, graphic }: { label: string; graphic: ReactNode }): ReactNode {
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <View style={[styles.entry, { width }]}>
      <View aria-hidden style={styles.graphic}>
        {graphic}
      </View>
      <Text variant="label">{label}</Text>
    </View>
  );
}

function RendererPicker(): ReactNode {
  const [prefersOfflineMap, setPrefersOfflineMap] = usePreference('prefersOfflineMap');
  return (
    <SegmentedControl
      label="Map type"
      values={['tiles', 'offline']}
      selectedValue={prefersOfflineMap ? 'offline' : 'tiles'}
      formatValue={(value) => (value === 'offline' ? 'Always offline' : 'Google when online')}
      onSelect={(value) => setPrefersOfflineMap(value === 'offline')}
    />
  );
}

/** A button that opens the key to the map's symbols, and the choice of renderer. */
export function MapLegend(): ReactNode {
  const { TileMap } = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card style={styles.button}>
        <IconButton icon={Layers} size={22} label="Map key" onPress={() => setIsSheetOpen(true)} />
      </Card>
      {isSheetOpen && (
        <Sheet title="Map key" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            <Card style={styles.entries}>
              {TRANSMITTER_TYPES.map((type) => (
                <LegendEntry key={type} label={TYPE_LABELS[type]} graphic={<Pin type={type} />} />
              ))}
              <LegendEntry label="Custom site" graphic={<Pin type="custom" />} />
              <LegendEntry
                label="Several sites"
                graphic={<ClusterBadge siteCount={3} source="official" size={CLUSTER_SIZE} />}
              />
              <LegendEntry label={USER_DOT_LABEL} graphic={<UserDot />} />
              <LegendEntry label="Chosen place" graphic={<Pin type="origin" />} />
            </Card>
            <Hint>A site with several types shows the first one listed here.</Hint>
            <Hint icon={Hand}>Press and hold the map to add your own site.</Hint>
            <Hint icon={WifiOff}>
              The offline map works without mobile coverage. Its coast and roads are approximate.
              Made with Natural Earth; place names from G-NAF, GeoNames and the ABS.
            </Hint>
            {TileMap && <RendererPicker />}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 999 },
  entries: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  graphic: { width: 36, alignItems: 'center' },
});
