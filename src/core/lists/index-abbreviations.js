// Shortens the labels of the scroll index to three characters that still tell them apart.

const MAX_LENGTH = 3
const YEAR_PATTERN = /^\d{4}s?$/
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]/gu

function splitCharacters (label) {
  return Array.from(label.replace(SEPARATOR_PATTERN, '') || label)
}

function createPlainText (label) {
  return YEAR_PATTERN.test(label) ? label.slice(2) : splitCharacters(label).slice(0, MAX_LENGTH).join('')
}

function getCommonPrefixLength (characterLists) {
  const [firstList] = characterLists
  const index = firstList.findIndex((character, index) => characterLists.some(list => list[index] !== character))
  return index === -1 ? firstList.length : index
}

/** Returns the initial with the first characters that differ from `similarLabels`, and with the last characters. */
function listDistinguishingTexts ({ label, similarLabels }) {
  const characters = splitCharacters(label)
  const prefixLength = Math.max(1, getCommonPrefixLength(similarLabels.map(splitCharacters)))
  const differingPart = characters.slice(prefixLength, prefixLength + MAX_LENGTH - 1)
  const lastPart = characters.slice(1).slice(1 - MAX_LENGTH)
  if (differingPart.length === 0) return [createPlainText(label)]
  return [differingPart, lastPart].map(part => characters[0] + part.join(''))
}

/**
 * Returns "70s" for "1970s", "19" for "2019", "Jaz" for "Jazz", and "F1" and "F12" for "Folder 1" and "Folder 12".
 * A label that has no unused abbreviation gets a number.
 */
export function abbreviateLabels (labels) {
  const plainTexts = labels.map(createPlainText)
  const listSimilarLabels = text => labels.filter((label, index) => plainTexts[index] === text)
  const usedTexts = new Set(plainTexts.filter(text => listSimilarLabels(text).length === 1))

  return labels.map((label, index) => {
    const similarLabels = listSimilarLabels(plainTexts[index])
    if (similarLabels.length === 1) return plainTexts[index]
    let text = listDistinguishingTexts({ label, similarLabels }).find(candidate => !usedTexts.has(candidate))
    for (let number = index + 1; text === undefined || usedTexts.has(text); number++) text = String(number)
    usedTexts.add(text)
    return text
  })
}
