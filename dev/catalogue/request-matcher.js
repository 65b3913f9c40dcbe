// Decides whether a request log entry satisfies a matcher of `{ kind, method, path, query, username }`.

/** `kind` is 'api', 'token' for an OAuth leg, or 'image'. `path` is a substring or a RegExp, and `query` a subset. */
export function matchesRequest ({ matcher: { kind = 'api', method, path = '', query = {}, username }, entry }) {
  return entry.kind === kind &&
    (method === undefined || entry.method === method) &&
    (username === undefined || entry.username === username) &&
    (path instanceof RegExp ? path.test(entry.path) : entry.path.includes(path)) &&
    Object.entries(query).every(([name, value]) => entry.query[name] === String(value))
}
