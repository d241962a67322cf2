import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Chime } from '@homepoker/core/tournament';

const FILES: Record<Chime, number> = {
  blindsUp: require('../../assets/sounds/blindsUp.wav'),
  lastMinute: require('../../assets/sounds/lastMinute.wav'),
};

const players: Partial<Record<Chime, AudioPlayer>> = {};

async function ring(chime: Chime): Promise<void> {
  // Like any timer, it is heard with the ringer off, and over the evening's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const played = players[chime];
  await played?.seekTo(0);
  (players[chime] = played ?? createAudioPlayer(FILES[chime])).play();
}

/** A sound and a haptic. The banner says the same, so a failure is let pass. */
export function playChime(chime: Chime): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
  ring(chime).catch(() => undefined);
}

export function useSoundNeedsTap(): boolean {
  return false;
}
