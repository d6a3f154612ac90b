// The direction of imports, as zones for ESLint's import/no-restricted-paths.
import fs from "node:fs"
import path from "node:path"

const API = path.join(import.meta.dirname, "backend/api/src")
const APP = path.join(import.meta.dirname, "frontend/apps/app")

/** Each folder may import only from those before it. */
function inOrder(parent, names) {
  const paths = names.map(name => path.join(parent, name))
  return paths.slice(0, -1).map((target, index) => ({
    target,
    from: paths.slice(index + 1),
    message: `Imports run one way, in the order ${names.join(", ")}.`,
  }))
}

function everyFolderInOrder(parent, names) {
  const unlisted = fs
    .readdirSync(parent)
    .find(name => !name.includes(".") && !names.includes(name))
  if (unlisted)
    throw new Error(
      `Give ${parent}/${unlisted} a place in the order of imports; see layers.js.`
    )
  return inOrder(parent, names)
}

const FEATURES = JSON.parse(
  fs.readFileSync(`${API}/features/order.json`, "utf8")
)

export default [
  ...everyFolderInOrder(API, [
    ...["db", "http", "mail", "events"],
    ...["features", "operator", "samples"],
  ]),
  ...everyFolderInOrder(`${API}/features`, FEATURES),

  ...inOrder(APP, ["lib", "components", "screens", "navigation"]),
  ...everyFolderInOrder(`${APP}/lib`, [
    ...["platform", "time", "feedback", "links", "session"],
    ...["api", "cache", "forms"],
    ...["users", "auth", "groups", "notes", "queries", "feed"],
    ...["chat", "meetings", "intros", "push"],
  ]),
  {
    target: `${APP}/lib/*.ts`,
    from: `${APP}/lib/*/*`,
    message: "A file outside the folders of lib comes before them all.",
  },
  ...everyFolderInOrder(`${APP}/components`, [
    ...["base", "layout", "states", "form"],
    ...["people", "auth", "groups", "notes", "queries"],
    ...["chat", "meetings", "intros", "search", "profile"],
  ]),
]
