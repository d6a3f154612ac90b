import { atom } from "jotai"
import * as z from "zod"
import { store } from "@/lib/store"

/** Installed apps hold `storageId` under the name `shelf`, so that is how it is stored. */
export const savedSessionSchema = z.codec(
  z.object({ token: z.string(), shelf: z.string() }),
  z.object({
    token: z.string(),
    /** Prefixes all that this sign-in keeps on the device. */
    storageId: z.string(),
  }),
  {
    decode: ({ token, shelf }) => ({ token, storageId: shelf }),
    encode: ({ token, storageId }) => ({ token, shelf: storageId }),
  }
)
export type SavedSession = z.infer<typeof savedSessionSchema>

/** How a session ended: by this device's sign-out or deletion, or without it. */
export type Ending = "signedOut" | "deleted" | "elsewhere"

type SignInState = {
  session: SavedSession | null
  /** False once someone has signed in or out since the app was opened. */
  fromLaunch: boolean
  ending?: Ending
}

/** Null until the stored session has been read. */
export const signInStateAtom = atom<SignInState | null>(null)

export function currentSession(): SavedSession | null {
  return store.get(signInStateAtom)?.session ?? null
}

export type MailRequest =
  | { kind: "sign-in"; email: string }
  | { kind: "confirm"; email: string; password: string }
  | { kind: "address"; email: string }

/** The mail last asked for. It may hold a password, so it lives only in memory. */
export const awaitedMailAtom = atom<MailRequest | null>(null)
