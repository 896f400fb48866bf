import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccountClient } from '@/context/account-client-context'
import { cacheRecord, refetchRecords, removeCachedRecord } from '@/lib/network/record-cache'
import { createRecordSaver, type RecordEdit } from '@/lib/network/shared-records'

import { AUTOMATIONS_ENDPOINT, deleteAutomation, setAutomationEnabled } from '../api/automations.api'
import type { Automation, AutomationInput } from '../schemas/automation.schema'
import { automationKeys } from './keys'

/** Saves one form's rule. */
export function useSaveAutomation(): UseMutationResult<Automation, Error, RecordEdit<AutomationInput>> {
  const client = useAccountClient()
  const [saveAutomation] = useState(() =>
    createRecordSaver(client, AUTOMATIONS_ENDPOINT, client.queryClient.getQueryData(automationKeys.list))
  )
  return useMutation({
    mutationFn: saveAutomation,
    onSuccess: (automation) => cacheRecord(client.queryClient, automationKeys.list, automation),
    onSettled: () => refetchRecords(client.queryClient, automationKeys.list),
    meta: { hasInlineError: true }
  })
}

export function useSetAutomationEnabled(automationId: string): UseMutationResult<Automation, Error, boolean> {
  const client = useAccountClient()
  return useMutation({
    // The scope sends quick successive changes in order.
    scope: { id: `automation:${automationId}` },
    mutationFn: (enabled) => setAutomationEnabled(client, automationId, enabled),
    onSuccess: (automation) => cacheRecord(client.queryClient, automationKeys.list, automation),
    onSettled: () => refetchRecords(client.queryClient, automationKeys.list)
  })
}

export function useDeleteAutomation(automationId: string): UseMutationResult<void, Error, void> {
  const client = useAccountClient()
  return useMutation({
    mutationFn: () => deleteAutomation(client, automationId),
    onSuccess: () => removeCachedRecord(client.queryClient, automationKeys.list, automationId),
    onSettled: () => refetchRecords(client.queryClient, automationKeys.list)
  })
}
