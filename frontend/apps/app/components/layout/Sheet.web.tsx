import type { ReactElement } from "react"
import { Modal, View } from "react-native"
import type { SheetProps } from "./Sheet"

export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1 bg-scrim">
        <View className="flex-1" onPointerUp={onClose} />
        <View className="max-h-full w-full max-w-160 self-center overflow-y-auto rounded-t-xl border-t border-line bg-page p-4">
          {children}
        </View>
      </View>
    </Modal>
  )
}
