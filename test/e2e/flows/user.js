// Drives the app as a user does: by role and accessible name.
// Screens behind the front one are hidden from these queries.

import { waitUntil } from '#test/support/wait-until.js'

// The browser evaluates XPath itself, while Playwright matches a CSS selector against every element in JavaScript.
const FRONT_LAYER_PREDICATE = '[not(ancestor::*[@inert])]'

/** Extends the handle that the environment's openApp returns. */
export function createUser (app) {
  const { page } = app
  const getControl = (role, name, scope = page) => scope.getByRole(role, { name, exact: typeof name === 'string' })
  const keepFrontLayer = locator => locator.locator(`xpath=self::*${FRONT_LAYER_PREDICATE}`)
  const getText = (text, scope = page) => keepFrontLayer(scope.getByText(text, { exact: typeof text === 'string' }))
  const getElement = testId => page.locator(`//*[@data-testid="${testId}"]${FRONT_LAYER_PREDICATE}`)
  const getRelease = text => getElement('release').filter({ hasText: text }).first()
  const waitForText = (text, scope) => getText(text, scope).first().waitFor()
  const waitForSheetToClose = () => page.locator('[role=dialog]').waitFor({ state: 'detached' })
  const collapsedControls = getElement('list-controls').locator('xpath=self::*[@inert]')

  /** Expands the collapsed controls of a scrolled list if they contain the control. */
  async function revealControl (role, name) {
    const hiddenControl = collapsedControls.getByRole(role, { name, exact: true, includeHidden: true })
    if (await hiddenControl.count() > 0) await getControl('button', 'Search and filter').click()
  }

  async function pressButton (name, scope) {
    await revealControl('button', name)
    await getControl('button', name, scope).click()
  }

  async function typeQuery (query) {
    await revealControl('searchbox')
    await page.getByRole('searchbox').fill(query)
  }

  async function chooseOption (buttonName, optionName) {
    await pressButton(buttonName)
    await getControl('radio', optionName).click()
    await waitForSheetToClose()
  }

  // Rows are rendered some frames after a scroll.
  function waitForReleaseAt ({ x, y }) {
    return page.waitForFunction(point => document.elementFromPoint(...point).closest('[data-testid=release]'), [x, y])
  }

  // FlashList recycles its cells, so their order in the document is not their order on screen.
  function readReleases () {
    return getElement('release').evaluateAll(elements => elements
      .map(element => ({ rectangle: element.getBoundingClientRect(), text: element.innerText }))
      .sort(({ rectangle: first }, { rectangle: second }) => first.top - second.top || first.left - second.left)
      .map(({ text }) => text))
  }

  return {
    ...app,
    chooseOption,
    getControl,
    getElement,
    getRelease,
    getText,
    pressButton,
    typeQuery,
    waitForReleaseAt,
    waitForSheetToClose,
    waitForText,
    openTab: name => getControl('tab', name).click(),
    // The first message gives way to the second as soon as the details are stored.
    waitForStoredLists: () => waitForText(/^(Your lists are on this phone|Ready for the shop:)/),
    goBack: () => pressButton('Back'),
    waitForCount: text => getElement('screen-subtitle').filter({ hasText: new RegExp(`^${text}$`) }).waitFor(),
    scrollTo: (testId, offset) => getElement(testId).evaluate((element, top) => { element.scrollTop = top }, offset),
    readScrollOffset: testId => getElement(testId).evaluate(element => element.scrollTop),

    async connectAccount (account) {
      await app.signIn(account)
      await pressButton('Browse collection')
    },

    async openRelease ({ title }) {
      await typeQuery(title)
      await getRelease(title).click()
      await getControl('heading', title).waitFor()
    },

    // Playwright's own click would scroll a partly hidden row into view.
    async openReleaseAt ({ x, y }) {
      await waitForReleaseAt({ x, y })
      await page.mouse.click(x, y)
      await getElement('release-screen').waitFor()
    },

    /** Starts selection mode with a long press on `locator`, a row or a tile. */
    async startSelection (locator) {
      await locator.hover()
      await page.mouse.down()
      await getControl('button', 'Stop selecting').waitFor()
      await page.mouse.up()
    },

    async searchCatalogue (query) {
      await getControl('tab', 'Search').click()
      await typeQuery(query)
      await getControl('radio', 'Catalogue').click()
    },

    async typeBarcode (text) {
      await getControl('textbox', 'Barcode').fill(text)
      await pressButton('Look up')
    },

    // Row heights are estimates until they are measured, so the end moves while it is approached.
    async readLastRelease () {
      await waitUntil(() => getElement('release-list').evaluate(async element => {
        const previousOffset = element.scrollTop
        element.scrollTop = element.scrollHeight
        await new Promise(resolve => requestAnimationFrame(() => requestIdleCallback(resolve)))
        return element.scrollTop === previousOffset
      }))
      return (await readReleases()).at(-1)
    },

    async sortBy (fieldLabel, directionLabel = 'Ascending') {
      await pressButton(/^Sort:/)
      await getControl('radio', directionLabel).click()
      await getControl('radio', fieldLabel).click()
      await waitForSheetToClose()
    },

    async waitForCompleteCache () {
      await pressButton('Settings')
      await getText('Ready for offline use').waitFor({ timeout: 180_000 })
      await pressButton('Back')
    },

    async syncNow () {
      await pressButton('Settings')
      await Promise.all([page.waitForResponse(/\/wantlist\?/), pressButton('Sync now')])
      await getControl('button', 'Sync now').waitFor()
      await pressButton('Back')
    },

    async dragHorizontally (locator, { fromX, toX }) {
      await locator.hover()
      const { y, height } = await locator.boundingBox()
      await page.mouse.move(fromX, y + height / 2)
      await page.mouse.down()
      await page.mouse.move(toX, y + height / 2, { steps: 12 })
      await page.mouse.up()
    },

    /** Resolves to the texts of the rendered releases, once there are some and they satisfy `predicate`. */
    waitForReleases (predicate) {
      return waitUntil(async () => {
        const texts = await readReleases()
        return texts.length > 0 && predicate(texts) && texts
      }, { description: String(predicate) })
    }
  }
}
