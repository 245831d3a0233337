import type { Entry } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useAppNavigation } from '../../navigation';
import { FavoriteButton } from '../favorites';

/** The header buttons of an entry. A button whose record is missing is hidden. */
export function EntryActions({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('summary');
  const navigation = useAppNavigation();
  const { id, geoPlace, encyclopediaTitle } = entry;
  return (
    <>
      {geoPlace && (
        <IconButton
          icon="map"
          accessibilityLabel={t('map')}
          onPress={() => navigation.push('Map', { entryId: id })}
        />
      )}
      {encyclopediaTitle && (
        <IconButton
          icon="encyclopedia"
          accessibilityLabel={t('encyclopedia')}
          onPress={() => navigation.push('Encyclopedia', { title: encyclopediaTitle })}
        />
      )}
      <FavoriteButton kind="word" refId={id} label={entry.lemma} />
    </>
  );
}
