import { pastedLinkField } from "./mailLink"
import { splitLinks } from "./splitLinks"

test.each([
  [" https://help.example/app/confirm?token=a-B_1\n", "ConfirmLink"],
  ["Open <skilledpeople://address?token=a-B_1>. Thanks", "AddressLink"],
  [
    "https://filter.example/?url=https%3A%2F%2Fhelp.example%2Fapp%2Finvitation%3Ftoken%3Da-B_1&x=2",
    "InvitationLink",
  ],
  ["a-B_1", "SignInLink"],
])("the pasted %p opens %s", (pasted, screen) => {
  expect(pastedLinkField("sign-in", true).parse(pasted)).toEqual({
    screen,
    token: "a-B_1",
  })
})

test.each(["", "https://help.example/app/"])(
  "%p is refused, with the reason",
  pasted => {
    expect(
      pastedLinkField("sign-in", true).safeParse(pasted).error?.issues[0]
        .message
    ).toBe("Paste the whole link from the mail.")
  }
)

test("only web and phone links are tappable, and no text is lost", () => {
  const text =
    "Try (Https://call.example/a?b=1), tel:+4930123. Not javascript:alert(1) or hotel:5"
  const pieces = splitLinks(text)
  expect(pieces.flatMap(piece => piece.url ?? [])).toEqual([
    "https://call.example/a?b=1",
    "tel:+4930123",
  ])
  expect(pieces.map(piece => piece.text).join("")).toBe(text)
})
