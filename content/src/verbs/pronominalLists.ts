import { parseVerbList } from './parseVerbList';

export const ALWAYS_PRONOMINAL_VERBS = parseVerbList(`
  absenter abstenir accouder accroupir acoquiner adonner affairer agenouiller amouracher arroger
  attabler autocensurer autodétruire autoproclamer avérer bagarrer blottir chamailler
  contorsionner contrefiche contreficher contrefoutre dandiner débrailler démener dépatouiller
  désister ébattre ébrouer écrier écrouler efforcer égailler égosiller emparer empiffrer empresser
  enamourer énamourer enfuir enquérir ensuivre entraider entre-déchirer entre-détruire
  entre-dévorer entre-égorger entre-haïr entre-nuire entre-regarder entre-tuer entredéchirer
  entredétruire entrehaïr entremettre entrenuire entretuer envoler époumoner éprendre esclaffer
  escrimer évader évanouir évertuer exclamer extasier fier gargariser gausser gendarmer goinfrer
  immiscer ingénier insurger lamenter magner marrer méconduire méfier méprendre moquer morfondre
  mutiner obstiner pâmer parjurer pavaner prélasser prosterner raviser rebeller rebiffer récrier
  recroqueviller réfugier rengorger repentir ressouvenir soucier souvenir suicider tapir targuer
  trémousser vautrer
`);

/** The reflexive pronoun is normally an indirect object. */
export const INVARIABLE_WHEN_PRONOMINAL_VERBS = parseVerbList(`
  appartenir approprier arroger autosuffire complaire convenir demander déplaire dire écrire
  entre-nuire entrenuire figurer jurer mentir nuire obéir pardonner parler permettre plaire
  procurer promettre redire reparler répondre reprocher ressembler rire souhaiter sourire succéder
  suffire survivre téléphoner
`);

/** Other verbs without a direct object that have a pronominal use. */
export const PRONOMINAL_INTRANSITIVE_VERBS = parseVerbList(`
  agir aller douter échapper pouvoir
`);

/** Transitive verbs without a pronominal use. */
export const NEVER_PRONOMINAL_VERBS = parseVerbList(`
  avoir concerner coûter daigner descendre entrer ravoir redescendre rentrer ressortir tomber
`);

export const IMPERSONAL_WHEN_PRONOMINAL_VERBS = parseVerbList(`
  agir pouvoir
`);
