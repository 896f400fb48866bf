import { normalizeSearchText } from '@/lib/text/text-search'

/** Without accents. Names that are also everyday words (Rose, Will, May) are left out. */
const FIRST_NAME_LIST = `
  aaron abdul abigail adam adrian ahmad ahmed aisha alan albert alberto alejandro alex alexander alexandra ali alice
  alicia alison amanda amelia amina amir amit amy ana andre andrea andreas andres andrew andy angela anil anita anjali
  ann anna anne anthony antoine antonio arjun arun ashley barbara beatriz becky ben benjamin beth brian bruno camila
  camille carla carlos carmen carol caroline catherine charles charlie charlotte chen chloe chris christian christina
  christine christopher claire clara claudia cristina dan daniel daniela dave david deborah deepak diana diego divya
  eduardo edward elena elizabeth ella ellie emily emma emmanuel eric ethan eva fatima felipe felix fernanda fernando
  francisco francois gabriel gabriela gary george greg gustavo hannah hans harry hassan heather helen henry hugo
  hussein ian ibrahim ines isabel isabella isabelle ivan jack jacob jake james jamie jan jane jason javier jean jeff
  jennifer jenny jess jessica jim joao joe john jonas jonathan jorge jose joseph josh joshua juan julia juliana julie
  julien jurgen justin karen kate katie kelly kevin khalid kim klaus kofi kumar kwame laura lauren lea leah lena leo
  leon liam linda lisa liz louis louise lucas lucia lucy luis luiz lukas luke manuel marco marcos margaret maria
  mariam mariana marie mario marta martin mary matt matthew max maya megan mei melissa mia michael michelle miguel
  mike mohamed mohammad mohammed monica muhammad nadia nancy natalia natalie nathan neha nick nicolas nicole nina noah
  nora olga oliver olivia omar oscar pablo patricia patrick paul paula paulo pedro pete peter phil philippe pierre
  pooja priya rachel rafael rahul raj rajesh ravi rebecca ricardo richard rob robert roberto rodrigo ruth ryan sabine
  sam samantha samuel sandra sanjay sara sarah scott sean sebastian sergio sharon silvia simon sofia sophia sophie
  stefan stephanie stephen steve steven sunil susan tara teresa thomas tiago tim tom tony tyler valentina vanessa
  victor victoria vijay wei william yasmin yusuf zainab zoe`

const FIRST_NAMES = new Set(FIRST_NAME_LIST.trim().split(/\s+/))

/** Needed only where the wording is ambiguous. Any name is accepted after "my name is" or a request for it. */
export function startsWithCommonFirstName(text: string): boolean {
  return FIRST_NAMES.has(normalizeSearchText(text).replace(/[ -].*/, ''))
}
