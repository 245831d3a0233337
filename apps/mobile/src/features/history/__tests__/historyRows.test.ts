import { i18n } from '../../../i18n';
import { formatDayLabel, groupByDay } from '../historyRows';

const parseLocalTime = (text: string) => new Date(text).getTime();

test('items are grouped by the local day, across midnight', () => {
  const items = ['2026-05-02T23:59', '2026-05-02T00:00', '2026-05-01T23:59'].map((id) => ({
    id,
    viewedAt: parseLocalTime(id),
  }));
  expect(groupByDay(items).map(({ type }) => type)).toEqual(['day', 'item', 'item', 'day', 'item']);
});

test.each([
  ['2026-05-12T00:00', 'Aujourd’hui'],
  ['2026-05-11T23:59', 'Hier'],
  ['2026-05-10T23:59', 'dimanche 10 mai'],
  ['2026-05-01T12:00', 'vendredi 1er mai'],
  ['2025-12-31T12:00', '31 décembre 2025'],
])('%s is labelled "%s"', (time, expectedLabel) => {
  const t = i18n.getFixedT(null, 'history');
  expect(formatDayLabel(t, parseLocalTime(time), parseLocalTime('2026-05-12T00:01'))).toBe(
    expectedLabel,
  );
});
