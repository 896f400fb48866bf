import { getLocales } from 'expo-localization'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/list-row'
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { findDeviceLanguage, isRtlLanguage, LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages'
import { reportError } from '@/lib/error-reporter'

import { usePreferences, usePreferencesStore } from '../hooks/use-preferences'
import type { Preferences } from '../store/preferences-store'

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings')
  const isRtl = useIsRtl()
  const { language } = usePreferences()
  const { updatePreferences } = usePreferencesStore()
  const deviceLanguage = findDeviceLanguage(getLocales())
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const options: SheetOption<Preferences['language']>[] = [
    { value: 'system', label: t('language.system'), subtitle: LANGUAGE_NAMES[deviceLanguage] },
    ...LANGUAGES.map((value) => ({
      value,
      label: LANGUAGE_NAMES[value],
      subtitle: isRtlLanguage(value) === isRtl ? undefined : t('language.restartNotice')
    }))
  ]

  return (
    <>
      <ListRow
        icon='globe-outline'
        title={t('language.title')}
        value={LANGUAGE_NAMES[language === 'system' ? deviceLanguage : language]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('language.title')}
        options={options}
        selectedValue={language}
        onSelect={(value) => updatePreferences({ language: value }).catch(reportError)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
