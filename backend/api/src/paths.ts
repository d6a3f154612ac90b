import { fileURLToPath } from "node:url"

// The bundle in dist/ sits as deep as this file, so both find the same folders.
export const MIGRATIONS_DIR = fileURLToPath(
  new URL("../drizzle", import.meta.url)
)
export const SOURCE_DIR = fileURLToPath(new URL("../src", import.meta.url))
export const WEB_APP_DIR = fileURLToPath(
  new URL("../../../frontend/apps/app/dist/web", import.meta.url)
)

// Node runs only JavaScript, so these are the built files even when the rest runs from source.
export const DATABASE_THREAD = fileURLToPath(
  new URL("../dist/thread-main.js", import.meta.url)
)
export const PHOTO_SHRINKER = fileURLToPath(
  new URL("../dist/shrink-main.js", import.meta.url)
)
