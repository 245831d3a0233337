- type: anglicism
  words: [académique]
  text: "*Année académique* est courant en Belgique et en Suisse, mais critiqué au Québec, où l'on recommande *année scolaire* ou *universitaire*."
- type: anglicism
  words: [adresser]
  text: "*Adresser un problème* calque *to address*. Partout, on écrit plutôt *traiter* ou *aborder* un problème."
  guide: adresser-probleme
- type: anglicism
  words: [agenda]
  text: "Au sens d'« ordre du jour » ou de « programme politique », *agenda* est critiqué en France comme au Québec."
- type: anglicism
  words: [agressif]
  text: "*Agressif*, pris en bonne part (*un vendeur agressif*), est parfois critiqué ; on peut écrire *dynamique* ou *combatif*."
- type: anglicism
  words: [alternative]
  text: "Au sens de « solution de rechange », *alternative* est répandu mais critiqué en France ; *autre solution* ne choque personne."
  guide: alternative
- type: anglicism
  words: [altération]
  text: "Les *altérations* d'un vêtement sont des *retouches*. Cet emploi se rencontre au Québec, où il est critiqué."
- type: anglicism
  words: [anticiper]
  text: "*Anticiper* une hausse, au simple sens de *prévoir*, est parfois critiqué au Québec ; le verbe signifie d'abord « devancer »."
- type: anglicism
  words: [anxieux]
  text: "*Être anxieux de* partir calque *anxious to*. Au Québec, on recommande *avoir hâte de* ou *être impatient de*."
- type: anglicism
  words: [application]
  text: "*Faire application* s'entend au Québec, où il est critiqué : on *pose sa candidature*, on *postule*."
  guide: appliquer-postuler
- type: anglicism
  words: [appliquer]
  text: "*Appliquer sur un poste* est critiqué au Québec ; on écrit *postuler* ou *poser sa candidature*."
  guide: appliquer-postuler
- type: anglicism
  words: [apprécier]
  text: "*J'apprécierais que* calque l'anglais ; au Québec, on recommande *je vous saurais gré de*."
- type: anglicism
  words: [approche]
  text: "Au sens de « méthode », *approche* est entré dans l'usage ; quelques puristes, en France, lui préfèrent *démarche*."
- type: anglicism
  words: [assumer]
  text: "*J'assume que* calque *to assume*. On écrit partout *je suppose* ou *je présume que*."
  guide: assumer
- type: anglicism
  words: [attractif]
  text: "Au sens de « séduisant », *attractif* est courant en France, où certains lui préfèrent *attrayant*."
- type: anglicism
  words: [aviseur]
  text: "Un *aviseur légal* est un *conseiller juridique*. Le calque est critiqué au Québec."
- type: anglicism
  words: [balance]
  text: "La *balance* d'un compte ou d'une commande en est le *solde* ou le *reste*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [baser]
  text: "*Basé à* Lyon, pour une entreprise, est parfois critiqué en France ; on peut écrire *établi* ou *installé à*."
- type: anglicism
  words: [batterie]
  text: "Dans une lampe de poche, on met des *piles* ; *batterie*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [bénéfice]
  text: "Les *bénéfices marginaux* sont des *avantages sociaux*. Le calque est critiqué au Québec."
- type: anglicism
  words: [bienvenue]
  text: "En réponse à *merci*, *bienvenue* calque *you're welcome*. Au Québec, on recommande *de rien* ou *je vous en prie*."
- type: anglicism
  words: [blanc]
  text: "Un *blanc de mémoire* est un *trou de mémoire*. L'expression, courante au Québec, y est discutée."
- type: anglicism
  words: [breuvage]
  text: "Pour un café ou un jus, on dit *boisson* ; *breuvage*, en ce sens neutre, est discuté au Québec."
- type: anglicism
  words: [canceller]
  text: "*Canceller* un rendez-vous s'entend au Québec, où l'on recommande *annuler*."
- type: anglicism
  words: [cédule]
  text: "Une *cédule* de travail est un *horaire* ou un *calendrier*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [change]
  text: "Le *change* que rend un caissier est la *monnaie*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [charge]
  text: "Être *en charge de* calque *in charge of*. En France comme au Québec, on conseille *chargé de* ou *responsable de*."
  guide: en-charge-de
- type: anglicism
  words: [charger]
  text: "*Charger* vingt dollars, c'est les *demander* ou les *facturer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [clérical]
  text: "Une erreur *cléricale* est une erreur *d'écriture* ; *clérical* se rapporte au clergé. L'emploi est critiqué au Québec."
- type: anglicism
  words: [compléter]
  text: "*Compléter* un formulaire vierge est critiqué au Québec : on le *remplit*. *Compléter*, c'est ajouter ce qui manque."
- type: anglicism
  words: [condition]
  text: "Une voiture *en bonne condition* est *en bon état*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [conférence]
  text: "Un *appel conférence* est une *conférence téléphonique*. Le calque est critiqué au Québec."
- type: anglicism
  words: [confiant]
  text: "*Être confiant que* calque l'anglais. En France comme au Québec, on conseille *avoir bon espoir que* ou *être persuadé que*."
- type: anglicism
  words: [confortable]
  text: "Un fauteuil est *confortable* ; une personne est *à l'aise*. *Être confortable avec* une idée est généralement critiqué."
  guide: versatile
- type: anglicism
  words: [connexion]
  text: "Avoir des *connexions*, c'est avoir des *relations*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [conservateur]
  text: "Une estimation *conservatrice* est *prudente*. Ce sens est critiqué en France et au Québec."
- type: anglicism
  words: [contrôle]
  text: "*Sous contrôle* est courant mais parfois critiqué en France et au Québec ; un incendie est *maîtrisé*."
- type: anglicism
  words: [conventionnel]
  text: "Au sens de « traditionnel », *conventionnel* est parfois critiqué au Québec ; on peut écrire *classique*."
- type: anglicism
  words: [copie]
  text: "Un livre se tire à mille *exemplaires* ; *copies*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [corporatif]
  text: "Un client *corporatif* est une *entreprise*. L'emploi est critiqué au Québec, l'adjectif se rapportant aux corporations."
- type: anglicism
  words: [coupure]
  text: "Les *coupures* budgétaires sont des *compressions* ou des *coupes*. L'emploi est discuté au Québec."
- type: anglicism
  words: [dédier]
  text: "Sous l'influence de *dedicated*, *dédié* remplace souvent *consacré*, *réservé* ou *dévoué*. Ces emplois sont parfois critiqués en France et au Québec."
- type: anglicism
  words: [définitivement]
  text: "Pour acquiescer, on dit *certainement* ou *assurément* ; *définitivement* signifie « pour toujours ». L'emploi est généralement critiqué."
  guide: definitivement
- type: anglicism
  words: [délai]
  text: "Un vol qui subit un *délai* a du *retard*. L'emploi est critiqué au Québec."
  guide: delai
- type: anglicism
  words: [délivrer]
  text: "*Délivrer* des résultats ou un message calque *to deliver*. En France, on conseille *obtenir*, *fournir* ou *transmettre*."
- type: anglicism
  words: [département]
  text: "Le *département* des jouets d'un magasin en est le *rayon*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [dépôt]
  text: "Le *dépôt* versé à la commande est un *acompte* ; celui d'une bouteille, une *consigne*. Ces emplois sont critiqués au Québec."
- type: anglicism
  words: [développer]
  text: "*Développer* une maladie ou un produit, sous l'influence de l'anglais, est devenu courant ; on peut aussi écrire *contracter* et *mettre au point*."
- type: anglicism
  words: [digital]
  text: "*Digital* se rapporte aux doigts. Pour l'informatique, on recommande *numérique*, en France comme au Québec."
  guide: digital
- type: anglicism
  words: [disposer]
  text: "*Disposer* des déchets, c'est les *jeter* ou les *éliminer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [domestique]
  text: "Un vol ou un marché *domestique* est *intérieur*. L'emploi est critiqué en France et au Québec."
- type: anglicism
  words: [dramatique]
  text: "Une hausse *dramatique* qui n'a rien de tragique est *spectaculaire*. L'emploi est généralement critiqué."
- type: anglicism
  words: [drastique]
  text: "Des mesures *drastiques* sont *draconiennes* ou *radicales*. Le mot, longtemps critiqué au Québec et en France, est aujourd'hui courant."
- type: anglicism
  words: [dû]
  text: "Employé comme préposition (*dû à la pluie, le match est annulé*), *dû à* calque *due to* et est critiqué au Québec : on écrit *en raison de*. *Un retard dû à la pluie* est correct."
- type: anglicism
  words: [effectif]
  text: "Une règle *effective* le 1er mai *entre en vigueur* à cette date. L'emploi est critiqué au Québec."
- type: anglicism
  words: [éligible]
  text: "*Éligible* à une aide est courant en France mais critiqué au Québec, où l'on écrit *admissible*."
- type: anglicism
  words: [émettre]
  text: "On *délivre* un passeport et l'on *publie* un communiqué ; *émettre*, dans ces emplois, est critiqué au Québec."
- type: anglicism
  words: [emphase]
  text: "*Mettre l'emphase sur* calque l'anglais : on *met l'accent sur*. Le tour est critiqué au Québec."
- type: anglicism
  words: [endosser]
  text: "*Endosser* une opinion ou un candidat, c'est l'*appuyer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [engagé]
  text: "Une ligne téléphonique *engagée* est *occupée*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [enregistré]
  text: "Une lettre *enregistrée* est *recommandée* ; une marque, *déposée*. Ces emplois sont critiqués au Québec."
- type: anglicism
  words: [estimé]
  text: "Un *estimé* des travaux est une *estimation* ou un *devis*. Le nom est critiqué au Québec."
- type: anglicism
  words: [étudiant]
  text: "À l'école primaire ou secondaire, on parle d'*élèves* ; *étudiant*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [évidence]
  text: "Les *évidences* scientifiques sont des *preuves* ou des *données probantes*. L'emploi est généralement critiqué."
- type: anglicism
  words: [exécutif]
  text: "Un *exécutif* d'entreprise est un *cadre supérieur* ; celui d'un syndicat, son *bureau*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [expertise]
  text: "Au sens de « compétence », *expertise* est devenu courant ; en France, certains lui préfèrent *savoir-faire*."
- type: anglicism
  words: [extension]
  text: "Au téléphone, on demande un *poste* ; pour un délai, une *prolongation*. *Extension* est critiqué au Québec dans ces sens."
- type: anglicism
  words: [facilité]
  text: "Les *facilités* d'un hôtel sont ses *installations* ou ses *équipements*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [faire]
  text: "*Faire sens* et *faire du sens* calquent *to make sense*. En France comme au Québec, on conseille *avoir du sens*."
  guide: faire-sens
- type: anglicism
  words: [figurer]
  text: "*Figurer* un coût, c'est le *calculer* ou le *prévoir*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [filière]
  text: "Le meuble où l'on range les dossiers est un *classeur* ; *filière*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [final]
  text: "Une vente *finale* est *ferme* ; une décision *finale*, *sans appel*. Ces emplois sont critiqués au Québec."
- type: anglicism
  words: [finaliser]
  text: "*Finaliser* est très répandu ; en France, certains lui préfèrent *achever*, *conclure* ou *mettre au point*."
- type: anglicism
  words: [focus]
  text: "Mettre le *focus* sur un sujet, c'est y mettre l'*accent*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [fournaise]
  text: "L'appareil qui chauffe une maison est une *chaudière* ; *fournaise*, en ce sens, est discuté au Québec."
- type: anglicism
  words: [futur]
  text: "*Dans le futur* est parfois critiqué en France et au Québec ; on peut écrire *à l'avenir*."
- type: anglicism
  words: [gradué]
  text: "Un *gradué* d'université est un *diplômé*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [graduation]
  text: "La *graduation* des étudiants est la *remise des diplômes*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [heure]
  text: "Les *heures d'affaires* sont les *heures d'ouverture*. Le calque est critiqué au Québec."
- type: anglicism
  words: [identifier]
  text: "*S'identifier* au téléphone, c'est *se nommer* ; *identifier* des solutions, les *trouver*. Ces emplois sont parfois critiqués au Québec."
- type: anglicism
  words: [impacter]
  text: "*Impacter* est critiqué en France comme au Québec ; on peut écrire *toucher*, *affecter* ou *avoir un effet sur*."
  guide: impacter
- type: anglicism
  words: [implémenter]
  text: "Admis en informatique, *implémenter* est critiqué ailleurs, en France comme au Québec : on *met en œuvre* un projet."
- type: anglicism
  words: [incidemment]
  text: "Pour changer de sujet, on dit *à propos* ou *au fait* ; *incidemment*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [inconsistant]
  text: "Des résultats *inconsistants* sont *incohérents* ou *irréguliers*. Ce sens est critiqué en France et au Québec."
- type: anglicism
  words: [initier]
  text: "On *initie* une personne à un art. *Initier* un projet est critiqué en France et au Québec : on le *lance*."
  guide: initier
- type: anglicism
  words: [intermission]
  text: "La pause d'un spectacle est l'*entracte* ; *intermission* est critiqué au Québec."
- type: anglicism
  words: [introduire]
  text: "*Introduire* un ami à quelqu'un, c'est le lui *présenter*. L'emploi est généralement critiqué."
- type: anglicism
  words: [inventaire]
  text: "Avoir un article *en inventaire*, c'est l'avoir *en stock*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [item]
  text: "Un *item* de l'ordre du jour est un *point* ; celui d'une facture, un *article*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [juridiction]
  text: "Un domaine de *juridiction* provinciale est de *compétence* provinciale. L'emploi est critiqué au Québec."
- type: anglicism
  words: [large]
  text: "Un café *large* est un *grand* café. L'emploi est critiqué au Québec."
- type: anglicism
  words: [légal]
  text: "Le service *légal* d'une entreprise est son service *juridique*. L'emploi est critiqué en France et au Québec."
- type: anglicism
  words: [lever]
  text: "*Lever* des fonds est courant en France ; au Québec, on préfère *collecte de fonds* à *levée de fonds*."
- type: anglicism
  words: [licence]
  text: "Le conducteur a un *permis*, et sa voiture une *plaque* ; *licence*, dans ces sens, est critiqué au Québec."
- type: anglicism
  words: [ligne]
  text: "*Gardez la ligne* calque *hold the line*. Au Québec, on recommande *ne quittez pas*."
- type: anglicism
  words: [littérature]
  text: "La *littérature* d'un fabricant est sa *documentation*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [local]
  text: "Le *local* 204, au téléphone, est le *poste* 204. L'emploi est critiqué au Québec."
- type: anglicism
  words: [loger]
  text: "*Loger* une plainte ou un appel calque *to lodge* : on *porte* plainte, on *fait* un appel. L'emploi est critiqué au Québec."
- type: anglicism
  words: [lumière]
  text: "Au carrefour, on s'arrête au *feu* rouge ; *lumière*, en ce sens, est discuté au Québec."
- type: anglicism
  words: [matériel]
  text: "Le *matériel* d'une robe est son *tissu*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [mature]
  text: "Pour une personne, *mature* est courant ; en France, certains lui préfèrent *mûr*."
- type: anglicism
  words: [meilleur]
  text: "*Au meilleur de ma connaissance* calque l'anglais. Au Québec, on recommande *à ma connaissance*."
- type: anglicism
  words: [minute]
  text: "Les *minutes* d'une réunion en sont le *procès-verbal*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [nomination]
  text: "Un film *en nomination* est *sélectionné* ou *finaliste*. Le tour a été critiqué au Québec."
- type: anglicism
  words: [nominer]
  text: "*Nominé* est courant mais critiqué en France, où l'on recommande *sélectionné* ou *nommé*."
- type: anglicism
  words: [notice]
  text: "Donner sa *notice*, c'est donner sa *démission* ou son *préavis*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [objecter]
  text: "*S'objecter à* calque *to object*. Au Québec, on recommande *s'opposer à*."
- type: anglicism
  words: [occupation]
  text: "Sur un formulaire, *occupation* au sens de *profession* est parfois critiqué au Québec."
- type: anglicism
  words: [opérer]
  text: "*Opérer* un commerce ou une machine, c'est l'*exploiter* ou la *faire fonctionner*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [opération]
  text: "Une usine *en opération* est *en activité*. Le tour est critiqué au Québec."
- type: anglicism
  words: [opportunité]
  text: "Au sens d'« occasion », *opportunité* est très répandu mais critiqué en France ; le mot désigne d'abord le caractère de ce qui est opportun."
  guide: opportunite
- type: anglicism
  words: [ordre]
  text: "*Hors d'ordre* et *en bon ordre* calquent l'anglais : un appareil est *en panne* ou *en bon état*. Ces tours sont critiqués au Québec."
- type: anglicism
  words: [ouverture]
  text: "Une *ouverture* dans une entreprise est un *poste vacant*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [pamphlet]
  text: "Un *pamphlet* publicitaire est un *dépliant* ; le mot désigne un écrit satirique. L'emploi est critiqué au Québec."
- type: anglicism
  words: [parade]
  text: "La *parade* de mode est un *défilé*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [partir]
  text: "*Partir une entreprise*, tour familier du Québec souvent rapproché de *to start*, se dit dans un texte soigné *lancer* ou *fonder* une entreprise."
- type: anglicism
  words: [passe]
  text: "La *passe* d'autobus est une *carte* ou un *laissez-passer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [patronage]
  text: "Le *patronage* politique est du *favoritisme*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [payer]
  text: "*Payer une visite* calque *to pay a visit* : on *rend visite*. Le tour est critiqué au Québec."
- type: anglicism
  words: [performer]
  text: "*Performer* est critiqué en France et au Québec ; on peut écrire *réussir*, *briller* ou *se produire*."
- type: anglicism
  words: [plan]
  text: "Un *plan de pension* est un *régime de retraite*. Le calque est critiqué au Québec."
- type: anglicism
  words: [plancher]
  text: "Le deuxième *plancher* d'un immeuble en est le deuxième *étage*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [positif]
  text: "*Être positif* qu'une chose est vraie, c'est en être *certain*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [position]
  text: "Une *position* dans une entreprise est un *poste*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [pouvoir]
  text: "Une panne de *pouvoir* est une panne de *courant*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [pratique]
  text: "La *pratique* d'une équipe est un *entraînement* ; celle d'un orchestre, une *répétition*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [pratiquer]
  text: "*Se pratiquer*, pour *s'exercer* ou *s'entraîner*, est critiqué au Québec."
- type: anglicism
  words: [prendre]
  text: "*Prendre pour acquis* calque *to take for granted*. Au Québec, on recommande *tenir pour acquis*."
- type: anglicism
  words: [prérequis]
  text: "*Prérequis* est courant en France ; au Québec, on lui préfère *préalable*."
- type: anglicism
  words: [prescription]
  text: "Le papier que remet le médecin est une *ordonnance* ; *prescription*, en ce sens, est discuté au Québec."
- type: anglicism
  words: [prévaloir]
  text: "*Prévaloir* signifie « l'emporter ». Le sens affaibli de « régner, exister » (*les conditions qui prévalent*) est parfois critiqué au Québec."
- type: anglicism
  words: [privé]
  text: "Un cours *privé* est un cours *particulier*. L'emploi est discuté au Québec."
- type: anglicism
  words: [procédure]
  text: "*Prendre des procédures* contre quelqu'un, c'est le *poursuivre*. Le tour est critiqué au Québec."
- type: anglicism
  words: [programme]
  text: "Un *programme* de télévision, au sens d'une seule *émission*, est critiqué au Québec."
- type: anglicism
  words: [questionner]
  text: "*Questionner* une décision, c'est la *mettre en question*. L'emploi est critiqué en France et au Québec."
- type: anglicism
  words: [quitter]
  text: "*Il a quitté*, sans complément, s'entend au Québec et en Afrique. Le tour est parfois critiqué ; on peut écrire *il est parti* ou *il a démissionné*."
- type: anglicism
  words: [rapporter]
  text: "*Se rapporter* à un supérieur, c'est *relever* de lui ou *se présenter* à lui. L'emploi est critiqué au Québec."
- type: anglicism
  words: [réaliser]
  text: "Au sens de « se rendre compte », *réaliser* vient de l'anglais. Longtemps critiqué en France, il est aujourd'hui largement admis."
  guide: realiser
- type: anglicism
  words: [record]
  text: "Au sens de *dossier* (*un record médical*) ou d'*archives*, *record* est un anglicisme critiqué au Québec."
- type: anglicism
  words: [référer]
  text: "*Référer* un patient à un spécialiste, c'est l'*adresser* à lui. L'emploi est critiqué au Québec."
- type: anglicism
  words: [régulier]
  text: "Le prix *régulier* est le prix *courant* ; l'essence *régulière*, *ordinaire*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [rencontrer]
  text: "*Rencontrer* des exigences ou un objectif, c'est y *satisfaire* ou l'*atteindre*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [renverser]
  text: "*Renverser* un jugement, c'est le *casser* ou l'*infirmer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [résulter]
  text: "*Résulter en* calque *to result in*. On écrit partout *aboutir à* ou *entraîner*."
- type: anglicism
  words: [retourner]
  text: "*Retourner un appel*, c'est *rappeler*. Le calque est critiqué au Québec."
- type: anglicism
  words: [revenir]
  text: "*Je reviens vers vous* est critiqué en France ; on peut écrire *je vous recontacterai* ou *je vous répondrai*."
- type: anglicism
  words: [sanctuaire]
  text: "Un *sanctuaire* d'oiseaux est une *réserve* ou un *refuge*. Ce sens, venu de l'anglais, est parfois critiqué au Québec."
- type: anglicism
  words: [sauver]
  text: "*Sauver* du temps ou de l'argent, c'est en *gagner* ou en *économiser*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [seconder]
  text: "*Seconder* une proposition, c'est l'*appuyer*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [séniorité]
  text: "La *séniorité* d'un employé est son *ancienneté*. L'emprunt est critiqué au Québec et en France."
- type: anglicism
  words: [sévère]
  text: "Des pertes ou des blessures *sévères* sont *lourdes* ou *graves*. Ce sens est parfois critiqué en France et au Québec."
- type: anglicism
  words: [siéger]
  text: "On siège *à* un comité ; *siéger sur* calque l'anglais et est critiqué au Québec."
- type: anglicism
  words: [solide]
  text: "Un meuble en chêne *solide* est en chêne *massif*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [sophistiqué]
  text: "Pour une machine, *sophistiqué* vient de l'anglais ; il est admis, mais certains, en France, préfèrent *perfectionné*."
- type: anglicism
  words: [spécial]
  text: "Un article *en spécial* est *en promotion* ou *en solde*. Le tour est critiqué au Québec."
- type: anglicism
  words: [spéculation]
  text: "Au sens de « supposition », *spéculations* est parfois critiqué au Québec ; on peut écrire *conjectures*."
- type: anglicism
  words: [statut]
  text: "Le *statut* civil est l'*état* civil. Le calque est critiqué au Québec."
- type: anglicism
  words: [support]
  text: "Le *support* technique ou moral est une *assistance* ou un *soutien*. L'emploi est critiqué en France et au Québec."
- type: anglicism
  words: [supporter]
  text: "*Supporter* une équipe ou un projet, c'est les *soutenir*. Ce sens est critiqué en France et au Québec."
  guide: supporter
- type: anglicism
  words: [supposé]
  text: "*Être supposé* faire, pour *être censé* faire, est parfois critiqué au Québec."
- type: anglicism
  words: [sympathie]
  text: "À un deuil, on offre ses *condoléances* ; *mes sympathies* est discuté au Québec."
  guide: condoleances
- type: anglicism
  words: [tapis]
  text: "Un *tapis mur à mur* est une *moquette*. Le calque est critiqué au Québec."
- type: anglicism
  words: [taxe]
  text: "Un *payeur de taxes* est un *contribuable*. Le calque est critiqué au Québec."
- type: anglicism
  words: [temps]
  text: "*Temps supplémentaire*, courant au Québec pour *heures supplémentaires*, y est parfois critiqué comme un calque d'*overtime*."
- type: anglicism
  words: [terme]
  text: "*En termes de*, au sens de « en matière de », est critiqué en France ; le *terme* d'un élu est son *mandat*."
  guide: en-termes-de
- type: anglicism
  words: [trafic]
  text: "Au sens de « circulation routière », *trafic* est admis en France ; il a été critiqué au Québec."
- type: anglicism
  words: [traite]
  text: "*Payer la traite*, c'est *offrir une tournée*. Le tour est critiqué au Québec."
- type: anglicism
  words: [transfert]
  text: "Dans l'autobus, on demande une *correspondance* ; *transfert*, en ce sens, est critiqué au Québec."
- type: anglicism
  words: [trouble]
  text: "*Avoir du trouble*, c'est avoir des *ennuis*. Le tour est critiqué au Québec."
- type: anglicism
  words: [vente]
  text: "Au Québec, *en vente* au sens d'*en solde* est critiqué ; *vente de garage*, très courant, y a pour équivalent *vente-débarras*."
- type: anglicism
  words: [versatile]
  text: "*Versatile* signifie « inconstant ». Au sens de *polyvalent*, il est critiqué en France et au Québec."
  guide: versatile
- type: anglicism
  words: [versus]
  text: "*Versus* est venu par l'anglais ; au Québec, on recommande *contre* ou *par opposition à*."
- type: anglicism
  words: [voûte]
  text: "La *voûte* d'une banque est sa *chambre forte*. L'emploi est critiqué au Québec."
- type: anglicism
  words: [baby-sitter]
  text: "Courant en France, *baby-sitter* est évité au Québec, où l'on dit *gardien* ou *gardienne d'enfants*."
- type: anglicism
  words: [background]
  text: "Selon le sens, on écrit *arrière-plan*, *contexte* ou *formation*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [backup]
  text: "On recommande *sauvegarde* ou *copie de secours*, en France comme au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [best-seller]
  text: "Admis en France, *best-seller* est concurrencé au Québec par *succès de librairie*."
  guide: anglicismes-commerce
- type: anglicism
  words: [blacklister]
  text: "On peut écrire *mettre sur liste noire* ou *exclure*. Le verbe est critiqué en France et au Québec."
- type: anglicism
  words: [booster]
  text: "*Booster* est critiqué en France et au Québec ; on peut écrire *stimuler* ou *relancer*."
- type: anglicism
  words: [boss]
  text: "Familier partout, *boss* cède à *patron* ou à *chef* dans un texte soigné."
- type: anglicism
  words: [brainstorming]
  text: "On propose *remue-méninges*, bien implanté au Québec et recommandé en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [break]
  text: "Faire un *break*, c'est faire une *pause*. L'emprunt est familier en France et critiqué au Québec."
- type: anglicism
  words: [briefing]
  text: "On peut écrire *réunion préparatoire* ou *instructions* ; au Canada, on emploie aussi *breffage*."
  guide: anglicismes-bureau
- type: anglicism
  words: [bug]
  text: "En France comme au Québec, on recommande la forme *bogue*."
  guide: anglicismes-informatique
- type: anglicism
  words: [building]
  text: "On écrit plutôt *immeuble*, *tour* ou *gratte-ciel*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [bulldozer]
  text: "L'emprunt est admis partout ; en France, l'administration recommande *bouteur*, peu employé."
- type: anglicism
  words: [burn-out]
  text: "On recommande *épuisement professionnel*, en France comme au Québec."
  guide: anglicismes-bureau
- type: anglicism
  words: [business]
  text: "Dans un texte soigné, en France comme au Québec, on écrit *affaires*, *commerce* ou *entreprise*."
- type: anglicism
  words: [buzz]
  text: "Faire le *buzz*, c'est *faire grand bruit*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [camping-car]
  text: "Courant en France, le mot a pour équivalent recommandé *autocaravane*, plus employé au Québec."
- type: anglicism
  words: [cash]
  text: "On paie *comptant* ou *en espèces*. *Cash* est familier en France et critiqué au Québec."
- type: anglicism
  words: [casting]
  text: "On recommande *distribution* pour les rôles et *audition* pour la sélection, surtout au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [challenge]
  text: "*Challenge* est critiqué en France et au Québec ; *défi* le remplace presque toujours."
- type: anglicism
  words: [challenger]
  text: "Le nom se rend par *aspirant* ou *rival* ; le verbe, critiqué en France, par *mettre au défi*."
  guide: anglicismes-bureau
- type: anglicism
  words: [charter]
  text: "On recommande *vol affrété* en France et *vol nolisé* au Québec."
- type: anglicism
  words: [chat]
  text: "Pour la conversation en ligne, le Québec dit *clavardage* ; en France, on recommande *dialogue en ligne*."
- type: anglicism
  words: [checklist]
  text: "On recommande *liste de contrôle* ou *liste de vérification*, en France comme au Québec."
- type: anglicism
  words: [check-up]
  text: "On recommande *bilan de santé*, en France comme au Québec."
- type: anglicism
  words: [checker]
  text: "Familier, *checker* se remplace par *vérifier*."
  guide: anglicismes-bureau
- type: anglicism
  words: [chewing-gum]
  text: "Courant en Europe, le mot est évité au Québec, où l'on dit *gomme à mâcher*."
- type: anglicism
  words: [clash]
  text: "On peut écrire *affrontement* ou *altercation*. L'emprunt est parfois critiqué en France."
- type: anglicism
  words: [cloud]
  text: "On recommande *nuage* en France et *infonuagique* au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [coach]
  text: "On recommande *entraîneur* dans le sport et *mentor* ou *accompagnateur* ailleurs, surtout au Québec."
  guide: anglicismes-sport
- type: anglicism
  words: [coaching]
  text: "On peut écrire *accompagnement* ou *mentorat*, recommandés en France et au Québec."
- type: anglicism
  words: [come-back]
  text: "*Retour* suffit presque toujours. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [cookie]
  text: "En informatique, on recommande *témoin de connexion*, surtout au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [cool]
  text: "Familier partout, *cool* se rend dans un texte soigné par *détendu* ou *agréable*."
- type: anglicism
  words: [copyright]
  text: "En droit français, on parle de *droit d'auteur* ; au Québec aussi, on recommande ce terme."
- type: anglicism
  words: [crash]
  text: "On recommande *écrasement* pour un avion, surtout au Québec, et *panne* pour un ordinateur."
- type: anglicism
  words: [customiser]
  text: "*Personnaliser* dit la même chose. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [deadline]
  text: "On écrit *date limite* ou *échéance*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [deal]
  text: "On écrit *accord*, *marché* ou *affaire*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
  guide: anglicismes-commerce
- type: anglicism
  words: [dealer]
  text: "On peut écrire *revendeur* ou *trafiquant*, préférés au Québec."
- type: anglicism
  words: [débriefing]
  text: "On peut écrire *bilan*, *réunion-bilan* ou *compte rendu*."
- type: anglicism
  words: [discount]
  text: "On écrit *rabais*, *remise* ou *à bas prix*. L'emprunt est critiqué au Québec."
  guide: anglicismes-commerce
- type: anglicism
  words: [dispatcher]
  text: "*Répartir* dit la même chose. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [dressing]
  text: "Courant en France, ce faux anglicisme se rend par *penderie* ou *garde-robe*, préférés au Québec."
  guide: faux-anglicismes
- type: anglicism
  words: [e-mail, mail]
  text: "Pour le message électronique, on recommande *courriel*, né au Québec et adopté par l'administration française."
  guide: courriel
- type: anglicism
  words: [fair-play]
  text: "Admis en France, *fair-play* est concurrencé au Québec par *esprit sportif*."
  guide: anglicismes-sport
- type: anglicism
  words: [fake]
  text: "On écrit *faux* ou *trucage* ; pour *fake news*, la France recommande *infox* et le Québec *fausse nouvelle*."
- type: anglicism
  words: [fan]
  text: "Courant en France, *fan* est concurrencé au Québec par *admirateur* ou *partisan*."
- type: anglicism
  words: [fast-food]
  text: "On recommande *restauration rapide*, en France comme au Québec."
- type: anglicism
  words: [feed-back]
  text: "On peut écrire *retour*, *commentaires* ou *rétroaction*, ce dernier étant usuel au Québec."
- type: anglicism
  words: [feeling]
  text: "On peut écrire *intuition* ou *impression*. L'emprunt est familier en France et critiqué au Québec."
- type: anglicism
  words: [ferry]
  text: "Courant en Europe, *ferry* est remplacé au Québec par *traversier*."
- type: anglicism
  words: [flash-back]
  text: "On recommande *retour en arrière*, en France comme au Québec."
- type: anglicism
  words: [flyer]
  text: "On écrit *prospectus*, *tract* ou *dépliant*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [follower]
  text: "Sur les réseaux sociaux, *abonné* est l'équivalent usuel, en France comme au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [footing]
  text: "Ce faux anglicisme, propre à l'Europe, se rend par *course à pied* ; il est inusité au Québec."
  guide: faux-anglicismes
- type: anglicism
  words: [forwarder]
  text: "*Transférer* ou *faire suivre* suffisent. Le verbe est critiqué en France et au Québec."
- type: anglicism
  words: [free-lance]
  text: "On recommande *indépendant* en France, *pigiste* ou *travailleur autonome* au Québec."
- type: anglicism
  words: [fun]
  text: "Familier des deux côtés de l'Atlantique, *fun* se rend dans un texte soigné par *amusant* ou *plaisir*."
- type: anglicism
  words: [gap]
  text: "On écrit *écart* ou *fossé*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [goal]
  text: "On écrit *gardien de but*. L'emprunt, vieilli en France, est critiqué au Québec."
  guide: anglicismes-sport
- type: anglicism
  words: [hacker]
  text: "Pour l'auteur d'une intrusion, on écrit *pirate informatique* ; *hacker* désigne aussi un simple virtuose de la programmation."
- type: anglicism
  words: [hardware]
  text: "On écrit *matériel*, qui l'a emporté en France comme au Québec."
- type: anglicism
  words: [hashtag]
  text: "On recommande *mot-dièse* en France et *mot-clic* au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [hit]
  text: "On peut écrire *succès* ou, familièrement, *tube*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [hobby]
  text: "*Passe-temps* dit la même chose, et on le préfère au Québec."
  guide: anglicismes-sport
- type: anglicism
  words: [hold-up]
  text: "On peut écrire *vol à main armée*, recommandé au Québec."
- type: anglicism
  words: [hotline]
  text: "On peut écrire *assistance téléphonique* ou *ligne d'assistance*."
- type: anglicism
  words: [interview]
  text: "Admis en France, *interview* cède souvent la place, au Québec, à *entrevue*."
  guide: anglicismes-medias
- type: anglicism
  words: [jackpot]
  text: "On peut écrire *gros lot*, préféré au Québec."
- type: anglicism
  words: [jet-lag]
  text: "On écrit *décalage horaire*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [job]
  text: "Familier, masculin en Europe et féminin au Québec, *job* se rend à l'écrit par *emploi* ou *travail*."
- type: anglicism
  words: [joint-venture]
  text: "On recommande *coentreprise*, en France comme au Québec."
- type: anglicism
  words: [kidnapping]
  text: "*Kidnapping* est courant, mais la langue juridique dit *enlèvement*, en France comme au Québec."
- type: anglicism
  words: [kit]
  text: "Selon le sens, on écrit *trousse*, *nécessaire* ou *prêt-à-monter*, recommandés au Québec."
- type: anglicism
  words: [leader]
  text: "Admis partout, *leader* peut céder à *chef*, *meneur* ou *chef de file*, souvent conseillés au Québec."
- type: anglicism
  words: [leasing]
  text: "On recommande *crédit-bail* ou *location avec option d'achat*, en France comme au Québec."
  guide: anglicismes-commerce
- type: anglicism
  words: [lifting]
  text: "Ce faux anglicisme (l'anglais dit *facelift*) peut se rendre par *lissage* ou, au figuré, par *rénovation*."
  guide: faux-anglicismes
- type: anglicism
  words: [light]
  text: "Pour un aliment, on écrit *allégé* ou *léger*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [listing]
  text: "On écrit *liste* ou *listage*, recommandés en France et au Québec."
- type: anglicism
  words: [live]
  text: "On écrit *en direct* ou *en public*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [lobby]
  text: "On peut écrire *groupe de pression* ; pour l'entrée d'un hôtel, le Québec recommande *hall*."
- type: anglicism
  words: [login]
  text: "On recommande *identifiant*, en France comme au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [look]
  text: "Familier en France et discuté au Québec, *look* se rend par *allure* ou *style*."
- type: anglicism
  words: [loser]
  text: "*Perdant* ou *raté* disent la même chose. L'emprunt est familier en France et critiqué au Québec."
- type: anglicism
  words: [low-cost]
  text: "On recommande *à bas coût* en France et *à bas prix* au Québec."
- type: anglicism
  words: [mailing]
  text: "On recommande *publipostage*, en France comme au Québec."
- type: anglicism
  words: [management]
  text: "Admis en France, le mot est souvent remplacé au Québec par *gestion* ou *direction*."
  guide: anglicismes-bureau
- type: anglicism
  words: [manager]
  text: "On peut écrire *cadre*, *responsable* ou *gestionnaire*, ce dernier étant usuel au Québec."
  guide: anglicismes-bureau
- type: anglicism
  words: [marketing]
  text: "L'emprunt est admis partout ; en France, l'administration recommande *mercatique*, peu employé."
  guide: anglicismes-commerce
- type: anglicism
  words: [meeting]
  text: "Admis en France pour un rassemblement politique, *meeting* est critiqué au Québec au sens de *réunion*."
- type: anglicism
  words: [melting pot]
  text: "*Creuset* offre la même image, et on le recommande au Québec."
- type: anglicism
  words: [must]
  text: "On peut écrire *un incontournable*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [news]
  text: "On écrit *nouvelles* ou *informations*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [newsletter]
  text: "On recommande *lettre d'information* en France et *infolettre* au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [non-stop]
  text: "On écrit *sans arrêt*, *sans escale* ou *en continu*, préférés au Québec."
- type: anglicism
  words: [offshore]
  text: "On recommande *en mer* pour une installation et *extraterritorial* pour la finance, en France comme au Québec."
- type: anglicism
  words: [open space]
  text: "On peut écrire *bureau paysager* ou, comme au Québec, *bureau à aire ouverte*."
  guide: anglicismes-bureau
- type: anglicism
  words: [outsider]
  text: "Admis en France, *outsider* est souvent remplacé au Québec par *négligé*."
- type: anglicism
  words: [overdose]
  text: "On recommande *surdose*, en France comme au Québec."
- type: anglicism
  words: [pacemaker]
  text: "On recommande *stimulateur cardiaque*, en France comme au Québec."
- type: anglicism
  words: [pack]
  text: "Selon le sens, on écrit *lot*, *paquet* ou *forfait*, préférés au Québec."
- type: anglicism
  words: [package]
  text: "On recommande *forfait* ou *offre groupée*, en France comme au Québec."
  guide: anglicismes-commerce
- type: anglicism
  words: [packaging]
  text: "On recommande *conditionnement* ou *emballage*, en France comme au Québec."
  guide: anglicismes-commerce
- type: anglicism
  words: [parking]
  text: "Courant en Europe, *parking* est remplacé au Québec par *stationnement*."
  guide: faux-anglicismes
- type: anglicism
  words: [patch]
  text: "On recommande *timbre* en médecine et *correctif* en informatique, surtout au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [penalty]
  text: "Courant en Europe, *penalty* a pour équivalents *tir de réparation* et, au Québec, *tir de pénalité*."
  guide: anglicismes-sport
- type: anglicism
  words: [people]
  text: "Ce faux anglicisme, critiqué en France, se rend par *célébrités* ou *vedettes*."
  guide: faux-anglicismes
- type: anglicism
  words: [pickpocket]
  text: "Admis en France, le mot a pour équivalent *voleur à la tire*, préféré au Québec."
- type: anglicism
  words: [piercing]
  text: "Courant en Europe, le mot a pour équivalent *perçage*, recommandé au Québec."
- type: anglicism
  words: [pitch]
  text: "On peut écrire *résumé* ou *argumentaire*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [planning]
  text: "Courant en France, *planning* est remplacé au Québec par *calendrier*, *horaire* ou *planification*."
  guide: anglicismes-bureau
- type: anglicism
  words: [play-back]
  text: "L'équivalent français, *présonorisation*, est peu employé ; au Québec, on entend surtout un autre emprunt, *lip-sync*."
- type: anglicism
  words: [playlist]
  text: "On recommande *liste de lecture* ou *liste d'écoute*, surtout au Québec."
- type: anglicism
  words: [podcast]
  text: "Le Québec dit *balado* ; en France, l'administration recommande *audio à la demande*."
  guide: anglicismes-medias
- type: anglicism
  words: [pop-up]
  text: "On recommande *fenêtre intruse* en France et *fenêtre contextuelle* au Québec."
- type: anglicism
  words: [poster]
  text: "Pour l'image, *affiche* est préféré au Québec ; pour un message en ligne, on peut écrire *publier*."
  guide: anglicismes-medias
- type: anglicism
  words: [pressing]
  text: "Ce faux anglicisme européen correspond au *nettoyeur* québécois ; on peut écrire *teinturerie*."
  guide: faux-anglicismes
- type: anglicism
  words: [prime time]
  text: "On recommande *heure de grande écoute*, en France comme au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [process]
  text: "On écrit *procédé* ou *processus*. L'emprunt est parfois critiqué en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [puzzle]
  text: "Admis en Europe, *puzzle* est remplacé au Québec par *casse-tête*."
- type: anglicism
  words: [remake]
  text: "On peut écrire *nouvelle version*, recommandé au Québec."
- type: anglicism
  words: [replay]
  text: "On recommande *rediffusion* ou *rattrapage*, en France comme au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [reporting]
  text: "On peut écrire *compte rendu* ou *rapport d'activité*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [roller]
  text: "Courant en France, le mot est remplacé au Québec par *patin à roues alignées*."
- type: anglicism
  words: [royalties]
  text: "On recommande *redevances* ou *droits d'auteur*, en France comme au Québec."
- type: anglicism
  words: [rush]
  text: "On peut écrire *ruée*, *afflux* ou *coup de feu*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [scoop]
  text: "On recommande *exclusivité* en France et *primeur* au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [score]
  text: "Admis en Europe, *score* est concurrencé au Québec par *marque* et *pointage*."
- type: anglicism
  words: [selfie]
  text: "Courant partout, le mot a pour équivalent *égoportrait*, créé au Québec."
- type: anglicism
  words: [self-service]
  text: "On recommande *libre-service*, en France comme au Québec."
- type: anglicism
  words: [shopping]
  text: "Courant en Europe, *shopping* est remplacé au Québec par *magasinage*."
  guide: anglicismes-commerce
- type: anglicism
  words: [show]
  text: "*Spectacle* est préféré dans un texte soigné, en France comme au Québec."
- type: anglicism
  words: [show-business]
  text: "On peut écrire *industrie du spectacle*, recommandé au Québec."
- type: anglicism
  words: [skateboard]
  text: "On recommande *planche à roulettes*, en France comme au Québec."
- type: anglicism
  words: [slide]
  text: "On écrit *diapositive*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [smartphone]
  text: "Le Québec dit *téléphone intelligent* ; en France, l'administration recommande *mobile multifonction*."
- type: anglicism
  words: [sniper]
  text: "On recommande *tireur embusqué* ou *tireur d'élite*, en France comme au Québec."
- type: anglicism
  words: [snowboard]
  text: "Courant en Europe, le mot est remplacé au Québec par *planche à neige*."
  guide: anglicismes-sport
- type: anglicism
  words: [software]
  text: "On écrit *logiciel*, qui l'a emporté en France comme au Québec."
  guide: anglicismes-informatique
- type: anglicism
  words: [spam]
  text: "Le Québec dit *pourriel* ; en France, on écrit aussi *courrier indésirable*."
  guide: anglicismes-informatique
- type: anglicism
  words: [speech]
  text: "On écrit *discours* ou *allocution*. L'emprunt est familier en France et critiqué au Québec."
- type: anglicism
  words: [spoiler]
  text: "On peut écrire *dévoiler l'intrigue* ; *divulgâcher*, né au Québec, est aussi recommandé en France."
- type: anglicism
  words: [sponsor]
  text: "On recommande *parraineur* en France et *commanditaire* au Québec."
  guide: anglicismes-commerce
- type: anglicism
  words: [sponsoriser]
  text: "On recommande *parrainer* en France et *commanditer* au Québec."
- type: anglicism
  words: [spot]
  text: "On écrit *message publicitaire* ou *projecteur*, selon le sens. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [spray]
  text: "On peut écrire *vaporisateur* ou *aérosol*, préférés au Québec."
- type: anglicism
  words: [staff]
  text: "On écrit *personnel* ou *équipe*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [stand-by]
  text: "On écrit *en attente* ou *en veille*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [standing]
  text: "Un immeuble de *standing* est *de prestige* ou *haut de gamme*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [star]
  text: "Admis en France, *star* est concurrencé au Québec par *vedette*."
- type: anglicism
  words: [start-up]
  text: "On recommande *jeune pousse* en France et *entreprise en démarrage* au Québec."
- type: anglicism
  words: [sticker]
  text: "*Autocollant* dit la même chose. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [stopper]
  text: "Admis en France, *stopper* cède à *arrêter* dans un texte soigné, surtout au Québec."
- type: anglicism
  words: [streaming]
  text: "On recommande *diffusion en flux* en France et *diffusion en continu* au Québec."
- type: anglicism
  words: [surbooking]
  text: "On recommande *surréservation*, en France comme au Québec."
- type: anglicism
  words: [talk-show]
  text: "On recommande *émission-débat*, en France comme au Québec."
  guide: anglicismes-medias
- type: anglicism
  words: [teaser]
  text: "On recommande *accroche* ou *aguiche*, en France comme au Québec."
- type: anglicism
  words: [thriller]
  text: "Admis en France, le mot a pour équivalent *film* ou *roman à suspense*, conseillé au Québec."
- type: anglicism
  words: [ticket]
  text: "Pour une amende, *ticket* est critiqué au Québec, où l'on recommande *contravention*."
- type: anglicism
  words: [timing]
  text: "On peut écrire *minutage*, *calendrier* ou *choix du moment*. L'emprunt est déconseillé au Québec et parfois critiqué en France."
- type: anglicism
  words: [toaster]
  text: "Pour l'appareil, on écrit *grille-pain*. L'emprunt est critiqué au Québec."
- type: anglicism
  words: [top]
  text: "Être *au top*, c'est être *au sommet*. L'emprunt est familier en France et critiqué au Québec."
- type: anglicism
  words: [tour-opérateur]
  text: "On recommande *voyagiste*, en France comme au Québec."
- type: anglicism
  words: [trader]
  text: "On recommande *opérateur de marché* en France et *négociateur* au Québec."
- type: anglicism
  words: [turnover]
  text: "On recommande *rotation du personnel* en France et *roulement* au Québec."
  guide: anglicismes-bureau
- type: anglicism
  words: [walkman]
  text: "Ce nom de marque a été remplacé par *baladeur*, recommandé en France et au Québec."
- type: anglicism
  words: [webmaster]
  text: "On recommande *administrateur de site* en France et *webmestre* au Québec."
- type: anglicism
  words: [week-end]
  text: "Admis en Europe, *week-end* est concurrencé au Québec par *fin de semaine*."
- type: anglicism
  words: [workshop]
  text: "*Atelier* dit la même chose. L'emprunt est déconseillé au Québec et parfois critiqué en France."
  guide: anglicismes-bureau
- type: anglicism
  words: [zapping]
  text: "Courant en France, le mot a pour équivalent *zappage*, recommandé au Québec."
