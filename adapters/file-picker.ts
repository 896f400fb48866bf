import type { TemporaryFile } from './file-storage'

/** The system's pickers. Each resolves with the files in selection order, or none if the user cancels. */
export interface FilePicker {
  pickFromGallery(type: 'image' | 'video', maxCount: number): Promise<TemporaryFile[]>
  /** Resolves, once, with what `pickFromGallery` could not return because Android had destroyed the activity. */
  takeUndeliveredFiles(): Promise<TemporaryFile[]>
  pickDocuments(isMultiple: boolean): Promise<TemporaryFile[]>
}
