- lemma: épaule
  category: n.f.
  etymology: Du latin spatula, « spatule, omoplate ».
  senses:
    - definition: Partie du corps où le bras s'attache au tronc.
      example: Il porte son sac sur l'épaule.
    - definition: Haut de la patte avant d'un animal de boucherie.
      example: Nous avons fait rôtir une épaule d'agneau.
  analogies:
    anatomie de l'épaule: [omoplate, clavicule, humérus, deltoïde, aisselle]
    porté sur l'épaule: [bretelle, bandoulière, épaulette, châle, cape]
- lemma: épisode
  category: n.m.
  etymology: Du grec epeisodion, « partie d'une tragédie entre deux chants du chœur ».
  senses:
    - definition: Chacune des parties d'un récit diffusé en plusieurs fois.
      example: J'ai manqué le dernier épisode de la série.
      synonyms: [volet, partie]
    - definition: Fait ou moment qui s'inscrit dans une suite d'événements.
      example: C'est un épisode douloureux de sa vie.
      synonyms: [moment, passage, chapitre, péripétie]
- lemma: époque
  category: n.f.
  etymology: Du grec epokhê, « point d'arrêt ».
  senses:
    - definition: Période de l'histoire qui a ses caractères propres.
      example: Ce pont date de l'époque romaine.
      synonyms: [période, ère, temps, âge]
    - definition: Moment de l'année ou de la vie.
      example: C'est l'époque des vendanges.
      synonyms: [saison, moment, temps]
- lemma: épouser
  category: v.
  etymology: Du latin sponsare, « promettre en mariage ».
  senses:
    - definition: S'unir à quelqu'un par le mariage.
      example: Elle a épousé un ami d'enfance.
    - definition: Faire siennes des idées, une cause.
      example: Il épouse toutes les opinions de son chef.
      synonyms: [adopter, partager, embrasser (sout.)]
      antonyms: [rejeter]
    - definition: S'adapter exactement à une forme.
      example: La robe épouse les lignes du corps.
      synonyms: [suivre, mouler]
- lemma: époux
  category: n.m.
  etymology: Du latin sponsus, « fiancé ».
  senses:
    - definition: Homme uni à une autre personne par le mariage.
      example: Elle est venue avec son époux.
      synonyms: [mari, conjoint]
    - definition: Au pluriel, les deux membres d'un couple marié.
      example: Le maire félicite les époux.
      synonyms: [marié, conjoint]
- lemma: épreuve
  category: n.f.
  senses:
    - definition: Événement pénible qui demande du courage.
      example: Ce deuil a été une terrible épreuve.
      synonyms: [malheur, souffrance, calvaire]
    - definition: Partie d'un examen ou d'une compétition.
      example: L'épreuve de français dure quatre heures.
      synonyms: [examen, composition, test]
    - definition: Essai qui permet de juger la valeur de quelque chose.
      example: Le pont a subi une épreuve de résistance.
      synonyms: [test, essai]
    - definition: Texte imprimé à corriger avant le tirage.
      example: L'auteur relit les épreuves de son roman.
- lemma: éprouver
  category: v.
  senses:
    - definition: Avoir une sensation, un sentiment.
      example: J'éprouve une grande joie à vous revoir.
      synonyms: [ressentir, sentir]
    - definition: Faire souffrir.
      example: La maladie l'a beaucoup éprouvé.
      synonyms: [marquer, affecter, ébranler, secouer]
    - definition: Vérifier la valeur de quelque chose ou de quelqu'un.
      example: Il veut éprouver la solidité de la corde.
      synonyms: [tester, vérifier]
- lemma: équipe
  category: n.f.
  senses:
    - definition: Groupe de personnes unies dans une même tâche.
      example: Une équipe de chercheurs étudie ce virus.
      synonyms: [groupe, collectif]
    - definition: Groupe de joueurs qui en affronte un autre.
      example: Notre équipe a gagné le match.
      synonyms: [formation, club]
  analogies:
    membres d'une équipe: [capitaine, coéquipier, entraîneur, titulaire, remplaçant]
- lemma: équiper
  category: v.
  senses:
    - definition: Pourvoir du matériel nécessaire.
      example: Ils ont équipé la salle d'un projecteur.
      synonyms: [doter, munir, pourvoir]
      antonyms: [dégarnir]
- lemma: erreur
  category: n.f.
  etymology: Du latin error, « course à l'aventure, méprise ».
  senses:
    - definition: Fait de se tromper, de tenir pour vrai ce qui est faux.
      example: Il reconnaît son erreur, il m'avait pris pour un autre.
      synonyms: [méprise, confusion]
    - definition: Ce qui est inexact dans un calcul, un texte.
      example: Ce rapport contient plusieurs erreurs.
      synonyms: [faute, inexactitude, incorrection, coquille]
    - definition: Acte maladroit ou regrettable.
      example: Refuser cette offre serait une erreur.
      synonyms: [faute, maladresse, bévue, impair, gaffe (fam.), bourde (fam.)]
  analogies:
    sortes d'erreurs: [lapsus, coquille, contresens, anachronisme, quiproquo]
    corriger une erreur: [rectifier, erratum, réviser, gomme, rature]
- lemma: escalier
  category: n.m.
  senses:
    - definition: Suite de marches qui permet de monter et de descendre.
      example: L'escalier mène au grenier.
  analogies:
    parties d'un escalier: [marche, contremarche, rampe, palier, volée, balustre]
    autres moyens de monter: [ascenseur, échelle, escabeau, escalator, monte-charge]
- lemma: espacer
  category: v.
  senses:
    - definition: Séparer par un intervalle.
      example: Espacez les plants de trente centimètres.
      synonyms: [écarter, séparer, éloigner]
      antonyms: [rapprocher, serrer]
    - definition: Devenir moins fréquent.
      labels: [pronominal]
      example: Ses visites se sont espacées.
      synonyms: [se raréfier]
      antonyms: [se multiplier]
- lemma: espagnol
  category: adj.
  senses:
    - definition: De l'Espagne ou de ses habitants.
      example: Elle aime la cuisine espagnole.
      synonyms: [ibérique]
- lemma: espagnol
  category: n.m.
  senses:
    - definition: Langue romane parlée en Espagne et dans une grande partie de l'Amérique latine.
      example: Il a appris l'espagnol au Mexique.
      synonyms: [castillan]
- lemma: espèce
  category: n.f.
  etymology: Du latin species, « aspect, catégorie ».
  senses:
    - definition: Ensemble d'êtres vivants semblables qui peuvent se reproduire entre eux.
      example: Le lynx est une espèce protégée.
    - definition: Catégorie de personnes ou de choses, parfois difficile à définir.
      example: Il portait une espèce de cape.
      synonyms: [sorte, genre, type]
    - definition: Au pluriel, pièces et billets.
      example: Vous payez en espèces ?
      synonyms: [liquide, numéraire, cash (fam.)]
  analogies:
    classer les espèces: [règne, embranchement, classe, ordre, famille, genre]
- lemma: espérer
  category: v.
  etymology: Du latin sperare.
  senses:
    - definition: Attendre avec confiance ce que l'on désire.
      example: Nous espérons une réponse rapide.
      synonyms: [souhaiter, attendre, escompter]
      antonyms: [craindre, redouter]
- lemma: espoir
  category: n.m.
  senses:
    - definition: Attente confiante de ce que l'on désire.
      example: Les médecins gardent espoir.
      synonyms: [confiance, espérance]
      antonyms: [désespoir]
    - definition: Personne promise à un bel avenir.
      example: C'est un jeune espoir du tennis.
      synonyms: [talent]
- lemma: esprit
  category: n.m.
  etymology: Du latin spiritus, « souffle ».
  senses:
    - definition: Ce qui pense en l'être humain.
      example: Un doute m'a traversé l'esprit.
      synonyms: [pensée, tête, cerveau]
      antonyms: [corps]
    - definition: Disposition qui oriente la manière d'agir.
      example: Il règne un bon esprit dans la classe.
      synonyms: [mentalité, climat, ambiance]
    - definition: Vivacité piquante dans la conversation.
      example: Sa réponse ne manque pas d'esprit.
      synonyms: [humour, finesse, sel]
    - definition: Être sans corps.
      example: On dit que des esprits hantent le manoir.
      synonyms: [fantôme, revenant, spectre]
  analogies:
    facultés de l'esprit: [raison, mémoire, imagination, jugement, intuition, attention]
- lemma: essai
  category: n.m.
  etymology: Du bas latin exagium, « pesée ».
  senses:
    - definition: Opération par laquelle on vérifie les qualités d'une chose.
      example: Les essais du prototype sont concluants.
      synonyms: [test, expérimentation, épreuve]
    - definition: Action menée sans être sûr de réussir.
      example: Elle a franchi la barre au deuxième essai.
      synonyms: [tentative, coup]
    - definition: Ouvrage de réflexion en prose.
      example: Il publie un essai sur la démocratie.
      synonyms: [étude, traité]
    - definition: Au rugby, action de poser le ballon dans l'en-but adverse.
      example: L'ailier a marqué un essai.
- lemma: essayer
  category: v.
  senses:
    - definition: Faire des efforts en vue d'un résultat incertain.
      example: J'essaie de comprendre.
      synonyms: [tenter, tâcher, s'efforcer]
      antonyms: [renoncer]
    - definition: Utiliser une chose pour voir si elle convient.
      example: Voulez-vous essayer ce vélo ?
      synonyms: [tester, expérimenter]
- lemma: essentiel
  category: adj.
  senses:
    - definition: Dont on ne peut se passer.
      example: L'eau est essentielle à la vie.
      synonyms: [indispensable, nécessaire, vital]
      antonyms: [superflu]
    - definition: Qui compte plus que tout le reste.
      example: Voici le point essentiel.
      synonyms: [principal, capital, fondamental, primordial]
      antonyms: [secondaire, accessoire]
- lemma: essentiel
  category: n.m.
  senses:
    - definition: Ce qui compte le plus, ou la plus grande partie.
      example: L'essentiel est fait.
      synonyms: [principal]
      antonyms: [accessoire]
- lemma: est
  category: n.m.
  etymology: De l'ancien anglais east.
  senses:
    - definition: Point cardinal situé du côté où le soleil se lève.
      example: La chambre regarde vers l'est.
      synonyms: [orient, levant]
      antonyms: [ouest]
- lemma: estimer
  category: v.
  etymology: Du latin aestimare, « évaluer ».
  senses:
    - definition: Avoir pour opinion.
      example: J'estime que nous avons assez attendu.
      synonyms: [considérer, juger, penser, trouver]
    - definition: Déterminer à peu près une valeur, une quantité.
      example: L'expert estime les dégâts à mille euros.
      synonyms: [évaluer, chiffrer]
    - definition: Avoir bonne opinion de quelqu'un.
      example: Tous ses collègues l'estiment.
      synonyms: [apprécier, respecter]
      antonyms: [mépriser]
- lemma: établir
  category: v.
  etymology: Du latin stabilire, « rendre ferme ».
  senses:
    - definition: Mettre en place de façon durable.
      example: Il faut établir des règles claires.
      synonyms: [instaurer, instituer, fixer, créer]
      antonyms: [abolir]
    - definition: Montrer la réalité d'un fait.
      example: L'enquête a établi sa culpabilité.
      synonyms: [prouver, démontrer]
    - definition: Rédiger un document dans les formes.
      example: Le plombier établit un devis.
      synonyms: [dresser, rédiger]
    - definition: Fixer sa demeure quelque part.
      labels: [pronominal]
      example: Ils se sont établis en Bretagne.
      synonyms: [s'installer, se fixer, s'implanter]
- lemma: établissement
  category: n.m.
  senses:
    - definition: Lieu organisé pour une activité d'enseignement, de soin ou de commerce.
      example: Cet établissement accueille six cents élèves.
      synonyms: [institution, structure, maison]
    - definition: Action de mettre en place.
      example: Ils ont lutté pour l'établissement de la république.
      synonyms: [instauration, création, fondation]
      antonyms: [abolition]
- lemma: étage
  category: n.m.
  senses:
    - definition: Chacun des niveaux d'un bâtiment au-dessus du rez-de-chaussée.
      example: Son bureau est au troisième étage.
      synonyms: [niveau]
    - definition: Chacune des parties superposées d'un ensemble.
      example: Le premier étage de la fusée s'est détaché.
  analogies:
    niveaux d'un bâtiment: [sous-sol, rez-de-chaussée, entresol, mezzanine, grenier]
- lemma: étape
  category: n.f.
  etymology: Du moyen néerlandais stapel, « entrepôt ».
  senses:
    - definition: Moment distinct d'une évolution ou d'un travail.
      example: Le projet entre dans sa dernière étape.
      synonyms: [phase, stade, période]
    - definition: Lieu où l'on s'arrête en voyage.
      example: Nous ferons étape à Dijon.
      synonyms: [halte, escale]
    - definition: Distance parcourue entre deux arrêts.
      example: L'étape de demain compte deux cols.
      synonyms: [parcours, trajet]
- lemma: état
  category: n.m.
  etymology: Du latin status, de stare, « se tenir debout ».
  senses:
    - definition: Manière d'être d'une personne ou d'une chose à un moment donné.
      example: L'état du malade s'améliore.
      synonyms: [condition, situation]
    - definition: Autorité souveraine qui gouverne un peuple sur un territoire ; ce territoire (avec une majuscule).
      example: Les deux États ont signé un traité.
      synonyms: [pays, nation, puissance]
    - definition: Écrit qui décrit une situation à une date donnée.
      example: Dressez un état des dépenses.
      synonyms: [relevé, inventaire, bilan]
  analogies:
    formes d'État: [république, monarchie, fédération, empire, principauté]
    états de la matière: [solide, liquide, gaz, plasma, vapeur]
- lemma: été
  category: n.m.
  etymology: Du latin aestas.
  senses:
    - definition: Saison la plus chaude de l'année, entre le printemps et l'automne.
      example: Nous passons l'été au bord de la mer.
      antonyms: [hiver]
  analogies:
    temps d'été: [canicule, soleil, orage, sécheresse, solstice]
    plaisirs de l'été: [plage, baignade, camping, pique-nique, bronzage]
- lemma: éteindre
  category: v.
  etymology: Du latin exstinguere.
  senses:
    - definition: Faire cesser de brûler.
      example: Les pompiers ont éteint l'incendie.
      synonyms: [étouffer, maîtriser]
      antonyms: [allumer, attiser]
    - definition: Faire cesser d'éclairer ou de fonctionner.
      example: Éteins la radio.
      synonyms: [couper, arrêter, fermer]
      antonyms: [allumer]
    - definition: Cesser doucement de vivre.
      labels: [pronominal]
      example: Elle s'est éteinte à cent ans.
      synonyms: [mourir, décéder, disparaître]
- lemma: étendre
  category: v.
  etymology: Du latin extendere.
  senses:
    - definition: Déployer dans sa longueur ou sa largeur.
      example: Elle étend une nappe sur l'herbe.
      synonyms: [étaler, déplier, déployer]
      antonyms: [plier]
    - definition: Rendre plus vaste.
      example: Le groupe veut étendre son influence.
      synonyms: [accroître, élargir, développer]
      antonyms: [restreindre]
    - definition: Se mettre en position horizontale.
      labels: [pronominal]
      example: Va t'étendre un moment.
      synonyms: [s'allonger, se coucher]
    - definition: Occuper un certain espace ou une certaine durée.
      labels: [pronominal]
      example: La forêt s'étend jusqu'à la mer.
      synonyms: [se prolonger, aller]
- lemma: étoile
  category: n.f.
  etymology: Du latin stella.
  senses:
    - definition: Astre qui produit sa propre lumière et brille dans le ciel nocturne.
      example: Les étoiles scintillent au-dessus du désert.
      synonyms: [astre]
    - definition: Figure à branches rayonnantes, qui sert souvent de marque de qualité.
      example: Cet hôtel a quatre étoiles.
    - definition: Artiste très célèbre.
      example: C'est une étoile du cinéma muet.
      synonyms: [star, vedette]
  analogies:
    ciel étoilé: [constellation, galaxie, nébuleuse, firmament, supernova]
    observer les étoiles: [astronomie, télescope, lunette, observatoire, planétarium]
- lemma: étonner
  category: v.
  etymology: Du latin populaire extonare, « frapper du tonnerre ».
  senses:
    - definition: Frapper l'esprit par quelque chose d'inattendu.
      example: Sa réponse m'a étonné.
      synonyms: [surprendre, stupéfier, déconcerter, ébahir, épater (fam.)]
    - definition: Trouver surprenant.
      labels: [pronominal]
      example: Je m'étonne de son silence.
- lemma: étrange
  category: adj.
  etymology: Du latin extraneus, « du dehors ».
  senses:
    - definition: Qui intrigue par son caractère inhabituel.
      example: Un bruit étrange monte de la cave.
      synonyms: [bizarre, curieux, insolite, singulier]
      antonyms: [normal, banal, ordinaire]
- lemma: étranger
  category: adj.
  senses:
    - definition: Qui est d'un autre pays.
      example: Elle parle deux langues étrangères.
      antonyms: [national]
    - definition: Qui n'est pas connu ou familier.
      example: Ce visage ne m'est pas étranger.
      synonyms: [inconnu]
      antonyms: [familier]
    - definition: Qui n'a pas de part à quelque chose.
      example: Il est étranger à cette affaire.
      synonyms: [extérieur]
- lemma: étranger
  category: n.
  senses:
    - definition: Personne d'une autre nationalité, ou qui n'appartient pas au groupe.
      example: Il se sent comme un étranger dans sa famille.
      synonyms: [inconnu, intrus]
    - definition: Au masculin, ensemble des pays autres que le sien.
      example: Elle travaille à l'étranger.
  analogies:
    vivre à l'étranger: [passeport, visa, consulat, expatrié, immigration, naturalisation]
- lemma: être
  category: v.
  senses:
    - definition: Relie le sujet à une qualité, à un état ou à une identité.
      example: Le ciel est bleu.
    - definition: Occuper un lieu ou un moment.
      example: Les clés sont sur la table.
      synonyms: [se trouver]
    - definition: Avoir une réalité.
      example: Je pense, donc je suis.
      synonyms: [exister]
    - definition: Avoir pour propriétaire.
      example: Ce livre est à moi.
      synonyms: [appartenir]
    - definition: Auxiliaire du passif et des temps composés de certains verbes.
      example: Elles sont arrivées hier.
- lemma: être
  category: n.m.
  senses:
    - definition: Tout ce qui possède la vie.
      example: Tous les êtres vivants ont besoin d'eau.
      synonyms: [organisme]
    - definition: Personne humaine.
      example: Il a perdu un être cher.
      synonyms: [personne]
- lemma: étude
  category: n.f.
  etymology: Du latin studium, « application, zèle ».
  senses:
    - definition: Travail de l'esprit pour apprendre ou pour comprendre.
      example: Il se consacre à l'étude du chinois.
      synonyms: [apprentissage]
    - definition: Au pluriel, suite des cours menant à un diplôme.
      example: Elle a terminé ses études.
      synonyms: [scolarité, cursus, formation]
    - definition: Recherche sur un sujet ; texte qui en donne les résultats.
      example: Une étude confirme les bienfaits de la marche.
      synonyms: [enquête, analyse, recherche, rapport]
    - definition: Bureau d'un notaire ou d'un huissier.
      example: L'acte sera signé à l'étude.
      synonyms: [cabinet, office]
- lemma: étudiant
  category: n.
  senses:
    - definition: Personne qui suit les cours d'une université ou d'une école supérieure.
      example: Les étudiants passent leurs examens en juin.
  analogies:
    vie de l'étudiant: [campus, faculté, amphithéâtre, bourse, partiel, stage]
    diplômes et travaux: [licence, master, doctorat, mémoire, thèse]
- lemma: étudier
  category: v.
  senses:
    - definition: Chercher à acquérir la connaissance de quelque chose.
      example: Elle étudie le droit.
      synonyms: [apprendre, travailler, potasser (fam.), bûcher (fam.)]
    - definition: Considérer avec attention.
      example: Nous allons étudier votre proposition.
      synonyms: [examiner, analyser, considérer]
- lemma: euro
  category: n.m.
  senses:
    - definition: Monnaie commune à de nombreux pays de l'Union européenne, divisée en cent centimes.
      example: Ce livre coûte douze euros.
      synonyms: [balle (fam.)]
- lemma: européen
  category: adj.
  senses:
    - definition: De l'Europe ou de ses habitants.
      example: Elle a visité plusieurs capitales européennes.
    - definition: Qui concerne l'union économique et politique formée par des États d'Europe.
      example: Une directive européenne encadre ces produits.
      synonyms: [communautaire]
