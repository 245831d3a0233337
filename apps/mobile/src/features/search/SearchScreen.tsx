import type { EntryRow } from '@lutrin/lexicon';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Column,
  IconButton,
  Screen,
  SearchField,
  SplitView,
  StateView,
  TabHeader,
} from '../../components';
import { useDebouncedValue } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { createStyles, spacing, useLayout } from '../../theme';
import { SummaryPane } from '../summary';
import { ResultList } from './ResultList';
import { SearchHome } from './SearchHome';
import { selectQuery, selectSelection, setQuery, setSelection } from './searchSlice';

const SEARCH_DEBOUNCE_MS = 40;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const { isSplit, isShort } = useLayout();
  const query = useSelector(selectQuery);
  const selection = useSelector(selectSelection);
  const searchedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS).trim();

  useEffect(() => {
    if (route.params) dispatch(setQuery(route.params.query));
  }, [dispatch, route.params]);

  const openEntry = useCallback(
    ({ id, matchedForm }: EntryRow) => {
      const params = { entryId: id, query: searchedQuery, matchedForm: matchedForm ?? undefined };
      Keyboard.dismiss();
      dispatch(setSelection(params));
      if (!isSplit) navigation.push('Summary', params);
    },
    [dispatch, isSplit, navigation, searchedQuery],
  );

  const detail = useMemo(
    () =>
      selection ? (
        <SummaryPane key={selection.entryId} {...selection} />
      ) : (
        <StateView icon="book" title={t('paneTitle')} body={t('paneBody')} />
      ),
    [selection, t],
  );

  const settingsButton = (
    <IconButton
      icon="settings"
      accessibilityLabel={t('settings')}
      onPress={() => navigation.push('Settings')}
    />
  );

  return (
    <Screen>
      <SplitView detail={isSplit ? detail : null}>
        {!isShort && <TabHeader title={t('title')}>{settingsButton}</TabHeader>}
        <Column style={[styles.fieldRow, isShort && styles.topFieldRow]}>
          <View style={styles.field}>
            <SearchField
              value={query}
              onChangeText={(text) => dispatch(setQuery(text))}
              accessibilityLabel={t('fieldLabel')}
              placeholder={t('placeholder')}
            />
          </View>
          {isShort && settingsButton}
        </Column>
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

const useStyles = createStyles(() => ({
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  topFieldRow: { paddingTop: spacing.sm },
  field: { flex: 1 },
}));
