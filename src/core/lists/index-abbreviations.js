// Shortens the labels of the scroll index to three characters that still tell them apart.

const MAX_LENGTH = 3
const YEAR_PATTERN = /^\d{4}s?$/
const WORD_PATTERN = /\p{N}+|[\p{L}\p{M}]+/gu

const splitWords = label => label.match(WORD_PATTERN) ?? [label.trim()]
const splitCharacters = label => Array.from(splitWords(label).join(''))
const truncateText = text => Array.from(text).slice(0, MAX_LENGTH).join('')
const createPlainText = label => truncateText(splitWords(label).join(''))

/** Returns the initial of `label`, followed by its parts from the first that the most similar other label lacks. */
function createDistinctText ({ label, otherLabels, splitParts }) {
  const parts = splitParts(label)
  const findDifference = otherParts => parts.findIndex((part, index) => part !== otherParts[index])
  const differenceIndex = Math.max(...otherLabels.map(splitParts).map(findDifference))
  return differenceIndex > 0 && truncateText(splitCharacters(label)[0] + parts.slice(differenceIndex).join(''))
}

/** In order of preference. */
function listCandidates ({ label, otherLabels }) {
  return [
    createDistinctText({ label, otherLabels, splitParts: splitWords }),
    createPlainText(label),
    createDistinctText({ label, otherLabels, splitParts: splitCharacters })
  ].filter(Boolean)
}

/**
 * Returns "70s" for "1970s", "19" for "2019", "Jaz" for "Jazz", and "F1" and "F12" for "Folder 1" and "Folder 12".
 * A name without an unused abbreviation gets a number. Years a century apart differ only by their position.
 */
export function abbreviateLabels (labels) {
  const plainTexts = labels.map(createPlainText)
  const isUnique = text => plainTexts.indexOf(text) === plainTexts.lastIndexOf(text)
  const usedTexts = new Set(plainTexts.filter(isUnique))

  return labels.map((label, index) => {
    if (YEAR_PATTERN.test(label)) return label.slice(2)
    if (isUnique(plainTexts[index])) return plainTexts[index]
    let text = listCandidates({ label, otherLabels: labels }).find(candidate => !usedTexts.has(candidate))
    for (let number = index + 1; text === undefined || usedTexts.has(text); number++) text = String(number)
    usedTexts.add(text)
    return text
  })
}
