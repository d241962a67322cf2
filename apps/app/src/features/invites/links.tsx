import type { ReactElement } from 'react';
import { useHomeQuery } from '@/data/home';
import { serverOrigin } from '@/platform/server-origin';
import { Notice } from '@/ui/notice';

/** An address in this app that works on other people's devices. */
export function useLink(path: string): string {
  return `${useHomeQuery().data?.reply.linkOrigin ?? serverOrigin()}${path}`;
}

export function LocalOnlyNotice({ link }: { readonly link: string }): ReactElement | null {
  if (!/^https?:\/\/(localhost|127\.[\d.]+|\[::1])[:/]/.test(link)) return null;
  return (
    <Notice
      tone="pending"
      title="Works on this computer only"
      detail="Start with --lan to let phones in."
    />
  );
}
