/** Call from a tap. A browser that refuses keeps its window. */
export function fillScreen(): void {
  if (document.fullscreenEnabled)
    document.documentElement.requestFullscreen().catch(() => undefined);
}
