// Compares a want's lowest price with its previous one and with the user's target.

/** A target keeps its currency, and amounts in different currencies are never compared. */
export function isTargetReached ({ price, targetPrice }) {
  if (!price || !targetPrice || price.lowest === null) return false
  return price.currency === targetPrice.currency && price.lowest <= targetPrice.amount
}

/** Returns how far the lowest price fell since the previous one on this phone, or null when it did not fall. */
export function getPriceDrop (price) {
  const hasDropped = Boolean(price) && price.lowest !== null && price.lowest < price.previousLowest
  return hasDropped ? price.previousLowest - price.lowest : null
}
