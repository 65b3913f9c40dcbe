// Validates the environment variables. An error names the variable and never its value.

import envSchema from 'env-schema'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'

const HTTP_URL = { type: 'string', pattern: '^https?://[^\\s/?#]+(/[^\\s?#]*)?$' }
const REQUIRED_TEXT = { type: 'string', minLength: 1 }
const POSITIVE_INTEGER = { type: 'integer', minimum: 1 }

const ENVIRONMENT_SCHEMA = {
  type: 'object',
  required: [
    'DATABASE_URL', 'PUBLIC_URL', 'CATALOGUE_CONSUMER_KEY', 'CATALOGUE_CONSUMER_SECRET', 'TOKEN_ENCRYPTION_KEY'
  ],
  properties: {
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    DATABASE_POOL_SIZE: { ...POSITIVE_INTEGER, default: 10 },
    PUBLIC_URL: HTTP_URL,
    TOKEN_ENCRYPTION_KEY: REQUIRED_TEXT,
    HOST: { ...REQUIRED_TEXT, default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
    // A hop count would be parsed as an IPv4 address and match no proxy.
    TRUST_PROXY: { type: 'string', pattern: '^(?!\\d+$)', default: 'loopback' },
    LOG_LEVEL: { enum: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' },
    CATALOGUE_CONSUMER_KEY: REQUIRED_TEXT,
    CATALOGUE_CONSUMER_SECRET: REQUIRED_TEXT,
    CATALOGUE_API_URL: { ...HTTP_URL, default: 'https://api.discogs.com' },
    CATALOGUE_AUTHORIZE_URL: { ...HTTP_URL, default: 'https://www.discogs.com/oauth/authorize' },
    CATALOGUE_REQUESTS_PER_MINUTE: { ...POSITIVE_INTEGER, default: 60 },
    CATALOGUE_TIMEOUT_MS: { ...POSITIVE_INTEGER, maximum: REQUEST_TIMEOUT_MS, default: 15_000 },
    ADDRESS_REQUESTS_PER_MINUTE: { ...POSITIVE_INTEGER, default: 12_000 },
    ACCOUNT_REQUESTS_PER_MINUTE: { ...POSITIVE_INTEGER, default: 6000 },
    ACCOUNT_MAX_PENDING_JOBS: { ...POSITIVE_INTEGER, default: 400_000 }
  }
}

const TRUST_PROXY_BOOLEANS = new Map([['true', true], ['false', false], ['', false]])

function parseEncryptionKey (text) {
  if (!/^[A-Za-z0-9+/]{43}=?$/.test(text)) throw new Error('env/TOKEN_ENCRYPTION_KEY must be 32 bytes in base64')
  return Buffer.from(text, 'base64')
}

function removeTrailingSlashes (url) {
  return url.replace(/\/+$/, '')
}

export function loadConfig (environment) {
  const variables = envSchema({ schema: ENVIRONMENT_SCHEMA, data: { ...environment }, env: false })
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    publicUrl: removeTrailingSlashes(variables.PUBLIC_URL),
    tokenEncryptionKey: parseEncryptionKey(variables.TOKEN_ENCRYPTION_KEY),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: TRUST_PROXY_BOOLEANS.get(variables.TRUST_PROXY) ?? variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    catalogue: {
      consumerKey: variables.CATALOGUE_CONSUMER_KEY,
      consumerSecret: variables.CATALOGUE_CONSUMER_SECRET,
      apiUrl: removeTrailingSlashes(variables.CATALOGUE_API_URL),
      authorizeUrl: variables.CATALOGUE_AUTHORIZE_URL,
      requestsPerMinute: variables.CATALOGUE_REQUESTS_PER_MINUTE,
      timeoutMs: variables.CATALOGUE_TIMEOUT_MS
    },
    addressRequestsPerMinute: variables.ADDRESS_REQUESTS_PER_MINUTE,
    accountRequestsPerMinute: variables.ACCOUNT_REQUESTS_PER_MINUTE,
    accountMaxPendingJobs: variables.ACCOUNT_MAX_PENDING_JOBS
  }
}
