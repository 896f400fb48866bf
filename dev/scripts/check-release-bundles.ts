// Fails if a phone bundle in dist/native holds a file from dev/, test/ or bench/.
import { readFileSync } from 'node:fs'

import { findBundlePath, type PlatformName, PLATFORMS } from './release-bundles'

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|\.test\.tsx?$/
const PRODUCT_SOURCE_PATTERN = /^\/?app\//

function readSourcePaths(platform: PlatformName): string[] {
  return JSON.parse(readFileSync(`${findBundlePath(platform)}.map`, 'utf8')).sources
}

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform)
  if (!sourcePaths.some((sourcePath) => PRODUCT_SOURCE_PATTERN.test(sourcePath))) {
    throw new Error(`Expected the ${platform} source map to list files under app/, relative to the repository root`)
  }

  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${developmentPaths.join(', ')}`)
  }
  console.log(`The ${platform} bundle has ${sourcePaths.length} modules and no development files.`)
}
