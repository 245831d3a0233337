- lemma: oncle
  category: n.m.
  etymology: Du latin avunculus, « frère de la mère ».
  senses:
    - definition: Frère du père ou de la mère, ou mari de la tante.
      example: Mon oncle m'a appris à pêcher.
      synonyms: [tonton (fam.)]
- lemma: opération
  category: n.f.
  etymology: Du latin operatio, « travail ».
  senses:
    - definition: Suite d'actes organisés en vue d'un résultat.
      example: L'opération de sauvetage a duré toute la nuit.
      synonyms: [action, mission, manœuvre, entreprise]
    - definition: Acte d'un chirurgien sur le corps d'un patient.
      example: Il a subi une opération du genou.
      synonyms: [intervention]
    - definition: Procédé qui, à partir de plusieurs nombres, en donne un autre.
      example: Pose l'opération sur ton cahier.
      synonyms: [calcul]
    - definition: Achat, vente ou mouvement d'argent.
      example: Le relevé indique toutes vos opérations.
      synonyms: [transaction]
  analogies:
    en chirurgie: [anesthésie, bistouri, greffe, suture, bloc, chirurgien]
    en arithmétique: [addition, soustraction, multiplication, division, retenue]
- lemma: opinion
  category: n.f.
  etymology: Du latin opinio.
  senses:
    - definition: Ce que l'on pense d'un sujet.
      example: Chacun a donné son opinion.
      synonyms: [avis, point de vue, sentiment, position]
    - definition: Manière de penser la plus répandue dans une société.
      example: Ce procès a ému l'opinion.
      synonyms: [public]
- lemma: opposer
  category: v.
  senses:
    - definition: Faire obstacle à quelque chose.
      labels: [pronominal]
      example: Les riverains s'opposent au projet.
      synonyms: [résister]
      antonyms: [approuver, consentir]
    - definition: Mettre face à face dans une lutte.
      example: Une vieille querelle oppose les deux familles.
      synonyms: [diviser, séparer]
      antonyms: [unir]
    - definition: Présenter comme obstacle ou comme réponse.
      example: Je n'ai rien à opposer à cet argument.
      synonyms: [objecter, répliquer, rétorquer]
    - definition: Rapprocher pour faire ressortir les différences.
      example: L'auteur oppose la ville à la campagne.
      synonyms: [comparer]
- lemma: opposition
  category: n.f.
  senses:
    - definition: Action de faire obstacle.
      example: Le projet se heurte à l'opposition des habitants.
      synonyms: [résistance, hostilité, refus]
      antonyms: [accord, soutien]
    - definition: Ensemble des partis hostiles au gouvernement.
      example: L'opposition a voté contre le budget.
      antonyms: [majorité]
    - definition: Différence très marquée entre deux choses.
      example: Le peintre joue sur l'opposition des couleurs.
      synonyms: [contraste]
      antonyms: [harmonie]
- lemma: option
  category: n.f.
  etymology: Du latin optio, « choix ».
  senses:
    - definition: Chacun des partis entre lesquels on peut choisir.
      example: Il nous reste deux options.
      synonyms: [possibilité, choix, solution]
    - definition: Équipement ou enseignement facultatif.
      example: Le toit ouvrant est une option.
      synonyms: [supplément]
    - definition: Priorité d'achat accordée pour un temps.
      example: Nous avons pris une option sur l'appartement.
- lemma: oranger
  category: n.m.
  senses:
    - definition: Arbre des régions chaudes, à fleurs blanches très parfumées, qui donne un gros agrume sucré.
      example: Les orangers de la cour sont en fleurs.
- lemma: ordinaire
  category: adj.
  etymology: Du latin ordinarius, « rangé par ordre ».
  senses:
    - definition: Conforme à ce qui se passe le plus souvent.
      example: C'était une journée ordinaire.
      synonyms: [habituel, normal, banal, courant]
      antonyms: [extraordinaire, exceptionnel]
    - definition: Dont la qualité ne dépasse pas la moyenne.
      example: On nous a servi un vin très ordinaire.
      synonyms: [quelconque, commun, médiocre]
      antonyms: [remarquable]
- lemma: ordinateur
  category: n.m.
  etymology: Mot proposé en 1955 par le latiniste Jacques Perret.
  senses:
    - definition: Machine électronique qui traite des données en exécutant des programmes.
      example: J'allume mon ordinateur en arrivant au bureau.
      synonyms: [machine, ordi (fam.), bécane (fam.)]
  analogies:
    composants: [écran, clavier, souris, processeur, mémoire, disque]
    utiliser un ordinateur: [logiciel, fichier, cliquer, télécharger, sauvegarder, programmer]
- lemma: ordonner
  category: v.
  etymology: Du latin ordinare, « ranger ».
  senses:
    - definition: Exiger en vertu de son autorité.
      example: On leur a ordonné de se taire.
      synonyms: [commander, imposer, prescrire, enjoindre (sout.)]
      antonyms: [interdire]
    - definition: Disposer selon un plan.
      example: Prends le temps d'ordonner tes idées.
      synonyms: [organiser, classer, structurer, agencer]
      antonyms: [embrouiller]
    - definition: Conférer à quelqu'un le sacrement qui fait le prêtre.
      labels: [religion]
      example: Il a été ordonné à trente ans.
- lemma: ordre
  category: n.m.
  etymology: Du latin ordo, « rang ».
  senses:
    - definition: Manière dont des éléments se suivent.
      example: Les noms sont rangés par ordre alphabétique.
      synonyms: [classement]
    - definition: État de ce qui est bien rangé.
      example: Elle aime l'ordre et la propreté.
      synonyms: [organisation]
      antonyms: [désordre]
    - definition: Acte par lequel une autorité exige quelque chose.
      example: Les soldats ont reçu l'ordre d'avancer.
      synonyms: [consigne, commandement, instruction, injonction]
    - definition: Situation d'une société où les lois sont respectées.
      example: La police a rétabli l'ordre.
      synonyms: [calme, paix, sécurité]
      antonyms: [anarchie, chaos]
    - definition: Catégorie à laquelle appartient une chose.
      example: C'est un problème d'un autre ordre.
      synonyms: [nature, genre, sorte]
    - definition: Groupement de religieux ou de professionnels soumis à une même règle.
      example: Il est entré dans un ordre monastique.
      synonyms: [congrégation, communauté]
- lemma: oreille
  category: n.f.
  etymology: Du latin auricula.
  senses:
    - definition: Chacun des deux organes, placés de part et d'autre de la tête, qui servent à entendre.
      example: Il se bouche les oreilles.
      synonyms: [esgourde (pop.)]
    - definition: Aptitude à percevoir et à distinguer les sons.
      example: Le chat a l'oreille fine.
      synonyms: [ouïe]
  analogies:
    parties de l'oreille: [pavillon, lobe, tympan, osselet, cochlée]
    troubles de l'oreille: [otite, surdité, acouphène, bourdonnement, vertige]
- lemma: organisation
  category: n.f.
  senses:
    - definition: Action de préparer quelque chose selon un plan.
      example: Elle se charge de l'organisation du congrès.
      synonyms: [préparation, planification, coordination]
    - definition: Manière dont les parties d'un ensemble sont disposées.
      example: L'organisation du service va changer.
      synonyms: [structure, agencement, fonctionnement]
    - definition: Groupement formé dans un but précis.
      example: Il travaille pour une organisation humanitaire.
      synonyms: [association, organisme, mouvement]
- lemma: organiser
  category: v.
  senses:
    - definition: Préparer une action pour qu'elle se déroule bien.
      example: Nous organisons une fête pour son départ.
      synonyms: [préparer, planifier, monter, arranger]
      antonyms: [improviser]
    - definition: Donner une structure à un ensemble.
      example: Il faut mieux organiser l'espace.
      synonyms: [aménager, agencer, structurer, ordonner]
      antonyms: [désorganiser]
    - definition: Régler son temps et ses tâches de façon efficace.
      labels: [pronominal]
      example: Je m'organiserai pour être libre jeudi.
      synonyms: [s'arranger, se débrouiller]
- lemma: organisme
  category: n.m.
  senses:
    - definition: Ensemble des parties qui assurent la vie d'un être, ou cet être lui-même.
      example: L'organisme a besoin de sommeil.
      synonyms: [corps]
    - definition: Ensemble de services chargés d'une tâche déterminée.
      example: Cet organisme verse les allocations.
      synonyms: [institution, établissement, office, agence]
- lemma: original
  category: adj.
  senses:
    - definition: Qui ne ressemble à rien d'autre.
      example: Voilà une idée originale.
      synonyms: [inédit, nouveau, neuf, singulier]
      antonyms: [banal, commun]
    - definition: Qui vient directement de l'auteur et n'est pas une copie.
      example: Joignez le document original.
      synonyms: [authentique]
    - definition: Qui se conduit d'une façon un peu étrange.
      example: Sa tante est assez originale.
      synonyms: [excentrique, fantasque, bizarre]
      antonyms: [conformiste]
- lemma: origine
  category: n.f.
  etymology: Du latin origo, « source ».
  senses:
    - definition: Moment où une chose commence à exister.
      example: Les savants étudient l'origine de la vie.
      synonyms: [naissance, commencement, genèse, début]
      antonyms: [fin]
    - definition: Lieu ou milieu d'où vient quelqu'un ou quelque chose.
      example: L'étiquette indique l'origine des fruits.
      synonyms: [provenance]
      antonyms: [destination]
    - definition: Ce qui a provoqué un fait.
      example: On ignore l'origine de la panne.
      synonyms: [cause, source, raison]
      antonyms: [conséquence]
- lemma: oser
  category: v.
  senses:
    - definition: Avoir le courage de faire quelque chose.
      example: Elle a osé le contredire.
      synonyms: [se risquer, se hasarder, s'aventurer]
      antonyms: [hésiter]
    - definition: Avoir l'insolence de faire quelque chose.
      example: Comment osez-vous me parler ainsi ?
      synonyms: [se permettre]
- lemma: oublier
  category: v.
  senses:
    - definition: Ne plus avoir en mémoire.
      example: J'ai oublié son prénom.
      antonyms: [retenir, se rappeler]
    - definition: Ne pas penser à faire ou à prendre quelque chose.
      example: Tu as oublié de fermer la porte.
      synonyms: [omettre, négliger]
      antonyms: [penser]
    - definition: Cesser de s'occuper de quelqu'un.
      example: Depuis son succès, il oublie ses amis.
      synonyms: [délaisser, négliger, abandonner]
    - definition: Ne pas garder rancune de quelque chose.
      example: Oublions cette offense.
      synonyms: [pardonner, effacer]
- lemma: ouest
  category: n.m.
  etymology: De l'anglais west.
  senses:
    - definition: Point cardinal situé du côté où le soleil se couche.
      example: Le navire fait route vers l'ouest.
      synonyms: [occident, couchant (litt.), ponant (litt.)]
      antonyms: [est]
    - definition: Partie d'un territoire située du côté du couchant.
      example: Elle habite dans l'ouest du Canada.
      antonyms: [est]
- lemma: outil
  category: n.m.
  senses:
    - definition: Objet fabriqué dont on se sert pour un travail manuel.
      example: Le menuisier range ses outils.
      synonyms: [instrument, ustensile]
    - definition: Ce qui aide à accomplir une tâche.
      labels: [figuré]
      example: Le dictionnaire est un outil précieux.
      synonyms: [instrument, aide, ressource]
  analogies:
    outils courants: [marteau, tournevis, pince, scie, lime, clé, perceuse]
    ranger ses outils: [établi, atelier, trousse, caisse, râtelier]
- lemma: ouverture
  category: n.f.
  senses:
    - definition: Action de rendre accessible ce qui était fermé.
      example: L'ouverture des portes est prévue à huit heures.
      antonyms: [fermeture]
    - definition: Espace vide qui permet le passage.
      example: Le chat s'est glissé par une ouverture.
      synonyms: [trou, passage, brèche, orifice, fente]
    - definition: Fait de commencer.
      example: Nous avons assisté à l'ouverture du festival.
      synonyms: [inauguration, lancement, début]
      antonyms: [clôture]
    - definition: Disposition à accueillir les idées d'autrui.
      example: Elle fait preuve d'une grande ouverture.
      synonyms: [tolérance, curiosité]
- lemma: ouvrage
  category: n.m.
  senses:
    - definition: Texte publié, littéraire ou savant.
      example: Elle a écrit un ouvrage sur les abeilles.
      synonyms: [livre, essai, traité, étude]
    - definition: Travail à accomplir.
      example: Mettons-nous à l'ouvrage.
      synonyms: [travail, tâche, besogne]
    - definition: Objet ou construction qui résulte d'un travail.
      example: Ce viaduc est un ouvrage impressionnant.
      synonyms: [construction, réalisation, œuvre]
- lemma: ouvrier
  category: n.
  etymology: Du latin operarius.
  senses:
    - definition: Personne salariée qui fait un travail manuel à l'usine, à l'atelier ou sur un chantier.
      example: L'usine emploie trois cents ouvriers.
      synonyms: [travailleur]
  analogies:
    lieux de travail: [usine, atelier, chantier, fabrique, mine]
    ouvriers qualifiés: [soudeur, tourneur, ajusteur, maçon, électricien]
- lemma: ouvrir
  category: v.
  etymology: Du latin aperire.
  senses:
    - definition: Déplacer ce qui ferme pour permettre de passer ou de voir.
      example: Ouvre la fenêtre, il fait chaud.
      synonyms: [entrouvrir, entrebâiller]
      antonyms: [fermer]
    - definition: Écarter ou défaire ce qui était plié, joint ou emballé.
      example: Elle ouvre son cadeau.
      synonyms: [déballer, défaire]
      antonyms: [refermer]
    - definition: Faire commencer.
      example: Le président ouvre le débat.
      synonyms: [entamer, engager, lancer]
      antonyms: [clore]
    - definition: Créer un établissement, ou y accueillir le public.
      example: Ils ont ouvert un restaurant.
      synonyms: [créer, fonder, monter]
      antonyms: [fermer]
    - definition: Faire part de ses pensées intimes.
      labels: [pronominal, soutenu]
      example: Il s'est ouvert à sa sœur.
      synonyms: [se confier, se livrer, s'épancher]
- lemma: pain
  category: n.m.
  etymology: Du latin panis.
  senses:
    - definition: Aliment fait d'une pâte de farine et d'eau, levée et cuite au four.
      example: Va chercher du pain à la boulangerie.
    - definition: Masse d'une matière moulée.
      example: Il reste un pain de savon.
      synonyms: [bloc, barre]
  analogies:
    sortes de pains: [baguette, miche, ficelle, boule, fougasse, biscotte]
    parties du pain: [croûte, mie, croûton, tranche, miette]
    faire le pain: [farine, levain, pétrir, enfourner, boulanger, fournil]
- lemma: pair
  category: adj.
  etymology: Du latin par, « égal ».
  senses:
    - definition: Qui se divise exactement par deux.
      example: Huit est un nombre pair.
      antonyms: [impair]
- lemma: pair
  category: n.m.
  senses:
    - definition: Personne de même rang ou de même fonction.
      example: Ce chercheur est estimé de ses pairs.
      synonyms: [égal, confrère, collègue, semblable]
- lemma: paix
  category: n.f.
  etymology: Du latin pax, pacis.
  senses:
    - definition: Situation d'un pays ou d'un groupe qui n'est pas en conflit.
      example: La paix règne entre les deux peuples.
      synonyms: [concorde, entente, harmonie]
      antonyms: [guerre]
    - definition: Absence de bruit, d'agitation ou d'inquiétude.
      example: J'apprécie la paix de la campagne.
      synonyms: [calme, tranquillité, sérénité, quiétude (litt.)]
      antonyms: [agitation]
  analogies:
    faire la paix: [trêve, armistice, cessez-le-feu, traité, réconciliation, négociation]
- lemma: palais
  category: n.m.
  etymology: Du latin Palatium, le mont Palatin, pour l'édifice, et palatum pour la bouche.
  senses:
    - definition: Vaste et somptueuse résidence d'un souverain ou d'un grand personnage.
      example: Le roi reçoit dans son palais.
      synonyms: [château]
    - definition: Grand édifice public.
      example: Le procès s'ouvre au palais de justice.
    - definition: Paroi supérieure de l'intérieur de la bouche.
      example: La soupe m'a brûlé le palais.
    - definition: Aptitude à apprécier les saveurs.
      example: Ce gourmet a le palais délicat.
      synonyms: [goût]
- lemma: pâle
  category: adj.
  etymology: Du latin pallidus.
  senses:
    - definition: Dont le visage a perdu ses couleurs.
      example: Tu es tout pâle, assieds-toi.
      synonyms: [blême, livide, blanc, blafard]
      antonyms: [rougeaud]
    - definition: Peu vif, en parlant d'une couleur ou d'une lumière.
      example: Les murs sont d'un bleu pâle.
      synonyms: [clair, tendre, délavé]
      antonyms: [foncé, vif]
    - definition: Sans éclat ni valeur.
      labels: [figuré]
      example: Ce n'est qu'une pâle imitation.
      synonyms: [médiocre, fade, terne]
- lemma: papa
  category: n.m.
  senses:
    - definition: Nom affectueux que l'on donne à son père.
      example: Son papa vient la chercher à l'école.
      synonyms: [père]
- lemma: papier
  category: n.m.
  etymology: Du latin papyrus.
  senses:
    - definition: Matière en feuilles minces, faite de fibres végétales, qui sert à écrire ou à emballer.
      example: Il n'y a plus de papier dans l'imprimante.
    - definition: Feuille écrite ou imprimée.
      example: Signez ce papier, s'il vous plaît.
      synonyms: [document, feuille, formulaire]
    - definition: Au pluriel, pièces qui prouvent l'identité.
      example: Le gendarme lui a demandé ses papiers.
    - definition: Texte écrit pour un journal.
      labels: [familier]
      example: Elle termine un papier sur les élections.
      synonyms: [article]
  analogies:
    sortes de papiers: [buvard, calque, carton, kraft, vélin, bristol]
    quantités de papier: [feuille, rame, liasse, rouleau, bloc]
- lemma: paquet
  category: n.m.
  senses:
    - definition: Objet ou ensemble d'objets enveloppés pour être transportés.
      example: Le facteur a déposé un paquet.
      synonyms: [colis]
    - definition: Emballage dans lequel on vend un produit, avec son contenu.
      example: Il a fini le paquet de biscuits.
      synonyms: [boîte, sachet]
    - definition: Grande quantité.
      labels: [familier]
      example: Il y a un paquet de fautes dans ta lettre.
      synonyms: [masse, quantité, tas (fam.)]
- lemma: paradis
  category: n.m.
  etymology: Du grec paradeisos, « parc », d'origine iranienne.
  senses:
    - definition: Dans plusieurs religions, séjour de bonheur des justes après la mort.
      example: Elle espère aller au paradis.
      synonyms: [ciel]
      antonyms: [enfer]
    - definition: Lieu où l'on est parfaitement heureux.
      example: Cette île est un paradis.
      synonyms: [éden (litt.)]
      antonyms: [enfer]
- lemma: paraître
  category: v.
  senses:
    - definition: Donner une certaine impression.
      example: Tu parais fatigué.
      synonyms: [sembler, avoir l'air]
    - definition: Devenir visible.
      example: Le soleil paraît entre les nuages.
      synonyms: [apparaître, se montrer, surgir, poindre]
      antonyms: [disparaître]
    - definition: Être publié.
      example: Son roman paraîtra en septembre.
      synonyms: [sortir]
    - definition: À la forme impersonnelle, être rapporté par la rumeur.
      example: Il paraît qu'elle déménage.
- lemma: ouais
  category: adv.
  senses:
    - definition: Marque l'accord, sur un ton relâché, enthousiaste ou sceptique.
      labels: [familier]
      example: Ouais, j'arrive dans cinq minutes.
      synonyms: [oui]
      antonyms: [non]
