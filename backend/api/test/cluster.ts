import { execFile, execFileSync } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { promisify } from "node:util"
import { findPostgresFolder } from "../../../scripts/lib/programs.js"
import { createCertificate } from "./certificate"
import { findFreePort } from "./free-port"

type Cluster = {
  url: string
  certificate?: string
  start: () => Promise<unknown>
  stop: (mode?: string) => Promise<unknown>
  remove: () => Promise<void>
}

/** A throwaway PostgreSQL cluster on loopback. */
export async function startCluster({ tls = false } = {}): Promise<Cluster> {
  const programs = findPostgresFolder()
  if (!programs) throw new Error("PostgreSQL's initdb was not found.")

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "skilled-people-pg-"))
  const owner = process.getuid?.() === 0 ? idsOf("nobody") : undefined
  if (owner) fs.chownSync(folder, owner.uid, owner.gid)
  const data = path.join(folder, "data")
  const port = await findFreePort()

  // PostgreSQL refuses to run as root.
  const run = (program: string, args: string[]) =>
    promisify(execFile)(path.join(programs, program), ["-D", data, ...args], {
      cwd: folder,
      ...owner,
    })
  const start = () =>
    run("pg_ctl", ["start", "--wait", "--log", path.join(folder, "log")])
  const stop = (mode = "fast") =>
    run("pg_ctl", ["stop", "--wait", "--mode", mode])

  await run("initdb", [
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  ])
  fs.appendFileSync(
    path.join(data, "postgresql.conf"),
    `
    port = ${port}
    listen_addresses = '127.0.0.1'
    unix_socket_directories = ''
    max_connections = 300
    fsync = off
    ssl = ${tls}
    # Far from UTC, so that a statement that leans on the server's zone fails.
    timezone = 'Pacific/Chatham'
    `
  )
  const certificate = tls ? createCertificate(data, owner).cert : undefined
  if (tls) {
    // Channel binding needs a password.
    fs.writeFileSync(
      path.join(data, "pg_hba.conf"),
      "host all postgres all trust\nhost all all all scram-sha-256\n"
    )
  }
  await start()

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    certificate,
    start,
    stop,
    async remove() {
      if (fs.existsSync(path.join(data, "postmaster.pid"))) {
        await stop("immediate")
      }
      fs.rmSync(folder, { recursive: true, force: true })
    },
  }
}

function idsOf(user: string) {
  const id = (flag: string) => Number(execFileSync("id", [flag, user]))
  return { uid: id("-u"), gid: id("-g") }
}
