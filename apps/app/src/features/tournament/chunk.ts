// One script for what the game, New game, watch and TV routes share, to keep it out of the first load.
export { TvBoard } from '@/features/tv/tv-board';
export { BlindsAlarm } from './blinds-alarm';
export { DealSheet } from './deal-sheet';
export { MovePrompt } from './move-prompt';
export { Overview } from './overview';
export { SetupRows } from './setup/setup-rows';
export { Tabs } from './tabs';
