import { useAtom } from "jotai"
import { useEffect } from "react"
import { Alert } from "react-native"
import { confirmationAtom } from "@/lib/feedback/confirm"

export function ConfirmDialog(): null {
  const [confirmation, setConfirmation] = useAtom(confirmationAtom)

  useEffect(() => {
    if (!confirmation) return
    setConfirmation(null)
    Alert.alert(
      confirmation.title,
      confirmation.body,
      [
        { text: confirmation.no, style: "cancel", onPress: confirmation.onNo },
        {
          text: confirmation.yes,
          style: "destructive",
          onPress: confirmation.onYes,
        },
      ],
      { cancelable: true, onDismiss: confirmation.onNo }
    )
  }, [confirmation, setConfirmation])

  return null
}
