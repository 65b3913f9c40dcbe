// Shortens the labels of the scroll index to three characters that still tell them apart.

const MAX_LENGTH = 3
const YEAR_PATTERN = /^\d{4}s?$/
const LAST_DIGITS_PATTERN = /\d\d?$/
const WORD_PATTERN = /\p{N}+|[\p{L}\p{M}]+/gu

const splitWords = label => label.match(WORD_PATTERN) ?? [label.trim()]
const splitCharacters = label => Array.from(splitWords(label).join(''))
const truncateText = text => Array.from(text).slice(0, MAX_LENGTH).join('')
const createPlainText = label => truncateText(splitWords(label).join(''))

/** Gives each label its initial, followed by its parts from the first in which the most similar label differs. */
function createDistinctTexts (labels, splitParts) {
  const partLists = labels.map(splitParts)
  return labels.map((label, labelIndex) => {
    const parts = partLists[labelIndex]
    const findDifference = otherParts => parts.findIndex((part, index) => part !== otherParts[index])
    const differenceIndex = Math.max(...partLists.map(findDifference))
    if (differenceIndex <= 0) return createPlainText(label)
    return truncateText(splitCharacters(label)[0] + parts.slice(differenceIndex).join(''))
  })
}

/** Returns the initial and the last digits of a label that ends in a number. */
function createNumberedText (label) {
  const lastDigits = LAST_DIGITS_PATTERN.exec(label)?.[0]
  return lastDigits ? splitCharacters(label)[0] + lastDigits : createPlainText(label)
}

/**
 * Returns "70s" for "1970s", "19" for "2019", "Jaz" for "Jazz", and "F1" and "F12" for "Folder 1" and "Folder 12".
 * A name without a unique abbreviation gets a number. Years a century apart differ only by their position.
 */
export function abbreviateLabels (labels) {
  // In order of preference.
  const textLists = [
    labels.map(createPlainText),
    labels.map(createNumberedText),
    createDistinctTexts(labels, splitWords),
    createDistinctTexts(labels, splitCharacters)
  ]
  const usedTexts = new Set()

  return labels.map((label, index) => {
    if (YEAR_PATTERN.test(label)) return label.slice(2)
    const hasUniqueText = texts => texts.indexOf(texts[index]) === texts.lastIndexOf(texts[index])
    const candidates = textLists.filter(hasUniqueText).map(texts => texts[index])
    let text = candidates.find(candidate => !usedTexts.has(candidate))
    for (let number = index + 1; text === undefined || usedTexts.has(text); number++) text = String(number)
    usedTexts.add(text)
    return text
  })
}
