import { z } from 'zod';
import { dealerId, type DealtView } from './dealer.ts';
import { id, version } from './fields.ts';
import type { GameUpdate } from './game-view.ts';

export const clientMessage = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('hello'), session: z.string().max(200) }),
    z.object({ type: z.literal('spectate'), code: z.string().max(200) }),
    z.object({ type: z.literal('watch'), gameId: id, since: version }),
    z.object({ type: z.literal('unwatch'), gameId: id }),
    z.object({ type: z.literal('follow'), dealerId }),
    z.object({ type: z.literal('unfollow'), dealerId }),
    z.object({ type: z.literal('ping') }),
  ])
  .meta({ id: 'SocketMessage' });
export type ClientMessage = z.infer<typeof clientMessage>;

export type ServerMessage =
  | { readonly type: 'game'; readonly update: GameUpdate }
  /** The game does not exist, or this user may not see it. */
  | { readonly type: 'gone'; readonly gameId: string }
  | { readonly type: 'dealt'; readonly view: DealtView }
  /** The dealt table does not exist, or this user may not see it. */
  | { readonly type: 'noDealer'; readonly dealerId: string }
  | { readonly type: 'homeChanged' }
  | { readonly type: 'pong'; readonly now: number; readonly versions: Record<string, number> }
  | { readonly type: 'signedOut' }
  /** The watch link does not exist, or the host has ended it. */
  | { readonly type: 'linkOff' };
