import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PRESET_NAME_LENGTH } from '../../constants/limits';
import { getPresetNameError } from '../../utils/presetName';
import { countCodePoints, normalizeText } from '../../utils/text';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface PresetNameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  /** Shown as the placeholder, and submitted if the field is left blank. */
  suggestedName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function PresetNameDialog({
  title,
  message,
  initialName = '',
  suggestedName = '',
  onSubmit,
  onClose,
}: PresetNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(text: string): void {
    setTypedName(text);
    setErrorMessage(undefined);
  }

  function submitName(): void {
    const name = normalizeText(typedName) || suggestedName;
    const error = getPresetNameError(name);
    if (error) {
      const lengths = { max: MAX_PRESET_NAME_LENGTH, length: countCodePoints(name) };
      setErrorMessage(t(`presets.nameErrors.${error}`, lengths));
      return;
    }
    onClose();
    onSubmit(name);
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirmLabel={t('common.save')}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label={t('presets.nameLabel')}
        placeholder={suggestedName}
        defaultValue={initialName}
        error={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
