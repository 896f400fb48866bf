// Compiles each phone bundle in dist/native to Hermes bytecode, with the compiler and flags of a Gradle release build.
import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { findBundlePath, PLATFORMS } from './release-bundles'

const BINARY_DIRECTORIES: Record<string, string> = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const COMPILER_PATH = path.resolve(
  `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORIES[process.platform]}/hermesc`
)

for (const platform of PLATFORMS) {
  const bundlePath = findBundlePath(platform)
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map', '-out', `${bundlePath}.hbc`]
  execFileSync(COMPILER_PATH, [...flags, bundlePath], { stdio: 'inherit' })
  console.log(`The ${platform} bundle compiles to Hermes bytecode.`)
}
