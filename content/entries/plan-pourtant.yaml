- lemma: plan
  category: n.m.
  senses:
    - definition: Suite d'actions prévues pour atteindre un but.
      example: Notre plan a fonctionné.
      synonyms: [projet, stratégie, programme, tactique]
    - definition: Dessin d'une ville ou d'un bâtiment vus de dessus.
      example: Cherche la rue sur le plan.
      synonyms: [carte, schéma]
    - definition: Ordre des parties d'un texte.
      example: Le plan de ta dissertation est clair.
      synonyms: [structure, organisation, canevas]
    - definition: Aspect sous lequel on considère une question.
      example: Sur le plan financier, tout va bien.
    - definition: Suite d'images filmées sans interruption.
      labels: [cinéma]
      example: Le film s'ouvre sur un plan de la baie.
      synonyms: [vue]
    - definition: Surface sans courbure ni relief.
      example: La bille roule sur un plan incliné.
- lemma: planète
  category: n.f.
  etymology: Du grec planêtês, « errant ».
  senses:
    - definition: Astre sans lumière propre qui tourne autour d'une étoile.
      example: Jupiter est la plus grosse planète du système solaire.
    - definition: La Terre, considérée comme le lieu où vit l'humanité.
      example: La nouvelle a fait le tour de la planète.
      synonyms: [monde, globe, terre]
  analogies:
    autres corps célestes: [étoile, satellite, comète, astéroïde, météorite]
    mouvement des planètes: [orbite, rotation, révolution, gravitation, ellipse]
- lemma: plant
  category: n.m.
  senses:
    - definition: Jeune végétal destiné à être repiqué.
      example: J'ai acheté des plants de tomates.
      synonyms: [pied]
- lemma: planter
  category: v.
  etymology: Du latin plantare.
  senses:
    - definition: Mettre un végétal en terre pour qu'il pousse.
      example: Nous avons planté des salades.
      synonyms: [repiquer]
      antonyms: [arracher]
    - definition: Faire entrer un objet pointu.
      example: Il plante un clou dans le mur.
      synonyms: [enfoncer, ficher]
    - definition: Mettre debout en fixant au sol.
      example: Plantons la tente ici.
      synonyms: [dresser, monter, installer]
    - definition: Faire une erreur.
      labels: [pronominal, familier]
      example: Je me suis planté dans mes calculs.
      synonyms: [se tromper, se gourer (fam.)]
    - definition: Cesser brusquement de fonctionner.
      labels: [familier, informatique]
      example: Mon ordinateur a encore planté.
      synonyms: [boguer]
- lemma: plat
  category: adj.
  senses:
    - definition: Sans relief ni pente.
      example: Le terrain est parfaitement plat.
      synonyms: [plan, uni, horizontal]
      antonyms: [accidenté]
    - definition: De faible épaisseur ou de faible hauteur.
      example: Il porte une montre très plate.
      synonyms: [mince, fin]
      antonyms: [épais]
    - definition: Sans caractère ni intérêt.
      labels: [figuré]
      example: Son style est un peu plat.
      synonyms: [fade, terne, banal, insipide]
- lemma: plat
  category: n.m.
  senses:
    - definition: Préparation servie au cours d'un repas.
      example: Le couscous est mon plat préféré.
      synonyms: [mets]
    - definition: Grande pièce de vaisselle où l'on cuit ou présente les aliments.
      example: Beurrez un plat à gratin.
  analogies:
    plats traditionnels: [pot-au-feu, cassoulet, choucroute, blanquette, gratin, ratatouille]
- lemma: plateau
  category: n.m.
  senses:
    - definition: Support rigide sur lequel on pose et transporte de la vaisselle.
      example: Le serveur apporte les verres sur un plateau.
    - definition: Étendue élevée au relief peu marqué.
      example: Les moutons paissent sur le plateau.
      synonyms: [causse]
    - definition: Lieu où l'on joue un spectacle, tourne un film ou enregistre une émission.
      example: Les acteurs arrivent sur le plateau.
      synonyms: [scène]
- lemma: plein
  category: adj.
  etymology: Du latin plenus.
  senses:
    - definition: Qui contient tout ce qu'il peut contenir.
      example: Le train est plein.
      synonyms: [complet, bondé, comble, rempli]
      antonyms: [vide]
    - definition: Qui a une chose en abondance.
      example: Ta copie est pleine de fautes.
      synonyms: [rempli, bourré (fam.)]
      antonyms: [dépourvu]
    - definition: À quoi rien ne manque.
      example: Vous avez ma pleine confiance.
      synonyms: [entier, total, complet]
      antonyms: [partiel]
    - definition: De forme arrondie, en parlant d'une partie du corps.
      example: Ce bébé a les joues pleines.
      synonyms: [rond, rebondi]
      antonyms: [creux]
- lemma: pleurer
  category: v.
  etymology: Du latin plorare, « se lamenter ».
  senses:
    - definition: Verser des larmes.
      example: L'enfant pleure dans son lit.
      synonyms: [sangloter, pleurnicher, chialer (pop.), brailler (Québec)]
      antonyms: [rire]
    - definition: S'affliger d'une mort ou d'une perte.
      example: Elle pleure sa jeunesse enfuie.
      synonyms: [regretter]
- lemma: pleuvoir
  category: v.
  senses:
    - definition: Tomber du ciel, en parlant de l'eau des nuages.
      example: Il a plu toute la journée.
      synonyms: [bruiner, flotter (fam.), dracher (Belgique), mouiller (Québec)]
    - definition: Arriver en grand nombre.
      labels: [figuré]
      example: Les critiques pleuvent de toutes parts.
      synonyms: [affluer, fuser, s'abattre]
- lemma: pluie
  category: n.f.
  etymology: Du latin pluvia.
  senses:
    - definition: Eau qui tombe des nuages en gouttes.
      example: La pluie nous a surpris en chemin.
      synonyms: [averse, ondée, flotte (fam.)]
    - definition: Grande quantité de choses qui tombent ou arrivent ensemble.
      labels: [figuré]
      example: Il a reçu une pluie de compliments.
      synonyms: [déluge, avalanche, flot]
  analogies:
    sortes de pluies: [bruine, crachin, giboulée, orage, mousson, déluge]
    contre la pluie: [parapluie, imperméable, ciré, capuche, abri, gouttière]
- lemma: plus
  category: adv.
  etymology: Du latin plus.
  senses:
    - definition: En quantité ou à un degré supérieurs.
      example: Tu devrais dormir plus.
      synonyms: [davantage]
      antonyms: [moins]
    - definition: Précédé de l'article, à un degré que rien ne dépasse.
      example: C'est la plus haute tour de la ville.
      antonyms: [moins]
    - definition: Avec « ne », indique qu'une action ou un état a cessé.
      example: Il ne fume plus.
      antonyms: [encore, toujours]
    - definition: Marque une addition.
      example: Deux plus trois font cinq.
      antonyms: [moins]
- lemma: plutôt
  category: adv.
  senses:
    - definition: De préférence à autre chose.
      example: Prenez plutôt le train.
      synonyms: [de préférence, préférablement]
    - definition: Dans une certaine mesure.
      example: Il fait plutôt froid.
      synonyms: [assez, relativement, passablement]
    - definition: Pour parler avec plus d'exactitude.
      example: Il marche, ou plutôt il court.
- lemma: poche
  category: n.f.
  senses:
    - definition: Petit sac cousu dans un vêtement ou un bagage, où l'on met des objets.
      example: Il a glissé la clé dans sa poche.
    - definition: Cavité remplie d'un liquide ou d'un gaz.
      example: Le forage a atteint une poche de gaz.
      synonyms: [nappe]
    - definition: Gonflement de la peau sous les yeux.
      example: La fatigue lui fait des poches.
      synonyms: [valise (fam.)]
- lemma: poids
  category: n.m.
  etymology: Du latin pensum, « ce qui est pesé ».
  senses:
    - definition: Ce qu'indique la balance, et qui rend un corps plus ou moins lourd.
      example: Le poids des bagages est limité.
      synonyms: [masse]
    - definition: Ce qui est moralement pénible à porter.
      labels: [figuré]
      example: Ce secret est un poids pour elle.
      synonyms: [fardeau, charge, souci]
    - definition: Capacité d'agir sur une décision.
      labels: [figuré]
      example: Son avis a beaucoup de poids.
      synonyms: [influence, importance, autorité]
  analogies:
    unités de poids: [gramme, kilogramme, quintal, tonne, livre, once, carat]
    mesurer un poids: [peser, balance, bascule, tare, pèse-personne]
- lemma: point
  category: n.m.
  etymology: Du latin punctum, « piqûre ».
  senses:
    - definition: Endroit précis.
      example: De ce point, on voit toute la vallée.
      synonyms: [endroit, lieu, emplacement]
    - definition: Petite marque ronde, en particulier celle qui termine une phrase.
      example: N'oublie pas le point à la fin de la phrase.
    - definition: Élément d'un exposé ou d'une discussion.
      example: Passons au point suivant.
      synonyms: [question, sujet, article]
    - definition: Unité qui sert à compter dans un jeu ou une notation.
      example: Notre équipe a trois points d'avance.
    - definition: Degré atteint dans une évolution.
      example: Au point où nous en sommes, continuons.
      synonyms: [stade, niveau]
    - definition: Longueur de fil entre deux piqûres d'aiguille.
      example: Elle coud l'ourlet à petits points.
- lemma: pointer
  category: v.
  senses:
    - definition: Diriger vers une cible.
      example: Il pointe sa lunette vers la Lune.
      synonyms: [braquer, orienter, diriger]
    - definition: Attirer l'attention sur un défaut.
      example: Le rapport pointe plusieurs erreurs.
      synonyms: [signaler, relever, souligner]
    - definition: Marquer d'un signe pour contrôler.
      example: Elle pointe les noms sur la liste.
      synonyms: [cocher, vérifier]
    - definition: Enregistrer son heure d'arrivée ou de départ au travail.
      example: Les ouvriers pointent à sept heures.
    - definition: Faire son apparition quelque part.
      labels: [pronominal, familier]
      example: Il s'est pointé à midi.
      synonyms: [arriver, se présenter, débarquer (fam.)]
- lemma: poisson
  category: n.m.
  etymology: Du latin piscis.
  senses:
    - definition: Animal vertébré qui vit dans l'eau, muni de nageoires et de branchies.
      example: Des poissons argentés filent sous la barque.
  analogies:
    poissons de mer: [thon, sardine, morue, sole, maquereau, hareng]
    poissons d'eau douce: [truite, carpe, brochet, perche, goujon]
    corps du poisson: [écaille, nageoire, arête, branchie, ouïe]
- lemma: poitrine
  category: n.f.
  senses:
    - definition: Partie du tronc, entre le cou et le ventre, qui contient le cœur et les poumons.
      example: Il a reçu le ballon sur la poitrine.
      synonyms: [torse, thorax, buste]
    - definition: Seins d'une femme.
      example: Cette robe souligne la poitrine.
      synonyms: [buste, gorge (litt.)]
- lemma: police
  category: n.f.
  senses:
    - definition: Service chargé de maintenir l'ordre public et de rechercher les auteurs d'infractions.
      example: Les voisins ont appelé la police.
    - definition: Document qui fixe les conditions d'une assurance.
      example: Votre police couvre les dégâts des eaux.
      synonyms: [contrat]
    - definition: Ensemble de caractères d'imprimerie d'un même dessin.
      example: Choisissez une police plus lisible.
      synonyms: [fonte]
  analogies:
    membres de la police: [agent, inspecteur, commissaire, brigadier, enquêteur]
    action de la police: [patrouille, enquête, perquisition, arrestation, interrogatoire, filature]
- lemma: policier
  category: n.m.
  senses:
    - definition: Membre du service chargé de l'ordre public et des enquêtes.
      example: Un policier règle la circulation.
      synonyms: [agent, flic (fam.)]
- lemma: policier
  category: adj.
  senses:
    - definition: Qui concerne les forces de l'ordre.
      example: L'enquête policière avance.
    - definition: Qui raconte une enquête sur un crime.
      example: Elle dévore les romans policiers.
- lemma: politique
  category: n.f.
  etymology: Du grec politikos, de polis, « cité ».
  senses:
    - definition: Activité de ceux qui gouvernent un État ou cherchent à le gouverner.
      example: Elle est entrée en politique à trente ans.
    - definition: Manière de conduire les affaires dans un domaine.
      example: L'entreprise change de politique commerciale.
      synonyms: [stratégie, ligne, orientation]
  analogies:
    régimes: [démocratie, république, monarchie, dictature, oligarchie]
    vie politique: [élection, parti, campagne, débat, gouvernement, opposition]
- lemma: politique
  category: adj.
  senses:
    - definition: Qui concerne le gouvernement d'un État et l'exercice du pouvoir.
      example: Le pays traverse une crise politique.
- lemma: pomme
  category: n.f.
  etymology: Du latin poma, « fruits ».
  senses:
    - definition: Fruit rond à pépins, à chair ferme, dont on fait le cidre.
      example: Elle croque une pomme.
    - definition: Pièce arrondie et percée de trous par où l'eau sort en pluie.
      example: La pomme de l'arrosoir est bouchée.
  analogies:
    préparations: [cidre, compote, tarte, chausson, calvados, gelée]
    parties du fruit: [pépin, trognon, pelure, queue, chair]
- lemma: pont
  category: n.m.
  etymology: Du latin pons, pontis.
  senses:
    - definition: Construction qui permet de franchir un cours d'eau, une route ou une vallée.
      example: Un pont relie les deux rives.
      synonyms: [passerelle, viaduc]
    - definition: Plancher qui ferme la coque d'un bateau.
      example: Les passagers montent sur le pont.
    - definition: Jour de congé accordé ou pris entre un jour férié et un week-end.
      example: Nous faisons le pont de l'Ascension.
  analogies:
    parties d'un pont: [arche, pile, tablier, parapet, travée, hauban]
- lemma: populaire
  category: adj.
  etymology: Du latin popularis.
  senses:
    - definition: Aimé du plus grand nombre.
      example: C'est un acteur très populaire.
      synonyms: [célèbre, connu]
      antonyms: [impopulaire]
    - definition: Propre aux milieux modestes.
      example: Il a grandi dans un quartier populaire.
      synonyms: [modeste, ouvrier]
      antonyms: [bourgeois]
    - definition: Qui émane de l'ensemble des citoyens.
      example: Les élus doivent respecter la volonté populaire.
      synonyms: [général, collectif]
- lemma: population
  category: n.f.
  senses:
    - definition: Ensemble des habitants d'un lieu.
      example: La population de la ville a doublé.
    - definition: Ensemble des individus d'une même catégorie ou d'une même espèce.
      example: La population de loups augmente dans les Alpes.
      synonyms: [effectif]
  analogies:
    étude de la population: [démographie, recensement, natalité, mortalité, densité, migration]
- lemma: port
  category: n.m.
  etymology: Du latin portus pour l'abri ; de porter pour les autres sens.
  senses:
    - definition: Abri aménagé pour recevoir les bateaux.
      example: Les chalutiers rentrent au port.
      synonyms: [havre (litt.)]
    - definition: Fait d'avoir quelque chose sur soi.
      example: Le port du casque est obligatoire.
    - definition: Prix de l'acheminement d'une lettre ou d'un colis.
      example: Le port est à la charge du client.
      synonyms: [transport, expédition]
    - definition: Manière de se tenir.
      example: Elle a un port de reine.
      synonyms: [maintien, allure, prestance]
  analogies:
    installations du port: [quai, jetée, digue, bassin, dock, phare, grue]
- lemma: portable
  category: adj.
  senses:
    - definition: Que l'on peut facilement prendre avec soi.
      example: Elle travaille sur un ordinateur portable.
      synonyms: [portatif, mobile, transportable]
      antonyms: [fixe]
- lemma: portable
  category: n.m.
  senses:
    - definition: Téléphone ou ordinateur que l'on garde avec soi dans ses déplacements.
      example: Éteignez votre portable pendant le spectacle.
      synonyms: [mobile, téléphone, cellulaire (Québec)]
- lemma: porte
  category: n.f.
  etymology: Du latin porta.
  senses:
    - definition: Ouverture par laquelle on entre dans un lieu et l'on en sort.
      example: Je t'attends devant la porte.
      synonyms: [entrée, portail]
    - definition: Panneau mobile qui ferme une ouverture, un meuble ou un véhicule.
      example: La porte de l'armoire grince.
      synonyms: [battant]
  analogies:
    parties d'une porte: [poignée, serrure, gond, verrou, seuil, chambranle]
    sortes de portes: [portail, portillon, portière, trappe, grille]
- lemma: porter
  category: v.
  etymology: Du latin portare.
  senses:
    - definition: Soutenir un poids.
      example: Quatre piliers portent la voûte.
      synonyms: [soutenir, supporter]
    - definition: Avoir sur soi.
      example: Il porte une cravate rouge.
      synonyms: [avoir, arborer]
    - definition: Prendre avec soi pour déposer ailleurs.
      example: Porte ce colis à la poste.
      synonyms: [apporter, déposer]
    - definition: Avoir pour objet.
      example: Le débat porte sur l'école.
    - definition: Pousser quelqu'un à quelque chose.
      example: Tout me porte à croire qu'il ment.
      synonyms: [inciter, amener, conduire]
    - definition: Être dans tel état de santé.
      labels: [pronominal]
      example: Ma grand-mère se porte bien.
      synonyms: [aller, se sentir]
- lemma: portrait
  category: n.m.
  senses:
    - definition: Image d'une personne, surtout de son visage.
      example: Le portrait de son aïeul trône dans le salon.
      synonyms: [effigie, image]
    - definition: Description d'une personne par des mots.
      example: Elle fait de lui un portrait flatteur.
      synonyms: [description, peinture, tableau]
- lemma: poser
  category: v.
  etymology: Du latin pausare, « s'arrêter ».
  senses:
    - definition: Mettre sur un support ce que l'on tenait.
      example: Pose ton sac sur la chaise.
      synonyms: [mettre, placer]
      antonyms: [enlever, soulever]
    - definition: Mettre en place pour l'usage.
      example: Ils ont posé du parquet.
      synonyms: [installer, fixer]
    - definition: Énoncer une question, une condition ou un principe.
      example: Puis-je poser une question ?
      synonyms: [formuler]
    - definition: Rester immobile pour servir de modèle.
      example: La famille pose devant le photographe.
    - definition: Toucher le sol à la fin d'un vol.
      labels: [pronominal]
      example: L'avion s'est posé à l'heure.
      synonyms: [atterrir]
      antonyms: [décoller, s'envoler]
- lemma: positif
  category: adj.
  senses:
    - definition: Qui exprime un accord.
      example: J'ai reçu une réponse positive.
      synonyms: [affirmatif, favorable]
      antonyms: [négatif]
    - definition: Qui a de bons effets ou voit le bon côté des choses.
      example: Cette expérience a été très positive.
      synonyms: [bénéfique, constructif, profitable]
      antonyms: [négatif, néfaste]
    - definition: Supérieur à zéro.
      example: Le solde du compte est positif.
      antonyms: [négatif]
    - definition: Qui révèle ce que l'on recherchait, en parlant d'une analyse.
      example: Son test de grossesse est positif.
      antonyms: [négatif]
- lemma: position
  category: n.f.
  etymology: Du latin positio.
  senses:
    - definition: Endroit où se trouve quelqu'un ou quelque chose.
      example: Le navire a signalé sa position.
      synonyms: [emplacement, localisation, situation]
    - definition: Manière de tenir son corps.
      example: Cette position est inconfortable.
      synonyms: [posture, attitude, pose]
    - definition: Opinion que l'on défend.
      example: Quelle est votre position sur ce sujet ?
      synonyms: [avis, opinion, point de vue]
    - definition: Rang dans un classement ou dans la société.
      example: Elle termine en deuxième position.
      synonyms: [place, rang]
- lemma: posséder
  category: v.
  etymology: Du latin possidere.
  senses:
    - definition: Avoir à soi.
      example: Ils possèdent une maison en Bretagne.
      synonyms: [avoir, détenir]
    - definition: Connaître à fond.
      example: Elle possède son sujet.
      synonyms: [maîtriser, dominer, connaître]
      antonyms: [ignorer]
- lemma: possibilité
  category: n.f.
  senses:
    - definition: Moyen ou occasion de faire quelque chose.
      example: Vous avez la possibilité de payer en trois fois.
      synonyms: [faculté, occasion, liberté, moyen]
      antonyms: [impossibilité]
    - definition: Cas qui a des chances de se présenter.
      example: Nous avons envisagé toutes les possibilités.
      synonyms: [éventualité, hypothèse, option, cas]
- lemma: possible
  category: adj.
  etymology: Du latin possibilis.
  senses:
    - definition: Que l'on a les moyens ou le droit de faire.
      example: Un accord est encore possible.
      synonyms: [réalisable, faisable, envisageable]
      antonyms: [impossible]
    - definition: Qui a des chances d'arriver ou d'être vrai.
      example: On annonce de possibles retards.
      synonyms: [éventuel, potentiel]
- lemma: poster
  category: v.
  senses:
    - definition: Mettre au courrier.
      example: J'ai posté ta lettre ce matin.
      synonyms: [envoyer, expédier]
    - definition: Mettre en ligne.
      example: Elle a posté une vidéo.
      synonyms: [publier, diffuser]
    - definition: Mettre quelqu'un à un endroit pour surveiller.
      example: On a posté deux gardes à l'entrée.
      synonyms: [placer, installer]
- lemma: pourtant
  category: adv.
  senses:
    - definition: Marque une opposition avec ce qui vient d'être dit.
      example: Il a beaucoup travaillé, et pourtant il a échoué.
      synonyms: [cependant, néanmoins, toutefois]
- lemma: poursuivre
  category: v.
  senses:
    - definition: Courir derrière quelqu'un pour le rattraper.
      example: Le chien poursuit un lièvre.
      synonyms: [pourchasser, traquer, talonner, courser (fam.)]
      antonyms: [fuir]
    - definition: Ne pas interrompre ce que l'on a commencé.
      example: Elle poursuit ses études à Montréal.
      synonyms: [continuer, prolonger]
      antonyms: [abandonner, interrompre]
    - definition: Chercher à atteindre.
      example: Nous poursuivons le même but.
      synonyms: [viser, rechercher]
    - definition: Engager une action en justice contre quelqu'un.
      example: Il poursuit le journal pour diffamation.
      synonyms: [attaquer, assigner]
