import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { QueryContent } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { ScreenScrollView } from '@/components/common/screen-scroll-view'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus'
import type { RootScreenProps } from '@/types/navigation'

import { ContactHandles } from '../components/contact-handles'
import { ContactSummary } from '../components/contact-summary'
import { LastChatRows } from '../components/last-chat-rows'
import { useContactWithFallback } from '../hooks/use-contact-with-fallback'

function ContactSkeleton(): ReactElement {
  return (
    <Skeleton className='items-center gap-5 bg-surface px-4 pb-4 pt-6'>
      <SkeletonBlock className='h-24 w-24 rounded-full' />
      <SkeletonBlock className='h-7 w-1/2' />
      <SkeletonBlock className='h-12 w-full rounded-xl' />
    </Skeleton>
  )
}

export function ContactDetailScreen({ route }: RootScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation('contact-directory')
  const contactQuery = useContactWithFallback(route.params.contactId)
  useRefetchOnFocus(contactQuery.refetch)

  return (
    <Screen background='surfaceGrouped' header={<Header hasBackButton title={t('detail.title')} />}>
      <QueryContent query={contactQuery} skeleton={<ContactSkeleton />}>
        {(contact) => (
          <ScreenScrollView className='gap-2'>
            <ContactSummary contact={contact} />
            <ContactHandles contact={contact} />
            <LastChatRows chatId={contact.lastChatId} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  )
}
