export function CopyForm () {
  return null
}
