- lemma: japonais
  category: adj.
  senses:
    - definition: Qui se rapporte à l'archipel d'Asie dont la capitale est Tokyo, ou à ses habitants.
      example: La cuisine japonaise fait une large place au poisson cru.
      synonyms: [nippon]
- lemma: jardin
  category: n.m.
  senses:
    - definition: Terrain, souvent clos, où l'on cultive des fleurs, des légumes ou des arbres.
      example: Elle passe ses dimanches à désherber son jardin.
      synonyms: [potager, jardinet]
    - definition: Espace vert aménagé en ville pour la promenade.
      example: Le jardin ferme ses grilles à la tombée de la nuit.
      synonyms: [parc, square]
  analogies:
    parties du jardin: [allée, pelouse, massif, parterre, haie, tonnelle, serre]
    outils de jardinage: [bêche, râteau, sécateur, arrosoir, brouette, binette, tondeuse]
    travaux du jardin: [semer, planter, arroser, tailler, sarcler, désherber]
- lemma: jaune
  category: adj.
  etymology: Du latin galbinus, « vert pâle ».
  senses:
    - definition: Qui a la couleur du citron mûr ou de l'or.
      example: Les blés sont déjà jaunes.
      synonyms: [doré, blond]
  analogies:
    nuances de jaune: [ocre, safran, citron, moutarde, paille, ambre]
    fleurs jaunes: [jonquille, tournesol, mimosa, pissenlit, genêt]
- lemma: jean
  category: n.m.
  etymology: Mot anglais, issu du nom de la ville de Gênes.
  senses:
    - definition: Pantalon de toile très solide, généralement bleue, à coutures apparentes.
      example: Il porte un jean délavé et des baskets.
      synonyms: [blue-jean]
    - definition: Toile de coton serrée dont on fait des vêtements résistants.
      example: Elle a enfilé sa veste en jean.
      synonyms: [denim]
- lemma: jeter
  category: v.
  etymology: Du latin jactare, « lancer souvent, agiter ».
  senses:
    - definition: Envoyer à quelque distance d'un geste vif.
      example: Les enfants jettent des cailloux dans l'étang.
      synonyms: [lancer, envoyer, projeter, balancer (fam.)]
    - definition: Se débarrasser de ce qui ne sert plus.
      example: J'ai jeté mes vieux cahiers.
      synonyms: [bazarder (fam.), balancer (fam.)]
      antonyms: [garder, conserver]
    - definition: Faire naître brusquement un sentiment ou un état.
      example: Cette annonce a jeté le trouble dans l'équipe.
      synonyms: [semer, répandre, provoquer]
    - definition: Se porter d'un élan vers quelqu'un ou quelque chose.
      labels: [pronominal]
      example: Le chien s'est jeté sur sa gamelle.
      synonyms: [se précipiter, se ruer, bondir, sauter]
    - definition: Déverser ses eaux, en parlant d'une rivière ou d'un fleuve.
      labels: [pronominal]
      example: La Loire se jette dans l'Atlantique.
      synonyms: [déboucher, se déverser]
- lemma: jeu
  category: n.m.
  etymology: Du latin jocus, « plaisanterie ».
  senses:
    - definition: Activité à laquelle on se livre pour le plaisir, librement ou selon des règles.
      example: Les enfants ont inventé un nouveau jeu.
      synonyms: [amusement, divertissement, distraction, passe-temps]
    - definition: Pratique qui consiste à risquer de l'argent en comptant sur le hasard.
      example: Il a perdu toute sa fortune au jeu.
    - definition: Manière d'interpréter un rôle ou un morceau de musique.
      example: La critique salue le jeu très sobre de l'actrice.
      synonyms: [interprétation, style]
    - definition: Série complète d'objets de même nature.
      example: Je vous laisse un jeu de clés.
      synonyms: [ensemble, assortiment, lot, série]
    - definition: Espace qui permet à une pièce de bouger, ou défaut de serrage.
      example: Il y a du jeu dans la poignée.
  analogies:
    jeux de société: [échecs, dames, domino, loto, belote, tarot, bridge]
    matériel de jeu: [dé, carte, pion, jeton, plateau, manette]
    jeux d'enfants: [marelle, cache-cache, bille, colin-maillard, toupie]
- lemma: jeudi
  category: n.m.
  etymology: Du latin Jovis dies, « jour de Jupiter ».
  senses:
    - definition: Quatrième jour de la semaine, qui précède le vendredi.
      example: Le marché se tient tous les jeudis.
- lemma: jeune
  category: adj.
  etymology: Du latin juvenis.
  senses:
    - definition: Qui est peu avancé en âge.
      example: Il est trop jeune pour voyager seul.
      synonyms: [petit, jeunet (fam.)]
      antonyms: [vieux, âgé]
    - definition: Qui garde la fraîcheur et l'entrain des premières années.
      example: À soixante-dix ans, elle a une allure très jeune.
      synonyms: [juvénile, alerte]
    - definition: Qui existe depuis peu de temps.
      example: C'est une science encore jeune.
      synonyms: [récent, neuf, nouveau]
      antonyms: [ancien]
- lemma: jeune
  category: n.
  senses:
    - definition: Personne sortie de l'enfance qui n'a pas encore atteint l'âge mûr.
      example: Les jeunes du quartier ont monté une association.
      synonyms: [adolescent, ado (fam.)]
      antonyms: [vieillard]
- lemma: jeunesse
  category: n.f.
  senses:
    - definition: Période de la vie entre l'enfance et l'âge mûr.
      example: Il a passé sa jeunesse à Marseille.
      synonyms: [adolescence]
      antonyms: [vieillesse]
    - definition: Ensemble des enfants et des adolescents.
      example: Cet éditeur publie des romans pour la jeunesse.
    - definition: Vivacité propre aux premières années de la vie.
      example: Elle a gardé une étonnante jeunesse d'esprit.
      synonyms: [fraîcheur, vigueur, vitalité]
- lemma: joie
  category: n.f.
  etymology: Du latin gaudia, pluriel de gaudium.
  senses:
    - definition: Émotion vive et agréable que l'on éprouve quand un désir est comblé.
      example: La nouvelle nous a remplis de joie.
      synonyms: [bonheur, allégresse, gaieté, contentement, ravissement, jubilation]
      antonyms: [tristesse, chagrin, peine]
    - definition: Ce qui procure un grand contentement.
      example: Il découvre les joies de la campagne.
      synonyms: [plaisir, douceur, charme]
  analogies:
    montrer sa joie: [rire, sourire, exulter, jubiler, rayonner, applaudir]
    joie partagée: [fête, liesse, réjouissance, ovation, acclamation]
- lemma: joindre
  category: v.
  etymology: Du latin jungere, « unir, atteler ».
  senses:
    - definition: Mettre des choses en contact ou les faire tenir ensemble.
      example: Il faut joindre les deux planches bout à bout.
      synonyms: [assembler, réunir, unir, raccorder, accoler]
      antonyms: [séparer, disjoindre]
    - definition: Mettre en plus, avec autre chose.
      example: Joignez une photo à votre dossier.
      synonyms: [ajouter, annexer, adjoindre]
    - definition: Réussir à entrer en communication avec quelqu'un.
      example: Je n'arrive pas à la joindre.
      synonyms: [contacter, atteindre, toucher]
    - definition: Venir prendre place dans un groupe.
      labels: [pronominal]
      example: Voulez-vous vous joindre à nous ?
      synonyms: [se mêler]
- lemma: joli
  category: adj.
  senses:
    - definition: Agréable à voir ou à entendre par sa grâce.
      example: Ils habitent un joli village.
      synonyms: [beau, charmant, ravissant, mignon, coquet]
      antonyms: [laid, vilain]
    - definition: Assez important pour être remarqué.
      labels: [familier]
      example: Il a gagné une jolie somme.
      synonyms: [coquet, beau, appréciable, rondelet (fam.)]
- lemma: jouer
  category: v.
  etymology: Du latin jocari, « plaisanter ».
  senses:
    - definition: Se livrer à une activité pour le seul plaisir.
      example: Les enfants jouent dans la cour.
      synonyms: [s'amuser, se divertir, se distraire, s'ébattre]
    - definition: Prendre part à une rencontre sportive ou à une partie.
      example: Nous jouons la finale samedi.
      synonyms: [disputer]
    - definition: Faire entendre un morceau sur un instrument.
      example: Elle joue une valse au piano.
      synonyms: [interpréter, exécuter]
    - definition: Tenir un rôle sur la scène ou à l'écran.
      example: Il joue un policier dans ce film.
      synonyms: [incarner, interpréter, camper]
    - definition: Risquer une somme ou un bien en comptant sur la chance.
      example: Il a joué cent euros sur ce cheval.
      synonyms: [miser, parier, risquer]
    - definition: Avoir un effet sur un résultat.
      example: Son expérience a joué en sa faveur.
      synonyms: [peser, compter, intervenir]
- lemma: joueur
  category: n.
  senses:
    - definition: Personne qui pratique un sport, prend part à une partie ou se sert d'un instrument de musique.
      example: Chaque joueur reçoit sept cartes.
      synonyms: [participant, concurrent]
    - definition: Personne qui a la passion de risquer de l'argent au hasard.
      example: Ce joueur a tout perdu en une nuit.
      synonyms: [parieur, flambeur (fam.)]
- lemma: jour
  category: n.m.
  etymology: Du latin diurnus, « de la journée ».
  senses:
    - definition: Durée de vingt-quatre heures, comptée de minuit à minuit.
      example: Nous resterons trois jours à Lyon.
      synonyms: [journée]
    - definition: Temps compris entre le lever et le coucher du soleil.
      example: En hiver, les jours sont courts.
      synonyms: [journée]
      antonyms: [nuit]
    - definition: Clarté que donne le soleil.
      example: Les volets laissent passer un peu de jour.
      synonyms: [lumière, clarté]
      antonyms: [obscurité]
    - definition: Aspect sous lequel une chose se présente.
      labels: [figuré]
      example: Je vois l'affaire sous un jour nouveau.
      synonyms: [angle, éclairage, aspect]
  analogies:
    moments du jour: [aube, aurore, matin, midi, après-midi, crépuscule, soir]
    jours de la semaine: [lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche]
- lemma: journal
  category: n.m.
  etymology: Du bas latin diurnalis, « de jour ».
  senses:
    - definition: Publication, le plus souvent quotidienne, qui rend compte de l'actualité.
      example: Il lit le journal en buvant son café.
      synonyms: [quotidien, gazette, canard (fam.)]
    - definition: Émission d'information diffusée à heure fixe.
      example: La ministre était l'invitée du journal de vingt heures.
      synonyms: [bulletin]
    - definition: Cahier où l'on note régulièrement ce que l'on vit et ce que l'on pense.
      example: Elle tient un journal depuis ses douze ans.
      synonyms: [carnet]
  analogies:
    contenu d'un journal: [article, éditorial, rubrique, chronique, reportage, manchette, entrefilet]
    métiers de la presse: [rédacteur, reporter, pigiste, correcteur, photographe]
- lemma: journaliste
  category: n.
  senses:
    - definition: Personne dont le métier est de recueillir, de vérifier et de présenter l'information.
      example: Une journaliste a interrogé les témoins.
      synonyms: [reporter, correspondant, chroniqueur]
  analogies:
    travail du journaliste: [enquête, interview, reportage, article, source, scoop]
    médias: [presse, radio, télévision, magazine, agence]
- lemma: journée
  category: n.f.
  senses:
    - definition: Temps qui s'écoule du matin au soir, considéré selon ce qui le remplit.
      example: Nous avons passé deux journées au bord de la mer.
      synonyms: [jour]
    - definition: Travail accompli entre le matin et le soir.
      example: Elle finit sa journée à dix-huit heures.
      synonyms: [service, travail]
- lemma: joyeux
  category: adj.
  senses:
    - definition: Qui éprouve ou montre un vif contentement.
      example: Les enfants sont rentrés tout joyeux.
      synonyms: [gai, heureux, content, guilleret, réjoui]
      antonyms: [triste, morose]
    - definition: Qui apporte de la gaieté.
      example: Je vous souhaite de joyeuses fêtes.
      synonyms: [bon, heureux, agréable]
- lemma: judiciaire
  category: adj.
  etymology: Du latin judiciarius.
  senses:
    - definition: Qui relève des tribunaux et de leur fonctionnement.
      example: Il a été victime d'une erreur judiciaire.
- lemma: jugement
  category: n.m.
  senses:
    - definition: Décision rendue par un tribunal.
      example: Le jugement sera prononcé lundi.
      synonyms: [verdict, sentence, arrêt]
    - definition: Opinion favorable ou défavorable que l'on porte.
      example: Ton jugement sur ce film me paraît sévère.
      synonyms: [avis, opinion, appréciation, point de vue]
    - definition: Faculté de bien apprécier les choses.
      example: Elle a fait preuve de jugement.
      synonyms: [discernement, bon sens, clairvoyance, jugeote (fam.)]
- lemma: juger
  category: v.
  etymology: Du latin judicare, « dire le droit ».
  senses:
    - definition: Examiner une affaire ou le cas d'un accusé au tribunal et rendre une décision.
      example: La cour jugera ce litige en mars.
      synonyms: [trancher, arbitrer]
    - definition: Se faire une opinion sur la valeur de quelqu'un ou de quelque chose.
      example: Il est trop tôt pour juger son travail.
      synonyms: [évaluer, apprécier, jauger]
    - definition: Tenir pour tel.
      example: Elle a jugé prudent de partir.
      synonyms: [estimer, trouver, croire]
- lemma: juif
  category: adj.
  etymology: Du latin judaeus, « de Judée ».
  senses:
    - definition: Qui se rapporte au peuple issu des anciens Hébreux ou à sa religion, fondée sur la Torah.
      example: La religion juive fait du samedi un jour de repos.
      synonyms: [judaïque, israélite]
- lemma: juillet
  category: n.m.
  etymology: Du latin Julius, en l'honneur de Jules César.
  senses:
    - definition: Septième mois de l'année.
      example: Nous partons en vacances en juillet.
- lemma: juin
  category: n.m.
  etymology: Du latin Junius.
  senses:
    - definition: Sixième mois de l'année, où commence l'été dans l'hémisphère Nord.
      example: Les examens ont lieu en juin.
- lemma: jurer
  category: v.
  etymology: Du latin jurare, « prêter serment ».
  senses:
    - definition: S'engager par serment.
      example: Il a juré de dire la vérité.
      synonyms: [promettre]
    - definition: Déclarer avec force qu'une chose est vraie.
      example: Je te jure que je n'y suis pour rien.
      synonyms: [assurer, certifier, garantir, affirmer]
    - definition: Lâcher des mots grossiers ou des blasphèmes.
      example: Il jurait contre son moteur en panne.
      synonyms: [pester, sacrer (Québec)]
    - definition: Aller très mal avec autre chose.
      example: Cette cravate jure avec ta chemise.
      synonyms: [détonner]
      antonyms: [s'accorder]
- lemma: juste
  category: adj.
  etymology: Du latin justus, « conforme au droit ».
  senses:
    - definition: Qui respecte les droits de chacun et ne favorise personne.
      example: C'est un professeur sévère mais juste.
      synonyms: [équitable, impartial, intègre]
      antonyms: [injuste, partial]
    - definition: Conforme à la vérité ou à la règle.
      example: Ton calcul est juste.
      synonyms: [exact, correct, bon]
      antonyms: [faux, erroné]
    - definition: Qui suffit à peine, par sa taille ou sa quantité.
      example: Cette veste est un peu juste.
      synonyms: [étroit, serré, étriqué]
      antonyms: [ample]
    - definition: Fondé, conforme à ce qui est dû.
      example: Il réclame une juste récompense de ses efforts.
      synonyms: [légitime]
      antonyms: [injustifié]
- lemma: juste
  category: adv.
  senses:
    - definition: Sans rien de plus.
      example: Je voulais juste te dire bonjour.
      synonyms: [seulement, simplement, uniquement]
    - definition: Avec exactitude, sans écart.
      example: La boulangerie est juste en face.
      synonyms: [exactement, précisément, pile (fam.)]
- lemma: justement
  category: adv.
  senses:
    - definition: Par une coïncidence exacte avec ce dont on parle.
      example: C'est justement ce que j'allais dire.
      synonyms: [précisément, exactement]
    - definition: Avec raison.
      example: Comme vous l'avez justement remarqué, il manque une page.
      synonyms: [pertinemment, judicieusement]
- lemma: justice
  category: n.f.
  etymology: Du latin justitia.
  senses:
    - definition: Principe moral qui demande de respecter les droits de chacun.
      example: Elle traite ses élèves avec justice.
      synonyms: [équité, impartialité, droiture]
      antonyms: [injustice, iniquité]
    - definition: Ensemble des institutions chargées de faire appliquer la loi et de trancher les litiges.
      example: L'affaire est entre les mains de la justice.
  analogies:
    gens de justice: [juge, avocat, procureur, greffier, huissier, juré]
    étapes d'une affaire: [plainte, instruction, procès, plaidoirie, verdict, appel]
- lemma: justifier
  category: v.
  etymology: Du latin justificare.
  senses:
    - definition: Faire apparaître comme légitime ou raisonnable.
      example: Rien ne justifie une telle colère.
      synonyms: [légitimer, excuser, motiver, autoriser, expliquer]
    - definition: Établir par des preuves.
      example: Vous devrez justifier ce que vous avancez.
      synonyms: [prouver, démontrer, étayer]
    - definition: Donner ses raisons pour écarter un reproche.
      labels: [pronominal]
      example: Tu n'as pas à te justifier.
      synonyms: [s'expliquer, se défendre, se disculper]
- lemma: là
  category: adv.
  etymology: Du latin illac, « par là ».
  senses:
    - definition: Dans un lieu que l'on désigne, ou à l'endroit où l'on se trouve.
      example: Pose ton sac là.
      synonyms: [ici, là-bas]
      antonyms: [ailleurs]
    - definition: À ce moment, à ce point du récit.
      example: Et là, tout le monde s'est tu.
      synonyms: [alors]
- lemma: là-bas
  category: adv.
  senses:
    - definition: En un lieu plus ou moins éloigné de la personne qui parle.
      example: Tu vois le clocher, là-bas ?
      antonyms: [ici]
- lemma: lac
  category: n.m.
  etymology: Du latin lacus, « bassin ».
  senses:
    - definition: Grande étendue d'eau, le plus souvent douce, entourée de terres.
      example: Nous avons fait le tour du lac à vélo.
      synonyms: [plan d'eau]
  analogies:
    eaux dormantes: [étang, mare, lagune, marais, réservoir]
    au bord du lac: [rive, berge, ponton, roseau, barque, embarcadère]
- lemma: lâcher
  category: v.
  etymology: Du latin laxare, « détendre ».
  senses:
    - definition: Cesser de tenir ou de retenir.
      example: Ne lâche pas la corde !
      antonyms: [tenir, saisir]
    - definition: Se rompre ou cesser brusquement de fonctionner.
      example: Le câble a lâché.
      synonyms: [céder, casser, rompre, craquer]
      antonyms: [résister]
    - definition: Cesser de soutenir ou de fréquenter quelqu'un.
      labels: [familier]
      example: Ses amis l'ont lâché au pire moment.
      synonyms: [abandonner, délaisser, quitter, plaquer (fam.)]
    - definition: Dire soudain ce que l'on retenait.
      example: Il a fini par lâcher un nom.
      synonyms: [livrer, lancer, sortir (fam.)]
- lemma: laisser
  category: v.
  etymology: Du latin laxare, « relâcher ».
  senses:
    - definition: Ne pas empêcher de faire quelque chose.
      example: Laisse-le parler.
      antonyms: [empêcher]
    - definition: Ne pas prendre avec soi en partant.
      example: J'ai laissé mon parapluie dans le train.
      synonyms: [oublier, abandonner]
      antonyms: [emporter]
    - definition: Remettre à quelqu'un.
      example: Laissez vos clés au gardien.
      synonyms: [confier, remettre, donner]
    - definition: Transmettre après sa mort.
      example: Elle a laissé sa maison à ses neveux.
      synonyms: [léguer, transmettre]
    - definition: Maintenir dans un certain état.
      example: Laisse la porte ouverte.
      synonyms: [garder, tenir, maintenir]
- lemma: lait
  category: n.m.
  etymology: Du latin lac, lactis.
  senses:
    - definition: Liquide blanc et nourrissant que produisent les femelles des mammifères pour leurs petits.
      example: Il boit un bol de lait chaque matin.
    - definition: Préparation liquide et blanche, alimentaire ou cosmétique.
      example: Ajoutez un verre de lait de coco.
  analogies:
    produits laitiers: [beurre, crème, fromage, yaourt, babeurre]
    traiter le lait: [traire, écrémer, pasteuriser, cailler, baratter]
- lemma: lancer
  category: v.
  etymology: Du bas latin lanceare, « manier la lance ».
  senses:
    - definition: Envoyer loin de soi avec force.
      example: Lance-moi le ballon !
      synonyms: [envoyer, balancer (fam.)]
      antonyms: [attraper]
    - definition: Mettre en route ou faire connaître.
      example: La ville lance un grand chantier.
      synonyms: [démarrer, engager, entreprendre, ouvrir]
      antonyms: [arrêter]
    - definition: Faire entendre vivement.
      example: Elle a lancé un cri.
      synonyms: [pousser, jeter, émettre]
    - definition: S'engager hardiment dans une action.
      labels: [pronominal]
      example: Il s'est lancé dans de longues explications.
      synonyms: [s'engager, s'aventurer, s'embarquer (fam.)]
