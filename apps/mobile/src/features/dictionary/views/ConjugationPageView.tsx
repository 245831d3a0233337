import type { ReactNode } from 'react';
import { ConjugationView } from '../../conjugation';
import { SourceLine } from '../SourceLine';
import type { ViewProps } from './viewProps';

export function ConjugationPageView({
  page: { profile, sources },
  matchedForm,
}: ViewProps<'conjugation'>): ReactNode {
  return (
    profile && (
      <ConjugationView
        profile={profile}
        matchedForm={matchedForm}
        footer={<SourceLine sources={sources} />}
      />
    )
  );
}
