import type { SearchTab } from '../utils/result-items'

export const searchKeys = {
  results: (searchText: string, tab: SearchTab) => ['search', 'results', searchText, tab] as const,
  messageIndex: ['search', 'message-index'] as const,
  recents: ['search', 'recents'] as const
}
