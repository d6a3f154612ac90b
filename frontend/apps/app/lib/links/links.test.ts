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

test.each([
  [
    "https://wiki.example/Anchoring_(negotiation)",
    ["https://wiki.example/Anchoring_(negotiation)"],
  ],
  ["资料在https://c.example/plan，明天见。", ["https://c.example/plan"]],
  [
    "“http://intranet/a” or Tel:+1-202-555-0143.",
    ["http://intranet/a", "tel:+1-202-555-0143"],
  ],
  [
    "https://call.example/l/19%3ameeting_x@thread.v2/0?pwd=a.1!",
    ["https://call.example/l/19%3ameeting_x@thread.v2/0?pwd=a.1"],
  ],
  [
    "ftp://a.example //a.example mailto:a@b.org a@b.org file:///a skilledpeople://settings tel:",
    [],
  ],
])("the links in %p are %p", (text, links) => {
  const pieces = splitLinks(text)
  expect(pieces.flatMap(piece => piece.url ?? [])).toEqual(links)
  expect(pieces.map(piece => piece.text).join("")).toBe(text)
})
