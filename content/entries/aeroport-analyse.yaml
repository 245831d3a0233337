- lemma: aéroport
  category: n.m.
  senses:
    - definition: Ensemble des pistes et des bâtiments qui servent au départ et à l'arrivée des avions de ligne.
      example: Un taxi nous attend à l'aéroport.
      synonyms: [aérodrome]
  analogies:
    installations: [piste, terminal, tarmac, passerelle, hangar]
    étapes du voyage: [enregistrement, douane, embarquement, décollage, escale, atterrissage]
- lemma: affaire
  category: n.f.
  etymology: De à et faire.
  senses:
    - definition: Ce dont on doit s'occuper, question à régler.
      example: Nous réglerons cette affaire demain.
      synonyms: [question, problème, histoire]
    - definition: Ensemble de faits soumis à la justice ou qui font scandale.
      example: L'affaire sera jugée en mars.
      synonyms: [dossier, cas, litige, cause]
    - definition: Opération commerciale, en particulier quand elle est avantageuse.
      example: L'affaire a été conclue en une heure.
      synonyms: [marché, transaction, vente]
    - definition: Au pluriel, activités commerciales et financières.
      example: Elle a réussi dans les affaires.
      synonyms: [commerce, business (fam.)]
    - definition: Entreprise commerciale ou industrielle.
      example: Elle a repris l'affaire de ses parents.
      synonyms: [entreprise, commerce, société, boîte (fam.)]
    - definition: Au pluriel, vêtements et objets personnels.
      example: Range tes affaires avant de partir.
      synonyms: [effet, bagage, barda (fam.)]
- lemma: affecter
  category: v.
  senses:
    - definition: Toucher de façon pénible ou dommageable.
      example: Ce deuil l'a beaucoup affecté.
      synonyms: [toucher, affliger, peiner, éprouver, ébranler]
    - definition: Destiner à un usage ou nommer à un poste.
      example: Cette somme sera affectée aux travaux.
      synonyms: [destiner, allouer, consacrer, attribuer]
    - definition: Montrer un sentiment que l'on n'éprouve pas.
      example: Elle affecte l'indifférence.
      synonyms: [feindre, simuler, jouer]
- lemma: afficher
  category: v.
  senses:
    - definition: Faire connaître par un avis placé à la vue de tous.
      example: On a affiché les résultats dans le hall.
      synonyms: [placarder, apposer, exposer]
    - definition: Faire apparaître sur un écran.
      example: Le tableau de bord affiche la vitesse.
      synonyms: [indiquer, montrer, présenter]
      antonyms: [masquer]
    - definition: Montrer avec ostentation.
      example: Il aime afficher sa richesse.
      synonyms: [étaler, exhiber, montrer]
      antonyms: [cacher, dissimuler]
- lemma: affirmer
  category: v.
  etymology: Du latin affirmare, « rendre solide ».
  senses:
    - definition: Donner fermement une chose pour vraie.
      example: Le témoin affirme qu'il n'a rien vu.
      synonyms: [assurer, soutenir, déclarer, certifier, prétendre]
      antonyms: [nier]
    - definition: Manifester avec netteté.
      example: Elle a su affirmer son autorité.
      synonyms: [imposer, manifester, montrer]
- lemma: africain
  category: adj.
  senses:
    - definition: De l'Afrique ou de ses habitants.
      example: Le Sénégal est un pays africain.
- lemma: âge
  category: n.m.
  senses:
    - definition: Temps écoulé depuis la naissance.
      example: Quel âge a votre fille ?
    - definition: Période avancée de la vie.
      example: Sa vue baisse avec l'âge.
      synonyms: [vieillesse, vieillissement]
      antonyms: [jeunesse]
    - definition: Grande période de l'histoire.
      example: Ces outils datent de l'âge du bronze.
      synonyms: [époque, ère, période]
  analogies:
    étapes de la vie: [enfance, adolescence, jeunesse, maturité, vieillesse]
    selon les années: [mineur, majeur, aîné, cadet, doyen, centenaire]
- lemma: âgé
  category: adj.
  senses:
    - definition: Qui a déjà vécu de longues années.
      example: Ses parents sont très âgés.
      synonyms: [vieux]
      antonyms: [jeune]
    - definition: Qui a tel nombre d'années.
      example: Ils ont un fils âgé de six ans.
- lemma: agence
  category: n.f.
  senses:
    - definition: Entreprise qui sert d'intermédiaire ou fournit un service spécialisé.
      example: Une agence gère la location de l'appartement.
      synonyms: [cabinet, société, bureau]
    - definition: Établissement local d'une banque ou d'une grande entreprise.
      example: La banque ferme son agence du centre-ville.
      synonyms: [succursale, antenne, bureau]
- lemma: agent
  category: n.m.
  etymology: Du latin agens, « qui agit ».
  senses:
    - definition: Personne employée par un service public ou une entreprise.
      example: Un agent de la mairie nous a renseignés.
      synonyms: [employé, fonctionnaire, préposé]
    - definition: Policier en uniforme.
      example: Un agent règle la circulation.
      synonyms: [policier, flic (fam.)]
    - definition: Personne chargée des intérêts d'une autre.
      example: L'actrice a changé d'agent.
      synonyms: [imprésario, représentant, mandataire]
    - definition: Ce qui produit un effet déterminé.
      example: Le vent est un agent d'érosion.
      synonyms: [facteur, cause]
- lemma: agir
  category: v.
  etymology: Du latin agere, « pousser, faire ».
  senses:
    - definition: Faire quelque chose pour obtenir un résultat.
      example: Il faut agir sans tarder.
      synonyms: [intervenir, réagir, bouger (fam.)]
    - definition: Avoir telle conduite.
      example: Tu as agi en ami.
      synonyms: [se comporter, se conduire]
    - definition: Produire un effet.
      example: Ce calmant agit en dix minutes.
      synonyms: [opérer]
    - definition: À la forme impersonnelle, être question de.
      labels: [pronominal]
      example: Il s'agit de votre avenir.
- lemma: agréable
  category: adj.
  senses:
    - definition: Qui fait plaisir aux sens ou à l'esprit.
      example: Nous avons passé une soirée agréable.
      synonyms: [plaisant, charmant, délicieux, exquis]
      antonyms: [désagréable, pénible]
    - definition: Dont la compagnie plaît.
      example: Nos voisins sont très agréables.
      synonyms: [aimable, sympathique, gentil, avenant]
      antonyms: [antipathique, désagréable]
- lemma: agricole
  category: adj.
  senses:
    - definition: Qui concerne le travail de la terre et l'élevage.
      example: La Beauce est une grande région agricole.
      synonyms: [rural]
- lemma: agriculture
  category: n.f.
  etymology: Du latin agricultura, de ager, « champ ».
  senses:
    - definition: Ensemble des travaux qui tirent du sol et de l'élevage des produits utiles à l'être humain.
      example: La région vit surtout de l'agriculture.
  analogies:
    travaux des champs: [labour, semailles, irrigation, moisson, récolte, fenaison]
    branches: [élevage, viticulture, maraîchage, arboriculture, horticulture]
    matériel: [tracteur, charrue, herse, semoir, moissonneuse]
- lemma: aider
  category: v.
  etymology: Du latin adjutare.
  senses:
    - definition: Joindre ses efforts à ceux de quelqu'un qui en a besoin.
      example: Ses amis l'ont aidé dans ses recherches.
      synonyms: [assister, seconder, épauler, soutenir]
      antonyms: [gêner]
    - definition: Rendre une chose plus facile.
      example: Le repos aide à la guérison.
      synonyms: [contribuer, concourir, participer]
      antonyms: [nuire]
- lemma: aile
  category: n.f.
  etymology: Du latin ala.
  senses:
    - definition: Organe qui permet aux oiseaux, aux chauves-souris et à de nombreux insectes de voler.
      example: Le cygne déploie ses ailes.
    - definition: Chacune des surfaces qui portent un avion dans l'air.
      example: Mon hublot donne sur l'aile.
    - definition: Partie latérale d'un bâtiment, d'une armée ou d'une équipe.
      example: L'ennemi attaque sur l'aile gauche.
      synonyms: [flanc, côté]
    - definition: Partie de la carrosserie qui entoure une roue.
      example: Le choc a enfoncé l'aile avant.
  analogies:
    anatomie: [plume, rémige, aileron, élytre, envergure]
    le vol: [planer, voleter, s'envoler, battement, essor]
- lemma: ailleurs
  category: adv.
  senses:
    - definition: Dans un autre lieu.
      example: Le restaurant est complet, allons dîner ailleurs.
      antonyms: [ici]
    - definition: Précédé de « d' » ou de « par », introduit une considération supplémentaire.
      example: Je reste ici, d'ailleurs il pleut.
- lemma: aimer
  category: v.
  etymology: Du latin amare.
  senses:
    - definition: Éprouver de la tendresse ou de la passion pour quelqu'un.
      example: Il l'aime depuis leur première rencontre.
      synonyms: [chérir, adorer, idolâtrer]
      antonyms: [haïr, détester]
    - definition: Avoir du goût pour quelque chose.
      example: Elle aime la musique baroque.
      synonyms: [apprécier, affectionner, adorer, goûter (sout.)]
      antonyms: [détester]
    - definition: Au conditionnel, exprimer un souhait.
      example: J'aimerais vous parler.
      synonyms: [souhaiter, vouloir, désirer]
- lemma: ainsi
  category: adv.
  senses:
    - definition: De cette manière.
      example: Pourquoi me regardes-tu ainsi ?
    - definition: Introduit une conséquence ou une conclusion.
      example: Ainsi, vous avez changé d'avis.
      synonyms: [donc, alors]
- lemma: air
  category: n.m.
  etymology: Du latin aer, emprunté au grec.
  senses:
    - definition: Mélange de gaz qui entoure la Terre et que nous respirons.
      example: L'air est plus pur en montagne.
      synonyms: [atmosphère]
    - definition: Apparence d'une personne, expression de son visage.
      example: Il est entré avec un air sévère.
      synonyms: [mine, expression, visage, allure]
    - definition: Suite de notes d'une chanson ou d'un morceau.
      example: Elle fredonne un air connu.
      synonyms: [mélodie, refrain, chanson, thème]
  analogies:
    composition: [oxygène, azote, argon, ozone, vapeur]
    en mouvement: [vent, brise, souffle, rafale, bouffée]
    respirer: [poumon, inspirer, expirer, haleine, suffoquer]
- lemma: aise
  category: n.f.
  senses:
    - definition: État d'une personne que rien ne gêne, ni dans son corps ni dans son esprit.
      example: Je me sens à l'aise dans cette équipe.
    - definition: Vive satisfaction.
      labels: [littéraire]
      example: Ce compliment la fit rougir d'aise.
      synonyms: [contentement, plaisir, joie]
- lemma: ajouter
  category: v.
  senses:
    - definition: Mettre en plus.
      example: Ajoutez deux œufs à la pâte.
      synonyms: [incorporer, rajouter, joindre, adjoindre]
      antonyms: [enlever, retirer]
    - definition: Dire en plus.
      example: Elle a ajouté qu'elle reviendrait lundi.
      synonyms: [préciser, rajouter]
- lemma: album
  category: n.m.
  etymology: Du latin album, « tableau blanc ».
  senses:
    - definition: Cahier relié où l'on range des photos ou des pièces de collection.
      example: Il classe ses timbres dans un album.
      synonyms: [classeur, cahier]
    - definition: Ensemble de morceaux de musique publiés sous un même titre.
      example: Le groupe sort son troisième album.
      synonyms: [disque, opus]
    - definition: Livre où l'image tient la première place.
      example: Je lis un album aux enfants chaque soir.
      synonyms: [livre]
- lemma: alcool
  category: n.m.
  etymology: De l'arabe al-kuhl, « poudre d'antimoine », par le latin des alchimistes.
  senses:
    - definition: Boisson fermentée ou distillée qui peut enivrer.
      example: On nous a servi un alcool du pays.
      synonyms: [eau-de-vie, spiritueux, liqueur, gnôle (fam.)]
    - definition: Liquide incolore et inflammable obtenu par distillation de jus fermentés.
      example: Désinfectez la pince avec de l'alcool.
      synonyms: [éthanol]
  analogies:
    boissons fortes: [cognac, rhum, whisky, vodka, gin, calvados]
    fabrication: [fermentation, distillation, alambic, fût, degré]
- lemma: allée
  category: n.f.
  senses:
    - definition: Voie bordée d'arbres ou de verdure, dans un parc ou un jardin.
      example: Une allée de tilleuls mène au château.
      synonyms: [avenue, chemin, mail]
    - definition: Espace laissé libre pour circuler entre des rangées.
      example: Ne laissez pas vos sacs dans l'allée.
      synonyms: [passage, couloir]
- lemma: allemand
  category: adj.
  senses:
    - definition: De l'Allemagne ou de ses habitants.
      example: Elle étudie la littérature allemande.
- lemma: allemand
  category: n.m.
  senses:
    - definition: Langue germanique parlée notamment en Allemagne, en Autriche et en Suisse.
      example: Il apprend l'allemand au collège.
- lemma: aller
  category: v.
  senses:
    - definition: Se déplacer vers un lieu.
      example: Nous allons à Marseille en train.
      synonyms: [se rendre, partir, filer (fam.)]
    - definition: Être dans tel état de santé.
      example: Ma mère va beaucoup mieux.
      synonyms: [se porter, se sentir]
    - definition: Être adapté à quelqu'un ou à quelque chose.
      example: Cet horaire me va très bien.
      synonyms: [convenir]
    - definition: Mener quelque part, en parlant d'une voie.
      example: Ce sentier va au lac.
      synonyms: [mener, conduire, aboutir]
    - definition: Devant un infinitif, marque un futur proche.
      example: Il va pleuvoir.
    - definition: Avec « en », quitter le lieu où l'on est.
      labels: [pronominal]
      example: Il est tard, je m'en vais.
      synonyms: [partir, se retirer, se sauver (fam.)]
      antonyms: [rester]
- lemma: allumer
  category: v.
  senses:
    - definition: Mettre le feu à quelque chose.
      example: Il allume les brindilles avec un briquet.
      synonyms: [enflammer, embraser]
      antonyms: [éteindre]
    - definition: Faire fonctionner une lampe ou un appareil électrique.
      example: Allume l'ordinateur, s'il te plaît.
      synonyms: [démarrer, brancher]
      antonyms: [éteindre]
- lemma: alors
  category: adv.
  senses:
    - definition: À ce moment-là, à cette époque.
      example: Nous habitions alors à Nantes.
    - definition: Dans ce cas, par conséquent.
      example: Il pleuvait, alors nous sommes rentrés.
      synonyms: [donc]
- lemma: âme
  category: n.f.
  etymology: Du latin anima, « souffle ».
  senses:
    - definition: Principe spirituel de l'être humain, que l'on distingue de sa chair.
      example: Il croit à l'immortalité de l'âme.
      synonyms: [esprit]
      antonyms: [corps]
    - definition: Siège des sentiments et de la conscience morale.
      example: Elle a une âme généreuse.
      synonyms: [cœur, nature, caractère]
    - definition: Personne qui donne vie à une entreprise collective.
      example: Il était l'âme de la troupe.
      synonyms: [moteur, pilier, animateur]
    - definition: Personne qui vit dans une localité.
      example: C'est un village de trois cents âmes.
      synonyms: [habitant]
- lemma: améliorer
  category: v.
  senses:
    - definition: Rendre plus satisfaisant.
      example: Elle s'entraîne pour améliorer sa technique.
      synonyms: [perfectionner, parfaire, affiner, peaufiner]
      antonyms: [détériorer, dégrader]
    - definition: Évoluer dans le bon sens.
      labels: [pronominal]
      example: La situation s'améliore peu à peu.
      synonyms: [s'arranger, se redresser, progresser]
      antonyms: [empirer, s'aggraver]
- lemma: amener
  category: v.
  senses:
    - definition: Faire venir quelqu'un avec soi.
      example: Amenez votre fils à mon cabinet.
      synonyms: [conduire, accompagner]
    - definition: Pousser quelqu'un à faire quelque chose.
      example: Ces faits m'ont amené à changer d'avis.
      synonyms: [conduire, pousser, inciter, déterminer]
    - definition: Avoir pour conséquence.
      example: Cette décision amènera des difficultés.
      synonyms: [entraîner, provoquer, causer, occasionner]
- lemma: américain
  category: adj.
  senses:
    - definition: Qui se rapporte aux États-Unis ou à leurs habitants.
      example: Elle aime le cinéma américain.
      synonyms: [états-unien]
    - definition: Du continent qui s'étend de l'Alaska à la Terre de Feu.
      example: Le maïs est une plante d'origine américaine.
- lemma: ami
  category: n.
  etymology: Du latin amicus.
  senses:
    - definition: Personne à qui l'on est lié par une affection réciproque, hors des liens de famille.
      example: J'ai invité quelques amis à dîner.
      synonyms: [camarade, intime, proche, copain (fam.), pote (fam.)]
      antonyms: [ennemi]
    - definition: Personne attachée à une cause ou à un art.
      example: C'est un ami de la nature.
      synonyms: [amoureux, défenseur, protecteur]
- lemma: amitié
  category: n.f.
  senses:
    - definition: Affection réciproque qui ne tient ni à la parenté ni au désir.
      example: Une longue amitié les unit.
      synonyms: [camaraderie, complicité, affection, attachement]
      antonyms: [inimitié, hostilité]
    - definition: Au pluriel, témoignage de sympathie que l'on adresse à quelqu'un.
      example: Transmettez mes amitiés à votre sœur.
      synonyms: [salutation, compliment]
- lemma: amour
  category: n.m.
  etymology: Du latin amor.
  senses:
    - definition: Sentiment intense, fait de tendresse et de désir, qui attache à une personne.
      example: Il lui a déclaré son amour.
      synonyms: [passion, flamme (litt.), inclination (litt.)]
      antonyms: [haine]
    - definition: Affection profonde pour ses proches ou pour autrui.
      example: Cet enfant a besoin d'amour.
      synonyms: [affection, tendresse]
    - definition: Goût très vif pour quelque chose.
      example: Elle m'a transmis son amour des livres.
      synonyms: [passion, goût, culte]
      antonyms: [aversion, dégoût]
  analogies:
    histoires de cœur: [idylle, flirt, liaison, béguin, romance]
    gestes tendres: [baiser, caresse, étreinte, câlin, enlacer]
    s'unir: [couple, fiançailles, mariage, alliance, fidélité]
- lemma: amoureux
  category: adj.
  senses:
    - definition: Qui éprouve pour quelqu'un une attirance tendre et passionnée.
      example: Il est amoureux de sa voisine.
      synonyms: [épris, fou, entiché]
    - definition: Qui a un goût très vif pour quelque chose.
      example: Elle est amoureuse de la montagne.
      synonyms: [épris, fou]
- lemma: amuser
  category: v.
  senses:
    - definition: Faire rire ou faire passer un bon moment.
      example: Le clown amuse les enfants.
      synonyms: [divertir, distraire, égayer, dérider]
      antonyms: [ennuyer]
    - definition: Passer le temps à des jeux ou à des plaisirs.
      labels: [pronominal]
      example: Les petits s'amusent dans le jardin.
      synonyms: [jouer, se divertir, se distraire, s'éclater (fam.)]
      antonyms: [s'ennuyer]
- lemma: an
  category: n.m.
  etymology: Du latin annus.
  senses:
    - definition: Durée de douze mois, qui sert notamment à compter l'âge.
      example: Elle a vécu trois ans au Japon.
      synonyms: [année]
- lemma: analyse
  category: n.f.
  etymology: Du grec analusis, « décomposition ».
  senses:
    - definition: Examen qui décompose un tout en ses éléments pour le comprendre.
      example: Son analyse de la situation est très juste.
      synonyms: [étude, examen, lecture, interprétation]
      antonyms: [synthèse]
    - definition: Recherche en laboratoire des constituants d'une substance.
      example: Le médecin a prescrit une analyse de sang.
      synonyms: [examen, test]
