import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef, useState } from 'react';
import { type HostInstance, Image, StyleSheet, View } from 'react-native';
import { useCurrentGame } from '@/features/game/current-game';
import type { FileToSave } from '@/platform/file-to-save';
import { saveFile } from '@/platform/save-file';
import { copyText, shareText } from '@/platform/share';
import { fileSharer } from '@/platform/share-file';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Loading } from '@/ui/placeholder';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { type Recap, recapOf, recapText } from './recap';
import { ResultsCard } from './results-card';

interface Picture {
  readonly uri: string;
  readonly aspectRatio: number;
  readonly file: FileToSave;
}

async function capture(card: HostInstance | null, { title, date }: Recap): Promise<Picture> {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(card, { format: 'png', result: 'base64' });
  const uri = `data:image/png;base64,${base64}`;
  const { width, height } = await new Promise<{ width: number; height: number }>(
    (resolve, reject) => Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
  const content = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const file = { name: `${title}, ${date}.png`, mimeType: 'image/png', content };
  return { uri, aspectRatio: width / height, file };
}

/** The image is made as the sheet opens, since a browser shares only straight after a tap. */
function ShareSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const current = useCurrentGame();
  const [recap] = useState(() => recapOf(current));
  const text = recapText(recap);
  const card = useRef<HostInstance>(null);
  const drawing = useMutation({ mutationFn: () => capture(card.current, recap) });
  const picture = drawing.data;
  const shareImage = picture && fileSharer(picture.file);
  const [problem, setProblem] = useState<string | null>(null);
  const [isCopied, setIsCopied] = useState(false);

  async function sendImage({ file }: Picture): Promise<void> {
    setProblem(null);
    await (shareImage ? shareImage() : saveFile(file)).catch(() =>
      setProblem('The image could not be sent. Try again, or send the text.'),
    );
  }
  async function copy(): Promise<void> {
    const worked = await copyText(text);
    setIsCopied(worked);
    setProblem(worked ? null : 'This browser would not copy it. Select the text instead.');
  }

  return (
    <Sheet
      title="Share results"
      onClose={onClose}
      footer={
        <Column gap="s">
          <ErrorText>{problem}</ErrorText>
          <Row>
            {shareText ? (
              <Button grow label="Share text" onPress={() => shareText?.(text)} />
            ) : (
              <Button
                grow
                icon={isCopied ? Check : Copy}
                label={isCopied ? 'Copied' : 'Copy text'}
                onPress={copy}
              />
            )}
            <Button
              grow
              kind="gold"
              icon={shareImage === null ? Download : Share2}
              label={shareImage === null ? 'Save image' : 'Share image'}
              disabled={!picture}
              onPress={() => picture && sendImage(picture)}
            />
          </Row>
        </Column>
      }
    >
      {picture ? (
        <Image
          aria-label="The results image"
          source={{ uri: picture.uri }}
          style={[styles.preview, { aspectRatio: picture.aspectRatio }]}
        />
      ) : (
        <View style={!drawing.isError && styles.awaited}>
          {drawing.isError ? (
            <Notice
              tone="down"
              title="The image could not be made"
              detail="It needs a connection the first time. The text is ready to send."
              action={<Button kind="quiet" label="Try again" onPress={() => drawing.mutate()} />}
            />
          ) : (
            <Loading />
          )}
          <View aria-hidden style={styles.backstage}>
            <ResultsCard
              ref={card}
              recap={recap}
              onLayout={() => drawing.isIdle && drawing.mutate()}
            />
          </View>
        </View>
      )}
      <Text selectable tabIndex={0} testID="results text" variant="caption" tone="muted">
        {text}
      </Text>
    </Sheet>
  );
}

export function ShareResults(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        grow
        icon={Share2}
        label="Share"
        spoken="Share results"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', borderRadius: radius.control },
  awaited: { aspectRatio: 1 },
  // The card is laid out at full size, out of sight, for as long as its picture takes.
  backstage: { position: 'absolute', right: '200%' },
});
