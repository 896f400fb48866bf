import type { Site } from '../site'

/**
 * The fields of each record in the base contract. The first one occurs in no earlier record of this list, so it
 * identifies the record. Sites rely on this list: never extend it.
 */
const BASE_RECORDS = [
  'acceptedAudioTypes userId name role siteName',
  'deviceToken role userId apiVersion siteName',
  'role id name',
  'unreadCount id revision contactId contact status assigneeId needsReply lastMessage lastMessageAt lastInboundAt topic followUpAt language',
  'lastChatId id name phone username',
  'emoji direction',
  'direction id chatId createdAt type body status errorCode authorId clientMessageId mediaId media replyToId replyTo reactionEmoji reactions template location contactCard contact',
  'latitude longitude name',
  'mime id sizeBytes url createdAt fileName width height durationMs thumbnailUrl',
  'bodyText id name language category status headerType headerText footerText variableCount buttons',
  'shortcut id text',
  'trigger id name triggerValue action actionValue enabled',
  'about description email websites photoMediaId photo',
  'date chatCount responseSeconds',
  'accountLabel id accountId chatId title body'
].map((fieldNames) => fieldNames.split(' '))

function pickBaseFields(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value
  const fieldNames = BASE_RECORDS.find(([identifyingName = '']) => identifyingName in value)
  return fieldNames ? Object.fromEntries(Object.entries(value).filter(([name]) => fieldNames.includes(name))) : value
}

/** Returns a response body or an event payload without its optional fields, while the site has only the base contract. */
export function limitToContract(site: Site, payload: unknown): unknown {
  return site.state.isBaseContract ? JSON.parse(JSON.stringify(payload, pickBaseFields)) : payload
}
