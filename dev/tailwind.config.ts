import type { Config } from 'tailwindcss'

import productConfig from '../tailwind.config'

export default {
  ...productConfig,
  content: {
    relative: true,
    files: [...productConfig.content.files.map((glob) => `../${glob}`), './preview/**/*.{ts,tsx}']
  }
} satisfies Config
