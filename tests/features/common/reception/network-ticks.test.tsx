import { render, screen } from '@testing-library/react-native';

import { NetworkTicks } from '@/features/common/reception/network-ticks';

test('the accessibility label names only the networks that are carried', () => {
  render(<NetworkTicks transmitters={[{ tvNetwork: '10' }, { tvNetwork: 'ABC' }]} />);
  expect(screen.getByRole('img')).toHaveAccessibleName('Carries ABC and Ten');
});

test('a missing network is struck out', () => {
  render(<NetworkTicks transmitters={[{ tvNetwork: 'ABC' }]} />);
  expect(screen.getByText('Seven')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a network that an unidentified service may carry is omitted', () => {
  render(<NetworkTicks transmitters={[{ tvNetwork: null, licencePurpose: 'Commercial' }]} />);
  expect(screen.queryByText('Seven')).toBeNull();
});
