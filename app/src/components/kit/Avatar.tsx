import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bearer } from '../../api/http';
import { serverUrl } from '../../platform/serverUrl';
import { useSession } from '../../stores/session';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

const useStyles = themedStyles((palette) => ({
  disc: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.accent.wash,
  },
}));

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** `url` is a path on the server, or a picture on the device that is not uploaded yet. */
function Picture({ url }: { url: string }): ReactNode {
  const token = useSession((session) => session.token);
  // expo-image fetches again whenever `source` is a new object.
  const source = useMemo(
    () => (url.startsWith('/') ? { uri: serverUrl + url, headers: bearer(token) } : { uri: url }),
    [url, token],
  );
  // The initials must not shine through a transparent logo.
  const [loaded, setLoaded] = useState(false);
  const style = [StyleSheet.absoluteFill, loaded && { backgroundColor: 'white' }];
  return <Image source={source} alt="" contentFit="cover" onLoad={() => setLoaded(true)} style={style} />;
}

/** A person's picture or a team's logo, over their initials. The name stands beside it, so it is decoration. */
export function Avatar({
  name,
  url,
  size = 40,
}: {
  name: string;
  url?: string | null;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
      <Words
        look="heading"
        ink="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {initialsOf(name)}
      </Words>
      {url ? <Picture url={url} /> : null}
    </View>
  );
}

export function GlyphDisc({ icon, size = 48 }: { icon: GlyphName; size?: number }): ReactNode {
  return (
    <View style={[useStyles().disc, { width: size, height: size }]}>
      <Glyph name={icon} size={size / 2} color={usePalette().accent.ink} />
    </View>
  );
}
