import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '@/platform/announce';
import { textScale } from '@/platform/type-scale';
import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, size, space, themedStyles } from './theme';

const GLYPHS = { up: CircleCheck, down: CircleAlert, pending: Info } as const;

export interface NoticeProps {
  readonly tone: keyof typeof GLYPHS;
  readonly title: string;
  readonly detail?: string;
  readonly icon?: Glyph;
  readonly action?: ReactNode;
}

export function Notice({ tone, title, detail, icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Row
      wrap
      gap="none"
      role={tone === 'down' ? 'alert' : 'status'}
      style={[styles.notice, styles[tone]]}
    >
      <Row gap="m" style={styles.message}>
        <Icon glyph={icon ?? GLYPHS[tone]} tone={tone} />
        <Column grow>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {detail && <Text variant="caption">{detail}</Text>}
        </Column>
      </Row>
      {action}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  notice: {
    minHeight: size.tap,
    justifyContent: 'flex-end',
    paddingRight: space.xs,
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160 * textScale(),
    minWidth: 0,
    padding: space.m,
    paddingLeft: space.l,
  },
  up: { backgroundColor: theme.upWash },
  down: { backgroundColor: theme.downWash },
  pending: { backgroundColor: theme.pendingWash },
}));
