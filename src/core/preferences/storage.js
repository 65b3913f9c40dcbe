// Small JSON values in the `preferences` service. Operations run in call order, so a wipe follows every earlier write.

import pLimit from 'p-limit'

import { runStorageOperation } from '#core/repository/storage-errors.js'

/** The only key that belongs to the device and survives a wipe. */
const DIAGNOSTICS_KEY = 'diagnosticsOn'

export function createPreferenceStorage ({ preferences }) {
  const runExclusively = pLimit(1)
  const enqueueOperation = operation => runExclusively(runStorageOperation, operation)
  const listAccountKeys = async () => (await preferences.getAllKeys()).filter(key => key !== DIAGNOSTICS_KEY)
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

    saveDiagnosticsSetting: isEnabled => saveValue(DIAGNOSTICS_KEY, isEnabled)
  }
}
