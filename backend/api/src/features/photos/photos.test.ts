import { once } from "node:events"
import { request } from "node:http"
import sharp from "sharp"
import { expect, onTestFinished, test } from "vitest"
import { apiForFile } from "../../../test/api"
import { addMember, addPair, requestTo } from "../../../test/people"
import { blankPicture } from "../../../test/routes"

const api = apiForFile()

const MB = 1024 * 1024
const small = () => blankPicture().png().toBuffer()
const padded = async bytes =>
  Buffer.concat([await blankPicture().jpeg().toBuffer()], bytes)

test("a photo is made small and upright, loses its metadata, and shows with the person", async () => {
  const { receiver, helper } = await addPair(api)
  const redLeft = await blankPicture(1200, 1200)
    .extend({ left: 1200, background: "red" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: "Taken at home" } })
    .jpeg()
    .toBuffer()
  const { photo_url } = await helper.put("/me/photo", redLeft)

  const { headers, body } = await api.as().call("GET", photo_url)
  expect(headers.get("content-type")).toBe("image/jpeg")
  const { width, exif } = await sharp(body).metadata()
  expect(width).toBeLessThanOrEqual(512)
  expect(exif).toBeUndefined()
  const [topRightRed] = await sharp(body)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer()
  expect(topRightRed).toBeGreaterThan(200)
  expect(photo_url).toMatch(/\/[\w-]{22,}$/)
  expect(photo_url).not.toContain(helper.id)
  expect(
    (await receiver.post("/meetings", requestTo(helper))).helper.photo_url
  ).toBe(photo_url)
})

test("a JPEG whose scan header ends in zeros, as some Samsung cameras write, is taken", async () => {
  const jpeg = await blankPicture(600, 600).jpeg().toBuffer()
  const header = jpeg.indexOf("ffda", "hex") + 2
  const end = header + jpeg.readUInt16BE(header)
  const member = await addMember(api)
  expect(
    await member.outcome("PUT", "/me/photo", jpeg.fill(0, end - 3, end))
  ).toBe("200")
})

test("a replaced or removed photo is no longer served", async () => {
  const member = await addMember(api)
  const first = await member.put(
    "/me/photo",
    await blankPicture().webp().toBuffer()
  )
  const second = await member.put("/me/photo", await padded(10 * MB))
  expect(await api.as().outcome("GET", first.photo_url)).toBe("404 not_found")
  expect((await member.delete("/me/photo")).photo_url).toBeNull()
  expect(await api.as().outcome("GET", second.photo_url)).toBe("404 not_found")
})

test.each([
  ["nothing", () => "", "422 invalid photo"],
  ["text", () => "not a picture", "422 invalid photo"],
  [
    "an SVG",
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    "422 invalid photo",
  ],
  [
    "half a picture",
    async () =>
      (await blankPicture(600, 600).jpeg().toBuffer()).subarray(0, 900),
    "422 invalid photo",
  ],
  ["over 10 MB", () => padded(10 * MB + 1), "413 too_large"],
  [
    "over 50 megapixels",
    () => blankPicture(7072, 7072).jpeg({ optimiseCoding: false }).toBuffer(),
    "413 too_large photo",
  ],
  [
    "a picture that would be held whole in over 150 MB",
    () => blankPicture(5100, 5100).jpeg({ progressive: true }).toBuffer(),
    "413 too_large photo",
  ],
])("%s is refused, and the old photo stays", async (_, upload, outcome) => {
  const member = await addMember(api)
  const { photo_url } = await member.put("/me/photo", await small())
  expect(await member.outcome("PUT", "/me/photo", await upload())).toBe(outcome)
  expect((await member.get("/me")).photo_url).toBe(photo_url)
  expect(await api.as().outcome("GET", photo_url)).toBe("200")
})

/** An upload of undeclared length that never ends. */
function stallUpload(token, bytes = 1000) {
  const upload = request(`${api.url}/me/photo`, {
    method: "PUT",
    headers: { authorization: `Bearer ${token}` },
  })
  upload.on("error", () => {}).write(Buffer.alloc(bytes))
  onTestFinished(() => upload.destroy())
  return upload
}

test("an upload is refused before its end without a session, or past the limit", async () => {
  const { token } = await addMember(api)
  const [stranger] = await once(stallUpload("invented"), "response")
  const [endless] = await once(stallUpload(token, 10 * MB + 1), "response")
  expect([stranger.statusCode, endless.statusCode]).toEqual([401, 413])
})

test("one member's stalled uploads hold up nobody else, nor them once dropped", async () => {
  const { receiver: slow, helper } = await addPair(api)
  const stalled = Array.from({ length: 10 }, () => stallUpload(slow.token))
  await slow.get("/me")

  expect(await helper.outcome("PUT", "/me/photo", await padded(10 * MB))).toBe(
    "200"
  )
  for (const upload of stalled) upload.destroy()
  expect(await slow.outcome("PUT", "/me/photo", await small())).toBe("200")
})
