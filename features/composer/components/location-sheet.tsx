import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { openMap } from '@/components/common/open-map'
import { QueryContent } from '@/components/common/query-content'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { ListSkeleton } from '@/components/ui/skeleton'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useBusinessName } from '@/features/accounts/hooks/use-business-name'
import { useCurrentUser } from '@/features/accounts/queries/use-queries'
import { formatCoordinates, type MessageLocation } from '@/lib/location'

interface LocationSheetProps {
  onSend: (location: MessageLocation) => void
  onClose: () => void
}

function MissingLocationNotice({ onClose }: Pick<LocationSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('composer')
  const navigation = useNavigation()
  const canEdit = usePermission('editBusinessProfile')

  function openProfile(): void {
    onClose()
    navigation.navigate('BusinessProfile')
  }

  return (
    <>
      <Notice
        icon='location-outline'
        title={t('location.missingTitle')}
        message={t(canEdit ? 'location.editorMessage' : 'location.readerMessage')}
      />
      {canEdit && <Button label={t('location.openProfile')} onPress={openProfile} />}
    </>
  )
}

function LocationPreview({
  location,
  onSend,
  onClose
}: LocationSheetProps & { location: MessageLocation }): ReactElement {
  const { t } = useTranslation(['composer', 'messages'])
  const title = location.name ?? t('location.title')

  function sendLocation(): void {
    onClose()
    onSend(location)
  }

  return (
    <>
      <View className='rounded-2xl bg-surface-muted py-1.5'>
        <ListRow
          icon='location'
          iconTone='actionFill'
          title={title}
          subtitle={location.address ?? formatCoordinates(location)}
          control={
            <IconButton
              icon='map-outline'
              color='actionText'
              label={t('messages:openMap')}
              onPress={() => openMap(location, title)}
            />
          }
        />
      </View>
      <Button icon='send' label={t('location.send')} onPress={sendLocation} />
    </>
  )
}

/** Shows the shop's location before it is sent. It comes from the stored `/me`, so it also works offline. */
export function LocationSheet(props: LocationSheetProps): ReactElement {
  const { t } = useTranslation('composer')
  const userQuery = useCurrentUser()
  const name = useBusinessName()

  return (
    <Sheet isOpen title={t('location.title')} onClose={props.onClose}>
      <View className='gap-4 px-4 pt-1'>
        <QueryContent query={userQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {({ location }) =>
            location ? (
              <LocationPreview {...props} location={{ ...location, name }} />
            ) : (
              <MissingLocationNotice onClose={props.onClose} />
            )
          }
        </QueryContent>
      </View>
    </Sheet>
  )
}
