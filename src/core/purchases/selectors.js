export const selectPurchase = state => state.purchases
