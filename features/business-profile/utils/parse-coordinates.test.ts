import { parseCoordinates } from './parse-coordinates'

it.each([
  '38.9075, -77.0375',
  ' \u200e(38.9075,−77.0375)\n',
  '38.90750000000012 -77.03749999999',
  '38,9075, -77,0375',
  '38,9075;-77,0375',
  '٣٨٫٩٠٧٥، -٧٧٫٠٣٧٥',
  '38.9075° N, 77.0375° W',
  '77.0375W 38.9075N',
  `38°54'27.0"N 77°02'15.0"W`,
  '38° 54′ 27″ N, 77° 2′ 15″ W',
  "38°54.45'N 77°2.25'W",
  'geo:38.9075,-77.0375?z=17',
  'geo:0,0?q=38.9075,-77.0375(Shop)',
  'https://www.google.com/maps/place/Shop/@38.9,-77.04,17z/data=!4m6!8m2!3d1.5!4d2.5!3m5!8m2!3d38.9075!4d-77.0375!16s',
  'https://www.google.com/maps/@38.9075,-77.0375,17z',
  'https://www.google.com/maps/search/?api=1&query=38.9075%2C-77.0375',
  'https://www.google.com.br/maps/search/38.9075,+-77.0375?entry=tts',
  'https://www.google.com/maps/place/Fern+%26+Field/@38.9075,-77.0375,17z',
  'maps.google.com/?q=38.9075,-77.0375',
  'Fern & Field\nhttps://maps.apple.com/?address=1%20Mill%20Lane&ll=38.9075,-77.0375&q=Shop',
  'https://maps.apple.com/place?coordinate=38.9075%2C-77.0375&name=Shop',
  'https://waze.com/ul?ll=38.9075,-77.0375&navigate=yes',
  'https://www.bing.com/maps?cp=38.9075%7E-77.0375&lvl=16.0',
  'https://www.openstreetmap.org/?mlat=38.9075&mlon=-77.0375#map=12/38.9/-77.1',
  'https://www.openstreetmap.org/#map=19/38.9075/-77.0375'
])('reads the coordinates in %j', (input) => {
  expect(parseCoordinates(input)).toEqual({ coordinates: { latitude: 38.9075, longitude: -77.0375 } })
})

it.each([
  ['https://maps.app.goo.gl/Ab12Cd34', 'linkWithoutCoordinates'],
  ['https://maps.apple.com/?address=1%20Mill%20Lane', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/search/florist/@38.9,-77.04,12z', 'linkWithoutCoordinates'],
  ['https://yandex.com/maps/?ll=-77.0375%2C38.9075', 'linkWithoutCoordinates'],
  ['40,4168° N, 3,7038° O', 'ambiguousDirection'],
  ['12 Mill Lane', 'invalidCoordinates'],
  ['38,90', 'invalidCoordinates'],
  ['38.9075', 'invalidCoordinates'],
  ['138.9075, -77.0375', 'invalidCoordinates']
])('refuses %j with %s', (input, error) => {
  expect(parseCoordinates(input)).toEqual({ error })
})
