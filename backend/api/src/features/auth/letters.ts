import { and, eq } from "drizzle-orm"
import { select } from "../../db/builder"
import { prepare } from "../../db/prepare"
import type { Letter, Occasion } from "../../mail/letter"
import type { Services } from "../../services"
import { ownerOf } from "../users/lookup"
import { users } from "../users/tables"
import { IS_AWAITED, mintLinkToken } from "./links"
import { links } from "./tables"

// `account` is the sign-in address of the account that holds this one.
const selectFacts = prepare((p: { id: string }) =>
  select({ purpose: links.purpose, email: links.email, account: users.email })
    .from(links)
    .leftJoin(users, eq(users.id, ownerOf(links.email)))
    .where(and(eq(links.id, p.id), IS_AWAITED))
)

const IGNORE = "If you did not ask for this, ignore this mail. Nothing changes."

const WORDING = {
  sign_in: {
    subject: "Sign in to Skilled People",
    text: "Here is your sign-in link. It works once, for 10 minutes.",
    label: "Sign in",
    screen: "sign-in",
  },
  sign_up: {
    subject: "Confirm your address for Skilled People",
    text: "Welcome. Open this link within 24 hours, and enter the password that you just chose.",
    label: "Confirm your address",
    screen: "confirm",
  },
  new_password: {
    subject: "Confirm your new password for Skilled People",
    text: "Open this link within 24 hours, and enter the new password that you just chose. Until then your account stays as it is.",
    label: "Confirm your new password",
    screen: "confirm",
  },
  address: {
    subject: "Add this address to your Skilled People account",
    text: "Open this link within 24 hours, signed in to the account that you want to add this address to.",
    label: "Add this address",
    screen: "address",
  },
}

export async function writeLinkLetter(
  { db }: Services,
  { cause }: Occasion
): Promise<Letter | undefined> {
  const [facts] = await selectFacts(db, { id: cause })
  if (!facts) return undefined
  const { purpose, email, account } = facts

  if (purpose !== "address" && account && account !== email) {
    return {
      to: email,
      subject: "Sign in to Skilled People with your first address",
      paragraphs: [
        "This is a second address of your account, so this mail has no link. To sign in or to set a new password, use the address that you signed up with.",
        IGNORE,
      ],
    }
  }

  const { subject, text, label, screen } =
    WORDING[purpose === "sign_up" && account ? "new_password" : purpose]
  const token = await mintLinkToken(db, cause)
  return {
    to: email,
    subject,
    paragraphs: [text, IGNORE],
    link: { label, path: `${screen}?token=${token}` },
  }
}
