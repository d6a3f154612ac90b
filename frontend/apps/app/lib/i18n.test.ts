import { readdirSync, readFileSync } from "node:fs"
import en from "@/locales/en.json"
import { t } from "./i18n"

const read = (...folders: string[]) =>
  folders
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`)
    )
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(file, "utf8"))
    .join("\n")

const source = read("components", "lib", "navigation", "screens")
const shared = read("../../../packages/shared/src")

const keys = Object.entries(en).flatMap(([area, texts]) =>
  Object.keys(texts).map(name => `${area}.${name}`)
)

test("every key that the code names has a text", () => {
  const named = [...source.matchAll(/(?<!from )"([a-zA-Z]+\.[\w-]+)"/g)].map(
    ([, key]) => key
  )
  expect(named.length).toBeGreaterThan(100)
  expect(named.filter(key => !keys.includes(key))).toEqual([])
})

// The compiler finds a missing key that is built from a value, like `mode.${mode}`.
test("every text is used", () => {
  const unused = keys.filter(key => {
    const [area, name] = key.split(".")
    const isBuilt =
      source.includes(`\`${area}.\${`) &&
      (source + shared).includes(`"${name}"`)
    return !source.includes(`"${key}"`) && !isBuilt
  })
  expect(unused).toEqual([])
})

test("plurals and numbers follow the count", () => {
  expect(t("groups.members", { count: 1 })).toBe("1 member")
  expect(t("groups.members", { count: 1204 })).toBe(
    `${(1204).toLocaleString()} members`
  )
})

test("a name that looks like a placeholder stays a name", () => {
  expect(t("chat.said", { name: "%{text} $&", text: "Hi" })).toBe(
    "%{text} $&: Hi"
  )
})

test("a right-to-left name is isolated from its sentence", () => {
  expect(t("stageTitle.wasThanked", { name: "ليلى" })).toBe(
    "\u200e\u2068ليلى\u2069 thanked you"
  )
})
