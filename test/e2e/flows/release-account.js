// The example account with a box set that has every kind of long or awkward content.

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { createRelease } from '#dev/catalogue/releases/release-factory.js'

import { createExampleAccount } from './session.js'

const LONG_URL = `https://example.com/${'catalogue'.repeat(12)}`
const NAMESAKE_ARTIST = `${EXAMPLE_RELEASES.withoutArt.artist} (9)`
const createList = (length, createElement) => Array.from({ length }, (_, index) => createElement(index + 1))
const createFormat = (name, description) => ({ name, qty: '1', descriptions: [description] })
const createTrack = number => ({ position: `${number}`, type_: 'track', title: `Take ${number}`, duration: '' })
const createCredit = number => ({ name: `Player ${number}`, role: `Instrument ${number % 30}`, tracks: '1 to 90' })

export const UNMIRRORED_RELEASE_ID = 7_000_002

export const BOX_SET = createRelease({
  id: 7_000_001,
  title: 'The Complete Broadcasts',
  artists: [NAMESAKE_ARTIST, ...createList(6, number => `Radio Symphony Orchestra No. ${number}`)],
  labels: [{ name: 'صوت القاهرة', catno: '31-7405' }],
  formats: [
    ...createList(20, () => createFormat('CD', 'Stereo')),
    ...createList(10, number => createFormat('DVD', `Part ${number}`))
  ],
  tracklist: createList(300, createTrack),
  credits: createList(300, createCredit),
  notes: `Taken from [r=${EXAMPLE_RELEASES.unlistedPressing.id}] and [r=${UNMIRRORED_RELEASE_ID}].\n${LONG_URL}`,
  suggestedPrice: 300
})

export function createReleaseAccount () {
  const account = createExampleAccount()
  const ownedCopy = account.collection.find(item => item.releaseId === EXAMPLE_RELEASES.owned.id)
  const fieldValues = [{ fieldId: 3, value: LONG_URL }]
  const boxSetCopy = { ...ownedCopy, instanceId: 1, releaseId: BOX_SET.id, fieldValues }
  return { ...account, collection: [...account.collection, boxSetCopy], releases: [...account.releases, BOX_SET] }
}
