// The wantlist as plain text for a friend or a seller, so without notes, ratings or target prices.

import { mapInSteps } from '#core/runtime/stepwise.js'
import { getReleaseUrl } from '#core/text/catalogue-urls.js'
import { formatFormats, getCatalogueNumber, listVariants } from '#core/text/release-text.js'
import { formatQuantity } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { DATA_CREDIT, joinParts } from '#views/text/labels.js'

function formatWant ({ release: { id, artistCredit, title, year, formats, labels: [label] } }) {
  const labelText = label && joinParts([label.name, getCatalogueNumber(label)], ' ')
  const pressing = joinParts([year, formatFormats(formats), ...listVariants(formats), labelText])
  return [joinParts([artistCredit, title], ' – '), pressing, getReleaseUrl(id)].filter(Boolean).join('\n')
}

/** A stepwise computation. */
export function * renderWantlistText ({ entries, username, isComplete, createdAt }) {
  const title = `${isComplete ? 'Wantlist' : 'Part of the wantlist'} of ${username}`
  const heading = `${title}: ${formatQuantity(entries.length, 'record')}, ${formatDate(createdAt)}`
  const wants = yield * mapInSteps(entries, formatWant)
  return [heading, ...wants, DATA_CREDIT].join('\n\n')
}
