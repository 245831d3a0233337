- lemma: propriétaire
  category: n.
  senses:
    - definition: Personne à qui un bien appartient.
      example: On recherche le propriétaire de ce véhicule.
      synonyms: [possesseur, détenteur, maître]
    - definition: Personne qui donne un logement en location.
      example: Le propriétaire a augmenté le loyer.
      synonyms: [bailleur, logeur, proprio (fam.)]
      antonyms: [locataire]
- lemma: propriété
  category: n.f.
  etymology: Du latin proprietas.
  senses:
    - definition: Droit d'user d'un bien et d'en disposer à son gré.
      example: Ce contrat lui assure la propriété du terrain.
      synonyms: [possession]
    - definition: Belle maison entourée de terres ou d'un parc.
      example: Ils possèdent une propriété en Sologne.
      synonyms: [domaine, résidence, demeure, villa]
    - definition: Trait distinctif d'une substance ou d'une chose.
      example: Cette plante a des propriétés calmantes.
      synonyms: [vertu, qualité, caractéristique, pouvoir]
  analogies:
    acquérir un bien: [achat, héritage, donation, notaire, acte, hypothèque]
    limites d'un terrain: [clôture, borne, cadastre, parcelle, mitoyen]
- lemma: protection
  category: n.f.
  senses:
    - definition: Action de mettre à l'abri d'un danger.
      example: Elle milite pour la protection des forêts.
      synonyms: [défense, sauvegarde, préservation, conservation]
    - definition: Ce qui sert à arrêter les coups ou les agressions.
      example: Cette haie offre une protection contre le vent.
      synonyms: [abri, écran, rempart, barrière]
    - definition: Aide accordée par une personne influente.
      example: Il doit son poste à la protection du ministre.
      synonyms: [appui, soutien, patronage, piston (fam.)]
- lemma: protéger
  category: v.
  etymology: Du latin protegere, « couvrir par-devant ».
  senses:
    - definition: Mettre à l'abri d'un danger ou d'un désagrément.
      example: Ce mur protège le potager du vent.
      synonyms: [préserver, abriter, garantir]
      antonyms: [exposer]
    - definition: Favoriser par son aide ou son influence.
      example: Ce prince protégeait les artistes.
      synonyms: [soutenir, encourager, patronner, appuyer]
      antonyms: [persécuter]
- lemma: prouver
  category: v.
  etymology: Du latin probare, « mettre à l'essai, approuver ».
  senses:
    - definition: Établir la vérité d'une chose par des faits ou un raisonnement.
      example: L'avocate a prouvé l'innocence de son client.
      synonyms: [démontrer, établir, confirmer]
      antonyms: [réfuter]
    - definition: Être le signe certain de.
      example: Ce geste prouve sa générosité.
      synonyms: [montrer, attester, révéler, dénoter]
- lemma: provenir
  category: v.
  senses:
    - definition: Avoir tel lieu pour origine.
      example: Ces oranges proviennent d'Espagne.
      synonyms: [venir, arriver]
    - definition: Avoir pour cause.
      example: La panne provient d'un défaut de montage.
      synonyms: [résulter, découler, venir, procéder (sout.)]
- lemma: province
  category: n.f.
  etymology: Du latin provincia.
  senses:
    - definition: Grande division d'un État, dotée de ses traditions ou de son gouvernement.
      example: Chaque province avait ses coutumes.
      synonyms: [région, contrée, territoire]
    - definition: L'ensemble d'un pays, à l'exception de sa capitale.
      example: Ils ont quitté Paris pour vivre en province.
- lemma: provoquer
  category: v.
  etymology: Du latin provocare, « appeler dehors ».
  senses:
    - definition: Être la cause de.
      example: L'orage a provoqué une panne.
      synonyms: [causer, entraîner, déclencher, occasionner, engendrer]
      antonyms: [empêcher]
    - definition: Pousser quelqu'un à réagir avec violence.
      example: Cesse de provoquer ton frère.
      synonyms: [défier, narguer, braver, chercher (fam.)]
      antonyms: [apaiser]
- lemma: proximité
  category: n.f.
  senses:
    - definition: Faible distance dans l'espace.
      example: La proximité de la gare est un atout.
      synonyms: [voisinage]
      antonyms: [éloignement]
    - definition: Caractère de ce qui va bientôt arriver.
      example: La proximité des examens le rend nerveux.
      synonyms: [approche, imminence]
- lemma: prudent
  category: adj.
  etymology: Du latin prudens, « prévoyant ».
  senses:
    - definition: Qui mesure les risques et cherche à les éviter.
      example: Sois prudent dans cette affaire.
      synonyms: [circonspect, vigilant, précautionneux, prévoyant, avisé]
      antonyms: [imprudent, téméraire]
    - definition: Inspiré par le souci d'éviter un danger.
      example: Il serait prudent de réserver.
      synonyms: [sage, raisonnable, judicieux]
      antonyms: [risqué]
- lemma: public
  category: adj.
  etymology: Du latin publicus, « qui concerne le peuple ».
  senses:
    - definition: Qui relève de la collectivité ou de l'État.
      example: Ce pont a été payé par des fonds publics.
      synonyms: [étatique, collectif]
      antonyms: [privé]
    - definition: Ouvert à tous.
      example: La séance est publique.
      synonyms: [ouvert]
    - definition: Connu de tous.
      example: Leur brouille est désormais publique.
      synonyms: [notoire, officiel, connu]
      antonyms: [secret, confidentiel]
- lemma: public
  category: n.m.
  senses:
    - definition: Ensemble des personnes qui assistent à un spectacle ou que touche une œuvre.
      example: Le public applaudit debout.
      synonyms: [assistance, auditoire, salle, foule]
    - definition: Les gens en général.
      example: Il faut informer le public.
      synonyms: [population, opinion]
- lemma: publication
  category: n.f.
  senses:
    - definition: Action de faire paraître un texte ou de rendre une information officielle.
      example: La publication du rapport est prévue en mai.
      synonyms: [parution, sortie, diffusion, édition]
    - definition: Ouvrage ou périodique édité.
      example: Elle dirige une publication scientifique.
      synonyms: [revue, périodique, journal, magazine]
- lemma: publier
  category: v.
  senses:
    - definition: Faire paraître un écrit.
      example: Cette maison publie des romans policiers.
      synonyms: [éditer, sortir, imprimer]
    - definition: Porter à la connaissance de tous.
      example: Le jury publiera les résultats demain.
      synonyms: [annoncer, diffuser, communiquer, divulguer]
      antonyms: [taire]
- lemma: puis
  category: adv.
  senses:
    - definition: Après cela, dans le temps ou dans l'espace.
      example: Il a salué, puis il est parti.
      synonyms: [ensuite, après]
- lemma: puissance
  category: n.f.
  senses:
    - definition: Capacité d'imposer sa volonté ou de produire de grands effets.
      example: Le roi étendit sa puissance sur toute l'île.
      synonyms: [pouvoir, autorité, domination, influence]
      antonyms: [faiblesse, impuissance]
    - definition: Énergie fournie par unité de temps ; intensité d'un phénomène.
      example: La puissance du courant a emporté le pont.
      synonyms: [force, intensité, violence]
    - definition: État souverain, considéré pour son poids dans le monde.
      example: Les grandes puissances ont signé l'accord.
      synonyms: [nation, pays]
    - definition: Produit de plusieurs facteurs égaux.
      labels: [mathématiques]
      example: Deux à la puissance trois égale huit.
- lemma: puissant
  category: adj.
  senses:
    - definition: Qui a beaucoup d'autorité ou de moyens d'action.
      example: Elle a de puissants alliés.
      synonyms: [influent, important, redoutable]
      antonyms: [faible]
    - definition: Qui déploie une grande force ou produit un grand effet.
      example: D'un geste puissant, il souleva la poutre.
      synonyms: [vigoureux, énergique, fort]
      antonyms: [faible]
- lemma: pur
  category: adj.
  etymology: Du latin purus.
  senses:
    - definition: Qui est sans mélange, que rien n'altère.
      example: L'eau de cette source est pure.
      synonyms: [limpide, propre, sain, clair]
      antonyms: [impur]
    - definition: Exempt de tout mal moral.
      example: Ses intentions sont pures.
      synonyms: [innocent, honnête, désintéressé]
      antonyms: [corrompu]
    - definition: Qui n'est rien d'autre que ce que l'on nomme.
      example: C'est une pure coïncidence.
      synonyms: [simple]
- lemma: putain
  category: n.f.
  senses:
    - definition: Terme injurieux pour une femme qui vend des services sexuels.
      labels: [vulgaire, péjoratif]
      example: Elle joue le rôle d'une putain au grand cœur.
      synonyms: [prostituée, catin (vieilli)]
- lemma: putain
  category: interj.
  senses:
    - definition: Juron qui exprime la colère, la surprise ou l'admiration.
      labels: [vulgaire]
      example: Putain, j'ai raté mon train !
      synonyms: [merde (vulg.), zut (fam.), mince (fam.)]
- lemma: qualité
  category: n.f.
  etymology: Du latin qualitas.
  senses:
    - definition: Ce qui rend une chose plus ou moins bonne.
      example: La qualité de son travail est reconnue.
      synonyms: [valeur, excellence, niveau]
      antonyms: [médiocrité]
    - definition: Trait de caractère ou aptitude digne d'estime.
      example: La patience est sa principale qualité.
      synonyms: [vertu, mérite, atout, don]
      antonyms: [défaut]
    - definition: Condition sociale ou juridique qui donne des droits.
      example: Sa qualité de tuteur l'autorise à signer.
      synonyms: [titre, statut, fonction]
- lemma: quantité
  category: n.f.
  etymology: Du latin quantitas.
  senses:
    - definition: Ce qui peut être compté, pesé ou mesuré.
      example: Réduisez la quantité de sucre.
      synonyms: [dose, proportion, volume, masse]
    - definition: Grand nombre.
      example: Il a reçu une quantité de lettres.
      synonyms: [multitude, foule, masse, tas (fam.), flopée (fam.)]
- lemma: quart
  category: n.m.
  etymology: Du latin quartus.
  senses:
    - definition: Chacune des quatre parts égales d'un tout.
      example: Il a mangé un quart de la tarte.
    - definition: Période de service d'une partie de l'équipage à bord d'un navire.
      labels: [marine]
      example: Le lieutenant prend son quart à minuit.
      synonyms: [service, garde, veille]
- lemma: quartier
  category: n.m.
  senses:
    - definition: Partie d'une ville qui a son caractère propre.
      example: Nous habitons un quartier calme.
      synonyms: [secteur, faubourg, coin (fam.)]
    - definition: Portion d'un fruit ou d'une bête de boucherie.
      example: Veux-tu un quartier de pomme ?
      synonyms: [morceau, tranche, part]
    - definition: Phase de la Lune où la moitié de son disque est éclairée.
      example: La lune est dans son premier quartier.
  analogies:
    parties d'une ville: [arrondissement, centre-ville, banlieue, cité, lotissement, îlot]
    vie locale: [voisin, riverain, commerçant, marché, square]
- lemma: quatrième
  category: adj.
  senses:
    - definition: Qui vient juste après le troisième.
      example: Elle habite au quatrième étage.
- lemma: quelconque
  category: adj.
  senses:
    - definition: N'importe lequel.
      example: Il s'est absenté sous un prétexte quelconque.
    - definition: Qui n'a rien de remarquable.
      example: Le repas était assez quelconque.
      synonyms: [banal, ordinaire, médiocre, insignifiant]
      antonyms: [remarquable, exceptionnel]
- lemma: question
  category: n.f.
  etymology: Du latin quaestio, « recherche ».
  senses:
    - definition: Demande que l'on adresse à quelqu'un pour apprendre quelque chose.
      example: Elle a répondu à toutes mes questions.
      synonyms: [interrogation, demande]
      antonyms: [réponse]
    - definition: Point à examiner ou à discuter.
      example: Abordons la question du financement.
      synonyms: [sujet, problème, point, thème]
  analogies:
    demander: [interroger, sonder, consulter, enquêter, interviewer]
    pour mettre à l'épreuve: [devinette, énigme, colle, examen, interrogatoire]
- lemma: quitter
  category: v.
  senses:
    - definition: S'en aller d'un lieu ou cesser une activité.
      example: Elle a quitté son poste en juin.
      synonyms: [abandonner, déserter]
      antonyms: [rejoindre]
    - definition: Se séparer de quelqu'un.
      example: Son mari l'a quittée.
      synonyms: [abandonner, délaisser, plaquer (fam.), larguer (fam.)]
    - definition: Se défaire d'un vêtement.
      example: Quitte ton manteau.
      synonyms: [enlever, ôter, retirer]
      antonyms: [mettre]
- lemma: quotidien
  category: adj.
  etymology: Du latin quotidianus, de quotidie, « chaque jour ».
  senses:
    - definition: Qui revient chaque jour.
      example: Il fait sa promenade quotidienne.
      synonyms: [journalier, habituel]
- lemma: quotidien
  category: n.m.
  senses:
    - definition: Périodique qui paraît chaque jour.
      example: Elle lit un quotidien régional.
      synonyms: [journal, gazette, canard (fam.)]
    - definition: La vie de tous les jours.
      example: Il rêve d'échapper au quotidien.
      synonyms: [routine, train-train (fam.), ordinaire]
- lemma: race
  category: n.f.
  etymology: De l'italien razza.
  senses:
    - definition: Dans une espèce domestique, ensemble d'animaux aux mêmes caractères héréditaires.
      example: Cette race de vaches donne beaucoup de lait.
      synonyms: [variété]
    - definition: Catégorie, sans fondement scientifique, où l'on a classé les humains d'après leur apparence.
      example: La loi interdit toute discrimination fondée sur une prétendue race.
    - definition: Suite des ancêtres et des descendants d'une famille.
      labels: [littéraire]
      example: Il était le dernier de sa race.
      synonyms: [lignée, lignage, dynastie, famille]
- lemma: raconter
  category: v.
  senses:
    - definition: Faire le récit de faits vrais ou imaginaires.
      example: Elle nous a raconté son voyage.
      synonyms: [relater, retracer, décrire, narrer (sout.), conter (litt.)]
    - definition: Dire à la légère ou de mauvaise foi.
      example: Il raconte n'importe quoi.
      synonyms: [dire, débiter, inventer]
  analogies:
    sortes de récits: [histoire, anecdote, légende, fable, chronique, témoignage]
    qui fait le récit: [narrateur, conteur, romancier, griot, chroniqueur]
- lemma: radio
  category: n.f.
  senses:
    - definition: Diffusion de programmes sonores par les ondes ; station qui les émet.
      example: Elle travaille pour une radio locale.
      synonyms: [station]
    - definition: Appareil qui reçoit ces programmes.
      example: Allume la radio.
      synonyms: [poste, transistor, récepteur]
    - definition: Image de l'intérieur du corps obtenue par rayons X.
      example: La radio montre une fracture.
      synonyms: [radiographie, cliché]
  analogies:
    technique: [onde, fréquence, antenne, émetteur, micro, studio]
    programmes: [émission, chronique, bulletin, interview, animateur, auditeur]
- lemma: raison
  category: n.f.
  etymology: Du latin ratio, « calcul ».
  senses:
    - definition: Ce qui explique ou justifie un fait, un acte.
      example: J'ignore la raison de son départ.
      synonyms: [motif, cause, explication, pourquoi]
    - definition: Faculté de penser et de bien juger.
      example: Fiez-vous à votre raison.
      synonyms: [jugement, intelligence, discernement, entendement (sout.)]
      antonyms: [folie, déraison]
    - definition: Avec « avoir » ou « donner », position de celui qui est dans le vrai.
      example: Tu as raison de te méfier.
      antonyms: [tort]
- lemma: ramener
  category: v.
  senses:
    - definition: Faire revenir quelqu'un avec soi à son point de départ.
      example: Je te ramène chez toi.
      synonyms: [raccompagner, reconduire]
    - definition: Faire renaître un état antérieur.
      example: Son discours a ramené le calme.
      synonyms: [rétablir, restaurer]
    - definition: Porter à un niveau plus bas.
      example: Le délai a été ramené à huit jours.
      synonyms: [réduire, abaisser, limiter]
    - definition: Revenir avec une chose.
      labels: [familier]
      example: Elle a ramené des épices de son voyage.
      synonyms: [rapporter]
- lemma: rang
  category: n.m.
  senses:
    - definition: Suite de personnes ou de choses placées côte à côte.
      example: Il a planté deux rangs de poireaux.
      synonyms: [rangée, ligne]
    - definition: Place dans un classement ou une hiérarchie.
      example: Ce pays occupe le troisième rang mondial.
      synonyms: [place, position, échelon]
- lemma: ranger
  category: v.
  senses:
    - definition: Mettre en ordre ou à sa place.
      example: Range tes papiers.
      synonyms: [classer, ordonner, trier]
      antonyms: [déranger, éparpiller]
    - definition: Mettre un véhicule sur le côté.
      example: Il range sa voiture le long du trottoir.
      synonyms: [garer, parquer]
    - definition: Adopter l'avis d'un autre.
      labels: [pronominal]
      example: Je me range à votre opinion.
      synonyms: [se rallier, se rendre, souscrire]
  analogies:
    meubles: [armoire, placard, commode, étagère, buffet, bibliothèque]
    contenants: [boîte, tiroir, casier, classeur, coffre, étui]
- lemma: rapide
  category: adj.
  etymology: Du latin rapidus, « qui entraîne ».
  senses:
    - definition: Qui se déplace ou agit à grande vitesse.
      example: Ce joueur est très rapide.
      synonyms: [vif, prompt, leste, véloce (litt.)]
      antonyms: [lent]
    - definition: Qui prend peu de temps.
      example: Un examen rapide a suffi.
      synonyms: [bref, sommaire, hâtif, expéditif]
      antonyms: [long]
- lemma: rapidement
  category: adv.
  senses:
    - definition: À vive allure ou en peu de temps.
      example: Il a rapidement compris.
      synonyms: [vite, promptement]
      antonyms: [lentement]
- lemma: rappeler
  category: v.
  senses:
    - definition: Remettre en mémoire.
      example: Rappelez-moi votre nom.
      synonyms: [redire, répéter]
    - definition: Avoir ou retrouver en mémoire.
      labels: [pronominal]
      example: Je me rappelle que tu étais là.
      synonyms: [se souvenir, se remémorer]
      antonyms: [oublier]
    - definition: Téléphoner de nouveau ou en retour.
      example: Je te rappelle ce soir.
      synonyms: [recontacter]
    - definition: Faire penser à, par ressemblance.
      example: Ce paysage rappelle la Toscane.
      synonyms: [évoquer, suggérer]
- lemma: rapport
  category: n.m.
  senses:
    - definition: Lien entre deux ou plusieurs choses.
      example: Il n'y a aucun rapport entre ces faits.
      synonyms: [lien, relation, corrélation, connexion]
    - definition: Texte ou discours qui rend compte d'une mission, d'une étude.
      example: L'experte a remis son rapport.
      synonyms: [exposé, bilan, procès-verbal]
    - definition: Au pluriel, manière dont des personnes vivent ou traitent ensemble.
      example: Nous avons de bons rapports avec nos voisins.
      synonyms: [relation, contact, échange]
    - definition: Quotient de deux grandeurs.
      example: Le rapport est de un à dix.
      synonyms: [proportion, ratio]
- lemma: rapporter
  category: v.
  senses:
    - definition: Remettre une chose là où elle était, ou revenir avec elle.
      example: Rapporte-moi mon livre demain.
      synonyms: [rendre, restituer, redonner]
      antonyms: [emporter]
    - definition: Procurer un gain.
      example: Ce placement rapporte mille euros par an.
      synonyms: [produire, procurer, générer]
      antonyms: [coûter]
    - definition: Faire connaître ce que l'on a vu ou entendu.
      example: On m'a rapporté vos propos.
      synonyms: [répéter, relater, raconter, citer]
    - definition: Avoir un lien avec.
      labels: [pronominal]
      example: Cette note se rapporte au premier chapitre.
      synonyms: [se rattacher, se référer, s'appliquer]
- lemma: rapprocher
  category: v.
  senses:
    - definition: Mettre plus près.
      example: Rapproche ta chaise.
      synonyms: [approcher, avancer]
      antonyms: [éloigner, écarter]
    - definition: Rendre des personnes plus unies.
      example: Cette épreuve les a rapprochés.
      synonyms: [unir, souder, réconcilier, lier]
      antonyms: [diviser]
    - definition: Mettre en parallèle.
      example: Il faut rapprocher ces deux témoignages.
      synonyms: [comparer, confronter]
