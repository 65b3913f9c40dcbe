// The response models and the request schemas that several routes share. docs/openapi.json is generated from them.

import { MAX_NOTES_LENGTH, MAX_RATING } from '@sleevecase/common/limits.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import {
  COUNT, createArraySchema, createObjectSchema, ID, makeNullable, NUMBER, STRING
} from '../shared/json-schema.js'

const INTEGER = { type: 'integer' }
const STRINGS = createArraySchema(STRING)
const DATE_TIME = { type: 'string', format: 'date-time' }
const NULLABLE_STRING = makeNullable(STRING)
const NULLABLE_INTEGER = makeNullable(INTEGER)
const AMOUNT = makeNullable(NUMBER)

export const ID_PARAMS = createObjectSchema({ id: ID })
export const NOTES = { type: 'string', maxLength: MAX_NOTES_LENGTH }
export const RATING = { ...COUNT, maximum: MAX_RATING, description: '0 means no rating' }
export const PAGE_NUMBER = { ...ID, maximum: 100_000, default: 1 }
export const PAGE_QUERY = createObjectSchema({}, { page: PAGE_NUMBER })
export const PRIORITY = {
  ...STRING,
  enum: [PRIORITIES.list],
  description: 'For bulk and background work, which leaves the reserved tokens to scans'
}
export const PRIORITY_QUERY = createObjectSchema({}, { priority: PRIORITY })
export const MIRROR_DATE = {
  ...NULLABLE_STRING,
  description: 'The date of the imported dump as YYYY-MM-DD, or null without a mirror'
}
export const NO_CONTENT = { type: 'null', description: 'Done' }
export const HTML_TYPE = 'text/html; charset=utf-8'
export const HTML_PAGE = { description: 'A static page', content: { 'text/html': { schema: STRING } } }

export function getModelReference (name) {
  return { $ref: `${name}#` }
}

/** Returns the schema of a PATCH body, which has at least one of `properties`. */
export function createChangesSchema (properties) {
  return { ...createObjectSchema({}, properties), minProperties: 1, additionalProperties: false }
}

export function createListSchema (modelName) {
  return createObjectSchema({ items: createArraySchema(getModelReference(modelName)) })
}

export function createPageSchema (modelName) {
  return createObjectSchema({ page: ID, pageCount: ID, itemCount: COUNT, ...createListSchema(modelName).properties })
}

const FORMAT = createObjectSchema({ name: STRING, qty: INTEGER, descriptions: STRINGS, text: NULLABLE_STRING })
const FIELD_TYPE = { ...STRING, enum: ['dropdown', 'textarea'] }
const FORMATTED_AMOUNTS = createObjectSchema({ min: NULLABLE_STRING, median: NULLABLE_STRING, max: NULLABLE_STRING })
const ENTITY_ID = { ...INTEGER, description: '0 when unknown' }
const MIRROR_STRINGS = { ...makeNullable(STRINGS), description: 'Null in a row from the API, which does not list them' }

const ARTIST_PROPERTIES = {
  artists: { ...STRINGS, description: 'Canonical names' },
  artistIds: { ...createArraySchema(ENTITY_ID), description: 'Parallel to artists' }
}

const TRACK = createObjectSchema({
  position: STRING,
  title: STRING,
  duration: STRING,
  type: { ...STRING, enum: ['track', 'heading', 'work', 'subTrack'] },
  artistCredit: { ...STRING, description: 'Empty unless the track has artists of its own' }
}, ARTIST_PROPERTIES)

const CREDIT = createObjectSchema({
  artistId: ENTITY_ID,
  name: { ...STRING, description: 'The canonical name' },
  creditedName: { ...NULLABLE_STRING, description: 'The name as printed, when it differs' },
  role: STRING,
  trackPositions: { ...STRINGS, description: 'Empty for the whole release' }
})

const SUMMARY_PROPERTIES = {
  id: INTEGER,
  masterId: { ...INTEGER, description: '0 when the release has no master' },
  title: STRING,
  ...ARTIST_PROPERTIES,
  artistCredit: { ...STRING, description: 'The names as printed, with their joins' },
  year: NULLABLE_INTEGER,
  labels: createArraySchema(createObjectSchema({ id: ENTITY_ID, name: STRING, catno: STRING })),
  formats: createArraySchema(FORMAT),
  genres: STRINGS,
  styles: STRINGS,
  coverUrl: { ...STRING, description: 'Empty when the release has no art' }
}

const CATALOGUE_RELEASE_PROPERTIES = {
  ...SUMMARY_PROPERTIES,
  country: NULLABLE_STRING,
  barcodes: STRINGS,
  have: NULLABLE_INTEGER,
  want: NULLABLE_INTEGER
}

const LISTED_RELEASE_PROPERTIES = {
  releaseId: INTEGER,
  dateAdded: DATE_TIME,
  release: getModelReference('ReleaseSummary')
}

export const MODEL_SCHEMAS = {
  Error: createObjectSchema({ code: STRING, message: STRING }),
  Profile: createObjectSchema({
    userId: INTEGER,
    username: STRING,
    currency: STRING,
    collectionCount: NULLABLE_INTEGER,
    wantlistCount: NULLABLE_INTEGER
  }),
  Folder: createObjectSchema({ id: INTEGER, name: STRING, count: INTEGER }),
  Field: createObjectSchema({
    id: INTEGER,
    name: STRING,
    type: FIELD_TYPE,
    position: INTEGER,
    options: STRINGS,
    lineCount: { ...ID, description: 'The height of the input on the website; 1 for a dropdown' }
  }),
  ReleaseSummary: createObjectSchema(SUMMARY_PROPERTIES),
  SearchRow: createObjectSchema({ ...CATALOGUE_RELEASE_PROPERTIES, thumbnailUrl: STRING }),
  Release: createObjectSchema({
    ...CATALOGUE_RELEASE_PROPERTIES,
    released: NULLABLE_STRING,
    identifiers: createArraySchema(createObjectSchema({ type: STRING, value: STRING, description: NULLABLE_STRING })),
    notes: { ...NULLABLE_STRING, description: 'Plain text' },
    images: { ...STRINGS, description: 'The primary image is first' },
    tracklist: createArraySchema(TRACK),
    credits: createArraySchema(CREDIT),
    companies: createArraySchema(createObjectSchema({ id: ENTITY_ID, name: STRING, role: STRING, catno: STRING })),
    recordVersion: { ...INTEGER, description: 'The highest version of this shape that the record fully satisfies' },
    detailCachedAt: DATE_TIME
  }, {
    isFromMirror: { type: 'boolean', description: 'A record from the mirror has no images and no have or want count' }
  }),
  Version: createObjectSchema({
    id: INTEGER,
    title: STRING,
    year: NULLABLE_INTEGER,
    country: NULLABLE_STRING,
    formats: SUMMARY_PROPERTIES.formats,
    labels: SUMMARY_PROPERTIES.labels,
    thumbUrl: { ...STRING, description: 'Empty in a row from the mirror, and when the release has no art' },
    barcodes: MIRROR_STRINGS,
    runouts: MIRROR_STRINGS
  }),
  ArtistRelease: createObjectSchema({
    masterId: SUMMARY_PROPERTIES.masterId,
    releaseId: { ...INTEGER, description: "The master's main release, or the release without a master" },
    title: STRING,
    artistCredit: STRING,
    year: NULLABLE_INTEGER,
    thumbUrl: SUMMARY_PROPERTIES.coverUrl
  }),
  PriceInfo: createObjectSchema({
    releaseId: INTEGER,
    lowest: AMOUNT,
    currency: STRING,
    numForSale: INTEGER,
    suggested: { ...AMOUNT, description: 'The suggestion for Very Good Plus, in suggestionCurrency' },
    suggestionsByCondition: { type: 'object', additionalProperties: NUMBER },
    suggestionCurrency: NULLABLE_STRING,
    hasSellerSettings: {
      type: 'boolean',
      description: 'False once the catalogue has refused suggestions to the account'
    },
    fetchedAt: DATE_TIME
  }),
  CollectionItem: createObjectSchema({
    instanceId: INTEGER,
    folderId: { ...NULLABLE_INTEGER, description: 'Null only in a read by release, when the catalogue omits it' },
    rating: RATING,
    fieldValues: createArraySchema(createObjectSchema({ fieldId: INTEGER, value: STRING })),
    ...LISTED_RELEASE_PROPERTIES
  }),
  WantItem: createObjectSchema({ notes: NULLABLE_STRING, rating: RATING, ...LISTED_RELEASE_PROPERTIES }),
  CollectionValue: createObjectSchema({
    min: AMOUNT,
    median: AMOUNT,
    max: AMOUNT,
    formatted: { ...FORMATTED_AMOUNTS, description: "The catalogue's own text" },
    currency: STRING,
    fetchedAt: DATE_TIME
  })
}
