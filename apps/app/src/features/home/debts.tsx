import {
  type Amount,
  type Debt,
  debtsByPerson,
  debtTotals,
  magnitude,
  type PersonDebt,
  ZERO,
} from '@homepoker/core';
import type { SyncClient } from '@homepoker/sync';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { act } from '@/data/commands';
import { useSession, useUser } from '@/data/session';
import { PaymentHandle, usePaymentHandle } from '@/features/summary/payment-handle';
import { NUDGE_NOTES, NudgeButton, useNudgeState } from '@/features/scheduling/nudge';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, List, Row, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money, money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { noteUncovered, Steady } from '@/ui/steady';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { formatInstant } from '@/ui/time';
import { showToast } from '@/ui/toast';
import { count, dotted } from '@/ui/words';

function sentence({
  person,
  amount,
  currency,
}: Omit<PersonDebt, 'lines'>): [words: string, figure: string] {
  if (amount === 0) return [`You and ${person.name} are even`, ''];
  return [
    amount > 0 ? `${person.name} owes you ` : `You owe ${person.name} `,
    money(magnitude(amount), currency),
  ];
}

/** Undoing puts each payment back to the part that was paid before. */
async function mark(client: SyncClient, lines: readonly Debt[], paid: boolean): Promise<boolean> {
  const marked = await Promise.all(
    lines.map(({ gameId, transferId, paidSoFar }) =>
      act(client, gameId, {
        type: 'markPaid',
        transferId,
        paid,
        ...(!paid && { backTo: paidSoFar }),
      }),
    ),
  );
  return marked.every(Boolean);
}

function Total({
  label,
  tone,
  figures,
}: {
  readonly label: string;
  readonly tone: 'up' | 'down';
  readonly figures: readonly [Amount, string][];
}): ReactElement {
  const { currency: usual } = useUser();
  const owed = figures.filter(([amount]) => amount > 0);
  return (
    <Column testID={label} style={styles.total}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {owed.map(([amount, currency]) => (
        <Money key={currency} variant="figure" tone={tone} amount={amount} currency={currency} />
      ))}
      {owed.length === 0 && (
        <Money variant="figure" tone="muted" amount={ZERO} currency={figures[0]?.[1] ?? usual} />
      )}
    </Column>
  );
}

function DebtLine({ debt }: { readonly debt: PersonDebt }): ReactElement {
  const { client } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const { person, lines } = debt;
  const [words, figure] = sentence(debt);
  const only = lines.length === 1 ? lines[0] : undefined;
  const handle = usePaymentHandle(debt.amount < 0 ? person.id : null);
  const nudge = useNudgeState(debt);
  const openGame = ({ gameId }: Debt): void => {
    setIsOpen(false);
    router.push(`/game/${gameId}`);
  };
  const markPaid = async (): Promise<void> => {
    noteUncovered();
    if (await mark(client, lines, true)) {
      showToast({
        tone: 'up',
        title: `Settled with ${person.name}`,
        undo: () => mark(client, lines, false),
      });
    }
  };
  return (
    <>
      <ListRow
        leading={<Avatar name={person.name} url={person.avatarUrl} />}
        title={
          <Text>
            {words}
            <Text variant="strong">{figure}</Text>
          </Text>
        }
        detail={dotted(
          only
            ? formatInstant(only.playedAt, 'day', only.timeZone)
            : count(new Set(lines.map(({ gameId }) => gameId)).size, 'game'),
          nudge && NUDGE_NOTES[nudge],
        )}
        onPress={() => (only && debt.amount > 0 && !nudge ? openGame(only) : setIsOpen(true))}
        actions={
          <Steady>
            <Button
              compact
              label="Mark paid"
              spoken={`Mark paid: ${words}${figure}`}
              onPress={markPaid}
            />
          </Steady>
        }
      />
      {isOpen && (
        <Sheet title={words + figure} onClose={() => setIsOpen(false)}>
          {handle && (
            <PaymentHandle name={person.name} handle={handle} amount={magnitude(debt.amount)} />
          )}
          <SheetList>
            {lines.map((line) => (
              <ListRow
                key={line.gameId + line.transferId}
                title={sentence(line).join('')}
                detail={dotted(
                  line.gameName,
                  formatInstant(line.playedAt, 'day', line.timeZone),
                  line.paidSoFar > 0 && `${money(line.paidSoFar, line.currency)} already paid`,
                )}
                onPress={() => openGame(line)}
              />
            ))}
          </SheetList>
          <NudgeButton debt={debt} />
        </Sheet>
      )}
    </>
  );
}

/** Home is read again after most changes, even under another screen, and few of them change a debt. */
const DebtRow = memo(DebtLine, (a, b) => replaceEqualDeep(a.debt, b.debt) === a.debt);

export function Debts({ debts }: { readonly debts: readonly Debt[] }): ReactElement {
  const people = debtsByPerson(debts);
  const totals = debtTotals(people);
  return (
    <List>
      <Row wrap style={styles.totals}>
        <Total
          label="Owed to you"
          tone="up"
          figures={totals.map(({ owedToMe, currency }) => [owedToMe, currency])}
        />
        <Total
          label="You owe"
          tone="down"
          figures={totals.map(({ owedByMe, currency }) => [owedByMe, currency])}
        />
      </Row>
      {people.map((debt) => (
        <DebtRow key={debt.person.id + debt.currency} debt={debt} />
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-start', padding: space.l },
  total: { flexGrow: 1, minWidth: '45%' },
});
