import LinkifyIt from 'linkify-it'

/** linkify-it knows only the oldest generic top-level domains, and those of countries. */
const NEWER_DOMAINS = `academy agency app art beauty blog boutique cafe care clinic cloud club company delivery dental
  design dev digital email events florist flowers health life link live ltd online page photography services site space
  store studio team tech website work world xyz`.split(/\s+/)

/**
 * "Thanks.Is" and "ok.so" are valid host names, but far more often a missing space. A host without a scheme, "www." or a
 * path is therefore a link only if its top-level domain is no word in the app's languages.
 */
const EVIDENT_HOST_PATTERN =
  /\.(com|net|org|edu|gov|info|biz|io|co|uk|ie|fr|nl|ch|pt|ca|au|nz|za|ng|ke|br|mx|ar|cl|pe|ae|sa|eg)$|\/./i

/** Every link has a dot inside it, "//" or "@". Spares most messages the slower search. */
const LINK_HINT_PATTERN = /\S\.\S|\/\/|@/

/** Created on first use, because the constructor compiles large patterns that start-up does not need. */
let linkify: LinkifyIt | undefined

export interface TextLink {
  url: string
  startIndex: number
  endIndex: number
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url)
}

/** "www." is registered like a scheme, so that it starts a link with any top-level domain. */
function createLinkify(): LinkifyIt {
  return new LinkifyIt().tlds(NEWER_DOMAINS, true).add('www.', {
    validate(text, index, { re }) {
      const pattern = new RegExp(`^(?=[^\\s/]+\\.[^\\s.])${re.src_host_port_strict}${re.src_path}`, 'i')
      return pattern.exec(text.slice(index))?.[0].length ?? 0
    },
    normalize(match) {
      match.url = `http://${match.url}`
    }
  })
}

/** Returns the web and email addresses in `text`, in order. A web address without a scheme gets "http://". */
export function findWebLinks(text: string): TextLink[] {
  if (!LINK_HINT_PATTERN.test(text)) return []
  linkify ??= createLinkify()
  return (linkify.match(text) ?? [])
    .filter(({ url }) => isWebUrl(url) || /^mailto:/i.test(url))
    .filter(({ schema, raw }) => schema !== '' || /^www\./i.test(raw) || EVIDENT_HOST_PATTERN.test(raw))
    .map((match) => ({ url: match.url, startIndex: match.index, endIndex: match.lastIndex }))
}
