// URLs inside response bodies. Resource links use a reserved domain, so a client that follows one reaches no real host.

export const API_URL = 'https://api.catalogue.invalid'
export const WEBSITE_URL = 'https://www.catalogue.invalid'

export const IMAGE_SIZE = 600
export const THUMBNAIL_SIZE = 150

export function getUserUrl (username) {
  return `${API_URL}/users/${encodeURIComponent(username)}`
}

export function getImageUrl ({ release, publicUrl, imageIndex = 0, size }) {
  return `${publicUrl}/images/${release.id}/${imageIndex}-${size}.jpeg`
}

export function getCoverUrls ({ release, publicUrl }) {
  if (release.imageCount === 0) return { thumb: '', cover_image: `${publicUrl}/images/spacer.gif` }
  return {
    thumb: getImageUrl({ release, publicUrl, size: THUMBNAIL_SIZE }),
    cover_image: getImageUrl({ release, publicUrl, size: IMAGE_SIZE })
  }
}
