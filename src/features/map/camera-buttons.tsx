import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REGIONAL_ZOOM } from './use-map-viewport';
import { MAX_ZOOM, MIN_ZOOM, zoomCamera, type MapCamera } from '../../domain/map-camera';
import type { WorldPoint } from '../../domain/map-projection';
import { LocationNotice } from '../location/location-notice';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';

interface CameraButtonsProps {
  camera: MapCamera;
  userPoint: WorldPoint | null;
  onMove: (camera: MapCamera) => void;
}

/** Zoom and recentre, within reach of one thumb. */
export function CameraButtons({ camera, userPoint, onMove }: CameraButtonsProps): ReactNode {
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  if (isNoticeOpen && userPoint) setIsNoticeOpen(false);

  function changeZoom(zoomChange: number): void {
    onMove(zoomCamera(camera, zoomChange, { x: 0, y: 0 }));
  }

  function centreOnUser(): void {
    if (userPoint) onMove({ ...userPoint, zoom: Math.max(camera.zoom, REGIONAL_ZOOM) });
    else setIsNoticeOpen(true);
  }

  return (
    <View style={styles.column}>
      <Card style={styles.pill}>
        <IconButton
          icon={Plus}
          size={22}
          label="Zoom in"
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon={Minus}
          size={22}
          label="Zoom out"
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
      </Card>
      <Card style={styles.pill}>
        <IconButton
          icon={userPoint ? LocateFixed : LocateOff}
          size={22}
          label="Centre on my location"
          onPress={centreOnUser}
        />
      </Card>
      {isNoticeOpen && (
        <Sheet title="Your location" onClose={() => setIsNoticeOpen(false)}>
          <ScrollContent>
            <LocationNotice />
          </ScrollContent>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8, pointerEvents: 'box-none' },
  pill: { borderRadius: 999 },
});
