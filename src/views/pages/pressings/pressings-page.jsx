export function PressingsPage () {
  return null
}
