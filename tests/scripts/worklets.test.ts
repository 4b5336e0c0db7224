import path from 'node:path';

import ts from 'typescript';

import { checkWorklets } from '../support/worklet-check';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_PATHS = ts.sys.readDirectory(path.join(ROOT_DIRECTORY, 'src'), ['.ts', '.tsx']);

const SAMPLE_PREAMBLE = `
  import { useCallback } from 'react';
  import { Gesture } from 'react-native-gesture-handler';
  import { useAnimatedReaction, useDerivedValue, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { normaliseAngleDeg } from './src/domain/angle';
  import { calculateDeclinationDeg } from './src/domain/declination';
  function runOrdinary() { return 1; }
`;

const INVALID_SAMPLES = [
  [`function run() { 'worklet'; runOrdinary(); }`, 'runOrdinary is not a worklet'],
  [`function run() { 'worklet'; [1].map(runOrdinary); }`, 'runOrdinary is not a worklet'],
  [`function run() { 'worklet'; [1].map(() => runOrdinary()); }`, 'runOrdinary is not a worklet'],
  [
    `function run() { 'worklet'; calculateDeclinationDeg(); }`,
    'calculateDeclinationDeg is not a worklet',
  ],
  [`function run() { 'worklet'; new AbortController(); }`, 'AbortController is not a worklet'],
  [`useAnimatedReaction(() => 1, () => runOrdinary());`, 'runOrdinary is not a worklet'],
  [`withTiming(1, {}, () => runOrdinary());`, 'runOrdinary is not a worklet'],
  [`Gesture.Pan().minDistance(1).onUpdate(() => runOrdinary());`, 'runOrdinary is not a worklet'],
  [`const run = () => runOrdinary(); useFrameCallback(run);`, 'runOrdinary is not a worklet'],
  [`const run = useCallback(() => {}, []); useFrameCallback(run);`, 'run is not a worklet'],
  [
    `function useSample(onDone: () => void) { useFrameCallback(() => onDone()); }`,
    'onDone is not a worklet',
  ],
  [
    `function run() { 'worklet'; runLater(); } function runLater() { 'worklet'; }`,
    'runLater is declared after its caller',
  ],
];

const VALID_SAMPLES = [
  `function runFirst() { 'worklet'; } function run() { 'worklet'; runFirst(); }`,
  `useDerivedValue(() => [1].map(normaliseAngleDeg).map((value) => Math.abs(value).toFixed()));`,
  `const value = useSharedValue(0); useFrameCallback(() => value.set(withTiming(value.get())));`,
  `useFrameCallback(() => scheduleOnRN(runOrdinary));`,
  `Gesture.Tap().onEnd(() => runOrdinary()).runOnJS(true);`,
];

const SAMPLES = [...INVALID_SAMPLES.map(([sample]) => sample), ...VALID_SAMPLES];
const SAMPLE_PATHS = SAMPLES.map((_, index) => path.join(ROOT_DIRECTORY, `sample-${index}.ts`));

/** One program holds src/ and the in-memory samples, so that library types are parsed once. */
function createProgram() {
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
  const host = ts.createCompilerHost(options);
  host.readFile = (fileName) => {
    const sample = SAMPLES[SAMPLE_PATHS.indexOf(path.normalize(fileName))];
    return sample === undefined ? ts.sys.readFile(fileName) : SAMPLE_PREAMBLE + sample;
  };
  return ts.createProgram([...SOURCE_PATHS, ...SAMPLE_PATHS], options, host);
}

const program = createProgram();

function checkFile(filePath) {
  return checkWorklets(program.getTypeChecker(), program.getSourceFile(filePath));
}

function findSampleViolations(sample) {
  return checkFile(SAMPLE_PATHS[SAMPLES.indexOf(sample)]).violations;
}

test('every UI-thread function in src/ calls only worklets that precede it', () => {
  const results = SOURCE_PATHS.map(checkFile);
  expect(results.some(({ workletCount }) => workletCount > 0)).toBe(true);
  expect(results.flatMap(({ violations }) => violations)).toEqual([]);
});

test.each(INVALID_SAMPLES)('rejects %s', (sample, expected) => {
  expect(findSampleViolations(sample)).toEqual([expect.stringContaining(expected)]);
});

test.each(VALID_SAMPLES)('accepts %s', (sample) => {
  expect(findSampleViolations(sample)).toEqual([]);
});
