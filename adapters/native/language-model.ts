import { requireNativeModule } from 'expo'
import { isDevice } from 'expo-device'
import { Platform } from 'react-native'
import { getTotalMemory } from 'react-native-device-info'

import type { ImageContent, LanguageModel, ModelStatus } from '../language-model'

/** The functions of modules/system-language-model. */
interface SystemLanguageModelModule {
  getStatus: () => Promise<ModelStatus>
  generateText: (instructions: string, prompt: string, temperature: number) => Promise<string>
  cancelGeneration: () => Promise<void>
  /** Android only. iOS downloads its model by itself and never reports `downloadable`. */
  downloadModel: () => Promise<void>
  /** Android only. */
  generateTextFromImage: (instructions: string, imageUri: string, temperature: number) => Promise<string>
  /** iOS only. */
  recognizeImage: (imageUri: string) => Promise<ImageContent>
}

/** Resolved on use, so that a build without the module loses only the AI tools. */
function getModule(): SystemLanguageModelModule {
  return requireNativeModule('SystemLanguageModel')
}

export const nativeLanguageModel: LanguageModel = {
  getDeviceCapabilities: async () => ({ isPhysicalDevice: isDevice, totalMemoryBytes: await getTotalMemory() }),
  getStatus: () => getModule().getStatus(),
  downloadModel: () => getModule().downloadModel(),
  generateText: ({ instructions, prompt, temperature, imageUri }) =>
    imageUri === undefined
      ? getModule().generateText(instructions, prompt, temperature)
      : getModule().generateTextFromImage(instructions, imageUri, temperature),
  recognizeImage: async (imageUri) => (Platform.OS === 'ios' ? getModule().recognizeImage(imageUri) : null),
  cancelGeneration: () => void getModule().cancelGeneration()
}
