import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextStyle } from '../../../hooks/useTextStyle';
import { getModulationPreview } from '../../../rhythm/modulation';
import { formatBpm } from '../../../rhythm/tempo';
import { Icon } from '../../common/Icon';
import { NoteGlyph } from '../../notation/NoteGlyph';
import { Badge, BADGE_COLORS } from './Badge';
import type { TrainerBadgeProps } from './TrainerBadgeProps';

export function ModulationBadge({ metronome, progress, onPress }: TrainerBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { fontSize } = useTextStyle('label');
  const { fromBpm, toBpm, isValid } = getModulationPreview(metronome);
  const hasWarning = !isValid && !progress?.isModulated;
  const tone = hasWarning ? 'warning' : 'active';
  const color = BADGE_COLORS[tone].content;

  function getText(): string {
    if (hasWarning) return t('home.badges.modulationOutOfRange');
    if (progress?.isModulated) return t('home.badges.modulationDone');
    const count = progress?.modulationBarsRemaining ?? null;
    return count === null
      ? t('home.badges.modulation', { fromBpm: formatBpm(fromBpm), toBpm: formatBpm(toBpm) })
      : t('home.badges.modulationIn', { count });
  }

  const text = getText();
  const glyphs = (
    <>
      <NoteGlyph note={metronome.modulation.fromNote} size={fontSize} color={color} />
      <Icon name="arrow-forward" size={11} color={color} />
      <NoteGlyph note={metronome.modulation.toNote} size={fontSize} color={color} />
    </>
  );

  return (
    <Badge
      text={text}
      label={t('home.badges.modulationLabel', { text })}
      icon={hasWarning ? 'warning' : undefined}
      tone={tone}
      glyphs={glyphs}
      onPress={onPress}
    />
  );
}
