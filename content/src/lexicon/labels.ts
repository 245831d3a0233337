/** Each register's abbreviation, with the labels that it stands for. The most marked comes first. */
const REGISTERS: [abbreviation: string, pattern: RegExp][] = [
  ['injur.', /injurieux|^insulte|^raciste|^antisémite|^xénophobe|^homophobe|avec précaution/],
  ['vulg.', /^(?:très )?(?:vulgaire|grossier|obscène)/],
  ['péj.', /péjoratif|^méprisant|dénigrement/],
  ['arg.', /^argot|^verlan/],
  ['pop.', /^populaire/],
  ['fam.', /familier|^langage enfantin/],
  ['vieilli', /^(?:vieilli|désuet|archaïque)/],
  ['litt.', /^(?:littéraire|poétique)/],
  ['sout.', /^soutenu/],
  ['Québec', /^(?:Québec|Canada)/],
  ['Belgique', /^Belgique/],
  ['Suisse', /^Suisse/],
  ['région.', /^régionalisme/],
  ['anglic.', /^anglicisme/],
  ['rare', /^(?:très |extrêmement |plus )?rare$|^peu usité/],
];

export const REGISTER_ABBREVIATIONS = REGISTERS.map(([abbreviation]) => abbreviation);

const OBSOLETE_LABEL_PATTERN = /^(?:vieilli|désuet|archaïque|(?:très |extrêmement )?rare|inusité)$/;

/** Returns the abbreviation of the most marked register among `labels`, or null. */
export function abbreviateRegister(labels: string[]): string | null {
  return REGISTERS.find(([, pattern]) => labels.some((label) => pattern.test(label)))?.[0] ?? null;
}

export function hasOffensiveLabel(labels: string[]): boolean {
  const register = labels.length > 0 ? abbreviateRegister(labels) : null;
  return register === 'injur.' || register === 'vulg.';
}

export function isObsolete({ labels }: { labels: string[] }): boolean {
  return labels.some((label) => OBSOLETE_LABEL_PATTERN.test(label));
}
