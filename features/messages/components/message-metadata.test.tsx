import { render } from '@testing-library/react-native'
import { Dimensions, Platform } from 'react-native'

import { MetadataSpacer } from './message-metadata'

function getSpacerWidth(platform, version) {
  jest.replaceProperty(Platform, 'OS', platform)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  return render(<MetadataSpacer timeLabel='10:00 AM' status='sent' />).toJSON().props.style.width
}

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }))

it('divides the spacer’s width by the font scale on Android 13, which multiplies it again', () => {
  expect(getSpacerWidth('android', 33)).toBe(getSpacerWidth('ios', '26.0') / 2)
})

it('keeps the spacer’s full width on Android 14, whose font scaling is nonlinear', () => {
  expect(getSpacerWidth('android', 34)).toBe(getSpacerWidth('ios', '26.0'))
})
