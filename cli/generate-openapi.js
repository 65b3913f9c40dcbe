// Writes docs/openapi.json from the backend's route schemas.
// With --check, exits with status 1 when that file is outdated.

import { readFile, writeFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import { registerApi } from '#server/http/api.js'
import { VERSION } from '#server/version.js'

const OUTPUT_URL = new URL('../docs/openapi.json', import.meta.url)

async function generateDocument () {
  const app = Fastify({ exposeHeadRoutes: false })
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sleevecase backend', version: VERSION },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } }
    },
    refResolver: { buildLocalReference: schema => schema.$id }
  })
  // No handler runs, so the routes need neither services nor settings.
  await app.register(registerApi, { config: { catalogue: {} }, services: {} })
  await app.ready()
  return `${JSON.stringify(app.swagger(), null, 2)}\n`
}

const { values: { check: isCheck } } = parseArgs({ options: { check: { type: 'boolean' } } })
const document = await generateDocument()
if (!isCheck) {
  await writeFile(OUTPUT_URL, document)
} else if (document !== await readFile(OUTPUT_URL, 'utf8')) {
  console.error('docs/openapi.json differs from the route schemas. Run "npm run generate:openapi".')
  process.exitCode = 1
}
