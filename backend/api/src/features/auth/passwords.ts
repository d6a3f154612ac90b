import { hash, verify } from "@node-rs/argon2"
import { dictionary } from "@zxcvbn-ts/language-common"
import { ApiError } from "../../http/api-error"
import { newToken } from "../../tokens"

// The list is ordered by how often each was found in leaks.
const COMMON_PASSWORDS = new Set(
  dictionary["passwords-common"].filter(word => word.length >= 8).slice(0, 3000)
)

// Of the argon2id costs that OWASP rates as equal, the one with the least memory in ASVS.
const COST = { memoryCost: 12 * 1024, timeCost: 3 }

const decoyHash = hash(newToken(), COST)

export function hashNewPassword(password: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw new ApiError(
      "invalid",
      "This password is among the most common. Choose another.",
      {
        field: "password",
      }
    )
  }
  return hash(password, COST)
}

/** Takes as long without a hash, so that timing does not tell who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string
): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password)
}

export function wrongPassword(message: string): ApiError {
  return new ApiError("bad_credentials", message, { field: "password" })
}
