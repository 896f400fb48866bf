import type {
  ExplainInput,
  FillInput,
  RewriteInput,
  SuggestInput,
  SummarizeInput,
  Summary,
  Transcript,
  TranslateInput
} from '@/adapters/local-ai'
import type { Topic } from '@/types/topic'

export const IMAGE_DESCRIPTION = 'A bouquet of pink, peach and cream flowers with green foliage, in a white vase.'

const TOPIC_PATTERNS: [Topic, RegExp][] = [
  ['complaint', /wilted|broken|late|wrong|refund|pain/i],
  ['order', /order|bouquet|pedido|ramo/i],
  ['booking', /book|appointment|wedding|visit/i],
  ['question', /\?/]
]

const SUGGESTIONS_BY_TOPIC: Record<Topic, string[]> = {
  order: ['Collection or delivery?', 'Would you like a card with it?', 'We’ll message you when it’s ready.'],
  booking: ['Any questions?', 'Which day suits you best?', 'We look forward to seeing you.'],
  complaint: ['I’m so sorry about that.', 'Could you send us a photo?', 'We’ll put it right.'],
  question: ['Let me check for you.', 'Which area are you in?', 'Anything else I can help with?'],
  other: ['You’re welcome!', 'How can we help?', 'Thanks for getting in touch.']
}
const SPANISH_SUGGESTIONS = ['¡Claro que sí!', '¿A qué dirección lo enviamos?', '¿Quiere añadir una tarjeta?']

const MAYA_SUMMARY = [
  'Maya sent a photo of a pink bouquet and wants one like it.',
  'Sam confirmed that peonies are in and quoted $68.',
  'She asked to add it to order 4512 on Friday.'
]

/** A fixture's text and its English translation. */
const TRANSLATION_PAIRS: [string, string][] = [
  ['Hola, ¿tienen girasoles esta semana?', 'Hello, do you have sunflowers this week?'],
  ['¡Hola, José! Sí, llegaron esta mañana.', 'Hello, José! Yes, they arrived this morning.'],
  [
    '¿Pueden entregar un ramo el sábado? Es para el cumpleaños de mi madre.',
    'Can you deliver a bouquet on Saturday? It’s for my mother’s birthday.'
  ],
  ['Sí, podemos entregarlo el sábado.', 'Yes, we can deliver on Saturday.'],
  ['Olá! Vocês fazem arranjos para batizado?', 'Hello! Do you make arrangements for christenings?'],
  ['Fazemos sim, Ana! Qual é a data?', 'We do, Ana! What’s the date?']
]

function joinTexts(transcript: Transcript): string {
  return transcript.map((entry) => entry.text).join('\n')
}

export function getTopic(transcript: Transcript): Topic {
  return TOPIC_PATTERNS.find(([, pattern]) => pattern.test(joinTexts(transcript)))?.[0] ?? 'other'
}

export function getSuggestions({ transcript, language }: SuggestInput): string[] {
  if (language?.startsWith('es')) return SPANISH_SUGGESTIONS
  const suggestions = SUGGESTIONS_BY_TOPIC[getTopic(transcript)]
  return joinTexts(transcript).includes('Friday') ? ['See you Friday!', ...suggestions.slice(1)] : suggestions
}

export function getSummary({ transcript }: SummarizeInput): Summary {
  const points = joinTexts(transcript).includes('order 4512')
    ? MAYA_SUMMARY
    : transcript.slice(-3).map(({ role, authorName, text }) => `${authorName ?? `The ${role}`} wrote “${text}”`)
  return { points, messageCount: transcript.length }
}

export function getRewrite({ text, style }: RewriteInput): string {
  const sentence = text
    .trim()
    .replace(/^./, (letter) => letter.toUpperCase())
    .replace(/(?<=\w)$/, '.')
  const rewrites = {
    polite: `Thanks for your patience! ${sentence} Please let us know if you need anything else.`,
    shorter: sentence.replace(/(?<=[.!?])\s.*/s, ''),
    formal: `Thank you for your message. ${sentence} Kind regards.`,
    spelling: sentence
  }
  return rewrites[style]
}

export function getTranslation({ text, target }: TranslateInput): string {
  const pair = TRANSLATION_PAIRS.find((texts) => texts.includes(text))
  const isEnglishTarget = 'language' in target && target.language === 'en'
  return pair?.find((pairText) => pairText !== text) ?? (isEnglishTarget ? text : `Sample translation of “${text}”`)
}

export function getFieldValues({ transcript, contactName, fields }: FillInput): Record<string, string> {
  const firstName = contactName?.split(' ')[0]
  const orderNumber = /order (\d+)/i.exec(joinTexts(transcript))?.[1]
  const values: Record<string, string> = {}
  for (const { key, context } of fields) {
    if (firstName && /(?:hi|hello|hola|dear),? ___/i.test(context)) values[key] = firstName
    if (orderNumber && /order #?___/i.test(context)) values[key] = orderNumber
  }
  return values
}

export function getExplanation({ kind, figures }: ExplainInput): string[] {
  if (kind === 'campaignIdeas') {
    return [
      'Orders are your largest topic, so offer past buyers free delivery on their next one.',
      'Send a one-day offer on your quietest day, when the team has time to answer.',
      'Many chats are questions, so share a short guide to delivery areas and prices.'
    ]
  }
  return [
    ...figures.slice(0, 2).map(({ label, value }) => `${label}: ${value}.`),
    'Plan an extra person for the busiest days to keep replies quick.'
  ]
}
