- lemma: événement
  category: n.m.
  etymology: Du latin evenire, « arriver, se produire ».
  senses:
    - definition: Fait qui se produit et qui a une certaine importance.
      example: Cet événement a bouleversé sa vie.
      synonyms: [fait, épisode, incident, péripétie]
    - definition: Rassemblement organisé pour un public.
      example: La ville accueille un grand événement sportif.
      synonyms: [manifestation, rendez-vous]
- lemma: évidemment
  category: adv.
  senses:
    - definition: Sans aucun doute, comme on pouvait s'y attendre.
      example: Il est évidemment arrivé en retard.
      synonyms: [naturellement, forcément]
- lemma: évident
  category: adj.
  etymology: Du latin evidens, de videre, « voir ».
  senses:
    - definition: Qui s'impose à l'esprit sans avoir besoin de preuve.
      example: Sa mauvaise foi est évidente.
      synonyms: [manifeste, flagrant, indéniable, clair, patent (sout.)]
      antonyms: [douteux, discutable]
    - definition: Facile à faire, surtout à la forme négative.
      labels: [familier]
      example: Se loger ici, ce n'est pas évident.
      synonyms: [facile, simple, commode]
- lemma: éviter
  category: v.
  etymology: Du latin evitare.
  senses:
    - definition: Faire en sorte de ne pas heurter, rencontrer ou subir.
      example: Le cycliste a évité l'obstacle.
      synonyms: [esquiver, contourner]
      antonyms: [heurter, affronter]
    - definition: Faire en sorte de ne pas accomplir une action.
      example: Évitez de conduire la nuit.
      synonyms: [s'abstenir, se garder]
    - definition: Dispenser quelqu'un d'une chose pénible.
      example: Cela vous évitera un déplacement.
      synonyms: [épargner]
      antonyms: [imposer]
- lemma: évolution
  category: n.f.
  etymology: Du latin evolutio, « action de dérouler ».
  senses:
    - definition: Suite de changements progressifs.
      example: On suit l'évolution de la situation.
      synonyms: [transformation, progression, développement, cours]
      antonyms: [stagnation]
    - definition: Transformation des espèces vivantes au fil des générations.
      example: Darwin a expliqué l'évolution par la sélection naturelle.
- lemma: évoquer
  category: v.
  etymology: Du latin evocare, « appeler à soi ».
  senses:
    - definition: Parler d'un sujet sans s'y attarder.
      example: Le maire a évoqué la question du logement.
      synonyms: [mentionner, aborder, effleurer]
      antonyms: [taire]
    - definition: Faire venir à l'esprit ou à la mémoire.
      example: Ce parfum évoque la Provence.
      synonyms: [rappeler, suggérer]
- lemma: ex
  category: n.
  senses:
    - definition: Personne avec qui l'on a été en couple.
      labels: [familier]
      example: Elle est restée en bons termes avec son ex.
- lemma: exact
  category: adj.
  etymology: Du latin exactus, « achevé, précis ».
  senses:
    - definition: Tout à fait conforme à la vérité.
      example: Votre calcul est exact.
      synonyms: [juste, correct, bon]
      antonyms: [faux, inexact, erroné]
    - definition: Qui exclut toute approximation.
      example: Donnez-moi les dimensions exactes.
      synonyms: [précis]
      antonyms: [approximatif]
    - definition: Qui arrive à l'heure.
      example: Il est toujours exact à ses rendez-vous.
      synonyms: [ponctuel]
- lemma: exactement
  category: adv.
  senses:
    - definition: Sans le moindre écart, tout à fait.
      example: C'est exactement ce que je cherchais.
      synonyms: [précisément, juste, pile (fam.)]
      antonyms: [approximativement]
- lemma: examen
  category: n.m.
  etymology: Du latin examen, « aiguille de balance, pesée ».
  senses:
    - definition: Épreuve qui contrôle les connaissances d'un candidat.
      example: Elle a réussi son examen.
      synonyms: [épreuve, test, contrôle, partiel]
    - definition: Observation attentive.
      example: L'examen du dossier prendra un mois.
      synonyms: [étude, analyse, vérification]
    - definition: Recherche médicale destinée à établir un diagnostic.
      example: Il a passé des examens à l'hôpital.
      synonyms: [test, analyse, bilan]
  analogies:
    passer un examen: [candidat, jury, copie, oral, note, mention, diplôme]
    examens médicaux: [radiographie, échographie, scanner, biopsie, auscultation]
- lemma: examiner
  category: v.
  senses:
    - definition: Regarder ou considérer avec attention.
      example: L'expert examine le tableau.
      synonyms: [observer, inspecter, étudier, scruter, analyser]
    - definition: Observer le corps d'un patient pour juger de sa santé.
      example: Le pédiatre examine l'enfant.
      synonyms: [ausculter]
- lemma: excellent
  category: adj.
  senses:
    - definition: Qui atteint un très haut degré de qualité.
      example: Vous avez fait un excellent travail.
      synonyms: [remarquable, admirable, parfait, formidable]
      antonyms: [mauvais, exécrable, médiocre]
- lemma: exception
  category: n.f.
  senses:
    - definition: Cas qui échappe à la règle commune.
      example: Le règlement ne prévoit aucune exception.
      synonyms: [dérogation, dispense, entorse]
      antonyms: [règle]
    - definition: Personne ou chose comme on en voit peu.
      example: La neige est une exception dans cette région.
      synonyms: [rareté, anomalie]
      antonyms: [norme]
- lemma: excuse
  category: n.f.
  senses:
    - definition: Raison donnée pour se justifier ou se dérober.
      example: Il trouve toujours une excuse pour ne pas venir.
      synonyms: [prétexte, raison, justification, motif]
    - definition: Au pluriel, regret exprimé à celui que l'on a offensé ou gêné.
      example: Je vous présente mes excuses.
      synonyms: [regret]
- lemma: excuser
  category: v.
  etymology: Du latin excusare, « mettre hors de cause ».
  senses:
    - definition: Ne pas tenir rigueur d'une faute.
      example: Veuillez excuser mon retard.
      synonyms: [pardonner]
      antonyms: [reprocher]
    - definition: Rendre une faute moins blâmable.
      example: Rien n'excuse une telle violence.
      synonyms: [justifier, légitimer]
    - definition: Demander pardon.
      labels: [pronominal]
      example: Il s'est excusé auprès de sa voisine.
- lemma: exemple
  category: n.m.
  etymology: Du latin exemplum, « échantillon, modèle ».
  senses:
    - definition: Cas particulier qui illustre une idée ou une règle.
      example: Voici un bel exemple d'art roman.
      synonyms: [illustration, spécimen, échantillon, cas]
    - definition: Personne ou conduite digne d'être imitée.
      example: Elle est un exemple pour nous tous.
      synonyms: [modèle, référence]
    - definition: Précédé de « par », annonce un cas qui illustre le propos.
      example: Prends un fruit, une pomme par exemple.
- lemma: exercer
  category: v.
  etymology: Du latin exercere.
  senses:
    - definition: Avoir pour activité professionnelle.
      example: Il exerce la médecine à Nantes.
      synonyms: [pratiquer]
    - definition: Faire agir un pouvoir, un droit, une force.
      example: Elle exerce une grande influence sur lui.
      synonyms: [avoir]
    - definition: Développer par une pratique régulière.
      example: Ce jeu exerce la mémoire.
      synonyms: [entraîner, développer, cultiver]
    - definition: S'entraîner par la pratique.
      example: Elle s'exerce au piano chaque matin.
      labels: [pronominal]
      synonyms: [s'entraîner]
- lemma: exercice
  category: n.m.
  senses:
    - definition: Travail destiné à appliquer une leçon ou à acquérir une aptitude.
      example: Faites l'exercice de la page douze.
      synonyms: [devoir, problème]
    - definition: Activité physique.
      example: Tu devrais faire de l'exercice.
      synonyms: [sport, gymnastique]
    - definition: Pratique d'un métier, usage d'un pouvoir.
      example: L'exercice de cette profession est réglementé.
      synonyms: [pratique]
    - definition: Période comprise entre deux bilans comptables.
      example: L'exercice se termine sur un bénéfice.
- lemma: exiger
  category: v.
  etymology: Du latin exigere.
  senses:
    - definition: Demander avec autorité.
      example: J'exige des explications.
      synonyms: [réclamer, vouloir, revendiquer]
    - definition: Rendre indispensable.
      example: Ce métier exige du sang-froid.
      synonyms: [demander, nécessiter, supposer, requérir (sout.)]
- lemma: existence
  category: n.f.
  senses:
    - definition: Fait d'avoir une réalité.
      example: J'ignorais l'existence de ce passage.
      synonyms: [présence, réalité]
      antonyms: [inexistence, absence]
    - definition: Vie d'une personne, dans sa durée et sa manière.
      example: Il mène une existence paisible.
      synonyms: [vie]
- lemma: exister
  category: v.
  senses:
    - definition: Avoir une réalité, se trouver quelque part.
      example: Cette coutume existe encore dans les Alpes.
      synonyms: [se rencontrer, subsister]
    - definition: Avoir de l'importance.
      example: Pour lui, seul le travail existe.
      synonyms: [compter, importer]
- lemma: expérience
  category: n.f.
  etymology: Du latin experientia, « essai, épreuve ».
  senses:
    - definition: Savoir acquis par une longue pratique.
      example: Ce pilote a beaucoup d'expérience.
      synonyms: [pratique, métier, savoir-faire]
      antonyms: [inexpérience]
    - definition: Situation vécue dont on apprend quelque chose.
      example: Ce voyage fut une expérience inoubliable.
      synonyms: [aventure]
    - definition: Essai conduit pour étudier un phénomène.
      example: L'expérience a confirmé l'hypothèse.
      synonyms: [test, essai, expérimentation]
  analogies:
    expérience scientifique: [laboratoire, hypothèse, protocole, éprouvette, cobaye, mesure]
- lemma: expert
  category: n.
  etymology: Du latin expertus, « qui a fait ses preuves ».
  senses:
    - definition: Personne qui connaît à fond un domaine.
      example: C'est un expert en art chinois.
      synonyms: [spécialiste, connaisseur]
      antonyms: [profane, novice]
    - definition: Professionnel chargé de faire des constats ou des évaluations.
      example: L'assurance envoie un expert.
- lemma: explication
  category: n.f.
  senses:
    - definition: Ce que l'on dit pour faire comprendre.
      example: Merci pour vos explications.
      synonyms: [éclaircissement, précision, commentaire]
    - definition: Ce qui rend compte d'un fait.
      example: On cherche l'explication de la panne.
      synonyms: [cause, raison, origine]
    - definition: Discussion destinée à régler un désaccord.
      example: Ils ont eu une explication orageuse.
      synonyms: [discussion, dispute]
- lemma: expliquer
  category: v.
  etymology: Du latin explicare, « déplier ».
  senses:
    - definition: Faire comprendre en donnant les détails nécessaires.
      example: Explique-moi la règle du jeu.
      synonyms: [exposer, préciser, détailler, montrer]
    - definition: Être ou donner la raison de quelque chose.
      example: La fatigue explique son erreur.
      synonyms: [justifier]
    - definition: Donner les raisons de sa conduite.
      labels: [pronominal]
      example: Il devra s'expliquer devant le juge.
      synonyms: [se justifier, se défendre]
- lemma: exploitation
  category: n.f.
  senses:
    - definition: Action de faire produire un bien, de tirer parti d'une ressource.
      example: L'exploitation de ces données prendra des mois.
      synonyms: [utilisation, valorisation]
    - definition: Terre ou entreprise que l'on fait valoir.
      example: Elle a repris l'exploitation de ses parents.
      synonyms: [ferme, domaine, propriété]
    - definition: Fait de profiter abusivement de quelqu'un.
      example: Il dénonce l'exploitation des ouvriers.
      synonyms: [asservissement, oppression]
- lemma: exposer
  category: v.
  senses:
    - definition: Présenter aux regards du public.
      example: La galerie expose ses toiles.
      synonyms: [montrer, présenter, exhiber]
      antonyms: [cacher]
    - definition: Faire connaître avec ordre.
      example: Exposez-nous votre projet.
      synonyms: [présenter, expliquer, décrire]
    - definition: Soumettre à l'action de quelque chose ou à un danger.
      example: N'exposez pas ce produit à la chaleur.
      synonyms: [soumettre]
      antonyms: [protéger, abriter]
- lemma: exposition
  category: n.f.
  senses:
    - definition: Présentation publique d'œuvres ou de produits.
      example: Le musée lui consacre une exposition.
      synonyms: [expo (fam.)]
    - definition: Situation d'un lieu par rapport au soleil.
      example: La terrasse a une bonne exposition.
      synonyms: [orientation]
    - definition: Fait d'être soumis à l'action de quelque chose.
      example: L'exposition au bruit fatigue.
  analogies:
    exposition d'art: [musée, galerie, vernissage, catalogue, commissaire, cimaise]
- lemma: expression
  category: n.f.
  senses:
    - definition: Groupe de mots en usage dans une langue.
      example: Que veut dire cette expression ?
      synonyms: [locution, tournure, formule]
    - definition: Action de faire connaître ce que l'on pense ou ressent.
      example: Ce vote est l'expression d'une colère.
      synonyms: [manifestation, traduction, signe]
    - definition: Ce que le visage laisse paraître.
      example: Il avait une expression inquiète.
      synonyms: [air, mine, physionomie]
- lemma: exprimer
  category: v.
  etymology: Du latin exprimere, « faire sortir en pressant ».
  senses:
    - definition: Faire connaître par des mots, des gestes ou un art.
      example: Elle a exprimé son désaccord.
      synonyms: [manifester, formuler, dire, marquer]
      antonyms: [taire, dissimuler]
    - definition: Faire connaître sa pensée par la parole.
      labels: [pronominal]
      example: Il s'exprime avec aisance.
      synonyms: [parler]
      antonyms: [se taire]
- lemma: extérieur
  category: adj.
  etymology: Du latin exterior.
  senses:
    - definition: Qui est au-dehors ou tourné vers le dehors.
      example: La paroi extérieure est en brique.
      synonyms: [externe]
      antonyms: [intérieur, interne]
    - definition: Qui concerne les autres pays.
      example: Le président conduit la politique extérieure.
      synonyms: [étranger, international]
      antonyms: [intérieur]
- lemma: extérieur
  category: n.m.
  senses:
    - definition: Espace situé hors d'un lieu, ou face visible d'une chose.
      example: Le bruit vient de l'extérieur.
      synonyms: [dehors]
      antonyms: [intérieur]
- lemma: extrême
  category: adj.
  etymology: Du latin extremus, « le plus à l'extérieur ».
  senses:
    - definition: Qui atteint le plus haut degré.
      example: Il fait une chaleur extrême.
      synonyms: [intense, exceptionnel, excessif]
      antonyms: [modéré]
    - definition: Qui est tout au bout.
      example: Il a attendu l'extrême limite.
      synonyms: [dernier, ultime]
    - definition: Très éloigné du juste milieu.
      example: Elle défend des positions extrêmes.
      synonyms: [radical, outrancier]
      antonyms: [mesuré]
- lemma: extrêmement
  category: adv.
  senses:
    - definition: À un très haut degré.
      example: Ce cas est extrêmement rare.
      synonyms: [très, infiniment, terriblement, excessivement]
- lemma: fabriquer
  category: v.
  etymology: Du latin fabricare, de faber, « artisan ».
  senses:
    - definition: Faire un objet en transformant des matériaux.
      example: Cet atelier fabrique des jouets.
      synonyms: [produire, confectionner, construire, façonner]
    - definition: Inventer pour tromper.
      example: Il a fabriqué de fausses preuves.
      synonyms: [inventer, forger]
    - definition: Être occupé à quelque chose.
      labels: [familier]
      example: Qu'est-ce que tu fabriques ?
      synonyms: [faire, ficher (fam.), trafiquer (fam.)]
- lemma: facile
  category: adj.
  etymology: Du latin facilis, de facere, « faire ».
  senses:
    - definition: Qui se fait ou se comprend sans effort.
      example: Cette recette est facile.
      synonyms: [simple, aisé, élémentaire, enfantin]
      antonyms: [difficile, compliqué]
    - definition: Avec qui l'on s'entend sans peine.
      example: Il a un caractère facile.
      synonyms: [accommodant, conciliant, souple]
      antonyms: [difficile]
- lemma: facilement
  category: adv.
  senses:
    - definition: Sans effort ni obstacle.
      example: Vous trouverez facilement la maison.
      synonyms: [aisément]
      antonyms: [difficilement, péniblement]
    - definition: Pour peu de chose.
      example: Il se vexe facilement.
      synonyms: [vite]
- lemma: façon
  category: n.f.
  etymology: Du latin factio, « action de faire ».
  senses:
    - definition: Forme particulière que prend une action.
      example: Il y a plusieurs façons de cuire le riz.
      synonyms: [manière, méthode, moyen]
    - definition: Au pluriel, comportement en société ou politesse affectée.
      example: Ne faites pas tant de façons.
      synonyms: [manière, cérémonie, chichi (fam.)]
- lemma: facteur
  category: n.m.
  etymology: Du latin factor, « celui qui fait ».
  senses:
    - definition: Élément qui contribue à un résultat.
      example: Le prix est un facteur décisif.
      synonyms: [élément, paramètre, critère, cause]
    - definition: Personne qui distribue le courrier.
      example: Le facteur passe vers onze heures.
      synonyms: [postier, préposé]
    - definition: Chacun des termes d'une multiplication.
      example: L'ordre des facteurs ne change pas le produit.
  analogies:
    tournée du facteur: [courrier, lettre, colis, recommandé, sacoche, poste]
- lemma: faible
  category: adj.
  etymology: Du latin flebilis, « digne d'être pleuré ».
  senses:
    - definition: Qui manque de force physique.
      example: Le malade est encore faible.
      synonyms: [fragile, fatigué, chancelant]
      antonyms: [fort, vigoureux]
    - definition: Peu important ou peu intense.
      example: Le risque est faible.
      synonyms: [minime, léger, mince, réduit]
      antonyms: [élevé, grand]
    - definition: Qui manque de fermeté.
      example: Il est trop faible avec ses enfants.
      synonyms: [indulgent, mou, complaisant]
      antonyms: [ferme]
    - definition: D'un niveau insuffisant.
      example: Elle est faible en calcul.
      synonyms: [médiocre, mauvais]
      antonyms: [bon, fort]
- lemma: faillir
  category: v.
  etymology: Du latin fallere, « tromper, échapper à ».
  senses:
    - definition: Être tout près de faire ou de subir quelque chose.
      example: J'ai failli tomber.
      synonyms: [manquer]
    - definition: Ne pas remplir une obligation.
      labels: [soutenu]
      example: Il a failli à son devoir.
      synonyms: [manquer, se dérober]
