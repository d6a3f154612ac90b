import * as z from "zod"
import { addressField, passwordField, tokenField } from "./fields"

export const addressInputSchema = z.object({ email: addressField })

export const signUpSchema = z.object({
  email: addressField,
  password: passwordField,
})

// A password of the wrong length is simply a wrong password.
const attemptedPassword = z
  .string("Enter your password.")
  .min(1, "Enter your password.")
  .max(1024, "That is too long to be your password.")
  .normalize("NFC")

export const signInSchema = z.object({
  email: addressField,
  password: attemptedPassword,
})
export type Credentials = z.infer<typeof signInSchema>

export const tokenInputSchema = z.object({ token: tokenField })

export const verifyLinkSchema = tokenInputSchema.extend({
  password: attemptedPassword.optional(),
})
export type VerifyLinkInput = z.infer<typeof verifyLinkSchema>

export const sessionSchema = z.object({ token: z.string() })
export type Session = z.infer<typeof sessionSchema>
