import { getFileAppearance } from './file-appearance'

it.each([
  ['Table plan.XLSX', 'application/octet-stream', { tone: 'success', label: 'XLSX' }],
  ['invoice', 'application/pdf', { tone: 'danger', label: 'PDF' }],
  [null, 'audio/ogg; codecs=opus', { icon: 'mic', label: 'OGG' }],
  ['README', 'application/octet-stream', { tone: 'other', label: '' }]
])('gives %s of type %s the badge %j', (fileName, mime, expectedAppearance) => {
  expect(getFileAppearance({ fileName, mime })).toMatchObject(expectedAppearance)
})
