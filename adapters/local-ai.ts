import type { Topic } from '@/types/topic'

import type { ModelStatus } from './language-model'

export type AiAvailability = ModelStatus | 'emulator' | 'lowMemory'

export interface TranscriptEntry {
  /** A `note` is private to the team. */
  role: 'customer' | 'team' | 'note'
  authorName: string | null
  text: string
}

/** A chat's messages, oldest first. */
export type Transcript = TranscriptEntry[]

export const REWRITE_STYLES = ['polite', 'shorter', 'formal', 'spelling'] as const
export type RewriteStyle = (typeof REWRITE_STYLES)[number]

/** A language tag, or a text in the target language when the site does not know the tag. */
export type TranslationTarget = { language: string } | { sampleText: string }

export interface SuggestInput {
  transcript: Transcript
  /** The chat's language tag, if the site knows it. */
  language: string | null
}

export interface SummarizeInput {
  transcript: Transcript
  language: string
}

export interface RewriteInput {
  text: string
  style: RewriteStyle
}

export interface TranslateInput {
  text: string
  target: TranslationTarget
}

export interface DescribeInput {
  imageUri: string
  language: string
}

export interface Summary {
  points: string[]
  /** How many of the newest transcript entries the summary covers. */
  messageCount: number
}

export interface EntityInput {
  text: string
  /** The team's preceding message, which tells what a bare name or number answers. */
  previousText?: string | null
  sentAt: Date | string
  language?: string | null
  /** The customer's number, whose calling code decides whether an English "3/2" starts with the day. */
  phone?: string | null
}

export interface Entity {
  type: 'name' | 'orderNumber' | 'date'
  text: string
  date?: Date
  /** True if the message states the time of `date`. */
  hasTime?: boolean
}

export interface FillField {
  key: string
  /** The template text around the field, with the field itself written as `___`. */
  context: string
}

export interface FillInput {
  transcript: Transcript
  contactName: string | null
  fields: FillField[]
}

export interface Figure {
  label: string
  value: string
}

export interface ExplainInput {
  kind: 'chart' | 'campaignIdeas'
  title: string
  figures: Figure[]
  language: string
}

type AiTool<Input, Output> = (input: Input, signal: AbortSignal) => Promise<Output>

/** The on-device AI tools. Each returns a result for the user to review; none sends a message or uses the network. */
export interface LocalAI {
  getAvailability: () => Promise<AiAvailability>
  /** Asks the operating system to download its model. Resolves when the download is complete. */
  downloadModel: () => Promise<void>
  suggest: AiTool<SuggestInput, string[]>
  summarize: AiTool<SummarizeInput, Summary>
  rewrite: AiTool<RewriteInput, string>
  translate: AiTool<TranslateInput, string>
  classify: AiTool<Transcript, Topic>
  extract: (input: EntityInput) => Entity[]
  describe: AiTool<DescribeInput, string>
  /** Returns values by field key. A field whose value the chat does not contain is omitted. */
  fill: AiTool<FillInput, Record<string, string>>
  explain: AiTool<ExplainInput, string[]>
}
