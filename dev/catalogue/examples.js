// Named releases of the main demo account, for tests and the preview's sample barcodes.
// It has no imports, so a browser bundle can include it.

const BLUE_MERIDIAN = { title: 'Blue Meridian', artist: 'Ada Okonkwo Quartet' }
const LATE_HARVEST = { title: 'Late Harvest', artist: 'The Brass Orchards' }
const CARTOGRAPHY = { title: 'Cartography', artist: 'Hollow Atlas', barcode: '656605214320' }
const SNOWBLIND = { title: 'Snowblind', artist: 'Harold Enright' }
const NORDLYS = { title: 'Nordlys', artist: 'Åsa Lindstrøm' }
const SHARED_REISSUE = { ...SNOWBLIND, barcode: '602498133774' }

export const EXAMPLE_RELEASES = {
  // In the collection
  owned: {
    id: 1_204_012,
    ...BLUE_MERIDIAN,
    barcode: '012345678905',
    trackTitle: 'Sextant Blues',
    runout: 'STEADY AS SHE GOES'
  },
  duplicate: { id: 1_204_020, title: 'Porch Light', artist: 'Gilda & The Moths' },
  boxSet: { id: 1_204_031, title: 'Notturni', artist: 'Elio Marchetti' },
  classical: {
    id: 1_204_047,
    title: 'Symphony No. 3 "The Northern"',
    artist: 'Halvorsrud - Bergen Radio Symphony, Ilse Brandauer'
  },
  compilation: {
    id: 1_204_055,
    title: 'Sweet As Honeycomb: Rare Soul Sides 1966-1972',
    artist: 'Various',
    barcode: '5012093551029'
  },
  longTitle: {
    id: 1_204_068,
    title: 'We Left The Lights On In Every House We Ever Lived In So That The Ships Would Have Something To Steer By ' +
      '(And Other Songs For The End Of The Shipping Forecast)',
    artist: 'We Were Lighthouses With The Greater Yarmouth Amateur Orchestral Society'
  },
  withoutArt: { id: 1_204_073, title: 'Basement Demos', artist: 'Pylon Youth' }, // Another owned band has this name
  withoutYear: { id: 1_204_089, title: 'Dubplate Special', artist: 'Ibis Sound System' },
  oldest: { id: 1_204_094, title: 'New Sounds From Lenox Avenue', artist: 'Dexter Amory' },
  coloured: { id: 1_204_101, ...CARTOGRAPHY },
  nonLatin: { id: 1_204_116, title: '雨のハイウェイ', artist: '青川ミドリ', barcode: '4988001234562' },
  cyrillic: { id: 1_204_122, title: 'Последний этаж', artist: 'Маяк-7' },
  upcE: { id: 1_204_138, title: 'Static Bloom', artist: 'Juno Hale', barcode: '04252614' },
  withoutCheckDigit: { id: 1_204_145, title: 'Cœur Électrique', artist: 'Cassia Rey', barcode: '074644540024' },
  whiteCover: { id: 1_204_153, ...SNOWBLIND, runout: 'AIR 004 A-1 ORB THE QUIET SIDE' },
  blackCover: { id: 1_204_167, title: 'Lights Out', artist: 'Veil Of Static' },
  greyCover: { id: 1_204_179, title: 'Aggregate', artist: 'Concrete Choir' },
  ownedPressing: { id: 1_204_184, ...LATE_HARVEST },
  // On the wantlist
  wanted: { id: 1_204_190, ...NORDLYS, barcode: '7033662019045' },
  wantedNoneForSale: { id: 1_204_208, title: 'Signal / Noise', artist: 'Delta Parallax' },
  wantedPressing: { id: 1_204_213, ...LATE_HARVEST },
  wantedVersion: { id: 1_204_327, ...SNOWBLIND },
  wantedAlbum: { id: 1_204_334, title: 'Tidal Rooms', artist: SNOWBLIND.artist },
  // Only in the catalogue
  originalPressing: { id: 1_204_340, ...BLUE_MERIDIAN }, // Of 1961
  uniqueRunout: { id: 1_204_356, ...SNOWBLIND, runout: 'AIR 004 A-3 LW MIND THE DRIFTS' }, // Otherwise as whiteCover
  withoutMaster: { id: 1_204_363, title: 'Thaw', artist: SNOWBLIND.artist },
  unlistedPressing: { id: 1_204_229, ...LATE_HARVEST, barcode: '8718469540167' },
  sharedBarcode: { id: 1_204_236, ...CARTOGRAPHY },
  unlisted: { id: 1_204_241, title: 'Tangerine Motorway', artist: 'The Lay-Bys', barcode: '634457712348' },
  punctuation: { id: 1_204_257, title: "Rock & Roll's 100% Proof", artist: 'Rory Maddox Band' },
  reissue: { id: 1_204_262, ...SNOWBLIND, barcode: '5021556300418' },
  sharedReissue: { id: 1_204_278, ...SHARED_REISSUE },
  sharedReissueEurope: { id: 1_204_283, ...SHARED_REISSUE },
  sharedReissueClear: { id: 1_204_299, ...SHARED_REISSUE },
  wantedAlbumReissue: { id: 1_204_305, ...NORDLYS, barcode: '7033662019052' },
  printedUpcE: { id: 1_204_311, title: 'Pocket Change', artist: 'The Turnstiles', barcode: '01234565' }
}

/** The album of `whiteCover`, `wantedVersion` and `uniqueRunout`. The dump has all of its versions. */
export const EXAMPLE_MASTER = {
  id: 6_204_153,
  ...SNOWBLIND,
  originalYear: 1979,
  versionCount: 50,
  versionWithoutRunoutCount: 9
}

/** The account wants `wantedAlbum`, and lacks `withoutMaster`. He is credited on `blackCover` and `greyCover`. */
export const EXAMPLE_ARTIST = { id: 509_874_843, name: SNOWBLIND.artist, releaseCount: 8, ownedReleaseCount: 5 }

export const SAMPLE_BARCODES = [
  { label: 'Owned', barcode: EXAMPLE_RELEASES.owned.barcode },
  { label: 'Wanted', barcode: EXAMPLE_RELEASES.wanted.barcode },
  { label: 'Another pressing', barcode: EXAMPLE_RELEASES.unlistedPressing.barcode },
  { label: 'Shared barcode', barcode: EXAMPLE_RELEASES.sharedBarcode.barcode },
  { label: 'One reissue', barcode: EXAMPLE_RELEASES.reissue.barcode },
  { label: 'Several reissues', barcode: EXAMPLE_RELEASES.sharedReissue.barcode },
  { label: 'Reissue of a want', barcode: EXAMPLE_RELEASES.wantedAlbumReissue.barcode },
  { label: 'Not owned', barcode: EXAMPLE_RELEASES.unlisted.barcode },
  { label: 'Unknown', barcode: '000000000017' }
]
