import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { useTeam } from '@/features/accounts/queries/use-queries'

interface ActorFilterProps {
  /** Null selects the whole team. */
  actorId: string | null
  onChange: (actorId: string | null) => void
}

export function ActorFilter({ actorId, onChange }: ActorFilterProps): ReactElement {
  const { t } = useTranslation('activity-log')
  const { data: team = [] } = useTeam()

  return (
    <ChipRow>
      <Chip label={t('everyone')} isSelected={actorId === null} onPress={() => onChange(null)} />
      {team.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          leading={<Avatar name={name} size={28} />}
          isSelected={id === actorId}
          onPress={() => onChange(id)}
          className='max-w-60'
        />
      ))}
    </ChipRow>
  )
}
