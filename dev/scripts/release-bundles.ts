import { readdirSync } from 'node:fs'
import path from 'node:path'

export const PLATFORMS = ['ios', 'android'] as const

export type PlatformName = (typeof PLATFORMS)[number]

/** Returns the JavaScript file that `npm run build:native` exports. Its `.map` and `.hbc` files add to that path. */
export function findBundlePath(platform: PlatformName): string {
  const bundleDirectory = path.join('dist/native/_expo/static/js', platform)
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.js'))
  if (!fileName) throw new Error(`Expected a .js file in ${bundleDirectory}`)
  return path.join(bundleDirectory, fileName)
}
