import fs from "node:fs"
import { expect, onTestFinished, test } from "vitest"
import { findFreePort } from "../free-port"
import { MAIL_FROM, startSmtp } from "../smtp"
import { createInstallation, PATIENCE } from "./installation"

const verifyAnyToken = server =>
  server.as().outcome("POST", "/auth/magic/verify", { token: "anything" })

test("the demo opens no stored data, sends no mail and leaves nothing behind", async () => {
  const installation = await createInstallation()
  const smtp = await startSmtp()
  onTestFinished(smtp.stop)
  const demo = await installation.start(
    {
      TMPDIR: installation.folder,
      DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/db`,
      SMTP_URL: smtp.url,
      MAIL_FROM,
    },
    ["demo"]
  )

  expect(demo.output.stdout).toContain("nothing is saved")
  expect(await verifyAnyToken(demo)).toBe("200")
  await demo.as().post("/auth/magic-link", { email: "ana@harbor.example" })
  await expect
    .poll(() => demo.output.stdout, PATIENCE)
    .toContain("sign-in?token=")
  expect(await demo.stop()).toMatchObject({ code: 0 })
  expect(await smtp.mail.to("ana@harbor.example")).toEqual([])
  expect(fs.readdirSync(installation.folder)).toEqual([])
})

// Linux answers on all of 127.0.0.0/8, where a server bound to every address would too.
test.runIf(process.platform === "linux")(
  "the demo listens on 127.0.0.1 alone, unless HOST says otherwise",
  async () => {
    const installation = await createInstallation()
    const besideIt = ({ port }) => fetch(`http://127.0.0.2:${port}/health`)

    await expect(
      besideIt(await installation.start({}, ["demo"]))
    ).rejects.toMatchObject({ cause: { code: "ECONNREFUSED" } })
    const moved = await installation.start({ HOST: "127.0.0.2" }, ["demo"])
    expect((await besideIt(moved)).status).toBe(200)
  }
)

test("the real server takes no invented token and offers no sample people", async () => {
  const installation = await createInstallation()
  const server = await installation.start({ NODE_ENV: "development" })

  expect(await verifyAnyToken(server)).toBe("401 bad_link")
  const config = await server.as().get("/config")
  expect(config.stand_in).toBe(false)
  expect(config.sample_people ?? []).toEqual([])
})
