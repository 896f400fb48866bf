import { AVATAR_FILLS, type ColorToken, PALETTES } from './colors'
import { TONES } from './tones'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function createPairs(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })))
}

const SURFACES: ColorToken[] = ['surface', 'surfaceGrouped', 'surfaceElevated']
const BUBBLES: ColorToken[] = ['bubbleIncoming', 'bubbleOutgoing', 'quoteIncoming', 'quoteOutgoing']

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...createPairs(
    ['text', 'textMuted', 'actionText', 'dangerText', 'successText', 'aiText'],
    [...SURFACES, 'surfaceMuted', 'chatBackground']
  ),
  ...createPairs(['text', 'textMuted'], ['actionContainer', 'dangerContainer', 'aiContainer', 'mediaPlaceholder']),
  ...createPairs(['text', 'bubbleMetadata', 'bubbleLink'], BUBBLES),
  ...createPairs(['onHeader'], ['headerStart', 'headerEnd', 'headerField']),
  ...createPairs(['onFill'], ['dangerFill', 'successFill', 'bannerFill']),
  ...createPairs(['noteText'], ['noteContainer']),
  ...createPairs(['text'], ['searchMatch']),
  ...createPairs(['onInverse'], ['surfaceInverse'])
]

const GRAPHIC_PAIRS = [
  ...createPairs(['controlBorder', 'actionFill', 'dangerFill', 'successFill', 'availableFill', 'aiFill'], SURFACES),
  ...createPairs(['receiptRead'], ['bubbleOutgoing', 'surface']),
  ...createPairs(
    ['topicOrderChart', 'topicBookingChart', 'topicComplaintChart', 'topicQuestionChart', 'topicOtherChart'],
    SURFACES
  )
]

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  function findPairsBelow(minContrast: number, pairs: typeof TEXT_PAIRS) {
    return pairs.filter((pair) => getContrastRatio(palette[pair.foreground], palette[pair.background]) < minContrast)
  }

  it('gives every text pair a contrast of 4.5:1', () => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, TEXT_PAIRS)).toEqual([])
  })

  it('gives every icon and chart pair a contrast of 3:1', () => {
    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, GRAPHIC_PAIRS)).toEqual([])
  })

  it('gives initials a contrast of 4.5:1 on every avatar fill', () => {
    expect(AVATAR_FILLS.filter((fill) => getContrastRatio(palette.onFill, fill) < MIN_TEXT_CONTRAST)).toEqual([])
  })
})
