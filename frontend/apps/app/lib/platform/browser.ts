export const IS_PHONE_BROWSER: boolean = false

/** Extra props that let the space bar work a control. Phones need none. */
export function spaceBarProps(_press: () => void): object {
  return {}
}
