import type { PlannedNight } from '@homepoker/ledger-io/games';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { dotted } from '@/ui/words';
import { dateOf, remarkOn, unbrokenNet } from './night-words';
import { PagedList } from './paged-list';

interface NightListProps {
  readonly title: string;
  readonly nights: readonly PlannedNight[];
  readonly onOpen: (night: PlannedNight) => void;
}

function NightRow({
  night,
  onOpen,
}: { readonly night: PlannedNight } & Pick<NightListProps, 'onOpen'>): ReactElement {
  const { game, currency, needs, isLeftOut } = night;
  const nets = [...game.players]
    .sort((a, b) => b.net - a.net)
    .map(({ name, net }) => `${name}\u00A0${unbrokenNet(net, currency)}`);
  const remark = remarkOn(night);
  return (
    <ListRow
      testID="night"
      title={dotted(dateOf(night), game.name)}
      detail={
        <>
          {!isLeftOut && (
            <Text figures variant="caption" tone="muted" numberOfLines={3}>
              {dotted(...nets)}
            </Text>
          )}
          {remark && (
            <Text variant="label" tone={needs ? 'down' : 'pending'}>
              {remark}
            </Text>
          )}
        </>
      }
      trailing={<Icon glyph={ChevronRight} tone="muted" />}
      onPress={() => onOpen(night)}
    />
  );
}

export function NightList({ title, nights, onOpen }: NightListProps): ReactElement | null {
  if (nights.length === 0) return null;
  return (
    <Section title={title}>
      <PagedList
        items={nights}
        what="game"
        row={(night) => <NightRow key={night.key} night={night} onOpen={onOpen} />}
      />
    </Section>
  );
}
