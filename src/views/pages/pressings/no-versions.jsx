// The Pressings screen without rows: loading, not saved, failed, or nothing that matches.

import { useSelector } from 'react-redux'

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'

import { selectCanWrite } from '#core/account/selectors.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { getErrorMessage } from '#views/text/error-messages.js'

export function UnloadedVersions ({ openMaster: { status, errorCode, loadVersions } }) {
  const isOnline = useSelector(selectCanWrite)
  if (status === 'loading') return <RowSkeleton label='Loading pressings' rowCount={5} />
  if (errorCode === ERROR_CODES.notFound) {
    return <EmptyState title='Discogs no longer lists this album' message='It may have been merged with another.' />
  }
  if (!isOnline) {
    const message = 'Open them once with a connection, and they will work without one.'
    return <EmptyState title='These pressings aren’t saved yet' message={message} />
  }
  const button = { label: 'Retry', variant: 'primary', onPress: () => loadVersions() }
  return <EmptyState title='Pressings didn’t load' message={getErrorMessage(errorCode)} buttons={[button]} />
}

export function NoMatchingVersions ({ narrowing: { filters, setFilters } }) {
  const hasFilters = Object.keys(filters).length > 0
  const message = hasFilters
    ? 'The filters may be hiding it.'
    : 'Try a shorter part, or the other side. Spaces and punctuation don’t matter.'
  const buttons = hasFilters && [{ label: 'Clear filters', onPress: () => setFilters({}) }]
  return <EmptyState title='No pressing matches' message={message} buttons={buttons} />
}
