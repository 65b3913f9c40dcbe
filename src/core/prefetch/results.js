// Turns finished prefetch jobs into a change set.

import { createDetailChanges } from '#core/entities/details.js'
import { createPriceRecords } from '#core/entities/prices.js'
import { selectStoredTables } from '#core/entities/selectors.js'

function createFailedJob ({ releaseId, resourceType }) {
  return { id: `${resourceType} ${releaseId}`, releaseId, resourceType }
}

/** A failed job stores no detail or price, so it is never mistaken for a final result. */
export async function createResultChanges ({ state, loadRecords, jobs, timeMs }) {
  const answeredJobs = jobs.filter(job => job.status !== 'failed')
  const findAnsweredJobs = resourceType => answeredJobs.filter(job => job.resourceType === resourceType)
  const results = findAnsweredJobs('detail').map(({ releaseId, data }) => ({ releaseId, detail: data, timeMs }))
  const detailChanges = await createDetailChanges({ state, loadRecords, results })
  const { failedJobs } = selectStoredTables(state)
  return {
    remove: { failedJobs: answeredJobs.map(job => createFailedJob(job).id).filter(id => failedJobs.has(id)) },
    upsert: {
      ...detailChanges.upsert,
      prices: createPriceRecords(state, findAnsweredJobs('price').map(job => job.data)),
      failedJobs: jobs.filter(job => job.status === 'failed').map(createFailedJob)
    }
  }
}
