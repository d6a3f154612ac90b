import { parseArgs } from "node:util"
import { connectDatabase } from "../../db/open"
import { loadEnvironment, readSettings } from "../../env"
import { describeFailure, OperatorError } from "../../operator-error"
import { seed } from "./seed"

const FEWEST_MEMBERS = 3

async function run(): Promise<void> {
  const { values } = parseArgs({ options: { members: { type: "string" } } })
  const members = Number(values.members)
  if (!Number.isInteger(members) || members < FEWEST_MEMBERS) {
    throw new OperatorError(
      `Usage: npm run seed -- --members N, where N is at least ${FEWEST_MEMBERS}`
    )
  }

  const db = await connectDatabase(readSettings(loadEnvironment()))
  try {
    const rows = await seed(db, members)
    process.stdout.write(`Seeded ${members} made-up members (${rows} rows).\n`)
  } finally {
    await db.close()
  }
}

// As the server does: the embedded database is for its owner alone.
process.umask(0o077)

run().catch((error: unknown) => {
  process.stderr.write(`${describeFailure(error)}\n`)
  process.exitCode = 1
})
