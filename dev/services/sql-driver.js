// The preview's SQL driver: forwards each call to SQLite in sqlite-worker.js.

export function createSqlDriver ({ worker }) {
  const pendingCalls = new Map()
  let nextCallId = 0

  worker.addEventListener('message', ({ data: { callId, result, errorMessage } }) => {
    const { resolve, reject } = pendingCalls.get(callId)
    pendingCalls.delete(callId)
    if (errorMessage === undefined) resolve(result)
    else reject(new Error(errorMessage))
  })

  const createMethod = methodName => (...methodArguments) => new Promise((resolve, reject) => {
    const callId = nextCallId++
    pendingCalls.set(callId, { resolve, reject })
    worker.postMessage({ callId, methodName, methodArguments })
  })

  return {
    async openDatabase () {
      await createMethod('openDatabase')()
      return { execute: createMethod('execute'), run: createMethod('run'), getAll: createMethod('getAll'), close: createMethod('close') }
    },
    deleteDatabase: createMethod('deleteDatabase')
  }
}
