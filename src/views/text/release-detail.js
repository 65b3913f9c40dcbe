// The sentences of Release Detail that depend on what the user owns.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'

import { listRelations } from '#core/entities/ownership.js'
import { isTargetReached } from '#core/entities/target-prices.js'
import { formatMoney } from '#core/text/money.js'
import { formatCopyCount } from './counts.js'
import { abbreviateCondition, joinParts } from './labels.js'
import { describeCopies, describeOtherPressings, VERDICTS_BY_RELATION } from './pressings.js'

const UNLISTED_SUMMARY = { title: 'Not in your collection', color: 'text', lines: [] }
const UNCHECKED_SUMMARY = { title: 'Not checked yet', color: 'warning', lines: ['Your first sync isn’t finished.'] }

function describeTarget ({ price, targetPrice }) {
  if (!targetPrice) return null
  return `Target ${formatMoney(targetPrice)}${isTargetReached({ price, targetPrice }) ? ' met' : ''}`
}

/** Returns `{ title, color, lines }`. The copies of `ownership` come from useCopyDetails. */
export function describeOwnership ({ ownership, price, targetPrice, hasSynced }) {
  const { copies, wantItem, ownedPressings, wantedPressings } = ownership
  const [relation] = listRelations(ownership)
  if (!relation) return hasSynced ? UNLISTED_SUMMARY : UNCHECKED_SUMMARY
  const lines = [
    ...describeCopies(copies),
    wantItem && (relation === 'owned' ? 'Also on your wantlist' : describeTarget({ price, targetPrice })),
    relation === 'wanted' && ownedPressings.length > 0 && VERDICTS_BY_RELATION.otherPressingOwned.title,
    relation === 'otherPressingOwned' && describeOtherPressings('Yours', ownedPressings),
    relation === 'otherPressingWanted' && describeOtherPressings('Wanted', wantedPressings)
  ]
  const { title, color } = VERDICTS_BY_RELATION[relation]
  const countedTitle = copies.length > 1 ? `You own ${formatCopyCount(copies.length)}` : title
  return { title: countedTitle, color, lines: lines.filter(Boolean) }
}

/** `mediaConditions` has one element for each copy, and '' for a copy without a grade. */
export function describeSuggestions (mediaConditions) {
  const grades = mediaConditions.filter(Boolean).map(abbreviateCondition)
  const subject = grades.length > 1 ? 'Your copies are' : `${mediaConditions.length > 1 ? 'One' : 'Your'} copy is`
  return joinParts([
    'Discogs’ estimate for each grade.',
    grades.length > 0 && `${subject} ${joinParts([...new Set(grades)], ', ')}.`,
    mediaConditions.includes('') && `A copy without a grade counts as ${abbreviateCondition(DEFAULT_CONDITION)}.`
  ], ' ')
}
