- lemma: copine
  category: n.f.
  senses:
    - definition: Fille ou femme avec qui l'on aime partager ses loisirs.
      labels: [familier]
      example: Elle part en vacances avec une copine.
      synonyms: [amie, camarade]
    - definition: Fille ou femme avec qui l'on a une relation sentimentale.
      labels: [familier]
      example: Il vit avec sa copine.
      synonyms: [compagne, blonde (Québec)]
- lemma: corde
  category: n.f.
  etymology: Du latin chorda, du grec khordê, « boyau ».
  senses:
    - definition: Lien long et résistant fait de fils tordus ou tressés.
      example: La barque est attachée par une corde.
      synonyms: [cordage, câble, filin, amarre]
    - definition: Fil tendu qui vibre sur un instrument de musique, ou qui garnit un arc ou une raquette.
      example: Une corde de ma guitare a cassé.
  analogies:
    matières: [chanvre, sisal, jute, nylon, lin]
    instruments: [violon, alto, violoncelle, contrebasse, guitare, harpe]
- lemma: corps
  category: n.m.
  etymology: Du latin corpus.
  senses:
    - definition: Partie matérielle d'un être animé.
      example: La natation fait travailler tout le corps.
      synonyms: [organisme]
      antonyms: [âme, esprit]
    - definition: Ce qui reste d'une personne après sa mort.
      example: Le corps a été retrouvé dans la rivière.
      synonyms: [cadavre, dépouille (sout.)]
    - definition: Objet matériel ou espèce chimique.
      example: Le beurre est un corps gras.
      synonyms: [substance, matière]
    - definition: Ensemble des personnes d'une même profession.
      example: Le corps enseignant est en grève.
    - definition: Partie principale d'une chose.
      example: La note figure dans le corps du texte.
  analogies:
    parties: [tête, cou, tronc, bras, jambe, main, pied]
    organes: [cœur, cerveau, poumon, foie, rein, estomac]
    allure: [silhouette, stature, carrure, taille, corpulence]
- lemma: correspondre
  category: v.
  senses:
    - definition: Être conforme ou équivalent à quelque chose.
      example: Ce poste correspond à mes attentes.
      synonyms: [répondre, satisfaire]
    - definition: Échanger régulièrement des lettres.
      example: Ils ont correspondu pendant vingt ans.
      synonyms: [s'écrire]
- lemma: costume
  category: n.m.
  etymology: De l'italien costume, « coutume ».
  senses:
    - definition: Vêtement composé d'une veste et d'un pantalon assortis.
      example: Il met un costume pour l'entretien.
      synonyms: [complet, costard (fam.)]
    - definition: Manière de se vêtir propre à un pays, à une époque ou à un rôle.
      example: Elle porte un costume de pirate.
      synonyms: [déguisement, habit, tenue]
  analogies:
    pièces: [veste, pantalon, gilet, cravate, pochette]
    confection: [tailleur, essayage, retouche, doublure, revers]
- lemma: côté
  category: n.m.
  senses:
    - definition: Partie droite ou gauche du corps ou d'une chose.
      example: Il dort sur le côté.
      synonyms: [flanc]
    - definition: Chacune des lignes ou des surfaces qui limitent un objet.
      example: Écrivez sur un seul côté de la feuille.
      synonyms: [face]
    - definition: Partie de l'espace vers laquelle on se tourne.
      example: De quel côté est la gare ?
    - definition: Manière dont se présente une personne ou une situation.
      example: Ce métier a ses bons côtés.
      synonyms: [aspect, facette]
    - definition: Groupe que l'on soutient contre un autre.
      example: Je suis de ton côté.
      synonyms: [camp, parti, bord]
    - definition: Précédé de « à », marque la proximité.
      example: La boulangerie est juste à côté.
- lemma: côte
  category: n.f.
  etymology: Du latin costa, « flanc ».
  senses:
    - definition: Bande de terre qui borde la mer.
      example: La route longe la côte.
      synonyms: [littoral, rivage]
    - definition: Partie d'une route qui s'élève.
      example: Le cycliste peine dans la côte.
      synonyms: [montée, pente, raidillon]
      antonyms: [descente]
    - definition: Chacun des os courbes qui forment la cage thoracique.
      example: Il s'est fêlé une côte.
  analogies:
    reliefs du bord de mer: [plage, falaise, dune, crique, baie, cap]
    le thorax: [sternum, vertèbre, poumon, diaphragme, poitrine]
- lemma: coter
  category: v.
  senses:
    - definition: Fixer le cours officiel d'une valeur ou d'une marchandise.
      example: Cette société est cotée en Bourse.
    - definition: Marquer un document d'un repère qui permet de le classer.
      example: L'archiviste cote chaque pièce du dossier.
      synonyms: [numéroter, référencer]
- lemma: cou
  category: n.m.
  etymology: Du latin collum.
  senses:
    - definition: Partie du corps qui unit la tête au tronc.
      example: Elle noue un foulard autour de son cou.
  analogies:
    anatomie: [nuque, gorge, larynx, carotide, vertèbre]
    ce qu'on y porte: [écharpe, foulard, cravate, collier, col]
- lemma: coucher
  category: v.
  etymology: Du latin collocare, « placer ».
  senses:
    - definition: Se mettre au lit ou à l'horizontale.
      labels: [pronominal]
      example: Il se couche sur le canapé.
      synonyms: [s'allonger, s'étendre]
      antonyms: [se lever]
    - definition: Mettre quelqu'un au lit, ou une chose à l'horizontale.
      example: On a couché le blessé sur un brancard.
      synonyms: [allonger, étendre]
      antonyms: [lever, redresser]
    - definition: Passer la nuit quelque part.
      example: Nous coucherons à l'hôtel.
      synonyms: [dormir, loger]
    - definition: Descendre sous l'horizon, en parlant d'un astre.
      labels: [pronominal]
      example: Le soleil se couche tard en juin.
      antonyms: [se lever]
    - definition: Avoir des relations sexuelles.
      labels: [familier]
      example: Ils n'ont jamais couché ensemble.
- lemma: couler
  category: v.
  etymology: Du latin colare, « filtrer ».
  senses:
    - definition: Se déplacer d'un mouvement continu, en parlant d'un liquide.
      example: La sueur coule sur son front.
      synonyms: [ruisseler, dégouliner, s'écouler]
      antonyms: [stagner]
    - definition: Laisser échapper un liquide.
      example: Le robinet coule.
      synonyms: [fuir, goutter]
    - definition: S'enfoncer jusqu'au fond de l'eau.
      example: Le navire a coulé en une heure.
      synonyms: [sombrer, s'abîmer (litt.)]
      antonyms: [flotter]
    - definition: Verser dans un moule une matière qui durcira.
      example: Les maçons coulent le béton.
      synonyms: [verser]
- lemma: couleur
  category: n.f.
  etymology: Du latin color.
  senses:
    - definition: Impression que produit sur l'œil la lumière renvoyée par une surface, indépendamment de sa forme.
      example: J'aime la couleur de ce tissu.
      synonyms: [teinte, coloris, ton, nuance]
    - definition: Substance dont on se sert pour peindre ou pour teindre.
      example: Le peintre mélange ses couleurs.
      synonyms: [peinture, pigment]
    - definition: Orientation des opinions.
      example: J'ignore sa couleur politique.
      synonyms: [tendance, étiquette, orientation]
  analogies:
    l'arc-en-ciel: [rouge, orange, jaune, vert, bleu, indigo, violet]
    qualités: [vif, pâle, clair, foncé, criard, terne]
    en mettre: [peindre, teindre, colorier, barioler, enluminer]
- lemma: coup
  category: n.m.
  senses:
    - definition: Rencontre brutale d'un corps qui vient en frapper un autre.
      example: Il a reçu un coup sur la tête.
      synonyms: [choc, gnon (fam.), horion (litt.)]
    - definition: Décharge d'une arme à feu, ou bruit sec.
      example: On a entendu deux coups de fusil.
    - definition: Mouvement rapide fait avec une partie du corps ou un instrument.
      example: Donne un coup de balai dans l'entrée.
    - definition: Événement qui atteint moralement.
      example: Cette nouvelle a été un coup terrible.
      synonyms: [choc, épreuve]
    - definition: Action hardie, souvent préparée en secret.
      example: Les voleurs ont bien préparé leur coup.
      synonyms: [opération, manœuvre, affaire]
    - definition: Chacune des fois où l'on tente quelque chose.
      example: Elle a réussi au premier coup.
      synonyms: [essai, tentative]
    - definition: Précédé de « tout à », marque la soudaineté.
      example: Tout à coup, la lumière s'est éteinte.
  analogies:
    donnés de la main: [gifle, claque, tape, uppercut, crochet]
    traces: [bleu, bosse, ecchymose, contusion, hématome]
- lemma: coupable
  category: adj.
  etymology: Du latin culpabilis, de culpa, « faute ».
  senses:
    - definition: Qui a commis une faute ou une infraction.
      example: Je me sens coupable.
      synonyms: [fautif, responsable]
      antonyms: [innocent]
    - definition: Qui mérite le blâme, en parlant d'un acte.
      example: C'est une négligence coupable.
      synonyms: [condamnable, répréhensible, blâmable]
      antonyms: [louable]
- lemma: coupable
  category: n.
  senses:
    - definition: Personne qui a commis une faute ou une infraction.
      example: La police recherche le coupable.
      synonyms: [responsable, fautif, auteur]
      antonyms: [innocent]
- lemma: couper
  category: v.
  etymology: Dérivé de coup.
  senses:
    - definition: Diviser avec un instrument tranchant.
      example: Coupe le rôti en fines tranches.
      synonyms: [découper, trancher, tailler, débiter]
    - definition: Blesser en ouvrant la peau.
      example: Un éclat de verre lui a coupé le doigt.
      synonyms: [entailler, taillader]
    - definition: Faire cesser un passage ou une liaison.
      example: On a coupé le courant.
      synonyms: [interrompre, arrêter]
      antonyms: [rétablir]
    - definition: Passer au travers d'une ligne ou d'une voie.
      example: Le sentier coupe la route.
      synonyms: [croiser, traverser]
    - definition: Ôter une partie d'un texte ou d'un film.
      example: Le réalisateur a coupé deux scènes.
      synonyms: [supprimer, retrancher, enlever]
  analogies:
    outils: [couteau, ciseau, scie, hache, sécateur, rasoir]
    en cuisine: [émincer, hacher, trancher, ciseler, escaloper]
- lemma: couple
  category: n.m.
  etymology: Du latin copula, « lien ».
  senses:
    - definition: Deux personnes unies par l'amour ou par le mariage.
      example: Un jeune couple a emménagé à côté.
      synonyms: [ménage]
    - definition: Deux êtres réunis dans une même activité.
      example: Un couple de patineurs entre en piste.
      synonyms: [duo, paire, tandem]
  analogies:
    formes d'union: [mariage, pacs, concubinage, fiançailles, liaison]
    partenaires: [époux, conjoint, mari, femme, compagnon, fiancé]
- lemma: cour
  category: n.f.
  senses:
    - definition: Espace découvert entouré de murs ou de bâtiments.
      example: Les enfants jouent dans la cour.
    - definition: Résidence et entourage d'un souverain.
      example: Toute la cour suivit le roi à Versailles.
      synonyms: [suite, entourage]
    - definition: Juridiction de rang supérieur.
      example: La cour rendra sa décision demain.
      synonyms: [tribunal]
    - definition: Attentions par lesquelles on cherche à séduire.
      example: Il lui fait la cour depuis des mois.
- lemma: courage
  category: n.m.
  etymology: Dérivé de cœur.
  senses:
    - definition: Force morale qui fait affronter le danger ou la souffrance.
      example: Les sauveteurs ont fait preuve de courage.
      synonyms: [bravoure, vaillance, audace, cran (fam.)]
      antonyms: [lâcheté]
    - definition: Ardeur à entreprendre une tâche.
      example: Je n'ai pas le courage de ressortir.
      synonyms: [énergie, force, volonté]
      antonyms: [paresse]
- lemma: courir
  category: v.
  etymology: Du latin currere.
  senses:
    - definition: Se déplacer vite, par une suite de foulées.
      example: Les enfants courent dans le pré.
      synonyms: [galoper, cavaler (fam.)]
    - definition: Aller quelque part en toute hâte.
      example: Je cours à la pharmacie.
      synonyms: [se précipiter, filer (fam.), foncer (fam.)]
    - definition: Passer de bouche en bouche.
      example: Une rumeur court dans le village.
      synonyms: [circuler, se répandre, se propager]
    - definition: S'exposer à un danger.
      example: Vous courez un grand risque.
      synonyms: [prendre]
    - definition: Participer à une épreuve de vitesse.
      example: Elle a couru le marathon.
      synonyms: [disputer]
- lemma: course
  category: n.f.
  senses:
    - definition: Action de se déplacer à vives foulées.
      example: Elle était essoufflée par sa course.
    - definition: Compétition de vitesse.
      example: Il a gagné la course.
      synonyms: [épreuve]
    - definition: Au pluriel, ce que l'on va acheter pour les besoins de tous les jours.
      example: Je fais mes courses le samedi.
      synonyms: [achat, commission, emplette]
    - definition: Déplacement payé d'un taxi.
      example: La course coûte vingt euros.
      synonyms: [trajet]
  analogies:
    épreuves: [sprint, marathon, relais, cross, rallye, régate]
    déroulement: [départ, peloton, échappée, chronomètre, arrivée]
- lemma: court
  category: adj.
  etymology: Du latin curtus, « tronqué ».
  senses:
    - definition: Qui a peu de longueur.
      example: Il a les cheveux courts.
      antonyms: [long]
    - definition: Qui dure peu.
      example: Nous ferons une courte pause.
      synonyms: [bref, petit, rapide]
      antonyms: [long, interminable]
    - definition: Qui suffit à peine.
      labels: [familier]
      example: Dix euros, c'est un peu court.
      synonyms: [juste, insuffisant]
- lemma: cousin
  category: n.
  etymology: Du latin consobrinus.
  senses:
    - definition: Enfant d'un oncle ou d'une tante, ou parent plus éloigné issu d'un même ancêtre.
      example: Je passe l'été chez mes cousins.
- lemma: coût
  category: n.m.
  senses:
    - definition: Somme qu'il faut dépenser pour obtenir ou produire quelque chose.
      example: Le coût des travaux a doublé.
      synonyms: [prix, montant]
    - definition: Ensemble des effets fâcheux d'une action.
      example: Le coût humain de cette guerre est immense.
      synonyms: [bilan, prix]
- lemma: couteau
  category: n.m.
  etymology: Du latin cultellus.
  senses:
    - definition: Instrument tranchant formé d'une lame et d'un manche.
      example: Ce couteau est mal aiguisé.
      synonyms: [lame]
    - definition: Coquillage long et étroit qui s'enfonce dans le sable.
      example: On pêche les couteaux à marée basse.
  analogies:
    parties: [lame, manche, tranchant, pointe, virole]
    instruments voisins: [poignard, scalpel, couperet, machette, cutter]
    entretien: [aiguiser, affûter, meule, fusil, rémouleur]
- lemma: coûter
  category: v.
  etymology: Du latin constare.
  senses:
    - definition: Être vendu à tel prix.
      example: Ce livre coûte vingt euros.
      synonyms: [valoir, faire (fam.)]
    - definition: Être la cause d'une peine ou d'une perte.
      example: Ce travail m'a coûté bien des efforts.
      synonyms: [demander, réclamer]
    - definition: Être pénible à quelqu'un.
      example: Cet aveu lui coûte.
      synonyms: [peser]
- lemma: couvert
  category: adj.
  senses:
    - definition: Protégé par un toit.
      example: La ville a une piscine couverte.
      antonyms: [découvert]
    - definition: Caché par les nuages, en parlant du ciel.
      example: Le temps restera couvert.
      synonyms: [nuageux, gris, bouché]
      antonyms: [dégagé]
    - definition: Qui porte des vêtements chauds.
      example: Tu n'es pas assez couvert.
      synonyms: [vêtu, habillé]
- lemma: couvert
  category: n.m.
  senses:
    - definition: Ce que l'on dispose sur la table pour le repas de chaque convive.
      example: Ajoute un couvert pour notre invité.
    - definition: Au pluriel, la cuillère, la fourchette et le couteau.
      example: Les couverts sont dans le tiroir.
- lemma: couverture
  category: n.f.
  senses:
    - definition: Grande pièce de tissu chaud que l'on étend sur un lit.
      example: Il s'enroule dans une couverture.
      synonyms: [plaid]
    - definition: Partie extérieure d'un livre ou d'un magazine.
      example: Le titre figure sur la couverture.
    - definition: Garantie contre un risque.
      example: Ce contrat offre une bonne couverture.
      synonyms: [protection, garantie]
    - definition: Activité apparente qui en dissimule une autre.
      example: Ce commerce lui sert de couverture.
      synonyms: [façade, paravent, alibi]
    - definition: Revêtement qui protège le haut d'un bâtiment.
      example: La couverture est en ardoise.
      synonyms: [toiture, toit]
- lemma: couvrir
  category: v.
  etymology: Du latin cooperire.
  senses:
    - definition: Mettre sur une chose de quoi la protéger ou la cacher.
      example: Couvrez les meubles d'un drap.
      synonyms: [recouvrir, envelopper]
      antonyms: [découvrir]
    - definition: Être répandu sur une surface.
      example: Les feuilles couvrent le sol.
      synonyms: [recouvrir, joncher, tapisser]
    - definition: Mettre à l'abri d'un risque ou d'une sanction.
      example: Il a menti pour couvrir son frère.
      synonyms: [protéger]
      antonyms: [dénoncer]
    - definition: Franchir une distance.
      example: Elle a couvert dix kilomètres en une heure.
      synonyms: [parcourir, faire]
    - definition: Rendre compte d'un événement pour un média.
      example: Ce journaliste couvre le procès.
      synonyms: [suivre]
    - definition: Mettre des vêtements chauds.
      labels: [pronominal]
      example: Couvre-toi bien, il gèle.
      synonyms: [s'habiller, s'emmitoufler]
      antonyms: [se découvrir]
- lemma: craindre
  category: v.
  senses:
    - definition: Envisager quelqu'un ou quelque chose avec peur.
      example: Je crains sa réaction.
      synonyms: [redouter, appréhender]
      antonyms: [espérer, souhaiter]
    - definition: Mal supporter quelque chose.
      example: Cette plante craint le gel.
- lemma: création
  category: n.f.
  senses:
    - definition: Action de faire exister ce qui n'existait pas.
      example: La création de l'entreprise remonte à dix ans.
      synonyms: [fondation, naissance, constitution]
      antonyms: [suppression, destruction]
    - definition: Ce qu'un artiste ou un inventeur a produit d'original.
      example: Le couturier présente ses dernières créations.
      synonyms: [œuvre, réalisation, modèle]
    - definition: Ensemble des êtres et des choses, vu comme l'œuvre de Dieu.
      example: Il admire les merveilles de la création.
      synonyms: [univers, nature, monde]
- lemma: crédit
  category: n.m.
  etymology: Du latin creditum, de credere, « croire ».
  senses:
    - definition: Somme avancée par une banque, ou délai accordé pour payer.
      example: Ils ont obtenu un crédit sur vingt ans.
      synonyms: [prêt, emprunt]
    - definition: Somme affectée à un usage dans un budget.
      example: Les crédits de la recherche augmentent.
      synonyms: [fonds, budget, dotation]
    - definition: Confiance que l'on inspire.
      example: Il a perdu tout crédit auprès de ses collègues.
      synonyms: [crédibilité, autorité, influence]
      antonyms: [discrédit]
    - definition: Partie d'un compte où sont portées les sommes reçues.
      example: Cent euros ont été portés à votre crédit.
      antonyms: [débit]
- lemma: créer
  category: v.
  etymology: Du latin creare.
  senses:
    - definition: Faire exister ce qui n'existait pas.
      example: Elle a créé sa propre entreprise.
      synonyms: [fonder, monter, lancer]
      antonyms: [supprimer, détruire]
    - definition: Tirer une œuvre de son imagination.
      example: Ce romancier a créé des personnages inoubliables.
      synonyms: [inventer, imaginer, concevoir]
    - definition: Être la cause de quelque chose.
      example: Cette décision va créer des tensions.
      synonyms: [provoquer, susciter, engendrer, causer]
- lemma: cri
  category: n.m.
  senses:
    - definition: Son perçant lancé par la voix sous l'effet d'une émotion ou pour appeler.
      example: Elle a poussé un cri de joie.
      synonyms: [hurlement, exclamation, clameur]
    - definition: Son propre à une espèce animale.
      example: Reconnais-tu le cri de la chouette ?
      synonyms: [chant, appel]
  analogies:
    à la ferme: [aboiement, miaulement, hennissement, bêlement, meuglement]
    dans la foule: [acclamation, huée, ovation, tollé, hourra]
- lemma: crier
  category: v.
  senses:
    - definition: Lancer des sons perçants ou parler très fort.
      example: Inutile de crier, je t'entends.
      synonyms: [hurler, s'égosiller, brailler (fam.), gueuler (pop.)]
      antonyms: [chuchoter, murmurer]
    - definition: Faire savoir avec force.
      example: Il crie son innocence.
      synonyms: [clamer, proclamer]
      antonyms: [taire]
- lemma: crime
  category: n.m.
  etymology: Du latin crimen, « accusation ».
  senses:
    - definition: Action de tuer volontairement quelqu'un.
      example: Le crime a eu lieu vers minuit.
      synonyms: [meurtre, assassinat, homicide]
    - definition: Infraction de la catégorie la plus grave.
      labels: [droit]
      example: Le vol à main armée est un crime.
    - definition: Acte que l'on juge très blâmable.
      example: Abattre ce chêne serait un crime.
      synonyms: [faute, sacrilège, honte]
  analogies:
    l'enquête: [indice, mobile, alibi, suspect, témoin, autopsie]
    le jugement: [assises, juré, réquisitoire, verdict, réclusion]
- lemma: criminel
  category: n.
  senses:
    - definition: Personne coupable d'une infraction très grave.
      example: Un dangereux criminel s'est évadé.
      synonyms: [malfaiteur, bandit, meurtrier, assassin]
- lemma: criminel
  category: adj.
  senses:
    - definition: Qui constitue une infraction très grave, ou qui s'y rapporte.
      example: L'incendie est d'origine criminelle.
    - definition: Qui mérite la plus vive réprobation.
      example: Il serait criminel de se taire.
      synonyms: [impardonnable, inexcusable, coupable]
- lemma: crise
  category: n.f.
  etymology: Du grec krisis, « décision », par le latin médical.
  senses:
    - definition: Période de graves difficultés.
      example: Le pays traverse une crise économique.
      synonyms: [récession, dépression, marasme]
      antonyms: [prospérité]
    - definition: Manifestation brusque et violente d'une maladie ou d'une émotion.
      example: Il a fait une crise d'asthme.
      synonyms: [accès, attaque]
    - definition: Manque aigu de quelque chose.
      example: La crise du logement s'aggrave.
      synonyms: [pénurie]
- lemma: critiquer
  category: v.
  senses:
    - definition: Relever les défauts de quelqu'un ou de quelque chose.
      example: La presse critique cette décision.
      synonyms: [blâmer, désapprouver, condamner, attaquer]
      antonyms: [approuver, louer]
- lemma: croire
  category: v.
  etymology: Du latin credere.
  senses:
    - definition: Tenir pour vrai un propos, ou pour sincère celui qui le tient.
      example: Personne n'a cru son histoire.
      synonyms: [admettre, avaler (fam.), gober (fam.)]
    - definition: Tenir pour probable.
      example: Je crois qu'il va pleuvoir.
      synonyms: [penser, supposer, présumer, estimer]
    - definition: Être persuadé de l'existence ou de la valeur de quelque chose.
      example: Elle croit en Dieu.
    - definition: Avoir de soi telle opinion.
      labels: [pronominal]
      example: Il se croit très malin.
      synonyms: [s'estimer, se juger, s'imaginer]
- lemma: croissance
  category: n.f.
  senses:
    - definition: Fait de grandir, pour un être vivant.
      example: La lumière favorise la croissance des plantes.
      synonyms: [développement, pousse]
    - definition: Fait de gagner en importance, en particulier pour la production d'un pays.
      example: Le secteur connaît une forte croissance.
      synonyms: [expansion, progression, essor, développement]
      antonyms: [déclin, récession]
