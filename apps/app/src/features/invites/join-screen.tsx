import { Redirect, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useApiMutation, useApiQuery } from '@/data/queries';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Placeholder } from '@/ui/placeholder';

export function JoinScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const input = { params: { code } };
  const query = useApiQuery('GET /api/invites/:code', input);
  const join = useApiMutation('POST /api/invites/:code');
  const invitation = query.data;

  if (!invitation) {
    return (
      <AppScreen title="Invitation">
        <QueryState query={query} />
      </AppScreen>
    );
  }
  const { kind, id, name, hostName, joined } = invitation;
  if (joined && !join.isPending) return <Redirect href={`/${kind}/${id}`} />;
  return (
    <AppScreen
      title="Invitation"
      footer={
        <Button
          kind="gold"
          label={`Join ${kind}`}
          busy={join.isPending}
          onPress={() => join.mutate(input)}
        />
      }
    >
      <Placeholder
        icon={Users}
        title={name}
        detail={`${hostName} invites you to this ${kind}. Its players will see your name and your results there.`}
      >
        <ErrorText>{join.error?.message}</ErrorText>
      </Placeholder>
    </AppScreen>
  );
}
