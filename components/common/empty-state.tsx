import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import type { Tone } from '@/constants/tones'

import { Button, type ButtonProps } from '../ui/button'
import type { IconName } from '../ui/icon'
import { IconCircle } from '../ui/icon-circle'
import { Text } from '../ui/text'

/** In a shorter window, the icon would push `children` out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON_DP = 720

interface EmptyStateProps {
  /** An icon's name, which is drawn in a tinted circle, or an illustration. */
  icon: IconName | ReactElement
  title: string
  message: string
  tone?: Tone
  action?: ButtonProps
  /** Shown under the message. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions()
  const hasIcon = !children || height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ICON_DP

  return (
    <ScrollView
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerClassName='grow items-center justify-center px-8 pb-12 pt-8'
    >
      {hasIcon && (
        <View className='mb-6'>
          {typeof icon === 'string' ? <IconCircle icon={icon} tone={tone} size={88} iconSize={40} /> : icon}
        </View>
      )}
      <Text variant='title' role='heading' className='text-center'>
        {title}
      </Text>
      <Text variant='preview' color='textMuted' className='mt-2 max-w-72 text-center'>
        {message}
      </Text>
      {children}
      {action && <Button className='mt-6 min-w-32' {...action} />}
    </ScrollView>
  )
}

export function NoResultsState({ query, action }: { query: string; action?: ButtonProps }): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon='search-outline'
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage', { query })}
      action={action}
    />
  )
}

export function NotAllowedState(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon='lock-closed-outline'
      tone='expired'
      title={t('states.notAllowedTitle')}
      message={t('states.notAllowedMessage')}
    />
  )
}
