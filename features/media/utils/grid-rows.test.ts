import { mediaSchema } from '../schemas/media.schema'
import { createGridRows } from './grid-rows'

function describeRows(dates) {
  const items = dates.map((date, index) =>
    mediaSchema.parse({ id: `media-${index}`, url: '', mime: 'image/png', sizeBytes: 1, createdAt: date.toISOString() })
  )
  return createGridRows(items, true).map((row) => (row.kind === 'month' ? 'heading' : row.items.length))
}

describe('createGridRows', () => {
  it('puts at most three items in a row', () => {
    expect(describeRows(Array(7).fill(new Date(2026, 4, 15)))).toEqual(['heading', 3, 3, 1])
  })

  it.each([
    [true, ['month', 'tiles', 'file', 'file']],
    [false, ['month', 'tiles', 'tiles']]
  ])('with hasFileRows %s, lays out photos around a document and audio as %j', (hasFileRows, expectedKinds) => {
    const mimes = ['image/png', 'application/pdf', 'audio/ogg', 'image/jpeg']
    const items = mimes.map((mime) => ({ id: mime, mime, createdAt: '2026-05-15T12:00:00Z' }))

    expect(createGridRows(items, hasFileRows).map(({ kind }) => kind)).toEqual(expectedKinds)
  })

  it('starts a month at local midnight', () => {
    expect(describeRows([new Date(2026, 4, 1, 0, 0), new Date(2026, 3, 30, 23, 59)])).toEqual([
      'heading',
      1,
      'heading',
      1
    ])
  })
})
