// Assembles the main demo account from the featured releases and the discographies. Releases that it does not list stay in the catalogue.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { DISCOGRAPHIES } from '../data/discographies.js'
import { FEATURED_RELEASES } from '../data/featured-releases.js'
import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { EXAMPLE_RELEASES } from '../examples.js'
import { createRandom } from '../random.js'
import { addDataGaps, generateAlbum, generateCareer, generatePressing } from '../releases/pressings.js'
import { createFieldValues, generateCopyValues } from './copy-fields.js'
import { createAccount } from './custom-account.js'

export const MAIN_USERNAME = 'crate.digger'

const ITEM_COUNT = 530
const WANT_COUNT = 50
const DUPLICATE_COUNT = 14
const WANTED_ALBUM_COUNT = 36
const UNLISTED_ALBUM_COUNT = 12
const PRESSING_COUNT = 3
const FIRST_RELEASE_ID = 31_000_000
const FIRST_MASTER_ID = 3_100_000
const SPARE_FOLDER_NAME = 'For Sale'
const WANT_NOTES = ['Original pressing only', 'VG+ or better', 'Under $30 would be a steal', 'Heard it at the listening bar', 'Check for the insert', 'To replace my worn copy']

const FOLDERS = [...new Set(Object.values(GENRE_PROFILES).map(profile => profile.folderName)), SPARE_FOLDER_NAME].map((name, index) => ({ id: 4_200_101 + index, name }))

function getFolderId ({ release, folderName = GENRE_PROFILES[release.profileName].folderName }) {
  return FOLDERS.find(folder => folder.name === folderName).id
}

function createFeaturedEntries () {
  return Object.entries(FEATURED_RELEASES).map(([name, { copies = [], wantNotes, market, ...options }]) => {
    const { id, title, artist, barcode } = EXAMPLE_RELEASES[name]
    const { genres } = GENRE_PROFILES[options.profileName]
    const release = { id, title, artists: [artist], barcodes: barcode ? [barcode] : [], genres, imageCount: 4, ...market, ...options }
    return {
      release,
      items: copies.map(({ rating, values, folderName }) => ({ releaseId: id, rating, folderId: getFolderId({ release, folderName }), fieldValues: createFieldValues(values) })),
      wants: wantNotes === undefined ? [] : [{ releaseId: id, notes: wantNotes }]
    }
  })
}

// Designs rotate within a genre, so the albums of one artist differ when they stand side by side.
function listAlbums ([profileName, discography]) {
  const { designs } = GENRE_PROFILES[profileName]
  return discography.trim().split('\n').flatMap(line => {
    const [artistName, titles] = line.trim().split(': ')
    const career = generateCareer({ artistName, profileName })
    return titles.split('; ').map((title, albumIndex) => ({ career, title, albumIndex }))
  }).map((album, index) => ({ ...album, design: designs[index % designs.length] }))
}

/** Returns one array of pressings per album, the original first. */
function createPressingGroups () {
  return Object.entries(DISCOGRAPHIES).flatMap(listAlbums).map(({ design, ...options }, index) => {
    const album = generateAlbum({ ...options, masterId: FIRST_MASTER_ID + index })
    return Array.from({ length: PRESSING_COUNT }, (_, pressingIndex) => (
      { ...addDataGaps(generatePressing({ id: FIRST_RELEASE_ID + index * PRESSING_COUNT + pressingIndex, album, pressingIndex })), cover: { design } }
    ))
  })
}

export function createMainAccount () {
  const random = createRandom('main account')
  const featuredEntries = createFeaturedEntries()
  const featuredItems = featuredEntries.flatMap(entry => entry.items).reverse()
  const featuredWants = featuredEntries.flatMap(entry => entry.wants).reverse()
  // The first pressing of a group is the one that the account lists.
  const groups = random.shuffleItems(createPressingGroups()).map(pressings => random.getBoolean(0.7) ? pressings : random.shuffleItems(pressings))
  const ownedGroups = groups.slice(WANTED_ALBUM_COUNT + UNLISTED_ALBUM_COUNT)

  const secondPressingCount = ITEM_COUNT - featuredItems.length - DUPLICATE_COUNT - ownedGroups.length
  const ownedReleases = [...ownedGroups.map(pressings => pressings[0]), ...ownedGroups.slice(0, secondPressingCount).map(pressings => pressings[1])]
  const items = ownedReleases.map(release => (
    { releaseId: release.id, folderId: random.getBoolean(0.03) ? UNCATEGORIZED_FOLDER_ID : getFolderId({ release }), ...generateCopyValues(random) }
  ))
  const duplicateItems = items.slice(secondPressingCount, secondPressingCount + DUPLICATE_COUNT).map(item => (
    { ...item, folderId: getFolderId({ folderName: SPARE_FOLDER_NAME }), fieldValues: createFieldValues(['Good (G)', 'Very Good (VG)', 'Spare copy']) }
  ))

  const wantedPressingCount = WANT_COUNT - WANTED_ALBUM_COUNT - featuredWants.length
  const wantedReleases = [...groups.slice(0, WANTED_ALBUM_COUNT).map(pressings => pressings[0]), ...ownedGroups.slice(-wantedPressingCount).map(pressings => pressings[1])]
  const wants = wantedReleases.map(release => ({ releaseId: release.id, notes: random.getBoolean(0.25) ? random.pickItem(WANT_NOTES) : '' }))

  return createAccount({
    username: MAIN_USERNAME,
    description: 'Jazz, rock and a bit of everything',
    hasSellerSettings: true,
    folders: FOLDERS,
    collection: [...random.shuffleItems([...items, ...duplicateItems]), ...featuredItems],
    wantlist: [...random.shuffleItems(wants), ...featuredWants],
    releases: [...featuredEntries.map(entry => entry.release), ...groups.flat()]
  })
}
