import type { SearchTab } from '../utils/result-items'

export const searchKeys = {
  allResults: ['search', 'results'] as const,
  results: (searchText: string, tab: SearchTab) => [...searchKeys.allResults, searchText, tab] as const,
  messageIndex: ['search', 'message-index'] as const,
  recents: ['search', 'recents'] as const
}
