import { config } from "zod"

// The web app's security policy forbids eval. This must run before any schema is built.
config({ jitless: true })
