import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet"
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react"
import { BackHandler, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/i18n"
import { usePalette } from "@/lib/palette"

export type SheetProps = { label: string; onClose(): void; children: ReactNode }

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("nav.close")}
      accessibilityHint=""
    />
  )
}

/** VoiceOver skips only a modal view's siblings, so this must wrap the whole sheet. */
function ModalLayer({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      aria-modal
      style={[StyleSheet.absoluteFill, { pointerEvents: "box-none" }]}
    >
      {children}
    </View>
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
      containerComponent={ModalLayer}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: palette.page }}
      handleIndicatorStyle={{ backgroundColor: palette["quiet-ink"] }}
    >
      <BottomSheetView style={{ paddingBottom: bottom }}>
        <View
          aria-label={label}
          onAccessibilityEscape={onClose}
          className="px-4 pb-4"
        >
          {children}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  )
}
