- lemma: peine
  category: n.f.
  etymology: Du latin poena, « châtiment ».
  senses:
    - definition: Souffrance morale.
      example: Son départ m'a fait de la peine.
      synonyms: [chagrin, tristesse, douleur]
      antonyms: [joie, plaisir]
    - definition: Effort que coûte une action.
      example: Elle s'est donné beaucoup de peine.
      synonyms: [mal]
    - definition: Punition prononcée par un tribunal.
      example: Il risque une lourde peine.
      synonyms: [sanction, condamnation, châtiment]
    - definition: Dans « à peine », presque pas, ou depuis un instant.
      example: On l'entend à peine.
- lemma: peinture
  category: n.f.
  senses:
    - definition: Matière colorée que l'on étend sur une surface.
      example: Il faudra deux couches de peinture.
      synonyms: [couleur, laque]
    - definition: Art de représenter ou de créer des formes avec des couleurs.
      example: Elle étudie la peinture italienne.
    - definition: Œuvre faite de couleurs posées sur un support.
      example: Une peinture ancienne orne le salon.
      synonyms: [tableau, toile]
    - definition: Évocation par les mots.
      labels: [figuré]
      example: Ce livre est une peinture de la bourgeoisie.
      synonyms: [description, portrait, tableau]
  analogies:
    techniques: [aquarelle, gouache, huile, acrylique, fresque, lavis]
    matériel du peintre: [pinceau, palette, chevalet, toile, rouleau, pigment]
- lemma: pencher
  category: v.
  senses:
    - definition: Faire aller vers le bas ou de côté.
      example: Elle penche la tête pour mieux voir.
      synonyms: [incliner, baisser, courber]
      antonyms: [redresser]
    - definition: Ne pas être d'aplomb.
      example: Le vieux clocher penche.
      synonyms: [s'incliner]
    - definition: Avoir une préférence.
      example: Je penche pour la seconde solution.
      synonyms: [incliner]
    - definition: Porter son attention sur une question.
      labels: [pronominal]
      example: Les experts se penchent sur le dossier.
- lemma: pénétrer
  category: v.
  etymology: Du latin penetrare.
  senses:
    - definition: Aller à l'intérieur d'un lieu.
      example: Les voleurs ont pénétré dans la maison.
      synonyms: [entrer, s'introduire, s'infiltrer]
      antonyms: [sortir]
    - definition: Passer à travers une matière.
      example: La pluie pénètre mes vêtements.
      synonyms: [traverser, transpercer, imprégner]
    - definition: Parvenir à comprendre ce qui est caché.
      example: Nul n'a pénétré son secret.
      synonyms: [percer, découvrir, deviner]
- lemma: penser
  category: v.
  etymology: Du latin pensare, « peser, apprécier ».
  senses:
    - definition: Avoir pour opinion.
      example: Je pense que tu as raison.
      synonyms: [croire, estimer, juger, trouver]
    - definition: Former et combiner des idées.
      example: Ce bruit m'empêche de penser.
      synonyms: [réfléchir, raisonner, méditer, cogiter (fam.)]
    - definition: Avoir présent à l'esprit.
      example: Pense à fermer le gaz.
      synonyms: [songer, veiller]
      antonyms: [oublier]
    - definition: Avoir l'intention de faire quelque chose.
      example: Nous pensons partir demain.
      synonyms: [compter, envisager, projeter]
- lemma: perdre
  category: v.
  etymology: Du latin perdere.
  senses:
    - definition: Ne plus savoir où se trouve une chose que l'on avait.
      example: J'ai perdu mes clés.
      synonyms: [égarer, paumer (fam.)]
      antonyms: [retrouver]
    - definition: Cesser d'avoir un bien, une qualité ou un avantage.
      example: Il a perdu son emploi.
      antonyms: [garder, conserver]
    - definition: Avoir le dessous dans une lutte.
      example: Notre équipe a perdu en finale.
      synonyms: [s'incliner]
      antonyms: [gagner]
    - definition: Employer sans profit.
      example: Tu perds ton temps.
      synonyms: [gaspiller, gâcher]
    - definition: Être séparé d'un proche par la mort.
      example: Elle a perdu son père l'an dernier.
    - definition: Ne plus trouver son chemin.
      labels: [pronominal]
      example: Nous nous sommes perdus dans les bois.
      synonyms: [s'égarer, se fourvoyer]
- lemma: perdu
  category: adj.
  senses:
    - definition: Que l'on ne retrouve plus, ou qui ne retrouve plus son chemin.
      example: Nous avons recueilli un chien perdu.
      synonyms: [égaré, errant]
    - definition: Situé à l'écart de tout.
      example: Il vit dans un village perdu.
      synonyms: [isolé, reculé, écarté]
    - definition: Qui ne sait plus que penser ni que faire.
      example: Sans elle, je me sens perdu.
      synonyms: [désemparé, paumé (fam.)]
    - definition: Que rien ne peut plus sauver.
      example: Les médecins le croyaient perdu.
      synonyms: [condamné, fichu (fam.)]
- lemma: père
  category: n.m.
  etymology: Du latin pater.
  senses:
    - definition: Homme qui a engendré ou adopté un enfant.
      example: Elle ressemble à son père.
      synonyms: [papa, paternel (fam.)]
    - definition: Celui qui est à l'origine de quelque chose.
      example: Mendel est le père de la génétique.
      synonyms: [fondateur, créateur, inventeur]
    - definition: Titre donné à un prêtre ou à un religieux.
      example: Le père abbé nous a accueillis.
  analogies:
    famille: [mère, fils, fille, grand-père, beau-père, oncle]
- lemma: période
  category: n.f.
  etymology: Du grec periodos, « circuit ».
  senses:
    - definition: Espace de temps marqué par certains événements.
      example: Ce fut une période heureuse de ma vie.
      synonyms: [époque, phase, moment, étape]
    - definition: Temps au bout duquel un phénomène se répète.
      labels: [physique]
      example: La période du pendule dépend de sa longueur.
      synonyms: [cycle]
- lemma: permettre
  category: v.
  etymology: Du latin permittere.
  senses:
    - definition: Donner le droit de faire quelque chose.
      example: Le règlement ne permet pas les visites.
      synonyms: [autoriser, admettre, tolérer]
      antonyms: [interdire, défendre]
    - definition: Rendre possible.
      example: Ce pont permet de gagner une heure.
      antonyms: [empêcher]
    - definition: Prendre la liberté de faire quelque chose.
      labels: [pronominal]
      example: Je me permets une remarque.
      synonyms: [s'autoriser, oser]
- lemma: personnage
  category: n.m.
  senses:
    - definition: Être imaginaire qui figure dans un récit, une pièce ou un film.
      example: Le personnage principal est un détective.
      synonyms: [héros, protagoniste, rôle]
    - definition: Homme ou femme qui tient un rang important.
      example: C'est un personnage majeur de notre histoire.
      synonyms: [figure, personnalité]
    - definition: Individu considéré dans son comportement.
      example: Quel curieux personnage !
      synonyms: [individu, type (fam.), numéro (fam.)]
- lemma: personnalité
  category: n.f.
  senses:
    - definition: Ensemble des traits de caractère qui distinguent un individu.
      example: Elle a une forte personnalité.
      synonyms: [caractère, tempérament, nature]
    - definition: Homme ou femme en vue.
      example: De nombreuses personnalités assistaient à la cérémonie.
      synonyms: [célébrité, notable, sommité]
- lemma: personne
  category: n.f.
  etymology: Du latin persona, « masque de théâtre ».
  senses:
    - definition: Être humain, homme ou femme.
      example: Trois personnes attendent dans le couloir.
      synonyms: [individu]
    - definition: Forme du verbe ou du pronom qui indique qui parle, à qui ou de qui l'on parle.
      labels: [grammaire]
      example: Ce roman est écrit à la première personne.
- lemma: personnel
  category: adj.
  senses:
    - definition: Qui appartient à un individu ou ne concerne que lui.
      example: Il s'absente pour des raisons personnelles.
      synonyms: [privé, intime, individuel]
      antonyms: [collectif, commun]
    - definition: Qui porte la marque de son auteur.
      example: Elle a un style très personnel.
      synonyms: [original, singulier]
      antonyms: [impersonnel]
- lemma: personnel
  category: n.m.
  senses:
    - definition: Ensemble de ceux qui travaillent dans un établissement.
      example: Le personnel de l'hôtel est très aimable.
      synonyms: [équipe, effectif, main-d'œuvre]
- lemma: perte
  category: n.f.
  senses:
    - definition: Fait d'être privé de ce que l'on avait.
      example: Il a déclaré la perte de son passeport.
      synonyms: [disparition]
    - definition: Somme dont les dépenses dépassent les recettes.
      example: L'entreprise annonce de lourdes pertes.
      synonyms: [déficit]
      antonyms: [bénéfice, gain, profit]
    - definition: Mort d'un proche.
      example: Elle pleure la perte d'un ami.
      synonyms: [mort, décès, disparition]
    - definition: Emploi sans profit.
      example: Cette réunion est une perte de temps.
      synonyms: [gaspillage, gâchis]
      antonyms: [gain]
    - definition: Échec total et définitif.
      example: L'orgueil a causé sa perte.
      synonyms: [ruine, chute]
- lemma: peser
  category: v.
  etymology: Du latin pensare.
  senses:
    - definition: Déterminer la masse d'un objet avec une balance.
      example: Le marchand pèse les cerises.
    - definition: Avoir telle masse.
      example: Ce colis pèse trois kilos.
      synonyms: [faire]
    - definition: Examiner avec soin avant de décider.
      example: Il faut peser les risques.
      synonyms: [évaluer, mesurer, soupeser]
    - definition: Être pénible à supporter.
      example: La solitude lui pèse.
      synonyms: [coûter]
    - definition: Avoir de l'influence.
      example: Son avis a pesé dans la décision.
      synonyms: [compter, jouer, influer]
- lemma: petit
  category: adj.
  senses:
    - definition: Dont la taille est inférieure à la moyenne.
      example: Ils vivent dans un petit appartement.
      synonyms: [minuscule, exigu, étroit]
      antonyms: [grand, vaste]
    - definition: Qui est encore dans l'enfance.
      example: Tu es trop petit pour ce film.
      synonyms: [jeune]
      antonyms: [grand]
    - definition: Faible en quantité ou en importance.
      example: J'ai un petit problème.
      synonyms: [léger, mineur, menu, minime]
      antonyms: [gros, important]
- lemma: petit
  category: n.
  senses:
    - definition: Jeune enfant.
      example: Les petits font la sieste.
      synonyms: [enfant, bambin, gamin (fam.)]
    - definition: Jeune animal qui dépend encore de sa mère.
      example: La chatte allaite ses petits.
- lemma: peu
  category: adv.
  etymology: Du latin paucus.
  senses:
    - definition: En faible quantité ou à un faible degré.
      example: Il mange peu.
      synonyms: [modérément, à peine]
      antonyms: [beaucoup]
    - definition: À de longs intervalles.
      example: Nous sortons peu.
      synonyms: [rarement]
      antonyms: [souvent]
    - definition: Précédé de « un », en petite quantité, mais d'une façon réelle.
      example: Je suis un peu fatigué.
- lemma: peuple
  category: n.m.
  etymology: Du latin populus.
  senses:
    - definition: Ensemble d'êtres humains unis par une culture, une histoire ou un territoire.
      example: Chaque peuple a ses légendes.
      synonyms: [nation, ethnie, communauté]
    - definition: Ensemble des citoyens d'un État.
      example: Le peuple sera consulté par référendum.
      synonyms: [nation, population, pays]
    - definition: Le plus grand nombre, par opposition aux classes privilégiées.
      example: Cet écrivain est issu du peuple.
      synonyms: [prolétariat, plèbe (péj.)]
      antonyms: [élite, aristocratie]
- lemma: peur
  category: n.f.
  etymology: Du latin pavor.
  senses:
    - definition: Émotion que l'on ressent devant un danger réel ou imaginé.
      example: Il tremblait de peur.
      synonyms: [frayeur, effroi, terreur, crainte, frousse (fam.), trouille (fam.)]
      antonyms: [assurance]
    - definition: Inquiétude à l'idée d'un événement fâcheux.
      example: La peur de l'échec le paralyse.
      synonyms: [crainte, appréhension, hantise, angoisse]
  analogies:
    signes de la peur: [trembler, frissonner, pâlir, sursauter, hurler]
    faire peur: [effrayer, épouvanter, terrifier, intimider, affoler]
    peurs particulières: [phobie, trac, vertige, panique, claustrophobie]
- lemma: peut-être
  category: adv.
  senses:
    - definition: Indique qu'une chose est envisageable sans être certaine.
      example: Je viendrai peut-être demain.
      synonyms: [éventuellement, possiblement]
      antonyms: [certainement, sûrement]
- lemma: phase
  category: n.f.
  etymology: Du grec phasis, « apparition d'un astre ».
  senses:
    - definition: Chacun des états successifs d'une évolution.
      example: Le chantier entre dans sa dernière phase.
      synonyms: [étape, stade, période]
    - definition: Chacun des aspects que présente la Lune ou une planète.
      labels: [astronomie]
      example: Le calendrier indique les phases de la Lune.
- lemma: phénomène
  category: n.m.
  etymology: Du grec phainomenon, « ce qui apparaît ».
  senses:
    - definition: Fait que l'on peut observer et étudier.
      example: Les marées sont un phénomène naturel.
      synonyms: [fait, manifestation, processus]
    - definition: Personne ou chose qui étonne par son caractère exceptionnel.
      example: Ce jeune pianiste est un phénomène.
      synonyms: [prodige, génie]
- lemma: photo
  category: n.f.
  etymology: Abréviation de photographie.
  senses:
    - definition: Image obtenue par l'action de la lumière sur un capteur ou une pellicule.
      example: J'ai pris une photo du port.
      synonyms: [photographie, cliché, image, vue]
    - definition: Art de fixer des images avec un appareil.
      example: Elle se passionne pour la photo.
      synonyms: [photographie]
  analogies:
    matériel de photo: [appareil, objectif, flash, trépied, pellicule, zoom]
    faire une photo: [cadrer, poser, développer, retoucher, agrandir]
- lemma: phrase
  category: n.f.
  etymology: Du grec phrasis, « expression ».
  senses:
    - definition: Suite de mots qui forme un sens complet.
      example: Laisse-moi finir ma phrase.
      synonyms: [énoncé]
    - definition: Suite de notes qui forme un tout dans une mélodie.
      labels: [musique]
      example: La flûte reprend la phrase du hautbois.
      synonyms: [motif, thème]
  analogies:
    éléments de la phrase: [sujet, verbe, complément, attribut, proposition, ponctuation]
- lemma: physique
  category: adj.
  etymology: Du grec phusikos, de phusis, « nature ».
  senses:
    - definition: Qui concerne le corps humain.
      example: La douleur physique s'est calmée.
      synonyms: [corporel]
      antonyms: [moral, mental]
    - definition: Qui concerne la matière et ses lois.
      example: Le monde physique obéit à des lois.
      synonyms: [matériel]
- lemma: physique
  category: n.f.
  senses:
    - definition: Science des propriétés de la matière et de l'énergie.
      example: Elle enseigne la physique.
  analogies:
    branches de la physique: [mécanique, optique, acoustique, électricité, thermodynamique]
- lemma: physique
  category: n.m.
  senses:
    - definition: Aspect extérieur d'une personne.
      example: Il a un physique d'athlète.
      synonyms: [corps, allure, silhouette]
- lemma: piano
  category: n.m.
  etymology: De l'italien pianoforte, « doux et fort ».
  senses:
    - definition: Instrument de musique à clavier dont les cordes sont frappées par des marteaux.
      example: Elle joue du piano depuis l'enfance.
  analogies:
    parties du piano: [clavier, touche, pédale, marteau, corde, étouffoir]
    instruments à clavier: [orgue, clavecin, harmonium, synthétiseur, accordéon]
- lemma: pièce
  category: n.f.
  senses:
    - definition: Partie d'un logement délimitée par des murs.
      example: Cette pièce est très lumineuse.
      synonyms: [salle, chambre]
    - definition: Petit disque de métal servant de monnaie.
      example: As-tu une pièce de deux euros ?
    - definition: Élément d'un mécanisme, d'un jeu ou d'un ensemble.
      example: Le garagiste a commandé la pièce.
      synonyms: [élément, composant]
    - definition: Œuvre écrite pour le théâtre.
      example: La troupe monte une pièce de Molière.
      synonyms: [comédie, drame, tragédie]
    - definition: Écrit qui sert de preuve.
      example: Il manque une pièce à votre dossier.
      synonyms: [document, justificatif, papier]
    - definition: Morceau servant à réparer.
      example: Elle a cousu une pièce au genou du pantalon.
  analogies:
    pièces d'un logement: [salon, cuisine, chambre, bureau, entrée, séjour]
    pièces du jeu d'échecs: [roi, dame, tour, fou, cavalier, pion]
- lemma: pied
  category: n.m.
  etymology: Du latin pes, pedis.
  senses:
    - definition: Extrémité de la jambe, sur laquelle on se tient debout et l'on marche.
      example: Tu m'as marché sur le pied.
      synonyms: [peton (fam.), panard (pop.)]
    - definition: Partie par laquelle un objet repose sur le sol.
      example: Un pied de la table est cassé.
      synonyms: [support]
    - definition: Partie la plus basse d'une chose élevée.
      example: Le village est au pied de la montagne.
      synonyms: [bas, base]
      antonyms: [sommet]
    - definition: Chaque individu de certains végétaux cultivés.
      example: J'ai planté six pieds de tomates.
      synonyms: [plant]
    - definition: Unité de longueur d'environ trente centimètres.
      example: L'avion vole à dix mille pieds.
  analogies:
    parties du pied: [orteil, talon, plante, cheville, cou-de-pied]
    chausser le pied: [chaussure, chaussette, botte, sandale, pantoufle, pointure]
- lemma: pierre
  category: n.f.
  etymology: Du latin petra.
  senses:
    - definition: Matière minérale dure que l'on tire du sol.
      example: L'escalier est taillé dans la pierre.
      synonyms: [roche, roc]
    - definition: Morceau de roche.
      example: Il a lancé une pierre dans l'eau.
      synonyms: [caillou, galet]
    - definition: Minéral rare employé en bijouterie.
      example: Sa bague est ornée d'une pierre bleue.
      synonyms: [gemme]
  analogies:
    pierres à bâtir: [granit, marbre, grès, calcaire, ardoise]
    pierres précieuses et fines: [diamant, rubis, saphir, émeraude, topaze, améthyste]
- lemma: piloter
  category: v.
  senses:
    - definition: Être aux commandes d'un avion, d'un navire ou d'un véhicule de course.
      example: Elle pilote un hélicoptère.
      synonyms: [conduire, manœuvrer, diriger]
    - definition: Avoir la responsabilité d'une action.
      example: Qui pilote ce projet ?
      synonyms: [diriger, mener, conduire, coordonner]
- lemma: pire
  category: adj.
  etymology: Du latin pejor.
  senses:
    - definition: Plus mauvais ou plus pénible.
      example: Le remède est pire que le mal.
      antonyms: [meilleur]
    - definition: Précédé de l'article ou d'un possessif, le plus mauvais de tous.
      example: C'est le pire hiver depuis vingt ans.
      antonyms: [meilleur]
- lemma: piste
  category: n.f.
  etymology: De l'italien pista.
  senses:
    - definition: Terrain aménagé pour une course, une activité ou un type de véhicule.
      example: Les coureurs font un dernier tour de piste.
      synonyms: [circuit]
    - definition: Suite de marques laissées par un passage.
      example: Les chiens suivent la piste du sanglier.
      synonyms: [trace, voie]
    - definition: Direction dans laquelle on mène une recherche.
      example: Les enquêteurs explorent une nouvelle piste.
      synonyms: [hypothèse, voie, direction]
    - definition: Route sommaire, sans revêtement.
      example: Une piste traverse le désert.
      synonyms: [chemin, sentier]
- lemma: place
  category: n.f.
  etymology: Du latin platea, « large rue ».
  senses:
    - definition: Espace disponible ou occupé.
      example: Ce canapé prend trop de place.
      synonyms: [espace]
    - definition: Endroit où une chose ou une personne doit se trouver.
      example: Remets ce livre à sa place.
      synonyms: [emplacement]
    - definition: Siège dans un véhicule ou une salle, ou droit de l'occuper.
      example: J'ai réservé deux places pour le concert.
      synonyms: [billet, fauteuil, siège]
    - definition: Espace public découvert, entouré de bâtiments.
      example: Le marché se tient sur la place.
      synonyms: [esplanade, parvis]
    - definition: Rang dans un classement.
      example: Elle a fini à la troisième place.
      synonyms: [rang, position]
    - definition: Travail salarié.
      example: Il a trouvé une place de cuisinier.
      synonyms: [emploi, poste]
- lemma: placer
  category: v.
  senses:
    - definition: Mettre à un endroit choisi.
      example: Placez le plat au centre de la table.
      synonyms: [mettre, poser, disposer, installer]
      antonyms: [retirer]
    - definition: Engager de l'argent pour qu'il rapporte.
      example: Elle a placé ses économies.
      synonyms: [investir]
    - definition: Faire entrer dans une conversation.
      example: Je n'ai pas pu placer un mot.
      synonyms: [glisser, dire, caser (fam.)]
- lemma: plage
  category: n.f.
  senses:
    - definition: Étendue de sable ou de galets au bord de l'eau.
      example: Les enfants jouent sur la plage.
      synonyms: [grève, rivage]
    - definition: Durée réservée dans un emploi du temps.
      example: Il reste une plage libre jeudi matin.
      synonyms: [créneau, tranche]
  analogies:
    sur la plage: [sable, galet, coquillage, dune, vague, algue]
    journée à la plage: [parasol, serviette, maillot, baignade, bronzer, transat]
- lemma: plaindre
  category: v.
  etymology: Du latin plangere, « se frapper la poitrine ».
  senses:
    - definition: Exprimer son mécontentement.
      labels: [pronominal]
      example: Les clients ne cessent de se plaindre.
      synonyms: [protester, récriminer, râler (fam.), rouspéter (fam.)]
      antonyms: [se réjouir]
    - definition: Exprimer sa douleur.
      labels: [pronominal]
      example: Le blessé se plaignait faiblement.
      synonyms: [gémir, geindre, se lamenter]
    - definition: Éprouver de la pitié pour quelqu'un.
      example: Je plains ceux qui travaillent par ce froid.
      antonyms: [envier]
- lemma: plainte
  category: n.f.
  senses:
    - definition: Déclaration par laquelle une victime signale une infraction à la justice.
      example: Elle a déposé une plainte pour vol.
    - definition: Expression d'un mécontentement.
      example: Nous avons reçu des plaintes de clients.
      synonyms: [réclamation, protestation, doléance, récrimination]
    - definition: Cri ou parole qui exprime la douleur.
      example: On entendait les plaintes des blessés.
      synonyms: [gémissement, lamentation]
- lemma: plaire
  category: v.
  etymology: Du latin placere.
  senses:
    - definition: Être au goût de quelqu'un.
      example: Cette idée me plaît.
      synonyms: [séduire, convenir, enchanter, botter (fam.)]
      antonyms: [déplaire]
    - definition: Éveiller l'attirance.
      example: Il cherche toujours à plaire.
      synonyms: [séduire, charmer]
    - definition: Se trouver bien quelque part.
      labels: [pronominal]
      example: Elle se plaît à la campagne.
      synonyms: [s'épanouir]
      antonyms: [s'ennuyer]
- lemma: plaisir
  category: n.m.
  senses:
    - definition: Sensation ou émotion agréable.
      example: J'ai lu ce livre avec plaisir.
      synonyms: [joie, bonheur, satisfaction, délectation]
      antonyms: [déplaisir, douleur]
    - definition: Ce qui procure de l'agrément.
      example: La lecture est son seul plaisir.
      synonyms: [distraction, divertissement, amusement]
      antonyms: [corvée]
    - definition: Satisfaction des sens, en particulier sexuelle.
      example: Ce poète chante l'amour et le plaisir.
      synonyms: [volupté, jouissance]
