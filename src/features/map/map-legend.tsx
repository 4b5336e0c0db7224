import Hand from 'lucide-react-native/icons/hand';
import Layers from 'lucide-react-native/icons/layers';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapChip } from './map-chip';
import { ClusterBadge, Pin, UserDot } from './marker-graphics';
import { USER_DOT_LABEL } from './marker-labels';
import { CLUSTER_SIZE } from '../../domain/map-markers';
import { TRANSMITTER_TYPES } from '../../domain/site';
import { useDependencies } from '../dependencies/dependencies-context';
import { usePreference } from '../preferences/preferences-provider';
import { TYPE_LABELS } from '../sites/type-labels';
import { Card } from '../ui/card';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { ScrollContent } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useIsTextLarge } from '../ui/use-is-text-large';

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

/** A chip that says which map is showing, and opens the key to its symbols. */
export function MapLegend({ isOffline }: { isOffline: boolean }): ReactNode {
  const { TileMap } = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MapChip
        label={isOffline ? 'Offline map · Key' : 'Map key'}
        graphic={<Icon icon={isOffline ? WifiOff : Layers} size={16} />}
        onPress={() => setIsSheetOpen(true)}
      />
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
                graphic={<ClusterBadge siteCount={3} size={CLUSTER_SIZE} />}
              />
              <LegendEntry label={USER_DOT_LABEL} graphic={<UserDot />} />
            </Card>
            <Hint>A site with several types shows the first one listed here.</Hint>
            <Hint icon={Hand}>Press and hold the map to add your own site.</Hint>
            {isOffline && (
              <Hint icon={WifiOff}>
                This map works without mobile coverage. Its coast and roads are approximate. Made
                with Natural Earth; towns from GeoNames (CC BY 4.0).
              </Hint>
            )}
            {TileMap && <RendererPicker />}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  graphic: { width: 36, alignItems: 'center' },
});
