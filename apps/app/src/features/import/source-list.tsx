import { isProblem } from '@homepoker/ledger-io';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { List, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { count, dotted } from '@/ui/words';
import { type Source, withAnswers } from './sources';

interface SourceListProps {
  readonly sources: readonly Source[];
  readonly onChange: (sources: readonly Source[]) => void;
  readonly children: ReactNode;
}

function Outcome({
  source,
  onChange,
}: {
  readonly source: Source;
  readonly onChange: (source: Source) => void;
}): ReactElement {
  const { reading, answers } = source;
  const games = isProblem(reading) ? [] : reading.nights.map(({ game }) => game);
  const hasAliases = games.some(({ players }) => players.some(({ aliases }) => aliases.length > 0));
  const status = isProblem(reading)
    ? reading.question && 'Waiting for an answer'
    : dotted(
        count(games.length, 'game'),
        answers.units && (answers.units === 'cents' ? 'in cents' : 'in whole units'),
        answers.dates && (answers.dates === 'dmy' ? 'day first' : 'month first'),
      );
  return (
    <>
      {isProblem(reading) && !reading.question && <ErrorText>{reading.message}</ErrorText>}
      {status && (
        <Text variant="caption" tone="muted">
          {status}
        </Text>
      )}
      <Row wrap>
        {Object.keys(answers).length > 0 && (
          <Button
            kind="quiet"
            label="Change answers"
            onPress={() => onChange(withAnswers(source, {}))}
          />
        )}
        {hasAliases && (
          <Button
            kind="quiet"
            label="Keep nicknames apart"
            onPress={() => onChange(withAnswers(source, { ...answers, keepApart: true }))}
          />
        )}
      </Row>
    </>
  );
}

export function SourceList({ sources, onChange, children }: SourceListProps): ReactElement {
  const unread = sources.filter(({ reading }) => isProblem(reading));
  return (
    <Section title={count(sources.length, 'file')}>
      <List>
        {[...unread, ...sources.filter((source) => !unread.includes(source))].map((source) => (
          <View key={source.id} style={styles.roomy}>
            <ListRow
              title={source.name}
              detail={
                <Outcome
                  source={source}
                  onChange={(changed) =>
                    onChange(sources.map((other) => (other === source ? changed : other)))
                  }
                />
              }
              actions={
                <IconButton
                  label={`Remove ${source.name}`}
                  icon={X}
                  tone="muted"
                  onPress={() => onChange(sources.filter((other) => other !== source))}
                />
              }
            />
          </View>
        ))}
      </List>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({ roomy: { paddingVertical: space.xs } });
