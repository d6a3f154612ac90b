import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { CONTACT_DRAFT } from "@/lib/notes/api"
import { writeDraft } from "@/lib/storage/drafts"
import { shortName } from "@/lib/users/names"
import type { RouteProps } from "@/navigation/routes"

export function ContactNoteScreen({
  route: { params: contact },
}: RouteProps<"ContactNote">): ReactElement {
  const navigation = useNavigation()
  return (
    <NoteComposer
      target={contact}
      name={shortName({ id: "", name: contact.invitee_name, photo_url: null })}
      onSent={() => writeDraft(CONTACT_DRAFT, null)}
      onClose={() => navigation.dispatch(StackActions.popToTop())}
    />
  )
}
