import * as z from "zod"
import { addressField, passwordField, tokenField } from "./fields"
import { emptySchema, type Routes } from "./route"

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

const verifyLinkSchema = tokenInputSchema.extend({
  password: attemptedPassword.optional(),
})
export type VerifyLinkInput = z.infer<typeof verifyLinkSchema>

const sessionSchema = z.object({ token: z.string() })
export type Session = z.infer<typeof sessionSchema>

export const AUTH_ROUTES = {
  "POST /auth/logout": {
    summary: "End this session",
    response: emptySchema,
  },
  "POST /auth/signup": {
    summary: "Mail a link that signs up, or sets a new password",
    public: true,
    body: signUpSchema,
    response: emptySchema,
  },
  "POST /auth/magic-link": {
    summary: "Mail a sign-in link",
    public: true,
    body: addressInputSchema,
    response: emptySchema,
  },
  "POST /auth/magic/inspect": {
    summary: "The address that a link signs in, without spending it",
    public: true,
    body: tokenInputSchema,
    response: z.object({ email: z.string() }),
  },
  "POST /auth/magic/verify": {
    summary: "Exchange a link's token for a session",
    public: true,
    body: verifyLinkSchema,
    response: sessionSchema,
  },
  "POST /auth/login": {
    summary: "Sign in with a password",
    public: true,
    body: signInSchema,
    response: sessionSchema,
  },
} satisfies Routes
