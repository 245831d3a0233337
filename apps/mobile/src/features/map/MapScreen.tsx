import { getEntry } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation';
import { useContentQuery } from '../../services';
import { PlaceMap } from './PlaceMap';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation('map');
  const { entryId } = route.params;
  const query = useContentQuery(['place', entryId], async (database) => {
    const entry = await getEntry(database, entryId);
    return entry?.geoPlace ? { title: entry.lemma, place: entry.geoPlace } : null;
  });
  return (
    <Screen>
      <StackHeader title={query.data?.title ?? t('title')} />
      <QueryView query={query}>{(props) => <PlaceMap {...props} />}</QueryView>
    </Screen>
  );
}
