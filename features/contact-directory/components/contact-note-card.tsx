import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormattedText } from '@/components/common/formatted-text'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Text, TextSpan } from '@/components/ui/text'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useContactNote } from '@/features/contacts/hooks/use-contact-note'
import type { Contact } from '@/features/contacts/schemas/contact.schema'

/** The team's note, or a row that adds one. Support only reads it. */
export function ContactNoteCard({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation(['contact-directory', 'contacts'])
  const navigation = useNavigation()
  const canEditContacts = usePermission('editContacts')
  const note = useContactNote(contact)
  const openForm = (): void => navigation.navigate('ContactNote', { contactId: contact.id })

  if (note === null && !canEditContacts) return null
  if (note === null) {
    return (
      <ListGroup>
        <ListRow
          icon='bookmark-outline'
          iconTone='note'
          title={t('note.add')}
          subtitle={t('note.teamOnly')}
          hasChevron
          onPress={openForm}
        />
      </ListGroup>
    )
  }

  return (
    <View className='bg-surface px-4 py-3'>
      <View className='gap-1 rounded-2xl border border-note-accent/20 bg-note-container px-3.5 py-3'>
        <View className='flex-row items-center gap-1.5 pe-8'>
          <Icon name='bookmark' size={15} color='noteAccent' />
          <Text variant='label' color='noteAccent' className='flex-1 font-normal'>
            <TextSpan className='font-semibold'>{t('contacts:note.title')}</TextSpan> · {t('note.teamOnly')}
          </Text>
        </View>
        <FormattedText selectable text={note} color='noteText' />
        {canEditContacts && (
          <IconButton
            icon='create-outline'
            iconSize={20}
            color='noteAccent'
            label={t('note.edit')}
            onPress={openForm}
            className='absolute end-0 top-0'
          />
        )}
      </View>
    </View>
  )
}
