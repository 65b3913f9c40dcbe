export const selectIsDiagnosticsOn = state => state.settings.isDiagnosticsOn
export const selectStorageUsage = state => state.settings.storageUsage
export const selectHasMeasurementFailed = state => state.settings.hasMeasurementFailed
