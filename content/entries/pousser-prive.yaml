- lemma: pousser
  category: v.
  etymology: Du latin pulsare, « heurter ».
  senses:
    - definition: Exercer une force pour déplacer ou éloigner.
      example: Aide-moi à pousser l'armoire.
      synonyms: [déplacer, bouger]
      antonyms: [tirer]
    - definition: Amener quelqu'un à agir.
      example: Ses parents l'ont poussée à continuer.
      synonyms: [inciter, encourager, engager, exhorter]
      antonyms: [dissuader]
    - definition: Se développer, en parlant des végétaux, des cheveux ou des dents.
      example: Le blé pousse bien cette année.
      synonyms: [croître, grandir, se développer]
    - definition: Faire entendre avec force.
      example: Il a poussé un cri.
      synonyms: [jeter, lancer, émettre]
    - definition: Mener plus loin.
      example: Il faudrait pousser les recherches.
      synonyms: [approfondir, poursuivre]
- lemma: pouvoir
  category: v.
  senses:
    - definition: Être capable de faire quelque chose.
      example: Je ne peux pas soulever cette malle.
    - definition: Avoir le droit ou la permission de faire quelque chose.
      example: Vous pouvez entrer.
    - definition: Avoir des chances de se produire.
      example: Il peut neiger cette nuit.
- lemma: pouvoir
  category: n.m.
  senses:
    - definition: Autorité de ceux qui gouvernent.
      example: Ce parti est au pouvoir depuis dix ans.
      synonyms: [gouvernement]
    - definition: Capacité de faire quelque chose ou de produire un effet.
      example: La musique a le pouvoir de m'apaiser.
      synonyms: [faculté, capacité, don, propriété]
      antonyms: [impuissance]
    - definition: Influence que l'on exerce sur quelqu'un.
      example: Il a trop de pouvoir sur son frère.
      synonyms: [ascendant, emprise, autorité, influence]
    - definition: Écrit qui autorise à agir au nom d'un autre.
      example: Je vous ai signé un pouvoir pour l'assemblée.
      synonyms: [procuration, mandat]
  analogies:
    exercer le pouvoir: [gouverner, régner, diriger, commander, légiférer]
    quitter le pouvoir: [abdiquer, démissionner, destitution, alternance, révolution]
- lemma: pratique
  category: adj.
  etymology: Du grec praktikos, « propre à l'action ».
  senses:
    - definition: Facile à utiliser et bien adapté à son usage.
      example: Ce sac est très pratique.
      synonyms: [commode, fonctionnel, maniable, utile]
      antonyms: [malcommode]
    - definition: Qui concerne l'action et les réalités de tous les jours.
      example: Passons aux questions pratiques.
      synonyms: [concret, matériel]
      antonyms: [théorique]
- lemma: pratique
  category: n.f.
  senses:
    - definition: Fait d'exercer une activité, et savoir-faire qui en résulte.
      example: Cela viendra avec la pratique.
      synonyms: [expérience, exercice, habitude]
      antonyms: [théorie]
    - definition: Manière habituelle d'agir.
      example: Le pourboire est une pratique courante.
      synonyms: [usage, coutume, habitude]
- lemma: pratiquer
  category: v.
  senses:
    - definition: Se livrer régulièrement à une activité.
      example: Elle pratique la médecine depuis vingt ans.
      synonyms: [exercer]
    - definition: Exécuter une opération.
      example: Le chirurgien a pratiqué une incision.
      synonyms: [effectuer, réaliser, faire]
    - definition: Observer les rites d'une religion.
      example: Il est croyant, mais ne pratique pas.
- lemma: précédent
  category: adj.
  senses:
    - definition: Qui vient juste avant.
      example: Relisez le chapitre précédent.
      synonyms: [antérieur]
      antonyms: [suivant]
- lemma: précédent
  category: n.m.
  senses:
    - definition: Fait antérieur qui peut servir d'exemple ou de justification.
      example: C'est une crise sans précédent.
      synonyms: [exemple, équivalent]
- lemma: précis
  category: adj.
  etymology: Du latin praecisus, « coupé net ».
  senses:
    - definition: Qui ne laisse aucune place au doute.
      example: Donnez-moi des indications précises.
      synonyms: [clair, net, détaillé, explicite]
      antonyms: [vague, imprécis]
    - definition: Qui ne s'écarte pas de la mesure ou du but.
      example: Cette balance est très précise.
      synonyms: [exact, juste, fidèle]
      antonyms: [approximatif]
- lemma: précisément
  category: adv.
  senses:
    - definition: Avec exactitude.
      example: Décrivez précisément ce que vous avez vu.
      synonyms: [exactement, clairement, rigoureusement]
      antonyms: [vaguement]
    - definition: Souligne une coïncidence.
      example: C'est précisément ce que je craignais.
      synonyms: [justement, exactement]
- lemma: préciser
  category: v.
  senses:
    - definition: Exprimer de façon plus nette ou plus détaillée.
      example: Veuillez préciser votre demande.
      synonyms: [détailler, clarifier, expliciter, spécifier]
    - definition: Devenir plus net.
      labels: [pronominal]
      example: Le danger se précise.
      synonyms: [se dessiner, se confirmer]
      antonyms: [s'estomper]
- lemma: préférer
  category: v.
  etymology: Du latin praeferre, « porter en avant ».
  senses:
    - definition: Aimer mieux une personne ou une chose qu'une autre.
      example: Pour les longs trajets, je préfère le train.
      synonyms: [privilégier, choisir]
- lemma: premier
  category: adj.
  etymology: Du latin primarius.
  senses:
    - definition: Qui vient avant tous les autres dans le temps ou l'espace.
      example: La première étape est la plus dure.
      synonyms: [initial]
      antonyms: [dernier]
    - definition: Qui l'emporte sur tous les autres en valeur ou en importance.
      example: La sécurité est notre premier souci.
      synonyms: [principal, essentiel, primordial]
      antonyms: [dernier]
    - definition: Se dit d'un entier qui a exactement deux diviseurs, un et lui-même.
      labels: [mathématiques]
      example: Treize est un nombre premier.
- lemma: prendre
  category: v.
  etymology: Du latin prehendere, « saisir ».
  senses:
    - definition: Mettre dans sa main ou avec soi.
      example: Elle prend un livre sur l'étagère.
      synonyms: [saisir, attraper, empoigner]
      antonyms: [lâcher, poser]
    - definition: S'approprier ce qui est à autrui.
      example: On m'a pris mon portefeuille.
      synonyms: [voler, dérober, piquer (fam.)]
      antonyms: [rendre]
    - definition: Manger ou boire.
      example: Je prendrai un café.
      synonyms: [boire, consommer, avaler]
    - definition: Utiliser un moyen de transport ou une voie.
      example: Prenez la deuxième rue à droite.
      synonyms: [emprunter, suivre]
    - definition: Exiger un certain temps.
      example: Ce travail prend deux heures.
      synonyms: [demander, nécessiter, exiger]
    - definition: Devenir ferme.
      example: Le ciment commence à prendre.
      synonyms: [durcir, se solidifier, épaissir]
- lemma: préparer
  category: v.
  etymology: Du latin praeparare.
  senses:
    - definition: Mettre en état de servir ou d'être consommé.
      example: Il prépare le dîner.
      synonyms: [faire, cuisiner, confectionner, apprêter]
    - definition: Faire à l'avance ce qu'il faut pour qu'une chose réussisse.
      example: Nous préparons notre voyage.
      synonyms: [organiser, planifier]
      antonyms: [improviser]
    - definition: Rendre capable d'affronter une épreuve.
      example: Elle prépare ses élèves au concours.
      synonyms: [former, entraîner]
    - definition: Être sur le point de se produire.
      labels: [pronominal]
      example: Un orage se prépare.
      synonyms: [s'annoncer, approcher, couver]
- lemma: près
  category: adv.
  senses:
    - definition: À une faible distance dans l'espace ou dans le temps.
      example: J'habite tout près.
      synonyms: [à côté]
      antonyms: [loin]
    - definition: Suivi de « de » et d'un nombre, un peu moins de.
      example: Il a attendu près de deux heures.
- lemma: présence
  category: n.f.
  senses:
    - definition: Fait de se trouver dans un lieu.
      example: Votre présence est indispensable.
      synonyms: [participation, venue]
      antonyms: [absence]
    - definition: Qualité d'une personne qui s'impose à l'attention.
      example: Cette actrice a beaucoup de présence.
      synonyms: [charisme, personnalité, magnétisme]
- lemma: présent
  category: adj.
  etymology: Du latin praesens.
  senses:
    - definition: Qui se trouve dans le lieu dont on parle.
      example: Tous les élèves sont présents.
      antonyms: [absent]
    - definition: Qui existe au moment où l'on parle.
      example: La situation présente est délicate.
      synonyms: [actuel]
      antonyms: [passé, futur]
- lemma: présent
  category: n.m.
  senses:
    - definition: Partie du temps que l'on est en train de vivre.
      example: Il vit dans le présent.
      synonyms: [instant, immédiat]
      antonyms: [passé, avenir]
    - definition: Temps du verbe qui situe l'action au moment où l'on parle.
      labels: [grammaire]
      example: Conjuguez ce verbe au présent.
    - definition: Ce que l'on offre.
      labels: [soutenu]
      example: Les invités apportèrent des présents.
      synonyms: [cadeau, don, offrande]
- lemma: présenter
  category: v.
  senses:
    - definition: Faire connaître une personne à une autre.
      example: Je te présente ma sœur.
    - definition: Mettre sous les yeux.
      example: Veuillez présenter votre billet.
      synonyms: [montrer, produire, tendre]
    - definition: Faire connaître à un public.
      example: Elle présente son projet au conseil.
      synonyms: [exposer, soumettre, expliquer]
    - definition: Avoir tel caractère.
      example: Cette méthode présente des risques.
      synonyms: [comporter, avoir, offrir]
    - definition: Venir en un lieu où l'on est attendu.
      labels: [pronominal]
      example: Présentez-vous à l'accueil à neuf heures.
      synonyms: [se rendre, venir]
    - definition: Être candidat.
      labels: [pronominal]
      example: Elle se présente aux élections municipales.
    - definition: Se produire à un moment donné.
      labels: [pronominal]
      example: Une occasion s'est présentée.
      synonyms: [survenir, s'offrir, surgir]
- lemma: président
  category: n.
  etymology: Du latin praesidens, « qui siège devant ».
  senses:
    - definition: Chef de l'État dans une république.
      example: Le président est élu pour cinq ans.
    - definition: Personne qui dirige une assemblée, un tribunal, une association ou une société.
      example: La présidente du club a démissionné.
      synonyms: [dirigeant, responsable]
- lemma: présidentiel
  category: adj.
  senses:
    - definition: Qui concerne le chef de l'État dans une république.
      example: L'élection présidentielle aura lieu en avril.
- lemma: presque
  category: adv.
  senses:
    - definition: Pas tout à fait, mais il s'en faut de peu.
      example: J'ai presque fini.
      synonyms: [quasiment, pratiquement, à peu près]
- lemma: presser
  category: v.
  etymology: Du latin pressare.
  senses:
    - definition: Serrer pour faire sortir un liquide.
      example: Pressez deux citrons.
      synonyms: [écraser]
    - definition: Appuyer sur quelque chose.
      example: Elle presse le bouton.
      synonyms: [enfoncer, pousser, actionner]
    - definition: Aller plus vite.
      labels: [pronominal]
      example: Pressez-vous, le train va partir.
      synonyms: [se dépêcher, se hâter, se grouiller (fam.)]
      antonyms: [traîner]
    - definition: Demander avec insistance à quelqu'un d'agir.
      example: On le presse de répondre.
      synonyms: [sommer, conjurer, prier]
    - definition: Ne souffrir aucun retard.
      example: Rien ne presse.
      synonyms: [urger (fam.)]
- lemma: pression
  category: n.f.
  etymology: Du latin pressio.
  senses:
    - definition: Force exercée sur une surface.
      example: Une simple pression du doigt suffit.
      synonyms: [poussée, appui]
    - definition: Influence insistante exercée pour contraindre quelqu'un.
      example: Il a cédé à la pression de sa famille.
      synonyms: [insistance, contrainte, influence]
    - definition: Tension nerveuse causée par un enjeu.
      example: Elle supporte bien la pression.
      synonyms: [stress, tension]
- lemma: prêt
  category: adj.
  senses:
    - definition: Mis en état de servir ou d'agir.
      example: Le repas est prêt.
    - definition: Qui accepte d'avance de faire quelque chose.
      example: Je suis prêt à vous aider.
      synonyms: [disposé, décidé, résolu]
- lemma: prêt
  category: n.m.
  senses:
    - definition: Somme ou objet confiés à quelqu'un qui devra les rendre.
      example: La banque nous a accordé un prêt.
      synonyms: [crédit, avance]
  analogies:
    rembourser un prêt: [intérêt, taux, mensualité, échéance, dette, hypothèque]
- lemma: prétendre
  category: v.
  etymology: Du latin praetendere, « tendre en avant ».
  senses:
    - definition: Affirmer, souvent sans preuve.
      example: Il prétend qu'il n'a rien vu.
      synonyms: [soutenir, affirmer, assurer, alléguer]
    - definition: Avoir la ferme intention de faire quelque chose.
      example: Je ne prétends pas vous convaincre.
      synonyms: [vouloir, entendre, espérer]
    - definition: Réclamer comme un droit ou viser comme un but.
      labels: [soutenu]
      example: Elle peut prétendre à ce poste.
      synonyms: [aspirer]
      antonyms: [renoncer]
- lemma: prêter
  category: v.
  etymology: Du latin praestare, « fournir ».
  senses:
    - definition: Confier une chose à condition qu'elle soit rendue.
      example: Peux-tu me prêter vingt euros ?
      synonyms: [avancer, passer]
      antonyms: [emprunter]
    - definition: Supposer chez quelqu'un des paroles ou des pensées.
      example: On lui prête de grandes ambitions.
      synonyms: [attribuer, supposer]
    - definition: Fournir son aide ou son attention.
      example: Elle nous a prêté son concours.
      synonyms: [apporter, accorder, offrir]
    - definition: Être bien adapté à un usage.
      labels: [pronominal]
      example: Ce sol se prête à la vigne.
      synonyms: [convenir]
- lemma: prêtre
  category: n.m.
  etymology: Du grec presbuteros, « ancien ».
  senses:
    - definition: Homme qui a reçu le pouvoir de célébrer la messe et de donner les sacrements.
      example: Le prêtre a béni les mariés.
      synonyms: [curé, abbé, ecclésiastique]
    - definition: Personne chargée des cérémonies d'un culte, quel qu'il soit.
      example: Les prêtres égyptiens gardaient les temples.
  analogies:
    fonctions du prêtre: [messe, sermon, baptême, confession, bénédiction]
    membres du clergé: [diacre, vicaire, aumônier, évêque, cardinal, pape]
- lemma: preuve
  category: n.f.
  senses:
    - definition: Ce qui établit qu'une chose est vraie.
      example: Nous avons la preuve de son innocence.
      synonyms: [démonstration, confirmation]
    - definition: Acte qui révèle un sentiment ou une qualité.
      example: C'est une belle preuve d'amitié.
      synonyms: [marque, témoignage, signe, gage]
- lemma: prévenir
  category: v.
  etymology: Du latin praevenire, « devancer ».
  senses:
    - definition: Mettre au courant, à l'avance ou sans tarder.
      example: Préviens-moi si tu es en retard.
      synonyms: [avertir, informer, aviser, alerter]
    - definition: Empêcher un mal par des précautions.
      example: Ce vaccin prévient la grippe.
      synonyms: [éviter, empêcher]
      antonyms: [provoquer]
    - definition: Satisfaire un désir avant qu'il soit exprimé.
      labels: [soutenu]
      example: Il prévient tous ses souhaits.
      synonyms: [devancer, anticiper]
- lemma: prévoir
  category: v.
  etymology: Du latin praevidere.
  senses:
    - definition: Juger à l'avance qu'une chose arrivera.
      example: Personne n'avait prévu cette crise.
      synonyms: [anticiper, pressentir, prédire, deviner]
    - definition: Organiser à l'avance.
      example: Nous avons prévu une sortie dimanche.
      synonyms: [programmer, planifier, projeter]
      antonyms: [improviser]
- lemma: prévu
  category: adj.
  senses:
    - definition: Fixé ou attendu à l'avance.
      example: Le train est arrivé à l'heure prévue.
      synonyms: [convenu, attendu]
      antonyms: [imprévu]
- lemma: prier
  category: v.
  etymology: Du latin precari.
  senses:
    - definition: S'adresser à Dieu ou à une divinité.
      example: Les fidèles prient en silence.
      synonyms: [se recueillir]
    - definition: Demander avec politesse ou insistance.
      example: Je vous prie de m'écouter.
      synonyms: [supplier, conjurer, implorer]
- lemma: prière
  category: n.f.
  senses:
    - definition: Paroles ou pensées que l'on adresse à Dieu ou à une divinité.
      example: Elle récite une prière.
      synonyms: [oraison, invocation]
    - definition: Demande insistante.
      example: Il est resté sourd à mes prières.
      synonyms: [supplication, requête, demande]
  analogies:
    lieux de prière: [église, temple, mosquée, synagogue, chapelle]
    formes de prière: [psaume, litanie, cantique, chapelet, bénédiction]
- lemma: primaire
  category: adj.
  etymology: Du latin primarius, « du premier rang ».
  senses:
    - definition: Qui forme le degré initial, en particulier de l'enseignement.
      example: Mon fils entre à l'école primaire.
      synonyms: [élémentaire]
    - definition: Qui manque de nuances.
      labels: [péjoratif]
      example: Ce raisonnement est un peu primaire.
      synonyms: [simpliste, sommaire, rudimentaire]
      antonyms: [subtil]
- lemma: prince
  category: n.m.
  etymology: Du latin princeps, « le premier ».
  senses:
    - definition: Fils d'un souverain ou membre d'une famille royale.
      example: Le prince héritera du trône.
    - definition: Souverain de certains petits États.
      example: Le prince de Monaco a ouvert la cérémonie.
      synonyms: [souverain, monarque]
- lemma: principal
  category: adj.
  etymology: Du latin principalis.
  senses:
    - definition: Qui est le plus important.
      example: Voici la raison principale de mon départ.
      synonyms: [essentiel, premier, majeur, fondamental]
      antonyms: [secondaire, accessoire]
- lemma: principalement
  category: adv.
  senses:
    - definition: Avant toute autre chose, pour la plus grande part.
      example: La région vit principalement du tourisme.
      synonyms: [surtout, essentiellement, avant tout]
      antonyms: [accessoirement]
- lemma: principe
  category: n.m.
  etymology: Du latin principium, « commencement ».
  senses:
    - definition: Règle morale qui guide la conduite.
      example: Mentir est contraire à mes principes.
      synonyms: [valeur, conviction, morale]
    - definition: Idée de base sur laquelle repose un raisonnement ou un fonctionnement.
      example: Le principe de cette machine est simple.
      synonyms: [fondement, base, idée]
    - definition: Au pluriel, notions élémentaires d'une science ou d'un art.
      example: Il apprend les principes du dessin.
      synonyms: [base, rudiment, élément]
- lemma: printemps
  category: n.m.
  etymology: Du latin primus tempus, « premier temps ».
  senses:
    - definition: Saison qui suit l'hiver, où la végétation renaît.
      example: Les hirondelles reviennent au printemps.
      synonyms: [renouveau (litt.)]
    - definition: Année d'âge.
      labels: [littéraire]
      example: Elle fête ses vingt printemps.
      synonyms: [an]
  analogies:
    réveil de la nature: [bourgeon, floraison, dégel, sève, éclosion]
    fleurs du printemps: [primevère, jonquille, muguet, lilas, tulipe, violette]
- lemma: prison
  category: n.f.
  senses:
    - definition: Établissement où l'on enferme les condamnés et certains accusés.
      example: La prison de la ville est surpeuplée.
      synonyms: [pénitencier, geôle (litt.), taule (pop.)]
    - definition: Peine qui prive de liberté.
      example: Elle risque deux ans de prison.
      synonyms: [détention, réclusion, emprisonnement]
      antonyms: [liberté]
  analogies:
    dans la prison: [cellule, cachot, parloir, barreau, gardien, détenu]
    sortir de prison: [libération, évasion, grâce, amnistie, réinsertion]
- lemma: prisonnier
  category: n.
  senses:
    - definition: Personne enfermée par la justice ou tombée aux mains de l'ennemi.
      example: Les prisonniers ont été libérés.
      synonyms: [détenu, captif, taulard (pop.)]
- lemma: privé
  category: adj.
  etymology: Du latin privatus.
  senses:
    - definition: Qui ne regarde que la personne et ses proches.
      example: Elle protège sa vie privée.
      synonyms: [personnel, intime]
      antonyms: [public]
    - definition: Où tout le monde n'a pas accès.
      example: Ce chemin est privé.
      synonyms: [réservé, particulier]
      antonyms: [public]
    - definition: Qui ne dépend pas de l'État.
      example: Il enseigne dans une école privée.
      synonyms: [libre, indépendant]
      antonyms: [public]
