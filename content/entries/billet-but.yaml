- lemma: billet
  category: n.m.
  senses:
    - definition: Rectangle de papier qui sert de monnaie.
      example: Il a payé avec un billet de vingt euros.
      synonyms: [coupure, bifton (pop.)]
    - definition: Titre qui donne le droit de voyager ou d'entrer quelque part.
      example: J'ai pris deux billets pour le concert.
      synonyms: [place, ticket, entrée]
    - definition: Court message écrit, ou bref article d'humeur.
      example: Elle lui a glissé un billet.
      synonyms: [mot, message, note]
- lemma: bizarre
  category: adj.
  etymology: De l'italien bizzarro.
  senses:
    - definition: Qui surprend parce qu'il s'écarte de l'ordinaire.
      example: Le moteur fait un bruit bizarre.
      synonyms: [étrange, curieux, insolite, singulier, anormal]
      antonyms: [normal, ordinaire]
- lemma: blague
  category: n.f.
  senses:
    - definition: Histoire inventée pour faire rire.
      example: Il raconte toujours la même blague.
      synonyms: [plaisanterie, histoire, boutade, vanne (fam.)]
    - definition: Tour que l'on joue à quelqu'un pour s'amuser.
      example: Les élèves ont fait une blague au surveillant.
      synonyms: [farce, tour, canular, niche (vieilli)]
- lemma: blanc
  category: adj.
  etymology: Du germanique blank, « brillant ».
  senses:
    - definition: De la couleur de la neige ou du lait.
      example: Il porte une chemise blanche.
      antonyms: [noir]
    - definition: Dont le teint a perdu ses couleurs.
      example: Elle était blanche de peur.
      synonyms: [pâle, blême, livide]
    - definition: Où rien n'est écrit.
      example: Prenez une page blanche.
      synonyms: [vierge]
    - definition: Qui a la peau claire.
      example: Le portrait représente un homme blanc d'une trentaine d'années.
  analogies:
    nuances: [ivoire, crème, écru, nacré, laiteux]
    choses de cette couleur: [neige, lait, craie, lis, cygne, farine]
- lemma: blanc
  category: n.m.
  senses:
    - definition: Couleur de la neige, la plus claire de toutes.
      example: La mariée était en blanc.
      antonyms: [noir]
    - definition: Espace vide dans un texte, ou pause dans une conversation.
      example: Il y a eu un blanc après sa question.
      synonyms: [silence, vide, pause]
    - definition: Partie de l'œuf qui entoure le jaune.
      example: Montez les blancs en neige.
      synonyms: [albumen]
- lemma: blessé
  category: n.
  senses:
    - definition: Personne qui a subi une plaie, une fracture ou un autre dommage corporel.
      example: Les blessés ont été conduits à l'hôpital.
      synonyms: [victime, accidenté]
- lemma: blessure
  category: n.f.
  senses:
    - definition: Dommage causé au corps par un coup, un choc ou une arme.
      example: Sa blessure a vite cicatrisé.
      synonyms: [plaie, lésion, entaille, coupure]
    - definition: Souffrance morale durable.
      example: Ce départ a laissé en elle une blessure profonde.
      synonyms: [meurtrissure, douleur, traumatisme]
  analogies:
    sortes: [écorchure, brûlure, fracture, entorse, morsure, contusion]
    soins: [désinfecter, pansement, compresse, suture, plâtre]
- lemma: bleu
  category: adj.
  senses:
    - definition: De la couleur d'un ciel sans nuages.
      example: La mer est toute bleue ce matin.
      synonyms: [azur, azuré (litt.)]
    - definition: Très peu cuit, en parlant d'une viande rouge.
      example: Je voudrais mon steak bleu.
  analogies:
    nuances: [azur, turquoise, indigo, marine, outremer, cyan]
    fleurs et pierres: [myosotis, pervenche, bleuet, saphir, lapis-lazuli]
- lemma: bleu
  category: n.m.
  senses:
    - definition: Couleur d'un ciel sans nuages.
      example: Le bleu te va bien.
    - definition: Marque laissée sur la peau par un coup.
      example: Il a un bleu au genou.
      synonyms: [ecchymose, hématome, contusion]
    - definition: Nouveau venu sans expérience.
      labels: [familier]
      example: Je me suis fait avoir comme un bleu.
      synonyms: [débutant, novice]
      antonyms: [vétéran]
- lemma: bloc
  category: n.m.
  etymology: Du néerlandais bloc, « tronc abattu ».
  senses:
    - definition: Masse lourde et compacte, d'un seul tenant.
      example: Un bloc de pierre barre la route.
      synonyms: [masse, quartier, morceau]
    - definition: Paquet de feuilles détachables.
      example: Elle note l'adresse sur un bloc.
      synonyms: [bloc-notes, carnet, calepin]
    - definition: Ensemble d'États ou de partis solidaires.
      example: Deux blocs s'affrontent au Parlement.
      synonyms: [coalition, camp, alliance]
- lemma: blond
  category: adj.
  senses:
    - definition: D'une couleur claire, entre le doré et le châtain, surtout en parlant des cheveux.
      example: Elle a de longues boucles blondes.
      synonyms: [doré]
      antonyms: [brun]
- lemma: bloquer
  category: v.
  senses:
    - definition: Empêcher de bouger.
      example: Une pierre bloque la roue.
      synonyms: [immobiliser, coincer, caler]
      antonyms: [débloquer]
    - definition: Fermer un passage.
      example: La neige bloque la route.
      synonyms: [barrer, obstruer, boucher, couper]
      antonyms: [dégager]
    - definition: Empêcher une chose d'évoluer ou d'aboutir.
      example: Ce désaccord bloque les négociations.
      synonyms: [paralyser, geler, entraver]
- lemma: boire
  category: v.
  etymology: Du latin bibere.
  senses:
    - definition: Avaler un liquide.
      example: Elle boit un verre d'eau.
      synonyms: [avaler, prendre, siroter (fam.)]
    - definition: Consommer de l'alcool avec excès.
      example: Il a cessé de boire il y a dix ans.
      synonyms: [s'enivrer, se soûler (fam.), picoler (fam.)]
    - definition: Se laisser pénétrer par un liquide.
      example: La terre sèche boit la pluie.
      synonyms: [absorber, pomper]
  analogies:
    récipients: [verre, tasse, bol, gobelet, gourde]
    la soif: [gorgée, se désaltérer, s'abreuver, trinquer, potable]
- lemma: boîte
  category: n.f.
  senses:
    - definition: Récipient rigide, généralement muni d'un couvercle.
      example: Les photos sont rangées dans une boîte.
      synonyms: [coffret, carton, caisse, étui]
    - definition: Entreprise où l'on travaille.
      labels: [familier]
      example: Elle a monté sa propre boîte.
      synonyms: [entreprise, société, affaire]
    - definition: Établissement où l'on va danser la nuit.
      example: Ils sortent en boîte le samedi.
      synonyms: [discothèque, club]
    - definition: Réceptacle, réel ou électronique, où arrive le courrier.
      example: J'ai trouvé ton message dans ma boîte.
  analogies:
    selon le contenu: [écrin, plumier, tabatière, bonbonnière, tirelire]
    éléments: [couvercle, fond, charnière, fermoir, compartiment]
- lemma: bon
  category: adj.
  etymology: Du latin bonus.
  senses:
    - definition: Qui a les qualités que l'on en attend.
      example: C'est un bon médecin.
      synonyms: [excellent, compétent, remarquable]
      antonyms: [mauvais]
    - definition: Agréable au goût ou aux autres sens.
      example: Cette tarte est vraiment bonne.
      synonyms: [délicieux, savoureux, succulent, exquis]
      antonyms: [mauvais, infect]
    - definition: Qui aime faire du bien aux autres.
      example: Elle a toujours été bonne avec nous.
      synonyms: [gentil, bienveillant, généreux, charitable]
      antonyms: [méchant]
    - definition: Qui est conforme à la vérité ou convient à la situation.
      example: Ta réponse est bonne.
      synonyms: [juste, exact, correct]
      antonyms: [faux, mauvais]
    - definition: Qui a un effet favorable.
      example: La marche est bonne pour le cœur.
      synonyms: [bénéfique, salutaire]
      antonyms: [nocif]
- lemma: bonheur
  category: n.m.
  etymology: De bon et heur, « chance ».
  senses:
    - definition: État durable de pleine satisfaction.
      example: Je vous souhaite beaucoup de bonheur.
      synonyms: [joie, félicité (litt.), bien-être]
      antonyms: [malheur]
    - definition: Circonstance favorable.
      example: J'ai eu le bonheur de la connaître.
      synonyms: [chance, plaisir, privilège]
      antonyms: [malchance]
- lemma: bonjour
  category: n.m.
  senses:
    - definition: Salutation que l'on adresse à quelqu'un que l'on rencontre avant le soir.
      example: Il m'a lancé un bonjour joyeux.
      synonyms: [salut]
- lemma: bord
  category: n.m.
  senses:
    - definition: Limite d'une surface ou d'un objet.
      example: Le verre est posé au bord de la table.
      synonyms: [rebord, bout]
      antonyms: [centre, milieu]
    - definition: Bande de terrain qui longe une étendue d'eau.
      example: Nous marchons sur le bord du fleuve.
      synonyms: [rive, berge, rivage]
    - definition: Intérieur d'un navire, d'un avion ou d'un véhicule.
      example: Les passagers montent à bord.
- lemma: bordeaux
  category: n.m.
  senses:
    - definition: Vin produit dans les vignobles de la Gironde.
      example: Il a débouché un vieux bordeaux.
    - definition: Couleur rouge foncé tirant sur le violet.
      example: Le bordeaux est à la mode cet hiver.
      synonyms: [grenat]
- lemma: bordel
  category: n.m.
  senses:
    - definition: Grand désordre.
      labels: [populaire]
      example: Quel bordel dans cette chambre !
      synonyms: [désordre, fouillis, pagaille (fam.), bazar (fam.), foutoir (pop.)]
      antonyms: [ordre]
    - definition: Maison de prostitution.
      labels: [vulgaire]
      example: Le roman se passe dans un bordel du port.
      synonyms: [lupanar (litt.)]
- lemma: bouche
  category: n.f.
  etymology: Du latin bucca, « joue ».
  senses:
    - definition: Cavité du visage par laquelle on mange et on parle.
      example: Ouvrez grand la bouche.
      synonyms: [bec (fam.), gueule (pop.)]
    - definition: Ouverture d'un conduit ou d'un passage souterrain.
      example: Je t'attends devant la bouche du métro.
      synonyms: [entrée, sortie]
  analogies:
    anatomie: [lèvre, langue, dent, gencive, palais, mâchoire]
    mouvements: [mâcher, sourire, bâiller, siffler, embrasser]
    chez les animaux: [gueule, bec, museau, mandibule, trompe]
- lemma: boucher
  category: v.
  senses:
    - definition: Fermer une ouverture ou remplir un creux.
      example: Il bouche le trou avec du plâtre.
      synonyms: [combler, colmater, obturer]
      antonyms: [déboucher]
    - definition: Faire obstacle au passage ou à la vue.
      example: Un camion bouche la rue.
      synonyms: [obstruer, bloquer, barrer]
      antonyms: [dégager]
- lemma: boucher
  category: n.
  senses:
    - definition: Commerçant qui découpe et vend de la viande.
      example: Le boucher prépare un rôti.
  analogies:
    outils: [billot, couperet, hachoir, couteau, crochet]
    morceaux: [entrecôte, filet, gigot, escalope, bavette, côtelette]
- lemma: bouger
  category: v.
  senses:
    - definition: Faire un mouvement ou changer de place.
      example: Ne bouge pas, je prends la photo.
      synonyms: [remuer, s'agiter, se déplacer, gigoter (fam.)]
    - definition: Subir une modification.
      example: Les prix n'ont pas bougé.
      synonyms: [changer, varier, évoluer]
      antonyms: [stagner]
    - definition: Passer à l'action.
      labels: [familier]
      example: La direction refuse de bouger.
      synonyms: [agir, réagir, intervenir]
- lemma: boulot
  category: n.m.
  senses:
    - definition: Activité par laquelle on gagne sa vie.
      labels: [familier]
      example: Elle a trouvé un boulot près de chez elle.
      synonyms: [travail, emploi, poste, job (fam.)]
    - definition: Tâche à accomplir.
      labels: [familier]
      example: Il reste du boulot dans le jardin.
      synonyms: [travail, ouvrage, besogne]
- lemma: bout
  category: n.m.
  senses:
    - definition: Partie qui termine un objet ou un espace.
      example: Sa chambre est au bout du couloir.
      synonyms: [extrémité, fond]
      antonyms: [milieu]
    - definition: Moment où s'achève une durée ou une action.
      example: Nous arrivons au bout de nos peines.
      synonyms: [fin, terme]
      antonyms: [début]
    - definition: Petite partie de quelque chose.
      example: Donne-moi un bout de pain.
      synonyms: [morceau, tranche, fragment]
- lemma: bouteille
  category: n.f.
  senses:
    - definition: Récipient à goulot étroit destiné aux liquides, ou son contenu.
      example: Il ouvre une bouteille de cidre.
      synonyms: [flacon]
    - definition: Récipient métallique qui contient un gaz sous pression.
      example: La bouteille de gaz est vide.
      synonyms: [bonbonne]
  analogies:
    parties: [goulot, col, culot, bouchon, capsule, étiquette]
    récipients voisins: [carafe, fiole, gourde, magnum, bidon]
- lemma: boutique
  category: n.f.
  etymology: Du grec apothêkê, « dépôt », par l'ancien provençal.
  senses:
    - definition: Petit local où un commerçant expose et vend sa marchandise.
      example: Elle tient une boutique de chaussures.
      synonyms: [magasin, commerce, échoppe]
  analogies:
    aménagement: [vitrine, devanture, enseigne, comptoir, étalage, caisse]
    commerces: [boulangerie, épicerie, librairie, mercerie, bijouterie]
- lemma: bouton
  category: n.m.
  senses:
    - definition: Petite pièce cousue sur un vêtement pour le fermer.
      example: Il manque un bouton à ta veste.
    - definition: Commande que l'on presse ou que l'on tourne pour actionner un appareil.
      example: Appuyez sur le bouton vert.
      synonyms: [touche, interrupteur, poussoir]
    - definition: Petite grosseur qui se forme sur la peau.
      example: Il a un bouton sur le nez.
      synonyms: [pustule, papule]
    - definition: Fleur qui n'est pas encore ouverte.
      example: Le rosier est couvert de boutons.
- lemma: branche
  category: n.f.
  etymology: Du bas latin branca, « patte ».
  senses:
    - definition: Partie d'un arbre qui part du tronc et porte les feuilles.
      example: Un merle chante sur une branche.
      synonyms: [rameau]
    - definition: Division d'une science, d'une activité ou d'une famille.
      example: Dans quelle branche travaillez-vous ?
      synonyms: [secteur, domaine, spécialité, filière]
    - definition: Chacune des tiges d'un objet articulé.
      example: Une branche de mes lunettes est tordue.
- lemma: bras
  category: n.m.
  etymology: Du latin bracchium.
  senses:
    - definition: Membre supérieur de l'être humain, de l'épaule à la main.
      example: Elle porte son fils dans ses bras.
    - definition: Partie latérale d'un siège, sur laquelle on s'appuie.
      example: Le chat dort sur le bras du fauteuil.
      synonyms: [accoudoir]
    - definition: Division d'un cours d'eau.
      example: L'île sépare les deux bras du fleuve.
  analogies:
    anatomie: [épaule, aisselle, coude, poignet, biceps, humérus]
    gestes: [enlacer, étreindre, brandir, gesticuler, accolade]
- lemma: brave
  category: adj.
  etymology: De l'italien bravo.
  senses:
    - definition: Qui ne recule pas devant le danger.
      example: Elle s'est montrée brave dans l'épreuve.
      synonyms: [courageux, vaillant, intrépide]
      antonyms: [lâche, peureux]
    - definition: Avant le nom, qui est simple, droit et serviable.
      example: Ce sont de braves gens.
      synonyms: [bon, honnête, gentil]
- lemma: bref
  category: adj.
  etymology: Du latin brevis.
  senses:
    - definition: Qui dure peu.
      example: Nous ferons une brève halte.
      synonyms: [court, rapide]
      antonyms: [long]
    - definition: Qui tient ou s'exprime en peu de mots.
      example: Sa réponse fut brève.
      synonyms: [concis, succinct, laconique]
      antonyms: [prolixe]
- lemma: bref
  category: adv.
  senses:
    - definition: Pour tout dire en peu de mots.
      example: Bref, nous avons raté le train.
      synonyms: [enfin]
- lemma: brillant
  category: adj.
  senses:
    - definition: Qui renvoie vivement la lumière.
      example: Le parquet ciré est tout brillant.
      synonyms: [luisant, étincelant, éclatant, reluisant]
      antonyms: [mat, terne]
    - definition: Qui se distingue par son intelligence ou sa réussite.
      example: C'est une élève brillante.
      synonyms: [doué, remarquable, excellent, talentueux]
      antonyms: [médiocre]
- lemma: briser
  category: v.
  senses:
    - definition: Mettre en morceaux par un choc.
      example: Le ballon a brisé une vitre.
      synonyms: [casser, fracasser, pulvériser]
      antonyms: [réparer]
    - definition: Mettre fin brutalement à quelque chose.
      example: Ce scandale a brisé sa carrière.
      synonyms: [détruire, ruiner, anéantir]
    - definition: Accabler de fatigue ou de chagrin.
      example: La mort de son frère l'a brisé.
      synonyms: [anéantir, abattre, accabler]
- lemma: britannique
  category: adj.
  senses:
    - definition: Du Royaume-Uni ou de ses habitants.
      example: Le Parlement britannique siège à Londres.
- lemma: bruit
  category: n.m.
  senses:
    - definition: Son ou mélange de sons sans harmonie.
      example: Les voisins font trop de bruit.
      synonyms: [vacarme, tapage, boucan (fam.), raffut (fam.)]
      antonyms: [silence]
    - definition: Nouvelle incertaine qui se répand.
      example: Le bruit court qu'il va démissionner.
      synonyms: [rumeur]
  analogies:
    sons légers: [murmure, bruissement, chuchotement, cliquetis, clapotis]
    sons violents: [fracas, détonation, grondement, tintamarre, explosion]
- lemma: brûler
  category: v.
  senses:
    - definition: Détruire par le feu.
      example: Il a brûlé ses vieilles lettres.
      synonyms: [incinérer, calciner]
    - definition: Être en feu.
      example: Une bûche brûle dans la cheminée.
      synonyms: [flamber, se consumer]
    - definition: Causer une lésion ou une vive douleur par la chaleur.
      example: Le thé m'a brûlé la langue.
    - definition: Passer sans s'arrêter là où on le devrait.
      example: Le motard a brûlé un feu rouge.
      synonyms: [griller (fam.)]
      antonyms: [respecter]
    - definition: Être très désireux de faire quelque chose.
      example: Elle brûle de tout raconter.
      labels: [figuré]
  analogies:
    combustibles: [bois, charbon, gaz, essence, tourbe]
    ce qui reste: [cendre, braise, suie, fumée, tison]
- lemma: brun
  category: adj.
  senses:
    - definition: D'une couleur sombre, entre le roux et le noir.
      example: Il porte un manteau brun.
      synonyms: [marron, chocolat, bistre]
    - definition: Qui a les cheveux foncés.
      example: Sa sœur est brune.
      antonyms: [blond]
- lemma: budget
  category: n.m.
  etymology: Mot anglais, de l'ancien français bougette, « petit sac ».
  senses:
    - definition: Prévision des recettes et des dépenses pour une période donnée.
      example: Le conseil a voté le budget de la commune.
    - definition: Somme dont on dispose pour un usage.
      example: Quel est votre budget pour ces travaux ?
      synonyms: [enveloppe]
  analogies:
    postes: [recette, dépense, impôt, subvention, investissement]
    résultat: [équilibre, déficit, excédent, dette, économie]
- lemma: bureau
  category: n.m.
  etymology: De bure, étoffe dont on couvrait les tables.
  senses:
    - definition: Table sur laquelle on écrit ou on travaille.
      example: Le dossier est sur mon bureau.
      synonyms: [table]
    - definition: Pièce ou lieu où l'on fait un travail administratif ou intellectuel.
      example: La directrice vous attend dans son bureau.
      synonyms: [cabinet]
    - definition: Établissement qui assure un service au public.
      example: Le bureau de poste ferme à midi.
      synonyms: [agence]
    - definition: Ensemble des membres élus pour diriger une association ou une assemblée.
      example: Le bureau se réunit chaque mois.
      synonyms: [comité, direction]
  analogies:
    fournitures: [stylo, agrafeuse, trombone, classeur, enveloppe]
    équipement: [ordinateur, imprimante, photocopieuse, téléphone, tiroir]
- lemma: but
  category: n.m.
  senses:
    - definition: Résultat que l'on cherche à atteindre.
      example: Son but est de devenir pilote.
      synonyms: [objectif, ambition, intention, dessein (sout.)]
    - definition: Lieu où l'on veut parvenir.
      example: Le lac est le but de notre promenade.
      synonyms: [destination, terme]
    - definition: Cadre dans lequel il faut envoyer le ballon, et point ainsi marqué.
      labels: [sport]
      example: Elle a marqué deux buts.
