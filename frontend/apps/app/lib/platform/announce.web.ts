const region = document.createElement("div")
region.setAttribute("aria-live", "polite")
region.className = "sr-only"
document.body.append(region)

export function announce(text: string): void {
  region.textContent = text
}

/** A browser speaks `role="alert"` by itself. */
export function announceAlert(): void {}
