const MAXIMUM_HEADING_LENGTH = 110;
const MINIMUM_HEADING_LENGTH = 25;
/** From the strongest clause boundary to the weakest. */
const BOUNDARY_PATTERNS = [
  /(?<=\p{L}{3})\. |\s[;:] /gu,
  /, | \(/g,
  / (?:qui|que|dont|où|et|ou|afin|pour|lorsqu\S+|en vue|avec|dans|par) /g,
  / /g,
];

function isBalanced(text: string): boolean {
  return text.split(/[(«]/).length === text.split(/[)»]/).length;
}

/** Returns `definition` without its final period, cut at a clause boundary if it is long. */
export function formatSenseHeading(definition: string): string {
  const text = definition.replace(/(?<!etc)\.$|\s:$/, '');
  if (text.length <= MAXIMUM_HEADING_LENGTH) return text;
  for (const [rank, pattern] of BOUNDARY_PATTERNS.entries()) {
    const heading = [...text.matchAll(pattern)]
      .filter(({ index }) => index >= MINIMUM_HEADING_LENGTH && index <= MAXIMUM_HEADING_LENGTH)
      .map(({ index }) => text.slice(0, index))
      .filter(isBalanced)
      .at(-1);
    if (heading) return rank === 0 ? heading : `${heading}…`;
  }
  return text;
}
