import { describeAntennaTurn, describeSetupChange } from '@/features/arrow/help/help-text';

test.each([
  [-131, 'DTV', 'Turn the antenna 131° to the left'],
  [40, 'AM', 'Turn the radio 40° to the right'],
  [3, 'FM', 'Keep the antenna facing the same way'],
])('a turn of %d° for %s is "%s"', (turnDeg, type, expectedText) => {
  expect(describeAntennaTurn(turnDeg, type)).toBe(expectedText);
});

test.each([
  ['H', ['UHF'], 'Rods stay flat'],
  ['H', ['VHF'], 'Rods stay flat, but it needs a VHF antenna'],
  ['V', ['UHF'], 'Stand the rods upright'],
  ['V', ['VHF', 'UHF'], 'Stand the rods upright, and it needs a VHF + UHF antenna'],
  ['M', ['UHF'], 'Rods can be flat or upright'],
  ['both', ['UHF'], 'Try the rods flat, then upright'],
])('from horizontal UHF to %s %j is "%s"', (mounting, bands, expectedText) => {
  expect(describeSetupChange({ mounting: 'H', bands: ['UHF'] }, { mounting, bands })).toBe(
    expectedText,
  );
});
