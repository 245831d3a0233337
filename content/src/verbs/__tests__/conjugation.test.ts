import { getAvailableControls } from '@lutrin/lexicon';

import { getProfile, getTenses } from './testProfiles';

const PRESENT = 'indicatif/présent';
const PERFECT = 'indicatif/passé composé';
const IMPERATIVE = 'impératif/présent';

describe('elision', () => {
  test.each([
    ['habiter', {}, 'j’habite'],
    ['hacher', {}, 'je hache'],
    ['écouter', { negative: true }, 'je n’écoute pas'],
    ['hâter', { pronominal: true }, 'je me hâte'],
    ['habiller', { pronominal: true }, 'je m’habille'],
    ['haïr', { hasPrecedingObject: true, number: 'singular' }, 'je le hais'],
    ['aimer', { hasPrecedingObject: true, number: 'singular' }, 'je l’aime'],
  ] as const)('%s with %j gives "%s"', (infinitive, options, expected) => {
    expect(getTenses(infinitive, options)[PRESENT]?.[0]).toBe(expected);
  });

  test('the auxiliary elides before a verb with an aspirated h', () => {
    expect(getTenses('hacher')[PERFECT]?.[0]).toBe('j’ai haché');
  });

  test('"que" elides in the subjunctive', () => {
    expect(getTenses('aller')['subjonctif/présent']).toEqual([
      'que j’aille',
      'que tu ailles',
      'qu’il aille',
      'que nous allions',
      'que vous alliez',
      'qu’ils aillent',
    ]);
  });
});

describe('impersonal and defective verbs', () => {
  test.each([
    ['falloir', PRESENT, 'il faut'],
    ['falloir', PERFECT, 'il a fallu'],
    ['neiger', PRESENT, 'il neige'],
  ])('%s has "il" only in %s, even in the feminine', (infinitive, key, expected) => {
    expect(getTenses(infinitive, { gender: 'feminine' })[key]).toEqual([
      null,
      null,
      expected,
      null,
      null,
      null,
    ]);
  });

  test.each(['falloir', 'neiger', 'pouvoir'])('%s has no imperative', (infinitive) => {
    expect(Object.keys(getTenses(infinitive)).filter((key) => key.startsWith('impératif'))).toEqual(
      [],
    );
  });

  test('forclore has a participle and no simple past', () => {
    const tenses = getTenses('forclore');
    expect(tenses['participe/passé']).toEqual(['forclos', 'ayant forclos']);
    expect(tenses['indicatif/passé simple']).toBeUndefined();
  });

  test('"s’agir" is impersonal', () => {
    const lines = getTenses('agir', { pronominal: true, gender: 'feminine' })[PERFECT];
    expect(lines).toEqual([null, null, 'il s’est agi', null, null, null]);
  });
});

describe('agreement', () => {
  test('the participle ignores the subject with "avoir"', () => {
    const tenses = getTenses('manger', { gender: 'feminine' });
    expect(tenses[PERFECT]?.[2]).toBe('elle a mangé');
    expect(tenses['participe/passé']?.[1]).toBe('ayant mangé');
  });

  test('the participle agrees with a preceding object', () => {
    const tenses = getTenses('manger', { gender: 'feminine', hasPrecedingObject: true });
    expect(tenses[PERFECT]?.[0]).toBe('je les ai mangées');
  });

  test('each person keeps its own number in the plural', () => {
    expect(getTenses('aller', { gender: 'feminine', number: 'plural' })[PERFECT]).toEqual([
      'je suis allée',
      'tu es allée',
      'elle est allée',
      'nous sommes allées',
      'vous êtes allées',
      'elles sont allées',
    ]);
  });

  test('the singular applies to "nous" and "vous" but not to "elles"', () => {
    const lines = getTenses('aller', { gender: 'feminine', number: 'singular' })[PERFECT];
    expect(lines?.slice(3)).toEqual(['nous sommes allée', 'vous êtes allée', 'elles sont allées']);
  });

  test.each([
    ['parler', 'elles se sont parlé'],
    ['succéder', 'elles se sont succédé'],
    ['plaire', 'elles se sont plu'],
    ['laver', 'elles se sont lavées'],
    ['douter', 'elles se sont doutées'],
    ['aller', 'elles s’en sont allées'],
  ])('pronominal %s gives "%s"', (infinitive, expected) => {
    expect(getTenses(infinitive, { pronominal: true, gender: 'feminine' })[PERFECT]?.[5]).toBe(
      expected,
    );
  });

  test('a pronominal verb agrees with its preceding object', () => {
    const options = { pronominal: true, hasPrecedingObject: true, gender: 'feminine' } as const;
    expect(getTenses('laver', options)[PERFECT]?.[0]).toBe('je me les suis lavées');
  });
});

describe('interrogative', () => {
  test.each([
    ['pouvoir', 0, 'puis-je'],
    ['penser', 0, 'pensé-je'],
    ['acheter', 0, 'acheté-je'],
    ['être', 0, 'suis-je'],
    ['suivre', 0, 'est-ce que je suis'],
    ['courir', 0, 'est-ce que je cours'],
    ['penser', 2, 'pense-t-il'],
    ['prendre', 2, 'prend-il'],
    ['convaincre', 2, 'convainc-t-il'],
  ])('%s at person index %i gives "%s"', (infinitive, personIndex, expected) => {
    expect(getTenses(infinitive, { interrogative: true })[PRESENT]?.[personIndex]).toBe(
      `${expected}\u00A0?`,
    );
  });

  test('has no subjunctive and no imperative', () => {
    const keys = Object.keys(getTenses('penser', { interrogative: true }));
    expect(keys.filter((key) => /^(subjonctif|impératif)/.test(key))).toEqual([]);
  });

  test('combines with the pronominal and the negative', () => {
    const tenses = getTenses('laver', { pronominal: true, negative: true, interrogative: true });
    expect(tenses[PERFECT]?.[2]).toBe('ne s’est-il pas lavé\u00A0?');
  });
});

describe('imperative', () => {
  test.each([
    ['rendre', { pronominal: true }, ['rends-toi', 'rendons-nous', 'rendez-vous']],
    [
      'rendre',
      { pronominal: true, negative: true },
      ['ne te rends pas', 'ne nous rendons pas', 'ne vous rendez pas'],
    ],
    ['aller', { pronominal: true }, ['va-t’en', 'allons-nous-en', 'allez-vous-en']],
    ['manger', { hasPrecedingObject: true }, ['mange-les', 'mangeons-les', 'mangez-les']],
  ])('%s with %j', (infinitive, options, expected) => {
    expect(getTenses(infinitive, options)[IMPERATIVE]).toEqual(expected);
  });
});

describe('controls', () => {
  test('souvenir is always pronominal', () => {
    expect(getAvailableControls(getProfile('souvenir')).pronominal).toBe('locked');
    expect(getTenses('souvenir', { pronominal: false })[PRESENT]?.[0]).toBe('je me souviens');
  });

  test('monter takes either auxiliary', () => {
    expect(getAvailableControls(getProfile('monter')).auxiliary).toBe(true);
    expect(getTenses('monter', { auxiliary: 'avoir' })[PERFECT]?.[0]).toBe('j’ai monté');
    expect(getTenses('monter', { auxiliary: 'être' })[PERFECT]?.[0]).toBe('je suis monté');
  });

  test('a preceding object selects "avoir"', () => {
    const options = { auxiliary: 'être', hasPrecedingObject: true } as const;
    expect(getTenses('monter', options)[PERFECT]?.[0]).toBe('je les ai montés');
  });

  test('manger offers no "être"', () => {
    expect(getAvailableControls(getProfile('manger')).auxiliary).toBe(false);
    expect(getTenses('manger', { auxiliary: 'être' })[PERFECT]?.[0]).toBe('j’ai mangé');
  });
});

describe('variants', () => {
  test.each([
    ['payer', PRESENT, 'je paie / je paye'],
    ['asseoir', PRESENT, 'j’assieds / j’assois'],
    ['céder', 'indicatif/futur simple', 'je céderai / je cèderai'],
    ['connaître', 'indicatif/futur simple', 'je connaîtrai / je connaitrai'],
    ['étiqueter', PRESENT, 'j’étiquette / j’étiquète'],
    ['appeler', PRESENT, 'j’appelle'],
    ['geler', PRESENT, 'je gèle'],
  ])('%s in %s gives "%s"', (infinitive, key, expected) => {
    expect(getTenses(infinitive)[key]?.[0]).toBe(expected);
  });
});
