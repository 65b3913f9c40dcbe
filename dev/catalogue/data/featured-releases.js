// The release records behind examples.js, each chosen to show one case that a screen or a rule must handle.
// `copies` puts a release in the collection and `wantNotes` on the wantlist.

import { EXAMPLE_ARTIST, EXAMPLE_RELEASES } from '../examples.js'
import {
  BLUE_MERIDIAN, CARTOGRAPHY, defineAlbum, defineFormat, definePressing, defineRunouts, LATE_HARVEST, LP, NORDLYS,
  SNOWBLIND
} from './featured-albums.js'
import { COMPILATION_TRACKS, NOTTURNI_TRACKS, SYMPHONY_TRACKS } from './featured-tracklists.js'
import { UNLISTED_RELEASES } from './unlisted-releases.js'

const NEAR_MINT = 'Near Mint (NM or M-)'
const VERY_GOOD_PLUS = 'Very Good Plus (VG+)'
const ONE_COPY = [{ rating: 4, values: [NEAR_MINT, VERY_GOOD_PLUS] }]

export const FEATURED_RELEASES = {
  owned: {
    ...BLUE_MERIDIAN,
    ...definePressing(2015, 'US', ['Lantern', 'LN 4012'],
      defineFormat('Vinyl', 'LP, Album, Reissue, Mono', { text: '180 Gram' })),
    barcodes: ['0 12345-67890 5'],
    identifiers: [
      { type: 'Barcode', value: '0 12345-67890 5', description: 'Text' },
      {
        type: 'Matrix / Runout',
        value: `LN-4012-A RKM ${EXAMPLE_RELEASES.owned.runout}`,
        description: 'Side A, etched'
      },
      { type: 'Matrix / Runout', value: 'LN-4012-B RKM', description: 'Side B, etched' },
      { type: 'Rights Society', value: 'BMI' }
    ],
    notes: 'Recorded on March 14, 1961 at [l=Pier Nine Sound], New York, by [a=Ruth K. Mandel].\r\n\r\n' +
      'Cut from the [b]original mono tapes[/b]. ' +
      'See the [url=https://example.com/lantern]Lantern discography[/url] for earlier pressings.',
    companies: [{ name: 'Pier Nine Sound', role: 'Recorded At' }, { name: 'Quayside Pressing', role: 'Pressed By' }],
    market: { have: 1840, want: 2615, lowestPrice: 84, numForSale: 7, suggestedPrice: 142.5 },
    copies: [{ rating: 5, values: [VERY_GOOD_PLUS, NEAR_MINT, 'Numbered 212 of 1,500'] }]
  },
  duplicate: {
    ...defineAlbum('postPunk', 'Post-Punk, New Wave', ['halftone', 'ember']),
    ...definePressing(1979, 'UK', ['Sidecar', 'SIDE 7'], defineFormat('Vinyl', '7", 45 RPM, Single')),
    copies: [
      { rating: 5, values: [NEAR_MINT, NEAR_MINT, 'Signed by Gilda'] },
      { rating: 5, values: ['Good Plus (G+)', 'Generic', 'Play copy'], folderName: 'For Sale' }
    ]
  },
  boxSet: {
    ...defineAlbum('classical', 'Romantic', ['nestedSquares', 'lemon']),
    ...definePressing(1968, 'Italy', ['Aurora', 'AUR 2709-3'],
      defineFormat('Box Set', 'Limited Edition'),
      defineFormat('Vinyl', 'LP, Album, Stereo', { qty: '3' })),
    tracklist: NOTTURNI_TRACKS,
    market: { have: 38, want: 412, lowestPrice: 245, numForSale: 2, suggestedPrice: 310 },
    copies: ONE_COPY
  },
  classical: {
    ...defineAlbum('classical', 'Romantic', ['cartouche', 'fjord']),
    ...definePressing(1972, 'Germany', ['Edition Lindenhof', 'EL 2530 118'], defineFormat('Vinyl', 'LP, Stereo')),
    artists: [
      { name: 'Edvard Halvorsrud', anv: 'Halvorsrud', join: '-' },
      { name: 'Bergen Radio Symphony (2)', join: ',' },
      { name: 'Ilse Brandauer' }
    ],
    tracklist: SYMPHONY_TRACKS,
    credits: [
      { name: 'Edvard Halvorsrud', anv: 'Halvorsrud', role: 'Composed By' },
      { name: 'Ilse Brandauer', role: 'Conductor' },
      { name: 'Mirela Văcărescu', role: 'Cello', tracks: 'B3, B4' }
    ],
    copies: ONE_COPY
  },
  compilation: {
    ...defineAlbum('soul', 'Soul, Rhythm & Blues, Funk', ['stripes', 'cocoa']),
    ...definePressing(2004, 'UK', ['Honeycomb', 'HC-301'], defineFormat('Vinyl', 'LP, Compilation, Mono')),
    labels: [
      { name: 'Honeycomb', catno: 'HC-301' },
      { name: 'Honeycomb', catno: 'HCLP 301' },
      { name: 'Second Spin (2)', catno: 'none' }
    ],
    barcodes: ['5 012093 551029 >'],
    tracklist: COMPILATION_TRACKS,
    copies: ONE_COPY
  },
  longTitle: {
    ...defineAlbum('indieRock', 'Post Rock, Modern Classical, Drone, Field Recording', ['horizon', 'fjord']),
    ...definePressing(2018, 'UK & Europe', ['Slow Post', 'SLOW-118-LTD'],
      defineFormat('Vinyl', 'LP, Album, Limited Edition, Numbered', {
        qty: '2',
        text: 'Sea Foam Green With White Splatter, Gatefold, 180 Gram'
      }),
      defineFormat('All Media', 'Deluxe Edition')),
    copies: ONE_COPY
  },
  withoutArt: {
    ...defineAlbum('postPunk', 'Punk'),
    ...definePressing(1978, 'UK', ['Not On Label', 'none'], defineFormat('Cassette', 'Promo')),
    artists: ['Pylon Youth (2)'],
    masterId: 0,
    imageCount: 0,
    barcodes: ['none'],
    market: { have: 4, want: 31, lowestPrice: null, suggestedPrice: null },
    copies: [{ rating: 0, values: [] }]
  },
  withoutYear: {
    ...defineAlbum('reggae', 'Dub'),
    ...definePressing(0, 'Jamaica', ['Ibis', 'IB 009'], LP),
    copies: ONE_COPY
  },
  oldest: {
    ...defineAlbum('hardBop', 'Bop'),
    ...definePressing(1953, 'US', ['Lantern', 'LN 501'], defineFormat('Vinyl', '10", Album, Mono')),
    copies: ONE_COPY
  },
  coloured: {
    ...CARTOGRAPHY,
    ...definePressing(2014, 'US', ['Contour', 'CON-143'],
      defineFormat('Vinyl', 'LP, Album, Limited Edition', { text: 'Hot Pink [Opaque]' })),
    barcodes: ['6 56605 21432 0', EXAMPLE_RELEASES.coloured.barcode],
    copies: ONE_COPY
  },
  nonLatin: {
    ...defineAlbum('cityPop', 'City Pop', ['skyline', 'neon']),
    ...definePressing(1984, 'Japan', ['Nagisa', 'NGS 2814'], LP),
    copies: ONE_COPY
  },
  cyrillic: {
    ...defineAlbum('sovietWave', 'New Wave'),
    ...definePressing(1988, 'USSR', ['Волна', 'С60 27415'], LP),
    copies: ONE_COPY
  },
  upcE: {
    ...defineAlbum('indieRock', 'Shoegaze', ['colorField', 'plum']),
    ...definePressing(1991, 'US', ['Petal', 'PETCD26'], defineFormat('CD', 'Album')),
    barcodes: ['042100005264'],
    copies: ONE_COPY
  },
  withoutCheckDigit: {
    ...defineAlbum('chanson', 'Chanson, Synth-pop', ['triangles', 'rose']),
    ...definePressing(1983, 'France', ['Disques Hirondelle', 'DH 45400'], defineFormat('Cassette', 'Album')),
    barcodes: ['0 7464-45400-2'],
    copies: ONE_COPY
  },
  whiteCover: {
    ...SNOWBLIND,
    ...definePressing(1979, 'UK', ['Still Air', 'AIR 004'], LP),
    runouts: [EXAMPLE_RELEASES.whiteCover.runout, 'AIR 004 B-1 ORB THE QUIETER SIDE'],
    credits: [{ name: EXAMPLE_ARTIST.name, role: 'Synthesizer, Producer' }],
    copies: ONE_COPY
  },
  blackCover: {
    ...defineAlbum('postPunk', 'Goth Rock', ['ridgelines', 'black']),
    ...definePressing(1980, 'UK', ['Works Canteen', 'WORK 31'], LP),
    credits: [{ name: EXAMPLE_ARTIST.name, role: 'Producer' }],
    copies: ONE_COPY
  },
  greyCover: {
    ...defineAlbum('postPunk', 'Post-Punk', ['cubes', 'grey']),
    ...definePressing(1980, 'UK', ['Works Canteen', 'WORK 44'], LP),
    credits: [{ name: EXAMPLE_ARTIST.name, anv: 'H. Enright', role: 'Tape [Loops]', tracks: 'B2' }],
    copies: ONE_COPY
  },
  ownedPressing: {
    ...LATE_HARVEST,
    ...definePressing(1974, 'UK', ['Windmill', 'WM 2041'], { ...LP, qty: '2', text: 'Gatefold' }),
    copies: ONE_COPY
  },
  wanted: {
    ...NORDLYS,
    ...definePressing(2019, 'Norway', ['Littoral Editions', 'LE-190'], { ...LP, text: 'Clear' }),
    market: { have: 486, want: 703, lowestPrice: 31, numForSale: 12, suggestedPrice: 38.4 },
    wantNotes: 'Clear vinyl only, with the print'
  },
  wantedNoneForSale: {
    ...defineAlbum('techno', 'Techno, IDM', ['waveform', 'black']),
    ...definePressing(1997, 'Germany', ['Nullpunkt', 'NULLCD12'], defineFormat('CD', 'Album, Promo')),
    market: { have: 23, want: 388, lowestPrice: null, suggestedPrice: 96 },
    wantNotes: ''
  },
  wantedPressing: {
    ...LATE_HARVEST,
    ...definePressing(1975, 'Japan', ['Windmill', 'WJ-9012~3'], { ...LP, qty: '2' }),
    wantNotes: 'Must have the obi'
  },
  wantedVersion: {
    ...SNOWBLIND,
    ...definePressing(1980, 'Japan', ['Nagisa', 'NGS 2504'], LP),
    runouts: defineRunouts('NGS-2504-# 111 〄'),
    wantNotes: ''
  },
  wantedAlbum: {
    ...defineAlbum('ambient', 'Ambient', ['horizon', 'lagoon']),
    ...definePressing(1983, 'UK', ['Still Air', 'AIR 019'], LP),
    wantNotes: ''
  },
  ...UNLISTED_RELEASES
}
