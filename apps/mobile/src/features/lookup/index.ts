export { formatAlternative } from './formatAlternative';
export { useOpenLookup } from './lookupContext';
export { LookupHost } from './LookupHost';
export { TappableSpan, TappableText, TappableWords } from './TappableText';
