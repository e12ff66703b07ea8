/** A Babel plugin. Jest has no `import()`, by which the readers are loaded. */
module.exports = ({ template }) => {
  const loading = template.expression('Promise.resolve().then(() => require(SOURCE))');
  return {
    visitor: {
      CallExpression(path) {
        if (path.get('callee').isImport()) path.replaceWith(loading({ SOURCE: path.node.arguments[0] }));
      },
    },
  };
};
