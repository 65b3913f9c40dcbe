// Removes everything that belongs to the account from the device. The account's sagas must already be cancelled.

import { call, getContext } from 'redux-saga/effects'

import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { convertToStorageError } from '#core/repository/storage-errors.js'
import { endSession } from './credentials.js'

/** Attempts every step, then throws the first error. */
export function * wipeAccount () {
  const steps = [
    // First, because a launch that finds no profile runs the wipe again. Unlike a marker, this needs no free space.
    call(storePreference, PREFERENCE_KEYS.profile, undefined),
    call(endSession),
    call([yield getContext('repository'), 'destroy']),
    call([yield getContext('imageCache'), 'clear']),
    call(yield getContext('clearRendererCaches')),
    call([yield getContext('fileSharing'), 'deleteSharedFiles']),
    call([yield getContext('printer'), 'deletePrintedFiles']),
    call(yield getContext('clearAuthStorage')),
    call([yield getContext('preferenceStorage'), 'removeAccountValues'])
  ]
  const errors = []
  for (const step of steps) {
    try {
      yield step
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) throw convertToStorageError(errors[0])
}
