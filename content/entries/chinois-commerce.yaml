- lemma: chinois
  category: adj.
  senses:
    - definition: De la Chine ou de ses habitants.
      example: Il pratique la calligraphie chinoise.
- lemma: chinois
  category: n.m.
  senses:
    - definition: Langue de la Chine, écrite en sinogrammes, dont la forme officielle est le mandarin.
      example: Elle parle couramment le chinois.
      synonyms: [mandarin]
    - definition: Ustensile conique servant à filtrer les sauces.
      example: Passez le bouillon au chinois.
      synonyms: [passoire, tamis]
- lemma: chocolat
  category: n.m.
  etymology: De l'espagnol chocolate, emprunté au nahuatl.
  senses:
    - definition: Aliment fait de cacao broyé et de sucre.
      example: Elle croque un carré de chocolat.
    - definition: Boisson faite de poudre de cacao délayée dans du lait.
      example: Un chocolat chaud te réchauffera.
      synonyms: [cacao]
  analogies:
    confiseries: [tablette, truffe, praline, rocher, ganache]
    desserts: [mousse, éclair, fondant, brownie, profiterole]
- lemma: choisir
  category: v.
  senses:
    - definition: Prendre de préférence parmi plusieurs possibilités.
      example: Le jury a choisi trois projets.
      synonyms: [sélectionner, retenir, désigner, élire]
      antonyms: [écarter]
    - definition: Prendre un parti.
      example: Elle a choisi de rester.
      synonyms: [décider, résoudre (sout.)]
- lemma: choix
  category: n.m.
  senses:
    - definition: Action de retenir une possibilité parmi d'autres, et ce qui est retenu.
      example: Je respecte ton choix.
      synonyms: [décision, option, préférence]
    - definition: Liberté de prendre un parti plutôt qu'un autre.
      example: Nous n'avons pas d'autre choix.
      synonyms: [possibilité, option, solution]
    - definition: Ensemble de choses proposées.
      example: Ce magasin offre un grand choix de tissus.
      synonyms: [assortiment, éventail, gamme, variété]
- lemma: chose
  category: n.f.
  etymology: Du latin causa, « affaire ».
  senses:
    - definition: Réalité matérielle inanimée que l'on ne nomme pas précisément.
      example: Quelle est cette chose sur la table ?
      synonyms: [objet, truc (fam.), machin (fam.), bidule (fam.)]
    - definition: Ce qui arrive, ce que l'on fait ou ce que l'on dit.
      example: Il s'est produit une chose étonnante.
      synonyms: [fait, événement, phénomène]
    - definition: Au pluriel, la situation telle qu'elle est.
      example: Il faut regarder les choses en face.
- lemma: chrétien
  category: adj.
  etymology: Du latin christianus.
  senses:
    - definition: Qui professe la foi en Jésus, ou qui relève de cette religion.
      example: Pâques est une fête chrétienne.
  analogies:
    confessions: [catholique, protestant, orthodoxe, anglican, copte]
    la foi: [évangile, baptême, croix, église, résurrection]
- lemma: chute
  category: n.f.
  senses:
    - definition: Fait de tomber.
      example: Il a fait une chute dans l'escalier.
      synonyms: [culbute, dégringolade (fam.), gadin (fam.)]
    - definition: Diminution brutale.
      example: La chute des prix inquiète les éleveurs.
      synonyms: [baisse, effondrement, dégringolade (fam.)]
      antonyms: [hausse, envolée]
    - definition: Perte du pouvoir.
      example: La révolte a entraîné la chute du régime.
      synonyms: [renversement, effondrement, écroulement]
      antonyms: [avènement]
    - definition: Masse d'eau qui tombe d'une hauteur.
      example: On entend la chute de très loin.
      synonyms: [cascade, cataracte]
    - definition: Trait inattendu qui termine un récit.
      example: J'ai oublié la chute de l'histoire.
      synonyms: [fin, dénouement, conclusion]
- lemma: ciel
  category: n.m.
  etymology: Du latin caelum.
  senses:
    - definition: Espace visible au-dessus de nos têtes, que borne l'horizon.
      example: Les étoiles brillent dans le ciel.
      synonyms: [firmament (litt.), azur (litt.)]
    - definition: Séjour de Dieu et des bienheureux.
      example: Il espère aller au ciel.
      synonyms: [paradis]
      antonyms: [enfer]
    - definition: Puissance divine.
      example: Je remercie le ciel de t'avoir rencontré.
      synonyms: [providence]
  analogies:
    astres: [soleil, lune, étoile, planète, comète]
    phénomènes: [nuage, arc-en-ciel, éclair, aurore, crépuscule]
- lemma: cinéma
  category: n.m.
  etymology: Abréviation de cinématographe, du grec kinêma, « mouvement ».
  senses:
    - definition: Art et industrie de la réalisation des films.
      example: Elle rêve de faire du cinéma.
    - definition: Salle où l'on projette des films.
      example: Nous allons au cinéma ce soir.
      synonyms: [ciné (fam.), cinoche (fam.)]
    - definition: Comportement exagéré destiné à impressionner.
      labels: [familier]
      example: Arrête ton cinéma !
      synonyms: [comédie, cirque (fam.), numéro (fam.)]
  analogies:
    métiers: [réalisateur, acteur, scénariste, producteur, monteur]
    fabrication: [scénario, tournage, caméra, plan, montage, doublage]
    genres: [comédie, drame, western, documentaire, thriller]
- lemma: circonstance
  category: n.f.
  etymology: Du latin circumstantia, de circumstare, « se tenir autour ».
  senses:
    - definition: Fait particulier qui accompagne un événement.
      example: On ignore les circonstances de l'accident.
      synonyms: [condition, détail, contexte]
    - definition: État des choses à un moment donné.
      example: Elle a mis une robe neuve pour la circonstance.
      synonyms: [occasion, événement]
- lemma: circulation
  category: n.f.
  senses:
    - definition: Mouvement des véhicules sur les voies publiques.
      example: La circulation est dense ce matin.
      synonyms: [trafic]
    - definition: Mouvement continu d'un fluide, en particulier du sang.
      example: La marche active la circulation.
    - definition: Passage de main en main ou de lieu en lieu.
      example: Internet accélère la circulation des idées.
      synonyms: [diffusion, propagation, transmission]
  analogies:
    encombrements: [embouteillage, bouchon, ralentissement, déviation, affluence]
    signalisation: [feu, panneau, stop, priorité, rond-point]
- lemma: cité
  category: n.f.
  etymology: Du latin civitas.
  senses:
    - definition: Agglomération importante, souvent chargée d'histoire.
      example: Bruges est une ancienne cité marchande.
      synonyms: [ville]
    - definition: Groupe d'immeubles d'habitation formant un ensemble.
      example: Il a grandi dans une cité de banlieue.
      synonyms: [quartier]
    - definition: Dans l'Antiquité, communauté politique indépendante.
      example: Athènes et Sparte étaient des cités rivales.
- lemma: citer
  category: v.
  etymology: Du latin citare, « convoquer ».
  senses:
    - definition: Rapporter exactement les mots de quelqu'un.
      example: Elle cite une phrase de Montaigne.
      synonyms: [rapporter, reprendre, reproduire]
    - definition: Désigner avec précision.
      example: Citez trois fleuves d'Europe.
      synonyms: [nommer, mentionner, indiquer, énumérer]
    - definition: Sommer de comparaître en justice.
      labels: [droit]
      example: Il a été cité comme témoin.
      synonyms: [convoquer, assigner]
- lemma: citoyen
  category: n.
  etymology: Dérivé de cité.
  senses:
    - definition: Membre d'un État, qui y jouit de droits politiques.
      example: Elle est citoyenne suisse.
      synonyms: [ressortissant]
      antonyms: [étranger]
  analogies:
    droits: [vote, éligibilité, liberté, égalité, pétition]
    vie publique: [élection, référendum, démocratie, république, civisme]
- lemma: civil
  category: adj.
  etymology: Du latin civilis, de civis, « citoyen ».
  senses:
    - definition: Qui concerne les membres d'un État et leurs rapports entre eux.
      example: Le pays sort d'une guerre civile.
    - definition: Qui ne relève ni de l'armée ni de la religion.
      example: Le mariage civil a lieu à la mairie.
      antonyms: [militaire, religieux]
    - definition: Qui respecte les usages de la bonne société.
      labels: [soutenu]
      example: Il s'est montré fort civil.
      synonyms: [poli, courtois, affable]
      antonyms: [grossier]
- lemma: clair
  category: adj.
  etymology: Du latin clarus.
  senses:
    - definition: Qui reçoit beaucoup de lumière.
      example: Le salon est très clair.
      synonyms: [lumineux, ensoleillé]
      antonyms: [sombre, obscur]
    - definition: Dont la couleur est peu soutenue.
      example: Elle porte une robe bleu clair.
      synonyms: [pâle, pastel]
      antonyms: [foncé]
    - definition: Que rien ne trouble.
      example: L'eau du torrent est claire.
      synonyms: [limpide, transparent, pur, cristallin]
      antonyms: [trouble]
    - definition: Facile à comprendre.
      example: Vos explications sont claires.
      synonyms: [compréhensible, limpide, intelligible, net]
      antonyms: [confus, obscur]
    - definition: Qui ne laisse aucun doute.
      example: Il est clair qu'il a menti.
      synonyms: [évident, manifeste, certain]
      antonyms: [douteux]
- lemma: clairement
  category: adv.
  senses:
    - definition: D'une manière facile à percevoir ou à comprendre.
      example: Exprimez-vous clairement.
      synonyms: [distinctement, nettement, intelligiblement]
      antonyms: [confusément]
    - definition: Sans doute possible.
      example: Il a clairement tort.
      synonyms: [manifestement, visiblement, incontestablement]
- lemma: classe
  category: n.f.
  etymology: Du latin classis, « division du peuple romain ».
  senses:
    - definition: Groupe d'élèves qui suivent les mêmes cours, ou salle qui les accueille.
      example: Toute la classe part en voyage.
    - definition: Ensemble de personnes de même condition sociale.
      example: Il est issu de la classe ouvrière.
      synonyms: [milieu, couche, catégorie]
    - definition: Ensemble de choses qui ont des caractères communs ou un même rang.
      example: C'est une nouvelle classe de médicaments.
      synonyms: [catégorie, famille, type, groupe]
    - definition: Niveau de confort dans un moyen de transport.
      example: Nous voyageons en seconde classe.
    - definition: Qualité de celui qui a une allure remarquable.
      example: Cette femme a beaucoup de classe.
      synonyms: [distinction, élégance, allure, chic]
      antonyms: [vulgarité]
  analogies:
    à l'école: [élève, professeur, tableau, pupitre, leçon, récréation]
    dans la société: [bourgeoisie, prolétariat, aristocratie, paysannerie, élite]
- lemma: classement
  category: n.m.
  senses:
    - definition: Action de ranger selon un ordre.
      example: Le classement des archives a pris un mois.
      synonyms: [rangement, tri, archivage]
    - definition: Liste de concurrents rangés selon leurs résultats.
      example: Notre équipe est en tête du classement.
      synonyms: [palmarès]
- lemma: classer
  category: v.
  senses:
    - definition: Répartir par catégories ou mettre dans un certain ordre.
      example: Elle classe ses photos par date.
      synonyms: [ranger, trier, ordonner, répertorier]
      antonyms: [mélanger]
    - definition: Tenir une affaire pour terminée.
      example: Le procureur a classé le dossier.
      synonyms: [clore, refermer]
      antonyms: [rouvrir]
    - definition: Obtenir un certain rang.
      labels: [pronominal]
      example: Il s'est classé deuxième.
      synonyms: [finir, terminer, arriver, se placer]
- lemma: classique
  category: adj.
  etymology: Du latin classicus, « de premier rang ».
  senses:
    - definition: Conforme aux habitudes, sans surprise.
      example: C'est une erreur classique.
      synonyms: [courant, habituel, banal, typique]
      antonyms: [inhabituel, original]
    - definition: D'un goût mesuré, qui ne suit pas la mode.
      example: Il porte un costume classique.
      synonyms: [sobre, traditionnel, strict]
      antonyms: [excentrique]
    - definition: Qui appartient à la tradition savante des arts et des lettres, et fait autorité.
      example: Elle écoute de la musique classique.
- lemma: clé
  category: n.f.
  etymology: Du latin clavis.
  senses:
    - definition: Pièce de métal qui sert à ouvrir et à fermer une serrure.
      example: J'ai laissé la clé sur la porte.
    - definition: Ce qui permet de comprendre ou d'obtenir quelque chose.
      example: Voilà la clé de l'énigme.
      synonyms: [solution, explication, secret]
    - definition: Outil qui sert à serrer les écrous.
      example: Passe-moi la clé de douze.
    - definition: Signe placé en tête d'une portée pour fixer le nom des notes.
      labels: [musique]
      example: Le violon se lit en clé de sol.
    - definition: Petit support de données que l'on branche sur un ordinateur.
      example: Copie les photos sur ma clé.
      labels: [informatique]
  analogies:
    fermetures: [serrure, verrou, cadenas, pêne, barillet]
    au quotidien: [trousseau, porte-clés, double, passe-partout, serrurier]
- lemma: client
  category: n.
  etymology: Du latin cliens, « protégé d'un patron ».
  senses:
    - definition: Personne qui achète un bien ou paie un service.
      example: La vendeuse conseille un client.
      synonyms: [acheteur, consommateur, chaland (vieilli)]
      antonyms: [fournisseur, vendeur]
- lemma: climat
  category: n.m.
  etymology: Du grec klima, « inclinaison », par le latin.
  senses:
    - definition: Ensemble des conditions météorologiques habituelles d'une région.
      example: La Bretagne jouit d'un climat doux.
    - definition: Conditions morales dans lesquelles on vit ou on travaille.
      example: Un climat de confiance règne dans l'équipe.
      synonyms: [atmosphère, ambiance]
  analogies:
    types: [tempéré, océanique, continental, méditerranéen, tropical, polaire]
    éléments: [température, humidité, précipitation, ensoleillement, vent]
- lemma: club
  category: n.m.
  etymology: Mot anglais.
  senses:
    - definition: Groupement de personnes qui pratiquent un même sport ou un même loisir.
      example: Elle s'est inscrite à un club d'échecs.
      synonyms: [association, cercle, amicale]
    - definition: Établissement de nuit où l'on écoute de la musique.
      example: Il joue dans un club de jazz.
      synonyms: [boîte (fam.), cabaret]
    - definition: Canne avec laquelle on frappe la balle au golf.
      example: Le joueur change de club.
- lemma: code
  category: n.m.
  etymology: Du latin codex, « tablette, recueil ».
  senses:
    - definition: Suite de chiffres ou de lettres qui identifie ou qui donne un accès.
      example: J'ai oublié le code du cadenas.
      synonyms: [combinaison]
    - definition: Recueil de lois, ou ensemble de règles à respecter.
      example: Le code du travail protège les salariés.
      synonyms: [législation, réglementation]
    - definition: Système de signes convenus pour transmettre un message.
      example: Les espions utilisaient un code secret.
      synonyms: [langage]
    - definition: Texte d'un programme informatique.
      example: Elle relit le code de l'application.
- lemma: coin
  category: n.m.
  etymology: Du latin cuneus.
  senses:
    - definition: Endroit où se rencontrent deux bords, deux murs ou deux rues.
      example: Je me suis cogné au coin de la table.
      synonyms: [angle]
    - definition: Petite portion d'un territoire ou d'un local.
      example: Nous cherchons un coin tranquille.
      synonyms: [endroit, lieu, recoin]
    - definition: Pièce taillée en biseau qui sert à fendre ou à caler.
      example: Il enfonce un coin dans la bûche.
- lemma: colère
  category: n.f.
  etymology: Du latin cholera, « maladie de la bile ».
  senses:
    - definition: Violent mécontentement qui s'accompagne d'agressivité.
      example: Il a du mal à contenir sa colère.
      synonyms: [fureur, rage, irritation, courroux (litt.), rogne (fam.)]
      antonyms: [calme]
  analogies:
    la manifester: [crier, tempêter, fulminer, s'emporter, trépigner]
    tempéraments: [irascible, irritable, susceptible, emporté, rageur]
- lemma: collection
  category: n.f.
  etymology: Du latin collectio, « action de rassembler ».
  senses:
    - definition: Réunion d'objets choisis pour leur beauté, leur rareté ou leur intérêt.
      example: Il possède une belle collection de fossiles.
      synonyms: [ensemble, série, assortiment]
    - definition: Série de livres publiés sous une même présentation.
      example: Ce roman paraît dans une collection de poche.
      synonyms: [série]
    - definition: Ensemble des modèles qu'un couturier présente pour une saison.
      example: La collection d'hiver arrive en boutique.
      synonyms: [ligne, gamme]
- lemma: collège
  category: n.m.
  etymology: Du latin collegium, « association ».
  senses:
    - definition: En France, établissement qui accueille les élèves entre l'école primaire et le lycée.
      example: Ma fille entre au collège.
      synonyms: [bahut (fam.)]
    - definition: Ensemble de personnes qui exercent ensemble une même fonction.
      example: Un collège d'experts rendra son avis.
      synonyms: [comité, conseil, commission]
- lemma: collègue
  category: n.
  etymology: Du latin collega.
  senses:
    - definition: Personne qui travaille dans le même établissement ou exerce la même fonction qu'une autre.
      example: Je déjeune avec mes collègues.
      synonyms: [confrère]
- lemma: coller
  category: v.
  senses:
    - definition: Faire tenir au moyen d'une substance adhésive.
      example: Colle le timbre sur l'enveloppe.
      synonyms: [fixer, apposer]
      antonyms: [décoller]
    - definition: Rester attaché à une surface.
      example: La boue colle aux semelles.
      synonyms: [adhérer, s'attacher]
    - definition: Mettre tout contre.
      example: Il colle son oreille à la porte.
      synonyms: [appliquer, plaquer, appuyer]
    - definition: Être en accord avec les faits.
      labels: [familier]
      example: Son récit ne colle pas avec le tien.
      synonyms: [concorder, cadrer, s'accorder]
- lemma: combat
  category: n.m.
  senses:
    - definition: Action par laquelle des adversaires ou des troupes se mesurent par la force.
      example: Les combats ont repris à l'aube.
      synonyms: [affrontement, bataille, lutte]
    - definition: Rencontre sportive entre deux boxeurs, deux lutteurs ou deux judokas.
      example: L'arbitre a arrêté le combat.
      synonyms: [match, duel]
    - definition: Effort soutenu pour une cause ou contre un mal.
      example: Elle poursuit son combat contre l'injustice.
      synonyms: [lutte, croisade, bataille]
  analogies:
    sports: [boxe, judo, karaté, lutte, escrime]
    à la guerre: [escarmouche, embuscade, assaut, mêlée, fusillade]
- lemma: combattre
  category: v.
  senses:
    - definition: Se mesurer par les armes ou par la force à un adversaire.
      example: Ils ont combattu l'envahisseur.
      synonyms: [affronter]
    - definition: S'employer à faire reculer un mal ou une idée.
      example: Ce plan vise à combattre la pauvreté.
      antonyms: [favoriser]
- lemma: comité
  category: n.m.
  etymology: De l'anglais committee.
  senses:
    - definition: Petit groupe de personnes désignées pour s'occuper d'une question.
      example: Un comité examinera les candidatures.
      synonyms: [commission, conseil, jury, bureau]
- lemma: commander
  category: v.
  senses:
    - definition: Avoir autorité sur un groupe.
      example: Elle commande un régiment.
      synonyms: [diriger, conduire, mener]
    - definition: Exiger de quelqu'un qu'il fasse quelque chose.
      example: Il leur commanda de se taire.
      synonyms: [ordonner, enjoindre (sout.), prescrire]
      antonyms: [interdire]
    - definition: Prier un fournisseur ou un serveur d'apporter quelque chose.
      example: Nous avons commandé deux cafés.
      synonyms: [demander]
      antonyms: [décommander]
    - definition: Faire fonctionner un mécanisme.
      example: Ce levier commande le frein.
      synonyms: [actionner, contrôler, déclencher]
- lemma: comme
  category: adv.
  senses:
    - definition: Marque l'intensité dans une exclamation.
      example: Comme tu as grandi !
      synonyms: [que, combien (sout.)]
- lemma: commencer
  category: v.
  senses:
    - definition: Faire la première partie d'une action.
      example: J'ai commencé un nouveau livre.
      synonyms: [entamer, entreprendre, attaquer]
      antonyms: [finir, achever]
    - definition: En être à ses premiers instants.
      example: Le film commence à vingt heures.
      synonyms: [débuter, démarrer]
      antonyms: [finir, se terminer]
- lemma: commentaire
  category: n.m.
  etymology: Du latin commentarius, « recueil de notes ».
  senses:
    - definition: Ce que l'on dit ou écrit en réaction à un fait.
      example: Le ministre n'a fait aucun commentaire.
      synonyms: [remarque, observation, réflexion, déclaration]
    - definition: Exposé qui éclaire et apprécie un texte.
      example: Rédigez un commentaire de ce poème.
      synonyms: [analyse, explication, exégèse (sout.), glose]
- lemma: commerce
  category: n.m.
  etymology: Du latin commercium, de merx, « marchandise ».
  senses:
    - definition: Activité qui consiste à acheter et à vendre.
      example: La ville s'est enrichie grâce au commerce du vin.
      synonyms: [négoce, vente]
    - definition: Établissement où l'on vend au public.
      example: Les commerces ferment à dix-neuf heures.
      synonyms: [magasin, boutique]
    - definition: Relations que l'on entretient avec autrui.
      labels: [littéraire]
      example: Il recherche le commerce des savants.
      synonyms: [fréquentation, compagnie, société]
  analogies:
    acteurs: [marchand, grossiste, détaillant, fournisseur, client]
    échanges: [importation, exportation, troc, douane, concurrence]
