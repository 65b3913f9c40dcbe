// Invariants of ios/ and android/ that a library upgrade or a regenerated project would break silently.

import assert from 'node:assert/strict'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'
import configPlugins from 'expo/config-plugins.js'
import sharp from 'sharp'

const { AndroidConfig, IOSConfig } = configPlugins
const resolvePath = (...segments) => path.resolve(import.meta.dirname, '../../..', ...segments)
const readText = (...segments) => readFileSync(resolvePath(...segments), 'utf8')
const getPermissionName = permission => permission.$['android:name'].replace('android.permission.', '')

function readPermissionNames (filePath) {
  const matches = readText(filePath).matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"/g)
  return [...matches].map(match => match[1])
}

const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml')
const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(resolvePath())
const infoPlist = readText('ios/Sleevecase/Info.plist')

test('Android requests four permissions and removes every other one that a library declares', () => {
  const permissions = manifest['uses-permission']
  const isRequested = permission => permission.$['tools:node'] !== 'remove'
  const requestedNames = permissions.filter(isRequested).map(getPermissionName)
  assert.deepEqual(requestedNames, ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'])

  const libraryPermissionNames = Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map(packagePath => resolvePath(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(readPermissionNames)
  assert.ok(libraryPermissionNames.includes('INTERNET'))
  assert.deepEqual(libraryPermissionNames.filter(name => !permissions.map(getPermissionName).includes(name)), [])
})

test('release builds allow no cleartext traffic, and Android allows no backup', () => {
  const attributes = manifest.application[0].$
  assert.equal(attributes['android:allowBackup'], 'false')
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules')
  assert.match(attributes['android:usesCleartextTraffic'], /^\$\{usesCleartextTraffic\}$/)
  assert.doesNotMatch(infoPlist, /<key>NSAllows\w+<\/key>\s*<true\/>|NSExceptionDomains/)
})

test('the only URL that opens the Android app is APP_CALLBACK_URL, in its running task', () => {
  const [activity] = manifest.application[0].activity
  const urls = activity['intent-filter']
    .flatMap(filter => filter.data ?? [])
    .map(({ $: data }) => `${data['android:scheme']}://${data['android:host']}${data['android:path']}`)
  assert.deepEqual([urls, activity.$['android:launchMode']], [[APP_CALLBACK_URL], 'singleTask'])
})

test('MainActivity keeps a callback that arrives before React Native has started', () => {
  const activitySource = readText('android/app/src/main/java/app/sleevecase/MainActivity.kt')
  assert.match(activitySource, /override fun onNewIntent\(intent: Intent\) \{\s*setIntent\(intent\)/)
})

test('every Android resource reference resolves', () => {
  const mainDirectory = 'android/app/src/main'
  const filePaths = readdirSync(resolvePath(mainDirectory), { recursive: true })
  const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'))
  const xmlText = xmlPaths.map(filePath => readText(mainDirectory, filePath)).join('')
  const references = [...xmlText.matchAll(/@(\w+)\/([\w.]+)/g)]
  assert.ok(references.length > 0)
  for (const [reference, type, name] of references) {
    const isInTypeDirectory = filePath => path.basename(path.dirname(filePath)).startsWith(type)
    const hasFile = filePaths.some(filePath => isInTypeDirectory(filePath) && path.parse(filePath).name === name)
    assert.ok(hasFile || xmlText.includes(`<${type} name="${name}"`), `${reference} is not defined`)
  }
})

test('every file that the Xcode project and its asset catalog name exists', () => {
  const projectPaths = Object.values(xcodeProject.pbxFileReferenceSection())
    .filter(reference => reference.sourceTree === '"<group>"' && !/Pods|ExpoModulesProvider/.test(reference.path))
    .map(reference => resolvePath('ios', IOSConfig.XcodeUtils.unquote(reference.path)))
  const imagePaths = ['AppIcon.appiconset', 'SplashScreenLogo.imageset'].flatMap(setName => {
    const setDirectory = `ios/Sleevecase/Images.xcassets/${setName}`
    const { images } = JSON.parse(readText(setDirectory, 'Contents.json'))
    return images.map(({ filename }) => resolvePath(setDirectory, filename))
  })
  assert.ok(projectPaths.includes(resolvePath('ios/Sleevecase/PrivacyInfo.xcprivacy')))
  assert.deepEqual([...projectPaths, ...imagePaths].filter(filePath => !existsSync(filePath)), [])
})

test('Info.plist registers every font and explains only the camera and the photo library', () => {
  const fontFileNames = readdirSync(resolvePath('assets/fonts')).filter(fileName => fileName.endsWith('.otf'))
  assert.deepEqual(infoPlist.match(/[\w-]+\.otf/g), fontFileNames)
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g)
  assert.deepEqual(usageKeys, ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])
})

test('MARKETING_VERSION equals the version in package.json', () => {
  const { version } = JSON.parse(readText('package.json'))
  const configurations = Object.values(xcodeProject.pbxXCBuildConfigurationSection())
  const versions = configurations.flatMap(({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? [])
  assert.deepEqual(versions, [version, version])
})

test('the App Store icon is 1024 pixels square and has no alpha channel', async () => {
  const iconPath = resolvePath('ios/Sleevecase/Images.xcassets/AppIcon.appiconset/icon-light.png')
  const { width, height, hasAlpha } = await sharp(iconPath).metadata()
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false })
})
