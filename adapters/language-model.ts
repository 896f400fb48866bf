export type ModelStatus =
  'available' | 'downloadable' | 'downloading' | 'disabled' | 'unsupportedOs' | 'unsupportedDevice'

interface DeviceCapabilities {
  isPhysicalDevice: boolean
  totalMemoryBytes: number
}

export interface GenerationRequest {
  instructions: string
  prompt: string
  temperature: number
  /** The `file://` URI of an image that the prompt refers to. */
  imageUri?: string
}

export interface ImageContent {
  labels: string[]
  textLines: string[]
}

/** The operating system's language model. `createLocalAI` builds the AI tools on it. */
export interface LanguageModel {
  getDeviceCapabilities: () => Promise<DeviceCapabilities>
  getStatus: () => Promise<ModelStatus>
  downloadModel: () => Promise<void>
  /** Accepts one request at a time. A known failure rejects with one of the `code` values in `convertToAiError`. */
  generateText: (request: GenerationRequest) => Promise<string>
  /** Lists the objects and text in an image. Resolves to null where `generateText` accepts the image itself. */
  recognizeImage: (imageUri: string) => Promise<ImageContent | null>
  /** Stops the running `generateText` request, if there is one. */
  cancelGeneration: () => void
}
