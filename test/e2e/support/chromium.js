// Finds the installed Chromium. playwright-core downloads no browser of its own.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { SetupError } from '#dev/setup-error.js'

// The headless shell comes first, because it starts without the browser's user interface.
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]
// This list replaces Playwright's, because Chromium reads only the last --disable-features.
const DISABLED_FEATURES = [
  // Each starts a renderer process for every window.
  'SpareRendererForSitePerProcess', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup',
  // Each contacts another host at start-up.
  'AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch',
  // Playwright's navigation, input and shutdown need these off.
  'AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'
]
const FLAGS = [
  `--disable-features=${DISABLED_FEATURES}`,
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync'
]

export function findChromium () {
  const { CHROMIUM_PATH, PATH = '' } = process.env
  const commandPaths = COMMAND_NAMES.flatMap(name => PATH.split(delimiter).map(directory => join(directory, name)))
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...commandPaths, ...MACOS_PATHS]).find(existsSync)
  if (!executablePath) {
    const location = CHROMIUM_PATH ? `at CHROMIUM_PATH=${CHROMIUM_PATH}` : 'on PATH or in /Applications'
    throw new SetupError(`Chromium was not found ${location}.\n` +
      'Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}

export function getLaunchOptions (additionalFlags = []) {
  return { executablePath: findChromium(), args: [...FLAGS, ...additionalFlags] }
}
