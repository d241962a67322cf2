import { router, useLocalSearchParams } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTables } from '@/data/home';
import { AppScreen } from '@/features/shell/app-screen';
import { IconButton } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { describeScope, useChoices } from './filter';
import { FilterSheet } from './filter-sheet';
import { FriendsRivals, FriendsTab } from './friends-tab';
import { PublicTab } from './public-tab';
import { useStats } from './use-stats';

const TABS = [
  { value: undefined, label: 'Friends' },
  { value: 'public', label: 'Public' },
] as const;

export function StatsScreen(): ReactElement {
  const isFriends = useLocalSearchParams<{ tab?: string }>().tab !== 'public';
  const choices = useChoices();
  const scope = describeScope(choices, useTables());
  const hasResults = Boolean(useStats({}).data?.reply.currencies.length);
  const [isFiltering, setIsFiltering] = useState(false);
  const openFilter = (): void => setIsFiltering(true);
  return (
    <AppScreen
      isTab
      title="Stats"
      subtitle={isFriends ? scope : undefined}
      actions={
        isFriends &&
        hasResults && (
          <IconButton
            label="Filter"
            icon={SlidersHorizontal}
            tone={scope ? 'accent' : 'text'}
            onPress={openFilter}
          />
        )
      }
      // The column stays when it is empty, so that the tabs do not move under the pointer.
      aside={hasResults && <>{isFriends && <FriendsRivals />}</>}
    >
      <Segmented
        label="Games"
        options={TABS}
        value={isFriends ? undefined : 'public'}
        onChange={(tab) => router.setParams({ tab })}
      />
      {isFriends ? <FriendsTab onFilter={openFilter} /> : <PublicTab />}
      {isFiltering && <FilterSheet onClose={() => setIsFiltering(false)} />}
    </AppScreen>
  );
}
