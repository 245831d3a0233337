- lemma: croix
  category: n.f.
  etymology: Du latin crux.
  senses:
    - definition: Poteau muni d'une traverse, ancien instrument de supplice devenu le symbole du christianisme.
      example: Une croix de pierre se dresse au carrefour.
      synonyms: [calvaire]
    - definition: Marque formée de deux traits qui se coupent.
      example: Mettez une croix dans la case.
    - definition: Insigne à plusieurs branches d'un ordre honorifique.
      example: Il a reçu la croix de guerre.
- lemma: cru
  category: adj.
  etymology: Du latin crudus, « saignant ».
  senses:
    - definition: Qui n'a pas été transformé par la cuisson.
      example: Elle aime le poisson cru.
      antonyms: [cuit]
    - definition: Que rien n'atténue, en parlant d'une lumière ou d'une couleur.
      example: Le néon jette une lumière crue.
      synonyms: [vif, violent, brutal]
      antonyms: [doux, tamisé]
    - definition: Qui dit les choses sans ménager la pudeur.
      example: Il emploie un langage très cru.
      synonyms: [direct, osé, grossier]
      antonyms: [pudique]
- lemma: cru
  category: n.m.
  senses:
    - definition: Terroir viticole, et vin que l'on en tire.
      example: Nous avons goûté un cru réputé.
      synonyms: [vin]
- lemma: cuisine
  category: n.f.
  etymology: Du bas latin cocina, de coquere, « cuire ».
  senses:
    - definition: Pièce où l'on prépare les repas.
      example: Nous déjeunons dans la cuisine.
    - definition: Art de préparer les aliments, et plats ainsi préparés.
      example: J'aime la cuisine italienne.
      synonyms: [gastronomie, nourriture]
    - definition: Ensemble d'arrangements peu avouables.
      example: Cette cuisine électorale lasse les citoyens.
      labels: [familier]
      synonyms: [magouille (fam.), tambouille (fam.)]
  analogies:
    ustensiles: [casserole, poêle, marmite, fouet, louche, passoire]
    modes de préparation: [bouillir, rôtir, griller, frire, mijoter, braiser]
    équipement: [four, évier, réfrigérateur, hotte, lave-vaisselle]
- lemma: cuisiner
  category: v.
  senses:
    - definition: Apprêter des aliments pour un repas.
      example: Il a cuisiné un lapin aux pruneaux.
      synonyms: [préparer, accommoder, mitonner]
    - definition: Presser quelqu'un de questions.
      labels: [familier]
      example: Les policiers ont cuisiné le suspect.
      synonyms: [interroger, questionner]
- lemma: cul
  category: n.m.
  etymology: Du latin culus.
  senses:
    - definition: Partie charnue du corps sur laquelle on s'assoit.
      labels: [vulgaire]
      example: Il est tombé sur le cul.
      synonyms: [derrière, postérieur (fam.), arrière-train (fam.)]
    - definition: Partie inférieure de certains objets.
      example: Le dépôt reste dans le cul de la bouteille.
      synonyms: [fond, culot]
- lemma: culture
  category: n.f.
  etymology: Du latin cultura.
  senses:
    - definition: Ensemble des connaissances qui forment le goût et le jugement d'une personne.
      example: Elle possède une vaste culture.
      synonyms: [savoir, érudition, instruction]
      antonyms: [ignorance, inculture]
    - definition: Ensemble des usages, des croyances et des arts d'une société.
      example: Il se passionne pour la culture japonaise.
      synonyms: [civilisation]
    - definition: Action de travailler la terre et de faire pousser des végétaux.
      example: La culture du riz demande beaucoup d'eau.
      synonyms: [production]
    - definition: Terrain planté pour la récolte.
      example: La grêle a ravagé les cultures.
      synonyms: [champ, plantation]
  analogies:
    domaines de l'esprit: [littérature, théâtre, musique, peinture, philosophie]
    héritage d'un peuple: [langue, tradition, coutume, folklore, patrimoine]
    travaux agricoles: [labour, semis, arrosage, sarclage, récolte]
- lemma: culturel
  category: adj.
  senses:
    - definition: Qui concerne les arts et la vie de l'esprit.
      example: La ville a une vie culturelle intense.
      synonyms: [artistique, intellectuel]
    - definition: Qui tient aux usages d'une société.
      example: Ces différences sont d'origine culturelle.
      antonyms: [naturel, inné]
- lemma: cœur
  category: n.m.
  etymology: Du latin cor.
  senses:
    - definition: Muscle creux de la poitrine qui fait circuler le sang.
      example: Son cœur bat très vite.
      synonyms: [palpitant (pop.)]
    - definition: Siège des sentiments et de l'amour.
      example: Cette musique me touche jusqu'au fond du cœur.
      synonyms: [âme]
    - definition: Disposition à faire du bien aux autres.
      example: Elle a beaucoup de cœur.
      synonyms: [bonté, générosité, sensibilité]
      antonyms: [dureté]
    - definition: Partie la plus intérieure ou la plus importante.
      example: Nous sommes au cœur de la forêt.
      synonyms: [centre, milieu]
      antonyms: [périphérie]
    - definition: Énergie que l'on apporte à une tâche.
      example: Il met du cœur à l'ouvrage.
      synonyms: [ardeur, entrain, zèle]
    - definition: Une des deux couleurs rouges d'un jeu de cartes, l'autre étant le carreau.
      example: Elle a joué l'as de cœur.
    - definition: Précédé de « par », de mémoire et sans erreur.
      example: Elle sait ce poème par cœur.
  analogies:
    anatomie: [oreillette, ventricule, valve, aorte, myocarde]
    rythme: [battement, pouls, pulsation, systole, diastole]
    maladies: [infarctus, arythmie, tachycardie, angor, souffle]
- lemma: curieux
  category: adj.
  etymology: Du latin curiosus, « qui a soin de ».
  senses:
    - definition: Qui a envie de voir et d'apprendre.
      example: Je suis curieux de connaître la suite.
      synonyms: [désireux, avide, impatient]
      antonyms: [indifférent]
    - definition: Qui cherche à savoir ce qui ne le regarde pas.
      example: Notre voisin est trop curieux.
      synonyms: [indiscret, fouineur (fam.)]
      antonyms: [discret]
    - definition: Qui retient l'attention en surprenant.
      example: C'est une curieuse coïncidence.
      synonyms: [étrange, singulier, étonnant, bizarre]
      antonyms: [banal]
- lemma: dame
  category: n.f.
  etymology: Du latin domina, « maîtresse de maison ».
  senses:
    - definition: Personne adulte de sexe féminin, désignée avec politesse.
      example: Une dame vous demande à l'accueil.
      synonyms: [femme]
    - definition: Figure d'un jeu de cartes, ou pièce la plus puissante aux échecs.
      example: Il a sacrifié sa dame pour faire mat.
      synonyms: [reine]
    - definition: Au pluriel, jeu où deux adversaires déplacent des pions en diagonale sur un plateau à cases.
      example: Nous avons fait une partie de dames.
- lemma: danger
  category: n.m.
  senses:
    - definition: Ce qui expose quelqu'un ou quelque chose à un mal.
      example: Le verglas est un danger pour les cyclistes.
      synonyms: [risque, menace, péril (sout.)]
      antonyms: [sécurité]
  analogies:
    avertir: [alarme, alerte, sirène, signal, tocsin]
    se protéger: [prudence, précaution, abri, casque, vigilance]
- lemma: dangereux
  category: adj.
  senses:
    - definition: Qui expose à un mal ou à un accident.
      example: Cette traversée est dangereuse.
      synonyms: [périlleux, risqué, hasardeux]
      antonyms: [sûr]
    - definition: Qui est capable de nuire.
      example: C'est un adversaire dangereux.
      synonyms: [redoutable, menaçant]
      antonyms: [inoffensif]
- lemma: danser
  category: v.
  senses:
    - definition: Mouvoir son corps en rythme, le plus souvent sur une musique.
      example: Ils ont dansé toute la nuit.
      synonyms: [se trémousser, guincher (fam.)]
    - definition: Être animé de mouvements légers.
      example: Les flammes dansent dans la cheminée.
      synonyms: [trembler, vaciller, ondoyer]
  analogies:
    au bal: [valse, tango, polka, salsa, rock, java]
    sur scène: [ballet, chorégraphie, pirouette, entrechat, tutu]
- lemma: date
  category: n.f.
  etymology: Du latin médiéval data littera, « lettre donnée ».
  senses:
    - definition: Indication du jour, du mois et de l'année.
      example: Nous avons fixé la date du départ.
      synonyms: [jour, moment]
    - definition: Événement qui compte dans l'histoire.
      example: Ce traité est une grande date pour l'Europe.
      synonyms: [événement, moment, étape]
  analogies:
    repères: [calendrier, agenda, éphéméride, millésime, quantième]
    jours fixés: [échéance, anniversaire, rendez-vous, terme, fête]
- lemma: dater
  category: v.
  senses:
    - definition: Exister depuis telle époque.
      example: Ce pont date du Moyen Âge.
    - definition: Inscrire le jour, le mois et l'année sur un document.
      example: N'oubliez pas de dater le chèque.
    - definition: Déterminer l'âge d'un objet.
      example: Le carbone permet de dater ces ossements.
    - definition: Paraître passé de mode.
      example: Ce décor commence à dater.
      synonyms: [vieillir, se démoder]
- lemma: davantage
  category: adv.
  senses:
    - definition: En quantité supérieure ou à un degré supérieur.
      example: Il faudrait dormir davantage.
      synonyms: [plus]
      antonyms: [moins]
    - definition: Pendant un temps plus long.
      example: Je ne peux pas attendre davantage.
- lemma: débat
  category: n.m.
  senses:
    - definition: Échange d'arguments entre des personnes d'avis différents.
      example: Le projet a suscité un vif débat.
      synonyms: [discussion, controverse, polémique]
    - definition: Au pluriel, examen d'un texte par une assemblée ou d'une affaire par un tribunal.
      example: Le président a clos les débats.
      synonyms: [discussion, délibération]
  analogies:
    arguments: [thèse, objection, réfutation, réplique, concession]
    participants: [orateur, contradicteur, modérateur, intervenant, auditoire]
- lemma: débattre
  category: v.
  senses:
    - definition: Examiner une question à plusieurs en opposant des arguments.
      example: Les députés débattent du budget.
      synonyms: [discuter, délibérer]
    - definition: Faire des efforts violents pour se dégager.
      labels: [pronominal]
      example: Le poisson se débat dans le filet.
      synonyms: [se démener, s'agiter, lutter]
- lemma: debout
  category: adv.
  senses:
    - definition: Sur ses pieds, ou en position verticale.
      example: Nous avons voyagé debout.
      antonyms: [assis, couché]
    - definition: Hors du lit.
      example: Elle est debout dès six heures.
    - definition: En état de résister, sans être détruit.
      example: Seul le clocher est resté debout.
- lemma: début
  category: n.m.
  senses:
    - definition: Premier moment ou première partie de quelque chose.
      example: J'ai manqué le début du film.
      synonyms: [commencement, ouverture]
      antonyms: [fin]
    - definition: Au pluriel, premiers pas dans une activité.
      example: Elle a fait ses débuts au théâtre.
- lemma: décéder
  category: v.
  etymology: Du latin decedere, « s'en aller ».
  senses:
    - definition: Cesser de vivre, en parlant d'une personne.
      example: Son père est décédé l'an dernier.
      synonyms: [mourir, s'éteindre, disparaître, trépasser (litt.)]
      antonyms: [naître]
- lemma: décembre
  category: n.m.
  etymology: Du latin december, dixième mois de l'ancienne année romaine.
  senses:
    - definition: Douzième et dernier mois de l'année, qui compte trente et un jours.
      example: Les jours sont courts en décembre.
- lemma: décevoir
  category: v.
  etymology: Du latin decipere, « tromper ».
  senses:
    - definition: Ne pas répondre aux espoirs de quelqu'un.
      example: Ce résultat m'a beaucoup déçu.
      synonyms: [désappointer, dépiter]
      antonyms: [satisfaire, combler]
- lemma: décider
  category: v.
  etymology: Du latin decidere, « trancher ».
  senses:
    - definition: Arrêter ce que l'on va faire.
      example: Nous avons décidé de déménager.
      synonyms: [choisir, résoudre (sout.)]
    - definition: Amener quelqu'un à agir.
      example: Je l'ai décidé à consulter un médecin.
      synonyms: [déterminer, pousser, amener]
      antonyms: [dissuader]
    - definition: Sortir de l'incertitude en prenant un parti.
      labels: [pronominal]
      example: Elle s'est enfin décidée à parler.
      synonyms: [se résoudre, se déterminer]
      antonyms: [hésiter]
- lemma: décision
  category: n.f.
  senses:
    - definition: Parti que l'on prend après réflexion.
      example: Ma décision est irrévocable.
      synonyms: [choix, résolution]
    - definition: Acte par lequel une autorité tranche une question.
      example: Le tribunal a rendu sa décision.
      synonyms: [jugement, verdict, arrêt, sentence]
    - definition: Qualité de celui qui agit sans hésiter.
      example: Elle a agi avec décision.
      synonyms: [détermination, fermeté, résolution]
      antonyms: [indécision]
- lemma: déclaration
  category: n.f.
  senses:
    - definition: Paroles ou écrit par lesquels on fait savoir publiquement quelque chose.
      example: La ministre fera une déclaration ce soir.
      synonyms: [annonce, communication, allocution]
    - definition: Document par lequel on informe une administration de sa situation.
      example: J'ai rempli ma déclaration de revenus.
    - definition: Paroles par lesquelles on révèle son amour.
      example: Sa déclaration l'a fait rougir.
      synonyms: [aveu]
- lemma: déclarer
  category: v.
  etymology: Du latin declarare, « rendre clair ».
  senses:
    - definition: Faire savoir de façon nette ou officielle.
      example: Il a déclaré qu'il serait candidat.
      synonyms: [annoncer, affirmer, proclamer, indiquer]
      antonyms: [taire]
    - definition: Porter à la connaissance d'une administration.
      example: Elle a déclaré le vol à la police.
      synonyms: [signaler]
      antonyms: [dissimuler]
    - definition: Commencer à se manifester.
      labels: [pronominal]
      example: Un incendie s'est déclaré dans la nuit.
      synonyms: [éclater, se déclencher, survenir]
- lemma: découvert
  category: adj.
  senses:
    - definition: Que rien ne protège ni ne cache.
      example: Elle a les épaules découvertes.
      synonyms: [nu, dénudé]
      antonyms: [couvert]
- lemma: découvert
  category: n.m.
  senses:
    - definition: Solde négatif d'un compte en banque.
      example: Il doit combler un découvert de cent euros.
      synonyms: [déficit, trou (fam.)]
- lemma: découvrir
  category: v.
  senses:
    - definition: Parvenir à connaître ce qui était caché ou ignoré.
      example: Les archéologues ont découvert une tombe.
      synonyms: [trouver, repérer, exhumer, dénicher]
    - definition: Faire pour la première fois l'expérience de quelque chose.
      example: Nous avons découvert la région à vélo.
      synonyms: [explorer, visiter]
    - definition: Laisser voir en ôtant ce qui cachait.
      example: Son sourire découvre des dents très blanches.
      synonyms: [dévoiler, révéler, montrer]
      antonyms: [cacher, couvrir]
- lemma: décrire
  category: v.
  etymology: Du latin describere.
  senses:
    - definition: Dire en détail comment est une personne ou une chose.
      example: Le témoin a décrit la scène.
      synonyms: [dépeindre, raconter, détailler, retracer]
    - definition: Suivre une ligne courbe dans son mouvement.
      example: L'aigle décrit de grands cercles.
      synonyms: [tracer, dessiner, former]
- lemma: dedans
  category: adv.
  senses:
    - definition: À l'intérieur du lieu ou de l'objet dont on parle.
      example: Ouvre la boîte, la clé est dedans.
      antonyms: [dehors]
- lemma: défaite
  category: n.f.
  senses:
    - definition: Perte d'une bataille, d'un match ou d'une élection.
      example: L'équipe a subi une lourde défaite.
      synonyms: [échec, revers, déroute, débâcle, raclée (fam.)]
      antonyms: [victoire, triomphe]
