import type { ConjugationModel, PrincipalParts } from '../types';
import { createPresentInE } from './templates';

/** `stressed` is the stem before a mute e, which includes the future's. */
function createParts(unstressed: string, stressed = unstressed): PrincipalParts {
  return {
    present: createPresentInE(unstressed, stressed),
    simplePast: `${unstressed}.ai`,
    future: `${stressed}.erai`,
    pastParticiple: `${unstressed}.é`,
  };
}

const DOUBLED_CONSONANT = createParts('e$1', 'e$1$1');
const GRAVE_ACCENT = createParts('e$1', 'è$1');
// "ee" is an English vowel (tweeter), not a mute e.
const ELER_ETER_PATTERN = /(?<!e)e([lt])er$/;

export const FIRST_GROUP_MODELS: ConjugationModel[] = [
  {
    id: 'envoyer',
    group: 1,
    pattern: /(?<=env)oyer$/,
    ...createParts('oy', 'oi'),
    future: 'er.rai',
    note: 'Le futur et le conditionnel sont irréguliers et prennent deux r.',
  },
  {
    id: 'payer',
    group: 1,
    pattern: /ayer$/,
    ...createParts('ay', 'ai'),
    variants: [createParts('ay')],
    note: 'Devant un e muet, le y peut se changer en i ou se maintenir.',
  },
  {
    id: 'employer',
    group: 1,
    pattern: /(?<=[ou])yer$/,
    ...createParts('y', 'i'),
    note: 'Le y se change en i devant un e muet.',
  },
  {
    id: 'amonceler',
    group: 1,
    pattern: ELER_ETER_PATTERN,
    ...DOUBLED_CONSONANT,
    variants: [GRAVE_ACCENT],
    note: 'La consonne double devant un e muet. L’orthographe de 1990 admet aussi l’accent grave.',
  },
  {
    id: 'appeler',
    group: 1,
    pattern: ELER_ETER_PATTERN,
    ...DOUBLED_CONSONANT,
    note: 'La consonne finale du radical double devant un e muet.',
  },
  {
    id: 'lever',
    group: 1,
    pattern: /(?<!e)e([cglmnprst]|vr?)er$/,
    ...GRAVE_ACCENT,
    note: 'Le e du radical prend un accent grave devant une syllabe muette.',
  },
  {
    id: 'céder',
    group: 1,
    pattern: /é([bcdfgj-np-tvz]+|y|ch|[gq]u)er$/,
    ...createParts('é$1', 'è$1'),
    future: 'é$1.erai',
    variants: [{ future: 'è$1.erai' }],
    note: 'Le é devient è devant une finale muette, et aussi au futur et au conditionnel dans l’orthographe de 1990.',
  },
  {
    id: 'arguer',
    group: 1,
    pattern: /(?<=^arg)uer$/,
    ...createParts('u'),
    variants: [createParts('ü')],
    note: 'Le u se prononce. L’orthographe de 1990 le marque d’un tréma.',
  },
  {
    id: 'créer',
    group: 1,
    pattern: /(?<=é)er$/,
    ...createParts(''),
    note: 'Le é du radical se maintient à toutes les formes.',
  },
  {
    id: 'étudier',
    group: 1,
    pattern: /(?<=i)er$/,
    ...createParts(''),
    note: 'Deux i se suivent avec nous et vous, à l’imparfait et au subjonctif présent.',
  },
  { id: 'aimer', group: 1, pattern: /(?<=..)er$/, ...createParts('') },
];
