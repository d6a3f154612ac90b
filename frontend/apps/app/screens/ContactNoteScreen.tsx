import { StackActions, useNavigation } from "@react-navigation/native"
import { contactSchema } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { CONTACT_DRAFT } from "@/lib/notes/query"
import { writeDraft } from "@/lib/session/drafts"
import type { RouteProps } from "@/navigation/routes"
import { ThankContactScreen } from "./ThankContactScreen"

export function ContactNoteScreen({
  route,
}: RouteProps<"ContactNote">): ReactElement {
  const navigation = useNavigation()
  // A browser's address may have been cut short.
  const { data: contact } = contactSchema.safeParse(route.params)
  if (!contact) return <ThankContactScreen />

  return (
    <NoteComposer
      target={contact}
      person={{ id: "", name: contact.invitee_name, photo_url: null }}
      onSent={() => writeDraft(CONTACT_DRAFT, null)}
      onClose={() => navigation.dispatch(StackActions.popToTop())}
    />
  )
}
