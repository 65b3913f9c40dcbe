import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import path from 'node:path'
import { test } from 'node:test'
import { parseBuildSettings } from '#platform/build-settings.js'

const SCRIPT_PATH = path.resolve(import.meta.dirname, '../../../cli/check-native-settings.js')

function runScript (backendUrl) {
  return spawnSync(process.execPath, [SCRIPT_PATH], { env: { EXPO_PUBLIC_BACKEND_URL: backendUrl }, encoding: 'utf8' })
}

test('parseBuildSettings normalizes backendUrl as a web view does, and treats an empty sentryDsn as absent', () => {
  assert.deepEqual(
    parseBuildSettings({ backendUrl: 'HTTPS://API.Example.com:443/v1/', sentryDsn: '', isRelease: true }),
    { backendUrl: 'https://api.example.com/v1', sentryDsn: null }
  )
})

test('parseBuildSettings accepts an HTTP backendUrl when isRelease is false', () => {
  const { backendUrl } = parseBuildSettings({ backendUrl: 'http://127.0.0.1:3345', isRelease: false })
  assert.equal(backendUrl, 'http://127.0.0.1:3345')
})

test('parseBuildSettings rejects a release backendUrl that is not a plain HTTPS URL', () => {
  const invalidUrls = [
    undefined, '', 'api.example.com', 'http://api.example.com', 'https://', 'https://api.example.com/?a=1'
  ]
  for (const backendUrl of invalidUrls) {
    assert.throws(() => parseBuildSettings({ backendUrl, isRelease: true }), /EXPO_PUBLIC_BACKEND_URL/)
  }
})

test('parseBuildSettings keeps a valid sentryDsn and rejects an invalid one', () => {
  const settings = { backendUrl: 'https://api.example.com', isRelease: true }
  const validDsn = 'https://key@sentry.example/7'
  assert.equal(parseBuildSettings({ ...settings, sentryDsn: validDsn }).sentryDsn, validDsn)
  assert.throws(() => parseBuildSettings({ ...settings, sentryDsn: 'key' }), /EXPO_PUBLIC_SENTRY_DSN/)
})

test('the script that Gradle and Xcode run exits with 1 unless the backend URL is HTTPS', () => {
  const { status, stderr } = runScript('http://api.example.com')
  assert.equal(status, 1)
  assert.match(stderr, /^error: EXPO_PUBLIC_BACKEND_URL must be a URL with protocol https:/)
  assert.equal(runScript('https://api.example.com').status, 0)
})
