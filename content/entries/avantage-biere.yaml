- lemma: avantage
  category: n.m.
  etymology: Dérivé de avant.
  senses:
    - definition: Ce qui est utile ou profitable.
      example: Cette solution présente un gros avantage.
      synonyms: [atout, intérêt, bénéfice]
      antonyms: [inconvénient, désavantage]
    - definition: Position de celui qui l'emporte sur un adversaire.
      example: Notre équipe a pris l'avantage.
      synonyms: [dessus, ascendant]
- lemma: avenir
  category: n.m.
  senses:
    - definition: Temps qui n'est pas encore arrivé.
      example: Nul ne connaît l'avenir.
      synonyms: [futur]
      antonyms: [passé]
    - definition: Situation future d'une personne ou d'une chose.
      example: Elle s'inquiète pour l'avenir de ses enfants.
      synonyms: [sort, destin, destinée, devenir]
  analogies:
    le prédire: [prévision, pronostic, prophétie, présage, horoscope]
    le préparer: [projet, plan, épargne, prévoyance, anticiper]
- lemma: aventure
  category: n.f.
  etymology: Du latin populaire adventura, « ce qui doit arriver ».
  senses:
    - definition: Événement imprévu et surprenant qui arrive à quelqu'un.
      example: Il m'est arrivé une drôle d'aventure.
      synonyms: [histoire, mésaventure, péripétie]
    - definition: Entreprise qui comporte de la nouveauté et du risque.
      example: Cette traversée fut une grande aventure.
      synonyms: [épopée, odyssée, équipée]
    - definition: Relation amoureuse passagère.
      example: Ils ont eu une aventure autrefois.
      synonyms: [liaison, passade, amourette, flirt]
- lemma: aveugle
  category: adj.
  senses:
    - definition: Qui est privé de la vue.
      example: Ce pianiste est aveugle de naissance.
      synonyms: [non-voyant]
      antonyms: [voyant]
    - definition: Qui exclut toute réflexion et toute réserve.
      example: Il lui voue une confiance aveugle.
      synonyms: [absolu, total, inconditionnel]
      antonyms: [lucide]
- lemma: avion
  category: n.m.
  etymology: Mot créé par Clément Ader sur le latin avis, « oiseau ».
  senses:
    - definition: Véhicule volant plus lourd que l'air, muni d'ailes et de moteurs.
      example: L'avion décolle à midi.
      synonyms: [appareil, aéronef, aéroplane (vieilli), zinc (fam.)]
  analogies:
    parties: [aile, fuselage, cockpit, réacteur, hélice, soute, hublot]
    équipage: [pilote, copilote, hôtesse, steward, navigateur]
    manœuvres: [décoller, survoler, planer, atterrir, amerrir]
- lemma: avis
  category: n.m.
  senses:
    - definition: Ce que l'on pense d'une question.
      example: Donne-moi ton avis sur ce projet.
      synonyms: [opinion, sentiment, impression, jugement]
    - definition: Information portée officiellement à la connaissance de quelqu'un.
      example: Un avis est affiché à la mairie.
      synonyms: [annonce, communiqué, note, notification]
- lemma: avocat
  category: n.
  etymology: Du latin advocatus, « appelé auprès ».
  senses:
    - definition: Juriste qui conseille ses clients et les défend en justice.
      example: L'accusé s'entretient avec son avocat.
      synonyms: [défenseur, conseil]
    - definition: Personne qui soutient une cause.
      example: Elle s'est faite l'avocate de la réforme.
      synonyms: [défenseur, champion, apôtre]
      antonyms: [détracteur]
  analogies:
    la profession: [barreau, bâtonnier, cabinet, robe, honoraires]
    à l'audience: [plaider, plaidoirie, défense, tribunal, client]
- lemma: avocat
  category: n.m.
  etymology: De l'espagnol, d'après le nahuatl ahuacatl.
  senses:
    - definition: Fruit en forme de poire, à gros noyau et à chair verte et onctueuse.
      example: Écrasez deux avocats avec du citron.
- lemma: avoir
  category: v.
  etymology: Du latin habere.
  senses:
    - definition: Être en possession de quelque chose.
      example: Ils ont une maison à la campagne.
      synonyms: [posséder, détenir]
    - definition: Présenter tel caractère, tel âge ou telle dimension.
      example: Elle a les yeux verts.
    - definition: Être affecté par une sensation ou un sentiment.
      example: J'ai de la peine pour lui.
      synonyms: [éprouver, ressentir]
    - definition: Réussir à se procurer.
      example: Il a eu son diplôme en juin.
      synonyms: [obtenir, recevoir, décrocher (fam.)]
    - definition: Abuser quelqu'un par la ruse.
      labels: [familier]
      example: Ce vendeur nous a bien eus.
      synonyms: [tromper, duper, berner, rouler (fam.)]
    - definition: Sert d'auxiliaire pour former les temps composés de la plupart des verbes.
      example: Nous avons dîné tôt.
    - definition: À la forme impersonnelle, avec « y », indique une présence ou le temps écoulé.
      example: Il y a du pain sur la table.
- lemma: avouer
  category: v.
  senses:
    - definition: Reconnaître que l'on a commis une faute.
      example: Il a fini par avouer son crime.
      synonyms: [confesser, reconnaître, admettre]
      antonyms: [nier]
    - definition: Dire une chose que l'on hésitait à révéler.
      example: Elle lui a avoué ses sentiments.
      synonyms: [confier, révéler, déclarer, dévoiler]
      antonyms: [cacher, taire]
- lemma: avril
  category: n.m.
  etymology: Du latin aprilis.
  senses:
    - definition: Quatrième mois de l'année, qui compte trente jours.
      example: Les cerisiers fleurissent en avril.
- lemma: bain
  category: n.m.
  etymology: Du latin balneum.
  senses:
    - definition: Action de plonger son corps dans l'eau pour se laver ou pour nager.
      example: Un bain dans le lac nous a rafraîchis.
      synonyms: [baignade, trempette (fam.)]
    - definition: Eau ou préparation dans laquelle on plonge un corps ou un objet.
      example: Ton bain refroidit.
  analogies:
    la toilette: [baignoire, savon, mousse, éponge, serviette, peignoir]
    établissements: [thermes, hammam, sauna, piscine, spa]
- lemma: baiser
  category: n.m.
  senses:
    - definition: Geste d'affection qui consiste à poser ses lèvres sur quelqu'un.
      example: Elle dépose un baiser sur le front de l'enfant.
      synonyms: [bise (fam.), bisou (fam.), bécot (fam.), bec (Québec)]
- lemma: baiser
  category: v.
  etymology: Du latin basiare.
  senses:
    - definition: Poser ses lèvres sur quelque chose en signe de respect ou d'affection.
      labels: [soutenu]
      example: Il baisa la main de la reine.
      synonyms: [embrasser]
    - definition: Avoir des relations sexuelles.
      example: Ils ne pensent qu'à boire et à baiser.
      labels: [vulgaire]
- lemma: baisser
  category: v.
  senses:
    - definition: Mettre à une moindre hauteur.
      example: Baisse le store, s'il te plaît.
      synonyms: [abaisser, descendre]
      antonyms: [lever, relever]
    - definition: Rendre moins fort ou moins cher.
      example: Le magasin baisse ses prix.
      synonyms: [réduire, diminuer, abaisser]
      antonyms: [augmenter]
    - definition: Perdre en niveau, en force ou en valeur.
      example: La température baisse le soir.
      synonyms: [diminuer, descendre, chuter, décroître]
      antonyms: [monter, augmenter]
    - definition: Plier le corps vers le sol.
      labels: [pronominal]
      example: Il se baisse pour ramasser sa clé.
      synonyms: [se pencher, se courber, s'accroupir]
      antonyms: [se redresser]
- lemma: balancer
  category: v.
  senses:
    - definition: Faire aller alternativement d'un côté et de l'autre.
      example: Il marche en balançant les bras.
      synonyms: [agiter]
    - definition: Envoyer au loin ou mettre au rebut.
      labels: [familier]
      example: J'ai balancé ces vieux journaux.
      synonyms: [jeter, bazarder (fam.)]
      antonyms: [garder]
    - definition: Désigner quelqu'un à la police.
      labels: [familier]
      example: Il a balancé ses complices.
      synonyms: [dénoncer, trahir, livrer, donner (fam.)]
- lemma: balle
  category: n.f.
  senses:
    - definition: Petite sphère qu'on lance ou qu'on frappe dans de nombreux jeux.
      example: Le chien rapporte la balle.
    - definition: Petit morceau de métal tiré par une arme à feu.
      example: La balle a traversé la porte.
      synonyms: [projectile, pruneau (pop.)]
    - definition: Au pluriel, unités de monnaie, autrefois des francs.
      labels: [familier]
      example: Ça m'a coûté vingt balles.
      synonyms: [euro]
  analogies:
    sports: [tennis, golf, ping-pong, baseball, squash, pelote]
    le tir: [cartouche, douille, calibre, chargeur, ricochet]
- lemma: bande
  category: n.f.
  senses:
    - definition: Morceau ou surface de forme longue et étroite.
      example: Découpez une bande de tissu.
      synonyms: [ruban, lanière, bandelette]
    - definition: Groupe de personnes qui se retrouvent ou agissent ensemble.
      example: Une bande d'enfants joue sur la place.
      synonyms: [groupe, troupe, ribambelle (fam.)]
    - definition: Support souple sur lequel on enregistre des sons ou des images.
      example: Les enquêteurs ont écouté la bande.
      synonyms: [enregistrement, cassette]
    - definition: Suivi de « dessinée », récit fait d'une suite d'images.
      example: Il lit une bande dessinée.
- lemma: banque
  category: n.f.
  etymology: De l'italien banca, « banc, comptoir de changeur ».
  senses:
    - definition: Établissement qui reçoit des dépôts d'argent, accorde des prêts et gère des paiements.
      example: J'ai ouvert un compte dans cette banque.
    - definition: Réserve organisée de données ou de produits mis à disposition.
      example: Le laboratoire gère une banque de semences.
      synonyms: [réserve, collection, stock]
  analogies:
    opérations: [dépôt, retrait, virement, prélèvement, emprunt, placement]
    le compte: [solde, relevé, découvert, agio, intérêt, chéquier]
- lemma: bar
  category: n.m.
  senses:
    - definition: Établissement où l'on sert des boissons.
      example: On se retrouve au bar du coin.
      synonyms: [café, bistrot (fam.), troquet (fam.), pub]
    - definition: Meuble haut et long devant lequel on consomme debout ou sur un tabouret.
      example: Il boit son café accoudé au bar.
      synonyms: [comptoir, zinc (fam.)]
    - definition: Poisson de mer vorace, à la chair fine.
      example: Nous avons commandé un bar grillé.
      synonyms: [loup]
- lemma: baron
  category: n.
  senses:
    - definition: Noble dont le titre vient au-dessous de celui de vicomte.
      example: Le baron reçoit dans son château.
    - definition: Personnage puissant dans un milieu.
      example: Les barons de l'industrie se sont réunis.
      synonyms: [magnat, ponte (fam.), caïd (fam.)]
- lemma: bas
  category: adj.
  senses:
    - definition: Qui a peu de hauteur ou se trouve près du sol.
      example: Le plafond est très bas.
      antonyms: [haut, élevé]
    - definition: Qui est peu élevé sur une échelle de valeurs ou d'intensité.
      example: Les salaires sont bas dans ce secteur.
      synonyms: [faible, modeste, modique]
      antonyms: [élevé]
    - definition: Qui est moralement méprisable.
      example: C'est une basse vengeance.
      synonyms: [vil, mesquin, abject, ignoble]
      antonyms: [noble]
- lemma: bas
  category: n.m.
  senses:
    - definition: Partie inférieure d'une chose.
      example: Il attend au bas de l'escalier.
      synonyms: [pied]
      antonyms: [haut, sommet]
    - definition: Vêtement souple et fin qui couvre le pied et la jambe.
      example: Elle a filé son bas.
- lemma: base
  category: n.f.
  etymology: Du grec basis, « marche, assise », par le latin.
  senses:
    - definition: Partie inférieure sur laquelle une chose repose.
      example: La base de la colonne est en marbre.
      synonyms: [socle, pied, assise, soubassement]
      antonyms: [sommet]
    - definition: Principe sur lequel tout le reste s'appuie.
      example: La confiance est la base de l'amitié.
      synonyms: [fondement, socle, pilier]
    - definition: Lieu équipé pour accueillir des troupes ou une expédition.
      example: Les soldats regagnent leur base.
      synonyms: [camp, cantonnement, caserne]
    - definition: Ensemble des simples membres d'un parti ou d'un syndicat.
      example: La base a rejeté l'accord.
      antonyms: [direction]
    - definition: Ensemble organisé de données informatiques.
      example: La base est mise à jour chaque nuit.
- lemma: baser
  category: v.
  senses:
    - definition: Faire reposer sur un principe ou sur des faits.
      example: Il base son raisonnement sur des chiffres.
      synonyms: [fonder, appuyer, établir, asseoir]
    - definition: Donner pour lieu d'attache.
      example: L'entreprise est basée à Lille.
      synonyms: [installer, implanter, établir]
- lemma: bataille
  category: n.f.
  senses:
    - definition: Affrontement entre deux armées.
      example: La bataille a duré trois jours.
      synonyms: [combat, affrontement, engagement]
    - definition: Opposition acharnée entre des personnes ou des groupes.
      example: Une longue bataille juridique commence.
      synonyms: [lutte, combat, conflit, querelle]
  analogies:
    manœuvres: [assaut, charge, offensive, siège, repli]
    issue: [victoire, défaite, déroute, capitulation, armistice]
- lemma: bateau
  category: n.m.
  senses:
    - definition: Construction flottante qui sert à se déplacer sur l'eau.
      example: Le bateau entre dans le port.
      synonyms: [navire, embarcation, bâtiment, vaisseau, rafiot (fam.)]
  analogies:
    sortes: [barque, voilier, paquebot, cargo, péniche, chalutier, yacht]
    parties: [coque, proue, poupe, pont, quille, mât, gouvernail]
    manœuvres: [appareiller, naviguer, accoster, amarrer, mouiller]
- lemma: bâtiment
  category: n.m.
  senses:
    - definition: Construction qui abrite des personnes, des animaux ou des activités.
      example: Ce bâtiment date du siècle dernier.
      synonyms: [édifice, immeuble, construction, bâtisse]
    - definition: Ensemble des métiers de la construction et de la rénovation.
      example: Il travaille dans le bâtiment.
      synonyms: [construction]
    - definition: Bateau de fort tonnage.
      example: Un bâtiment de guerre mouille dans la rade.
      synonyms: [navire, vaisseau]
  analogies:
    parties: [fondation, mur, façade, étage, charpente, toiture]
    métiers: [architecte, maçon, charpentier, couvreur, plombier, électricien]
- lemma: batterie
  category: n.f.
  senses:
    - definition: Dispositif rechargeable qui stocke de l'électricité.
      example: La batterie de mon téléphone est à plat.
      synonyms: [accumulateur, accu (fam.)]
    - definition: Ensemble de tambours et de cymbales joués par un seul musicien.
      example: Elle tient la batterie dans un groupe de rock.
    - definition: Ensemble d'éléments de même nature.
      example: Il a passé une batterie de tests.
      synonyms: [série, ensemble, panoplie]
    - definition: Groupe de pièces d'artillerie.
      example: Une batterie défendait l'entrée du port.
- lemma: battre
  category: v.
  etymology: Du latin battuere.
  senses:
    - definition: Donner des coups répétés à un être vivant.
      example: Il est interdit de battre un animal.
      synonyms: [frapper, brutaliser, rosser, tabasser (fam.)]
    - definition: L'emporter sur un adversaire.
      example: Elle a battu la championne en titre.
      synonyms: [vaincre, dominer, écraser, défaire (litt.)]
    - definition: Agiter vivement pour mélanger.
      example: Battez les œufs avec le sucre.
      synonyms: [fouetter, mélanger]
    - definition: Être animé de mouvements répétés.
      example: Son cœur bat très fort.
      synonyms: [palpiter, cogner]
    - definition: Échanger des coups, ou employer toute son énergie pour une cause.
      labels: [pronominal]
      example: Ils se battent pour leurs droits.
      synonyms: [lutter, combattre, batailler]
- lemma: beau
  category: adj.
  etymology: Du latin bellus, « joli ».
  senses:
    - definition: Qui plaît à l'œil ou à l'oreille et suscite l'admiration.
      example: Quel beau paysage !
      synonyms: [joli, magnifique, superbe, splendide, ravissant]
      antonyms: [laid, affreux]
    - definition: Qui mérite l'estime par sa valeur morale.
      example: C'est un beau geste.
      synonyms: [noble, généreux, admirable]
      antonyms: [vil, mesquin]
    - definition: Clair et sans pluie, en parlant du temps.
      example: La journée sera belle.
      synonyms: [ensoleillé, radieux]
      antonyms: [mauvais, maussade]
    - definition: Remarquable par sa taille ou son importance.
      example: Il a gagné une belle somme.
      synonyms: [gros, coquet, joli]
    - definition: Après le verbe « avoir », marque qu'un effort reste sans effet.
      example: J'ai beau chercher, je ne trouve rien.
- lemma: beaucoup
  category: adv.
  etymology: De beau et coup.
  senses:
    - definition: En grand nombre ou en grande quantité.
      example: Elle a beaucoup de livres.
      synonyms: [énormément, plein (fam.)]
      antonyms: [peu]
    - definition: Avec une grande intensité.
      example: Ce film m'a beaucoup plu.
      synonyms: [énormément, infiniment, fort (sout.), vachement (fam.)]
      antonyms: [peu]
- lemma: beauté
  category: n.f.
  senses:
    - definition: Qualité de ce qui charme les sens ou l'esprit et se fait admirer.
      example: La beauté du site attire les peintres.
      synonyms: [splendeur, charme, magnificence, harmonie]
      antonyms: [laideur]
    - definition: Grandeur morale d'un acte.
      example: Chacun a salué la beauté de son geste.
      synonyms: [noblesse, grandeur, générosité]
      antonyms: [bassesse]
- lemma: bébé
  category: n.m.
  senses:
    - definition: Enfant dans les premiers mois de sa vie.
      example: Le bébé dort dans son berceau.
      synonyms: [nourrisson, nouveau-né, poupon, tout-petit]
  analogies:
    équipement: [berceau, biberon, couche, tétine, poussette, hochet]
    soins: [allaiter, bercer, langer, sevrer, dorloter]
- lemma: belge
  category: adj.
  senses:
    - definition: De la Belgique ou de ses habitants.
      example: La bande dessinée belge est célèbre.
- lemma: ben
  category: adv.
  senses:
    - definition: Mot de la langue parlée qui appuie une réponse ou marque l'hésitation.
      labels: [familier]
      example: Ben oui, je le savais.
- lemma: besoin
  category: n.m.
  senses:
    - definition: Exigence née d'un manque, qui pousse à chercher ce qui est nécessaire.
      example: Il éprouve le besoin de parler.
      synonyms: [nécessité, envie, désir]
    - definition: Après le verbe « avoir », marque qu'une personne ou une chose est nécessaire.
      example: J'ai besoin de ton aide.
    - definition: État de celui qui manque d'argent pour vivre.
      example: Cette famille est dans le besoin.
      synonyms: [pauvreté, gêne, dénuement, misère]
      antonyms: [aisance, opulence]
- lemma: bête
  category: n.f.
  etymology: Du latin bestia.
  senses:
    - definition: Tout être vivant doué de mouvement, à l'exception de l'être humain.
      example: Cette pauvre bête est blessée.
      synonyms: [animal]
- lemma: bête
  category: adj.
  senses:
    - definition: Qui manque d'intelligence ou de jugement.
      example: Ta question n'est pas bête.
      synonyms: [stupide, idiot, sot, niaiseux (Québec)]
      antonyms: [intelligent, malin]
    - definition: Regrettable et facile à éviter.
      example: C'est bête de se quitter fâchés.
      synonyms: [dommage, regrettable, absurde]
- lemma: bibliothèque
  category: n.f.
  etymology: Du grec bibliothêkê, de biblion, « livre », et thêkê, « coffre ».
  senses:
    - definition: Lieu où l'on peut consulter ou emprunter des livres.
      example: Elle révise à la bibliothèque.
      synonyms: [médiathèque]
    - definition: Meuble à tablettes où l'on range des livres.
      example: Le dictionnaire est en haut de la bibliothèque.
      synonyms: [étagère, rayonnage]
  analogies:
    documents: [livre, revue, manuscrit, atlas, encyclopédie]
    fonctionnement: [catalogue, cote, prêt, rayon, lecteur]
- lemma: bien
  category: adv.
  etymology: Du latin bene.
  senses:
    - definition: D'une manière satisfaisante ou conforme à la morale.
      example: Elle a bien répondu.
      synonyms: [correctement, convenablement, parfaitement]
      antonyms: [mal]
    - definition: À un haut degré.
      example: Je suis bien content de te voir.
      synonyms: [très, vraiment, fort (sout.)]
    - definition: Sert à confirmer ce que l'on dit.
      example: C'est bien lui que j'ai vu.
      synonyms: [effectivement, réellement, vraiment]
- lemma: bien
  category: n.m.
  senses:
    - definition: Ce qui est utile ou favorable à quelqu'un.
      example: Je dis cela pour ton bien.
      synonyms: [intérêt, bonheur]
    - definition: Ce que la morale approuve.
      example: Il sait distinguer le bien du mal.
      antonyms: [mal]
    - definition: Chose que l'on possède.
      example: Elle a légué tous ses biens.
      synonyms: [possession, propriété, avoir]
- lemma: bientôt
  category: adv.
  senses:
    - definition: Dans peu de temps.
      example: Les travaux commenceront bientôt.
      synonyms: [prochainement, incessamment]
- lemma: bienvenu
  category: adj.
  senses:
    - definition: Qui arrive à propos et que l'on accueille avec plaisir.
      example: Cette pause est bienvenue.
      synonyms: [opportun, appréciable, providentiel]
      antonyms: [malvenu, inopportun]
- lemma: bière
  category: n.f.
  senses:
    - definition: Boisson alcoolisée obtenue par fermentation d'orge germée et parfumée au houblon.
      example: Il commande une bière bien fraîche.
      synonyms: [demi, mousse (fam.)]
    - definition: Caisse dans laquelle on enferme un mort.
      example: On descendit la bière dans la fosse.
      synonyms: [cercueil]
  analogies:
    fabrication: [malt, houblon, orge, levure, brasserie]
    service: [chope, pinte, bock, pression, fût, canette]
