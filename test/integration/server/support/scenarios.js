// Steps and assertions that the simulated scenarios share.

import assert from 'node:assert/strict'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs } from './requests.js'

export async function startPrefetch ({ addUser, jobCount, firstReleaseId = 1, username, hasSellerSettings, ...batch }) {
  const releaseIds = createRange(firstReleaseId, jobCount)
  const user = await addUser(createAccount({ username, collection: releaseIds, hasSellerSettings }))
  await enqueueJobs({ ...user, ...batch, releaseIds })
  return { ...user, releaseIds }
}

export function assertBetween (actual, minimum, maximum) {
  assert.ok(actual >= minimum && actual <= maximum, `actual=${actual}, minimum=${minimum}, maximum=${maximum}`)
}
