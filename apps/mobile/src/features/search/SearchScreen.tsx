import type { EntryRow, Homograph } from '@lutrin/lexicon';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Screen, SearchHeader, SplitView, StateView } from '../../components';
import { useDebouncedValue, useDetailHandoff } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { durations, useLayout } from '../../theme';
import { useRecordView } from '../history';
import { SummaryPane } from '../summary';
import { ResultList } from './ResultList';
import { SearchHome } from './SearchHome';
import { selectQuery, selectSelection, setQuery, setSelection } from './searchSlice';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const { isSplit } = useLayout();
  const query = useSelector(selectQuery);
  const selection = useSelector(selectSelection);
  const recordView = useRecordView();
  const searchedQuery = useDebouncedValue(query, durations.searchDebounce).trim();

  useEffect(() => {
    if (route.params) dispatch(setQuery(route.params.query));
  }, [dispatch, route.params]);

  useDetailHandoff(
    () =>
      selection && navigation.push('Summary', { ...selection, recordedEntryId: selection.entryId }),
  );

  const openEntry = useCallback(
    ({ id, lemma, matchedForm }: EntryRow, resultQuery = '') => {
      const params = { entryId: id, query: resultQuery, matchedForm: matchedForm ?? undefined };
      Keyboard.dismiss();
      dispatch(setSelection(params));
      if (isSplit) recordView({ id, lemma }, resultQuery);
      else navigation.push('Summary', params);
    },
    [dispatch, isSplit, navigation, recordView],
  );

  const selectHomograph = useCallback(
    (homograph: Homograph) => {
      dispatch(setSelection({ entryId: homograph.id, query: selection?.query }));
      recordView(homograph, selection?.query);
    },
    [dispatch, recordView, selection?.query],
  );

  const detail = useMemo(
    () =>
      selection ? (
        <SummaryPane key={selection.entryId} {...selection} onSelectHomograph={selectHomograph} />
      ) : (
        <StateView icon="book" title={t('paneTitle')} body={t('paneBody')} />
      ),
    [selectHomograph, selection, t],
  );

  return (
    <Screen avoidsKeyboard>
      <SplitView detail={isSplit ? detail : null}>
        <SearchHeader
          title={t('title')}
          value={query}
          onChangeText={(text) => dispatch(setQuery(text))}
          accessibilityLabel={t('fieldLabel')}
          placeholder={t('placeholder')}
        >
          <IconButton
            icon="settings"
            accessibilityLabel={t('settings')}
            onPress={() => navigation.push('Settings')}
          />
        </SearchHeader>
        {searchedQuery === '' ? (
          <SearchHome onSelect={openEntry} />
        ) : (
          <ResultList
            query={searchedQuery}
            selectedId={isSplit ? selection?.entryId : undefined}
            onSelect={openEntry}
          />
        )}
      </SplitView>
    </Screen>
  );
}
