import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { QueryFallback } from '@/components/common/query-content'
import { Screen } from '@/components/common/screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

import { ProfileForm } from '../components/profile-form'
import { useBusinessProfile } from '../queries/use-queries'

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton className='gap-4 px-4 pt-12'>
      <SkeletonBlock className='h-24 w-24 self-center rounded-full' />
      <SkeletonBlock className='h-5 w-2/5 self-center' />
      <SkeletonBlock className='mb-6 h-4 w-3/4 self-center' />
      <SkeletonBlock className='h-24 rounded-xl' />
      <SkeletonBlock className='h-24 rounded-xl' />
    </Skeleton>
  )
}

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation('business-profile')
  const query = useBusinessProfile()
  if (query.data) return <ProfileForm profile={query.data} />

  return (
    <Screen header={<Header hasBackButton title={t('title')} />}>
      <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
    </Screen>
  )
}
