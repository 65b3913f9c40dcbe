export function NewDraftPage () {
  return null
}
