import { inject } from "vitest"

// Global set-ups share one process, so each hands its variables to its own workers.
Object.assign(process.env, inject("env"))
