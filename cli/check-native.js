// Runs every step of the iOS and Android release builds that needs no platform SDK.
// Output goes to a temporary directory.

import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { mkdtemp, readFile, readdir, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { ANDROID_ONLY_PACKAGE, findSourceViolations } from './check-native-sources.js'

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..')
const BACKEND_URL = 'https://backend.example'
const LOCAL_MODULE_NAME = 'web-view-storage'
const GRADLE_FILE_NAMES = ['build.gradle', 'build.gradle.kts']
const HERMESC_PATH_BY_HOST = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const resolveModulePath = (...segments) => path.join(PROJECT_ROOT, 'node_modules', ...segments)
const readJson = async filePath => JSON.parse(await readFile(filePath, 'utf8'))

async function runCommand (executablePath, commandArguments) {
  const { stdout } = await promisify(execFile)(executablePath, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BACKEND_URL: BACKEND_URL },
    maxBuffer: Infinity
  })
  return stdout
}

function runNodeScript (modulePath, scriptArguments) {
  return runCommand(process.execPath, [resolveModulePath(modulePath), ...scriptArguments])
}

async function runAutolinking (commandArguments) {
  const output = await runNodeScript('expo/bin/autolinking', [...commandArguments, '--json'])
  return JSON.parse(output)
}

async function checkBundle ({ platform, bundlePath }) {
  await runNodeScript('expo/bin/cli', [
    'export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`
  ])
  const { sources } = await readJson(`${bundlePath}.map`)
  assert.deepEqual(findSourceViolations({ platform, sources, projectRoot: PROJECT_ROOT }), [])
  const bundleText = await readFile(bundlePath, 'utf8')
  assert.ok(bundleText.includes(BACKEND_URL), 'The bundle does not contain EXPO_PUBLIC_BACKEND_URL')
  return `${sources.length} modules, all from index.js, src, common, assets or node_modules`
}

async function checkBytecode ({ bundlePath }) {
  const isUnsupportedHost = process.platform === 'linux' && process.arch !== 'x64'
  if (isUnsupportedHost) return `SKIPPED, hermes-compiler has no binary for linux-${process.arch}`
  const compilerPath = resolveModulePath('hermes-compiler/hermesc', HERMESC_PATH_BY_HOST[process.platform])
  await runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath])
  const { size } = await stat(`${bundlePath}.hbc`)
  return `${(size / 1e6).toFixed(1)} MB`
}

async function checkAutolinking ({ platform, nativePackageNames }) {
  const { dependencies } = await runAutolinking(['react-native-config', '--platform', platform])
  const { modules } = await runAutolinking(['resolve', '--platform', platform === 'ios' ? 'apple' : platform])
  const { duplicates } = await runAutolinking(['verify', '--platform', platform])
  const linkedNames = new Set([...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)])
  const unlinkedNames = nativePackageNames.filter(name => !linkedNames.has(name))
  assert.deepEqual({ unlinkedNames, duplicates }, { unlinkedNames: [], duplicates: [] })
  for (const name of [ANDROID_ONLY_PACKAGE, LOCAL_MODULE_NAME]) {
    assert.equal(linkedNames.has(name), platform === 'android', `${name} must be linked on Android only`)
  }
  return `${linkedNames.size} packages`
}

async function checkCodegen ({ platform, nativePackageNames, codegenDirectory }) {
  const scriptArguments = ['-p', PROJECT_ROOT, '-t', platform, '-o', codegenDirectory]
  await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', scriptArguments)
  const generatedPaths = await readdir(codegenDirectory, { recursive: true })
  const packages = await Promise.all(nativePackageNames.map(name => readJson(resolveModulePath(name, 'package.json'))))
  const specNames = packages.flatMap(({ codegenConfig }) => codegenConfig?.name ?? [])
  const missingSpecNames = specNames.filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)))
  assert.deepEqual({ missingSpecNames }, { missingSpecNames: [] })
  return `${specNames.length} specs`
}

function hasNativeCode (packageName) {
  return GRADLE_FILE_NAMES.some(fileName => existsSync(resolveModulePath(packageName, 'android', fileName)))
}

async function listNativePackageNames (platform) {
  const { dependencies } = await readJson(path.join(PROJECT_ROOT, 'package.json'))
  const supportsPlatform = name => platform === 'android' || name !== ANDROID_ONLY_PACKAGE
  return Object.keys(dependencies).filter(name => hasNativeCode(name) && supportsPlatform(name))
}

const CHECKS = { autolinking: checkAutolinking, codegen: checkCodegen, bundle: checkBundle, bytecode: checkBytecode }

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sleevecase-native-'))
try {
  for (const platform of ['ios', 'android']) {
    const context = {
      platform,
      nativePackageNames: await listNativePackageNames(platform),
      bundlePath: path.join(outputDirectory, `${platform}.bundle`),
      codegenDirectory: path.join(outputDirectory, `${platform}-codegen`)
    }
    for (const [name, runCheck] of Object.entries(CHECKS)) {
      const summary = await runCheck(context)
      console.log(`${platform} ${name}: ${summary}`)
    }
  }
} finally {
  await rm(outputDirectory, { recursive: true })
}
