// The featured releases that are only in the catalogue.

import { EXAMPLE_RELEASES } from '../examples.js'
import {
  BLUE_MERIDIAN, CARTOGRAPHY, defineAlbum, defineFormat, definePressing, LATE_HARVEST, LP, NORDLYS, REISSUED_CD,
  REISSUED_LP, SNOWBLIND
} from './featured-albums.js'

export const UNLISTED_RELEASES = {
  originalPressing: {
    ...BLUE_MERIDIAN,
    ...definePressing(1961, 'US', ['Lantern', 'LN 4012'], defineFormat('Vinyl', 'LP, Album, Mono')),
    market: { have: 212, want: 3480, lowestPrice: 650, numForSale: 2, suggestedPrice: 880 }
  },
  unlistedPressing: {
    ...LATE_HARVEST,
    ...definePressing(2016, 'Europe', ['Windmill', 'WM-2041R'],
      defineFormat('Vinyl', 'LP, Album, Reissue, Remastered', { qty: '2', text: 'Orange, 180 Gram' }))
  },
  sharedBarcode: { ...CARTOGRAPHY, ...definePressing(2014, 'Europe', ['Contour', 'CON-143'], LP) },
  unlisted: {
    ...defineAlbum('indieRock', 'Indie Rock', ['stripes', 'tangerine']),
    ...definePressing(2021, 'UK', ['Slow Post', 'SLOW-171'], LP),
    market: { have: 912, want: 140, lowestPrice: 18.5, numForSale: 24, suggestedPrice: 21 }
  },
  punctuation: {
    ...defineAlbum('classicRock', 'Hard Rock'),
    ...definePressing(1976, 'US', ['Big Acre', 'BA 7100'], LP)
  },
  reissue: { ...SNOWBLIND, ...definePressing(2004, 'UK', ['Still Air', 'AIRCD4'], REISSUED_CD) },
  sharedReissue: { ...SNOWBLIND, ...definePressing(2018, 'US', ['Still Air', 'AIR-004R'], REISSUED_LP) },
  sharedReissueEurope: { ...SNOWBLIND, ...definePressing(2018, 'Europe', ['Still Air', 'AIR-004RE'], REISSUED_LP) },
  sharedReissueClear: {
    ...SNOWBLIND,
    ...definePressing(2021, 'US', ['Still Air', 'AIR-004RC'], { ...REISSUED_LP, text: 'Clear' })
  },
  uniqueRunout: {
    ...SNOWBLIND,
    ...definePressing(1979, 'UK', ['Still Air', 'AIR 004'], LP),
    runouts: [EXAMPLE_RELEASES.uniqueRunout.runout, 'AIR 004 B-3 LW']
  },
  withoutMaster: {
    ...defineAlbum('ambient', 'Ambient'),
    ...definePressing(0, 'UK', ['Still Air', 'AIRFLEX 1'], defineFormat('Flexi-disc', '7", Promo')),
    masterId: 0
  },
  wantedAlbumReissue: { ...NORDLYS, ...definePressing(2022, 'Europe', ['Littoral Editions', 'LECD190'], REISSUED_CD) },
  printedUpcE: {
    ...defineAlbum('indieRock', 'Indie Rock'),
    ...definePressing(1993, 'US', ['Petal', 'PETCS41'], defineFormat('Cassette', 'Single'))
  }
}
