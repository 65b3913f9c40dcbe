// Decides from a source map's `sources` whether a release bundle holds only what ships. Project paths are allowlisted.

export const ANDROID_ONLY_PACKAGE = 'react-native-vision-camera-barcode-scanner'

// Metro's virtual modules have no directory, or start with a NUL character.
const ALLOWED_PATH_PATTERN = /^((src|common|assets|node_modules)\/|\0|[^/]+$)/
const PREVIEW_PACKAGES = ['react-dom', 'react-native-web', '@sqlite.org/sqlite-wasm']

function getProjectPath ({ source, projectRoot }) {
  const relativePath = source.startsWith(projectRoot) ? source.slice(projectRoot.length) : source
  return relativePath.replaceAll('\\', '/').replace(/^\//, '')
}

export function findSourceViolations ({ platform, sources, projectRoot }) {
  const paths = sources.map(source => getProjectPath({ source, projectRoot }))
  const forbiddenPackages = platform === 'ios' ? [...PREVIEW_PACKAGES, ANDROID_ONLY_PACKAGE] : PREVIEW_PACKAGES
  const isInForbiddenPackage = path => forbiddenPackages.some(name => path.includes(`node_modules/${name}/`))
  const isForbidden = path => !ALLOWED_PATH_PATTERN.test(path) || isInForbiddenPackage(path)
  const requiredPaths = ['index.js', 'src/views/root.jsx', `src/platform/barcode-camera.${platform}.jsx`]
  return [
    ...paths.filter(isForbidden).map(path => `Forbidden source: ${path}`),
    ...requiredPaths.filter(path => !paths.includes(path)).map(path => `Missing source: ${path}`)
  ]
}
