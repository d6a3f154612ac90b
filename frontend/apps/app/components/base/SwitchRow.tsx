import { clsx } from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useOnline } from "@/lib/api/connection"
import type { Write } from "@/lib/api/write"
import { AppText } from "./AppText"
import { ErrorMessage } from "./ErrorMessage"
import { Tappable } from "./Tappable"

type SwitchRowProps = { label: string; on: boolean; write: Write<boolean> }

/** A setting kept on the server. The whole row is the switch. */
export function SwitchRow({ label, on, write }: SwitchRowProps): ReactElement {
  const online = useOnline()
  return (
    <View>
      <Tappable
        role="switch"
        aria-checked={on}
        aria-busy={write.busy}
        disabled={!online}
        onPress={() => !write.busy && write.run(!on)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <AppText className="flex-1">{label}</AppText>
        <View
          className={clsx(
            "h-7 w-12 justify-center rounded-full border px-1",
            on ? "items-end border-main bg-main" : "border-quiet-ink"
          )}
        >
          <View
            className={clsx(
              "size-5 rounded-full",
              on ? "bg-main-ink" : "bg-quiet-ink"
            )}
          />
        </View>
      </Tappable>
      <ErrorMessage message={write.error?.message} />
    </View>
  )
}
