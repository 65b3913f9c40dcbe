// Small JSON values in the `preferences` service. Operations run in call order, so a wipe follows every earlier write.

import pLimit from 'p-limit'

import { runStorageOperation } from '#core/repository/storage-errors.js'

const DIAGNOSTICS_KEY = 'diagnosticsOn'
// Each hash is a key of its own, so that no write can replace another hash.
const SESSION_KEY_PREFIX = 'sessionTokenHash:'

const isSessionKey = key => key.startsWith(SESSION_KEY_PREFIX)

/** A key that belongs to the device survives a wipe. */
const isDeviceKey = key => key === DIAGNOSTICS_KEY || isSessionKey(key)

export function createPreferenceStorage ({ preferences }) {
  const runExclusively = pLimit(1)
  const enqueueOperation = operation => runExclusively(runStorageOperation, operation)
  const listAccountKeys = async () => (await preferences.getAllKeys()).filter(key => !isDeviceKey(key))
  const readValue = async key => JSON.parse(await preferences.getItem(key))

  /** A nullish `value` removes the key. */
  function saveValue (key, value) {
    if (value === undefined || value === null) return enqueueOperation(() => preferences.removeItem(key))
    return enqueueOperation(() => preferences.setItem(key, JSON.stringify(value)))
  }

  return {
    saveValue,

    loadAccountValues: () => enqueueOperation(async () => {
      const keys = await listAccountKeys()
      return Object.fromEntries(await Promise.all(keys.map(async key => [key, await readValue(key)])))
    }),

    removeAccountValues: () => enqueueOperation(async () => {
      for (const key of await listAccountKeys()) await preferences.removeItem(key)
    }),

    loadDiagnosticsSetting: () => enqueueOperation(async () => await readValue(DIAGNOSTICS_KEY) ?? true),

    saveDiagnosticsSetting: isEnabled => saveValue(DIAGNOSTICS_KEY, isEnabled),

    listSessionTokenHashes: () => enqueueOperation(async () => {
      const sessionKeys = (await preferences.getAllKeys()).filter(isSessionKey)
      return sessionKeys.map(key => key.slice(SESSION_KEY_PREFIX.length))
    }),

    addSessionTokenHash: hash => saveValue(SESSION_KEY_PREFIX + hash, true),

    removeSessionTokenHash: hash => saveValue(SESSION_KEY_PREFIX + hash, null)
  }
}
