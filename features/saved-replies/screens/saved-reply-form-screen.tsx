import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import type { RootScreenProps } from '@/types/navigation'

import { SavedReplyForm } from '../components/saved-reply-form'
import { useSavedReplies } from '../queries/use-queries'

export function SavedReplyFormScreen({ route }: RootScreenProps<'SavedReplyForm'>): ReactElement {
  const { t } = useTranslation('saved-replies')
  const { savedReplyId } = route.params
  // If a teammate deletes the reply meanwhile, the form keeps its text and saves it as a new reply.
  const reply = useSavedReplies().data?.find(({ id }) => id === savedReplyId)

  return (
    <Screen header={<Header hasBackButton title={t(savedReplyId ? 'form.editTitle' : 'form.addTitle')} />}>
      <SavedReplyForm reply={reply} />
    </Screen>
  )
}
