import { useNavigation } from "@react-navigation/native"
import { contactSchema, type Contact } from "@skilled-people/shared"
import { useRef, type ReactElement } from "react"
import { Tappable } from "@/components/base/Tappable"
import { Heading, Words } from "@/components/base/Words"
import { ADDRESS_INPUT, TextField } from "@/components/form/TextField"
import { FormScreen } from "@/components/layout/FormScreen"
import { PersonLine } from "@/components/people/PersonLine"
import { ShortList } from "@/components/states/ShortList"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { CONTACT_DRAFT, noteDraftKey, useContacts } from "@/lib/notes/api"
import { moveDraft, writeDraft } from "@/lib/storage/drafts"
import { t } from "@/lib/text"

export function ThankContactScreen(): ReactElement {
  const navigation = useNavigation()
  const contacts = useContacts()
  const typedBefore = useRef<string>(null)

  function openComposer(contact: Contact): void {
    // Kept until the note is sent, since it is the way back to the note's draft.
    writeDraft(CONTACT_DRAFT, contact)
    navigation.navigate("ContactNote", contact)
  }

  const form = useSchemaForm({
    schema: contactSchema,
    defaults: { invitee_name: "", invitee_email: "" },
    draft: CONTACT_DRAFT,
    send: async contact => contact,
    onDone(contact): void {
      // Coming back to correct the address keeps the note.
      const draft = noteDraftKey(contact.invitee_email)
      if (typedBefore.current) moveDraft(typedBefore.current, draft)
      typedBefore.current = draft
      openComposer(contact)
    },
  })

  return (
    <FormScreen
      title={t("contact.title")}
      form={form}
      worksOffline
      submitLabel={t("contact.write")}
    >
      <Words>{t("contact.why")}</Words>
      <TextField
        control={form.control}
        name="invitee_name"
        label={t("profileForm.name")}
        autoCapitalize="words"
      />
      <TextField
        {...ADDRESS_INPUT}
        control={form.control}
        name="invitee_email"
        label={t("form.email")}
        hint={t("contact.private")}
        onSubmitEditing={form.submit}
      />
      {Boolean(contacts.items?.length) && (
        <>
          <Heading>{t("contact.before")}</Heading>
          <ShortList
            list={contacts}
            keyOf={contact => contact.invitee_email}
            row={contact => (
              <Tappable
                onPress={() => openComposer(contact)}
                className="py-1.5"
              >
                <PersonLine
                  person={{
                    id: "",
                    name: contact.invitee_name,
                    photo_url: null,
                  }}
                  detail={contact.invitee_email}
                />
              </Tappable>
            )}
            empty={null}
          />
        </>
      )}
    </FormScreen>
  )
}
