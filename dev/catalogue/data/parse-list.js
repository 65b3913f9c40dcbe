// The data files keep their lists as comma-separated text, which stays readable at hundreds of entries.

export function parseList (text) {
  return text.trim().split(/,\s+/)
}
