const WORD_BREAK = /\s|[.!?。！？]\D|[，、。]/

/**
 * What `typed` adds before or after `sent`. Undefined where it rewords it instead:
 * "at 5:30" is no addition to "at 5".
 */
export function addedTo(sent: string, typed: string): string | undefined {
  const text = typed.normalize("NFC").trimStart()
  const breaksAt = (index: number): boolean =>
    index === text.length || WORD_BREAK.test(text.slice(index - 1, index + 1))

  if (text.startsWith(sent) && breaksAt(sent.length)) {
    return text.slice(sent.length).trimStart()
  }
  const start = text.trimEnd().length - sent.length
  if (text.startsWith(sent, start) && breaksAt(start))
    return text.slice(0, start)
  return undefined
}
