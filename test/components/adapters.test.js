import { waitFor } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter } from 'react-native'
import { appState } from '#platform/app-state.js'
import { connectivity } from '#platform/connectivity.js'
import { deviceInfo } from '#platform/device-info.js'
import { fileSharing } from '#platform/file-sharing.js'
import { extractPalette } from '#platform/palette.js'
import { preferences } from '#platform/preferences.js'
import { secureStore } from '#platform/secure-store.js'
import { computeSha256 } from '#platform/sha256.js'
import { createSqlDriver } from '#platform/sql-driver.js'
import { device } from './native-modules/device.js'
import { expoModules } from './native-modules/expo-modules.js'

const STORES = Object.entries({ secureStore, preferences })

test.each(STORES)('%s stores values by key and returns null for a missing key', async (name, store) => {
  await store.setItem('first', 'a')
  await store.setItem('second', 'b')
  await store.removeItem('first')
  await store.removeItem('missing')
  expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, 'b'])
})

test('secureStore entries stay on this device and need no biometric prompt', async () => {
  await secureStore.setItem('sessionToken', 'secret')
  const expectedOptions = { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' }
  expect([...device.keychain.values()]).toMatchObject([expectedOptions])
})

test('computeSha256 returns the lower-case hexadecimal digest', async () => {
  expect(await computeSha256('abc')).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad')
})

test('sqlDriver returns row objects and keeps the SQLite error message', async () => {
  const connection = await createSqlDriver('items.db').openDatabase()
  await connection.execute('CREATE TABLE items (id INTEGER PRIMARY KEY, title TEXT)')
  await connection.run('INSERT INTO items VALUES (?, ?)', [2_180_000_071, 'Кино'])
  expect(await connection.getAll('SELECT * FROM items')).toEqual([{ id: 2_180_000_071, title: 'Кино' }])
  await expect(connection.getAll('SELECT * FROM missing', [])).rejects.toThrow('no such table')
  await connection.close()
})

test('sqlDriver closes a database that has an FTS5 table', async () => {
  const connection = await createSqlDriver('items.db').openDatabase()
  await connection.execute('CREATE VIRTUAL TABLE itemsIndex USING fts5(words)')
  await expect(connection.close()).resolves.toBeUndefined()
})

test('sqlDriver.deleteDatabase keeps the other database', async () => {
  for (const fileName of ['items.db', 'items-local.db']) await (await createSqlDriver(fileName).openDatabase()).close()
  await createSqlDriver('items.db').deleteDatabase()
  expect([...device.files.keys()]).toEqual(['/app/Documents/SQLite/items-local.db'])
})

test('sqlDriver.deleteDatabase also removes the journal, WAL and SHM files, and can be repeated', async () => {
  const sqlDriver = createSqlDriver('items.db')
  await (await sqlDriver.openDatabase()).close()
  const [databasePath] = device.files.keys()
  for (const suffix of ['-journal', '-wal', '-shm']) device.files.set(databasePath + suffix, Buffer.alloc(1))
  await sqlDriver.deleteDatabase()
  await sqlDriver.deleteDatabase()
  expect([...device.files.keys()]).toEqual([])
})

test('fileSharing shares a UTF-8 file by URL and keeps it until deleteSharedFiles', async () => {
  const text = '\ufeffArtist\r\n坂本龍一'
  await fileSharing.shareTextFile({ fileName: 'list #1.csv', mimeType: 'text/csv', text })
  const expectedUri = 'file:///app/Caches/exports/list%20%231.csv'
  expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'text/csv' })
  expect(device.files.get('/app/Caches/exports/list #1.csv').toString()).toBe(text)
  await fileSharing.deleteSharedFiles()
  expect([...device.files.keys()]).toEqual([])
})

test('extractPalette normalizes the swatches of a file and rejects for a missing file', async () => {
  device.files.set('/app/cover', Buffer.alloc(1))
  expect(await extractPalette('file:///app/cover')).toEqual({ bg: '#12355b', accent: '#f2c14e' })
  await expect(extractPalette('file:///app/missing')).rejects.toThrow()
})

test('connectivity reports the network state without sending a request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'))
  const listener = jest.fn()
  const unsubscribe = connectivity.subscribe(listener)
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith({ isConnected: true, isMetered: false }))

  for (const [nativeState, expectedState] of [
    [
      { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } },
      { isConnected: true, isMetered: true }
    ],
    [{ type: 'none', isConnected: false, details: null }, { isConnected: false, isMetered: false }],
    [{ type: 'unknown', isConnected: null, details: null }, { isConnected: true, isMetered: false }]
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState)
    expect(listener).toHaveBeenLastCalledWith(expectedState)
  }
  unsubscribe()
  expect(fetchSpy).not.toHaveBeenCalled()
})

test('appState reports one change per move between foreground and background', () => {
  const listener = jest.fn()
  appState.subscribe(listener)
  const [, emitChange] = AppState.addEventListener.mock.lastCall
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emitChange(state)
  expect(listener.mock.calls).toEqual([[{ isForeground: false }], [{ isForeground: true }]])
})

test('deviceInfo reports the version and the free storage', async () => {
  expect([deviceInfo.getAppVersion(), await deviceInfo.getFreeByteCount()]).toEqual(['1.2.3', 64e9])
})
