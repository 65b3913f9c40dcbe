// Component tests run once per platform. Everything else runs on node:test.

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native', '@react-native', 'expo', '@expo', '@dr.pogodin', '@gorhom', '@sentry/react-native', '@shopify',
  'react-router-native', 'd3-', 'p-limit', 'yocto-queue'
]

function createProject (platform) {
  // The preset's caller, and the phone's engine. Without it, Babel also rewrites the syntax that Hermes runs as it is.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' }
  const transformer = ['<rootDir>/test/components/support/transformer.cjs', { caller }]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/components'],
    resolver: '<rootDir>/test/components/support/resolver.cjs',
    testEnvironment: '<rootDir>/test/components/support/environment.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/components/support/setup.js'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`]
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // One process, in which the projects share their transforms.
  maxWorkers: 1,
  // React Native loads modules lazily, so the first test of a file may include their transformation.
  testTimeout: 120_000
}
