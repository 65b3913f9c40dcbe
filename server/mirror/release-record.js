// Converts a dump's <release> record to the shape of the API's release body. Empty values and videos are omitted.

import { isUtf8 } from 'node:buffer'
import { MAX_RECORD_BYTE_COUNT } from './record-splitter.js'
import { findChild, getAttribute, getChildText, getText, MalformedRecordError, parseElement } from './xml-tree.js'

/** The maximum of PostgreSQL's `integer`. */
export const MAX_ID = 2 ** 31 - 1
const YEAR_PATTERN = /^(?:18|19|20)\d\d/
const VIDEOS_START = Buffer.from('<videos>')
const VIDEOS_END = Buffer.from('</videos>')

/** Returns 0 for an absent id, as the API does for an unlinked name, and null for an invalid one. */
function parseId (text = '0') {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= MAX_ID ? Number(text) : null
}

function convertList (parent, name, convertItem) {
  const items = findChild(parent, name)?.children.map(convertItem).filter(Boolean)
  return items?.length > 0 ? items : undefined
}

function convertArtist (element) {
  return {
    id: parseId(getChildText(element, 'id')) ?? 0,
    name: getChildText(element, 'name'),
    anv: getChildText(element, 'anv'),
    join: getChildText(element, 'join'),
    role: getChildText(element, 'role'),
    tracks: getChildText(element, 'tracks')
  }
}

function convertLabel (element) {
  return {
    id: parseId(getAttribute(element, 'id')) ?? 0,
    name: getAttribute(element, 'name'),
    catno: getAttribute(element, 'catno')
  }
}

function convertCompany (element) {
  return {
    id: parseId(getChildText(element, 'id')) ?? 0,
    name: getChildText(element, 'name'),
    catno: getChildText(element, 'catno'),
    entity_type: getChildText(element, 'entity_type'),
    entity_type_name: getChildText(element, 'entity_type_name')
  }
}

/** `qty` stays text, as in the API: it can exceed every integer type. */
function convertFormat (element) {
  return {
    name: getAttribute(element, 'name'),
    qty: getAttribute(element, 'qty'),
    text: getAttribute(element, 'text'),
    descriptions: convertList(element, 'descriptions', getText)
  }
}

function convertIdentifier (element) {
  return {
    type: getAttribute(element, 'type'),
    description: getAttribute(element, 'description'),
    value: getAttribute(element, 'value')
  }
}

function convertLeafTrack (element) {
  return {
    type_: 'track',
    position: getChildText(element, 'position'),
    title: getChildText(element, 'title'),
    duration: getChildText(element, 'duration'),
    artists: convertList(element, 'artists', convertArtist),
    extraartists: convertList(element, 'extraartists', convertArtist)
  }
}

/** The dump has no track type: sub-tracks make an index track, and otherwise a missing position makes a heading. */
function convertTrack (element) {
  const track = convertLeafTrack(element)
  const subTracks = convertList(element, 'sub_tracks', convertLeafTrack)
  if (subTracks) return { ...track, type_: 'index', sub_tracks: subTracks }
  return track.position ? track : { ...track, type_: 'heading' }
}

function convertRelease (element) {
  const released = getChildText(element, 'released')
  return {
    id: parseId(getAttribute(element, 'id')),
    master_id: parseId(getChildText(element, 'master_id')),
    title: getChildText(element, 'title'),
    artists: convertList(element, 'artists', convertArtist),
    labels: convertList(element, 'labels', convertLabel),
    series: convertList(element, 'series', convertLabel),
    formats: convertList(element, 'formats', convertFormat),
    genres: convertList(element, 'genres', getText),
    styles: convertList(element, 'styles', getText),
    country: getChildText(element, 'country'),
    year: Number(YEAR_PATTERN.exec(released)?.[0] ?? 0),
    released,
    data_quality: getChildText(element, 'data_quality'),
    notes: getChildText(element, 'notes'),
    extraartists: convertList(element, 'extraartists', convertArtist),
    tracklist: convertList(element, 'tracklist', convertTrack),
    identifiers: convertList(element, 'identifiers', convertIdentifier),
    companies: convertList(element, 'companies', convertCompany)
  }
}

/** Videos are about a quarter of a dump's bytes, so they are removed before decoding and parsing. */
function removeVideos (bytes) {
  const startIndex = bytes.indexOf(VIDEOS_START)
  const endIndex = startIndex === -1 ? -1 : bytes.indexOf(VIDEOS_END, startIndex)
  if (endIndex === -1) return bytes
  return Buffer.concat([bytes.subarray(0, startIndex), bytes.subarray(endIndex + VIDEOS_END.length)])
}

/** Returns the release body of a record's bytes, or throws a MalformedRecordError. */
export function parseReleaseRecord (recordBytes) {
  if (recordBytes.length > MAX_RECORD_BYTE_COUNT) throw new MalformedRecordError('larger than 16 MB')
  const bytes = removeVideos(recordBytes)
  if (!isUtf8(bytes)) throw new MalformedRecordError('invalid UTF-8')
  const element = parseElement(bytes.toString())
  if (element.name !== 'release') throw new MalformedRecordError('not a <release> element')
  const body = convertRelease(element)
  if (!body.id) throw new MalformedRecordError(`id is not an integer from 1 to ${MAX_ID}`)
  if (body.master_id === null) throw new MalformedRecordError(`master_id is not an integer from 0 to ${MAX_ID}`)
  if (!body.title) throw new MalformedRecordError('no title')
  return body
}
