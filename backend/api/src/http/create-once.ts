import { randomUUID } from "node:crypto"
import { notFound } from "./api-error"
import { isRefusal } from "./refusals"

type Creation<Created, Made> = {
  create: (id: string) => Promise<Created>
  /** Finds it only if this member made it. */
  find: (id: string) => Promise<Made | undefined>
}

/**
 * Creates something under the client's id, or gives what that id made before.
 * A repeat is always refused by some rule, if only the primary key, so the
 * look-up after a refusal also covers two copies that arrive together.
 */
export async function createOrFind<Created, Made>(
  clientId: string | undefined,
  { create, find }: Creation<Created, Made>
): Promise<Created | Made> {
  try {
    return await create(clientId ?? randomUUID())
  } catch (error) {
    const first = clientId && isRefusal(error) && (await find(clientId))
    if (!first) throw error
    return first
  }
}

/** The same, and reads a new one back, so that a first call and a repeat answer alike. */
export function createOnce<Made>(
  clientId: string | undefined,
  { create, find }: Creation<unknown, Made>
): Promise<Made> {
  return createOrFind(clientId, {
    find,
    create: async id => {
      await create(id)
      const made = await find(id)
      // A deletion may have taken it already.
      if (!made) throw notFound("item")
      return made
    },
  })
}
