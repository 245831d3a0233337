- lemma: cérémonie
  category: n.f.
  etymology: Du latin caerimonia, « culte ».
  senses:
    - definition: Suite d'actes solennels qui marquent un événement religieux ou civil.
      example: La cérémonie aura lieu à la mairie.
      synonyms: [célébration, solennité]
    - definition: Marque de politesse excessive.
      example: Entrez, ne faites pas tant de cérémonies.
      synonyms: [manière, façon, chichi (fam.)]
  analogies:
    occasions: [mariage, baptême, obsèques, inauguration, couronnement]
    déroulement: [protocole, rite, cortège, discours, hymne]
- lemma: certainement
  category: adv.
  senses:
    - definition: Selon toute vraisemblance.
      example: Il a certainement oublié l'heure.
      synonyms: [sûrement, probablement, vraisemblablement]
    - definition: Sans le moindre doute.
      example: C'est certainement son meilleur film.
      synonyms: [assurément, incontestablement, indéniablement]
- lemma: certes
  category: adv.
  senses:
    - definition: Sert à admettre un point avant d'y opposer une réserve.
      example: C'est cher, certes, mais c'est solide.
      synonyms: [évidemment, assurément, effectivement]
- lemma: cerveau
  category: n.m.
  etymology: Du latin cerebellum.
  senses:
    - definition: Organe logé dans le crâne, qui commande le corps et où s'élabore la pensée.
      example: Le sommeil est indispensable au cerveau.
      synonyms: [encéphale]
    - definition: Personne qui conçoit et dirige une opération.
      example: La police a arrêté le cerveau de la bande.
      synonyms: [chef, tête, organisateur]
  analogies:
    anatomie: [cortex, hémisphère, lobe, neurone, synapse, méninge]
    fonctions: [mémoire, langage, perception, raisonnement, conscience]
- lemma: cesser
  category: v.
  etymology: Du latin cessare, « tarder, s'interrompre ».
  senses:
    - definition: Prendre fin.
      example: La pluie a enfin cessé.
      synonyms: [s'arrêter, s'interrompre, finir]
      antonyms: [continuer, durer]
    - definition: Mettre fin à ce que l'on faisait.
      example: Les ouvriers ont cessé le travail.
      synonyms: [arrêter, interrompre, suspendre]
      antonyms: [poursuivre, reprendre]
- lemma: chaîne
  category: n.f.
  etymology: Du latin catena.
  senses:
    - definition: Suite d'anneaux de métal passés les uns dans les autres.
      example: Le portail est fermé par une chaîne.
    - definition: Organisme qui diffuse des programmes de télévision.
      example: Sur quelle chaîne passe le match ?
      synonyms: [canal]
    - definition: Suite de montagnes ou d'éléments liés entre eux.
      example: Une chaîne d'événements a conduit à la crise.
      synonyms: [suite, série, succession]
    - definition: Ensemble de commerces d'une même enseigne.
      example: Il dirige une chaîne d'hôtels.
      synonyms: [réseau, groupe]
    - definition: Installation où un produit passe de poste en poste pour être fabriqué.
      example: La chaîne de montage est arrêtée.
      synonyms: [ligne]
- lemma: chaise
  category: n.f.
  etymology: Variante de chaire, du latin cathedra.
  senses:
    - definition: Meuble à dossier et sans bras sur lequel s'assoit une personne.
      example: Prenez une chaise.
      synonyms: [siège]
  analogies:
    parties: [dossier, assise, pied, barreau, cannage]
    autres sièges: [fauteuil, tabouret, banc, pouf, strapontin]
- lemma: chaleur
  category: n.f.
  etymology: Du latin calor.
  senses:
    - definition: Température élevée, et sensation qu'elle produit.
      example: La chaleur nous empêche de dormir.
      synonyms: [touffeur (litt.)]
      antonyms: [froid, fraîcheur]
    - definition: Vivacité bienveillante des sentiments.
      example: Elle nous a remerciés avec chaleur.
      synonyms: [cordialité, effusion, ferveur, enthousiasme]
      antonyms: [froideur]
  analogies:
    sources: [soleil, feu, radiateur, poêle, four]
    effets: [sueur, soif, insolation, sécheresse, évaporation]
- lemma: chambre
  category: n.f.
  etymology: Du latin camera, « voûte ».
  senses:
    - definition: Pièce où l'on dort.
      example: Il est monté dans sa chambre.
      synonyms: [piaule (fam.)]
    - definition: Corps d'élus qui vote les lois.
      example: Les deux chambres ont adopté le texte.
      synonyms: [assemblée]
    - definition: Section d'un tribunal, ou organisme qui représente une profession.
      example: Elle travaille à la chambre de commerce.
  analogies:
    mobilier: [lit, armoire, commode, chevet, penderie]
    literie: [matelas, drap, oreiller, couette, traversin]
- lemma: champ
  category: n.m.
  etymology: Du latin campus, « plaine ».
  senses:
    - definition: Étendue de terre cultivée.
      example: Le fermier laboure son champ.
      synonyms: [terre, parcelle, terrain, lopin]
    - definition: Étendue de ce que couvre une activité.
      example: Son champ de recherche est très vaste.
      synonyms: [domaine, terrain, sphère]
    - definition: Portion d'espace que l'œil ou un objectif embrasse.
      example: L'acteur sort du champ.
      synonyms: [cadre]
    - definition: Zone d'un formulaire où l'on saisit une donnée.
      example: Remplissez tous les champs.
      synonyms: [case, rubrique]
  analogies:
    cultures: [blé, maïs, orge, colza, tournesol, luzerne]
    travail de la terre: [labourer, semer, moissonner, sillon, jachère]
- lemma: champion
  category: n.
  senses:
    - definition: Sportif ou équipe qui a remporté un titre.
      example: La championne remet son titre en jeu.
      synonyms: [vainqueur, gagnant]
    - definition: Personne qui excelle dans un domaine.
      example: C'est un champion du bricolage.
      synonyms: [as, virtuose, crack (fam.)]
    - definition: Personne qui soutient une cause avec ardeur.
      example: Il s'est fait le champion de la liberté.
      synonyms: [défenseur, apôtre, avocat]
- lemma: championnat
  category: n.m.
  senses:
    - definition: Épreuve officielle dont le vainqueur reçoit un titre.
      example: Notre club a gagné le championnat.
      synonyms: [compétition, tournoi]
- lemma: chance
  category: n.f.
  etymology: Du latin populaire cadentia, « chute », en parlant des dés.
  senses:
    - definition: Faveur du sort.
      example: Tu as eu de la chance.
      synonyms: [veine (fam.), pot (fam.), bol (fam.)]
      antonyms: [malchance]
    - definition: Probabilité qu'une chose se produise.
      example: Ses chances de réussite sont minces.
      synonyms: [probabilité, possibilité]
    - definition: Moment favorable à saisir.
      example: Ne laisse pas passer cette chance.
      synonyms: [occasion, aubaine, opportunité]
- lemma: changement
  category: n.m.
  senses:
    - definition: Fait de devenir ou de rendre différent.
      example: On observe un changement dans son attitude.
      synonyms: [modification, évolution, transformation]
      antonyms: [stabilité, continuité]
    - definition: Action de mettre une chose à la place d'une autre.
      example: Le changement des pneus prend une heure.
      synonyms: [remplacement, renouvellement]
    - definition: Passage d'un véhicule à un autre au cours d'un trajet.
      example: Il y a un changement à Dijon.
      synonyms: [correspondance]
- lemma: changer
  category: v.
  senses:
    - definition: Rendre différent.
      example: Cette rencontre a changé sa vie.
      synonyms: [transformer, modifier, bouleverser]
    - definition: Devenir différent.
      example: Le quartier a beaucoup changé.
      synonyms: [évoluer, se transformer, se modifier]
    - definition: Mettre une chose à la place d'une autre.
      example: Il faut changer l'ampoule.
      synonyms: [remplacer]
      antonyms: [garder]
    - definition: Quitter une chose pour en prendre une autre.
      example: Elle a changé d'avis.
    - definition: Donner une monnaie pour en recevoir une autre.
      example: J'ai changé mes euros en dollars.
      synonyms: [convertir]
    - definition: Mettre d'autres vêtements.
      labels: [pronominal]
      example: Je me change avant de sortir.
- lemma: chanson
  category: n.f.
  etymology: Du latin cantio.
  senses:
    - definition: Texte mis en musique, souvent divisé en couplets et en refrain.
      example: Elle fredonne une vieille chanson.
      synonyms: [air, mélodie, chant, ritournelle]
    - definition: Propos sans cesse répété.
      labels: [familier]
      example: Avec lui, c'est toujours la même chanson.
      synonyms: [refrain, rengaine, histoire]
  analogies:
    éléments: [couplet, refrain, parole, mélodie, rime]
    genres: [berceuse, comptine, ballade, complainte, romance]
- lemma: chanter
  category: v.
  etymology: Du latin cantare.
  senses:
    - definition: Former avec la voix une suite de sons musicaux.
      example: Elle chante une berceuse.
      synonyms: [fredonner, entonner, interpréter]
    - definition: Faire entendre son cri, en parlant d'un oiseau ou de certains insectes.
      example: Les oiseaux chantent dès l'aube.
      synonyms: [gazouiller, siffler, pépier]
    - definition: Faire l'éloge de quelque chose en vers.
      labels: [littéraire]
      example: Le poète chante son pays natal.
      synonyms: [célébrer, glorifier, exalter]
    - definition: Après « faire », extorquer quelque chose par la menace d'un scandale.
      example: Il faisait chanter son ancien associé.
- lemma: chanteur
  category: n.
  senses:
    - definition: Personne qui interprète des airs avec sa voix, par métier ou par goût.
      example: Le chanteur entre en scène.
      synonyms: [interprète, artiste]
  analogies:
    voix: [soprano, alto, contralto, ténor, baryton, basse]
    sur scène: [micro, récital, concert, tournée, choriste]
- lemma: chapeau
  category: n.m.
  senses:
    - definition: Coiffure de forme assez rigide, le plus souvent munie d'un bord.
      example: Il soulève son chapeau pour saluer.
      synonyms: [couvre-chef, galurin (fam.)]
    - definition: Partie supérieure d'un champignon.
      example: Ce bolet a un chapeau brun.
    - definition: Court texte qui présente un article de presse.
      example: Le chapeau résume l'enquête.
      synonyms: [introduction]
  analogies:
    modèles: [melon, canotier, panama, haut-de-forme, sombrero, capeline]
    autres coiffures: [casquette, béret, bonnet, toque, képi]
- lemma: chapitre
  category: n.m.
  etymology: Du latin capitulum, « petite tête ».
  senses:
    - definition: Chacune des grandes divisions d'un livre.
      example: J'ai lu le premier chapitre.
      synonyms: [partie, section]
    - definition: Ce dont on parle.
      example: Elle est intraitable sur ce chapitre.
      synonyms: [sujet, point, question]
- lemma: chargé
  category: adj.
  senses:
    - definition: Qui porte ou contient beaucoup de choses.
      example: J'ai un emploi du temps chargé.
      synonyms: [rempli, dense, lourd]
      antonyms: [léger, vide]
    - definition: Qui a reçu la mission de faire quelque chose.
      example: Elle est chargée de l'accueil.
      synonyms: [responsable]
    - definition: Qui contient des munitions prêtes à partir.
      example: Attention, le fusil est chargé.
- lemma: charge
  category: n.f.
  senses:
    - definition: Ce que porte une personne, un animal ou un véhicule.
      example: L'âne plie sous la charge.
      synonyms: [fardeau, poids, faix (litt.)]
    - definition: Travail dont on doit répondre.
      example: Il a la charge d'organiser la fête.
      synonyms: [responsabilité, mission, tâche]
    - definition: Dépense obligatoire.
      example: Les charges s'ajoutent au loyer.
      synonyms: [frais]
    - definition: Fait qui pèse contre un accusé.
      example: Aucune charge n'a été retenue contre lui.
      synonyms: [accusation, grief]
    - definition: Ruée d'une troupe contre l'adversaire.
      example: La charge de la cavalerie fut décisive.
      synonyms: [assaut, attaque]
    - definition: Quantité d'électricité ou d'explosif.
      example: Vérifiez la charge de la batterie.
- lemma: charger
  category: v.
  etymology: Du bas latin carricare, de carrus, « chariot ».
  senses:
    - definition: Mettre sur un véhicule ou sur un porteur ce qu'il doit transporter.
      example: Nous chargeons le camion.
      synonyms: [remplir]
      antonyms: [décharger]
    - definition: Confier une tâche à quelqu'un.
      example: On m'a chargé de vous prévenir.
    - definition: Munir une arme ou un appareil de ce qu'il lui faut pour fonctionner.
      example: J'ai oublié de charger mon téléphone.
      synonyms: [recharger]
    - definition: Se ruer sur un adversaire.
      example: Le taureau a chargé.
      synonyms: [attaquer, foncer]
    - definition: Prendre une tâche sous sa responsabilité.
      labels: [pronominal]
      example: Je me charge du dessert.
      synonyms: [s'occuper]
    - definition: Transférer des données dans la mémoire d'un appareil.
      example: Le navigateur charge la page.
      labels: [informatique]
- lemma: charmant
  category: adj.
  senses:
    - definition: Qui plaît par sa grâce.
      example: Nous avons traversé un village charmant.
      synonyms: [ravissant, joli, adorable, délicieux]
      antonyms: [affreux]
    - definition: Très agréable dans ses rapports avec les autres.
      example: Nos hôtes ont été charmants.
      synonyms: [aimable, adorable, gentil, prévenant]
      antonyms: [odieux, désagréable]
- lemma: chasser
  category: v.
  senses:
    - definition: Poursuivre des animaux pour les tuer ou les capturer.
      example: Les loups chassent le cerf en meute.
      synonyms: [traquer, poursuivre, pister]
    - definition: Faire partir de force.
      example: On l'a chassé de la salle.
      synonyms: [expulser, exclure, renvoyer, virer (fam.)]
      antonyms: [accueillir]
    - definition: Faire disparaître ce qui gêne.
      example: Le vent chasse les nuages.
      synonyms: [dissiper, disperser, balayer]
  analogies:
    gibier: [lièvre, sanglier, chevreuil, faisan, perdrix]
    pratiques: [affût, battue, meute, piège, braconnage]
- lemma: chat
  category: n.m.
  etymology: Du bas latin cattus.
  senses:
    - definition: Petit félin domestique au poil doux et aux griffes rétractiles.
      example: Le chat ronronne sur le canapé.
      synonyms: [matou, minet (fam.), minou (fam.)]
  analogies:
    comportement: [miauler, ronronner, griffer, feuler, laper]
    races: [siamois, persan, angora, chartreux, abyssin]
    autres félins: [lion, tigre, panthère, lynx, guépard]
- lemma: château
  category: n.m.
  etymology: Du latin castellum, « forteresse ».
  senses:
    - definition: Demeure seigneuriale défendue par des murailles et des tours.
      example: Le château a résisté à un long siège.
      synonyms: [forteresse, citadelle, fort]
    - definition: Vaste et belle demeure, royale ou de campagne.
      example: Nous avons visité un château de la Renaissance.
      synonyms: [palais, manoir, gentilhommière]
  analogies:
    défenses: [donjon, rempart, douve, pont-levis, créneau, herse, meurtrière]
    habitants: [seigneur, châtelain, chevalier, écuyer, page]
- lemma: chaud
  category: adj.
  etymology: Du latin calidus.
  senses:
    - definition: Dont la température est élevée.
      example: Attention, la soupe est chaude.
      synonyms: [brûlant, bouillant]
      antonyms: [froid, glacé]
    - definition: Qui protège du froid.
      example: Prends un pull bien chaud.
      synonyms: [douillet, épais]
      antonyms: [léger]
    - definition: Qui montre de l'ardeur.
      example: C'est un chaud partisan de la réforme.
      synonyms: [ardent, fervent, farouche]
      antonyms: [tiède]
    - definition: Où règnent l'agitation et le conflit.
      example: La rentrée sociale sera chaude.
      synonyms: [agité, tendu, houleux]
      antonyms: [calme]
- lemma: chaussure
  category: n.f.
  senses:
    - definition: Pièce d'habillement à semelle qui couvre et protège le pied.
      example: Enlève tes chaussures avant d'entrer.
      synonyms: [soulier, godasse (fam.), pompe (fam.)]
  analogies:
    modèles: [botte, sandale, escarpin, mocassin, basket, espadrille]
    parties: [semelle, talon, lacet, empeigne, languette]
    entretien: [cirage, cordonnier, embauchoir, ressemeler, brosse]
- lemma: chef
  category: n.
  etymology: Du latin caput, « tête ».
  senses:
    - definition: Personne qui commande ou dirige.
      example: Il faut en parler à ton chef.
      synonyms: [supérieur, responsable, patron, directeur, boss (fam.)]
      antonyms: [subordonné]
    - definition: Personne qui dirige la cuisine d'un restaurant.
      example: Le chef recommande le turbot.
      synonyms: [cuisinier]
- lemma: chemin
  category: n.m.
  etymology: Du latin populaire camminus, d'origine gauloise.
  senses:
    - definition: Voie étroite, souvent en terre, tracée dans la campagne.
      example: Un chemin mène à la ferme.
      synonyms: [sentier, piste, sente (litt.)]
    - definition: Direction à suivre ou distance à parcourir pour aller quelque part.
      example: Quel est le chemin le plus court ?
      synonyms: [itinéraire, trajet, route, parcours]
    - definition: Conduite à tenir pour atteindre un but.
      example: Elle est sur le chemin de la réussite.
      synonyms: [voie]
  analogies:
    le long du parcours: [ornière, talus, fossé, borne, carrefour]
    ceux qui marchent: [promeneur, randonneur, pèlerin, vagabond, marcheur]
- lemma: chemise
  category: n.f.
  etymology: Du bas latin camisia.
  senses:
    - definition: Vêtement léger qui couvre le buste et se boutonne sur le devant.
      example: Il repasse sa chemise.
      synonyms: [liquette (fam.)]
    - definition: Feuille de carton pliée dans laquelle on range des papiers.
      example: Les factures sont dans la chemise verte.
      synonyms: [pochette, dossier]
  analogies:
    parties: [col, manche, poignet, pan, plastron, boutonnière]
    tissus: [coton, lin, popeline, flanelle, soie]
- lemma: cher
  category: adj.
  etymology: Du latin carus.
  senses:
    - definition: Dont le prix est élevé.
      example: Cet hôtel est trop cher.
      synonyms: [coûteux, onéreux, ruineux]
      antonyms: [économique, abordable]
    - definition: Pour qui l'on a de l'affection, ou à quoi l'on tient.
      example: Ce souvenir m'est très cher.
      synonyms: [précieux]
- lemma: chercher
  category: v.
  etymology: Du bas latin circare, « aller autour ».
  senses:
    - definition: S'efforcer de découvrir quelqu'un ou quelque chose.
      example: Elle cherche un appartement.
      synonyms: [rechercher]
    - definition: Faire des efforts pour parvenir à un résultat.
      example: Il cherche à comprendre ce qui s'est passé.
      synonyms: [essayer, tenter, s'efforcer, tâcher]
    - definition: Après « aller » ou « venir », rejoindre pour ramener avec soi.
      example: Je viendrai te chercher à la gare.
      synonyms: [prendre, récupérer, quérir (litt.)]
- lemma: cheval
  category: n.m.
  etymology: Du latin caballus.
  senses:
    - definition: Grand mammifère à crinière et à sabots, domestiqué pour être monté ou attelé.
      example: Le cavalier selle son cheval.
      synonyms: [monture, coursier (litt.), canasson (fam.)]
    - definition: Unité qui exprime la puissance d'un moteur.
      example: Ce moteur développe cent chevaux.
  analogies:
    famille: [jument, étalon, poulain, pouliche, poney]
    allures: [pas, trot, galop, amble]
    harnachement: [selle, bride, mors, rêne, étrier]
    lieux: [écurie, haras, manège, hippodrome, box]
- lemma: cheveu
  category: n.m.
  etymology: Du latin capillus.
  senses:
    - definition: Poil qui pousse sur le crâne de l'être humain.
      example: Elle s'est fait couper les cheveux.
      synonyms: [tif (fam.)]
  analogies:
    couleurs: [blond, brun, châtain, roux, auburn, gris]
    coiffures: [chignon, tresse, natte, frange, raie, boucle]
    soins: [shampoing, peigne, brosse, coiffeur, teinture]
- lemma: chien
  category: n.m.
  etymology: Du latin canis.
  senses:
    - definition: Mammifère domestique issu du loup, élevé pour la garde, la chasse ou la compagnie.
      example: Le chien aboie quand on sonne.
      synonyms: [toutou (fam.), cabot (fam.), clébard (pop.)]
  analogies:
    races: [caniche, labrador, épagneul, teckel, lévrier, bouledogue]
    cris: [aboyer, japper, grogner, hurler, gémir]
    accessoires: [laisse, collier, niche, muselière, gamelle]
- lemma: chier
  category: v.
  etymology: Du latin cacare.
  senses:
    - definition: Évacuer ses excréments.
      labels: [vulgaire]
      example: Un pigeon a chié sur le pare-brise.
      synonyms: [déféquer]
    - definition: Après « faire », importuner ou ennuyer au plus haut point.
      labels: [vulgaire]
      example: Cette panne me fait chier.
- lemma: chiffre
  category: n.m.
  etymology: De l'arabe sifr, « vide, zéro », par le latin médiéval.
  senses:
    - definition: Chacun des signes qui servent à écrire les nombres.
      example: Le code comporte quatre chiffres.
    - definition: Valeur à laquelle s'élève une quantité.
      example: Le chiffre des dépenses a doublé.
      synonyms: [montant, total, somme]
    - definition: Suivi de « d'affaires », total des ventes d'une entreprise.
      example: Le chiffre d'affaires a augmenté.
  analogies:
    numération: [unité, dizaine, centaine, millier, virgule, zéro]
    données: [statistique, pourcentage, taux, moyenne, indice]
- lemma: chiner
  category: v.
  senses:
    - definition: Chercher des objets d'occasion chez les brocanteurs.
      example: Elle aime chiner le dimanche aux puces.
      synonyms: [fouiner (fam.), fureter]
