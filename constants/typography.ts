/** Font size and line height of each `text-*` class, in dp. */
export const FONT_SIZES = {
  display: { fontSize: 28, lineHeight: 34 },
  title: { fontSize: 18, lineHeight: 24 },
  row: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  preview: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 }
}

export const MAX_FONT_SCALE = 2

/** For a headline or a label in a narrow column, where a larger scale would split words. */
export const LIMITED_FONT_SCALE = 1.3

/** Above this scale, a name no longer fits on one line beside a time or a tag. */
export const LARGE_FONT_SCALE = 1.5
