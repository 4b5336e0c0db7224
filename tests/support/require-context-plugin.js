const path = require('node:path');

/** A Babel plugin that gives Jest Metro's `require.context`, through expo-router's test support. */
module.exports = function createRequireContextPlugin({ template, types }) {
  return {
    visitor: {
      CallExpression(callPath, { filename }) {
        if (!callPath.get('callee').matchesPattern('require.context')) return;
        const directory = path.resolve(path.dirname(filename), callPath.node.arguments[0].value);
        callPath.replaceWith(template.expression.ast`
          require('expo-router/testing-library').getMockContext(${types.stringLiteral(directory)})
        `);
      },
    },
  };
};
