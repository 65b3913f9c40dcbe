// Starts an import and kills its own process once the first batch is stored.

import { importDump } from '#server/mirror/importer.js'

const [databaseUrl, filePath] = process.argv.slice(2)
await importDump({ databaseUrl, filePath, onProgress: () => process.kill(process.pid, 'SIGKILL') })
