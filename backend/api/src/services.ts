import type { SamplePerson } from "@skilled-people/shared"
import type { Logger } from "pino"
import type { Database } from "./db/database"
import type { Settings } from "./env"

/** What only the `demo` command supplies. No setting creates one. */
export type StandIn = {
  people: SamplePerson[]
  rememberLinkRequest: (email: string) => void
  /** Whom an unknown magic token signs in. */
  addressForUnknownToken: () => string
}

export type Services = {
  db: Database
  settings: Settings
  logger: Logger
  standIn?: StandIn
}
