// The invented accounts that `npm run dev` offers on the authorization page.

import { createAccount } from './custom-account.js'
import { createGeneratedAccount } from './generated-account.js'
import { createMainAccount, MAIN_USERNAME } from './main-account.js'

export const DEMO_USERNAMES = {
  main: MAIN_USERNAME,
  empty: 'newcomer',
  buyer: 'Sunday_Listener',
  large: 'radio-archive'
}

export function createDemoAccounts () {
  const mainAccount = createMainAccount()
  const sharedReleaseIds = [...new Set(mainAccount.collection.map(item => item.releaseId))]
  return [
    mainAccount,
    createAccount({ username: DEMO_USERNAMES.empty, description: 'Just signed up' }),
    createAccount({
      username: DEMO_USERNAMES.buyer,
      description: 'Pays in euros, no seller settings',
      currency: 'EUR',
      collection: sharedReleaseIds.slice(-60),
      wantlist: sharedReleaseIds.slice(0, 8),
      releases: mainAccount.releases
    }),
    createGeneratedAccount({
      username: DEMO_USERNAMES.large,
      description: "A radio station's library",
      currency: 'GBP',
      itemCount: 20_000,
      wantCount: 400,
      seed: 0
    })
  ]
}
