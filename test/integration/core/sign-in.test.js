import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { assertDeviceWiped, assertListsMatchCatalogue, createAppFixture } from '#test/support/app-fixture.js'
import { getSignInFailureMessage } from '#views/text/sign-in-messages.js'

const APPROVAL_MESSAGE = 'Sleevecase needs your approval on Discogs to read your collection.'
const NOT_CONFIRMED_MESSAGE = 'Discogs didn’t confirm the sign-in.'
const CATALOGUE_MESSAGE = 'Discogs isn’t answering properly.'
const UNREACHABLE_MESSAGE = 'The Sleevecase server can’t be reached.'

const startApp = createAppFixture()

function endAuthorization (app, action) {
  app.dispatch(accountActions.startSignIn())
  app.dispatch(action)
}

const returnWithQuery = query => ({ app, backend }) =>
  endAuthorization(app, accountActions.completeSignIn({ url: `${backend.backendUrl}/auth/callback?${query}` }))

const authorizeWithServerError = matcher => ({ app, catalogue, username }) => {
  catalogue.addFault({ ...matcher, type: 'serverError' })
  return app.authorize({ username })
}

const FAILURES = {
  'is cancelled': [APPROVAL_MESSAGE, ({ app }) => endAuthorization(app, accountActions.cancelSignIn())],
  'is closed in the browser': [APPROVAL_MESSAGE, ({ app }) => app.dispatch(accountActions.startBrowserSignIn())],
  'is denied': [APPROVAL_MESSAGE, returnWithQuery('denied=token')],
  'has an unknown verifier': [NOT_CONFIRMED_MESSAGE, returnWithQuery('oauth_token=unknown&oauth_verifier=unknown')],
  'returns with an unknown error': [NOT_CONFIRMED_MESSAGE, returnWithQuery('error=constructor')],
  'returns with catalogue_busy': ['Discogs is busy right now.', returnWithQuery('error=catalogue_busy')],
  'returns with database_unavailable': [UNREACHABLE_MESSAGE, returnWithQuery('error=database_unavailable')],
  'returns with not_found': [NOT_CONFIRMED_MESSAGE, returnWithQuery('error=not_found')],
  'fails at the exchange': [CATALOGUE_MESSAGE, authorizeWithServerError({ kind: 'token', path: 'access_token' })],
  'fails at the profile': [CATALOGUE_MESSAGE, authorizeWithServerError({ path: /^\/users\/[^/]+$/ })],
  'cannot load the page of the catalogue': [
    'Discogs’ sign-in page couldn’t be loaded. Your browser may open it.',
    ({ app }) => endAuthorization(app, accountActions.reportPageFailure())
  ],
  'cannot reach the backend': [UNREACHABLE_MESSAGE, ({ app }) => {
    app.network.isDown = true
    endAuthorization(app, accountActions.reportPageFailure())
  }],
  'has no connection': ['This phone was offline. Signing in needs a connection.', ({ app }) => {
    app.setConnected(false)
    endAuthorization(app, accountActions.reportPageFailure())
  }]
}

for (const [description, [expectedMessage, failSignIn]] of Object.entries(FAILURES)) {
  test(`a sign-in that ${description} names that cause, stores nothing and can be retried`, async t => {
    const context = await startApp(t, { collection: [1, 2], isSignedIn: false })
    const { app, catalogue } = context
    await failSignIn(context)
    await app.waitForState(state => selectSignIn(state).status === 'failed')
    assert.equal(getSignInFailureMessage(app.select(selectSignIn).errorCode), expectedMessage)
    assertDeviceWiped(app)

    catalogue.clearFaults()
    app.setConnected(true)
    await app.signIn(context)
    assertListsMatchCatalogue(context)
  })
}
