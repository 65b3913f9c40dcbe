// Opens the preview in Chromium and drives what lies outside the app:
// the sign-in page, device settings, camera and storage.

import { chromium } from 'playwright-core'
import { DEMO_USERNAMES } from '#dev/catalogue/accounts/demo-accounts.js'
import { createSettingsCookie } from '#dev/preview/device-settings.js'
import { getLaunchOptions } from './chromium.js'
import { readStorage } from './storage.js'
import { separateClicks } from './taps.js'

/** Collects uncaught errors and console errors. Failed requests are expected offline, so they are left out. */
function collectErrors (page) {
  const errors = []
  page.on('pageerror', error => errors.push(error.stack))
  page.on('console', message => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) errors.push(message.text())
  })
  return errors
}

/**
 * Launches a browser with a temporary profile on disk, because in-memory storage sends every SQLite write to another
 * process. `settings` are the initial device settings; the remaining options go to Playwright's context.
 */
export async function openApp ({
  url, path = '/app', width = 390, height = 844, hasInsets = false, settings, chromiumFlags, ...options
}) {
  const contextOptions = { viewport: { width, height }, locale: 'en-US', ...options }
  const context = await chromium.launchPersistentContext('', { ...getLaunchOptions(chromiumFlags), ...contextOptions })
  if (settings) await context.addCookies([{ url, ...createSettingsCookie(settings) }])
  await context.addInitScript(separateClicks)
  const [page] = context.pages()
  const errors = collectErrors(page)
  const signInFrame = page.getByTitle('Sign-in page')
  await page.goto(`${url}${path}${hasInsets ? '?insets' : ''}`)

  function changeSettings (changes) {
    return page.evaluate(async ([moduleUrl, values]) => {
      const { changeDeviceSettings } = await import(moduleUrl)
      return changeDeviceSettings(values)
    }, ['/preview/device-settings.js', changes])
  }

  async function submitAuthorization (buttonName) {
    await signInFrame.contentFrame().getByRole('button', { name: buttonName }).click()
    await signInFrame.waitFor({ state: 'detached' })
  }

  async function authorize ({ username = DEMO_USERNAMES.main } = {}) {
    await signInFrame.contentFrame().locator(`input[value=${JSON.stringify(username)}]`).check()
    await submitAuthorization('Approve')
  }

  return {
    page,
    errors,
    authorize,
    changeSettings,
    denyAuthorization: () => submitAuthorization('Deny'),
    goOffline: () => changeSettings({ isOffline: true }),
    goOnline: () => changeSettings({ isOffline: false }),
    restart: () => page.reload(),
    readStorage: () => page.evaluate(readStorage),
    readDiagnostics: () => page.evaluate(() => JSON.parse(sessionStorage.getItem('diagnostics')) ?? []),
    close: () => context.close(),

    async signIn (account) {
      await page.getByRole('button', { name: 'Connect account' }).click()
      await authorize(account)
    },

    async scanBarcode (barcode) {
      await page.getByTestId('active-camera').waitFor()
      await page.evaluate(detail => window.dispatchEvent(new CustomEvent('barcode', { detail })), barcode)
    }
  }
}
