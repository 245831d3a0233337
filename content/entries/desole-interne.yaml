- lemma: désolé
  category: adj.
  senses:
    - definition: Qui regrette sincèrement quelque chose.
      example: Je suis désolé de vous avoir fait attendre.
      synonyms: [navré, confus]
      antonyms: [ravi]
    - definition: Inhabité et triste.
      example: La route traverse un plateau désolé.
      synonyms: [désert, aride, morne]
      antonyms: [riant]
- lemma: discours
  category: n.m.
  etymology: Du latin discursus, « action de courir çà et là ».
  senses:
    - definition: Texte prononcé devant un public.
      example: Le maire a prononcé un bref discours.
      synonyms: [allocution, laïus (fam.), speech (fam.)]
    - definition: Ensemble des idées qu'une personne ou un groupe exprime.
      example: Il tient un discours rassurant.
      synonyms: [langage, propos]
  analogies:
    sortes de discours: [plaidoirie, réquisitoire, sermon, éloge, toast]
    art du discours: [orateur, éloquence, rhétorique, tribune, exorde, péroraison]
- lemma: domestique
  category: adj.
  etymology: Du latin domesticus, de domus, « maison ».
  senses:
    - definition: Qui concerne la vie à la maison.
      example: Ils partagent les tâches domestiques.
      synonyms: [ménager]
    - definition: Qui vit auprès de l'homme, en parlant d'un animal.
      example: Le chat est un animal domestique.
      synonyms: [familier]
      antonyms: [sauvage]
- lemma: domestique
  category: n.
  senses:
    - definition: Personne autrefois employée au service d'une maison.
      example: Le comte sonna son domestique.
      synonyms: [serviteur, valet]
      antonyms: [maître]
- lemma: élève
  category: n.
  senses:
    - definition: Personne qui reçoit un enseignement dans une école.
      example: La classe compte vingt-cinq élèves.
      synonyms: [écolier, collégien, lycéen]
    - definition: Personne formée par un maître.
      example: Aristote fut l'élève de Platon.
      synonyms: [disciple]
      antonyms: [maître]
- lemma: espace
  category: n.m.
  etymology: Du latin spatium.
  senses:
    - definition: Étendue disponible ou réservée à un usage.
      example: Nous manquons d'espace dans ce bureau.
      synonyms: [place]
    - definition: Distance entre deux choses.
      example: Laissez un espace entre les tables.
      synonyms: [intervalle, écart, vide]
    - definition: Univers situé au-delà de l'atmosphère terrestre.
      example: La sonde voyage dans l'espace.
      synonyms: [cosmos]
  analogies:
    explorer l'espace: [fusée, satellite, sonde, astronaute, orbite, apesanteur]
- lemma: fils
  category: n.m.
  etymology: Du latin filius.
  senses:
    - definition: Personne de sexe masculin, par rapport à ses parents.
      example: Leur fils entre au collège.
      synonyms: [garçon, fiston (fam.), rejeton (fam.)]
- lemma: fois
  category: n.f.
  etymology: Du latin vices, « tours, alternances ».
  senses:
    - definition: Chacun des cas où un fait se produit.
      example: C'est la première fois que je viens ici.
    - definition: Sert à exprimer une multiplication.
      example: Trois fois quatre font douze.
- lemma: glace
  category: n.f.
  etymology: Du latin glacies.
  senses:
    - definition: Eau solidifiée par le froid.
      example: Une couche de glace recouvre l'étang.
    - definition: Dessert congelé à base de lait ou de fruits.
      example: Je voudrais une glace à la fraise.
    - definition: Plaque de verre qui renvoie les images.
      example: Il se regarde dans la glace.
      synonyms: [miroir]
    - definition: Panneau de verre d'un véhicule ou d'une devanture.
      example: Le chauffeur baissa la glace.
      synonyms: [vitre]
  analogies:
    glace dans la nature: [banquise, iceberg, glacier, verglas, givre, grêle]
- lemma: interne
  category: adj.
  etymology: Du latin internus.
  senses:
    - definition: Qui se trouve ou se passe au-dedans.
      example: Le parti est miné par des querelles internes.
      synonyms: [intérieur, intestin (litt.)]
      antonyms: [externe]
- lemma: interne
  category: n.
  senses:
    - definition: Élève logé et nourri dans son établissement.
      example: Les internes rentrent chez eux le vendredi.
      synonyms: [pensionnaire]
      antonyms: [externe]
    - definition: Futur médecin qui achève sa formation en exerçant à l'hôpital.
      example: L'interne de garde l'a examiné.
