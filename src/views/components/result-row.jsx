// A catalogue or scan result, with its badges and quick-add buttons.

import { memo } from 'react'
import { useSelector } from 'react-redux'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'

import { IconButton } from './button.jsx'
import { OwnershipBadges } from './ownership-badges.jsx'
import { ReleaseRow } from './release-row.jsx'

export const ResultRow = memo(function ResultRow ({ release, children }) {
  const { addCopy, toggleWant, isDisabled } = useReleaseActions(release)
  // The cover of a listed release is already on disk; any other result downloads only its thumbnail.
  const savedCoverUrl = useSelector(state => selectSummaries(state).get(release.id)?.coverUrl)
  const coverUrl = savedCoverUrl || release.thumbnailUrl || release.coverUrl
  const actions = (
    <>
      <IconButton hasBorder isDisabled={isDisabled} {...addCopy} />
      <IconButton hasBorder isDisabled={isDisabled} {...toggleWant} />
    </>
  )
  return (
    <ReleaseRow release={release} coverUrl={coverUrl} actions={actions}>
      <OwnershipBadges release={release} />
      {children}
    </ReleaseRow>
  )
})
