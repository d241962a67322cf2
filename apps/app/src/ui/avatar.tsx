import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, useTheme } from './theme';

const HUES = [42, 205, 325, 150, 18, 265, 180, 95];

interface AvatarProps {
  readonly name: string;
  readonly url?: string | null;
  readonly size?: number;
}

function initials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /^[\p{L}\p{S}]/u.exec(word) ?? []);
  return (letters.slice(0, 2).join('') || (Array.from(name)[0] ?? '')).toUpperCase();
}

/** The provider's picture where there is one and it loads, else initials. */
export function Avatar({ name, url, size = 36 }: AvatarProps): ReactElement {
  const isDark = useTheme().scheme === 'dark';
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const hue =
    HUES[Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % HUES.length];
  const backgroundColor = `hsl(${hue}, ${isDark ? '30%, 22%' : '55%, 86%'})`;
  const color = `hsl(${hue}, ${isDark ? '70%, 82%' : '70%, 20%'})`;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {url && url !== brokenUrl ? (
        <Image
          source={{ uri: url }}
          onError={() => setBrokenUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.38, lineHeight: size }}
        >
          {initials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});
