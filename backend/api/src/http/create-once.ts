import { randomUUID } from "node:crypto"
import { notFound } from "./api-error"
import { refusalOf } from "./rule-errors"

type Creation<Made> = {
  create: (id: string) => Promise<unknown>
  /** Finds it only if this member made it. */
  find: (id: string) => Promise<Made | undefined>
}

/**
 * Creates something under the client's id, or gives what that id made before.
 * A repeat is always refused by some rule, if only the primary key, so the
 * look-up after a refusal also covers two copies that arrive together.
 */
export async function createOnce<Made>(
  clientId: string | undefined,
  { create, find }: Creation<Made>
): Promise<Made> {
  const id = clientId ?? randomUUID()
  try {
    await create(id)
  } catch (error) {
    const first = clientId && refusalOf(error) && (await find(id))
    if (!first) throw error
    return first
  }
  const made = await find(id)
  // A deletion may have taken it already.
  if (!made) throw notFound("item")
  return made
}
