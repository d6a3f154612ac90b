import type { Limit } from "../limits/attempts"

// Room for an office of 2,000 to sign up, confirm and sign in, with a slip or two each.
export const AUTH_CALLS: Limit = {
  scope: "auth_calls",
  minutes: 10,
  fromAll: 12_000,
  reason: "Too many sign-in attempts from your network.",
}

// Looser from all addresses together, so that a stranger cannot easily lock someone out.
export const WRONG_PASSWORDS: Limit = {
  scope: "wrong_passwords",
  minutes: 15,
  fromOneIp: 10,
  fromAll: 100,
  reason: "Too many wrong passwords.",
}

export const LINK_MAILS: Limit = {
  scope: "link_mails",
  minutes: 60,
  fromOneIp: 5,
  fromAll: 20,
  reason: "We have sent several mails to this address.",
}

export const NEW_ACCOUNTS: Limit = {
  scope: "new_accounts",
  minutes: 30 * 24 * 60,
  fromAll: 5,
  reason: "This mailbox has made five accounts in 30 days.",
}
