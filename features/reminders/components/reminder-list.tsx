import { startOfMinute } from 'date-fns/startOfMinute'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RecyclerList } from '@/components/common/recycler-list'
import { GroupGap, Separator } from '@/components/ui/separator'
import { useClock } from '@/hooks/use-clock'
import { playHaptic } from '@/lib/ui/haptics'

import type { Reminder } from '../schemas/reminder.schema'
import { groupReminders, type ReminderGroup } from '../utils/reminder-groups'
import { ReminderGroupHeading } from './reminder-group-heading'
import { ReminderMenu } from './reminder-menu'
import { ReminderRow } from './reminder-row'
import { ReminderWarning } from './reminder-warning'

interface ListItem {
  group: ReminderGroup
  /** Null for the group's heading. */
  reminder: Reminder | null
}

export function ReminderList({ reminders }: { reminders: Reminder[] }): ReactElement {
  const insets = useSafeAreaInsets()
  const minuteStartMs = useClock((nowMs) => startOfMinute(nowMs).getTime())
  const [menuReminder, setMenuReminder] = useState<Reminder | null>(null)
  const items = groupReminders(reminders, minuteStartMs).flatMap((group) =>
    [null, ...group.reminders].map((reminder): ListItem => ({ group, reminder }))
  )

  function openMenu(reminder: Reminder): void {
    playHaptic('impact')
    setMenuReminder(reminder)
  }

  function renderItem({ item: { group, reminder } }: { item: ListItem }): ReactElement {
    if (!reminder) return <ReminderGroupHeading group={group} />
    return (
      <View className='bg-surface'>
        <ReminderRow reminder={reminder} isOverdue={group.name === 'overdue'} onOpenMenu={openMenu} />
        {reminder === group.reminders.at(-1) ? <GroupGap /> : <Separator className='ms-[52px]' />}
      </View>
    )
  }

  return (
    <>
      <RecyclerList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ group, reminder }) => reminder?.id ?? group.name}
        getItemType={({ reminder }) => (reminder ? 'reminder' : 'heading')}
        ListHeaderComponent={ReminderWarning}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      {menuReminder && <ReminderMenu reminder={menuReminder} onClose={() => setMenuReminder(null)} />}
    </>
  )
}
