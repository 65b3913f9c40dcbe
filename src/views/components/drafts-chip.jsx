export function DraftsChip () {
  return null
}
