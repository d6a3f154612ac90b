import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { BackHandler, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { usePalette } from "@/lib/palette"

export type SheetProps = { label: string; onClose(): void; children: ReactNode }

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}

/** Open for as long as it is rendered. Its children are drawn outside the navigator. */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null)
  const { top, bottom } = useSafeAreaInsets()
  const palette = usePalette()

  useEffect(() => sheet.current?.present(), [])

  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose()
      return true
    })
    return () => back.remove()
  }, [onClose])

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      topInset={top}
      // Otherwise VoiceOver reads the whole sheet as one element.
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: palette.page }}
      handleIndicatorStyle={{ backgroundColor: palette["quiet-ink"] }}
    >
      <BottomSheetView style={{ paddingBottom: bottom }}>
        <View aria-modal aria-label={label} className="px-4 pb-4">
          {children}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  )
}
