// The whole app as index.js wires it. The files in app/ run as suites of this one, so that Jest loads the app once.

import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { device } from './native-modules/device.js'
// Imported here, because the testing library registers its cleanup in the suite that imports it first.
import './support/app.jsx'

jest.useFakeTimers()
jest.spyOn(console, 'error')

afterEach(() => {
  expect(device.sentryEnvelopes).toEqual([])
  expect(console.error).not.toHaveBeenCalled()
})

const suiteFileNames = readdirSync(join(__dirname, 'app')).filter(fileName => fileName.endsWith('.js'))

describe.each(suiteFileNames)('%s', fileName => {
  jest.requireActual(`./app/${fileName}`)
})
