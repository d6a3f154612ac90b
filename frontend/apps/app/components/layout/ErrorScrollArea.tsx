import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react"
import { View, type ScrollView } from "react-native"

/** How much of a field stays in view above its last line. It fits over a keyboard. */
const SHOWN_ABOVE = 160

type Area = {
  scroll: RefObject<Pick<ScrollView, "scrollTo"> | null>
  content: RefObject<View | null>
}

const AreaContext = createContext<Area | null>(null)

type ErrorScrollAreaProps = Pick<Area, "scroll"> & { children: ReactNode }

/** The content of a scroll view, whose fields can ask to be scrolled to. */
export function ErrorScrollArea({
  scroll,
  children,
}: ErrorScrollAreaProps): ReactElement {
  const content = useRef<View>(null)
  return (
    <View ref={content} collapsable={false}>
      <AreaContext value={{ scroll, content }}>{children}</AreaContext>
    </View>
  )
}

/** Scrolls the end of the returned view into sight when an error appears there. */
export function useScrollToError(
  error: string | undefined
): RefObject<View | null> {
  const { scroll, content } = use(AreaContext) ?? {}
  const field = useRef<View>(null)
  useEffect(() => {
    if (!error || !content?.current) return
    field.current?.measureLayout(content.current, (_x, y, _width, height) =>
      scroll?.current?.scrollTo({ y: Math.max(y + height - SHOWN_ABOVE, 0) })
    )
  }, [error, scroll, content])
  return field
}
