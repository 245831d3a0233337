import { parseVerbList } from './parseVerbList';

export const ASPIRATED_H_VERBS = parseVerbList(`
  hâbler hacher hachurer hacker haïr haler hâler haleter hancher handicaper hannetonner hanter
  happer haranguer harasser harceler harder harnacher harper harponner hasarder hâter haubaner
  hausser haver havir héler hennir hercher hérisser hérissonner herscher herser heurter
  hiérarchiser hisser hocher hongrer hongroyer honnir hoqueter hotter houblonner houer houpper
  hourder hourdir houspiller housser houssiner hucher huer hululer humer hurler
`);

/** Verbs in -eler and -eter that never double the consonant: "je gèle", "j’achète". */
export const GRAVE_ACCENT_VERBS = parseVerbList(`
  acheter bégueter blanc-geler celer ciseler congeler corseter crocheter déceler décongeler
  décorseter décrocheter dégeler deleter démanteler écarteler encasteler engeler fileter fureter
  geler haleter marketer marteler modeler peler préacheter racheter receler reciseler recongeler
  recorseter regeler remarteler remodeler resurgeler surgeler téléacheter
`);

/** Verbs in -eler and -eter that keep the double consonant in the 1990 spelling. */
export const DOUBLED_CONSONANT_VERBS = parseVerbList(`
  appeler déjeter entr’appeler forjeter interjeter interpeler jeter projeter rappeler réappeler
  rejeter surjeter
`);

/** The ending suggests a model that does not apply, as when both halves inflect. */
export const UNSUPPORTED_VERBS = parseVerbList(`
  assir copier-coller copier-coller-voler couper-coller glisser-déposer moissonner-battre raller
`);
