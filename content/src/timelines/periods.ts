import { CENTURY_NUMERALS } from '../littre/article';

export interface Period {
  year: number;
  period: string;
}

const YEAR_PATTERN =
  /^(?:attestée? en |(vers |c\. |ca\.? |circa |v\. )|(avant |années ))?(\d{3,4})$/i;
const CENTURY_PATTERN = /^(?:(?:début|milieu|fin|\S+ moitié) (?:du )?)?([XVI]+)[ᵉe] siècle$/i;

export function describeCentury(century: number): Period {
  return { year: (century - 1) * 100 + 1, period: `${CENTURY_NUMERALS[century - 1]}ᵉ siècle` };
}

/** Returns null for a doubtful date, a range or a placeholder such as "Siècle à préciser". */
export function parseAttestation(attestation: string): Period | null {
  const [, approximation, qualifier = '', year] = YEAR_PATTERN.exec(attestation) ?? [];
  if (year) {
    const prefix = approximation ? 'vers ' : qualifier.toLowerCase();
    return { year: Number(year), period: prefix + year };
  }
  const century = CENTURY_NUMERALS.indexOf(CENTURY_PATTERN.exec(attestation)?.[1] ?? '') + 1;
  return century > 0 ? describeCentury(century) : null;
}
