import * as z from "zod"
import { idField } from "./fields"

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE"

/** What a route takes and gives. The API serves it, and the app calls it, from this. */
export type Route = {
  summary: string
  /** Needs no session. */
  public?: true
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** The body is a file's bytes. */
  upload?: true
  /** Takes a body of any kind, and reads none. */
  ignoresBody?: true
  /** Left out where the answer is a file. */
  response?: z.ZodType
}

export type Routes = Record<`${Method} /${string}`, Route>

export const idParams = z.object({ id: idField })

export const emptySchema = z.object({})
