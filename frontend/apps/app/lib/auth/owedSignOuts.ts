import { atom } from "jotai"
import { useEffect } from "react"
import { call } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection"
import { hasCode } from "@/lib/api/errors"
import { tokenStore } from "@/lib/platform/tokenStore"
import { store } from "@/lib/store"

const KEY = "owed-sign-outs"
const RETRY_EVERY_MS = 30_000

/** Whether the server has yet to hear of a sign-out on this device. */
export const owesSignOutAtom = atom(false)

async function readOwed(): Promise<string[]> {
  const saved = await tokenStore.getItem(KEY).catch(() => null)
  return saved ? saved.split(" ") : []
}

async function setOwed(token: string, owed: boolean): Promise<void> {
  const others = (await readOwed()).filter(other => other !== token)
  const tokens = (owed ? [...others, token] : others).join(" ")
  store.set(owesSignOutAtom, tokens !== "")
  await Promise.allSettled([
    tokens ? tokenStore.setItem(KEY, tokens) : tokenStore.removeItem(KEY),
  ])
}

/** Never fails: the token is kept, for this alone, until the server has ended its session. */
export async function signOutOnServer(token: string): Promise<void> {
  await setOwed(token, true)
  try {
    await call("POST /auth/logout", { token, timeout: 3000 })
  } catch (error) {
    if (!hasCode(error, "unauthenticated")) return
  }
  await setOwed(token, false)
}

async function sendOwed(): Promise<void> {
  for (const token of await readOwed()) await signOutOnServer(token)
}

export function useOwedSignOuts(): void {
  const online = useOnline()

  useEffect(() => {
    if (!online) return
    void sendOwed()
    // A server whose database is down refuses, and still counts as online.
    const timer = setInterval(() => {
      if (store.get(owesSignOutAtom)) void sendOwed()
    }, RETRY_EVERY_MS)
    return () => clearInterval(timer)
  }, [online])
}
