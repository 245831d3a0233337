import { parseVerbList } from './parseVerbList';

export const ETRE_VERBS = parseVerbList(`
  advenir aller arriver avenir décéder devenir échoir intervenir mésadvenir mourir naître obvenir
  partir parvenir provenir re-aller redevenir renaître rester retomber revenir survenir venir
`);

/** Both auxiliaries, with être in the most common sense. */
export const ETRE_OR_AVOIR_VERBS = parseVerbList(`
  accourir apparaître demeurer descendre éclore entrer monter passer réapparaître redescendre
  remonter rentrer repartir ressortir retourner sortir tomber
`);

/** Both auxiliaries, with avoir in the most common sense. */
export const AVOIR_OR_ETRE_VERBS = parseVerbList(`
  choir convenir déchoir disconvenir disparaître échapper expirer paraître reparaître repasser
  ressusciter résulter trépasser
`);
