import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ExplainInput } from '@/adapters/local-ai'
import { Sheet } from '@/components/ui/sheet'

import { aiKeys } from '../queries/keys'
import { useAiResult } from '../queries/use-ai-result'
import { AiSheetContent } from './ai-sheet-content'

interface ExplanationProps extends Omit<ExplainInput, 'language'> {
  subtitle: string
  onClose: () => void
}

function Explanation({ kind, title, subtitle, figures, onClose }: ExplanationProps): ReactElement {
  const { t, i18n } = useTranslation('ai')
  const input = { kind, title: `${title} (${subtitle})`, figures, language: i18n.language }
  const result = useAiResult(aiKeys.explanation(input), (localAI, signal) => localAI.explain(input, signal))

  return (
    <AiSheetContent
      title={title}
      subtitle={subtitle}
      progressLabel={t('explanation.progress')}
      result={result}
      onClose={onClose}
    />
  )
}

/** Explains `figures`, or suggests campaigns from them. The model runs only while the sheet is open. */
export function ExplanationSheet({
  isOpen,
  ...explanationProps
}: ExplanationProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={explanationProps.onClose}>
      <Explanation {...explanationProps} />
    </Sheet>
  )
}
