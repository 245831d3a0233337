- lemma: prix
  category: n.m.
  etymology: Du latin pretium.
  senses:
    - definition: Somme qu'il faut payer pour obtenir quelque chose.
      example: Le prix du billet a augmenté.
      synonyms: [coût, tarif, montant]
    - definition: Distinction donnée aux meilleurs.
      example: Son roman a reçu un prix.
      synonyms: [récompense, distinction, trophée]
    - definition: Importance que l'on accorde à une chose.
      example: J'attache beaucoup de prix à ton amitié.
      synonyms: [valeur, importance]
  analogies:
    baisse de prix: [rabais, remise, réduction, solde, promotion, ristourne]
    juger un prix: [cher, abordable, modique, exorbitant, gratuit]
- lemma: probablement
  category: adv.
  senses:
    - definition: Selon toute apparence, mais sans certitude.
      example: Il arrivera probablement en retard.
      synonyms: [sans doute, vraisemblablement, sûrement]
- lemma: problème
  category: n.m.
  etymology: Du grec problêma, « obstacle, question ».
  senses:
    - definition: Situation difficile à laquelle il faut remédier.
      example: Nous avons un problème avec la chaudière.
      synonyms: [ennui, difficulté, souci, pépin (fam.)]
      antonyms: [solution]
    - definition: Question à résoudre par le raisonnement ou le calcul.
      example: Ce problème de géométrie est ardu.
      synonyms: [exercice, question]
- lemma: procédure
  category: n.f.
  senses:
    - definition: Suite d'étapes à respecter pour obtenir un résultat.
      example: Suivez la procédure d'inscription.
      synonyms: [démarche, méthode, protocole]
    - definition: Ensemble des actes et des formes d'une action en justice.
      labels: [droit]
      example: Elle a engagé une procédure de divorce.
      synonyms: [action, instance]
- lemma: procès
  category: n.m.
  etymology: Du latin processus, « marche en avant ».
  senses:
    - definition: Litige ou accusation soumis à un tribunal.
      example: Il a gagné son procès.
      synonyms: [affaire, cause]
    - definition: Mise en cause sévère et méthodique.
      labels: [figuré]
      example: Ce livre fait le procès de la publicité.
      synonyms: [critique]
      antonyms: [éloge]
  analogies:
    acteurs du procès: [juge, avocat, accusé, témoin, juré, procureur]
    déroulement du procès: [audience, réquisitoire, plaidoirie, délibéré, verdict, appel]
- lemma: processus
  category: n.m.
  etymology: Mot latin signifiant « progression ».
  senses:
    - definition: Enchaînement de faits ou d'opérations qui mène à un résultat.
      example: L'érosion est un processus très lent.
      synonyms: [mécanisme, évolution, phénomène]
- lemma: prochain
  category: adj.
  senses:
    - definition: Qui vient tout de suite après, dans le temps ou l'espace.
      example: Je descends à la prochaine station.
      antonyms: [précédent, dernier]
    - definition: Qui va se produire bientôt.
      example: On annonce son départ prochain.
      synonyms: [imminent]
      antonyms: [lointain]
- lemma: proche
  category: adj.
  senses:
    - definition: Situé à peu de distance.
      example: L'hôtel est proche de la gare.
      synonyms: [voisin]
      antonyms: [éloigné, lointain]
    - definition: Qui va bientôt arriver.
      example: La fin est proche.
      synonyms: [imminent]
      antonyms: [lointain]
    - definition: Uni par l'affection ou la parenté.
      example: Ce sont des amis très proches.
      synonyms: [intime, lié, uni]
    - definition: Peu différent.
      example: Nos opinions sont assez proches.
      synonyms: [voisin, semblable, comparable]
      antonyms: [opposé]
- lemma: production
  category: n.f.
  senses:
    - definition: Action de créer des biens ou de l'énergie.
      example: L'usine a lancé la production du nouveau modèle.
      synonyms: [fabrication]
      antonyms: [consommation]
    - definition: Ensemble de ce que fournit une terre, une entreprise ou un artiste.
      example: La production de blé a baissé.
      synonyms: [récolte]
    - definition: Financement d'un film ou d'un spectacle, ou l'œuvre elle-même.
      example: C'est une production franco-belge.
      synonyms: [film, réalisation]
- lemma: produire
  category: v.
  etymology: Du latin producere, « mener en avant ».
  senses:
    - definition: Faire exister un bien par le travail ou par la nature.
      example: Cette usine produit des vélos.
      synonyms: [fabriquer, fournir]
      antonyms: [consommer]
    - definition: Avoir pour conséquence.
      example: Son discours a produit une vive émotion.
      synonyms: [provoquer, causer, susciter, engendrer]
    - definition: Avoir lieu.
      labels: [pronominal]
      example: L'accident s'est produit à l'aube.
      synonyms: [arriver, survenir, se passer]
    - definition: Paraître en public dans un spectacle.
      labels: [pronominal]
      example: Le groupe se produira à Genève.
      synonyms: [jouer]
    - definition: Montrer un document à l'appui de ses dires.
      example: Vous devrez produire un certificat.
      synonyms: [présenter, fournir]
- lemma: produit
  category: n.m.
  senses:
    - definition: Bien tiré de la nature ou fabriqué, destiné à la vente ou à l'usage.
      example: Ce magasin vend des produits régionaux.
      synonyms: [article, marchandise, denrée]
    - definition: Ce qui résulte d'une activité.
      example: Ce livre est le produit de dix ans de recherches.
      synonyms: [fruit, résultat]
    - definition: Somme que rapporte une opération.
      example: Le produit de la vente ira à une association.
      synonyms: [recette, bénéfice]
    - definition: Résultat d'une multiplication.
      labels: [mathématiques]
      example: Le produit de six par sept est quarante-deux.
- lemma: prof
  category: n.
  etymology: Abréviation de professeur.
  senses:
    - definition: Personne qui enseigne une matière.
      labels: [familier]
      example: La prof de maths est absente.
      synonyms: [professeur, enseignant]
- lemma: professeur
  category: n.
  etymology: Du latin professor.
  senses:
    - definition: Personne dont le métier est d'enseigner une matière ou un art.
      example: Le professeur corrige les copies.
      synonyms: [enseignant, maître, prof (fam.)]
      antonyms: [élève]
  analogies:
    travail du professeur: [cours, leçon, expliquer, interroger, corriger, noter]
    lieux d'enseignement: [école, collège, lycée, université, conservatoire]
- lemma: professionnel
  category: adj.
  senses:
    - definition: Qui concerne le métier que l'on exerce.
      example: Elle a une longue expérience professionnelle.
    - definition: Qui exerce une activité pour en vivre.
      example: Il est footballeur professionnel.
      antonyms: [amateur]
- lemma: professionnel
  category: n.
  senses:
    - definition: Personne qui exerce un métier et en a la compétence.
      example: Confiez ces travaux à un professionnel.
      synonyms: [spécialiste, expert, pro (fam.)]
      antonyms: [amateur]
- lemma: profil
  category: n.m.
  etymology: De l'italien profilo.
  senses:
    - definition: Contour d'un visage ou d'un objet vu de côté.
      example: Son profil se découpe sur le mur.
      synonyms: [silhouette, contour]
    - definition: Ensemble des traits et des aptitudes qui caractérisent quelqu'un.
      example: Elle a le profil idéal pour ce poste.
    - definition: Page qui présente un utilisateur sur un service en ligne.
      example: Il a changé la photo de son profil.
      synonyms: [compte]
- lemma: profit
  category: n.m.
  etymology: Du latin profectus, « progrès ».
  senses:
    - definition: Argent que rapporte une activité, une fois les frais payés.
      example: La société a réalisé d'énormes profits.
      synonyms: [bénéfice, gain]
      antonyms: [perte, déficit]
    - definition: Bien que l'on retire de quelque chose.
      example: Il a tiré profit de tes conseils.
      synonyms: [avantage, parti, bénéfice]
- lemma: profiter
  category: v.
  senses:
    - definition: Tirer un avantage ou un plaisir de quelque chose.
      example: Profitons du beau temps.
      synonyms: [jouir]
    - definition: Exploiter sans scrupule.
      example: Il profite de ta gentillesse.
      synonyms: [abuser, se servir]
    - definition: Être utile à quelqu'un.
      example: Cette mesure profite aux familles.
      synonyms: [servir, bénéficier]
      antonyms: [nuire]
- lemma: profond
  category: adj.
  etymology: Du latin profundus.
  senses:
    - definition: Qui descend loin sous la surface ou s'étend loin de l'ouverture.
      example: Ce puits est très profond.
      antonyms: [superficiel]
    - definition: Très intense et durable.
      example: J'ai pour elle un profond respect.
      synonyms: [immense, vif, grand, intense]
      antonyms: [léger]
    - definition: Qui va au-delà des apparences.
      example: Voilà une réflexion profonde.
      synonyms: [pénétrant, perspicace]
      antonyms: [superficiel, creux]
- lemma: programme
  category: n.m.
  etymology: Du grec programma, « affiche ».
  senses:
    - definition: Suite d'activités prévues.
      example: Quel est le programme de la journée ?
      synonyms: [planning, plan, calendrier]
    - definition: Ce que diffuse une chaîne de radio ou de télévision.
      example: Ce programme est destiné aux enfants.
      synonyms: [émission]
    - definition: Ensemble des mesures que propose un parti ou un candidat.
      example: La candidate a présenté son programme.
      synonyms: [projet, plateforme]
    - definition: Ensemble des connaissances à enseigner dans une classe.
      example: Ce roman est au programme de seconde.
    - definition: Suite d'instructions qu'exécute un ordinateur.
      labels: [informatique]
      example: Ce programme trie les photos.
      synonyms: [logiciel, application]
- lemma: progrès
  category: n.m.
  etymology: Du latin progressus, « marche en avant ».
  senses:
    - definition: Changement en mieux.
      example: On note un net progrès en orthographe.
      synonyms: [amélioration, avancée]
      antonyms: [recul, régression]
    - definition: Évolution de l'humanité vers plus de savoir et de bien-être.
      example: Les philosophes des Lumières croyaient au progrès.
      antonyms: [décadence]
    - definition: Fait de gagner du terrain.
      example: Rien n'arrête les progrès de l'incendie.
      synonyms: [avance, propagation, extension]
- lemma: projet
  category: n.m.
  senses:
    - definition: Ce que l'on a l'intention de faire.
      example: Elle a le projet d'ouvrir une librairie.
      synonyms: [intention, idée, ambition, dessein (sout.)]
    - definition: Premier état d'un texte ou d'un ouvrage.
      example: L'architecte nous a soumis un projet.
      synonyms: [ébauche, esquisse, plan]
    - definition: Travail organisé en vue d'une réalisation précise.
      example: Dix ingénieurs travaillent sur ce projet.
      synonyms: [chantier, programme, opération]
- lemma: promenade
  category: n.f.
  senses:
    - definition: Trajet que l'on fait pour se détendre ou prendre l'air.
      example: Nous avons fait une promenade en forêt.
      synonyms: [balade, tour, marche, excursion]
    - definition: Voie aménagée pour les flâneurs.
      example: Une promenade plantée de palmiers longe la mer.
      synonyms: [allée, avenue, mail]
- lemma: promener
  category: v.
  senses:
    - definition: Aller d'un endroit à un autre pour le plaisir.
      labels: [pronominal]
      example: Ils se promènent le long du canal.
      synonyms: [se balader (fam.), flâner, marcher, déambuler]
    - definition: Conduire dehors pour faire prendre l'air.
      example: Elle promène son chien.
      synonyms: [sortir, balader (fam.)]
    - definition: Faire aller lentement çà et là.
      example: Il promène ses doigts sur le clavier.
      synonyms: [passer]
- lemma: promesse
  category: n.f.
  senses:
    - definition: Parole par laquelle on s'engage à faire quelque chose.
      example: Il a tenu sa promesse.
      synonyms: [engagement, parole, serment]
    - definition: Signe qui fait espérer quelque chose.
      example: Ces fleurs sont la promesse d'une belle récolte.
      synonyms: [annonce, présage, gage]
- lemma: promettre
  category: v.
  etymology: Du latin promittere.
  senses:
    - definition: S'engager à faire ou à donner quelque chose.
      example: Elle m'a promis de venir.
      synonyms: [jurer]
    - definition: Faire attendre ou espérer.
      example: Ce ciel promet une belle journée.
      synonyms: [annoncer, présager]
    - definition: Prendre une ferme résolution.
      labels: [pronominal]
      example: Je me suis promis de ne plus fumer.
      synonyms: [se jurer, décider]
- lemma: promis
  category: adj.
  senses:
    - definition: Que l'on s'est engagé à donner ou à faire.
      example: Il attend toujours la récompense promise.
      synonyms: [convenu, dû]
    - definition: Que le sort réserve à quelque chose.
      example: Elle est promise à un bel avenir.
- lemma: prononcer
  category: v.
  etymology: Du latin pronuntiare, « proclamer ».
  senses:
    - definition: Former les sons d'un mot.
      example: Ce nom est difficile à prononcer.
      synonyms: [articuler, dire]
    - definition: Dire à voix haute, souvent en public.
      example: Le maire a prononcé quelques mots.
      synonyms: [dire, énoncer]
    - definition: Faire connaître une décision officielle.
      example: Le tribunal a prononcé son jugement.
      synonyms: [rendre]
    - definition: Donner son avis ou faire un choix.
      labels: [pronominal]
      example: Les experts refusent de se prononcer.
      synonyms: [trancher, se décider, statuer]
      antonyms: [s'abstenir]
- lemma: propos
  category: n.m.
  senses:
    - definition: Au pluriel, ce que l'on dit.
      example: Ses propos ont choqué l'assistance.
      synonyms: [parole, déclaration, mot]
    - definition: Ce que l'on a l'intention de faire ou de montrer.
      labels: [soutenu]
      example: Mon propos n'est pas de vous juger.
      synonyms: [but, intention, objectif, dessein (sout.)]
- lemma: proposer
  category: v.
  etymology: Du latin proponere, « placer devant ».
  senses:
    - definition: Soumettre une idée au choix de quelqu'un.
      example: Je propose une autre solution.
      synonyms: [suggérer, présenter, avancer, soumettre]
      antonyms: [imposer]
    - definition: Mettre à la disposition de quelqu'un.
      example: Il m'a proposé son aide.
      synonyms: [offrir]
    - definition: Se fixer pour but.
      labels: [pronominal]
      example: Elle se propose d'écrire un livre.
      synonyms: [projeter, envisager]
- lemma: proposition
  category: n.f.
  senses:
    - definition: Ce que l'on soumet à l'accord de quelqu'un.
      example: J'accepte votre proposition.
      synonyms: [offre, suggestion]
    - definition: Partie d'une phrase organisée autour d'un verbe.
      labels: [grammaire]
      example: Soulignez la proposition relative.
    - definition: Énoncé qui peut être vrai ou faux.
      example: Démontrez la proposition suivante.
      synonyms: [assertion, affirmation, énoncé]
- lemma: propre
  category: adj.
  etymology: Du latin proprius.
  senses:
    - definition: Sans tache ni saleté.
      example: La cuisine est propre.
      synonyms: [net, impeccable, immaculé, nickel (fam.)]
      antonyms: [sale]
    - definition: Qui appartient à quelqu'un ou à quelque chose, et à nul autre.
      example: Chaque région a son caractère propre.
      synonyms: [particulier, spécifique, personnel]
      antonyms: [commun]
    - definition: Qui convient à un usage.
      example: Cette eau est propre à la consommation.
      synonyms: [apte, bon]
      antonyms: [impropre]
    - definition: Qui pollue peu.
      example: La ville mise sur les énergies propres.
      synonyms: [vert, écologique]
      antonyms: [polluant]
    - definition: Se dit du sens premier d'un mot.
      example: Prenez ce verbe au sens propre.
      synonyms: [littéral]
      antonyms: [figuré]
