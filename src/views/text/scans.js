// The headline of a scan. It never says that a record is not owned, only what was checked.

import { formatCopyCount, formatCount, formatQuantity } from './counts.js'
import { getCodeNoun } from './barcodes.js'
import { formatDate } from './dates.js'
import { UNSYNCED_LISTS_NOTE } from './labels.js'
import { VERDICTS_BY_RELATION } from './pressings.js'

function describeListEntry ({ copies, wantItem }) {
  if (copies.length === 0) return `Wanted since ${formatDate(wantItem.dateAdded)}`
  const [firstDateAdded] = copies.map(copy => copy.dateAdded).sort()
  const verb = copies.length === 1 ? 'added' : 'the first added'
  return `${formatCopyCount(copies.length)}, ${verb} ${formatDate(firstDateAdded)}`
}

function describeAmbiguity ({ code, matchCount }) {
  if (matchCount === 1) return !code.barcode && 'Other pressings and labels can have the same number.'
  return `${formatCount(matchCount)} releases share this ${getCodeNoun(code)}, so the one in your hand may differ.`
}

function describeOwnRecords ({ code, uncheckedCount }, hasSynced) {
  if (!hasSynced) return UNSYNCED_LISTS_NOTE
  if (uncheckedCount === 0) return 'All your records were checked.'
  const subject = `${formatQuantity(uncheckedCount, 'record')} of yours ${uncheckedCount === 1 ? 'is' : 'are'}`
  const state = code.barcode ? 'not checked yet' : 'checked by catalogue number only'
  return `${subject} ${state}, because the details aren’t on this phone.`
}

function describePressingCheck ({ code, errorCode, pressingsDate }) {
  if (code.barcode && pressingsDate) {
    return `Other pressings of your albums were checked, as listed on ${formatDate(pressingsDate)}.`
  }
  return `Other pressings of your albums need ${errorCode === 'offline' ? 'a signal' : 'an answer from Discogs'}.`
}

function describeMiss (scan, hasSynced) {
  const { code, status, storageStatus, matchCount } = scan
  const noun = getCodeNoun(code)
  const ownRecordsLine = describeOwnRecords(scan, hasSynced)
  if (storageStatus === 'loading') return { title: 'Checking your records…', lines: [] }
  if (status === 'loading') {
    const lines = [`Nothing in your lists is saved with this ${noun}.`, ownRecordsLine]
    return { title: 'Checking Discogs…', lines: storageStatus === 'ready' ? lines : [] }
  }
  if (matchCount > 0) {
    const line = `Neither your collection nor your wantlist has a release with this ${noun}.`
    const isConclusive = hasSynced && (status === 'ready' || scan.uncheckedCount === 0)
    return { title: 'Found on Discogs', lines: [isConclusive ? line : ownRecordsLine] }
  }
  if (storageStatus === 'failed') return { title: 'The check didn’t finish', lines: ['You may still own this album.'] }
  if (status === 'ready') {
    const line = `Discogs may list the record without its ${noun}. Try its title.`
    return { title: `No release found for this ${noun}`, lines: [line] }
  }
  const advice = `Discogs lacks the ${noun} of some pressings, so search by title to be sure.`
  return { title: `No saved ${noun} matches`, lines: [ownRecordsLine, describePressingCheck(scan), advice] }
}

/** Returns `{ title, color, lines }`. `ownership` is that of the scan's closest match. Only a verdict has a color. */
export function describeScan ({ scan, ownership, hasSynced }) {
  const { verdict } = scan
  if (verdict === null) return describeMiss(scan, hasSynced)
  const isListed = verdict === 'owned' || verdict === 'wanted'
  const lines = isListed ? [describeListEntry(ownership), describeAmbiguity(scan)].filter(Boolean) : []
  return { ...VERDICTS_BY_RELATION[verdict], lines }
}
