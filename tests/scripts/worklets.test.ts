import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compileModule, loadModule, ROOT_DIRECTORY } from '../support/compiled-modules';
import { findWorklets, listViolations, UI_LIBRARY_NAME } from '../support/worklet-check';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src');

const SAMPLE_PREAMBLE = `
  import { useCallback } from 'react';
  import { Gesture } from 'react-native-gesture-handler';
  import { useAnimatedReaction, useDerivedValue, useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { normaliseAngleDeg } from '@/domain/geo/angle';
  import { findChannel } from '@/domain/sites/frequency-bands';
  function runOnJsThread() { return 1; }
`;

function listSampleViolations(sample, babelOptions) {
  const filePath = path.join(SOURCE_DIRECTORY, 'sample.ts');
  return listViolations(compileModule(SAMPLE_PREAMBLE + sample, filePath, babelOptions));
}

describe('the compiled output of src/', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
    .filter((filePath) => {
      const source = readFileSync(filePath, 'utf8');
      return source.includes("'worklet'") || UI_LIBRARY_NAME.test(source);
    });

  test('has worklets that the check recognises', () => {
    expect(filePaths.map(loadModule).flatMap(findWorklets).length).toBeGreaterThan(0);
  });

  test('has no expression that would crash the UI thread', () => {
    const violations = filePaths.flatMap((filePath) =>
      listViolations(loadModule(filePath)).map((violation) => `${filePath}: ${violation}`),
    );
    expect(violations).toEqual([]);
  });
});

describe('a callback without captures inside a worklet', () => {
  const sample = `export function useDoubledValues(values) {
    return useDerivedValue(() => values.get().map((value) => value * 2));
  }`;

  test('is rejected when React Compiler outlines it, as it does by default', () => {
    const defaultOptions = { configFile: false, presets: ['babel-preset-expo'] };
    expect(listSampleViolations(sample, defaultOptions)).toEqual(['_temp is not a worklet']);
  });

  test('is accepted with babel.config.js', () => {
    expect(listSampleViolations(sample)).toEqual([]);
  });
});

test.each([
  [`function run() { 'worklet'; runOnJsThread(); }`, 'runOnJsThread'],
  [`function run() { 'worklet'; [1].map(runOnJsThread); }`, 'runOnJsThread'],
  [`function run() { 'worklet'; [1].map(() => runOnJsThread()); }`, 'runOnJsThread'],
  [`function run() { 'worklet'; findChannel(); }`, 'findChannel'],
  [`function run() { 'worklet'; new AbortController(); }`, 'AbortController'],
  [`useAnimatedReaction(() => 1, () => runOnJsThread());`, 'runOnJsThread'],
  [`withTiming(1, {}, () => runOnJsThread());`, 'runOnJsThread'],
  [`Gesture.Pan().minDistance(1).onUpdate(() => runOnJsThread());`, 'runOnJsThread'],
  [`const run = () => runOnJsThread(); useFrameCallback(run);`, 'runOnJsThread'],
  [`const run = useCallback(() => {}, []); useFrameCallback(run);`, 'run'],
  [`function useSample(onDone) { useFrameCallback(() => onDone()); }`, 'onDone'],
  [`function useSample(onDone) { return Gesture.Tap().onEnd(onDone); }`, 'onDone'],
  [`function useSample(haptics) { useFrameCallback(() => haptics.pulse()); }`, 'haptics.pulse'],
])('rejects the JS-thread function in %s', (sample, expectedName) => {
  expect(listSampleViolations(sample)).toEqual([`${expectedName} is not a worklet`]);
});

test.each([
  [`function run() { 'worklet'; fetch('/'); }`, 'fetch'],
  [`const LIMIT = 1; function run(limit = LIMIT) { 'worklet'; return limit; }`, 'LIMIT'],
])('rejects the variable that the UI thread lacks in %s', (sample, expectedName) => {
  expect(listSampleViolations(sample)).toEqual([`${expectedName} is undefined on the UI thread`]);
});

test('rejects a worklet that is declared after its caller', () => {
  const sample = `function run() { 'worklet'; runLater(); } function runLater() { 'worklet'; }`;
  expect(listSampleViolations(sample)).toEqual(['runLater is captured before its declaration']);
});

test.each([
  `function runFirst() { 'worklet'; } function run() { 'worklet'; runFirst(); }`,
  `useDerivedValue(() => [1].map(normaliseAngleDeg).map((value) => Math.abs(value).toFixed()));`,
  `const value = useSharedValue(0); useFrameCallback(() => value.set(withTiming(value.get())));`,
  `useFrameCallback(() => scheduleOnRN(runOnJsThread));`,
  `function useSample(onDone) { return Gesture.Tap().onEnd(onDone).runOnJS(true); }`,
])('accepts %s', (sample) => {
  expect(listSampleViolations(sample)).toEqual([]);
});
