import type { DealtView } from '@homepoker/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactElement, ReactNode } from 'react';
import { AppScreen } from '@/features/shell/app-screen';
import { Card, Section } from '@/ui/layout';
import { Loading, Placeholder } from '@/ui/placeholder';
import { useIsWide } from '@/ui/theme';
import { DealtFooter, type Interlude } from './dealt-footer';
import { LastHand } from './last-hand';
import { OwnHand } from './own-hand';
import { PokerTable } from './poker-table';
import type { SeatChoice } from './seat-marks';
import type { ShownTable } from './seats';
import { TableMenu, type TableMenuItem } from './table-menu';
import type { Dealer } from './use-dealer';

interface DealtScreenProps extends Pick<ShownTable, 'nameOf' | 'avatarOf' | 'isTournament'> {
  readonly dealer: Dealer;
  readonly title: string;
  readonly subtitle?: ReactNode;
  readonly actions?: ReactNode;
  readonly menu: readonly (TableMenuItem | false)[];
  readonly interlude: (view: DealtView) => Interlude;
  readonly choice?: SeatChoice;
  /** A wide screen's second column, which is otherwise the last hand. */
  readonly aside?: ReactNode;
}

function NoTable({ view, isCutOff }: Dealer): ReactElement {
  if (view === 'gone') return <Placeholder icon={SearchX} title="There is no such table" />;
  if (!isCutOff) return <Loading />;
  return (
    <Placeholder
      icon={CloudOff}
      title="Dealt play needs a connection"
      detail="The table will open as soon as you have one."
    />
  );
}

/** A table that the server deals, public or private. It only draws what the server sends. */
export function DealtScreen(props: DealtScreenProps): ReactElement {
  const { dealer, title, subtitle, actions, menu, interlude, choice, aside, nameOf, avatarOf } =
    props;
  const { view } = dealer;
  const isWide = useIsWide();
  if (typeof view !== 'object') {
    return (
      <AppScreen {...{ title, subtitle, actions, aside }}>
        <NoTable {...dealer} />
      </AppScreen>
    );
  }

  const { id, table, cards, bots, turnEndsAt } = view.shared;
  const shown = {
    table,
    cards,
    bots,
    turnEndsAt,
    nameOf,
    avatarOf,
    isTournament: props.isTournament,
    mySeatId: view.own?.seatId ?? null,
  };
  return (
    <AppScreen
      {...{ title, subtitle }}
      aside={
        aside ??
        (isWide && (
          <Section title="Last hand">
            <Card>
              <LastHand dealerId={id} shown={shown} />
            </Card>
          </Section>
        ))
      }
      actions={
        <>
          {actions}
          <TableMenu
            icon={aside ? Spade : Ellipsis}
            dealerId={id}
            shown={shown}
            more={menu}
            onSitOut={() => dealer.sitOut(true)}
          />
        </>
      }
      footer={<DealtFooter dealer={dealer} shown={shown} interlude={interlude(view)} />}
    >
      <PokerTable
        shown={shown}
        choice={choice}
        own={(seat, cardWidth, winning) => (
          <OwnHand
            {...{ seat, cardWidth, winning, turnEndsAt }}
            held={view.own?.cards ?? null}
            onOpen={choice && (() => choice.onPress(seat.id))}
            board={cards?.board ?? []}
          />
        )}
      />
    </AppScreen>
  );
}
