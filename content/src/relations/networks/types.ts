import type { PartOfSpeech } from '@lutrin/lexicon';
import type { SourceName } from '../../sources/types';

/** The role of the target for the origin: in (voiture, part, roue), "roue" is a part. */
export type NetworkRelation =
  | 'synonym'
  | 'antonym'
  | 'hypernym'
  | 'hyponym'
  | 'part'
  | 'whole'
  | 'location'
  | 'content'
  | 'action'
  | 'agent'
  | 'patient'
  | 'instrument'
  | 'quality'
  | 'cause'
  | 'effect'
  | 'domain'
  | 'association';

export interface NetworkWord {
  text: string;
  /** Absent when the source does not give it. */
  partOfSpeech?: PartOfSpeech;
}

export interface NetworkLink {
  origin: NetworkWord;
  relation: NetworkRelation;
  target: NetworkWord;
  /** False when the link needs a second attestation. */
  isReliable: boolean;
  source: SourceName;
}
