export { compareWithLefff, type LefffComparison, type LefffDifference } from './compareWithLefff';
export {
  createVerbProfiles,
  type QualifiedVerbProfile,
  type VerbEvidence,
} from './createVerbProfiles';
