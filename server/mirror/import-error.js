// A failure of an import that the operator can act on. The command prints its message without a stack trace.

export class ImportError extends Error {
  name = 'ImportError'
}
