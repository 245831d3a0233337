- lemma: constamment
  category: adv.
  senses:
    - definition: Sans interruption ou très souvent.
      example: Il se plaint constamment.
      synonyms: [sans cesse, continuellement, toujours, perpétuellement]
      antonyms: [rarement]
- lemma: contrainte
  category: n.f.
  senses:
    - definition: Obligation qui limite la liberté d'agir.
      example: Ce métier a ses contraintes.
      synonyms: [obligation, exigence, servitude, astreinte]
    - definition: Pression exercée pour forcer quelqu'un.
      example: Il a signé sous la contrainte.
      synonyms: [pression, menace]
- lemma: convention
  category: n.f.
  etymology: Du latin conventio.
  senses:
    - definition: Accord conclu entre des parties.
      example: Les deux États ont signé une convention.
      synonyms: [accord, traité, pacte]
    - definition: Règle admise par l'usage.
      example: Elle se moque des conventions.
      synonyms: [usage, norme]
- lemma: conviction
  category: n.f.
  etymology: Du latin convictio.
  senses:
    - definition: Ferme assurance d'être dans le vrai.
      example: J'ai la conviction qu'elle est innocente.
      synonyms: [certitude, assurance]
      antonyms: [doute]
    - definition: Opinion à laquelle on tient.
      example: Il défend ses convictions.
      synonyms: [opinion, idée, croyance, principe]
- lemma: copie
  category: n.f.
  etymology: Du latin copia, « abondance ».
  senses:
    - definition: Reproduction d'un écrit ou d'un fichier.
      example: Gardez une copie du contrat.
      synonyms: [double, duplicata, photocopie]
      antonyms: [original]
    - definition: Imitation d'une œuvre.
      example: Ce tableau n'est qu'une copie.
      synonyms: [reproduction, réplique, imitation, faux]
      antonyms: [original]
    - definition: Devoir rendu par un élève.
      example: Le professeur ramasse les copies.
      synonyms: [devoir]
- lemma: cortège
  category: n.m.
  etymology: De l'italien corteggio.
  senses:
    - definition: Suite de personnes qui avancent ensemble.
      example: Le cortège traverse la ville.
      synonyms: [défilé, procession, convoi]
    - definition: Ce qui accompagne quelque chose.
      example: Voici l'hiver et son cortège de rhumes.
      labels: [figuré]
      synonyms: [lot, suite, série]
- lemma: couche
  category: n.f.
  senses:
    - definition: Épaisseur de matière étendue sur une surface.
      example: Une couche de neige couvre le toit.
      synonyms: [épaisseur, pellicule, manteau]
    - definition: Catégorie de la population.
      example: La crise touche toutes les couches sociales.
      synonyms: [classe, catégorie, milieu]
    - definition: Protection absorbante pour les bébés.
      example: Il faut changer sa couche.
- lemma: couloir
  category: n.m.
  senses:
    - definition: Passage étroit qui dessert des pièces.
      example: Sa chambre est au bout du couloir.
      synonyms: [corridor, galerie, passage]
    - definition: Bande réservée à un usage de circulation.
      example: Le taxi emprunte le couloir de bus.
      synonyms: [voie, file]
- lemma: courrier
  category: n.m.
  etymology: De l'italien corriere.
  senses:
    - definition: Ensemble des lettres envoyées ou reçues.
      example: Elle ouvre son courrier.
      synonyms: [correspondance]
    - definition: Message écrit adressé à quelqu'un.
      example: Je réponds à votre courrier du 3 mai.
      synonyms: [lettre, message, missive (litt.)]
- lemma: coutume
  category: n.f.
  etymology: Du latin consuetudo.
  senses:
    - definition: Manière d'agir transmise dans un groupe.
      example: Cette coutume remonte au Moyen Âge.
      synonyms: [tradition, usage, pratique, rite]
- lemma: crainte
  category: n.f.
  senses:
    - definition: Sentiment d'inquiétude devant un mal possible.
      example: La crainte de l'échec le paralyse.
      synonyms: [peur, appréhension, hantise, angoisse]
      antonyms: [assurance]
- lemma: créature
  category: n.f.
  etymology: Du latin creatura.
  senses:
    - definition: Être vivant, réel ou imaginaire.
      example: D'étranges créatures peuplent les abysses.
      synonyms: [être, bête, animal]
    - definition: Personne qui doit sa position à un puissant et le sert.
      example: Ce préfet est une créature du ministre.
      synonyms: [protégé, favori]
- lemma: critique
  category: n.f.
  etymology: Du grec kritikê, « art de juger ».
  senses:
    - definition: Jugement défavorable.
      example: Il supporte mal les critiques.
      synonyms: [reproche, remarque, attaque, blâme]
      antonyms: [éloge, compliment]
    - definition: Examen et appréciation d'une œuvre.
      example: J'ai lu une critique de ce film.
      synonyms: [compte rendu, analyse, recension]
- lemma: débris
  category: n.m.
  senses:
    - definition: Morceau d'une chose cassée ou détruite.
      example: Le sol est jonché de débris de verre.
      synonyms: [fragment, éclat, morceau, tesson]
- lemma: décor
  category: n.m.
  senses:
    - definition: Ce qui figure le lieu de l'action sur une scène ou un plateau.
      example: Le rideau se lève sur un décor de forêt.
    - definition: Ce qui entoure quelqu'un.
      example: Ils vivent dans un décor de rêve.
      synonyms: [cadre, environnement, paysage, site]
- lemma: défi
  category: n.m.
  senses:
    - definition: Tâche difficile que l'on se propose de réussir.
      example: Finir à temps sera un vrai défi.
      synonyms: [gageure, pari, challenge]
    - definition: Attitude de qui refuse de se soumettre.
      example: Il la regarda d'un air de défi.
      synonyms: [provocation, bravade]
- lemma: délicatesse
  category: n.f.
  senses:
    - definition: Attention à ne pas blesser autrui.
      example: Il a eu la délicatesse de ne rien demander.
      synonyms: [tact, élégance, discrétion]
      antonyms: [grossièreté]
    - definition: Finesse et légèreté.
      example: Admirez la délicatesse de cette dentelle.
      synonyms: [finesse, raffinement, grâce]
      antonyms: [lourdeur]
- lemma: dépit
  category: n.m.
  etymology: Du latin despectus, « mépris ».
  senses:
    - definition: Chagrin mêlé de colère, né d'une déception.
      example: Elle en a pleuré de dépit.
      synonyms: [déception, amertume, rage]
      antonyms: [satisfaction]
- lemma: désert
  category: n.m.
  etymology: Du latin desertum.
  senses:
    - definition: Région très sèche, presque sans végétation ni habitants.
      example: La caravane traverse le désert.
    - definition: Lieu dépourvu de vie ou de ressources.
      example: Ce canton est un désert médical.
      labels: [figuré]
  analogies:
    le paysage: [dune, sable, oasis, erg, reg, oued, mirage]
    ceux qui y vivent: [nomade, bédouin, dromadaire, fennec, scorpion]
- lemma: désordre
  category: n.m.
  senses:
    - definition: État de ce qui n'est pas rangé.
      example: Quel désordre dans cette chambre !
      synonyms: [fouillis, pagaille (fam.), bazar (fam.), capharnaüm]
      antonyms: [ordre]
    - definition: Agitation qui trouble la vie publique.
      example: Le pays a sombré dans le désordre.
      synonyms: [chaos, anarchie, confusion]
      antonyms: [calme]
- lemma: dessein
  category: n.m.
  etymology: De l'italien disegno.
  senses:
    - definition: Ce que l'on se propose d'accomplir.
      example: Il a formé le dessein de partir.
      labels: [soutenu]
      synonyms: [projet]
- lemma: destin
  category: n.m.
  senses:
    - definition: Puissance qui fixerait d'avance le cours des choses.
      example: Le destin en a décidé autrement.
      synonyms: [sort, fatalité, providence, fortune (litt.)]
    - definition: Cours d'une existence.
      example: Elle a connu un destin exceptionnel.
      synonyms: [destinée, vie, sort, parcours]
- lemma: détour
  category: n.m.
  senses:
    - definition: Trajet plus long que le chemin direct.
      example: Nous avons fait un détour par Dijon.
      synonyms: [crochet]
      antonyms: [raccourci]
    - definition: Manière indirecte de parler ou d'agir.
      example: Parlez sans détour.
      labels: [figuré]
      synonyms: [faux-fuyant, circonlocution]
- lemma: deuil
  category: n.m.
  senses:
    - definition: Douleur causée par la mort d'un proche.
      example: Nous partageons votre deuil.
      synonyms: [chagrin, affliction (sout.), peine, douleur]
    - definition: Perte d'un être cher.
      example: Il y a eu un deuil dans la famille.
      synonyms: [décès, mort, disparition]
- lemma: dévouement
  category: n.m.
  senses:
    - definition: Disposition à servir autrui sans compter.
      example: Elle soigne son père avec dévouement.
      synonyms: [abnégation, sollicitude]
      antonyms: [égoïsme]
- lemma: difficilement
  category: adv.
  senses:
    - definition: Avec peine.
      example: Le blessé marche difficilement.
      synonyms: [péniblement, malaisément (sout.), laborieusement]
      antonyms: [facilement, aisément]
- lemma: dignité
  category: n.f.
  etymology: Du latin dignitas.
  senses:
    - definition: Respect dû à une personne ou que l'on a de soi.
      example: Ces propos blessent sa dignité.
      synonyms: [honneur, fierté, amour-propre]
    - definition: Gravité qui inspire le respect.
      example: Elle a supporté l'épreuve avec dignité.
      synonyms: [noblesse, retenue, grandeur]
    - definition: Haute fonction.
      example: Il fut élevé à la dignité de cardinal.
      synonyms: [rang, charge]
- lemma: dimension
  category: n.f.
  etymology: Du latin dimensio.
  senses:
    - definition: Étendue mesurable d'un objet.
      example: Notez les dimensions de la pièce.
      synonyms: [mesure, taille]
    - definition: Aspect ou portée de quelque chose.
      example: Ce conflit a une dimension religieuse.
      labels: [figuré]
      synonyms: [aspect, composante, portée]
- lemma: discipline
  category: n.f.
  etymology: Du latin disciplina, « enseignement ».
  senses:
    - definition: Obéissance aux règles d'un groupe ou à celles qu'on se donne.
      example: Ce sport exige de la discipline.
      synonyms: [rigueur, ordre, obéissance]
      antonyms: [indiscipline]
    - definition: Branche du savoir ou du sport.
      example: Quelle discipline enseignez-vous ?
      synonyms: [matière, spécialité, domaine]
- lemma: disparition
  category: n.f.
  senses:
    - definition: Fait de ne plus être visible ou de devenir introuvable.
      example: On a signalé la disparition d'un tableau.
      synonyms: [perte]
      antonyms: [apparition]
    - definition: Fait de cesser de vivre ou d'exister.
      example: La disparition de l'écrivain émeut le pays.
      synonyms: [mort, décès]
      antonyms: [naissance]
- lemma: distinction
  category: n.f.
  etymology: Du latin distinctio.
  senses:
    - definition: Action de marquer une différence.
      example: Faites la distinction entre ces deux notions.
      synonyms: [différence]
      antonyms: [confusion]
    - definition: Marque d'honneur.
      example: Elle a reçu une haute distinction.
      synonyms: [récompense, décoration, prix]
    - definition: Élégance des manières.
      example: Il a beaucoup de distinction.
      synonyms: [classe, élégance, allure]
      antonyms: [vulgarité]
- lemma: drame
  category: n.m.
  etymology: Du grec drama, « action ».
  senses:
    - definition: Événement terrible.
      example: Un drame a endeuillé le village.
      synonyms: [tragédie, catastrophe, malheur]
    - definition: Pièce ou film au sujet grave.
      example: Hernani est un drame romantique.
      antonyms: [comédie]
- lemma: drapeau
  category: n.m.
  senses:
    - definition: Pièce d'étoffe aux couleurs d'un pays ou d'un groupe.
      example: Le drapeau flotte sur la mairie.
      synonyms: [étendard, bannière]
- lemma: écart
  category: n.m.
  senses:
    - definition: Distance ou différence entre deux choses.
      example: L'écart se creuse entre les candidats.
      synonyms: [différence, distance, fossé, décalage]
    - definition: Mouvement brusque de côté.
      example: La voiture a fait un écart.
      synonyms: [embardée]
    - definition: Manquement à une règle de conduite.
      example: On lui pardonne ses écarts de jeunesse.
      synonyms: [incartade, frasque]
- lemma: écho
  category: n.m.
  etymology: Du grec êkhô.
  senses:
    - definition: Répétition d'un son renvoyé par un obstacle.
      example: L'écho de nos voix emplit la grotte.
      synonyms: [résonance]
    - definition: Propos que l'on rapporte.
      example: J'ai eu des échos de votre réunion.
      synonyms: [nouvelle, information]
    - definition: Accueil fait à une idée.
      example: Son appel est resté sans écho.
      labels: [figuré]
      synonyms: [réponse, suite, effet]
- lemma: éclair
  category: n.m.
  senses:
    - definition: Lumière vive et brève d'une décharge d'orage.
      example: Un éclair déchira le ciel.
    - definition: Manifestation soudaine et passagère.
      example: Il a eu un éclair de lucidité.
      labels: [figuré]
      synonyms: [lueur, étincelle, instant]
    - definition: Gâteau allongé, fourré de crème et glacé.
      example: Je prendrai un éclair au café.
- lemma: édifice
  category: n.m.
  etymology: Du latin aedificium.
  senses:
    - definition: Construction importante.
      example: Cet édifice date du Moyen Âge.
      synonyms: [bâtiment, monument, construction, bâtisse]
    - definition: Vaste ensemble organisé.
      example: La crise menace tout l'édifice social.
      labels: [figuré]
      synonyms: [système, structure, organisation]
- lemma: égoïsme
  category: n.m.
  senses:
    - definition: Tendance à ne penser qu'à son propre intérêt.
      example: Il a agi par pur égoïsme.
      synonyms: [individualisme, égocentrisme]
      antonyms: [altruisme, générosité]
- lemma: élan
  category: n.m.
  senses:
    - definition: Mouvement rapide qui porte en avant.
      example: Rien ne peut freiner son élan.
      synonyms: [course]
    - definition: Brusque poussée d'un sentiment.
      example: Il a tout donné dans un élan de générosité.
      labels: [figuré]
      synonyms: [accès, mouvement, transport (litt.)]
    - definition: Grand cervidé du Nord, aux bois aplatis.
      example: Un élan traverse la route.
      synonyms: [orignal (Québec)]
- lemma: élégance
  category: n.f.
  etymology: Du latin elegantia.
  senses:
    - definition: Grâce sobre dans l'allure, la tenue ou le style.
      example: Elle s'habille avec élégance.
      synonyms: [goût, chic, distinction, raffinement]
      antonyms: [vulgarité]
    - definition: Délicatesse dans la conduite.
      example: Il a eu l'élégance de se taire.
      synonyms: [délicatesse, tact, courtoisie]
      antonyms: [grossièreté]
- lemma: embarras
  category: n.m.
  senses:
    - definition: Malaise d'une personne qui ne sait que dire.
      example: Sa rougeur trahissait son embarras.
      synonyms: [gêne, trouble, confusion]
      antonyms: [aisance]
    - definition: Situation difficile.
      example: Ce retard nous met dans l'embarras.
      synonyms: [difficulté, pétrin (fam.)]
- lemma: empreinte
  category: n.f.
  senses:
    - definition: Marque laissée par pression.
      example: On voit des empreintes dans la neige.
      synonyms: [trace, marque]
    - definition: Influence durable.
      example: Elle a laissé son empreinte sur la ville.
      labels: [figuré]
      synonyms: [marque, griffe, sceau]
- lemma: enfer
  category: n.m.
  etymology: Du latin infernus, « d'en bas ».
  senses:
    - definition: Lieu où souffrent les damnés, dans certaines religions.
      example: Le prédicateur les menaçait de l'enfer.
      synonyms: [damnation, géhenne (litt.)]
      antonyms: [paradis]
    - definition: Situation insupportable.
      example: Sa vie est devenue un enfer.
      labels: [figuré]
      synonyms: [cauchemar, calvaire, supplice]
      antonyms: [paradis]
- lemma: enthousiasme
  category: n.m.
  etymology: Du grec enthousiasmos, « transport divin ».
  senses:
    - definition: Joie ardente qui pousse à admirer ou à agir.
      example: Elle a accepté avec enthousiasme.
      synonyms: [ardeur, ferveur, entrain, empressement]
      antonyms: [froideur, indifférence]
- lemma: équilibre
  category: n.m.
  etymology: Du latin aequilibrium.
  senses:
    - definition: État d'un corps qui tient sans tomber.
      example: Il a perdu l'équilibre.
      antonyms: [déséquilibre]
    - definition: Juste proportion entre des éléments opposés.
      example: Elle cherche un équilibre entre travail et loisirs.
      synonyms: [harmonie, compromis]
      antonyms: [déséquilibre]
    - definition: État d'un esprit stable.
      example: Le sport est nécessaire à son équilibre.
      synonyms: [bien-être, sérénité]
- lemma: esclave
  category: n.
  senses:
    - definition: Personne privée de liberté et traitée comme la propriété d'un maître.
      example: Les esclaves se sont révoltés.
      synonyms: [captif]
      antonyms: [maître]
    - definition: Personne entièrement dominée par quelque chose.
      example: Il est l'esclave de ses habitudes.
      labels: [figuré]
      synonyms: [prisonnier, jouet]
      antonyms: [maître]
- lemma: essence
  category: n.f.
  etymology: Du latin essentia.
  senses:
    - definition: Carburant tiré du pétrole.
      example: Nous allons manquer d'essence.
      synonyms: [carburant]
    - definition: Nature profonde d'une chose.
      example: Le doute est l'essence de la philosophie.
      synonyms: [fond, nature, cœur, substance]
    - definition: Extrait aromatique d'une plante.
      example: Ajoutez une goutte d'essence de lavande.
      synonyms: [extrait, concentré]
    - definition: Espèce d'arbre.
      example: Le chêne est une essence robuste.
      synonyms: [espèce, variété]
- lemma: essentiellement
  category: adv.
  senses:
    - definition: Pour la plus grande part.
      example: Le public est essentiellement composé d'étudiants.
      synonyms: [principalement, surtout, majoritairement]
      antonyms: [accessoirement]
- lemma: étang
  category: n.m.
  senses:
    - definition: Étendue d'eau dormante, peu profonde.
      example: Des canards nagent sur l'étang.
      synonyms: [mare, bassin]
  analogies:
    ses plantes: [nénuphar, roseau, jonc, iris, saule]
    ses animaux: [carpe, grenouille, héron, libellule, canard, triton]
