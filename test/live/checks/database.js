// Checks of search, masters and artists. None of them writes.

import assert from 'node:assert/strict'
import { parseBarcode } from '@sleevecase/common/barcodes.js'
import { includesCatalogueNumber } from '@sleevecase/common/catalogue-numbers.js'
import { mapArtistReleasePage, mapVersionRow } from '#server/catalogue/map-discography.js'
import { ARTIST_ID, CATALOGUE_NUMBER, MASTER_ID, PRINTED_UPC_A, UNKNOWN_ID, UPC_A } from '../subjects.js'

/** Resolves to the rows that carry UPC_A among the results for the spelling `digits`. */
function searchBarcode ({ searchApi }, digits) {
  return searchApi.fetchBarcodeRows({ digits, barcodes: [parseBarcode(UPC_A).barcode] })
}

async function assertNoFurtherMatch (session, digits) {
  const knownIds = (await searchBarcode(session, UPC_A)).map(row => row.id)
  assert.notEqual(knownIds.length, 0)
  const otherIds = (await searchBarcode(session, digits)).map(row => row.id)
  assert.deepEqual(otherIds.filter(id => !knownIds.includes(id)), [])
  return `matchCount=${knownIds.length}, otherSpellingMatchCount=${otherIds.length}`
}

export const DATABASE_CHECKS = {
  'the 12 digits of a UPC-A find every release that 13 find': session => assertNoFurtherMatch(session, `0${UPC_A}`),

  'the digits find every release that the printed form finds': session => assertNoFurtherMatch(session, PRINTED_UPC_A),

  async 'a barcode is found without its check digit, and without its first digit too' (session) {
    for (const digits of [UPC_A.slice(0, -1), UPC_A.slice(1, -1)]) {
      assert.notEqual((await searchBarcode(session, digits)).length, 0, `No match for digits=${digits}`)
    }
  },

  async 'a catalogue number is found with other separators, and with none' ({ searchApi }) {
    for (const separator of ['-', '']) {
      const catalogueNumber = CATALOGUE_NUMBER.toLowerCase().replace(' ', separator)
      const { items } = await searchApi.searchCatalogueNumber({ catalogueNumber, page: 1 })
      const hasEqualNumber = items.some(({ labels }) => includesCatalogueNumber({ labels, catalogueNumber }))
      assert.ok(hasEqualNumber, `No match for catalogueNumber=${catalogueNumber}`)
    }
  },

  async "a master's versions include its main release, and are listed oldest first" ({ discographyApi }) {
    const master = await discographyApi.fetchMaster({ masterId: MASTER_ID })
    const body = await discographyApi.fetchVersionPage({ masterId: MASTER_ID, page: 1 })
    const versions = body.versions.map(mapVersionRow)
    assert.ok(versions.some(version => version.id === master.main_release))
    const years = versions.map(version => version.year).filter(Boolean)
    assert.deepEqual(years, years.toSorted())
  },

  async 'an unknown master and its versions are both recognized as unknown' ({ discographyApi, responses }) {
    assert.equal(await discographyApi.fetchMaster({ masterId: UNKNOWN_ID }), null)
    assert.equal(await discographyApi.fetchVersionPage({ masterId: UNKNOWN_ID, page: 1 }), null)
    return `The versions had status=${responses.at(-1).status}`
  },

  async "an artist's own releases precede all others, and an unknown artist is recognized" ({ discographyApi }) {
    const body = await discographyApi.fetchArtistReleasePage({ artistId: ARTIST_ID, page: 1 })
    const { items } = mapArtistReleasePage(body)
    assert.ok(items.some(item => item.masterId === MASTER_ID))
    assert.equal(items.length, body.releases.filter(row => row.role === 'Main').length)
    assert.equal(await discographyApi.fetchArtistReleasePage({ artistId: UNKNOWN_ID, page: 1 }), null)
  }
}
