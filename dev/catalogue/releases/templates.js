// Expands the templates of data/title-templates.js.

import { WORDS_BY_PLACEHOLDER } from '../data/words.js'

// Compound placeholders give tens of thousands of distinct words,
// so a large account has the vocabulary size of a real one.
const TEMPLATES_BY_PLACEHOLDER = {
  surname: '{namePrefix}{nameSuffix}',
  coined: '{firstSyllable}{middleSyllable}{lastSyllable}'
}

function expandPlaceholder ({ placeholder, random }) {
  const template = TEMPLATES_BY_PLACEHOLDER[placeholder]
  if (template) return expandTemplate({ template, random })
  return random.pickItem(WORDS_BY_PLACEHOLDER[placeholder] ?? placeholder.split('|'))
}

export function expandTemplate ({ template, random }) {
  return template.replace(/\{([^}]+)\}/g, (match, placeholder) => expandPlaceholder({ placeholder, random }))
}

export function generateText ({ templates, random }) {
  return expandTemplate({ template: random.pickItem(templates), random })
}
