import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../state/hooks';
import { setLanguage } from '../../state/slices/settingsSlice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';

// Not translated: each name must be readable by someone who cannot read the current language.
const LANGUAGE_OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <Card>
      <ListRow
        tile="language"
        title={t('settings.language')}
        description={t('settings.languageDescription')}
      />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => dispatch(setLanguage(value))}
      />
    </Card>
  );
}
