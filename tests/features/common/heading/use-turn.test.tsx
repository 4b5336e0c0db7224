import { renderHeading } from './render-heading';
import { advanceTime } from '../../../support/app-lifecycle';

async function simulateTwoSecondTurn(phone) {
  for (let index = 1; index <= 100; index++)
    await phone.setStateAndAdvance({ trueHeadingDeg: 40 - index }, 20);
}

test('gives the turn from the heading to the target', async () => {
  const phone = await renderHeading();
  expect(phone.getTurnDeg()).toBe(50);
});

test('follows a new target while the phone is still', async () => {
  const phone = await renderHeading();
  phone.setTargetBearing(10);
  await advanceTime(50);
  expect(phone.getTurnDeg()).toBe(-30);
});

test('renders at most 10 times a second during a turn', async () => {
  const phone = await renderHeading();
  phone.onTurnRender.mockClear();
  await simulateTwoSecondTurn(phone);
  expect(phone.onTurnRender.mock.calls.length).toBeGreaterThan(15);
  expect(phone.onTurnRender.mock.calls.length).toBeLessThanOrEqual(20);
});

test('converges to the final value after a turn', async () => {
  const phone = await renderHeading();
  await simulateTwoSecondTurn(phone);
  await advanceTime(400);
  expect(phone.getTurnDeg()).toBe(150);
});

test.each([
  ['the compass is lost', { compass: 'absent' }],
  ['the phone is turned face down', { pitchDeg: 180 }],
])('becomes null when %s', async (_, simulatorState) => {
  const phone = await renderHeading();
  await phone.setStateAndAdvance(simulatorState, 2500);
  expect(phone.getTurnDeg()).toBeNull();
});
