/** Greetings, quantities and idioms that contain a date word. */
export const NON_DATE_PHRASE_PATTERN = new RegExp(
  [
    String.raw`\b(?:are you|you doing|help|your time|not|good|(?:that'?s|that is|be) (?:all|it)(?: i need(?:ed)?)?)(?: for)? today`,
    String.raw`\b24/7|(?<!on )\b10/10(?!/)|\b(?:1/[2348]|2/3|3/[48])(?= (?!at\b)[a-z])|\b(?:size |\d )\d\d?/\d\d?`,
    String.raw`\bfor (?:(?:a|one|1) (?:day|night|week)|\w+ (?:day|night|week)s)\b(?<!weeks?(?= on)|a week(?= from| to))|\bexp\w*(?: date)?(?: is|:)? \d\d?/\d+|\bnext day|\bthe day after(?! tomorrow)`,
    String.raw`\b(?:happy|black|cyber) \w+day|\b(?:good|great|nice|lovely) weekend|\bguten morgen|\b(?<!(?:de|por|en) )la mañana|(?<!\b(?:\d+|las? \w+) )de la mañana`,
    String.raw`\b(?:segunda|quarta|quinta|sexta) (?:via|vez|opção|parcela|semana)|\bin a (?:few \w+|min(?:ute)?)\b`,
    String.raw`\b(?:a|uma) (?:segunda|quarta|quinta|sexta)(?= (?!feira|que|dia|pel|por|para|pra|pode|est)[a-z]{3})`,
    String.raw`\bhoy en d[ií]a|\bhoje em dia|\bthank(?:s| you) for (?:today|this \w+)|\bmay (?:one|first)(?= (?!at )[a-z])`
  ].join('|'),
  'gi'
)
