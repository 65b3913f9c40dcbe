// Credits and companies by role. Each name has the number of owned records that it is on.

import { memo, useMemo } from 'react'

import { hasArtistPage } from '#core/entities/name-keys.js'
import { groupCompanies, groupCredits } from '#core/releases/credit-groups.js'
import { spacing } from '#styles/metrics.js'
import { Divider, Note, Section } from '#views/components/section.jsx'
import { useOwnedCreditCounts } from '#views/hooks/use-owned-credit-counts.js'

import { CreditGroup } from './credit-group.jsx'
import { FoldedList } from './folded-list.jsx'

const CREDIT_LIST = { noun: 'credits', foldedCount: 5, maxUnfoldedCount: 7, isArtist: true }
const COMPANY_LIST = { noun: 'companies', foldedCount: 2, maxUnfoldedCount: 3, isArtist: false }
const COUNT_NOTE = 'Numbers are records that you own.'
const INCOMPLETE_COUNT_NOTE = `${COUNT_NOTE} They may be too low, because some details aren’t on this phone yet.`

function GroupList ({ groups, countsById, isComplete, isArtist, tracklistPositions, ...listProps }) {
  // An incomplete count of 0 would claim that the name is on none of the user's records.
  function getOwnedCount (id) {
    const isCounted = isArtist ? hasArtistPage({ id }) : Boolean(id)
    if (!countsById || !isCounted) return null
    return countsById.get(id) || (isComplete ? 0 : null)
  }
  const groupProps = { getOwnedCount, isArtist, tracklistPositions }
  const renderGroup = (group, index) => <CreditGroup key={index} group={group} {...groupProps} />
  const totalCount = groups.reduce((sum, group) => sum + group.entries.length, 0)
  return totalCount > 0 && <FoldedList rows={groups} renderRow={renderGroup} totalCount={totalCount} {...listProps} />
}

export const CreditsSection = memo(function CreditsSection ({ detail }) {
  const { credits, companies, tracklist } = detail
  const counts = useOwnedCreditCounts(detail)
  const creditGroups = useMemo(() => groupCredits(credits ?? []), [credits])
  const companyGroups = useMemo(() => groupCompanies(companies ?? []), [companies])
  if (!credits) return <Section title='Credits'><Note>Credits aren’t on this phone yet.</Note></Section>
  if (creditGroups.length + companyGroups.length === 0) return null

  const tracklistPositions = tracklist.map(track => track.position).filter(Boolean)
  const listProps = { isComplete: counts?.isComplete, tracklistPositions }
  return (
    <Section title='Credits' gap={spacing.xs}>
      <GroupList {...CREDIT_LIST} {...listProps} groups={creditGroups} countsById={counts?.countsByArtistId} />
      {creditGroups.length > 0 && companyGroups.length > 0 && <Divider />}
      <GroupList {...COMPANY_LIST} {...listProps} groups={companyGroups} countsById={counts?.countsByCompanyId} />
      {counts && <Note>{counts.isComplete ? COUNT_NOTE : INCOMPLETE_COUNT_NOTE}</Note>}
    </Section>
  )
})
