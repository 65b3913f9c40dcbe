// JSON Schema building blocks for route schemas and for checks of catalogue bodies.

export const STRING = { type: 'string' }
export const NUMBER = { type: 'number' }
export const COUNT = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER }
export const ID = { ...COUNT, minimum: 1 }

export function makeNullable (schema) {
  return { ...schema, type: [schema.type, 'null'] }
}

export function createArraySchema (items) {
  return { type: 'array', items }
}

export function createObjectSchema (requiredProperties, optionalProperties = {}) {
  const properties = { ...requiredProperties, ...optionalProperties }
  return { type: 'object', required: Object.keys(requiredProperties), properties }
}
