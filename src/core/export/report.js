// The figures of the insurance report. Each total is the exact sum of its rows, and no amount is converted.

import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields, selectFolders, selectPendingActions } from '#core/entities/list-selectors.js'
import { isActionActive } from '#core/entities/pending-action-slice.js'
import { selectDetailStats, selectPrices, selectProfile } from '#core/entities/selectors.js'
import { getCopyValue } from '#core/entities/valuation.js'
import { selectCollectionValue, selectIsValueOutdated } from '#core/entities/value-selectors.js'
import { mapInSteps } from '#core/runtime/stepwise.js'
import { selectSync } from '#core/sync/selectors.js'
import { roundMoney } from '#core/text/money.js'
import { listReportParts } from './report-parts.js'
import { selectExportEntries } from './selectors.js'

/**
 * @typedef {'graded' | 'defaultGrade' | 'lowest' | 'noPrice' | 'notLoaded'} ReportBasis
 * @typedef {{ release: ReleaseSummary, country: ?string, mediaCondition: string, sleeveCondition: string,
 *   basis: ReportBasis, amount?: number, currency?: string, fetchedAt?: string, isPriceOld?: boolean }} ReportRow
 * @typedef {{ basis: ReportBasis | 'otherCurrency', currency?: string, copyCount: number, amount: number }} Subtotal
 */

export const OLD_PRICE_DAY_COUNT = 30

const BASIS_ORDER = ['graded', 'defaultGrade', 'lowest', 'otherCurrency', 'noPrice', 'notLoaded']

/** Prefers a value in `currency` to one in the seller's currency or in a former one. */
function findValue ({ price, mediaCondition, currency }) {
  return getCopyValue(price, mediaCondition, currency) ??
    getCopyValue(price, mediaCondition, price.suggestionCurrency) ??
    getCopyValue(price, mediaCondition, price.currency)
}

function getValuation ({ price, mediaCondition, currency, nowMs }) {
  if (!price) return { basis: 'notLoaded' }
  const value = findValue({ price, mediaCondition, currency })
  if (!value) return { basis: 'noPrice' }
  const suggestionBasis = value.condition === mediaCondition ? 'graded' : 'defaultGrade'
  return {
    basis: value.basis === 'lowest' ? 'lowest' : suggestionBasis,
    amount: roundMoney(value),
    currency: value.currency,
    fetchedAt: price.fetchedAt,
    isPriceOld: nowMs - Date.parse(price.fetchedAt) > OLD_PRICE_DAY_COUNT * DAY_MS
  }
}

function createRowBuilder ({ state, nowMs }) {
  const { currency } = selectProfile(state)
  const copyFields = selectCopyFields(state)
  return ({ item, release }) => {
    const price = selectPrices(state).get(release.id)
    const mediaCondition = getFieldValue(item, copyFields.mediaCondition)
    return {
      release,
      country: selectDetailStats(state).get(release.id)?.country ?? null,
      mediaCondition,
      sleeveCondition: getFieldValue(item, copyFields.sleeveCondition),
      ...getValuation({ price, mediaCondition, currency, nowMs })
    }
  }
}

function * sumRows ({ rows, accountCurrency }) {
  const subtotalsByKey = new Map()
  const priceAges = { oldestAt: null, newestAt: null, oldCount: 0 }
  yield * mapInSteps(rows, ({ basis: rowBasis, currency, amount = 0, fetchedAt, isPriceOld }) => {
    const basis = currency && currency !== accountCurrency ? 'otherCurrency' : rowBasis
    const key = `${basis} ${currency}`
    if (!subtotalsByKey.has(key)) subtotalsByKey.set(key, { basis, currency, copyCount: 0, amount: 0 })
    subtotalsByKey.get(key).copyCount++
    subtotalsByKey.get(key).amount += amount
    if (!fetchedAt) return
    if (priceAges.oldestAt === null || fetchedAt < priceAges.oldestAt) priceAges.oldestAt = fetchedAt
    if (priceAges.newestAt === null || fetchedAt > priceAges.newestAt) priceAges.newestAt = fetchedAt
    if (isPriceOld) priceAges.oldCount++
  })
  const compareBases = (first, second) => BASIS_ORDER.indexOf(first.basis) - BASIS_ORDER.indexOf(second.basis)
  return { subtotals: [...subtotalsByKey.values()].sort(compareBases), priceAges }
}

function getTotal ({ subtotals, currency }) {
  const includedSubtotals = subtotals.filter(subtotal => subtotal.currency === currency)
  const sumProperty = property => includedSubtotals.reduce((sum, subtotal) => sum + subtotal[property], 0)
  return { currency, copyCount: sumProperty('copyCount'), amount: sumProperty('amount') }
}

function selectEstimate (state) {
  const value = selectCollectionValue(state)
  return value?.median == null ? null : { ...value, isOutdated: selectIsValueOutdated(state) }
}

/**
 * A stepwise computation. `rows` are those of one part, and the figures cover all parts.
 * `folderName` is null for the whole collection, and only that has an `estimate`.
 */
export function * buildReport (state, { folderId, partNumber = 1, ownerName, nowMs }) {
  const { username, currency } = selectProfile(state)
  const { lastSyncAt, syncState } = selectSync(state)
  const entries = selectExportEntries(state, { listType: 'collection', folderId })
  const rows = yield * mapInSteps(entries, createRowBuilder({ state, nowMs }))
  const { subtotals, priceAges } = yield * sumRows({ rows, accountCurrency: currency })
  const part = listReportParts(rows.length)[partNumber - 1]
  return {
    ownerName: ownerName.trim(),
    username,
    createdAt: new Date(nowMs).toISOString(),
    folderName: selectFolders(state).find(folder => folder.id === folderId)?.name ?? null,
    part,
    rows: rows.slice(part.firstCopyNumber - 1, part.lastCopyNumber),
    copyCount: rows.length,
    subtotals,
    total: getTotal({ subtotals, currency }),
    priceAges,
    estimate: folderId === ALL_FOLDER_ID ? selectEstimate(state) : null,
    lastSyncAt,
    isSyncUnfinished: syncState !== 'idle',
    hasUnconfirmedChanges: selectPendingActions(state).some(isActionActive)
  }
}
