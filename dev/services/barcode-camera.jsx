// Stands in for the camera. It reads the sample that is tapped, or the code in a `barcode` event on the window.

import { useEffect, useEffectEvent, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import { SAMPLE_BARCODES } from '#dev/catalogue/examples.js'
import { getDeviceSettings } from '#dev/preview/device-settings.js'
import { BarcodeImage } from './barcode-image.jsx'

// A camera reports a code once for each video frame that contains it.
const FRAME_DELAYS_MS = [0, 30, 60]

function presentBarcode (barcode) {
  window.dispatchEvent(new CustomEvent('barcode', { detail: barcode }))
}

// A mouse wheel has no horizontal axis.
function scrollHorizontally ({ currentTarget, deltaY }) {
  currentTarget.scrollLeft += deltaY
}

export function BarcodeCamera ({ isActive, isTorchOn, onBarcode, onError }) {
  const [barcode, setBarcode] = useState(null)
  const reportBarcode = useEffectEvent(text => isActive && onBarcode(text))
  const reportError = useEffectEvent(() => onError())

  useEffect(() => {
    function handleBarcode ({ detail }) {
      setBarcode(detail)
      timers.push(...FRAME_DELAYS_MS.map(delayMs => setTimeout(() => reportBarcode(detail), delayMs)))
    }
    const timers = []
    if (getDeviceSettings().isCameraBroken) reportError()
    window.addEventListener('barcode', handleBarcode)
    return () => {
      window.removeEventListener('barcode', handleBarcode)
      timers.forEach(clearTimeout)
    }
  }, [])

  const testId = isActive ? 'active-camera' : 'inactive-camera'
  return (
    <View testID={testId} style={[styles.viewfinder, isTorchOn && styles.torchOn]}>
      <View style={barcode === null && styles.unfocused}>
        <BarcodeImage barcode={barcode ?? SAMPLE_BARCODES[0].barcode} />
      </View>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.samples} onWheel={scrollHorizontally}>
        <Text style={styles.text}>Scan a sample:</Text>
        {SAMPLE_BARCODES.map(sample => (
          <Pressable
            key={sample.label}
            role='button'
            aria-label={`Sample: ${sample.label}`}
            style={({ pressed }) => [styles.sample, (pressed || sample.barcode === barcode) && styles.selectedSample]}
            onPress={() => presentBarcode(sample.barcode)}
          >
            <Text style={styles.text}>{sample.label}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#14100d'
  },
  torchOn: { backgroundColor: '#40372f' },
  unfocused: { opacity: 0.6, filter: 'blur(1px)' },
  strip: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  samples: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  sample: {
    justifyContent: 'center',
    height: 44,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: '#6e675f',
    backgroundColor: '#221c17'
  },
  selectedSample: { borderColor: '#ff6a52' },
  text: { color: '#f3ede4', fontFamily: 'CommitMono-400Regular', fontSize: 12 }
})
