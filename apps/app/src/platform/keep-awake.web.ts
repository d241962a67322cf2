import { useEffect } from 'react';

/** Hiding the page ends either way of staying awake, so each starts again when it comes back. */
function whileShown(start: () => void, signal: AbortSignal): void {
  start();
  const restart = (): void => {
    if (!document.hidden) start();
  };
  document.addEventListener('visibilitychange', restart, { signal });
}

function holdWakeLock(signal: AbortSignal): void {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  whileShown(() => {
    // A browser refuses one on a low battery.
    lock = navigator.wakeLock.request().catch(() => null);
  }, signal);
  signal.addEventListener('abort', () => void lock?.then((held) => held?.release()));
}

/** Chromium and Firefox keep the screen on for a live video in view, however small and silent. */
function playBlankVideo(signal: AbortSignal): void {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2, height: 2 });
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    ariaHidden: 'true',
    tabIndex: -1,
    srcObject: canvas.captureStream(),
  });
  video.style.cssText = 'position:fixed;top:0;left:0;width:2px;height:2px;pointer-events:none';
  document.body.append(video);
  whileShown(() => {
    // The stream has no picture until something is drawn.
    canvas.getContext('2d')?.fillRect(0, 0, 1, 1);
    video.play().catch(() => undefined);
  }, signal);
  signal.addEventListener('abort', () => video.remove());
}

export function useKeepAwake(): void {
  useEffect(() => {
    const stop = new AbortController();
    // A home network is plain HTTP, where browsers offer no wake lock.
    ('wakeLock' in navigator ? holdWakeLock : playBlankVideo)(stop.signal);
    return () => stop.abort();
  }, []);
}
