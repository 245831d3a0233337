import { compactText } from '../text';

/**
 * Applied in order. An upper-case letter is a sound that later rules must not rewrite:
 * S is [s], X is [ʃ], U is [u], Y is [j], and A, I and O are the nasal vowels.
 */
const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/aient$/, 'e'],
  [/([aeo]u)x$/, '$1'],
  [/ph/g, 'f'],
  [/^ps/, 's'],
  [/ch(?=[lnr]|o[lr]|ao|estr|iatr|eol)/g, 'k'],
  [/s?ch|sh/g, 'X'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/cc(?=[ei])|xc(?=[ei])|x/g, 'kS'],
  [/s?c(?=[ei])|ss/g, 'S'],
  [/([^s])t(?=i(?:on|el|al|eu))/g, '$1S'],
  [/c?qu?|ck?/g, 'k'],
  [/ge(?=[ao])|g(?=[ei])/g, 'j'],
  [/gu(?=[aeio])/g, 'g'],
  [/gn/g, 'ni'],
  [/w/g, 'v'],
  [/e?au/g, 'o'],
  [/oeu|oe(?=il)|eu/g, 'e'],
  [/ou/g, 'U'],
  [/([aeU])il(?:l|s?$)/g, '$1i'],
  [/emment$/, 'ament'],
  [/(?:[ae]?i|u)[mn](?![aeiouUmn])/g, 'I'],
  [/[ae][mn](?![aeiouUmn])/g, 'A'],
  [/o[mn](?![aeiouUmn])/g, 'O'],
  [/[ae]i/g, 'e'],
  [/oi/g, 'Ua'],
  [/([aeiouU])s(?=[aeiouUAIO])/g, '$1z'],
  [/(...)e[rz]s?$/, '$1e'],
  [/(..)(?:[dpt]s|[dpst])$/, '$1'],
  [/s/g, 'S'],
  [/(.)\1+/g, '$1'],
  [/(..)e$/, '$1'],
];

/** Returns a key that most spellings of one French pronunciation share: "aupital", "hôpital". */
export function getPhoneticKey(spelling: string): string {
  let key = compactText(spelling.replace(/ç/gi, 'ss'));
  for (const [pattern, replacement] of PHONETIC_RULES) key = key.replace(pattern, replacement);
  return key;
}
