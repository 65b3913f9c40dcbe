// The state behind the mocked native modules. Tests read and change it; it is reset before each test.

export const device = {}

export function resetDevice () {
  Object.assign(device, {
    /** Path to Buffer, or to null for a directory. */
    files: new Map(),
    keychain: new Map(),
    preferences: new Map(),
    networkState: { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } },
    requestedRoutes: [],
    imageRequests: [],
    imageStatus: 200,
    blobs: new Map(),
    /** Resolves the open authentication session of iOS. */
    finishAuthSession: null,
    sentryEnvelopes: [],
    sharedTexts: [],
    camera: {
      permissionStatus: 'not-determined',
      permissionStatusAfterPrompt: 'authorized',
      promptCount: 0,
      isPresent: true,
      hasTorch: true,
      isRunning: false,
      torchMode: 'off',
      formats: [],
      reportCodes: null
    }
  })
}
