// Import boundaries: views → core → common and server → common. Only an entry point names a platform adapter.

/** The directories of src/core, from the highest layer to the lowest. */
const CORE_LAYERS = Object.entries({
  workflows: 'account|artists|backup|catalogue|drafts|export|folders|images|prefetch|pressings|purchases|releases|' +
    'scanner|settings|sync|targets|writes',
  queries: 'insights|lists|search',
  entities: 'entities',
  infrastructure: 'api|notifications|preferences|repository',
  utilities: 'runtime|text'
})
const REACT_PATHS = ['^src/styles/', '^node_modules/@?(react|expo)', '^node_modules/@[^/]+/react']

const createRule = (name, from, to) => ({ name, severity: 'error', from, to })

function createLayerRule ([layerName, directories], layerIndex) {
  const allowedDirectories = CORE_LAYERS.slice(layerIndex).map(([, pattern]) => pattern).join('|')
  const forbiddenTargets = { path: '^src/core/', pathNot: `^src/core/(${allowedDirectories})/` }
  return createRule(`no-higher-layer-in-${layerName}`, { path: `^src/core/(${directories})/` }, forbiddenTargets)
}

const layeredPath = `^src/core/(${CORE_LAYERS.map(([, pattern]) => pattern).join('|')})/`

module.exports = {
  forbidden: [
    createRule('no-cycle', {}, { circular: true }),
    { ...createRule('no-directory-cycle', { path: '^(src/core|server)/' }, { circular: true }), scope: 'folder' },
    ...CORE_LAYERS.map(createLayerRule),
    createRule('no-directory-without-layer', {}, { path: '^src/core/[^/]+/', pathNot: layeredPath }),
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
    createRule('no-react-in-core', { path: '^src/core/' }, { path: REACT_PATHS })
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
