const ORDER_NOUN =
  'orders?|ordr|ord|purchase|booking|reservation|confirmation|invoice|receipt|tracking|ref|reference|' +
  'pedido|orden|reserva|encomenda|commande|cmd|réservation|bestellung|bestell|auftrags?|buchungs?'
const NUMBER_MARKER = String.raw`ids?|i\.d|numbers?|num|no|nr|code|n[uú]m[eé]ro|nummer|n\.?[º°]|#`
const CONNECTOR = String.raw`is|was|it'?s?|with|the|should be|would be|es|el|é|o|est|le|ist|lautet|[ .,:;=(*_"-]`
const OTHER_IDENTIFIER =
  'phone|telephone|mobile|cell|call|whatsapp|zip|postal|postcode|account|acct|user|username|pin|card|password|promo|' +
  'address|apt|apartment|suite|unit|room|t[eé]l[eé](?:fono|fone|phone|fon)'

/** Text before an order number: "my order ID is ". */
export const LABEL_PATTERN = new RegExp(`\\b(?:${ORDER_NOUN})(?:${NUMBER_MARKER}|${CONNECTOR}|\\n)*$`, 'i')

/** Text that marks what follows as an identifier: "no. ", "número de pedido: ". */
export const MARKER_PATTERN = new RegExp(`(?:${NUMBER_MARKER})(?: d[eou] \\S+)?(?:${CONNECTOR}|\\n)*$`, 'i')

/** Text before another kind of identifier: "phone number: ". */
export const OTHER_LABEL_PATTERN = new RegExp(
  `\\b(?:${OTHER_IDENTIFIER})(?:${NUMBER_MARKER}|${CONNECTOR}|me|at|on)*$`,
  'i'
)

/** Text before a quantity: "I want to order ". */
export const ORDER_VERB_PATTERN =
  /\b(?:(?:want|wanted|like|need|going|possible|wish|love) to|i|we|i'll|please|also) order $/i

/** Text after a number that counts nothing: " on Friday", but not " roses". */
export const PHRASE_END_PATTERN = /^ ?(?:$|[\n.,;!?)]|(?:on|for|from|is|was|has|hasn't|and|to|please)\b)/i

/** Text after an order number: " is my order number". */
export const TRAILING_LABEL_PATTERN = /^ is (?:my|the) order/i

/** A mention of an order, other than "in order to". */
export const ORDER_MENTION_PATTERN = new RegExp(`\\b(?<!\\bin )(?:${ORDER_NOUN})(?:${NUMBER_MARKER})?\\b`, 'i')

/** A request for a number: "Which order?", "your ID". */
export const NUMBER_MENTION_PATTERN =
  /\b(?:ids?|numbers?|code|reference|n[uú]m[eé]ro|which order|order (?:no|nr|num))\b|orderid|nummer|#/i

/** A request for another kind of identifier. */
export const OTHER_MENTION_PATTERN = new RegExp(`\\b(?<!e-?mail )(?:${OTHER_IDENTIFIER})`, 'i')
