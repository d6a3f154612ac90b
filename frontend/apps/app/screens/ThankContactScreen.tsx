import { useNavigation } from "@react-navigation/native"
import { contactSchema, type Contact } from "@skilled-people/shared"
import { useRef, type ReactElement } from "react"
import { Heading, AppText } from "@/components/base/AppText"
import { Tappable } from "@/components/base/Tappable"
import { FormScreen } from "@/components/form/FormScreen"
import { ADDRESS_INPUT, TextField } from "@/components/form/TextField"
import { PersonLine } from "@/components/people/PersonLine"
import { InlineList } from "@/components/states/InlineList"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import { CONTACT_DRAFT, noteDraftKey, useContacts } from "@/lib/notes/query"
import { moveDraft, writeDraft } from "@/lib/session/drafts"

export function ThankContactScreen(): ReactElement {
  const navigation = useNavigation()
  const contacts = useContacts()
  const typedBefore = useRef<Contact>(null)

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
      // The same name with another address is a correction, which keeps the note.
      const before = typedBefore.current
      if (before?.invitee_name === contact.invitee_name) {
        moveDraft(
          noteDraftKey(before.invitee_email),
          noteDraftKey(contact.invitee_email)
        )
      }
      typedBefore.current = contact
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
      <AppText>{t("contact.why")}</AppText>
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
          <InlineList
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
