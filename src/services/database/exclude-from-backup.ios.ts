import BlobUtil from 'react-native-blob-util';

export async function excludeFromBackup(directoryPath: string): Promise<void> {
  await BlobUtil.ios.excludeFromBackupKey(directoryPath);
}
