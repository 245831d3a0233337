import { compactText } from '../text';

/**
 * Applied in order. A sound that later rules must not rewrite gets a letter that normalized text
 * lacks: ç is [s] or [z], ʃ is "ch", ù is "ou", and ã, ĩ and õ are the nasal vowels.
 */
const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/aient$/, 'e'],
  [/(...)e[rz]s?$/, '$1e'],
  [/([aeo]u)x$/, '$1'],
  [/mps$/, 'n'],
  [/gts?$|(?<=n)[cg]s?$|ps$/, ''],
  [/(?<=[^f])um(?=s?$)/, 'om'],
  [/(?<=[aeo])m$/, 'me'],
  [/(?<=to|da)mn/, 'n'],
  [/ph/g, 'f'],
  [/^ps/, 's'],
  [/ch(?=[lnr]|o[lr]|ao|estr|iatr|eol)/g, 'k'],
  [/s?ch|sh/g, 'ʃ'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/cc(?=[ei])|xc(?=[ei])|x|gz/g, 'kç'],
  [/s?c(?=[ei])|ss/g, 'ç'],
  [/([^s])t(?=i(?:on|el|al|eu))/g, '$1ç'],
  [/at(?=ien)/g, 'aç'],
  [/c?qu?|ck?/g, 'k'],
  [/ge(?=[ao])|g(?=[ei])/g, 'j'],
  [/gu(?=[aeio])/g, 'g'],
  [/gn/g, 'ni'],
  [/w/g, 'v'],
  [/e?au/g, 'o'],
  [/oeu|[ou]e(?=il)|eu/g, 'e'],
  [/ou/g, 'ù'],
  [/([aeù])il(?:l|s?$)/g, '$1i'],
  [/([^vm])ill/g, '$1i'],
  [/emment$/, 'ament'],
  [/(?:[ae]?i|u)[mn](?![aeiouùmn])/g, 'ĩ'],
  [/[ae][mn](?![aeiouùmn])/g, 'ã'],
  [/o[mn](?![aeiouùmn])/g, 'õ'],
  [/[ae]i/g, 'e'],
  [/oi/g, 'ùa'],
  [/(..)(?:[dpt]s|[dpst])$/, '$1'],
  [/[sz]/g, 'ç'],
  [/(.)\1+/g, '$1'],
  [/(..)e$/, '$1'],
];

/** Returns a key that most spellings of one French pronunciation share: "aupital", "hôpital". */
export function getPhoneticKey(spelling: string): string {
  // The cedilla and a final "èr" or "èz" tell a sound that normalization would lose.
  let key = compactText(spelling.replace(/ç/gi, 'ss').replace(/è[rz]$/, '$&e'));
  for (const [pattern, replacement] of PHONETIC_RULES) key = key.replace(pattern, replacement);
  return key;
}
