import ts from 'typescript';

/** The indices of the arguments that the worklets Babel plugin converts, by callee name. */
const WORKLET_ARGUMENT_INDICES = new Map([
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
const UI_LIBRARY_PATH = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const ECMASCRIPT_LIBRARY_PATH = /typescript\/lib\/lib\.es/;
const SAFE_HOST_CALLEE = /^(console\.\w+|performance\.now|(request|cancel)AnimationFrame)$/;
const JS_THREAD_SCHEDULERS = new Set(['scheduleOnRN', 'runOnJS']);

function findDescendants(root, predicate) {
  const matches = [];
  function visitNode(node) {
    if (predicate(node)) matches.push(node);
    ts.forEachChild(node, visitNode);
  }
  visitNode(root);
  return matches;
}

function isWithin(node, ancestor) {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

function getCalleeName({ expression }) {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

function hasWorkletDirective(node) {
  const statement = ts.isFunctionLike(node) ? node.body?.statements?.[0] : undefined;
  return (
    statement !== undefined &&
    ts.isExpressionStatement(statement) &&
    statement.expression.text === 'worklet'
  );
}

/** Follows imports, variables and `useCallback` to the declaration of a function. */
function resolveFunction(checker, node) {
  if (ts.isFunctionLike(node)) return node;
  if (ts.isCallExpression(node)) {
    return resolveFunction(
      checker,
      getCalleeName(node) === 'useCallback' ? node.arguments[0] : node.expression,
    );
  }
  let symbol = checker.getSymbolAtLocation(node);
  if (symbol && symbol.flags & ts.SymbolFlags.Alias) symbol = checker.getAliasedSymbol(symbol);
  const declaration = symbol?.valueDeclaration ?? symbol?.declarations?.[0] ?? node;
  const isAssignment =
    ts.isVariableDeclaration(declaration) || ts.isPropertyAssignment(declaration);
  return isAssignment && declaration.initializer
    ? resolveFunction(checker, declaration.initializer)
    : declaration;
}

function isGestureOnJsThread(call) {
  let chain = call;
  while (ts.isPropertyAccessExpression(chain.parent)) chain = chain.parent.parent;
  return chain.getText().includes('.runOnJS(true)');
}

/** The arguments of `call` that a library runs on the UI thread. */
function findUiCallbacks(checker, call) {
  const name = getCalleeName(call);
  const isGestureCallback = GESTURE_CALLBACK_NAME.test(name) && !isGestureOnJsThread(call);
  const indices = isGestureCallback ? [0] : WORKLET_ARGUMENT_INDICES.get(name);
  if (!indices) return [];
  if (!UI_LIBRARY_PATH.test(resolveFunction(checker, call.expression).getSourceFile().fileName))
    return [];
  return call.arguments
    .filter((_, index) => indices.includes(index))
    .flatMap((argument) =>
      ts.isObjectLiteralExpression(argument)
        ? argument.properties.map((property) => property.initializer ?? property)
        : [argument],
    );
}

/** The callees in `worklet`, and the functions that it passes to them, as in `values.map(format)`. */
function findInvokedExpressions(checker, worklet) {
  return findDescendants(worklet, ts.isCallOrNewExpression).flatMap((call) => {
    if (JS_THREAD_SCHEDULERS.has(getCalleeName(call))) return [];
    const callbacks = (call.arguments ?? []).filter(
      (argument) => checker.getTypeAtLocation(argument).getCallSignatures().length > 0,
    );
    return [call.expression, ...callbacks];
  });
}

function isSafeLibraryCall(expression, declaration) {
  const { fileName } = declaration.getSourceFile();
  return (
    UI_LIBRARY_PATH.test(fileName) ||
    ECMASCRIPT_LIBRARY_PATH.test(fileName) ||
    SAFE_HOST_CALLEE.test(expression.getText())
  );
}

/**
 * Finds the calls in `sourceFile` that would crash the UI thread: a call to a function that is not
 * a worklet, or to a worklet that is still undefined when the caller captures it.
 */
export function checkWorklets(checker, sourceFile) {
  const violations = [];
  function reportViolation(expression, problem) {
    const { line } = sourceFile.getLineAndCharacterOfPosition(expression.getStart());
    violations.push(`${sourceFile.fileName}:${line + 1} ${expression.getText()} ${problem}`);
  }

  const worklets = new Set(findDescendants(sourceFile, hasWorkletDirective));
  const calls = findDescendants(sourceFile, ts.isCallExpression);
  for (const callback of calls.flatMap((call) => findUiCallbacks(checker, call))) {
    const declaration = resolveFunction(checker, callback);
    // The plugin follows a reference within the file, but not through a call such as `useCallback`.
    const isConverted =
      ts.isFunctionLike(declaration) &&
      declaration.getSourceFile() === sourceFile &&
      (declaration === callback || !ts.isCallExpression(declaration.parent));
    if (isConverted) worklets.add(declaration);
    else if (!hasWorkletDirective(declaration)) reportViolation(callback, 'is not a worklet');
  }

  for (const worklet of worklets) {
    for (const expression of findInvokedExpressions(checker, worklet)) {
      const declaration = resolveFunction(checker, expression);
      if (isWithin(declaration, worklet) || isSafeLibraryCall(expression, declaration)) continue;
      if (!worklets.has(declaration) && !hasWorkletDirective(declaration)) {
        reportViolation(expression, 'is not a worklet');
      } else if (declaration.getSourceFile() === sourceFile && declaration.pos > worklet.pos) {
        reportViolation(expression, 'is declared after its caller');
      }
    }
  }
  return { workletCount: worklets.size, violations: [...new Set(violations)] };
}
