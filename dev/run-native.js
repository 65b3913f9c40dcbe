// `npm run ios` and `npm run android`: installs a debug build that uses the backend and Metro of a running
// `npm run dev`. Further arguments, such as --device, are passed to `expo run`.

import { execFileSync, spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { DEV_PORT, DEV_URL, METRO_PORT } from './addresses.js'
import { EXPO_CLI_PATH } from './expo-cli.js'

const [platform, ...expoArguments] = process.argv.slice(2)

/** The iOS simulator shares the host's loopback address. An Android device or emulator reaches it through adb. */
function forwardAndroidPort (port) {
  const adbPath = process.env.ANDROID_HOME ? join(process.env.ANDROID_HOME, 'platform-tools', 'adb') : 'adb'
  const deviceListText = execFileSync(adbPath, ['devices'], { encoding: 'utf8' })
  for (const [, serialNumber] of deviceListText.matchAll(/^(\S+)\tdevice/gm)) {
    execFileSync(adbPath, ['-s', serialNumber, 'reverse', `tcp:${port}`, `tcp:${port}`])
  }
}

const healthResponse = await fetch(`${DEV_URL}/health`).catch(() => null)
if (!healthResponse?.ok) {
  console.error(`No backend answers at ${DEV_URL}. Start \`npm run dev\` in another terminal first.`)
  process.exit(1)
}

// Expo finds this project's Metro on METRO_PORT, so it exits after launching the app.
const { status } = spawnSync(
  process.execPath,
  [EXPO_CLI_PATH, `run:${platform}`, '--port', String(METRO_PORT), ...expoArguments],
  { stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BACKEND_URL: DEV_URL } }
)
if (status === 0 && platform === 'android') forwardAndroidPort(DEV_PORT)
process.exitCode = status ?? 1
