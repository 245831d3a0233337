/** A present in -e, -es, -e. `stressed` is the stem before a mute ending. */
export function createPresentInE(unstressed: string, stressed = unstressed): string {
  return `${stressed}.e ${stressed}.es ${stressed}.e ${unstressed}.ons ${unstressed}.ez ${stressed}.ent`;
}

/** A present in -s, -s, -t. */
export function createPresentInS(singular: string, plural: string, thirdPlural = plural): string {
  return `${singular}.s ${singular}.s ${singular}.t ${plural}.ons ${plural}.ez ${thirdPlural}.ent`;
}

/** A present whose third person singular has no ending: "il rend". */
export function createPresentWithoutT(
  singular: string,
  plural: string,
  thirdPlural = plural,
): string {
  return createPresentInS(singular, plural, thirdPlural).replace('.t ', '. ');
}

export function createSubjunctive(stressed: string, unstressed = stressed): string {
  return `${stressed}.e ${stressed}.es ${stressed}.e ${unstressed}.ions ${unstressed}.iez ${stressed}.ent`;
}
