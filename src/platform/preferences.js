// Small persistent values. The storage instance already has the service's method names and semantics.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

export const preferences = createAsyncStorage('preferences')
