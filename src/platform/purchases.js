// Sleevecase is a paid download: the store charges before it installs the app, so an installed copy is unlocked.

const isUnlocked = async () => true

export const purchases = { isUnlocked, buy: isUnlocked, restore: isUnlocked }
