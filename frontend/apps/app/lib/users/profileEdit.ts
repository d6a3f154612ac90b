import type { Me, ProfileChange, ProfileInput } from "@skilled-people/shared"
import { call } from "@/lib/api/client"
import { changedFields } from "@/lib/forms/compare"
import type { Edit } from "@/lib/forms/useEditForm"

/** The saved photo's path, or a picked one as a `data:` address. */
type Photo = string | null

type ProfileEdit = ProfileChange & { photo?: { from: Photo; to: Photo } }

/** Skills go one by one, since another device or a claimed note may have added some. */
export function toProfileEdit(
  {
    values,
    changes: { skills: _, photo, ...fields },
    earlier,
  }: Edit<{ skills: string[] }, ProfileInput & { photo: Photo }>,
  savedPhoto: Photo
): ProfileEdit {
  return {
    ...fields,
    photo: photo === undefined ? photo : { from: savedPhoto, to: photo },
    add_skills: values.skills.filter(tag =>
      earlier.some(({ skills }) => !skills.includes(tag))
    ),
    remove_skills: earlier
      .flatMap(({ skills }) => skills)
      .filter(tag => !values.skills.includes(tag)),
  }
}

function savePhoto(photo: Photo): Promise<unknown> {
  if (photo === null) return call("DELETE /me/photo")
  const bytes = atob(photo.slice(photo.indexOf(",") + 1))
  return call("PUT /me/photo", {
    file: Uint8Array.from(bytes, byte => byte.charCodeAt(0)).buffer,
    timeout: 60_000,
  })
}

export async function saveProfile({
  photo,
  ...body
}: ProfileEdit): Promise<Me> {
  // First, since only the server can tell whether it is a picture.
  if (photo) await savePhoto(photo.to)
  return call("PATCH /users/:id", { params: { id: "me" }, body })
}

export function holdsEdit(
  me: Me,
  { photo, add_skills, remove_skills, ...fields }: ProfileEdit
): boolean {
  const has = (tag: string): boolean =>
    me.skills.some(skill => skill.tag === tag)
  const hasPhoto = photo?.to
    ? ![null, photo.from].includes(me.photo_url)
    : !photo || me.photo_url === null
  return (
    hasPhoto &&
    add_skills.every(has) &&
    !remove_skills.some(has) &&
    changedFields(fields, [me]).length === 0
  )
}
