import type { Subdirectory } from '@/adapters/file-storage'

interface DirectoryIndex {
  /** Sets the modification time of `path` and of its ancestors to now. */
  touchPath(path: string): void
  /** `filePaths` are all the files under `parentPath`. */
  listSubdirectories(
    parentPath: string,
    filePaths: string[],
    getSizeBytes: (path: string) => Promise<number>
  ): Promise<Subdirectory[]>
}

/** Adds directories to a flat store of files. Shared by the browser preview and the tests. */
export function createDirectoryIndex(): DirectoryIndex {
  const modifiedAtMsByPath = new Map<string, number>()

  return {
    touchPath(path) {
      const segments = path.split('/')
      segments.forEach((_, index) => modifiedAtMsByPath.set(segments.slice(0, index + 1).join('/'), Date.now()))
    },
    listSubdirectories(parentPath, filePaths, getSizeBytes) {
      const depth = parentPath.split('/').length + 1
      const nestedFiles = filePaths.map((path) => path.split('/')).filter((segments) => segments.length > depth)
      const paths = new Set(nestedFiles.map((segments) => segments.slice(0, depth).join('/')))
      return Promise.all(
        [...paths].map(async (path) => ({
          path,
          sizeBytes: await getSizeBytes(path),
          modifiedAtMs: modifiedAtMsByPath.get(path) ?? 0
        }))
      )
    }
  }
}
