- lemma: juge
  category: n.
  etymology: Du latin judex.
  senses:
    - definition: Personne chargée de trancher les litiges et d'appliquer la loi dans un tribunal.
      example: Le juge a entendu les témoins.
      synonyms: [magistrat]
    - definition: Personne appelée à évaluer ou à départager.
      example: Les juges ont noté les patineurs.
      synonyms: [arbitre, examinateur]
- lemma: kilomètre
  category: n.m.
  senses:
    - definition: Unité de distance qui sert à mesurer les trajets et vaut dix hectomètres.
      example: Le village est à trois kilomètres.
      synonyms: [borne (fam.)]
- lemma: livre
  category: n.m.
  etymology: Du latin liber, « écorce sur laquelle on écrivait ».
  senses:
    - definition: Assemblage de pages imprimées et reliées, ou texte qu'il contient.
      example: J'ai emprunté un livre à la bibliothèque.
      synonyms: [ouvrage, volume, bouquin (fam.)]
    - definition: Cahier où l'on inscrit des comptes ou des faits.
      example: Le comptable tient les livres de la société.
      synonyms: [registre]
  analogies:
    parties du livre: [couverture, page, chapitre, préface, index, reliure]
    sortes de livres: [roman, essai, recueil, manuel, dictionnaire, album]
    métiers du livre: [auteur, éditeur, imprimeur, libraire, bibliothécaire, relieur]
- lemma: livre
  category: n.f.
  etymology: Du latin libra, unité de poids.
  senses:
    - definition: Unité de masse valant un demi-kilo, ou environ 454 grammes au Canada et dans les pays anglo-saxons.
      example: Donnez-moi une livre de beurre.
    - definition: Monnaie du Royaume-Uni et de quelques autres pays.
      example: Le billet pour Londres coûte cinquante livres.
- lemma: lutte
  category: n.f.
  senses:
    - definition: Action énergique menée contre un mal ou pour une cause.
      example: La lutte contre la pauvreté continue.
      synonyms: [combat, bataille, guerre]
    - definition: Opposition entre des adversaires.
      example: Une lutte sourde oppose les deux héritiers.
      synonyms: [conflit, rivalité, affrontement]
      antonyms: [entente]
    - definition: Sport où l'on cherche à renverser son adversaire à mains nues.
      example: Il est champion de lutte.
- lemma: manque
  category: n.m.
  senses:
    - definition: Absence ou insuffisance d'une chose nécessaire.
      example: Les cultures souffrent du manque d'eau.
      synonyms: [pénurie, insuffisance, absence]
      antonyms: [abondance, excès]
    - definition: Souffrance d'une personne privée de ce dont elle dépend.
      example: Les premiers jours sans tabac, le manque est pénible.
- lemma: marche
  category: n.f.
  senses:
    - definition: Action de se déplacer à pied.
      example: Nous avons fait une longue marche.
      synonyms: [promenade, randonnée, balade]
    - definition: Chacune des surfaces où l'on pose le pied dans un escalier.
      example: Attention à la dernière marche.
      synonyms: [degré (litt.)]
    - definition: Manière dont fonctionne un appareil ou une organisation.
      example: Elle veille à la bonne marche du service.
      synonyms: [fonctionnement]
      antonyms: [arrêt]
    - definition: Cortège organisé pour une cause.
      example: Une marche pour le climat aura lieu samedi.
      synonyms: [manifestation, défilé]
- lemma: marque
  category: n.f.
  senses:
    - definition: Signe fait ou laissé sur quelque chose.
      example: Le verre a laissé une marque sur la table.
      synonyms: [trace, empreinte, tache]
    - definition: Nom sous lequel une entreprise vend ses produits.
      example: Quelle est la marque de ta voiture ?
    - definition: Ce qui révèle un sentiment.
      example: C'est une marque de confiance.
      synonyms: [signe, preuve, témoignage]
- lemma: maximum
  category: n.m.
  etymology: Mot latin signifiant « le plus grand ».
  senses:
    - definition: La plus grande valeur qu'une quantité puisse atteindre.
      example: La chaleur atteint son maximum vers seize heures.
      synonyms: [sommet, pic, apogée]
      antonyms: [minimum]
- lemma: menace
  category: n.f.
  senses:
    - definition: Parole ou geste qui annonce l'intention de nuire.
      example: Il a signé sous la menace.
      synonyms: [contrainte]
    - definition: Ce qui fait craindre un malheur.
      example: La pollution est une menace pour la santé.
      synonyms: [danger, risque, péril]
- lemma: mètre
  category: n.m.
  etymology: Du grec metron, « mesure ».
  senses:
    - definition: Unité de base des longueurs dans le système international.
      example: Le mur fait deux mètres de haut.
    - definition: Règle ou ruban gradué qui sert à mesurer.
      example: Le menuisier déplie son mètre.
- lemma: modèle
  category: n.m.
  etymology: De l'italien modello.
  senses:
    - definition: Personne ou chose que l'on imite.
      example: Sa grande sœur est son modèle.
      synonyms: [exemple, référence, idéal]
    - definition: Variété d'un objet fabriqué en série.
      example: Ce modèle n'est plus en vente.
      synonyms: [type, version]
    - definition: Personne qui pose pour un artiste.
      example: Le peintre demande au modèle de ne pas bouger.
    - definition: Représentation simplifiée qui sert à étudier un phénomène.
      example: Les modèles prévoient un été chaud.
      synonyms: [simulation]
- lemma: montre
  category: n.f.
  senses:
    - definition: Petit appareil que l'on porte sur soi et qui donne l'heure.
      example: Ma montre retarde de cinq minutes.
      synonyms: [tocante (fam.)]
  analogies:
    parties d'une montre: [cadran, aiguille, bracelet, boîtier, remontoir, trotteuse]
    mesurer le temps: [horloge, pendule, réveil, chronomètre, sablier]
- lemma: morale
  category: n.f.
  senses:
    - definition: Ensemble des règles de conduite fondées sur l'idée du bien et du mal.
      example: Ce procédé est contraire à la morale.
      synonyms: [éthique]
    - definition: Enseignement que l'on tire d'une histoire.
      example: Quelle est la morale de cette fable ?
      synonyms: [leçon, enseignement, conclusion]
- lemma: nouvelle
  category: n.f.
  senses:
    - definition: Annonce d'un événement récent.
      example: La nouvelle s'est vite répandue.
      synonyms: [information, bruit]
    - definition: Au pluriel, renseignements récents sur quelqu'un.
      example: Donne-moi de tes nouvelles.
    - definition: Récit de fiction plus court qu'un roman.
      example: Maupassant a écrit des centaines de nouvelles.
      synonyms: [conte, récit]
- lemma: ombre
  category: n.f.
  etymology: Du latin umbra.
  senses:
    - definition: Zone où la lumière est arrêtée par un obstacle.
      example: Cherchons un peu d'ombre sous les arbres.
      antonyms: [lumière, soleil]
    - definition: Forme sombre que projette un corps éclairé.
      example: Son ombre glisse sur le mur.
      synonyms: [silhouette]
    - definition: Situation de ce qui reste ignoré.
      labels: [figuré]
      example: Il a toujours agi dans l'ombre.
      synonyms: [secret, anonymat, obscurité]
    - definition: Très faible apparence.
      labels: [figuré]
      example: Il n'y a pas l'ombre d'une preuve.
      synonyms: [trace, soupçon]
  analogies:
    faire de l'ombre: [parasol, ombrelle, store, auvent, tonnelle, feuillage]
- lemma: orange
  category: n.f.
  senses:
    - definition: Gros agrume rond, à la pulpe juteuse et sucrée, dont la couleur tient du jaune et du rouge.
      example: Je presse deux oranges chaque matin.
  analogies:
    autres agrumes: [citron, mandarine, clémentine, pamplemousse, bergamote]
    parties du fruit: [écorce, zeste, pulpe, quartier, pépin]
- lemma: orange
  category: adj.
  senses:
    - definition: D'une couleur située entre le jaune et le rouge.
      example: Les ouvriers portent des gilets orange.
      synonyms: [orangé]
- lemma: oubli
  category: n.m.
  senses:
    - definition: Effacement d'un souvenir.
      example: Ce poète est tombé dans l'oubli.
      antonyms: [mémoire, souvenir]
    - definition: Fait de ne pas avoir pensé à quelque chose.
      example: Pardonnez-moi cet oubli.
      synonyms: [omission, négligence, étourderie]
- lemma: page
  category: n.f.
  etymology: Du latin pagina.
  senses:
    - definition: Chacun des deux côtés d'une feuille, ou la feuille elle-même.
      example: Il manque une page à ce livre.
      synonyms: [feuille, feuillet]
    - definition: Document d'un site que l'on affiche à l'écran.
      example: Revenez à la page d'accueil.
    - definition: Moment d'une vie ou d'une histoire.
      labels: [figuré]
      example: C'est une page sombre de notre passé.
      synonyms: [épisode, chapitre, période]
  analogies:
    éléments de la page: [marge, ligne, paragraphe, colonne, recto, verso]
- lemma: paire
  category: n.f.
  senses:
    - definition: Ensemble de deux choses ou de deux êtres qui vont ensemble.
      example: J'ai acheté une paire de gants.
    - definition: Objet formé de deux parties symétriques, comme des lunettes ou des ciseaux.
      example: Prête-moi ta paire de ciseaux.
- lemma: part
  category: n.f.
  etymology: Du latin pars, partis.
  senses:
    - definition: Ce qui revient à chacun quand on divise un tout.
      example: Qui veut une part de tarte ?
      synonyms: [portion, morceau, tranche]
    - definition: Ce que chacun apporte à une action ou à une dépense commune.
      example: Chacun paiera sa part.
      synonyms: [contribution, écot, quote-part]
    - definition: Élément plus ou moins grand d'un ensemble.
      example: Le loyer absorbe une grande part de son salaire.
      synonyms: [fraction, proportion, partie]
      antonyms: [totalité]
- lemma: pêche
  category: n.f.
  senses:
    - definition: Activité qui consiste à prendre des poissons.
      example: Il va à la pêche tous les dimanches.
    - definition: Fruit d'été à gros noyau, à peau veloutée et à chair juteuse.
      example: Ces pêches sont bien mûres.
    - definition: Grande vitalité.
      labels: [familier]
      example: Tu as la pêche, ce matin !
      synonyms: [forme]
  analogies:
    prendre du poisson: [canne, hameçon, appât, filet, nasse, chalutier]
    fruits à noyau: [abricot, nectarine, brugnon, prune, cerise]
- lemma: pensée
  category: n.f.
  senses:
    - definition: Activité de l'esprit qui forme et combine des idées.
      example: Le langage est l'instrument de la pensée.
      synonyms: [réflexion, esprit, raison, intelligence]
    - definition: Ce que l'on a dans l'esprit.
      example: Une pensée m'est venue.
      synonyms: [idée, réflexion]
    - definition: Ensemble des idées d'un auteur ou d'une époque.
      example: Il étudie la pensée de Rousseau.
      synonyms: [philosophie, doctrine]
    - definition: Fleur de jardin aux pétales veloutés, voisine de la violette.
      example: Des pensées bordent l'allée.
- lemma: pilote
  category: n.
  etymology: De l'italien pilota.
  senses:
    - definition: Personne qui conduit un avion ou un véhicule de course.
      example: Le pilote annonce l'atterrissage.
      synonyms: [aviateur, commandant]
    - definition: Marin qui guide les navires dans un port ou un passage difficile.
      example: Le pilote monte à bord à l'entrée de l'estuaire.
- lemma: plante
  category: n.f.
  etymology: Du latin planta.
  senses:
    - definition: Être vivant fixé au sol par des racines, qui se nourrit grâce à la lumière.
      example: Cette plante a besoin de soleil.
      synonyms: [végétal]
    - definition: Face inférieure du pied.
      example: Le sable me brûle la plante des pieds.
  analogies:
    parties de la plante: [racine, tige, feuille, fleur, fruit, graine]
    vie de la plante: [germer, pousser, bourgeonner, fleurir, se faner]
- lemma: pointe
  category: n.f.
  senses:
    - definition: Extrémité fine d'un objet, souvent capable de piquer.
      example: La pointe du couteau s'est cassée.
      synonyms: [bout, extrémité]
    - definition: Bande de terre qui s'avance dans la mer.
      example: Un phare se dresse sur la pointe.
      synonyms: [cap]
    - definition: Très petite quantité.
      example: Il y a une pointe d'ironie dans sa voix.
      synonyms: [soupçon, brin, touche, note]
    - definition: Moment où une activité atteint son maximum.
      example: On attend une pointe de consommation ce soir.
      synonyms: [pic]
      antonyms: [creux]
- lemma: portée
  category: n.f.
  senses:
    - definition: Distance jusqu'où l'on peut atteindre, voir ou se faire entendre.
      example: Cet émetteur a une portée de dix kilomètres.
      synonyms: [rayon]
    - definition: Effet que peut avoir une parole ou un acte.
      example: Il n'a pas mesuré la portée de son geste.
      synonyms: [importance, conséquence, impact]
    - definition: Ensemble des petits qu'une femelle met bas en une fois.
      example: La chatte a eu une portée de cinq chatons.
    - definition: Les cinq lignes sur lesquelles on écrit les notes.
      labels: [musique]
      example: La clé se place au début de la portée.
- lemma: poste
  category: n.m.
  etymology: De l'italien posto.
  senses:
    - definition: Fonction que l'on occupe dans une entreprise ou une administration.
      example: Elle a obtenu un poste d'ingénieure.
      synonyms: [emploi, place, fonction]
    - definition: Lieu où l'on est placé pour remplir une mission.
      example: La sentinelle n'a pas quitté son poste.
      synonyms: [position, place]
    - definition: Appareil de radio ou de télévision.
      example: Baisse le son du poste.
      synonyms: [récepteur, appareil]
- lemma: poste
  category: n.f.
  etymology: De l'italien posta.
  senses:
    - definition: Service qui achemine le courrier, ou bureau de ce service.
      example: Je passe à la poste chercher un colis.
  analogies:
    envois: [lettre, colis, recommandé, mandat, timbre, enveloppe]
- lemma: pot
  category: n.m.
  senses:
    - definition: Récipient de terre, de verre ou de métal, à usage domestique.
      example: Il a ouvert un pot de confiture.
      synonyms: [bocal]
    - definition: Boisson prise en compagnie, ou réunion autour d'un verre.
      labels: [familier]
      example: On va prendre un pot ?
      synonyms: [verre]
    - definition: Hasard favorable.
      labels: [familier]
      example: Tu as eu du pot.
      synonyms: [chance, veine (fam.), bol (fam.)]
      antonyms: [malchance]
- lemma: presse
  category: n.f.
  senses:
    - definition: Ensemble des journaux et de ceux qui les font.
      example: La presse a révélé l'affaire.
    - definition: Machine qui sert à comprimer ou à imprimer.
      example: La tôle est mise en forme par une presse.
  analogies:
    publications: [quotidien, hebdomadaire, mensuel, magazine, revue]
- lemma: prise
  category: n.f.
  senses:
    - definition: Action de s'emparer de quelque chose.
      example: La prise de la ville mit fin à la guerre.
      synonyms: [conquête, capture]
    - definition: Dispositif où l'on branche un appareil.
      example: Il y a une prise derrière le canapé.
    - definition: Manière de saisir un adversaire, ou endroit où l'on peut s'accrocher.
      example: La grimpeuse cherche une prise.
      synonyms: [appui]
    - definition: Ce que l'on a attrapé.
      example: Le pêcheur montre sa prise.
      synonyms: [capture, butin]
    - definition: Action d'absorber un médicament.
      example: Espacez les prises de six heures.
      synonyms: [dose]
