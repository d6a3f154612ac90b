import type { ReactElement } from "react"
import { Modal, Pressable, View } from "react-native"
import { t } from "@/lib/i18n"
import type { SheetProps } from "./Sheet"

/** Rises from the bottom of a narrow window, and sits in the middle of a wide one. */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-end sm:justify-center">
        <View className="z-10 max-h-[90%] w-full overflow-y-auto rounded-t-xl border-t border-line bg-page p-4 sm:max-w-md sm:rounded-xl sm:border">
          {children}
        </View>
        <Pressable
          role="button"
          aria-label={t("nav.close")}
          // A keyboard has Escape; a screen reader on a touch screen has this.
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 cursor-default bg-scrim"
        />
      </View>
    </Modal>
  )
}
