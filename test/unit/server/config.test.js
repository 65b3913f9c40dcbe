import assert from 'node:assert/strict'
import { test } from 'node:test'
import { loadConfig } from '#server/config.js'

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/sleevecase',
  PUBLIC_URL: 'https://backend.example/',
  CATALOGUE_CONSUMER_KEY: 'key',
  CATALOGUE_CONSUMER_SECRET: 'secret',
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 1).toString('base64')
}

test('loadConfig defaults to Discogs at 60 requests a minute, on loopback, trusting a loopback proxy', () => {
  const { catalogue, host, trustProxy, publicUrl } = loadConfig(ENVIRONMENT)
  assert.deepEqual([catalogue.apiUrl, catalogue.requestsPerMinute], ['https://api.discogs.com', 60])
  assert.deepEqual([host, trustProxy, publicUrl], ['127.0.0.1', 'loopback', 'https://backend.example'])
})

test('loadConfig names every missing variable', () => {
  assert.throws(() => loadConfig({}), new RegExp(Object.keys(ENVIRONMENT).join('.*')))
})

test('loadConfig names an invalid variable and omits its value', () => {
  for (const [name, value] of Object.entries({
    DATABASE_URL: 'mysql://user:password@localhost',
    PUBLIC_URL: 'backend.example',
    TOKEN_ENCRYPTION_KEY: Buffer.alloc(16, 1).toString('base64'),
    PORT: '70000',
    TRUST_PROXY: '1',
    CATALOGUE_REQUESTS_PER_MINUTE: '-5'
  })) {
    const namesOnlyVariable = ({ message }) => message.includes(name) && !message.includes(value)
    assert.throws(() => loadConfig({ ...ENVIRONMENT, [name]: value }), namesOnlyVariable)
  }
})
