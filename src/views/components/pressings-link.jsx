export function PressingsLink () {
  return null
}
