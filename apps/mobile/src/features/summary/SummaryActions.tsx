import type { Entry } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useShareText } from '../../components';
import { createWordLink } from '../../navigation';
import { EntryActions } from './EntryActions';

export function SummaryActions({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('summary');
  const shareText = useShareText();

  function shareEntry(): void {
    const { lemma, category, definition } = entry;
    shareText(
      t('shareText', { lemma, category, definition, url: createWordLink(lemma, entry.id) }),
    );
  }

  return (
    <>
      <IconButton icon="share" accessibilityLabel={t('share')} onPress={shareEntry} />
      <EntryActions entry={entry} />
    </>
  );
}
