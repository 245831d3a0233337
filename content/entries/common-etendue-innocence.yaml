- lemma: étendue
  category: n.f.
  senses:
    - definition: Espace qu'occupe quelque chose.
      example: Le domaine couvre une vaste étendue.
      synonyms: [surface, superficie]
    - definition: Importance de quelque chose.
      example: On mesure l'étendue des dégâts.
      labels: [figuré]
      synonyms: [ampleur, importance, portée]
- lemma: étonnement
  category: n.m.
  senses:
    - definition: Réaction causée par quelque chose d'inattendu.
      example: Elle n'a pas caché son étonnement.
      synonyms: [surprise, stupéfaction, stupeur, ébahissement]
- lemma: évidence
  category: n.f.
  etymology: Du latin evidentia.
  senses:
    - definition: Ce qui s'impose à l'esprit sans avoir besoin de preuve.
      example: Il refuse d'admettre l'évidence.
      synonyms: [réalité, vérité]
    - definition: Affirmation trop connue pour être utile.
      example: Ce discours aligne les évidences.
      synonyms: [truisme, lapalissade, banalité]
      antonyms: [paradoxe]
- lemma: excès
  category: n.m.
  etymology: Du latin excessus.
  senses:
    - definition: Ce qui dépasse la quantité normale.
      example: Retirez l'excès de farine.
      synonyms: [excédent, surplus]
      antonyms: [manque]
    - definition: Acte qui passe la mesure.
      example: Il paie aujourd'hui ses excès.
      synonyms: [abus, débordement, écart]
      antonyms: [modération]
- lemma: exclusivement
  category: adv.
  senses:
    - definition: En écartant tout le reste.
      example: Le koala se nourrit presque exclusivement d'eucalyptus.
      synonyms: [uniquement, seulement]
- lemma: exigence
  category: n.f.
  etymology: Du latin exigentia.
  senses:
    - definition: Ce que l'on réclame impérativement.
      example: Nous ne céderons pas à ses exigences.
      synonyms: [revendication, demande, condition, prétention]
    - definition: Ce qu'une situation impose.
      example: Il connaît les exigences du métier.
      synonyms: [contrainte, impératif, obligation]
- lemma: expédition
  category: n.f.
  etymology: Du latin expeditio.
  senses:
    - definition: Voyage d'exploration ou opération militaire au loin.
      example: Ils préparent une expédition au pôle.
      synonyms: [voyage, mission, exploration]
    - definition: Action de faire partir un envoi.
      example: L'expédition du colis est gratuite.
      synonyms: [envoi, acheminement, transport]
      antonyms: [réception]
- lemma: explosion
  category: n.f.
  etymology: Du latin explosio.
  senses:
    - definition: Fait d'éclater avec violence et fracas.
      example: L'explosion a soufflé les vitres.
      synonyms: [déflagration]
    - definition: Manifestation soudaine d'un sentiment.
      example: Ce fut une explosion de joie.
      labels: [figuré]
      synonyms: [débordement, déchaînement, accès]
    - definition: Hausse brutale.
      example: On redoute une explosion des prix.
      labels: [figuré]
      synonyms: [flambée, envolée]
      antonyms: [effondrement]
- lemma: fabrication
  category: n.f.
  etymology: Du latin fabricatio.
  senses:
    - definition: Action de produire un objet à partir de matières premières.
      example: La fabrication du papier demande beaucoup d'eau.
      synonyms: [production, confection, élaboration]
- lemma: façade
  category: n.f.
  etymology: De l'italien facciata.
  senses:
    - definition: Côté d'un bâtiment où s'ouvre l'entrée principale.
      example: On repeint la façade de la boutique.
      synonyms: [devanture]
    - definition: Apparence trompeuse.
      example: Son calme n'est qu'une façade.
      labels: [figuré]
      synonyms: [apparence, masque, vernis]
- lemma: facilité
  category: n.f.
  etymology: Du latin facilitas.
  senses:
    - definition: Caractère de ce qui se fait sans peine.
      example: La facilité de l'exercice m'a surpris.
      synonyms: [simplicité]
      antonyms: [difficulté]
    - definition: Aptitude à réussir sans effort.
      example: Elle s'exprime avec facilité.
      synonyms: [aisance, naturel, brio]
- lemma: faculté
  category: n.f.
  etymology: Du latin facultas.
  senses:
    - definition: Pouvoir de faire quelque chose.
      example: Elle a une grande faculté d'adaptation.
      synonyms: [capacité, aptitude, pouvoir]
      antonyms: [incapacité]
    - definition: Partie d'une université consacrée à une discipline.
      example: Il entre à la faculté de droit.
      synonyms: [fac (fam.)]
- lemma: faiblesse
  category: n.f.
  senses:
    - definition: Manque de force physique.
      example: Sa faiblesse l'oblige à rester couché.
      synonyms: [épuisement, fatigue]
      antonyms: [vigueur, force]
    - definition: Manque de fermeté.
      example: Il a cédé par faiblesse.
      synonyms: [lâcheté, mollesse, complaisance]
      antonyms: [fermeté]
    - definition: Ce qui laisse à désirer.
      example: Ce roman a quelques faiblesses.
      synonyms: [défaut, lacune, imperfection]
      antonyms: [qualité]
- lemma: fantaisie
  category: n.f.
  etymology: Du grec phantasia, « imagination ».
  senses:
    - definition: Originalité libre et amusante.
      example: Ce décor manque de fantaisie.
      synonyms: [originalité, imagination, inventivité]
      antonyms: [banalité]
    - definition: Envie passagère.
      example: On lui passe toutes ses fantaisies.
      synonyms: [caprice, lubie, toquade (fam.)]
- lemma: fantôme
  category: n.m.
  etymology: Du grec phantasma.
  senses:
    - definition: Apparition surnaturelle d'un mort.
      example: On dit qu'un fantôme hante le château.
      synonyms: [revenant, spectre, esprit]
    - definition: Souvenir qui obsède.
      example: Elle lutte contre les fantômes du passé.
      labels: [figuré]
      synonyms: [ombre, spectre, démon]
- lemma: fierté
  category: n.f.
  senses:
    - definition: Vive satisfaction tirée d'une réussite.
      example: Il montre son diplôme avec fierté.
      synonyms: [orgueil, satisfaction]
      antonyms: [honte]
    - definition: Sentiment de son propre honneur.
      example: Sa fierté lui interdit de demander de l'aide.
      synonyms: [amour-propre, dignité, orgueil]
      antonyms: [humilité]
- lemma: filet
  category: n.m.
  senses:
    - definition: Réseau de mailles qui sert à prendre ou à retenir.
      example: Les pêcheurs remontent leur filet.
      synonyms: [chalut, senne]
    - definition: Écoulement mince et continu.
      example: Ajoutez un filet d'huile.
      synonyms: [trait]
    - definition: Morceau tendre et allongé de viande ou de poisson.
      example: Elle a commandé un filet de sole.
- lemma: flanc
  category: n.m.
  senses:
    - definition: Partie latérale du corps.
      example: Le cheval s'est couché sur le flanc.
      synonyms: [côté]
    - definition: Partie latérale d'un relief ou d'une chose.
      example: Le village s'accroche au flanc de la montagne.
      synonyms: [versant, pente, côté]
- lemma: fonctionnement
  category: n.m.
  senses:
    - definition: Manière dont une chose remplit son rôle.
      example: Elle veille au bon fonctionnement du service.
      synonyms: [marche]
- lemma: formule
  category: n.f.
  etymology: Du latin formula.
  senses:
    - definition: Suite de mots consacrée ou frappante.
      example: Il a trouvé une formule heureuse.
      synonyms: [expression, tournure, phrase]
    - definition: Manière d'organiser quelque chose.
      example: Cette formule convient aux familles.
      synonyms: [solution, option, méthode]
    - definition: Écriture symbolique d'une relation ou d'une composition.
      example: Appliquez la formule de l'aire du cercle.
- lemma: fossé
  category: n.m.
  senses:
    - definition: Creux allongé qui borde un terrain ou fait couler l'eau.
      example: La voiture a fini dans le fossé.
      synonyms: [tranchée, rigole]
    - definition: Profond écart qui sépare.
      example: Un fossé sépare les deux générations.
      labels: [figuré]
      synonyms: [abîme, gouffre, monde]
- lemma: foyer
  category: n.m.
  senses:
    - definition: Lieu où vit une famille, ou cette famille.
      example: Il a regagné son foyer.
      synonyms: [maison, domicile, logis (litt.)]
    - definition: Endroit où l'on fait du feu.
      example: Une bûche brûle dans le foyer.
      synonyms: [âtre, cheminée]
    - definition: Point d'où quelque chose se propage.
      example: Cette ville fut le foyer de la révolte.
      synonyms: [centre, berceau, cœur]
    - definition: Établissement qui loge un public particulier.
      example: Elle habite un foyer d'étudiants.
      synonyms: [résidence]
- lemma: fréquemment
  category: adv.
  senses:
    - definition: À de nombreuses reprises.
      example: Elle voyage fréquemment.
      synonyms: [souvent, régulièrement]
      antonyms: [rarement]
- lemma: fuite
  category: n.f.
  senses:
    - definition: Action de partir en hâte pour échapper à quelqu'un.
      example: Sa fuite a surpris les gardiens.
      synonyms: [évasion, fugue]
    - definition: Écoulement par une fissure.
      example: Le plombier cherche la fuite.
      synonyms: [infiltration]
    - definition: Divulgation d'un secret.
      example: La presse l'a appris par une fuite.
      synonyms: [indiscrétion]
- lemma: fureur
  category: n.f.
  etymology: Du latin furor, « folie ».
  senses:
    - definition: Colère sans mesure.
      example: Ce refus l'a mis en fureur.
      synonyms: [rage, colère, furie]
      antonyms: [calme]
    - definition: Violence déchaînée.
      example: Rien ne résiste à la fureur des flots.
      synonyms: [violence, déchaînement, furie]
- lemma: géant
  category: n.
  etymology: Du grec gigas.
  senses:
    - definition: Être d'une taille démesurée.
      example: Un géant barrait la porte.
      synonyms: [colosse, hercule]
      antonyms: [nain]
    - definition: Personne ou entreprise qui domine son domaine.
      example: Ce groupe est un géant de l'automobile.
      labels: [figuré]
      synonyms: [poids lourd, mastodonte, colosse]
- lemma: grain
  category: n.m.
  etymology: Du latin granum.
  senses:
    - definition: Fruit d'une céréale, ou petit corps arrondi.
      example: Les poules picorent des grains de maïs.
    - definition: Aspect plus ou moins lisse d'une surface.
      example: Ce papier a un grain très fin.
      synonyms: [texture]
    - definition: Averse soudaine accompagnée de vent.
      example: Le voilier a essuyé un grain.
      synonyms: [bourrasque, averse, ondée]
- lemma: grandeur
  category: n.f.
  senses:
    - definition: Étendue plus ou moins importante d'une chose.
      example: Ces deux pièces sont de même grandeur.
      synonyms: [taille, dimension]
    - definition: Puissance et gloire.
      example: Ces ruines rappellent la grandeur de Rome.
      synonyms: [gloire, puissance, splendeur]
      antonyms: [décadence]
    - definition: Élévation morale.
      example: Son pardon ne manque pas de grandeur.
      synonyms: [noblesse, dignité, générosité]
      antonyms: [bassesse]
- lemma: gravement
  category: adv.
  senses:
    - definition: De façon importante et inquiétante.
      example: Il est gravement blessé.
      synonyms: [grièvement, sérieusement]
      antonyms: [légèrement]
    - definition: Avec un sérieux solennel.
      example: Elle hocha gravement la tête.
      synonyms: [solennellement, dignement]
      antonyms: [gaiement]
- lemma: grotte
  category: n.f.
  etymology: De l'italien grotta.
  senses:
    - definition: Cavité naturelle dans la roche.
      example: Ils se sont abrités dans une grotte.
      synonyms: [caverne, antre, cavité]
- lemma: guide
  category: n.
  senses:
    - definition: Personne qui montre le chemin ou fait visiter.
      example: Notre guide connaît bien la montagne.
      synonyms: [accompagnateur, cicérone (litt.)]
    - definition: Personne qui inspire la conduite d'une autre.
      example: Ce professeur fut mon guide.
      synonyms: [mentor, maître, conseiller]
    - definition: Ouvrage de renseignements pratiques.
      example: J'ai acheté un guide de jardinage.
      labels: [au masculin]
      synonyms: [manuel, mémento]
- lemma: habitation
  category: n.f.
  etymology: Du latin habitatio.
  senses:
    - definition: Lieu où l'on demeure.
      example: La crue menace plusieurs habitations.
      synonyms: [logement, maison, demeure, résidence]
- lemma: habituellement
  category: adv.
  senses:
    - definition: Dans la plupart des cas.
      example: Je me lève habituellement à sept heures.
      synonyms: [généralement, ordinairement, normalement]
      antonyms: [exceptionnellement, rarement]
- lemma: harmonie
  category: n.f.
  etymology: Du grec harmonia, « ajustement ».
  senses:
    - definition: Accord heureux entre les parties d'un tout.
      example: J'aime l'harmonie de ces couleurs.
      synonyms: [équilibre, accord, unité]
      antonyms: [discordance]
    - definition: Bonne entente.
      example: L'harmonie règne dans l'équipe.
      synonyms: [entente, concorde, paix]
      antonyms: [discorde]
    - definition: Science des accords, en musique.
      example: Elle étudie l'harmonie au conservatoire.
- lemma: héritage
  category: n.m.
  senses:
    - definition: Biens transmis par une personne à sa mort.
      example: Il a dilapidé son héritage.
      synonyms: [patrimoine, legs]
    - definition: Ce que l'on tient des générations passées.
      example: Cette langue est notre héritage commun.
      labels: [figuré]
      synonyms: [patrimoine, legs, tradition]
- lemma: héritier
  category: n.
  etymology: Du latin hereditarius.
  senses:
    - definition: Personne qui reçoit les biens d'un défunt.
      example: Il est l'unique héritier de sa tante.
      synonyms: [légataire]
    - definition: Personne qui poursuit l'œuvre d'une autre.
      example: Ces peintres sont les héritiers de Cézanne.
      labels: [figuré]
      synonyms: [continuateur, successeur, disciple]
      antonyms: [précurseur]
- lemma: hésitation
  category: n.f.
  etymology: Du latin haesitatio.
  senses:
    - definition: État de qui n'arrive pas à se décider.
      example: Après un instant d'hésitation, il accepta.
      synonyms: [indécision, doute, flottement, incertitude]
      antonyms: [détermination]
- lemma: ignorance
  category: n.f.
  etymology: Du latin ignorantia.
  senses:
    - definition: Fait de ne pas savoir.
      example: Il a avoué son ignorance du règlement.
      synonyms: [méconnaissance]
      antonyms: [connaissance]
    - definition: Manque d'instruction.
      example: L'école combat l'ignorance.
      synonyms: [inculture]
      antonyms: [savoir, culture]
- lemma: illusion
  category: n.f.
  etymology: Du latin illusio, « ironie, tromperie ».
  senses:
    - definition: Croyance fausse mais séduisante.
      example: Il se berce d'illusions.
      synonyms: [chimère, rêve, fantasme]
      antonyms: [réalité]
    - definition: Perception qui ne correspond pas au réel.
      example: Ce lac au loin n'est qu'une illusion.
      synonyms: [mirage, hallucination]
- lemma: impatience
  category: n.f.
  etymology: Du latin impatientia.
  senses:
    - definition: État de qui supporte mal d'attendre.
      example: J'attends ta réponse avec impatience.
      synonyms: [hâte, fébrilité]
      antonyms: [patience]
    - definition: Mouvement d'humeur.
      example: Il eut un geste d'impatience.
      synonyms: [agacement, irritation, énervement]
      antonyms: [calme]
- lemma: incendie
  category: n.m.
  etymology: Du latin incendium.
  senses:
    - definition: Grand feu qui se propage et détruit.
      example: Les pompiers ont maîtrisé l'incendie.
      synonyms: [feu, sinistre, brasier]
  analogies:
    le combattre: [pompier, extincteur, lance, échelle, sirène, évacuation]
    ce qu'il produit: [flamme, fumée, braise, cendre, suie, décombres]
- lemma: incident
  category: n.m.
  etymology: Du latin incidens, « qui survient ».
  senses:
    - definition: Petit événement fâcheux et imprévu.
      example: Un incident a retardé le train.
      synonyms: [contretemps, problème, accroc, pépin (fam.)]
- lemma: inconvénient
  category: n.m.
  etymology: Du latin inconveniens, « qui ne convient pas ».
  senses:
    - definition: Côté fâcheux d'une chose.
      example: Ce logement a un seul inconvénient.
      synonyms: [défaut, désavantage, désagrément]
      antonyms: [avantage]
- lemma: indication
  category: n.f.
  etymology: Du latin indicatio.
  senses:
    - definition: Renseignement qui guide.
      example: Suivez mes indications.
      synonyms: [instruction, consigne, conseil, directive]
    - definition: Ce qui laisse deviner quelque chose.
      example: Son silence est une indication.
      synonyms: [indice, signe]
- lemma: indice
  category: n.m.
  etymology: Du latin indicium.
  senses:
    - definition: Signe qui met sur la voie.
      example: Le voleur n'a laissé aucun indice.
      synonyms: [trace, piste]
    - definition: Nombre qui mesure une évolution.
      example: L'indice des prix a augmenté.
- lemma: indifférence
  category: n.f.
  etymology: Du latin indifferentia.
  senses:
    - definition: État de qui n'éprouve ni intérêt ni émotion.
      example: Il a appris la nouvelle avec indifférence.
      synonyms: [détachement, froideur, insensibilité, désintérêt]
      antonyms: [intérêt, passion]
- lemma: indignation
  category: n.f.
  etymology: Du latin indignatio.
  senses:
    - definition: Colère que soulève une injustice.
      example: Ce verdict a provoqué l'indignation.
      synonyms: [révolte, colère]
      antonyms: [approbation]
- lemma: injure
  category: n.f.
  etymology: Du latin injuria, « injustice ».
  senses:
    - definition: Parole destinée à blesser.
      example: Ils ont échangé des injures.
      synonyms: [insulte, invective, grossièreté]
      antonyms: [compliment]
- lemma: innocence
  category: n.f.
  etymology: Du latin innocentia.
  senses:
    - definition: État de qui n'est pas coupable.
      example: L'accusé clame son innocence.
      antonyms: [culpabilité]
    - definition: État de qui ne connaît pas le mal.
      example: Elle a gardé l'innocence de l'enfance.
      synonyms: [candeur, pureté, ingénuité, naïveté]
      antonyms: [perversité]
