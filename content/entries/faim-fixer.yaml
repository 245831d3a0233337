- lemma: faim
  category: n.f.
  etymology: Du latin fames.
  senses:
    - definition: Sensation qui signale le besoin de manger.
      example: Une pomme calmera ta faim.
      synonyms: [appétit, fringale (fam.)]
      antonyms: [satiété]
    - definition: Manque de nourriture dont souffre une population.
      example: Cette organisation lutte contre la faim.
      synonyms: [famine, sous-alimentation, disette]
  analogies:
    apaiser sa faim: [manger, grignoter, dévorer, se rassasier, collation]
- lemma: faire
  category: v.
  etymology: Du latin facere.
  senses:
    - definition: Donner l'existence à une chose par son travail.
      example: Elle fait un gâteau.
      synonyms: [préparer, confectionner, réaliser, fabriquer]
      antonyms: [défaire]
    - definition: Accomplir une action, se livrer à une activité.
      example: Il a fait tout le travail.
      synonyms: [effectuer, exécuter, accomplir]
    - definition: Être la cause de quelque chose.
      example: L'orage a fait des dégâts.
      synonyms: [causer, provoquer, occasionner]
    - definition: Suivi d'un infinitif, être cause qu'une action a lieu.
      example: Cette histoire me fait rire.
    - definition: Avoir pour mesure ou pour total.
      example: Ce mur fait deux mètres.
      synonyms: [mesurer, atteindre]
    - definition: Avoir l'air.
      example: Elle fait jeune.
      synonyms: [paraître, sembler]
    - definition: Prendre l'habitude de quelque chose.
      labels: [pronominal]
      example: On se fait à tout.
      synonyms: [s'habituer, s'accoutumer, s'adapter]
    - definition: À la forme impersonnelle, indique le temps ou la température.
      example: Il fait beau ce matin.
- lemma: fait
  category: n.m.
  etymology: Du latin factum.
  senses:
    - definition: Ce qui a eu lieu.
      example: Les faits remontent à l'an dernier.
      synonyms: [événement, incident, acte]
    - definition: Ce qui existe réellement et se constate.
      example: Le climat change, c'est un fait.
      synonyms: [réalité, certitude, évidence]
      antonyms: [hypothèse, fiction]
    - definition: Sujet dont il est question.
      example: Venons-en au fait.
      synonyms: [sujet, essentiel]
    - definition: Précédé de « en », introduit ce qui est vrai, contre les apparences.
      example: Je le croyais fâché, en fait il était inquiet.
- lemma: falloir
  category: v.
  senses:
    - definition: Être nécessaire ou obligatoire, à la forme impersonnelle.
      example: Il faut partir maintenant.
    - definition: Manquer pour qu'une chose se réalise.
      labels: [pronominal]
      example: Il s'en est fallu de peu.
- lemma: fameux
  category: adj.
  etymology: Du latin famosus, de fama, « renommée ».
  senses:
    - definition: Dont on a beaucoup parlé.
      example: La région est fameuse pour ses vins.
      synonyms: [célèbre, réputé, renommé, connu]
      antonyms: [inconnu, obscur]
    - definition: Très bon en son genre.
      labels: [familier]
      example: Ton gratin est fameux.
      synonyms: [excellent, délicieux, succulent]
      antonyms: [mauvais]
- lemma: familial
  category: adj.
  senses:
    - definition: Qui concerne le groupe formé par les parents, les enfants et leurs proches.
      example: Elle a repris l'entreprise familiale.
- lemma: famille
  category: n.f.
  etymology: Du latin familia, « ensemble des gens de la maison ».
  senses:
    - definition: Groupe formé par les parents et leurs enfants.
      example: Trois familles vivent dans cet immeuble.
      synonyms: [foyer, ménage]
    - definition: Ensemble des personnes liées par la naissance ou le mariage.
      example: Il descend d'une vieille famille normande.
      synonyms: [lignée, dynastie, souche]
    - definition: Ensemble d'êtres ou de choses qui ont une origine ou des traits communs.
      example: L'alto appartient à la famille des cordes.
      synonyms: [groupe, catégorie, classe]
  analogies:
    membres de la famille: [père, mère, frère, sœur, oncle, tante, cousin, neveu]
    liens de famille: [parenté, filiation, mariage, adoption, généalogie, héritage]
- lemma: fan
  category: n.
  etymology: Mot anglais, abréviation de fanatic.
  senses:
    - definition: Personne qui admire avec passion un artiste, une équipe, une activité.
      example: Ses fans l'attendent à la sortie.
      synonyms: [admirateur, inconditionnel, supporter, groupie (fam.)]
      antonyms: [détracteur]
- lemma: fatiguer
  category: v.
  etymology: Du latin fatigare.
  senses:
    - definition: Diminuer les forces de quelqu'un.
      example: Ce long voyage m'a fatigué.
      synonyms: [épuiser, éreinter, exténuer, crever (fam.)]
      antonyms: [reposer, délasser]
    - definition: Venir à bout de la patience de quelqu'un.
      example: Tu me fatigues avec tes questions.
      synonyms: [lasser, agacer, ennuyer, soûler (fam.)]
- lemma: faute
  category: n.f.
  senses:
    - definition: Manquement à une règle de langue, de calcul ou de jeu.
      example: Sa dictée ne contient aucune faute.
      synonyms: [erreur, incorrection, inexactitude]
    - definition: Acte contraire à la morale ou au devoir.
      example: Il a reconnu sa faute.
      synonyms: [tort, manquement, écart, péché]
    - definition: Responsabilité d'un fait fâcheux.
      example: Ce n'est pas ma faute.
    - definition: Suivi de « de », introduit ce qui a manqué.
      example: Le projet est abandonné faute d'argent.
  analogies:
    fautes de langue: [barbarisme, solécisme, pléonasme, impropriété, contresens]
- lemma: faux
  category: adj.
  etymology: Du latin falsus, de fallere, « tromper ».
  senses:
    - definition: Contraire à la vérité.
      example: Ce résultat est faux.
      synonyms: [inexact, erroné, incorrect]
      antonyms: [vrai, juste, exact]
    - definition: Qui imite une chose authentique.
      example: Ces diamants sont faux.
      synonyms: [factice, artificiel, contrefait]
      antonyms: [authentique, véritable]
    - definition: Qui cache ses sentiments pour tromper.
      example: Je le trouve faux.
      synonyms: [hypocrite, fourbe, sournois]
      antonyms: [franc, sincère]
    - definition: Qui n'est pas dans le ton.
      example: Ce piano est faux.
      antonyms: [juste]
- lemma: faveur
  category: n.f.
  etymology: Du latin favor.
  senses:
    - definition: Avantage accordé par bienveillance.
      example: Puis-je vous demander une faveur ?
      synonyms: [service, grâce, privilège]
    - definition: Bonne opinion dont on jouit auprès de quelqu'un.
      example: Ce roman a gagné la faveur du public.
      synonyms: [estime, sympathie, préférence]
      antonyms: [défaveur, disgrâce]
    - definition: Entre « en » et « de », introduit le bénéficiaire d'une action.
      example: Le juge a tranché en faveur du locataire.
- lemma: fédéral
  category: adj.
  etymology: Du latin foedus, foederis, « alliance ».
  senses:
    - definition: Qui concerne une union d'États ou son pouvoir central.
      example: Le gouvernement fédéral siège à Ottawa.
    - definition: Qui relève d'un groupement d'associations ou de syndicats.
      example: Le règlement fédéral s'impose à tous les clubs.
- lemma: féminin
  category: adj.
  etymology: Du latin femininus.
  senses:
    - definition: Propre aux femmes, ou composé de femmes.
      example: L'équipe féminine a remporté le titre.
      antonyms: [masculin]
    - definition: Du genre grammatical des noms qui prennent l'article « la » ou « une ».
      example: Le mot « oasis » est féminin.
      antonyms: [masculin]
- lemma: femme
  category: n.f.
  etymology: Du latin femina.
  senses:
    - definition: Être humain adulte de sexe féminin.
      example: Une femme attend devant la porte.
      synonyms: [dame, nana (fam.)]
      antonyms: [homme]
    - definition: Celle à qui l'on est uni par le mariage.
      example: Je vous présente ma femme.
      synonyms: [épouse, conjointe, moitié (fam.)]
      antonyms: [mari]
  analogies:
    femmes de la famille: [mère, fille, sœur, tante, nièce, grand-mère]
    droits des femmes: [féminisme, parité, émancipation, égalité, suffragette]
- lemma: fenêtre
  category: n.f.
  etymology: Du latin fenestra.
  senses:
    - definition: Ouverture vitrée qui laisse entrer l'air et la lumière dans un bâtiment.
      example: Ouvre la fenêtre, on étouffe.
      synonyms: [croisée (litt.)]
    - definition: Zone d'un écran où s'affiche un programme ou un document.
      example: Le lien s'ouvre dans une nouvelle fenêtre.
    - definition: Court intervalle de temps propice à une action.
      example: La météo nous laisse une fenêtre de deux jours.
      synonyms: [créneau]
  analogies:
    sortes de fenêtres: [lucarne, hublot, soupirail, vasistas, œil-de-bœuf]
    autour de la fenêtre: [vitre, châssis, volet, rideau, store, rebord]
- lemma: fer
  category: n.m.
  etymology: Du latin ferrum.
  senses:
    - definition: Métal gris qui rouille à l'humidité et dont on fait l'acier.
      example: La grille est en fer.
    - definition: Appareil chauffant qui sert à repasser le linge.
      example: Donne un coup de fer à ta chemise.
    - definition: Pièce de métal courbe fixée sous le sabot d'un cheval.
      example: La jument a perdu un fer.
  analogies:
    travail du fer: [forge, enclume, forgeron, sidérurgie, laminoir, ferronnerie]
    tiré du fer: [acier, fonte, tôle, rouille, limaille]
- lemma: fermer
  category: v.
  etymology: Du latin firmare, « rendre solide ».
  senses:
    - definition: Boucher une ouverture en rabattant ou en rapprochant ses parties mobiles.
      example: Ferme la porte.
      synonyms: [refermer, clore (litt.)]
      antonyms: [ouvrir]
    - definition: Interdire le passage.
      example: La police a fermé la route.
      synonyms: [barrer, bloquer, couper, condamner]
      antonyms: [ouvrir]
    - definition: Cesser de recevoir le public ou d'être en activité.
      example: Le musée ferme à dix-huit heures.
      antonyms: [ouvrir]
  analogies:
    pour fermer: [clé, serrure, verrou, cadenas, loquet, bouchon, couvercle]
- lemma: festival
  category: n.m.
  etymology: Mot anglais, du latin festivus, « de fête ».
  senses:
    - definition: Série périodique de spectacles consacrés à un art.
      example: Ce film a été primé dans un festival.
    - definition: Démonstration brillante ou abondante.
      labels: [figuré]
      example: Le jardin est un festival de couleurs.
      synonyms: [féerie, explosion, débauche]
  analogies:
    au festival: [scène, concert, projection, programmation, jury, palmarès]
- lemma: fête
  category: n.f.
  etymology: Du latin festa dies, « jour de réjouissance ».
  senses:
    - definition: Réunion joyeuse organisée pour s'amuser ou marquer un événement.
      example: Ils donnent une fête pour leurs dix ans de mariage.
      synonyms: [réception, soirée, fiesta (fam.)]
    - definition: Jour consacré à une célébration religieuse ou civile.
      example: Le 14 Juillet est la fête nationale française.
    - definition: Jour du saint dont on porte le nom.
      example: Bonne fête, Nicolas !
  analogies:
    fêtes populaires: [carnaval, kermesse, bal, foire, défilé]
    décor de fête: [guirlande, lampion, confetti, ballon, cotillon, serpentin]
- lemma: fêter
  category: v.
  senses:
    - definition: Marquer un événement par des réjouissances.
      example: Nous allons fêter ta réussite.
      synonyms: [célébrer, arroser (fam.)]
    - definition: Accueillir quelqu'un avec joie et honneur.
      example: La ville a fêté ses champions.
      synonyms: [acclamer, honorer]
- lemma: feu
  category: n.m.
  etymology: Du latin focus, « foyer ».
  senses:
    - definition: Dégagement de chaleur et de flammes produit par ce qui brûle.
      example: Un bon feu crépite dans la cheminée.
      synonyms: [flambée]
    - definition: Sinistre causé par des flammes qui se propagent.
      example: Le feu a ravagé la pinède.
      synonyms: [incendie]
    - definition: Signal lumineux qui règle la circulation ou équipe un véhicule.
      example: Tournez à gauche après le feu.
    - definition: Décharge d'armes.
      example: Ils avançaient sous le feu de l'ennemi.
      synonyms: [tir, mitraille]
    - definition: Vivacité des sentiments.
      labels: [figuré]
      example: Elle a plaidé avec feu.
      synonyms: [ardeur, fougue, passion]
  analogies:
    faire du feu: [allumette, briquet, bûche, fagot, tisonnier, âtre]
    produits du feu: [flamme, fumée, braise, cendre, étincelle, suie]
- lemma: feuille
  category: n.f.
  etymology: Du latin folia, pluriel de folium.
  senses:
    - definition: Partie plate et généralement verte d'une plante, fixée à la tige.
      example: Les feuilles tombent en automne.
    - definition: Morceau de papier rectangulaire.
      example: Écrivez sur une feuille blanche.
      synonyms: [page, feuillet, copie]
    - definition: Plaque très mince d'une matière.
      example: Le cadre est couvert de feuilles d'or.
      synonyms: [lame, lamelle]
  analogies:
    la feuille des plantes: [limbe, nervure, pétiole, chlorophylle, bourgeon, feuillage]
- lemma: février
  category: n.m.
  etymology: Du latin februarius, « mois des purifications ».
  senses:
    - definition: Deuxième mois de l'année, qui compte vingt-huit ou vingt-neuf jours.
      example: Nous partons skier en février.
- lemma: fiche
  category: n.f.
  senses:
    - definition: Carte ou page où l'on note des renseignements à classer.
      example: Remplissez cette fiche d'inscription.
      synonyms: [formulaire, feuille, bulletin]
    - definition: Pièce que l'on enfonce dans une prise pour établir un contact électrique.
      example: La fiche du chargeur est tordue.
      synonyms: [connecteur]
- lemma: fidèle
  category: adj.
  etymology: Du latin fidelis, de fides, « foi ».
  senses:
    - definition: Dont l'attachement ne se dément pas.
      example: C'est un ami fidèle.
      synonyms: [loyal, dévoué, sûr, constant]
      antonyms: [infidèle, déloyal]
    - definition: Qui ne s'écarte pas de la vérité ou du modèle.
      example: Elle a fait un récit fidèle des événements.
      synonyms: [exact, véridique, juste]
      antonyms: [inexact]
- lemma: fidèle
  category: n.
  senses:
    - definition: Personne qui pratique une religion.
      example: Les fidèles sortent de la mosquée.
      synonyms: [croyant, pratiquant]
- lemma: fier
  category: adj.
  etymology: Du latin ferus, « sauvage ».
  senses:
    - definition: Très satisfait de ce qui lui fait honneur.
      example: Elle est fière de son travail.
      synonyms: [content, satisfait, heureux]
      antonyms: [honteux]
    - definition: Qui a un vif sentiment de sa dignité ou se croit supérieur.
      example: Il est trop fier pour demander de l'aide.
      synonyms: [orgueilleux, hautain, altier (litt.)]
      antonyms: [humble, modeste]
- lemma: fier
  category: v.
  senses:
    - definition: Accorder sa confiance à quelqu'un ou à quelque chose.
      example: Je me fie à ton jugement.
      labels: [pronominal]
      antonyms: [se méfier]
- lemma: figure
  category: n.f.
  etymology: Du latin figura, « forme ».
  senses:
    - definition: Partie avant de la tête.
      example: Va te laver la figure.
      synonyms: [visage, face, frimousse (fam.)]
    - definition: Dessin qui accompagne un texte ou représente une forme géométrique.
      example: Reportez-vous à la figure 3.
      synonyms: [schéma, illustration, dessin]
    - definition: Personne marquante.
      example: C'est une grande figure de la Résistance.
      synonyms: [personnalité, personnage, nom]
    - definition: Enchaînement de mouvements en danse ou dans certains sports.
      example: La patineuse a réussi toutes ses figures.
  analogies:
    figures géométriques: [cercle, triangle, carré, rectangle, losange, trapèze]
    figures de style: [métaphore, métonymie, litote, hyperbole, oxymore, anaphore]
- lemma: figurer
  category: v.
  senses:
    - definition: Être présent dans un ensemble.
      example: Son nom figure sur la liste.
      synonyms: [apparaître, se trouver]
      antonyms: [manquer]
    - definition: Rendre par une image ou un signe.
      example: Un trait bleu figure la rivière.
      synonyms: [représenter, symboliser]
    - definition: Se mettre en tête, souvent à tort.
      labels: [pronominal]
      example: Il se figure que tout est simple.
      synonyms: [s'imaginer, croire, penser]
- lemma: fil
  category: n.m.
  etymology: Du latin filum.
  senses:
    - definition: Brin long et fin de matière textile.
      example: Il me faut du fil et une aiguille.
    - definition: Long brin de métal, qui conduit notamment le courant.
      example: Le fil de la lampe est trop court.
      synonyms: [câble, cordon]
    - definition: Suite continue.
      example: J'ai perdu le fil de mes idées.
      synonyms: [cours, enchaînement, suite]
    - definition: Côté coupant d'une lame.
      example: Il éprouve du doigt le fil du rasoir.
      synonyms: [tranchant]
  analogies:
    travailler le fil: [coudre, tisser, broder, bobine, fuseau, rouet, écheveau]
- lemma: filer
  category: v.
  senses:
    - definition: Aller ou partir très vite.
      example: Il est tard, je file.
      synonyms: [partir, se sauver (fam.), décamper (fam.), déguerpir]
    - definition: Tordre des fibres textiles en un brin continu.
      example: Sa grand-mère filait la laine.
    - definition: Suivre quelqu'un en cachette.
      example: Un détective file le suspect.
      synonyms: [suivre, pister]
    - definition: Remettre à quelqu'un.
      labels: [familier]
      example: File-moi ton stylo.
      synonyms: [donner, passer, prêter]
- lemma: fille
  category: n.f.
  etymology: Du latin filia.
  senses:
    - definition: Personne de sexe féminin, par rapport à ses parents.
      example: Leur fille aînée est médecin.
      antonyms: [fils]
    - definition: Enfant ou jeune personne de sexe féminin.
      example: Deux filles jouent au ballon.
      synonyms: [fillette, demoiselle, gamine (fam.)]
      antonyms: [garçon]
- lemma: film
  category: n.m.
  etymology: Mot anglais, « pellicule ».
  senses:
    - definition: Œuvre de cinéma.
      example: Nous avons vu un bon film.
    - definition: Couche ou feuille très mince.
      example: Un film d'huile couvre l'eau.
      synonyms: [pellicule, couche, voile]
  analogies:
    genres de films: [comédie, drame, western, documentaire, thriller, péplum]
    faire un film: [scénario, réalisateur, acteur, tournage, caméra, montage]
- lemma: fin
  category: n.f.
  etymology: Du latin finis, « limite ».
  senses:
    - definition: Moment ou point où quelque chose s'arrête.
      example: Ne me raconte pas la fin de l'histoire.
      synonyms: [dénouement, conclusion, issue]
      antonyms: [début, commencement]
    - definition: Terme de la vie.
      example: Il sentait sa fin approcher.
      synonyms: [mort, trépas (litt.)]
    - definition: Ce que l'on cherche à atteindre.
      example: L'argent n'est pas une fin en soi.
      synonyms: [but, objectif]
      antonyms: [moyen]
- lemma: fin
  category: adj.
  senses:
    - definition: Qui a très peu d'épaisseur.
      example: Coupez des tranches fines.
      synonyms: [mince]
      antonyms: [épais, gros]
    - definition: Qui perçoit ou exprime les moindres nuances.
      example: Sa remarque est très fine.
      synonyms: [subtil, perspicace, pénétrant]
      antonyms: [lourd]
    - definition: D'une qualité supérieure.
      example: On nous a servi des mets fins.
      synonyms: [raffiné, délicat, exquis]
      antonyms: [grossier]
- lemma: final
  category: adj.
  senses:
    - definition: Qui vient en dernier et termine quelque chose.
      example: Voici la version finale.
      synonyms: [définitif, ultime, dernier]
      antonyms: [initial]
- lemma: finalement
  category: adv.
  senses:
    - definition: Au bout du compte, tout bien considéré.
      example: Elle a finalement accepté.
      antonyms: [initialement]
- lemma: finance
  category: n.f.
  senses:
    - definition: Ensemble des activités de la banque et de la Bourse.
      example: Il fait carrière dans la finance.
    - definition: Au pluriel, argent dont dispose un État, une entreprise ou une personne.
      example: Mes finances sont au plus bas.
      synonyms: [ressource, fonds, trésorerie]
  analogies:
    marchés et placements: [action, obligation, dividende, portefeuille, courtier, spéculation]
- lemma: financier
  category: adj.
  senses:
    - definition: Qui concerne l'argent et les capitaux.
      example: Ils ont des difficultés financières.
      synonyms: [pécuniaire, budgétaire, matériel]
- lemma: financier
  category: n.m.
  senses:
    - definition: Spécialiste des opérations de banque et de Bourse.
      example: Un groupe de financiers a racheté le journal.
      synonyms: [banquier, investisseur]
    - definition: Petit gâteau rectangulaire aux amandes.
      example: Le café est servi avec un financier.
- lemma: finir
  category: v.
  etymology: Du latin finire.
  senses:
    - definition: Mener à son terme.
      example: J'ai fini mon travail.
      synonyms: [terminer, achever, boucler (fam.)]
      antonyms: [commencer, entamer]
    - definition: Arriver à son terme.
      example: Le cours finit à midi.
      synonyms: [se terminer, s'achever, cesser, s'arrêter]
      antonyms: [commencer, débuter]
    - definition: En arriver à quelque chose après un certain temps.
      example: Il a fini par comprendre.
- lemma: fixer
  category: v.
  senses:
    - definition: Attacher de façon que rien ne bouge.
      example: Fixez l'étagère au mur.
      synonyms: [attacher, accrocher, visser, assujettir]
      antonyms: [détacher]
    - definition: Décider avec précision.
      example: Nous avons fixé la date du mariage.
      synonyms: [arrêter, déterminer, choisir, établir]
    - definition: Regarder sans détourner les yeux.
      example: Pourquoi me fixes-tu ainsi ?
      synonyms: [dévisager, scruter]
    - definition: S'installer durablement.
      labels: [pronominal]
      example: Ils se sont fixés à Lille.
      synonyms: [s'établir, s'installer]
