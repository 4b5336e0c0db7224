import { renderHeading } from './render-heading';
import { advanceTime } from '../../support/app-lifecycle';

async function turnForTwoSeconds(phone) {
  for (let index = 1; index <= 100; index++)
    await phone.holdState({ trueHeadingDeg: 40 - index }, 20);
}

test('gives the turn from the heading to the target', async () => {
  const phone = await renderHeading();
  expect(phone.getInstruction()).toEqual({ direction: 'right', angleDeg: 50 });
});

test('stays on target when the phone drifts 7° away', async () => {
  const phone = await renderHeading({ trueHeadingDeg: 90 });
  await phone.holdState({ trueHeadingDeg: 97 });
  expect(phone.getInstruction()).toEqual({ direction: 'on-target' });
});

test('follows a new target while the phone is still', async () => {
  const phone = await renderHeading();
  phone.setTargetBearing(10);
  await advanceTime(50);
  expect(phone.getInstruction()).toEqual({ direction: 'left', angleDeg: 30 });
});

test('renders at most 10 times a second during a turn', async () => {
  const phone = await renderHeading();
  phone.onInstructionRender.mockClear();
  await turnForTwoSeconds(phone);
  expect(phone.onInstructionRender.mock.calls.length).toBeGreaterThan(15);
  expect(phone.onInstructionRender.mock.calls.length).toBeLessThanOrEqual(20);
});

test('settles on the final value after a turn', async () => {
  const phone = await renderHeading();
  await turnForTwoSeconds(phone);
  await advanceTime(400);
  expect(phone.getInstruction()).toEqual({ direction: 'right', angleDeg: 150 });
});

test.each([
  ['the compass is lost', { compass: 'absent' }],
  ['the phone is turned face down', { pitchDeg: 180 }],
])('becomes null when %s', async (_, simulatorState) => {
  const phone = await renderHeading();
  await phone.holdState(simulatorState, 2500);
  expect(phone.getInstruction()).toBeNull();
});
