// Builds the production preview into build/preview, unless that build is newer than every source file.

import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import { PROJECT_DIRECTORY, spawnExpo } from '#dev/expo-cli.js'
import { BUNDLE_FILE_NAME } from '#dev/routes/bundle.js'

const BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/preview')
const BUNDLE_FILE_PATH = join(BUILD_DIRECTORY, BUNDLE_FILE_NAME)
const STAMP_PATH = join(BUILD_DIRECTORY, 'source-time')
const SOURCE_DIRECTORIES = ['assets', 'common', 'dev', 'src']
const SOURCE_FILES = ['babel.config.cjs', 'metro.config.cjs', 'package.json', 'package-lock.json']

async function getLatestSourceTimeMs () {
  const listings = await Promise.all(SOURCE_DIRECTORIES.map(async directory => {
    const names = await readdir(join(PROJECT_DIRECTORY, directory), { recursive: true })
    return names.map(name => join(directory, name))
  }))
  const paths = [...SOURCE_FILES, ...SOURCE_DIRECTORIES, ...listings.flat()]
  const statuses = await Promise.all(paths.map(path => stat(join(PROJECT_DIRECTORY, path))))
  return Math.max(...statuses.map(status => status.ctimeMs))
}

/** Returns the build directory. */
export async function buildPreview () {
  const stamp = String(await getLatestSourceTimeMs())
  if (stamp === await readFile(STAMP_PATH, 'utf8').catch(() => null)) return BUILD_DIRECTORY

  await mkdir(BUILD_DIRECTORY, { recursive: true })
  const { exitCode, getOutput } = spawnExpo([
    'export:embed', '--platform', 'web', '--dev', 'false', '--minify', 'false', '--entry-file', 'dev/index.js',
    '--bundle-output', BUNDLE_FILE_PATH, '--assets-dest', BUILD_DIRECTORY
  ])
  if (await exitCode !== 0) throw new Error(`The preview build failed:\n${getOutput()}`)
  // Metro's own minifier would add half to the build's duration.
  await build({ entryPoints: [BUNDLE_FILE_PATH], outfile: BUNDLE_FILE_PATH, allowOverwrite: true, minify: true })
  await writeFile(STAMP_PATH, stamp)
  return BUILD_DIRECTORY
}
