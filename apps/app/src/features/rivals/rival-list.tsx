import type { Rivalry } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Choices } from '@/features/stats/filter';
import { ShortList } from '@/features/stats/short-list';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { hasLargeText } from '@/ui/theme';
import { RecordBar } from './record-bar';

interface RivalListProps {
  readonly rivals: readonly Rivalry[];
  /** The games that these records count. A rival's page counts the same ones. */
  readonly choices: Choices;
}

export function RivalList({ rivals, choices }: RivalListProps): ReactElement | null {
  const barWidth = useWindowDimensions().width < 380 ? 56 : 84;
  if (rivals.length === 0) return null;
  const rows = rivals.map((rivalry) => {
    const { rival, ahead, games } = rivalry;
    return (
      <ListRow
        key={rival.id}
        testID={`rival ${rival.name}`}
        leading={<Avatar name={rival.name} url={rival.avatarUrl} />}
        title={rival.name}
        detail={`Ahead in ${ahead} of ${games}`}
        trailing={
          !hasLargeText() && (
            <Row>
              <RecordBar rivalry={rivalry} width={barWidth} />
              <Icon glyph={ChevronRight} tone="muted" />
            </Row>
          )
        }
        onPress={() => router.push({ pathname: `/rival/${rival.id}`, params: choices })}
      />
    );
  });
  return (
    <Section title={choices.currency ? `Rivals in ${choices.currency} games` : 'Rivals'}>
      <ShortList what="rivals" most={7} rows={rows} />
    </Section>
  );
}
