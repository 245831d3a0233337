- lemma: survivre
  category: v.
  senses:
    - definition: Échapper à la mort.
      example: Tous les passagers ont survécu.
      antonyms: [périr, succomber]
    - definition: Continuer d'exister après la disparition de quelqu'un ou de quelque chose.
      example: Cette coutume a survécu dans les campagnes.
      synonyms: [subsister, persister, perdurer, se maintenir]
      antonyms: [disparaître]
    - definition: Avoir tout juste de quoi subvenir à ses besoins.
      example: Il survit grâce à de petits travaux.
      synonyms: [subsister, vivoter]
- lemma: sympa
  category: adj.
  etymology: Abréviation de sympathique.
  senses:
    - definition: D'un abord agréable et bienveillant.
      labels: [familier]
      example: Tes voisins sont sympas.
      synonyms: [sympathique, gentil, aimable, chouette (fam.)]
      antonyms: [antipathique]
    - definition: Qui fait passer un bon moment.
      labels: [familier]
      example: Je connais un café sympa.
      synonyms: [agréable, plaisant, accueillant]
      antonyms: [désagréable]
- lemma: syndicat
  category: n.m.
  senses:
    - definition: Association qui défend les intérêts d'une profession ou de salariés.
      example: Les syndicats appellent à la grève.
    - definition: Groupement chargé de gérer des intérêts communs.
      example: Le syndicat des copropriétaires se réunit ce soir.
      synonyms: [association, groupement, union]
  analogies:
    action: [grève, revendication, négociation, manifestation, tract]
    organisation: [délégué, militant, adhérent, cotisation, confédération]
- lemma: système
  category: n.m.
  etymology: Du grec sustêma, « assemblage ».
  senses:
    - definition: Ensemble organisé d'éléments qui dépendent les uns des autres.
      example: Le système scolaire a été réformé.
      synonyms: [organisation, structure, régime]
    - definition: Appareillage qui assure une fonction.
      example: La maison a un système d'alarme.
      synonyms: [dispositif, mécanisme, installation]
    - definition: Ensemble cohérent d'idées.
      example: Il expose le système de Descartes.
      synonyms: [doctrine, théorie, philosophie]
    - definition: Moyen ingénieux.
      example: J'ai un système pour gagner du temps.
      synonyms: [méthode, procédé, astuce, combine (fam.)]
- lemma: table
  category: n.f.
  etymology: Du latin tabula, « planche ».
  senses:
    - definition: Meuble formé d'un plateau horizontal posé sur des pieds.
      example: Pose le vase sur la table.
    - definition: Nourriture servie aux repas.
      example: Il aime les plaisirs de la table.
    - definition: Présentation méthodique de données.
      example: Consultez la table des matières.
      synonyms: [liste, index, répertoire]
  analogies:
    sortes de tables: [guéridon, console, desserte, bureau, établi, pupitre]
    parties: [plateau, pied, rallonge, tiroir, abattant, tréteau]
    mettre la table: [nappe, assiette, couvert, verre, serviette, carafe]
    repas: [déjeuner, dîner, souper, banquet, convive, s'attabler]
- lemma: tableau
  category: n.m.
  senses:
    - definition: Œuvre peinte sur un support indépendant.
      example: Le musée expose un tableau de Monet.
      synonyms: [toile, peinture]
    - definition: Panneau sur lequel on écrit ou on affiche.
      example: L'élève passe au tableau.
    - definition: Données disposées en lignes et en colonnes.
      example: Reportez les résultats dans le tableau.
      synonyms: [grille]
    - definition: Évocation d'ensemble.
      example: Il a brossé un sombre tableau de la situation.
      synonyms: [portrait, description, panorama, bilan]
  analogies:
    genres de peinture: [portrait, paysage, marine, nu, triptyque]
    atelier: [chevalet, pinceau, palette, châssis, cadre, vernis]
    en classe: [craie, feutre, éponge, estrade, ardoise]
- lemma: taille
  category: n.f.
  senses:
    - definition: Hauteur du corps ; grandeur d'une chose.
      example: La taille de ce navire impressionne.
      synonyms: [dimension, grandeur, gabarit, format]
    - definition: Partie du corps située entre les côtes et les hanches.
      example: L'eau lui arrive à la taille.
      synonyms: [ceinture]
    - definition: Mesure type d'un vêtement.
      example: Avez-vous ce pull dans ma taille ?
    - definition: Action de couper pour donner une forme.
      example: La taille des arbres se fait en hiver.
      synonyms: [élagage, émondage, coupe]
- lemma: tailler
  category: v.
  senses:
    - definition: Couper pour donner une forme.
      example: L'artisan taille la pierre.
      synonyms: [façonner, sculpter, équarrir]
    - definition: Raccourcir les branches de.
      example: Il taille ses pommiers.
      synonyms: [élaguer, émonder, ébrancher]
    - definition: Partir en hâte.
      labels: [pronominal, familier]
      example: Il s'est taillé sans payer.
      synonyms: [s'enfuir, se sauver, filer (fam.)]
- lemma: taire
  category: v.
  etymology: Du latin tacere.
  senses:
    - definition: Ne pas parler ou cesser de parler.
      labels: [pronominal]
      example: Tout le monde s'est tu.
      antonyms: [parler]
    - definition: Ne pas dire.
      example: Elle a tu ses véritables raisons.
      synonyms: [cacher, dissimuler, omettre, celer (litt.)]
      antonyms: [révéler, avouer]
- lemma: talent
  category: n.m.
  etymology: Du grec talanton, unité de poids et de monnaie.
  senses:
    - definition: Aptitude remarquable dans un domaine.
      example: Elle a un vrai talent pour le dessin.
      synonyms: [don, aptitude, disposition, génie]
    - definition: Personne très douée.
      example: Ce festival révèle de jeunes talents.
      synonyms: [prodige, espoir]
- lemma: tant
  category: adv.
  etymology: Du latin tantum.
  senses:
    - definition: À un tel degré, en si grande quantité.
      example: Il a tant travaillé qu'il est épuisé.
      synonyms: [tellement, autant]
    - definition: Suivi de « que », aussi longtemps que.
      example: Reste tant que tu veux.
    - definition: Désigne une quantité que l'on ne précise pas.
      example: Il est payé tant par page.
- lemma: tante
  category: n.f.
  etymology: De l'ancien français ante, du latin amita.
  senses:
    - definition: Sœur du père ou de la mère, ou épouse de l'oncle.
      example: Je passe l'été chez ma tante.
      synonyms: [tata (fam.), tatie (fam.), tantine (fam.)]
  analogies:
    parenté: [oncle, neveu, nièce, cousin, marraine, grand-tante]
- lemma: taper
  category: v.
  senses:
    - definition: Donner un ou plusieurs coups.
      example: Quelqu'un tape à la porte.
      synonyms: [frapper, cogner, tambouriner]
    - definition: Écrire au moyen d'un clavier.
      example: Elle tape son rapport.
      synonyms: [saisir, dactylographier]
    - definition: Chauffer fort, en parlant du soleil.
      labels: [familier]
      example: Le soleil tape aujourd'hui.
      synonyms: [chauffer, brûler, cogner (fam.)]
- lemma: tard
  category: adv.
  etymology: Du latin tarde, « lentement ».
  senses:
    - definition: Après le moment habituel ou voulu.
      example: Il a compris trop tard.
      synonyms: [tardivement]
      antonyms: [tôt]
    - definition: À une heure avancée du jour ou de la nuit.
      example: Nous nous couchons tard.
      antonyms: [tôt]
    - definition: Dans « plus tard », à un moment à venir.
      example: Nous en reparlerons plus tard.
- lemma: tas
  category: n.m.
  senses:
    - definition: Masse de choses posées sans ordre les unes sur les autres.
      example: Un tas de pierres barre le chemin.
      synonyms: [amas, monceau, amoncellement, pile]
    - definition: Grand nombre.
      labels: [familier]
      example: J'ai un tas de choses à faire.
      synonyms: [foule, quantité, multitude, flopée (fam.)]
- lemma: taux
  category: n.m.
  senses:
    - definition: Rapport entre deux quantités, exprimé le plus souvent en pourcentage.
      example: Le taux de réussite augmente.
      synonyms: [pourcentage, proportion]
    - definition: Montant fixé par une règle ou par le marché.
      example: Le taux de change nous est favorable.
      synonyms: [cours]
- lemma: taxe
  category: n.f.
  senses:
    - definition: Somme prélevée par l'État ou une collectivité sur un bien ou un service.
      example: La taxe sur le tabac va augmenter.
      synonyms: [impôt, prélèvement, droit, redevance]
  analogies:
    fiscalité: [fisc, contribuable, percepteur, douane, barème, exonération]
- lemma: taxi
  category: n.m.
  etymology: Abréviation de taximètre.
  senses:
    - definition: Voiture avec chauffeur que l'on paie à la course.
      example: Appelons un taxi pour aller à la gare.
  analogies:
    la course: [chauffeur, compteur, héler, station, client, tarif, pourboire]
- lemma: technique
  category: n.f.
  etymology: Du grec tekhnê, « art, métier ».
  senses:
    - definition: Manière de procéder propre à un métier ou à un art.
      example: Il a mis au point une nouvelle technique.
      synonyms: [méthode, procédé]
    - definition: Habileté acquise par la pratique.
      example: Cette pianiste a une technique parfaite.
      synonyms: [maîtrise, savoir-faire, métier, virtuosité]
    - definition: Ensemble des applications de la science à la production.
      example: Les progrès de la technique sont rapides.
      synonyms: [technologie]
- lemma: technique
  category: adj.
  senses:
    - definition: Propre à un métier, à un domaine du savoir.
      example: Évitez les termes techniques.
      synonyms: [spécialisé, professionnel]
      antonyms: [courant]
    - definition: Qui concerne le fonctionnement du matériel.
      example: Un incident technique retarde le train.
      synonyms: [mécanique, matériel]
- lemma: technologie
  category: n.f.
  senses:
    - definition: Ensemble des savoirs, des outils et des procédés d'un domaine industriel.
      example: Cette usine utilise une technologie de pointe.
      synonyms: [technique, procédé]
  analogies:
    domaines: [informatique, électronique, robotique, télécommunication, aéronautique]
    innover: [ingénieur, invention, brevet, prototype, laboratoire]
- lemma: télé
  category: n.f.
  senses:
    - definition: Le petit écran, ses programmes ou l'appareil qui les reçoit.
      labels: [familier]
      example: Éteins la télé.
      synonyms: [télévision, téléviseur, poste]
- lemma: téléphone
  category: n.m.
  etymology: Du grec têle, « au loin », et phônê, « voix ».
  senses:
    - definition: Appareil qui permet de se parler à distance.
      example: Mon téléphone est déchargé.
      synonyms: [portable, mobile, smartphone, cellulaire (Québec)]
    - definition: Réseau qui transmet la parole à distance.
      example: Nous avons réglé l'affaire par téléphone.
  analogies:
    appeler: [composer, sonner, décrocher, raccrocher, numéro, répondeur]
    parties: [combiné, écran, clavier, micro, batterie, écouteur]
- lemma: télévision
  category: n.f.
  senses:
    - definition: Transmission à distance d'images animées et de sons ; ensemble des programmes ainsi diffusés.
      example: Le match passe à la télévision.
      synonyms: [télé (fam.)]
    - definition: Appareil qui reçoit ces programmes.
      example: Ils ont acheté une télévision.
      synonyms: [téléviseur, poste, télé (fam.)]
  analogies:
    programmes: [émission, série, journal, documentaire, feuilleton, publicité]
    équipement: [écran, télécommande, antenne, décodeur, satellite]
    métiers: [présentateur, animateur, réalisateur, cadreur, producteur]
- lemma: tellement
  category: adv.
  senses:
    - definition: À un si haut degré.
      example: Il fait tellement chaud qu'on ne dort pas.
      synonyms: [si]
    - definition: En si grande quantité.
      example: J'ai tellement de choses à te dire.
      synonyms: [tant]
- lemma: témoignage
  category: n.m.
  senses:
    - definition: Déclaration de ce que l'on a vu, entendu ou vécu.
      example: Son témoignage a convaincu les jurés.
      synonyms: [déposition, déclaration, récit]
    - definition: Ce qui manifeste un sentiment.
      example: Acceptez ce témoignage d'amitié.
      synonyms: [marque, preuve, gage, signe]
- lemma: témoin
  category: n.m.
  etymology: Du latin testimonium.
  senses:
    - definition: Personne qui a vu ou entendu un fait et peut le rapporter.
      example: Elle a été témoin de la scène.
      synonyms: [spectateur]
    - definition: Personne qui assiste à un acte officiel pour en garantir l'exactitude.
      example: Mon frère sera témoin à mon mariage.
    - definition: Signal lumineux de contrôle.
      example: Le témoin d'huile s'allume.
      synonyms: [voyant, indicateur]
    - definition: Bâton que se passent les coureurs d'un relais.
      example: Il a laissé tomber le témoin.
  analogies:
    au tribunal: [barre, serment, déposition, comparaître, audition, parjure]
- lemma: température
  category: n.f.
  senses:
    - definition: Degré de chaleur ou de froid d'un lieu, d'un corps.
      example: La température baisse la nuit.
    - definition: Chaleur anormalement élevée du corps.
      example: Cet enfant a de la température.
      synonyms: [fièvre]
  analogies:
    mesure: [thermomètre, degré, thermostat, kelvin, mercure]
    du froid au chaud: [glacial, froid, frais, tiède, chaud, brûlant, torride]
- lemma: tempête
  category: n.f.
  etymology: Du latin tempestas, « temps, mauvais temps ».
  senses:
    - definition: Vent très violent, souvent accompagné de pluie ou de neige.
      example: La tempête a déraciné des arbres.
      synonyms: [ouragan, bourrasque, tourmente (litt.)]
      antonyms: [accalmie]
    - definition: Explosion soudaine de réactions.
      example: Ce discours a soulevé une tempête de protestations.
      synonyms: [déchaînement, vague, déferlement]
  analogies:
    phénomènes: [cyclone, typhon, tornade, blizzard, rafale, orage]
    en mer: [houle, lame, écume, naufrage, chavirer]
- lemma: temps
  category: n.m.
  etymology: Du latin tempus.
  senses:
    - definition: Durée dans laquelle se succèdent les événements, et que l'on peut mesurer.
      example: Le temps de cuisson est de dix minutes.
      synonyms: [durée]
    - definition: État de l'atmosphère à un moment donné.
      example: Le temps sera pluvieux demain.
      synonyms: [météo (fam.), ciel]
    - definition: Période de l'histoire, de l'année ou de la vie.
      example: C'était le temps des diligences.
      synonyms: [époque, ère, âge, période]
    - definition: Moment libre ou favorable pour agir.
      example: Je n'ai pas eu le temps de lire.
      synonyms: [loisir, occasion]
    - definition: Forme du verbe qui situe l'action dans le passé, le présent ou l'avenir.
      labels: [grammaire]
      example: L'imparfait est un temps du passé.
    - definition: Division de la mesure.
      labels: [musique]
      example: La valse est à trois temps.
  analogies:
    unités: [seconde, minute, heure, jour, mois, année, siècle]
    instruments: [horloge, montre, chronomètre, sablier, calendrier]
    météorologie: [pluie, vent, neige, brouillard, éclaircie, orage]
- lemma: tendance
  category: n.f.
  senses:
    - definition: Ce qui porte quelqu'un à agir d'une certaine façon.
      example: Il a une tendance à l'exagération.
      synonyms: [penchant, propension, inclination, disposition]
    - definition: Sens dans lequel une chose évolue.
      example: Voici les nouvelles tendances du marché.
      synonyms: [orientation, évolution, courant, mode]
- lemma: tendre
  category: v.
  etymology: Du latin tendere.
  senses:
    - definition: Tirer sur une chose souple pour la rendre droite et rigide.
      example: Tendez bien la corde.
      synonyms: [raidir, étirer]
      antonyms: [détendre, relâcher]
    - definition: Porter en avant.
      example: Elle me tend son billet.
      synonyms: [présenter, offrir, donner]
    - definition: Avoir pour but, évoluer vers.
      example: Ces mesures tendent à réduire le bruit.
      synonyms: [viser, contribuer, concourir]
- lemma: tendre
  category: adj.
  etymology: Du latin tener.
  senses:
    - definition: Plein d'affection et de douceur.
      example: Il lui adresse un regard tendre.
      synonyms: [affectueux, doux, aimant, câlin]
      antonyms: [dur, froid]
    - definition: Qui se laisse facilement couper ou mâcher.
      example: Cette viande est tendre.
      synonyms: [moelleux, fondant]
      antonyms: [dur, coriace]
- lemma: tenir
  category: v.
  etymology: Du latin tenere.
  senses:
    - definition: Avoir à la main ou dans les bras sans laisser échapper.
      example: Tiens bien la rampe.
      synonyms: [serrer, agripper]
      antonyms: [lâcher]
    - definition: Rester en place, ne pas céder.
      example: La digue a tenu.
      synonyms: [résister]
      antonyms: [céder]
    - definition: Avec « à », être attaché à quelqu'un ou à quelque chose, ou vouloir absolument.
      example: Je tiens à vous remercier.
    - definition: Avoir la charge de.
      example: Elle tient un hôtel.
      synonyms: [gérer, diriger, exploiter]
    - definition: Être fidèle à un engagement.
      example: Il a tenu sa promesse.
      synonyms: [respecter, honorer, remplir]
      antonyms: [trahir]
    - definition: Trouver place dans un espace.
      example: Tout tient dans le coffre.
      synonyms: [entrer, loger, rentrer]
- lemma: tennis
  category: n.m.
  etymology: Mot anglais, issu du français « tenez », que lançait le serveur au jeu de paume.
  senses:
    - definition: Sport où deux ou quatre joueurs se renvoient une balle par-dessus un filet avec des raquettes.
      example: Elle joue au tennis le samedi.
    - definition: Chaussure de sport basse à semelle souple.
      example: Mets tes tennis.
      synonyms: [basket]
  analogies:
    coups: [service, revers, volée, lob, smash, amorti]
    partie: [court, filet, raquette, balle, set, jeu, tournoi]
- lemma: tentative
  category: n.f.
  senses:
    - definition: Action par laquelle on s'efforce d'obtenir un résultat.
      example: Il a réussi à la troisième tentative.
      synonyms: [essai]
- lemma: tenter
  category: v.
  etymology: Du latin temptare, « tâter, essayer ».
  senses:
    - definition: Entreprendre sans être sûr de réussir.
      example: Elle a tenté de le joindre.
      synonyms: [essayer, tâcher, s'efforcer]
    - definition: Éveiller l'envie de.
      example: Ce voyage me tente.
      synonyms: [attirer, séduire, allécher, intéresser]
      antonyms: [rebuter]
- lemma: terme
  category: n.m.
  etymology: Du latin terminus, « borne ».
  senses:
    - definition: Mot, en particulier dans un domaine précis.
      example: Je cherche le terme exact.
      synonyms: [mot, expression, vocable]
    - definition: Point où s'achève une durée, un parcours.
      example: Le contrat arrive à son terme.
      synonyms: [fin, échéance, expiration]
      antonyms: [début]
    - definition: Au pluriel, état des relations entre des personnes.
      example: Ils sont restés en bons termes.
- lemma: terminer
  category: v.
  etymology: Du latin terminare, « borner ».
  senses:
    - definition: Mener jusqu'au bout.
      example: Termine tes devoirs.
      synonyms: [finir, achever, boucler (fam.)]
      antonyms: [commencer]
    - definition: Prendre fin.
      labels: [pronominal]
      example: Le film se termine à minuit.
      synonyms: [finir, s'achever, s'arrêter]
      antonyms: [débuter]
- lemma: terrain
  category: n.m.
  senses:
    - definition: Étendue de sol délimitée ou aménagée pour un usage.
      example: Ils ont acheté un terrain pour bâtir.
      synonyms: [parcelle, lopin, lot, emplacement]
    - definition: Sol considéré dans sa nature ou son relief.
      example: Le terrain est marécageux.
      synonyms: [sol, terre]
    - definition: Domaine sur lequel porte une discussion.
      example: Je ne vous suivrai pas sur ce terrain.
      synonyms: [sujet, plan]
    - definition: Lieu de l'action concrète, par opposition aux bureaux.
      example: Les enquêteurs sont sur le terrain.
  analogies:
    relief: [plat, pente, butte, creux, talus, accidenté]
    aménager: [arpenter, borner, défricher, niveler, clôturer, lotir]
- lemma: terre
  category: n.f.
  etymology: Du latin terra.
  senses:
    - definition: Planète où vit l'humanité ; en ce sens, le mot prend souvent la majuscule.
      example: Il a parcouru la terre entière.
      synonyms: [monde, planète, globe]
    - definition: Matière meuble où poussent les végétaux.
      example: Cette terre est fertile.
      synonyms: [sol, terrain, glèbe (litt.)]
    - definition: Surface sur laquelle on marche.
      example: Le verre est tombé par terre.
    - definition: Étendue cultivable que l'on possède.
      example: Il a vendu ses terres.
      synonyms: [domaine, propriété, champ]
    - definition: Partie émergée du globe.
      example: Les marins aperçoivent la terre.
      synonyms: [côte, rivage, continent]
      antonyms: [mer]
  analogies:
    globe: [pôle, équateur, hémisphère, continent, océan, méridien]
    sortes de sols: [argile, glaise, humus, terreau, limon, tourbe]
    cultiver: [labourer, bêcher, semer, sarcler, irriguer]
