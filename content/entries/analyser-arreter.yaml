- lemma: analyser
  category: v.
  senses:
    - definition: Étudier une chose en détail, en distinguant ses éléments.
      example: Les chercheurs analysent les résultats.
      synonyms: [étudier, examiner, décortiquer, disséquer, éplucher (fam.)]
      antonyms: [synthétiser]
- lemma: ancien
  category: adj.
  senses:
    - definition: Qui existe depuis longtemps ou date d'une époque lointaine.
      example: Cette coutume est très ancienne.
      synonyms: [vieux, antique, ancestral, séculaire]
      antonyms: [récent, moderne, nouveau]
    - definition: Qui a cessé d'être ce qu'il était.
      example: L'ancien propriétaire a refait la toiture.
      synonyms: [précédent]
      antonyms: [actuel, futur]
- lemma: ange
  category: n.m.
  etymology: Du grec angelos, « messager », par le latin.
  senses:
    - definition: Être céleste, messager de Dieu, souvent représenté avec des ailes.
      example: Deux anges ornent le portail de l'église.
      antonyms: [démon]
    - definition: Personne d'une grande douceur ou d'une grande bonté.
      example: Merci, tu es un ange !
      synonyms: [amour, trésor, perle]
- lemma: anglais
  category: adj.
  senses:
    - definition: De l'Angleterre ou de ses habitants.
      example: J'aime l'humour anglais.
- lemma: anglais
  category: n.m.
  senses:
    - definition: Langue germanique parlée notamment au Royaume-Uni, aux États-Unis et en Australie.
      example: La réunion se tiendra en anglais.
- lemma: angle
  category: n.m.
  etymology: Du latin angulus, « coin ».
  senses:
    - definition: Endroit où se rencontrent deux murs, deux bords ou deux rues.
      example: La pharmacie est à l'angle de la rue.
      synonyms: [coin]
    - definition: Figure formée par deux demi-droites issues d'un même point.
      labels: [géométrie]
      example: Tracez un angle de trente degrés.
    - definition: Manière particulière de considérer une question.
      example: Voyons le problème sous un autre angle.
      synonyms: [aspect, jour, perspective, éclairage]
  analogies:
    selon l'ouverture: [aigu, droit, obtus, plat, rentrant]
    mesure: [degré, radian, rapporteur, équerre, bissectrice, sinus]
- lemma: animal
  category: n.m.
  etymology: Du latin animal, de anima, « souffle de vie ».
  senses:
    - definition: Être vivant doué de sensibilité et le plus souvent de mouvement, par opposition aux plantes et, couramment, aux humains.
      example: Le renard est un animal sauvage.
      synonyms: [bête, créature]
  analogies:
    grands groupes: [mammifère, oiseau, reptile, poisson, amphibien, insecte, mollusque]
    régimes alimentaires: [carnivore, herbivore, omnivore, insectivore, granivore]
    gîtes: [terrier, nid, tanière, étable, niche]
- lemma: animer
  category: v.
  senses:
    - definition: Donner de la vie, du mouvement ou de l'entrain.
      example: Le marché anime le quartier.
      synonyms: [égayer, dynamiser, vivifier]
    - definition: Conduire une réunion, une émission ou une activité de groupe.
      example: Une journaliste animera le débat.
      synonyms: [diriger, mener, conduire, présenter]
    - definition: Pousser quelqu'un à agir, en parlant d'un sentiment.
      example: C'est la curiosité qui l'anime.
      synonyms: [pousser, motiver, guider, inspirer]
- lemma: année
  category: n.f.
  senses:
    - definition: Période de douze mois, en particulier du 1er janvier au 31 décembre.
      example: Ils ont passé deux années à l'étranger.
      synonyms: [an]
    - definition: Période d'activité qui revient tous les douze mois.
      example: L'année scolaire commence en septembre.
  analogies:
    divisions: [semestre, trimestre, saison, mois, semaine, jour]
    durées plus longues: [lustre, décennie, siècle, millénaire, ère]
- lemma: anniversaire
  category: n.m.
  etymology: Du latin anniversarius, « qui revient chaque année ».
  senses:
    - definition: Jour où revient la date d'une naissance ou d'un événement marquant.
      example: Elle fête son anniversaire samedi.
  analogies:
    la fête: [gâteau, bougie, cadeau, invitation, vœu]
    dates mémorables: [jubilé, cinquantenaire, centenaire, bicentenaire, commémoration]
- lemma: annoncer
  category: v.
  senses:
    - definition: Faire savoir une nouvelle.
      example: Elle nous a annoncé son départ.
      synonyms: [apprendre, communiquer, signaler, révéler, notifier]
      antonyms: [taire]
    - definition: Être le signe de ce qui va venir.
      example: Ces nuages annoncent un orage.
      synonyms: [présager, promettre, indiquer]
- lemma: annuel
  category: adj.
  senses:
    - definition: Qui revient tous les douze mois.
      example: L'assemblée annuelle se tient en juin.
    - definition: Qui dure douze mois ou porte sur cette durée.
      example: J'ai pris un abonnement annuel.
- lemma: annuler
  category: v.
  senses:
    - definition: Décider qu'une chose prévue n'aura pas lieu.
      example: La compagnie a annulé deux vols.
      synonyms: [supprimer, décommander]
      antonyms: [maintenir, confirmer]
    - definition: Déclarer sans valeur ni effet.
      example: Le tribunal a annulé cette décision.
      synonyms: [invalider, casser, infirmer, révoquer]
      antonyms: [valider]
- lemma: août
  category: n.m.
  etymology: Du latin augustus, mois dédié à l'empereur Auguste.
  senses:
    - definition: Huitième mois de l'année, qui compte trente et un jours.
      example: La boulangerie ferme en août.
- lemma: apercevoir
  category: v.
  senses:
    - definition: Voir de loin, brièvement ou avec peine.
      example: On aperçoit la mer entre les pins.
      synonyms: [entrevoir, distinguer, discerner, deviner]
    - definition: Prendre conscience de quelque chose.
      labels: [pronominal]
      example: Je me suis aperçu que j'avais oublié mes clés.
      synonyms: [remarquer, constater, découvrir, s'aviser (sout.)]
- lemma: apparaître
  category: v.
  senses:
    - definition: Devenir soudain visible.
      example: Une silhouette apparut dans le brouillard.
      synonyms: [surgir, se montrer, se dessiner, émerger]
      antonyms: [disparaître]
    - definition: Commencer d'exister.
      example: Cette mode est apparue après la guerre.
      synonyms: [naître, émerger, survenir]
    - definition: Se présenter à l'esprit sous tel aspect.
      example: La tâche apparaît difficile.
      synonyms: [sembler, paraître, se révéler]
- lemma: appareil
  category: n.m.
  senses:
    - definition: Assemblage de pièces conçu pour remplir une fonction.
      example: Cet appareil mesure l'humidité.
      synonyms: [instrument, dispositif, machine, engin]
    - definition: Véhicule aérien.
      example: L'appareil s'est posé sans encombre.
      synonyms: [avion, aéronef]
    - definition: Ensemble d'organes qui concourent à une même fonction.
      example: L'estomac fait partie de l'appareil digestif.
      synonyms: [système]
    - definition: Poste téléphonique.
      example: Qui est à l'appareil ?
      synonyms: [téléphone]
  analogies:
    à la maison: [aspirateur, réfrigérateur, four, lave-linge, téléviseur]
    pour mesurer: [thermomètre, baromètre, balance, compteur, chronomètre]
- lemma: appartement
  category: n.m.
  etymology: De l'italien appartamento.
  senses:
    - definition: Logement de plusieurs pièces situé dans un immeuble.
      example: Ils louent un appartement au troisième étage.
      synonyms: [logement, logis (litt.), appart (fam.)]
  analogies:
    types de logements: [studio, duplex, loft, meublé, pied-à-terre]
    location: [bail, loyer, locataire, propriétaire, caution]
- lemma: appartenir
  category: v.
  senses:
    - definition: Être la propriété de quelqu'un.
      example: Ce terrain appartient à la commune.
    - definition: Faire partie d'un ensemble.
      example: Le lynx appartient à la famille des félins.
      synonyms: [se rattacher]
    - definition: Être du rôle ou du devoir de quelqu'un.
      example: Il vous appartient de décider.
      synonyms: [revenir, incomber]
- lemma: appel
  category: n.m.
  senses:
    - definition: Cri ou signal destiné à attirer l'attention ou à faire venir.
      example: Personne n'a entendu ses appels.
      synonyms: [cri, signal]
    - definition: Communication téléphonique.
      example: J'attends un appel important de la banque.
      synonyms: [communication]
    - definition: Invitation pressante à agir.
      example: Le maire a lancé un appel au calme.
      synonyms: [exhortation, invitation, incitation]
    - definition: Lecture des noms d'un groupe pour vérifier qui est présent.
      example: La maîtresse fait l'appel.
    - definition: Recours devant une juridiction supérieure.
      labels: [droit]
      example: Son appel a été rejeté.
      synonyms: [recours]
- lemma: appelé
  category: n.m.
  senses:
    - definition: Jeune homme convoqué pour faire son service militaire.
      example: Les appelés ont rejoint leur caserne.
      synonyms: [conscrit, recrue, bidasse (fam.)]
      antonyms: [engagé]
- lemma: appeler
  category: v.
  etymology: Du latin appellare, « adresser la parole ».
  senses:
    - definition: Inviter quelqu'un à venir, par la voix ou par un signe.
      example: Elle appelle le serveur.
      synonyms: [héler, interpeller, demander]
    - definition: Joindre par téléphone.
      example: Je t'appelle ce soir.
      synonyms: [téléphoner, contacter, joindre]
    - definition: Donner un nom.
      example: Ils ont appelé leur fille Jeanne.
      synonyms: [nommer, prénommer, baptiser]
    - definition: Avoir pour nom.
      labels: [pronominal]
      example: Comment s'appelle ce village ?
      synonyms: [se nommer]
    - definition: Rendre nécessaire.
      example: Cette question appelle une réponse claire.
      synonyms: [exiger, réclamer, demander, nécessiter]
- lemma: application
  category: n.f.
  senses:
    - definition: Mise en pratique d'une règle ou d'une idée.
      example: Le préfet veille à l'application de la loi.
      synonyms: [exécution, respect]
    - definition: Logiciel destiné à une tâche précise.
      labels: [informatique]
      example: Cette application fonctionne sans connexion.
      synonyms: [logiciel, programme, appli (fam.)]
    - definition: Attention soutenue que l'on met à un travail.
      example: Il recopie le poème avec application.
      synonyms: [soin, attention, sérieux, zèle]
      antonyms: [négligence]
    - definition: Action d'étendre un produit sur une surface.
      example: Poncez le bois avant l'application du vernis.
      synonyms: [pose]
- lemma: appliquer
  category: v.
  senses:
    - definition: Mettre en pratique.
      example: L'arbitre applique le règlement.
      synonyms: [suivre, observer, respecter]
      antonyms: [enfreindre]
    - definition: Mettre une chose sur une autre pour qu'elle la recouvre ou y adhère.
      example: Appliquez la crème sur le visage.
      synonyms: [étaler, étendre, mettre, passer]
    - definition: Mettre tout son soin à faire quelque chose.
      labels: [pronominal]
      example: Elle s'applique à bien articuler.
      synonyms: [s'attacher, s'employer, s'évertuer, veiller]
- lemma: apporter
  category: v.
  senses:
    - definition: Venir en un lieu avec une chose pour la remettre à quelqu'un.
      example: Apportez-moi le dossier.
      synonyms: [remettre, donner, amener (fam.)]
      antonyms: [emporter]
    - definition: Être la source de quelque chose.
      example: Ce métier lui apporte de grandes joies.
      synonyms: [procurer, donner, offrir, valoir]
- lemma: apprécier
  category: v.
  etymology: Du latin appretiare, de pretium, « prix ».
  senses:
    - definition: Trouver agréable ou digne d'estime.
      example: J'apprécie beaucoup sa franchise.
      synonyms: [aimer, estimer, goûter (sout.), priser (litt.)]
      antonyms: [détester, mépriser]
    - definition: Déterminer approximativement une valeur ou une grandeur.
      example: De nuit, on apprécie mal les distances.
      synonyms: [évaluer, estimer, mesurer, jauger]
- lemma: apprendre
  category: v.
  etymology: Du latin apprehendere, « saisir ».
  senses:
    - definition: Acquérir un savoir par l'étude ou l'expérience.
      example: Elle apprend le japonais.
      synonyms: [étudier, assimiler, travailler]
      antonyms: [oublier, désapprendre]
    - definition: Transmettre un savoir à quelqu'un.
      example: Mon père m'a appris les échecs.
      synonyms: [enseigner, expliquer, montrer]
    - definition: Être informé d'une nouvelle.
      example: J'ai appris la vérité par hasard.
      synonyms: [découvrir, savoir]
  analogies:
    ceux qui étudient: [élève, étudiant, apprenti, stagiaire, disciple, autodidacte]
    moyens d'étude: [leçon, cours, exercice, manuel, révision]
- lemma: approcher
  category: v.
  senses:
    - definition: Mettre plus près.
      example: Approche ta chaise, tu verras mieux.
      synonyms: [rapprocher, avancer]
      antonyms: [éloigner, écarter]
    - definition: Être sur le point d'arriver.
      example: L'hiver approche.
      synonyms: [arriver, venir]
    - definition: Venir plus près.
      labels: [pronominal]
      example: Le chat s'approche sans bruit.
      synonyms: [s'avancer, se rapprocher]
      antonyms: [s'éloigner]
- lemma: appuyer
  category: v.
  senses:
    - definition: Exercer une pression.
      example: Appuyez sur le bouton rouge.
      synonyms: [presser, pousser]
    - definition: Placer une chose contre une autre qui la soutient.
      example: Il appuie l'échelle contre le mur.
      synonyms: [adosser, poser, caler]
    - definition: Apporter son soutien.
      example: Le maire appuie notre demande.
      synonyms: [soutenir, défendre, cautionner]
      antonyms: [combattre]
    - definition: Prendre pour fondement.
      labels: [pronominal]
      example: L'étude s'appuie sur des faits précis.
      synonyms: [se fonder, reposer, se baser]
- lemma: après-midi
  category: n.m.
  senses:
    - definition: Partie de la journée comprise entre le milieu du jour et le soir.
      example: Nous avons passé l'après-midi au parc.
- lemma: arabe
  category: adj.
  senses:
    - definition: Qui se rapporte aux peuples de langue sémitique établis du Maghreb au golfe Persique, ou à leur civilisation.
      example: Il étudie la poésie arabe.
- lemma: arabe
  category: n.m.
  senses:
    - definition: Langue sémitique parlée du Maghreb au golfe Persique, dans laquelle est écrit le Coran.
      example: L'arabe s'écrit de droite à gauche.
- lemma: arbre
  category: n.m.
  etymology: Du latin arbor.
  senses:
    - definition: Grande plante ligneuse dont le tronc porte des branches.
      example: Nous déjeunons à l'ombre d'un arbre.
    - definition: Schéma ramifié qui représente des filiations ou des choix.
      example: Elle a reconstitué son arbre généalogique.
    - definition: Tige qui transmet un mouvement de rotation.
      labels: [mécanique]
      example: L'arbre de l'hélice est faussé.
      synonyms: [axe]
  analogies:
    parties: [racine, tronc, écorce, branche, feuille, cime, sève]
    essences: [chêne, hêtre, érable, bouleau, sapin, pin, peuplier]
    lieux boisés: [forêt, bois, bosquet, verger, futaie]
    entretien: [planter, tailler, élaguer, greffer, abattre]
- lemma: argent
  category: n.m.
  etymology: Du latin argentum.
  senses:
    - definition: Monnaie sous toutes ses formes, et richesse qu'elle représente.
      example: Il a gagné beaucoup d'argent.
      synonyms: [fric (fam.), pognon (pop.), blé (pop.), oseille (pop.)]
    - definition: Métal précieux blanc et brillant.
      example: Elle porte un bracelet en argent.
  analogies:
    moyens de paiement: [billet, pièce, chèque, virement, carte]
    revenus: [salaire, rente, pension, bénéfice, honoraires]
    usages: [dépenser, épargner, investir, prêter, emprunter, gaspiller]
- lemma: arme
  category: n.f.
  etymology: Du latin arma.
  senses:
    - definition: Objet conçu ou utilisé pour attaquer ou pour se défendre.
      example: La police a retrouvé l'arme du crime.
    - definition: Moyen de l'emporter sur un adversaire.
      labels: [figuré]
      example: L'humour est sa meilleure arme.
      synonyms: [atout, ressource, argument]
  analogies:
    à feu: [fusil, pistolet, revolver, carabine, mitrailleuse, canon]
    à lame: [épée, sabre, poignard, dague, baïonnette]
    de jet: [arc, arbalète, fronde, javelot, sarbacane]
- lemma: armée
  category: n.f.
  senses:
    - definition: Ensemble des forces militaires d'un État.
      example: Elle s'est engagée dans l'armée.
    - definition: Très grand nombre de personnes.
      labels: [figuré]
      example: Une armée de bénévoles nettoie la plage.
      synonyms: [foule, multitude, légion, nuée]
  analogies:
    unités: [division, brigade, régiment, bataillon, compagnie, section]
    grades: [caporal, sergent, lieutenant, capitaine, colonel, général]
- lemma: armer
  category: v.
  senses:
    - definition: Pourvoir de moyens d'attaque ou de défense.
      example: Le roi fit armer les paysans.
      synonyms: [équiper]
      antonyms: [désarmer]
    - definition: Mettre un mécanisme en état de se déclencher.
      example: Le chasseur arme son fusil.
    - definition: Se munir de ce qui aide à affronter une difficulté.
      labels: [pronominal]
      example: Armez-vous d'un bon parapluie.
      synonyms: [se munir, s'équiper, se pourvoir]
- lemma: arracher
  category: v.
  senses:
    - definition: Détacher en tirant avec force.
      example: Le jardinier arrache les mauvaises herbes.
      synonyms: [déraciner, extirper, enlever, ôter]
      antonyms: [planter]
    - definition: Obtenir à grand-peine.
      example: Je lui ai arraché une promesse.
      synonyms: [soutirer, extorquer]
    - definition: Tirer quelqu'un d'un état ou d'un danger.
      example: La sonnerie l'arracha du lit.
      synonyms: [tirer, sortir]
- lemma: arranger
  category: v.
  senses:
    - definition: Disposer de la manière qui convient ou qui plaît.
      example: Elle arrange les fleurs dans un vase.
      synonyms: [disposer, agencer, placer]
      antonyms: [déranger]
    - definition: Remettre en état, ou trouver une solution.
      example: Je vais arranger ce problème.
      synonyms: [régler, résoudre]
      antonyms: [aggraver]
    - definition: Être commode pour quelqu'un.
      example: Cette date m'arrange.
      synonyms: [convenir, aller]
    - definition: Trouver un terrain d'entente.
      labels: [pronominal]
      example: Les voisins se sont arrangés à l'amiable.
      synonyms: [s'entendre, s'accorder]
- lemma: arrêt
  category: n.m.
  senses:
    - definition: Interruption d'un mouvement ou d'une activité.
      example: Les deux camps réclament l'arrêt des combats.
      synonyms: [cessation, interruption, fin, suspension]
      antonyms: [reprise, poursuite]
    - definition: Endroit où un véhicule de transport en commun prend et dépose des voyageurs.
      example: Je descends au prochain arrêt.
      synonyms: [station, halte]
    - definition: Décision d'une haute juridiction.
      labels: [droit]
      example: La cour rendra son arrêt mardi.
      synonyms: [décision, jugement, verdict]
- lemma: arrêté
  category: n.m.
  senses:
    - definition: Décision écrite d'un ministre, d'un préfet ou d'un maire.
      example: Un arrêté municipal interdit la baignade.
      synonyms: [règlement, décision]
- lemma: arrêter
  category: v.
  senses:
    - definition: Empêcher d'avancer ou de fonctionner.
      example: Le mécanicien a arrêté le train.
      synonyms: [stopper, immobiliser, bloquer]
    - definition: Ne pas continuer ce qu'on faisait.
      example: Il a arrêté de fumer.
      synonyms: [cesser, finir]
      antonyms: [continuer, commencer]
    - definition: Se saisir de quelqu'un au nom de la loi.
      example: La police a arrêté deux suspects.
      synonyms: [appréhender, interpeller, capturer, pincer (fam.)]
      antonyms: [relâcher]
    - definition: Déterminer de façon définitive.
      example: Nous avons arrêté la date du mariage.
      synonyms: [fixer, choisir, déterminer]
    - definition: Cesser d'avancer.
      labels: [pronominal]
      example: La voiture s'arrête au feu rouge.
      synonyms: [s'immobiliser, stopper]
      antonyms: [repartir]
