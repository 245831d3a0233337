import { parseVerbList } from './parseVerbList';

/** Common verbs that accept a direct object and have a non-pronominal use. */
export const TRANSITIVE_VERBS = parseVerbList(`
  abaisser abandonner abattre aborder abriter absorber abuser accabler accélérer accepter
  accompagner accomplir accorder accoutumer accrocher accueillir accuser acheter achever acquérir
  adapter admettre admirer adopter adorer adoucir adresser affaisser affecter afficher affirmer
  agacer agiter aider aimer ajouter allonger allumer altérer améliorer aménager amener amuser
  analyser anéantir animer annoncer annuler apaiser apercevoir appeler applaudir appliquer
  apporter apprécier apprendre apprêter approcher approuver appuyer armer arracher arranger
  arrêter aspirer assassiner asseoir assister associer assurer attacher attaquer atteindre atteler
  attendre attendrir attirer attraper attribuer attrister augmenter autoriser avaler avancer
  avertir aviser avoir avouer baigner baiser baisser balancer balbutier bâtir battre bénir blesser
  bloquer boire borner bouger bouleverser braver briser broder brosser brûler cacher calculer
  calmer caresser casser causer céder cesser changer chanter charger charmer chasser chercher
  choisir citer claquer classer clore clouer coiffer coller combattre commander commencer
  commenter commettre communiquer comparer compléter comporter composer comprendre compromettre
  compter concentrer concerner concevoir conclure condamner conduire confier confirmer confondre
  confronter connaître consacrer conseiller consentir conserver considérer consoler consommer
  constater constituer construire consulter contacter contempler contenir contenter conter
  continuer contracter contraindre contrarier contrôler convaincre copier corriger coucher coudre
  couler couper courber courir coûter couvrir craindre créer creuser crier crisper critiquer
  croire croiser cueillir cuire cuisiner cultiver daigner danser débarrasser débattre déchirer
  décider déclarer décourager découvrir décrire dédaigner défaire défendre défier définir dégager
  déguiser délivrer demander déménager démontrer dénoncer départir dépasser dépendre dépenser
  déplacer déployer déposer dépouiller déranger dérober descendre désespérer déshonorer désigner
  désirer désoler dessiner destiner détacher détendre déterminer détester détourner détruire
  développer deviner devoir dévorer dévouer diffuser diminuer dire diriger discuter disposer
  disputer dissimuler dissiper distinguer distraire distribuer diviser dominer donner doubler
  doucher dresser éblouir ébranler écarter échanger éclairer éclater écouler écouter écraser
  écrire effacer effarer effectuer effleurer effrayer élancer élever éliminer élire éloigner
  embarquer embrasser emmener émouvoir empêcher emplir employer empoisonner emporter emprunter
  enchanter encombrer encourager endormir enfermer enflammer enfoncer engager engendrer enivrer
  enlever ennuyer enregistrer enseigner entamer entendre enterrer entourer entraîner entreprendre
  entrer entretenir entrevoir entrouvrir envahir envelopper envisager envoyer épanouir épargner
  épier épouser épouvanter éprouver épuiser espérer essayer essuyer estimer établir étaler
  éteindre étendre étonner étouffer étrangler étreindre étudier évaluer éveiller éviter évoquer
  exagérer examiner exciter exclure excuser exécuter exercer exhaler exiger expliquer exploiter
  explorer exposer exprimer fabriquer fâcher faciliter faire fatiguer favoriser feindre féliciter
  fendre fermer figurer filer financer finir fixer flatter fleurir fonder fondre forcer former
  fouiller fournir franchir frapper fréquenter froisser froncer frotter fuir fumer gagner garder
  garnir gâter gêner gérer glacer glisser gonfler goûter grandir gravir grimper grommeler gronder
  guérir guetter guider habiller habiter habituer hacher haïr hâter hausser hérisser heurter
  hocher honorer hurler identifier ignorer illustrer imaginer imiter impliquer importer imposer
  imprimer incliner inclure indiquer informer inquiéter inscrire inspirer installer instruire
  intégrer interdire intéresser interpréter interroger interrompre introduire inventer inviter
  irriter isoler jeter joindre jouer juger jurer justifier lâcher laisser lancer lasser laver
  lever libérer lier limiter lire livrer loger louer maintenir maîtriser manger manifester manquer
  maquiller marier marquer mélanger mêler menacer mener mentionner mépriser mériter mesurer mettre
  modifier monter montrer mordre mouiller multiplier murmurer nécessiter négliger négocier
  nettoyer nier nommer noter nouer nourrir noyer obliger observer obtenir occuper offrir opérer
  opposer ordonner organiser orienter orner oser ôter oublier ouvrir paniquer parcourir pardonner
  parer parler partager passer payer pêcher peigner peindre pencher pendre pénétrer penser percer
  percevoir perdre permettre persuader peser piquer placer plaindre plaisanter planter pleurer
  plier plonger polir porter poser posséder poursuivre pousser pratiquer précéder précipiter
  préciser préférer prendre préoccuper préparer présenter préserver présider presser prétendre
  prêter prévenir prévoir prier procurer produire projeter prolonger promener promettre prononcer
  proposer protéger protester prouver provoquer publier punir questionner quitter raconter
  raisonner ramasser ramener ranger rappeler rapporter rapprocher raser rassembler rassurer rater
  ravir réaliser recevoir rechercher réclamer recommander recommencer reconduire reconnaître
  recouvrir recueillir reculer récupérer redescendre rédiger redoubler redouter redresser réduire
  refaire refermer réfléchir réformer refuser regagner regarder régler regretter rejeter rejoindre
  réjouir relever relier relire remarquer rembourser remercier remettre remonter remplacer remplir
  remuer rencontrer rendre renfermer renforcer renouveler renseigner rentrer renverser renvoyer
  répandre réparer repasser repérer répéter répliquer répondre reposer repousser reprendre
  représenter reprocher reproduire réserver résigner résoudre respecter respirer ressentir
  ressortir résumer rétablir retarder retenir retirer retourner retrouver réunir réussir réveiller
  révéler rêver revêtir réviser revoir risquer rompre ronger rougir rouler ruiner sacrifier saisir
  saluer satisfaire sauter sauver savoir seconder secouer séduire semer sentir séparer serrer
  servir siffler signaler signer signifier situer soigner sonner sortir souffler souffrir
  souhaiter soulager soulever souligner soumettre soupçonner soupirer soutenir stupéfaire subir
  suggérer suivre supplier supporter supposer supprimer surmonter surprendre surveiller susciter
  suspendre tâcher tailler taire téléphoner témoigner tendre tenir tenter terminer tester tirer
  tomber tordre toucher tourmenter tourner tracer traduire trahir traîner traiter transformer
  transmettre transporter travailler traverser tremper tromper troubler trouver tuer unir user
  utiliser vaincre valoir vanter varier veiller vendre venger vérifier verser vêtir vider viser
  visiter vivre voiler voir voler voter vouloir
`);

/** Common verbs that have no direct object in ordinary usage. */
export const INTRANSITIVE_VERBS = parseVerbList(`
  aboutir accéder accourir adhérer agir aller apparaître appartenir arriver atterrir bavarder
  bénéficier bondir briller circuler coexister collaborer consister contribuer convenir
  correspondre décéder découler déjeuner demeurer déplaire devenir dîner disparaître dormir douter
  durer échapper émerger errer être évoluer exister faillir falloir flotter fonctionner frémir
  frissonner gémir grelotter hésiter insister intervenir jaillir jouir luire lutter marcher mentir
  mourir nager naître neiger nuire obéir pâlir paraître participer partir parvenir plaire pleuvoir
  pouvoir procéder profiter progresser provenir réagir recourir redevenir régner reluire renaître
  renoncer repartir résider résister ressembler rester résulter retentir retomber revenir rire
  sembler songer sourire succéder suffire surgir survenir survivre tarder trembler tressaillir
  triompher venir voyager
`);
