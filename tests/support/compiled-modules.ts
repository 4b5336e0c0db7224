import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, transformSync, traverse } from '@babel/core';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The Babel options of Metro's release bundle. */
const RELEASE_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  envName: 'production',
  caller: {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev: false,
    supportsStaticESM: true,
    supportsReactCompiler: true,
  },
};
/** React Compiler's cache, whose slots hold only values that the function assigned earlier. */
const MEMO_CACHE_NAME = '$';

const moduleByFilePath = new Map();

/** The Babel path of the program in `code`. */
export function parseProgram(code) {
  let program;
  traverse(parseSync(code, { configFile: false }), {
    Program(programPath) {
      program = programPath;
    },
  });
  return program;
}

/** Compiles `source` with babel.config.js, unless `babelOptions` overrides it. */
export function compileModule(source, filePath, babelOptions = {}) {
  const { code } = transformSync(source, {
    ...RELEASE_OPTIONS,
    filename: filePath,
    ...babelOptions,
  });
  const program = parseProgram(code);
  program.setData('filePath', filePath);
  return program;
}

export function loadModule(filePath) {
  if (!moduleByFilePath.has(filePath)) {
    moduleByFilePath.set(filePath, compileModule(readFileSync(filePath, 'utf8'), filePath));
  }
  return moduleByFilePath.get(filePath);
}

function resolveImport(specifier) {
  const moduleName = specifier.parent.source.value;
  if (!/^(\.|@\/)/.test(moduleName)) return [specifier];
  const importerPath = specifier.scope.path.getData('filePath');
  const basePath = path.resolve(
    path.dirname(importerPath),
    moduleName.replace(/^@/, path.join(ROOT_DIRECTORY, 'src')),
  );
  const filePath = [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
  return resolveBinding(loadModule(filePath).scope.getBinding(specifier.node.imported.name));
}

/** Every value that `binding` can hold. A parameter or a library import resolves to itself. */
function resolveBinding({ path: declaration, constantViolations }) {
  if (declaration.parentPath.isImportDeclaration()) return resolveImport(declaration);
  if (!declaration.isVariableDeclarator() || !declaration.get('id').isIdentifier()) {
    return [declaration];
  }
  const assignments = constantViolations.filter((violation) => violation.isAssignmentExpression());
  return [declaration.get('init'), ...assignments.map((assignment) => assignment.get('right'))]
    .filter(({ node }) => node)
    .flatMap(resolveExpression);
}

/** Every value of `expression`, through variables, imports and memoisation. */
export function resolveExpression(expression) {
  const { node, scope } = expression;
  if (node.object?.name === MEMO_CACHE_NAME) return [];
  if (node.callee?.name === 'useCallback') return resolveExpression(expression.get('arguments.0'));
  const binding = expression.isIdentifier() && scope.getBinding(node.name);
  return binding ? resolveBinding(binding) : [expression];
}
