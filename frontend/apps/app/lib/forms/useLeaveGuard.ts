import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { askToDiscard } from "./askToDiscard"

/** While there is a warning, asks before the screen is left. */
export function useLeaveGuard(
  warning: string | false,
  onDiscard?: () => void
): void {
  const navigation = useNavigation()
  usePreventRemove(warning !== false, ({ data }) =>
    askToDiscard(warning || "", () => {
      onDiscard?.()
      navigation.dispatch(data.action)
    })
  )
}
