const REGNAL_NAME_PATTERN = /^(.+? (?:Ier|Ire|[IVX]+))(?: |$)/;
const SURNAME_PATTERN =
  /(?<=[ ’])(?:(?:La|Le|[Dd]u|De|Del|Di|Da|[Vv]an(?: den| der)?|[Bb]en|Ibn|Saint) )?\p{Lu}[\p{L}’-]+$/u;
const EPITHET_PATTERN =
  / (?:l[ae] |l’|sans |de (?:France|Navarre|Troyes)$|d’(?:Arc|Aquitaine|Angleterre)$)/;
const ORIGIN_PATTERN = / (?:de |d’|du |des )/;
const SURNAME_FIRST_PATTERN = /chinois|coréen|vietnamien|taïwanais|de (?:la )?Chine/;

/**
 * Returns the short names that lead to a person: "Hugo", "La Fontaine", "Louis IX".
 * `isAncient` is for rulers and people of antiquity or the Middle Ages: "d’Aquitaine" is not a surname.
 */
export function listShortNames(name: string, description: string, isAncient: boolean): string[] {
  const regnalName = REGNAL_NAME_PATTERN.exec(name)?.[1];
  if (regnalName) return regnalName === name ? [] : [regnalName];
  if (EPITHET_PATTERN.test(name) || (isAncient && ORIGIN_PATTERN.test(name))) return [];
  const words = name.split(' ');
  if (words.length === 2 && SURNAME_FIRST_PATTERN.test(description)) return words.slice(0, 1);
  const surname = SURNAME_PATTERN.exec(name)?.[0];
  return surname ? [surname] : [];
}
