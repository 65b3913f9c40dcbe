// Reads the live suite's environment variables. The CATALOGUE_* variables and PUBLIC_URL are the backend's own.

import { SetupError } from '#dev/setup-error.js'
import { loadConfig } from '#server/config.js'

const APPLICATION_VARIABLES = ['CATALOGUE_CONSUMER_KEY', 'CATALOGUE_CONSUMER_SECRET']
const ACCOUNT_VARIABLES = ['LIVE_ACCESS_TOKEN', 'LIVE_ACCESS_TOKEN_SECRET']

// loadConfig requires these, but the suite opens no database.
const UNUSED_VARIABLES = { DATABASE_URL: 'postgresql://', TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64') }

function requireVariables ({ environment, names, advice }) {
  const missingNames = names.filter(name => !environment[name]?.trim())
  if (missingNames.length > 0) throw new SetupError(`No request was sent. Set ${missingNames.join(', ')}.\n${advice}`)
}

export function readLiveConfig (environment) {
  const advice = 'They are in the developer settings of the Discogs account that owns the application.'
  requireVariables({ environment, names: APPLICATION_VARIABLES, advice })
  return loadConfig({ PUBLIC_URL: 'http://localhost:3000', ...environment, ...UNUSED_VARIABLES })
}

/** Returns the backend's `config`, and the `credentials` of the spare account. */
export function readLiveSettings (environment) {
  const advice = 'The live suite writes to a spare Discogs account. "npm run authorize:live" prints its token.'
  requireVariables({ environment, names: [...APPLICATION_VARIABLES, ...ACCOUNT_VARIABLES], advice })
  const [key, secret] = ACCOUNT_VARIABLES.map(name => environment[name].trim())
  return { config: readLiveConfig(environment), credentials: { key, secret } }
}
