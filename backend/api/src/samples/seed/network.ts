import type { Random } from "./random"
import * as words from "./words"

export type Group = { id: string; domain: string; members: Member[] }

/** The totals grow while the history is made, so these rows are written last. */
export type Member = {
  id: string
  groups: Group[]
  skills: { tag: string; endorse_count: number }[]
  points: number
}

export type Network = { groups: Group[]; members: Member[] }

export type AddRow = (table: string, row: object) => void

const MEMBERS_PER_GROUP = 100

/** The first group is the largest, and its first members help the most. */
export function createNetwork(random: Random, size: number): Network {
  const groups = Array.from(
    { length: Math.max(3, Math.round(size / MEMBERS_PER_GROUP)) },
    (_, index): Group => ({
      id: random.id(),
      domain: `group${index}.made-up.example`,
      members: [],
    })
  )
  const members = Array.from({ length: size }, (_, index) => {
    const member: Member = {
      id: random.id(),
      groups:
        index < 3
          ? groups.slice(0, 1)
          : random.some(groups, 1 + random.below(3, 3), 3),
      skills: random
        .some(words.SKILLS, 2 + random.below(8, 2), 2)
        .map(tag => ({ tag, endorse_count: 0 })),
      points: 0,
    }
    for (const group of member.groups) group.members.push(member)
    return member
  })
  return { groups, members }
}

export function addGroup(
  add: AddRow,
  random: Random,
  group: Group,
  index: number
): void {
  const isSchool = random.chance(0.3)
  add("groups", {
    id: group.id,
    name: `${random.pick(words.GROUP_NAMES)} ${isSchool ? "College" : "Labs"} ${index} (made up)`,
    kind: isSchool ? "school" : "company",
    email_domain: group.domain,
    invite_code: `MADE-UP-${index}`,
    member_count: group.members.length,
  })
}

export function addMember(
  add: AddRow,
  random: Random,
  { id, groups, skills, points }: Member,
  { index, joinedAt }: { index: number; joinedAt: string }
): void {
  const email = `member${index}@${groups[0]?.domain}`
  add("users", {
    id,
    email,
    name: makeName(random),
    headline: `${random.pick(words.ROLES, 2)}, glad to help with ${skills[0]?.tag}`,
    city: random.pick(words.CITIES, 2),
    time_zone: random.pick(words.TIME_ZONES),
    points,
    created_at: joinedAt,
  })
  add("addresses", { email, user_id: id, confirmed_at: joinedAt })
  for (const [position, skill] of skills.entries()) {
    add("skills", { user_id: id, position, ...skill })
  }
  for (const group of groups) {
    add("memberships", { user_id: id, group_id: group.id, joined_at: joinedAt })
  }
}

export function makeName({ chance, pick }: Random): string {
  return chance(0.12)
    ? pick(words.CJK_FAMILY_NAMES, 2) + pick(words.CJK_GIVEN_NAMES)
    : `${pick(words.GIVEN_NAMES, 2)} ${pick(words.FAMILY_STARTS, 2)}${pick(words.FAMILY_ENDS, 2)}`
}
