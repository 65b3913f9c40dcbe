// Mocks of the Expo modules that jest-expo does not cover. SQLite is real, compiled to WebAssembly.

import { device } from './device.js'

const databasesByFile = new WeakMap()

class NativeStatement {
  readRow () {
    return this.statement.step() ? this.statement.get([]) : null
  }

  async runAsync (database, parametersByIndex) {
    for (const [index, value] of Object.entries(parametersByIndex)) this.statement.bind(Number(index) + 1, value)
    return { firstRowValues: this.readRow() ?? [] }
  }

  async getAllAsync () {
    const rows = []
    for (let row = this.readRow(); row; row = this.readRow()) rows.push(row)
    return rows
  }

  async getColumnNamesAsync () {
    return this.statement.getColumnNames()
  }

  async finalizeAsync () {
    this.statement.finalize()
  }
}

class NativeDatabase {
  constructor (path, { finalizeUnusedStatementsBeforeClosing = true }) {
    this.finalizesAllStatements = finalizeUnusedStatementsBeforeClosing
    if (!device.files.has(path)) {
      device.files.set(path, Buffer.from('SQLite format 3'))
      databasesByFile.set(device.files.get(path), new globalThis.sqlite3.oo1.DB())
    }
    this.database = databasesByFile.get(device.files.get(path))
  }

  async initAsync () {}

  async execAsync (sql) {
    this.database.exec(sql)
  }

  async prepareAsync (nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql)
  }

  async closeAsync () {
    const hasTextIndex = this.database.selectValue("SELECT 1 FROM sqlite_schema WHERE sql LIKE '%USING fts5%'")
    if (hasTextIndex && this.finalizesAllStatements) throw new Error('The statements of FTS5 were finalized twice')
    this.database = null
  }
}

async function getColors (uri, { fallback }) {
  if (!device.files.has(uri.replace('file://', ''))) throw new Error('Failed to get image')
  const missingSwatchNames = ['darkVibrant', 'lightVibrant', 'muted', 'darkMuted', 'lightMuted']
  const missingSwatches = Object.fromEntries(missingSwatchNames.map(name => [name, fallback]))
  return process.env.EXPO_OS === 'ios'
    ? { platform: 'ios', background: '#12355B', primary: '#FFFFFF', secondary: '#F2C14E', detail: '#FFFFFF' }
    : { platform: 'android', dominant: '#12355B', average: '#445566', vibrant: '#F2C14E', ...missingSwatches }
}

async function printToFileAsync () {
  const path = '/app/Caches/Print/0F8FAD5B.pdf'
  device.files.set(path, Buffer.from('%PDF-'))
  return { uri: `file://${path}`, numberOfPages: 1 }
}

async function openAuthSessionAsync () {
  if (device.finishAuthSession) throw new Error('Another web browser is already open')
  return new Promise(resolve => {
    device.finishAuthSession = result => {
      device.finishAuthSession = null
      resolve(result)
    }
  })
}

export const expoModules = {
  ExpoDocumentPicker: { getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) },
  ExpoPrint: { printToFileAsync: jest.fn(printToFileAsync) },
  ExpoSharing: { shareAsync: jest.fn(async () => {}) },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: jest.fn() },
  ExpoSQLite: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/app/Documents/SQLite',
    async ensureDatabasePathExistsAsync () {}
  },
  ExpoWebBrowser: {
    openAuthSessionAsync: jest.fn(openAuthSessionAsync),
    dismissAuthSession: async () => device.finishAuthSession?.({ type: 'dismiss' }),
    openBrowserAsync: jest.fn(async () => ({ type: 'opened' }))
  },
  ImageColors: { getColors },
  WebViewStorage: { clearStorage: jest.fn(async () => {}) }
}
