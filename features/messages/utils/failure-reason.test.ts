import { getFailureRemedy, getReasonForErrorCode } from './failure-reason'

/** The codes of the authorisation, throttling, integrity and send errors that the pywa library defines. */
const SEND_ERROR_CODES = [
  0, 3, 4, 10, 190, 200, 299, 368, 80007, 130429, 130472, 130497, 131000, 131005, 131008, 131009, 131016, 131021,
  131026, 131030, 131031, 131037, 131042, 131044, 131045, 131047, 131048, 131049, 131050, 131051, 131052, 131053,
  131056, 131057, 131062, 131063, 131064, 132000, 132001, 132005, 132007, 132008, 132012, 132015, 132016, 132068,
  132069, 133016, 135000, 137000
]

it('has a reason for every send error of the platform', () => {
  expect(SEND_ERROR_CODES.filter((code) => getReasonForErrorCode(code) === undefined)).toEqual([])
})

it.each([
  [190, 'platform_setup', 'admin'],
  [368, 'account_restricted', 'admin'],
  [130472, 'marketing_held', 'platform'],
  [130497, 'country_restricted', 'platform'],
  ['132012', 'template_mismatch', 'sender'],
  [132016, 'template_unavailable', 'sender'],
  [131050, 'opted_out', 'customer'],
  [131016, 'platform_unavailable', 'retry']
])('maps the code %j to the reason %s with the remedy %s', (code, expectedReason, expectedRemedy) => {
  const reason = getReasonForErrorCode(code)

  expect([reason, getFailureRemedy(reason)]).toEqual([expectedReason, expectedRemedy])
})
