import { applyFrenchTypography } from '@lutrin/lexicon';
import type { Citation } from '../littre/citations';

const NAME_WORD = '(?:d’)?\\p{Lu}[\\p{L}’-]+';
const PARTICLE = '(?:de|du|des|la|le|van|von|der|ben|di|da|\\p{Lu}\\.)';
const FULL_NAME = `${NAME_WORD}(?:(?: ${PARTICLE}){0,2} ${NAME_WORD}){1,3}`;
const AUTHORS_PATTERN = new RegExp(
  `^(?:${NAME_WORD} et )?${FULL_NAME}(?: (?:et|&) ${FULL_NAME})?$`,
  'u',
);
const ORGANIZATION_PATTERN =
  /^(?:Le|La|Les|L’\S*|Un|Une)\s|\b(?:Journal|Revue|Bulletin|Annales|Mémoires|Archives|Agence|Radio|Radio-Canada|Ouest|Sud|Magazine|Presse|Hebdo|Info|Université|Académie|Société|Éditions|Gazette|Courrier|Dictionnaire|Encyclopédie|Petit Futé|Guide|Code|Conseil|Institut|Ministère|Office|Cahiers?|Histoire|Lettres?|Forum|Site|Blog|Paris Match|Mercure|Chambre|Assemblée|Commission|Gouvernement|Ville|Commune|Télé|Nationale|Œuvres|Traité)\b/;
const PUBLICATION_PATTERN =
  /^(?:\d{4}\b|\d+(?:ᵉʳ|er)? (?:janv|févr|mars|avr|mai|juin|juil|août|sept|oct|nov|déc)|(?:site |blog |\S+\.(?:com|fr|net|org|ca|be|ch)\b)|\d+$|[\d/-]{6,}|[IVXLC]+\b(?![’\p{L}])|(?:p|pp|t|éd|ch|chap|vol|coll|trad)\.|(?:pages?|tome|chapitre|acte|livre|volume|partie|dans|in|sur|ré?éditions?|éditions?|éditeur|traduit|traduction|collection|cité|publié|librairie|presses|n[ᵒ°o])(?!\p{L})|(?:Gallimard|Seuil|Le Seuil|Hachette|Flammarion|Grasset|Albin Michel|Fayard|Plon|Stock|Denoël|Julliard|Robert Laffont|Actes Sud|Calmann-Lévy|Paris$))/iu;
const MIN_TITLE_LENGTH = 2;

/** Authors whom the source names by a pen name, a surname or initials. */
const FULL_NAMES = new Map([
  ...'Molière Voltaire Colette Stendhal Montesquieu San-Antonio Alain Barbara Renaud Hergé Rachilde Vercors Gyp'
    .split(' ')
    .map((name) => [name, name] as const),
  ['Balzac', 'Honoré de Balzac'],
  ['Zola', 'Émile Zola'],
  ['Hugo', 'Victor Hugo'],
  ['Flaubert', 'Gustave Flaubert'],
  ['Maupassant', 'Guy de Maupassant'],
  ['Proust', 'Marcel Proust'],
  ['Racine', 'Jean Racine'],
  ['La Fontaine', 'Jean de La Fontaine'],
  ['Diderot', 'Denis Diderot'],
  ['Chateaubriand', 'François-René de Chateaubriand'],
  ['Baudelaire', 'Charles Baudelaire'],
  ['H. G. Wells', 'Herbert George Wells'],
  ['H.G. Wells', 'Herbert George Wells'],
  ['J.-K. Huysmans', 'Joris-Karl Huysmans'],
]);

function isPersonName(text: string): boolean {
  return AUTHORS_PATTERN.test(text) && !ORGANIZATION_PATTERN.test(text);
}

/** A title may hold commas: it runs on through the segments that start in lower case. */
function parseTitle(details: string): string | null {
  const quotedTitle = /^[«"“]\s*([^«»"“”]+?)\s*[»"”]/.exec(details)?.[1];
  if (quotedTitle) return quotedTitle;
  const [first = '', ...segments] = details.split(/\s*,\s*/);
  const next = segments[0];
  const mayBeCoauthor =
    isPersonName(first) && next !== undefined && !PUBLICATION_PATTERN.test(next);
  if (mayBeCoauthor || PUBLICATION_PATTERN.test(first)) return null;
  const end = segments.findIndex(
    (text) => !/^\p{Ll}/u.test(text) || PUBLICATION_PATTERN.test(text),
  );
  const fullTitle = [first, ...(end < 0 ? segments : segments.slice(0, end))].join(', ');
  const [title = ''] = fullTitle.split(/\s*(?:[:;([]|\s[-–—]\s|(?<=\p{Ll}{4})\. )/u);
  return /^[\p{Lu}\d][^…«»"“”/)\]]*$/u.test(title) ? title.replace(/[.’']+$/, '') : null;
}

/** Returns null unless `reference` gives a person's full name and an untruncated title. */
export function parseReference(reference: string): Citation | null {
  const [, name = '', details = ''] =
    /^([^,]+?)(?: [[(][^,]*[\])])?\s*,\s*(.+)$/.exec(reference) ?? [];
  const author = FULL_NAMES.get(name) ?? (isPersonName(name) ? name : null);
  const work = author ? parseTitle(details) : null;
  return author && work && work.length >= MIN_TITLE_LENGTH
    ? { author, work: applyFrenchTypography(work) }
    : null;
}
