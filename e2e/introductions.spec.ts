import { expect } from "@playwright/test"
import { test } from "./people"

test("namesakes can be told apart, and a pair is not introduced twice", async ({
  pair: { domain, lena, maya },
  newAccount,
}) => {
  await newAccount("Sam Lee", domain)
  const sam = await newAccount("Sam Lee", domain)
  await sam.api("PUT", "/users/me", {
    name: "Sam Lee",
    headline: "Rigger",
    city: "Cork",
    skills: ["knots"],
  })
  await lena.api("POST", "/intros", {
    receiver_id: sam.id,
    helper_id: maya.id,
    message: "You two should talk.",
  })

  await lena.open(`users/${maya.id}`)
  await lena.tap("Introduce")
  await expect(lena.control(/Sam Lee.*negotiation, hiring/)).toBeVisible()
  await lena.tap(/Sam Lee.*Rigger · Cork · knots/)
  await lena.type("Message", "You really should talk.")
  await lena.tap("Send introduction")
  await lena.see("These two have been introduced already")
  await lena.see("Rigger · Cork · knots")
})
