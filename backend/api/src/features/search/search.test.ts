import { beforeAll, describe, expect, test } from "vitest"
import { idsOf, readAll } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { addGroup, addMember, pastNoteTo } from "../../../test/people"

const api = apiForFile()

const PEOPLE = [
  {
    name: "José Álvarez",
    city: "São Paulo",
    headline: "Sales, EMEA",
    skills: ["C++", "négociation"],
  },
  {
    name: "Cleo O’Brien-Smith",
    city: "Paulo Afonso",
    headline: "Founder🚀Mentor",
    skills: ["c", "machine learning"],
  },
  {
    name: "Işıl Strauß",
    city: "İzmir",
    headline: "100% remote",
    skills: ["c#", ".net", "node.js"],
  },
  {
    name: "田中 太郎",
    city: "東京",
    headline: "ソフトウェアエンジニア",
    skills: ["機械学習"],
  },
  {
    name: "Пётр Łukasz",
    city: "ΑΘΗΝΑΣ",
    headline: "#наставник",
    skills: ["c++17", "networking"],
  },
  {
    name: "Nguyễn Đức",
    city: "กรุงเทพมหานคร",
    headline: "김민수 مُحَمَّد",
    skills: ["r&d"],
  },
]
const [JOSE, CLEO, ISIL, TANAKA, PYOTR, DUC] = PEOPLE.map(person => person.name)

const scene = {}
beforeAll(async () => {
  scene.group = await addGroup(api)
  scene.viewer = await addMember(api, {
    name: "José Viewer",
    groups: [scene.group],
  })
  await addMember(api, { name: null, groups: [scene.group] })
  for (const [index, person] of PEOPLE.entries())
    await addMember(api, { ...person, groups: index < 2 ? [scene.group] : [] })
})

async function namesFor(params, limit = 50) {
  const found = await readAll(
    scene.viewer,
    `/search?${new URLSearchParams(params)}`,
    limit
  )
  return found.map(profile => profile.name)
}

test.each([
  [{ q: "jose", city: "sao paulo" }, [JOSE]],
  [{ q: "ALV nego" }, [JOSE]],
  [{ q: "Jose\u0301" }, [JOSE]],
  [{ q: "ｊｏｓｅ" }, [JOSE]],
  [{ q: "Álvarez, José" }, [JOSE]],
  [{ q: "emea" }, [JOSE]],
  [{ q: "varez" }, []],
  [{ q: "jose cleo" }, []],
  [{ q: "paulo" }, [JOSE, CLEO]],
  [{ city: "paulo" }, []],
  [{ q: "o'brien" }, [CLEO]],
  [{ q: "obrien" }, [CLEO]],
  [{ q: "smith" }, [CLEO]],
  [{ q: "mentor" }, [CLEO]],
  [{ q: "isil strauss", city: "izmir" }, [ISIL]],
  [{ q: "ПЕТР lukasz", city: "Αθήνας" }, [PYOTR]],
  [{ q: "наставник" }, [PYOTR]],
  [{ q: "nguyen duc" }, [DUC]],
  [{ q: "มหานคร" }, [DUC]],
  [{ q: "민수" }, [DUC]],
  [{ q: "محمد" }, [DUC]],
  [{ q: "田中太郎" }, [TANAKA]],
  [{ q: "学習" }, [TANAKA]],
  [{ q: "ｴﾝｼﾞﾆｱ" }, [TANAKA]],
  [{ q: "学機" }, []],
  [{ skill: "C++" }, [JOSE]],
  [{ skill: "c" }, [CLEO]],
  [{ skill: "c#" }, [ISIL]],
  [{ q: "c++" }, [JOSE, PYOTR]],
  [{ q: "c#" }, [ISIL]],
  [{ q: "node.js" }, [ISIL]],
  [{ q: "r&d" }, [DUC]],
  [{ skill: " Machine   Learning " }, [CLEO]],
  [{ skill: "machine" }, []],
  [{ skill: "NEGOCIATION" }, [JOSE]],
  [{ q: "%" }, []],
  [{ q: "_" }, []],
  [{ q: "'\\ & !(:*" }, []],
  [{ skill: "'\\" }, []],
  [{ q: ":group" }, []],
  [{ q: "[10]" }, [ISIL]],
  [{ q: "ﷺ".repeat(200), skill: "ﷺ".repeat(200), city: "𠀀".repeat(200) }, []],
  [{ q: " " }, PEOPLE.map(person => person.name)],
])("%j finds %j", async (params, names) => {
  expect((await namesFor(params)).sort()).toEqual(names.toSorted())
})

test("the group filter combines with the others, and results mark whom one can ask", async () => {
  const group = scene.group.id
  expect((await namesFor({ group })).sort()).toEqual([CLEO, JOSE])
  expect(await namesFor({ group, skill: "c" })).toEqual([CLEO])
  expect(await namesFor({ group, q: "isil" })).toEqual([])
  const { items } = await scene.viewer.get("/search")
  expect(
    items
      .filter(one => one.can_request)
      .map(one => one.name)
      .sort()
  ).toEqual([CLEO, JOSE])
})

test("a result shows points and the top three skills, and follows every edit", async () => {
  const group = await addGroup(api)
  const member = await addMember(api, { name: "Quentin", groups: [group] })
  await scene.viewer.post("/notes", pastNoteTo(member, { skills: ["design"] }))
  const [first] = (await scene.viewer.get("/search")).items
  expect(first).toMatchObject({
    id: member.id,
    points: 10,
    skills: [{ tag: "design", endorse_count: 1 }, {}, {}],
  })

  await member.put("/users/me", { name: "Xavier", skills: ["rowing"] })
  await member.post(`/groups/${group.id}/leave`)
  for (const params of [
    { q: "quentin" },
    { skill: "design" },
    { group: group.id },
  ])
    expect(await namesFor(params)).toEqual([])
  expect(await namesFor({ q: "xav row" })).toEqual(["Xavier"])
  await member.delete("/me")
})

describe("among 1,300 members", () => {
  const crowd = apiForFile()
  const members = []
  const seeker = {}
  beforeAll(async () => {
    const group = await addGroup(crowd)
    Object.assign(
      seeker,
      await addMember(crowd, { name: "Common Seeker", groups: [group] })
    )
    await crowd.sql(`
      insert into users (email, name, city)
      select n || '@crowd.example', 'Common ' || case when n % 100 = 0 then 'Rare' else 'Usual' end,
        case when n % 13 = 0 then 'Oslo' else 'Lima' end
      from generate_series(1, 1300) n`)
    await crowd.sql(
      "insert into memberships (user_id, group_id) select id, $1::uuid from users where city = 'Oslo'",
      group.id
    )
    const thanked = await crowd.sql(
      "select id from users where id <> $1 order by id limit 5",
      seeker.id
    )
    for (const member of thanked)
      await seeker.post("/notes", pastNoteTo(member))
    members.push(
      ...(await crowd.sql(
        "select id, name, city, points from users where id <> $1",
        seeker.id
      ))
    )
  })

  // A page of a common word fills from the next members by points; a rare word needs the index.
  test.each([
    ["/search?q=common", 50, () => true],
    ["/search?q=rare", 50, ({ name }) => name.endsWith("Rare")],
    ["/search?q=rare", 3, ({ name }) => name.endsWith("Rare")],
    [
      "/search?q=rare&city=oslo",
      1,
      ({ name, city }) => name.endsWith("Rare") && city === "Oslo",
    ],
    ["/search?q=nobody", 20, () => false],
    ["/connections", 7, ({ city }) => city === "Oslo"],
    [
      "/connections?q=rare",
      20,
      ({ name, city }) => name.endsWith("Rare") && city === "Oslo",
    ],
  ])(
    "%s in pages of %i gives each match once, by points",
    async (path, limit, matches) => {
      const found = idsOf(await readAll(seeker, path, limit))
      expect(found.toSorted()).toEqual(idsOf(members.filter(matches)).sort())
      const points = found.map(
        id => members.find(member => member.id === id).points
      )
      expect(points).toEqual(points.toSorted((a, b) => b - a))
    }
  )
})
