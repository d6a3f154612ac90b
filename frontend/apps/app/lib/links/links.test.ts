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
    "Meet.example/abc-def, www.plan.md (notes.org) or 资料在c.example/plan，明天见。",
    [
      "https://Meet.example/abc-def",
      "https://www.plan.md",
      "https://notes.org",
      "https://c.example/plan",
    ],
  ],
  [
    "README.md, main.py, Node.js/React, ASP.NET, first.me@b.org. Thanks.It helped",
    [],
  ],
  ["+1 202 555 0143", ["tel:+12025550143"]],
  ["555 0143", ["tel:5550143"]],
  [
    "Call (202) 555-0143, 020 7946 0958, 07700900123 or +44 (0)20 7946 0958.",
    [
      "tel:2025550143",
      "tel:02079460958",
      "tel:07700900123",
      "tel:+442079460958",
    ],
  ],
  [
    "+12025550143,,81234567890#,,,,*123456# US",
    ["tel:+12025550143,,81234567890%23,,,,*123456%23"],
  ],
  ["https://call.example/202-555-0143", ["https://call.example/202-555-0143"]],
  [
    "Meeting ID: 202 555 0143, PIN: 012 345 678#, 812 3456 7890, +10 points, $120 000 000",
    [],
  ],
  ["01-03-2027 10:00, 09.00-10.00, 0900-1000 or 2027-03-16", []],
  ["16.03.2027", []],
  [
    "ftp://a.example //a.example mailto:a@b.org a@b.org file:///a skilledpeople://settings tel:",
    [],
  ],
])("the links in %p are %p", (text, links) => {
  const pieces = splitLinks(text)
  expect(pieces.flatMap(piece => piece.url ?? [])).toEqual(links)
  expect(pieces.map(piece => piece.text).join("")).toBe(text)
})
