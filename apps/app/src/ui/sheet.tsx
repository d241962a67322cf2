import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useCallback, useEffect, useId, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { useCloseRequest } from '@/platform/close-request';
import { useFocusReturn } from '@/platform/focus-return';
import { IconButton } from './button';
import { SubmitContext, TypingContext } from './field';
import { Column, Row } from './layout';
import { noteUncovered, Steady } from './steady';
import { Text } from './text';
import { hasLargeText, radius, space, themedStyles } from './theme';

export interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  readonly footer?: ReactNode;
  /** What Enter does in a field that has no use of its own for it. */
  readonly onSubmit?: () => unknown;
}

const openSheets = createStore<readonly string[]>(() => []);

/** Whether another sheet has opened over this one. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    openSheets.setState((ids) => [...ids, id], true);
    return () => openSheets.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useStore(openSheets, (ids) => ids.slice(0, -1).includes(id));
}

/** The one dialog: a sheet from the bottom on a phone, and a centred box on a wide screen. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, onClose, children, footer, onSubmit } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width >= 600;
  const onRequestClose = useCloseRequest(onClose);
  useFocusReturn();
  useEffect(() => noteUncovered, []);
  const isCovered = useIsCovered();
  // Once something is typed, a tap outside is a slip or is meant to put the keyboard away.
  const hasTyping = useRef(false);
  const noteTyping = useCallback(() => {
    hasTyping.current = true;
  }, []);
  const caption = subtitle && (
    <Text variant="caption" tone="muted">
      {subtitle}
    </Text>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          isCentred && styles.centredStage,
          { paddingTop: insets.top + space.s },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => (hasTyping.current ? Keyboard.dismiss() : onClose())}
        />
        <View
          style={[
            styles.sheet,
            isCentred && styles.box,
            { paddingBottom: Math.max(insets.bottom, space.m) },
          ]}
        >
          <Row style={styles.head}>
            <Column grow>
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {!hasLargeText() && caption}
            </Column>
            <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {hasLargeText() && caption}
            <SubmitContext value={onSubmit}>
              <TypingContext value={noteTyping}>{children}</TypingContext>
            </SubmitContext>
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              <Steady>{footer}</Steady>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const CORNER = radius.card + 6;

const useStyles = themedStyles((theme) => ({
  stage: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  centredStage: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    backgroundColor: theme.card,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  box: { width: 440, maxHeight: '94%', borderRadius: CORNER },
  head: {
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingTop: space.m,
    paddingBottom: space.xs,
  },
  scroller: { outlineOffset: -2 },
  body: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.l, paddingTop: space.s },
}));
