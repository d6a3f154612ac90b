import type { Limit } from "../limits/attempts"

export const AUTH_CALLS: Limit = {
  scope: "auth_calls",
  minutes: 10,
  fromAll: 600,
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
