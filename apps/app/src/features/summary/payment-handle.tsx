import { type Amount, formatForTyping } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useSavedQuery } from '@/data/queries';
import { locale } from '@/platform/locale';
import { Copyable } from '@/ui/copyable';
import { Labelled } from '@/ui/field';

/** The server sends a handle only to those who owe its owner. */
export function usePaymentHandle(userId: string | null | undefined): string | undefined {
  return useSavedQuery(
    'GET /api/home',
    {},
    ({ reply }) => reply.handles.find((owner) => owner.userId === userId)?.handle,
  ).data;
}

interface PaymentHandleProps {
  readonly name: string;
  readonly handle: string;
  readonly amount: Amount;
}

/** What a payer copies into their own bank's app, which has a field for each. */
export function PaymentHandle({ name, handle, amount }: PaymentHandleProps): ReactElement {
  return (
    <Labelled label={`To send ${name} the money`}>
      <Copyable what="handle" text={handle} />
      <Copyable what="amount" text={formatForTyping(amount, locale)} />
    </Labelled>
  );
}
