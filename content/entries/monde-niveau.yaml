- lemma: monde
  category: n.m.
  etymology: Du latin mundus.
  senses:
    - definition: La Terre et tous ceux qui l'habitent.
      example: Elle rêve de faire le tour du monde.
      synonyms: [globe, planète, terre]
    - definition: Ensemble de tout ce qui existe.
      example: Chaque peuple a son récit de la création du monde.
      synonyms: [univers, cosmos]
    - definition: Dans « tout le monde », l'ensemble des gens.
      example: Tout le monde est d'accord.
    - definition: Des gens, en nombre plus ou moins grand.
      example: Quel monde dans les magasins !
      synonyms: [foule, affluence]
    - definition: Groupe social ou domaine d'activité.
      example: Il connaît bien le monde du spectacle.
      synonyms: [milieu, univers, sphère]
  analogies:
    parties du monde: [continent, océan, hémisphère, pôle, pays]
    représenter le monde: [carte, atlas, mappemonde, planisphère, globe]
- lemma: mondial
  category: adj.
  senses:
    - definition: Qui concerne la Terre entière.
      example: Ce chanteur connaît un succès mondial.
      synonyms: [planétaire, international, universel]
      antonyms: [local]
- lemma: monnaie
  category: n.f.
  etymology: Du latin Moneta, surnom de Junon, près du temple de laquelle on frappait les pièces.
  senses:
    - definition: Moyen de paiement qui a cours dans un pays.
      example: Le yen est la monnaie du Japon.
      synonyms: [devise]
    - definition: Pièces et billets de faible valeur.
      example: As-tu de la monnaie pour le parcmètre ?
      synonyms: [ferraille (fam.), mitraille (fam.)]
    - definition: Différence que le vendeur rend à l'acheteur.
      example: Gardez la monnaie.
  analogies:
    monnaies: [euro, dollar, franc, livre, yen, dinar, peso]
    formes de la monnaie: [pièce, billet, coupure, centime, chèque]
- lemma: monsieur
  category: n.m.
  etymology: De mon et sieur.
  senses:
    - definition: Titre que l'on donne à un homme à qui l'on s'adresse ou dont on parle.
      example: Après vous, monsieur.
    - definition: Homme dont on ne dit pas le nom.
      example: Un monsieur vous demande à l'accueil.
      synonyms: [homme]
- lemma: montagne
  category: n.f.
  senses:
    - definition: Relief très élevé, aux pentes fortes.
      example: Ils ont gravi la plus haute montagne du pays.
      synonyms: [mont, sommet, pic]
    - definition: Région de haute altitude.
      example: Nous passons l'hiver à la montagne.
      antonyms: [plaine]
    - definition: Grande quantité de choses entassées.
      labels: [figuré]
      example: Une montagne de linge m'attend.
      synonyms: [tas, pile, monceau, amas]
  analogies:
    relief: [cime, crête, col, versant, vallée, glacier, ravin]
    sports de montagne: [alpinisme, escalade, ski, randonnée, luge]
    animaux de la montagne: [chamois, bouquetin, marmotte, aigle, mouflon]
- lemma: montant
  category: n.m.
  senses:
    - definition: Chiffre auquel s'élève un compte.
      example: Quel est le montant de la facture ?
      synonyms: [total, somme, chiffre]
    - definition: Pièce verticale d'un cadre ou d'une échelle.
      example: Le ballon a heurté le montant.
      synonyms: [poteau]
- lemma: monter
  category: v.
  senses:
    - definition: Aller vers un lieu plus haut.
      example: Nous sommes montés au sommet de la tour.
      synonyms: [grimper, s'élever]
      antonyms: [descendre]
    - definition: Prendre place dans un véhicule ou sur un animal.
      example: Les passagers montent dans l'avion.
      synonyms: [embarquer, entrer]
      antonyms: [descendre]
    - definition: Atteindre un niveau supérieur.
      example: Les prix ne cessent de monter.
      synonyms: [augmenter, croître, grimper]
      antonyms: [baisser]
    - definition: Porter plus haut.
      example: Aide-moi à monter la malle au grenier.
      synonyms: [hisser, porter]
    - definition: Réunir les pièces d'un objet pour qu'il puisse servir.
      example: Il a monté l'armoire en une heure.
      synonyms: [assembler, installer]
      antonyms: [démonter]
    - definition: Mettre sur pied.
      example: Elle a monté sa propre entreprise.
      synonyms: [créer, fonder, lancer]
- lemma: montrer
  category: v.
  etymology: Du latin monstrare.
  senses:
    - definition: Mettre sous les yeux.
      example: Montrez-moi votre billet.
      synonyms: [présenter, exhiber]
      antonyms: [cacher]
    - definition: Faire voir par un geste où se trouve quelque chose.
      example: Il nous a montré la sortie.
      synonyms: [indiquer, désigner]
    - definition: Laisser paraître un sentiment ou une qualité.
      example: Elle a montré beaucoup de courage.
      synonyms: [manifester, témoigner, déployer]
      antonyms: [dissimuler]
    - definition: Faire constater une vérité.
      example: L'étude montre que le traitement agit.
      synonyms: [prouver, démontrer, établir, révéler]
- lemma: moquer
  category: v.
  senses:
    - definition: Tourner quelqu'un ou quelque chose en ridicule.
      labels: [pronominal]
      example: Ils se moquent de son accent.
      synonyms: [rire, se gausser (litt.), se ficher (fam.)]
    - definition: N'accorder aucune importance à quelque chose.
      labels: [pronominal]
      example: Je me moque de ce qu'on dira.
      synonyms: [se désintéresser, se ficher (fam.)]
      antonyms: [se soucier]
- lemma: moral
  category: adj.
  etymology: Du latin moralis, de mores, « mœurs ».
  senses:
    - definition: Qui concerne le bien et le mal dans la conduite.
      example: Cette décision pose un problème moral.
      synonyms: [éthique]
    - definition: Conforme à ce que l'on tient pour bien.
      example: Sa conduite n'est pas très morale.
      synonyms: [honnête, vertueux, convenable]
      antonyms: [immoral]
    - definition: Qui touche l'esprit et non le corps.
      example: Sa souffrance est surtout morale.
      synonyms: [psychologique, mental, psychique]
      antonyms: [physique]
- lemma: moral
  category: n.m.
  senses:
    - definition: État d'esprit plus ou moins confiant.
      example: Le moral de l'équipe est excellent.
      synonyms: [mental]
- lemma: morceau
  category: n.m.
  etymology: De l'ancien français mors, « morsure ».
  senses:
    - definition: Partie détachée d'un aliment ou d'un objet.
      example: Veux-tu un morceau de fromage ?
      synonyms: [bout, part, portion, tranche, fragment]
    - definition: Œuvre musicale, ou passage choisi d'un texte.
      example: Elle joue un morceau de Chopin.
      synonyms: [pièce, air, composition]
  analogies:
    petits morceaux: [miette, éclat, débris, copeau, lambeau, parcelle]
    mettre en morceaux: [briser, découper, hacher, émietter, déchirer]
- lemma: mort
  category: n.f.
  etymology: Du latin mors, mortis.
  senses:
    - definition: Fin définitive de la vie.
      example: La mort de son père l'a bouleversé.
      synonyms: [décès, disparition, trépas (litt.)]
      antonyms: [naissance, vie]
    - definition: Fin complète d'une chose.
      labels: [figuré]
      example: On annonce la mort du petit commerce.
      synonyms: [fin, disparition, ruine]
  analogies:
    rites funéraires: [enterrement, obsèques, crémation, deuil, veillée]
    dernière demeure: [tombe, cimetière, cercueil, caveau, urne]
- lemma: mort
  category: adj.
  senses:
    - definition: Qui a cessé de vivre.
      example: Ses grands-parents sont morts.
      synonyms: [décédé, défunt, disparu]
      antonyms: [vivant]
    - definition: Sans activité.
      example: En hiver, la station est morte.
      synonyms: [désert, endormi]
      antonyms: [animé]
    - definition: Hors d'usage.
      labels: [familier]
      example: La batterie est morte.
      synonyms: [fichu (fam.)]
- lemma: mort
  category: n.
  senses:
    - definition: Personne qui a cessé de vivre.
      example: Le village honore ses morts.
      synonyms: [défunt, disparu]
      antonyms: [vivant]
- lemma: mot
  category: n.m.
  etymology: Du bas latin muttum, « grognement ».
  senses:
    - definition: Suite de sons ou de lettres qui a un sens et sert à former des phrases.
      example: Je ne connais pas ce mot.
      synonyms: [terme, vocable (sout.)]
    - definition: Court message écrit.
      example: Je t'ai laissé un mot sur la table.
      synonyms: [message, billet, note]
    - definition: Parole brève ou frappante.
      example: On cite souvent ce mot de Voltaire.
      synonyms: [formule, phrase, parole, trait]
  analogies:
    classes de mots: [nom, verbe, adjectif, adverbe, pronom, préposition]
    éléments du mot: [syllabe, radical, préfixe, suffixe, terminaison]
    recueils de mots: [dictionnaire, lexique, glossaire, vocabulaire, index]
- lemma: moteur
  category: n.m.
  etymology: Du latin motor, « celui qui remue ».
  senses:
    - definition: Appareil qui transforme une énergie en mouvement.
      example: Coupez le moteur avant de faire le plein.
    - definition: Ce qui fait agir ou progresser.
      labels: [figuré]
      example: La curiosité est le moteur de la recherche.
      synonyms: [ressort, âme, aiguillon]
  analogies:
    pièces du moteur: [piston, cylindre, soupape, bougie, bielle, vilebrequin]
    marche du moteur: [démarrer, tourner, vrombir, caler, chauffer]
- lemma: motif
  category: n.m.
  senses:
    - definition: Raison qui explique un acte.
      example: Quel est le motif de votre visite ?
      synonyms: [raison, cause, objet, mobile]
    - definition: Dessin décoratif, souvent répété.
      example: Ce tissu a des motifs géométriques.
      synonyms: [dessin, ornement]
    - definition: Courte phrase mélodique qui revient dans une œuvre.
      labels: [musique]
      example: Les violons reprennent le motif.
      synonyms: [thème, leitmotiv]
- lemma: mourir
  category: v.
  etymology: Du latin mori.
  senses:
    - definition: Cesser de vivre.
      example: Il est mort à quatre-vingt-dix ans.
      synonyms: [décéder, s'éteindre, disparaître, succomber, trépasser (litt.)]
      antonyms: [naître]
    - definition: Cesser peu à peu d'exister.
      example: Le feu meurt lentement dans la cheminée.
      synonyms: [s'éteindre, expirer]
    - definition: Éprouver une sensation au plus haut point.
      labels: [figuré]
      example: Je meurs de faim.
      synonyms: [crever (fam.)]
- lemma: mouvement
  category: n.m.
  senses:
    - definition: Changement de position dans l'espace.
      example: On étudie le mouvement des planètes.
      synonyms: [déplacement, course, marche]
      antonyms: [immobilité]
    - definition: Action de bouger une partie du corps.
      example: Il a fait un mouvement brusque.
      synonyms: [geste]
    - definition: Action collective ou groupe qui vise un changement.
      example: Elle a rejoint un mouvement écologiste.
      synonyms: [organisation, courant, groupe, parti]
    - definition: Réaction soudaine dictée par un sentiment.
      example: Il a eu un mouvement de colère.
      synonyms: [accès, élan]
    - definition: Partie d'une sonate ou d'une symphonie.
      labels: [musique]
      example: Le deuxième mouvement est très lent.
  analogies:
    sortes de mouvements: [rotation, oscillation, balancement, vibration, glissement, chute]
- lemma: moyen
  category: n.m.
  etymology: Du latin medianus, « du milieu ».
  senses:
    - definition: Ce qui permet d'arriver à un but.
      example: J'ai trouvé un moyen de le convaincre.
      synonyms: [façon, manière, procédé, méthode, truc (fam.)]
    - definition: Au pluriel, argent dont on dispose.
      example: Sa famille n'a pas de gros moyens.
      synonyms: [ressource, revenu]
    - definition: Au pluriel, aptitudes d'une personne.
      example: Le trac lui fait perdre ses moyens.
      synonyms: [capacité, faculté]
- lemma: moyen
  category: adj.
  senses:
    - definition: Qui se situe entre deux extrêmes.
      example: C'est une ville de taille moyenne.
      synonyms: [intermédiaire]
      antonyms: [extrême]
    - definition: Ni bon ni mauvais.
      example: Ses résultats sont moyens.
      synonyms: [passable, ordinaire, quelconque]
      antonyms: [exceptionnel]
    - definition: Obtenu en divisant une somme de valeurs par leur nombre.
      example: L'âge moyen des candidats est de trente ans.
- lemma: municipal
  category: adj.
  etymology: Du latin municipalis.
  senses:
    - definition: Qui relève de l'administration d'une commune.
      example: La piscine municipale rouvre lundi.
      synonyms: [communal]
- lemma: mur
  category: n.m.
  etymology: Du latin murus.
  senses:
    - definition: Ouvrage vertical de maçonnerie qui ferme un espace ou soutient un bâtiment.
      example: Ce mur est trop mince pour arrêter le bruit.
      synonyms: [paroi, cloison]
    - definition: Obstacle qui empêche d'avancer ou de se comprendre.
      labels: [figuré]
      example: Nous nous heurtons à un mur d'indifférence.
      synonyms: [barrière, rempart]
  analogies:
    matériaux du mur: [brique, pierre, parpaing, béton, mortier, plâtre]
    sortes de murs: [muret, rempart, façade, pignon, parapet, enceinte]
- lemma: musée
  category: n.m.
  etymology: Du grec mouseion, « temple des Muses ».
  senses:
    - definition: Établissement qui conserve des collections et les présente au public.
      example: Nous avons visité un musée d'art moderne.
      synonyms: [galerie, muséum]
  analogies:
    dans un musée: [collection, exposition, tableau, sculpture, vitrine, catalogue]
    personnes du musée: [conservateur, guide, gardien, restaurateur, visiteur]
- lemma: musique
  category: n.f.
  etymology: Du grec mousikê, « art des Muses ».
  senses:
    - definition: Art de combiner les sons, ou œuvre ainsi composée.
      example: Elle écoute de la musique en travaillant.
    - definition: Suite de sons agréable à l'oreille.
      labels: [figuré]
      example: J'aime la musique de ces vers.
      synonyms: [mélodie, harmonie, musicalité]
  analogies:
    genres musicaux: [jazz, rock, rap, opéra, blues, reggae]
    éléments de la musique: [note, rythme, mélodie, accord, gamme, tempo]
    faire de la musique: [composer, jouer, chanter, improviser, orchestre, concert]
- lemma: musulman
  category: adj.
  etymology: De l'arabe muslim, « qui se soumet à Dieu », par le persan.
  senses:
    - definition: Qui professe l'islam, ou qui se rapporte à cette religion.
      example: Le ramadan est un mois du calendrier musulman.
      synonyms: [islamique]
- lemma: nager
  category: v.
  etymology: Du latin navigare, « naviguer ».
  senses:
    - definition: Se soutenir et avancer dans l'eau par ses mouvements.
      example: Elle a appris à nager à cinq ans.
    - definition: Être trop au large dans un vêtement.
      labels: [familier]
      example: Il nage dans ce pantalon.
      synonyms: [flotter]
    - definition: Ne plus rien comprendre.
      labels: [familier]
      example: En chimie, je nage complètement.
      synonyms: [patauger (fam.)]
  analogies:
    nages: [brasse, crawl, papillon, dos, natation]
    pour nager: [piscine, maillot, palme, bouée, bonnet]
- lemma: naissance
  category: n.f.
  senses:
    - definition: Venue au monde d'un être vivant.
      example: Ils annoncent la naissance de leur fille.
      synonyms: [arrivée]
      antonyms: [mort, décès]
    - definition: Moment où une chose commence à exister.
      example: Ce livre raconte la naissance du cinéma.
      synonyms: [apparition, début, origine, genèse]
      antonyms: [fin]
  analogies:
    autour de la naissance: [accouchement, maternité, sage-femme, nouveau-né, berceau, faire-part]
- lemma: naître
  category: v.
  etymology: Du latin nasci.
  senses:
    - definition: Venir au monde.
      example: Elle est née à Dakar.
      synonyms: [voir le jour]
      antonyms: [mourir]
    - definition: Commencer à exister.
      example: Une amitié est née entre eux.
      synonyms: [apparaître, éclore, surgir, se former]
      antonyms: [disparaître]
- lemma: nation
  category: n.f.
  etymology: Du latin natio, « naissance, peuple ».
  senses:
    - definition: Communauté humaine unie par une histoire et, le plus souvent, par un territoire et des institutions.
      example: Le président s'est adressé à la nation.
      synonyms: [peuple, pays, patrie]
  analogies:
    symboles de la nation: [drapeau, hymne, devise, emblème, capitale]
- lemma: national
  category: adj.
  senses:
    - definition: Qui concerne un pays tout entier ou lui appartient.
      example: Il joue dans l'équipe nationale.
      antonyms: [local, étranger]
- lemma: nature
  category: n.f.
  etymology: Du latin natura.
  senses:
    - definition: Ensemble des êtres et des choses qui existent sans l'intervention humaine.
      example: Il faut protéger la nature.
      synonyms: [environnement]
    - definition: Ensemble des caractères qui définissent une chose.
      example: Quelle est la nature du problème ?
      synonyms: [genre, type, essence]
    - definition: Ensemble des penchants innés d'une personne.
      example: Elle est d'une nature généreuse.
      synonyms: [tempérament, caractère, naturel]
  analogies:
    milieux naturels: [forêt, prairie, désert, marais, montagne, océan]
    étude de la nature: [écologie, botanique, zoologie, géologie, faune, flore]
- lemma: naturel
  category: adj.
  senses:
    - definition: Qui n'est pas produit ou transformé par l'être humain.
      example: La laine est une fibre naturelle.
      antonyms: [artificiel, synthétique]
    - definition: Conforme à ce que l'on attend.
      example: Il est naturel de s'inquiéter.
      synonyms: [normal, logique, compréhensible, légitime]
      antonyms: [anormal]
    - definition: Dépourvu d'affectation.
      example: Elle reste naturelle devant la caméra.
      synonyms: [simple, spontané]
      antonyms: [affecté, guindé]
    - definition: Que l'on possède sans l'avoir appris.
      example: Il a un don naturel pour le dessin.
      synonyms: [inné]
      antonyms: [acquis]
- lemma: navire
  category: n.m.
  etymology: Du latin navigium.
  senses:
    - definition: Grand bateau conçu pour la haute mer.
      example: Le navire entre dans le port.
      synonyms: [bateau, bâtiment, vaisseau]
  analogies:
    sortes de navires: [cargo, paquebot, pétrolier, frégate, ferry, voilier]
    parties du navire: [coque, pont, proue, poupe, cale, gouvernail, mât]
- lemma: néanmoins
  category: adv.
  etymology: De néant et moins.
  senses:
    - definition: Malgré ce qui vient d'être dit.
      example: Il était souffrant ; il est néanmoins venu.
      synonyms: [cependant, pourtant, toutefois, quand même]
- lemma: nécessaire
  category: adj.
  etymology: Du latin necessarius.
  senses:
    - definition: Dont on ne peut se passer.
      example: Un visa est nécessaire pour ce voyage.
      synonyms: [indispensable, obligatoire, requis, essentiel]
      antonyms: [inutile, superflu, facultatif]
    - definition: Qui ne peut manquer de se produire.
      example: C'est la conséquence nécessaire de ce choix.
      synonyms: [inévitable, inéluctable, fatal]
- lemma: négatif
  category: adj.
  senses:
    - definition: Qui exprime un refus.
      example: Sa réponse a été négative.
      synonyms: [défavorable]
      antonyms: [affirmatif, positif]
    - definition: Qui fait du tort ou n'apporte rien de bon.
      example: Le bruit a des effets négatifs sur le sommeil.
      synonyms: [néfaste, nuisible, nocif]
      antonyms: [bénéfique, positif]
    - definition: Inférieur à zéro.
      example: Les températures seront négatives cette nuit.
      antonyms: [positif]
    - definition: Qui ne révèle pas ce que l'on recherchait, en parlant d'une analyse.
      example: Le test est négatif.
      antonyms: [positif]
- lemma: neige
  category: n.f.
  senses:
    - definition: Eau gelée qui tombe du ciel en flocons blancs.
      example: La neige a recouvert les toits.
  analogies:
    formes de la neige: [flocon, poudreuse, congère, avalanche, névé, blizzard]
    plaisirs de la neige: [ski, luge, raquette, traîneau, igloo]
- lemma: nerveux
  category: adj.
  senses:
    - definition: Qui a du mal à garder son calme.
      example: Il est nerveux avant chaque examen.
      synonyms: [tendu, agité, fébrile, anxieux]
      antonyms: [calme, détendu]
    - definition: Qui concerne le cerveau, la moelle épinière et les fibres qui en partent.
      example: Cette maladie atteint le système nerveux.
    - definition: Qui montre de la vivacité et de la force.
      example: Elle écrit dans un style nerveux.
      synonyms: [vif, énergique, vigoureux]
      antonyms: [mou]
- lemma: nettoyer
  category: v.
  senses:
    - definition: Rendre propre.
      example: Il faut nettoyer le four.
      synonyms: [laver, décrasser, récurer, astiquer]
      antonyms: [salir]
    - definition: Débarrasser de ce qui encombre.
      example: Les bénévoles ont nettoyé le sentier.
      synonyms: [déblayer, dégager]
  analogies:
    pour nettoyer: [éponge, brosse, balai, chiffon, savon, détergent]
    ce qu'on enlève: [tache, poussière, crasse, graisse, boue]
- lemma: nez
  category: n.m.
  etymology: Du latin nasus.
  senses:
    - definition: Partie saillante du visage, qui sert à respirer et à sentir.
      example: Le clown a un gros nez rouge.
      synonyms: [pif (fam.), tarin (pop.)]
    - definition: Aptitude à deviner.
      labels: [figuré]
      example: Tu as eu du nez en achetant ce terrain.
      synonyms: [flair, intuition]
    - definition: Partie avant d'un avion ou d'un bateau.
      example: Le pilote relève le nez de l'appareil.
      synonyms: [avant]
  analogies:
    se servir de son nez: [sentir, humer, renifler, éternuer, se moucher]
    nez des animaux: [museau, truffe, groin, trompe, naseau]
- lemma: niveau
  category: n.m.
  senses:
    - definition: Hauteur d'une chose par rapport à un plan horizontal.
      example: Le niveau de la rivière a monté.
      synonyms: [hauteur, cote]
    - definition: Degré atteint sur une échelle de valeurs.
      example: Elle a atteint un bon niveau en anglais.
      synonyms: [degré, stade, rang]
    - definition: Chacun des plans superposés d'un bâtiment.
      example: Le parking compte trois niveaux.
      synonyms: [étage]
    - definition: Instrument qui sert à vérifier qu'une surface est horizontale.
      example: Le maçon pose son niveau sur le muret.
