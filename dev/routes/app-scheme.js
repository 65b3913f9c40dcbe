// A desktop browser cannot open the app's URL scheme, so a redirect to it goes to a page that tells the preview.

import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'

/** An onSend hook. */
export async function replaceAppScheme (request, reply) {
  const location = reply.getHeader('location')
  if (location) reply.header('location', location.replace(APP_CALLBACK_URL, '/preview/app-callback.html'))
}
