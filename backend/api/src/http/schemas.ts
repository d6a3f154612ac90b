import { idField } from "@skilled-people/shared"
import * as z from "zod"

export const idParams = z.object({ id: idField })

export const nothing = z.object({})
