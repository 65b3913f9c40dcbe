// Protects secrets at rest: catalogue credentials under AES-256-GCM, random tokens as SHA-256 hashes.

import { createCipheriv, createDecipheriv, hash, hkdfSync, randomBytes } from 'node:crypto'

const ALGORITHM = 'aes-256-gcm'
const IV_LENGTH = 12
const AUTH_TAG_LENGTH = 16
const PSEUDONYM_LENGTH = 8

export function createSessionToken () {
  return randomBytes(32).toString('base64url')
}

export function hashToken (token) {
  return hash('sha256', token, 'buffer')
}

/** `ownerId` is authenticated with the ciphertext, so a value that is copied to another row does not decrypt. */
export function createCipher ({ key }) {
  function encryptValue ({ value, ownerId }) {
    const iv = randomBytes(IV_LENGTH)
    const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(String(ownerId)))
    return Buffer.concat([iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()])
  }

  /** Returns null when `ciphertext` was not encrypted with this key and `ownerId`. */
  function decryptValue ({ ciphertext, ownerId }) {
    try {
      const iv = ciphertext.subarray(0, IV_LENGTH)
      const encryptedValue = ciphertext.subarray(IV_LENGTH, -AUTH_TAG_LENGTH)
      const authTag = ciphertext.subarray(-AUTH_TAG_LENGTH)
      const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH })
      decipher.setAAD(Buffer.from(String(ownerId))).setAuthTag(authTag)
      return JSON.parse(Buffer.concat([decipher.update(encryptedValue), decipher.final()]))
    } catch {
      return null
    }
  }

  /** Returns a stable name for `text`, from which even a guessable text cannot be found without the key. */
  function getPseudonym (text) {
    return Buffer.from(hkdfSync('sha256', key, text, 'pseudonym', PSEUDONYM_LENGTH)).toString('hex')
  }

  return { encryptValue, decryptValue, getPseudonym }
}
