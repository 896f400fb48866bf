import type { ReactElement, ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { GroupLabel } from '@/components/ui/section-heading'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import { useBusinessName } from '@/features/accounts/hooks/use-business-name'

import type { ProfileControl } from './profile-fields'

function DetailRow({ icon, text, color }: { icon: IconName; text?: string; color: ColorToken }): ReactElement | null {
  if (!text?.trim()) return null

  return (
    <View className='flex-row gap-3 border-t border-separator px-4 py-2.5'>
      <Icon name={icon} size={18} color='textMuted' />
      <Text variant='footnote' color={color} numberOfLines={4} className='flex-1'>
        {text.trim()}
      </Text>
    </View>
  )
}

/** The profile as customers will see it, updated while the form is edited. */
export function ProfilePreview({ control, photo }: { control: ProfileControl; photo: ReactNode }): ReactElement {
  const { t } = useTranslation('business-profile')
  const { about, description, email, website, secondWebsite } = useWatch({ control })
  const businessName = useBusinessName()

  return (
    <View role='region' aria-label={t('preview')} className='bg-surface-grouped pb-4'>
      <GroupLabel title={t('preview')} className='pt-3.5' />
      <View className='mx-4 rounded-2xl bg-surface'>
        <View className='items-center gap-1 p-4'>
          {photo}
          <Text variant='title' className='mt-2 text-center'>
            {businessName}
          </Text>
          <Text variant='preview' color='textMuted' numberOfLines={5} className='self-stretch text-center'>
            {about?.trim()}
          </Text>
        </View>
        <DetailRow icon='storefront-outline' text={description} color='text' />
        <DetailRow icon='mail-outline' text={email} color='actionText' />
        <DetailRow icon='globe-outline' text={website} color='actionText' />
        <DetailRow icon='globe-outline' text={secondWebsite} color='actionText' />
      </View>
    </View>
  )
}
