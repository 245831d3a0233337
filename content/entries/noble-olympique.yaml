- lemma: noble
  category: adj.
  etymology: Du latin nobilis, « connu, illustre ».
  senses:
    - definition: Qui montre de la grandeur morale.
      example: C'est un geste très noble.
      synonyms: [généreux, magnanime, chevaleresque, élevé]
      antonyms: [vil, mesquin]
    - definition: Qui appartient à une classe distinguée par des titres héréditaires.
      example: Elle est issue d'une famille noble.
      synonyms: [aristocratique]
      antonyms: [roturier]
  analogies:
    titres de noblesse: [duc, marquis, comte, vicomte, baron, chevalier]
- lemma: Noël
  category: n.m.
  etymology: Du latin natalis, « de naissance ».
  senses:
    - definition: Fête du 25 décembre, par laquelle les chrétiens célèbrent la naissance de Jésus.
      example: Nous passons Noël en famille.
  analogies:
    traditions de Noël: [sapin, crèche, réveillon, cadeau, guirlande, bûche]
- lemma: noir
  category: adj.
  etymology: Du latin niger.
  senses:
    - definition: Qui a la couleur la plus sombre, celle du charbon.
      example: Elle porte une robe noire.
      antonyms: [blanc]
    - definition: Privé de lumière.
      example: Le couloir était tout noir.
      synonyms: [obscur, sombre, ténébreux]
      antonyms: [clair]
    - definition: Marqué par la tristesse ou le malheur.
      labels: [figuré]
      example: Il remue des idées noires.
      synonyms: [sombre, triste, lugubre, sinistre]
      antonyms: [gai]
    - definition: Qui échappe à la loi.
      example: Ces billets se vendent au marché noir.
      synonyms: [clandestin, parallèle]
  analogies:
    choses noires: [charbon, ébène, jais, suie, encre, corbeau]
- lemma: noir
  category: n.m.
  senses:
    - definition: La plus sombre des couleurs.
      example: Le noir te va bien.
      antonyms: [blanc]
    - definition: Absence de lumière.
      example: Mon fils a peur du noir.
      synonyms: [obscurité, ténèbres, nuit]
- lemma: nom
  category: n.m.
  etymology: Du latin nomen.
  senses:
    - definition: Mot qui sert à désigner une personne et à la distinguer des autres.
      example: Pouvez-vous épeler votre nom ?
      synonyms: [patronyme, nom de famille]
    - definition: Mot par lequel on désigne une chose.
      example: Quel est le nom de cette fleur ?
      synonyms: [appellation, dénomination, désignation]
    - definition: Mot qui a un genre et peut être le sujet d'un verbe.
      labels: [grammaire]
      example: L'adjectif s'accorde avec le nom.
      synonyms: [substantif]
    - definition: Fait d'être connu du public.
      example: Elle s'est fait un nom dans la mode.
      synonyms: [réputation, renommée]
  analogies:
    noms de personnes: [prénom, surnom, pseudonyme, sobriquet, diminutif]
- lemma: nombre
  category: n.m.
  etymology: Du latin numerus.
  senses:
    - definition: Notion qui sert à compter, à classer et à mesurer.
      example: Choisissez un nombre entre un et cent.
    - definition: Quantité de personnes ou de choses.
      example: Le nombre de visiteurs a doublé.
      synonyms: [quantité]
    - definition: Catégorie qui oppose le singulier et le pluriel.
      labels: [grammaire]
      example: Le verbe s'accorde en nombre avec son sujet.
  analogies:
    sortes de nombres: [entier, décimal, pair, impair, fraction, multiple]
    opérations: [addition, soustraction, multiplication, division, calcul]
- lemma: nombreux
  category: adj.
  senses:
    - definition: Qui sont en grande quantité.
      example: Elle a fait de nombreux voyages.
      synonyms: [multiple, innombrable, maint (litt.)]
      antonyms: [rare]
    - definition: Formé de beaucoup de personnes.
      example: Un public nombreux l'attendait.
      synonyms: [important, considérable]
      antonyms: [clairsemé]
- lemma: nommer
  category: v.
  etymology: Du latin nominare.
  senses:
    - definition: Désigner par un mot qui distingue des autres.
      example: Ils ont nommé leur bateau « Albatros ».
      synonyms: [appeler, baptiser, dénommer]
    - definition: Choisir pour une fonction.
      example: On l'a nommée directrice.
      synonyms: [désigner, promouvoir]
      antonyms: [révoquer, destituer]
    - definition: Dire comment s'appelle quelqu'un ou quelque chose.
      example: Peux-tu nommer trois fleuves d'Afrique ?
      synonyms: [citer, mentionner, énumérer]
- lemma: nord
  category: n.m.
  senses:
    - definition: Point cardinal situé dans la direction de l'étoile Polaire.
      example: L'aiguille de la boussole indique le nord.
      synonyms: [septentrion (litt.)]
      antonyms: [sud]
    - definition: Partie d'un territoire la plus proche du pôle arctique.
      example: Il pleut sur le nord du pays.
      antonyms: [sud, midi]
- lemma: normal
  category: adj.
  etymology: Du latin normalis, de norma, « équerre ».
  senses:
    - definition: Conforme à l'habitude, sans rien d'exceptionnel.
      example: Les trains circulent aux horaires normaux.
      synonyms: [habituel, ordinaire, courant]
      antonyms: [anormal, exceptionnel]
    - definition: Qui se comprend aisément.
      example: Il est normal que tu sois fatigué.
      synonyms: [naturel, logique, compréhensible]
      antonyms: [étonnant]
- lemma: notamment
  category: adv.
  senses:
    - definition: Entre autres, pour citer un cas qui mérite l'attention.
      example: Elle aime les fruits, notamment les cerises.
      synonyms: [particulièrement, surtout, spécialement]
- lemma: note
  category: n.f.
  etymology: Du latin nota, « marque ».
  senses:
    - definition: Chiffre ou lettre qui évalue un travail.
      example: Il a eu une bonne note en dictée.
      synonyms: [résultat, cote (Belgique)]
    - definition: Courte indication écrite pour se souvenir, informer ou expliquer.
      example: Elle a ajouté des notes dans la marge.
      synonyms: [annotation, remarque, commentaire]
    - definition: Son musical, ou signe qui le représente.
      example: Le pianiste a fait une fausse note.
    - definition: Détail d'une somme à payer.
      example: Pouvez-vous préparer ma note ?
      synonyms: [facture, addition, compte]
    - definition: Détail qui donne un certain caractère.
      example: Ces fleurs apportent une note de gaieté.
      synonyms: [touche, pointe, nuance]
  analogies:
    écrire les notes de musique: [portée, clé, ronde, blanche, croche, dièse, bémol]
- lemma: noter
  category: v.
  senses:
    - definition: Écrire pour ne pas oublier.
      example: Je note votre numéro.
      synonyms: [inscrire, marquer, consigner, relever]
    - definition: Prêter attention à un fait.
      example: J'ai noté un changement dans sa voix.
      synonyms: [remarquer, constater, observer]
    - definition: Apprécier par un chiffre ou une lettre.
      example: Le professeur note les copies.
      synonyms: [évaluer, coter (Belgique)]
- lemma: nourrir
  category: v.
  etymology: Du latin nutrire.
  senses:
    - definition: Donner à manger.
      example: Qui nourrira le chat pendant les vacances ?
      synonyms: [alimenter]
      antonyms: [affamer]
    - definition: Fournir de quoi vivre.
      example: Il a une famille à nourrir.
      synonyms: [entretenir]
    - definition: Entretenir en soi un sentiment ou une idée.
      labels: [figuré]
      example: Elle nourrit l'espoir de revenir.
      synonyms: [caresser, entretenir, cultiver]
- lemma: nourriture
  category: n.f.
  senses:
    - definition: Ce qu'un être vivant mange pour subsister.
      example: La nourriture de la cantine est variée.
      synonyms: [alimentation, cuisine, bouffe (fam.)]
  analogies:
    aliments de base: [pain, riz, viande, poisson, légume, fruit, œuf]
    réserves de nourriture: [provision, vivres, conserve, ration, garde-manger]
- lemma: nouveau
  category: adj.
  etymology: Du latin novellus.
  senses:
    - definition: Qui existe ou que l'on connaît depuis peu.
      example: C'est un procédé tout nouveau.
      synonyms: [récent, neuf]
      antonyms: [ancien, vieux]
    - definition: Qui vient après un autre de même sorte.
      example: Faisons un nouvel essai.
      synonyms: [autre]
    - definition: Qui ne ressemble à rien de connu.
      example: Elle apporte des idées nouvelles.
      synonyms: [original, inédit, novateur, neuf]
      antonyms: [banal]
- lemma: novembre
  category: n.m.
  etymology: Du latin november, neuvième mois de l'ancienne année romaine.
  senses:
    - definition: Onzième mois de l'année.
      example: Les dernières feuilles tombent en novembre.
- lemma: nu
  category: adj.
  etymology: Du latin nudus.
  senses:
    - definition: Qui ne porte aucun vêtement.
      example: Le bébé gigote, nu sur sa serviette.
      synonyms: [déshabillé, dénudé]
      antonyms: [habillé, vêtu]
    - definition: Sans ornement ni végétation.
      example: Les murs de la cellule sont nus.
      synonyms: [dépouillé, vide, dégarni]
- lemma: nuage
  category: n.m.
  senses:
    - definition: Amas de fines gouttes d'eau ou de cristaux de glace en suspension dans le ciel.
      example: De gros nuages annoncent l'orage.
      synonyms: [nuée (litt.)]
    - definition: Masse légère qui flotte dans l'air et gêne la vue.
      example: Le camion soulève un nuage de poussière.
      synonyms: [tourbillon, voile]
    - definition: Ce qui trouble la sérénité.
      labels: [figuré]
      example: Ils vivent un bonheur sans nuages.
      synonyms: [ombre, souci]
  analogies:
    sortes de nuages: [cumulus, cirrus, stratus, cumulonimbus, brouillard]
    ce qui tombe des nuages: [pluie, averse, neige, grêle, bruine]
- lemma: nucléaire
  category: adj.
  etymology: Du latin nucleus, « noyau ».
  senses:
    - definition: Qui concerne le noyau de l'atome ou l'énergie qu'il libère.
      example: Cette centrale nucléaire compte quatre réacteurs.
      synonyms: [atomique]
  analogies:
    énergie nucléaire: [réacteur, uranium, plutonium, fission, fusion, radioactivité]
- lemma: nuit
  category: n.f.
  etymology: Du latin nox, noctis.
  senses:
    - definition: Temps compris entre le coucher et le lever du soleil.
      example: Il a plu toute la nuit.
      antonyms: [jour]
    - definition: Absence de clarté qui règne quand le soleil est couché.
      example: La voiture s'enfonça dans la nuit.
      synonyms: [obscurité, noir, ténèbres]
      antonyms: [lumière]
    - definition: Séjour à l'hôtel du soir au matin.
      example: La nuit coûte quatre-vingts euros.
      synonyms: [nuitée]
  analogies:
    ciel de nuit: [lune, étoile, constellation, crépuscule, firmament]
    passer la nuit: [dormir, rêver, veiller, sommeil, insomnie, cauchemar]
- lemma: numérique
  category: adj.
  senses:
    - definition: Qui code l'information sous forme de chiffres, comme le fait un ordinateur.
      example: Ce livre existe en version numérique.
      synonyms: [électronique, informatique]
      antonyms: [analogique]
    - definition: Qui s'évalue par une quantité.
      example: L'ennemi avait la supériorité numérique.
      synonyms: [quantitatif]
- lemma: numéro
  category: n.m.
  etymology: De l'italien numero, « nombre ».
  senses:
    - definition: Chiffre ou suite de chiffres qui identifie un élément dans une série.
      example: Donne-moi ton numéro de téléphone.
    - definition: Chaque parution d'un périodique.
      example: L'article paraîtra dans le prochain numéro.
      synonyms: [édition, livraison]
    - definition: Partie d'un spectacle de cirque ou de variétés.
      example: Les jongleurs répètent leur numéro.
      synonyms: [tour, attraction]
- lemma: objectif
  category: n.m.
  senses:
    - definition: Résultat que l'on cherche à atteindre.
      example: Notre objectif est de finir avant l'été.
      synonyms: [but, ambition, visée, dessein (sout.)]
    - definition: Système de lentilles d'un appareil photo ou d'un instrument d'optique.
      example: Regardez l'objectif et souriez.
- lemma: objectif
  category: adj.
  senses:
    - definition: Qui s'en tient aux faits, sans parti pris.
      example: Son compte rendu est objectif.
      synonyms: [impartial, neutre, honnête]
      antonyms: [subjectif, partial]
- lemma: objet
  category: n.m.
  etymology: Du latin objectum, « ce qui est placé devant ».
  senses:
    - definition: Chose concrète, généralement fabriquée, que l'on peut manier.
      example: À quoi sert cet objet ?
      synonyms: [chose, ustensile, truc (fam.), machin (fam.)]
    - definition: Ce sur quoi porte une pensée, un sentiment ou une discussion.
      example: Quel est l'objet du débat ?
      synonyms: [sujet, thème, matière]
    - definition: Ce que vise une action.
      example: Cette réunion a pour objet de vous informer.
      synonyms: [but, objectif, fin]
- lemma: obligation
  category: n.f.
  senses:
    - definition: Ce que la loi, la morale ou les circonstances imposent.
      example: Voter est une obligation dans certains pays.
      synonyms: [devoir, contrainte, nécessité, impératif]
    - definition: Titre qui représente une part d'emprunt et rapporte un intérêt.
      labels: [finance]
      example: Il a placé ses économies en obligations.
- lemma: obligé
  category: adj.
  senses:
    - definition: Qui n'a pas d'autre choix que de faire quelque chose.
      example: Je suis obligé de partir plus tôt.
      synonyms: [contraint, forcé, tenu]
      antonyms: [libre]
    - definition: Que l'on ne peut éviter.
      example: Ce musée est une étape obligée du voyage.
      synonyms: [obligatoire, inévitable, incontournable]
      antonyms: [facultatif]
    - definition: Qui éprouve de la gratitude pour un service.
      labels: [soutenu]
      example: Je vous serais obligé de me répondre vite.
      synonyms: [reconnaissant]
- lemma: obliger
  category: v.
  etymology: Du latin obligare, « lier ».
  senses:
    - definition: Mettre dans la nécessité de faire quelque chose.
      example: La pluie nous a obligés à rentrer.
      synonyms: [forcer, contraindre, astreindre]
      antonyms: [dispenser]
    - definition: Rendre service à quelqu'un.
      labels: [soutenu]
      example: Il est toujours prêt à obliger un ami.
      synonyms: [aider, secourir]
- lemma: observer
  category: v.
  etymology: Du latin observare.
  senses:
    - definition: Regarder avec une attention soutenue.
      example: Elle observe les oiseaux avec des jumelles.
      synonyms: [examiner, regarder, étudier, scruter, surveiller]
    - definition: Se rendre compte d'un fait.
      example: On observe une baisse des prix.
      synonyms: [constater, remarquer, noter]
    - definition: Se conformer à une règle.
      example: Veuillez observer les consignes.
      synonyms: [respecter, suivre, appliquer]
      antonyms: [enfreindre]
- lemma: obtenir
  category: v.
  etymology: Du latin obtinere.
  senses:
    - definition: Réussir à se faire accorder ce que l'on désire.
      example: Elle a obtenu une bourse.
      synonyms: [recevoir, gagner, décrocher (fam.)]
      antonyms: [perdre]
    - definition: Arriver à un résultat.
      example: On obtient du vert en mêlant le bleu et le jaune.
      synonyms: [produire, créer]
- lemma: occasion
  category: n.f.
  etymology: Du latin occasio.
  senses:
    - definition: Circonstance qui se présente à propos.
      example: J'ai eu l'occasion de la rencontrer.
      synonyms: [possibilité, chance, opportunité]
    - definition: Événement qui donne lieu à quelque chose.
      example: Il garde ce costume pour les grandes occasions.
      synonyms: [circonstance, événement]
    - definition: Objet vendu de seconde main ou à un prix avantageux.
      example: Cette voiture est une belle occasion.
      synonyms: [affaire, aubaine]
- lemma: occuper
  category: v.
  etymology: Du latin occupare, « s'emparer de ».
  senses:
    - definition: Prendre soin de quelqu'un ou prendre une tâche en main.
      labels: [pronominal]
      example: Je m'occupe des billets.
      synonyms: [se charger]
      antonyms: [se désintéresser]
    - definition: Remplir un espace ou une durée.
      example: Le piano occupe la moitié du salon.
      synonyms: [prendre, remplir, couvrir]
    - definition: Avoir pour logement.
      example: Ils occupent le dernier étage.
      synonyms: [habiter]
    - definition: Se rendre maître d'un lieu et y rester.
      example: L'armée a occupé la ville.
      synonyms: [envahir, investir, tenir]
      antonyms: [évacuer, libérer]
    - definition: Être titulaire d'une fonction.
      example: Elle occupe un poste important.
      synonyms: [détenir, tenir]
    - definition: Donner quelque chose à faire.
      example: Ce jeu occupe les enfants pendant des heures.
      synonyms: [distraire, absorber, amuser]
- lemma: octobre
  category: n.m.
  etymology: Du latin october, huitième mois de l'ancienne année romaine.
  senses:
    - definition: Dixième mois de l'année.
      example: On ramasse les châtaignes en octobre.
- lemma: odeur
  category: n.f.
  etymology: Du latin odor.
  senses:
    - definition: Émanation que l'on perçoit par le nez.
      example: Une odeur de pain chaud emplit la rue.
      synonyms: [parfum, senteur, arôme, effluve (litt.)]
  analogies:
    bonnes odeurs: [fragrance, bouquet, fumet, parfum, embaumer]
    mauvaises odeurs: [puanteur, relent, pestilence, empester, nauséabond]
- lemma: office
  category: n.m.
  etymology: Du latin officium, « service, devoir ».
  senses:
    - definition: Organisme chargé d'un service particulier.
      example: Renseignez-vous à l'office de tourisme.
      synonyms: [bureau, agence]
    - definition: Cérémonie religieuse.
      example: Les moines se rendent à l'office.
      synonyms: [messe, culte, célébration]
    - definition: Rôle que l'on doit remplir.
      example: Ce vieux poêle remplit encore son office.
      synonyms: [fonction, rôle, tâche]
- lemma: officiel
  category: adj.
  senses:
    - definition: Qui émane d'une autorité reconnue.
      example: Les résultats officiels seront publiés demain.
      antonyms: [officieux]
    - definition: Organisé par les autorités, dans les formes.
      example: La reine est en visite officielle.
      synonyms: [protocolaire, solennel]
      antonyms: [privé]
    - definition: Annoncé à tous.
      example: Leur séparation est désormais officielle.
      synonyms: [public, notoire]
      antonyms: [secret]
- lemma: officier
  category: n.m.
  senses:
    - definition: Militaire dont le grade est au moins celui de sous-lieutenant.
      example: L'officier passe ses troupes en revue.
      synonyms: [gradé]
    - definition: Titulaire d'une charge publique.
      example: Le maire est officier de l'état civil.
  analogies:
    grades d'officiers: [lieutenant, capitaine, commandant, colonel, général, amiral]
- lemma: offrir
  category: v.
  etymology: Du latin offerre, « porter devant ».
  senses:
    - definition: Donner en cadeau.
      example: Il lui a offert des fleurs.
      synonyms: [donner]
      antonyms: [recevoir]
    - definition: Mettre à la disposition de quelqu'un.
      example: Elle m'a offert son aide.
      synonyms: [proposer]
      antonyms: [refuser]
    - definition: Avoir pour caractère ou pour attrait.
      example: Cette solution offre plusieurs avantages.
      synonyms: [présenter, comporter, procurer]
    - definition: Se faire le plaisir de quelque chose.
      labels: [pronominal]
      example: Nous nous sommes offert un voyage.
      synonyms: [s'accorder, se payer (fam.)]
- lemma: oiseau
  category: n.m.
  senses:
    - definition: Animal couvert de plumes, pourvu d'un bec et de deux ailes, qui pond des œufs.
      example: Un oiseau s'est posé sur la branche.
      synonyms: [volatile, piaf (fam.)]
    - definition: Personne singulière.
      labels: [familier]
      example: Ton voisin est un drôle d'oiseau.
      synonyms: [individu, type (fam.), zèbre (fam.)]
  analogies:
    oiseaux familiers: [moineau, merle, mésange, hirondelle, pigeon, pie, rouge-gorge]
    corps de l'oiseau: [bec, aile, plume, duvet, serre, jabot]
    vie des oiseaux: [nid, couver, pondre, migrer, gazouiller, picorer]
- lemma: olympique
  category: adj.
  etymology: Du nom d'Olympie, sanctuaire de la Grèce antique.
  senses:
    - definition: Qui se rapporte aux grands jeux sportifs internationaux organisés tous les quatre ans.
      example: Elle est championne olympique de judo.
