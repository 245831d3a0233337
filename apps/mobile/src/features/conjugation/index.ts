export { ConjugationView } from './ConjugationView';
