import { tokenIn } from "./mailbox"

export const PASSWORD = "a long made-up password"

/** Asks for a magic link, or with a password a sign-up's link, and gives its token. */
export async function askForLink(api, email, password) {
  const route = password ? "/auth/signup" : "/auth/magic-link"
  await api.as().post(route, { email, password })
  return tokenIn(
    await api.mail.next(email.trim().toLowerCase(), /sign in|confirm/i)
  )
}

/** Signs in, or up, as a person does: through the mail. */
export async function signInByMail(api, email, password) {
  const token = await askForLink(api, email, password)
  const session = await api.as().post("/auth/magic/verify", { token, password })
  return api.as(session.token)
}
