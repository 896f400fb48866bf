/** Phrases that only a name can follow. */
export const EXPLICIT_INTRODUCTION_PATTERN = new RegExp(
  [
    String.raw`(?:\bmy|^|[\n.,!?] ?(?:the)?|\b(?:and|hi|hello|yes|sure|ok))` +
      String.raw` ?(?:(?:full|first|real|actual|correct|customer|account) )?(?:name|nme|nmae)(?:'s|s| is| ?[:=-]) ?:?`,
    String.raw`\b(?:under|in) the name(?: of)?|\bname on the \w+ is|\byou can call me|\bi'm called`,
    String.raw`\b(?:me llamo|mi nombre es|a nombre de|me chamo|meu nome [eé]|em nome de|je m'appelle|mon nom est|au nom de)`,
    String.raw`\b(?:ich hei(?:ß|ss)e|mein name ist|auf den namen)|\b(?:nombre|nome|nom) ?:`
  ]
    .map((source) => `(?:${source})(?:(?<=[:= -])| )`)
    .join('|'),
  'gi'
)

/** Phrases that a name or an ordinary word can follow: "I'm Maya", "I'm late". */
export const AMBIGUOUS_INTRODUCTION_PATTERN =
  /\b(?:i'?m|i ?am|this is|myself|my name|(?:hi|hello|hey)[,!]? it'?s|(?:regards|sincerely),?|soy|sou(?: [oa])?|aqui é(?: [oa])?|je suis|ich bin|hier ist)\s/gi

/** Phrases and sign-offs that are usually followed by something else: "it's Maya", "- Maya". */
export const WEAK_INTRODUCTION_PATTERN =
  /\b(?:it'?s|c'est) |\b(?:thanks|thank you|cheers|best)[,!]? ?\n+|\s- ?(?=\S+(?: \S+)?$)/gi

/** The start of a clause in an answer, with any words that lead up to the name: "Sure, it's". */
export const ANSWER_START_PATTERN =
  /(?:^\W*|[\n.,;!/|]| -|\b\d{6,} ) ?(?:(?:yes|yeah|yep|sure|ok|okay|of course|hi|hello|name|it'?s|it is|is|(?:it|that) would be|c'est|es) )*/gi

export const CLAUSE_START_PATTERN = /(?:^|[\n.,!]) ?(?:(?:hi|hello|hey) )?/gi

/** Phrases that follow a name: "Maya here." */
export const TRAILING_INTRODUCTION_PATTERN = /^ (?:is (?:my|the) (?:full )?name|here\b(?! ?\?))/i

/** A message of the team's that asks for the customer's name. */
export const NAME_QUESTION_PATTERN = new RegExp(
  String.raw`(?<!\b(?:user|product|item|brand|street|company|business|maiden|my|mein) )\b(?:name|fullname|surname)\b` +
    String.raw`(?! (?:of|has|was)\b|.* on the (?:card|cake|gift)\b)(?<!(?:^|[.,] )(?:i|we) have your name)|` +
    String.raw`\bwhom? .{0,25}(?:speaking|chatting|talking)|\bwho(?:'s| is) this|` +
    String.raw`(?<!\b(?:mi|meu|mon) )\b(?:nombre|nome|nom|namen)\b|\b(?:te llamas|se llama|se chama|appelez|hei(?:ß|ss)en sie)`,
  'i'
)
