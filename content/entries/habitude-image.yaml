- lemma: habitude
  category: n.f.
  etymology: Du latin habitudo, « manière d'être ».
  senses:
    - definition: Façon d'agir acquise par la répétition.
      example: Il a l'habitude de lire avant de dormir.
      synonyms: [coutume]
    - definition: Aisance que donne la pratique.
      example: Elle a une grande habitude des enfants.
      synonyms: [expérience, pratique]
      antonyms: [inexpérience]
    - definition: Précédé de « d' », ordinairement.
      example: D'habitude, il arrive à l'heure.
- lemma: habitué
  category: n.
  senses:
    - definition: Personne qui fréquente régulièrement un lieu.
      example: Le patron salue les habitués du café.
      synonyms: [fidèle, familier, pilier (fam.)]
- lemma: haine
  category: n.f.
  senses:
    - definition: Sentiment violent qui pousse à vouloir du mal à quelqu'un.
      example: Il voue à son rival une haine tenace.
      synonyms: [hostilité, animosité, rancune, détestation]
      antonyms: [amour, affection]
    - definition: Profond dégoût pour quelque chose.
      example: Elle a la haine du mensonge.
      synonyms: [horreur, aversion, dégoût]
- lemma: hasard
  category: n.m.
  etymology: De l'arabe az-zahr, par l'espagnol azar.
  senses:
    - definition: Cause supposée de ce qui arrive sans raison prévisible.
      example: Le hasard a bien fait les choses.
      synonyms: [sort, destin, chance, fortune (litt.)]
      antonyms: [nécessité]
    - definition: Événement imprévu.
      example: Quel heureux hasard de te voir ici !
      synonyms: [coïncidence]
    - definition: Précédé de « par », sans l'avoir cherché.
      example: Je l'ai rencontré par hasard.
  analogies:
    jeux de hasard: [loterie, loto, roulette, dé, tombola]
    dû au hasard: [fortuit, aléatoire, accidentel, imprévu, inopiné]
- lemma: haut
  category: adj.
  etymology: Du latin altus.
  senses:
    - definition: Qui a une grande dimension verticale ou se trouve loin du sol.
      example: Le mur est trop haut pour être franchi.
      synonyms: [élevé, grand]
      antonyms: [bas]
    - definition: Qui atteint un degré ou un rang important.
      example: Ce poste demande une haute compétence.
      synonyms: [grand, éminent, supérieur]
      antonyms: [faible]
    - definition: Situé dans le registre aigu.
      example: Cette note est trop haute pour moi.
      synonyms: [aigu]
      antonyms: [grave, bas]
- lemma: haut
  category: n.m.
  senses:
    - definition: Partie supérieure.
      example: On voit la mer du haut de la tour.
      synonyms: [sommet, faîte, cime]
      antonyms: [bas, pied]
    - definition: Vêtement qui couvre le buste.
      example: Ce haut va bien avec ta jupe.
      antonyms: [bas]
- lemma: haut
  category: adv.
  senses:
    - definition: Loin du sol ou à un niveau élevé.
      example: L'aigle vole haut.
      antonyms: [bas]
    - definition: D'une voix forte.
      example: Parlez plus haut.
      synonyms: [fort]
      antonyms: [bas]
- lemma: hauteur
  category: n.f.
  senses:
    - definition: Dimension d'une chose, de sa base à son sommet.
      example: Le mur a deux mètres de hauteur.
    - definition: Position au-dessus du sol.
      example: L'avion prend de la hauteur.
      synonyms: [altitude]
    - definition: Lieu élevé.
      example: Le village est bâti sur une hauteur.
      synonyms: [colline, butte, éminence]
    - definition: Attitude de celui qui se croit supérieur.
      example: Il m'a répondu avec hauteur.
      synonyms: [arrogance, dédain, morgue (litt.)]
      antonyms: [humilité]
- lemma: herbe
  category: n.f.
  etymology: Du latin herba.
  senses:
    - definition: Végétation basse et verte qui couvre les prés et les jardins.
      example: Nous avons déjeuné sur l'herbe.
      synonyms: [gazon, pelouse]
    - definition: Petite plante à tige souple, notamment aromatique ou médicinale.
      example: Parfumez l'omelette avec des herbes.
      synonyms: [aromate]
  analogies:
    herbes aromatiques: [persil, ciboulette, basilic, estragon, cerfeuil, menthe]
    couper l'herbe: [tondre, faucher, brouter, tondeuse, faux, foin]
- lemma: héros
  category: n.m.
  etymology: Du grec hêrôs, « demi-dieu », par le latin.
  senses:
    - definition: Homme qui se distingue par un courage exceptionnel.
      example: Les sauveteurs se sont conduits en héros.
      synonyms: [brave]
      antonyms: [lâche]
    - definition: Personnage principal d'un récit ou d'un événement.
      example: Le héros du roman est un marin.
      synonyms: [protagoniste]
  analogies:
    gloire du héros: [exploit, prouesse, bravoure, sacrifice, épopée, légende]
- lemma: hésiter
  category: v.
  etymology: Du latin haesitare, « être arrêté, embarrassé ».
  senses:
    - definition: Ne pas parvenir à se décider.
      example: J'hésite entre ces deux modèles.
      synonyms: [balancer, osciller, tergiverser]
      antonyms: [trancher, se décider]
    - definition: Marquer des arrêts qui trahissent l'incertitude.
      example: L'élève hésite en récitant.
      synonyms: [balbutier, bredouiller, ânonner]
- lemma: heure
  category: n.f.
  etymology: Du latin hora.
  senses:
    - definition: Durée de soixante minutes.
      example: J'ai attendu deux heures.
      synonyms: [plombe (fam.)]
    - definition: Moment précis de la journée.
      example: Quelle heure est-il ?
    - definition: Moment où quelque chose a lieu ou doit avoir lieu.
      example: L'heure est venue de choisir.
      synonyms: [moment, temps, instant]
  analogies:
    donner l'heure: [montre, horloge, pendule, réveil, cadran, aiguille]
    être à l'heure: [ponctuel, horaire, avance, retard, exactitude]
- lemma: heureusement
  category: adv.
  senses:
    - definition: Par chance.
      example: Heureusement, personne n'a été blessé.
      antonyms: [malheureusement]
    - definition: D'une manière réussie.
      labels: [soutenu]
      example: Ces couleurs se marient heureusement.
      synonyms: [harmonieusement, bien, agréablement]
- lemma: heureux
  category: adj.
  etymology: De l'ancien français heur, « chance ».
  senses:
    - definition: Qui éprouve une pleine satisfaction.
      example: Je suis heureux de vous revoir.
      synonyms: [content, ravi, enchanté]
      antonyms: [malheureux, triste]
    - definition: Que le sort favorise.
      example: Il est heureux au jeu.
      synonyms: [chanceux, veinard (fam.)]
      antonyms: [malchanceux]
    - definition: Bien trouvé ou suivi de bons effets.
      example: Voilà une heureuse initiative.
      synonyms: [bon, judicieux, opportun]
      antonyms: [fâcheux]
- lemma: hier
  category: adv.
  etymology: Du latin heri.
  senses:
    - definition: Le jour qui précède celui où l'on parle.
      example: Il a plu hier.
      antonyms: [demain]
    - definition: Dans un passé récent.
      example: Ce qui semblait impossible hier est devenu banal.
      synonyms: [naguère (litt.), récemment]
- lemma: histoire
  category: n.f.
  etymology: Du grec historia, « enquête », par le latin.
  senses:
    - definition: Ensemble des événements du passé ; science qui les étudie.
      example: Elle connaît bien l'histoire de sa ville.
      synonyms: [passé]
    - definition: Récit de faits réels ou imaginaires.
      example: Raconte-moi une histoire.
      synonyms: [conte, récit, anecdote, fable]
    - definition: Propos inventé pour tromper.
      example: Tout ça, ce sont des histoires.
      synonyms: [mensonge, invention, bobard (fam.)]
    - definition: Affaire fâcheuse ou compliquée.
      labels: [familier]
      example: Je ne veux pas d'histoires avec les voisins.
      synonyms: [ennui, problème, complication]
  analogies:
    sources de l'histoire: [chronique, témoignage, vestige, manuscrit, archéologie]
    éléments d'un récit: [intrigue, personnage, narrateur, péripétie, dénouement]
- lemma: historique
  category: adj.
  senses:
    - definition: Qui concerne le passé ou son étude.
      example: Visitez le centre historique de la ville.
      synonyms: [ancien]
    - definition: Dont l'existence passée est prouvée.
      example: Ce roman repose sur des faits historiques.
      synonyms: [réel, authentique, avéré]
      antonyms: [légendaire, fictif]
    - definition: Digne de rester dans les mémoires.
      example: C'est une victoire historique.
      synonyms: [mémorable, marquant, inoubliable]
- lemma: historique
  category: n.m.
  senses:
    - definition: Relevé de faits dans l'ordre où ils se sont produits.
      example: Faisons l'historique de l'affaire.
      synonyms: [chronologie, récit]
- lemma: hiver
  category: n.m.
  etymology: Du latin hibernum tempus, « saison froide ».
  senses:
    - definition: Saison la plus froide de l'année, entre l'automne et le printemps.
      example: Le lac gèle en hiver.
      antonyms: [été]
  analogies:
    temps d'hiver: [neige, gel, givre, verglas, bise, blizzard]
    sports d'hiver: [ski, luge, patinage, hockey, biathlon]
    vêtements d'hiver: [manteau, écharpe, bonnet, moufle, anorak]
- lemma: hommage
  category: n.m.
  etymology: Dérivé de homme, au sens féodal de « vassal ».
  senses:
    - definition: Témoignage de respect, d'admiration ou de reconnaissance.
      example: Le maire a prononcé un hommage émouvant.
      synonyms: [éloge]
      antonyms: [affront]
    - definition: Au pluriel, salutations respectueuses.
      labels: [soutenu]
      example: Présentez mes hommages à votre mère.
      synonyms: [respect, compliment, salutation]
- lemma: homme
  category: n.m.
  etymology: Du latin homo.
  senses:
    - definition: Personne adulte de sexe masculin.
      example: Un homme vous demande à l'accueil.
      synonyms: [monsieur, individu, type (fam.), gars (fam.)]
      antonyms: [femme]
    - definition: Membre de notre espèce, doué de langage et de raison, quel que soit son sexe.
      example: L'homme a marché sur la Lune en 1969.
      synonyms: [humanité]
    - definition: Exécutant placé sous les ordres d'un chef.
      example: Le capitaine rassemble ses hommes.
      synonyms: [soldat]
  analogies:
    hommes de la famille: [père, fils, frère, oncle, neveu, mari]
    sciences de l'homme: [anthropologie, ethnologie, sociologie, psychologie, histoire]
- lemma: honnête
  category: adj.
  etymology: Du latin honestus, « honorable ».
  senses:
    - definition: Qui ne cherche ni à voler ni à tromper.
      example: C'est un commerçant honnête.
      synonyms: [intègre, droit, loyal, scrupuleux, probe (sout.)]
      antonyms: [malhonnête, véreux]
    - definition: Qui atteint un niveau suffisant, sans plus.
      example: Il a obtenu un résultat honnête.
      synonyms: [correct, convenable, acceptable, passable]
- lemma: honneur
  category: n.m.
  etymology: Du latin honor.
  senses:
    - definition: Sentiment de sa dignité et estime que l'on mérite des autres.
      example: Il veut défendre son honneur.
      synonyms: [dignité, réputation, fierté]
      antonyms: [déshonneur, honte]
    - definition: Marque d'estime qui distingue quelqu'un.
      example: C'est un honneur de vous recevoir.
      synonyms: [privilège]
      antonyms: [affront]
- lemma: honte
  category: n.f.
  senses:
    - definition: Sentiment pénible d'avoir mal agi ou d'être rabaissé devant les autres.
      example: Il a rougi de honte.
      synonyms: [confusion, gêne, humiliation]
      antonyms: [fierté]
    - definition: Chose qui déshonore ou indigne.
      example: Ce gaspillage est une honte.
      synonyms: [scandale, infamie, ignominie (sout.)]
      antonyms: [honneur]
- lemma: hôpital
  category: n.m.
  etymology: Du latin hospitalis domus, « maison pour les hôtes ».
  senses:
    - definition: Établissement où l'on soigne et opère les malades et les blessés.
      example: Elle est sortie de l'hôpital hier.
      synonyms: [hosto (fam.)]
  analogies:
    personnel de l'hôpital: [médecin, chirurgien, infirmier, aide-soignant, interne, brancardier]
    services de l'hôpital: [maternité, réanimation, radiologie, pédiatrie, cardiologie]
- lemma: horreur
  category: n.f.
  etymology: Du latin horror, « hérissement, frisson ».
  senses:
    - definition: Effroi mêlé de répulsion.
      example: Elle a poussé un cri d'horreur.
      synonyms: [épouvante, effroi, terreur]
    - definition: Très vive aversion.
      example: Son horreur du désordre est connue.
      synonyms: [haine, dégoût, aversion]
      antonyms: [amour]
    - definition: Acte atroce ou chose très laide.
      example: Il a vu les horreurs de la guerre.
      synonyms: [atrocité, abomination, monstruosité]
      antonyms: [merveille]
- lemma: horrible
  category: adj.
  etymology: Du latin horribilis.
  senses:
    - definition: Qui provoque l'effroi et la répulsion.
      example: Un crime horrible a été commis.
      synonyms: [atroce, effroyable, épouvantable, abominable]
    - definition: Très laid ou très désagréable.
      example: Il fait un temps horrible.
      synonyms: [affreux, exécrable, détestable]
      antonyms: [magnifique, merveilleux]
- lemma: hôtel
  category: n.m.
  etymology: Du latin hospitale, « chambre pour les hôtes ».
  senses:
    - definition: Établissement qui loue des chambres aux voyageurs.
      example: Nous avons dormi dans un hôtel près de la gare.
      synonyms: [auberge]
    - definition: Grand édifice public ou riche demeure citadine.
      example: Le mariage a lieu à l'hôtel de ville.
  analogies:
    séjour à l'hôtel: [réservation, réception, chambre, suite, nuitée, demi-pension]
    personnel de l'hôtel: [réceptionniste, concierge, portier, groom, bagagiste]
- lemma: huile
  category: n.f.
  etymology: Du latin oleum, de olea, « olive ».
  senses:
    - definition: Liquide gras d'origine végétale, animale ou minérale.
      example: Ajoutez un filet d'huile d'olive.
    - definition: Tableau peint avec des couleurs à liant gras.
      example: Le musée possède deux huiles de Monet.
      synonyms: [toile, tableau, peinture]
    - definition: Personnage haut placé.
      labels: [familier]
      example: Toutes les huiles assistaient à l'inauguration.
      synonyms: [notable, personnalité, ponte (fam.)]
  analogies:
    plantes à huile: [olivier, tournesol, colza, arachide, sésame, lin]
    usages de l'huile: [friture, vinaigrette, mayonnaise, graissage, massage]
- lemma: humain
  category: adj.
  etymology: Du latin humanus.
  senses:
    - definition: Propre à l'espèce que forment les hommes et les femmes.
      example: Le corps humain compte plus de deux cents os.
    - definition: Sensible à la souffrance d'autrui.
      example: Le juge s'est montré humain.
      synonyms: [compréhensif, bienveillant, compatissant, clément]
      antonyms: [inhumain, cruel]
- lemma: humain
  category: n.m.
  senses:
    - definition: Membre de notre espèce.
      example: Ce virus ne se transmet pas aux humains.
      synonyms: [homme, personne]
- lemma: humanité
  category: n.f.
  senses:
    - definition: Ensemble des femmes et des hommes de la Terre.
      example: Cette découverte profite à toute l'humanité.
    - definition: Bonté envers ceux qui souffrent.
      example: Les prisonniers ont été traités avec humanité.
      synonyms: [bienveillance, compassion, bonté, clémence]
      antonyms: [cruauté, inhumanité]
- lemma: humeur
  category: n.f.
  etymology: Du latin humor, « liquide ».
  senses:
    - definition: Disposition affective, passagère ou habituelle.
      example: Son humeur change avec le temps.
      synonyms: [moral, disposition, caractère]
    - definition: Mouvement de contrariété.
      labels: [soutenu]
      example: Il a répondu avec humeur.
      synonyms: [irritation, agacement, aigreur]
  analogies:
    de bonne humeur: [gai, enjoué, jovial, guilleret, souriant]
    de mauvaise humeur: [maussade, grognon, bougon, morose, grincheux]
- lemma: ici
  category: adv.
  senses:
    - definition: Dans le lieu où se trouve celui qui parle.
      example: Viens t'asseoir ici.
      synonyms: [là]
      antonyms: [ailleurs, là-bas]
    - definition: À ce point du discours ou du temps.
      example: Jusqu'ici, tout va bien.
- lemma: idéal
  category: adj.
  senses:
    - definition: Qui réunit toutes les qualités souhaitables.
      example: C'est l'endroit idéal pour se reposer.
      synonyms: [parfait, rêvé, optimal]
    - definition: Qui n'existe que dans la pensée.
      example: La géométrie étudie des figures idéales.
      synonyms: [abstrait, théorique]
      antonyms: [réel]
- lemma: idéal
  category: n.m.
  senses:
    - definition: Modèle de perfection ou valeur vers lesquels on tend.
      example: Elle se bat pour un idéal de justice.
      synonyms: [rêve, modèle, aspiration]
- lemma: idée
  category: n.f.
  etymology: Du grec idea, « forme visible », par le latin.
  senses:
    - definition: Représentation d'une chose dans l'esprit.
      example: Ces photos donnent une idée du paysage.
      synonyms: [aperçu, notion, image]
    - definition: Projet ou solution qui vient à l'esprit.
      example: Ton idée est excellente.
      synonyms: [suggestion, trouvaille, projet, plan]
    - definition: Manière de juger.
      example: Je ne partage pas ses idées politiques.
      synonyms: [opinion, conviction, vue, position]
- lemma: identifier
  category: v.
  senses:
    - definition: Trouver qui est une personne ou quelle est la nature d'une chose.
      example: Le témoin a identifié le voleur.
      synonyms: [reconnaître]
    - definition: Se sentir pareil à quelqu'un d'autre.
      labels: [pronominal]
      example: Le lecteur s'identifie au héros.
      synonyms: [s'assimiler]
    - definition: Faire savoir qui l'on est à un service.
      labels: [pronominal]
      example: Identifiez-vous pour accéder à votre compte.
      synonyms: [se connecter, s'authentifier]
- lemma: identité
  category: n.f.
  etymology: Du bas latin identitas, de idem, « le même ».
  senses:
    - definition: Ensemble des données qui établissent qui est une personne.
      example: Il a refusé de révéler son identité.
      synonyms: [nom]
    - definition: Ce qui fait le caractère propre d'un être ou d'un groupe.
      example: La région tient à son identité.
      synonyms: [personnalité, singularité, spécificité]
    - definition: Caractère de choses parfaitement semblables.
      example: Nous avons constaté l'identité de nos vues.
      synonyms: [similitude, concordance]
      antonyms: [différence]
  analogies:
    établir une identité: [nom, prénom, nationalité, signature, empreinte, passeport]
- lemma: idiot
  category: adj.
  etymology: Du grec idiôtês, « simple particulier, ignorant », par le latin.
  senses:
    - definition: Qui manque d'intelligence ou de bon sens.
      example: Ma question est peut-être idiote.
      synonyms: [bête, stupide, sot, absurde, débile (fam.)]
      antonyms: [intelligent, sensé]
- lemma: idiot
  category: n.
  senses:
    - definition: Personne sans intelligence.
      example: Ne me prends pas pour un idiot.
      synonyms: [imbécile, sot, crétin (fam.), abruti (fam.)]
- lemma: ignorer
  category: v.
  etymology: Du latin ignorare.
  senses:
    - definition: Ne pas savoir.
      example: J'ignore son adresse.
      antonyms: [savoir, connaître]
    - definition: Refuser de prêter attention à quelqu'un ou à quelque chose.
      example: Il a ignoré nos avertissements.
      synonyms: [négliger, dédaigner, mépriser]
      antonyms: [écouter]
- lemma: œil
  category: n.m.
  etymology: Du latin oculus.
  senses:
    - definition: Organe de la vue.
      example: Elle a une poussière dans l'œil.
      synonyms: [mirette (fam.)]
    - definition: Manière de regarder ou de juger.
      example: Il pose sur le monde un œil critique.
      synonyms: [regard]
    - definition: Zone calme au centre d'un cyclone.
      example: Le vent tombe dans l'œil de l'ouragan.
  analogies:
    parties de l'œil: [pupille, iris, cornée, rétine, cristallin, paupière, cil]
    troubles de l'œil: [myopie, presbytie, strabisme, cataracte, glaucome, conjonctivite]
- lemma: île
  category: n.f.
  etymology: Du latin insula.
  senses:
    - definition: Terre entourée d'eau de tous côtés.
      example: On gagne l'île en bateau.
  analogies:
    îles et rivages: [archipel, atoll, presqu'île, lagon, récif]
    vivre sur une île: [insulaire, insularité, bac, phare, naufragé]
- lemma: image
  category: n.f.
  etymology: Du latin imago.
  senses:
    - definition: Représentation d'un être ou d'une chose par le dessin, la photographie ou le film.
      example: L'enfant regarde les images du livre.
      synonyms: [illustration, dessin, gravure, photo]
    - definition: Ce que renvoie une surface polie.
      example: Il contemple son image dans le miroir.
      synonyms: [reflet]
    - definition: Opinion que le public se fait de quelqu'un ou de quelque chose.
      example: Ce scandale a terni son image.
      synonyms: [réputation, renommée]
    - definition: Façon de parler qui évoque une chose par une autre.
      example: Ce poète emploie des images hardies.
      synonyms: [métaphore, comparaison, figure]
  analogies:
    qualités d'une image: [netteté, contraste, cadrage, luminosité, résolution]
