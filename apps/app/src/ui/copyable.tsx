import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { copyText } from '@/platform/share';
import { Button } from './button';
import { ErrorText } from './field';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

/** Text to hand on, such as a link or a key, with a button that copies it. */
export function Copyable({
  text,
  what,
}: {
  readonly text: string;
  readonly what: string;
}): ReactElement {
  const styles = useStyles();
  const [attempt, setAttempt] = useState<{ text: string; worked: boolean } | null>(null);
  const worked = attempt?.text === text ? attempt.worked : null;
  const label = worked ? 'Copied' : 'Copy';
  const copy = async (): Promise<void> => setAttempt({ text, worked: await copyText(text) });
  return (
    <Column gap="xs">
      <Row style={styles.box}>
        <Text selectable figures testID={what} variant="caption" style={styles.text}>
          {text}
        </Text>
        <Button
          kind="quiet"
          icon={worked ? Check : Copy}
          label={label}
          spoken={`${label} ${what}`}
          onPress={copy}
        />
      </Row>
      <ErrorText>
        {worked === false ? 'This browser would not copy it. Select the text instead.' : null}
      </ErrorText>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    paddingLeft: space.l,
    padding: space.xs,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
}));
