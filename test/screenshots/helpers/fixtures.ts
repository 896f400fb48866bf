import path from 'node:path'

import { test as browserTest } from '../../browser/helpers/fixtures'
import { writeContactSheets, type Capture } from './contact-sheet'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../dist/screenshots')
/** Sheets and menus animate in JavaScript, which Playwright cannot skip. */
const ANIMATION_DURATION_MS = 600
const THEME_CHANGE_DURATION_MS = 200

interface TestFixtures {
  /** Saves the current screen as `<project>/<scenario file>/<name>-light.png` and `-dark.png`. */
  captureScreen(name: string): Promise<void>
}

export const test = browserTest.extend<TestFixtures, { capturesByDirectory: Map<string, Capture[]> }>({
  capturesByDirectory: [
    async ({ browser }, provide) => {
      const capturesByDirectory = new Map<string, Capture[]>()
      await provide(capturesByDirectory)
      for (const [directory, captures] of capturesByDirectory) await writeContactSheets(browser, captures, directory)
    },
    { scope: 'worker', timeout: 0 }
  ],

  captureScreen: async ({ page, capturesByDirectory }, provide, { project, file }) => {
    const directory = path.join(OUTPUT_DIRECTORY, project.name, path.basename(file, '.screenshots.ts'))

    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS)
      const lightImage = await page.screenshot({ path: path.join(directory, `${name}-light.png`) })
      await page.emulateMedia({ colorScheme: 'dark' })
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS)
      const darkImage = await page.screenshot({ path: path.join(directory, `${name}-dark.png`) })
      await page.emulateMedia({ colorScheme: 'light' })

      const captures = capturesByDirectory.get(directory) ?? []
      capturesByDirectory.set(directory, [...captures, { name, images: [lightImage, darkImage] }])
    })
  }
})

export { expect } from '@playwright/test'
