import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { RefreshControlProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { NoResultsState } from '@/components/common/empty-state'
import { RecyclerList } from '@/components/common/recycler-list'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { SearchField } from '@/components/ui/search-field'
import { Separator } from '@/components/ui/separator'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { EMPTY_QUERY, parseSearchQuery } from '@/lib/text/text-search'

import type { Template } from '../schemas/template.schema'
import { formatLanguageTag } from '../utils/language-names'
import { filterTemplates, findTemplateLanguage, getTemplateLanguages } from '../utils/template-filters'
import { getTemplateRestriction } from '../utils/template-restriction'
import { TemplateRow } from './template-row'

interface TemplateListProps {
  templates: Template[]
  recipient: Contact | undefined
  chatLanguage: string | null
  refreshControl: ReactElement<RefreshControlProps>
  onSelect: (template: Template) => void
}

export function TemplateList({
  templates,
  recipient,
  chatLanguage,
  refreshControl,
  onSelect
}: TemplateListProps): ReactElement {
  const { t } = useTranslation('templates')
  const insets = useSafeAreaInsets()
  const [input, setInput] = useState('')
  // Undefined until the user chooses; null selects every language.
  const [chosenLanguage, setChosenLanguage] = useState<string | null>()

  const language = findTemplateLanguage(templates, chosenLanguage === undefined ? chatLanguage : chosenLanguage)
  const query = parseSearchQuery(input)
  const matchingTemplates = filterTemplates(templates, language, query)
  const hasLanguageTags =
    new Set(filterTemplates(templates, language, EMPTY_QUERY).map((item) => item.language)).size > 1
  const allLanguagesAction = { label: t('picker.searchAllLanguages'), onPress: () => setChosenLanguage(null) }

  return (
    <>
      <SearchField value={input} onChangeText={setInput} placeholder={t('picker.search')} className='mx-4 mt-3' />
      <ChipRow contentClassName='py-3'>
        <Chip label={t('picker.allLanguages')} isSelected={language === null} onPress={() => setChosenLanguage(null)} />
        {getTemplateLanguages(templates, chatLanguage).map((code) => (
          <Chip
            key={code}
            label={formatLanguageTag(code)}
            isSelected={code === language}
            onPress={() => setChosenLanguage(code)}
          />
        ))}
      </ChipRow>
      <Separator />
      {matchingTemplates.length === 0 ? (
        <NoResultsState query={input.trim()} action={language === null ? undefined : allLanguagesAction} />
      ) : (
        <RecyclerList
          data={matchingTemplates}
          keyExtractor={(template) => template.id}
          renderItem={({ item }) => (
            <TemplateRow
              template={item}
              query={query}
              hasLanguageTag={hasLanguageTags}
              restriction={getTemplateRestriction(item, recipient)}
              onPress={onSelect}
            />
          )}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          refreshControl={refreshControl}
        />
      )}
    </>
  )
}
