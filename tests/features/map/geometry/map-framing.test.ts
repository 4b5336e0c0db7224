import { calculateScreenOffset } from '@/features/map/geometry/map-camera';
import { frameOriginAndSite, revealSite } from '@/features/map/geometry/map-framing';
import { projectCoordinates } from '@/features/map/geometry/map-projection';
import { calculatePinAreas } from '@/features/map/geometry/pin-area';

const ECHUCA = { latitude: -36.141, longitude: 144.752 };
const MOUNT_ALEXANDER = { latitude: -36.995, longitude: 144.31 };

function revealMountAlexander(fontScale) {
  const pinAreas = calculatePinAreas({ width: 375, height: 611 }, 20, fontScale);
  const initialCamera = frameOriginAndSite(ECHUCA, MOUNT_ALEXANDER, pinAreas.withoutCallout);
  const camera = revealSite(initialCamera, MOUNT_ALEXANDER, ECHUCA, pinAreas);
  const [originY, siteY] = [ECHUCA, MOUNT_ALEXANDER].map(
    (coordinates) => calculateScreenOffset(camera, projectCoordinates(coordinates)).y,
  );
  return { ...pinAreas.withCallout, originY, siteY, zoomChange: camera.zoom - initialCamera.zoom };
}

test('revealSite keeps a visible origin and the site clear of the controls', () => {
  const { originY, siteY, minY, maxY } = revealMountAlexander(1);
  expect([originY, siteY]).toEqual([expect.closeTo(minY), expect.closeTo(maxY)]);
});

test('revealSite only pans when the callout leaves no room for both', () => {
  const { siteY, maxY, zoomChange } = revealMountAlexander(2);
  expect({ siteY, zoomChange }).toEqual({ siteY: expect.closeTo(maxY), zoomChange: 0 });
});
