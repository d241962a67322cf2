import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Placeholder } from '@/ui/placeholder';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen
      title="Home Poker"
      footer={<Button kind="gold" label="Go to Home" onPress={() => router.replace('/')} />}
    >
      <Placeholder
        icon={SearchX}
        title="There is nothing at this address"
        detail="Check the link, or start from Home."
      />
    </Screen>
  );
}
