// Builds the Redux store from an entry point's services and starts the sagas.

import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createApiClient } from '#core/api/client.js'
import { createTokenBucket } from '#core/api/token-bucket.js'
import { createImageCache } from '#core/images/image-cache.js'
import { createPreferenceStorage } from '#core/preferences/storage.js'
import { systemClock } from '#core/runtime/clock.js'
import { rootReducer } from './reducers.js'
import { runRootSaga } from './sagas.js'

// The backend enforces the catalogue's limit. This bucket bounds the request rate of one device.
const REQUEST_BUCKET_OPTIONS = { capacity: 120, tokensPerSecond: 15 }

export function createApp (services) {
  const { backendUrl, fileSystem, preferences, repository, clock = systemClock } = services
  const imageCache = createImageCache({ fileSystem, clock })
  const sagaMiddleware = createSagaMiddleware()
  const store = configureStore({
    reducer: rootReducer,
    // The default development middleware and DevTools would traverse every table on each action.
    middleware: () => [sagaMiddleware],
    devTools: false
  })
  sagaMiddleware.setContext({
    ...services,
    clock,
    store,
    imageCache,
    apiClient: createApiClient({ backendUrl, clock }),
    tokenBucket: createTokenBucket(REQUEST_BUCKET_OPTIONS),
    preferenceStorage: createPreferenceStorage({ preferences })
  })
  const rootTask = sagaMiddleware.run(runRootSaga)

  return {
    store,
    imageCache,
    /** Cancels every saga synchronously. The promise resolves when the database is closed. */
    stop () {
      rootTask.cancel()
      return repository.close()
    }
  }
}
