import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCipher } from '#server/auth/secrets.js'

const CREDENTIALS = { key: 'token', secret: 'token-secret' }
const cipher = createCipher({ key: Buffer.alloc(32, 1) })
const ciphertext = cipher.encryptValue({ value: CREDENTIALS, ownerId: 1 })

test('encryptValue round-trips and never repeats a ciphertext', () => {
  assert.deepEqual(cipher.decryptValue({ ciphertext, ownerId: 1 }), CREDENTIALS)
  assert.notDeepEqual(cipher.encryptValue({ value: CREDENTIALS, ownerId: 1 }), ciphertext)
})

test('decryptValue returns null for another key, another ownerId or any modified byte', () => {
  assert.equal(createCipher({ key: Buffer.alloc(32, 2) }).decryptValue({ ciphertext, ownerId: 1 }), null)
  assert.equal(cipher.decryptValue({ ciphertext, ownerId: 2 }), null)
  for (const modifiedIndex of ciphertext.keys()) {
    const modifiedCiphertext = ciphertext.map((byte, index) => index === modifiedIndex ? byte ^ 1 : byte)
    assert.equal(cipher.decryptValue({ ciphertext: modifiedCiphertext, ownerId: 1 }), null)
  }
})
