// expo-image keeps its own copies of the files that it renders, outside the app's image cache.

import { Image } from 'expo-image'

export async function clearRendererCaches () {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}
