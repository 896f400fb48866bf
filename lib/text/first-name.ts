/** In English, Spanish, Portuguese, French, German and Arabic. "Don" is absent because it is also a first name. */
const TITLES = new Set(
  `mr mrs ms miss mx dr doctor prof professor sir dame rev fr capt eng
  sr sra srta señor señora señorita doña dra doctora lic ing profa
  senhor senhora dona doutor doutora professora
  mme mlle madame monsieur herr frau
  د أ دكتور دكتورة الدكتور الدكتورة أستاذ أستاذة الأستاذ الأستاذة السيدة المهندس المهندسة الشيخ`.split(/\s+/)
)

function isNameWord(word: string): boolean {
  return /\p{L}/u.test(word) && !TITLES.has(word.normalize('NFKC').toLowerCase().replace('.', ''))
}

/** Returns the first word of `fullName` that is not a title or a symbol; the whole name if there is no such word. */
export function getFirstName(fullName: string): string {
  // A full stop also ends a title ("Dr.Amal"), but not an initial ("J.R.").
  const nameParts = fullName.split(/[\s,]+|(?<=[^\s.]{2}\.)/)
  return nameParts.find(isNameWord) ?? fullName.trim()
}
