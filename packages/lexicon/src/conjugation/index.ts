export { conjugateVerb, formatConjugation, formatConjugationVariant } from './conjugateVerb';
export { describeVerb } from './describeVerb';
export { getOptionsShowingForm, listInflectedForms, removeCircumflex } from './inflectedForms';
export { findConjugationModel } from './models';
export { DEFAULT_CONJUGATION_OPTIONS, getAvailableControls } from './options';
export { createParadigm, formatForm } from './paradigm';
export type * from './types';
