import type { ExportedFile, FileExporter } from '@/adapters/file-exporter'

async function downloadInBrowser(file: ExportedFile): Promise<boolean> {
  const link = document.createElement('a')
  link.href = file.uri
  link.download = file.fileName
  link.click()
  return true
}

/** Every export is a download: a tab opened on an object URL would run an HTML file with the preview's origin. */
export const previewFileExporter: FileExporter = {
  openFile: downloadInBrowser,
  saveToGallery: downloadInBrowser,
  shareText: async (text) => {
    const uri = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`
    await downloadInBrowser({ uri, mime: 'text/plain', fileName: 'shopbell.txt' })
  },
  shareFile: async (file) => {
    await downloadInBrowser(file)
  }
}
