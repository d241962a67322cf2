import type { ComponentType } from 'react';
import type { CurrentGame } from '@/features/game/current-game';
import type { Glyph } from '@/ui/icon';

export interface ClosableProps {
  readonly onClose: () => void;
}

/** Something that waits behind a game's More button. */
export interface MenuItem {
  readonly title: string;
  readonly detail: string;
  readonly icon: Glyph;
  readonly isOffered: (current: CurrentGame, now: number) => boolean;
  readonly Sheet: ComponentType<ClosableProps>;
}
