- lemma: terrible
  category: adj.
  etymology: Du latin terribilis, de terrere, « effrayer ».
  senses:
    - definition: Qui inspire une grande peur ou cause un grand malheur.
      example: Un terrible accident s'est produit.
      synonyms: [effroyable, épouvantable, affreux, tragique]
    - definition: D'une intensité extrême.
      example: Il fait un vent terrible.
      synonyms: [violent, redoutable, infernal]
      antonyms: [léger]
    - definition: Remarquable ; s'emploie surtout à la forme négative.
      labels: [familier]
      example: Ce film n'est pas terrible.
      synonyms: [formidable, fameux, génial (fam.)]
- lemma: territoire
  category: n.m.
  etymology: Du latin territorium.
  senses:
    - definition: Étendue sur laquelle vit un peuple ou s'exerce une autorité.
      example: La loi s'applique sur tout le territoire.
      synonyms: [pays]
    - definition: Espace qu'un animal occupe et défend.
      example: Le loup marque son territoire.
      synonyms: [domaine]
  analogies:
    limites: [frontière, confins, enclave, borne, douane]
    conquête: [envahir, occuper, annexer, coloniser, céder]
- lemma: test
  category: n.m.
  etymology: Emprunté à l'anglais test.
  senses:
    - definition: Épreuve qui sert à évaluer les aptitudes de quelqu'un.
      example: Elle a passé un test d'anglais.
      synonyms: [examen, épreuve, contrôle, évaluation]
    - definition: Opération qui sert à vérifier un fonctionnement ou à déceler une maladie.
      example: Le prototype a subi plusieurs tests.
      synonyms: [essai, vérification, contrôle]
- lemma: tête
  category: n.f.
  etymology: Du latin testa, « pot de terre », puis « crâne ».
  senses:
    - definition: Partie du corps qui porte le visage et contient le cerveau.
      example: Il s'est cogné la tête.
      synonyms: [crâne, caboche (fam.), ciboulot (fam.)]
    - definition: Aspect des traits d'une personne.
      example: Sa tête me dit quelque chose.
      synonyms: [visage, figure, physionomie, bouille (fam.)]
    - definition: Siège de la pensée, de la mémoire.
      example: Elle a la tête pleine de projets.
      synonyms: [esprit, cerveau, cervelle]
    - definition: Partie avant ou supérieure d'une chose.
      example: Montez en tête du train.
      antonyms: [queue]
    - definition: Place de celui qui commande.
      example: Elle a pris la tête de l'entreprise.
      synonyms: [direction, commandement]
  analogies:
    parties: [crâne, front, tempe, nuque, joue, menton, mâchoire]
    couvre-chefs: [chapeau, casquette, bonnet, béret, casque, turban]
    maux: [migraine, céphalée, vertige, bosse, commotion]
- lemma: texte
  category: n.m.
  etymology: Du latin textus, « tissu ».
  senses:
    - definition: Suite de phrases qui forment un écrit.
      example: Relisez votre texte.
      synonyms: [écrit, rédaction, document]
    - definition: Morceau tiré d'une œuvre.
      example: Commentez ce texte de Colette.
      synonyms: [extrait, passage]
    - definition: Ce que doit dire un acteur, un chanteur.
      example: Le comédien a oublié son texte.
      synonyms: [rôle, réplique]
  analogies:
    divisions: [titre, chapitre, paragraphe, alinéa, phrase, note]
    écriture: [brouillon, rédiger, raturer, relire, corriger, publier]
- lemma: thé
  category: n.m.
  etymology: D'un mot chinois du Fujian, par le néerlandais.
  senses:
    - definition: Feuilles séchées d'un arbuste d'Asie ; boisson obtenue en les faisant infuser.
      example: Prendrez-vous une tasse de thé ?
  analogies:
    préparation: [théière, bouilloire, samovar, sachet, infuser, tasse]
    parfums: [menthe, jasmin, bergamote, citron, cannelle]
- lemma: théâtre
  category: n.m.
  etymology: Du grec theatron, « lieu d'où l'on regarde ».
  senses:
    - definition: Art de jouer une action devant un public ; ensemble des œuvres écrites pour cela.
      example: Elle se destine au théâtre.
      synonyms: [scène]
    - definition: Bâtiment où l'on donne des pièces.
      example: Le théâtre est plein ce soir.
      synonyms: [salle]
    - definition: Lieu où se passe un événement.
      example: Cette plaine fut le théâtre d'une bataille.
      synonyms: [cadre, lieu, décor]
  analogies:
    genres: [comédie, tragédie, drame, farce, vaudeville]
    salle: [scène, coulisse, rideau, parterre, balcon, loge]
    métiers: [comédien, dramaturge, régisseur, costumier, machiniste]
- lemma: thème
  category: n.m.
  etymology: Du grec thema, « ce qui est posé ».
  senses:
    - definition: Idée sur laquelle porte une œuvre, une discussion.
      example: L'exil est le thème du roman.
      synonyms: [sujet, objet, propos]
    - definition: Phrase musicale reprise et développée dans un morceau.
      example: Les violons reprennent le thème.
      synonyms: [motif, mélodie, air]
    - definition: Exercice de traduction de sa langue vers une langue étrangère.
      example: Il est bon en thème latin.
      antonyms: [version]
- lemma: théorie
  category: n.f.
  etymology: Du grec theôria, « observation, contemplation ».
  senses:
    - definition: Ensemble organisé d'idées qui vise à expliquer des faits.
      example: Les observations confirment sa théorie.
      synonyms: [thèse, hypothèse, doctrine, système]
    - definition: Connaissance abstraite, considérée à part de ses applications.
      example: Passons de la théorie aux exercices.
      antonyms: [pratique]
- lemma: tiers
  category: n.m.
  etymology: Du latin tertius, « troisième ».
  senses:
    - definition: Chacune des parts d'un tout divisé également en trois.
      example: J'ai lu un tiers du livre.
    - definition: Personne extérieure à un groupe ou à une affaire.
      example: Ne confiez pas votre code à un tiers.
      synonyms: [étranger, inconnu]
- lemma: tirer
  category: v.
  senses:
    - definition: Amener vers soi, ou faire avancer derrière soi.
      example: Le cheval tire la charrette.
      synonyms: [traîner, tracter, remorquer]
      antonyms: [pousser]
    - definition: Lancer un projectile avec une arme, ou un ballon vers le but.
      example: Le chasseur a tiré deux fois.
    - definition: Faire sortir.
      example: Il tire un mouchoir de sa poche.
      synonyms: [sortir, retirer, extraire]
    - definition: Obtenir à partir de quelque chose.
      example: Quelle leçon en tirez-vous ?
      synonyms: [dégager, retirer, déduire]
    - definition: Reproduire sur papier.
      example: On a tiré ce livre à mille exemplaires.
      synonyms: [imprimer]
    - definition: Venir à bout d'une difficulté.
      labels: [pronominal]
      example: Elle s'en est bien tirée.
      synonyms: [se sortir]
- lemma: titre
  category: n.m.
  etymology: Du latin titulus, « inscription ».
  senses:
    - definition: Nom donné à une œuvre, à un article, à un chapitre.
      example: J'ai oublié le titre du rapport.
      synonyms: [intitulé, nom]
    - definition: Nom qui marque un rang, une fonction ou une victoire.
      example: Il porte le titre de docteur.
      synonyms: [grade, qualité, appellation]
    - definition: Écrit qui établit un droit.
      example: Présentez votre titre de transport.
    - definition: Valeur négociable en Bourse.
      example: Le titre a perdu trois pour cent.
      synonyms: [action, valeur]
- lemma: toile
  category: n.f.
  etymology: Du latin tela.
  senses:
    - definition: Étoffe simple et solide, de lin, de chanvre ou de coton.
      example: Il porte un pantalon de toile.
    - definition: Œuvre peinte sur une étoffe tendue.
      example: Cette toile vaut une fortune.
      synonyms: [tableau, peinture]
    - definition: Réseau de fils que fabrique l'araignée.
      example: Une mouche s'est prise dans la toile.
    - definition: Avec une majuscule, l'ensemble des sites d'Internet.
      example: La rumeur circule sur la Toile.
      synonyms: [web]
  analogies:
    étoffes: [lin, chanvre, jute, coutil, batiste, canevas]
    ouvrages: [voile, tente, bâche, drap, hamac]
- lemma: toilette
  category: n.f.
  etymology: Diminutif de toile, d'après l'étoffe où l'on posait les objets de parure.
  senses:
    - definition: Ensemble des soins de propreté du corps.
      example: Il fait sa toilette.
    - definition: Au pluriel, lieu où l'on fait ses besoins.
      example: Où sont les toilettes ?
      synonyms: [cabinet, sanitaire]
    - definition: Ensemble des vêtements et des accessoires que porte une femme.
      example: Elle arbore une toilette élégante.
      synonyms: [tenue, mise, parure]
  analogies:
    se laver: [bain, douche, savon, shampooing, serviette, lavabo]
    s'apprêter: [peigne, brosse, rasoir, miroir, parfum]
- lemma: toit
  category: n.m.
  etymology: Du latin tectum, de tegere, « couvrir ».
  senses:
    - definition: Ce qui couvre un bâtiment ou un véhicule.
      example: La grêle a abîmé le toit.
      synonyms: [toiture, couverture]
    - definition: Lieu où l'on peut habiter.
      example: Ces familles cherchent un toit.
      synonyms: [logement, abri, domicile, gîte]
  analogies:
    matériaux: [tuile, ardoise, chaume, zinc, bardeau, tôle]
    parties: [charpente, faîte, gouttière, lucarne, cheminée, comble]
- lemma: tombe
  category: n.f.
  senses:
    - definition: Fosse où l'on enterre un mort, souvent couverte d'une dalle.
      example: Elle fleurit la tombe de son père.
      synonyms: [sépulture, tombeau, caveau]
  analogies:
    monuments: [stèle, mausolée, sarcophage, crypte, épitaphe]
    funérailles: [cimetière, cercueil, inhumer, fossoyeur, deuil]
- lemma: tomber
  category: v.
  senses:
    - definition: Perdre l'équilibre, ou être entraîné vers le bas par son poids.
      example: Il est tombé dans l'escalier.
      synonyms: [chuter, dégringoler, s'écrouler, s'étaler (fam.)]
      antonyms: [se relever]
    - definition: Perdre de sa force ou de sa valeur.
      example: Le vent est tombé.
      synonyms: [faiblir, baisser, se calmer, diminuer]
      antonyms: [monter]
    - definition: Passer soudain dans un certain état.
      example: Elle est tombée malade en voyage.
    - definition: Arriver à telle date.
      example: Noël tombe un lundi.
    - definition: Être vaincu, renversé ou tué.
      example: La ville est tombée après un long siège.
      synonyms: [capituler, succomber, céder]
      antonyms: [résister]
    - definition: Avec « sur », rencontrer ou trouver par hasard.
      example: Je suis tombé sur un vieil ami.
- lemma: top
  category: n.m.
  senses:
    - definition: Bref son qui marque un instant précis.
      example: Partez au top.
      synonyms: [signal, bip]
    - definition: Ce qui se fait de mieux.
      labels: [familier]
      example: Cet hôtel, c'est le top du confort.
      synonyms: [summum, sommet, comble]
- lemma: tort
  category: n.m.
  etymology: Du latin tortus, « tordu ».
  senses:
    - definition: Action ou attitude blâmable.
      example: Il a reconnu ses torts.
      synonyms: [faute, erreur, responsabilité]
    - definition: Dommage causé à quelqu'un.
      example: Cette rumeur lui a causé un tort considérable.
      synonyms: [préjudice, dommage, mal]
    - definition: Avec « avoir » ou « donner », position de celui qui se trompe.
      example: Tu as tort de t'inquiéter.
      antonyms: [raison]
- lemma: tôt
  category: adv.
  senses:
    - definition: Avant le moment habituel, ou au début de la journée.
      example: Nous sommes arrivés tôt.
      antonyms: [tard]
- lemma: total
  category: adj.
  etymology: Du latin totus, « tout entier ».
  senses:
    - definition: Auquel il ne manque rien.
      example: J'ai en elle une confiance totale.
      synonyms: [complet, absolu, entier]
      antonyms: [partiel]
    - definition: Qui comprend l'ensemble des éléments.
      example: Quel est le coût total ?
      synonyms: [global]
- lemma: total
  category: n.m.
  senses:
    - definition: Résultat d'une addition.
      example: Le total s'élève à cent euros.
      synonyms: [somme, montant]
- lemma: totalement
  category: adv.
  senses:
    - definition: Sans aucune restriction.
      example: Il est totalement guéri.
      synonyms: [complètement, entièrement, parfaitement, pleinement]
      antonyms: [partiellement]
- lemma: toucher
  category: v.
  senses:
    - definition: Mettre la main sur, entrer en contact avec.
      example: Touche ce velours.
      synonyms: [palper, tâter, effleurer, caresser]
    - definition: Frapper d'un projectile ou d'un mal.
      example: La crise touche tous les secteurs.
      synonyms: [atteindre, frapper, affecter, concerner]
      antonyms: [épargner]
    - definition: Faire naître une émotion chez.
      example: Votre lettre m'a touché.
      synonyms: [émouvoir, attendrir, bouleverser]
    - definition: Entrer en possession d'une somme.
      example: Elle touche une pension.
      synonyms: [percevoir, recevoir, encaisser]
      antonyms: [verser]
    - definition: Être tout à côté de.
      example: Leur maison touche l'église.
      synonyms: [jouxter, avoisiner]
- lemma: toucher
  category: n.m.
  senses:
    - definition: Sens qui renseigne par le contact de la peau.
      example: Cette laine est douce au toucher.
      synonyms: [contact]
- lemma: toujours
  category: adv.
  etymology: De tous et jours.
  senses:
    - definition: En tout temps, sans exception ni interruption.
      example: Il est toujours en retard.
      synonyms: [constamment, continuellement, invariablement, perpétuellement]
      antonyms: [jamais]
    - definition: Maintenant comme auparavant.
      example: Habites-tu toujours à Nantes ?
      synonyms: [encore]
- lemma: tour
  category: n.m.
  etymology: Du latin tornus, « instrument de tourneur ».
  senses:
    - definition: Mouvement circulaire ou parcours qui ramène au point de départ.
      example: La roue fait dix tours par seconde.
      synonyms: [rotation, révolution]
    - definition: Petite sortie.
      example: Allons faire un tour.
      synonyms: [promenade, balade, virée (fam.)]
    - definition: Moment où chacun agit, dans un ordre fixé.
      example: C'est ton tour de jouer.
    - definition: Action qui demande de l'adresse ou de la malice.
      example: Il m'a joué un tour.
      synonyms: [farce]
    - definition: Ligne qui borde une chose ; sa longueur.
      example: Mesurez le tour du tronc.
      synonyms: [circonférence, pourtour, périmètre]
    - definition: Machine qui fait pivoter une pièce pour la façonner.
      example: Le potier travaille au tour.
- lemma: tour
  category: n.f.
  etymology: Du latin turris.
  senses:
    - definition: Construction nettement plus haute que large.
      example: Du haut de la tour, on voit la mer.
      synonyms: [donjon, beffroi]
    - definition: Pièce des échecs qui se déplace le long des rangées et des colonnes.
      example: La tour prend le fou.
  analogies:
    édifices élevés: [clocher, minaret, phare, campanile, mirador]
    château fort: [créneau, meurtrière, rempart, tourelle, guetteur]
- lemma: tourner
  category: v.
  etymology: Du latin tornare, « façonner en rond ».
  senses:
    - definition: Se mouvoir ou faire mouvoir autour d'un axe, d'un centre.
      example: La toupie tourne sur sa pointe.
      synonyms: [pivoter, tournoyer, pirouetter]
    - definition: Changer de direction.
      example: Tournez à gauche.
      synonyms: [virer, obliquer, bifurquer]
    - definition: Diriger d'un autre côté.
      example: Elle tourne les yeux vers moi.
      synonyms: [diriger, orienter, braquer]
    - definition: Être en marche.
      example: L'usine tourne jour et nuit.
      synonyms: [fonctionner, marcher]
    - definition: Enregistrer les images d'un film.
      example: Ils tournent une scène sur le port.
      synonyms: [filmer, réaliser]
    - definition: Évoluer de telle façon.
      example: La discussion a mal tourné.
      synonyms: [évoluer, finir]
- lemma: toutefois
  category: adv.
  senses:
    - definition: Introduit une réserve à ce qui vient d'être dit.
      example: Le projet est bon ; il reste toutefois coûteux.
      synonyms: [cependant, néanmoins, pourtant]
- lemma: trace
  category: n.f.
  senses:
    - definition: Marque laissée par un passage, un contact ou un événement.
      example: On voit des traces de pas dans la neige.
      synonyms: [empreinte, marque]
    - definition: Ce qui subsiste du passé.
      example: Il ne reste aucune trace du village.
      synonyms: [vestige, reste, souvenir]
    - definition: Quantité infime.
      example: Ce biscuit contient des traces de noisette.
      synonyms: [soupçon, résidu]
- lemma: tradition
  category: n.f.
  etymology: Du latin traditio, « action de transmettre ».
  senses:
    - definition: Manière d'agir ou de penser transmise de génération en génération.
      example: Ce repas est une tradition familiale.
      synonyms: [coutume, usage, rite, habitude]
      antonyms: [innovation]
  analogies:
    héritage culturel: [folklore, légende, proverbe, patrimoine, cérémonie, ancêtre]
- lemma: traditionnel
  category: adj.
  senses:
    - definition: Fondé sur un usage ancien.
      example: Ils dansent en costume traditionnel.
      synonyms: [folklorique, ancestral, typique]
      antonyms: [moderne]
    - definition: Passé dans les habitudes.
      example: Le maire prononce son traditionnel discours.
      synonyms: [habituel, rituel, classique]
      antonyms: [inhabituel]
- lemma: traduction
  category: n.f.
  senses:
    - definition: Passage d'un texte d'une langue dans une autre ; texte ainsi obtenu.
      example: J'ai lu ce roman dans sa traduction française.
      synonyms: [version, adaptation]
      antonyms: [original]
    - definition: Forme sous laquelle une chose se manifeste.
      example: Cette loi est la traduction d'une promesse.
      synonyms: [expression, reflet, concrétisation]
- lemma: traduire
  category: v.
  etymology: Du latin traducere, « faire passer ».
  senses:
    - definition: Faire passer d'une langue dans une autre.
      example: Comment traduire ce mot en espagnol ?
      synonyms: [rendre, transposer]
    - definition: Laisser paraître.
      example: Sa voix traduit son émotion.
      synonyms: [exprimer, refléter, révéler, trahir]
      antonyms: [masquer]
    - definition: Faire comparaître devant un tribunal.
      labels: [droit]
      example: Il a été traduit en justice.
      synonyms: [déférer]
- lemma: train
  category: n.m.
  senses:
    - definition: Suite de voitures ou de wagons tirés sur des rails.
      example: Le train entre en gare.
      synonyms: [convoi, rame]
    - definition: Vitesse à laquelle on avance.
      example: À ce train, nous finirons demain.
      synonyms: [allure, rythme, cadence]
    - definition: Ensemble de décisions prises en même temps.
      example: On annonce un train de mesures.
      synonyms: [série, ensemble, batterie]
    - definition: Dans « en train de », indique qu'une action est en cours.
      example: Elle est en train de lire.
  analogies:
    matériel: [locomotive, wagon, voiture, compartiment, couchette]
    réseau: [gare, quai, rail, aiguillage, caténaire, tunnel]
    voyage: [billet, contrôleur, horaire, correspondance, terminus]
- lemma: traîner
  category: v.
  senses:
    - definition: Déplacer derrière soi sans soulever.
      example: Il traîne un gros sac.
      synonyms: [tirer, remorquer]
      antonyms: [pousser]
    - definition: Durer trop longtemps.
      example: Le procès traîne.
      synonyms: [s'éterniser, se prolonger, piétiner]
    - definition: Aller sans hâte ou sans but.
      example: Ne traîne pas en chemin.
      synonyms: [s'attarder, flâner, lambiner (fam.)]
      antonyms: [se dépêcher]
    - definition: Être laissé en désordre.
      example: Ses vêtements traînent par terre.
- lemma: trait
  category: n.m.
  etymology: Du latin tractus, de trahere, « tirer ».
  senses:
    - definition: Petite marque allongée faite au crayon, à la plume.
      example: Soulignez le verbe d'un trait.
      synonyms: [ligne, barre, tiret]
    - definition: Élément qui permet de reconnaître quelqu'un ou quelque chose.
      example: La franchise est son trait dominant.
      synonyms: [caractéristique, particularité, caractère]
    - definition: Au pluriel, lignes du visage.
      example: Elle a les traits fins.
    - definition: Parole vive ou piquante.
      example: Il lui a décoché un trait cruel.
      synonyms: [pique, pointe, sarcasme]
- lemma: traité
  category: n.m.
  etymology: Du latin tractatus.
  senses:
    - definition: Engagement écrit conclu entre des États.
      example: Les deux pays ont signé un traité.
      synonyms: [accord, pacte, convention]
    - definition: Ouvrage qui expose méthodiquement une matière.
      example: Elle consulte un traité d'anatomie.
      synonyms: [manuel, précis, étude]
- lemma: traitement
  category: n.m.
  senses:
    - definition: Ensemble des moyens employés pour soigner.
      example: Ce traitement dure trois semaines.
      synonyms: [cure, thérapie, médication]
    - definition: Manière d'agir envers quelqu'un.
      example: Il a eu droit à un traitement de faveur.
      synonyms: [régime, accueil]
    - definition: Suite d'opérations appliquées à une matière, à des données, à un dossier.
      example: Le traitement de votre demande est en cours.
      synonyms: [examen, instruction, gestion]
    - definition: Somme versée chaque mois à un fonctionnaire.
      example: Son traitement a été revalorisé.
      synonyms: [salaire, rémunération]
- lemma: traiter
  category: v.
  etymology: Du latin tractare, « manier ».
  senses:
    - definition: Agir de telle façon envers quelqu'un.
      example: Elle le traite comme son fils.
    - definition: Donner à quelqu'un un nom injurieux.
      example: Il m'a traité de menteur.
      synonyms: [qualifier]
    - definition: Prendre pour objet d'étude ou de travail.
      example: Nous traiterons cette question demain.
      synonyms: [aborder, examiner, étudier]
    - definition: Soumettre à des soins ou à l'action d'un produit.
      example: On traite cette infection par des antibiotiques.
      synonyms: [soigner, combattre]
    - definition: Discuter en vue d'un accord.
      example: Il refuse de traiter avec l'ennemi.
      synonyms: [négocier, parlementer, pactiser]
- lemma: tranquille
  category: adj.
  etymology: Du latin tranquillus.
  senses:
    - definition: Sans agitation ni bruit.
      example: Nous habitons une rue tranquille.
      synonyms: [calme, paisible, silencieux]
      antonyms: [agité, bruyant]
    - definition: Sans inquiétude.
      example: Je pars l'esprit tranquille.
      synonyms: [serein, confiant, léger]
      antonyms: [inquiet, anxieux]
