import { useSyncExternalStore } from 'react';
import { type Chime, chimeSamples, SAMPLES_PER_SECOND } from '@homepoker/core/tournament';

let speaker: AudioContext | undefined;

/** A browser stays silent until the page has had a tap, and iOS again after each lock. */
function openSpeaker(): AudioContext {
  if (speaker) return speaker;
  const opened = new AudioContext();
  const wake = (): void => void opened.resume().catch(() => undefined);
  for (const gesture of ['pointerup', 'keydown']) document.addEventListener(gesture, wake, true);
  return (speaker = opened);
}

export function playChime(chime: Chime): void {
  if ('vibrate' in navigator) navigator.vibrate(chime === 'blindsUp' ? [200, 100, 200] : 100);
  const context = openSpeaker();
  // Otherwise it would wait, and ring at some later tap.
  if (context.state !== 'running') return;
  const samples = chimeSamples(chime);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLES_PER_SECOND });
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}

function followSpeaker(changed: () => void): () => void {
  const context = openSpeaker();
  context.addEventListener('statechange', changed);
  changed();
  return () => context.removeEventListener('statechange', changed);
}

/** Whether sound is waiting for a tap anywhere on the page. */
export function useSoundNeedsTap(): boolean {
  return useSyncExternalStore(
    followSpeaker,
    () => speaker !== undefined && speaker.state !== 'running',
  );
}
