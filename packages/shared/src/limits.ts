/** Lengths in characters, as `countCharacters` counts them. */
export const LENGTHS = {
  name: { min: 1, max: 80 },
  headline: { min: 0, max: 120 },
  city: { min: 0, max: 80 },
  tag: { min: 1, max: 40 },
  placeOrLink: { min: 0, max: 2000 },
  requestMessage: { min: 1, max: 1000 },
  chatMessage: { min: 1, max: 2000 },
  note: { min: 20, max: 2000 },
  queryTitle: { min: 5, max: 120 },
  queryBody: { min: 0, max: 1000 },
  offerMessage: { min: 0, max: 1000 },
  introMessage: { min: 1, max: 1000 },
  inviteCode: { min: 0, max: 200 },
  searchText: { min: 0, max: 200 },
  password: { min: 8, max: 128 },
} as const

export type Length = { readonly min: number; readonly max: number }

export const MAX_SKILLS = 20
export const MAX_ENDORSEMENTS = 3
export const MAX_QUERY_TAGS = 5
export const MAX_PROPOSED_TIMES = 3
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024

export const PAGE_SIZE = { usual: 20, max: 50 } as const

/** What a note earns. The database writes the points; screens and mail quote these. */
export const POINTS = { received: 10, sent: 2 } as const
