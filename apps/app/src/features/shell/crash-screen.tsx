import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Placeholder } from '@/ui/placeholder';
import { Screen } from '@/ui/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Home Poker" footer={<Button kind="gold" label="Try again" onPress={retry} />}>
      <Placeholder
        icon={TriangleAlert}
        title="This screen could not open"
        detail={`What you recorded is safe. ${error.message}`}
      />
    </Screen>
  );
}
