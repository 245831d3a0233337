/** What must never reach a screen. The parsers drop a text that matches, and content:check fails on one. */
export const RESIDUE_PATTERN = new RegExp(
  [
    String.raw`\{\{|\}\}|\[\[|\]\]|<\/?[a-z]+[ />]|&[a-z]+;|\^\(|\ufffd`,
    String.raw`#[0-9A-Fa-f]{6}\b|#fr\b|#\*|https?://|www\.|→ voir`,
    String.raw`(?:Modèle|Annexe|Catégorie|Thésaurus|Fichier|Image)\u00a0?:\S`,
    String.raw`manquante? ou (?:à compléter|incomplète)|Exemple d.utilisation manquant|Siècle à préciser`,
    String.raw`sur l.encyclopédie Wikipédia|sur Wikispecies|\(Ajouter\)`,
  ].join('|'),
);
