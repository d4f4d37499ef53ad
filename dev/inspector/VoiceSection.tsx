import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../src/components/common/TextField';
import { SPACING } from '../../src/constants/theme';
import type { ShortcutReply } from '../../src/services/shortcuts/Shortcuts';
import { parseTypedInteger } from '../../src/utils/parseTypedInteger';
import type { FakeShortcuts } from '../fakes/createFakeShortcuts';
import { InspectorSection } from './InspectorSection';

interface VoiceSectionProps {
  shortcuts: FakeShortcuts;
}

export function VoiceSection({ shortcuts }: VoiceSectionProps): ReactElement {
  const [bpmText, setBpmText] = useState('140');
  const [presetName, setPresetName] = useState('Warm-up');
  const [reply, setReply] = useState<ShortcutReply>();

  return (
    <InspectorSection
      title="Voice commands"
      actions={[
        {
          label: 'Say start',
          onPress: () => setReply(shortcuts.start(parseTypedInteger(bpmText))),
        },
        { label: 'Say stop', onPress: () => setReply(shortcuts.stop()) },
        { label: 'Say preset', onPress: () => setReply(shortcuts.openPreset(presetName)) },
        { label: 'Invalid link', onPress: () => setReply(shortcuts.rejectLink()) },
      ]}
      output={reply && `${reply.isSuccess ? 'Reply' : 'Error'}: ${reply.message}`}
    >
      <View style={styles.fields}>
        <TextField
          label="BPM"
          inputMode="numeric"
          value={bpmText}
          onChangeText={setBpmText}
          style={styles.bpmField}
        />
        <TextField
          label="Preset name"
          value={presetName}
          onChangeText={setPresetName}
          style={styles.nameField}
        />
      </View>
    </InspectorSection>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  bpmField: { flex: 1 },
  nameField: { flex: 3 },
});
