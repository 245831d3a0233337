- type: falseFriend
  words: [abus]
  text: "L'anglais *abuse* désigne aussi des injures ou des mauvais traitements ; un *abus* est d'abord un usage excessif."
- type: falseFriend
  words: [achever]
  text: "L'anglais *achieve* signifie « réaliser, atteindre » ; *achever*, c'est terminer."
- type: falseFriend
  words: [achèvement]
  text: "L'anglais *achievement* désigne une réussite ; l'*achèvement* est la fin d'un travail."
- type: falseFriend
  words: [actuel]
  text: "L'anglais *actual* signifie « réel » ; *actuel* veut dire « présent »."
  guide: eventuellement
- type: falseFriend
  words: [actuellement]
  text: "L'anglais *actually* signifie « en fait » ; *actuellement*, « en ce moment »."
  guide: eventuellement
- type: falseFriend
  words: [affluent]
  text: "L'anglais *affluent* signifie « riche » ; un *affluent* est un cours d'eau qui en rejoint un autre."
- type: falseFriend
  words: [agonie]
  text: "L'anglais *agony* désigne une douleur atroce ; l'*agonie* précède la mort."
- type: falseFriend
  words: [agréer]
  text: "L'anglais *agree* signifie « être d'accord » ; *agréer*, c'est accepter ou homologuer."
- type: falseFriend
  words: [allée]
  text: "L'anglais *alley* désigne une ruelle ; une *allée* est un chemin bordé d'arbres ou un passage."
- type: falseFriend
  words: [ancien]
  text: "L'anglais *ancient* signifie « antique » ; *ancien* veut aussi dire « qui ne l'est plus » (*former*)."
- type: falseFriend
  words: [apologie]
  text: "L'anglais *apology* désigne des excuses ; une *apologie* est une défense ou un éloge."
- type: falseFriend
  words: [appointements]
  text: "L'anglais *appointment* désigne un rendez-vous ou une nomination ; les *appointements* sont un salaire."
- type: falseFriend
  words: [apte]
  text: "L'anglais *apt* signifie souvent « pertinent » ou « enclin » ; *apte* veut dire « capable »."
- type: falseFriend
  words: [argument]
  text: "L'anglais *argument* désigne aussi une dispute ; un *argument* n'est qu'une raison avancée."
- type: falseFriend
  words: [assister]
  text: "L'anglais *assist* signifie « aider », comme *assister quelqu'un* ; mais *assister à*, c'est être présent (*attend*)."
- type: falseFriend
  words: [attendre]
  text: "L'anglais *attend* signifie « assister à » ; *attendre* se dit *wait*."
- type: falseFriend
  words: [avertissement]
  text: "L'anglais *advertisement* désigne une publicité ; un *avertissement* est une mise en garde."
- type: falseFriend
  words: [avis]
  text: "L'anglais *advice* désigne des conseils ; un *avis* est une opinion ou une annonce."
- type: falseFriend
  words: [axe]
  text: "L'anglais *axe* désigne une hache ; un *axe* est une ligne (*axis*)."
- type: falseFriend
  words: [bachelier]
  text: "L'anglais *bachelor* désigne un célibataire ou un licencié ; en France, le *bachelier* a le baccalauréat."
- type: falseFriend
  words: [balance]
  text: "L'anglais *balance* désigne l'équilibre ou un solde ; une *balance* sert à peser."
- type: falseFriend
  words: [baraque]
  text: "L'anglais *barracks* désigne une caserne ; une *baraque* est une construction légère."
- type: falseFriend
  words: [bénéfice]
  text: "L'anglais *benefit* désigne un avantage ou une allocation ; un *bénéfice* est surtout un gain (*profit*)."
- type: falseFriend
  words: [bigot]
  text: "L'anglais *bigot* désigne un sectaire intolérant ; un *bigot* est un dévot étroit."
- type: falseFriend
  words: [blesser]
  text: "L'anglais *bless* signifie « bénir » ; *blesser*, c'est faire mal."
- type: falseFriend
  words: [blouse]
  text: "L'anglais *blouse* désigne un chemisier ; une *blouse* est d'abord un vêtement de travail."
- type: falseFriend
  words: [bond]
  text: "L'anglais *bond* désigne un lien ou une obligation financière ; un *bond* est un saut."
- type: falseFriend
  words: [bribe]
  text: "L'anglais *bribe* désigne un pot-de-vin ; une *bribe* est un fragment."
- type: falseFriend
  words: [bride]
  text: "L'anglais *bride* désigne la mariée ; la *bride* sert à mener un cheval."
- type: falseFriend
  words: [caméra]
  text: "L'anglais *camera* désigne aussi l'appareil photo ; une *caméra* filme."
- type: falseFriend
  words: [candide]
  text: "L'anglais *candid* signifie « franc » ; *candide* veut dire « naïf »."
- type: falseFriend
  words: [car]
  text: "L'anglais *car* désigne une voiture ; un *car* transporte des voyageurs en groupe."
- type: falseFriend
  words: [caractère]
  text: "L'anglais *character* désigne aussi un personnage ; le *caractère* est un tempérament ou un signe."
- type: falseFriend
  words: [carpette]
  text: "L'anglais *carpet* désigne une moquette ou un grand tapis ; une *carpette* est un petit tapis."
- type: falseFriend
  words: [casserole]
  text: "L'anglais *casserole* désigne un ragoût ou sa cocotte ; une *casserole* a un manche (*saucepan*)."
- type: falseFriend
  words: [caution]
  text: "L'anglais *caution* signifie « prudence » ; une *caution* est une garantie."
- type: falseFriend
  words: [cave]
  text: "L'anglais *cave* désigne une grotte ; une *cave* est un sous-sol (*cellar*)."
- type: falseFriend
  words: [chair]
  text: "L'anglais *chair* désigne une chaise ; la *chair* se dit *flesh*."
- type: falseFriend
  words: [chance]
  text: "L'anglais *chance* désigne le hasard ou une occasion ; la *chance* est surtout un sort favorable (*luck*)."
- type: falseFriend
  words: [chandelier]
  text: "L'anglais *chandelier* désigne un lustre ; un *chandelier* se pose et porte des bougies."
- type: falseFriend
  words: [chanter]
  text: "L'anglais *chant* signifie « scander, psalmodier » ; *chanter* se dit *sing*."
- type: falseFriend
  words: [chips]
  text: "En anglais britannique, *chips* désigne des frites ; les *chips* s'y disent *crisps*."
- type: falseFriend
  words: [circulation]
  text: "L'anglais *circulation* désigne aussi le tirage d'un journal ; la *circulation* routière se dit *traffic*."
- type: falseFriend
  words: [coin]
  text: "L'anglais *coin* désigne une pièce de monnaie ; un *coin* est un angle."
- type: falseFriend
  words: [collège]
  text: "L'anglais *college* désigne un établissement supérieur ; en France, le *collège* précède le lycée."
- type: falseFriend
  words: [comédien]
  text: "L'anglais *comedian* désigne un humoriste ; un *comédien* joue tous les genres."
- type: falseFriend
  words: [commodité]
  text: "L'anglais *commodity* désigne une marchandise ; la *commodité* est un confort."
- type: falseFriend
  words: [complexion]
  text: "L'anglais *complexion* désigne le teint ; la *complexion* est la constitution physique."
- type: falseFriend
  words: [compréhensif]
  text: "L'anglais *comprehensive* signifie « complet » ; *compréhensif* veut dire « indulgent »."
- type: falseFriend
  words: [concurrence]
  text: "L'anglais *concurrence* désigne un accord ou une simultanéité ; la *concurrence* est une rivalité."
- type: falseFriend
  words: [conducteur]
  text: "L'anglais *conductor* désigne un chef d'orchestre ou un contrôleur ; le *conducteur* tient le volant."
- type: falseFriend
  words: [conférence]
  text: "L'anglais *conference* désigne un congrès ; une *conférence* est souvent un exposé (*lecture*)."
- type: falseFriend
  words: [confidence]
  text: "L'anglais *confidence* signifie surtout « confiance » ; une *confidence* est un secret confié."
- type: falseFriend
  words: [confection]
  text: "L'anglais *confection* désigne une friandise ; la *confection* est une fabrication, notamment de vêtements."
- type: falseFriend
  words: [conséquent]
  text: "L'anglais *consequent* signifie « qui résulte » ; *conséquent* veut dire « logique avec soi-même »."
  guide: consequent
- type: falseFriend
  words: [consistant]
  text: "L'anglais *consistent* signifie « cohérent, constant » ; un repas *consistant* est nourrissant."
  guide: versatile
- type: falseFriend
  words: [costume]
  text: "L'anglais *costume* désigne surtout un déguisement ; un *costume* de ville se dit *suit*."
- type: falseFriend
  words: [courrier]
  text: "L'anglais *courier* désigne un coursier ; le *courrier* est la correspondance."
- type: falseFriend
  words: [course]
  text: "L'anglais *course* désigne un cours, un cap ou un plat ; une *course* se dit *race*."
- type: falseFriend
  words: [crayon]
  text: "L'anglais *crayon* désigne un bâton de cire à colorier ; un *crayon* se dit *pencil*."
- type: falseFriend
  words: [crier]
  text: "L'anglais *cry* signifie surtout « pleurer » ; *crier* se dit *shout*."
- type: falseFriend
  words: [déception]
  text: "L'anglais *deception* désigne une tromperie ; une *déception* est un espoir déçu."
- type: falseFriend
  words: [décevoir]
  text: "L'anglais *deceive* signifie « tromper » ; *décevoir* se dit *disappoint*."
- type: falseFriend
  words: [défendre]
  text: "L'anglais *defend* signifie seulement « protéger » ; *défendre* veut aussi dire « interdire »."
- type: falseFriend
  words: [défiance]
  text: "L'anglais *defiance* désigne le défi ; la *défiance* est une méfiance."
- type: falseFriend
  words: [délai]
  text: "L'anglais *delay* désigne un retard ; un *délai* est un temps accordé."
  guide: delai
- type: falseFriend
  words: [délivrer]
  text: "L'anglais *deliver* signifie « livrer » ; *délivrer*, c'est libérer, ou remettre un document."
- type: falseFriend
  words: [demander]
  text: "L'anglais *demand* signifie « exiger » ; *demander* se dit *ask*."
- type: falseFriend
  words: [disgrâce]
  text: "L'anglais *disgrace* désigne la honte ; la *disgrâce* est la perte d'une faveur."
- type: falseFriend
  words: [distraction]
  text: "L'anglais *distraction* désigne ce qui détourne l'attention ; une *distraction* est aussi un loisir."
- type: falseFriend
  words: [éditeur]
  text: "L'anglais *editor* désigne un rédacteur en chef ou un réviseur ; l'*éditeur* publie (*publisher*)."
- type: falseFriend
  words: [effectivement]
  text: "L'anglais *effectively* signifie « efficacement » ; *effectivement*, « en effet »."
- type: falseFriend
  words: [engin]
  text: "L'anglais *engine* désigne un moteur ; un *engin* est une machine ou un appareil."
- type: falseFriend
  words: [ennuyer]
  text: "L'anglais *annoy* signifie « agacer » ; *ennuyer* veut aussi dire « lasser » (*bore*)."
- type: falseFriend
  words: [entrée]
  text: "En anglais d'Amérique, *entrée* désigne le plat principal ; en français, l'*entrée* ouvre le repas."
- type: falseFriend
  words: [envie]
  text: "L'anglais *envy* ne désigne que la jalousie ; l'*envie* est aussi un simple désir."
- type: falseFriend
  words: [étiquette]
  text: "L'anglais *etiquette* ne désigne que les bonnes manières ; une *étiquette* se colle aussi (*label*)."
- type: falseFriend
  words: [éventuel]
  text: "L'anglais *eventual* signifie « final » ; *éventuel* veut dire « possible »."
  guide: eventuellement
- type: falseFriend
  words: [éventuellement]
  text: "L'anglais *eventually* signifie « finalement » ; *éventuellement*, « le cas échéant »."
  guide: eventuellement
- type: falseFriend
  words: [évidence]
  text: "L'anglais *evidence* désigne des preuves ; une *évidence* n'en a pas besoin."
- type: falseFriend
  words: [évincer]
  text: "L'anglais *evince* signifie « manifester » ; *évincer*, c'est écarter."
- type: falseFriend
  words: [exhibition]
  text: "L'anglais *exhibition* désigne une exposition ; une *exhibition* est une démonstration ou un étalage."
- type: falseFriend
  words: [expérimenter]
  text: "L'anglais *experiment* signifie « faire des essais » ; *expérimenter* veut aussi dire « éprouver », et *expérimenté* se dit *experienced*."
- type: falseFriend
  words: [exténuer]
  text: "L'anglais *extenuate* signifie « atténuer » ; *exténuer*, c'est épuiser."
- type: falseFriend
  words: [fabrique]
  text: "L'anglais *fabric* désigne un tissu ; une *fabrique* est une usine."
- type: falseFriend
  words: [fastidieux]
  text: "L'anglais *fastidious* signifie « méticuleux » ; *fastidieux* veut dire « ennuyeux »."
- type: falseFriend
  words: [figure]
  text: "L'anglais *figure* désigne un chiffre ou une silhouette ; la *figure* est d'abord le visage."
- type: falseFriend
  words: [formel]
  text: "L'anglais *formal* signifie « officiel, cérémonieux » ; un démenti *formel* est catégorique."
- type: falseFriend
  words: [formidable]
  text: "L'anglais *formidable* signifie « redoutable » ; *formidable* veut surtout dire « remarquable »."
- type: falseFriend
  words: [fourniture]
  text: "L'anglais *furniture* désigne les meubles ; les *fournitures* sont du petit matériel."
- type: falseFriend
  words: [franchise]
  text: "L'anglais *franchise* désigne une concession ou le droit de vote ; la *franchise* est aussi la sincérité."
- type: falseFriend
  words: [gentil]
  text: "L'anglais *gentle* signifie « doux » ; *gentil* se dit *kind*."
- type: falseFriend
  words: [grappe]
  text: "L'anglais *grape* désigne un grain de raisin ; une *grappe* se dit *bunch*."
- type: falseFriend
  words: [grief]
  text: "L'anglais *grief* désigne le chagrin ; un *grief* est un motif de plainte."
- type: falseFriend
  words: [groin]
  text: "L'anglais *groin* désigne l'aine ; le *groin* est le museau du porc."
- type: falseFriend
  words: [habit]
  text: "L'anglais *habit* désigne une habitude ; un *habit* est un vêtement."
- type: falseFriend
  words: [hasard]
  text: "L'anglais *hazard* désigne un danger ; le *hasard* se dit *chance*."
- type: falseFriend
  words: [heurter]
  text: "L'anglais *hurt* signifie « faire mal » ; *heurter*, c'est cogner ou choquer."
- type: falseFriend
  words: [ignorer]
  text: "L'anglais *ignore* signifie « ne pas tenir compte de » ; *ignorer*, c'est d'abord ne pas savoir."
- type: falseFriend
  words: [inconvénient]
  text: "L'anglais *inconvenient* signifie « peu pratique » ; un *inconvénient* est un désavantage."
- type: falseFriend
  words: [inhabité]
  text: "L'anglais *inhabited* signifie « habité » : c'est le contraire d'*inhabité*."
- type: falseFriend
  words: [injure]
  text: "L'anglais *injury* désigne une blessure ; une *injure* est une insulte."
- type: falseFriend
  words: [injurier]
  text: "L'anglais *injure* signifie « blesser » ; *injurier*, c'est insulter."
- type: falseFriend
  words: [intoxiqué]
  text: "L'anglais *intoxicated* signifie « ivre » ; *intoxiqué* veut dire « empoisonné »."
- type: falseFriend
  words: [issue]
  text: "L'anglais *issue* désigne une question ou un numéro de revue ; une *issue* est une sortie."
- type: falseFriend
  words: [joli]
  text: "L'anglais *jolly* signifie « jovial » ; *joli* se dit *pretty*."
- type: falseFriend
  words: [journée]
  text: "L'anglais *journey* désigne un voyage ; une *journée* se dit *day*."
- type: falseFriend
  words: [labourer]
  text: "L'anglais *labour* signifie « travailler dur » ; *labourer*, c'est retourner la terre."
- type: falseFriend
  words: [lard]
  text: "L'anglais *lard* désigne le saindoux ; le *lard* se dit *bacon*."
- type: falseFriend
  words: [large]
  text: "L'anglais *large* signifie « grand » ; *large* se dit *wide*."
- type: falseFriend
  words: [lecture]
  text: "L'anglais *lecture* désigne un cours ou une conférence ; la *lecture* se dit *reading*."
- type: falseFriend
  words: [librairie]
  text: "L'anglais *library* désigne une bibliothèque ; une *librairie* vend des livres."
- type: falseFriend
  words: [licence]
  text: "L'anglais *licence* désigne tout permis ; la *licence* est aussi un diplôme universitaire."
- type: falseFriend
  words: [location]
  text: "L'anglais *location* désigne un emplacement ; la *location* est le fait de louer (*rental*)."
- type: falseFriend
  words: [lunatique]
  text: "L'anglais *lunatic* signifie « fou » ; une personne *lunatique* est d'humeur changeante."
- type: falseFriend
  words: [luxure]
  text: "L'anglais *luxury* désigne le luxe ; la *luxure* est la recherche des plaisirs charnels."
- type: falseFriend
  words: [magasin]
  text: "L'anglais *magazine* désigne une revue ; un *magasin* se dit *shop*."
- type: falseFriend
  words: [malice]
  text: "L'anglais *malice* désigne la malveillance ; la *malice* est surtout de l'espièglerie."
- type: falseFriend
  words: [marmelade]
  text: "L'anglais *marmalade* ne désigne que la confiture d'agrumes ; la *marmelade* se fait de tous fruits."
- type: falseFriend
  words: [médecin]
  text: "L'anglais *medicine* désigne la médecine ou un médicament ; le *médecin* se dit *doctor*."
- type: falseFriend
  words: [misère]
  text: "L'anglais *misery* désigne surtout la détresse morale ; la *misère* est l'extrême pauvreté."
- type: falseFriend
  words: [monnaie]
  text: "L'anglais *money* désigne l'argent ; la *monnaie* est une devise ou l'appoint."
- type: falseFriend
  words: [mondain]
  text: "L'anglais *mundane* signifie « banal » ; *mondain* se rapporte à la haute société."
- type: falseFriend
  words: [nouvelle]
  text: "L'anglais *novel* désigne un roman ; une *nouvelle* est un récit bref."
- type: falseFriend
  words: [office]
  text: "L'anglais *office* désigne un bureau ; un *office* est un organisme, une charge ou une cérémonie."
- type: falseFriend
  words: [onéreux]
  text: "L'anglais *onerous* signifie « pénible » ; *onéreux* veut dire « coûteux »."
- type: falseFriend
  words: [pain]
  text: "L'anglais *pain* désigne la douleur ; le *pain* se dit *bread*."
- type: falseFriend
  words: [parent]
  text: "L'anglais *parent* ne désigne que le père ou la mère ; un *parent* est aussi tout membre de la famille."
- type: falseFriend
  words: [parole]
  text: "L'anglais *parole* désigne la libération conditionnelle ; la *parole* se dit *speech* ou *word*."
- type: falseFriend
  words: [passer]
  text: "L'anglais *pass an exam* signifie « réussir » ; *passer* un examen, c'est seulement s'y présenter."
- type: falseFriend
  words: [patron]
  text: "L'anglais *patron* désigne un mécène ou un client ; le *patron* dirige l'entreprise."
- type: falseFriend
  words: [pavement]
  text: "En anglais britannique, *pavement* désigne le trottoir ; un *pavement* est un sol de dalles ou de mosaïque."
- type: falseFriend
  words: [pétrole]
  text: "L'anglais *petrol* désigne l'essence ; le *pétrole* se dit *oil*."
- type: falseFriend
  words: [pétulant]
  text: "L'anglais *petulant* signifie « irritable » ; *pétulant* veut dire « plein de vivacité »."
- type: falseFriend
  words: [photographe]
  text: "L'anglais *photograph* désigne la photo ; le *photographe* se dit *photographer*."
- type: falseFriend
  words: [phrase]
  text: "L'anglais *phrase* désigne une locution ; une *phrase* se dit *sentence*."
- type: falseFriend
  words: [physicien]
  text: "L'anglais *physician* désigne un médecin ; le *physicien* se dit *physicist*."
- type: falseFriend
  words: [pièce]
  text: "L'anglais *piece* désigne un morceau ; une *pièce* est aussi une salle, une monnaie ou une œuvre de théâtre."
- type: falseFriend
  words: [place]
  text: "L'anglais *place* désigne tout endroit ; une *place* est un espace public, un siège ou un rang."
- type: falseFriend
  words: [préjudice]
  text: "L'anglais *prejudice* désigne surtout un préjugé ; un *préjudice* est un tort."
- type: falseFriend
  words: [préservatif]
  text: "L'anglais *preservative* désigne un agent de conservation ; un *préservatif* est un contraceptif."
- type: falseFriend
  words: [prétendre]
  text: "L'anglais *pretend* signifie « faire semblant » ; *prétendre*, c'est affirmer."
- type: falseFriend
  words: [prévenir]
  text: "L'anglais *prevent* signifie « empêcher » ; *prévenir* veut aussi dire « avertir »."
- type: falseFriend
  words: [procès]
  text: "L'anglais *process* désigne un processus ; un *procès* se dit *trial*."
- type: falseFriend
  words: [propre]
  text: "L'anglais *proper* signifie « convenable » ; *propre* veut dire « net » ou « à soi »."
- type: falseFriend
  words: [prune]
  text: "L'anglais *prune* désigne le pruneau ; la *prune* se dit *plum*."
- type: falseFriend
  words: [quitter]
  text: "L'anglais *quit* signifie « cesser, démissionner » ; *quitter* demande un complément et se dit *leave*."
- type: falseFriend
  words: [raisin]
  text: "L'anglais *raisin* désigne le raisin sec ; le *raisin* frais se dit *grapes*."
- type: falseFriend
  words: [rampant]
  text: "L'anglais *rampant* signifie « effréné » ; un mal *rampant* progresse sans bruit."
- type: falseFriend
  words: [récipient]
  text: "L'anglais *recipient* désigne un destinataire ; un *récipient* contient quelque chose."
- type: falseFriend
  words: [regarder]
  text: "L'anglais *regard* signifie « considérer » ; *regarder* se dit *look at*."
- type: falseFriend
  words: [relief]
  text: "L'anglais *relief* désigne surtout un soulagement ou un secours ; le *relief* est ce qui fait saillie."
- type: falseFriend
  words: [remarquer]
  text: "L'anglais *remark* signifie « faire observer » ; *remarquer*, c'est apercevoir (*notice*)."
- type: falseFriend
  words: [rente]
  text: "L'anglais *rent* désigne un loyer ; une *rente* est un revenu régulier."
- type: falseFriend
  words: [rester]
  text: "L'anglais *rest* signifie « se reposer » ; *rester* se dit *stay*."
- type: falseFriend
  words: [résumer]
  text: "L'anglais *resume* signifie « reprendre » ; *résumer*, c'est abréger."
- type: falseFriend
  words: [retirer]
  text: "L'anglais *retire* signifie « prendre sa retraite » ; *retirer*, c'est enlever."
- type: falseFriend
  words: [réunion]
  text: "L'anglais *reunion* désigne des retrouvailles ; une *réunion* se dit *meeting*."
- type: falseFriend
  words: [route]
  text: "L'anglais *route* désigne un itinéraire ; une *route* se dit *road*."
- type: falseFriend
  words: [rude]
  text: "L'anglais *rude* signifie « impoli » ; *rude* veut dire « dur, pénible »."
- type: falseFriend
  words: [sale]
  text: "L'anglais *sale* désigne une vente ou des soldes ; *sale* se dit *dirty*."
- type: falseFriend
  words: [sensible]
  text: "L'anglais *sensible* signifie « sensé » ; *sensible* se dit *sensitive*."
- type: falseFriend
  words: [sentence]
  text: "L'anglais *sentence* désigne aussi une phrase ; une *sentence* est un jugement ou une maxime."
- type: falseFriend
  words: [stage]
  text: "L'anglais *stage* désigne une scène ou une étape ; un *stage* se dit *internship*."
- type: falseFriend
  words: [store]
  text: "L'anglais *store* désigne un magasin ; un *store* protège du soleil."
- type: falseFriend
  words: [surnom]
  text: "L'anglais *surname* désigne le nom de famille ; un *surnom* se dit *nickname*."
- type: falseFriend
  words: [sympathique]
  text: "L'anglais *sympathetic* signifie « compatissant » ; *sympathique* veut dire « agréable »."
- type: falseFriend
  words: [tissu]
  text: "L'anglais *tissue* désigne aussi un mouchoir en papier ; un *tissu* d'habillement se dit *fabric*."
- type: falseFriend
  words: [trivial]
  text: "L'anglais *trivial* signifie « insignifiant » ; *trivial* veut aussi dire « grossier »."
- type: falseFriend
  words: [trouble]
  text: "L'anglais *trouble* désigne des ennuis ; un *trouble* est un émoi ou un dérèglement."
- type: falseFriend
  words: [user]
  text: "L'anglais *use* signifie « utiliser » ; *user* une chose, c'est l'abîmer à force de s'en servir."
- type: falseFriend
  words: [vacance]
  text: "L'anglais *vacancy* désigne un poste ou une chambre libre ; les *vacances* se disent *holidays*."
- type: falseFriend
  words: [veste]
  text: "L'anglais *vest* désigne un gilet ou un maillot de corps ; une *veste* se dit *jacket*."
- type: falseFriend
  words: [vicieux]
  text: "L'anglais *vicious* signifie « féroce » ; *vicieux* veut dire « dépravé » ou « sournois »."
- type: falseFriend
  words: [vilain]
  text: "L'anglais *villain* désigne le méchant d'un récit ; *vilain* signifie « laid » ou « désobéissant »."
- type: falseFriend
  words: [voyage]
  text: "L'anglais *voyage* ne désigne qu'une longue traversée ; un *voyage* se fait par tout moyen."
