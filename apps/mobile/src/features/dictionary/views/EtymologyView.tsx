import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { TappableText } from '../../lookup';
import { PageList } from './PageList';
import { TimelineRow } from './TimelineRow';
import type { ViewProps } from './viewProps';

export function EtymologyView({
  page: { etymologies, spellings, sources },
  entry,
}: ViewProps<'etymology'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const sections = [
    ...new Set(etymologies.map(({ section }) => section).filter((section) => section > 0)),
  ];

  const etymologyRows = etymologies.map(({ section, text }, index) => {
    const isNumbered = sections.length > 1 && section > 0;
    return (
      <TappableText
        key={`etymology-${index}`}
        text={isNumbered ? `${section}. ${text}` : text}
        style={styles.paragraph}
      />
    );
  });
  const timelineRows = [
    ...spellings.map(({ period, form }, index) => (
      <TimelineRow key={`spelling-${index}`} period={period} form={form} isFirst={index === 0} />
    )),
    <TimelineRow key="today" period={t('today')} form={entry.lemma} isLast />,
  ];

  const rows = [
    ...(etymologies.length > 0
      ? [<SectionLabel key="etymology" title={t('etymology')} />, ...etymologyRows]
      : []),
    ...(spellings.length > 0
      ? [<SectionLabel key="timeline" title={t('timeline')} />, ...timelineRows]
      : []),
  ];
  return <PageList rows={rows} sources={sources} />;
}

const useStyles = createStyles(() => ({ paragraph: { paddingBottom: spacing.sm } }));
