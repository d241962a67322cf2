import { DAY_MS } from '@homepoker/core/repeating';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useSession } from '@/data/session';
import { useCurrentGame } from '@/features/game/current-game';
import { saveFile } from '@/platform/save-file';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { type Glyph, Icon } from '@/ui/icon';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { dotted } from '@/ui/words';
import { EditGameSheet } from './edit-game-sheet';
import { repeatNames } from './repeat-names';
import { describeTime } from './wording';

const FAR_MS = 180 * DAY_MS;

function Fact({
  icon,
  children,
}: {
  readonly icon: Glyph;
  readonly children: string;
}): ReactElement {
  return (
    <Row>
      <Icon glyph={icon} tone="muted" size={18} />
      <Text selectable>{children}</Text>
    </Row>
  );
}

/** When and where a scheduled game is. */
export function ScheduleCard(): ReactElement | null {
  const { api } = useSession();
  const { game, isHost } = useCurrentGame();
  const { id: gameId, name, scheduledAt, timeZone, place, repeat, repeatFrom } = game;
  const [isEditing, setIsEditing] = useState(false);
  const calendar = useMutation({
    async mutationFn() {
      const { text } = await api('GET /api/games/:gameId/calendar', { params: { gameId } });
      await saveFile({ name: `${name}.ics`, mimeType: 'text/calendar', content: text });
    },
  });
  if (scheduledAt === null) return null;
  // The year is the easiest part to mistype, so a far one is spelled out.
  const farYear =
    scheduledAt - game.createdAt > FAR_MS && formatInstant(scheduledAt, 'year', timeZone);
  return (
    <Card>
      <Text variant="heading">
        {dotted(describeTime(scheduledAt, 'dayTime', timeZone), farYear)}
      </Text>
      {place && <Fact icon={MapPin}>{place}</Fact>}
      {repeat && (
        <Fact icon={Repeat}>{repeatNames(repeatFrom ?? scheduledAt, timeZone)[repeat]}</Fact>
      )}
      <Row wrap>
        <Button
          compact
          icon={CalendarPlus}
          label="Add to calendar"
          busy={calendar.isPending}
          onPress={() => calendar.mutate()}
        />
        {isHost && <Button compact icon={Pencil} label="Edit" onPress={() => setIsEditing(true)} />}
      </Row>
      <ErrorText>{calendar.error?.message}</ErrorText>
      {isEditing && <EditGameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
