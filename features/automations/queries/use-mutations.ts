import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import type { AccountClient } from '@/lib/network/account-client'
import { createRecordSaver, type RecordEdit } from '@/lib/network/shared-records'

import { AUTOMATIONS_ENDPOINT, deleteAutomation, setAutomationEnabled } from '../api/automations.api'
import type { Automation, AutomationInput } from '../schemas/automation.schema'
import { automationKeys } from './keys'
import { getAutomationsOptions } from './options'

function updateCachedList(client: AccountClient, updateList: (list: Automation[]) => Automation[]): void {
  client.queryClient.setQueryData(getAutomationsOptions(client).queryKey, (list) => list && updateList(list))
}

/**
 * Follows every change. After a success it restarts a fetch in progress, whose older response would undo the change.
 * After a failure it shows whether the site applied the change and only the response was lost.
 */
function refetchList({ queryClient }: AccountClient): void {
  void queryClient.invalidateQueries({ queryKey: automationKeys.list })
}

function cacheAutomation(client: AccountClient, automation: Automation): void {
  updateCachedList(client, (list) =>
    list.some(({ id }) => id === automation.id)
      ? list.map((item) => (item.id === automation.id ? automation : item))
      : [...list, automation]
  )
}

/** Saves one form's rule. */
export function useSaveAutomation(): UseMutationResult<Automation, Error, RecordEdit<AutomationInput>> {
  const client = useAccountClient()
  const [saveAutomation] = useState(() =>
    createRecordSaver(client, AUTOMATIONS_ENDPOINT, client.queryClient.getQueryData(automationKeys.list))
  )
  return useMutation({
    mutationFn: saveAutomation,
    onSuccess: (automation) => cacheAutomation(client, automation),
    onSettled: () => refetchList(client),
    meta: { hasInlineError: true }
  })
}

export function useSetAutomationEnabled(automationId: string): UseMutationResult<Automation, Error, boolean> {
  const client = useAccountClient()
  return useMutation({
    // The scope sends quick successive changes in order.
    scope: { id: `automation:${automationId}` },
    mutationFn: (enabled) => setAutomationEnabled(client, automationId, enabled),
    onSuccess: (automation) => cacheAutomation(client, automation),
    onSettled: () => refetchList(client)
  })
}

export function useDeleteAutomation(automationId: string): UseMutationResult<void, Error, void> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: () => deleteAutomation(client, automationId),
    onSuccess: () => updateCachedList(client, (list) => list.filter(({ id }) => id !== automationId)),
    onSettled: () => refetchList(client)
  })
}
