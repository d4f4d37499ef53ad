import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectStorageStatus } from '../../state/slices/storageSlice';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StorageErrorCard } from '../storage/StorageErrorCard';

interface FavoritesNoticeProps {
  isEmpty: boolean;
  onShowAll: () => void;
}

/** The error or empty state of the favourites filter. */
export function FavoritesNotice({ isEmpty, onShowAll }: FavoritesNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { readFailure } = useAppSelector((state) => selectStorageStatus(state, 'favorites'));

  return (
    <>
      <StorageErrorCard area="favorites" />
      {isEmpty && !readFailure && (
        <EmptyState
          icon="star"
          tone="downbeat"
          message={t('practice.noFavorites')}
          description={t('practice.noFavoritesHint')}
        >
          <Button label={t('practice.showAll')} onPress={onShowAll} />
        </EmptyState>
      )}
    </>
  );
}
