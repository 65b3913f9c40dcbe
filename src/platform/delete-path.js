// Recursive deletion that an interrupted wipe can repeat. `unlink` alone rejects for a missing path.

import { exists, unlink } from '@dr.pogodin/react-native-fs'

export async function deletePath (path) {
  if (await exists(path)) await unlink(path)
}
