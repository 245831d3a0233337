import { EDITED_SECTION } from '@lutrin/lexicon';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { TappableText } from '../../lookup';
import { createGroupRows, PageList } from './PageList';
import { TimelineRow } from './TimelineRow';
import type { ViewProps } from './viewProps';

export function EtymologyView({
  page: { etymologies, spellings, sources },
  entry,
}: ViewProps<'etymology'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const [edited, sourced] = partition(etymologies, { section: EDITED_SECTION });
  const isNumbered = sourced.some(({ section }) => section !== sourced[0]?.section);
  const groups = [
    { heading: t('essentials'), items: edited },
    { heading: t('etymology'), items: sourced },
  ].filter(({ items }) => items.length > 0);
  const timelineRows = [
    ...spellings.map(({ period, form }, index) => (
      <TimelineRow key={`spelling-${index}`} period={period} form={form} isFirst={index === 0} />
    )),
    <TimelineRow key="today" period={t('today')} form={entry.lemma} isLast />,
  ];

  const rows = [
    ...createGroupRows(groups, ({ section, text }, key) => (
      <TappableText
        key={key}
        text={isNumbered && section > 0 ? `${section}. ${text}` : text}
        style={styles.paragraph}
      />
    )),
    ...(spellings.length > 0
      ? [<SectionLabel key="timeline" title={t('timeline')} />, ...timelineRows]
      : []),
  ];
  return <PageList rows={rows} sources={sources} />;
}

const useStyles = createStyles(() => ({ paragraph: { paddingBottom: spacing.sm } }));
