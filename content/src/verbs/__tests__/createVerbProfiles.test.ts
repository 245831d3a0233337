import { createVerbProfiles } from '..';
import { getProfile, NO_EVIDENCE } from './testProfiles';

test.each(['bédave', 'plussoir', 'copier-coller', 's’évanouir', 'laisser tomber', ''])(
  '"%s" gets no profile',
  (infinitive) => {
    expect(createVerbProfiles(infinitive, NO_EVIDENCE)).toEqual([]);
  },
);

test('ressortir has one profile for each conjugation', () => {
  expect(createVerbProfiles('ressortir', NO_EVIDENCE)).toMatchObject([
    {
      qualifier: 'sortir de nouveau',
      profile: { modelId: 'partir', auxiliaries: ['être', 'avoir'] },
    },
    { qualifier: 'relever de', profile: { modelId: 'finir', auxiliaries: ['avoir'] } },
  ]);
});

test.each([
  [{ isTransitive: true }, { isTransitive: true, pronominal: 'optional' }],
  [{ isIntransitive: true }, { hasInvariableParticiple: true, pronominal: 'never' }],
  [{ hasPronominalSense: true }, { pronominal: 'always', auxiliaries: ['être'] }],
  [{ isImpersonalOnly: true }, { isImpersonal: true }],
  [{ hasAspiratedH: true }, { hasAspiratedH: true }],
])('evidence %j sets the profile of an unlisted verb', (evidence, expected) => {
  expect(getProfile('halkiner', evidence)).toMatchObject(expected);
});

test('the lists override the evidence', () => {
  const profile = getProfile('venir', { isTransitive: true, hasPronominalSense: true });
  expect(profile).toMatchObject({
    isTransitive: false,
    pronominal: 'never',
    auxiliaries: ['être'],
  });
});

test('the lists cover the 1990 spelling of an infinitive', () => {
  expect(getProfile('naitre').auxiliaries).toEqual(['être']);
});
