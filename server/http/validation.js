// Compiles route schemas. Only URL and header text is coerced: in a JSON body, `true` must not become release 1.

import Ajv from 'ajv'

// Without `strictNumbers: false`, Ajv skips `maximum` for the text "Infinity" after coercing it.
const textValidator = new Ajv({ coerceTypes: true, useDefaults: true, strictNumbers: false })
const bodyValidator = new Ajv()

export function compileValidator ({ schema, httpPart }) {
  return (httpPart === 'body' ? bodyValidator : textValidator).compile(schema)
}
