import { expect, test } from "vitest"
import { apiForFile } from "../../../test/api"
import { addMember, countsOf, pastNoteTo } from "../../../test/people"

const api = apiForFile()

test("tags typed in the console are cleaned as the API cleans them", async () => {
  const [sender, helper] = [await addMember(api), await addMember(api)]
  const typed = " CAFE\u0301 \t Économie "
  const note = await sender.post("/notes", pastNoteTo(helper))
  await api.sql(
    "insert into skills (user_id, tag) values ($1, $2)",
    helper.id,
    typed
  )
  await api.sql("insert into endorsements values ($1, $2)", note.id, typed)
  expect(await countsOf(helper)).toMatchObject({ "café économie": 1 })
  expect(
    await api.sql(
      "insert into queries (author_id, title, tags) values ($1, 'Who knows?', array['SQL', $2, 'sql']) returning to_json(tags) as tags",
      sender.id,
      typed
    )
  ).toEqual([{ tags: ["sql", "café économie"] }])
})
