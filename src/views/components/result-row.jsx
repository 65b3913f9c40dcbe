// A result of a search or a scan, with what the phone holds about it.

import { memo } from 'react'

import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'
import { useSmallCoverUrl } from '#views/hooks/use-small-cover-url.js'
import { describeEdition } from '#views/text/pressings.js'

import { IconButton } from './button.jsx'
import { MatchingLine } from './matching-line.jsx'
import { PressingsLink } from './pressings-link.jsx'
import { ReleaseRow } from './release-row.jsx'
import { OwnershipFacts, PriceFacts, useCountry } from './result-facts.jsx'

function QuickAddButtons ({ release }) {
  const { addCopy, toggleWant, isDisabled } = useReleaseActions(release)
  return (
    <>
      <IconButton hasBorder isDisabled={isDisabled} {...addCopy} />
      <IconButton hasBorder isDisabled={isDisabled} {...toggleWant} />
    </>
  )
}

/**
 * `matchingLine` is the text that a query matched, with its label. `isScanMatch` adds the lowest price to a copy's
 * value, and omits the user's other pressings, which a scan lists as rows of their own.
 * `rowProps` override those of the ReleaseRow.
 */
export const ResultRow = memo(function ResultRow ({
  release, matchingLine, hasQuickAdd = false, isScanMatch = false, ...rowProps
}) {
  const country = useCountry(release)
  const coverUrl = useSmallCoverUrl(release)
  const hasPressingsLink = !isScanMatch && Boolean(release.masterId)
  return (
    <ReleaseRow
      release={release}
      coverUrl={coverUrl}
      edition={describeEdition({ ...release, country })}
      actions={hasQuickAdd && <QuickAddButtons release={release} />}
      footer={hasPressingsLink && <PressingsLink isCompact release={release} />}
      {...rowProps}
    >
      <MatchingLine text={matchingLine} />
      <OwnershipFacts release={release} showsOtherPressings={!isScanMatch} />
      <PriceFacts release={release} showsBoth={isScanMatch} />
    </ReleaseRow>
  )
})
