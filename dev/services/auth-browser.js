// Stands in for the phone's browser with a second window. As on Android, the app cannot tell when it is closed.

function requestCallback ({ startUrl, callbackUrl, signal }) {
  return new Promise(resolve => {
    if (!window.open(startUrl, '_blank', 'popup,width=420,height=720')) throw new Error('window.open was blocked')
    // preview/app-callback.html posts its query.
    const channel = new BroadcastChannel('app-callback')
    channel.addEventListener('message', ({ data: query }) => resolve(callbackUrl + query))
    signal.addEventListener('abort', () => channel.close())
  })
}

export const authBrowser = { requestCallback, getLaunchUrl: async () => null }
