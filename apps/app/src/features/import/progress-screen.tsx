import type { Table } from '@homepoker/protocol';
import { Redirect, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppScreen } from '@/features/shell/app-screen';
import { Button } from '@/ui/button';
import { Placeholder } from '@/ui/placeholder';
import { space, themedStyles } from '@/ui/theme';
import { count } from '@/ui/words';
import { UndoSheet, useImports } from './past-imports';
import type { Uploading } from './use-upload';

// Sending takes about this much of the whole.
const SENDING_SHARE = 0.2;

function ProgressBar({ share }: { readonly share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label="Importing"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

interface ProgressScreenProps {
  readonly table: Table;
  readonly stage: NonNullable<Uploading['stage']>;
  readonly onStartOver: () => void;
}

export function ProgressScreen({ table, stage, onStartOver }: ProgressScreenProps): ReactElement {
  const { importId, sent, gameCount, isCommitted } = stage;
  const line = useImports(table.id, isCommitted ? importId : undefined).data?.find(
    ({ id }) => id === importId,
  );
  const [isUndoing, setIsUndoing] = useState(false);
  const screen = { title: 'Import games', subtitle: table.name };

  if (line?.status === 'saved') {
    if (line.openGameId) return <Redirect href={`/game/${line.openGameId}`} />;
    return (
      <AppScreen
        {...screen}
        footer={
          <Button kind="gold" label="Done" onPress={() => router.dismissTo(`/table/${table.id}`)} />
        }
      >
        <Placeholder
          icon={CircleCheck}
          title={`${count(line.added, 'game')} imported`}
          detail={`${line.added === 1 ? 'It is' : 'They are'} in History, Stats and the table’s standings.`}
        >
          <Button compact label="Import more" onPress={onStartOver} />
          <Button kind="quiet" label="Undo" onPress={() => setIsUndoing(true)} />
        </Placeholder>
        {isUndoing && (
          <UndoSheet
            tableId={table.id}
            line={line}
            onUndone={onStartOver}
            onClose={() => setIsUndoing(false)}
          />
        )}
      </AppScreen>
    );
  }
  if (line && line.status !== 'saving') {
    return (
      <AppScreen
        {...screen}
        footer={<Button kind="gold" label="Start again" onPress={onStartOver} />}
      >
        <Placeholder
          icon={CircleAlert}
          title="Nothing was imported"
          detail={line.failure ?? 'The import was undone.'}
        />
      </AppScreen>
    );
  }
  const saved = line?.handled ?? 0;
  return (
    <AppScreen {...screen}>
      <Placeholder
        icon={FileUp}
        title={`${isCommitted ? 'Saving' : 'Sending'} ${count(gameCount, 'game')}`}
        detail={
          isCommitted
            ? 'You can leave this screen. The server will finish.'
            : 'Nothing is saved until all have arrived.'
        }
      >
        <ProgressBar share={(sent * SENDING_SHARE + saved * (1 - SENDING_SHARE)) / gameCount} />
      </Placeholder>
    </AppScreen>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    alignSelf: 'stretch',
    height: space.s,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: theme.control,
  },
  fill: { height: '100%', backgroundColor: theme.accent },
}));
