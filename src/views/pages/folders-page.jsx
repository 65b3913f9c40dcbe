export function FoldersPage () {
  return null
}
