- lemma: jamais
  category: adv.
  etymology: De l'ancien français ja, « déjà », et mais, « plus ».
  senses:
    - definition: Avec « ne », à aucun moment.
      example: Il ne ment jamais.
      antonyms: [toujours]
    - definition: À un moment quelconque, passé ou à venir.
      example: Si jamais tu passes par Lyon, appelle-moi.
- lemma: joue
  category: n.f.
  senses:
    - definition: Chacun des deux côtés du visage, entre le nez et l'oreille.
      example: Elle l'embrasse sur la joue.
- lemma: jouir
  category: v.
  etymology: Du latin gaudere, « se réjouir ».
  senses:
    - definition: Avoir un bien ou un avantage à sa disposition.
      example: Elle jouit d'une excellente santé.
      synonyms: [bénéficier]
      antonyms: [manquer]
    - definition: Tirer un vif plaisir de quelque chose.
      example: Il jouit enfin de sa liberté.
      synonyms: [profiter]
    - definition: Atteindre le sommet du plaisir sexuel.
      example: Les amants ont joui ensemble.
- lemma: lampe
  category: n.f.
  etymology: Du grec lampas, « torche », par le latin.
  senses:
    - definition: Appareil qui sert à éclairer.
      example: Allume la lampe du salon.
      synonyms: [lumière]
  analogies:
    sortes de lampes: [lampadaire, lustre, applique, veilleuse, lanterne, plafonnier]
    parties d'une lampe: [ampoule, abat-jour, douille, interrupteur, pied]
- lemma: lent
  category: adj.
  etymology: Du latin lentus, « souple, indolent ».
  senses:
    - definition: Qui se déplace ou agit à faible vitesse.
      example: Ce serveur est un peu lent.
      synonyms: [mou, lambin (fam.)]
      antonyms: [rapide, vif]
    - definition: Qui met du temps à se produire.
      example: On observe une lente amélioration.
      synonyms: [progressif, graduel]
      antonyms: [brusque, soudain]
- lemma: lors
  category: adv.
  senses:
    - definition: Suivi de « de », au moment de.
      example: Je l'ai rencontrée lors d'un voyage.
    - definition: Après « dès » ou « depuis », ce moment-là.
      labels: [soutenu]
      example: Il est parti en mai et n'a pas écrit depuis lors.
- lemma: loup
  category: n.m.
  etymology: Du latin lupus.
  senses:
    - definition: Mammifère carnivore sauvage, proche du chien, qui vit en meute.
      example: Les loups hurlent dans la forêt.
    - definition: Poisson de mer à chair fine, ainsi nommé en Méditerranée.
      example: Nous avons mangé un loup grillé.
      synonyms: [bar]
    - definition: Demi-masque de velours ou de satin.
      example: Elle est venue au bal cachée sous un loup noir.
      synonyms: [masque]
  analogies:
    vie du loup: [meute, louve, louveteau, tanière, hurler, proie]
- lemma: lueur
  category: n.f.
  senses:
    - definition: Clarté faible ou passagère.
      example: Il lit à la lueur d'une bougie.
      synonyms: [clarté, lumière]
    - definition: Expression vive et brève du regard.
      example: Une lueur de malice passa dans ses yeux.
      synonyms: [éclair, étincelle]
    - definition: Faible manifestation.
      labels: [figuré]
      example: Il reste une lueur d'espoir.
      synonyms: [rayon, soupçon]
- lemma: maîtresse
  category: n.f.
  senses:
    - definition: Femme qui enseigne à l'école maternelle ou primaire.
      example: La maîtresse lit une histoire aux enfants.
      synonyms: [institutrice]
    - definition: Femme qui commande ou qui possède.
      example: Le chien attend sa maîtresse.
      synonyms: [propriétaire]
    - definition: Femme avec qui l'on a une liaison hors du mariage.
      example: Il a quitté sa femme pour sa maîtresse.
      synonyms: [amante]
- lemma: mélange
  category: n.m.
  senses:
    - definition: Action de réunir des choses différentes en un tout.
      example: Le mélange du bleu et du jaune donne du vert.
      synonyms: [combinaison, association]
      antonyms: [séparation]
    - definition: Ensemble formé d'éléments divers.
      example: Versez le mélange dans un moule.
      synonyms: [préparation, mixture]
- lemma: métal
  category: n.m.
  etymology: Du grec metallon, « mine », par le latin.
  senses:
    - definition: Corps brillant, le plus souvent solide, qui conduit bien la chaleur et l'électricité.
      example: Le cuivre est un métal facile à travailler.
  analogies:
    métaux: [fer, cuivre, or, argent, plomb, zinc, aluminium]
    alliages: [acier, bronze, laiton, fonte]
    travailler le métal: [forger, fondre, souder, laminer, ciseler]
- lemma: mince
  category: adj.
  senses:
    - definition: De faible épaisseur.
      example: Une mince couche de glace couvre l'étang.
      synonyms: [fin, léger]
      antonyms: [épais]
    - definition: Dont le corps est fin et sans graisse.
      example: Elle est grande et mince.
      synonyms: [svelte, élancé]
      antonyms: [gros, corpulent]
    - definition: De peu d'importance.
      example: Nos chances sont minces.
      synonyms: [faible, maigre, minime]
      antonyms: [grand]
- lemma: misère
  category: n.f.
  etymology: Du latin miseria, « malheur ».
  senses:
    - definition: Extrême pauvreté.
      example: Cette famille vit dans la misère.
      synonyms: [dénuement, indigence (sout.), pauvreté, dèche (fam.)]
      antonyms: [richesse, opulence]
    - definition: Événement pénible ou ennui.
      example: Il nous raconte ses petites misères.
      synonyms: [malheur, ennui, tracas]
    - definition: Somme insignifiante.
      example: Je l'ai acheté pour une misère.
      synonyms: [bagatelle]
      antonyms: [fortune]
- lemma: moine
  category: n.m.
  etymology: Du grec monakhos, « solitaire », par le latin.
  senses:
    - definition: Homme qui vit à l'écart du monde, le plus souvent en communauté, selon une règle religieuse.
      example: Les moines se lèvent avant l'aube.
      synonyms: [religieux]
  analogies:
    vie monastique: [abbaye, cloître, cellule, abbé, bure, office]
- lemma: moins
  category: adv.
  etymology: Du latin minus.
  senses:
    - definition: En quantité plus faible, ou à un degré inférieur.
      example: Tu devrais travailler moins.
      antonyms: [plus, davantage]
    - definition: Précédé de l'article, au degré le plus bas.
      example: J'ai choisi l'hôtel le moins cher.
      antonyms: [plus]
    - definition: Marque une soustraction ou une valeur au-dessous de zéro.
      example: Dix moins trois font sept.
      antonyms: [plus]
- lemma: muet
  category: adj.
  etymology: Du latin mutus.
  senses:
    - definition: Privé de l'usage de la parole.
      example: Il est muet de naissance.
    - definition: Qui se tait, par choix ou sous le coup d'une émotion.
      example: Elle est restée muette toute la soirée.
      synonyms: [silencieux, coi (litt.)]
      antonyms: [bavard]
    - definition: Se dit d'un film sans paroles enregistrées.
      example: Chaplin a débuté dans le cinéma muet.
      antonyms: [parlant]
    - definition: Se dit d'une lettre que l'on ne prononce pas.
      example: Le mot « homme » commence par un h muet.
- lemma: muraille
  category: n.f.
  senses:
    - definition: Construction de pierre épaisse et haute, souvent élevée pour la défense.
      example: Une muraille entoure la vieille ville.
      synonyms: [rempart, enceinte, fortification]
- lemma: murmurer
  category: v.
  etymology: Du latin murmurare.
  senses:
    - definition: Dire à voix basse.
      example: Il lui murmure quelques mots à l'oreille.
      synonyms: [chuchoter, susurrer, souffler]
      antonyms: [crier, hurler]
    - definition: Protester sourdement.
      example: Les soldats ont obéi sans murmurer.
      synonyms: [protester, grogner, maugréer, broncher]
    - definition: Faire entendre un bruit léger et continu.
      example: Le vent murmure dans les feuilles.
      synonyms: [bruire (litt.)]
- lemma: mystère
  category: n.m.
  etymology: Du grec mustêrion, « rite secret », par le latin.
  senses:
    - definition: Ce que l'on ne parvient pas à expliquer.
      example: Sa disparition reste un mystère.
      synonyms: [énigme]
      antonyms: [évidence]
    - definition: Soin que l'on prend de cacher quelque chose.
      example: Il entoure ses voyages de mystère.
      synonyms: [secret]
    - definition: Vérité de foi que la raison ne peut atteindre.
      labels: [religion]
      example: Le prêtre prêche sur le mystère de la Trinité.
      synonyms: [dogme]
- lemma: mystérieux
  category: adj.
  senses:
    - definition: Que l'on ne parvient pas à expliquer ou à identifier.
      example: Il souffre d'un mal mystérieux.
      synonyms: [inexplicable, étrange, inconnu]
    - definition: Qui semble cacher un secret.
      example: Elle a pris un air mystérieux.
      synonyms: [énigmatique, impénétrable]
- lemma: naturellement
  category: adv.
  senses:
    - definition: Comme on pouvait s'y attendre.
      example: Naturellement, il a oublié ses clés.
      synonyms: [évidemment, bien sûr, forcément]
    - definition: Sans intervention ni artifice.
      example: Ses cheveux bouclent naturellement.
      synonyms: [spontanément]
      antonyms: [artificiellement]
    - definition: Avec aisance et simplicité.
      example: Parlez naturellement devant le micro.
      synonyms: [simplement]
- lemma: notion
  category: n.f.
  etymology: Du latin notio.
  senses:
    - definition: Idée générale et abstraite.
      example: La notion de liberté est difficile à définir.
      synonyms: [concept, idée]
    - definition: Conscience immédiate que l'on a d'une chose.
      example: J'ai perdu la notion du temps.
      synonyms: [sens, conscience]
    - definition: Au pluriel, connaissances élémentaires.
      example: Elle a des notions d'italien.
      synonyms: [rudiment, base]
- lemma: obéir
  category: v.
  etymology: Du latin oboedire.
  senses:
    - definition: Faire ce que quelqu'un ordonne.
      example: Les soldats ont refusé d'obéir.
      synonyms: [obtempérer (sout.), se soumettre, s'exécuter]
      antonyms: [désobéir]
    - definition: Être soumis à une loi, à une force.
      example: Les marées obéissent à des cycles réguliers.
      synonyms: [répondre]
      antonyms: [échapper]
- lemma: observation
  category: n.f.
  senses:
    - definition: Action de regarder avec attention pour étudier ou surveiller.
      example: Il se consacre à l'observation des oiseaux.
      synonyms: [étude]
    - definition: Parole par laquelle on signale un fait ou l'on adresse un reproche.
      example: Avez-vous des observations à faire ?
      synonyms: [remarque, commentaire, critique]
    - definition: Fait de se conformer à une règle.
      example: Elle veille à l'observation du règlement.
      synonyms: [respect, application]
      antonyms: [violation]
- lemma: organe
  category: n.m.
  etymology: Du grec organon, « instrument », par le latin.
  senses:
    - definition: Partie d'un être vivant qui remplit une fonction déterminée.
      example: Le foie est un organe vital.
    - definition: Institution chargée d'une fonction.
      example: Ce conseil est un organe consultatif.
      synonyms: [instance, organisme]
    - definition: Publication qui exprime les vues d'un groupe.
      example: Cet hebdomadaire est l'organe du parti.
      synonyms: [journal, porte-parole]
  analogies:
    organes du corps: [cœur, poumon, foie, rein, cerveau, estomac]
- lemma: orgueil
  category: n.m.
  senses:
    - definition: Opinion trop haute que l'on a de soi-même.
      example: Son orgueil l'empêche de s'excuser.
      synonyms: [fierté, vanité, arrogance, suffisance]
      antonyms: [humilité, modestie]
    - definition: Ce dont on est légitimement fier.
      example: Ce jardin est l'orgueil de la ville.
      synonyms: [fierté, gloire]
      antonyms: [honte]
- lemma: os
  category: n.m.
  etymology: Du latin os, ossis.
  senses:
    - definition: Chacune des pièces dures qui forment le squelette.
      example: Le fémur est l'os le plus long du corps.
    - definition: Difficulté imprévue.
      labels: [familier]
      example: Il y a un os, la salle est déjà prise.
      synonyms: [problème, hic (fam.), pépin (fam.)]
  analogies:
    os du corps: [crâne, vertèbre, côte, clavicule, fémur, tibia]
    atteintes des os: [fracture, fêlure, ostéoporose, rachitisme]
- lemma: ôter
  category: v.
  senses:
    - definition: Enlever une chose de la place qu'elle occupe.
      example: Ôtez votre manteau.
      synonyms: [enlever, retirer]
      antonyms: [mettre]
    - definition: Priver quelqu'un de quelque chose.
      example: Cet échec lui a ôté tout espoir.
      synonyms: [enlever, retirer]
      antonyms: [donner, rendre]
    - definition: Prendre une quantité sur une autre.
      example: Si l'on ôte trois de dix, il reste sept.
      synonyms: [soustraire, retrancher]
      antonyms: [ajouter]
- lemma: ouvert
  category: adj.
  senses:
    - definition: Qui laisse le passage libre.
      example: La porte est restée ouverte.
      antonyms: [fermé, clos]
    - definition: Qui accueille le public.
      example: Le musée est ouvert le dimanche.
      synonyms: [accessible]
      antonyms: [fermé]
    - definition: Qui accepte volontiers les idées et les gens nouveaux.
      example: Ses parents sont très ouverts.
      synonyms: [tolérant, compréhensif]
      antonyms: [borné]
    - definition: Qui se manifeste sans se cacher.
      example: Ils sont en conflit ouvert.
      antonyms: [latent]
- lemma: parfum
  category: n.m.
  senses:
    - definition: Odeur agréable.
      example: Le parfum du lilas emplit le jardin.
      synonyms: [odeur, senteur, fragrance (litt.)]
      antonyms: [puanteur]
    - definition: Liquide odorant que l'on met sur la peau.
      example: Il lui a offert un flacon de parfum.
    - definition: Goût donné à une glace, à un dessert.
      example: Quel parfum veux-tu, vanille ou fraise ?
      synonyms: [saveur, goût, arôme]
  analogies:
    matières du parfumeur: [musc, ambre, jasmin, vétiver, patchouli, bergamote]
- lemma: pas
  category: adv.
  etymology: Du nom pas, d'abord employé avec les verbes de mouvement.
  senses:
    - definition: Avec « ne », exprime la négation.
      example: Je ne comprends pas.
      synonyms: [point (litt.)]
    - definition: Sans « ne », nie un mot ou un groupe de mots.
      example: Elle aime le thé, pas le café.
      synonyms: [non]
- lemma: pas
  category: n.m.
  etymology: Du latin passus.
  senses:
    - definition: Mouvement que l'on fait en portant un pied devant l'autre.
      example: Il a fait trois pas vers la porte.
      synonyms: [enjambée]
    - definition: Façon de marcher.
      example: Elle avance d'un pas rapide.
      synonyms: [démarche, allure]
    - definition: Trace laissée par un pied.
      example: On voit des pas dans la neige.
      synonyms: [empreinte, trace]
    - definition: Étape dans une progression.
      labels: [figuré]
      example: Cet accord est un grand pas vers la paix.
      synonyms: [avancée, progrès]
    - definition: Mouvement réglé des pieds dans une danse.
      example: Apprends-moi le pas de la valse.
- lemma: peintre
  category: n.
  senses:
    - definition: Artiste qui fait des tableaux.
      example: Ce peintre expose ses toiles à Lyon.
      synonyms: [artiste]
    - definition: Personne dont le métier est de couvrir les murs de couleur.
      example: Le peintre passe une seconde couche au plafond.
  analogies:
    matériel: [pinceau, palette, chevalet, toile, rouleau]
    spécialités: [portraitiste, paysagiste, aquarelliste, miniaturiste]
- lemma: pendre
  category: v.
  etymology: Du latin pendere.
  senses:
    - definition: Être fixé par le haut, le bas restant libre.
      example: Des jambons pendent au plafond.
    - definition: Fixer une chose par le haut.
      example: Pends ton manteau dans l'entrée.
      synonyms: [accrocher, suspendre]
      antonyms: [décrocher]
    - definition: Mettre à mort en attachant par le cou à une corde.
      example: On pendait autrefois les voleurs.
- lemma: philosophie
  category: n.f.
  etymology: Du grec philosophia, « amour de la sagesse ».
  senses:
    - definition: Réflexion méthodique sur l'existence, la connaissance et les valeurs.
      example: Elle enseigne la philosophie au lycée.
      synonyms: [philo (fam.)]
    - definition: Ensemble des idées d'un penseur, ou principes qui guident une action.
      example: Il étudie la philosophie de Descartes.
      synonyms: [pensée, doctrine, système]
    - definition: Calme devant les difficultés.
      example: Elle a pris cet échec avec philosophie.
      synonyms: [sagesse, sérénité, détachement]
  analogies:
    branches: [métaphysique, logique, éthique, esthétique, épistémologie]
- lemma: pitié
  category: n.f.
  etymology: Du latin pietas, « piété ».
  senses:
    - definition: Sentiment qui rend sensible à la souffrance d'autrui.
      example: Ce vieillard m'inspire de la pitié.
      synonyms: [compassion, commisération (sout.)]
      antonyms: [cruauté, indifférence]
    - definition: Indulgence envers celui que l'on pourrait frapper.
      example: Il implore la pitié de ses juges.
      synonyms: [clémence, indulgence, miséricorde (sout.)]
- lemma: plaine
  category: n.f.
  etymology: Du latin planus, « plat ».
  senses:
    - definition: Vaste étendue de pays sans relief et de faible altitude.
      example: Le blé couvre toute la plaine.
- lemma: plonger
  category: v.
  senses:
    - definition: Se jeter dans l'eau, ou descendre sous sa surface.
      example: Elle a plongé du haut du rocher.
      synonyms: [sauter]
    - definition: Faire entrer dans un liquide.
      example: Plongez les pâtes dans l'eau bouillante.
      synonyms: [immerger, mettre]
      antonyms: [retirer]
    - definition: Mettre brusquement dans un état.
      example: La panne a plongé la ville dans le chaos.
      synonyms: [jeter, précipiter]
    - definition: Donner toute son attention à une occupation.
      labels: [pronominal]
      example: Il s'est plongé dans son roman.
      synonyms: [s'absorber, s'immerger]
- lemma: plume
  category: n.f.
  etymology: Du latin pluma, « duvet ».
  senses:
    - definition: Chacune des tiges garnies de barbes souples qui couvrent le corps des oiseaux.
      example: Le canard lisse ses plumes.
    - definition: Pointe de métal qui sert à écrire à l'encre.
      example: La plume de mon stylo est tordue.
    - definition: Manière d'écrire.
      labels: [figuré]
      example: Cette journaliste a une plume acérée.
      synonyms: [style, écriture]
- lemma: plupart
  category: n.f.
  etymology: De plus et part.
  senses:
    - definition: Précédé de « la », le plus grand nombre.
      example: La plupart des invités sont déjà partis.
      synonyms: [majorité]
- lemma: poète
  category: n.
  etymology: Du grec poiêtês, « créateur », par le latin.
  senses:
    - definition: Écrivain qui compose des vers ou des textes où comptent le rythme et les images.
      example: Verlaine est mon poète préféré.
    - definition: Personne rêveuse, peu attachée aux réalités pratiques.
      example: Ne lui confie pas les comptes, c'est un poète.
      synonyms: [rêveur, idéaliste]
  analogies:
    art du poète: [vers, rime, strophe, sonnet, ode, muse]
- lemma: pourquoi
  category: adv.
  etymology: De pour et quoi.
  senses:
    - definition: Pour quelle raison, dans quelle intention.
      example: Pourquoi es-tu parti si tôt ?
    - definition: Après « c'est » ou « voilà », introduit une conséquence.
      example: Il pleuvait, c'est pourquoi je suis resté.
- lemma: pourvoir
  category: v.
  etymology: Du latin providere, « voir à l'avance ».
  senses:
    - definition: Faire le nécessaire pour répondre à un besoin.
      example: Elle pourvoit aux besoins de sa famille.
      synonyms: [subvenir]
    - definition: Mettre en possession de ce qui est utile.
      example: On a pourvu chaque salle d'un écran.
      synonyms: [munir, doter, équiper]
      antonyms: [priver]
    - definition: Donner un titulaire à un emploi.
      example: Deux postes restent à pourvoir.
    - definition: Porter une affaire devant une juridiction supérieure.
      labels: [pronominal, droit]
      example: Il s'est pourvu en cassation.
- lemma: poussière
  category: n.f.
  senses:
    - definition: Ensemble de particules très fines qui flottent dans l'air et se déposent sur les objets.
      example: Les meubles sont couverts de poussière.
    - definition: Minuscule particule.
      example: J'ai une poussière dans l'œil.
      synonyms: [saleté]
  analogies:
    enlever la poussière: [épousseter, balayer, plumeau, chiffon, aspirateur]
- lemma: précaution
  category: n.f.
  etymology: Du latin praecautio.
  senses:
    - definition: Ce que l'on fait d'avance pour éviter un mal.
      example: Nous avons pris toutes les précautions nécessaires.
      synonyms: [mesure, disposition]
    - definition: Attention que l'on met à ne rien heurter.
      example: Posez ce vase avec précaution.
      synonyms: [prudence, soin, délicatesse]
      antonyms: [brusquerie]
- lemma: précéder
  category: v.
  etymology: Du latin praecedere, « marcher devant ».
  senses:
    - definition: Avoir lieu ou être placé avant.
      example: Un discours précédera le repas.
      antonyms: [suivre]
    - definition: Aller devant quelqu'un, ou arriver avant lui.
      example: Elle m'a précédé de quelques minutes.
      synonyms: [devancer]
      antonyms: [suivre]
- lemma: précieux
  category: adj.
  etymology: Du latin pretiosus, de pretium, « prix ».
  senses:
    - definition: Qui a une grande valeur marchande.
      example: Ce coffre renferme des objets précieux.
      synonyms: [coûteux]
    - definition: Auquel on tient beaucoup, ou qui rend de grands services.
      example: Votre aide m'a été précieuse.
      synonyms: [utile, profitable]
      antonyms: [inutile]
    - definition: D'une délicatesse affectée.
      example: Il écrit dans un style précieux.
      synonyms: [maniéré, affecté, recherché]
      antonyms: [simple, naturel]
- lemma: précipiter
  category: v.
  etymology: Du latin praecipitare, de praeceps, « la tête en avant ».
  senses:
    - definition: S'élancer brusquement.
      labels: [pronominal]
      example: Elle s'est précipitée vers la sortie.
      synonyms: [se ruer, s'élancer, foncer (fam.)]
    - definition: Faire arriver plus tôt ou aller plus vite que prévu.
      example: Cette nouvelle a précipité son départ.
      synonyms: [hâter, avancer, brusquer]
      antonyms: [retarder]
    - definition: Faire tomber d'un lieu élevé.
      example: Le choc a précipité la voiture dans le ravin.
      synonyms: [projeter, jeter]
- lemma: princesse
  category: n.f.
  senses:
    - definition: Fille d'un souverain, ou femme d'une famille régnante.
      example: La princesse succédera à son père.
- lemma: profondément
  category: adv.
  senses:
    - definition: Loin de la surface.
      example: Le pieu est profondément enfoncé dans le sol.
      antonyms: [superficiellement]
    - definition: De façon intense.
      example: Votre geste m'a profondément ému.
      synonyms: [vivement, extrêmement]
      antonyms: [légèrement]
- lemma: prolonger
  category: v.
  senses:
    - definition: Faire durer plus longtemps.
      example: Nous avons prolongé notre séjour.
      synonyms: [allonger, rallonger]
      antonyms: [abréger, écourter]
    - definition: Faire aller plus loin.
      example: La ville va prolonger la ligne de tramway.
      synonyms: [étendre, allonger]
      antonyms: [raccourcir]
    - definition: Durer plus que prévu.
      labels: [pronominal]
      example: La réunion s'est prolongée jusqu'à minuit.
      synonyms: [se poursuivre, s'éterniser]
- lemma: proportion
  category: n.f.
  etymology: Du latin proportio.
  senses:
    - definition: Rapport entre une partie et le tout, ou entre deux quantités.
      example: La proportion de femmes augmente dans ce métier.
      synonyms: [part, pourcentage, taux]
    - definition: Au pluriel, équilibre entre les dimensions d'un ensemble.
      example: Cette façade a de belles proportions.
    - definition: Au pluriel, importance que prend une chose.
      example: L'affaire a pris des proportions inquiétantes.
      synonyms: [dimension]
- lemma: queue
  category: n.f.
  etymology: Du latin cauda.
  senses:
    - definition: Prolongement du corps de nombreux animaux, à l'arrière.
      example: Le chien remue la queue.
    - definition: Suite de personnes qui attendent leur tour.
      example: La queue s'allonge devant le guichet.
      synonyms: [file]
    - definition: Partie allongée par laquelle on tient un fruit, une fleur ou un ustensile.
      example: Ôtez la queue des cerises.
    - definition: Dernière partie d'un ensemble en mouvement.
      example: Notre voiture est en queue de train.
      antonyms: [tête]
- lemma: racine
  category: n.f.
  etymology: Du bas latin radicina, de radix.
  senses:
    - definition: Partie d'une plante qui la fixe au sol et y puise sa nourriture.
      example: Les racines du chêne soulèvent le trottoir.
    - definition: Partie par laquelle une dent ou un poil est implanté.
      example: La carie a atteint la racine.
    - definition: Cause profonde.
      labels: [figuré]
      example: Il faut attaquer le mal à sa racine.
      synonyms: [source, origine, base]
    - definition: Au pluriel, liens avec un lieu ou un milieu d'où l'on vient.
      example: Elle est fière de ses racines bretonnes.
      synonyms: [origine, attache]
    - definition: Élément commun aux mots d'une même famille.
      example: « Terrain » et « terrestre » ont la même racine.
    - definition: Nombre qui, élevé à une puissance, donne un nombre donné.
      labels: [mathématiques]
      example: La racine carrée de neuf est trois.
- lemma: ramasser
  category: v.
  senses:
    - definition: Prendre ce qui est à terre.
      example: Nous avons ramassé des châtaignes.
      synonyms: [récolter]
    - definition: Réunir des choses dispersées.
      example: Le professeur ramasse les copies.
      synonyms: [relever, collecter, rassembler]
      antonyms: [distribuer]
- lemma: rassurer
  category: v.
  senses:
    - definition: Rendre la confiance ou la tranquillité à quelqu'un.
      example: Le médecin a rassuré les parents.
      synonyms: [tranquilliser, apaiser, réconforter]
      antonyms: [inquiéter, alarmer]
    - definition: Cesser d'avoir peur.
      labels: [pronominal]
      example: Rassurez-vous, tout va bien.
      synonyms: [se tranquilliser]
      antonyms: [s'inquiéter]
- lemma: recommencer
  category: v.
  senses:
    - definition: Faire de nouveau depuis le début.
      example: J'ai dû recommencer mon calcul.
      synonyms: [refaire, reprendre]
    - definition: Se produire de nouveau après un arrêt.
      example: Les cours recommencent lundi.
      synonyms: [reprendre, redémarrer]
      antonyms: [cesser]
- lemma: recouvrir
  category: v.
  senses:
    - definition: S'étendre sur toute la surface de quelque chose.
      example: La neige recouvre les champs.
      synonyms: [couvrir, tapisser, ensevelir]
      antonyms: [découvrir]
    - definition: Garnir d'un revêtement neuf.
      example: Elle a fait recouvrir ses fauteuils.
      synonyms: [retapisser]
    - definition: S'appliquer à un ensemble de choses.
      labels: [figuré]
      example: Ce terme recouvre des réalités très diverses.
      synonyms: [englober, embrasser, désigner]
- lemma: remuer
  category: v.
  senses:
    - definition: Faire bouger une chose ou une partie du corps.
      example: Le chien remue la queue.
      synonyms: [agiter, bouger]
    - definition: Tourner une préparation pour en mêler les éléments.
      example: Remuez la sauce à feu doux.
      synonyms: [mélanger, tourner, touiller (fam.)]
    - definition: Changer sans cesse de position.
      example: Cet enfant n'arrête pas de remuer.
      synonyms: [bouger, s'agiter, gigoter (fam.)]
    - definition: Causer une vive émotion.
      example: Son récit m'a remué.
      synonyms: [émouvoir, bouleverser, toucher]
- lemma: renoncer
  category: v.
  etymology: Du latin renuntiare.
  senses:
    - definition: Cesser de vouloir ou de poursuivre quelque chose.
      example: Après trois échecs, il a renoncé.
      synonyms: [abandonner, capituler]
      antonyms: [persévérer]
    - definition: Se priver volontairement de ce que l'on a ou de ce qui est dû.
      example: Elle a renoncé à son héritage.
- lemma: renverser
  category: v.
  senses:
    - definition: Faire tomber une personne ou une chose qui était debout.
      example: Une voiture a renversé un cycliste.
      synonyms: [faucher]
    - definition: Laisser un liquide s'échapper de son récipient.
      example: J'ai renversé du café sur la nappe.
      synonyms: [répandre]
    - definition: Chasser du pouvoir.
      example: Les insurgés ont renversé le roi.
      synonyms: [détrôner, destituer, déposer]
    - definition: Faire aller en sens contraire.
      example: Ce but a renversé la situation.
      synonyms: [retourner, inverser]
- lemma: renvoyer
  category: v.
  senses:
    - definition: Faire repartir une chose vers celui dont elle vient.
      example: Renvoyez-nous le formulaire signé.
      synonyms: [retourner, réexpédier]
      antonyms: [garder]
    - definition: Obliger quelqu'un à quitter son emploi ou son école.
      example: Son patron l'a renvoyé.
      synonyms: [licencier, congédier, virer (fam.)]
      antonyms: [embaucher]
    - definition: Réfléchir la lumière ou le son.
      example: La neige renvoie la lumière.
      synonyms: [réfléchir, réverbérer]
      antonyms: [absorber]
    - definition: Inviter à consulter un autre texte ou une autre personne.
      example: Cette note renvoie au premier chapitre.
    - definition: Remettre à plus tard.
      example: Le procès est renvoyé au mois de mai.
      synonyms: [reporter, ajourner, remettre]
- lemma: répliquer
  category: v.
  etymology: Du latin replicare, « replier ».
  senses:
    - definition: Répondre avec vivacité, en s'opposant.
      example: Elle a répliqué que cela ne le regardait pas.
      synonyms: [rétorquer, répondre, objecter]
    - definition: Répondre à une attaque par une autre.
      example: L'armée a aussitôt répliqué.
      synonyms: [riposter, contre-attaquer]
- lemma: repousser
  category: v.
  senses:
    - definition: Faire reculer.
      example: Les défenseurs ont repoussé l'ennemi.
      synonyms: [refouler, chasser]
    - definition: Remettre à plus tard.
      example: La réunion est repoussée à jeudi.
      synonyms: [reporter, remettre, ajourner]
      antonyms: [avancer]
    - definition: Ne pas accepter.
      example: Elle a repoussé notre offre.
      synonyms: [rejeter, refuser, décliner]
      antonyms: [accepter]
    - definition: Croître de nouveau.
      example: L'herbe repousse après la pluie.
- lemma: résister
  category: v.
  etymology: Du latin resistere.
  senses:
    - definition: Ne pas céder sous l'effet d'une force ou d'une épreuve.
      example: La digue a résisté.
      synonyms: [tenir]
      antonyms: [céder]
    - definition: S'opposer à une attaque ou à une autorité.
      example: Les habitants ont résisté pendant des mois.
      synonyms: [lutter, se défendre, tenir]
      antonyms: [capituler, se rendre]
    - definition: Ne pas se laisser aller à une envie.
      example: Je ne résiste pas au chocolat.
      antonyms: [succomber, céder]
- lemma: respirer
  category: v.
  etymology: Du latin respirare.
  senses:
    - definition: Faire entrer l'air dans ses poumons et l'en rejeter.
      example: Le malade respire avec peine.
    - definition: Absorber par le nez ou la bouche.
      example: Elle respire l'air du large.
      synonyms: [humer, inspirer, aspirer]
    - definition: Avoir un moment de répit.
      example: Laissez-moi respirer un peu.
      synonyms: [souffler]
    - definition: Donner une vive impression de quelque chose.
      example: Ce garçon respire la santé.
- lemma: résulter
  category: v.
  senses:
    - definition: Être l'effet d'une cause.
      example: Cet accident résulte d'une négligence.
      synonyms: [découler, provenir, venir]
    - definition: À la forme impersonnelle, apparaître comme une conclusion.
      example: Il résulte de l'enquête que le feu était accidentel.
      synonyms: [ressortir]
- lemma: retomber
  category: v.
  senses:
    - definition: Redescendre après s'être élevé.
      example: La balle est retombée dans le jardin.
      synonyms: [redescendre]
    - definition: Se trouver de nouveau dans un état fâcheux.
      example: Il est retombé malade.
    - definition: Perdre de sa force.
      example: Sa colère est vite retombée.
      synonyms: [s'apaiser, se calmer]
      antonyms: [monter]
    - definition: Avec « sur », être finalement supporté par quelqu'un.
      example: La faute retombera sur toi.
      synonyms: [rejaillir]
- lemma: retraite
  category: n.f.
  senses:
    - definition: Situation de celui qui a cessé de travailler en raison de son âge.
      example: Elle prendra sa retraite en juin.
    - definition: Somme versée régulièrement à celui qui a fini sa carrière.
      example: Il touche une petite retraite.
      synonyms: [pension]
    - definition: Recul d'une armée devant l'ennemi.
      example: Le général a ordonné la retraite.
      synonyms: [repli]
      antonyms: [offensive]
    - definition: Période passée à l'écart du monde pour prier ou réfléchir.
      example: Il fait une retraite dans un monastère.
- lemma: rideau
  category: n.m.
  senses:
    - definition: Pièce d'étoffe mobile que l'on suspend devant une fenêtre ou une ouverture.
      example: Tire les rideaux, le soleil m'éblouit.
      synonyms: [voilage, tenture]
    - definition: Grande draperie qui sépare la scène de la salle.
      example: Le rideau se lève à vingt heures.
    - definition: Ce qui forme un obstacle à la vue.
      example: Un rideau d'arbres cache la maison.
      synonyms: [écran, haie]
- lemma: rompre
  category: v.
  etymology: Du latin rumpere.
  senses:
    - definition: Mettre fin à une relation amoureuse.
      example: Ils ont rompu après trois ans de vie commune.
      synonyms: [se séparer, se quitter]
      antonyms: [renouer]
    - definition: Faire cesser un état ou un engagement.
      example: Un cri a rompu le silence.
      synonyms: [briser, troubler, interrompre]
    - definition: Séparer en morceaux par un effort ou un choc.
      example: Le bateau a rompu ses amarres.
      synonyms: [casser, briser]
    - definition: Céder brusquement.
      labels: [pronominal]
      example: La corde s'est rompue.
      synonyms: [se casser, céder, lâcher]
- lemma: roue
  category: n.f.
  etymology: Du latin rota.
  senses:
    - definition: Pièce circulaire qui tourne sur un axe et permet à un véhicule d'avancer ou à une machine de fonctionner.
      example: Il a changé la roue avant de son vélo.
    - definition: Figure où l'on bascule de côté en s'appuyant sur les mains, puis sur les pieds.
      example: La petite fait la roue sur la pelouse.
  analogies:
    parties d'une roue: [jante, moyeu, rayon, pneu, essieu, enjoliveur]
- lemma: rougir
  category: v.
  senses:
    - definition: Avoir le visage qui se colore sous l'effet d'une émotion.
      example: Elle a rougi de plaisir.
      synonyms: [s'empourprer (litt.)]
      antonyms: [pâlir, blêmir]
    - definition: Prendre ou donner la couleur du sang.
      example: Les tomates rougissent au soleil.
    - definition: Éprouver de la honte.
      example: Tu n'as pas à rougir de ce résultat.
      synonyms: [avoir honte]
- lemma: secouer
  category: v.
  senses:
    - definition: Remuer vivement et à plusieurs reprises.
      example: Secouez le flacon avant usage.
      synonyms: [agiter, remuer]
    - definition: Causer un choc moral ou physique.
      example: Cette nouvelle l'a beaucoup secoué.
      synonyms: [ébranler, bouleverser, choquer]
    - definition: Sortir de son inaction.
      labels: [pronominal, familier]
      example: Allons, il faut te secouer !
      synonyms: [réagir, se ressaisir]
- lemma: sel
  category: n.m.
  etymology: Du latin sal.
  senses:
    - definition: Substance blanche, tirée de la mer ou du sol, qui sert à assaisonner et à conserver les aliments.
      example: Ajoutez une pincée de sel.
    - definition: Ce qui donne du piquant à un propos ou à une situation.
      example: Ce détail fait tout le sel de l'histoire.
      labels: [figuré]
      synonyms: [piquant, saveur, piment]
    - definition: Composé que forme un acide en agissant sur une base.
      labels: [chimie]
      example: Cette eau est riche en sels minéraux.
  analogies:
    autour du sel: [salière, saumure, saline, paludier, salaison]
- lemma: semblable
  category: adj.
  senses:
    - definition: Qui a presque les mêmes caractères qu'un autre.
      example: Ces deux cas sont semblables.
      synonyms: [similaire, analogue, comparable, pareil]
      antonyms: [différent]
    - definition: De cette sorte.
      example: Je n'ai jamais entendu de semblables sottises.
      synonyms: [tel, pareil]
- lemma: sens
  category: n.m.
  etymology: Du latin sensus ; pour la direction, avec l'influence d'un mot germanique.
  senses:
    - definition: Ce que veut dire un mot, une phrase ou un signe.
      example: Quel est le sens de cette expression ?
      synonyms: [signification]
    - definition: Côté vers lequel se fait un mouvement, ou position que l'on donne à un objet.
      example: Nous roulons dans le mauvais sens.
      synonyms: [direction]
    - definition: Chacune des fonctions par lesquelles le corps perçoit le monde.
      example: L'odorat est le sens le plus développé du chien.
    - definition: Aptitude à comprendre ou à apprécier d'instinct.
      example: Elle a le sens des affaires.
      synonyms: [instinct]
    - definition: Ce qui justifie une action ou une existence.
      example: Il cherche un sens à sa vie.
      synonyms: [but, raison d'être]
    - definition: Manière de juger.
      example: À mon sens, il a tort.
      synonyms: [avis]
  analogies:
    les cinq sens: [vue, ouïe, odorat, goût, toucher]
- lemma: signaler
  category: v.
  senses:
    - definition: Attirer l'attention sur un fait.
      example: Je vous signale une erreur dans la facture.
      synonyms: [indiquer]
    - definition: Annoncer par une marque ou un dispositif.
      example: Un panneau signale le virage.
      synonyms: [indiquer, annoncer]
    - definition: Faire connaître à une autorité.
      example: Elle a signalé le vol à la police.
      synonyms: [déclarer]
    - definition: Se faire remarquer.
      labels: [pronominal]
      example: Il s'est signalé par son courage.
      synonyms: [se distinguer, s'illustrer]
- lemma: singulier
  category: adj.
  etymology: Du latin singularis, « unique ».
  senses:
    - definition: Qui étonne par son caractère inhabituel.
      example: Il m'est arrivé une aventure singulière.
      synonyms: [étrange, curieux, insolite, bizarre]
      antonyms: [banal, ordinaire]
    - definition: Se dit d'un combat qui oppose une personne à une seule autre.
      example: Les deux chevaliers s'affrontent en combat singulier.
- lemma: soie
  category: n.f.
  etymology: Du latin saeta, « poil rude ».
  senses:
    - definition: Fil fin et brillant que produit la chenille d'un papillon, ou étoffe que l'on en tire.
      example: Elle porte un foulard de soie.
    - definition: Poil long et raide du porc ou du sanglier.
      example: Cette brosse est en soies de sanglier.
  analogies:
    étoffes de soie: [satin, taffetas, mousseline, brocart, crêpe]
    production: [cocon, mûrier, bombyx, sériciculture]
- lemma: soudain
  category: adv.
  senses:
    - definition: En un instant et sans que rien l'annonce.
      example: Soudain, la lumière s'est éteinte.
      synonyms: [tout à coup, brusquement, subitement, soudainement]
      antonyms: [progressivement]
- lemma: souffrance
  category: n.f.
  senses:
    - definition: Douleur physique ou morale qui dure.
      example: Ce traitement apaise ses souffrances.
      synonyms: [douleur, mal, tourment (litt.)]
      antonyms: [plaisir, bien-être]
- lemma: soupçonner
  category: v.
  senses:
    - definition: Croire quelqu'un coupable sans en avoir la preuve.
      example: La police le soupçonne de vol.
      synonyms: [suspecter]
    - definition: Avoir l'idée d'une chose d'après de faibles indices.
      example: Je ne soupçonnais pas l'ampleur du problème.
      synonyms: [imaginer, deviner, pressentir]
- lemma: sourd
  category: adj.
  etymology: Du latin surdus.
  senses:
    - definition: Qui n'entend pas, ou qui entend mal.
      example: Mon grand-père devient sourd.
      synonyms: [malentendant]
    - definition: Qui refuse d'écouter.
      example: Il est resté sourd à nos demandes.
      synonyms: [insensible, indifférent]
      antonyms: [attentif]
    - definition: Qui résonne peu.
      example: Le sac est tombé avec un bruit sourd.
      synonyms: [mat, étouffé]
      antonyms: [sonore]
    - definition: Qui se fait sentir sans éclater.
      example: Je ressens une douleur sourde.
      synonyms: [diffus, vague]
      antonyms: [aigu, vif]
- lemma: substance
  category: n.f.
  etymology: Du latin substantia.
  senses:
    - definition: Matière considérée dans ses propriétés.
      example: Ce produit contient une substance toxique.
      synonyms: [matière, corps, composé]
    - definition: Ce qu'il y a de plus important dans un texte, un discours.
      example: Voici la substance de son exposé.
      synonyms: [essentiel, fond, teneur]
- lemma: sucre
  category: n.m.
  etymology: De l'italien zucchero, de l'arabe sukkar.
  senses:
    - definition: Aliment de saveur douce, tiré de la canne ou de la betterave.
      example: Ajoutez cent grammes de sucre.
    - definition: Petit morceau de cet aliment.
      example: Je prends deux sucres dans mon café.
    - definition: Nutriment énergétique présent dans les fruits, le lait ou le sang.
      example: Son taux de sucre est trop élevé.
      synonyms: [glucose]
  analogies:
    sortes de sucres: [cassonade, vergeoise, mélasse, glucose, fructose]
    douceurs: [bonbon, caramel, sirop, confiture, dragée]
- lemma: tâche
  category: n.f.
  senses:
    - definition: Travail déterminé que l'on doit accomplir.
      example: Elle s'est acquittée de sa tâche.
      synonyms: [travail, mission, besogne]
- lemma: tâcher
  category: v.
  senses:
    - definition: Faire des efforts pour obtenir un résultat.
      example: Tâchez d'arriver à l'heure.
      synonyms: [essayer, s'efforcer, tenter]
- lemma: tantôt
  category: adv.
  etymology: De tant et tôt.
  senses:
    - definition: Répété, à un moment, puis à un autre.
      example: Il est tantôt gai, tantôt triste.
      synonyms: [parfois]
    - definition: Dans peu de temps, ou il y a peu de temps.
      labels: [Québec, Belgique]
      example: Je te rappellerai tantôt.
      synonyms: [tout à l'heure]
- lemma: tarder
  category: v.
  etymology: Du latin tardare.
  senses:
    - definition: Mettre longtemps à agir ou à venir.
      example: Ne tarde pas, le train va partir.
      synonyms: [traîner, s'attarder]
      antonyms: [se hâter, se dépêcher]
    - definition: À la forme impersonnelle, être attendu avec impatience.
      example: Il me tarde de vous revoir.
- lemma: tendresse
  category: n.f.
  senses:
    - definition: Attachement doux et attentionné.
      example: Elle regarde son fils avec tendresse.
      synonyms: [affection, douceur, amour]
      antonyms: [dureté, froideur]
  analogies:
    gestes de tendresse: [caresse, câlin, baiser, étreinte, bercer]
- lemma: tissu
  category: n.m.
  etymology: De l'ancien verbe tistre, « tisser ».
  senses:
    - definition: Matière souple faite de fils entrelacés.
      example: Elle a choisi un tissu léger pour sa robe.
      synonyms: [étoffe, textile]
    - definition: Ensemble de cellules qui remplissent la même fonction.
      labels: [biologie]
      example: Le tissu musculaire se répare lentement.
    - definition: Ensemble d'éléments étroitement liés.
      labels: [figuré]
      example: Son récit est un tissu de mensonges.
      synonyms: [suite, enchaînement]
  analogies:
    tissus: [coton, lin, laine, soie, velours, flanelle]
- lemma: trahir
  category: v.
  etymology: Du latin tradere, « livrer ».
  senses:
    - definition: Cesser d'être fidèle à une personne ou à une cause.
      example: Il a trahi ses amis.
      synonyms: [abandonner, vendre]
    - definition: Faire connaître ce qui devait rester caché.
      example: Sa voix trahit son inquiétude.
      synonyms: [révéler, dévoiler]
      antonyms: [cacher, masquer]
    - definition: Rendre de façon inexacte.
      example: Cette traduction trahit la pensée de l'auteur.
      synonyms: [déformer, dénaturer, fausser]
      antonyms: [respecter]
    - definition: Faire soudain défaut.
      example: Ses forces l'ont trahi.
      synonyms: [abandonner, lâcher]
- lemma: trembler
  category: v.
  senses:
    - definition: Être agité de petits mouvements involontaires et répétés.
      example: Il tremble de froid.
      synonyms: [frissonner, grelotter]
    - definition: Être ébranlé par des secousses.
      example: Les vitres tremblent au passage du train.
      synonyms: [vibrer]
    - definition: Éprouver une grande crainte.
      example: Elle tremble pour son fils.
      synonyms: [craindre, s'inquiéter]
- lemma: tristesse
  category: n.f.
  etymology: Du latin tristitia.
  senses:
    - definition: État pénible de celui qui a du chagrin.
      example: J'ai appris son départ avec tristesse.
      synonyms: [peine, chagrin, mélancolie]
      antonyms: [joie, gaieté]
    - definition: Caractère de ce qui est morne.
      example: La tristesse de ce paysage me serre le cœur.
      synonyms: [désolation, grisaille]
      antonyms: [gaieté]
- lemma: troubler
  category: v.
  senses:
    - definition: Interrompre le calme ou le cours normal de quelque chose.
      example: Des cris ont troublé la cérémonie.
      synonyms: [perturber, déranger]
    - definition: Faire perdre son assurance à quelqu'un.
      example: Cette question l'a troublé.
      synonyms: [déconcerter, déstabiliser, décontenancer]
      antonyms: [rassurer]
    - definition: Rendre moins limpide ou moins net.
      example: Les larmes troublent sa vue.
      synonyms: [brouiller, voiler]
      antonyms: [éclaircir]
- lemma: universel
  category: adj.
  etymology: Du latin universalis.
  senses:
    - definition: Qui s'étend à tous les êtres humains ou au monde entier.
      example: Ce savant jouit d'une renommée universelle.
      synonyms: [mondial, planétaire]
      antonyms: [local]
    - definition: Qui vaut pour tous les cas ou convient à tous les usages.
      example: Il n'existe pas de remède universel.
      antonyms: [spécifique]
- lemma: vain
  category: adj.
  etymology: Du latin vanus, « vide ».
  senses:
    - definition: Qui reste sans effet.
      example: Tous nos efforts ont été vains.
      synonyms: [inutile, infructueux, stérile]
      antonyms: [efficace, fructueux]
    - definition: Qui ne repose sur rien.
      example: Ne lui donne pas de vains espoirs.
      synonyms: [faux, illusoire]
      antonyms: [fondé]
- lemma: valet
  category: n.m.
  senses:
    - definition: Homme employé autrefois au service d'un maître.
      example: Le comte sonna son valet.
      synonyms: [domestique, serviteur, laquais]
    - definition: Carte à jouer qui vient après le roi et la dame.
      example: J'ai le valet de cœur.
- lemma: veille
  category: n.f.
  etymology: Du latin vigilia.
  senses:
    - definition: Jour qui précède celui dont on parle.
      example: Il était arrivé la veille.
      antonyms: [lendemain]
    - definition: État de celui qui ne dort pas.
      example: Elle flotte entre la veille et le sommeil.
      synonyms: [éveil]
      antonyms: [sommeil]
    - definition: État d'un appareil allumé mais inactif.
      example: L'ordinateur s'est mis en veille.
    - definition: Surveillance continue d'un domaine.
      example: Ce service assure une veille sanitaire.
      synonyms: [surveillance]
- lemma: ventre
  category: n.m.
  etymology: Du latin venter.
  senses:
    - definition: Partie avant du corps, sous la poitrine, qui contient l'estomac et les intestins.
      example: Le médecin lui palpe le ventre.
      synonyms: [abdomen, bide (fam.), bedaine (fam.)]
    - definition: Partie creuse et renflée d'un objet.
      example: Les bagages voyagent dans le ventre de l'avion.
- lemma: vertu
  category: n.f.
  etymology: Du latin virtus, « courage, mérite ».
  senses:
    - definition: Disposition à faire le bien, ou qualité morale particulière.
      example: La patience est une vertu.
      synonyms: [qualité]
      antonyms: [vice, défaut]
    - definition: Pouvoir de produire un effet bienfaisant.
      example: Cette plante a des vertus apaisantes.
      synonyms: [propriété, pouvoir, effet]
- lemma: vêtu
  category: adj.
  senses:
    - definition: Qui porte tels habits.
      example: Elle était vêtue de noir.
      synonyms: [habillé]
      antonyms: [nu]
- lemma: veuve
  category: n.f.
  etymology: Du latin vidua.
  senses:
    - definition: Femme dont le conjoint est mort.
      example: La veuve du peintre a donné ses toiles au musée.
- lemma: vieillard
  category: n.m.
  senses:
    - definition: Homme très âgé.
      example: Un vieillard se repose sur le banc.
      synonyms: [vieux (fam.)]
- lemma: vivement
  category: adv.
  senses:
    - definition: Avec rapidité ou brusquerie.
      example: Elle s'est vivement retournée.
      synonyms: [rapidement, brusquement, prestement (sout.)]
      antonyms: [lentement]
    - definition: Avec force.
      example: Je regrette vivement cet incident.
      synonyms: [profondément, beaucoup]
    - definition: Exprime l'impatience de voir arriver quelque chose.
      example: Vivement les vacances !
- lemma: volontiers
  category: adv.
  senses:
    - definition: De bon gré, avec plaisir.
      example: Je vous aiderai volontiers.
      synonyms: [de bon cœur]
      antonyms: [à contrecœur]
    - definition: Par une tendance naturelle.
      example: On oublie volontiers ses propres torts.
      synonyms: [facilement, aisément, souvent]
- lemma: voyageur
  category: n.m.
  senses:
    - definition: Personne qui utilise un moyen de transport public.
      example: Les voyageurs attendent sur le quai.
      synonyms: [passager]
    - definition: Personne qui parcourt des pays lointains.
      example: Ce grand voyageur a traversé l'Asie à pied.
      synonyms: [explorateur, globe-trotter]
- lemma: vue
  category: n.f.
  senses:
    - definition: Sens par lequel on perçoit la lumière, les formes et les couleurs.
      example: Sa vue baisse avec l'âge.
      synonyms: [vision]
    - definition: Ce que l'on découvre d'un lieu.
      example: Du sommet, la vue est splendide.
      synonyms: [panorama, paysage]
    - definition: Fait de percevoir quelque chose par les yeux.
      example: La vue du sang le fait pâlir.
      synonyms: [spectacle]
    - definition: Image d'un lieu.
      example: Elle m'a envoyé une vue du port.
      synonyms: [photo, image]
    - definition: Manière de concevoir les choses.
      example: Il nous a exposé ses vues sur la question.
      synonyms: [idée, opinion, conception]
    - definition: Chaque consultation d'un contenu en ligne.
      example: Sa vidéo dépasse le million de vues.
      synonyms: [visionnage]
  analogies:
    troubles de la vue: [myopie, presbytie, astigmatisme, daltonisme, cécité]
