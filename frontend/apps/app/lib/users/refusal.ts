import type { Profile } from "@skilled-people/shared"
import { t } from "@/lib/i18n"

export function needsSharedGroup({ request_refusal }: Profile): boolean {
  return request_refusal?.code === "no_shared_group"
}

/** Why the viewer cannot ask this member for a meeting, if they cannot. */
export function refusalText(profile: Profile): string | undefined {
  return needsSharedGroup(profile)
    ? t("profile.noSharedGroup")
    : profile.request_refusal?.message
}
