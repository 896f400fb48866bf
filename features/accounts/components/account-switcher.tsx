import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/avatar'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'

import { useAccounts, useActiveAccount, useHasUnreadInOtherAccount } from '../hooks/use-accounts'
import { useAwayText, useOwnAvailability } from '../hooks/use-availability'
import { AccountSheet } from './account-sheet'
import { AvailabilityAvatar } from './availability-avatar'

function SwitcherButton({ avatar, awayText }: { avatar: ReactElement; awayText: string | null }): ReactElement {
  const { t } = useTranslation('accounts')
  const { id, label } = useActiveAccount()
  const hasUnreadElsewhere = useHasUnreadInOtherAccount()
  const hasRevokedElsewhere = useAccounts().some((account) => account.id !== id && account.status === 'revoked')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function getAccessibleLabel(): string {
    if (hasRevokedElsewhere) return t('list.switchWithRevoked', { label })
    return t(hasUnreadElsewhere ? 'list.switchWithUnread' : 'list.switch', { label })
  }

  return (
    <>
      <Pressable
        aria-label={getAccessibleLabel()}
        aria-valuetext={awayText ?? undefined}
        onPress={() => setIsSheetOpen(true)}
        className='min-h-11 max-w-full flex-row items-center gap-1.5 self-start'
      >
        {avatar}
        <View className='ms-1.5 shrink'>
          <Text variant='title' color='onHeader' numberOfLines={1}>
            {label}
          </Text>
          {awayText !== null && (
            <View className='flex-row items-center gap-1'>
              <Icon name='moon' size={12} color='onHeader' />
              <Text variant='label' color='onHeader' numberOfLines={1} className='shrink'>
                {awayText}
              </Text>
            </View>
          )}
        </View>
        <Icon name='chevron-down' size={16} color='onHeader' />
        {hasRevokedElsewhere && (
          <View className='h-5 w-5 items-center justify-center rounded-full border-[1.5px] border-on-header bg-danger-fill'>
            <Icon name='alert' size={14} color='onFill' />
          </View>
        )}
        {hasUnreadElsewhere && !hasRevokedElsewhere && (
          <View className='h-[11px] w-[11px] rounded-full border-[1.5px] border-on-header bg-danger-fill' />
        )}
      </Pressable>
      <AccountSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}

function ConnectedSwitcher({ label }: { label: string }): ReactElement {
  const availability = useOwnAvailability()
  const awayText = useAwayText(availability)
  const avatar = <AvailabilityAvatar name={label} availability={availability} size={32} hasRing />
  return <SwitcherButton avatar={avatar} awayText={awayText} />
}

/** The active account in a header; pressing it lists the others. */
export function AccountSwitcher(): ReactElement {
  const { label, status } = useActiveAccount()
  // Availability is read from the account's client, which a revoked account lacks.
  if (status === 'revoked') return <SwitcherButton avatar={<Avatar name={label} size={32} hasRing />} awayText={null} />
  return <ConnectedSwitcher label={label} />
}
