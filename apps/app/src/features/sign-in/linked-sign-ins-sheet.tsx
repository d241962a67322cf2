import type { ReactElement } from 'react';
import { useApiQuery } from '@/data/queries';
import { useUser } from '@/data/session';
import { QueryState } from '@/features/shell/query-state';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { PROVIDER_NAMES, ProviderButton } from './provider-button';

export function LinkedSignInsSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { id, providers } = useUser();
  const options = useApiQuery('GET /auth/options', {});
  return (
    <Sheet
      title="Apple and Google"
      subtitle="Sign in with one here, and it opens this account from then on"
      onClose={onClose}
    >
      {!options.data && <QueryState query={options} />}
      {(['apple', 'google'] as const).map((provider) =>
        providers.includes(provider) ? (
          <Notice key={provider} tone="up" title={`${PROVIDER_NAMES[provider]} is linked`} />
        ) : (
          options.data && (
            <ProviderButton
              key={provider}
              provider={provider}
              options={options.data}
              purpose={{ linkTo: id }}
            />
          )
        ),
      )}
    </Sheet>
  );
}
