import globals from 'globals';

import { parseProgram, resolveExpression } from './compiled-modules';

export const UI_LIBRARY_NAME = /react-native-(reanimated|worklets|gesture-handler)/;

/** The indices of the arguments that a library runs on the UI thread, by callee name. */
const UI_CALLBACK_INDICES = new Map([
  ['useAnimatedReaction', [0, 1]],
  ['withDecay', [1]],
  ['withSpring', [2]],
  ['withTiming', [2]],
  ['withRepeat', [3]],
  ...[
    'useFrameCallback',
    'useAnimatedStyle',
    'useAnimatedProps',
    'useDerivedValue',
    'useAnimatedScrollHandler',
    'withCallback',
    'runOnUI',
    'runOnUISync',
    'runOnUIAsync',
    'scheduleOnUI',
  ].map((name) => [name, [0]]),
]);
const GESTURE_CALLBACK_NAME = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const JS_THREAD_SCHEDULERS = new Set(['scheduleOnRN', 'runOnJS']);
const UI_THREAD_GLOBALS = new Set([
  ...Object.keys(globals.es2021),
  ...['console', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame'],
]);
const UI_THREAD_METHODS = new Set([
  ...[Array, Map, Number, RegExp, Set, String].flatMap(({ prototype }) =>
    Object.getOwnPropertyNames(prototype),
  ),
  // A shared value's methods.
  ...['get', 'set', 'modify'],
]);

function findDescendants(root, nodeType) {
  const descendants = [];
  root.traverse({ [nodeType]: (descendant) => void descendants.push(descendant) });
  return descendants;
}

function getCalleeName({ node: { callee } }) {
  return callee.name ?? callee.property?.name;
}

/** The worklets plugin replaces each worklet with a call of a factory function. */
function isWorklet({ node }) {
  return node.callee?.id?.name.endsWith('Factory') ?? false;
}

function isUiLibraryImport({ parent }) {
  return UI_LIBRARY_NAME.test(parent.source?.value);
}

function isUiThreadFunction(value) {
  return isWorklet(value) || isUiLibraryImport(value);
}

function isUiGestureCallback(call) {
  return (
    GESTURE_CALLBACK_NAME.test(call.node.callee.property?.name) &&
    call.scope.hasBinding('Gesture') &&
    !call.getStatementParent().toString().includes('.runOnJS(true)')
  );
}

/** The callbacks that JS-thread code passes to a library for the UI thread. */
function findUiCallbacks(program) {
  return findDescendants(program, 'CallExpression')
    .filter((call) => !call.findParent(isWorklet))
    .flatMap((call) => {
      const indices = isUiGestureCallback(call)
        ? [0]
        : (UI_CALLBACK_INDICES.get(getCalleeName(call)) ?? []);
      return call.get('arguments').filter((_, index) => indices.includes(index));
    });
}

/** The UI thread evaluates the string that the factory receives in its first property. */
function parseUiThreadCode(worklet) {
  const [initData] = resolveExpression(worklet.get('arguments.0.properties.0.value'));
  return parseProgram(initData.node.properties.find(({ key }) => key.name === 'code').value.value);
}

/** The factory's argument for `expression`, if that is a variable that `worklet` captures. */
function findCapture(worklet, { node, scope }) {
  const isCaptured = scope.getBinding(node.name)?.path.node.init?.property?.name === '__closure';
  const captures = worklet.get('arguments.0.properties').map((property) => property.get('value'));
  return captures.find((capture) => isCaptured && capture.node.name === node.name);
}

function resolveCapture(worklet, expression) {
  const capture = findCapture(worklet, expression);
  return capture ? resolveExpression(capture) : [];
}

function isUiThreadCallee(worklet, callee) {
  const { object, property } = callee.node;
  if (callee.parentPath.isNewExpression()) return UI_THREAD_GLOBALS.has(callee.node.name);
  if (!property) return resolveCapture(worklet, callee).every(isUiThreadFunction);
  return (
    UI_THREAD_GLOBALS.has(object.name) ||
    UI_THREAD_METHODS.has(property.name) ||
    resolveCapture(worklet, callee.get('object')).some(isUiLibraryImport)
  );
}

/** The callee of `call`, and each callback argument, that exists only on the JS thread. */
function findJsThreadFunctions(worklet, call) {
  const callee = call.get('callee');
  const callbacks = call
    .get('arguments')
    .filter((argument) => resolveCapture(worklet, argument).some((value) => value.isFunction()));
  return isUiThreadCallee(worklet, callee) ? callbacks : [callee, ...callbacks];
}

/** A factory copies each captured variable when it runs, and a later `var` is still undefined. */
function isCapturedBeforeDeclaration(worklet, identifier) {
  const capture = findCapture(worklet, identifier);
  const declaration = capture?.scope.getBinding(capture.node.name)?.path;
  return (
    declaration?.isVariableDeclarator() &&
    declaration.getFunctionParent() === worklet.getFunctionParent() &&
    declaration.node.start > worklet.node.start
  );
}

function listWorkletViolations(worklet) {
  const code = parseUiThreadCode(worklet);
  const identifiers = findDescendants(code, 'ReferencedIdentifier');
  return [
    ...findDescendants(code, 'CallExpression|OptionalCallExpression|NewExpression')
      .filter((call) => !JS_THREAD_SCHEDULERS.has(getCalleeName(call)))
      .flatMap((call) => findJsThreadFunctions(worklet, call))
      .map((expression) => `${expression} is not a worklet`),
    ...identifiers
      .filter(
        ({ node, scope }) => !scope.getBinding(node.name) && !UI_THREAD_GLOBALS.has(node.name),
      )
      .map((identifier) => `${identifier} is undefined on the UI thread`),
    ...identifiers
      .filter((identifier) => isCapturedBeforeDeclaration(worklet, identifier))
      .map((identifier) => `${identifier} is captured before its declaration`),
  ];
}

/** The outermost worklets of a compiled `program`. The code of each includes its nested worklets. */
export function findWorklets(program) {
  return findDescendants(program, 'CallExpression').filter(
    (call) => isWorklet(call) && !call.findParent(isWorklet),
  );
}

/** Describes each expression in a compiled `program` that would crash the UI thread. */
export function listViolations(program) {
  const callbackViolations = findUiCallbacks(program)
    .filter((callback) => !resolveExpression(callback).every(isUiThreadFunction))
    .map((callback) => `${callback} is not a worklet`);
  return [
    ...new Set([...callbackViolations, ...findWorklets(program).flatMap(listWorkletViolations)]),
  ];
}
