// What the releases of one genre and period have in common.
// A label is written `Name:CATALOGUE PREFIX`; all labels are invented.

import { parseList } from './parse-list.js'

function defineProfile ({ styles, countries, labels, designs, ...options }) {
  return {
    titleTemplates: 'song',
    artistTemplates: 'band',
    trackCountRange: [8, 12],
    ...options,
    styles: parseList(styles),
    countries: parseList(countries),
    designs: parseList(designs),
    labels: parseList(labels).map(label => label.split(':')).map(([name, prefix]) => ({ name, prefix }))
  }
}

const JAZZ = {
  genres: ['Jazz'], folderName: 'Jazz', titleTemplates: 'jazz', artistTemplates: 'ensemble', trackCountRange: [4, 7]
}
const ROCK = { genres: ['Rock'], folderName: 'Rock' }
const ELECTRONIC = { genres: ['Electronic'], folderName: 'Electronic', artistTemplates: 'producer' }
const GROOVE = { folderName: 'Soul, Reggae & Hip Hop' }
const ROOTS = { folderName: 'Folk & Blues', artistTemplates: 'soloist' }
const SCORE = { folderName: 'Classical & Scores', artistTemplates: 'soloist' }
const WORLD = { folderName: 'Around the World', artistTemplates: 'soloist' }

export const GENRE_PROFILES = {
  hardBop: defineProfile({
    ...JAZZ,
    styles: 'Hard Bop, Modal, Post Bop, Cool Jazz, Soul-Jazz',
    yearRange: [1955, 1967],
    countries: 'US',
    labels: 'Lantern:LN, Uptempo (2):UP, Northside Jazz:NJ, Metronote:MT',
    designs: 'colorBars, largeType, halftone, pianoKeys, cutouts, bauhaus, repeatedType, dotGrid'
  }),
  modernJazz: defineProfile({
    ...JAZZ,
    styles: 'Contemporary Jazz, Fusion, Free Jazz, Jazz-Funk, Avant-garde Jazz',
    yearRange: [1969, 1984],
    countries: 'US, Germany, Norway',
    labels: 'Fjeld:FJ, Eastward:EW, Third Stone Jazz:TS',
    designs: 'horizon, eclipse, sunset, cutouts, arches, mountains, portrait'
  }),
  newJazz: defineProfile({
    ...JAZZ,
    styles: 'Contemporary Jazz, Soul-Jazz, Fusion, Modal',
    yearRange: [2012, 2025],
    countries: 'UK, US, UK & Europe',
    labels: 'Brickfield:BRK, Night Bus Recordings:NBR',
    designs: 'cutouts, bauhaus, arches, botanical, portrait, contours'
  }),
  classicRock: defineProfile({
    ...ROCK,
    styles: 'Psychedelic Rock, Prog Rock, Folk Rock, Classic Rock, Blues Rock, Hard Rock',
    yearRange: [1966, 1978],
    countries: 'UK, US, Germany',
    labels: 'Windmill:WM, Halcyon Sound:HAL, Gryphon Head:GH, Big Acre:BA',
    designs: 'rainbow, sunburst, mountains, opArt, eclipse, stripes, arches, sunset'
  }),
  postPunk: defineProfile({
    ...ROCK,
    styles: 'Post-Punk, New Wave, Punk, Art Rock, Goth Rock',
    yearRange: [1977, 1987],
    countries: 'UK, UK, US',
    labels: 'Sidecar:SIDE, Works Canteen:WORK, Small Hours (3):SH',
    designs: 'tornPaper, ridgelines, nestedSquares, halftone, repeatedType, triangles',
    singleSize: '7"'
  }),
  indieRock: defineProfile({
    ...ROCK,
    styles: 'Indie Rock, Shoegaze, Alternative Rock, Dream Pop, Post Rock, Lo-Fi',
    yearRange: [1989, 2025],
    countries: 'US, UK, Canada, Australia',
    labels: 'Petal:PET, Contour:CON, Paper Route Records (4):PRR, Slow Post:SLOW',
    designs: 'colorField, waves, contours, horizon, botanical, forest, triangles, tornPaper, dotGrid'
  }),
  metal: defineProfile({
    ...ROCK,
    styles: 'Heavy Metal, Doom Metal, Stoner Rock, Black Metal',
    yearRange: [1982, 2022],
    countries: 'Sweden, US, UK',
    labels: 'Barrow:BRW, Cold Forge:CF',
    designs: 'monolith, eclipse, monolith, forest',
    titleTemplates: 'metal',
    trackCountRange: [6, 8]
  }),
  techno: defineProfile({
    ...ELECTRONIC,
    styles: 'Techno, Deep House, Electro, IDM, Dub Techno, Acid',
    yearRange: [1991, 2024],
    countries: 'Germany, UK, US, Netherlands',
    labels: 'Nullpunkt:NULL, Substation:SUB, Ninth Mile:NM',
    designs: 'dieCut, waveform, opArt, nestedSquares, dotGrid, cubes, ridgelines',
    titleTemplates: 'electronic',
    singleSize: '12"'
  }),
  ambient: defineProfile({
    ...ELECTRONIC,
    styles: 'Ambient, Drone, Berlin-School, Modern Classical, Downtempo',
    yearRange: [1975, 2025],
    countries: 'Germany, UK, US, Iceland',
    labels: 'Still Air:AIR, Littoral Editions:LE',
    designs: 'colorField, contours, horizon, waves, ridgelines, mountains',
    titleTemplates: 'ambient',
    trackCountRange: [4, 8]
  }),
  synthPop: defineProfile({
    ...ELECTRONIC,
    genres: ['Electronic', 'Pop'],
    styles: 'Synth-pop, Italo-Disco, New Wave, Dance-pop',
    yearRange: [1980, 1989],
    countries: 'UK, Italy, Germany',
    labels: 'Neon Index:NI, Mirage Disques:MD',
    designs: 'perspectiveGrid, triangles, swimmingPool, cubes, portrait',
    singleSize: '12"'
  }),
  soul: defineProfile({
    ...GROOVE,
    genres: ['Funk / Soul'],
    styles: 'Soul, Funk, Rhythm & Blues, Disco, Gospel',
    yearRange: [1965, 1981],
    countries: 'US',
    labels: 'Honeycomb:HC, Velvetone:VT, Southern Belle:SB',
    designs: 'stripes, portrait, rainbow, sunset, repeatedType, sunburst',
    singleSize: '7"'
  }),
  reggae: defineProfile({
    ...GROOVE,
    genres: ['Reggae'],
    styles: 'Dub, Roots Reggae, Rocksteady, Lovers Rock',
    yearRange: [1971, 1984],
    countries: 'Jamaica, UK',
    labels: 'Ibis:IB, Half Way Sound:HWS',
    designs: 'speakers, sunburst, stripes, halftone',
    titleTemplates: 'reggae'
  }),
  hipHop: defineProfile({
    ...GROOVE,
    genres: ['Hip Hop'],
    styles: 'Boom Bap, Conscious, Instrumental, Jazzy Hip-Hop',
    yearRange: [1989, 2022],
    countries: 'US',
    labels: 'Stoop:STP, Milk Crate Music:MCM',
    designs: 'skyline, speakers, largeType, tornPaper, portrait',
    titleTemplates: 'hipHop',
    artistTemplates: 'producer',
    trackCountRange: [12, 16]
  }),
  folk: defineProfile({
    ...ROOTS,
    genres: ['Folk, World, & Country'],
    styles: 'Folk, Country, Celtic, Bluegrass',
    yearRange: [1963, 2024],
    countries: 'UK, US, Ireland',
    labels: 'Hedgerow:HR, Tin Roof:TR',
    designs: 'botanical, forest, mountains, horizon, sunset',
    titleTemplates: 'folk'
  }),
  blues: defineProfile({
    ...ROOTS,
    genres: ['Blues'],
    styles: 'Chicago Blues, Delta Blues, Electric Blues',
    yearRange: [1957, 1972],
    countries: 'US',
    labels: 'Levee:LV',
    designs: 'largeType, halftone, colorBars',
    titleTemplates: 'blues'
  }),
  classical: defineProfile({
    ...SCORE,
    genres: ['Classical'],
    styles: 'Romantic, Baroque, Modern, Impressionist',
    yearRange: [1958, 1992],
    countries: 'Germany, UK, Netherlands',
    labels: 'Aurora:AUR, Edition Lindenhof:EL',
    designs: 'cartouche, cartouche, botanical, arches',
    titleTemplates: 'classical',
    trackCountRange: [4, 8]
  }),
  soundtrack: defineProfile({
    ...SCORE,
    genres: ['Stage & Screen'],
    styles: 'Soundtrack, Score',
    yearRange: [1962, 1986],
    countries: 'Italy, France, US',
    labels: 'Cinefonia:CF',
    designs: 'nestedSquares, skyline, eclipse, opArt',
    titleTemplates: 'soundtrack'
  }),
  brazilian: defineProfile({
    ...WORLD,
    genres: ['Latin', 'Jazz'],
    styles: 'Bossa Nova, MPB, Samba',
    yearRange: [1961, 1979],
    countries: 'Brazil',
    labels: 'Maré:MR',
    designs: 'waves, cutouts, sunset, bauhaus',
    titleTemplates: 'portuguese'
  }),
  afrobeat: defineProfile({
    ...WORLD,
    genres: ['Funk / Soul', 'Jazz'],
    styles: 'Afrobeat, Highlife, Funk',
    yearRange: [1971, 1983],
    countries: 'Nigeria, Ghana, France',
    labels: 'Harmattan:HM',
    designs: 'triangles, sunburst, portrait',
    trackCountRange: [4, 6]
  }),
  chanson: defineProfile({
    ...WORLD,
    genres: ['Pop'],
    styles: 'Chanson, Yé-Yé, Vocal',
    yearRange: [1963, 1986],
    countries: 'France',
    labels: 'Disques Hirondelle:DH',
    designs: 'portrait, dotGrid, cutouts',
    titleTemplates: 'french'
  }),
  cityPop: defineProfile({
    ...WORLD,
    genres: ['Pop', 'Funk / Soul'],
    styles: 'City Pop, Kayōkyoku, Boogie',
    yearRange: [1977, 1988],
    countries: 'Japan',
    labels: 'Nagisa:NGS',
    designs: 'swimmingPool, skyline, sunset',
    titleTemplates: 'japanese',
    artistTemplates: 'japanese'
  }),
  sovietWave: defineProfile({
    ...WORLD,
    genres: ['Rock', 'Electronic'],
    styles: 'New Wave, Post-Punk, Synth-pop',
    yearRange: [1984, 1991],
    countries: 'USSR',
    labels: 'Волна:С60',
    designs: 'bauhaus, skyline, halftone',
    titleTemplates: 'russian',
    artistTemplates: 'russian'
  })
}
