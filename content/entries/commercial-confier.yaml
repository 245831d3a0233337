- lemma: commercial
  category: adj.
  senses:
    - definition: Qui concerne l'achat et la vente.
      example: Les échanges commerciaux se développent.
      synonyms: [marchand]
    - definition: Conçu avant tout pour rapporter de l'argent.
      example: Son dernier film est très commercial.
      labels: [péjoratif]
- lemma: commettre
  category: v.
  etymology: Du latin committere.
  senses:
    - definition: Accomplir un acte blâmable ou regrettable.
      example: Il a commis un crime.
      synonyms: [perpétrer, accomplir]
    - definition: Charger officiellement quelqu'un d'une mission.
      labels: [droit]
      example: Le juge a commis un expert.
      synonyms: [désigner, nommer, mandater]
- lemma: commis
  category: n.m.
  senses:
    - definition: Employé subalterne d'un bureau, d'un magasin ou d'une cuisine.
      example: Le commis épluche les légumes.
      synonyms: [aide, apprenti, employé]
- lemma: commission
  category: n.f.
  senses:
    - definition: Groupe de personnes chargées d'étudier une question.
      example: Une commission enquête sur l'accident.
      synonyms: [comité, conseil]
    - definition: Part du prix qui revient à un intermédiaire.
      example: L'agent touche une commission sur chaque vente.
      synonyms: [pourcentage, courtage]
    - definition: Message ou service dont on se charge pour autrui.
      example: Je lui transmettrai la commission.
      synonyms: [message]
    - definition: Au pluriel, achats de tous les jours.
      example: Il est sorti faire les commissions.
      synonyms: [course, emplette, provision]
- lemma: commun
  category: adj.
  etymology: Du latin communis.
  senses:
    - definition: Qui appartient à plusieurs, ou se fait à plusieurs.
      example: C'est le fruit d'un travail commun.
      synonyms: [collectif, conjoint, partagé]
      antonyms: [individuel, personnel]
    - definition: Que l'on rencontre souvent.
      example: Le moineau est un oiseau commun.
      synonyms: [répandu, courant, banal, ordinaire]
      antonyms: [rare]
    - definition: Qui manque de distinction.
      example: Il a des manières communes.
      synonyms: [vulgaire, quelconque]
      antonyms: [distingué]
- lemma: communauté
  category: n.f.
  senses:
    - definition: Groupe de personnes unies par des intérêts, une origine ou un mode de vie.
      example: Chacun travaille pour le bien de la communauté.
      synonyms: [collectivité, groupe, société]
    - definition: Groupe de religieux qui vivent sous une même règle.
      example: Une communauté de moines occupe l'abbaye.
      synonyms: [congrégation, ordre]
    - definition: Caractère de ce qui est partagé.
      example: Une communauté de vues les rapproche.
      synonyms: [identité, unité, convergence]
      antonyms: [divergence]
- lemma: communication
  category: n.f.
  senses:
    - definition: Échange d'informations ou de pensées entre des personnes.
      example: La communication est difficile entre eux.
      synonyms: [dialogue, échange, contact]
    - definition: Liaison par téléphone.
      example: La communication a été coupée.
      synonyms: [appel, liaison, ligne]
    - definition: Information présentée à un auditoire.
      example: J'ai une communication importante à vous faire.
      synonyms: [annonce, déclaration]
    - definition: Ensemble des moyens par lesquels un organisme soigne son image.
      example: La marque dépense beaucoup en communication.
      synonyms: [publicité, promotion]
  analogies:
    moyens: [parole, geste, courrier, téléphone, courriel]
    médias: [presse, radio, télévision, affichage, internet]
- lemma: compagnie
  category: n.f.
  senses:
    - definition: Fait d'être auprès de quelqu'un.
      example: J'apprécie sa compagnie.
      synonyms: [présence, fréquentation, société (litt.)]
      antonyms: [solitude]
    - definition: Grande entreprise, surtout de transport ou d'assurances.
      example: Il est pilote dans une compagnie aérienne.
      synonyms: [société, entreprise, firme]
    - definition: Groupe permanent de comédiens ou de danseurs.
      example: La compagnie part en tournée.
      synonyms: [troupe]
    - definition: Unité militaire commandée par un capitaine.
      example: Deux compagnies défendent le pont.
- lemma: compagnon
  category: n.m.
  etymology: Du bas latin companio, « celui qui partage le pain ».
  senses:
    - definition: Celui qui partage les occupations ou le sort d'un autre.
      example: Il a retrouvé ses compagnons de voyage.
      synonyms: [camarade, ami, partenaire]
    - definition: Homme avec qui l'on vit en couple.
      example: Elle est venue avec son compagnon.
      synonyms: [conjoint, concubin, ami, chum (Québec)]
    - definition: Artisan qualifié qui a fini son apprentissage et travaille pour un maître.
      example: Le charpentier emploie deux compagnons.
      synonyms: [ouvrier]
- lemma: comparer
  category: v.
  etymology: Du latin comparare.
  senses:
    - definition: Examiner les ressemblances et les différences de plusieurs choses.
      example: Comparez les deux versions du texte.
      synonyms: [confronter, rapprocher, collationner]
    - definition: Présenter une chose comme semblable à une autre.
      example: Le poète compare la vie à un voyage.
      synonyms: [assimiler]
- lemma: compétence
  category: n.f.
  senses:
    - definition: Savoir et expérience qui permettent de bien faire un travail.
      example: Sa compétence est reconnue de tous.
      synonyms: [savoir-faire, expertise, qualification, capacité]
      antonyms: [incompétence]
    - definition: Domaine dans lequel une autorité a le droit d'agir.
      example: Cela relève de la compétence du maire.
      synonyms: [ressort, attribution, autorité]
- lemma: compétition
  category: n.f.
  etymology: De l'anglais competition, d'origine latine.
  senses:
    - definition: Rencontre sportive où l'on se dispute la victoire.
      example: Elle participe à une compétition de judo.
      synonyms: [épreuve, tournoi, championnat]
    - definition: Lutte entre ceux qui visent le même avantage.
      example: La compétition est rude entre ces entreprises.
      synonyms: [concurrence, rivalité, lutte]
      antonyms: [coopération]
  analogies:
    étapes: [qualification, éliminatoire, manche, demi-finale, finale]
    récompenses: [médaille, coupe, trophée, podium, titre]
- lemma: complet
  category: adj.
  etymology: Du latin completus, « rempli ».
  senses:
    - definition: Auquel il ne manque rien.
      example: Voici la liste complète.
      synonyms: [entier, intégral, exhaustif]
      antonyms: [incomplet, partiel]
    - definition: Où il ne reste plus de place.
      example: Le train est complet.
      synonyms: [plein, bondé, comble]
      antonyms: [vide]
    - definition: Porté au plus haut degré.
      example: C'est un échec complet.
      synonyms: [total, absolu]
      antonyms: [relatif]
- lemma: complètement
  category: adv.
  senses:
    - definition: Tout à fait, sans rien excepter.
      example: La maison a été complètement rénovée.
      synonyms: [entièrement, totalement, intégralement]
      antonyms: [partiellement]
- lemma: complexe
  category: adj.
  etymology: Du latin complexus, de complecti, « embrasser ».
  senses:
    - definition: Fait de nombreux éléments dont les rapports sont malaisés à saisir.
      example: La situation est complexe.
      synonyms: [compliqué, difficile, délicat]
      antonyms: [simple]
- lemma: complexe
  category: n.m.
  senses:
    - definition: Sentiment d'infériorité qui gêne la conduite.
      example: Sa petite taille lui donne des complexes.
      synonyms: [inhibition, blocage]
    - definition: Groupe de bâtiments destinés à une même activité.
      example: La ville construit un complexe sportif.
      synonyms: [centre, ensemble]
- lemma: compliquer
  category: v.
  etymology: Du latin complicare, « plier ensemble ».
  senses:
    - definition: Rendre plus difficile à faire ou à comprendre.
      example: Ces détails compliquent l'affaire.
      synonyms: [embrouiller, complexifier, obscurcir]
      antonyms: [simplifier, faciliter]
    - definition: Prendre un tour plus difficile.
      labels: [pronominal]
      example: La situation se complique.
      synonyms: [s'aggraver, se gâter, se corser (fam.)]
      antonyms: [s'arranger]
- lemma: comportement
  category: n.m.
  senses:
    - definition: Manière d'agir et de réagir.
      example: Son comportement a changé depuis la rentrée.
      synonyms: [conduite, attitude]
- lemma: comporter
  category: v.
  senses:
    - definition: Avoir parmi ses éléments ou ses caractères.
      example: L'examen comporte trois épreuves.
      synonyms: [comprendre, compter, inclure, contenir]
    - definition: Avoir telle manière d'agir.
      labels: [pronominal]
      example: Il s'est comporté en adulte.
      synonyms: [se conduire, agir, réagir]
- lemma: composé
  category: adj.
  senses:
    - definition: Formé de plusieurs éléments.
      example: Elle a préparé une salade composée.
      antonyms: [simple]
    - definition: Se dit d'un temps formé d'un auxiliaire et d'un participe passé.
      labels: [grammaire]
      example: Le plus-que-parfait est un temps composé.
      antonyms: [simple]
- lemma: composer
  category: v.
  senses:
    - definition: Former un tout en assemblant des éléments, ou en être les éléments.
      example: Douze membres composent le jury.
      synonyms: [constituer, former]
    - definition: Créer une œuvre musicale ou poétique.
      example: Elle a composé trois symphonies.
      synonyms: [écrire, créer]
    - definition: Former un numéro sur un clavier.
      example: Composez votre code.
      synonyms: [taper, saisir]
    - definition: S'accorder en faisant des concessions.
      example: Il faut composer avec l'opposition.
      synonyms: [transiger, négocier, s'entendre]
- lemma: comprendre
  category: v.
  etymology: Du latin comprehendere, « saisir ».
  senses:
    - definition: Percevoir le sens de quelque chose.
      example: Je n'ai pas compris la question.
      synonyms: [saisir, piger (fam.), capter (fam.)]
    - definition: Entrer dans les raisons ou les sentiments de quelqu'un.
      example: Je comprends votre inquiétude.
      synonyms: [concevoir, admettre, s'expliquer]
    - definition: Avoir en soi comme partie.
      example: Le prix comprend le petit déjeuner.
      synonyms: [inclure, englober, comporter]
      antonyms: [exclure]
- lemma: compte
  category: n.m.
  etymology: Du bas latin computus.
  senses:
    - definition: Détermination d'une quantité, et nombre obtenu.
      example: Faisons le compte des présents.
      synonyms: [calcul, total, dénombrement]
    - definition: État des sommes qu'une personne dépose dans une banque et en retire.
      example: Mon salaire est versé sur ce compte.
    - definition: Au pluriel, relevé des recettes et des dépenses.
      example: Le trésorier présente les comptes.
      synonyms: [bilan]
    - definition: Accès personnel à un service en ligne.
      example: Elle a supprimé son compte.
      synonyms: [profil]
    - definition: Après « se rendre », marque que l'on s'aperçoit de quelque chose.
      example: Il s'est rendu compte de son erreur.
    - definition: Après « tenir », marque que l'on prend une chose en considération.
      example: Nous tiendrons compte de vos remarques.
- lemma: compter
  category: v.
  etymology: Du latin computare, « calculer ».
  senses:
    - definition: Déterminer le nombre d'éléments d'un ensemble.
      example: Le berger compte ses moutons.
      synonyms: [dénombrer, recenser]
    - definition: Énoncer la suite des nombres.
      example: Elle sait compter jusqu'à cent.
    - definition: Avoir l'intention de faire quelque chose.
      example: Je compte partir demain.
      synonyms: [penser, espérer]
    - definition: Se fier à quelqu'un ou à quelque chose.
      example: Nous comptons sur votre aide.
      synonyms: [tabler, miser]
    - definition: Avoir de la valeur.
      example: Seul le résultat compte.
      synonyms: [importer]
    - definition: Être formé de tel nombre d'éléments.
      example: L'immeuble compte dix étages.
      synonyms: [comporter, comprendre, avoir]
- lemma: comte
  category: n.m.
  etymology: Du latin comes, comitis, « compagnon ».
  senses:
    - definition: Noble dont le titre se situe entre ceux de marquis et de vicomte.
      example: Le comte de Toulouse était un puissant seigneur.
  analogies:
    titres de noblesse: [prince, duc, marquis, vicomte, baron, chevalier]
    féodalité: [fief, vassal, suzerain, seigneur, blason]
- lemma: con
  category: adj.
  senses:
    - definition: Totalement dépourvu d'intelligence.
      labels: [vulgaire]
      example: Ce jeu est vraiment con.
      synonyms: [bête, stupide, idiot, débile (fam.)]
      antonyms: [intelligent]
- lemma: con
  category: n.
  senses:
    - definition: Personne stupide ou désagréable.
      labels: [vulgaire]
      example: Il m'a pris pour un con.
      synonyms: [imbécile, idiot, crétin (fam.), abruti (fam.)]
- lemma: concentrer
  category: v.
  senses:
    - definition: Réunir en un même point ce qui était épars.
      example: Le général concentre ses troupes à la frontière.
      synonyms: [rassembler, regrouper, masser]
      antonyms: [disperser]
    - definition: Fixer toute son attention sur un objet.
      labels: [pronominal]
      example: Concentre-toi sur ton travail.
      synonyms: [se focaliser]
      antonyms: [se disperser]
- lemma: concept
  category: n.m.
  etymology: Du latin conceptus.
  senses:
    - definition: Représentation générale et abstraite d'une réalité.
      example: Le philosophe définit le concept de liberté.
      synonyms: [notion, idée]
    - definition: Idée directrice d'un produit ou d'un projet.
      example: Ce restaurant repose sur un concept original.
      synonyms: [principe, formule, idée]
- lemma: concerner
  category: v.
  senses:
    - definition: Avoir rapport à quelqu'un ou à quelque chose.
      example: Cette mesure concerne tous les salariés.
      synonyms: [toucher, viser, intéresser]
- lemma: concert
  category: n.m.
  etymology: De l'italien concerto, « accord ».
  senses:
    - definition: Séance où l'on joue de la musique en public.
      example: La pianiste donne un concert ce soir.
      synonyms: [récital, spectacle]
    - definition: Ensemble de bruits ou de voix qui s'élèvent en même temps.
      example: Un concert de protestations accueillit la nouvelle.
      synonyms: [chœur]
  analogies:
    interprètes: [orchestre, soliste, chorale, quatuor, groupe]
    déroulement: [programme, ouverture, entracte, applaudissement, rappel]
- lemma: concevoir
  category: v.
  etymology: Du latin concipere.
  senses:
    - definition: Former un projet dans son esprit et en établir le plan.
      example: Cette architecte a conçu le musée.
      synonyms: [imaginer, élaborer, créer, dessiner]
    - definition: Se représenter par la pensée.
      example: Je conçois que vous soyez déçu.
      synonyms: [comprendre, admettre, imaginer]
    - definition: Donner l'existence à un enfant par la fécondation.
      example: Ils ont conçu leur fille au printemps.
      synonyms: [engendrer]
- lemma: conclure
  category: v.
  etymology: Du latin concludere, « enfermer, finir ».
  senses:
    - definition: Arrêter un accord de façon définitive.
      example: Les deux pays ont conclu un traité.
      synonyms: [signer, passer, sceller]
      antonyms: [rompre]
    - definition: Donner une fin à un discours ou à un écrit.
      example: Elle a conclu son exposé par une citation.
      synonyms: [terminer, achever, clore, finir]
      antonyms: [commencer]
    - definition: Tirer une conséquence de ce que l'on sait.
      example: J'en conclus qu'il ne viendra pas.
      synonyms: [déduire, inférer (sout.)]
- lemma: conclusion
  category: n.f.
  senses:
    - definition: Partie qui termine un texte ou un récit.
      example: Il me reste à rédiger la conclusion.
      synonyms: [fin, épilogue]
      antonyms: [introduction]
    - definition: Conséquence tirée d'un raisonnement.
      example: Quelle conclusion tirez-vous de ces faits ?
      synonyms: [enseignement, leçon, déduction]
    - definition: Arrangement définitif d'une affaire.
      example: La conclusion du contrat est imminente.
      synonyms: [signature]
- lemma: concours
  category: n.m.
  etymology: Du latin concursus, « affluence, rencontre ».
  senses:
    - definition: Épreuve où des candidats se disputent un nombre limité de places ou de prix.
      example: Elle a gagné un concours de piano.
      synonyms: [compétition, épreuve]
    - definition: Part prise à l'action d'autrui.
      example: Le film a été tourné avec le concours des habitants.
      synonyms: [aide, participation, collaboration, appui]
    - definition: Rencontre de plusieurs faits.
      example: C'est un heureux concours de circonstances.
- lemma: condamné
  category: n.
  senses:
    - definition: Personne à qui un tribunal a infligé une peine.
      example: Le condamné a demandé sa grâce.
- lemma: condition
  category: n.f.
  etymology: Du latin condicio.
  senses:
    - definition: Ce qui est exigé pour qu'une chose ait lieu.
      example: Vous remplissez toutes les conditions.
      synonyms: [exigence, critère, obligation]
    - definition: Au pluriel, ensemble des faits qui entourent une action.
      example: Ils travaillent dans des conditions difficiles.
      synonyms: [circonstance]
    - definition: Disposition du corps.
      example: L'athlète est en excellente condition physique.
      synonyms: [forme]
    - definition: Place occupée dans la société ou dans le monde.
      example: Il est de condition modeste.
      synonyms: [milieu, origine, rang]
- lemma: conduire
  category: v.
  etymology: Du latin conducere.
  senses:
    - definition: Être aux commandes d'un véhicule.
      example: Elle conduit un camion.
      synonyms: [piloter, manœuvrer]
    - definition: Faire aller quelqu'un quelque part en allant avec lui.
      example: Je conduis les enfants à l'école.
      synonyms: [emmener, accompagner, mener]
    - definition: Avoir pour aboutissement.
      example: Cette politique conduit à l'échec.
      synonyms: [mener, aboutir]
    - definition: Être à la tête d'une action.
      example: Le juge conduit l'enquête.
      synonyms: [diriger, mener, piloter]
    - definition: Avoir telle manière d'agir.
      labels: [pronominal]
      example: Il s'est mal conduit.
      synonyms: [se comporter, agir, se tenir]
  analogies:
    commandes: [volant, pédale, frein, embrayage, clignotant]
    manœuvres: [démarrer, accélérer, freiner, doubler, se garer]
- lemma: conduit
  category: n.m.
  senses:
    - definition: Passage étroit et fermé par lequel s'écoule un liquide ou un gaz.
      example: Le conduit d'aération est bouché.
      synonyms: [tuyau, canalisation, gaine, tube]
- lemma: conférence
  category: n.f.
  senses:
    - definition: Discours instructif prononcé devant un public.
      example: Elle donne une conférence sur les volcans.
      synonyms: [exposé, causerie, cours]
    - definition: Réunion où l'on traite d'une question importante.
      example: Une conférence internationale s'ouvre à Genève.
      synonyms: [congrès, sommet, colloque, rencontre]
- lemma: confiance
  category: n.f.
  senses:
    - definition: Sentiment de pouvoir s'en remettre à quelqu'un ou à quelque chose.
      example: J'ai confiance en son jugement.
      synonyms: [foi]
      antonyms: [méfiance, défiance]
    - definition: Sentiment d'être à la hauteur.
      example: Elle aborde l'examen avec confiance.
      synonyms: [assurance, sérénité, optimisme]
      antonyms: [appréhension]
- lemma: confier
  category: v.
  senses:
    - definition: Remettre aux soins de quelqu'un.
      example: J'ai confié mes clés à la voisine.
      synonyms: [laisser, remettre, donner]
      antonyms: [retirer]
    - definition: Dire sous le sceau du secret.
      example: Il m'a confié ses craintes.
      synonyms: [avouer, révéler, livrer, dévoiler]
      antonyms: [cacher]
    - definition: Faire part de ses pensées intimes.
      labels: [pronominal]
      example: Elle se confie à sa sœur.
      synonyms: [s'ouvrir, se livrer, s'épancher]
