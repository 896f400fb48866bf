import type { PairingResponse } from '../schemas/account.schema'
import { createPairedAccount } from './paired-account'

const SITE_URL = 'https://bakery.example'
const RESPONSE: PairingResponse = {
  deviceToken: 'token',
  role: 'admin',
  userId: '1',
  apiVersion: 1,
  siteName: 'Bakery'
}

it('labels an account with its host when the site has no name', () => {
  expect(createPairedAccount(SITE_URL, { ...RESPONSE, siteName: ' ' }, []).label).toBe('bakery.example')
})

it('numbers the label of a second user of one site', () => {
  const firstAccount = createPairedAccount(SITE_URL, RESPONSE, [])

  const secondAccount = createPairedAccount(SITE_URL, { ...RESPONSE, userId: '2' }, [firstAccount])

  expect(secondAccount.label).toBe('Bakery (2)')
})
