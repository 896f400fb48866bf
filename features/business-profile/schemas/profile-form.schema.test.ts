import { profileFormSchema, type ProfileFormValues } from './profile-form.schema'

function submitProfile(changes: Partial<ProfileFormValues>) {
  return profileFormSchema.safeParse({
    about: 'Flowers',
    description: '',
    email: '',
    website: '',
    secondWebsite: '',
    coordinates: '',
    address: '',
    ...changes
  })
}

it.each([
  ['shop.example', 'https://shop.example'],
  [' \u200bwww.shop.example/Menu?day=1 ', 'https://www.shop.example/Menu?day=1'],
  ['shop.example/go?to=https://other.example', 'https://shop.example/go?to=https://other.example'],
  ['HTTP://Shop.Example', 'http://shop.example']
])('saves the website %j as %s', (website, expectedUrl) => {
  expect(submitProfile({ website }).data?.websites).toEqual([expectedUrl])
})

it('saves a repeated website once', () => {
  const result = submitProfile({ website: 'shop.example', secondWebsite: 'https://shop.example/' })

  expect(result.data?.websites).toEqual(['https://shop.example'])
})

it.each([' hello@shop.example\n', 'mailto:hello@shop.example'])(
  'extracts the address from the pasted email %j',
  (email) => {
    expect(submitProfile({ email }).data?.email).toBe('hello@shop.example')
  }
)

it('saves a pasted address of several lines as one line', () => {
  const result = submitProfile({ coordinates: '38.9, -77.1', address: '12 Mill Lane,\r\nSpringfield ' })

  expect(result.data?.location).toEqual({ latitude: 38.9, longitude: -77.1, address: '12 Mill Lane, Springfield' })
})

it('removes the location when its coordinates are cleared', () => {
  expect(submitProfile({ address: '12 Mill Lane' }).data?.location).toBeNull()
})

it('counts an emoji in About as one character', () => {
  expect(submitProfile({ about: '🌷'.repeat(139) }).success).toBe(true)
})

it.each([
  ['about', 'required', ' '],
  ['about', 'tooLong', 'x'.repeat(140)],
  ['description', 'tooLong', 'x'.repeat(513)],
  ['email', 'invalidEmail', 'hello@shop'],
  ['website', 'invalidWebsite', 'shop'],
  ['website', 'invalidWebsite', 'my shop.example'],
  ['website', 'invalidWebsite', 'hello@shop.example'],
  ['website', 'invalidWebsite', 'ftp://shop.example'],
  ['secondWebsite', 'tooLong', `shop.example/${'x'.repeat(240)}`]
])('reports on %s the error %s (case %#)', (name, message, value) => {
  expect(submitProfile({ [name]: value }).error?.issues).toMatchObject([{ path: [name], message }])
})
