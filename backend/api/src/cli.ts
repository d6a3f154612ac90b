#!/usr/bin/env node
import path from "node:path"
import { text } from "node:stream/consumers"
import { loadEnvironment, readSettings } from "./env"
import { describeFailure, OperatorError } from "./operator-error"
import type { Task } from "./operator/tasks"

const USAGE = `Usage: skilled-people COMMAND

  start          Run the API and the web app
  demo           The same with made-up people; nothing is saved
  sql [SQL]      Run SQL, given here or on standard input
  backup FILE    Write all data to one file
  restore FILE   Load a backup into an empty database

Settings come from the environment or a .env file; see docs/operator.md.`

// Each command is imported when it is run, so that only `demo` loads the stand-in.
async function run([command, argument, ...rest]: string[]): Promise<void> {
  const env = loadEnvironment()

  if (command === "help" || command === "--help" || argument === "--help") {
    process.stdout.write(`${USAGE}\n`)
  } else if (command === "start" && !argument) {
    const { start } = await import("./operator/start")
    const isCheckout = env.npm_package_name === "skilled-people"
    await start(
      readSettings(env),
      isCheckout ? "npm run sql --" : "skilled-people sql"
    )
  } else if (command === "demo" && !argument) {
    const { demo } = await import("./samples/stand-in/demo")
    await demo(env)
  } else {
    if (rest.length > 0) throw new OperatorError(USAGE)
    const task = await readTask(command, argument)
    const { operate } = await import("./operator/operate")
    process.stdout.write(`${await operate(readSettings(env), task)}\n`)
  }
}

async function readTask(name?: string, argument?: string): Promise<Task> {
  if ((name === "backup" || name === "restore") && argument) {
    return { name, argument: path.resolve(argument) }
  }
  if (name !== "sql") throw new OperatorError(USAGE)

  if (argument === undefined && process.stdin.isTTY) {
    process.stderr.write("Type SQL, then press Ctrl-D to run it.\n")
  }
  const script = argument ?? (await text(process.stdin))
  if (!script.trim()) throw new OperatorError("There is no SQL to run.")
  return { name, argument: script }
}

// The database, the outbox and backups are for their owner alone.
process.umask(0o077)

run(process.argv.slice(2)).catch((error: unknown) => {
  process.stderr.write(`${describeFailure(error)}\n`)
  process.exitCode = 1
})
