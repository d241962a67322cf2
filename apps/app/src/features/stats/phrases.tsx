import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const AFTER_EACH_DOT = /(?<= · )/;

/** A dotted line that wraps at its dots. Plain text may wrap between a figure and its sign. */
export function Phrases({ text, ...view }: ViewProps & { readonly text: string }): ReactElement {
  return (
    <Row wrap gap="none" {...view}>
      {text.split(AFTER_EACH_DOT).map((phrase, index) => (
        <Text key={index} figures variant="caption" tone="muted">
          {phrase}
        </Text>
      ))}
    </Row>
  );
}
