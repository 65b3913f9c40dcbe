// The real Sentry SDK runs here. The assertions read the bytes that it hands to its native transport.

import * as Sentry from '@sentry/react-native'
import { Platform } from 'react-native'
import { createCrashReporter } from '#platform/crash-reporter.js'
import { device } from './native-modules/device.js'
import { turboModules } from './native-modules/turbo-modules.js'

const { RNSentry } = turboModules
const DSN = 'https://key@sentry.example/1'
const PRIVATE_TEXT_PATTERN = /Meridian|crate_digger|backend\.example/i
const PRIVATE_MESSAGE = 'Cannot add "Blue Meridian" for crate_digger at https://backend.example/collection?page=2'

let crashReporter

async function readEvents () {
  await Sentry.flush()
  return device.sentryEnvelopes.map(envelope => JSON.parse(envelope.trim().split('\n').at(-1)))
}

beforeAll(() => {
  globalThis.ErrorUtils.setGlobalHandler(() => {})
})

beforeEach(() => {
  crashReporter = createCrashReporter({ dsn: DSN })
})

afterEach(() => crashReporter.setEnabled(false))

test('a crash report holds the error type and stack positions, but no record title, user name or URL', async () => {
  await crashReporter.setEnabled(true)
  crashReporter.captureError(new TypeError(PRIVATE_MESSAGE))
  const [event] = await readEvents()

  expect(device.sentryEnvelopes.join()).not.toMatch(PRIVATE_TEXT_PATTERN)
  expect(Object.keys(event).sort()).toEqual([
    'contexts', 'dist', 'environment', 'event_id', 'exception', 'level', 'platform', 'release', 'sdk', 'timestamp'
  ])
  expect(event).toMatchObject({
    release: 'app.sleevecase@1.2.3+45',
    contexts: { os: { name: Platform.OS } },
    sdk: { settings: { infer_ip: 'never' } }
  })
  const [{ type, stacktrace }] = event.exception.values
  expect(type).toBe('TypeError')
  expect(stacktrace.frames.at(-1)).toEqual({
    filename: expect.stringMatching(/^app:.*bundle$/),
    lineno: expect.any(Number),
    colno: expect.any(Number),
    in_app: true
  })
})

const STACK_LIKE_MESSAGE = [
  'Failed',
  '    at Meridian (https://backend.example/a.js:1:2)',
  'crate_digger@https://backend.example/b.js:3:4'
].join('\n')

function createErrorWithPrivateProperties () {
  const error = new Error('Failed', { cause: new Error(PRIVATE_MESSAGE) })
  return Object.assign(error, { name: 'Blue Meridian', url: PRIVATE_MESSAGE })
}

test.each([
  ['message lines that parse as stack frames', new Error(STACK_LIKE_MESSAGE)],
  ['the name, cause and properties', createErrorWithPrivateProperties()],
  ['a thrown object', { crate_digger: PRIVATE_MESSAGE }],
  ['a thrown string', PRIVATE_MESSAGE]
])('private text in %s is not sent', async (description, thrownValue) => {
  await crashReporter.setEnabled(true)
  crashReporter.captureError(thrownValue)
  expect(await readEvents()).toHaveLength(1)
  expect(device.sentryEnvelopes.join()).not.toMatch(PRIVATE_TEXT_PATTERN)
})

test('an uncaught error is sent as fatal, without its message', async () => {
  await crashReporter.setEnabled(true)
  await globalThis.ErrorUtils.getGlobalHandler()(new Error(PRIVATE_MESSAGE), true)
  expect(await readEvents()).toMatchObject([
    { level: 'fatal', exception: { values: [{ mechanism: { handled: false } }] } }
  ])
  expect(device.sentryEnvelopes.join()).not.toMatch(PRIVATE_TEXT_PATTERN)
})

test('the native SDK starts without its own crash, session and breadcrumb collection', async () => {
  await crashReporter.setEnabled(true)
  expect(RNSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0
  })
})

test('nothing is sent after opt-out, including an error captured just before it', async () => {
  await crashReporter.setEnabled(true)
  crashReporter.captureError(new Error('Before opt-out'))
  await crashReporter.setEnabled(false)
  crashReporter.captureError(new Error('After opt-out'))
  await globalThis.ErrorUtils.getGlobalHandler()(new Error('Uncaught after opt-out'), true)
  expect(await readEvents()).toEqual([])
  expect(RNSentry.closeNativeSdk).toHaveBeenCalledTimes(1)
})

test('reports resume when opt-in follows opt-out immediately', async () => {
  await Promise.all([true, false, true].map(crashReporter.setEnabled))
  crashReporter.captureError(new Error('After opt-in'))
  expect(await readEvents()).toHaveLength(1)
})

test('Sentry does not start for a stored opt-out or without a DSN', async () => {
  await crashReporter.setEnabled(false)
  await createCrashReporter({ dsn: null }).setEnabled(true)
  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled()
})
