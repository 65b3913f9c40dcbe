// Reads the catalogue profile and keeps the account's username and currency current.

export function createProfiles ({ accounts, profileApi }) {
  async function refreshProfile ({ context }) {
    const profile = await profileApi.fetchProfile({ context })
    Object.assign(context.account, { username: profile.username, currency: profile.currency })
    await accounts.saveProfile(context.account)
    return profile
  }

  /** Costs a catalogue request only when the account's profile has never been read. */
  async function getCurrency ({ context }) {
    return context.account.currency ?? (await refreshProfile({ context })).currency
  }

  async function saveCurrency ({ context, currency }) {
    context.account.currency = currency
    await accounts.saveProfile(context.account)
  }

  return { refreshProfile, getCurrency, saveCurrency }
}
