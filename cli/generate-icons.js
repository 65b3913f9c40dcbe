// Draws the app icon and the launch screen logo, and writes every size into ios/ and android/.
// The logo is a disc partly out of its sleeve, on a 100-unit canvas, without text so that no font is needed.

import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..')
const IOS_ASSET_DIRECTORY = 'ios/Sleevecase/Images.xcassets'
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const SCALE_BY_ANDROID_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

const ACCENT_COLOR = '#c22e15'
const COLOR_SCHEMES = {
  onAccent: { sleeve: '#f7f1e6', disc: '#14100d', label: '#f2c14e' },
  onLight: { sleeve: ACCENT_COLOR, disc: '#23211d', label: '#f2c14e' },
  onDark: { sleeve: '#ff6a52', disc: '#f3ede4', label: '#e5b454' },
  tinted: { sleeve: '#ffffff', disc: '#9a9a9a', label: '#ffffff' },
  monochrome: { sleeve: '#000000', disc: '#000000', label: 'none' }
}

const LETTER_BITMAP = [' ### ', '#   #', '#    ', ' ### ', '    #', '#   #', ' ### ']
const PIXEL_SIZE = 6.4
const GROOVE_RADII = [18, 22.5, 27]

function drawLetter () {
  const [left, top] = [34 - PIXEL_SIZE * 2.5, 50 - PIXEL_SIZE * 3.5]
  const commands = LETTER_BITMAP.flatMap((row, rowIndex) => [...row].map((pixel, columnIndex) => {
    const [x, y] = [left + columnIndex * PIXEL_SIZE, top + rowIndex * PIXEL_SIZE]
    return pixel === '#' ? `M${x} ${y}h${PIXEL_SIZE}v${PIXEL_SIZE}h-${PIXEL_SIZE}z` : ''
  }))
  return commands.join('')
}

/** The letter and the grooves are transparent, so the logo also works in a single color. */
function drawLogo ({ sleeve, disc, label }) {
  const drawCircle = (radius, attributes) => `<circle cx="68" cy="50" r="${radius}" ${attributes}/>`
  return `
    <clipPath id="visible"><rect x="70" width="30" height="100"/></clipPath>
    <mask id="grooves">
      ${drawCircle(33, 'fill="white"')}
      ${GROOVE_RADII.map(radius => drawCircle(radius, 'fill="none" stroke="black" stroke-width="0.9"')).join('')}
      ${drawCircle(11.5, 'fill="black"')}
    </mask>
    <g clip-path="url(#visible)">
      ${drawCircle(12, `fill="${label}"`)}
      ${drawCircle(32, `fill="${disc}" mask="url(#grooves)"`)}
    </g>
    <path d="M0 16h68v68H0z${drawLetter()}" fill="${sleeve}" fill-rule="evenodd"/>`
}

/** `logoScale` is the logo's share of the image width. `cornerRadius` is a percentage of that width. */
async function writeImage ({ filePath, pixelSize, colors, logoScale, backgroundColor = 'none', cornerRadius = 0 }) {
  const offset = 50 * (1 - logoScale)
  const image = sharp(Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>
      <g transform="translate(${offset} ${offset}) scale(${logoScale})">${drawLogo(colors)}</g>
    </svg>`))
  // App Store Connect rejects a primary icon that has an alpha channel.
  if (backgroundColor !== 'none' && cornerRadius === 0) image.removeAlpha()
  const outputPath = path.join(PROJECT_ROOT, filePath)
  await mkdir(path.dirname(outputPath), { recursive: true })
  await image.png({ compressionLevel: 9 }).toFile(outputPath)
}

function describeIosIcon (appearance, options) {
  const filePath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon-${appearance}.png`
  return { filePath, pixelSize: 1024, logoScale: 0.76, ...options }
}

function describeIosLaunchLogos (appearance, colors) {
  return [2, 3].map(scale => {
    const filePath = `${IOS_ASSET_DIRECTORY}/SplashScreenLogo.imageset/logo-${appearance}@${scale}x.png`
    return { filePath, pixelSize: 160 * scale, logoScale: 0.9, colors }
  })
}

function listIosImages () {
  return [
    describeIosIcon('light', { colors: COLOR_SCHEMES.onAccent, backgroundColor: ACCENT_COLOR }),
    describeIosIcon('dark', { colors: COLOR_SCHEMES.onDark }),
    describeIosIcon('tinted', { colors: COLOR_SCHEMES.tinted, backgroundColor: '#000000' }),
    ...describeIosLaunchLogos('light', COLOR_SCHEMES.onLight),
    ...describeIosLaunchLogos('dark', COLOR_SCHEMES.onDark)
  ]
}

// Android may mask an adaptive icon to its central 66 of 108 dp, and a launch logo to its central 192 of 288 dp.
function listAndroidImages () {
  const background = { backgroundColor: ACCENT_COLOR, cornerRadius: 12 }
  const resources = [
    { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, logoScale: 0.76, colors: COLOR_SCHEMES.onAccent, ...background },
    { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, logoScale: 0.45, colors: COLOR_SCHEMES.onAccent },
    { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, logoScale: 0.42, colors: COLOR_SCHEMES.monochrome },
    { type: 'drawable', name: 'splashscreen_logo', sizeDp: 288, logoScale: 0.5, colors: COLOR_SCHEMES.onLight },
    { type: 'drawable-night', name: 'splashscreen_logo', sizeDp: 288, logoScale: 0.5, colors: COLOR_SCHEMES.onDark }
  ]
  const describeResources = ([density, scale]) => resources.map(({ type, name, sizeDp, ...options }) => {
    const filePath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`
    return { filePath, pixelSize: sizeDp * scale, ...options }
  })
  return Object.entries(SCALE_BY_ANDROID_DENSITY).flatMap(describeResources)
}

const images = [...listIosImages(), ...listAndroidImages()]
await Promise.all(images.map(writeImage))
console.log(`Wrote ${images.length} images`)
