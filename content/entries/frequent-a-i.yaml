- lemma: abbé
  category: n.m.
  senses:
    - definition: Titre donné à un prêtre catholique.
      example: L'abbé dit la messe à dix heures.
      synonyms: [prêtre]
    - definition: Supérieur d'un monastère d'hommes.
      example: Les moines ont élu un nouvel abbé.
- lemma: absolu
  category: adj.
  etymology: Du latin absolutus, « achevé ».
  senses:
    - definition: Qui ne comporte ni restriction ni réserve.
      example: J'ai en elle une confiance absolue.
      synonyms: [total, entier, complet, inconditionnel]
      antonyms: [relatif, limité]
    - definition: Dont le pouvoir n'est soumis à aucun contrôle.
      example: Louis XIV régna en monarque absolu.
      synonyms: [tout-puissant]
- lemma: accent
  category: n.m.
  etymology: Du latin accentus, « intonation ».
  senses:
    - definition: Prononciation propre à une région, à un pays ou à un milieu.
      example: Elle a gardé l'accent du Midi.
    - definition: Signe placé sur une voyelle pour en préciser le son ou pour distinguer deux mots.
      example: Le mot « fête » prend un accent circonflexe.
    - definition: Relief donné à une syllabe ou, par extension, à une idée.
      example: En italien, l'accent tombe souvent sur l'avant-dernière syllabe.
    - definition: Inflexion de la voix qui traduit un sentiment.
      example: Il y avait dans sa voix un accent de sincérité.
      synonyms: [ton, note]
- lemma: acide
  category: adj.
  etymology: Du latin acidus.
  senses:
    - definition: Dont la saveur pique, comme celle du citron.
      example: Ces groseilles sont trop acides.
      synonyms: [aigre, sur]
      antonyms: [doux, sucré]
    - definition: Qui cherche à blesser.
      example: Il a fait une remarque acide.
      labels: [figuré]
      synonyms: [acerbe, mordant, caustique]
      antonyms: [aimable]
    - definition: Dont le pH est inférieur à sept.
      example: La bruyère aime les sols acides.
      labels: [chimie]
      antonyms: [basique, alcalin]
- lemma: acide
  category: n.m.
  senses:
    - definition: Composé, souvent corrosif, qui libère des ions hydrogène dans l'eau.
      example: L'acide a rongé le métal.
      labels: [chimie]
      antonyms: [base]
- lemma: adopter
  category: v.
  etymology: Du latin adoptare, « choisir ».
  senses:
    - definition: Prendre légalement pour fils ou pour fille.
      example: Ils ont adopté une petite fille.
    - definition: Faire sienne une idée ou une manière d'agir.
      example: Nous avons adopté une nouvelle méthode.
      synonyms: [choisir, retenir]
      antonyms: [abandonner]
    - definition: Approuver par un vote.
      example: Le Sénat a adopté le projet de loi.
      synonyms: [voter, approuver, entériner]
      antonyms: [rejeter]
- lemma: adresse
  category: n.f.
  senses:
    - definition: Indication du lieu où l'on peut trouver quelqu'un ou lui écrire.
      example: Voici ma nouvelle adresse.
    - definition: Suite de caractères qui identifie une boîte de courriel ou une page en ligne.
      example: Tapez l'adresse du site.
      labels: [informatique]
    - definition: Qualité de celui qui réussit des gestes précis ou des démarches délicates.
      example: Il manie le pinceau avec adresse.
      synonyms: [habileté, dextérité, doigté]
      antonyms: [maladresse, gaucherie]
- lemma: affection
  category: n.f.
  senses:
    - definition: Sentiment tendre qui attache à quelqu'un.
      example: J'ai beaucoup d'affection pour elle.
      synonyms: [tendresse, amitié, attachement]
      antonyms: [aversion, indifférence]
    - definition: Altération de la santé.
      example: Il souffre d'une affection de la peau.
      labels: [médecine]
      synonyms: [maladie, pathologie]
- lemma: affreux
  category: adj.
  senses:
    - definition: Très laid.
      example: Cette cravate est affreuse.
      synonyms: [hideux, horrible, moche (fam.)]
      antonyms: [beau, ravissant]
    - definition: Qui provoque l'effroi ou une vive souffrance.
      example: J'ai fait un cauchemar affreux.
      synonyms: [horrible, atroce, effroyable, épouvantable]
    - definition: Très désagréable.
      example: Il fait un temps affreux.
      synonyms: [exécrable, détestable]
      antonyms: [magnifique]
- lemma: agiter
  category: v.
  etymology: Du latin agitare.
  senses:
    - definition: Remuer vivement en tous sens.
      example: Agitez le flacon avant l'emploi.
      synonyms: [secouer]
    - definition: Causer un trouble ou une vive émotion.
      example: Ce scandale agite tout le pays.
      synonyms: [secouer, troubler, ébranler]
      antonyms: [apaiser]
    - definition: Bouger sans cesse.
      example: Les élèves s'agitent sur leur chaise.
      labels: [pronominal]
      synonyms: [remuer, se tortiller, gigoter (fam.)]
      antonyms: [se calmer]
- lemma: aide
  category: n.f.
  senses:
    - definition: Action de joindre ses efforts à ceux de quelqu'un.
      example: Merci de votre aide.
      synonyms: [soutien, assistance, appui, concours (sout.)]
    - definition: Somme accordée à une personne ou à un organisme en difficulté.
      example: La commune verse une aide aux familles.
      synonyms: [allocation, subvention, secours]
- lemma: aimable
  category: adj.
  etymology: Du latin amabilis.
  senses:
    - definition: Qui cherche à faire plaisir par sa politesse et sa douceur.
      example: La vendeuse a été très aimable.
      synonyms: [gentil, courtois, affable, avenant]
      antonyms: [désagréable, revêche]
- lemma: allonger
  category: v.
  senses:
    - definition: Augmenter l'étendue ou la durée de quelque chose.
      example: Ce détour allonge le trajet.
      synonyms: [rallonger, prolonger]
      antonyms: [raccourcir, abréger]
    - definition: Se mettre en position horizontale.
      example: Allongez-vous sur le divan.
      labels: [pronominal]
      synonyms: [s'étendre, se coucher]
      antonyms: [se lever]
    - definition: Déplier un membre.
      example: Il allonge les jambes sous la table.
      synonyms: [étendre, étirer]
      antonyms: [replier]
    - definition: Rendre plus liquide.
      example: Allongez la sauce avec un peu d'eau.
      synonyms: [diluer]
      antonyms: [épaissir]
- lemma: allure
  category: n.f.
  etymology: Dérivé de aller.
  senses:
    - definition: Vitesse de déplacement.
      example: Le train roule à faible allure.
      synonyms: [vitesse]
    - definition: Aspect général d'une personne ou d'une chose.
      example: Il a une allure sportive.
      synonyms: [air, apparence, silhouette, dégaine (fam.)]
    - definition: Distinction dans le maintien.
      example: Cette femme a de l'allure.
      synonyms: [classe, prestance, chic]
- lemma: amant
  category: n.m.
  senses:
    - definition: Homme avec qui l'on a une liaison, en dehors du mariage.
      example: Elle a rejoint son amant à Venise.
    - definition: Au pluriel, deux personnes unies par une passion partagée.
      example: Les amants se retrouvaient en secret.
      synonyms: [amoureux]
- lemma: amie
  category: n.f.
  senses:
    - definition: Femme ou fille à qui l'on est lié par une affection réciproque.
      example: Léa est ma meilleure amie.
      synonyms: [camarade, copine (fam.)]
    - definition: Femme avec qui l'on a une relation sentimentale.
      example: Il vit avec son amie.
      synonyms: [compagne, copine (fam.), blonde (Québec)]
- lemma: angoisse
  category: n.f.
  etymology: Du latin angustia, « resserrement ».
  senses:
    - definition: Peur profonde et diffuse, qui s'accompagne d'un malaise physique.
      example: Elle attend les résultats avec angoisse.
      synonyms: [anxiété, inquiétude, appréhension]
      antonyms: [sérénité]
- lemma: annonce
  category: n.f.
  senses:
    - definition: Action de faire savoir une nouvelle.
      example: L'annonce de sa démission a surpris tout le monde.
      synonyms: [nouvelle]
    - definition: Court texte publié pour faire connaître une offre ou une demande.
      example: J'ai trouvé ce studio grâce à une annonce.
    - definition: Signe de ce qui va venir.
      example: Ce redoux est l'annonce du printemps.
      synonyms: [présage, promesse, prélude]
- lemma: antérieur
  category: adj.
  etymology: Du latin anterior.
  senses:
    - definition: Qui a eu lieu avant.
      example: Ces faits sont antérieurs à son arrivée.
      antonyms: [postérieur, ultérieur]
    - definition: Qui est placé devant.
      example: Le cheval boite d'un membre antérieur.
      antonyms: [postérieur]
- lemma: apparence
  category: n.f.
  senses:
    - definition: Manière dont une personne ou une chose se présente au regard.
      example: Il soigne son apparence.
      synonyms: [aspect, allure, look (fam.)]
    - definition: Aspect extérieur, en tant qu'il peut tromper.
      example: Son calme n'est qu'une apparence.
      synonyms: [façade, illusion]
      antonyms: [réalité]
- lemma: arrivée
  category: n.f.
  senses:
    - definition: Fait de parvenir dans un lieu ; moment où l'on y parvient.
      example: Nous attendons l'arrivée des invités.
      synonyms: [venue]
      antonyms: [départ]
    - definition: Lieu où se termine une course.
      example: Il est tombé à dix mètres de l'arrivée.
      antonyms: [départ]
    - definition: Conduite par laquelle un fluide entre quelque part.
      example: Fermez l'arrivée d'eau.
      synonyms: [alimentation]
      antonyms: [évacuation]
- lemma: as
  category: n.m.
  senses:
    - definition: Carte à jouer ou face d'un dé marquée d'un seul signe.
      example: Elle a tiré l'as de pique.
    - definition: Personne qui excelle dans une activité.
      example: C'est un as du volant.
      labels: [familier]
      synonyms: [champion, virtuose, crack (fam.)]
- lemma: assiette
  category: n.f.
  senses:
    - definition: Pièce de vaisselle dans laquelle chacun mange ; son contenu.
      example: Pose les assiettes sur la table.
    - definition: Base sur laquelle est calculé un impôt.
      example: La réforme élargit l'assiette de la taxe.
      labels: [finance]
      synonyms: [base]
- lemma: assis
  category: adj.
  senses:
    - definition: Qui repose sur les fesses, le buste droit.
      example: Restez assis, je vous en prie.
      antonyms: [debout]
    - definition: Solidement établi.
      example: Sa réputation est bien assise.
      labels: [figuré]
      synonyms: [établi]
- lemma: attaque
  category: n.f.
  senses:
    - definition: Action de porter les premiers coups contre un adversaire.
      example: L'ennemi a lancé une attaque à l'aube.
      synonyms: [assaut, offensive]
      antonyms: [défense]
    - definition: Critique violente.
      example: Le ministre a répondu aux attaques de la presse.
      synonyms: [critique, accusation]
      antonyms: [éloge]
    - definition: Accident de santé brutal, en particulier au cerveau.
      example: Son grand-père a eu une attaque.
    - definition: Ensemble des joueurs chargés de marquer.
      example: Notre attaque a inscrit quatre buts.
      labels: [sport]
      antonyms: [défense]
- lemma: au-dessus
  category: adv.
  senses:
    - definition: À un niveau plus élevé.
      example: Mes parents habitent au-dessus.
      antonyms: [au-dessous]
    - definition: À un degré supérieur.
      example: Il vous faut la taille au-dessus.
      antonyms: [au-dessous]
- lemma: auprès
  category: adv.
  senses:
    - definition: Suivi de « de », tout à côté d'une personne ou d'une chose.
      example: Elle est restée auprès de son père.
      synonyms: [près]
      antonyms: [loin]
    - definition: Suivi de « de », en s'adressant à une personne ou à un service.
      example: Renseignez-vous auprès de la mairie.
    - definition: Suivi de « de », dans l'opinion de quelqu'un.
      example: Il passe pour un sage auprès de ses amis.
- lemma: banc
  category: n.m.
  senses:
    - definition: Siège long et étroit où plusieurs personnes peuvent prendre place.
      example: Asseyons-nous sur ce banc.
    - definition: Grand nombre de poissons qui se déplacent ensemble.
      example: Un banc de sardines passe sous le bateau.
    - definition: Amas de sable ou de roches qui s'élève du fond de l'eau.
      example: La barque s'est échouée sur un banc de sable.
- lemma: bas
  category: adv.
  senses:
    - definition: À faible hauteur.
      example: Les hirondelles volent bas.
      antonyms: [haut]
    - definition: D'une voix faible.
      example: Parlez plus bas.
      synonyms: [doucement]
      antonyms: [fort, haut]
- lemma: blesser
  category: v.
  senses:
    - definition: Causer une plaie ou une autre lésion.
      example: L'explosion a blessé deux ouvriers.
    - definition: Faire de la peine en touchant l'amour-propre.
      example: Ta remarque l'a blessée.
      labels: [figuré]
      synonyms: [vexer, froisser, offenser, heurter]
- lemma: bois
  category: n.m.
  senses:
    - definition: Matière dure qui forme le tronc et les branches des arbres.
      example: Cette table est en bois.
    - definition: Terrain couvert d'arbres.
      example: Nous avons traversé un bois de chênes.
      synonyms: [forêt, bosquet]
    - definition: Au pluriel, cornes ramifiées du cerf et des animaux voisins.
      example: Le cerf perd ses bois chaque année.
    - definition: Au pluriel, famille d'instruments à vent qui comprend la flûte, le hautbois et la clarinette.
      example: Les bois reprennent le thème.
      labels: [musique]
  analogies:
    travail du bois: [menuisier, ébéniste, charpentier, scie, rabot]
    pièces de bois: [bûche, planche, poutre, rondin, latte]
- lemma: bon
  category: n.m.
  senses:
    - definition: Document qui donne droit à une marchandise, à un service ou à une somme.
      example: J'ai reçu un bon de réduction.
      synonyms: [coupon]
    - definition: Ce qui est avantageux ou agréable.
      example: Cette solution a du bon.
      antonyms: [mauvais]
- lemma: briller
  category: v.
  etymology: De l'italien brillare.
  senses:
    - definition: Émettre ou renvoyer une vive lumière.
      example: Les étoiles brillent dans le ciel.
      synonyms: [scintiller, étinceler, luire, resplendir]
    - definition: Se faire remarquer par ses qualités.
      example: Elle a brillé à l'oral.
      synonyms: [exceller, se distinguer, s'illustrer]
- lemma: brusquement
  category: adv.
  senses:
    - definition: D'une manière soudaine et inattendue.
      example: La voiture s'est arrêtée brusquement.
      synonyms: [soudainement, subitement, brutalement]
      antonyms: [progressivement]
- lemma: cadavre
  category: n.m.
  etymology: Du latin cadaver.
  senses:
    - definition: Corps d'un être humain ou d'un animal mort.
      example: On a retrouvé son cadavre dans la rivière.
      synonyms: [corps, dépouille (sout.)]
- lemma: capitale
  category: n.f.
  senses:
    - definition: Ville où siège le gouvernement d'un État.
      example: Lisbonne est la capitale du Portugal.
    - definition: Ville qui tient le premier rang dans un domaine.
      example: Grasse est la capitale du parfum.
    - definition: Lettre plus grande et d'un autre dessin que la lettre ordinaire.
      example: Écrivez votre nom en capitales.
      synonyms: [majuscule]
      antonyms: [minuscule]
- lemma: cavalier
  category: n.
  etymology: De l'italien cavaliere.
  senses:
    - definition: Personne qui monte à cheval.
      example: Le cavalier a franchi l'obstacle.
    - definition: Personne avec qui l'on danse.
      example: Elle cherche un cavalier pour le bal.
      synonyms: [partenaire, danseur]
    - definition: Pièce du jeu d'échecs à tête de cheval.
      example: Le cavalier saute par-dessus les pions.
      labels: [au masculin]
- lemma: célèbre
  category: adj.
  etymology: Du latin celeber, « fréquenté ».
  senses:
    - definition: Dont le nom est connu d'un très grand nombre de gens.
      example: Un écrivain célèbre est né dans cette maison.
      synonyms: [connu, illustre, renommé, fameux]
      antonyms: [inconnu, obscur]
- lemma: certain
  category: adj.
  etymology: Du latin certus, « fixé, sûr ».
  senses:
    - definition: Qui n'a aucun doute.
      example: Je suis certain de l'avoir vu.
      synonyms: [sûr, convaincu]
    - definition: Qui ne fait aucun doute.
      example: Sa victoire est certaine.
      synonyms: [sûr, assuré, indubitable]
      antonyms: [incertain, douteux]
    - definition: Avant le nom, que l'on ne précise pas, sans être négligeable.
      example: Il faudra un certain temps.
- lemma: chair
  category: n.f.
  etymology: Du latin caro, carnis.
  senses:
    - definition: Substance molle du corps, entre la peau et les os.
      example: L'épine est entrée dans la chair.
    - definition: Partie tendre et comestible d'un animal ou d'un fruit.
      example: Cette pêche a une chair blanche.
      synonyms: [pulpe]
    - definition: Le corps et ses désirs, par opposition à l'âme.
      example: La chair est faible.
      labels: [littéraire]
      antonyms: [esprit]
- lemma: chant
  category: n.m.
  etymology: Du latin cantus.
  senses:
    - definition: Art de produire des sons musicaux avec la voix.
      example: Elle prend des cours de chant.
    - definition: Morceau destiné à la voix.
      example: La foule entonne un chant de victoire.
      synonyms: [hymne]
    - definition: Suite de sons que font entendre certains oiseaux ou insectes.
      example: Le chant des oiseaux m'a réveillé.
      synonyms: [gazouillis, ramage (litt.)]
- lemma: charme
  category: n.m.
  senses:
    - definition: Qualité de ce qui plaît et attire.
      example: Ce village a beaucoup de charme.
      synonyms: [attrait, cachet]
    - definition: Effet attribué à une pratique magique.
      example: Un baiser a rompu le charme.
      synonyms: [sortilège, enchantement, envoûtement]
    - definition: Arbre à bois blanc et dur, souvent taillé en haie.
      example: Une allée de charmes mène au château.
- lemma: chasse
  category: n.f.
  senses:
    - definition: Action de poursuivre des animaux pour les tuer ou les capturer.
      example: La chasse ouvre en septembre.
    - definition: Recherche acharnée de quelqu'un ou de quelque chose.
      example: La police a lancé une chasse à l'homme.
    - definition: Dispositif qui envoie de l'eau dans la cuvette des toilettes.
      example: N'oublie pas de tirer la chasse.
  analogies:
    pratiques: [affût, battue, vénerie, fauconnerie, braconnage]
- lemma: chasseur
  category: n.
  senses:
    - definition: Personne qui poursuit le gibier pour le tuer ou le capturer.
      example: Le chasseur siffle son chien.
    - definition: Personne qui recherche quelque chose avec ténacité.
      example: Les chasseurs d'autographes attendent à la sortie.
    - definition: Avion de combat léger et rapide.
      example: Deux chasseurs ont intercepté l'appareil.
      labels: [au masculin]
- lemma: cheminée
  category: n.f.
  senses:
    - definition: Construction ouverte sur une pièce, dans laquelle on fait du feu.
      example: Une bûche flambe dans la cheminée.
      synonyms: [âtre, foyer]
    - definition: Conduit par lequel la fumée s'échappe au-dessus d'un toit.
      example: Les cheminées de l'usine fument.
  analogies:
    accessoires: [chenet, tisonnier, soufflet, pare-feu]
- lemma: chêne
  category: n.m.
  senses:
    - definition: Grand arbre à feuilles lobées, dont le fruit est le gland.
      example: Un chêne centenaire ombrage la cour.
    - definition: Bois dur de cet arbre.
      example: Le parquet est en chêne.
- lemma: colonel
  category: n.
  etymology: De l'italien colonnello, de colonna, « colonne de soldats ».
  senses:
    - definition: Officier supérieur qui commande un régiment.
      example: Le colonel passe ses troupes en revue.
- lemma: combien
  category: adv.
  senses:
    - definition: Interroge sur une quantité, un nombre ou un prix.
      example: Combien coûte ce livre ?
    - definition: Marque l'intensité.
      example: Tu sais combien je tiens à toi.
      synonyms: [comme]
- lemma: comment
  category: adv.
  senses:
    - definition: Interroge sur la manière ou le moyen.
      example: Comment as-tu fait ?
    - definition: Sert à faire répéter ou à marquer l'étonnement.
      example: Comment, tu n'es pas encore prêt ?
- lemma: comtesse
  category: n.f.
  senses:
    - definition: Femme dont le titre de noblesse se situe entre ceux de marquise et de vicomtesse.
      example: La comtesse reçoit le jeudi.
- lemma: conception
  category: n.f.
  etymology: Du latin conceptio.
  senses:
    - definition: Manière de se représenter quelque chose.
      example: Nous n'avons pas la même conception du bonheur.
      synonyms: [idée, vision]
    - definition: Action d'imaginer un produit ou un projet et d'en établir le plan.
      example: La conception du moteur a pris trois ans.
      synonyms: [élaboration, création]
    - definition: Formation d'un nouvel être par la fécondation.
      example: La grossesse dure neuf mois à partir de la conception.
      synonyms: [fécondation]
- lemma: condamner
  category: v.
  etymology: Du latin condemnare.
  senses:
    - definition: Frapper d'une peine par un jugement.
      example: Le tribunal l'a condamné à deux ans de prison.
      antonyms: [acquitter]
    - definition: Déclarer un acte blâmable.
      example: Le maire a condamné ces violences.
      synonyms: [dénoncer, réprouver, blâmer]
      antonyms: [approuver]
    - definition: Mettre dans une obligation pénible.
      example: Sa blessure le condamne au repos.
      synonyms: [contraindre, astreindre, forcer]
    - definition: Rendre un passage inutilisable.
      example: On a condamné cette porte.
      synonyms: [murer, barricader]
- lemma: consentir
  category: v.
  etymology: Du latin consentire, « être d'accord ».
  senses:
    - definition: Accepter qu'une chose se fasse.
      example: Ses parents ont consenti au mariage.
      synonyms: [acquiescer (sout.)]
      antonyms: [s'opposer]
    - definition: Accorder un avantage.
      example: La banque lui a consenti un prêt.
      synonyms: [accorder, octroyer]
      antonyms: [refuser]
- lemma: conséquent
  category: adj.
  senses:
    - definition: Qui agit en accord avec ses principes.
      example: Sois conséquent avec toi-même.
      synonyms: [cohérent, logique]
      antonyms: [inconséquent]
    - definition: Précédé de « par », introduit ce qui découle d'un fait.
      example: Il pleut ; par conséquent, la sortie est annulée.
    - definition: Important par la quantité, dans un emploi critiqué.
      example: Il a reçu une somme conséquente.
      labels: [familier]
      synonyms: [important, considérable]
- lemma: considérable
  category: adj.
  senses:
    - definition: Très important par la quantité ou par la portée.
      example: Les dégâts sont considérables.
      synonyms: [énorme, immense, important]
      antonyms: [négligeable, insignifiant]
- lemma: considération
  category: n.f.
  senses:
    - definition: Estime que l'on porte à quelqu'un.
      example: Elle jouit de la considération de ses collègues.
      synonyms: [estime, respect]
      antonyms: [mépris]
    - definition: Examen attentif.
      example: Votre demande mérite considération.
      synonyms: [examen, réflexion]
    - definition: Raison qui entre dans une décision.
      example: Des considérations financières l'ont fait renoncer.
      synonyms: [raison, motif]
    - definition: Au pluriel, réflexions sur un sujet.
      example: Il se perd en considérations générales.
      synonyms: [réflexion, remarque]
- lemma: contenter
  category: v.
  senses:
    - definition: Ne rien demander ou ne rien faire de plus.
      example: Je me contenterai d'un café.
      labels: [pronominal]
      synonyms: [se satisfaire, s'accommoder]
    - definition: Donner à quelqu'un ce qu'il désire.
      example: On ne peut pas contenter tout le monde.
      synonyms: [satisfaire, combler]
      antonyms: [mécontenter]
- lemma: courant
  category: n.m.
  senses:
    - definition: Mouvement d'une masse d'eau ou d'air dans une direction.
      example: Le courant emporte la barque.
    - definition: Électricité qui circule dans un conducteur.
      example: L'orage a coupé le courant.
      synonyms: [électricité, jus (fam.)]
    - definition: Précédé de « au », marque que l'on est informé.
      example: Tiens-moi au courant.
    - definition: Ensemble d'idées et de personnes qui vont dans le même sens.
      example: Ce peintre n'appartient à aucun courant.
      synonyms: [mouvement, tendance, école]
    - definition: Période pendant laquelle un fait se situe.
      example: Je passerai dans le courant de la semaine.
      synonyms: [cours]
- lemma: courant
  category: adj.
  senses:
    - definition: Que l'on rencontre souvent.
      example: C'est une erreur courante.
      synonyms: [fréquent, commun, répandu, banal]
      antonyms: [rare]
    - definition: Se dit de l'eau distribuée par des canalisations.
      example: Le chalet n'a pas l'eau courante.
- lemma: cours
  category: n.m.
  etymology: Du latin cursus, « course ».
  senses:
    - definition: Séance ou suite de séances d'enseignement.
      example: Elle prend des cours de piano.
      synonyms: [leçon]
    - definition: Suite de faits dans le temps.
      example: Cette rencontre a changé le cours de sa vie.
      synonyms: [déroulement]
    - definition: Écoulement d'un fleuve ou d'une rivière ; son trajet.
      example: Nous avons remonté le cours de la Loire.
    - definition: Prix auquel s'échange une marchandise, une monnaie ou un titre.
      example: Le cours du blé a grimpé.
      synonyms: [prix, cote]
    - definition: Large avenue plantée d'arbres.
      example: Le marché se tient sur le cours.
      synonyms: [promenade, mail]
- lemma: cruel
  category: adj.
  etymology: Du latin crudelis.
  senses:
    - definition: Qui prend plaisir à faire souffrir, ou reste insensible à la souffrance.
      example: Un tyran cruel régnait sur l'île.
      synonyms: [féroce, impitoyable, sanguinaire, barbare]
      antonyms: [humain, clément]
    - definition: Qui cause une grande souffrance.
      example: Sa mort est une perte cruelle.
      synonyms: [douloureux, terrible]
- lemma: cuir
  category: n.m.
  etymology: Du latin corium.
  senses:
    - definition: Peau d'animal tannée et préparée pour divers usages.
      example: Elle porte un blouson de cuir.
  analogies:
    travail du cuir: [tanneur, cordonnier, sellier, maroquinerie]
- lemma: curé
  category: n.m.
  senses:
    - definition: Prêtre catholique placé à la tête d'une paroisse.
      example: Le curé a béni les mariés.
      synonyms: [prêtre]
- lemma: curiosité
  category: n.f.
  etymology: Du latin curiositas.
  senses:
    - definition: Désir de voir et d'apprendre.
      example: Ce livre a éveillé ma curiosité.
      synonyms: [intérêt]
      antonyms: [indifférence]
    - definition: Désir de savoir ce qui ne nous regarde pas.
      example: Pardonnez ma curiosité.
      synonyms: [indiscrétion]
      antonyms: [discrétion]
    - definition: Chose rare qui mérite d'être vue.
      example: Ce pont est la curiosité de la région.
      synonyms: [attraction]
- lemma: danse
  category: n.f.
  senses:
    - definition: Suite de mouvements rythmés du corps, le plus souvent sur une musique ; art de les exécuter.
      example: Elle fait de la danse depuis dix ans.
  analogies:
    au bal: [valse, tango, polka, salsa, java]
    sur scène: [ballet, chorégraphie, pirouette, entrechat]
- lemma: débarrasser
  category: v.
  senses:
    - definition: Enlever ce qui encombre.
      example: Il faut débarrasser le grenier.
      synonyms: [vider, dégager, déblayer]
      antonyms: [encombrer]
    - definition: Se séparer de ce qui gêne.
      example: Je me suis débarrassé de mon vieux canapé.
      labels: [pronominal]
      synonyms: [se défaire, se séparer]
      antonyms: [garder]
    - definition: Ôter la vaisselle après le repas.
      example: Aide-moi à débarrasser la table.
      synonyms: [desservir]
- lemma: définir
  category: v.
  etymology: Du latin definire, « délimiter ».
  senses:
    - definition: Dire ce que signifie un mot ou en quoi consiste une chose.
      example: Comment définir la liberté ?
      synonyms: [caractériser, expliquer]
    - definition: Fixer avec précision.
      example: Définissons d'abord nos objectifs.
      synonyms: [déterminer, préciser, fixer, établir]
- lemma: délicat
  category: adj.
  etymology: Du latin delicatus.
  senses:
    - definition: Qui demande de la prudence et de l'habileté.
      example: La situation est délicate.
      synonyms: [difficile, épineux, embarrassant]
      antonyms: [simple]
    - definition: Qui plaît par sa finesse.
      example: Cette rose a un parfum délicat.
      synonyms: [fin, subtil, raffiné]
      antonyms: [grossier]
    - definition: Qui s'abîme ou s'altère facilement.
      example: Il a une santé délicate.
      synonyms: [fragile]
      antonyms: [robuste]
    - definition: Qui veille à ne pas blesser.
      example: Il s'est montré très délicat avec elle.
      synonyms: [prévenant, attentionné]
      antonyms: [indélicat]
- lemma: délicieux
  category: adj.
  senses:
    - definition: Très agréable au goût.
      example: Ce gâteau est délicieux.
      synonyms: [exquis, savoureux, succulent, excellent]
      antonyms: [infect]
    - definition: Qui procure un très vif plaisir.
      example: Nous avons passé une soirée délicieuse.
      synonyms: [charmant, exquis, merveilleux]
      antonyms: [détestable]
- lemma: demande
  category: n.f.
  senses:
    - definition: Action de faire savoir ce que l'on souhaite obtenir ; écrit qui l'exprime.
      example: Votre demande a été acceptée.
      synonyms: [requête]
    - definition: Quantité d'un bien que les acheteurs sont prêts à acquérir.
      example: La demande de logements augmente.
      labels: [économie]
      antonyms: [offre]
- lemma: désespoir
  category: n.m.
  senses:
    - definition: Détresse de celui qui n'attend plus rien de bon.
      example: Cette nouvelle l'a plongé dans le désespoir.
      synonyms: [détresse, désolation, accablement]
      antonyms: [espoir, espérance]
- lemma: destinée
  category: n.f.
  senses:
    - definition: Suite des événements d'une vie, vue comme fixée d'avance.
      example: Nul n'échappe à sa destinée.
      synonyms: [destin, sort]
    - definition: Avenir d'une personne ou d'une collectivité.
      example: Elle préside aux destinées de l'entreprise.
      labels: [soutenu]
- lemma: détourner
  category: v.
  senses:
    - definition: Faire changer de direction ou d'itinéraire.
      example: On a détourné la circulation.
      synonyms: [dévier]
    - definition: Porter ailleurs son regard ou l'attention de quelqu'un.
      example: Elle a détourné les yeux.
    - definition: Éloigner quelqu'un d'un projet ou d'une occupation.
      example: Rien ne le détournera de son but.
      synonyms: [éloigner, écarter, distraire]
    - definition: S'approprier par fraude ce dont on a la garde.
      example: Le comptable a détourné un million d'euros.
      synonyms: [voler]
- lemma: digne
  category: adj.
  etymology: Du latin dignus.
  senses:
    - definition: Qui mérite quelque chose.
      example: Ce témoin est digne de confiance.
      antonyms: [indigne]
    - definition: Qui est à la hauteur de quelqu'un ou de quelque chose.
      example: Ce repas est digne d'un roi.
      antonyms: [indigne]
    - definition: Qui inspire le respect par sa retenue.
      example: Elle est restée digne dans l'épreuve.
- lemma: divers
  category: adj.
  etymology: Du latin diversus.
  senses:
    - definition: Qui présente des différences de nature ou d'aspect.
      example: Les avis sont très divers.
      synonyms: [varié, différent, disparate]
      antonyms: [identique, uniforme]
    - definition: Au pluriel et devant le nom, plusieurs.
      example: Nous avons étudié diverses solutions.
      synonyms: [différent]
- lemma: doctrine
  category: n.f.
  etymology: Du latin doctrina, « enseignement ».
  senses:
    - definition: Ensemble de principes qui prétendent expliquer le monde ou guider l'action.
      example: Il expose la doctrine des stoïciens.
      synonyms: [théorie, philosophie, pensée, système]
- lemma: dominer
  category: v.
  etymology: Du latin dominari, de dominus, « maître ».
  senses:
    - definition: Tenir sous son pouvoir ou surpasser nettement.
      example: Notre équipe a dominé ses adversaires.
      synonyms: [surclasser, surpasser, écraser]
    - definition: Se trouver plus haut que ce qui est autour.
      example: Le château domine la vallée.
      synonyms: [surplomber]
    - definition: Se rendre maître d'un sentiment.
      example: Il a su dominer sa peur.
      synonyms: [maîtriser, surmonter, vaincre]
    - definition: Être le plus visible ou le plus important.
      example: Le bleu domine dans ce tableau.
      synonyms: [prédominer]
- lemma: doré
  category: adj.
  senses:
    - definition: D'un jaune chaud et brillant.
      example: Une lumière dorée baigne les collines.
      synonyms: [blond, ambré]
    - definition: Recouvert d'une mince couche de métal précieux jaune.
      example: Le miroir a un cadre doré.
- lemma: douceur
  category: n.f.
  senses:
    - definition: Qualité de ce qui est agréable aux sens et n'a rien de rude.
      example: J'aime la douceur de cette laine.
      synonyms: [moelleux, velouté]
      antonyms: [rudesse]
    - definition: Manière d'agir qui ne brusque personne.
      example: Elle lui parle avec douceur.
      synonyms: [tendresse, gentillesse, délicatesse]
      antonyms: [brutalité, dureté]
    - definition: Caractère modéré d'un climat.
      example: La douceur de l'hiver a surpris.
      synonyms: [clémence]
      antonyms: [rigueur]
    - definition: Petite chose sucrée que l'on mange par plaisir.
      example: Il nous a apporté des douceurs.
      synonyms: [friandise, sucrerie]
- lemma: douloureux
  category: adj.
  senses:
    - definition: Qui fait mal.
      example: Cette piqûre n'est pas douloureuse.
      antonyms: [indolore]
    - definition: Qui cause une grande peine.
      example: C'est un souvenir douloureux.
      synonyms: [pénible, cruel, amer]
      antonyms: [heureux]
- lemma: écarter
  category: v.
  senses:
    - definition: Mettre des choses à distance les unes des autres.
      example: Écartez les doigts.
      synonyms: [ouvrir, desserrer]
      antonyms: [rapprocher, serrer]
    - definition: Ne pas retenir.
      example: La police a écarté cette hypothèse.
      synonyms: [rejeter, exclure, éliminer]
      antonyms: [retenir]
    - definition: Se mettre à distance.
      example: Écartez-vous du bord.
      labels: [pronominal]
      synonyms: [s'éloigner]
      antonyms: [s'approcher]
- lemma: éclat
  category: n.m.
  senses:
    - definition: Intensité d'une lumière ou d'une couleur.
      example: L'éclat de la neige nous éblouit.
      synonyms: [scintillement, luminosité]
    - definition: Fragment d'un objet brisé.
      example: Il s'est coupé avec un éclat de verre.
      synonyms: [morceau, fragment, débris]
    - definition: Bruit soudain et violent.
      example: On entend des éclats de rire.
    - definition: Caractère de ce qui frappe par sa magnificence.
      example: La fête fut célébrée avec éclat.
      synonyms: [faste, magnificence]
      antonyms: [sobriété]
    - definition: Manifestation bruyante de mécontentement.
      example: Il a fait un éclat en pleine réunion.
      synonyms: [scandale, esclandre]
- lemma: écouler
  category: v.
  senses:
    - definition: Passer, en parlant du temps.
      example: Dix ans se sont écoulés.
      labels: [pronominal]
      synonyms: [passer]
    - definition: Se répandre hors d'un lieu, en parlant d'un liquide.
      example: L'eau s'écoule par la gouttière.
      labels: [pronominal]
      synonyms: [s'évacuer, se déverser]
      antonyms: [stagner]
    - definition: Vendre jusqu'à épuisement.
      example: Le magasin écoule ses stocks.
      synonyms: [vendre, liquider]
- lemma: écrivain
  category: n.
  senses:
    - definition: Personne qui compose des œuvres littéraires.
      example: Cet écrivain a publié vingt romans.
      synonyms: [auteur]
- lemma: élancer
  category: v.
  senses:
    - definition: Se porter en avant de toutes ses forces.
      example: Elle s'élance vers la sortie.
      labels: [pronominal]
      synonyms: [se précipiter, se ruer, bondir, foncer (fam.)]
    - definition: Causer une douleur vive et intermittente.
      example: Ma dent m'élance.
- lemma: élégant
  category: adj.
  etymology: Du latin elegans.
  senses:
    - definition: Qui montre du goût et de la grâce dans sa tenue ou dans sa forme.
      example: Tu es très élégant ce soir.
      synonyms: [chic, distingué]
      antonyms: [négligé]
    - definition: Qui plaît par sa simplicité ingénieuse.
      example: Elle a trouvé une solution élégante.
      synonyms: [habile, ingénieux]
    - definition: Qui fait preuve de délicatesse morale.
      example: Ce procédé n'est pas très élégant.
      synonyms: [délicat, correct]
      antonyms: [inélégant, grossier]
- lemma: élevé
  category: adj.
  senses:
    - definition: Qui atteint un haut niveau.
      example: Les loyers sont élevés dans ce quartier.
      synonyms: [cher]
      antonyms: [bas, modique]
    - definition: Situé à une grande hauteur.
      example: C'est le sommet le plus élevé du massif.
      synonyms: [haut]
      antonyms: [bas]
    - definition: Après « bien » ou « mal », qui a reçu une bonne ou une mauvaise éducation.
      example: Cet enfant est bien élevé.
- lemma: empereur
  category: n.m.
  etymology: Du latin imperator, « général en chef ».
  senses:
    - definition: Souverain d'un vaste État, dont le titre passe pour supérieur à celui de roi.
      example: Napoléon fut sacré empereur en 1804.
- lemma: enfermer
  category: v.
  senses:
    - definition: Mettre dans un lieu d'où l'on ne peut sortir.
      example: On l'a enfermé dans une cellule.
      synonyms: [emprisonner, séquestrer, boucler (fam.)]
      antonyms: [libérer]
    - definition: Mettre à l'abri dans un meuble ou un local clos.
      example: Elle enferme ses bijoux dans un coffre.
      synonyms: [ranger]
    - definition: Se tenir obstinément dans une attitude.
      example: Il s'enferme dans le silence.
      labels: [pronominal]
      synonyms: [se murer, se retrancher]
- lemma: ennui
  category: n.m.
  senses:
    - definition: Événement qui cause du souci.
      example: Il a des ennuis de santé.
      synonyms: [problème, souci, tracas, pépin (fam.)]
    - definition: Lassitude de celui que rien n'occupe ni n'intéresse.
      example: Elle bâille d'ennui.
      synonyms: [lassitude]
- lemma: environs
  category: n.m.
  senses:
    - definition: Lieux qui entourent un endroit (toujours au pluriel).
      example: Nous avons visité les environs de Dijon.
      synonyms: [alentours]
- lemma: épais
  category: adj.
  etymology: Du latin spissus.
  senses:
    - definition: Dont les deux faces sont éloignées l'une de l'autre.
      example: Coupe une tranche épaisse.
      synonyms: [gros]
      antonyms: [mince, fin]
    - definition: Dont les éléments sont nombreux et serrés.
      example: Un brouillard épais couvre la vallée.
      synonyms: [dense, opaque]
      antonyms: [léger]
    - definition: Qui coule difficilement.
      example: La sauce est trop épaisse.
      synonyms: [consistant, pâteux]
      antonyms: [liquide, fluide]
- lemma: épée
  category: n.f.
  etymology: Du latin spatha.
  senses:
    - definition: Arme faite d'une longue lame droite et pointue fixée à une poignée.
      example: Le chevalier tire son épée.
      synonyms: [glaive, lame]
  analogies:
    parties: [lame, garde, pommeau, pointe, fourreau]
    armes voisines: [sabre, fleuret, rapière, dague]
- lemma: espérance
  category: n.f.
  senses:
    - definition: Sentiment qui porte à croire que ce que l'on désire arrivera.
      example: Le résultat dépasse nos espérances.
      synonyms: [espoir, attente]
    - definition: Suivi de « de vie », nombre moyen d'années que vivent les membres d'une population.
      example: L'espérance de vie a beaucoup augmenté.
- lemma: étouffer
  category: v.
  senses:
    - definition: Respirer avec peine.
      example: Ouvre la fenêtre, on étouffe.
      synonyms: [suffoquer]
    - definition: Empêcher de respirer.
      example: Le boa étouffe ses proies.
      synonyms: [asphyxier]
    - definition: Rendre un son moins perceptible.
      example: Le tapis étouffe le bruit des pas.
      synonyms: [amortir, assourdir, atténuer]
      antonyms: [amplifier]
    - definition: Empêcher de se développer ou d'être connu.
      example: On a tenté d'étouffer l'affaire.
      synonyms: [enterrer, dissimuler]
      antonyms: [ébruiter]
- lemma: étroit
  category: adj.
  etymology: Du latin strictus, « serré ».
  senses:
    - definition: Qui a peu de largeur.
      example: Le passage est très étroit.
      synonyms: [resserré, exigu]
      antonyms: [large]
    - definition: Qui unit de près.
      example: Ils ont gardé des liens étroits.
      synonyms: [intime, fort]
      antonyms: [lâche]
    - definition: Qui manque d'ouverture et de tolérance.
      example: Il a l'esprit étroit.
      labels: [péjoratif]
      synonyms: [borné, étriqué, obtus]
      antonyms: [ouvert, large]
- lemma: éveiller
  category: v.
  senses:
    - definition: Faire naître un sentiment ou une idée.
      example: Son silence a éveillé mes soupçons.
      synonyms: [susciter, provoquer, exciter]
      antonyms: [endormir]
    - definition: Tirer du sommeil.
      example: Un bruit l'éveilla en pleine nuit.
      labels: [soutenu]
      synonyms: [réveiller]
      antonyms: [endormir]
- lemma: exécuter
  category: v.
  senses:
    - definition: Mener à bien ce qui a été prévu ou ordonné.
      example: Les ouvriers ont exécuté les travaux.
      synonyms: [réaliser, effectuer, accomplir]
    - definition: Mettre à mort, en particulier après un jugement.
      example: Le condamné fut exécuté à l'aube.
    - definition: Jouer une œuvre musicale.
      example: L'orchestre exécute une symphonie.
      synonyms: [interpréter, jouer]
    - definition: Faire fonctionner un programme.
      example: Exécutez le fichier d'installation.
      labels: [informatique]
      synonyms: [lancer]
    - definition: Se résoudre à faire ce qui est demandé.
      example: Je lui ai dit de sortir et il s'est exécuté.
      labels: [pronominal]
      synonyms: [obéir, obtempérer]
- lemma: exécution
  category: n.f.
  senses:
    - definition: Action de mener à bien ce qui a été prévu ou ordonné.
      example: L'exécution des travaux prendra un an.
      synonyms: [réalisation, accomplissement]
    - definition: Mise à mort d'un condamné.
      example: L'exécution eut lieu à l'aube.
    - definition: Manière de jouer une œuvre musicale.
      example: Son exécution de la sonate était parfaite.
      synonyms: [interprétation]
- lemma: extraordinaire
  category: adj.
  etymology: Du latin extraordinarius, « qui sort de l'ordre ».
  senses:
    - definition: Qui étonne par sa rareté ou par sa qualité.
      example: Elle a une mémoire extraordinaire.
      synonyms: [exceptionnel, prodigieux, remarquable, phénoménal]
      antonyms: [banal, ordinaire]
    - definition: Qui a lieu en dehors du calendrier habituel.
      example: Une assemblée extraordinaire est convoquée.
      synonyms: [exceptionnel, spécial]
      antonyms: [ordinaire]
- lemma: extrémité
  category: n.f.
  etymology: Du latin extremitas.
  senses:
    - definition: Partie qui termine une chose.
      example: Le phare se dresse à l'extrémité de la jetée.
      synonyms: [bout, pointe]
      antonyms: [milieu]
    - definition: Au pluriel, les mains et les pieds.
      example: Il a toujours les extrémités froides.
    - definition: Situation désespérée, ou acte violent auquel elle pousse.
      example: J'espère ne pas en venir à cette extrémité.
      labels: [soutenu]
- lemma: face
  category: n.f.
  etymology: Du latin populaire facia, de facies.
  senses:
    - definition: Partie avant de la tête humaine.
      example: Il est tombé la face dans la boue.
      synonyms: [visage, figure]
    - definition: Chacun des côtés d'une chose.
      example: Un cube a six faces.
      synonyms: [côté]
    - definition: Précédé de « en », marque la position de ce qui est devant, tourné vers soi.
      example: La poste est juste en face.
    - definition: Après « faire », marque que l'on affronte une difficulté.
      example: Il faut faire face à la crise.
    - definition: Côté d'une pièce de monnaie qui porte une figure.
      example: Pile, je reste ; face, je pars.
      antonyms: [pile]
- lemma: fatigue
  category: n.f.
  senses:
    - definition: Baisse des forces causée par l'effort ou le manque de repos.
      example: La fatigue se lit sur son visage.
      synonyms: [lassitude, épuisement]
- lemma: fatigué
  category: adj.
  senses:
    - definition: Dont les forces sont diminuées par l'effort ou le manque de repos.
      example: Je suis trop fatigué pour sortir.
      synonyms: [épuisé, las (sout.), crevé (fam.)]
      antonyms: [dispos]
    - definition: Qui ne supporte plus quelque chose.
      example: Elle est fatiguée de tout répéter.
      synonyms: [las (sout.)]
    - definition: Abîmé par un long usage.
      example: Il porte un veston fatigué.
      synonyms: [usé, défraîchi]
      antonyms: [neuf]
- lemma: fauteuil
  category: n.m.
  senses:
    - definition: Siège à dossier et à bras, pour une personne.
      example: Il lit dans son fauteuil.
  analogies:
    sortes de fauteuils: [bergère, cabriolet, voltaire, transat]
- lemma: favorable
  category: adj.
  etymology: Du latin favorabilis.
  senses:
    - definition: Qui approuve quelqu'un ou quelque chose.
      example: Le maire est favorable au projet.
      synonyms: [acquis]
      antonyms: [hostile, défavorable]
    - definition: Qui aide à la réussite.
      example: Attendons le moment favorable.
      synonyms: [propice, opportun]
      antonyms: [défavorable]
- lemma: ferme
  category: n.f.
  senses:
    - definition: Exploitation agricole, avec ses terres et ses bâtiments.
      example: Elle a repris la ferme de ses parents.
      synonyms: [exploitation]
  analogies:
    bâtiments: [grange, étable, écurie, poulailler, hangar]
- lemma: ferme
  category: adj.
  etymology: Du latin firmus, « solide ».
  senses:
    - definition: Qui résiste à la pression sans être dur.
      example: Choisissez des tomates bien fermes.
      antonyms: [mou, flasque]
    - definition: Qui ne tremble ni n'hésite.
      example: Elle a répondu d'une voix ferme.
      synonyms: [assuré, décidé, résolu]
      antonyms: [hésitant]
    - definition: Qui ne se laisse pas fléchir.
      example: Il faut être ferme avec lui.
      synonyms: [strict, inflexible]
      antonyms: [faible]
    - definition: Sur quoi l'on ne reviendra pas.
      example: J'attends une réponse ferme.
      synonyms: [définitif]
- lemma: fièvre
  category: n.f.
  etymology: Du latin febris.
  senses:
    - definition: Élévation anormale de la température du corps.
      example: Cet enfant a de la fièvre.
      synonyms: [température (fam.)]
    - definition: Vive agitation.
      example: Toute la ville vit dans la fièvre des préparatifs.
      labels: [figuré]
      synonyms: [effervescence, excitation, fébrilité]
      antonyms: [calme]
- lemma: flamme
  category: n.f.
  etymology: Du latin flamma.
  senses:
    - definition: Gaz lumineux et mouvant qui s'élève de ce qui brûle.
      example: La flamme de la bougie vacille.
    - definition: Vive ardeur.
      example: Il défend son projet avec flamme.
      labels: [figuré]
      synonyms: [fougue, passion, ardeur]
      antonyms: [froideur]
    - definition: Passion amoureuse.
      example: Il lui a déclaré sa flamme.
      labels: [littéraire]
      synonyms: [amour, passion]
- lemma: fleuve
  category: n.m.
  etymology: Du latin fluvius.
  senses:
    - definition: Cours d'eau, souvent important, qui se jette dans la mer.
      example: La Loire est le plus long fleuve de France.
  analogies:
    le long du fleuve: [source, affluent, méandre, rive, estuaire, delta]
- lemma: flot
  category: n.m.
  senses:
    - definition: Grande quantité de choses ou de personnes qui semblent couler.
      example: Un flot de voyageurs sort de la gare.
      synonyms: [flux, torrent, marée]
    - definition: Au pluriel, eaux de la mer ou d'un lac.
      example: Le navire disparut dans les flots.
      labels: [littéraire]
      synonyms: [vague, onde (litt.)]
    - definition: Précédé de « à », marque qu'un bateau a assez d'eau pour ne pas toucher le fond.
      example: La marée a remis la barque à flot.
- lemma: folie
  category: n.f.
  senses:
    - definition: Trouble grave de l'esprit, dans la langue courante.
      example: Le roi sombra dans la folie.
      synonyms: [démence]
      antonyms: [raison]
    - definition: Acte ou conduite contraire au bon sens.
      example: Sortir par ce temps serait une folie.
      synonyms: [imprudence, absurdité, aberration]
    - definition: Dépense excessive.
      example: Tu as fait une folie en m'offrant cette montre.
- lemma: fondamental
  category: adj.
  senses:
    - definition: Qui sert de base à tout le reste.
      example: La liberté d'expression est un droit fondamental.
      synonyms: [essentiel, primordial, élémentaire]
      antonyms: [secondaire, accessoire]
    - definition: Se dit de la recherche menée sans viser d'application immédiate.
      example: Elle fait de la recherche fondamentale.
      synonyms: [théorique]
      antonyms: [appliqué]
- lemma: foule
  category: n.f.
  etymology: Dérivé de fouler.
  senses:
    - definition: Grand nombre de personnes rassemblées en un lieu.
      example: La foule envahit la place.
      synonyms: [multitude]
    - definition: Grande quantité.
      example: J'ai une foule de choses à te dire.
      synonyms: [multitude, quantité, masse, tas (fam.)]
- lemma: franchir
  category: v.
  senses:
    - definition: Passer par-dessus un obstacle.
      example: Le cheval a franchi la haie.
      synonyms: [sauter, passer]
    - definition: Aller au-delà d'une limite.
      example: Nous avons franchi la frontière à l'aube.
      synonyms: [passer, traverser]
- lemma: fréquent
  category: adj.
  etymology: Du latin frequens.
  senses:
    - definition: Qui se produit souvent.
      example: Les orages sont fréquents en août.
      synonyms: [courant, habituel, commun]
      antonyms: [rare, exceptionnel]
- lemma: fromage
  category: n.m.
  senses:
    - definition: Aliment fait de lait caillé, égoutté et souvent affiné.
      example: Voulez-vous du fromage avant le dessert ?
  analogies:
    variétés: [camembert, brie, comté, roquefort, gruyère]
    fabrication: [présure, caillé, affinage, croûte, meule]
- lemma: furieux
  category: adj.
  etymology: Du latin furiosus.
  senses:
    - definition: Qui est dans une violente colère.
      example: Elle est furieuse contre son frère.
      synonyms: [furibond, furax (fam.)]
      antonyms: [calme]
    - definition: D'une extrême violence.
      example: Un vent furieux secoue les arbres.
      synonyms: [déchaîné, violent, impétueux]
- lemma: fusil
  category: n.m.
  senses:
    - definition: Arme à feu portative à long canon.
      example: Le chasseur épaule son fusil.
      synonyms: [carabine]
    - definition: Tige d'acier qui sert à aiguiser les couteaux.
      example: Le boucher passe sa lame sur le fusil.
  analogies:
    parties: [canon, crosse, détente, culasse, viseur]
- lemma: garde
  category: n.f.
  senses:
    - definition: Action de veiller sur une personne ou sur une chose.
      example: Je vous confie la garde de la maison.
      synonyms: [surveillance]
    - definition: Service assuré à tour de rôle en dehors des heures ordinaires.
      example: Quelle pharmacie est de garde ce soir ?
      synonyms: [permanence, service]
    - definition: Groupe de soldats chargés de protéger une personne ou un lieu.
      example: Le président arrive entouré de sa garde.
      synonyms: [escorte]
    - definition: Attitude de celui qui se tient prêt à parer un coup ou un danger.
      example: Le boxeur a baissé sa garde.
- lemma: garde
  category: n.
  senses:
    - definition: Personne chargée de surveiller un lieu ou de protéger quelqu'un.
      example: Deux gardes se tiennent à l'entrée.
      synonyms: [vigile, sentinelle, surveillant]
- lemma: gentilhomme
  category: n.m.
  senses:
    - definition: Autrefois, homme noble de naissance.
      example: Un gentilhomme de la cour le provoqua en duel.
      synonyms: [noble, aristocrate, seigneur]
      antonyms: [roturier]
- lemma: gloire
  category: n.f.
  etymology: Du latin gloria.
  senses:
    - definition: Très grande renommée due à des actions ou à des œuvres remarquables.
      example: Ce roman lui a apporté la gloire.
      synonyms: [célébrité, renommée, consécration]
      antonyms: [obscurité]
    - definition: Personne très célèbre.
      example: C'est une ancienne gloire du cyclisme.
      synonyms: [vedette, célébrité, star]
- lemma: goutte
  category: n.f.
  etymology: Du latin gutta.
  senses:
    - definition: Très petite quantité de liquide, de forme arrondie.
      example: Une goutte de pluie glisse sur la vitre.
      synonyms: [gouttelette]
    - definition: Très petite quantité de boisson.
      example: Je prendrai une goutte de lait.
      synonyms: [larme, soupçon, nuage]
    - definition: Maladie des articulations due à un excès d'acide urique.
      example: Il souffre d'une crise de goutte.
      labels: [médecine]
- lemma: grâce
  category: n.f.
  etymology: Du latin gratia.
  senses:
    - definition: Suivi de « à », introduit la cause d'un résultat heureux.
      example: J'ai réussi grâce à toi.
    - definition: Beauté qui tient à l'aisance des mouvements ou à la finesse des formes.
      example: Elle danse avec grâce.
      synonyms: [élégance, légèreté, aisance]
      antonyms: [lourdeur, gaucherie]
    - definition: Remise de peine accordée à un condamné.
      example: Le prisonnier a obtenu sa grâce.
    - definition: Faveur accordée sans y être obligé.
      example: Faites-moi la grâce de m'écouter.
      labels: [soutenu]
      synonyms: [faveur]
    - definition: Aide que Dieu accorde en vue du salut.
      example: Il dit avoir été touché par la grâce.
      labels: [religion]
- lemma: gras
  category: adj.
  etymology: Du latin crassus, « épais ».
  senses:
    - definition: Qui contient beaucoup de lipides.
      example: Cette sauce est trop grasse.
      synonyms: [huileux, riche]
      antonyms: [maigre, léger]
    - definition: Dont le corps est très enrobé.
      example: Leur chat est devenu gras.
      synonyms: [gros, dodu, replet]
      antonyms: [maigre]
    - definition: Enduit ou sali d'une matière huileuse.
      example: J'ai les mains grasses.
      synonyms: [huileux, poisseux]
    - definition: Se dit d'un caractère d'imprimerie aux traits épais.
      example: Le titre est en caractères gras.
      antonyms: [maigre]
- lemma: gris
  category: adj.
  senses:
    - definition: D'une couleur intermédiaire entre le blanc et le noir.
      example: Il porte un costume gris.
    - definition: Couvert de nuages.
      example: Le ciel est gris ce matin.
      synonyms: [couvert, nuageux, maussade]
      antonyms: [dégagé]
    - definition: Légèrement ivre.
      example: Il était un peu gris à la fin du repas.
      labels: [vieilli]
      synonyms: [éméché (fam.), pompette (fam.)]
  analogies:
    nuances: [anthracite, ardoise, cendré, argenté, perle]
- lemma: habit
  category: n.m.
  etymology: Du latin habitus, « manière d'être, tenue ».
  senses:
    - definition: Au pluriel, ce que l'on porte pour se couvrir le corps.
      example: Range tes habits dans l'armoire.
      synonyms: [vêtement, fringue (fam.)]
    - definition: Tenue propre à une fonction ou à une circonstance.
      example: Il a revêtu son habit de cérémonie.
      synonyms: [costume, tenue]
- lemma: hâter
  category: v.
  senses:
    - definition: Faire vite.
      example: Hâtez-vous, le train va partir.
      labels: [pronominal]
      synonyms: [se dépêcher, se presser]
      antonyms: [traîner]
    - definition: Faire arriver plus tôt ou rendre plus rapide.
      example: Le mauvais temps a hâté notre départ.
      labels: [soutenu]
      synonyms: [précipiter, avancer, accélérer]
      antonyms: [retarder]
- lemma: horizon
  category: n.m.
  etymology: Du grec horizôn, « qui borne ».
  senses:
    - definition: Ligne où le ciel semble rejoindre la terre ou la mer.
      example: Une voile apparaît à l'horizon.
    - definition: Domaine qui s'ouvre à la pensée ou à l'action.
      example: Ce voyage lui a ouvert de nouveaux horizons.
      labels: [figuré]
      synonyms: [perspective]
- lemma: hôte
  category: n.
  etymology: Du latin hospes, hospitis.
  senses:
    - definition: Personne qui reçoit quelqu'un chez elle.
      example: Notre hôte nous a servi un excellent repas.
    - definition: Personne qui est reçue chez quelqu'un.
      example: Vous êtes mes hôtes ce soir.
      synonyms: [invité]
    - definition: Organisme aux dépens duquel vit un parasite.
      example: La tique se nourrit du sang de son hôte.
      labels: [biologie]
- lemma: humide
  category: adj.
  etymology: Du latin humidus.
  senses:
    - definition: Légèrement imprégné d'eau ou chargé de vapeur.
      example: Le linge est encore humide.
      synonyms: [mouillé, moite]
      antonyms: [sec]
    - definition: Où il pleut souvent.
      example: Le printemps a été humide.
      synonyms: [pluvieux]
      antonyms: [sec]
- lemma: hypothèse
  category: n.f.
  etymology: Du grec hupothesis, « ce qui est mis dessous ».
  senses:
    - definition: Explication que l'on admet provisoirement, en attendant de la vérifier.
      example: L'expérience a confirmé son hypothèse.
      synonyms: [supposition, conjecture, théorie]
      antonyms: [certitude]
    - definition: Cas que l'on envisage comme possible.
      example: Dans cette hypothèse, nous partirions lundi.
      synonyms: [cas, éventualité]
- lemma: imagination
  category: n.f.
  etymology: Du latin imaginatio.
  senses:
    - definition: Faculté d'inventer ou de se représenter ce qui n'est pas là.
      example: Cet enfant a beaucoup d'imagination.
      synonyms: [inventivité, créativité, fantaisie]
- lemma: immobile
  category: adj.
  etymology: Du latin immobilis.
  senses:
    - definition: Qui ne bouge pas.
      example: Le héron reste immobile au bord de l'eau.
      synonyms: [figé, statique]
      antonyms: [mobile]
- lemma: incliner
  category: v.
  etymology: Du latin inclinare.
  senses:
    - definition: Mettre en position oblique.
      example: Elle incline la tête.
      synonyms: [pencher, baisser]
      antonyms: [redresser]
    - definition: Se courber en signe de respect.
      example: Il s'incline devant la reine.
      labels: [pronominal]
      synonyms: [se courber]
    - definition: Reconnaître sa défaite ou renoncer à lutter.
      example: Notre équipe s'est inclinée en finale.
      labels: [pronominal]
      synonyms: [perdre]
      antonyms: [s'imposer]
    - definition: Être porté vers une opinion ou une conduite.
      example: J'incline à penser qu'il a raison.
      labels: [soutenu]
      synonyms: [tendre]
- lemma: inférieur
  category: adj.
  etymology: Du latin inferior, « plus bas ».
  senses:
    - definition: Plus petit en quantité, en valeur ou en rang.
      example: Le résultat est inférieur aux prévisions.
      antonyms: [supérieur]
    - definition: Situé plus bas.
      example: Il se mord la lèvre inférieure.
      antonyms: [supérieur]
- lemma: influence
  category: n.f.
  senses:
    - definition: Action qu'une personne ou une chose exerce peu à peu sur une autre.
      example: Le climat a une influence sur l'humeur.
      synonyms: [effet, incidence, impact]
    - definition: Pouvoir de peser sur les opinions ou les décisions d'autrui.
      example: Elle a beaucoup d'influence au ministère.
      synonyms: [poids, crédit, autorité]
- lemma: inquiétude
  category: n.f.
  senses:
    - definition: Trouble causé par la crainte ou l'incertitude.
      example: Son silence nous cause de l'inquiétude.
      synonyms: [souci, anxiété, angoisse]
      antonyms: [tranquillité, sérénité]
- lemma: inspirer
  category: v.
  etymology: Du latin inspirare, « souffler dans ».
  senses:
    - definition: Faire naître un sentiment ou une idée.
      example: Cet homme m'inspire de la méfiance.
    - definition: Éveiller l'élan créateur.
      example: La mer a inspiré bien des peintres.
    - definition: Prendre pour modèle ou pour source.
      example: Le film s'inspire d'une histoire vraie.
      labels: [pronominal]
    - definition: Faire entrer de l'air dans ses poumons.
      example: Inspirez profondément.
      antonyms: [expirer]
- lemma: instruction
  category: n.f.
  etymology: Du latin instructio.
  senses:
    - definition: Au pluriel, indications sur ce qu'il faut faire.
      example: Suivez les instructions du moniteur.
      synonyms: [consigne, directive, indication, ordre]
    - definition: Action de transmettre des connaissances ; savoir ainsi acquis.
      example: Il a reçu une solide instruction.
      synonyms: [éducation, formation]
      antonyms: [ignorance]
    - definition: Phase d'une procédure où un juge réunit les preuves.
      example: L'instruction a duré deux ans.
      labels: [droit]
      synonyms: [enquête]
    - definition: Ordre élémentaire d'un programme.
      example: Le processeur exécute les instructions une à une.
      labels: [informatique]
      synonyms: [commande]
- lemma: intellectuel
  category: adj.
  senses:
    - definition: Qui concerne la pensée et la connaissance.
      example: Ce travail demande un effort intellectuel.
      synonyms: [mental, cérébral]
      antonyms: [physique, manuel]
- lemma: intellectuel
  category: n.
  senses:
    - definition: Personne qui se consacre aux activités de l'esprit et prend part au débat d'idées.
      example: Plusieurs intellectuels ont signé la pétition.
      synonyms: [penseur, intello (fam.)]
- lemma: intelligence
  category: n.f.
  etymology: Du latin intelligentia.
  senses:
    - definition: Faculté de comprendre, de raisonner et de s'adapter.
      example: Elle a résolu le problème avec intelligence.
      synonyms: [perspicacité, discernement, finesse]
      antonyms: [bêtise, stupidité]
    - definition: Suivi de « artificielle », ensemble des techniques qui font imiter à une machine certaines facultés humaines.
      example: Ce logiciel fait appel à l'intelligence artificielle.
    - definition: Capacité de saisir une chose particulière.
      example: Il a une bonne intelligence de la situation.
      labels: [soutenu]
      synonyms: [compréhension]
    - definition: Accord entre des personnes.
      example: Ils vivent en bonne intelligence.
      labels: [soutenu]
      synonyms: [entente, harmonie]
