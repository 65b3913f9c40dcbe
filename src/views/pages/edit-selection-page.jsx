export function EditSelectionPage () {
  return null
}
