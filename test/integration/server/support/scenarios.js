// Steps and assertions that the simulated fault scenarios share.

import assert from 'node:assert/strict'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs } from './requests.js'

export async function startPrefetch ({ addUser, jobCount }) {
  const releaseIds = createRange(1, jobCount)
  const user = await addUser(createAccount({ collection: releaseIds }))
  await enqueueJobs({ ...user, releaseIds })
  return user
}

export function assertBetween (actual, minimum, maximum) {
  assert.ok(actual >= minimum && actual <= maximum, `actual=${actual}, minimum=${minimum}, maximum=${maximum}`)
}
