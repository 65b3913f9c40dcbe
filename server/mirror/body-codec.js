// Stores a release body as raw deflate of its JSON. A body is too short to teach deflate its own keys, so a preset
// dictionary supplies them. Each mirror keeps the dictionary that it was written with, so this one may change.

import { deflateRawSync, inflateRawSync } from 'node:zlib'

const splitTerms = text => text.trim().split(/\s*\|\s*/)

const NOTE_PHRASES = `
  All rights reserved. | Made in the EU. | Printed in U.S.A. | under exclusive license to | appears courtesy of |
  Recorded and mixed at | Track durations are not listed on the release. | Issued with a printed inner sleeve. |
  Limited edition of 500 copies. | Some copies include a sticker on the front cover | page booklet | jewel case |
  Runouts are etched, except | on the back cover and spine | on the labels | Music Publishing Ltd. | Records, Inc. |
  Entertainment | International | Productions | Studios, London | New York | Originally released | Original Mix`
const TAGS = `
  Folk, World, & Country | Funk / Soul | Hip Hop | Classical | Jazz | Reggae | Pop Rock | Alternative Rock | Synth-pop |
  Experimental | Ambient | Techno | House | Limited Edition | Compilation | Remastered | Reissue | Promo | Single |
  Stereo | 45 RPM | 12" | 33 ⅓ RPM`
const ROLES = `
  Executive-Producer | Photography By | Artwork | Design | Lacquer Cut By | Composed By | Arranged By | Lyrics By |
  Conductor | Keyboards | Percussion | Drums | Bass | Guitar | Backing Vocals | Featuring | Remix | Engineer |
  Mixed By | Mastered By | Producer | Written-By`
const COMPANY_ROLES = `
  Licensed From | Marketed By | Printed By | Record Company | Glass Mastered At | Lacquer Cut At | Mixed At |
  Recorded At | Manufactured By | Distributed By | Pressed By | Published By | Copyright (c) |
  Phonographic Copyright (p)`
const IDENTIFIER_TYPES = 'Rights Society | Label Code | Mould SID Code | Mastering SID Code | Barcode | Matrix / Runout'

const TEMPLATE_BODY = {
  id: 1,
  master_id: 0,
  title: 'The ',
  artists: [{ id: 1, name: 'Various', anv: '', join: '&' }],
  labels: [{ id: 1, name: 'Not On Label', catno: 'none' }],
  formats: [{ name: 'Vinyl', qty: '1', descriptions: ['LP', 'Album'] }, { name: 'CD', qty: '1', text: 'Gatefold' }],
  genres: ['Electronic'],
  styles: splitTerms(TAGS),
  country: 'Germany',
  year: 2000,
  released: '2000-00-00',
  data_quality: 'Needs Vote',
  notes: splitTerms(NOTE_PHRASES).join(' '),
  extraartists: splitTerms(ROLES).map(role => ({ id: 1, name: '', role })),
  tracklist: [
    ...['A1', 'A2', 'B1', 'B2', '1'].map(position => ({ type_: 'track', position, title: '', duration: '' })),
    { type_: 'heading', title: '', extraartists: [{ id: 1, name: '', anv: '', role: 'Vocals', tracks: '' }] }
  ],
  identifiers: [
    ...['Text', 'Scanned'].map(description => ({ type: 'Barcode', description, value: '' })),
    { type: 'Matrix / Runout', description: 'Side A runout, stamped, variant 1', value: 'IFPI L' },
    ...splitTerms(IDENTIFIER_TYPES).map(type => ({ type, value: '' }))
  ],
  companies: splitTerms(COMPANY_ROLES).map(role => ({ id: 1, name: '', entity_type: '', entity_type_name: role }))
}

export const IMPORT_DICTIONARY = Buffer.from(JSON.stringify(TEMPLATE_BODY))

// Each call allocates its window, tables and output buffer, so all are sized for a body of a few kilobytes.
const DEFLATE_OPTIONS = { dictionary: IMPORT_DICTIONARY, level: 3, windowBits: 13, memLevel: 5, chunkSize: 2048 }

export function encodeBody (body) {
  return deflateRawSync(JSON.stringify(body), DEFLATE_OPTIONS)
}

export function decodeBody ({ encodedBody, dictionary }) {
  return JSON.parse(inflateRawSync(encodedBody, { dictionary }))
}
