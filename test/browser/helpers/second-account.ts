import type { AppDriver } from './app-driver'

/** Pairs the florist's Admin and then Harbor Dental, which is left active. */
export async function signInToBothSites(app: AppDriver) {
  await app.signIn('Admin')
  await app.pressButton(/switch account/)
  await app.pressButton('Add account')
  await app.pressText('Second site')
  await app.locateButton(/Harbor Dental, switch account/).waitFor()
}
