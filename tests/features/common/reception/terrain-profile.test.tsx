import { render, screen } from '@testing-library/react-native';

import { TerrainProfile } from '@/features/common/reception/terrain-profile';

const BLOCKED_PATH = {
  distanceKm: 4,
  transmitterHeightM: 20,
  receiverHeightM: 10,
  elevationsM: [1204, 440, 100, 600, 96],
  obstruction: 'hills',
};

test.each(['small', 'medium', 'full'])('the %s profile has a text equivalent', (size) => {
  render(<TerrainProfile signalPath={BLOCKED_PATH} siteName="Mount Lofty" size={size} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Terrain profile to Mount Lofty. Hills block the direct path. The main obstacle is 1.0 km away, at 600 m. The ground goes from 100 m to 1,200 m above sea level, over 4.0 km.',
  );
});

test.each(['100 m', '1,200 m', '4.0 km apart'])('the full profile shows "%s"', (text) => {
  render(<TerrainProfile signalPath={BLOCKED_PATH} siteName="Mount Lofty" size="full" />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
