export function SelectionActions () {
  return null
}
