// Network state from NetInfo. Requests to the backend determine reachability, not NetInfo.

import NetInfo from '@react-native-community/netinfo'

// The default configuration polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const connectivity = {
  subscribe: listener => NetInfo.addEventListener(({ isConnected, details }) => {
    // isConnected is null while the network type is unknown; requests are attempted in that state.
    listener({ isConnected: isConnected !== false, isMetered: details?.isConnectionExpensive === true })
  })
}
