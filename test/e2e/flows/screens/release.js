import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

function scrollToSection (user, title) {
  return user.getControl('heading', title).evaluate(element => element.scrollIntoView())
}

export async function visitReleases ({ user, inspectScreen }) {
  await user.openTab('Collection')
  await user.openRelease(EXAMPLE_RELEASES.owned)
  await user.waitForText('Lowest listed')
  await inspectScreen('release-owned')
  await user.pressButton(/^Enlarge image 1 /)
  await inspectScreen('image-viewer')
  await user.pressButton('Close images')
  for (const title of ['Tracklist', 'Prices', 'Credits']) {
    await scrollToSection(user, title)
    await inspectScreen(`${title.toLowerCase()}-owned`)
  }
  await user.goBack()

  for (const name of ['boxSet', 'classical', 'compilation', 'longTitle', 'withoutArt']) {
    await user.openRelease(EXAMPLE_RELEASES[name])
    await user.waitForText('Lowest listed')
    await inspectScreen(`release-${name}`)
    await scrollToSection(user, 'Tracklist')
    await inspectScreen(`tracklist-${name}`)
    await user.goBack()
  }

  await user.openRelease(EXAMPLE_RELEASES.duplicate)
  await user.pressButton('Barcodes, runouts and notes')
  await inspectScreen('release-copies')
  for (const [label, screenName] of [['More', 'release-more'], ['Edit copy', 'release-copy-picker']]) {
    await user.pressButton(label)
    await inspectScreen(screenName)
    await user.pressButton('Close')
  }
  await user.goBack()
  await user.typeQuery('')
}
