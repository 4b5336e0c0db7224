import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationNotice } from '@/features/common/location/location-notice';
import { usePosition } from '@/features/common/location/location-provider';
import { Button } from '@/features/common/ui/controls/button';
import { IconButton } from '@/features/common/ui/controls/icon-button';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { Card } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';

import { MapLegend } from './map-legend';
import { MAX_ZOOM, MIN_ZOOM } from '../geometry/map-camera';

/** Without a position, it also explains why. */
function RecentreButton({ onPress }: { onPress: () => void }): ReactNode {
  const hasPosition = usePosition() !== null;
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  if (isNoticeOpen && hasPosition) setIsNoticeOpen(false);

  function handlePress(): void {
    onPress();
    setIsNoticeOpen(!hasPosition);
  }

  const icon = hasPosition ? LocateFixed : LocateOff;
  return (
    <>
      <Card style={styles.pill}>
        <IconButton icon={icon} size={22} label="Centre on my location" onPress={handlePress} />
      </Card>
      {isNoticeOpen && (
        <Sheet title="Your location" onClose={() => setIsNoticeOpen(false)}>
          <ScrollContent>
            <LocationNotice />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

interface ButtonBarProps {
  zoom: number;
  isCrosshairVisible: boolean;
  onZoom: (zoomChange: number) => void;
  onCheckTv: () => void;
  onRecentre: () => void;
}

/** The buttons along the map's bottom edge. */
export function ButtonBar({
  zoom,
  isCrosshairVisible,
  onZoom,
  onCheckTv,
  onRecentre,
}: ButtonBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <MapLegend />
      {isCrosshairVisible && (
        <Button label="Check TV here" onPress={onCheckTv} style={styles.checkButton} />
      )}
      <View style={styles.column}>
        <Card style={styles.pill}>
          <IconButton
            icon={Plus}
            size={22}
            label="Zoom in"
            disabled={zoom >= MAX_ZOOM}
            onPress={() => onZoom(1)}
          />
          <IconButton
            icon={Minus}
            size={22}
            label="Zoom out"
            disabled={zoom <= MIN_ZOOM}
            onPress={() => onZoom(-1)}
          />
        </Card>
        <RecentreButton onPress={onRecentre} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  checkButton: { flexShrink: 1, borderRadius: 999 },
  column: { gap: 8, pointerEvents: 'box-none' },
  pill: { borderRadius: 999 },
});
