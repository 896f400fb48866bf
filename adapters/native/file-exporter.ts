import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { ExportedFile, FileExporter } from '../file-exporter'

async function openFile(file: ExportedFile): Promise<boolean> {
  try {
    await viewDocument({ uri: file.uri, mimeType: file.mime, headerTitle: file.fileName, grantPermissions: 'read' })
    return true
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) return false
    throw error
  }
}

function shareFile(file: ExportedFile): Promise<void> {
  return shareAsync(file.uri, { mimeType: file.mime, dialogTitle: file.fileName })
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text })
}

async function saveToGallery(file: ExportedFile): Promise<boolean> {
  const isWriteOnly = true
  const { granted } = await requestPermissionsAsync(isWriteOnly, [])
  if (granted) await Asset.create(file.uri)
  return granted
}

export const nativeFileExporter: FileExporter = { openFile, shareFile, shareText, saveToGallery }
