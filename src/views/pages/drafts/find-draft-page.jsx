export function FindDraftPage () {
  return null
}
