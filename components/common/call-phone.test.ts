import { Linking } from 'react-native'

import { callPhone } from './call-phone'

it.each([
  ['(+44) 20 7946 0958', 'tel:+442079460958'],
  ['\u202a+٩٧١ ٥٠ ١٢٣ ٤٥٦٧\u202c', 'tel:+971501234567'],
  ['*21*555#', 'tel:21555']
])('dials %j as %s', (phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)

  callPhone(phone)

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl)
})
