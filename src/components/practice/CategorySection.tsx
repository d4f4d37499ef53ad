import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { groupByCategory } from '../../data/groupByCategory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import type { CategoryId, Exercise } from '../../types/exercise';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const CATEGORY_ICONS: Record<CategoryId, IconName> = {
  roll: 'reorder-four',
  diddle: 'shuffle',
  flam: 'flash',
  drag: 'sparkles',
  'one-hand': 'hand-right',
  'weak-hand-lead': 'return-up-back',
  mirrored: 'swap-horizontal',
  'paradiddle-variation': 'git-branch',
  'odd-tuplet': 'apps',
  herta: 'pulse',
  'speed-burst': 'speedometer',
};

interface CategorySectionProps {
  title: string;
  exercises: readonly Exercise[];
}

/** A card with one row for each category of `exercises`. */
export function CategorySection({ title, exercises }: CategorySectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();

  return (
    <>
      <SectionHeader
        title={title}
        detail={t('practice.exerciseCount', { count: exercises.length })}
      />
      <Card style={styles.card}>
        {groupByCategory(exercises).map(({ category, exercises: { length: count } }) => (
          <AppPressable
            key={category.id}
            aria-label={`${category.title[language]}, ${t('practice.exerciseCount', { count })}`}
            onPress={() => navigation.navigate('Category', { categoryId: category.id })}
            style={styles.row}
          >
            <ListRow
              tile={CATEGORY_ICONS[category.id]}
              title={category.title[language]}
              description={category.description[language]}
              trailing={
                <>
                  <AppText variant="numeralSmall" color="textMuted" maxScale={1.4}>
                    {count}
                  </AppText>
                  <Icon name="chevron-forward" size={18} color="textMuted" />
                </>
              }
            />
          </AppPressable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  row: { paddingVertical: 6 },
});
