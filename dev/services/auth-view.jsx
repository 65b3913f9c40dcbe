// Stands in for the sign-in web view with an iframe. Every page of the flow is on the preview's origin.

const FRAME_STYLE = { flex: 1, width: '100%', height: '100%', border: 0 }

export function AuthView ({ startUrl, callbackUrl, onCallback, onError }) {
  function handleLoad ({ target: { contentDocument } }) {
    // The browser's network error page is cross-origin, so it has no readable document.
    if (contentDocument === null) return onError()
    if (contentDocument.URL.startsWith(callbackUrl)) return onCallback(contentDocument.URL)
    const [navigation] = contentDocument.defaultView.performance.getEntriesByType('navigation')
    // Status 403 stands for a page that refuses the web view.
    if (navigation.responseStatus >= 400) onError({ isRefused: navigation.responseStatus === 403 })
  }

  return <iframe title='Sign-in page' src={startUrl} style={FRAME_STYLE} onLoad={handleLoad} />
}

/** The fake catalogue's authorization page sets no cookies. */
export async function clearAuthStorage () {}
