- guide: grammaire
  title: "Grammaire"
  description: "Les classes de mots et leurs accords"
  sections:
    - { directory: nom, title: "Le nom" }
    - { directory: determinant, title: "Le déterminant" }
    - { directory: adjectif, title: "L'adjectif" }
    - { directory: pronom, title: "Le pronom" }
    - { directory: verbe, title: "Le verbe et sa conjugaison" }
    - { directory: temps, title: "Les temps et les modes" }
    - { directory: accord-verbe, title: "L'accord du verbe" }
    - { directory: participe-passe, title: "Le participe passé" }
    - { directory: adverbe, title: "L'adverbe" }
    - { directory: preposition, title: "La préposition" }
    - { directory: conjonction, title: "La conjonction et l'interjection" }
- guide: orthographe
  title: "Orthographe"
  description: "Accents, homophones et lettres pièges"
  sections:
    - { directory: accents, title: "Les accents" }
    - { directory: trema-cedille, title: "Le tréma, la cédille et les ligatures" }
    - { directory: trait-union, title: "Le trait d'union" }
    - { directory: elision, title: "L'élision" }
    - { directory: homophones, title: "Les homophones grammaticaux" }
    - { directory: homophones-lexicaux, title: "Les homophones lexicaux" }
    - { directory: finales, title: "Les finales" }
    - { directory: lettres, title: "Les lettres et les sons" }
    - { directory: nombres, title: "Les nombres" }
- guide: syntaxe
  title: "Syntaxe"
  description: "Construire des phrases justes"
  sections:
    - { directory: phrase, title: "La phrase" }
    - { directory: fonctions, title: "Les fonctions" }
    - { directory: negation, title: "La négation" }
    - { directory: interrogation, title: "L'interrogation" }
    - { directory: subordination, title: "La subordination" }
    - { directory: modes, title: "Le choix du mode" }
    - { directory: concordance, title: "La concordance des temps" }
    - { directory: discours-rapporte, title: "Le discours rapporté" }
    - { directory: constructions, title: "Les constructions du verbe" }
    - { directory: coordination, title: "La coordination et les ruptures" }
- guide: lexique
  title: "Lexique"
  description: "Choisir le mot juste, d'ici et d'ailleurs"
  sections:
    - { directory: anglicismes, title: "Les anglicismes" }
    - { directory: faux-amis, title: "Les faux amis" }
    - { directory: paronymes, title: "Les paronymes" }
    - { directory: sens, title: "Le sens des mots" }
    - { directory: registres, title: "Les registres" }
    - { directory: francophonie, title: "La francophonie" }
    - { directory: formation, title: "La formation des mots" }
- guide: points-de-langue
  title: "Points de langue"
  description: "Une réponse à chaque doute courant"
  sections:
    - { directory: conjonctions, title: "Conjonctions et locutions" }
    - { directory: verbes, title: "Verbes" }
    - { directory: prepositions, title: "Prépositions" }
    - { directory: expressions, title: "Expressions" }
    - { directory: mots, title: "Noms et adjectifs" }
    - { directory: accords, title: "Genre et nombre" }
- guide: style
  title: "Style"
  description: "Écrire clair, vif et précis"
  sections:
    - { directory: repetitions, title: "Les répétitions" }
    - { directory: pleonasmes, title: "Les pléonasmes" }
    - { directory: verbes-ternes, title: "Les verbes ternes et les mots vagues" }
    - { directory: lisibilite, title: "La lisibilité" }
    - { directory: ton, title: "Le ton et le rythme" }
    - { directory: figures, title: "Les figures de style" }
- guide: redaction
  title: "Rédaction"
  description: "Lettres, courriels et rapports, avec modèles"
  sections:
    - { directory: methode, title: "La méthode" }
    - { directory: lettre, title: "La lettre" }
    - { directory: courriel, title: "Le courriel" }
    - { directory: emploi, title: "Le CV et l'emploi" }
    - { directory: rapport, title: "Le rapport et les écrits de travail" }
    - { directory: reunion, title: "La réunion et le procès-verbal" }
    - { directory: etudes, title: "Les études et la bibliographie" }
    - { directory: feminisation, title: "La féminisation" }
    - { directory: vie-privee, title: "Les écrits de la vie privée" }
- guide: typographie
  title: "Typographie"
  description: "Espaces, majuscules, italique et abréviations"
  sections:
    - { directory: espaces, title: "Les espaces" }
    - { directory: majuscules, title: "Les majuscules" }
    - { directory: italique, title: "L'italique et la mise en valeur" }
    - { directory: abreviations, title: "Les abréviations" }
    - { directory: sigles, title: "Les sigles" }
    - { directory: symboles, title: "Les symboles" }
    - { directory: dates, title: "Les dates et les nombres" }
    - { directory: coupures, title: "Les coupures et la mise en page" }
- guide: ponctuation
  title: "Ponctuation"
  description: "Chaque signe et ses emplois"
  sections:
    - { directory: point, title: "Le point" }
    - { directory: virgule, title: "La virgule" }
    - { directory: point-virgule, title: "Le point-virgule" }
    - { directory: deux-points, title: "Le deux-points" }
    - { directory: point-interrogation, title: "Le point d'interrogation" }
    - { directory: point-exclamation, title: "Le point d'exclamation" }
    - { directory: points-suspension, title: "Les points de suspension" }
    - { directory: guillemets, title: "Les guillemets" }
    - { directory: parentheses, title: "Les parenthèses" }
    - { directory: crochets, title: "Les crochets" }
    - { directory: tiret, title: "Le tiret" }
    - { directory: barre-oblique, title: "La barre oblique" }
    - { directory: asterisque, title: "L'astérisque" }
- guide: histoire
  title: "Histoire"
  description: "D'où viennent la langue et ses mots"
  sections:
    - { directory: epoques, title: "L'histoire du français" }
    - { directory: sources, title: "Les langues sources" }
    - { directory: orthographe, title: "L'évolution de l'orthographe" }
    - { directory: institutions, title: "Les institutions et le monde francophone" }
- guide: rectifications
  title: "Rectifications"
  description: "L'orthographe de 1990, règle par règle"
  sections:
    - { directory: presentation, title: "Présentation" }
    - { directory: numeraux, title: "Les numéraux" }
    - { directory: noms-composes, title: "Le pluriel des noms composés" }
    - { directory: accent-grave, title: "L'accent grave" }
    - { directory: circonflexe, title: "L'accent circonflexe" }
    - { directory: eler-eter, title: "Les verbes en -eler et -eter" }
    - { directory: emprunts, title: "Les mots empruntés" }
    - { directory: soudure, title: "La soudure" }
    - { directory: trema, title: "Le tréma" }
    - { directory: olle-otter, title: "Les mots en -olle et en -otter" }
    - { directory: laisse, title: "Le participe « laissé »" }
    - { directory: anomalies, title: "Les anomalies" }
