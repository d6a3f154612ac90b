import { expect, test } from "vitest"
import { atOnce, idsOf, readAll } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  addMember,
  pastNoteTo,
  QUERY,
  uniqueAddress,
} from "../../../test/people"

const api = apiForFile()

const idOf = item => (item.note ?? item.query).id

async function post(index) {
  const member = await addMember(api)
  return index % 2
    ? member.post("/queries", QUERY)
    : member.post("/notes", pastNoteTo(uniqueAddress()))
}

test("the feed starts empty, then mixes notes and open queries, newest first", async () => {
  const reader = await addMember(api)
  expect(await reader.get("/feed")).toEqual({ items: [], next: null })
  const posted = []
  for (let index = 0; index < 4; index++) posted.unshift(await post(index))
  await reader.post(
    `/queries/${(await reader.post("/queries", QUERY)).id}/close`
  )

  const { items, next } = await reader.get("/feed?limit=4")
  expect(items.map(item => item.type)).toEqual([
    "query",
    "note",
    "query",
    "note",
  ])
  expect(items.map(idOf)).toEqual(idsOf(posted))
  expect(next).toBeNull()
})

test("every older item appears once when more arrive between pages, even those of one instant", async () => {
  const reader = await addMember(api)
  await atOnce(21, post)
  for (const table of ["notes", "queries"])
    await api.sql(
      `update ${table} set created_at = '2024-03-01T12:00:00.123456Z'`
    )
  const before = (await readAll(reader, "/feed")).map(idOf)
  expect((await reader.get("/feed")).items).toHaveLength(20)

  let page = await reader.get("/feed?limit=4")
  const seen = page.items.map(idOf)
  while (page.next) {
    await atOnce(2, post)
    page = await reader.get(`/feed?limit=4&cursor=${page.next}`)
    seen.push(...page.items.map(idOf))
  }
  expect(seen).toEqual(before)
  expect(new Set(seen).size).toBe(seen.length)
})
