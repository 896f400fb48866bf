export interface TextBlock {
  kind: 'paragraph' | 'quote' | 'listItem'
  /** The bullet or number of a list item; empty for the other kinds. */
  marker: string
  text: string
}

/** A line break inside ``` does not end a line, so code is never split into blocks. */
const LINE_PATTERN = /^(?:```[\s\S]+?```|.)*/gm
const PREFIX_PATTERN = /^([-*>]|\d{1,2}\.) +(\S[\s\S]*)/

function parseLine(line: string): TextBlock {
  const [, prefix, text = line] = PREFIX_PATTERN.exec(line) ?? []
  if (prefix === undefined) return { kind: 'paragraph', marker: '', text }
  if (prefix === '>') return { kind: 'quote', marker: '', text }
  return { kind: 'listItem', marker: prefix.endsWith('.') ? prefix : '•', text }
}

/** Splits message text at lines that start with "- ", "* ", "1. " or "> ". It returns at least one block. */
export function parseTextBlocks(source: string): TextBlock[] {
  const blocks: TextBlock[] = []
  for (const [line] of source.replaceAll('\r\n', '\n').matchAll(LINE_PATTERN)) {
    const block = parseLine(line)
    const previousBlock = blocks.at(-1)
    if (previousBlock?.kind === block.kind && block.kind !== 'listItem') previousBlock.text += `\n${block.text}`
    else blocks.push(block)
  }
  return blocks
}
