import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { startEnvironment } from '#test/e2e/support/environment.js'

const environment = await startEnvironment({ accounts: [createAccount({ collection: [7] })] })
after(environment.stop)

async function openShell (t) {
  const { page, close } = await environment.openApp({ path: '/', width: 1280, height: 900 })
  t.after(close)
  return { page, phone: page.frameLocator('#phone iframe') }
}

function clickAndWaitForServer (control) {
  const isControlResponse = response => response.url().includes('/controls/') && response.status() === 204
  return Promise.all([control.page().waitForResponse(isControlResponse), control.click()])
}

test('the app sees the size of the phone on a wide window, and fills a narrow one', async t => {
  const { page, phone } = await openShell(t)
  const connectButton = phone.getByRole('button', { name: 'Connect account' })
  const readSize = () => connectButton.evaluate(() => [innerWidth, innerHeight])
  assert.deepEqual(await readSize(), [390, 844])

  await page.setViewportSize({ width: 430, height: 900 })
  await page.reload({ waitUntil: 'commit' })
  await page.getByRole('button', { name: 'Connect account' }).waitFor()
  assert.equal(page.url(), `${environment.url}/app`)
})

test('the network switches close connections to the backend and the image host, also after a reload', async t => {
  const { page, phone } = await openShell(t)
  const readReachability = () => phone.getByRole('button', { name: 'Connect account' }).evaluate(async () => {
    const isReachable = path => fetch(path, { cache: 'no-store' }).then(response => response.ok, () => false)
    return { backend: await isReachable('/health'), imageHost: await isReachable('/catalogue/images/7/0-150.jpeg') }
  })
  assert.deepEqual(await readReachability(), { backend: true, imageHost: true })

  await page.getByRole('switch', { name: 'Offline' }).check()
  await page.reload()
  assert.deepEqual(await readReachability(), { backend: false, imageHost: false })

  await page.getByRole('switch', { name: 'Offline' }).uncheck()
  await page.getByRole('switch', { name: 'Backend unreachable' }).check()
  assert.deepEqual(await readReachability(), { backend: false, imageHost: true })
  await phone.getByRole('button', { name: 'Connect account' }).click()
  await phone.getByText('Sign-in not completed').waitFor()
})

test('a fault switch fails the sign-in until it is turned off, and the expiry button ends the session', async t => {
  const { page, phone } = await openShell(t)
  const faultSwitch = page.getByRole('switch', { name: '500 on every call' })
  await clickAndWaitForServer(faultSwitch)
  const approveButton = phone.frameLocator('iframe').getByRole('button', { name: 'Approve' })
  await phone.getByRole('button', { name: 'Connect account' }).click()
  await approveButton.click()
  await phone.getByText('Sign-in not completed').waitFor()
  assert.equal(environment.catalogue.getRequests().at(-1).status, 500)

  await clickAndWaitForServer(faultSwitch)
  await phone.getByRole('button', { name: 'Try again' }).click()
  await approveButton.click()
  await phone.getByRole('button', { name: 'Browse collection' }).click()

  await clickAndWaitForServer(page.getByRole('button', { name: 'Expire the sign-in' }))
  await page.getByRole('button', { name: 'Restart the app' }).click()
  await phone.getByText('Your sign-in has expired').waitFor()
})
