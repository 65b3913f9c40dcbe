// What the live suite reads and adds. The ids are those of well-known entries on Discogs.

/** The example release of the Discogs documentation, a common single that is always for sale. */
export const RELEASE_ID = 249_504
export const CATALOGUE_NUMBER = 'PB 41447'
/** Many releases carry this code, in several spellings. */
export const UPC_A = '075678164125'
export const PRINTED_UPC_A = '0 7567-81641-2 5'
/** An album with fewer than 100 versions, and its artist, who has more than 100 rows with other roles. */
export const MASTER_ID = 156_551
export const ARTIST_ID = 287_459
export const UNKNOWN_ID = 2 ** 31 - 1
