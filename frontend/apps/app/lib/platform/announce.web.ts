const KEPT_FOR_MS = 7000

const region = document.createElement("div")
region.role = "log"
region.ariaLive = "polite"
region.className = "sr-only"
document.body.append(region)

/** Each text is a line of its own, so that a repeat is spoken and none cuts off another. */
export function announce(text: string): void {
  const line = region.appendChild(document.createElement("p"))
  line.textContent = text
  setTimeout(() => line.remove(), KEPT_FOR_MS)
}

/** A browser speaks `role="alert"` by itself. */
export function announceAlert(): void {}
