import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/accounts/hooks/use-accounts'

interface FieldShortcutsProps {
  chatId: string
  onOpenSavedReplies: () => void
}

/** The saved reply and template icons inside the empty reply field. */
export function FieldShortcuts({ chatId, onOpenSavedReplies }: FieldShortcutsProps): ReactElement {
  const { t } = useTranslation('composer')
  const navigation = useNavigation()
  const canSendTemplates = usePermission('sendTemplates')

  return (
    <View className='-my-0.5 -ms-3 flex-row'>
      <IconButton icon='flash-outline' iconSize={22} label={t('chooseSavedReply')} onPress={onOpenSavedReplies} />
      {canSendTemplates && (
        <IconButton
          icon='reader-outline'
          iconSize={22}
          label={t('chooseTemplate')}
          onPress={() => navigation.navigate('TemplatePicker', { chatId })}
        />
      )}
    </View>
  )
}
