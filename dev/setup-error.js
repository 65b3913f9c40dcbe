// A missing prerequisite. Commands print its message, which says what to do, without a stack trace.

export class SetupError extends Error {}

export function printError (error) {
  console.error(error instanceof SetupError ? error.message : error)
}
