// The folder form above two sheets, with a phone's keyboard and Android's Back.

import { fireEventAsync, screen } from '@testing-library/react-native'
import { Keyboard, Platform } from 'react-native'
import { device } from '../native-modules/device.js'
import { getControl, launchApp, pressControl, pressHardwareBack, runUntilIdle, signIn } from '../support/app.jsx'

const getHeading = name => screen.getByRole('heading', { name })
const getNameField = () => screen.getByLabelText('Name')

beforeEach(async () => {
  await launchApp()
  await signIn()
  const controlNames = [/Blue Meridian/, 'More', 'Add to collection', 'Add another copy', /^Folder:/, 'New folder']
  for (const name of controlNames) await pressControl(name)
})

test('the return key submits the name, dismisses the keyboard and uncovers the add sheet', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
  expect(getNameField().props.autoFocus).toBe(true)
  await fireEventAsync.changeText(getNameField(), 'uncategorized ')
  await fireEventAsync(getNameField(), 'submitEditing')
  await runUntilIdle()
  expect(dismissKeyboard).toHaveBeenCalled()
  expect(getHeading('Add to collection')).toBeOnTheScreen()
  expect(getControl('Folder: Uncategorized')).toBeOnTheScreen()
  expect(device.requestedRoutes).not.toContain('POST /folders')
})

test('the picker shows a failure that follows the closing of the form', async () => {
  await fireEventAsync.changeText(getNameField(), 'Soul')
  await fireEventAsync(getNameField(), 'submitEditing')
  await pressControl('Close')
  expect(getHeading('Folder')).toBeOnTheScreen()
  expect(screen.getByText(/^Folder not created\./)).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  test('Back asks before it discards a name, and closes one layer at a time', async () => {
    await fireEventAsync.changeText(getNameField(), 'Soul')
    await pressHardwareBack()
    expect(getHeading('Discard your changes?')).toBeOnTheScreen()
    await pressHardwareBack()
    expect(getNameField()).toHaveDisplayValue('Soul')
    await fireEventAsync.changeText(getNameField(), '')
    for (const expectedHeading of ['Folder', 'Add to collection', 'Blue Meridian']) {
      await pressHardwareBack()
      expect(getHeading(expectedHeading)).toBeOnTheScreen()
    }
  })
}
