- type: homonym
  words: [accord, accort]
  text: "Un *accord* est une entente ou un ensemble de notes ; l'adjectif littéraire *accort* signifie « gracieux, avenant »."
- type: homonym
  words: [acquis, acquit]
  text: "On tient une chose pour *acquise* (du verbe *acquérir*), mais on agit *par acquit de conscience* (du verbe *acquitter*)."
  guide: acquis-acquit
- type: homonym
  words: [aine, haine]
  text: "L'*aine* est le pli entre la cuisse et le ventre ; la *haine*, avec un h aspiré, est une aversion violente."
- type: homonym
  words: [air, aire, ère, hère]
  text: "On respire l'*air*, on mesure l'*aire* d'un carré, on entre dans une *ère* nouvelle et l'on plaint un pauvre *hère*."
- type: homonym
  words: [alène, haleine]
  text: "L'*alène* est le poinçon du cordonnier ; l'*haleine*, le souffle qui sort de la bouche."
- type: homonym
  words: [allée, aller, hâler]
  text: "Une *allée* est un chemin ; un *aller*, un trajet ; *hâler*, c'est brunir la peau."
- type: homonym
  words: [amande, amende]
  text: "L'*amande* se mange ; l'*amende* se paie. On fait aussi *amende honorable*."
- type: homonym
  words: [anche, hanche]
  text: "L'*anche* vibre dans une clarinette ; la *hanche* unit la cuisse au bassin."
- type: homonym
  words: [ancre, encre]
  text: "L'*ancre* retient le navire ; l'*encre* sert à écrire. Une habitude est donc *ancrée*."
- type: homonym
  words: [antre, entre]
  text: "Un *antre* est une caverne, un repaire ; *entre* est la préposition."
- type: homonym
  words: [appas, appât]
  text: "L'*appât* attire le poisson ; les *appas*, mot vieilli, sont les charmes d'une personne."
- type: homonym
  words: [archer, archet]
  text: "L'*archer* tire à l'arc ; l'*archet* frotte les cordes du violon."
- type: homonym
  words: [are, arrhes, art]
  text: "L'*are* vaut cent mètres carrés ; les *arrhes* se versent à la commande ; l'*art* est l'affaire de l'artiste."
- type: homonym
  words: [auspice, hospice]
  text: "On agit sous les *auspices* d'un protecteur ; l'*hospice* accueillait pauvres et vieillards."
- type: homonym
  words: [autel, hôtel]
  text: "On célèbre la messe à l'*autel* et l'on dort à l'*hôtel*. Le *maître-autel* n'est pas le *maître d'hôtel*."
- type: homonym
  words: [auteur, hauteur]
  text: "L'*auteur* crée une œuvre ; la *hauteur*, avec un h aspiré, est la dimension verticale."
- type: homonym
  words: [avant, avent]
  text: "*Avant* marque l'antériorité ; l'*avent* est la période qui précède Noël (*calendrier de l'avent*)."
- type: homonym
  words: [bai, baie, bée]
  text: "Un cheval *bai* est brun-roux ; une *baie* est un fruit, une anse ou une fenêtre ; on reste bouche *bée*."
- type: homonym
  words: [bailler, bâiller, bayer]
  text: "On *bâille* de sommeil et l'on *baye* aux corneilles ; *bailler*, « donner », survit dans *vous me la baillez belle*."
- type: homonym
  words: [bal, balle]
  text: "On danse au *bal* ; on lance une *balle*."
- type: homonym
  words: [balade, ballade]
  text: "La *balade* est une promenade ; la *ballade*, avec deux l, un poème ou une chanson."
  guide: balade-ballade
- type: homonym
  words: [balai, ballet]
  text: "Le *balai* sert au ménage ; le *ballet* est un spectacle de danse."
- type: homonym
  words: [ban, banc]
  text: "On publie les *bans* et l'on met quelqu'un *au ban* de la société ; on s'assoit sur un *banc*."
- type: homonym
  words: [bar, barre]
  text: "Le *bar* est un débit de boissons ou un poisson ; la *barre*, une pièce longue et rigide."
- type: homonym
  words: [bas, bât]
  text: "Le *bas* couvre la jambe ; le *bât* porte la charge de l'âne, d'où *c'est là que le bât blesse*."
- type: homonym
  words: [basilic, basilique]
  text: "Le *basilic* parfume les plats ; la *basilique* est une église."
- type: homonym
  words: [beau, bot]
  text: "*Beau* qualifie ce qui plaît ; *bot* ne s'emploie guère que dans *pied bot*."
- type: homonym
  words: [bon, bond]
  text: "*Bon* s'oppose à *mauvais* ; un *bond* est un saut, d'où *faire faux bond*."
- type: homonym
  words: [bonace, bonasse]
  text: "La *bonace* est le calme de la mer ; une personne *bonasse* est bonne par faiblesse."
- type: homonym
  words: [boue, bout]
  text: "La *boue* est de la terre détrempée ; le *bout*, une extrémité ou un morceau."
- type: homonym
  words: [bouleau, boulot]
  text: "Le *bouleau* est un arbre à écorce blanche ; le *boulot*, familièrement, le travail."
- type: homonym
  words: [bourg, bourre]
  text: "Un *bourg* est un gros village ; la *bourre*, un amas de fibres. On est familièrement *à la bourre*."
- type: homonym
  words: [brie, bris]
  text: "Le *brie* est un fromage ; le *bris*, l'action de casser (*bris de glace*)."
- type: homonym
  words: [brocard, brocart]
  text: "Un *brocard* est une raillerie ou un jeune chevreuil ; le *brocart*, une soie brochée d'or."
- type: homonym
  words: [but, butte]
  text: "On atteint un *but* et l'on gravit une *butte*. On est *en butte* aux critiques, mais on parle *de but en blanc*."
- type: homonym
  words: [buter, butter]
  text: "On *bute* contre une pierre ; on *butte* les pommes de terre en les entourant de terre."
- type: homonym
  words: [ça, çà, sa]
  text: "*Ça* remplace *cela* ; *çà* ne vit plus que dans *çà et là* ; *sa* est un possessif."
  guide: ca-sa
- type: homonym
  words: [cadran, quadrant]
  text: "Le *cadran* porte les heures ; le *quadrant* est un quart de cercle."
- type: homonym
  words: [cahot, chaos]
  text: "Un *cahot* secoue la voiture ; le *chaos* est un désordre complet."
- type: homonym
  words: [cal, cale]
  text: "Un *cal* est un durcissement de la peau ; une *cale* immobilise un meuble ou forme le fond d'un navire."
- type: homonym
  words: [camp, quand, quant]
  text: "On dresse un *camp* ; *quand* marque le temps ; *quant* ne s'emploie que devant *à*, *au* ou *aux*."
  guide: quand-quant
- type: homonym
  words: [cane, canne]
  text: "La *cane* est la femelle du canard ; la *canne* aide à marcher ou donne le sucre."
- type: homonym
  words: [cap, cape]
  text: "On double un *cap* ou l'on garde le *cap* ; on porte une *cape* et l'on rit *sous cape*."
- type: homonym
  words: [capital, capitale]
  text: "Le *capital* est une somme placée ; la *capitale*, la ville du gouvernement ou une majuscule."
- type: homonym
  words: [car, quart, carre]
  text: "*Car* introduit une explication ; un *quart* est une fraction ; la *carre* est l'arête d'un ski."
- type: homonym
  words: [carte, quarte]
  text: "Une *carte* se joue ou se déplie ; la *quarte* est un intervalle musical."
- type: homonym
  words: [ce, se]
  text: "*Ce* montre (*ce livre*, *ce qui brille*) ; *se* accompagne un verbe pronominal et devient *me* à la première personne."
  guide: ce-se
- type: homonym
  words: [céans, séant]
  text: "*Céans* signifie « ici » (*le maître de céans*) ; on se dresse *sur son séant*."
- type: homonym
  words: [ceint, sain, saint, sein, seing]
  text: "On est *ceint* d'une écharpe, *sain* d'esprit ou *saint* par ses vertus ; on vit *au sein* d'un groupe et l'on signe *sous seing privé*."
- type: homonym
  words: [celer, sceller, seller]
  text: "*Celer*, c'est cacher ; *sceller*, fermer d'un sceau ou fixer ; *seller*, équiper un cheval."
- type: homonym
  words: [cellier, sellier]
  text: "Le *cellier* abrite les provisions ; le *sellier* travaille le cuir."
- type: homonym
  words: [cendre, sandre]
  text: "La *cendre* reste après le feu ; le *sandre* est un poisson d'eau douce."
- type: homonym
  words: [cène, scène]
  text: "La *Cène* est le dernier repas du Christ ; la *scène*, le plateau d'un théâtre."
- type: homonym
  words: [censé, sensé]
  text: "Être *censé* faire une chose, c'est être supposé la faire ; une personne *sensée* a du bon sens."
  guide: cense-sense
- type: homonym
  words: [cent, sang, sans]
  text: "*Cent* est un nombre ; le *sang* coule dans les veines ; *sans* marque l'absence."
- type: homonym
  words: [cep, cèpe]
  text: "Le *cep* est un pied de vigne ; le *cèpe*, un champignon."
- type: homonym
  words: [cerf, serf, serre]
  text: "Le *cerf* porte des bois ; le *serf* dépendait d'un seigneur ; la *serre* abrite des plantes ou arme le rapace."
- type: homonym
  words: [cession, session]
  text: "La *cession* est l'action de céder un bien ; la *session*, une période de séances ou d'examens."
  guide: session-cession
- type: homonym
  words: [chaîne, chêne]
  text: "La *chaîne* est faite de maillons ; le *chêne* donne des glands."
- type: homonym
  words: [chair, chaire, cher, chère]
  text: "On est en *chair* et en os, on parle en *chaire*, on paie *cher* et l'on fait bonne *chère*."
- type: homonym
  words: [champ, chant]
  text: "On cultive un *champ* et l'on entonne un *chant*. Une brique posée *de chant* repose sur sa face étroite."
- type: homonym
  words: [chas, chat]
  text: "Le *chas* est le trou de l'aiguille ; le *chat*, l'animal."
- type: homonym
  words: [chaud, chaux, show]
  text: "*Chaud* s'oppose à *froid* ; la *chaux* blanchit les murs ; un *show* est un spectacle."
- type: homonym
  words: [chemineau, cheminot]
  text: "Le *chemineau* était un vagabond des chemins ; le *cheminot* travaille au chemin de fer."
- type: homonym
  words: [chœur, cœur]
  text: "Le *chœur* chante ; le *cœur* bat. On répond *en chœur*, mais on apprend *par cœur*."
- type: homonym
  words: [choper, chopper]
  text: "*Choper*, familier, signifie « attraper » ; *chopper*, littéraire, « trébucher »."
- type: homonym
  words: [cire, sire]
  text: "La *cire* vient des abeilles ; *sire* est un titre, d'où *un triste sire*."
- type: homonym
  words: [clair, clerc]
  text: "*Clair* s'oppose à *sombre* ; un *clerc* travaille chez le notaire. Il n'est pas besoin d'être *grand clerc*."
- type: homonym
  words: [coi, quoi]
  text: "Rester *coi*, c'est se taire (au féminin *coite*) ; *quoi* est un pronom."
- type: homonym
  words: [coin, coing]
  text: "Le *coin* est un angle ; le *coing*, le fruit dont on fait une pâte."
- type: homonym
  words: [col, colle]
  text: "Le *col* entoure le cou ou sépare deux sommets ; la *colle* fait adhérer."
- type: homonym
  words: [comte, compte, conte]
  text: "Le *comte* est un noble, le *compte* un calcul et le *conte* un récit. On s'en tire *à bon compte*."
  guide: compte-conte
- type: homonym
  words: [compter, conter]
  text: "*Compter*, c'est dénombrer ; *conter*, raconter. On ne s'en laisse pas *conter*."
  guide: compte-conte
- type: homonym
  words: [comptant, content]
  text: "On paie *comptant* et l'on prend pour argent *comptant* ; on est *content* quand on est satisfait."
- type: homonym
  words: [coq, coque, coke]
  text: "Le *coq* chante ; la *coque* enveloppe un œuf ou un navire ; le *coke* est un combustible."
- type: homonym
  words: [cor, corps]
  text: "Le *cor* est un instrument ou un durillon ; le *corps*, l'organisme. On réclame *à cor et à cri*."
- type: homonym
  words: [cote, côte, cotte]
  text: "La *cote* est une valeur (*avoir la cote*) ; la *côte*, un os, une pente ou un rivage ; la *cotte*, une tunique."
  guide: circonflexe-distinctif
- type: homonym
  words: [cou, coup, coût]
  text: "Le *cou* porte la tête ; un *coup* est un choc ; le *coût*, un prix."
- type: homonym
  words: [cour, cours, court]
  text: "On joue dans la *cour*, on suit un *cours* et l'on dispute un match sur un *court*. On donne libre *cours* à sa joie."
  guide: cour-cours
- type: homonym
  words: [crack, krach]
  text: "Un *crack* est un champion ; un *krach*, un effondrement de la Bourse."
- type: homonym
  words: [crème, chrême]
  text: "La *crème* vient du lait ; le saint *chrême* est une huile consacrée."
- type: homonym
  words: [cric, crique]
  text: "Le *cric* soulève une voiture ; la *crique* est une petite baie."
- type: homonym
  words: [cru, crue]
  text: "Un *cru* est un vignoble ou son vin ; une *crue*, la montée d'un cours d'eau."
- type: homonym
  words: [cuir, cuire]
  text: "Le *cuir* est une peau tannée ; *cuire* est le verbe, d'où *un dur à cuire*."
- type: homonym
  words: [cuisseau, cuissot]
  text: "La tradition distingue le *cuisseau* de veau et le *cuissot* de gibier ; depuis 1990, *cuisseau* convient aux deux."
- type: homonym
  words: [cygne, signe]
  text: "Le *cygne* est un oiseau ; le *signe*, un indice. La dernière œuvre d'un artiste est son *chant du cygne*."
- type: homonym
  words: [dais, dès]
  text: "Un *dais* abrite un trône ; *dès* signifie « à partir de »."
- type: homonym
  words: [dans, dent]
  text: "*Dans* est une préposition ; la *dent* sert à mordre."
- type: homonym
  words: [danse, dense]
  text: "La *danse* est un art ; *dense* signifie « compact »."
- type: homonym
  words: [date, datte]
  text: "La *date* situe un jour ; la *datte* est le fruit du palmier."
- type: homonym
  words: [décrépi, décrépit]
  text: "Un mur *décrépi* a perdu son crépi ; un vieillard *décrépit* a perdu ses forces."
- type: homonym
  words: [dégoûter, dégoutter]
  text: "*Dégoûter*, c'est inspirer de la répugnance ; *dégoutter*, couler goutte à goutte."
- type: homonym
  words: [délacer, délasser]
  text: "On *délace* ses souliers ; un bain *délasse*."
- type: homonym
  words: [desceller, déceler, desseller]
  text: "On *descelle* une pierre, on *décèle* une erreur et l'on *desselle* un cheval."
- type: homonym
  words: [dessein, dessin]
  text: "Un *dessein* est un projet (*à dessein*) ; un *dessin*, une représentation au trait."
  guide: dessin-dessein
- type: homonym
  words: [détoner, détonner]
  text: "Un explosif *détone* ; une couleur ou une voix *détonne* quand elle sort du ton."
- type: homonym
  words: [différend, différent]
  text: "Un *différend* est un désaccord ; *différent* est l'adjectif."
  guide: different-differend
- type: homonym
  words: [do, dos]
  text: "*Do* est une note ; le *dos*, l'arrière du corps."
- type: homonym
  words: [doigt, doit]
  text: "Le *doigt* termine la main ; le *doit*, en comptabilité, s'oppose à l'avoir."
- type: homonym
  words: [don, dont]
  text: "Un *don* est un cadeau ou un talent ; *dont* est un pronom relatif, qui remplace un complément introduit par *de*."
- type: homonym
  words: [du, dû]
  text: "*Du* est un article ; *dû*, participe de *devoir*, ne prend l'accent qu'au masculin singulier."
  guide: du-du
- type: homonym
  words: [eau, haut, os]
  text: "On boit de l'*eau*, on monte en *haut* et l'on ronge des *os*, dont le s ne se prononce qu'au singulier."
- type: homonym
  words: [écho, écot]
  text: "L'*écho* répète un son ; payer son *écot*, c'est payer sa part."
- type: homonym
  words: [empreint, emprunt]
  text: "Un visage est *empreint* de tristesse ; un *emprunt* se rembourse."
- type: homonym
  words: [enter, hanter]
  text: "*Enter*, c'est greffer ; *hanter*, obséder ou fréquenter."
- type: homonym
  words: [envi, envie]
  text: "*À l'envi* signifie « à qui mieux mieux » ; l'*envie* est un désir ou une jalousie."
  guide: a-l-envi
- type: homonym
  words: [étain, éteint]
  text: "L'*étain* est un métal ; un feu *éteint* ne brûle plus."
- type: homonym
  words: [être, hêtre]
  text: "Un *être* vit ; le *hêtre*, avec un h aspiré, est un arbre."
- type: homonym
  words: [étique, éthique]
  text: "Un cheval *étique* est très maigre ; l'*éthique* est la morale."
- type: homonym
  words: [exaucer, exhausser]
  text: "On *exauce* un vœu ; on *exhausse* un mur en le rendant plus haut."
- type: homonym
  words: [faim, fin, feint]
  text: "On a *faim*, on arrive à la *fin*, on montre un chagrin *feint*. Un lecteur déçu reste *sur sa faim*."
- type: homonym
  words: [faire, fer]
  text: "*Faire* est le verbe ; le *fer*, un métal. On croise *le fer*."
- type: homonym
  words: [fait, faix]
  text: "Un *fait* est un événement ; un *faix*, un fardeau (*ployer sous le faix*)."
- type: homonym
  words: [faîte, fête]
  text: "Le *faîte* est le sommet ; la *fête*, une réjouissance."
- type: homonym
  words: [fard, phare, far]
  text: "Le *fard* colore le visage ; le *phare* guide les navires ; le *far* est un flan breton."
- type: homonym
  words: [fil, file]
  text: "Le *fil* sert à coudre ; la *file* est une suite de personnes. On passe un coup de *fil*, on attend en *file*."
- type: homonym
  words: [filtre, philtre]
  text: "Le *filtre* retient les impuretés ; le *philtre* est un breuvage d'amour."
- type: homonym
  words: [flamand, flamant]
  text: "*Flamand* se rapporte à la Flandre ; le *flamant* est l'oiseau rose."
- type: homonym
  words: [flan, flanc]
  text: "Le *flan* est un dessert ; le *flanc*, un côté. On prête le *flanc* à la critique."
- type: homonym
  words: [foc, phoque]
  text: "Le *foc* est une voile d'avant ; le *phoque*, un mammifère marin."
- type: homonym
  words: [foi, foie, fois]
  text: "On a la *foi*, on a mal au *foie*, on recommence une *fois*."
  guide: foi-fois
- type: homonym
  words: [fond, fonds, fonts]
  text: "Le *fond* est la partie basse ; un *fonds*, un capital ou un commerce ; les *fonts* servent au baptême."
  guide: fond-fonds
- type: homonym
  words: [for, fors, fort]
  text: "On juge en son *for* intérieur ; *fors* signifiait « sauf » ; *fort* qualifie la vigueur."
- type: homonym
  words: [foret, forêt]
  text: "Un *foret* perce des trous ; une *forêt* est couverte d'arbres."
- type: homonym
  words: [frai, frais, fret]
  text: "Le *frai* est la ponte des poissons ; les *frais* sont des dépenses ; le *fret* est une cargaison, dont le t s'entend souvent."
- type: homonym
  words: [gai, gué, guet]
  text: "On est *gai*, on passe une rivière à *gué* et l'on fait le *guet*. Ces mots se prononcent de même là où *é* et *è* se confondent."
- type: homonym
  words: [gale, galle]
  text: "La *gale* est une maladie de la peau ; la *galle*, une excroissance sur une plante."
- type: homonym
  words: [gaz, gaze]
  text: "Le *gaz* est un fluide ; la *gaze*, un tissu léger pour les pansements."
- type: homonym
  words: [geai, jais, jet]
  text: "Le *geai* est un oiseau, le *jais* une pierre noire (*noir de jais*), le *jet* un jaillissement."
- type: homonym
  words: [gène, gêne]
  text: "Un *gène* porte l'hérédité ; une *gêne* est un embarras."
- type: homonym
  words: [glaciaire, glacière]
  text: "Une période *glaciaire* voit s'étendre les glaciers ; une *glacière* garde au frais."
- type: homonym
  words: [golf, golfe]
  text: "Le *golf* est un sport ; le *golfe*, une avancée de la mer."
- type: homonym
  words: [goûter, goutter]
  text: "On *goûte* un plat ; un robinet *goutte*."
- type: homonym
  words: [gré, grès]
  text: "On agit de son plein *gré* et l'on sait *gré* d'un service ; le *grès*, dont la voyelle est en principe ouverte, est une roche."
- type: homonym
  words: [gril, grill]
  text: "Le *gril* est l'ustensile (*être sur le gril*) ; un *grill*, un restaurant de grillades."
- type: homonym
  words: [guère, guerre]
  text: "*Ne… guère* signifie « pas beaucoup » ; la *guerre* s'oppose à la paix."
- type: homonym
  words: [hâle, halle]
  text: "Le *hâle* brunit la peau ; la *halle* abrite un marché."
- type: homonym
  words: [haler, hâler]
  text: "*Haler*, c'est tirer un bateau avec un câble ; *hâler*, bronzer."
- type: homonym
  words: [héraut, héros]
  text: "Le *héraut* annonce ; le *héros* accomplit des exploits."
- type: homonym
  words: [heur, heure, heurt]
  text: "On a l'*heur* de plaire, on demande l'*heure* et l'on avance sans *heurt*."
- type: homonym
  words: [hockey, hoquet]
  text: "Le *hockey* se joue avec une crosse ; le *hoquet* secoue le diaphragme."
- type: homonym
  words: [houe, houx, août]
  text: "La *houe* remue la terre ; le *houx* a des feuilles piquantes ; *août* se prononce avec ou sans t."
- type: homonym
  words: [huis, huit]
  text: "L'*huis* est la porte, d'où *à huis clos* ; *huit* perd son t devant une consonne."
- type: homonym
  words: [hutte, ut]
  text: "Une *hutte* est une cabane ; *ut* est l'ancien nom de la note do."
- type: homonym
  words: [il, île]
  text: "*Il* est un pronom ; une *île* est entourée d'eau."
- type: homonym
  words: [jarre, jars]
  text: "Une *jarre* est un grand vase ; le *jars* est le mâle de l'oie."
- type: homonym
  words: [je, jeu]
  text: "*Je* est le pronom ; le *jeu*, un divertissement."
- type: homonym
  words: [jeune, jeûne]
  text: "*Jeune* s'oppose à *vieux* ; le *jeûne*, qui garde toujours son accent, est une privation de nourriture."
  guide: circonflexe-maintenu
- type: homonym
  words: [joue, joug]
  text: "La *joue* est une partie du visage ; le *joug* attelle les bœufs. On met *en joue*, on secoue le *joug*."
- type: homonym
  words: [la, là, las]
  text: "*La* est un article ou un pronom ; *là* indique un lieu ; *las* signifie « fatigué »."
  guide: la-la
- type: homonym
  words: [lac, laque]
  text: "Un *lac* est une étendue d'eau ; la *laque*, un vernis."
- type: homonym
  words: [lacer, lasser]
  text: "On *lace* ses chaussures ; on *lasse* son auditoire."
- type: homonym
  words: [lai, laid, laie, lait]
  text: "Un *lai* est un poème médiéval ; *laid* s'oppose à *beau* ; la *laie* est la femelle du sanglier ; le *lait* se boit."
- type: homonym
  words: [lard, lare]
  text: "Le *lard* vient du porc ; les *lares* protégeaient le foyer romain."
- type: homonym
  words: [leur, leurre]
  text: "*Leur* est un possessif ou un pronom ; un *leurre* est un appât trompeur."
- type: homonym
  words: [lest, leste]
  text: "On lâche du *lest* ; une personne *leste* est agile."
- type: homonym
  words: [lice, lis, lisse]
  text: "On entre en *lice* ; le *lis* est une fleur ; une surface *lisse* est sans aspérité."
- type: homonym
  words: [lie, lit]
  text: "La *lie* se dépose au fond du vin (*boire jusqu'à la lie*) ; on dort dans un *lit*."
- type: homonym
  words: [lieu, lieue]
  text: "Un *lieu* est un endroit ; une *lieue*, une ancienne distance. On est *à cent lieues* de s'en douter."
- type: homonym
  words: [lire, lyre]
  text: "*Lire* est le verbe, et l'ancienne monnaie italienne ; la *lyre* est un instrument à cordes."
- type: homonym
  words: [loch, loque]
  text: "Un *loch* est un lac d'Écosse ; une *loque*, un lambeau d'étoffe."
- type: homonym
  words: [lut, luth, lutte]
  text: "Le *lut* est un enduit, le *luth* un instrument, la *lutte* un combat."
- type: homonym
  words: [ma, mas, mât]
  text: "*Ma* est un possessif ; un *mas*, une ferme provençale ; le *mât* porte les voiles."
- type: homonym
  words: [mai, mais, mets, maie]
  text: "*Mai* est un mois ; *mais* marque l'opposition ; un *mets* est un plat ; la *maie*, un coffre à pain."
  guide: mais-mes
- type: homonym
  words: [mail, maille]
  text: "Un *mail* est une promenade plantée d'arbres ; une *maille*, une boucle de fil, ou la petite monnaie de *maille à partir*."
- type: homonym
  words: [main, maint]
  text: "La *main* termine le bras ; *maint* signifie « plus d'un » (*maintes fois*)."
- type: homonym
  words: [maire, mer, mère]
  text: "Le *maire* dirige la commune ; la *mer* est salée ; la *mère* a des enfants."
- type: homonym
  words: [maître, mètre, mettre]
  text: "Le *maître* enseigne ou commande ; le *mètre* mesure ; *mettre* est le verbe."
- type: homonym
  words: [mal, malle, mâle]
  text: "Le *mal* s'oppose au bien ; une *malle* est un coffre ; le *mâle*, à voyelle longue, s'oppose à la femelle."
- type: homonym
  words: [mânes, manne]
  text: "Les *mânes* sont les âmes des morts ; la *manne*, un bienfait inespéré."
- type: homonym
  words: [mante, menthe]
  text: "La *mante* est un insecte ou une cape ; la *menthe*, une plante aromatique."
- type: homonym
  words: [marc, mare, marre]
  text: "Le *marc* reste du raisin ou du café ; une *mare* est une petite étendue d'eau ; on en a familièrement *marre*."
- type: homonym
  words: [mari, marri]
  text: "Le *mari* est l'époux ; *marri*, vieilli, signifie « désolé »."
- type: homonym
  words: [marocain, maroquin]
  text: "*Marocain* se rapporte au Maroc ; le *maroquin* est un cuir et, par image, un portefeuille de ministre."
- type: homonym
  words: [martyr, martyre]
  text: "Le *martyr* est la personne ; le *martyre*, son supplice. On souffre le *martyre*."
- type: homonym
  words: [mat, maths]
  text: "*Mat* signifie « sans éclat » ; *maths* abrège *mathématiques*."
- type: homonym
  words: [matin, mâtin]
  text: "Le *matin* commence la journée ; un *mâtin* est un gros chien de garde."
- type: homonym
  words: [maure, mors, mort]
  text: "*Maure* se rapporte à un peuple d'Afrique du Nord ; le cheval prend le *mors* aux dents ; la *mort* finit la vie."
- type: homonym
  words: [mess, messe]
  text: "Les officiers mangent au *mess* ; les fidèles vont à la *messe*."
- type: homonym
  words: [mi, mie]
  text: "*Mi* est une note ; la *mie* est l'intérieur du pain."
- type: homonym
  words: [mil, mille]
  text: "Le *mil* est une céréale ; le nombre *mille* est invariable, tandis que le *mille*, mesure de distance, prend un *s* au pluriel."
  guide: mille-million
- type: homonym
  words: [mire, myrrhe]
  text: "On est le point de *mire* ; la *myrrhe* est une résine odorante."
- type: homonym
  words: [mite, mythe]
  text: "La *mite* ronge la laine ; le *mythe* est un récit fabuleux."
- type: homonym
  words: [moi, mois]
  text: "*Moi* est un pronom ; le *mois* est une division de l'année."
- type: homonym
  words: [mon, mont]
  text: "*Mon* est un possessif ; un *mont*, une montagne (*par monts et par vaux*)."
- type: homonym
  words: [mou, moue, moût]
  text: "*Mou* s'oppose à *dur* ; on fait la *moue* ; le *moût* est le jus de raisin non fermenté."
- type: homonym
  words: [mur, mûr, mûre]
  text: "Un *mur* se bâtit ; un fruit *mûr* se cueille ; la *mûre* pousse sur la ronce."
- type: homonym
  words: [né, nez]
  text: "*Né* est le participe de *naître* ; le *nez* sert à sentir."
- type: homonym
  words: [ni, nid]
  text: "*Ni* coordonne dans une phrase négative ; le *nid* abrite les oiseaux."
- type: homonym
  words: [nom, non]
  text: "Le *nom* désigne (*un prête-nom*) ; *non* refuse ou nie (*un non-lieu*)."
- type: homonym
  words: [nu, nue]
  text: "*Nu* signifie « sans vêtement » ; les *nues* sont les nuages (*tomber des nues*)."
- type: homonym
  words: [or, hors]
  text: "L'*or* est un métal, et *or* une conjonction ; *hors* signifie « à l'extérieur de ». On écrit *d'ores et déjà*."
- type: homonym
  words: [ou, où]
  text: "*Ou* se remplace par *ou bien* ; *où* marque le lieu ou le temps."
  guide: ou-accent
- type: homonym
  words: [oui, ouïe]
  text: "*Oui* affirme ; l'*ouïe* est le sens des sons. On sait par *ouï-dire*."
- type: homonym
  words: [pain, pin]
  text: "Le *pain* sort du four ; le *pin* est un conifère."
- type: homonym
  words: [pair, paire, père, pers]
  text: "Un nombre est *pair* et l'on va *de pair* ; une *paire* fait deux ; le *père* a des enfants ; des yeux *pers* sont bleu-vert."
- type: homonym
  words: [paie, paix]
  text: "La *paie* est le salaire ; la *paix*, l'absence de conflit."
- type: homonym
  words: [pal, pale, pâle]
  text: "Un *pal* est un pieu ; une *pale*, une branche d'hélice ; *pâle* signifie « sans couleur »."
- type: homonym
  words: [palais, palet]
  text: "Le *palais* est une demeure ou le haut de la bouche ; le *palet*, un disque que l'on lance."
- type: homonym
  words: [palier, pallier]
  text: "Le *palier* sépare deux volées d'escalier ; *pallier* un manque, c'est y remédier provisoirement."
  guide: pallier
- type: homonym
  words: [pan, paon]
  text: "Un *pan* est un morceau de mur ou d'étoffe ; le *paon* fait la roue."
- type: homonym
  words: [panser, penser]
  text: "On *panse* une plaie ou un cheval ; on *pense* à quelqu'un."
- type: homonym
  words: [par, part]
  text: "*Par* est une préposition ; une *part*, une portion. On écrit *de par le monde*, mais *de part en part*."
- type: homonym
  words: [parti, partie]
  text: "On prend *parti* et l'on tire *parti* d'une chose ; on fait *partie* d'un groupe et l'on prend quelqu'un *à partie*."
  guide: parti-partie
- type: homonym
  words: [pâte, patte]
  text: "On pétrit la *pâte* ; l'animal lève la *patte*. On met la main à la *pâte*, on montre *patte* blanche."
- type: homonym
  words: [pâté, pâtée]
  text: "Le *pâté* est une charcuterie ; la *pâtée* nourrit les animaux."
- type: homonym
  words: [pause, pose]
  text: "On fait une *pause* pour se reposer ; on prend la *pose* devant le photographe."
  guide: pause-pose
- type: homonym
  words: [peau, pot]
  text: "La *peau* couvre le corps ; le *pot* est un récipient. On découvre le *pot aux roses*."
- type: homonym
  words: [péché, pêcher]
  text: "Le *péché* est une faute ; le *pêcher* donne des pêches ; *pêcher*, c'est prendre du poisson."
- type: homonym
  words: [pécheur, pêcheur]
  text: "Le *pécheur* (au féminin *pécheresse*) commet des fautes ; le *pêcheur* (*pêcheuse*) prend du poisson."
- type: homonym
  words: [peine, pêne, penne]
  text: "La *peine* est un chagrin ; le *pêne* glisse dans la serrure ; la *penne* est une grande plume."
- type: homonym
  words: [perçant, persan]
  text: "Un regard *perçant* pénètre ; un tapis *persan* vient d'Iran."
- type: homonym
  words: [pic, pique]
  text: "Un *pic* est un sommet, un outil ou un oiseau ; une *pique*, une arme ou une remarque blessante. On tombe *à pic*."
- type: homonym
  words: [pie, pis, pi]
  text: "La *pie* est un oiseau ; le *pis*, une mamelle, et *pis* signifie « plus mal » dans *tant pis* ; *pi* est une lettre grecque."
- type: homonym
  words: [pieu, pieux]
  text: "Un *pieu* se plante en terre ; un homme *pieux* est dévot."
- type: homonym
  words: [pinçon, pinson]
  text: "Un *pinçon* marque la peau pincée ; le *pinson* est un oiseau."
- type: homonym
  words: [piton, python]
  text: "Le *piton* se plante dans la roche ; le *python* est un serpent."
- type: homonym
  words: [plain, plein]
  text: "*Plain*, « plat », survit dans *de plain-pied* ; *plein* s'oppose à *vide* (*un terre-plein*)."
- type: homonym
  words: [plainte, plinthe]
  text: "On dépose une *plainte* ; la *plinthe* court au bas du mur."
- type: homonym
  words: [plan, plant]
  text: "Un *plan* est un dessin ou un projet ; un *plant*, un jeune végétal. On laisse tout *en plan*."
- type: homonym
  words: [plastic, plastique]
  text: "Le *plastic* est un explosif ; le *plastique*, une matière synthétique."
- type: homonym
  words: [pli, plie]
  text: "Un *pli* marque une étoffe ; la *plie* est un poisson plat."
- type: homonym
  words: [plutôt, tôt]
  text: "*Plutôt* signifie « de préférence » ; *plus tôt*, en deux mots, s'oppose à *plus tard*."
  guide: plutot-plus-tot
- type: homonym
  words: [poêle, poil]
  text: "On chauffe le *poêle* ou la *poêle* ; le *poil* pousse sur la peau."
- type: homonym
  words: [poids, pois, poix]
  text: "Le *poids* se pèse ; le *pois* se mange ; la *poix* colle."
- type: homonym
  words: [poing, point]
  text: "Le *poing* est la main fermée ; le *point*, un signe. On dort *à poings fermés*, on arrive *à point*."
- type: homonym
  words: [porc, pore, port]
  text: "Le *porc* est un animal ; le *pore*, un orifice de la peau ; le *port* abrite les bateaux."
- type: homonym
  words: [pou, pouls]
  text: "Le *pou* est un parasite ; le *pouls* bat au poignet."
- type: homonym
  words: [pouce, pousse]
  text: "Le *pouce* est un doigt ; une *pousse*, un jeune rameau. On donne un coup de *pouce*."
- type: homonym
  words: [pré, près, prêt]
  text: "Un *pré* est une prairie. *Près de* signifie « sur le point de » ; *prêt à*, « disposé à »."
  guide: pres-pret
- type: homonym
  words: [prémices, prémisse]
  text: "Les *prémices* sont les débuts ; une *prémisse* est le point de départ d'un raisonnement."
- type: homonym
  words: [prou, proue]
  text: "*Prou* ne vit que dans *peu ou prou* ; la *proue* est l'avant du navire."
- type: homonym
  words: [puis, puits, puy]
  text: "*Puis* signifie « ensuite » ; on tire l'eau du *puits* ; un *puy* est un mont d'Auvergne."
- type: homonym
  words: [queue, queux]
  text: "La *queue* prolonge l'animal ; le maître *queux* est un cuisinier."
- type: homonym
  words: [quoique, quoi]
  text: "*Quoique* se remplace par *bien que* ; *quoi que*, en deux mots, par *quelle que soit la chose que*."
  guide: quoique-quoi-que
- type: homonym
  words: [racket, raquette]
  text: "Le *racket* est une extorsion ; la *raquette* renvoie la balle."
- type: homonym
  words: [rai, raie, rets]
  text: "Un *rai* est un rayon de lumière ; une *raie*, une ligne ou un poisson ; les *rets* sont des filets."
- type: homonym
  words: [rainette, reinette]
  text: "La *rainette* est une grenouille ; la *reinette*, une pomme."
- type: homonym
  words: [raisonner, résonner]
  text: "On *raisonne* avec logique ; une cloche *résonne*."
- type: homonym
  words: [ras, rat, raz]
  text: "On remplit à *ras* bord ; le *rat* est un rongeur ; un *raz* est un courant violent (*raz de marée*)."
- type: homonym
  words: [roc, rock]
  text: "Un *roc* est un bloc de pierre ; le *rock*, une musique."
- type: homonym
  words: [reflex, réflexe]
  text: "Un *reflex* est un appareil photo ; un *réflexe*, une réaction automatique."
- type: homonym
  words: [reine, rêne, renne]
  text: "La *reine* règne ; les *rênes* guident le cheval ; le *renne* vit dans le Grand Nord. On prend les *rênes* du pouvoir."
- type: homonym
  words: [repaire, repère]
  text: "Le *repaire* abrite une bête ou des brigands ; le *repère* aide à se situer."
  guide: repaire-repere
- type: homonym
  words: [ris, riz]
  text: "Le *ris* de veau est un abat, et l'on prend un *ris* dans une voile ; le *riz* est une céréale."
- type: homonym
  words: [roder, rôder]
  text: "On *rode* un moteur ou un spectacle ; un voleur *rôde*."
- type: homonym
  words: [roman, romand]
  text: "L'art *roman* précède le gothique ; la Suisse *romande* parle français."
- type: homonym
  words: [roue, roux]
  text: "La *roue* tourne ; *roux* est une couleur, et un *roux* lie une sauce."
- type: homonym
  words: [ru, rue]
  text: "Un *ru* est un petit ruisseau ; une *rue*, une voie de ville."
- type: homonym
  words: [sale, salle]
  text: "*Sale* s'oppose à *propre* ; une *salle* est une pièce."
- type: homonym
  words: [saoul, sou, sous]
  text: "*Saoul* signifie « ivre » ; un *sou* est une petite monnaie ; *sous* est la préposition."
- type: homonym
  words: [satire, satyre]
  text: "La *satire* se moque des travers ; le *satyre* est un demi-dieu à pieds de bouc."
- type: homonym
  words: [sol, sole]
  text: "On marche sur le *sol*, qui est aussi une note ; la *sole* est un poisson plat."
- type: homonym
  words: [saur, sort]
  text: "Un hareng *saur* est salé et fumé ; le *sort* est le destin."
- type: homonym
  words: [saut, sceau, seau, sot]
  text: "On fait un *saut*, on appose un *sceau*, on remplit un *seau*, et le *sot* manque d'esprit."
- type: homonym
  words: [sceptique, septique]
  text: "Le *sceptique* doute ; *septique* se rapporte aux microbes (*fosse septique*)."
- type: homonym
  words: [scie, si, ci]
  text: "La *scie* coupe ; *si* pose une condition ; *ci* renforce un démonstratif (*celui-ci*)."
- type: homonym
  words: [sel, selle, celle]
  text: "Le *sel* assaisonne ; on monte en *selle* ; *celle* est un pronom."
- type: homonym
  words: [serein, serin]
  text: "Un ciel ou un esprit *serein* est calme ; le *serin* est un oiseau jaune."
- type: homonym
  words: [serment, serrement]
  text: "On prête *serment* ; on éprouve un *serrement* de cœur."
- type: homonym
  words: [soc, socque]
  text: "Le *soc* de la charrue ouvre la terre ; le *socque* est une chaussure à semelle de bois."
- type: homonym
  words: [soi, soie, soit]
  text: "*Soi* est un pronom (*soi-disant*) ; la *soie*, une étoffe ; *soit* marque l'alternative."
- type: homonym
  words: [spore, sport]
  text: "La *spore* reproduit le champignon ; le *sport* exerce le corps."
- type: homonym
  words: [statue, statut]
  text: "La *statue* se sculpte ; le *statut* fixe une situation juridique. On écrit *statu quo*."
- type: homonym
  words: [subi, subit]
  text: "Un affront *subi* a été enduré ; un changement *subit* est soudain."
- type: homonym
  words: [sur, sûr]
  text: "*Sur* est une préposition, ou signifie « aigre » ; *sûr* veut dire « certain »."
  guide: sur-sur
- type: homonym
  words: [ta, tas]
  text: "*Ta* est un possessif ; un *tas*, un amas. On apprend *sur le tas*."
- type: homonym
  words: [tache, tâche]
  text: "Une *tache* salit ; une *tâche* est un travail."
  guide: circonflexe-distinctif
- type: homonym
  words: [tacher, tâcher]
  text: "On *tache* sa chemise ; on *tâche* de réussir."
  guide: circonflexe-distinctif
- type: homonym
  words: [tain, teint, thym]
  text: "Le *tain* double le miroir (*glace sans tain*) ; le *teint* colore le visage ; le *thym* parfume."
- type: homonym
  words: [taire, terre]
  text: "*Taire*, c'est ne pas dire ; la *terre* est le sol."
- type: homonym
  words: [tan, tant, taon, temps]
  text: "Le *tan* prépare le cuir ; *tant* marque la quantité (*en tant que*) ; le *taon* pique ; le *temps* passe (*entre-temps*)."
- type: homonym
  words: [tante, tente]
  text: "La *tante* est une parente ; la *tente*, un abri de toile."
- type: homonym
  words: [tapi, tapis]
  text: "Un animal *tapi* se cache ; un *tapis* couvre le sol."
- type: homonym
  words: [tard, tare]
  text: "*Tard* s'oppose à *tôt* ; une *tare* est un défaut, ou le poids d'un emballage."
- type: homonym
  words: [taule, tôle]
  text: "La *taule* est la prison, en argot ; la *tôle*, une feuille de métal."
- type: homonym
  words: [taux, tôt]
  text: "Un *taux* est un pourcentage ; *tôt* signifie « de bonne heure »."
- type: homonym
  words: [teinter, tinter]
  text: "On *teinte* un verre en le colorant ; une clochette *tinte*."
- type: homonym
  words: [terme, thermes]
  text: "Un *terme* est un mot ou une fin ; les *thermes* sont des bains."
- type: homonym
  words: [thon, ton]
  text: "Le *thon* est un poisson ; le *ton*, une hauteur de voix ou une nuance."
- type: homonym
  words: [tic, tique]
  text: "Un *tic* est un geste involontaire ; une *tique*, un parasite."
- type: homonym
  words: [tir, tire]
  text: "Le *tir* vise une cible ; on vole *à la tire* et l'on s'enfuit *à tire-d'aile*."
- type: homonym
  words: [tirant, tyran]
  text: "Le *tirant* d'eau mesure l'enfoncement d'un navire ; le *tyran* opprime."
- type: homonym
  words: [toi, toit]
  text: "*Toi* est un pronom ; le *toit* couvre la maison."
- type: homonym
  words: [tome, tomme]
  text: "Un *tome* est une partie d'un ouvrage ; la *tomme*, un fromage de montagne."
- type: homonym
  words: [tors, tort, tore]
  text: "Un fil *tors* est tordu ; on a *tort* quand on se trompe ; un *tore* a la forme d'un anneau."
- type: homonym
  words: [tournoi, tournois]
  text: "Un *tournoi* est une compétition ; la livre *tournois* était une monnaie frappée à Tours."
- type: homonym
  words: [tout, toux]
  text: "*Tout* marque la totalité ; la *toux* secoue la poitrine."
- type: homonym
  words: [trac, traque]
  text: "Le *trac* saisit l'acteur ; la *traque* est une poursuite."
- type: homonym
  words: [trait, très]
  text: "Un *trait* est une ligne (*avoir trait à*) ; *très* marque l'intensité."
- type: homonym
  words: [tram, trame]
  text: "Le *tram* roule sur des rails ; la *trame* est le fil transversal d'un tissu, ou le fond d'un récit."
- type: homonym
  words: [tribu, tribut]
  text: "Une *tribu* est un groupe humain ; un *tribut*, une contribution. On paie un lourd *tribut*."
- type: homonym
  words: [trop, trot]
  text: "*Trop* marque l'excès ; le *trot* est une allure du cheval."
- type: homonym
  words: [vain, vin, vingt]
  text: "Un effort *vain* est inutile ; le *vin* se boit ; *vingt* est un nombre."
- type: homonym
  words: [vair, ver, verre, vers, vert]
  text: "Le *vair* est une fourrure, le *ver* un animal, le *verre* une matière, le *vers* une ligne de poème et le *vert* une couleur."
- type: homonym
  words: [van, vent]
  text: "Le *van* sert à trier le grain ; le *vent* souffle."
- type: homonym
  words: [vanter, venter]
  text: "On *vante* des mérites ; il *vente* quand le vent souffle."
- type: homonym
  words: [veau, val]
  text: "Le *veau* est le petit de la vache ; *vaux* est le pluriel ancien de *val* (*par monts et par vaux*). On écrit *à vau-l'eau*."
- type: homonym
  words: [veine, vain]
  text: "La *veine* porte le sang, ou la chance ; *vaine* est le féminin de *vain*."
- type: homonym
  words: [verni, vernis]
  text: "Un meuble *verni* est enduit de *vernis* : le nom seul prend un s au singulier."
- type: homonym
  words: [verseau, verso]
  text: "Le *Verseau* est un signe du zodiaque ; le *verso*, l'envers d'une feuille."
- type: homonym
  words: [vice, vis]
  text: "Un *vice* est un défaut ; une *vis* se serre. On parle de *vice* de forme et de pas de *vis*."
- type: homonym
  words: [vil, ville]
  text: "*Vil* signifie « méprisable » ou « très bas » (*à vil prix*) ; la *ville* s'oppose à la campagne."
- type: homonym
  words: [viol, viole]
  text: "Le *viol* est un crime ; la *viole*, un instrument à archet."
- type: homonym
  words: [voie, voix]
  text: "La *voie* est un chemin (*en voie de*) ; la *voix* sort de la gorge (*de vive voix*, *avoir voix au chapitre*)."
  guide: voie-voix
- type: homonym
  words: [voir, voire]
  text: "*Voir* est le verbe ; *voire* signifie « et même »."
  guide: voir-voire
- type: homonym
  words: [volatil, volatile]
  text: "Un liquide *volatil* s'évapore ; un *volatile* est un oiseau, surtout de basse-cour."
- type: homonym
  words: [zest, zeste]
  text: "Le *zeste* est l'écorce du citron ; *zest* ne s'emploie que dans *entre le zist et le zest*."
- type: homonym
  words: [à, avoir]
  text: "*À* est la préposition ; *a*, forme du verbe *avoir*, se remplace par *avait*."
  guide: a-ou-a
- type: homonym
  words: [et, être]
  text: "*Et* relie deux éléments ; *est*, forme du verbe *être*, se remplace par *était*."
  guide: et-est
- type: homonym
  words: ["on", avoir]
  text: "*On* est un pronom sujet, remplaçable par *il* ; *ont* se remplace par *avaient*."
  guide: on-ont
- type: homonym
  words: [son, être]
  text: "*Son* se remplace par *mon* ; *sont*, par *étaient*."
  guide: son-sont
- type: homonym
  words: [peu, pouvoir]
  text: "*Peu* s'oppose à *beaucoup* ; *peut* et *peux* se remplacent par *pouvait* et *pouvais*."
  guide: peu-peut
- type: homonym
  words: [davantage, avantage]
  text: "*Davantage* signifie « plus » ; *d'avantage* contient le nom : *je n'y vois pas d'avantage*."
  guide: davantage
- type: homonym
  words: [faux, falloir]
  text: "*Faux* s'oppose à *vrai*, et la *faux* coupe l'herbe ; *faut* est le verbe *falloir* (*tant s'en faut*)."
- type: homonym
  words: [fosse, faux]
  text: "Une *fosse* est un trou ; *fausse* est le féminin de *faux* (*une fausse note*)."
- type: homonym
  words: [grâce, gras]
  text: "La *grâce* est un charme ou un pardon ; *grasse* est le féminin de *gras* (*la grasse matinée*)."
- type: homonym
  words: [clause, clos]
  text: "Une *clause* figure dans un contrat ; *close* est le féminin de *clos* (*trouver porte close*)."
- type: homonym
  words: [mot, mal]
  text: "Un *mot* se prononce ; les *maux* sont des douleurs. On a des *maux* de tête et des *mots* d'esprit."
- type: homonym
  words: [emploi, employer]
  text: "Le nom *emploi* ne prend pas de e ; le verbe fait *j'emploie*, *il emploie*."
  guide: travail-travaille
- type: homonym
  words: [travail, travailler]
  text: "Le nom *travail* finit par *-ail* ; le verbe fait *je travaille*."
  guide: travail-travaille
- type: homonym
  words: [appel, appeler]
  text: "Le nom *appel* finit par un seul l ; le verbe fait *j'appelle*."
  guide: travail-travaille
- type: homonym
  words: [entretien, entretenir]
  text: "Le nom *entretien* ne prend pas de t ; le verbe fait *il entretient*."
  guide: travail-travaille
- type: homonym
  words: [envoi, envoyer]
  text: "Un *envoi* s'écrit sans e ; le verbe fait *j'envoie*."
  guide: travail-travaille
- type: homonym
  words: [soutien, soutenir]
  text: "Le nom *soutien* ne prend pas de t ; le verbe fait *il soutient*."
  guide: travail-travaille
- type: homonym
  words: [essai, essayer]
  text: "Un *essai* s'écrit sans e ; le verbe fait *j'essaie*."
  guide: travail-travaille
- type: homonym
  words: [réveil, réveiller]
  text: "Le *réveil* sonne ; il me *réveille*. Seul le verbe finit par *-eille*."
  guide: travail-travaille
- type: homonym
  words: [conseil, conseiller]
  text: "On donne un *conseil* ; on *conseille* un ami."
  guide: travail-travaille
- type: homonym
  words: [oubli, oublier]
  text: "Un *oubli* s'écrit sans e ; le verbe fait *j'oublie*."
  guide: travail-travaille
- type: homonym
  words: [ennui, ennuyer]
  text: "L'*ennui* s'écrit sans e ; le verbe fait *il s'ennuie*."
  guide: travail-travaille
- type: homonym
  words: [accueil, accueillir]
  text: "L'*accueil* est le nom ; le verbe fait *j'accueille*. Dans les deux, le u précède le e."
  guide: travail-travaille
- type: homonym
  words: [box, boxe]
  text: "Un *box* loge un cheval ou une voiture ; la *boxe* est un sport."
- type: homonym
  words: [fabricant, fabriquer]
  text: "Le *fabricant* est le nom ; *fabriquant*, le participe présent (*en fabriquant*)."
  guide: adjectif-verbal
- type: homonym
  words: [fatigant, fatiguer]
  text: "L'adjectif s'écrit *fatigant* ; le participe présent garde le u du verbe : *en se fatiguant*."
  guide: adjectif-verbal
- type: homonym
  words: [négligent, négliger]
  text: "Un élève *négligent* manque de soin ; *négligeant* ses devoirs, il joue : le participe prend *-geant*."
  guide: adjectif-verbal
- type: homonym
  words: [précédent, précéder]
  text: "Le jour *précédent* prend *-ent* ; le jour *précédant* le départ, suivi d'un complément, prend *-ant*."
  guide: adjectif-verbal
- type: homonym
  words: [résidant, résident]
  text: "Un *résident* vit à l'étranger ou dans une résidence ; *résidant* est d'abord le participe de *résider*."
- type: homonym
  words: [convaincant, convaincre]
  text: "Un argument *convaincant* prend un c ; le participe s'écrit *convainquant*."
  guide: adjectif-verbal
- type: homonym
  words: [excellent, exceller]
  text: "Un *excellent* élève, *excellant* en latin : l'adjectif prend *-ent*, le participe *-ant*."
  guide: adjectif-verbal
- type: homonym
  words: [provocant, provoquer]
  text: "Un air *provocant* prend un c ; le participe s'écrit *provoquant*."
  guide: adjectif-verbal
- type: homonym
  words: [arête, arrêter]
  text: "L'*arête* du poisson n'a qu'un r ; *il arrête* en prend deux."
- type: homonym
  words: [bête, bette]
  text: "La *bête* est un animal ; la *bette*, un légume à larges côtes."
- type: homonym
  words: [boom, boum]
  text: "Un *boom* est un essor soudain ; une *boum*, une fête d'adolescents."
- type: homonym
  words: [canot, canal]
  text: "Un *canot* est une petite embarcation ; *canaux* est le pluriel de *canal*."
- type: homonym
  words: [curé, curée, curer]
  text: "Le *curé* dirige une paroisse ; la *curée* est la part des chiens après la chasse ; *curer*, c'est nettoyer en raclant."
- type: homonym
  words: [pineau, pinot]
  text: "Le *pineau* est un vin de liqueur charentais ; le *pinot*, un cépage."
- type: homonym
  words: [bardeau, bardot]
  text: "Le *bardeau* est une planchette de toiture ; le *bardot* naît d'un cheval et d'une ânesse."
- type: homonym
  words: [penser, pensée]
  text: "*Penser* est le verbe ; la *pensée* est une idée ou une fleur."
