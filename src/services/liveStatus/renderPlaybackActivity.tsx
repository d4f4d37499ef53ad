import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Colors } from '../../constants/theme';
import type { LiveStatusContent } from './LiveStatus';

export interface PlaybackActivityProps extends LiveStatusContent {
  stopLabel: string;
  colors: Colors;
}

/**
 * Babel turns a `'widget'` function into a string, which the widget extension evaluates in its own
 * runtime. It can use only its props and the exports of @expo/ui, so its helpers are nested in it.
 */
export function renderPlaybackActivity(props: PlaybackActivityProps): LiveActivityLayout {
  'widget';
  const { title, tempoText, meterText, playStateText, stopLabel, colors } = props;
  const isTempoRange = tempoText.includes('→');
  const compactTempoText = tempoText.replaceAll(' ', '');

  function renderText(text: string, size: number, color: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight: 'semibold' }),
          monospacedDigit(),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderReadout(tempoSize: number): ReactElement {
    return (
      <HStack spacing={6}>
        <HStack spacing={6} alignment="firstTextBaseline">
          {renderText(tempoText, tempoSize, colors.text)}
          {renderText('BPM', 14, colors.textMuted)}
        </HStack>
        <Spacer />
        <HStack
          modifiers={[
            padding({ horizontal: 14, vertical: 4 }),
            background(colors.primaryContainer, shapes.capsule()),
          ]}
        >
          {renderText(meterText, 24, colors.primary)}
        </HStack>
      </HStack>
    );
  }

  const smallIcon = <Image systemName="metronome.fill" size={16} color={colors.primary} />;

  const iconTile = (
    <Image
      systemName="metronome.fill"
      size={22}
      color={colors.onPrimary}
      modifiers={[
        frame({ width: 44, height: 44 }),
        background(
          {
            type: 'linearGradient',
            colors: [colors.gradientStart, colors.gradientEnd],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          shapes.roundedRectangle({ cornerRadius: 14 }),
        ),
        accessibilityHidden(true),
      ]}
    />
  );

  const stopButton = (
    <Button target="stop" modifiers={[buttonStyle('plain'), accessibilityLabel(stopLabel)]}>
      <Image
        systemName="stop.fill"
        size={18}
        color={colors.onStop}
        modifiers={[frame({ width: 44, height: 44 }), background(colors.stop, shapes.circle())]}
      />
    </Button>
  );

  return {
    banner: (
      <VStack
        spacing={8}
        modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.surface)]}
      >
        <HStack spacing={12}>
          {iconTile}
          <VStack alignment="leading" spacing={2}>
            {renderText(title, 16, colors.text)}
            {renderText(playStateText, 14, colors.primary)}
          </VStack>
          <Spacer />
          {stopButton}
        </HStack>
        {renderReadout(isTempoRange ? 32 : 48)}
      </VStack>
    ),
    // The Smart Stack on Apple Watch, and CarPlay.
    bannerSmall: (
      <HStack
        spacing={4}
        modifiers={[padding({ all: 10 }), activityBackgroundTint(colors.surface)]}
      >
        <VStack alignment="leading" spacing={0}>
          {renderText(compactTempoText, isTempoRange ? 20 : 30, colors.text)}
          {renderText(`${meterText} · ${playStateText}`, 14, colors.primary)}
        </VStack>
        <Spacer minLength={0} />
        {stopButton}
      </HStack>
    ),
    compactLeading: (
      <HStack spacing={4}>
        {smallIcon}
        {renderText(meterText, 14, colors.primary)}
      </HStack>
    ),
    compactTrailing: renderText(compactTempoText, 16, colors.text),
    minimal: isTempoRange ? smallIcon : renderText(tempoText, 14, colors.primary),
    expandedLeading: iconTile,
    expandedCenter: (
      <VStack spacing={0}>
        {renderText(title, 16, colors.text)}
        {renderText(playStateText, 12, colors.primary)}
      </VStack>
    ),
    expandedTrailing: stopButton,
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 8 })]}>
        {renderReadout(isTempoRange ? 28 : 40)}
      </HStack>
    ),
  };
}
