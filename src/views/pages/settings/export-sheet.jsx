// The ways in which the collection and the wantlist leave the app.

import { useDispatch, useSelector } from 'react-redux'

import { selectCollectionItems, selectWantItems } from '#core/entities/list-selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { selectIsExporting } from '#core/export/selectors.js'
import { exportActions } from '#core/export/slice.js'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { MenuSheet } from '#views/sheets/menu-sheet.jsx'
import { UNSYNCED_LISTS_NOTE } from '#views/text/labels.js'

const CONTENTS_NOTE = 'A CSV file has every field. The text has Discogs links, but none of your notes or prices.'
const EMPTY_NOTE = 'This phone has no records to export yet.'

export function ExportSheet ({ onOpenReport }) {
  const dispatch = useDispatch()
  const hasSynced = useSelector(selectHasSynced)
  const isExporting = useSelector(selectIsExporting)
  const hasCopies = useSelector(state => selectCollectionItems(state).size > 0)
  const hasWants = useSelector(state => selectWantItems(state).size > 0)
  const canExportCopies = hasCopies && !isExporting
  const canExportWants = hasWants && !isExporting
  const exportCollection = () => dispatch(exportActions.exportList({ listType: 'collection' }))
  const exportWantlist = () => dispatch(exportActions.exportList({ listType: 'wantlist' }))
  const shareWantlist = () => dispatch(exportActions.shareWantlist())
  const items = [
    { label: 'Export collection as CSV', icon: 'grid', isDisabled: !canExportCopies, onPress: exportCollection },
    { label: 'Export wantlist as CSV', icon: 'bookmark', isDisabled: !canExportWants, onPress: exportWantlist },
    { label: 'Share wantlist as text', icon: 'share', isDisabled: !canExportWants, onPress: shareWantlist },
    { label: 'Insurance report', icon: 'list', isDisabled: !canExportCopies, onPress: onOpenReport }
  ]
  return (
    <MenuSheet title='Export and share' items={items}>
      {!hasSynced && <Text variant='secondary' color='warning'>{UNSYNCED_LISTS_NOTE}</Text>}
      <Note>{hasCopies || hasWants ? CONTENTS_NOTE : EMPTY_NOTE}</Note>
    </MenuSheet>
  )
}
