// A release that carries the scanned code. A price costs requests, so all but the first are loaded on request.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { priceActions } from '#core/releases/price-slice.js'
import { selectMatchPriceStatus } from '#core/scanner/price-selectors.js'
import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { PressingResultRow } from '#views/components/pressing-result-row.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

const PRICE_PROMPTS = {
  loading: { note: 'loading price…' },
  failed: { note: 'price not loaded', buttonLabel: 'Retry' },
  failedUpdate: { note: 'price not updated', buttonLabel: 'Retry' },
  idle: { buttonLabel: 'Show price' },
  stale: { buttonLabel: 'Update price' }
}

function PricePrompt ({ releaseId, note, buttonLabel }) {
  const dispatch = useDispatch()
  return (
    <View style={styles.prompt}>
      {note && <Note>{note}</Note>}
      {buttonLabel && (
        <Touchable style={styles.button} onPress={() => dispatch(priceActions.loadPrice({ releaseId }))}>
          <Text variant='secondaryBold' color='accent'>{buttonLabel}</Text>
        </Touchable>
      )}
    </View>
  )
}

export function ScanMatchRow ({ release, albumTitle }) {
  const prompt = useSelector(state => PRICE_PROMPTS[selectMatchPriceStatus(state, release.id)])
  const footer = prompt && <PricePrompt releaseId={release.id} {...prompt} />
  return <PressingResultRow hasQuickAdd isScanMatch release={release} albumTitle={albumTitle} footer={footer} />
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.sm
  },
  button: { justifyContent: 'center' }
})
