import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { getGroupingSuggestions } from '../../rhythm/grouping';
import { useAppDispatch } from '../../state/hooks';
import { setGrouping } from '../../state/slices/metronomeSlice';
import { formatGrouping } from '../../utils/formatGrouping';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { GroupingEditor } from './GroupingEditor';

export function GroupingCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const beatCount = useMetronomeSelector((state) => state.num);
  const grouping = useMetronomeSelector((state) => state.grouping);
  const suggestions = useMetronomeSelector(getGroupingSuggestions);
  // Keeps the editor open when an edit happens to match a suggestion.
  const [isEditing, setIsEditing] = useState(false);
  const isCustom =
    isEditing || !suggestions.some((suggestion) => isDeepEqual(suggestion, grouping));

  function selectSuggestion(suggestion: number[]): void {
    setIsEditing(false);
    dispatch(setGrouping(suggestion));
  }

  function editGrouping(nextGrouping: number[]): void {
    setIsEditing(true);
    dispatch(setGrouping(nextGrouping));
  }

  if (beatCount === 1) return null;

  return (
    <Card>
      <ListRow
        tile="cut"
        title={t('meter.grouping.title')}
        description={t('meter.grouping.description')}
      />
      <View role="radiogroup" aria-label={t('meter.grouping.title')} style={styles.chips}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.join()}
            label={formatGrouping(suggestion)}
            textVariant="numeralSmall"
            isSelected={!isCustom && isDeepEqual(suggestion, grouping)}
            onPress={() => selectSuggestion(suggestion)}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('meter.grouping.custom')}
          icon="pencil"
          isSelected={isCustom}
          onPress={() => setIsEditing(true)}
          style={styles.chip}
        />
      </View>
      {isCustom && <GroupingEditor grouping={grouping} onChange={editGrouping} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1 },
});
