// Expands the templates of data/title-templates.js.

import { WORDS_BY_SLOT } from '../data/words.js'

// Compound slots give tens of thousands of distinct words, so a large account has the vocabulary size of a real one.
const TEMPLATES_BY_SLOT = {
  surname: '{namePrefix}{nameSuffix}',
  coined: '{firstSyllable}{middleSyllable}{lastSyllable}'
}

export function expandTemplate ({ template, random }) {
  return template.replace(/\{([^}]+)\}/g, (placeholder, slot) => slot in TEMPLATES_BY_SLOT
    ? expandTemplate({ template: TEMPLATES_BY_SLOT[slot], random })
    : random.pickItem(WORDS_BY_SLOT[slot] ?? slot.split('|')))
}

export function generateText ({ templates, random }) {
  return expandTemplate({ template: random.pickItem(templates), random })
}
