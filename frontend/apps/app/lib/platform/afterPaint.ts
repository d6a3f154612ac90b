/** Puts `work` behind the next frame, so that it does not hold up a tap's paint. Returns how to cancel it. */
export function afterPaint(work: () => void): () => void {
  const frame = requestAnimationFrame(work)
  return () => cancelAnimationFrame(frame)
}
