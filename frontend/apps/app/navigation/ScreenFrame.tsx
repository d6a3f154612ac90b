// A phone's own navigator hides the screens that are out of view.
export { CrashGuard as ScreenFrame } from "@/components/states/CrashGuard"

export const STACK_OPTIONS = {}
