// The actions of Release Detail that open a form, as `{ label, icon, onPress }` objects.

import { generatePath } from 'react-router-native'

import { useOwnership } from '#views/hooks/use-ownership.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { createCopyOption } from '#views/text/pressings.js'

import { useReleaseCopies } from './use-release-copies.js'

function CopyPickerSheet ({ release, onChange }) {
  const options = useReleaseCopies(release).map(createCopyOption)
  return <PickerSheet title='Edit which copy?' options={options} onChange={onChange} />
}

/** `editCopy` is false without a copy, and `editWant` without a want. A want's target price is editable offline. */
export function useEditActions (release) {
  const { openScreen } = useAppNavigation()
  const { openSheet } = useSheet()
  const { copies, wantItem } = useOwnership(release)
  const openCopyEditor = instanceId => openScreen(generatePath(PATHS.editCopy, { instanceId }))
  const openWantEditor = () => openScreen(generatePath(PATHS.editWant, { releaseId: release.id }))

  function chooseCopy () {
    if (copies.length === 1) openCopyEditor(copies[0].instanceId)
    else openSheet(<CopyPickerSheet release={release} onChange={openCopyEditor} />)
  }
  return {
    openCopyEditor,
    openWantEditor,
    editCopy: copies.length > 0 && { label: 'Edit copy', icon: 'edit', onPress: chooseCopy },
    editWant: wantItem !== null && { label: 'Edit want', icon: 'edit', onPress: openWantEditor }
  }
}
