- lemma: langage
  category: n.m.
  senses:
    - definition: Faculté humaine d'exprimer sa pensée au moyen de signes parlés, écrits ou gestuels.
      example: L'enfant acquiert le langage en quelques années.
      synonyms: [parole]
    - definition: Manière de s'exprimer propre à une personne ou à un milieu.
      example: Le langage des juristes déroute les profanes.
      synonyms: [vocabulaire, jargon, parler, langue]
    - definition: Système de symboles et de règles servant à écrire des programmes.
      labels: [informatique]
      example: Ce logiciel est écrit dans un langage ancien.
- lemma: langue
  category: n.f.
  etymology: Du latin lingua.
  senses:
    - definition: Système de mots et de règles par lequel les membres d'une communauté se comprennent.
      example: Elle parle une langue que je ne connais pas.
      synonyms: [idiome, parler, dialecte]
    - definition: Organe charnu et mobile de la bouche, qui sert à goûter, à avaler et à parler.
      example: Je me suis brûlé la langue.
    - definition: Chose de forme étroite et allongée.
      example: Une langue de sable relie l'île à la côte.
      synonyms: [bande]
  analogies:
    étude de la langue: [grammaire, syntaxe, lexique, phonétique, orthographe, linguistique]
    variétés de langue: [dialecte, patois, argot, jargon, créole]
    passer d'une langue à l'autre: [traduire, interprète, bilingue, polyglotte, version]
- lemma: large
  category: adj.
  etymology: Du latin largus, « abondant, généreux ».
  senses:
    - definition: Qui mesure beaucoup d'un bord à l'autre.
      example: Une large avenue mène à la gare.
      synonyms: [vaste, grand, spacieux]
      antonyms: [étroit]
    - definition: Qui ne serre pas le corps.
      example: Il aime les vêtements larges.
      synonyms: [ample, flottant, lâche]
      antonyms: [serré, moulant]
    - definition: Important par son étendue ou sa quantité.
      example: Le texte a reçu un large soutien.
      synonyms: [vaste, ample, important]
      antonyms: [restreint]
- lemma: largement
  category: adv.
  senses:
    - definition: Bien au-delà du nécessaire.
      example: Une heure suffira largement.
      synonyms: [amplement]
    - definition: Sur une grande étendue, dans une grande mesure.
      example: La nouvelle a été largement commentée.
      synonyms: [abondamment, copieusement, beaucoup]
      antonyms: [peu]
- lemma: larme
  category: n.f.
  etymology: Du latin lacrima.
  senses:
    - definition: Goutte de liquide salé qui coule de l'œil sous l'effet d'une émotion ou d'une irritation.
      example: Des larmes coulaient sur ses joues.
      synonyms: [pleur (litt.)]
    - definition: Très petite quantité de boisson.
      example: Je prendrai une larme de cognac.
      synonyms: [goutte, doigt, soupçon]
- lemma: laver
  category: v.
  etymology: Du latin lavare.
  senses:
    - definition: Rendre propre avec de l'eau.
      example: Il lave le sol de la cuisine.
      synonyms: [nettoyer, lessiver, décrasser]
      antonyms: [salir]
    - definition: Faire sa toilette.
      labels: [pronominal]
      example: Va te laver avant le dîner.
      synonyms: [se doucher, se débarbouiller, se nettoyer]
    - definition: Délivrer d'une accusation.
      labels: [figuré]
      example: L'enquête l'a lavé de tout soupçon.
      synonyms: [blanchir, disculper, innocenter]
  analogies:
    produits pour laver: [savon, lessive, shampooing, détergent, gel]
    gestes du lavage: [tremper, savonner, frotter, rincer, essorer, sécher]
- lemma: leçon
  category: n.f.
  etymology: Du latin lectio, « lecture ».
  senses:
    - definition: Séance d'enseignement donnée par un maître.
      example: Elle prend des leçons de piano.
      synonyms: [cours]
    - definition: Ce qu'un élève doit apprendre.
      example: As-tu révisé ta leçon d'histoire ?
      synonyms: [cours]
    - definition: Règle de conduite que l'on retire d'une expérience.
      example: Tirons la leçon de cet échec.
      synonyms: [enseignement, morale, conclusion]
- lemma: lecture
  category: n.f.
  senses:
    - definition: Action de déchiffrer un texte et d'en prendre connaissance.
      example: La lecture de ce roman m'a pris trois jours.
    - definition: Manière de comprendre une œuvre ou un fait.
      example: Elle propose une autre lecture des événements.
      synonyms: [interprétation, analyse, vision]
    - definition: Restitution par un appareil de sons, d'images ou de données enregistrés.
      example: Appuyez ici pour reprendre la lecture de la vidéo.
- lemma: légal
  category: adj.
  etymology: Du latin legalis, de lex, « loi ».
  senses:
    - definition: Qui est permis ou fixé par le droit en vigueur.
      example: Ce procédé est parfaitement légal.
      synonyms: [licite, autorisé, réglementaire, régulier]
      antonyms: [illégal, illicite]
- lemma: légende
  category: n.f.
  etymology: Du latin médiéval legenda, « ce qui doit être lu ».
  senses:
    - definition: Récit traditionnel où le merveilleux se mêle à des faits réels.
      example: Selon la légende, une ville dort au fond du lac.
      synonyms: [mythe, conte, fable, tradition]
    - definition: Texte bref qui explique une image ou les signes d'une carte.
      example: La légende indique la date de la photo.
    - definition: Personne dont la gloire traverse le temps.
      example: C'est une légende du jazz.
      synonyms: [mythe, icône, monument]
  analogies:
    êtres de légende: [dragon, fée, ogre, licorne, sirène, géant, lutin]
    récits anciens: [épopée, saga, mythologie, folklore, conte]
- lemma: léger
  category: adj.
  etymology: Du latin levis.
  senses:
    - definition: Qui pèse peu.
      example: Ma valise est très légère.
      antonyms: [lourd, pesant]
    - definition: Peu marqué, à peine sensible.
      example: On note une légère amélioration.
      synonyms: [faible, petit, infime, discret]
      antonyms: [fort, important]
    - definition: Peu abondant et facile à digérer.
      example: Le soir, je prends un repas léger.
      synonyms: [frugal, digeste]
      antonyms: [copieux, lourd]
    - definition: Qui manque de sérieux ou de prudence.
      example: Il s'est montré bien léger dans cette affaire.
      synonyms: [imprudent, insouciant, désinvolte, négligent]
      antonyms: [sérieux]
- lemma: légèrement
  category: adv.
  senses:
    - definition: À un faible degré.
      example: Le cadre est légèrement penché.
      synonyms: [un peu, faiblement, à peine]
      antonyms: [fortement]
    - definition: Sans assez réfléchir.
      example: Vous avez agi bien légèrement.
      synonyms: [imprudemment, étourdiment, inconsidérément]
      antonyms: [sérieusement]
- lemma: lendemain
  category: n.m.
  senses:
    - definition: Jour qui suit celui dont on parle.
      example: Il est reparti le lendemain.
      antonyms: [veille]
    - definition: Temps à venir, suites d'un événement.
      example: Ce fut un succès sans lendemain.
      synonyms: [suite, avenir, prolongement]
- lemma: lentement
  category: adv.
  senses:
    - definition: À faible allure, en prenant beaucoup de temps.
      example: Le vieil homme monte lentement l'escalier.
      synonyms: [doucement, posément, tranquillement]
      antonyms: [vite, rapidement]
- lemma: lettre
  category: n.f.
  etymology: Du latin littera.
  senses:
    - definition: Chacun des signes de l'alphabet.
      example: Écrivez votre nom en lettres majuscules.
      synonyms: [caractère]
    - definition: Écrit que l'on adresse à quelqu'un, souvent sous enveloppe.
      example: J'ai reçu une lettre de ma sœur.
      synonyms: [courrier, message, mot, missive (sout.), billet]
    - definition: Au pluriel, étude des langues et des grands textes.
      example: Elle enseigne les lettres au lycée.
      synonyms: [littérature]
  analogies:
    envoyer une lettre: [enveloppe, timbre, adresse, facteur, destinataire, affranchir]
    sortes de lettres: [voyelle, consonne, majuscule, minuscule, initiale]
- lemma: lever
  category: v.
  etymology: Du latin levare, « alléger, soulever ».
  senses:
    - definition: Faire aller de bas en haut.
      example: Il lève son verre à notre santé.
      synonyms: [brandir]
      antonyms: [baisser]
    - definition: Se mettre debout ou sortir du lit.
      labels: [pronominal]
      example: Je me lève à sept heures.
      antonyms: [se coucher, s'asseoir]
    - definition: Faire cesser.
      example: Le préfet a levé l'interdiction.
      synonyms: [supprimer, annuler, abolir]
      antonyms: [maintenir]
    - definition: Apparaître à l'horizon, en parlant d'un astre.
      labels: [pronominal]
      example: Le soleil se lève derrière la colline.
      synonyms: [paraître, poindre]
      antonyms: [se coucher]
    - definition: Augmenter de volume en fermentant.
      example: Laissez lever la pâte une heure.
      synonyms: [gonfler, monter]
- lemma: lèvre
  category: n.f.
  etymology: Du latin labra, pluriel de labrum.
  senses:
    - definition: Chacun des deux bords charnus de la bouche.
      example: Le froid lui a gercé les lèvres.
      synonyms: [babine (fam.)]
  analogies:
    mouvements des lèvres: [sourire, moue, baiser, rictus, siffler]
    autour des lèvres: [commissure, bouche, menton, moustache, dent]
- lemma: libéral
  category: adj.
  etymology: Du latin liberalis, « digne d'un homme libre ».
  senses:
    - definition: Favorable aux droits individuels et à une faible intervention de l'État dans l'économie.
      example: Le gouvernement mène une politique libérale.
      antonyms: [dirigiste]
    - definition: Qui admet volontiers les idées et les conduites d'autrui.
      example: Ses parents sont très libéraux.
      synonyms: [tolérant, ouvert, compréhensif]
      antonyms: [autoritaire]
    - definition: Se dit d'une profession intellectuelle exercée à son compte.
      example: Elle est infirmière libérale.
      synonyms: [indépendant]
      antonyms: [salarié]
- lemma: libérer
  category: v.
  etymology: Du latin liberare.
  senses:
    - definition: Faire sortir de captivité ou soustraire à une domination.
      example: Les otages ont été libérés cette nuit.
      synonyms: [délivrer, relâcher]
      antonyms: [emprisonner, capturer]
    - definition: Débarrasser d'une contrainte.
      example: Cet aveu l'a libéré d'un grand poids.
      synonyms: [soulager, décharger, délivrer]
    - definition: Rendre disponible.
      example: Veuillez libérer la chambre avant midi.
      synonyms: [quitter, évacuer, vider]
      antonyms: [occuper]
- lemma: liberté
  category: n.f.
  etymology: Du latin libertas.
  senses:
    - definition: Pouvoir d'agir, de penser et de choisir sans subir de contrainte.
      example: Elle tient par-dessus tout à sa liberté.
      synonyms: [indépendance, autonomie]
      antonyms: [servitude, dépendance]
    - definition: État d'un être qui n'est pas enfermé.
      example: Le détenu a retrouvé la liberté.
      antonyms: [captivité, détention]
    - definition: Droit reconnu de faire quelque chose.
      example: Vous avez la liberté de refuser.
      synonyms: [droit, faculté, possibilité, latitude]
  analogies:
    rendre la liberté: [affranchir, émanciper, délivrer, gracier, relâcher]
    atteintes à la liberté: [esclavage, censure, oppression, tyrannie, emprisonnement]
- lemma: libre
  category: adj.
  etymology: Du latin liber.
  senses:
    - definition: Qui n'est ni captif ni soumis à la volonté d'autrui.
      example: Ce peuple veut rester libre.
      synonyms: [indépendant, autonome, souverain]
      antonyms: [captif, asservi]
    - definition: Qui n'est pas occupé ou retenu.
      example: Cette place est-elle libre ?
      synonyms: [disponible, vacant, inoccupé]
      antonyms: [occupé, pris]
    - definition: Qui n'est soumis à aucune restriction.
      example: L'accès au parc est libre.
      synonyms: [autorisé, permis]
      antonyms: [interdit]
- lemma: lien
  category: n.m.
  etymology: Du latin ligamen.
  senses:
    - definition: Rapport entre deux faits ou deux idées.
      example: Je ne vois aucun lien entre ces affaires.
      synonyms: [rapport, relation, corrélation, connexion]
    - definition: Ce qui unit des personnes.
      example: Il a gardé des liens avec son village.
      synonyms: [attache, relation, contact]
    - definition: Objet long et souple servant à attacher.
      example: Le prisonnier a défait ses liens.
      synonyms: [attache, corde, entrave]
    - definition: Élément sur lequel on clique pour ouvrir une autre page.
      labels: [informatique]
      example: Je t'envoie le lien par courriel.
      synonyms: [hyperlien]
- lemma: lier
  category: v.
  etymology: Du latin ligare.
  senses:
    - definition: Entourer et serrer pour faire tenir ensemble.
      example: On lui a lié les mains.
      synonyms: [attacher, ligoter, ficeler]
      antonyms: [délier, détacher]
    - definition: Mettre en rapport.
      example: La police lie ce vol au précédent.
      synonyms: [relier, rattacher, associer]
      antonyms: [dissocier]
    - definition: Unir par un sentiment ou un engagement.
      example: Une vieille amitié les lie.
      synonyms: [unir, rapprocher, souder]
      antonyms: [séparer]
    - definition: Donner de la consistance à une préparation.
      labels: [cuisine]
      example: Liez la sauce avec un jaune d'œuf.
      synonyms: [épaissir]
- lemma: lieu
  category: n.m.
  etymology: Du latin locus.
  senses:
    - definition: Portion déterminée de l'espace.
      example: C'est le lieu idéal pour camper.
      synonyms: [endroit, emplacement, site, place, coin (fam.)]
    - definition: Au pluriel, bâtiment ou terrain que l'on occupe.
      example: Le locataire doit quitter les lieux.
      synonyms: [local]
- lemma: ligne
  category: n.f.
  etymology: Du latin linea, « fil de lin ».
  senses:
    - definition: Trait continu, réel ou imaginaire.
      example: Tracez une ligne au crayon.
      synonyms: [trait, barre, raie]
    - definition: Suite de mots écrits à la même hauteur sur une page.
      example: Résumez ce texte en dix lignes.
    - definition: Suite de choses ou de personnes placées côte à côte.
      example: Une ligne de peupliers borde le canal.
      synonyms: [rangée, file, rang]
    - definition: Trajet assuré régulièrement par un moyen de transport.
      example: Cette ligne dessert l'aéroport.
      synonyms: [liaison]
    - definition: Installation qui transporte le courant ou les communications.
      example: La tempête a coupé la ligne.
    - definition: Forme générale d'un corps ou d'un objet.
      example: Cette voiture a une ligne élégante.
      synonyms: [silhouette, profil, forme]
    - definition: Fil muni d'un hameçon.
      example: Il pêche à la ligne.
    - definition: Dans « en ligne », connexion à Internet.
      example: J'ai réservé mon billet en ligne.
  analogies:
    lignes en géométrie: [droite, courbe, segment, diagonale, parallèle, tangente]
    formes de lignes: [zigzag, spirale, pointillé, arabesque, hachure]
- lemma: ligue
  category: n.f.
  senses:
    - definition: Union d'États ou de personnes qui défendent une même cause.
      example: Les cités formèrent une ligue contre l'envahisseur.
      synonyms: [alliance, coalition, union, front]
    - definition: Groupement de clubs sportifs qui organise un championnat.
      example: La ligue a suspendu deux joueurs.
      synonyms: [fédération]
- lemma: limite
  category: n.f.
  etymology: Du latin limes, « chemin bordant un champ ».
  senses:
    - definition: Ligne où finit un terrain ou un territoire.
      example: Le ruisseau marque la limite de la commune.
      synonyms: [frontière, bordure, lisière, démarcation]
    - definition: Point que l'on ne peut ou ne doit pas dépasser.
      example: Son ambition n'a pas de limites.
      synonyms: [borne, frein, fin]
- lemma: limiter
  category: v.
  senses:
    - definition: Empêcher de dépasser une certaine mesure.
      example: Il faut limiter les dépenses.
      synonyms: [restreindre, réduire, contenir, plafonner, freiner]
      antonyms: [étendre]
    - definition: Ne pas aller au-delà de quelque chose.
      labels: [pronominal]
      example: Je me limiterai à deux remarques.
      synonyms: [se borner, se cantonner, se restreindre]
- lemma: lire
  category: v.
  etymology: Du latin legere, « cueillir, lire ».
  senses:
    - definition: Suivre des yeux un texte pour en comprendre le sens.
      example: J'ai lu ce rapport dans le train.
      synonyms: [parcourir, consulter, dévorer]
    - definition: Dire à voix haute un texte écrit.
      example: Son père lui lit une histoire chaque soir.
    - definition: Reconnaître à certains signes.
      labels: [figuré]
      example: On lisait la peur dans ses yeux.
      synonyms: [deviner, discerner, percevoir, déceler]
  analogies:
    façons de lire: [déchiffrer, épeler, feuilleter, survoler, relire, bouquiner (fam.)]
    ce qu'on lit: [livre, roman, journal, revue, lettre, poème]
- lemma: liste
  category: n.f.
  senses:
    - definition: Suite de noms ou de mots inscrits les uns après les autres.
      example: Dressez la liste des objets manquants.
      synonyms: [inventaire, relevé, catalogue, répertoire, énumération]
    - definition: Ensemble de candidats qui se présentent ensemble à une élection.
      example: Sa liste est arrivée en tête.
- lemma: lit
  category: n.m.
  etymology: Du latin lectus.
  senses:
    - definition: Meuble sur lequel on s'allonge pour dormir.
      example: Il a du mal à sortir de son lit.
      synonyms: [plumard (fam.), pieu (fam.)]
    - definition: Creux du sol dans lequel coule un cours d'eau.
      example: La rivière a quitté son lit.
    - definition: Épaisseur d'une matière étalée à plat.
      example: Servez le poisson sur un lit de poireaux.
      synonyms: [couche, tapis]
  analogies:
    literie: [matelas, sommier, drap, couette, oreiller, traversin, couverture]
    sortes de lits: [berceau, couchette, hamac, divan, futon, grabat]
- lemma: livrer
  category: v.
  etymology: Du latin liberare, « laisser partir ».
  senses:
    - definition: Apporter à l'acheteur ce qu'il a commandé.
      example: On nous livrera le canapé demain.
      synonyms: [apporter, remettre, fournir]
    - definition: Mettre quelqu'un au pouvoir d'un autre.
      example: Il a livré son complice à la police.
      synonyms: [remettre, dénoncer, vendre]
    - definition: Faire connaître ce que l'on gardait pour soi.
      example: Elle n'a jamais livré son secret.
      synonyms: [révéler, dévoiler, confier]
    - definition: Pratiquer une activité en s'y donnant tout entier.
      labels: [pronominal]
      example: Il se livre à son passe-temps favori.
      synonyms: [s'adonner, se consacrer]
- lemma: local
  category: adj.
  etymology: Du bas latin localis, de locus, « lieu ».
  senses:
    - definition: Propre à un endroit ou à une région.
      example: Nous achetons des produits locaux.
      synonyms: [régional]
      antonyms: [national]
    - definition: Qui ne touche qu'une partie du corps.
      example: L'opération se fait sous anesthésie locale.
      antonyms: [général]
- lemma: local
  category: n.m.
  senses:
    - definition: Pièce ou partie de bâtiment destinée à un usage précis.
      example: L'association cherche un local.
      synonyms: [salle, pièce, bureau]
- lemma: logement
  category: n.m.
  senses:
    - definition: Lieu couvert et fermé où l'on habite.
      example: Ils cherchent un logement près de la gare.
      synonyms: [habitation, appartement, toit, logis (litt.)]
    - definition: Action de procurer un toit à quelqu'un.
      example: L'école assure le logement des stagiaires.
      synonyms: [hébergement]
  analogies:
    sortes de logements: [studio, appartement, duplex, maison, pavillon, loft]
    louer un logement: [bail, loyer, locataire, propriétaire, caution, préavis]
- lemma: logique
  category: adj.
  senses:
    - definition: Conforme au bon sens et aux règles du raisonnement.
      example: Ton explication est logique.
      synonyms: [cohérent, rationnel, sensé, raisonnable]
      antonyms: [illogique, absurde]
    - definition: Qui découle naturellement de ce qui précède.
      example: C'est la suite logique de ses études.
      synonyms: [naturel, normal, attendu]
- lemma: logique
  category: n.f.
  etymology: Du grec logikê, de logos, « raison ».
  senses:
    - definition: Enchaînement cohérent des idées ou des faits.
      example: Son discours manque de logique.
      synonyms: [cohérence, rigueur, méthode]
      antonyms: [incohérence]
    - definition: Science des règles du raisonnement valide.
      example: Elle suit un cours de logique.
- lemma: loi
  category: n.f.
  etymology: Du latin lex, legis.
  senses:
    - definition: Règle ou ensemble de règles que l'autorité souveraine impose à tous.
      example: La loi interdit de fumer dans les trains.
      synonyms: [législation, réglementation]
    - definition: Obligation dictée par la morale ou l'usage.
      example: Il respecte les lois de l'hospitalité.
      synonyms: [règle, précepte, code]
    - definition: Énoncé d'un rapport constant entre des phénomènes.
      example: Newton a formulé la loi de la gravitation.
      synonyms: [principe]
  analogies:
    faire la loi: [légiférer, voter, amender, promulguer, abroger]
    textes de droit: [constitution, code, décret, ordonnance, arrêté]
    enfreindre la loi: [infraction, contravention, délit, crime, fraude]
- lemma: loin
  category: adv.
  etymology: Du latin longe.
  senses:
    - definition: À une grande distance dans l'espace.
      example: Elle habite loin.
      antonyms: [près]
    - definition: À une grande distance dans le temps.
      example: Les vacances sont encore loin.
- lemma: long
  category: adj.
  etymology: Du latin longus.
  senses:
    - definition: Qui mesure beaucoup d'une extrémité à l'autre.
      example: Un long couloir mène aux chambres.
      synonyms: [grand, interminable]
      antonyms: [court]
    - definition: Qui dure beaucoup.
      example: L'attente a été longue.
      synonyms: [interminable]
      antonyms: [bref, court]
    - definition: Qui met beaucoup de temps à agir.
      example: Tu es long à te décider !
      synonyms: [lent]
      antonyms: [prompt]
- lemma: longtemps
  category: adv.
  senses:
    - definition: Pendant une grande durée.
      example: Nous avons discuté longtemps.
      synonyms: [longuement]
      antonyms: [brièvement]
- lemma: longueur
  category: n.f.
  senses:
    - definition: Dimension d'une chose dans le sens où elle est le plus étendue.
      example: Mesurez la longueur de la table.
      synonyms: [taille, dimension]
    - definition: Temps que prend une chose, surtout s'il paraît excessif.
      example: Excusez la longueur de mon exposé.
      synonyms: [durée]
      antonyms: [brièveté]
    - definition: Passage inutile qui ralentit une œuvre.
      example: Le film a quelques longueurs.
  analogies:
    unités de longueur: [millimètre, centimètre, mètre, kilomètre, pouce, pied, lieue]
    autres dimensions: [largeur, hauteur, profondeur, épaisseur, diamètre]
