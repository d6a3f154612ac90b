import { expect, test } from "vitest"
import { idsOf } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  addMember,
  addPair,
  introOf,
  pastNoteTo,
  QUERY,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

test("a profile is cleaned as it is saved, and takes only its own fields", async () => {
  const member = await addMember(api, { name: null })
  const me = await member.put(`/users/${member.id}`, {
    name: " Jose\u0301 ",
    skills: [" Machine   Learning ", "C++", "c", "machine learning"],
    points: 99,
    email: "other@people.example",
    lat: 1,
    lng: 2,
    photo_url: "/elsewhere",
  })
  expect(me).toMatchObject({
    name: "José",
    headline: "",
    city: "",
    points: 0,
    email: member.email,
    photo_url: null,
    profile_complete: true,
  })
  expect(me.skills.map(skill => skill.tag)).toEqual([
    "machine learning",
    "c++",
    "c",
  ])
  expect(
    await api.sql("select lat, lng from users where id = $1", member.id)
  ).toEqual([{ lat: null, lng: null }])
})

test.each([
  [{ name: " " }, "name"],
  [{ name: "\u200b" }, "name"],
  [{ skills: [] }, "skills"],
  [{ skills: [" "] }, "skills"],
])(
  "a profile with %j is invalid, and the old one stays",
  async (fields, field) => {
    const member = await addMember(api)
    const before = await member.get("/me")
    expect(
      await member.outcome("PUT", "/users/me", {
        name: "New",
        skills: ["new"],
        ...fields,
      })
    ).toBe(`422 invalid ${field}`)
    expect(await member.get("/me")).toEqual(before)
  }
)

test("a member with no profile is not shown, and writes nothing that others see", async () => {
  const { receiver, helper, group } = await addPair(api)
  const unnamed = await addMember(api, { name: null, groups: [group] })
  const query = await helper.post("/queries", QUERY)
  const note = await helper.post("/notes", pastNoteTo(unnamed.email))
  for (const [path, body] of [
    ["/meetings", requestTo(helper)],
    ["/notes", pastNoteTo(helper)],
    ["/queries", QUERY],
    [`/queries/${query.id}/offers`, {}],
    ["/intros", introOf(receiver, helper)],
    ["/invitations/claim", { note_id: note.id }],
  ]) {
    expect(await unnamed.outcome("POST", path, body), path).toBe(
      "403 profile_incomplete"
    )
  }
  expect(await helper.outcome("GET", `/users/${unnamed.id}`)).toBe(
    "404 not_found"
  )
  expect(idsOf((await helper.get("/connections")).items)).toEqual([receiver.id])
})

test("each preference changes alone, and a zone must be real", async () => {
  const member = await addMember(api)
  await member.patch("/me", { email_notifications: false })
  expect(
    await member.patch("/me", { time_zone: "Asia/Kolkata" })
  ).toMatchObject({ time_zone: "Asia/Kolkata", email_notifications: false })
  expect(
    await member.outcome("PATCH", "/me", { time_zone: "Mars/Olympus" })
  ).toBe("422 invalid time_zone")
})

test("a change to a profile keeps what it leaves out, skills included", async () => {
  const member = await addMember(api)
  await member.put("/users/me", {
    name: "Maya",
    headline: "Recruiter",
    city: "Lyon",
    skills: ["hiring", "knots", "pricing"],
  })
  const change = {
    headline: "",
    add_skills: ["Sailing", "knots"],
    remove_skills: ["Hiring"],
  }
  const me = await member.patch("/users/me", change)
  expect(me).toMatchObject({ name: "Maya", headline: "", city: "Lyon" })
  const tags = me.skills.map(skill => skill.tag)
  expect(tags).toEqual(["knots", "pricing", "sailing"])
  expect(await member.patch("/users/me", change)).toEqual(me)

  for (const skills of [
    { remove_skills: tags },
    { add_skills: Array.from({ length: 18 }, (_, at) => `skill ${at}`) },
  ]) {
    expect(
      await member.outcome("PATCH", "/users/me", { city: "Nice", ...skills })
    ).toBe("422 invalid skills")
  }
  expect(await member.get("/me")).toEqual(me)
})

test("a change cannot set up half a profile", async () => {
  const member = await addMember(api, { name: null })
  const outcome = body => member.outcome("PATCH", "/users/me", body)
  expect(await outcome({ name: "Maya" })).toBe("422 invalid skills")
  expect(await outcome({ add_skills: ["knots"] })).toBe("422 invalid name")
  expect(await outcome({ name: "Maya", add_skills: ["knots"] })).toBe("200")
})
