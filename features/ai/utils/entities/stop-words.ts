const ENGLISH_FUNCTION_WORDS = `
  a about above after again all almost already also always am an and another any anyone anything are aren't around as
  at away back be because been before being below both but by can can't cannot cant could couldn't did didn't didnt do
  does doesn't don't dont down each either else even ever every everything for from had has hasn't have haven't he her
  here here's heres him his how however i i'd i'll i'm i've if im in instead into is isn't it it's its ive just let
  let's lets like maybe me might mine more most much must my myself neither never next no none nor not nothing now of
  off on once only or other our out over quite rather same she should since so some someone something still such than
  that that's thats the their them then there there's these they this those though through to too u under until up us
  very via was wasn't we we're were what what's whats when where which while who why with without won't would yet you
  you're your`

const ENGLISH_CHAT_WORDS = `
  absolutely actually afternoon ah alright asap atm awesome basically brb brilliant btw bye certainly cheers cool
  course dear definitely evening excellent fantastic fine gladly good goodbye great haha hello hey hi hiya hm hmm huh
  idk k kinda kk lol madam morning nice night nope np oh ok okay okey omg oops perfect please pls plz pretty probably
  problem really right sadly sir sorry super sure tbh thank thanks thankyou thx ty uh um umm unfortunately welcome
  well wonderful wow ya yea yeah yep yes yup`

const ENGLISH_CONTENT_WORDS = `
  able acc account acct address afraid allergic angry appointment ask available aware bad booking broken bronze busy
  buy call called cancel card certain change check code confirm correct crazy curious current customer day delivery
  different done driving due e-mail email error find first forget forgot free friday full get give glad go going gold
  got guest hang happy help hold home id idea incorrect info information issue item keep know last late later level
  look mad mail make member membership minute missing misspelled mistake moment monday name need new number old one
  order ordered outside password phone prefer premium price question ready refund return sad saturday say sec second
  see send set shop sick silver size spelled spelt ssn status store stuck subscription sucks sunday take tell thing
  think three thursday time today tomorrow tonight true try tuesday two unable unhappy unsure upset urgent use user
  username vegan vegetarian wait want wednesday weird work wrong zip`

const OTHER_LANGUAGE_WORDS = `
  bien buenas buenos claro con el en es está favor gracias hola mi muy necesito nombre para pedido pero por que qué quiero
  sí si soy tengo un una vale y yo cliente
  bom boa com e é em eu gostaria meu minha não nome o obrigada obrigado oi olá preciso queria quero sim sou tenho um uma
  à au avec bonjour bonsoir c'est commande désolé désolée est et j'ai je ma mais merci mon nom non oui pas pour sûr très une
  aber bestellung bitte danke das ein eine für gerne guten habe hallo hier ich ist ja kunde kundin mein meine mit möchte
  natürlich nein nicht sehr und`

/** Lower-case words that are never read as part of a name. Words that are also common names (Rose, Mark) are left out. */
export const STOP_WORDS = new Set(
  [ENGLISH_FUNCTION_WORDS, ENGLISH_CHAT_WORDS, ENGLISH_CONTENT_WORDS, OTHER_LANGUAGE_WORDS].join(' ').split(/\s+/)
)

/** Capitalised adjectives that follow "I'm". Some are surnames, so they are not stop words. */
export const DEMONYMS = new Set(
  `african american arab arabic argentinian asian australian austrian belgian brazilian british buddhist canadian
  catholic chilean chinese colombian cuban danish dutch egyptian emirati english european filipina filipino finnish
  french german greek hindu indian indonesian iranian irish israeli italian jamaican japanese jewish kenyan korean
  lebanese mexican moroccan muslim nigerian norwegian pakistani peruvian polish portuguese romanian russian saudi
  scottish spanish swedish swiss thai turkish ukrainian venezuelan vietnamese welsh`.split(/\s+/)
)
