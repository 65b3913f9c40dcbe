// Checks the parts of catalogue bodies that decide identity and completeness. Descriptive keys often go missing,
// so the mappers default those instead. Each check returns its body or throws `catalogue_unavailable`.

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

const OPTIONAL_STRING = makeNullable(STRING)
const DATE_TIME = { type: 'string', pattern: '^\\d{4}-\\d\\d-\\d\\dT' }
const BASIC_INFORMATION = createObjectSchema({ title: STRING })
const WANT = createObjectSchema({ id: ID, date_added: DATE_TIME, basic_information: BASIC_INFORMATION })
const COPY = createObjectSchema({ ...WANT.properties, instance_id: ID })
const FOLDER = createObjectSchema({ id: COUNT, name: STRING, count: COUNT })
const FIELD = createObjectSchema({ id: ID, name: STRING })
const VALUE_RANGE = createObjectSchema({ minimum: OPTIONAL_STRING, median: OPTIONAL_STRING, maximum: OPTIONAL_STRING })
const MONEY = createObjectSchema({ value: NUMBER, currency: STRING })
const MARKETPLACE_STATS = createObjectSchema({ num_for_sale: makeNullable(COUNT), lowest_price: makeNullable(MONEY) })

export const checkUser = createBodyCheck(createObjectSchema({ id: ID, username: STRING }))
export const checkFolders = createBodyCheck(createObjectSchema({ folders: createArraySchema(FOLDER) }))
export const checkFields = createBodyCheck(createObjectSchema({ fields: createArraySchema(FIELD) }))
export const checkCollectionPage = createPageCheck('releases', COPY)
export const checkAddedCopy = createBodyCheck(createObjectSchema({ instance_id: ID }, WANT.properties))
export const checkCollectionValue = createBodyCheck(VALUE_RANGE)
export const checkWantlistPage = createPageCheck('wants', WANT)
export const checkWant = createBodyCheck(WANT)
export const checkSearchPage = createPageCheck('results', createObjectSchema({ id: ID, title: STRING }))
export const checkRelease = createBodyCheck(createObjectSchema({ id: ID, title: STRING }))
export const checkMarketplaceStats = createBodyCheck(MARKETPLACE_STATS)
export const checkSuggestions = createBodyCheck({ type: 'object', additionalProperties: MONEY })
