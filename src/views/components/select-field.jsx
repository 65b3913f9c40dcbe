// Labelled form fields whose value is chosen in a sheet.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectFolders } from '#core/entities/list-selectors.js'
import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { FolderPickerSheet } from '#views/sheets/folder-picker-sheet.jsx'
import { PickerSheet } from '#views/sheets/picker-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { getFolderName } from '#views/text/labels.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

function PickerField ({ label, valueLabel, placeholder, pickerSheet }) {
  const { pushSheet } = useSheet()
  const frameStyle = [styles.frame, { borderColor: useTheme().border }]
  const text = placeholder ?? valueLabel
  return (
    <View style={styles.field}>
      <Text aria-hidden variant='label' color='textTertiary'>{label}</Text>
      <Touchable aria-label={`${label}: ${text}`} style={frameStyle} onPress={() => pushSheet(pickerSheet)}>
        <Text color={placeholder ? 'textTertiary' : 'text'} style={styles.value}>{text}</Text>
        <Icon name='chevronDown' color='textSecondary' size={16} />
      </Touchable>
    </View>
  )
}

/** `placeholder` is given while the field has no single value. */
export function SelectField ({ label, options, value, placeholder, onChange }) {
  const valueLabel = options.find(option => option.value === value)?.label ?? value
  const pickerSheet = <PickerSheet title={label} options={options} value={value} onChange={onChange} />
  return <PickerField label={label} valueLabel={valueLabel} placeholder={placeholder} pickerSheet={pickerSheet} />
}

export function FolderField ({ value, placeholder, onChange }) {
  const folderName = useSelector(state => getFolderName({ folders: selectFolders(state), folderId: value }))
  const pickerSheet = <FolderPickerSheet value={value} onChange={onChange} />
  return <PickerField label='Folder' valueLabel={folderName} placeholder={placeholder} pickerSheet={pickerSheet} />
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.smd, borderWidth: 1 },
  value: { flex: 1 }
})
