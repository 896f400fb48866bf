export interface ExportedFile {
  uri: string
  mime: string
  fileName: string
}

/** Passes a file or a text to the system or to another app. */
export interface FileExporter {
  /** Resolves with false if no installed app can display the file. */
  openFile(file: ExportedFile): Promise<boolean>
  shareFile(file: ExportedFile): Promise<void>
  shareText(text: string): Promise<void>
  /** Resolves with false if the user denies access to the gallery. */
  saveToGallery(file: ExportedFile): Promise<boolean>
}
