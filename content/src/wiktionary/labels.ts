import lowerFirst from 'lodash/lowerFirst';
import memoize from 'lodash/memoize';
import { cleanText } from '@lutrin/lexicon';

/** wiktextract's English tags. */
const TRANSLATIONS = new Map(
  Object.entries({
    abbreviation: 'abréviation',
    analogy: 'par analogie',
    Ancient: 'Antiquité',
    'Ancient-Greek': 'Antiquité grecque',
    'Ancient-Roman': 'Antiquité romaine',
    Anglicism: 'anglicisme',
    archaic: 'archaïque',
    Biblical: 'Bible',
    Hinduism: 'hindouisme',
    Judaism: 'judaïsme',
    Marxism: 'marxisme',
    Nazism: 'nazisme',
    broadly: 'par extension',
    childish: 'langage enfantin',
    collective: 'collectif',
    collectively: 'collectif',
    colloquial: 'populaire',
    common: 'courant',
    dated: 'vieilli',
    ellipsis: 'par ellipse',
    especially: 'en particulier',
    euphemism: 'par euphémisme',
    'European-Union': 'Union européenne',
    familiar: 'familier',
    figuratively: 'figuré',
    formal: 'soutenu',
    Germanism: 'germanisme',
    Hispanism: 'hispanisme',
    hyperbole: 'par hyperbole',
    impersonal: 'impersonnel',
    informal: 'familier',
    intransitive: 'intransitif',
    ironic: 'ironique',
    Italianism: 'italianisme',
    Latinism: 'latinisme',
    literally: 'au sens propre',
    literary: 'littéraire',
    metonymically: 'par métonymie',
    'Middle-Ages': 'Moyen Âge',
    neologism: 'néologisme',
    obsolete: 'désuet',
    offensive: 'injurieux',
    pejorative: 'péjoratif',
    physical: 'physique',
    plural: 'au pluriel',
    poetic: 'poétique',
    pronominal: 'pronominal',
    proverb: 'proverbial',
    rare: 'rare',
    reflexive: 'pronominal',
    rhetoric: 'rhétorique',
    singular: 'au singulier',
    slang: 'argot',
    specifically: 'spécialement',
    transitive: 'transitif',
    uncountable: 'indénombrable',
    verlan: 'verlan',
    'very-familiar': 'très familier',
    vulgar: 'vulgaire',
  }),
);

/** "au physique" is the source's mistranslation of the domain. */
const CORRECTIONS = new Map([
  ['au physique', 'physique'],
  ['Nosologie', 'médecine'],
  ['Variations diaéthiques', 'usage militant'],
  ['Metal', 'musique'],
]);

const MAXIMUM_LABEL_LENGTH = 40;
const LABEL_PATTERN = /^\p{L}[\p{L} ’-]*(?: 1990)?$/u;

/** Names whose first word is also a common word. */
const PROPER_NAME_PATTERN =
  /^(?:Suisse|Canada|Lorraine|Antiquité|Internet|La |Le |Côte|Moyen|Union |Champagne|Bourgogne|Savoie|Nord|Sud|Est\b|Belgique|Bretagne|Sénégal|Val(?:lée)? |Alsace|Nantes|Loire|Île |Méditerranée|Manche|Rouen|Orléanais|Nivernais|Niger|Brésil|Bresse|Asie|Outaouais|Nice|Laos|Aube$|Suède|République|Monaco|Grand Est|Coran|Bassin|Atlantique|Ouest|Centre|Midi|Lyonnais|Pays |Nouve|Île-|Ancien Régime|Chine|Inde$|Guinée|Paris$|Franche|Haute?-|Basses?-|Saint|Grand-|Terre-|Japon|Bordeaux|Beaujolais|Limousin|Landes|Mali|Maroc|Bénin|Bible|Brie|Gaule|Perche|Valais|Liège|Dauphiné|Berry|Roussillon|Corse|Égypte|Amérique|Afrique|Québec|France|Seconde Guerre|Première Guerre|Révolution)/;

/** Translates the tags of a source in which every lower-case tag is English. */
export function translateTags(tags: string[] = []): string[] {
  return tags.flatMap((tag) => TRANSLATIONS.get(tag) ?? (/^\p{Lu}/u.test(tag) ? tag : []));
}

/** Returns a function that gives labels their French form: lower case, except for proper names. */
export function createLabelCleaner(commonWords: Set<string>): (labels: string[]) => string[] {
  function isCommonWord(word: string): boolean {
    return (
      commonWords.has(word) ||
      commonWords.has(word.replace(/e?[sx]?$/, '')) ||
      commonWords.has(word.slice(0, -1)) ||
      commonWords.has(word.replace(/aux$/, 'ail')) ||
      /(?:logie|graphie|nomie|tique|isme|erie|ture)$|^(?:aujourd|tous)$/.test(word)
    );
  }

  function cleanLabel(rawLabel: string): string[] {
    const label = CORRECTIONS.get(rawLabel) ?? cleanText(rawLabel);
    if (label.length > MAXIMUM_LABEL_LENGTH || !LABEL_PATTERN.test(label)) return [];
    const firstWord = lowerFirst(label.split(/[ ’]/)[0]);
    return [
      isCommonWord(firstWord) && !PROPER_NAME_PATTERN.test(label) ? lowerFirst(label) : label,
    ];
  }

  const cleanLabelOnce = memoize(cleanLabel);
  return (labels) =>
    labels.length === 0 ? labels : [...new Set(labels.flatMap((label) => cleanLabelOnce(label)))];
}

/** True for a tag that `translateTags` should have replaced. */
export function isEnglishTag(label: string): boolean {
  return (
    (TRANSLATIONS.get(label) ?? label) !== label && label !== 'hyperbole' && label !== 'collective'
  );
}
