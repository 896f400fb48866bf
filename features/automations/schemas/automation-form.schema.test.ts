import type { AutomationRule } from './automation.schema'
import { automationFormSchema, getAutomationFormValues } from './automation-form.schema'

const RULE: AutomationRule = {
  name: 'Weddings',
  trigger: 'keyword',
  triggerValue: 'wedding',
  action: 'send_text',
  actionValue: 'Congratulations!'
}

function submitRule(changes: Partial<AutomationRule>) {
  return automationFormSchema.safeParse(getAutomationFormValues({ ...RULE, ...changes }))
}

it.each([
  { trigger: 'new_chat', triggerValue: null },
  { trigger: 'outside_hours', triggerValue: '18:00-02:30' },
  { trigger: 'no_reply', triggerValue: '23' },
  { trigger: 'no_reply', triggerValue: '72', action: 'close_chat', actionValue: null }
])('submits a valid rule unchanged: %j', (changes) => {
  expect(submitRule(changes).data).toEqual({ ...RULE, ...changes })
})

it.each([
  ['name', 'required', { name: '  ' }],
  ['name', 'tooLong', { name: 'x'.repeat(61) }],
  ['triggerValues.keyword', 'required', { triggerValue: ' ' }],
  ['triggerValues.outside_hours', 'equalTimes', { trigger: 'outside_hours', triggerValue: '09:00-09:00' }],
  ['action', 'outsideWindow', { trigger: 'no_reply', triggerValue: '24' }],
  ['actionValues.send_text', 'tooLong', { actionValue: 'x'.repeat(4097) }],
  ['actionValues.assign', 'notChosen', { action: 'assign', actionValue: null }]
])('reports on %s the error %s', (path, message, changes) => {
  expect(submitRule(changes).error?.issues).toMatchObject([{ path: path.split('.'), message }])
})

it('drops the value of a trigger that is no longer selected', () => {
  const values = { ...getAutomationFormValues(RULE), trigger: 'chat_closed' }

  expect(automationFormSchema.parse(values).triggerValue).toBeNull()
})

it.each([
  { trigger: 'order_paid' },
  { action: 'send_receipt' },
  { trigger: 'outside_hours', triggerValue: 'weekends' }
])('has no form values for a rule with %j', (changes) => {
  expect(getAutomationFormValues({ ...RULE, ...changes })).toBeNull()
})

it('saves a first-reply rule with its own action, whichever action was chosen before', () => {
  const values = { ...getAutomationFormValues(RULE), trigger: 'first_reply' }

  expect(automationFormSchema.parse(values)).toMatchObject({ action: 'assign_to_author', actionValue: null })
})
