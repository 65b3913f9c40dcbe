export function EditWantPage () {
  return null
}
