- lemma: disque
  category: n.m.
  etymology: Du latin discus, « palet », emprunté au grec.
  senses:
    - definition: Support plat et rond sur lequel sont enregistrés des sons ou des données.
      example: Elle vient de sortir un nouveau disque.
      synonyms: [album, enregistrement, vinyle]
    - definition: Objet ou surface de forme circulaire et plate.
      example: Découpez un disque de pâte.
      synonyms: [rond, cercle, rondelle]
    - definition: Palet que lancent les athlètes.
      example: Il est champion du lancer du disque.
  analogies:
    écouter un disque: [platine, tourne-disque, sillon, pochette, plage, disquaire]
- lemma: distance
  category: n.f.
  etymology: Du latin distantia.
  senses:
    - definition: Longueur qui sépare deux points.
      example: Mesurez la distance entre les deux poteaux.
      synonyms: [écart, intervalle, espace, écartement]
    - definition: Attitude de celui qui ne s'implique pas ou refuse la familiarité.
      example: Il en parle avec une certaine distance.
      synonyms: [recul, détachement, réserve]
  analogies:
    unités de distance: [mètre, kilomètre, mille, lieue, année-lumière]
- lemma: distinguer
  category: v.
  senses:
    - definition: Reconnaître comme n'étant pas la même chose.
      example: Il ne distingue pas le vrai du faux.
      synonyms: [différencier, discerner, démêler, séparer]
      antonyms: [confondre]
    - definition: Percevoir nettement par les sens.
      example: On distingue un clocher au loin.
      synonyms: [apercevoir, voir, discerner]
    - definition: Se faire remarquer.
      labels: [pronominal]
      example: Elle s'est distinguée par son courage.
      synonyms: [s'illustrer, se signaler, briller]
- lemma: dit
  category: adj.
  senses:
    - definition: Connu sous tel surnom.
      example: Jean-Baptiste Poquelin, dit Molière, est né à Paris.
      synonyms: [appelé]
    - definition: Arrêté d'un commun accord.
      example: Il arriva à l'heure dite.
      synonyms: [convenu, fixé, prévu]
- lemma: division
  category: n.f.
  senses:
    - definition: Action de séparer en plusieurs parties.
      example: La division du terrain a donné trois lots.
      synonyms: [partage, découpage, fractionnement, morcellement]
      antonyms: [réunion]
    - definition: Opération qui cherche combien de fois un nombre en contient un autre.
      example: Cette division tombe juste.
      antonyms: [multiplication]
    - definition: Désaccord au sein d'un groupe.
      example: Ce projet sème la division.
      synonyms: [discorde, désunion, zizanie]
      antonyms: [union]
    - definition: Grande unité d'une armée, d'une entreprise ou d'un championnat.
      example: Le club monte en première division.
  analogies:
    termes de l'opération: [dividende, diviseur, quotient, reste, fraction]
- lemma: dizaine
  category: n.f.
  senses:
    - definition: Groupe de dix unités, exactement ou à peu près.
      example: Une dizaine de personnes attendaient.
- lemma: docteur
  category: n.
  etymology: Du latin doctor, « celui qui enseigne ».
  senses:
    - definition: Personne habilitée à soigner les malades.
      example: Il faut appeler le docteur.
      synonyms: [médecin, toubib (fam.)]
    - definition: Titulaire du grade universitaire obtenu après une thèse.
      example: Elle est docteur en physique.
  analogies:
    chez le docteur: [cabinet, consultation, ordonnance, diagnostic, stéthoscope, ausculter]
- lemma: document
  category: n.m.
  etymology: Du latin documentum, « leçon, preuve ».
  senses:
    - definition: Écrit ou objet qui sert de preuve ou de source d'information.
      example: Joignez ces documents à votre demande.
      synonyms: [pièce, papier, justificatif]
    - definition: Fichier créé à l'aide d'un logiciel.
      example: Enregistre le document avant de fermer.
      synonyms: [fichier, texte]
  analogies:
    documents officiels: [acte, certificat, attestation, passeport, contrat, permis]
    conserver des documents: [archiver, classeur, dossier, numériser, photocopie]
- lemma: doigt
  category: n.m.
  etymology: Du latin digitus.
  senses:
    - definition: Chacune des cinq parties mobiles qui terminent la main.
      example: Elle porte une bague à chaque doigt.
    - definition: Très petite quantité de boisson.
      example: Je prendrai un doigt de porto.
      synonyms: [goutte, larme, soupçon]
  analogies:
    les cinq doigts: [pouce, index, majeur, annulaire, auriculaire]
    parties du doigt: [phalange, ongle, pulpe, jointure, cuticule]
- lemma: dollar
  category: n.m.
  etymology: Mot anglais, du bas allemand daler, « thaler ».
  senses:
    - definition: Monnaie des États-Unis, du Canada et de plusieurs autres pays.
      example: Le billet coûte vingt dollars.
      synonyms: [piastre (Québec)]
- lemma: domaine
  category: n.m.
  etymology: Du latin dominium, « propriété ».
  senses:
    - definition: Ensemble de ce qui relève d'une science, d'un art ou d'une activité.
      example: Elle est experte dans son domaine.
      synonyms: [spécialité, secteur, discipline, branche, champ]
    - definition: Grande propriété faite de terres.
      example: Ils exploitent un domaine viticole.
      synonyms: [propriété, exploitation, terre]
- lemma: domestiquer
  category: v.
  senses:
    - definition: Habituer une espèce sauvage à vivre auprès de l'homme et à le servir.
      example: L'homme a domestiqué le cheval il y a des millénaires.
      synonyms: [apprivoiser, dompter, dresser]
    - definition: Rendre utilisable une force de la nature.
      example: Les barrages ont domestiqué le fleuve.
      synonyms: [maîtriser, dompter, discipliner]
- lemma: domicile
  category: n.m.
  etymology: Du latin domicilium, de domus, « maison ».
  senses:
    - definition: Lieu où l'on habite d'ordinaire.
      example: Il a regagné son domicile vers minuit.
      synonyms: [logement, maison, résidence, foyer, demeure (sout.)]
- lemma: dommage
  category: n.m.
  senses:
    - definition: Atteinte portée à des biens ou à une personne.
      example: La grêle a causé de gros dommages.
      synonyms: [dégât, ravage, préjudice, perte]
    - definition: Chose regrettable.
      example: Quel dommage que tu partes déjà !
- lemma: don
  category: n.m.
  etymology: Du latin donum.
  senses:
    - definition: Ce que l'on offre sans rien attendre en retour.
      example: L'association vit des dons du public.
      synonyms: [offrande, donation, cadeau, obole, libéralité (sout.)]
    - definition: Aptitude que l'on a de naissance.
      example: Elle a un don pour les langues.
      synonyms: [talent, aptitude, disposition, facilité]
- lemma: donner
  category: v.
  etymology: Du latin donare.
  senses:
    - definition: Céder sans rien demander en échange.
      example: Il a donné son vélo à sa nièce.
      synonyms: [offrir, céder, laisser, léguer]
      antonyms: [recevoir, prendre]
    - definition: Mettre entre les mains de quelqu'un.
      example: Donne-moi le marteau.
      synonyms: [passer, tendre, remettre, filer (fam.)]
    - definition: Faire connaître.
      example: Pouvez-vous me donner votre adresse ?
      synonyms: [indiquer, communiquer, fournir, dire]
    - definition: Avoir pour fruit ou pour résultat.
      example: Ce pommier donne de beaux fruits.
      synonyms: [produire, porter, fournir]
    - definition: Faire éprouver.
      example: Ce voyage m'a donné bien du plaisir.
      synonyms: [procurer, causer, apporter]
    - definition: Être orienté vers un lieu.
      example: La chambre donne sur le jardin.
      synonyms: [ouvrir]
- lemma: dormir
  category: v.
  etymology: Du latin dormire.
  senses:
    - definition: Être plongé dans le sommeil.
      example: Le bébé dort dans son berceau.
      synonyms: [sommeiller, roupiller (fam.), pioncer (pop.), reposer (litt.)]
      antonyms: [veiller]
    - definition: Rester inutilisé ou oublié.
      labels: [figuré]
      example: Ce manuscrit dort dans un tiroir.
      synonyms: [traîner, moisir (fam.)]
  analogies:
    pour dormir: [lit, oreiller, couette, pyjama, berceuse, somnifère]
    en dormant: [rêver, ronfler, cauchemar, somnambule, sieste]
- lemma: dos
  category: n.m.
  etymology: Du latin dorsum.
  senses:
    - definition: Partie arrière du corps, des épaules aux reins.
      example: Il courbe le dos sous la charge.
      synonyms: [échine]
    - definition: Face arrière ou bombée d'une chose.
      example: Signez au dos du chèque.
      synonyms: [verso, revers]
      antonyms: [recto]
  analogies:
    anatomie du dos: [vertèbre, omoplate, rachis, lombaire, sacrum]
    maux de dos: [lumbago, sciatique, scoliose, lombalgie, courbature]
- lemma: dossier
  category: n.m.
  etymology: Dérivé de dos.
  senses:
    - definition: Ensemble de documents ou de fichiers réunis sur un même sujet.
      example: Il manque une pièce à votre dossier.
    - definition: Question à traiter.
      example: Le ministre connaît bien ce dossier.
      synonyms: [affaire, sujet, question]
    - definition: Partie d'un siège contre laquelle on s'appuie.
      example: Sa veste pend au dossier de la chaise.
  analogies:
    ranger un dossier: [chemise, classeur, pochette, intercalaire, archiver]
- lemma: double
  category: adj.
  etymology: Du latin duplus.
  senses:
    - definition: Qui vaut deux fois autant ou comprend deux éléments semblables.
      example: Il a pris une double ration.
      antonyms: [simple]
    - definition: Qui a deux aspects, dont l'un est caché.
      example: Cette phrase a un double sens.
- lemma: double
  category: n.m.
  senses:
    - definition: Quantité multipliée par deux.
      example: Dix est le double de cinq.
      antonyms: [moitié]
    - definition: Second exemplaire d'un objet.
      example: Gardez un double du contrat.
      synonyms: [copie, duplicata, photocopie]
      antonyms: [original]
- lemma: doucement
  category: adv.
  senses:
    - definition: Sans bruit ni brusquerie.
      example: Ferme doucement la porte.
      synonyms: [délicatement, silencieusement, discrètement]
      antonyms: [brutalement, violemment]
    - definition: À faible allure.
      example: Roule doucement, la route glisse.
      synonyms: [lentement, tranquillement, mollo (fam.)]
      antonyms: [vite]
- lemma: douleur
  category: n.f.
  etymology: Du latin dolor.
  senses:
    - definition: Sensation pénible dans une partie du corps.
      example: Ce cachet calmera la douleur.
      synonyms: [mal, souffrance, élancement]
      antonyms: [plaisir]
    - definition: Grande peine morale.
      example: Nous partageons votre douleur.
      synonyms: [chagrin, peine, tristesse, affliction (sout.)]
      antonyms: [joie]
  analogies:
    sortes de douleurs: [migraine, crampe, névralgie, colique, brûlure, courbature]
    contre la douleur: [antalgique, calmant, anesthésie, morphine, aspirine]
- lemma: doute
  category: n.m.
  senses:
    - definition: État de l'esprit qui ne sait pas si une chose est vraie.
      example: Il nous a laissés dans le doute.
      synonyms: [incertitude, perplexité, indécision]
      antonyms: [certitude]
    - definition: Manque de confiance envers quelqu'un ou quelque chose.
      example: J'ai des doutes sur son honnêteté.
      synonyms: [soupçon, réserve, inquiétude]
    - definition: Précédé de « sans », marque la probabilité.
      example: Il a sans doute manqué son train.
- lemma: douter
  category: v.
  etymology: Du latin dubitare, « hésiter ».
  senses:
    - definition: Ne pas être sûr de quelque chose.
      example: Je doute qu'il accepte.
      antonyms: [croire]
    - definition: Ne pas avoir confiance.
      example: Pourquoi doutes-tu de moi ?
      synonyms: [se méfier, se défier (sout.)]
      antonyms: [se fier]
    - definition: Tenir pour probable.
      labels: [pronominal]
      example: Je me doutais qu'il mentait.
      synonyms: [soupçonner, pressentir, deviner]
- lemma: doux
  category: adj.
  etymology: Du latin dulcis.
  senses:
    - definition: Agréable au toucher.
      example: Cette laine est très douce.
      synonyms: [soyeux, moelleux, velouté]
      antonyms: [rêche, rugueux]
    - definition: Qui n'a rien d'excessif ni de rude.
      example: L'hiver a été doux.
      synonyms: [clément, tempéré, tiède]
      antonyms: [rigoureux]
    - definition: Qui ne brusque personne.
      example: Il est doux avec les enfants.
      synonyms: [tendre, gentil, patient, affectueux]
      antonyms: [brutal, dur]
    - definition: D'un goût sucré, ni acide ni piquant.
      example: Je préfère le cidre doux.
      synonyms: [sucré]
      antonyms: [amer, acide]
    - definition: Se dit d'une eau qui n'est pas salée.
      example: La carpe vit en eau douce.
      antonyms: [salé]
- lemma: dresser
  category: v.
  senses:
    - definition: Mettre ou faire tenir à la verticale.
      example: Ils ont dressé un mât sur la place.
      synonyms: [élever, ériger, monter, planter]
      antonyms: [abattre, coucher]
    - definition: Mettre par écrit avec soin.
      example: Dressons la liste des invités.
      synonyms: [établir, rédiger, faire]
    - definition: Habituer un animal à obéir.
      example: Elle dresse des chevaux.
      synonyms: [éduquer, dompter, entraîner]
    - definition: Entrer en lutte.
      labels: [pronominal]
      example: Le peuple s'est dressé contre le tyran.
      synonyms: [se soulever, se révolter, s'insurger]
- lemma: droit
  category: n.m.
  etymology: Du latin directum, « ce qui est juste ».
  senses:
    - definition: Ce qu'il est permis de faire ou d'exiger en vertu d'une règle.
      example: Vous avez le droit de refuser.
      synonyms: [liberté, faculté, possibilité, permission, autorisation]
      antonyms: [interdiction]
    - definition: Ensemble des lois qui régissent une société ; leur étude.
      example: Le droit français protège les locataires.
      synonyms: [législation, loi]
    - definition: Somme à payer à une administration ou à un organisme.
      example: Les droits de douane ont augmenté.
      synonyms: [taxe, frais, redevance]
  analogies:
    métiers du droit: [avocat, juge, notaire, juriste, greffier, procureur]
    sources du droit: [constitution, loi, décret, jurisprudence, coutume, traité]
- lemma: droit
  category: adj.
  senses:
    - definition: Qui ne présente ni courbe ni inclinaison.
      example: La route est droite jusqu'au village.
      synonyms: [rectiligne]
      antonyms: [courbe, sinueux, tordu]
    - definition: Situé du côté opposé à celui du cœur.
      example: Levez la main droite.
      antonyms: [gauche]
    - definition: Qui agit selon la justice et sans tromper.
      example: C'est un homme droit.
      synonyms: [honnête, loyal, intègre, probe (sout.)]
      antonyms: [fourbe]
- lemma: drôle
  category: adj.
  senses:
    - definition: Qui fait rire.
      example: Son histoire est très drôle.
      synonyms: [amusant, comique, cocasse, marrant (fam.), rigolo (fam.)]
      antonyms: [triste]
    - definition: Qui surprend ou intrigue.
      example: C'est drôle, la porte est ouverte.
      synonyms: [bizarre, curieux, étrange, étonnant]
      antonyms: [normal]
- lemma: dû
  category: adj.
  senses:
    - definition: Qui a pour cause.
      example: Le retard est dû à la neige.
      synonyms: [imputable, attribuable, lié]
    - definition: Qui reste à payer.
      example: Réglez les sommes dues avant le 15.
      synonyms: [exigible, impayé]
- lemma: duc
  category: n.m.
  etymology: Du latin dux, « chef ».
  senses:
    - definition: Noble dont le titre est le plus élevé après celui de prince.
      example: Le duc de Bourgogne rivalisait avec le roi.
    - definition: Hibou dont la tête porte deux aigrettes.
      example: Un grand duc niche dans la falaise.
  analogies:
    titres de noblesse: [prince, marquis, comte, vicomte, baron, chevalier]
- lemma: dur
  category: adj.
  etymology: Du latin durus.
  senses:
    - definition: Qui résiste à la pression et se laisse mal entamer.
      example: Ce matelas est trop dur.
      synonyms: [ferme, rigide, raide]
      antonyms: [mou, tendre]
    - definition: Qui demande de gros efforts ou se supporte mal.
      example: Le métier de marin est dur.
      synonyms: [difficile, pénible, rude, éprouvant]
      antonyms: [facile]
    - definition: Qui est sans indulgence.
      example: Tu es trop dur avec lui.
      synonyms: [sévère, strict, intransigeant, impitoyable]
      antonyms: [doux, indulgent]
- lemma: durée
  category: n.f.
  senses:
    - definition: Temps qui s'écoule entre le début et la fin de quelque chose.
      example: Quelle est la durée du trajet ?
      synonyms: [longueur]
  analogies:
    unités de durée: [seconde, minute, heure, jour, semaine, année, siècle]
    de courte durée: [bref, éphémère, fugace, passager, provisoire]
- lemma: durer
  category: v.
  etymology: Du latin durare.
  senses:
    - definition: S'étendre sur un certain temps.
      example: La réunion a duré jusqu'au soir.
      synonyms: [se prolonger, continuer, se poursuivre]
      antonyms: [cesser]
    - definition: Résister à l'usage ou au temps.
      example: Ces chaussures dureront des années.
      synonyms: [tenir, résister, se conserver]
- lemma: eau
  category: n.f.
  etymology: Du latin aqua.
  senses:
    - definition: Liquide transparent, sans odeur ni saveur, indispensable à la vie.
      example: Je voudrais un verre d'eau.
      synonyms: [flotte (fam.)]
    - definition: Masse liquide d'une mer, d'un lac ou d'une rivière.
      example: La barque glisse sur l'eau.
      synonyms: [flot, onde (litt.)]
  analogies:
    états de l'eau: [glace, vapeur, neige, givre, buée, rosée]
    cours et étendues d'eau: [source, ruisseau, rivière, fleuve, étang, lac, mer]
    amener l'eau: [puits, pompe, aqueduc, canalisation, robinet, fontaine]
- lemma: échange
  category: n.m.
  senses:
    - definition: Action de céder une chose pour en recevoir une autre.
      example: Je te propose un échange, ma bille contre ta carte.
      synonyms: [troc, marché]
    - definition: Communication entre des personnes.
      example: Nous avons eu un échange très franc.
      synonyms: [discussion, dialogue, conversation, entretien]
    - definition: Au pluriel, achats et ventes entre pays.
      example: Les échanges avec l'Asie progressent.
      synonyms: [transaction]
- lemma: échanger
  category: v.
  senses:
    - definition: Céder une chose pour en obtenir une autre.
      example: Il a échangé sa moto contre un bateau.
      synonyms: [troquer]
      antonyms: [garder]
    - definition: S'adresser l'un à l'autre des paroles, des regards, des messages.
      example: Ils ont échangé un sourire.
      synonyms: [s'adresser, s'envoyer]
- lemma: échapper
  category: v.
  senses:
    - definition: Ne pas être pris ou atteint.
      example: Il a échappé à ses poursuivants.
    - definition: Ne pas être remarqué, compris ou retenu.
      example: Ce détail m'avait échappé.
    - definition: Quitter un lieu où l'on était retenu.
      labels: [pronominal]
      example: Le perroquet s'est échappé de sa cage.
      synonyms: [s'enfuir, s'évader, se sauver]
- lemma: échec
  category: n.m.
  senses:
    - definition: Fait de ne pas obtenir le résultat espéré.
      example: La négociation s'est soldée par un échec.
      synonyms: [insuccès, revers, fiasco, défaite, flop (fam.)]
      antonyms: [succès, réussite]
    - definition: Au pluriel, jeu où deux adversaires déplacent des pièces sur soixante-quatre cases.
      example: Elle joue aux échecs tous les soirs.
  analogies:
    pièces des échecs: [roi, dame, tour, fou, cavalier, pion]
    partie d'échecs: [échiquier, ouverture, gambit, roque, mat, pat]
- lemma: échelle
  category: n.f.
  etymology: Du latin scala.
  senses:
    - definition: Dispositif fait de deux montants reliés par des barreaux, qui sert à grimper.
      example: Le couvreur monte sur son échelle.
    - definition: Suite de niveaux qui sert à classer ou à mesurer.
      example: L'échelle des salaires a été revue.
      synonyms: [grille, barème, hiérarchie]
    - definition: Rapport entre une longueur sur un plan et la longueur réelle.
      example: Quelle est l'échelle de cette carte ?
    - definition: Ordre de grandeur.
      example: Il faut agir à l'échelle mondiale.
      synonyms: [niveau, échelon]
- lemma: échouer
  category: v.
  senses:
    - definition: Ne pas réussir.
      example: Leur plan a échoué.
      synonyms: [rater, avorter, capoter (fam.), foirer (fam.)]
      antonyms: [réussir, aboutir]
    - definition: Toucher le fond et ne plus pouvoir flotter.
      example: Le voilier a échoué sur un banc de sable.
      synonyms: [s'ensabler, s'enliser]
