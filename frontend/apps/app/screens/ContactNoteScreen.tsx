import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native"
import { contactSchema, type Contact } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { CONTACT_DRAFT } from "@/lib/notes/query"
import { writeDraft } from "@/lib/session/drafts"
import { ThankContactScreen } from "./ThankContactScreen"

type Params = Contact

export function ContactNoteScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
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
