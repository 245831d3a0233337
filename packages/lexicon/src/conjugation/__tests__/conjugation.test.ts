import {
  conjugateVerb,
  describeVerb,
  findConjugationModel,
  formatConjugation,
  getOptionsShowingForm,
  listInflectedForms,
  type VerbProfile,
} from '..';

function createProfile(infinitive: string, overrides: Partial<VerbProfile> = {}): VerbProfile {
  return {
    infinitive,
    modelId: findConjugationModel(infinitive)?.id ?? '',
    auxiliaries: ['avoir'],
    pronominal: 'optional',
    isTransitive: true,
    ...overrides,
  };
}

describe('conjugateVerb', () => {
  test('generates every mood and tense', () => {
    const tenses = formatConjugation(conjugateVerb(createProfile('placer')));
    expect(Object.entries(tenses).map(([key, lines]) => `${key}: ${lines[0]}`)).toEqual([
      'indicatif/présent: je place',
      'indicatif/passé composé: j’ai placé',
      'indicatif/imparfait: je plaçais',
      'indicatif/plus-que-parfait: j’avais placé',
      'indicatif/passé simple: je plaçai',
      'indicatif/passé antérieur: j’eus placé',
      'indicatif/futur simple: je placerai',
      'indicatif/futur antérieur: j’aurai placé',
      'subjonctif/présent: que je place',
      'subjonctif/passé: que j’aie placé',
      'subjonctif/imparfait: que je plaçasse',
      'subjonctif/plus-que-parfait: que j’eusse placé',
      'conditionnel/présent: je placerais',
      'conditionnel/passé: j’aurais placé',
      'impératif/présent: place',
      'impératif/passé: aie placé',
      'infinitif/présent: placer',
      'infinitif/passé: avoir placé',
      'participe/présent: plaçant',
      'participe/passé: placé',
    ]);
  });

  test('splits a line into segments', () => {
    const table = conjugateVerb(createProfile('finir'), { negative: true });
    expect(table.moods[0]?.tenses[0]?.lines[3]).toEqual([
      { before: 'nous ne ', stem: 'finiss', ending: 'ons', after: ' pas' },
    ]);
  });

  test('places the negation in the impersonal moods', () => {
    const table = conjugateVerb(createProfile('laver'), { negative: true, pronominal: true });
    expect(formatConjugation(table)).toMatchObject({
      'infinitif/présent': ['ne pas se laver'],
      'infinitif/passé': ['ne pas s’être lavés'],
      'participe/présent': ['ne se lavant pas'],
      'participe/passé': ['lavés', 'ne s’étant pas lavés'],
    });
  });

  test('rejects an unknown modelId', () => {
    expect(() => conjugateVerb(createProfile('laver', { modelId: 'x' }))).toThrow(
      'Unknown modelId "x"',
    );
  });

  test('rejects a model that does not match the infinitive', () => {
    expect(() => conjugateVerb(createProfile('laver', { modelId: 'finir' }))).toThrow(
      'does not match',
    );
  });
});

describe('listInflectedForms', () => {
  test.each([
    ['devoir', ['dû', 'dus', 'due', 'dues']],
    ['connaître', ['connaître', 'connaitre', 'connaît', 'connait']],
    ['brûler', ['brûlons', 'brulons']],
  ])('%s includes %j', (infinitive, expected) => {
    expect(listInflectedForms(createProfile(infinitive))).toEqual(expect.arrayContaining(expected));
  });

  test('has no duplicate', () => {
    const forms = listInflectedForms(createProfile('aimer'));
    expect(forms).toHaveLength(new Set(forms).size);
  });

  test('omits the agreements of an invariable participle', () => {
    expect(
      listInflectedForms(createProfile('dormir', { hasInvariableParticiple: true })),
    ).not.toContain('dormie');
  });
});

test('getOptionsShowingForm selects the agreement of a participle', () => {
  expect(getOptionsShowingForm(createProfile('prendre'), 'prise')).toMatchObject({
    gender: 'feminine',
    number: 'singular',
    hasPrecedingObject: true,
  });
});

describe('describeVerb', () => {
  test('states the group and the auxiliary', () => {
    expect(describeVerb(createProfile('finir'))).toBe(
      'Verbe du deuxième groupe, conjugué avec l’auxiliaire avoir.',
    );
  });

  test.each([
    ['manger', {}, 'Le g est suivi d’un e'],
    ['hacher', { hasAspiratedH: true }, 'Le h est aspiré'],
    ['traire', {}, 'défectif'],
    ['neiger', { isImpersonal: true }, 'Impersonnel'],
  ])('states the difficulty of %s', (infinitive, overrides, expected) => {
    expect(describeVerb(createProfile(infinitive, overrides))).toContain(expected);
  });
});
