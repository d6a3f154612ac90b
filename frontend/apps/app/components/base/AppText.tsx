import { clsx } from "clsx"
import type { ReactElement } from "react"
import { Text, type TextProps } from "react-native"
import type { Tone } from "@/lib/palette"

const VARIANTS = {
  body: "font-regular text-body",
  strong: "font-strong text-body",
  button: "font-medium text-body",
  label: "font-medium text-control",
  small: "font-regular text-small",
  tag: "font-medium text-small",
  tab: "font-medium text-tab",
  header: "font-strong text-header",
  title: "font-strong text-title",
}

const TONES: Record<Tone, string> = {
  ink: "text-ink",
  "quiet-ink": "text-quiet-ink",
  "main-ink": "text-main-ink",
  "thanks-ink": "text-thanks-ink",
  danger: "text-danger",
}

type AppTextProps = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone }

export function AppText({
  variant = "body",
  tone = "ink",
  className,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      className={clsx(
        VARIANTS[variant],
        TONES[tone],
        "web:wrap-anywhere",
        className
      )}
      {...props}
    />
  )
}

/** A secondary line. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="small" tone="quiet-ink" {...props} />
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText variant="label" role="heading" aria-level={2} {...props} />
}
