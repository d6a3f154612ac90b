/** Every body is JSON, whatever it is labelled; none at all is an empty object. */
export async function readJson(request: Request): Promise<unknown> {
  const text = await request.text()
  return text ? JSON.parse(text) : {}
}

/**
 * Elysia would split `q=Smith, J` at the comma and parse `q=[1]` as JSON.
 * An empty parameter counts as absent.
 */
export function readQueryString({ url }: Request): Record<string, string> {
  const start = url.indexOf("?")
  if (start < 0) return {}
  const pairs = [...new URLSearchParams(url.slice(start))]
  return Object.fromEntries(pairs.filter(([, value]) => value))
}

export function bearerToken(header?: string | null): string | undefined {
  return header?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function tokenOf(request: Request): string | undefined {
  return bearerToken(request.headers.get("authorization"))
}
