import type { ImportMemory, Table } from '@homepoker/protocol';
import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useApiQuery } from '@/data/queries';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { type PickedFile, pickFiles } from '@/platform/pick-files';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Layouts } from './layouts';
import { PastImports } from './past-imports';
import { PasteSheet } from './paste-sheet';
import { Preview } from './preview';
import { ProgressScreen } from './progress-screen';
import { QuestionCard } from './question-card';
import { SourceList } from './source-list';
import {
  pasted,
  questionOf,
  sharingQuestion,
  type Source,
  withAnswers,
  withFiles,
} from './sources';
import { useDraft } from './use-draft';
import { useUpload } from './use-upload';

export function ImportScreen({ table }: { readonly table: Table }): ReactElement {
  const memory = useApiQuery('GET /api/tables/:tableId/import-memory', {
    params: { tableId: table.id },
  });
  const [round, setRound] = useState(0);
  if (memory.data) {
    return (
      <Importing
        key={round}
        table={table}
        memory={memory.data}
        onStartOver={() => setRound(round + 1)}
      />
    );
  }
  return (
    <AppScreen title="Import games" subtitle={table.name}>
      <QueryState query={memory} />
    </AppScreen>
  );
}

interface ImportingProps {
  readonly table: Table;
  readonly memory: ImportMemory;
  readonly onStartOver: () => void;
}

function Importing({ table, memory, onStartOver }: ImportingProps): ReactElement {
  const [sources, setSources] = useState<readonly Source[]>([]);
  const [isPasting, setIsPasting] = useState(false);
  const adding = useMutation({
    mutationFn: (files: readonly PickedFile[]) => withFiles(sources, files),
    onSuccess: (all) => setSources(all),
  });
  const draft = useDraft(table, sources, memory);
  const upload = useUpload(draft);
  if (upload.stage)
    return <ProgressScreen table={table} stage={upload.stage} onStartOver={onStartOver} />;

  const chooseFiles = async (): Promise<void> => adding.mutate(await pickFiles());
  const paste = (): void => setIsPasting(true);
  const pasteSheet = isPasting && (
    <PasteSheet
      onRead={(text) => adding.mutate([pasted(text)])}
      onClose={() => setIsPasting(false)}
    />
  );
  const sourceList = (
    <SourceList sources={sources} onChange={setSources}>
      <Row wrap>
        <Button
          compact
          icon={FileUp}
          label="Add files"
          busy={adding.isPending}
          onPress={chooseFiles}
        />
        <Button compact icon={ClipboardPaste} label="Paste" onPress={paste} />
      </Row>
      {pasteSheet}
    </SourceList>
  );

  const asked = sources.find(questionOf);
  if (!asked && draft.nights.length + draft.knownCount > 0)
    return <Preview draft={draft} upload={upload} sourceList={sourceList} />;
  const sharing = asked ? sharingQuestion(sources, asked) : [];
  return (
    <AppScreen
      // Each question starts afresh, at the top.
      key={asked && `${asked.id} ${questionOf(asked)?.kind}`}
      title="Import games"
      subtitle={table.name}
      footer={
        sources.length === 0 && (
          <Row wrap>
            <Button icon={ClipboardPaste} label="Paste" onPress={paste} />
            <Button
              grow
              kind="gold"
              icon={FileUp}
              label="Choose files"
              busy={adding.isPending}
              onPress={chooseFiles}
            />
          </Row>
        )
      }
    >
      {asked && (
        <QuestionCard
          sources={sharing}
          currency={draft.currency}
          onAnswer={(answer) =>
            setSources(
              sources.map((source) =>
                sharing.includes(source)
                  ? withAnswers(source, { ...source.answers, ...answer })
                  : source,
              ),
            )
          }
        />
      )}
      {sources.length > 0 ? (
        sourceList
      ) : (
        <>
          <Text tone="muted">
            Choose CSV or Excel files, or paste cells from a spreadsheet. You see every game before
            anything is saved.
          </Text>
          <PastImports tableId={table.id} />
          {pasteSheet}
        </>
      )}
      {!asked && <Layouts />}
    </AppScreen>
  );
}
