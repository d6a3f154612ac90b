// A phone's own navigator hides the screens that are out of view.
export { CrashGuard as Scene } from "@/components/layout/CrashGuard"

export const STACKED = {}
