- lemma: perdre pied
  category: loc. verb.
  senses:
    - definition: Ne plus toucher le fond de l'eau.
      example: À dix mètres du bord, on risque de perdre pied.
    - definition: Ne plus maîtriser la situation.
      labels: [figuré]
      example: Devant tant de questions, il commence à perdre pied.
      synonyms: [se troubler, s'affoler, patauger (fam.)]
- lemma: d'accord
  category: loc. adv.
  senses:
    - definition: Du même avis.
      example: Nous sommes d'accord sur le prix.
    - definition: Exprime le consentement.
      example: D'accord, je t'accompagne.
      synonyms: [oui, entendu, soit, volontiers]
- lemma: ex æquo
  category: loc. adv.
  etymology: Locution latine, « à égalité ».
  senses:
    - definition: Au même rang dans un classement.
      example: Les deux nageuses ont fini ex æquo.
- lemma: curriculum vitæ
  category: loc. nom.
  etymology: Locution latine, « course de la vie ».
  senses:
    - definition: Document qui résume la formation et le parcours professionnel d'un candidat.
      example: Joignez un curriculum vitæ à votre lettre.
- lemma: porte-monnaie
  category: n.m.
  senses:
    - definition: Petite pochette où l'on range ses pièces.
      example: Elle tire deux euros de son porte-monnaie.
      synonyms: [bourse]
- lemma: grand-mère
  category: n.f.
  forms: [grands-mères, grand-mères]
  senses:
    - definition: Femme dont on est le petit-fils ou la petite-fille.
      example: Ma grand-mère m'a appris à coudre.
      synonyms: [mamie (fam.), grand-maman, mémé (fam.), aïeule (sout.)]
- lemma: a priori
  category: loc. adv.
  senses:
    - definition: Au premier abord, avant tout examen.
      example: A priori, rien ne s'y oppose.
      antonyms: [a posteriori]
- lemma: a posteriori
  category: loc. adv.
  senses:
    - definition: Après coup, à la lumière de l'expérience.
      example: J'ai compris a posteriori mon erreur.
      antonyms: [a priori]
- lemma: a fortiori
  category: loc. adv.
  senses:
    - definition: À plus forte raison.
      example: Il ne peut pas marcher, ni a fortiori courir.
- lemma: a contrario
  category: loc. adv.
  senses:
    - definition: En raisonnant à partir de l'hypothèse inverse.
      example: Le texte vise les majeurs ; a contrario, les mineurs y échappent.
- lemma: ad hoc
  category: loc. adj.
  senses:
    - definition: Conçu spécialement pour un usage donné.
      example: Un comité ad hoc étudiera la question.
      synonyms: [approprié, adéquat]
- lemma: ad vitam æternam
  category: loc. adv.
  senses:
    - definition: Pour toujours.
      example: Je ne vais pas l'attendre ad vitam æternam.
      synonyms: [indéfiniment, éternellement]
- lemma: alter ego
  category: loc. nom.
  senses:
    - definition: Personne de confiance que l'on tient pour un second soi-même.
      example: Son associé est son alter ego.
- lemma: carpe diem
  category: loc.
  etymology: Mots d'Horace, « cueille le jour ».
  senses:
    - definition: Invitation à profiter du moment présent.
      example: Elle a fait de carpe diem sa devise.
- lemma: casus belli
  category: loc. nom.
  senses:
    - definition: Acte de nature à déclencher une guerre ou un conflit.
      example: Ce blocus fut un casus belli.
- lemma: de facto
  category: loc. adv.
  senses:
    - definition: Dans la réalité, sans fondement officiel.
      example: Elle dirige de facto l'entreprise.
      antonyms: [de jure]
- lemma: de jure
  category: loc. adv.
  senses:
    - definition: En vertu du droit.
      example: Le maire préside de jure le conseil.
      antonyms: [de facto]
- lemma: de visu
  category: loc. adv.
  senses:
    - definition: De ses propres yeux.
      example: J'ai constaté les dégâts de visu.
- lemma: et cetera
  category: loc. adv.
  forms: [et cætera, etc.]
  senses:
    - definition: Et ainsi de suite.
      example: Il vend des clous, des vis, et cetera.
- lemma: ex nihilo
  category: loc. adv.
  senses:
    - definition: À partir de rien.
      example: Cette ville fut créée ex nihilo.
- lemma: grosso modo
  category: loc. adv.
  senses:
    - definition: Sans entrer dans le détail.
      example: Il faut grosso modo deux heures.
      synonyms: [environ, approximativement]
- lemma: in extenso
  category: loc. adv.
  senses:
    - definition: En entier, sans coupure.
      example: Le discours est publié in extenso.
      synonyms: [intégralement]
- lemma: in extremis
  category: loc. adv.
  senses:
    - definition: Au tout dernier moment.
      example: Il a attrapé son train in extremis.
- lemma: in situ
  category: loc. adv.
  senses:
    - definition: Sur place, dans le milieu d'origine.
      example: Les fresques sont restaurées in situ.
- lemma: in vitro
  category: loc. adv.
  senses:
    - definition: En laboratoire, hors de l'organisme vivant.
      example: Ces cellules sont cultivées in vitro.
- lemma: ipso facto
  category: loc. adv.
  senses:
    - definition: Par une conséquence immédiate et nécessaire.
      example: Tout fraudeur est ipso facto éliminé.
      synonyms: [automatiquement]
- lemma: manu militari
  category: loc. adv.
  senses:
    - definition: Par la force.
      example: L'intrus a été expulsé manu militari.
- lemma: mea culpa
  category: loc. nom.
  senses:
    - definition: Aveu de sa propre faute.
      example: Le ministre a fait son mea culpa.
- lemma: modus vivendi
  category: loc. nom.
  senses:
    - definition: Arrangement qui permet à des adversaires de coexister.
      example: Les voisins ont trouvé un modus vivendi.
      synonyms: [compromis, accommodement]
- lemma: nota bene
  category: loc. nom.
  senses:
    - definition: Remarque ajoutée à un texte pour attirer l'attention sur un point.
      example: Un nota bene précise les horaires.
- lemma: persona non grata
  category: loc. nom.
  senses:
    - definition: Individu dont la présence est jugée indésirable.
      example: Le diplomate a été déclaré persona non grata.
- lemma: sine die
  category: loc. adv.
  senses:
    - definition: Sans fixer de nouvelle date.
      example: Le procès est reporté sine die.
- lemma: sine qua non
  category: loc. adj.
  senses:
    - definition: Se dit d'une condition dont on ne peut se passer.
      example: La confiance est une condition sine qua non.
      synonyms: [indispensable, nécessaire]
- lemma: statu quo
  category: loc. nom.
  senses:
    - definition: État actuel des choses, laissé sans changement.
      example: Les deux camps préfèrent le statu quo.
- lemma: stricto sensu
  category: loc. adv.
  senses:
    - definition: Dans l'acception la plus étroite du terme.
      example: L'araignée n'est pas stricto sensu un insecte.
- lemma: vice versa
  category: loc. adv.
  senses:
    - definition: Dans l'autre sens également.
      example: Elle traduit du russe au français et vice versa.
      synonyms: [inversement, réciproquement]
