// Assembles the main demo account from the featured releases and the discographies.
// Releases that it does not list stay in the catalogue.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { FEATURED_RELEASES } from '../data/featured-releases.js'
import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { EXAMPLE_RELEASES } from '../examples.js'
import { createRandom } from '../random.js'
import {
  addCustomValues, createFieldValues, CUSTOM_FIELDS, DEFAULT_FIELDS, generateCopyValues
} from './copy-fields.js'
import { createAccount } from './custom-account.js'
import { createFurtherVersions, createMissingAlbums, createPressingGroups, createVariants } from './main-pressings.js'

export const MAIN_USERNAME = 'crate.digger'

const ITEM_COUNT = 530
const WANT_COUNT = 50
const DUPLICATE_COUNT = 14
const WANTED_ALBUM_COUNT = 36
const UNLISTED_ALBUM_COUNT = 12
const SPARE_FOLDER_NAME = 'For Sale'
const SPARE_COPY_VALUES = ['Good (G)', 'Very Good (VG)', 'Spare copy']
const WANT_NOTES = [
  'Original pressing only', 'VG+ or better', 'Under $30 would be a steal', 'Heard it at the listening bar',
  'Check for the insert', 'To replace my worn copy'
]

const GENRE_FOLDER_NAMES = new Set(Object.values(GENRE_PROFILES).map(profile => profile.folderName))
const FOLDERS = [...GENRE_FOLDER_NAMES, SPARE_FOLDER_NAME].map((name, index) => ({ id: 4_200_101 + index, name }))

function getFolderId ({ release, folderName = GENRE_PROFILES[release.profileName].folderName }) {
  return FOLDERS.find(folder => folder.name === folderName).id
}

function createFeaturedItem ({ release, copy: { rating, values, folderName } }) {
  const folderId = getFolderId({ release, folderName })
  return { releaseId: release.id, rating, folderId, fieldValues: createFieldValues(values) }
}

function generateItem ({ release, random }) {
  const folderId = random.getBoolean(0.03) ? UNCATEGORIZED_FOLDER_ID : getFolderId({ release })
  return addCustomValues({ item: { releaseId: release.id, folderId, ...generateCopyValues(random) }, release })
}

function createDuplicateItem (item) {
  const folderId = getFolderId({ folderName: SPARE_FOLDER_NAME })
  return { ...item, folderId, fieldValues: createFieldValues(SPARE_COPY_VALUES) }
}

function generateWant ({ release, random }) {
  return { releaseId: release.id, notes: random.getBoolean(0.25) ? random.pickItem(WANT_NOTES) : '' }
}

function createFeaturedEntries () {
  return Object.entries(FEATURED_RELEASES).map(([name, { copies = [], wantNotes, market, ...options }]) => {
    const { id, title, artist, barcode } = EXAMPLE_RELEASES[name]
    const { genres } = GENRE_PROFILES[options.profileName]
    const barcodes = barcode ? [barcode] : []
    const release = { id, title, artists: [artist], barcodes, genres, imageCount: 4, ...market, ...options }
    return {
      release,
      items: copies.map(copy => createFeaturedItem({ release, copy })),
      wants: wantNotes === undefined ? [] : [{ releaseId: id, notes: wantNotes }]
    }
  })
}

export function createMainAccount () {
  const random = createRandom('main account')
  const featuredEntries = createFeaturedEntries()
  const featuredItems = featuredEntries.flatMap(entry => entry.items).reverse()
  const featuredWants = featuredEntries.flatMap(entry => entry.wants).reverse()
  // The first pressing of a group is the one that the account lists.
  const groups = random.shuffleItems(createPressingGroups()).map(pressings => {
    const isOriginalFirst = random.getBoolean(0.7)
    return isOriginalFirst ? pressings : random.shuffleItems(pressings)
  })
  const ownedGroups = groups.slice(WANTED_ALBUM_COUNT + UNLISTED_ALBUM_COUNT)

  const secondPressingCount = ITEM_COUNT - featuredItems.length - DUPLICATE_COUNT - ownedGroups.length
  const firstPressings = ownedGroups.map(pressings => pressings[0])
  const secondPressings = ownedGroups.slice(0, secondPressingCount).map(pressings => pressings[1])
  const items = [...firstPressings, ...secondPressings].map(release => generateItem({ release, random }))
  const itemsToDuplicate = items.slice(secondPressingCount, secondPressingCount + DUPLICATE_COUNT)
  const duplicateItems = itemsToDuplicate.map(createDuplicateItem)

  const wantedPressingCount = WANT_COUNT - WANTED_ALBUM_COUNT - featuredWants.length
  const unownedAlbumPressings = groups.slice(0, WANTED_ALBUM_COUNT).map(pressings => pressings[0])
  const ownedAlbumPressings = ownedGroups.slice(-wantedPressingCount).map(pressings => pressings[1])
  const wants = [...unownedAlbumPressings, ...ownedAlbumPressings].map(release => generateWant({ release, random }))

  const featuredReleases = featuredEntries.map(entry => entry.release)
  const variants = createVariants(groups.map(pressings => pressings.at(-1)))
  const unlistedReleases = [...variants, ...createFurtherVersions(featuredReleases), ...createMissingAlbums()]

  return createAccount({
    username: MAIN_USERNAME,
    description: 'Jazz, rock and a bit of everything',
    hasSellerSettings: true,
    folders: FOLDERS,
    fields: [...DEFAULT_FIELDS, ...CUSTOM_FIELDS],
    collection: [...random.shuffleItems([...items, ...duplicateItems]), ...featuredItems],
    wantlist: [...random.shuffleItems(wants), ...featuredWants],
    releases: [...featuredReleases, ...groups.flat(), ...unlistedReleases]
  })
}
