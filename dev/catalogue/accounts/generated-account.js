// Builds an account of any size from a seed. It holds only release ids; a release is generated when it is first read.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { createRandom } from '../random.js'
import { ALBUMS_PER_ARTIST, encodeReleaseId, getAlbumNumber, PRESSINGS_PER_BLOCK } from '../releases/generated-ids.js'
import { generateCopyValues } from './copy-fields.js'
import { createAccount } from './custom-account.js'

const FOLDER_NAMES = ['Living Room', 'Studio', 'Storage', 'DJ Bag', 'For Sale', 'To Clean']
const FOLDERS = FOLDER_NAMES.map((name, index) => ({ id: 5_100_001 + index, name }))
const FOLDER_IDS = [UNCATEGORIZED_FOLDER_ID, ...FOLDERS.map(folder => folder.id)]

function generateReleaseIds ({ releaseCount, seed, random }) {
  const releaseIds = new Set()
  for (let artistIndex = 0; releaseIds.size < releaseCount; artistIndex++) {
    const albumCount = Math.ceil(ALBUMS_PER_ARTIST * random.getFloat() ** 3)
    for (let albumIndex = 0; albumIndex < albumCount; albumIndex++) {
      const albumNumber = getAlbumNumber({ seed, artistIndex, albumIndex })
      const getReleaseId = pressingIndex => encodeReleaseId({ albumNumber, pressingIndex })
      const firstPressingIndex = Number(random.getBoolean(0.25))
      const hasSecondPressing = random.getBoolean(0.06)
      releaseIds.add(getReleaseId(firstPressingIndex))
      if (hasSecondPressing) releaseIds.add(getReleaseId((firstPressingIndex + 1) % PRESSINGS_PER_BLOCK))
    }
  }
  return random.shuffleItems([...releaseIds].slice(0, releaseCount))
}

function generateItem ({ releaseId, random }) {
  return { releaseId, folderId: random.pickItem(FOLDER_IDS), ...generateCopyValues(random) }
}

export function createGeneratedAccount ({ itemCount, wantCount = 0, seed = 1, hasDuplicates = true, ...options }) {
  const random = createRandom(`account:${seed}`)
  const duplicateCount = hasDuplicates ? Math.floor(itemCount * 0.03) : 0
  const releaseIds = generateReleaseIds({ releaseCount: wantCount + itemCount - duplicateCount, seed, random })
  const items = releaseIds.slice(wantCount).map(releaseId => generateItem({ releaseId, random }))
  const generateDuplicate = ({ releaseId, rating }) => ({ ...generateItem({ releaseId, random }), rating })
  const duplicateItems = items.slice(0, duplicateCount).map(generateDuplicate)
  return createAccount({
    username: `generated-${seed}`,
    folders: FOLDERS,
    collection: [...items, ...duplicateItems],
    wantlist: releaseIds.slice(0, wantCount),
    ...options
  })
}
