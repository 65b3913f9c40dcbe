// Checks catalogue bodies. Keys that decide identity and completeness are required. Descriptive keys often go missing,
// so they are optional, and have a type here when a mapper passes them on unconverted.
// Each check returns its body or throws `catalogue_unavailable`.

import Ajv from 'ajv'
import {
  COUNT, createArraySchema, createObjectSchema, ID, makeNullable, NUMBER, STRING
} from '../shared/json-schema.js'
import { createInvalidResponseError } from './responses.js'

const ajv = new Ajv()

function createBodyCheck (schema) {
  const validate = ajv.compile(schema)
  return body => {
    if (!validate(body)) throw createInvalidResponseError(ajv.errorsText(validate.errors, { dataVar: 'body' }))
    return body
  }
}

function createPageCheck (listKey, itemSchema) {
  return createBodyCheck(createObjectSchema({
    pagination: createObjectSchema({ page: ID, pages: COUNT, items: COUNT }),
    [listKey]: createArraySchema(itemSchema)
  }))
}

/** The mappers read a value that is not an array as an empty list, and skip null elements. */
function createListSchema (itemSchema) {
  return { if: { type: 'array' }, then: createArraySchema(makeNullable(itemSchema)) }
}

const OPTIONAL_STRING = makeNullable(STRING)
const DATE_TIME = { type: 'string', pattern: '^\\d{4}-\\d\\d-\\d\\dT' }
const OPTIONAL_COUNT = makeNullable(COUNT)
const OPTIONAL_STRINGS = createListSchema(STRING)
const FORMATS = createListSchema(createObjectSchema({}, { descriptions: OPTIONAL_STRINGS }))
const COMMUNITY = makeNullable(createObjectSchema({}, { have: OPTIONAL_COUNT, want: OPTIONAL_COUNT }))
const RELEASE_PROPERTIES = { master_id: OPTIONAL_COUNT, formats: FORMATS, community: COMMUNITY }
const SUMMARY_PROPERTIES = { ...RELEASE_PROPERTIES, genres: OPTIONAL_STRINGS, styles: OPTIONAL_STRINGS }
const SEARCH_PROPERTIES = { format: OPTIONAL_STRINGS, genre: OPTIONAL_STRINGS, style: OPTIONAL_STRINGS }
const SEARCH_ROW = createObjectSchema({ id: ID, title: STRING }, { ...RELEASE_PROPERTIES, ...SEARCH_PROPERTIES })
const BASIC_INFORMATION = createObjectSchema({ title: STRING }, SUMMARY_PROPERTIES)
const ROW_PROPERTIES = { id: ID, date_added: DATE_TIME, basic_information: BASIC_INFORMATION }
const WANT = createObjectSchema(ROW_PROPERTIES, { rating: OPTIONAL_COUNT, notes: OPTIONAL_STRING })
const FIELD_VALUES = createListSchema(createObjectSchema({ field_id: ID }))
const COPY_PROPERTIES = { folder_id: OPTIONAL_COUNT, rating: OPTIONAL_COUNT, notes: FIELD_VALUES }
const COPY = createObjectSchema({ ...ROW_PROPERTIES, instance_id: ID }, COPY_PROPERTIES)
const ADDED_COPY = createObjectSchema({ instance_id: ID }, COPY.properties)
const CURRENCY = { type: 'string', pattern: '^[A-Z]{3}$' }
const USER = createObjectSchema({ id: ID, username: STRING }, {
  curr_abbr: { anyOf: [CURRENCY, { enum: ['', null] }] },
  num_collection: OPTIONAL_COUNT,
  num_wantlist: OPTIONAL_COUNT
})
const FOLDER = createObjectSchema({ id: COUNT, name: STRING, count: COUNT })
const FIELD = createObjectSchema({ id: ID, name: STRING }, { position: OPTIONAL_COUNT, options: OPTIONAL_STRINGS })
const VALUE_RANGE = createObjectSchema({ minimum: OPTIONAL_STRING, median: OPTIONAL_STRING, maximum: OPTIONAL_STRING })
const MONEY = createObjectSchema({ value: NUMBER, currency: CURRENCY })
const MARKETPLACE_STATS = createObjectSchema({ num_for_sale: makeNullable(COUNT), lowest_price: makeNullable(MONEY) })
const TITLED_ENTITY = createObjectSchema({ id: ID, title: STRING })
const ARTIST_RELEASE = {
  ...createObjectSchema({ ...TITLED_ENTITY.properties, type: { enum: ['master', 'release'] }, role: STRING }),
  if: createObjectSchema({ type: { const: 'master' } }),
  then: createObjectSchema({ main_release: ID })
}

export const checkUser = createBodyCheck(USER)
export const checkFolder = createBodyCheck(FOLDER)
export const checkFolders = createBodyCheck(createObjectSchema({ folders: createArraySchema(FOLDER) }))
export const checkFields = createBodyCheck(createObjectSchema({ fields: createArraySchema(FIELD) }))
export const checkCollectionPage = createPageCheck('releases', COPY)
export const checkAddedCopy = createBodyCheck(ADDED_COPY)
export const checkCollectionValue = createBodyCheck(VALUE_RANGE)
export const checkWantlistPage = createPageCheck('wants', WANT)
export const checkWant = createBodyCheck(WANT)
export const checkSearchPage = createPageCheck('results', SEARCH_ROW)
export const checkRelease = createBodyCheck(createObjectSchema({ id: ID, title: STRING }, SUMMARY_PROPERTIES))
export const checkMaster = createBodyCheck(TITLED_ENTITY)
export const checkVersionPage = createPageCheck('versions', TITLED_ENTITY)
export const checkArtistReleasePage = createPageCheck('releases', ARTIST_RELEASE)
export const checkMarketplaceStats = createBodyCheck(MARKETPLACE_STATS)
export const checkSuggestions = createBodyCheck({ type: 'object', additionalProperties: MONEY })
