/** Font size and line height of each `text-*` class. */
export const FONT_SIZES = {
  display: ['28px', '34px'],
  title: ['18px', '24px'],
  row: ['17px', '22px'],
  body: ['16px', '22px'],
  preview: ['15px', '20px'],
  footnote: ['14px', '19px'],
  label: ['13px', '18px'],
  caption: ['12px', '16px'],
  tab: ['11px', '14px']
} satisfies Record<string, [fontSize: string, lineHeight: string]>

export const MAX_FONT_SCALE = 2

/** For a headline or a label in a narrow column, where a larger scale would split words. */
export const LIMITED_FONT_SCALE = 1.3
