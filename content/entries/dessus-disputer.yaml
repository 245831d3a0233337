- lemma: dessus
  category: adv.
  senses:
    - definition: À la face supérieure d'une chose.
      example: Ce banc est mouillé, ne t'assieds pas dessus.
      antonyms: [dessous]
- lemma: dessus
  category: n.m.
  senses:
    - definition: Face ou partie supérieure d'une chose.
      example: Essuie le dessus de l'armoire.
      synonyms: [haut]
      antonyms: [dessous]
    - definition: Position de supériorité dans une lutte.
      example: Notre équipe a pris le dessus.
      synonyms: [avantage, ascendant]
- lemma: destiner
  category: v.
  senses:
    - definition: Prévoir pour une personne ou pour un usage.
      example: Je destine cette somme à tes études.
      synonyms: [réserver, affecter, consacrer, allouer]
    - definition: Avoir choisi sa future carrière.
      labels: [pronominal]
      example: Elle se destine à la médecine.
      synonyms: [se préparer, se vouer]
- lemma: détail
  category: n.m.
  senses:
    - definition: Petit élément d'un ensemble.
      example: Un détail a attiré mon attention.
      synonyms: [élément, point, particularité]
      antonyms: [ensemble]
    - definition: Chose sans importance.
      example: Ne nous fâchons pas pour un détail.
      synonyms: [broutille, bagatelle, vétille, rien]
    - definition: Vente par petites quantités.
      example: Il travaille dans le commerce de détail.
      antonyms: [gros]
- lemma: déterminer
  category: v.
  etymology: Du latin determinare, « marquer des limites ».
  senses:
    - definition: Établir avec précision.
      example: Il reste à déterminer la cause de l'incendie.
      synonyms: [établir, identifier, préciser, définir]
    - definition: Être la cause directe de quelque chose.
      example: Ce choix déterminera toute sa carrière.
      synonyms: [conditionner, commander]
    - definition: Amener quelqu'un à agir.
      example: Ta lettre m'a déterminé à partir.
      synonyms: [décider, pousser, inciter]
      antonyms: [dissuader]
- lemma: détester
  category: v.
  etymology: Du latin detestari, « maudire en prenant les dieux à témoin ».
  senses:
    - definition: Éprouver une forte aversion pour quelqu'un ou quelque chose.
      example: Elle déteste le mensonge.
      synonyms: [haïr, exécrer (sout.), abhorrer (litt.), abominer (litt.)]
      antonyms: [aimer, adorer]
- lemma: détruire
  category: v.
  senses:
    - definition: Mettre en ruine, réduire à rien.
      example: Le séisme a détruit le village.
      synonyms: [démolir, anéantir, raser, ravager, dévaster]
      antonyms: [construire, bâtir]
    - definition: Faire cesser d'exister un sentiment, une situation.
      labels: [figuré]
      example: Cet échec a détruit ses espoirs.
      synonyms: [ruiner, briser, anéantir]
- lemma: dette
  category: n.f.
  etymology: Du latin debita, « choses dues ».
  senses:
    - definition: Somme d'argent que l'on est tenu de rembourser.
      example: Il a enfin réglé sa dette.
      synonyms: [dû, arriéré, ardoise (fam.)]
      antonyms: [créance]
    - definition: Obligation morale née d'un service reçu.
      example: J'ai une dette envers vous.
      synonyms: [obligation]
  analogies:
    contracter une dette: [emprunt, crédit, débiteur, créancier, hypothèque, intérêt]
    dette impayée: [huissier, saisie, faillite, insolvable, surendettement]
- lemma: deuxième
  category: adj.
  senses:
    - definition: Qui vient juste après le premier.
      example: J'habite au deuxième étage.
      synonyms: [second]
- lemma: devant
  category: adv.
  senses:
    - definition: En tête ou du côté vers lequel on regarde.
      example: Passez devant, je vous suis.
      antonyms: [derrière]
- lemma: devant
  category: n.m.
  senses:
    - definition: Partie d'une chose qui se présente de face.
      example: Une vigne couvre le devant de la maison.
      synonyms: [façade, avant]
      antonyms: [arrière, derrière]
- lemma: développement
  category: n.m.
  senses:
    - definition: Fait de grandir, de prendre de l'ampleur.
      example: Le train a favorisé le développement de la région.
      synonyms: [essor, croissance, expansion, progrès]
      antonyms: [déclin]
    - definition: Exposé détaillé d'un sujet.
      example: Il s'est lancé dans un long développement.
      synonyms: [exposé, explication, argumentation]
      antonyms: [résumé]
    - definition: Mise au point d'un produit ou d'un logiciel.
      example: Le développement du vaccin a pris deux ans.
      synonyms: [élaboration, conception, création]
- lemma: développer
  category: v.
  senses:
    - definition: Faire croître, rendre plus fort ou plus étendu.
      example: La lecture développe le vocabulaire.
      synonyms: [enrichir, accroître, étendre, élargir]
      antonyms: [réduire]
    - definition: Exposer en détail.
      example: Pouvez-vous développer votre idée ?
      synonyms: [détailler, expliquer, approfondir]
      antonyms: [résumer]
    - definition: Mettre au point un produit, un logiciel.
      example: Ils développent une application de dessin.
      synonyms: [concevoir, élaborer, créer]
    - definition: Prendre de l'ampleur.
      example: La ville s'est beaucoup développée.
      labels: [pronominal]
      synonyms: [croître, grandir, s'étendre]
      antonyms: [décliner]
- lemma: devenir
  category: v.
  etymology: Du latin devenire, « arriver à ».
  senses:
    - definition: Passer à un nouvel état.
      example: Elle est devenue médecin.
      antonyms: [rester]
    - definition: Avoir tel sort, se trouver dans telle situation.
      example: Que sont devenus tes amis d'enfance ?
- lemma: deviner
  category: v.
  senses:
    - definition: Trouver par intuition ou par supposition.
      example: J'ai tout de suite deviné ses intentions.
      synonyms: [pressentir, découvrir, percer, flairer, subodorer]
    - definition: Voir de façon indistincte.
      example: On devine la côte dans la brume.
      synonyms: [entrevoir, discerner, apercevoir]
- lemma: devoir
  category: v.
  etymology: Du latin debere.
  senses:
    - definition: Être dans l'obligation de faire quelque chose.
      example: Je dois partir avant midi.
    - definition: Avoir à payer ou à rendre.
      example: Tu me dois dix euros.
    - definition: Avoir obtenu grâce à quelqu'un ou à quelque chose.
      example: Elle doit sa réussite à son travail.
    - definition: Marque la probabilité ou ce qui est prévu.
      example: Il doit être tard.
- lemma: devoir
  category: n.m.
  senses:
    - definition: Ce à quoi obligent la morale, la loi ou une fonction.
      example: Vous avez le devoir de les protéger.
      synonyms: [obligation, responsabilité, mission, charge]
    - definition: Travail écrit demandé à un élève.
      example: Le professeur corrige les devoirs.
      synonyms: [exercice, copie, travail]
- lemma: diable
  category: n.m.
  etymology: Du grec diabolos, « calomniateur », par le latin.
  senses:
    - definition: Esprit du mal, dans la tradition chrétienne.
      example: Faust vend son âme au diable.
      synonyms: [démon, malin (litt.)]
    - definition: Enfant turbulent.
      example: Ce petit diable ne tient pas en place.
      synonyms: [garnement, chenapan, polisson, coquin]
      antonyms: [ange]
    - definition: Petit chariot à deux roues pour porter des charges.
      example: Le livreur empile les caisses sur un diable.
  analogies:
    attributs du diable: [corne, fourche, queue, soufre, flamme]
    pouvoir du diable: [enfer, tentation, damnation, possession, pacte, exorcisme]
- lemma: dictionnaire
  category: n.m.
  etymology: Du latin médiéval dictionarium, de dictio, « mot ».
  senses:
    - definition: Ouvrage qui classe les mots d'une langue et en donne le sens ou la traduction.
      example: Vérifie ce terme dans le dictionnaire.
      synonyms: [lexique, dico (fam.)]
  analogies:
    contenu d'un dictionnaire: [entrée, définition, exemple, étymologie, synonyme, citation]
    ouvrages voisins: [encyclopédie, thésaurus, grammaire, index, répertoire]
- lemma: dieu
  category: n.m.
  etymology: Du latin deus.
  senses:
    - definition: Être suprême, créateur du monde dans les religions monothéistes (avec une majuscule).
      example: Elle croit en Dieu.
    - definition: Être surnaturel qui règne sur une part de la nature ou de la vie humaine.
      example: Les Romains honoraient de nombreux dieux.
      synonyms: [divinité, déité (litt.)]
    - definition: Personne que l'on admire sans mesure.
      example: Ce guitariste est son dieu.
      synonyms: [idole, héros]
  analogies:
    honorer un dieu: [culte, prière, offrande, sacrifice, temple, autel]
    croire ou non: [monothéisme, polythéisme, déisme, agnosticisme, athéisme]
- lemma: différence
  category: n.f.
  senses:
    - definition: Ce qui empêche deux êtres ou deux choses d'être semblables.
      example: Je ne vois aucune différence entre ces deux versions.
      synonyms: [divergence, dissemblance, nuance]
      antonyms: [ressemblance, similitude]
    - definition: Résultat d'une soustraction, écart entre deux quantités.
      example: Donne vingt euros, je paierai la différence.
      synonyms: [reste, complément, solde]
- lemma: différent
  category: adj.
  senses:
    - definition: Qui n'est pas le même.
      example: Nous avons des avis différents.
      synonyms: [distinct, divergent, dissemblable]
      antonyms: [identique, semblable, pareil]
    - definition: Au pluriel et devant le nom, plusieurs et de plusieurs sortes.
      example: Différentes solutions ont été proposées.
      synonyms: [divers]
- lemma: difficile
  category: adj.
  etymology: Du latin difficilis.
  senses:
    - definition: Qui demande beaucoup d'efforts pour être fait ou compris.
      example: Ce problème est difficile.
      synonyms: [dur, ardu, compliqué, complexe, coton (fam.)]
      antonyms: [facile, simple, aisé]
    - definition: Qui cause du souci ou de la peine.
      example: Ils traversent une période difficile.
      synonyms: [pénible, éprouvant, douloureux, rude]
    - definition: Que l'on a du mal à contenter.
      example: C'est un client difficile.
      synonyms: [exigeant, capricieux, pointilleux]
      antonyms: [accommodant]
- lemma: difficulté
  category: n.f.
  senses:
    - definition: Ce qui fait obstacle ou met dans l'embarras.
      example: Nous avons rencontré une difficulté imprévue.
      synonyms: [problème, obstacle, complication, écueil, pépin (fam.)]
    - definition: Effort pénible que coûte une action.
      example: Il respire avec difficulté.
      synonyms: [peine, effort]
      antonyms: [facilité, aisance]
- lemma: dimanche
  category: n.m.
  etymology: Du latin dies dominicus, « jour du Seigneur ».
  senses:
    - definition: Jour de la semaine qui suit le samedi, souvent consacré au repos.
      example: La boulangerie ouvre le dimanche matin.
  analogies:
    autour du dimanche: [dominical, week-end, repos, messe, promenade, endimanché]
- lemma: diminuer
  category: v.
  senses:
    - definition: Rendre plus petit ou moins fort.
      example: Il faut diminuer la dose.
      synonyms: [réduire, baisser, abaisser, restreindre]
      antonyms: [augmenter, accroître]
    - definition: Devenir plus petit ou moins fort.
      example: Le bruit diminue peu à peu.
      synonyms: [baisser, décroître, faiblir, s'atténuer]
      antonyms: [croître]
- lemma: dîner
  category: n.m.
  senses:
    - definition: Repas du soir.
      example: Le dîner sera prêt à vingt heures.
      synonyms: [repas, souper]
    - definition: Repas de midi, au Canada, en Belgique et en Suisse.
      example: Elle apporte son dîner au bureau.
      synonyms: [déjeuner, lunch (Québec)]
  analogies:
    recevoir à dîner: [convive, hôte, menu, couvert, nappe, apéritif]
    grands dîners: [banquet, festin, réveillon, gala, agape]
- lemma: dîner
  category: v.
  senses:
    - definition: Prendre le repas du soir ou, dans certains pays, celui de midi.
      example: Nous dînons chez des amis.
      synonyms: [manger, souper]
- lemma: dire
  category: v.
  etymology: Du latin dicere.
  senses:
    - definition: Faire connaître par la parole ou par l'écrit.
      example: Elle a dit qu'elle viendrait.
      synonyms: [déclarer, annoncer, affirmer, indiquer, assurer]
      antonyms: [taire]
    - definition: Faire entendre des mots avec sa voix.
      example: Il n'a pas dit un mot.
      synonyms: [prononcer, articuler, proférer, souffler]
    - definition: Donner un ordre ou un conseil.
      example: Je lui ai dit de se dépêcher.
      synonyms: [demander, ordonner, conseiller, recommander]
    - definition: Avoir telle opinion.
      example: Que dis-tu de cette idée ?
      synonyms: [penser]
    - definition: Faire envie.
      labels: [familier]
      example: Une promenade, ça te dit ?
      synonyms: [tenter, plaire, chanter (fam.)]
    - definition: Après « vouloir », avoir pour sens.
      example: Que veut dire ce mot ?
  analogies:
    dire tout bas: [murmurer, chuchoter, susurrer, marmonner, souffler]
    dire un secret: [avouer, confier, révéler, divulguer, ébruiter]
- lemma: direct
  category: adj.
  etymology: Du latin directus, « droit ».
  senses:
    - definition: Qui mène au but sans détour ni arrêt.
      example: Prenons le chemin le plus direct.
      synonyms: [court, droit, rapide]
      antonyms: [détourné]
    - definition: Qui est sans intermédiaire.
      example: Adressez-vous à votre supérieur direct.
      synonyms: [immédiat]
      antonyms: [indirect]
    - definition: Qui dit les choses sans ménagement.
      example: Je vais être direct avec vous.
      synonyms: [franc, net, carré]
      antonyms: [évasif]
- lemma: directement
  category: adv.
  senses:
    - definition: Sans détour ni étape.
      example: Je rentre directement chez moi.
      synonyms: [droit]
    - definition: Sans intermédiaire.
      example: Cette mesure vous concerne directement.
      synonyms: [personnellement]
      antonyms: [indirectement]
- lemma: directeur
  category: n.
  senses:
    - definition: Personne placée à la tête d'un établissement ou d'un service.
      example: Le directeur a réuni le personnel.
      synonyms: [responsable, chef, patron, gérant]
  analogies:
    à la tête d'un établissement: [proviseur, principal, recteur, doyen, conservateur, président]
- lemma: direction
  category: n.f.
  senses:
    - definition: Côté vers lequel on va ou on se tourne.
      example: Le vent a changé de direction.
      synonyms: [sens, orientation, cap]
    - definition: Action de commander un groupe, de mener une activité.
      example: On lui a confié la direction des travaux.
      synonyms: [conduite, gestion, pilotage, responsabilité]
    - definition: Ensemble des personnes à la tête d'une organisation.
      example: La direction a reçu les syndicats.
      synonyms: [état-major, encadrement]
  analogies:
    trouver sa direction: [boussole, carte, panneau, flèche, itinéraire, repère]
- lemma: dirigeant
  category: n.
  senses:
    - definition: Personne qui exerce le pouvoir dans un État ou une organisation.
      example: Les dirigeants du parti se réunissent demain.
      synonyms: [responsable, chef, leader, patron]
      antonyms: [subordonné]
- lemma: diriger
  category: v.
  etymology: Du latin dirigere, « mettre en ligne droite ».
  senses:
    - definition: Être à la tête d'un groupe ou d'une activité.
      example: Elle dirige une équipe de vingt personnes.
      synonyms: [mener, encadrer, commander, gérer, piloter]
    - definition: Tourner vers un point.
      example: Dirige ta lampe vers le plafond.
      synonyms: [orienter, braquer, pointer, tourner]
    - definition: Aller vers un lieu.
      labels: [pronominal]
      example: Il se dirige vers la sortie.
      synonyms: [aller, s'avancer, s'acheminer]
- lemma: discourir
  category: v.
  senses:
    - definition: Parler longuement d'un sujet, souvent avec complaisance.
      example: Il aime discourir sur la politique.
      synonyms: [disserter, pérorer (péj.), palabrer (péj.), pontifier (péj.)]
      antonyms: [se taire]
- lemma: discussion
  category: n.f.
  senses:
    - definition: Échange de propos ou d'arguments.
      example: Nous avons eu une longue discussion.
      synonyms: [conversation, débat, échange, entretien, dialogue]
    - definition: Fait de s'opposer par des objections.
      example: Il a obéi sans discussion.
      synonyms: [contestation, protestation, objection]
- lemma: discuter
  category: v.
  senses:
    - definition: Échanger des propos avec quelqu'un.
      example: Nous avons discuté toute la soirée.
      synonyms: [parler, bavarder, causer, converser (sout.), jaser (Québec)]
    - definition: Examiner le pour et le contre d'une question.
      example: L'assemblée discute le projet de loi.
      synonyms: [examiner, débattre, étudier]
    - definition: Mettre en cause.
      example: Ne discutez pas mes ordres.
      synonyms: [contester, critiquer]
      antonyms: [accepter]
- lemma: disparaître
  category: v.
  senses:
    - definition: Cesser d'être visible ou devenir introuvable.
      example: Le voleur a disparu dans la nuit.
      synonyms: [s'évanouir, se volatiliser, s'éclipser, s'évaporer]
      antonyms: [apparaître, surgir]
    - definition: Cesser d'exister.
      example: Cette coutume risque de disparaître.
      synonyms: [s'éteindre, mourir, se perdre]
      antonyms: [subsister]
    - definition: Cesser de vivre.
      example: Ce grand acteur vient de disparaître.
      labels: [soutenu]
      synonyms: [mourir, décéder, s'éteindre]
- lemma: disparu
  category: adj.
  senses:
    - definition: Dont on a perdu la trace.
      example: On recherche deux randonneurs disparus.
      synonyms: [introuvable, manquant, perdu]
    - definition: Qui a cessé de vivre ou d'exister.
      example: Elle pense à ses amis disparus.
      synonyms: [mort, défunt, décédé]
      antonyms: [vivant]
- lemma: disponible
  category: adj.
  senses:
    - definition: Que l'on peut utiliser ou se procurer.
      example: Il reste deux chambres disponibles.
      synonyms: [libre, vacant, inoccupé]
      antonyms: [indisponible, occupé]
    - definition: Qui a du temps à donner.
      example: Êtes-vous disponible jeudi ?
      synonyms: [libre]
      antonyms: [pris]
- lemma: disposer
  category: v.
  senses:
    - definition: Avoir à son usage.
      example: Vous disposez d'une grande liberté.
      synonyms: [bénéficier, jouir, profiter]
      antonyms: [manquer]
    - definition: Mettre dans un certain ordre.
      example: Elle dispose les fleurs dans un vase.
      synonyms: [arranger, placer, installer, agencer]
    - definition: Être sur le point d'agir.
      labels: [pronominal]
      example: Je me disposais à sortir.
      synonyms: [s'apprêter, se préparer]
- lemma: disposition
  category: n.f.
  senses:
    - definition: Manière dont des éléments sont placés.
      example: J'aime la disposition des pièces.
      synonyms: [agencement, arrangement, distribution, organisation]
    - definition: Possibilité de se servir de quelque chose.
      example: Une voiture est à votre disposition.
    - definition: Décision prise en vue d'un résultat, ou point réglé par un texte.
      example: De nouvelles dispositions entrent en vigueur.
      synonyms: [mesure, règle, clause]
    - definition: Facilité naturelle pour une activité.
      example: Il a des dispositions pour le piano.
      synonyms: [aptitude, don, facilité, talent]
- lemma: disputer
  category: v.
  etymology: Du latin disputare, « examiner, discuter ».
  senses:
    - definition: Échanger des paroles hostiles.
      labels: [pronominal]
      example: Les deux frères se disputent sans cesse.
      synonyms: [se quereller, se chamailler (fam.), s'engueuler (pop.), se chicaner (Québec)]
      antonyms: [se réconcilier]
    - definition: Prendre part à une compétition pour la gagner.
      example: Ils disputeront la finale samedi.
      synonyms: [jouer]
    - definition: Faire de vifs reproches à quelqu'un.
      labels: [familier]
      example: Sa mère va le disputer.
      synonyms: [gronder, réprimander, sermonner]
