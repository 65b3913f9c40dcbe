// Compiles route schemas, each distinct one once: every route repeats the error response, and many their parameters.

import Ajv from 'ajv'
import buildSerializer from 'fast-json-stringify'
import { MODEL_SCHEMAS } from '../routes/schemas.js'

// Without `strictNumbers: false`, Ajv skips `maximum` for the text "Infinity" after coercing it.
const textValidator = new Ajv({ coerceTypes: true, useDefaults: true, strictNumbers: false })
const bodyValidator = new Ajv()

function memoizeCompiler (compileSchema) {
  const functionsByKey = new Map()
  return function getCompiledFunction ({ schema, httpPart }) {
    const key = JSON.stringify([schema, httpPart])
    if (!functionsByKey.has(key)) functionsByKey.set(key, compileSchema({ schema, httpPart }))
    return functionsByKey.get(key)
  }
}

/** Only URL and header text is coerced: in a JSON body, `true` must not become release 1. */
export const compileValidator = memoizeCompiler(({ schema, httpPart }) => {
  return (httpPart === 'body' ? bodyValidator : textValidator).compile(schema)
})

export const compileSerializer = memoizeCompiler(({ schema }) => buildSerializer(schema, { schema: MODEL_SCHEMAS }))
