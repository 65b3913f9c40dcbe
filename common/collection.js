// Constants of the catalogue's collection model.

/** The virtual folder that lists every item and accepts no additions. */
export const ALL_FOLDER_ID = 0
export const UNCATEGORIZED_FOLDER_ID = 1

/** The grade of `PriceInfo.suggested`, which applies to a copy without a media condition. */
export const DEFAULT_CONDITION = 'Very Good Plus (VG+)'
