import { clsx } from "clsx"
import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"
import { spaceBarProps } from "@/lib/platform/keys"

type TappableProps = Omit<PressableProps, "onPress"> & { onPress(): void }

/** Anything that can be pressed: big enough for a thumb, and dimmed under one. */
export function Tappable({
  role = "button",
  className,
  onPress,
  disabled,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        // Otherwise a browser searches the page for a place for its caret, at every tap.
        "min-w-11 web:select-none",
        disabled ? "opacity-40" : "active:opacity-60",
        className
      )}
      {...(role !== "button" && !disabled && spaceBarProps(onPress))}
      {...props}
    />
  )
}
