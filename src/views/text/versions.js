// What the Pressings screen says about its list: where it comes from, how complete it is, and what it leaves out.

import { findApiOnlyVersions, hasCompleteMirrorList, isListComplete } from '#core/pressings/version-lists.js'
import { formatCount, formatProgress, formatQuantity } from './counts.js'
import { formatDate } from './dates.js'

export const FACET_TEXTS = {
  format: { title: 'Format', allLabel: 'All formats' },
  country: { title: 'Country', allLabel: 'All countries' },
  year: { title: 'Year', allLabel: 'All years' },
  label: { title: 'Label', allLabel: 'All labels' }
}

export const CODE_LABELS = { runout: 'Runout', barcode: 'Barcode' }

export function formatMatchCount ({ count, totalCount, isPartial }) {
  const text = count === totalCount ? formatCount(count) : formatProgress({ count, totalCount })
  return isPartial ? `${text}+` : text
}

function describeNewerVersions (record) {
  const { api } = record.lists
  const newerCount = findApiOnlyVersions(record).length
  if (!isListComplete(api)) return 'The check for newer pressings isn’t finished.'
  const quantity = newerCount === 0 ? 'no newer pressings' : formatQuantity(newerCount, 'newer pressing')
  return `Discogs had ${quantity} on ${formatDate(api.date)}.`
}

export function describeSource (record) {
  const { mirror, api } = record.lists
  if (api && !hasCompleteMirrorList(record)) {
    return `Runouts and barcodes are unavailable in this list. From Discogs on ${formatDate(api.date)}.`
  }
  const mirrorText = `Monthly data of ${formatDate(mirror.date)}`
  return api ? `${mirrorText}. ${describeNewerVersions(record)}` : mirrorText
}

/** A version from the API may have a runout on Discogs, so it is never said to lack one. */
export function describeUndecidedVersions ({ matches, undecidedEntries }) {
  const uncheckedCount = undecidedEntries.filter(({ version }) => !version.runouts).length
  const emptyCount = undecidedEntries.length - uncheckedCount
  const noun = matches.length > 0 ? 'more pressing' : 'pressing'
  const sentences = [
    emptyCount > 0 && `${formatQuantity(emptyCount, `${noun} has`, `${noun}s have`)} no runout on Discogs.`,
    uncheckedCount > 0 && `${formatQuantity(uncheckedCount, noun)} couldn’t be checked by runout or barcode.`
  ]
  return sentences.filter(Boolean).join(' ')
}
