import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findSourceViolations } from '../../../cli/check-native-sources.js'

const projectRoot = '/home/dev/sleevecase'

function findViolations ({ platform = 'ios', extraSources }) {
  const cameraSource = `${projectRoot}/src/platform/barcode-camera.${platform}.jsx`
  const sources = ['__prelude__', '/index.js', '/src/views/root.jsx', cameraSource, ...extraSources]
  return findSourceViolations({ platform, sources, projectRoot })
}

test('findSourceViolations rejects dev, test and server files, but not library directories with those names', () => {
  const extraSources = [
    '/dev/index.js', `${projectRoot}/test/fakes/store.js`, '/server/app.js', '/node_modules/library/dev/index.js'
  ]
  assert.deepEqual(findViolations({ extraSources }), [
    'Forbidden source: dev/index.js', 'Forbidden source: test/fakes/store.js', 'Forbidden source: server/app.js'
  ])
})

test('findSourceViolations allows the ML Kit scanner on Android only', () => {
  const extraSources = ['/node_modules/react-native-vision-camera-barcode-scanner/src/index.ts']
  assert.equal(findViolations({ platform: 'ios', extraSources }).length, 1)
  assert.deepEqual(findViolations({ platform: 'android', extraSources }), [])
})

test('findSourceViolations rejects a source map that lacks the app', () => {
  assert.ok(findSourceViolations({ platform: 'ios', sources: [], projectRoot }).includes('Missing source: index.js'))
})
