import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Text } from '@/components/ui/text'

/** Sending a template has two screens: a picker and the form. */
export const STEP_COUNT = 2

export function TemplateStepHeader({ title, step }: { title: string; step: number }): ReactElement {
  const { t } = useTranslation('templates')
  const stepLabel = (
    <Text variant='label' color='onHeader' className='px-2.5'>
      {t('step', { step, stepCount: STEP_COUNT })}
    </Text>
  )
  return <Header hasBackButton title={title} actions={stepLabel} />
}
