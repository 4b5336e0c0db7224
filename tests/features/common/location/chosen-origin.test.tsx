import { act } from 'expo-router/testing-library';

import { renderLocation } from './render-location';
import { LOCALITIES } from '../../../../dev/localities';
import { SYDNEY } from '../../../support/render-with-sensors';

const HALLS_GAP = { name: 'Halls Gap', ...LOCALITIES['Halls Gap'] };

function createPositionNorthOfHallsGap(distanceKm) {
  return { latitude: HALLS_GAP.latitude + distanceKm / 111.2, longitude: HALLS_GAP.longitude };
}

async function renderWithChosenOrigin(simulatorState) {
  const phone = await renderLocation(simulatorState);
  act(() => phone.actions.chooseOrigin(HALLS_GAP));
  return phone;
}

test('a chosen origin takes precedence over the position', async () => {
  expect((await renderWithChosenOrigin()).getOrigin()).toEqual(HALLS_GAP);
});

test.each([
  ['the position', SYDNEY, SYDNEY],
  ['the chosen origin when there is no position', null, HALLS_GAP],
])('aiming uses %s', async (_, position, expected) => {
  expect((await renderWithChosenOrigin({ position })).getAimingOrigin()).toMatchObject(expected);
});

describe('arrival', () => {
  test('within 2 km ends the chosen origin', async () => {
    const phone = await renderWithChosenOrigin();
    await phone.setSimulatorState({ position: createPositionNorthOfHallsGap(1.9) });
    expect(phone.getOrigin()).toBe(phone.getPosition());
  });

  test('at 2.1 km keeps the chosen origin', async () => {
    const phone = await renderWithChosenOrigin();
    await phone.setSimulatorState({ position: createPositionNorthOfHallsGap(2.1) });
    expect(phone.getOrigin()).toEqual(HALLS_GAP);
  });

  test('does not apply to a phone that was already there', async () => {
    const phone = await renderWithChosenOrigin({ position: createPositionNorthOfHallsGap(1) });
    await phone.setSimulatorState({ position: createPositionNorthOfHallsGap(0.5) });
    expect(phone.getOrigin()).toEqual(HALLS_GAP);
  });
});

describe('choosePhonePosition', () => {
  test.each(['granted', 'denied'])(
    'switches to the position when permission is %s',
    async (locationPermission) => {
      const phone = await renderWithChosenOrigin({ locationPermission, promptAnswer: 'granted' });
      await act(phone.actions.choosePhonePosition);
      expect(phone.getOrigin()).toMatchObject(SYDNEY);
    },
  );

  test('keeps the chosen origin when the prompt is refused', async () => {
    const phone = await renderWithChosenOrigin({
      locationPermission: 'denied',
      promptAnswer: 'denied',
    });
    await act(phone.actions.choosePhonePosition);
    expect(phone.getOrigin()).toEqual(HALLS_GAP);
  });

  test('switches to the position after permission is granted in the system settings', async () => {
    const phone = await renderWithChosenOrigin({ locationPermission: 'blocked' });
    await act(phone.actions.choosePhonePosition);
    await phone.setAppState('background');
    await phone.setSimulatorState({ locationPermission: 'granted' });
    await phone.setAppState('active');
    expect(phone.getOrigin()).toMatchObject(SYDNEY);
  });
});
