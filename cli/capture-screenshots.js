// `npm run screenshots` regenerates the README's pictures.
// With `--all` it writes every screen to build/screenshots for review.

import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import sharp from 'sharp'

import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'
import { lightTheme } from '#styles/themes.js'
import { createUser } from '#test/e2e/flows/user.js'
import { visitScreens } from '#test/e2e/flows/visit-screens.js'
import { startEnvironment } from '#test/e2e/support/environment.js'

const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 430: 932, 820: 1180 }
const README_SCREENS = {
  light: ['collection', 'release-owned', 'scanner-owned', 'pressings-runout'],
  dark: ['collection-offline', 'wantlist', 'drafts', 'insights']
}
const GAP = 40
const IMAGE_LOAD_DELAY_MS = 400

/** Returns a Map from screen name to PNG. */
async function captureScreens ({ environment, width, ...options }) {
  const height = HEIGHTS_BY_WIDTH[width]
  const app = await environment.openApp({ width, height, settings: { isPurchaseLocked: true }, ...options })
  const images = new Map()
  await visitScreens({
    user: createUser(app),
    catalogue: environment.catalogue,
    async onScreen (name) {
      await app.page.waitForTimeout(IMAGE_LOAD_DELAY_MS)
      images.set(name, await app.page.screenshot())
    }
  })
  await app.close()
  return images
}

async function writeImageRow ({ images, outputDirectory, fileName }) {
  const background = lightTheme.border
  await mkdir(outputDirectory, { recursive: true })
  await sharp(images, { join: { across: images.length, shim: GAP, background } })
    .extend({ top: GAP, bottom: GAP, left: GAP, right: GAP, background })
    .png({ palette: true })
    .toFile(join(outputDirectory, fileName))
  console.log(`Wrote ${fileName}`)
}

async function writeReadmeImages (environment) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'docs/images')
  for (const [colorScheme, names] of Object.entries(README_SCREENS)) {
    const imagesByName = await captureScreens({ environment, width: 390, colorScheme, deviceScaleFactor: 1.5 })
    const images = names.map(name => imagesByName.get(name))
    await writeImageRow({ images, outputDirectory, fileName: `screens-${colorScheme}.png` })
  }
}

async function writeAllImages (environment) {
  for (const width of Object.keys(HEIGHTS_BY_WIDTH).map(Number)) {
    for (const colorScheme of ['light', 'dark']) {
      const outputDirectory = join(PROJECT_DIRECTORY, 'build/screenshots', `${width}-${colorScheme}`)
      await mkdir(outputDirectory, { recursive: true })
      for (const [name, image] of await captureScreens({ environment, width, colorScheme, hasInsets: true })) {
        await sharp(image).toFile(join(outputDirectory, `${name}.png`))
      }
      console.log(`Wrote ${outputDirectory}`)
    }
  }
}

const { values } = parseArgs({ options: { all: { type: 'boolean' } } })
const accounts = [createMainAccount()]
const environment = await startEnvironment({ accounts, hasMirror: true, requestsPerMinute: 60_000 })
try {
  await (values.all ? writeAllImages : writeReadmeImages)(environment)
} finally {
  await environment.stop()
}
