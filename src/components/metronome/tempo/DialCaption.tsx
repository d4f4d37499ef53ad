import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, TEXT_VARIANTS } from '../../../constants/theme';
import type { FeltTempo } from '../../../rhythm/tempo';
import { AppText } from '../../common/AppText';
import { NoteGlyph } from '../../notation/NoteGlyph';

/** The dial size that has room for a caption at the standard text size. */
const BASE_DIAL_SIZE = 190;
const LARGE_DIAL_SIZE = 320;
const MAX_TEXT_SCALE = 1.3;

interface DialCaptionProps {
  dialSize: number;
  text: string;
  note?: FeltTempo['noteValue'];
  color?: ColorName;
}

export function DialCaption({
  dialSize,
  text,
  note,
  color = 'textMuted',
}: DialCaptionProps): ReactElement {
  const variant = dialSize >= LARGE_DIAL_SIZE ? 'heading' : 'captionBold';

  return (
    <View style={styles.caption}>
      {note && <NoteGlyph note={note} size={TEXT_VARIANTS[variant].fontSize} color={color} />}
      <AppText
        variant={variant}
        color={color}
        maxScale={Math.max(1, Math.min(MAX_TEXT_SCALE, dialSize / BASE_DIAL_SIZE))}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
