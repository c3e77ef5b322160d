import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { localize } from '@/i18n/language';
import { useCollections } from './useCollections';
import { useLanguage } from './useLanguage';

/** A lookup by collection id. A session outlives a collection that the editors remove. */
export function useCollectionTitle(): (collectionId: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const collections = useCollections().data;
  return useCallback(
    (collectionId) => {
      const collection = collections?.find(({ id }) => id === collectionId);
      return collection ? localize(collection, language).title : t('grades.unknownCollection');
    },
    [collections, language, t],
  );
}
