// The preview's SQL driver: forwards each call to SQLite in sqlite-worker.js.

export function connectSqlWorker (worker) {
  const pendingCalls = new Map()
  let nextCallId = 0

  worker.addEventListener('message', ({ data: { callId, result, errorMessage } }) => {
    const { resolve, reject } = pendingCalls.get(callId)
    pendingCalls.delete(callId)
    if (errorMessage === undefined) resolve(result)
    else reject(new Error(errorMessage))
  })

  function createSqlDriver (fileName) {
    const createMethod = methodName => (...methodArguments) => new Promise((resolve, reject) => {
      const callId = nextCallId++
      pendingCalls.set(callId, { resolve, reject })
      worker.postMessage({ callId, fileName, methodName, methodArguments })
    })
    const connection = Object.fromEntries(['execute', 'run', 'getAll', 'close'].map(name => [name, createMethod(name)]))
    return {
      openDatabase: () => createMethod('openDatabase')().then(() => connection),
      deleteDatabase: createMethod('deleteDatabase')
    }
  }

  return { createSqlDriver }
}
