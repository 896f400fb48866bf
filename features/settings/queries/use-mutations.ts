import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'

import { useAccountActions } from '@/features/accounts/hooks/use-accounts'

import { settingsKeys } from './keys'

export function useClearCaches(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient()
  const { clearCaches } = useAccountActions()

  return useMutation({
    mutationFn: () => clearCaches(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: settingsKeys.usedBytes })
  })
}
