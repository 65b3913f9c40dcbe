// A rating of one to five stars. Zero means not rated.

import { StyleSheet, View } from 'react-native'

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { formatQuantity } from '#views/text/counts.js'

import { IconButton } from './button.jsx'
import { Chip } from './chip.jsx'
import { Note } from './section.jsx'
import { Text } from './text.jsx'

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

export function RatingField ({ value, note, isClearable = true, onChange }) {
  return (
    <View>
      <Text variant='label' color='textTertiary'>Rating</Text>
      <View style={styles.controls}>
        <View role='radiogroup' aria-label='Rating' style={styles.stars}>
          {RATINGS.map(rating => (
            <IconButton
              key={rating}
              role='radio'
              aria-checked={rating === value}
              label={formatQuantity(rating, 'star')}
              icon={rating <= value ? 'starFilled' : 'star'}
              color={rating <= value ? 'accent' : 'textTertiary'}
              onPress={() => onChange(rating)}
            />
          ))}
        </View>
        {isClearable && value > 0 && <Chip aria-label='Clear rating' label='Clear' onPress={() => onChange(0)} />}
      </View>
      {Boolean(note) && <Note>{note}</Note>}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stars: { flexDirection: 'row' }
})
