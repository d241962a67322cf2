import Pizza from 'lucide-react-native/icons/pizza';
import { type ReactElement, useState } from 'react';
import { useGamePart } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { CostSheet } from './cost-sheet';
import { recordsOutlays } from './menu-items';

/** Settling up is when someone remembers the pizza. */
export function AddCost(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!useGamePart(recordsOutlays)) return null;
  return (
    <>
      <Button kind="quiet" icon={Pizza} label="Add a shared cost" onPress={() => setIsOpen(true)} />
      {isOpen && <CostSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
