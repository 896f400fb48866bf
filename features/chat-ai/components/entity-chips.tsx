import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Entity } from '@/adapters/local-ai'
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet'
import type { IconName } from '@/components/ui/icon'
import { capitalizeName } from '@/features/ai/utils/capitalize-name'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import type { Message } from '@/features/messages/schemas/message.schema'

import { useDateLabel } from '../hooks/use-date-label'
import { useEntityActions } from '../hooks/use-entity-actions'
import { MessageChip } from './message-chip'

const ENTITY_ICONS: Record<Entity['type'], IconName> = {
  name: 'person-outline',
  orderNumber: 'cube-outline',
  date: 'calendar-outline'
}

interface EntityChipsProps {
  entities: Entity[]
  message: Message
  contact: Contact
}

function formatEntity(entity: Entity): Entity {
  return entity.type === 'name' ? { ...entity, text: capitalizeName(entity.text) } : entity
}

export function EntityChips({ entities, message, contact }: EntityChipsProps): ReactElement {
  const { t } = useTranslation('ai')
  const getActions = useEntityActions(message, contact)
  const getDateLabel = useDateLabel()
  const [menu, setMenu] = useState<{ title: string; actions: SheetAction[] } | null>(null)

  return (
    <>
      {entities.map(formatEntity).map((entity) => {
        const label = getDateLabel(entity) ?? entity.text
        return (
          <MessageChip
            key={label}
            label={label}
            accessibilityLabel={t(`entities.labels.${entity.type}`, { text: label })}
            icon={ENTITY_ICONS[entity.type]}
            onPress={() => setMenu({ title: entity.text, actions: getActions(entity) })}
          />
        )
      })}
      {menu && <ActionSheet isOpen {...menu} onClose={() => setMenu(null)} />}
    </>
  )
}
