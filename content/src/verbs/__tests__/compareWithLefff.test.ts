import conjugations from 'french-verbs-lefff/dist/conjugations.json';

import { compareWithLefff, createVerbProfiles } from '..';
import { getProfile, NO_EVIDENCE } from './testProfiles';

test('at least 99.8% of the forms of Lefff agree', () => {
  const profiles = Object.keys(conjugations)
    .flatMap((infinitive) => createVerbProfiles(infinitive, NO_EVIDENCE))
    .map(({ profile }) => profile);
  const { verbCount, agreementRate } = compareWithLefff(profiles);
  expect(verbCount).toBeGreaterThan(7800);
  expect(agreementRate).toBeGreaterThanOrEqual(0.998);
});

test('a wrong model is reported as differences', () => {
  const { differences } = compareWithLefff([{ ...getProfile('partir'), modelId: 'finir' }]);
  expect(differences).toContainEqual({
    infinitive: 'partir',
    tense: 'present',
    cellIndex: 0,
    expected: 'pars',
    actual: ['partis'],
  });
});
