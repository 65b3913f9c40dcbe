// Import boundaries: views → core → common and server → common. Only an entry point names a platform adapter.

const createRule = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    createRule('no-cycle', {}, { circular: true }),
    createRule('no-unresolved-import', {}, { couldNotResolve: true }),
    createRule('no-development-code', {}, { path: '^(dev|test|bench|cli)/' }),
    // Exempts server/, which declares as a dependency what the root package needs only for development.
    createRule('no-development-package', { pathNot: '^server/' }, { dependencyTypes: ['npm-dev'] }),
    createRule('no-undeclared-package', {}, { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] }),
    createRule('no-node-module-in-app', { pathNot: '^server/' }, { dependencyTypes: ['core'] }),
    createRule('no-server-in-app', { pathNot: '^server/' }, { path: '^server/' }),
    createRule('no-app-in-server', { path: '^server/' }, { path: '^(src/|index\\.js)' }),
    createRule('no-import-in-common', { path: '^common/' }, { pathNot: '^common/' }),
    createRule('no-platform-outside-entry-point', { path: '^src/(core|views|styles)/' }, { path: '^src/platform/' }),
    createRule('no-views-in-lower-layers', { path: '^src/(core|platform|styles)/' }, { path: '^src/views/' }),
    createRule('no-react-in-core', { path: '^src/core/' }, { path: ['^src/styles/', '^node_modules/@?(react|expo)', '^node_modules/@[^/]+/react'] })
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'node', 'default'],
      mainFields: ['main', 'module'],
      extensions: ['.js', '.jsx', '.ios.jsx', '.json', '.ts']
    }
  }
}
