import LinkifyIt from 'linkify-it'

/** Created on first use, because the constructor compiles large patterns that start-up does not need. */
let linkify: LinkifyIt | undefined

export interface WebLink {
  url: string
  startIndex: number
  endIndex: number
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url)
}

/** Returns the http and https links in `text`, in order. A bare domain name counts as an http link. */
export function findWebLinks(text: string): WebLink[] {
  linkify ??= new LinkifyIt()
  return (linkify.match(text) ?? [])
    .filter((match) => isWebUrl(match.url))
    .map((match) => ({ url: match.url, startIndex: match.index, endIndex: match.lastIndex }))
}
