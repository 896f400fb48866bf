import { useTranslation } from 'react-i18next'

/** For what the layout engine does not mirror: transforms, gesture directions and drawings. */
export function useIsRtl(): boolean {
  const { i18n } = useTranslation()
  return i18n.dir(i18n.language) === 'rtl'
}
