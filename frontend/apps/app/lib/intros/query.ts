import type { Intro, IntroInput } from "@skilled-people/shared"
import { post } from "@/lib/api/client"
import { listOptions, useList, type List } from "@/lib/cache/read"

export function useIntros(): List<Intro> {
  return useList(listOptions<Intro>("intros", "/intros"))
}

export function introduce(intro: IntroInput): Promise<Intro> {
  return post("/intros", intro)
}
