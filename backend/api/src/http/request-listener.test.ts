import { MAX_PHOTO_BYTES } from "@skilled-people/shared"
import { once } from "node:events"
import fs from "node:fs"
import { createServer, request } from "node:http"
import path from "node:path"
import { text } from "node:stream/consumers"
import { brotliCompressSync } from "node:zlib"
import { describe, expect, onTestFinished, test } from "vitest"
import { scratchFolder } from "../../test/scratch"
import { readSettings } from "../env"
import { createLogger } from "../logger"
import { answerError } from "./answer-error"
import { createRequestListener } from "./request-listener"
import { withSecurityHeaders } from "./security-headers"
import { receiveUpload } from "./upload"
import { createWebApp } from "./web-app"

/** Returns a way to send requests exactly as written. */
async function serve(listener) {
  const server = createServer(listener).listen(0, "127.0.0.1")
  onTestFinished(() => server.close().closeAllConnections())
  await once(server, "listening")

  return async (path, { body, isEndless, ...options } = {}) => {
    const { port } = server.address()
    const sent = request({ host: "127.0.0.1", port, path, ...options })
    if (isEndless) sent.write(body)
    else sent.end(body)
    const [response] = await once(
      sent.on("error", () => {}),
      "response"
    )
    const { statusCode: status, headers } = response
    return { status, headers, body: await text(response) }
  }
}

async function echo(request) {
  if (request.method === "PUT") {
    return receiveUpload(request, "member", ({ length }) =>
      Response.json({ bytes: length })
    ).catch(answerError)
  }
  return Response.json({
    ip: request.headers.get("x-client-ip"),
    listedIp: Object.fromEntries(request.headers)["x-client-ip"],
    bytes: (await request.arrayBuffer()).byteLength,
  })
}

function serveEcho(env = {}) {
  const services = {
    settings: readSettings(env),
    logger: createLogger("silent"),
  }
  return serve(createRequestListener(echo, services))
}

describe.each([
  ["POST", "/notes", 64 * 1024],
  ["DELETE", "/me/photo", 64 * 1024],
  ["PUT", "/me/photo", MAX_PHOTO_BYTES],
])("the body of %s %s", (method, route, limit) => {
  const lengthHeaders = {
    declared: size => ({ "content-length": size }),
    chunked: () => ({ "transfer-encoding": "chunked" }),
  }

  test.each(Object.keys(lengthHeaders))(
    "%s, may fill its limit",
    async kind => {
      const send = await serveEcho()
      const { body } = await send(route, {
        method,
        headers: lengthHeaders[kind](limit),
        body: Buffer.alloc(limit),
      })
      expect(JSON.parse(body).bytes).toBe(limit)
    }
  )

  test.each(Object.keys(lengthHeaders))(
    "%s, is refused past it without waiting for its end",
    async kind => {
      const send = await serveEcho()
      const { status, body } = await send(route, {
        method,
        headers: lengthHeaders[kind](limit + 1),
        body: Buffer.alloc(kind === "chunked" ? limit + 1 : 1),
        isEndless: true,
      })
      expect([status, JSON.parse(body).code]).toEqual([413, "too_large"])
    }
  )
})

test.each([
  ["false", "127.0.0.1"],
  ["true", "192.0.2.2"],
])(
  "with TRUST_PROXY=%s the client is %s, whatever it claims",
  async (TRUST_PROXY, ip) => {
    const send = await serveEcho({ TRUST_PROXY })
    const { body } = await send("/me", {
      headers: {
        "X-Client-IP": "192.0.2.9",
        "X-Forwarded-For": "192.0.2.1, 192.0.2.2",
      },
    })
    expect(JSON.parse(body)).toMatchObject({ ip, listedIp: ip })
  }
)

test("answers are not to be stored or sniffed, and / leads to the app", async () => {
  const send = await serveEcho()

  expect((await send("/me")).headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
  })
  expect(await send("/")).toMatchObject({
    status: 302,
    headers: { location: "/app/" },
  })
  expect(await send("*", { method: "OPTIONS" })).toMatchObject({ status: 400 })
})

test("another site may show a photo", async () => {
  const send = await serveEcho()
  expect((await send("/photos/key")).headers).not.toHaveProperty(
    "cross-origin-resource-policy"
  )
})

describe("the web app", () => {
  const SCRIPT = `index-${"0a".repeat(16)}.js`

  function serveSite() {
    const parent = scratchFolder()
    const site = path.join(parent, "web")
    fs.mkdirSync(site)
    fs.writeFileSync(path.join(parent, "private.txt"), "private")
    fs.writeFileSync(path.join(site, "index.html"), "the page")
    fs.writeFileSync(path.join(site, SCRIPT), "the script")
    fs.writeFileSync(
      path.join(site, `${SCRIPT}.br`),
      brotliCompressSync("the script")
    )
    return serve(
      withSecurityHeaders("https://people.example", createWebApp(site))
    )
  }

  test("a mailed link gets the page, under a strict policy", async () => {
    const send = await serveSite()
    const { body, headers } = await send("/app/sign-in?token=a.b")

    expect(body).toBe("the page")
    expect(headers).toMatchObject({
      "referrer-policy": "no-referrer",
      "cache-control": "no-cache",
    })
    expect(headers["content-security-policy"].split(";")).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "frame-ancestors 'none'",
        expect.stringMatching(/^connect-src 'self' wss:\/\/people.example /),
      ])
    )
  })

  test("a hashed file comes compressed, to be kept for good", async () => {
    const send = await serveSite()
    const { headers } = await send(`/app/${SCRIPT}`, {
      headers: { "accept-encoding": "gzip, br" },
    })

    expect(headers).toMatchObject({
      "content-encoding": "br",
      "content-type": "text/javascript",
      "cache-control": expect.stringContaining("immutable"),
    })
  })

  test("a backward range, a missing file and a path outside it do no harm", async () => {
    const send = await serveSite()

    expect(
      await send("/app/", { headers: { range: "bytes=5-2" } })
    ).toMatchObject({ status: 200 })
    for (const path of [
      "/app/old.js",
      "/app/../private.txt",
      "/app/%2e%2e/private.txt",
      "/app/%00/a.js",
    ]) {
      expect(await send(path)).toMatchObject({ status: 404 })
    }
  })
})
