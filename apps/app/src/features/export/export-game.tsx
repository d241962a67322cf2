import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { loadChunk } from '@/features/import/load-chunk';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function ExportSheet({ onClose }: ClosableProps): ReactElement {
  const { game } = useCurrentGame();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => (await loadChunk()).exportGame(game),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title="Export this game"
      onClose={onClose}
      footer={<Button kind="gold" label="Save as CSV" busy={isPending} onPress={() => mutate()} />}
    >
      <Text tone="muted">
        Each player’s buy-in, cash-out and net, in a file that opens in Excel, Numbers or Google
        Sheets.
      </Text>
      <ErrorText>{error?.message}</ErrorText>
    </Sheet>
  );
}

export const exportGameItem: MenuItem = {
  title: 'Export',
  detail: 'The results, for a spreadsheet',
  icon: FileDown,
  isOffered: ({ game }) => game.status === 'closed',
  Sheet: ExportSheet,
};
