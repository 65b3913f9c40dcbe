// The rows of the Artist screen.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectWantItems } from '#core/entities/list-selectors.js'
import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { Icon } from '#views/components/icon.jsx'
import { OwnershipBadge } from '#views/components/ownership-badges.jsx'
import { ROW_COVER_SIZE } from '#views/components/release-row.jsx'
import { ReleaseTile, TILE_PADDING } from '#views/components/release-tile.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useCreditQuery } from '#views/hooks/use-credit-query.js'
import { useOpenSummary } from '#views/hooks/use-open-summary.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { describeRoles } from '#views/text/artists.js'
import { joinParts } from '#views/text/labels.js'

export function TileRow ({ summaries, columnCount }) {
  const cellStyle = { width: `${100 / columnCount}%` }
  return (
    <View style={styles.tiles}>
      {summaries.map((summary, index) => (
        <View key={index} style={cellStyle}>
          <ReleaseTile release={summary} sortValue={joinParts([summary.year, summary.formats[0]?.name])} />
        </View>
      ))}
    </View>
  )
}

function AlbumRow ({ summary, subtitle, badge, children }) {
  const openSummary = useOpenSummary()
  const style = [styles.row, { borderColor: useTheme().divider }]
  return (
    <Touchable testID='release' style={style} onPress={() => openSummary(summary)}>
      <Cover url={summary.coverUrl} size={ROW_COVER_SIZE} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <Text variant='bodyBold' numberOfLines={3}>{summary.title}</Text>
          {subtitle !== '' && <Text variant='secondary' color='textSecondary' numberOfLines={2}>{subtitle}</Text>}
          {children}
        </View>
        {badge}
      </View>
      {!badge && <Icon name='chevronRight' color='textSecondary' size={14} />}
    </Touchable>
  )
}

/** Names the album's artists only if they are more than `artistName`. */
export function MissingRow ({ summary, artistName }) {
  const isWanted = useSelector(state => selectWantItems(state).has(summary.id))
  const subtitle = joinParts([summary.year, summary.artistCredit !== artistName && summary.artistCredit])
  return <AlbumRow summary={summary} subtitle={subtitle} badge={isWanted && <OwnershipBadge relation='wanted' />} />
}

// An engineer can be on thousands of records, so only a mounted row reads its detail.
function RoleLine ({ artistId, releaseId }) {
  const { result: roles } = useCreditQuery('roles', useMemo(() => ({ artistId, releaseId }), [artistId, releaseId]))
  return <Text variant='caption' color='textTertiary' numberOfLines={2}>{roles ? describeRoles(roles) : ' '}</Text>
}

export function CreditRow ({ summary, artistId }) {
  return (
    <AlbumRow summary={summary} subtitle={summary.artistCredit}>
      <RoleLine key={summary.id} artistId={artistId} releaseId={summary.id} />
    </AlbumRow>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingHorizontal: spacing.md - TILE_PADDING, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs
  },
  lines: { flexShrink: 1, gap: spacing.xxs }
})
