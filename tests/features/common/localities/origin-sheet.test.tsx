import { screen } from 'expo-router/testing-library';

import { OriginButton } from '@/features/common/localities/origin-button';
import { useOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';

import { LOCALITIES } from '../../../../dev/localities';
import { advanceTime } from '../../../support/app-lifecycle';
import { pressControl, typeText } from '../../../support/render-app';
import { renderWithSensors } from '../../../support/render-with-sensors';

function OriginControls() {
  const origin = useOrigin();
  return (
    <>
      <OriginButton />
      <OriginNotice origin={origin} />
    </>
  );
}

async function searchFromButton(query) {
  await renderWithSensors(OriginControls);
  await pressControl(/^Measure from/);
  await typeText('Search towns', query);
}

describe('OriginButton', () => {
  test.each([
    ['Gumeracha', LOCALITIES.Gumeracha],
    ['My location', { latitude: -25.5, longitude: 137 }],
    ['Choose town', null],
  ])('is titled %p at %j', async (expected, position) => {
    await renderWithSensors(OriginControls, { position });
    expect(screen.getByRole('button', { name: `Measure from: ${expected}` })).toBeVisible();
  });

  test.each([
    ['a locality', 'halls gap', 'Halls Gap, VIC 3381', 'Halls Gap'],
    ['a pasted point', '-36.73, 146.96', /Point near Bright/, '-36.73, 146.96'],
  ])('sets the origin to %s', async (_, query, optionLabel, expectedName) => {
    await searchFromButton(query);
    await pressControl(optionLabel);
    expect(screen.getByText(`Measured from ${expectedName}`)).toBeVisible();
  });

  test('marks spelling corrections', async () => {
    await searchFromButton('Ballerat');
    expect(screen.getByText('Did you mean')).toBeVisible();
  });

  test('explains a query without matches', async () => {
    await searchFromButton('zzzzzz');
    expect(screen.getByText('No place matches “zzzzzz”')).toBeVisible();
  });
});

describe('OriginNotice', () => {
  test('"Use my location" returns to the position', async () => {
    await searchFromButton('Echuca');
    await pressControl('Echuca, VIC 3564');
    await pressControl('Use my location');
    expect(screen.getByRole('button', { name: 'Measure from: Sydney' })).toBeVisible();
  });

  test('lets a user who denied location choose a town', async () => {
    await renderWithSensors(OriginControls, { locationPermission: 'denied' });
    await pressControl('Choose a town instead');
    await typeText('Search towns', '3140');
    await pressControl('Lilydale, VIC 3140');
    expect(screen.getByText('Measured from Lilydale')).toBeVisible();
  });

  test('keeps the typed query when the first fix arrives', async () => {
    const phone = await renderWithSensors(OriginControls, { position: null });
    await pressControl('Choose a town instead');
    await typeText('Search towns', 'Echu');
    await phone.setSimulatorState({ position: LOCALITIES.Berwick });
    expect(screen.getByLabelText('Search towns')).toHaveDisplayValue('Echu');
  });

  test('names precise location as a remedy while it waits for a fix', async () => {
    await renderWithSensors(OriginControls, { position: null });
    expect(screen.getByRole('alert')).toHaveTextContent(/precise location/);
  });

  test('offers no last position before the first fix', async () => {
    await renderWithSensors(OriginControls, { position: null });
    expect(screen.getByText('Waiting for GPS')).toBeVisible();
    expect(screen.queryByText('Use last position')).toBeNull();
  });
});

describe('an expired position', () => {
  async function keepExpiredPosition() {
    const phone = await renderWithSensors(OriginControls);
    await phone.setSimulatorState({ position: null });
    await advanceTime(5 * 60_000);
    await pressControl('Use last position');
    return phone;
  }

  test('can be kept as a chosen origin', async () => {
    await keepExpiredPosition();
    expect(screen.getByText('Measured from Sydney')).toBeVisible();
  });

  test('that was kept ends with the next fix, at any distance', async () => {
    const phone = await keepExpiredPosition();
    await phone.setSimulatorState({ position: LOCALITIES.Gulgong });
    expect(screen.getByRole('button', { name: 'Measure from: Gulgong' })).toBeVisible();
  });
});
