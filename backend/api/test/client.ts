import { expect } from "vitest"

/** A caller with this token, or signed out, optionally from another IP address. */
export function createClient(url, token, ip) {
  async function call(method, path, body) {
    const raw = typeof body === "string" || body instanceof Uint8Array
    const response = await fetch(url + path, {
      method,
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...(ip && { "x-forwarded-for": ip }),
      },
      body: raw ? body : JSON.stringify(body),
    })
    const isJson = response.headers.get("content-type")?.includes("json")
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    }
  }

  /** The body of an answer that must be 200. */
  const ok = method => async (path, body) => {
    const answer = await call(method, path, body)
    expect(
      answer.status,
      `${method} ${path}: ${JSON.stringify(answer.body)}`
    ).toBe(200)
    return answer.body
  }

  return {
    token,
    call,
    get: ok("GET"),
    post: ok("POST"),
    put: ok("PUT"),
    patch: ok("PATCH"),
    delete: ok("DELETE"),
    /** The answer in short: "200", "403 forbidden" or "422 invalid text". */
    async outcome(method, path, body) {
      const answer = await call(method, path, body)
      return [answer.status, answer.body.code, answer.body.field]
        .filter(Boolean)
        .join(" ")
    },
  }
}
