import { findBundleViolations } from '../../scripts/bundle-rules';

const VALID_BUNDLE = { platform: 'ios', sizeBytes: 8_000_000, modulePaths: ['/index.tsx'] };

test('accepts a bundle of exactly 8 MB', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test('rejects a bundle one byte over 8 MB', () => {
  expect(findBundleViolations({ ...VALID_BUNDLE, sizeBytes: 8_000_001 })).toEqual([
    'The ios bundle is 8000001 bytes; the limit is 8000000.',
  ]);
});

test('rejects a module from the dev directory', () => {
  const modulePaths = ['/index.tsx', '/dev/simulator-store.ts'];
  expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([
    'The ios bundle contains the development module /dev/simulator-store.ts.',
  ]);
});

test.each(['/node_modules/library/dev/index.js', '/device.ts'])(
  'accepts the module %s',
  (modulePath) => {
    const modulePaths = ['/index.tsx', modulePath];
    expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([]);
  },
);

test('rejects a source map with an unrecognised path format', () => {
  const modulePaths = ['index.tsx', 'dev/simulator-store.ts'];
  expect(findBundleViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([
    expect.stringContaining('path format is unrecognised'),
  ]);
});
