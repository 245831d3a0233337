- lemma: sport
  category: n.m.
  etymology: Emprunté à l'anglais, de l'ancien français desport, « divertissement ».
  senses:
    - definition: Activité physique pratiquée pour le plaisir, la santé ou la compétition.
      example: Elle fait du sport deux fois par semaine.
      synonyms: [exercice]
    - definition: Chaque forme de cette activité, avec ses règles.
      example: Le judo est un sport de combat.
      synonyms: [discipline]
  analogies:
    disciplines: [football, rugby, tennis, natation, athlétisme, cyclisme, ski]
    compétition: [match, tournoi, championnat, arbitre, médaille, record]
    lieux: [stade, gymnase, piscine, piste, patinoire]
- lemma: sportif
  category: adj.
  senses:
    - definition: Qui concerne les exercices physiques et leurs compétitions.
      example: Il s'est inscrit dans un club sportif.
    - definition: Qui fait beaucoup d'exercice, ou en a l'apparence.
      example: Elle a une allure sportive.
      synonyms: [athlétique]
    - definition: Qui respecte les règles et l'adversaire.
      example: Ce geste n'est pas très sportif.
      synonyms: [loyal, fair-play]
      antonyms: [déloyal]
- lemma: sportif
  category: n.m.
  senses:
    - definition: Personne qui s'entraîne à une discipline physique.
      example: C'est un sportif de haut niveau.
      synonyms: [athlète]
- lemma: stade
  category: n.m.
  etymology: Du grec stadion, mesure de longueur et piste de course.
  senses:
    - definition: Terrain de sport, souvent entouré de gradins.
      example: Le stade est plein pour la finale.
    - definition: Moment distinct d'une évolution.
      example: Le projet en est à son dernier stade.
      synonyms: [phase, étape, degré, palier]
  analogies:
    installations: [pelouse, piste, gradin, tribune, vestiaire]
    jour de match: [supporteur, arbitre, équipe, mi-temps, score]
- lemma: star
  category: n.f.
  etymology: Mot anglais, « étoile ».
  senses:
    - definition: Personne très célèbre du cinéma, de la chanson ou du sport.
      example: Les stars montent les marches du festival.
      synonyms: [vedette, célébrité, étoile, idole]
      antonyms: [inconnu]
- lemma: station
  category: n.f.
  etymology: Du latin statio, de stare, « se tenir debout ».
  senses:
    - definition: Lieu où les véhicules de transport prennent des voyageurs.
      example: Descendez à la prochaine station.
      synonyms: [arrêt, gare, halte]
    - definition: Lieu de séjour à la mer, à la montagne ou aux eaux.
      example: Cette station de ski ouvre en décembre.
    - definition: Installation destinée à des observations, à des émissions ou à un service.
      example: La station météorologique annonce du gel.
      synonyms: [centre, poste]
    - definition: Façon de se tenir.
      example: La station debout lui est pénible.
      synonyms: [position, posture]
- lemma: statistique
  category: n.f.
  senses:
    - definition: Science qui recueille et interprète des données chiffrées sur de grands ensembles.
      example: Elle enseigne la statistique.
    - definition: Donnée chiffrée relative à une catégorie de faits.
      example: Les statistiques du chômage sont publiées.
      synonyms: [chiffre, donnée]
  analogies:
    mesures: [moyenne, médiane, pourcentage, variance, fréquence]
    enquêtes: [sondage, recensement, échantillon, graphique, estimation]
- lemma: statut
  category: n.m.
  etymology: Du latin statutum, « ce qui est établi ».
  senses:
    - definition: Situation d'une personne ou d'un groupe au regard du droit ou de la société.
      example: Il a obtenu le statut de réfugié.
      synonyms: [qualité, condition, état]
    - definition: Au pluriel, texte qui fixe le fonctionnement d'une association, d'une société.
      example: L'assemblée a modifié les statuts.
      synonyms: [règlement, charte]
- lemma: stratégie
  category: n.f.
  etymology: Du grec stratêgos, « chef d'armée ».
  senses:
    - definition: Ensemble d'actions coordonnées en vue d'un but.
      example: L'entreprise change de stratégie.
      synonyms: [plan, tactique, politique, méthode]
    - definition: Art de conduire une guerre dans son ensemble.
      example: Ce général a écrit un traité de stratégie.
- lemma: structure
  category: n.f.
  etymology: Du latin structura, de struere, « bâtir ».
  senses:
    - definition: Manière dont les parties d'un tout sont disposées.
      example: Étudiez la structure de ce poème.
      synonyms: [organisation, composition, architecture, agencement]
    - definition: Ensemble des éléments qui portent un ouvrage.
      example: La tour a une structure métallique.
      synonyms: [ossature, armature, charpente]
    - definition: Organisme qui remplit une fonction.
      example: La ville manque de structures d'accueil.
      synonyms: [établissement, centre, organisme]
- lemma: stupide
  category: adj.
  etymology: Du latin stupidus, « frappé de stupeur ».
  senses:
    - definition: Qui manque d'intelligence ou de bon sens.
      example: Quelle question stupide !
      synonyms: [bête, idiot, sot, absurde, inepte]
      antonyms: [intelligent, sensé]
- lemma: style
  category: n.m.
  etymology: Du latin stilus, « poinçon pour écrire ».
  senses:
    - definition: Manière d'écrire ou de s'exprimer.
      example: Cet auteur a un style limpide.
      synonyms: [écriture, plume, langue, prose]
    - definition: Ensemble des traits propres à un art, à une époque.
      example: L'église est de style gothique.
      synonyms: [facture, genre]
    - definition: Manière personnelle de se vêtir ou d'agir.
      example: Elle a changé de style.
      synonyms: [allure, genre, look (fam.)]
- lemma: subir
  category: v.
  etymology: Du latin subire, « aller sous ».
  senses:
    - definition: Être atteint malgré soi par quelque chose de pénible.
      example: L'équipe a subi une lourde défaite.
      synonyms: [essuyer, connaître, endurer, encaisser (fam.)]
      antonyms: [infliger]
    - definition: Être l'objet d'une opération, d'un examen, d'un changement.
      example: Il doit subir une visite médicale.
      synonyms: [passer]
- lemma: succès
  category: n.m.
  etymology: Du latin successus.
  senses:
    - definition: Heureux résultat.
      example: L'opération est un succès.
      synonyms: [réussite, victoire, triomphe]
      antonyms: [échec]
    - definition: Faveur du public ; œuvre qui l'obtient.
      example: Ce chanteur connaît un grand succès.
      synonyms: [popularité, vogue, renommée]
      antonyms: [insuccès]
- lemma: sud
  category: n.m.
  senses:
    - definition: Point cardinal opposé à la direction de l'étoile Polaire.
      example: La terrasse est exposée au sud.
      synonyms: [midi]
      antonyms: [nord]
    - definition: Partie d'un pays située de ce côté.
      example: Ils vivent dans le sud de la France.
      synonyms: [midi]
      antonyms: [nord]
- lemma: suffire
  category: v.
  etymology: Du latin sufficere.
  senses:
    - definition: Être en assez grande quantité, ou assez efficace, pour ce que l'on veut.
      example: Deux heures suffiront.
    - definition: Contenter quelqu'un sans qu'il faille davantage.
      example: Votre parole me suffit.
- lemma: suffisamment
  category: adv.
  senses:
    - definition: Autant qu'il le faut.
      example: Tu n'as pas suffisamment dormi.
      synonyms: [assez]
      antonyms: [insuffisamment]
- lemma: suggérer
  category: v.
  etymology: Du latin suggerere, « porter sous ».
  senses:
    - definition: Avancer une idée sans l'imposer.
      example: Je suggère de partir tôt.
      synonyms: [proposer, conseiller, recommander]
    - definition: Faire naître une idée, une image sans l'exprimer.
      example: Cette musique suggère le bruit des vagues.
      synonyms: [évoquer, rappeler]
- lemma: suisse
  category: adj.
  senses:
    - definition: Du pays alpin dont les autorités fédérales siègent à Berne.
      example: L'horlogerie suisse est réputée.
      synonyms: [helvétique, helvète]
- lemma: suite
  category: n.f.
  senses:
    - definition: Ce qui vient après.
      example: J'attends la suite de l'histoire.
      synonyms: [continuation, prolongement]
      antonyms: [début]
    - definition: Ensemble de choses qui viennent l'une après l'autre.
      example: Ce fut une suite de malentendus.
      synonyms: [série, succession, enchaînement]
    - definition: Ce qui résulte d'un fait.
      example: Il souffre des suites de son accident.
      synonyms: [conséquence, séquelle, effet]
      antonyms: [cause]
    - definition: Ensemble des gens qui accompagnent un haut personnage.
      example: Le prince arrive avec sa suite.
      synonyms: [escorte, cortège, entourage]
    - definition: Appartement dans un hôtel de luxe.
      example: Ils ont réservé une suite.
- lemma: suivant
  category: adj.
  senses:
    - definition: Qui vient juste après.
      example: Tournez à la page suivante.
      antonyms: [précédent]
    - definition: Qui va être énoncé.
      example: Retenez la règle suivante.
- lemma: suivant
  category: prép.
  senses:
    - definition: Conformément à, en fonction de.
      example: Le tarif varie suivant l'âge.
      synonyms: [selon]
- lemma: suivi
  category: n.m.
  senses:
    - definition: Contrôle régulier d'une personne ou d'une affaire sur une longue période.
      example: Cette maladie exige un suivi médical.
      synonyms: [surveillance, contrôle, accompagnement]
- lemma: suivi
  category: adj.
  senses:
    - definition: Qui se fait sans interruption.
      example: Ils entretiennent une correspondance suivie.
      synonyms: [régulier, continu, assidu]
      antonyms: [irrégulier]
- lemma: suivre
  category: v.
  etymology: Du latin sequi.
  senses:
    - definition: Aller derrière quelqu'un ou quelque chose qui se déplace.
      example: Son chien le suit partout.
      synonyms: [accompagner, escorter, talonner]
      antonyms: [précéder]
    - definition: Venir après dans le temps ou dans un ordre.
      example: Un débat suivra la projection.
      antonyms: [précéder]
    - definition: Aller le long de.
      example: Suivez la rivière jusqu'au pont.
      synonyms: [longer, côtoyer]
    - definition: Se conformer à.
      example: Elle a suivi mes conseils.
      synonyms: [écouter, appliquer, respecter, observer]
    - definition: Porter une attention continue à un cours, à un événement.
      example: Il suit le match à la télévision.
      synonyms: [regarder]
    - definition: Comprendre au fur et à mesure.
      example: Je ne vous suis plus.
      synonyms: [comprendre]
- lemma: sujet
  category: n.m.
  etymology: Du latin subjectus, « placé dessous ».
  senses:
    - definition: Ce dont on parle, ce dont traite une œuvre.
      example: Quel est le sujet de la conférence ?
      synonyms: [thème, objet, propos, matière]
    - definition: Ce qui fait naître un sentiment, une action.
      example: L'argent est un sujet de dispute.
      synonyms: [motif, cause, source]
    - definition: Fonction du mot avec lequel le verbe s'accorde.
      labels: [grammaire]
      example: Soulignez le sujet de la phrase.
    - definition: Personne soumise à un souverain.
      example: Le roi s'adresse à ses sujets.
    - definition: Individu que l'on observe.
      example: L'étude porte sur des sujets âgés.
      synonyms: [individu, personne, patient]
- lemma: super
  category: adj.
  etymology: Du latin super, « au-dessus ».
  senses:
    - definition: Qui plaît énormément.
      labels: [familier]
      example: Cette soirée était super.
      synonyms: [formidable, génial (fam.), épatant (fam.), extra (fam.)]
      antonyms: [nul (fam.)]
- lemma: superbe
  category: adj.
  etymology: Du latin superbus, « orgueilleux ».
  senses:
    - definition: D'une beauté éclatante.
      example: La vue est superbe.
      synonyms: [magnifique, splendide, admirable, sublime]
      antonyms: [affreux, laid]
- lemma: supérieur
  category: adj.
  etymology: Du latin superior, « plus haut ».
  senses:
    - definition: Situé plus haut.
      example: Les chambres sont à l'étage supérieur.
      antonyms: [inférieur]
    - definition: Qui l'emporte en quantité, en valeur ou en rang.
      example: Son salaire est supérieur au mien.
      antonyms: [inférieur]
    - definition: Qui marque du dédain.
      example: Il prend un air supérieur.
      synonyms: [hautain, condescendant, arrogant, suffisant]
      antonyms: [humble]
- lemma: supérieur
  category: n.m.
  senses:
    - definition: Personne sous les ordres de qui l'on travaille.
      example: Parlez-en à votre supérieur.
      synonyms: [chef, responsable, patron]
      antonyms: [subordonné]
- lemma: supplémentaire
  category: adj.
  senses:
    - definition: Qui s'ajoute à ce qui existe ou était prévu.
      example: Ce choix entraîne des frais supplémentaires.
      synonyms: [additionnel, complémentaire]
- lemma: supporter
  category: v.
  etymology: Du latin supportare.
  senses:
    - definition: Subir sans faiblir ou sans protester.
      example: Elle supporte mal la douleur.
      synonyms: [endurer, tolérer, accepter]
    - definition: Recevoir le poids de.
      example: Ces poutres supportent le toit.
      synonyms: [soutenir, porter]
    - definition: Avoir à sa charge.
      example: Le vendeur supportera les frais.
      synonyms: [assumer, payer]
    - definition: Encourager un sportif ou une équipe ; cet emploi, venu de l'anglais, est critiqué.
      labels: [sport, familier]
      example: Il supporte le club de sa ville.
      synonyms: [soutenir, encourager]
- lemma: supposer
  category: v.
  senses:
    - definition: Tenir pour probable, ou admettre par hypothèse.
      example: Je suppose que tu as faim.
      synonyms: [présumer, imaginer, penser, croire]
    - definition: Avoir pour condition nécessaire.
      example: Ce métier suppose de la patience.
      synonyms: [impliquer, exiger, demander, réclamer]
      antonyms: [exclure]
- lemma: supprimer
  category: v.
  etymology: Du latin supprimere, « enfoncer, étouffer ».
  senses:
    - definition: Mettre fin à l'existence de quelque chose.
      example: Cette taxe a été supprimée.
      synonyms: [abolir, annuler, abroger]
      antonyms: [créer, maintenir]
    - definition: Ôter d'un ensemble.
      example: Supprimez ce paragraphe.
      synonyms: [enlever, retirer, effacer, retrancher]
      antonyms: [ajouter]
    - definition: Faire mourir quelqu'un qui gêne.
      example: Les bandits ont supprimé le témoin.
      synonyms: [tuer, éliminer, assassiner, liquider (fam.)]
- lemma: sûr
  category: adj.
  etymology: Du latin securus, « sans souci ».
  senses:
    - definition: Qui n'a aucun doute.
      example: Je suis sûr de l'avoir vu.
      synonyms: [certain, convaincu]
      antonyms: [incertain]
    - definition: Dont on ne peut douter, à quoi l'on peut se fier.
      example: Je le tiens de source sûre.
      synonyms: [fiable, sérieux, certain]
      antonyms: [douteux]
    - definition: Sans danger.
      example: Ce quartier est sûr.
      synonyms: [tranquille]
      antonyms: [dangereux]
- lemma: sœur
  category: n.f.
  etymology: Du latin soror.
  senses:
    - definition: Fille ou femme née des mêmes parents qu'une autre personne.
      example: Ma sœur a deux ans de plus que moi.
      synonyms: [frangine (fam.)]
    - definition: Femme qui a prononcé des vœux dans une congrégation.
      example: Les sœurs tiennent un dispensaire.
      synonyms: [religieuse, nonne, moniale]
  analogies:
    fratrie: [frère, aîné, cadet, benjamin, jumeau, demi-sœur]
    vie religieuse: [couvent, cloître, voile, abbesse, novice]
- lemma: sûrement
  category: adv.
  senses:
    - definition: Selon toute vraisemblance.
      example: Il a sûrement oublié.
      synonyms: [certainement, probablement, vraisemblablement]
    - definition: Sans risque d'échec.
      example: Elle progresse lentement mais sûrement.
      synonyms: [immanquablement, infailliblement]
- lemma: surface
  category: n.f.
  senses:
    - definition: Partie extérieure d'un corps, limite supérieure d'un liquide.
      example: Des feuilles flottent à la surface de l'étang.
      antonyms: [fond]
    - definition: Mesure d'une étendue.
      example: Calculez la surface du terrain.
      synonyms: [superficie, aire, étendue]
    - definition: Ce qui se voit d'abord, par opposition à l'essentiel.
      example: Son calme n'est que de surface.
      synonyms: [façade, apparence]
      antonyms: [profondeur]
- lemma: surprendre
  category: v.
  senses:
    - definition: Frapper l'esprit par un caractère inattendu.
      example: Sa décision m'a surpris.
      synonyms: [étonner, déconcerter, stupéfier, ébahir]
    - definition: Arriver sur quelqu'un qui ne s'y attend pas.
      example: On l'a surpris en train de tricher.
      synonyms: [prendre, attraper, pincer (fam.)]
    - definition: Découvrir par hasard ce qui était caché.
      example: J'ai surpris leur secret.
      synonyms: [découvrir, déceler]
- lemma: surprise
  category: n.f.
  senses:
    - definition: Émotion causée par quelque chose d'inattendu.
      example: Elle n'a pas caché sa surprise.
      synonyms: [étonnement, stupéfaction, stupeur, ébahissement]
    - definition: Événement, plaisir ou présent auquel on ne s'attend pas.
      example: J'ai une surprise pour toi.
- lemma: surtout
  category: adv.
  senses:
    - definition: Plus que le reste.
      example: Elle lit surtout des romans.
      synonyms: [principalement, essentiellement, particulièrement]
    - definition: Renforce un ordre ou un conseil.
      example: Surtout, ne dis rien.
- lemma: surveiller
  category: v.
  senses:
    - definition: Observer avec attention pour protéger ou contrôler.
      example: Peux-tu surveiller les enfants ?
      synonyms: [garder]
    - definition: Observer les faits et gestes d'une personne suspecte.
      example: La police le surveille depuis un mois.
      synonyms: [épier, espionner, guetter, filer]
    - definition: Être attentif à ce que l'on dit ou fait.
      example: Surveille ton langage.
      synonyms: [contrôler, soigner]
      antonyms: [négliger]
- lemma: survenir
  category: v.
  senses:
    - definition: Arriver de façon imprévue.
      example: Un incident est survenu pendant le vol.
      synonyms: [se produire, arriver, advenir, intervenir]
