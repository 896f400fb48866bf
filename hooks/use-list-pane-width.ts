import { create } from 'zustand'

/** The list pane's width, for views that are drawn above the navigator; 0 while there is no list pane. */
export const useListPaneWidthDp = create<number>(() => 0)
