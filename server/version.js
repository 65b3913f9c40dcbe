// The backend's version, for the User-Agent header and the OpenAPI document.

import { readFileSync } from 'node:fs'

export const VERSION = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8')).version
