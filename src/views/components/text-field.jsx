// Text inputs: a labelled field with its error beside it, and the search field.

import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'

import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { IconButton } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

export function TextField ({
  label, isLabelVisible = true, errorMessage, leadingContent, trailingContent, ...inputProps
}) {
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const restingBorderColor = isFocused ? theme.text : theme.border
  const inputStyle = [styles.input, !trailingContent && styles.lastInput, inputProps.multiline && styles.multilineInput]
  useAnnouncement(errorMessage)

  return (
    <View style={styles.field}>
      {isLabelVisible && <Text variant='label' color='textTertiary'>{label}</Text>}
      <View style={[styles.frame, { borderColor: errorMessage ? theme.error : restingBorderColor }]}>
        {leadingContent}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.textTertiary}
          cursorColor={theme.accent}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          style={[inputStyle, { color: theme.text }]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailingContent}
      </View>
      {Boolean(errorMessage) && <Text variant='secondary' color='error'>{errorMessage}</Text>}
    </View>
  )
}

export function SearchField ({ value, onChangeText, ...fieldProps }) {
  const isAtMaxLength = value.length >= MAX_QUERY_LENGTH
  const clearQuery = () => onChangeText('')
  const clearButton = <IconButton icon='close' label='Clear search' color='textTertiary' onPress={clearQuery} />
  return (
    <TextField
      role='searchbox'
      isLabelVisible={false}
      value={value}
      maxLength={MAX_QUERY_LENGTH}
      errorMessage={isAtMaxLength ? `A search can have at most ${MAX_QUERY_LENGTH} characters.` : null}
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      enterKeyHint='search'
      leadingContent={<Icon name='search' color='textTertiary' size={18} />}
      trailingContent={value !== '' && clearButton}
      onChangeText={onChangeText}
      {...fieldProps}
    />
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.smd, borderWidth: 1 },
  // The frame's border shows the focus. lineHeight is omitted because iOS misaligns a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  lastInput: { paddingRight: spacing.smd },
  multilineInput: {
    minHeight: 96,
    maxHeight: 160,
    paddingTop: spacing.smd,
    paddingBottom: spacing.smd,
    textAlignVertical: 'top'
  }
})
