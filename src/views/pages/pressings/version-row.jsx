// One pressing among those of an album. It leads with what differs, and shows the codes that the query matched.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { listRelations } from '#core/entities/ownership.js'
import { findMatchingCodes } from '#core/pressings/codes.js'
import { createVersionSummary } from '#core/pressings/version-summary.js'
import { isolateText } from '#core/text/direction.js'
import { NO_BREAK_SPACE, formatFormats, formatLabels, listVariants } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { OwnershipBadge } from '#views/components/ownership-badges.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useOpenSummary } from '#views/hooks/use-open-summary.js'
import { useOwnership } from '#views/hooks/use-ownership.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { joinParts } from '#views/text/labels.js'
import { describeOrigin } from '#views/text/pressings.js'
import { CODE_LABELS } from '#views/text/versions.js'

import { HighlightedText } from './highlighted-text.jsx'

// One for each side of a record.
const MAX_CODE_LINE_COUNT = 2

function FactLine (textProps) {
  return <Text variant='secondary' color='textSecondary' {...textProps} />
}

/** Omits the descriptions that every row has, and emphasizes the rare ones and the variant. */
function FormatText ({ entry: { version, descriptions, facetValues }, sharedDescriptions, rareDescriptions }) {
  const isEmphasized = text => rareDescriptions.includes(text) && !facetValues.format.includes(text)
  const isPlain = text => !sharedDescriptions.includes(text) && !isEmphasized(text)
  const plainFormats = version.formats.map(format => ({ ...format, descriptions: format.descriptions.filter(isPlain) }))
  const plainText = formatFormats(plainFormats)
  const emphasizedText = joinParts([...descriptions.filter(isEmphasized), ...listVariants(version.formats)], ', ')
  return (
    <>
      {plainText && emphasizedText ? `${plainText}, ` : plainText}
      <Text variant='secondaryBold'>{emphasizedText}</Text>
    </>
  )
}

/** Shows the first matches of each key in full, or without any the start of the first runouts. */
function CodeLines ({ version, matches, keys }) {
  const findFirstMatches = key => matches.filter(match => match.keys.includes(key)).slice(0, MAX_CODE_LINE_COUNT)
  const firstRunouts = (version.runouts ?? []).slice(0, MAX_CODE_LINE_COUNT)
  const hasMatch = matches.length > 0
  const codes = hasMatch
    ? [...new Set(keys.flatMap(findFirstMatches))]
    : firstRunouts.map(text => ({ codeType: 'runout', text, keys: [] }))
  return codes.map((code, index) => (
    <FactLine key={index} numberOfLines={hasMatch ? undefined : 1}>
      {`${CODE_LABELS[code.codeType]}: `}
      <HighlightedText text={isolateText(code.text)} keys={code.keys} />
    </FactLine>
  ))
}

/** `comparison` has the `keys`, `sharedDescriptions` and `rareDescriptions` of narrowVersions. */
export const VersionRow = memo(function VersionRow ({ entry, master, comparison, isOrigin }) {
  const { version, isNewer } = entry
  const openSummary = useOpenSummary()
  const style = [styles.row, { borderColor: useTheme().divider }]
  // Without a master id, the user's other pressings are no relation.
  const [relation] = listRelations(useOwnership({ id: version.id }))
  const matches = findMatchingCodes(version, comparison.keys)
  const isInLabelLine = match => match.codeType === 'catalogueNumber'
  const labelKeys = matches.filter(isInLabelLine).flatMap(match => match.keys)
  const labelText = formatLabels(version.labels)
  const note = joinParts([isOrigin && 'You came from this one', isNewer && 'Not in the monthly data'])

  return (
    <Touchable testID='release' style={style} onPress={() => openSummary(createVersionSummary({ version, master }))}>
      <View style={styles.heading}>
        <Text variant='bodyBold' style={styles.origin}>{describeOrigin(version)}</Text>
        {relation && <OwnershipBadge relation={relation} />}
      </View>
      {version.title !== master.title && <FactLine color='text' numberOfLines={2}>{version.title}</FactLine>}
      <FactLine>
        {labelText !== '' && <HighlightedText text={`${labelText}${NO_BREAK_SPACE}· `} keys={labelKeys} />}
        <FormatText entry={entry} {...comparison} />
      </FactLine>
      <CodeLines version={version} matches={matches.filter(match => !isInLabelLine(match))} keys={comparison.keys} />
      {note !== '' && <Note>{note}</Note>}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.smd, borderBottomWidth: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  },
  origin: { flexShrink: 1 }
})
