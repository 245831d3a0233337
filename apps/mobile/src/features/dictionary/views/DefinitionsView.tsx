import { EDITED_SECTION, type ArticleLink, type UsageNote } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Aside, LinkRow, SectionLabel } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { createStyles, spacing } from '../../../theme';
import { TappableText } from '../../lookup';
import { PageList } from './PageList';
import { createSenseSections, type SenseSection } from './senseNumbering';
import { SenseRow } from './SenseRow';
import type { ViewProps } from './viewProps';

function createSectionRows({ section, senses }: SenseSection, title: string): ReactElement[] {
  return [
    <SectionLabel key={`section-${section}`} title={title} />,
    ...senses.map(({ sense, marker }, index) => (
      <SenseRow key={`sense-${section}-${index}`} sense={sense} marker={marker} />
    )),
  ];
}

export function DefinitionsView({ page, entry }: ViewProps<'definitions'>): ReactElement {
  const { t } = useTranslation('dictionary');
  const sections = createSenseSections(page.senses);
  const edited = sections.find(({ section }) => section === EDITED_SECTION);
  const sourced = sections.filter(({ section }) => section !== EDITED_SECTION);

  const sourcedRows = sourced.flatMap((section, index) => {
    const title = section.title ?? entry.category;
    const parts = [
      edited && index === 0 && t('fullEntry'),
      sourced.length > 1 ? `${index + 1}. ${title}` : title,
    ];
    return createSectionRows(section, parts.filter(Boolean).join(' · '));
  });
  const usageRows = [
    ...(page.usageNotes.length > 0 ? [<SectionLabel key="notes" title={t('usageNotes')} />] : []),
    ...page.usageNotes.map((note, index) => <UsageNoteRow key={`note-${index}`} note={note} />),
    ...(page.articles.length > 0
      ? [<SectionLabel key="articles" title={t('guideArticles')} />]
      : []),
    ...page.articles.map((article) => <ArticleRow key={article.id} article={article} />),
  ];

  // The usage notes follow the first, short list of senses, where a writer still sees them.
  const rows = edited
    ? [...createSectionRows(edited, t('essentials')), ...usageRows, ...sourcedRows]
    : [...sourcedRows, ...usageRows];
  return <PageList rows={rows} sources={page.sources} />;
}

function UsageNoteRow({ note }: { note: UsageNote }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  return (
    <Aside title={t(`noteTypes.${note.type}`)} style={styles.note}>
      <TappableText text={note.text} italics={note.italics} />
      {note.article && <ArticleRow article={note.article} />}
    </Aside>
  );
}

function ArticleRow({ article }: { article: ArticleLink }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      icon="guides"
      label={article.title}
      onPress={() => navigation.push('Article', { articleId: article.id })}
    />
  );
}

const useStyles = createStyles(() => ({ note: { marginVertical: spacing.sm } }));
