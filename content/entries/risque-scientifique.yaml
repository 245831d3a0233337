- lemma: risque
  category: n.m.
  senses:
    - definition: Danger plus ou moins prévisible.
      example: Cette opération comporte des risques.
      synonyms: [danger, péril, aléa, inconvénient]
    - definition: Éventualité d'un événement fâcheux.
      example: Il y a un risque d'orage.
      synonyms: [menace, possibilité, probabilité]
- lemma: risquer
  category: v.
  senses:
    - definition: Exposer à un danger.
      example: Il a risqué sa fortune dans cette affaire.
      synonyms: [jouer, engager, hasarder, aventurer]
    - definition: S'exposer à subir.
      example: Vous risquez une amende.
      synonyms: [encourir]
    - definition: Suivi de « de », pouvoir subir ou causer quelque chose de fâcheux.
      example: Tu risques de manquer ton train.
    - definition: Tenter sans être sûr du résultat.
      example: Elle risqua une question.
      synonyms: [hasarder, oser, tenter]
- lemma: rivière
  category: n.f.
  etymology: Du latin riparius, « qui est sur la rive ».
  senses:
    - definition: Cours d'eau de moyenne importance, qui se jette dans un autre.
      example: Nous pêchons dans la rivière.
  analogies:
    cours d'eau: [fleuve, ruisseau, torrent, affluent, canal]
    parties: [source, lit, berge, méandre, confluent, amont, aval]
    traverser: [pont, gué, bac, passerelle, barque]
- lemma: robe
  category: n.f.
  senses:
    - definition: Vêtement féminin d'une seule pièce, qui couvre le buste et descend sur les jambes.
      example: Elle porte une robe d'été.
    - definition: Habit long et ample des magistrats, des avocats.
      example: L'avocat enfile sa robe.
      synonyms: [toge]
    - definition: Couleur du poil d'un animal, ou d'un vin.
      example: Ce cheval a une robe grise.
      synonyms: [pelage, poil]
  analogies:
    parties: [corsage, décolleté, manche, ourlet, traîne, volant]
    vêtements voisins: [jupe, tunique, fourreau, sari, kimono, caftan]
- lemma: roi
  category: n.m.
  etymology: Du latin rex.
  senses:
    - definition: Homme qui est le chef d'un État à vie, le plus souvent par hérédité.
      example: Le roi a convoqué ses ministres.
      synonyms: [souverain, monarque, prince]
    - definition: Celui qui domine dans son domaine.
      example: C'est le roi de l'improvisation.
      synonyms: [champion, maître, as (fam.)]
    - definition: Pièce principale des échecs ; figure d'un jeu de cartes.
      example: Ton roi est en échec.
  analogies:
    attributs: [couronne, sceptre, trône, sacre, palais]
    entourage: [reine, dauphin, cour, courtisan, bouffon, sujet]
    autres souverains: [empereur, tsar, sultan, pharaon, émir]
- lemma: rôle
  category: n.m.
  etymology: Du latin médiéval rotulus, « rouleau ».
  senses:
    - definition: Personnage qu'interprète un acteur ; texte qu'il doit dire.
      example: Elle joue le rôle principal.
      synonyms: [personnage]
    - definition: Action ou influence que l'on exerce.
      example: Le rôle du médiateur est d'apaiser les conflits.
      synonyms: [fonction, mission, tâche, vocation]
- lemma: romain
  category: adj.
  senses:
    - definition: Qui appartient à la capitale de l'Italie, ou à l'empire dont elle fut le centre dans l'Antiquité.
      example: Nîmes conserve des monuments romains.
    - definition: Se dit des chiffres notés par les lettres I, V, X, L, C, D et M.
      example: Les siècles s'écrivent en chiffres romains.
    - definition: Se dit d'un caractère d'imprimerie droit.
      example: Le texte est en caractères romains.
      antonyms: [italique]
- lemma: roman
  category: n.m.
  etymology: De l'ancien français romanz, « langue courante », par opposition au latin.
  senses:
    - definition: Long récit de fiction en prose.
      example: Elle lit un roman d'aventures.
      synonyms: [récit, livre, bouquin (fam.)]
    - definition: Histoire invraisemblable ou mensongère.
      example: Son alibi est un pur roman.
      synonyms: [fable, invention, fiction]
  analogies:
    genres: [polar, thriller, saga, feuilleton, science-fiction]
    composition: [chapitre, intrigue, héros, narrateur, dialogue, épilogue]
- lemma: rond
  category: adj.
  etymology: Du latin rotundus.
  senses:
    - definition: Qui a la forme d'un cercle ou d'une boule.
      example: Nous dînons à une table ronde.
      synonyms: [circulaire, arrondi]
    - definition: Aux formes pleines.
      example: Ce bébé a des joues rondes.
      synonyms: [rebondi, potelé, dodu]
      antonyms: [creux, maigre]
    - definition: Se dit d'un nombre sans décimales, ou terminé par zéro.
      example: Cent euros, cela fait un compte rond.
- lemma: rond
  category: n.m.
  senses:
    - definition: Figure en forme de cercle.
      example: Il fait des ronds de fumée.
      synonyms: [cercle, anneau]
- lemma: rose
  category: n.f.
  etymology: Du latin rosa.
  senses:
    - definition: Fleur parfumée d'un arbuste épineux, aux nombreux pétales.
      example: Il lui a offert un bouquet de roses.
  analogies:
    parties: [pétale, épine, bouton, tige, corolle]
    culture: [rosier, roseraie, églantier, greffe, sécateur]
- lemma: rose
  category: adj.
  senses:
    - definition: D'un rouge très pâle.
      example: Le froid lui fait les joues roses.
    - definition: Agréable, sans souci.
      example: Sa vie n'est pas toujours rose.
      synonyms: [gai, facile, drôle]
      antonyms: [sombre]
- lemma: rouge
  category: adj.
  etymology: Du latin rubeus.
  senses:
    - definition: De la couleur du sang, du coquelicot.
      example: Elle porte un manteau rouge.
      synonyms: [écarlate, vermeil, pourpre]
    - definition: Dont le visage est coloré par l'émotion ou l'effort.
      example: Il est devenu tout rouge.
      synonyms: [cramoisi, écarlate, congestionné]
      antonyms: [pâle, blême]
  analogies:
    nuances: [carmin, vermillon, bordeaux, grenat, corail, rubis]
    fruits de cette couleur: [cerise, fraise, framboise, groseille, tomate]
- lemma: rouge
  category: n.m.
  senses:
    - definition: Couleur du sang, à une extrémité du spectre visible.
      example: Le feu passe au rouge.
    - definition: Fard pour les lèvres ou les joues.
      example: Elle se remet un peu de rouge.
      synonyms: [fard]
- lemma: rouler
  category: v.
  senses:
    - definition: Avancer en tournant sur soi-même.
      example: La bille a roulé sous le lit.
    - definition: Se déplacer, en parlant d'un véhicule ou de ses occupants.
      example: Les voitures roulent lentement.
      synonyms: [circuler, avancer]
    - definition: Mettre en forme de cylindre.
      example: Aide-moi à rouler le tapis.
      synonyms: [enrouler]
      antonyms: [dérouler]
    - definition: Tromper dans une affaire.
      labels: [familier]
      example: Le vendeur m'a roulé.
      synonyms: [duper, berner, escroquer, arnaquer (fam.)]
- lemma: route
  category: n.f.
  etymology: Du latin via rupta, « voie frayée ».
  senses:
    - definition: Voie aménagée pour les véhicules entre des localités.
      example: La route est verglacée.
      synonyms: [chaussée, voie]
    - definition: Direction à suivre ou distance à parcourir.
      example: Nous avons changé de route.
      synonyms: [itinéraire, chemin, trajet, parcours]
  analogies:
    sortes de voies: [autoroute, nationale, rocade, piste, corniche]
    parties: [virage, carrefour, accotement, fossé, bitume, rond-point]
    circulation: [trafic, embouteillage, péage, panneau, déviation]
- lemma: royal
  category: adj.
  etymology: Du latin regalis.
  senses:
    - definition: Qui appartient à un monarque.
      example: Le pouvoir royal s'est affaibli.
      synonyms: [monarchique]
    - definition: D'une magnificence digne d'un souverain.
      example: On nous a fait un accueil royal.
      synonyms: [somptueux, princier, fastueux, magnifique]
      antonyms: [modeste]
- lemma: royaume
  category: n.m.
  senses:
    - definition: État gouverné par un monarque.
      example: La paix règne dans tout le royaume.
      synonyms: [monarchie]
    - definition: Lieu où quelqu'un, quelque chose domine.
      example: Le grenier est le royaume des enfants.
      synonyms: [domaine, fief, territoire, paradis]
- lemma: rue
  category: n.f.
  etymology: Du latin ruga, « ride ».
  senses:
    - definition: Voie bordée de maisons, dans une ville ou un village.
      example: Ils habitent une rue animée.
      synonyms: [artère, voie, avenue]
    - definition: Le peuple des villes, quand il manifeste.
      example: Le gouvernement a cédé à la rue.
      synonyms: [foule, peuple]
  analogies:
    sortes de voies: [boulevard, ruelle, impasse, allée, passage, venelle]
    aménagements: [trottoir, chaussée, caniveau, pavé, réverbère, carrefour]
    usagers: [passant, piéton, riverain, badaud, cycliste]
- lemma: russe
  category: adj.
  senses:
    - definition: Du pays dont Moscou est la capitale.
      example: Elle aime la littérature russe.
- lemma: russe
  category: n.m.
  senses:
    - definition: Langue slave écrite en alphabet cyrillique, parlée notamment à Moscou.
      example: Il apprend le russe.
- lemma: sable
  category: n.m.
  etymology: Du latin sabulum.
  senses:
    - definition: Matière faite de très petits grains issus de roches ou de coquillages.
      example: Les enfants jouent dans le sable.
  analogies:
    paysages: [plage, dune, désert, grève, erg]
    jeux de plage: [seau, pelle, râteau, château, pâté]
    matériaux: [gravier, mortier, béton, silice, verre]
- lemma: sac
  category: n.m.
  etymology: Du latin saccus.
  senses:
    - definition: Contenant souple, ouvert par le haut, qui sert à transporter des choses.
      example: Mets les provisions dans le sac.
      synonyms: [cabas, sacoche, besace]
    - definition: Dévastation d'une ville par des soldats.
      labels: [soutenu]
      example: Le sac de Rome frappa les esprits.
      synonyms: [pillage, saccage]
  analogies:
    sortes: [cartable, musette, baluchon, pochette, gibecière, sachet]
    parties: [anse, bandoulière, bretelle, fermoir, rabat]
- lemma: saint
  category: adj.
  etymology: Du latin sanctus, « consacré ».
  senses:
    - definition: Qui appartient à la religion et inspire la vénération.
      example: Les pèlerins visitent les lieux saints.
      synonyms: [sacré, consacré]
      antonyms: [profane]
    - definition: Qui mène une vie exemplaire.
      example: C'était un saint homme.
      synonyms: [pieux, vertueux]
- lemma: saint
  category: n.m.
  senses:
    - definition: Personne à qui l'on rend un culte après sa mort en raison de sa vie exemplaire.
      example: La chapelle est dédiée à un saint breton.
  analogies:
    culte: [canoniser, relique, auréole, pèlerinage, icône]
    figures: [apôtre, martyr, bienheureux, patron, ermite]
- lemma: saisir
  category: v.
  senses:
    - definition: Prendre vivement avec la main.
      example: Il a saisi la corde.
      synonyms: [attraper, empoigner, agripper]
      antonyms: [lâcher]
    - definition: Percevoir par l'esprit.
      example: Je n'ai pas saisi l'allusion.
      synonyms: [comprendre, percevoir, piger (fam.)]
    - definition: Mettre un bien sous la main de la justice.
      example: La douane a saisi la marchandise.
      synonyms: [confisquer]
      antonyms: [restituer]
    - definition: Enregistrer des données au clavier.
      example: Saisissez votre code.
      synonyms: [taper, entrer]
    - definition: Faire une impression vive et soudaine sur.
      example: Le froid nous a saisis.
      synonyms: [surprendre, frapper]
    - definition: Porter une affaire devant une autorité.
      example: Elle a saisi le tribunal.
- lemma: saison
  category: n.f.
  etymology: Du latin satio, « semailles ».
  senses:
    - definition: Chacune des quatre grandes divisions de l'année.
      example: L'automne est ma saison préférée.
    - definition: Partie de l'année marquée par un climat, une récolte ou une activité.
      example: C'est la saison des cerises.
      synonyms: [époque, période]
    - definition: Ensemble d'épisodes d'une série diffusés à la suite.
      example: J'attends la troisième saison.
  analogies:
    cycle de l'année: [printemps, été, automne, hiver, solstice, équinoxe]
    travaux des champs: [semailles, fenaison, moisson, vendange, labour]
- lemma: salaire
  category: n.m.
  etymology: Du latin salarium, de sal, « sel ».
  senses:
    - definition: Somme qu'un employeur verse régulièrement en échange d'un travail.
      example: Elle touche son salaire à la fin du mois.
      synonyms: [paie, rémunération, traitement, appointements]
  analogies:
    éléments: [brut, net, prime, cotisation, indemnité, augmentation]
    selon le métier: [solde, cachet, honoraires, pige, commission]
- lemma: sale
  category: adj.
  senses:
    - definition: Couvert de taches, de poussière ou de crasse.
      example: Tes mains sont sales.
      synonyms: [malpropre, crasseux, crado (fam.)]
      antonyms: [propre, net]
    - definition: Avant le nom, très désagréable ou méprisable.
      labels: [familier]
      example: Quel sale temps !
      synonyms: [mauvais, vilain, affreux, fichu (fam.)]
      antonyms: [beau]
- lemma: salle
  category: n.f.
  senses:
    - definition: Pièce ou local destiné à un usage particulier, souvent collectif.
      example: La réunion se tient dans la grande salle.
      synonyms: [pièce, local]
    - definition: Ensemble des spectateurs.
      example: Toute la salle s'est levée.
      synonyms: [public, assistance, auditoire]
  analogies:
    sortes de locaux: [amphithéâtre, réfectoire, dortoir, gymnase, auditorium, hall]
    au théâtre: [orchestre, balcon, loge, fauteuil, strapontin]
- lemma: salon
  category: n.m.
  etymology: De l'italien salone, « grande salle ».
  senses:
    - definition: Pièce où l'on se détend et où l'on reçoit.
      example: Passons au salon.
      synonyms: [séjour, living]
    - definition: Manifestation périodique où des professionnels présentent leurs produits.
      example: Elle tient un stand au salon du livre.
      synonyms: [foire, exposition]
    - definition: Établissement où l'on coiffe, soigne ou sert le thé.
      example: Il a ouvert un salon de coiffure.
  analogies:
    mobilier: [canapé, fauteuil, pouf, guéridon, tapis, lampadaire]
    exposition: [stand, exposant, visiteur, pavillon, démonstration]
- lemma: saluer
  category: v.
  etymology: Du latin salutare.
  senses:
    - definition: Adresser une marque de politesse à quelqu'un que l'on aborde ou que l'on quitte.
      example: Il salue ses voisins d'un signe de tête.
    - definition: Rendre hommage à.
      example: La presse a salué son courage.
      synonyms: [louer, applaudir, célébrer, honorer]
      antonyms: [critiquer]
- lemma: salut
  category: n.m.
  etymology: Du latin salus, « santé, conservation ».
  senses:
    - definition: Geste ou parole de politesse adressés à quelqu'un que l'on rencontre.
      example: Elle m'a fait un petit salut de la main.
      synonyms: [bonjour, signe]
    - definition: Fait d'échapper à la mort, à la ruine ou à la damnation.
      example: Il doit son salut à un pêcheur.
      synonyms: [survie, sauvetage]
      antonyms: [perte]
- lemma: salut
  category: interj.
  senses:
    - definition: Se dit en abordant ou en quittant un proche.
      labels: [familier]
      example: Salut, tu vas bien ?
      synonyms: [bonjour, coucou (fam.)]
- lemma: samedi
  category: n.m.
  etymology: Du latin sabbati dies, « jour du sabbat ».
  senses:
    - definition: Sixième jour de la semaine, veille du dimanche.
      example: Le marché a lieu le samedi.
- lemma: sang
  category: n.m.
  etymology: Du latin sanguis.
  senses:
    - definition: Liquide rouge qui circule dans les veines et les artères.
      example: Le blessé a perdu beaucoup de sang.
    - definition: Origine familiale.
      example: Elle est de sang royal.
      synonyms: [ascendance, lignée, souche, extraction (sout.)]
  analogies:
    composition: [globule, plasma, plaquette, hémoglobine, sérum]
    circulation: [cœur, artère, veine, capillaire, pouls]
    médecine: [hémorragie, transfusion, anémie, caillot, hématome]
- lemma: santé
  category: n.f.
  etymology: Du latin sanitas.
  senses:
    - definition: Bon fonctionnement de l'organisme.
      example: Il a retrouvé la santé.
      synonyms: [forme, vitalité, vigueur]
      antonyms: [maladie]
    - definition: État, bon ou mauvais, d'un organisme ou d'une activité.
      example: La santé de l'entreprise inquiète.
      synonyms: [état, situation]
  analogies:
    se préserver: [hygiène, vaccin, prévention, exercice, dépistage]
    se soigner: [médecin, hôpital, médicament, convalescence, guérison]
- lemma: satisfaire
  category: v.
  etymology: Du latin satisfacere, « faire assez ».
  senses:
    - definition: Donner à quelqu'un ce qu'il attend.
      example: Cette réponse ne me satisfait pas.
      synonyms: [contenter, combler]
      antonyms: [décevoir, mécontenter]
    - definition: Faire cesser un besoin, un désir en y répondant.
      example: Il a pu satisfaire sa curiosité.
      synonyms: [assouvir, apaiser, contenter]
      antonyms: [frustrer]
    - definition: Remplir une exigence.
      example: Ce jouet satisfait aux normes.
      synonyms: [répondre, obéir, se conformer]
- lemma: sauter
  category: v.
  etymology: Du latin saltare, « danser ».
  senses:
    - definition: Quitter le sol d'une détente, ou s'élancer dans le vide.
      example: Le chat saute sur la table.
      synonyms: [bondir, s'élancer]
    - definition: Passer par-dessus un obstacle.
      example: Le cheval a sauté la haie.
      synonyms: [franchir, passer]
    - definition: Laisser de côté un élément d'une suite.
      example: Tu as sauté une ligne.
      synonyms: [omettre, oublier, passer]
    - definition: Être détruit par une déflagration.
      example: Le dépôt de munitions a sauté.
      synonyms: [exploser]
  analogies:
    mouvements: [bond, cabriole, plongeon, culbute, gambade]
    sport: [élan, perche, haie, tremplin, trampoline, parachute]
- lemma: sauvage
  category: adj.
  etymology: Du latin silvaticus, de silva, « forêt ».
  senses:
    - definition: Qui vit ou pousse librement dans la nature.
      example: Le sanglier est un animal sauvage.
      antonyms: [domestique]
    - definition: Que l'homme n'a pas transformé.
      example: Nous longeons une côte sauvage.
      synonyms: [vierge, inhabité, désert]
    - definition: Qui fuit la compagnie.
      example: C'est un enfant un peu sauvage.
      synonyms: [farouche, solitaire, insociable]
      antonyms: [sociable]
    - definition: D'une grande cruauté.
      example: Il a subi une agression sauvage.
      synonyms: [brutal, féroce, barbare, bestial]
- lemma: sauver
  category: v.
  etymology: Du latin salvare.
  senses:
    - definition: Faire échapper à la mort ou à un grave danger.
      example: Les pompiers ont sauvé trois personnes.
      synonyms: [secourir]
    - definition: Empêcher la perte de.
      example: Ce plan a sauvé cent emplois.
      synonyms: [préserver, sauvegarder, conserver]
      antonyms: [perdre]
    - definition: Partir en hâte.
      labels: [pronominal]
      example: Le voleur s'est sauvé.
      synonyms: [s'enfuir, s'échapper, filer (fam.), déguerpir, détaler (fam.)]
- lemma: savoir
  category: v.
  etymology: Du latin sapere, « avoir du goût, du jugement ».
  senses:
    - definition: Avoir dans l'esprit une information ou une connaissance.
      example: Je sais la réponse.
      synonyms: [connaître]
      antonyms: [ignorer]
    - definition: Être capable de faire quelque chose pour l'avoir appris.
      example: Elle sait nager.
    - definition: Être mis au courant de.
      example: J'ai su la nouvelle hier.
      synonyms: [apprendre, découvrir]
- lemma: savoir
  category: n.m.
  senses:
    - definition: Ensemble des connaissances acquises par l'étude ou l'expérience.
      example: Son savoir est immense.
      synonyms: [érudition, culture, science, instruction]
      antonyms: [ignorance]
- lemma: scène
  category: n.f.
  etymology: Du grec skênê, « tente », par le latin.
  senses:
    - definition: Partie d'un théâtre où jouent les acteurs.
      example: La chanteuse monte sur la scène.
      synonyms: [plateau, estrade]
    - definition: Subdivision d'une pièce ou d'un film.
      example: La dernière scène est bouleversante.
      synonyms: [séquence, passage, tableau]
    - definition: Événement auquel on assiste.
      example: Un passant a filmé la scène.
      synonyms: [incident, épisode]
    - definition: Explosion de colère et de reproches.
      example: Il m'a fait une scène.
      synonyms: [esclandre, scandale, querelle]
  analogies:
    équipement: [rideau, décor, coulisse, rampe, projecteur, trappe]
    jeu: [réplique, tirade, monologue, aparté, figurant]
- lemma: science
  category: n.f.
  etymology: Du latin scientia, de scire, « savoir ».
  senses:
    - definition: Ensemble de connaissances établies par l'observation, l'expérience et le raisonnement.
      example: La génétique est une science récente.
      synonyms: [discipline]
    - definition: Savoir étendu d'une personne.
      example: Il aime étaler sa science.
      synonyms: [savoir, érudition, culture]
      antonyms: [ignorance]
  analogies:
    disciplines: [physique, chimie, biologie, astronomie, géologie, sociologie]
    démarche: [hypothèse, expérience, mesure, preuve, théorie, découverte]
- lemma: scientifique
  category: adj.
  senses:
    - definition: Qui concerne la recherche et les connaissances vérifiables.
      example: Elle publie dans une revue scientifique.
      synonyms: [savant]
    - definition: Conforme aux exigences de méthode et d'objectivité.
      example: Sa démarche n'a rien de scientifique.
      synonyms: [rigoureux, méthodique, rationnel, objectif]
- lemma: scientifique
  category: n.
  senses:
    - definition: Spécialiste d'une discipline telle que la physique ou la biologie.
      example: Des scientifiques étudient ce glacier.
      synonyms: [chercheur, savant]
