const { readdirSync } = require("node:fs")
const { join } = require("node:path")

// In each list, a folder may import only from those before it.
const LAYERS = ["lib", "components", "screens", "navigation"]

const FOLDERS = {
  lib: [
    ...["platform", "time", "feedback", "links", "session"],
    ...["api", "cache", "forms"],
    ...["users", "auth", "groups", "notes", "queries", "feed"],
    ...["chat", "meetings", "intros", "push"],
  ],
  components: [
    ...["base", "layout", "states", "form"],
    ...["people", "auth", "groups", "notes", "queries"],
    ...["chat", "meetings", "intros", "search", "profile"],
  ],
}

const inApp = (...names) => join(module.path, ...names)

/** Keeps each path from importing the ones after it. */
function inOrder(paths) {
  return paths.slice(0, -1).map((target, index) => ({
    target,
    from: paths.slice(index + 1),
    message: "Imports run one way, in the order of the app's layers.js.",
  }))
}

function withinLayer([layer, folders]) {
  const entries = readdirSync(inApp(layer), { withFileTypes: true })
  const unlisted = entries.find(
    entry => entry.isDirectory() && !folders.includes(entry.name)
  )
  if (unlisted) {
    throw new Error(
      `Give ${layer}/${unlisted.name} a place in the app's layers.js.`
    )
  }
  const files = entries
    .filter(entry => entry.isFile())
    .map(({ name }) => inApp(layer, name))
  const paths = folders.map(folder => inApp(layer, folder))
  // Files outside any folder come before them all.
  return inOrder(files.length > 0 ? [files, ...paths] : paths)
}

/** Zones for ESLint's import/no-restricted-paths. */
module.exports = [
  ...inOrder(LAYERS.map(layer => inApp(layer))),
  ...Object.entries(FOLDERS).flatMap(withinLayer),
]
