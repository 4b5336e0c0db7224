import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Lints `lines` as the content of `filePath`, which need not exist. */
function lintLines(filePath, lines) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8', input: lines.join('\n') },
  );
  return JSON.parse(stdout)[0].messages;
}

describe.each([
  [
    'src/domain/sample.ts',
    [
      ["import '@/data/sqlite/migrations';", 'import/no-restricted-paths'],
      ["import 'react-native';", 'no-restricted-imports'],
      ["import '@react-native-async-storage/async-storage';", 'no-restricted-imports'],
      ['[2, 1].toSorted();', 'no-restricted-properties'],
      ['new Intl.ListFormat();', 'no-restricted-properties'],
      ['new Map().values().map(String);', 'no-restricted-syntax'],
      ['crypto.randomUUID();', 'no-restricted-globals'],
    ],
  ],
  [
    'src/features/nearby/sample.tsx',
    [
      ["import '@/features/map/map-screen';", 'import/no-restricted-paths'],
      ["import '@/data/sqlite/migrations';", 'import/no-restricted-paths'],
      ["import '../../../dev/localities';", 'import/no-restricted-paths'],
    ],
  ],
])('in %s', (filePath, violations) => {
  const lines = violations.map(([code]) => code);
  let messages;
  beforeAll(() => {
    messages = lintLines(filePath, lines);
  });

  test.each(violations)('%s violates %s', (code, ruleId) => {
    const line = lines.indexOf(code) + 1;
    expect(messages).toContainEqual(expect.objectContaining({ line, ruleId }));
  });
});
