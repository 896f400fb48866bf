import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useIsNarrowPane } from '@/context/pane-context'

import type { MetricReport } from '../hooks/use-metric-reports'
import { describeFigures } from '../utils/figures'

/** Keeps "45m 59s" on one line in half of a 320 dp screen. */
const NARROW_TOTAL_FONT_SIZE_DP = 24

function ChangeLabel({ change }: { change: NonNullable<MetricReport['change']> }): ReactElement {
  const { t } = useTranslation('insights')
  if (change.direction === 'none') {
    return (
      <Text variant='label' color='textMuted'>
        {t('change.none')}
      </Text>
    )
  }

  const color = change.isImprovement ? 'successText' : 'windowWarningText'
  return (
    <View className='flex-row items-center'>
      <Icon name={`arrow-${change.direction}`} size={13} color={color} />
      <Text variant='label' color={color}>
        {change.text}
      </Text>
    </View>
  )
}

export function MetricTile({ report, dayCount }: { report: MetricReport; dayCount: number }): ReactElement {
  const { t } = useTranslation('insights')
  const isNarrowPane = useIsNarrowPane()

  return (
    <View
      accessible
      role='group'
      aria-label={describeFigures(report.totalFigures)}
      className='flex-1 rounded-2xl bg-surface-elevated px-4 py-3'
    >
      <Text variant='label' color='textMuted'>
        {report.label}
      </Text>
      <View className='grow items-start'>
        <Text variant='display' style={isNarrowPane && { fontSize: NARROW_TOTAL_FONT_SIZE_DP }}>
          {report.totalText}
        </Text>
        {report.change && <ChangeLabel change={report.change} />}
      </View>
      <Text variant='caption' color='textMuted' className='font-normal'>
        {report.change ? t('period.previous', { count: dayCount }) : t('change.unknown')}
      </Text>
    </View>
  )
}
