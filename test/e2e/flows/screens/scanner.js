import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

const UNKNOWN_BARCODE = '000000000017'

export async function visitScanner ({ user, inspectScreen }) {
  await user.pressButton('Scan a barcode')
  await inspectScreen('scanner')
  await user.scanBarcode(EXAMPLE_RELEASES.coloured.barcode)
  await user.waitForText('Same barcode')
  await inspectScreen('scanner-owned')
  await user.pressButton('Scan next')
  await user.goOffline()
  for (const name of ['unlistedPressing', 'sharedReissue']) {
    await user.scanBarcode(EXAMPLE_RELEASES[name].barcode)
    await user.getControl('heading', 'You own another pressing').waitFor()
    await inspectScreen(`scanner-${name}`)
    await user.pressButton('Scan next')
  }
  await user.scanBarcode(UNKNOWN_BARCODE)
  await inspectScreen('scanner-offline')
  await user.pressButton('Close scanner')
  await user.changeSettings({ cameraPermission: 'denied' })
  await user.pressButton('Scan a barcode')
  await user.pressButton('Look up')
  await inspectScreen('scanner-denied')
  await user.pressButton('Close scanner')
  await user.openTab('Collection')
  await inspectScreen('collection-offline')
  await user.changeSettings({ cameraPermission: 'granted' })
  await user.goOnline()
}
