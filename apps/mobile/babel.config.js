/** Hermes cannot compile `import(expression)`. pdf.js and file-type hold a few, on paths that this app never takes. */
function rejectComputedImports({ template }) {
  const rejection = template.expression("Promise.reject(new Error('Computed imports are not supported'))");
  const isComputed = (source) =>
    !source.isStringLiteral() && !(source.isTemplateLiteral() && source.node.expressions.length === 0);
  return {
    visitor: {
      CallExpression(path) {
        if (path.get('callee').isImport() && isComputed(path.get('arguments.0'))) path.replaceWith(rejection());
      },
      ImportExpression(path) {
        if (isComputed(path.get('source'))) path.replaceWith(rejection());
      },
    },
  };
}

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Hermes has no `v` flag, which file-type uses.
    plugins: [rejectComputedImports, '@babel/plugin-transform-unicode-sets-regex'],
  };
};
