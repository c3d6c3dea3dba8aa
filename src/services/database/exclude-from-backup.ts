/**
 * Android has `allowBackup: false` in the app configuration instead. It does not link
 * react-native-blob-util, which would log a warning at import.
 */
export async function excludeFromBackup(_directoryPath: string): Promise<void> {}
