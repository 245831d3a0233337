- lemma: emprunter
  category: v.
  senses:
    - definition: Obtenir une chose ou une somme que l'on devra rendre.
      example: Puis-je emprunter ton stylo ?
      antonyms: [prêter]
    - definition: Passer par une voie.
      example: Empruntez le passage souterrain.
      synonyms: [prendre, suivre, utiliser]
    - definition: Prendre ailleurs pour faire sien.
      example: Le français a emprunté ce mot à l'italien.
      synonyms: [prendre, reprendre]
- lemma: encore
  category: adv.
  senses:
    - definition: Indique qu'une action ou un état se prolonge.
      example: Il dort encore.
      synonyms: [toujours]
    - definition: Une fois de plus, ou en plus grande quantité.
      example: Tu as encore perdu tes clés !
    - definition: Renforce une comparaison.
      example: Il fait encore plus froid qu'hier.
- lemma: encourager
  category: v.
  senses:
    - definition: Donner à quelqu'un l'envie d'agir ou de persévérer.
      example: Ses parents l'encouragent à continuer.
      synonyms: [inciter, pousser, engager, exhorter (sout.)]
      antonyms: [décourager, dissuader]
    - definition: Aider au développement d'une activité.
      example: La ville encourage l'usage du vélo.
      synonyms: [favoriser, soutenir, promouvoir, stimuler]
      antonyms: [freiner]
- lemma: endormir
  category: v.
  senses:
    - definition: Glisser dans le sommeil.
      labels: [pronominal]
      example: Il s'est endormi devant la télévision.
      synonyms: [s'assoupir]
      antonyms: [se réveiller]
    - definition: Plonger dans un sommeil naturel ou artificiel.
      example: On l'a endormi avant l'opération.
      synonyms: [anesthésier]
      antonyms: [réveiller]
    - definition: Rendre moins vif.
      labels: [figuré]
      example: Ces promesses ont endormi sa méfiance.
      synonyms: [apaiser, calmer, engourdir]
      antonyms: [éveiller]
- lemma: endroit
  category: n.m.
  senses:
    - definition: Partie déterminée d'un espace.
      example: C'est un bel endroit pour camper.
      synonyms: [lieu, emplacement, coin, site]
    - definition: Côté d'une chose qui est fait pour être vu.
      example: Repassez le tissu sur l'endroit.
      antonyms: [envers]
- lemma: énergie
  category: n.f.
  etymology: Du grec energeia, « force en action ».
  senses:
    - definition: Force physique et morale qui pousse à agir.
      example: Elle déborde d'énergie.
      synonyms: [vitalité, dynamisme, vigueur, entrain, tonus]
      antonyms: [mollesse, apathie]
    - definition: Ce qui permet de produire du mouvement, de la chaleur ou de la lumière.
      example: Cette maison consomme peu d'énergie.
  analogies:
    sources d'énergie: [pétrole, gaz, charbon, uranium, vent, soleil, biomasse]
    produire de l'énergie: [centrale, barrage, éolienne, turbine, réacteur, pile]
- lemma: enfance
  category: n.f.
  etymology: Du latin infantia.
  senses:
    - definition: Période de la vie qui va de la naissance à l'adolescence.
      example: Il a passé son enfance à la campagne.
      synonyms: [jeunesse]
      antonyms: [vieillesse]
- lemma: enfant
  category: n.
  etymology: Du latin infans, « qui ne parle pas ».
  senses:
    - definition: Être humain qui n'a pas encore atteint l'adolescence.
      example: Des enfants jouent dans la cour.
      synonyms: [petit, gamin (fam.), gosse (fam.), môme (fam.), bambin (fam.)]
      antonyms: [adulte]
    - definition: Fils ou fille de quelqu'un.
      example: Leurs enfants sont tous mariés.
      synonyms: [rejeton (fam.)]
      antonyms: [parent]
  analogies:
    âges de l'enfant: [nouveau-né, nourrisson, bébé, écolier, adolescent]
    s'occuper des enfants: [crèche, garderie, nourrice, pédiatre, puériculture]
- lemma: enfin
  category: adv.
  senses:
    - definition: Après une longue attente.
      example: Le train est enfin arrivé.
      synonyms: [finalement]
    - definition: En dernier lieu.
      example: Je remercie enfin toute l'équipe.
      antonyms: [premièrement]
    - definition: Sert à résumer ou à corriger ce que l'on vient de dire.
      example: Il pleuvait, il ventait, enfin un temps affreux.
      synonyms: [bref]
- lemma: enfoncer
  category: v.
  senses:
    - definition: Faire pénétrer profondément, en poussant ou en frappant.
      example: Il enfonce un piquet dans le sol.
      synonyms: [planter, ficher, plonger, introduire]
      antonyms: [arracher, retirer]
    - definition: Faire céder sous un choc ou une poussée.
      example: Les pompiers ont enfoncé la porte.
      synonyms: [défoncer, forcer, briser]
    - definition: Aller vers le fond ou pénétrer loin dans un lieu.
      example: Le sentier s'enfonce dans la forêt.
      labels: [pronominal]
      synonyms: [s'engager, pénétrer]
    - definition: Aggraver la situation d'une personne déjà en difficulté.
      example: Loin de le défendre, son témoin l'a enfoncé.
      synonyms: [accabler, charger]
- lemma: engagé
  category: adj.
  senses:
    - definition: Qui met son action ou son art au service d'une cause.
      example: C'est une chanteuse engagée.
      synonyms: [militant]
      antonyms: [neutre, apolitique]
- lemma: engagement
  category: n.m.
  senses:
    - definition: Acte par lequel on se lie pour l'avenir.
      example: Il a tenu son engagement.
      synonyms: [promesse, parole, serment]
    - definition: Participation active à une cause.
      example: On salue son engagement en faveur de la paix.
      synonyms: [implication, militantisme, action]
      antonyms: [désengagement]
    - definition: Fait de prendre quelqu'un à son service.
      example: Le club annonce l'engagement d'un gardien.
      synonyms: [recrutement, embauche]
      antonyms: [renvoi]
- lemma: engager
  category: v.
  etymology: Dérivé de gage.
  senses:
    - definition: Prendre à son service.
      example: Ils ont engagé un cuisinier.
      synonyms: [embaucher, recruter]
      antonyms: [licencier, renvoyer]
    - definition: Mettre en train une action.
      example: Il est temps d'engager les négociations.
      synonyms: [commencer, entamer, ouvrir, amorcer]
      antonyms: [clore]
    - definition: Se lier par une promesse.
      labels: [pronominal]
      example: Je m'engage à vous rembourser.
      synonyms: [s'obliger]
    - definition: Entrer dans une voie, un passage.
      labels: [pronominal]
      example: Le camion s'engage dans le tunnel.
      synonyms: [entrer, pénétrer, s'enfoncer]
- lemma: enlever
  category: v.
  senses:
    - definition: Faire qu'une chose ne soit plus là où elle était.
      example: Enlève tes chaussures.
      synonyms: [retirer, ôter]
      antonyms: [mettre]
    - definition: Faire disparaître.
      example: Ce savon enlève les taches.
      synonyms: [éliminer, effacer, supprimer]
    - definition: Emmener quelqu'un de force.
      example: Des bandits ont enlevé le banquier.
      synonyms: [kidnapper, ravir (litt.)]
      antonyms: [libérer]
- lemma: ennemi
  category: n.
  etymology: Du latin inimicus, « qui n'est pas ami ».
  senses:
    - definition: Personne qui veut du mal à une autre ou s'oppose à une chose.
      example: Sa réussite lui a valu des ennemis.
      synonyms: [adversaire, détracteur, rival, opposant]
      antonyms: [ami, partisan]
    - definition: Pays ou armée que l'on combat.
      example: L'ennemi a franchi la frontière.
      synonyms: [adversaire, envahisseur]
      antonyms: [allié]
- lemma: ennuyer
  category: v.
  senses:
    - definition: Trouver le temps long.
      labels: [pronominal]
      example: Je m'ennuie le dimanche.
      synonyms: [se morfondre, s'embêter (fam.), se barber (fam.)]
      antonyms: [s'amuser]
    - definition: Fatiguer par manque d'intérêt.
      example: Ses discours ennuient tout le monde.
      synonyms: [lasser, assommer (fam.), raser (fam.)]
      antonyms: [intéresser, captiver]
    - definition: Causer du souci ou de la gêne.
      example: Cela m'ennuie de te laisser seul.
      synonyms: [contrarier, gêner, tracasser, embêter (fam.)]
- lemma: énorme
  category: adj.
  etymology: Du latin enormis, « qui sort de la règle ».
  senses:
    - definition: Qui dépasse de beaucoup la taille ou l'importance habituelle.
      example: Un énorme rocher barre la route.
      synonyms: [gigantesque, immense, colossal, monumental]
      antonyms: [minuscule, infime]
- lemma: enquête
  category: n.f.
  senses:
    - definition: Ensemble de recherches menées pour établir des faits.
      example: La police poursuit son enquête.
      synonyms: [investigation, recherche, instruction]
    - definition: Étude d'une question à partir de réponses et de témoignages.
      example: Une enquête révèle que les jeunes dorment peu.
      synonyms: [sondage, étude]
  analogies:
    mener l'enquête: [inspecteur, détective, interrogatoire, perquisition, filature]
    éléments de l'enquête: [indice, preuve, suspect, témoin, mobile, alibi]
- lemma: enregistrer
  category: v.
  etymology: Dérivé de registre.
  senses:
    - definition: Fixer des sons, des images ou des données sur un support.
      example: Pense à enregistrer ton fichier.
      synonyms: [sauvegarder, stocker]
      antonyms: [effacer]
    - definition: Inscrire officiellement.
      example: Nous avons enregistré votre demande.
      synonyms: [noter, consigner, inscrire]
    - definition: Constater un résultat, un phénomène.
      example: On enregistre une hausse des ventes.
      synonyms: [observer, constater, relever]
- lemma: enseignant
  category: n.
  senses:
    - definition: Personne dont le métier est de faire la classe ou de donner des cours.
      example: Les enseignants préparent la rentrée.
      synonyms: [professeur, instituteur, maître, prof (fam.)]
- lemma: enseignement
  category: n.m.
  senses:
    - definition: Action de transmettre des connaissances ; métier et institutions qui s'y consacrent.
      example: Tous les enfants ont droit à un enseignement de qualité.
      synonyms: [instruction, éducation, formation]
    - definition: Ce que l'expérience apprend.
      example: Tirons les enseignements de cet échec.
      synonyms: [leçon, conclusion]
  analogies:
    lieux d'enseignement: [école, collège, lycée, université, conservatoire]
    formes d'enseignement: [cours, leçon, séminaire, conférence, tutorat, stage]
- lemma: enseigner
  category: v.
  senses:
    - definition: Transmettre un savoir ou un savoir-faire.
      example: Elle leur enseigne la géométrie.
      synonyms: [apprendre, inculquer, expliquer]
- lemma: ensemble
  category: adv.
  etymology: Du latin insimul, « à la fois ».
  senses:
    - definition: L'un avec l'autre, les uns avec les autres.
      example: Nous avons pris cette décision ensemble.
      synonyms: [conjointement, collectivement]
      antonyms: [séparément]
    - definition: En même temps.
      example: Ne parlez pas tous ensemble.
      synonyms: [simultanément]
      antonyms: [successivement]
- lemma: ensemble
  category: n.m.
  senses:
    - definition: Réunion d'éléments qui forment un tout.
      example: L'ensemble du personnel est invité.
      synonyms: [totalité, intégralité]
      antonyms: [partie]
    - definition: Groupe de musiciens ou de chanteurs.
      example: Elle joue dans un ensemble baroque.
      synonyms: [formation, orchestre, groupe]
    - definition: Tenue composée de vêtements assortis.
      example: Elle porte un ensemble de lin.
- lemma: ensuite
  category: adv.
  senses:
    - definition: Après cela, dans le temps ou dans l'espace.
      example: Mange d'abord, tu joueras ensuite.
      synonyms: [après, ultérieurement]
      antonyms: [avant, auparavant]
- lemma: entendre
  category: v.
  etymology: Du latin intendere, « tendre vers ».
  senses:
    - definition: Percevoir par l'oreille.
      example: J'entends des pas dans l'escalier.
      synonyms: [percevoir, distinguer, ouïr (vieilli)]
    - definition: Avoir de bons rapports ou se mettre d'accord.
      example: Ces deux collègues s'entendent très bien.
      labels: [pronominal]
      synonyms: [s'accorder]
      antonyms: [se disputer]
    - definition: Vouloir dire.
      example: Qu'entendez-vous par là ?
    - definition: Avoir la ferme intention de faire quelque chose.
      labels: [soutenu]
      example: Elle entend rester libre.
      synonyms: [vouloir, compter, prétendre]
  analogies:
    faculté d'entendre: [ouïe, oreille, tympan, audition, acoustique]
    mal entendre: [sourd, malentendant, surdité, acouphène, inaudible]
- lemma: entier
  category: adj.
  etymology: Du latin integer, « intact ».
  senses:
    - definition: Dont aucune partie ne manque.
      example: Elle a lu l'œuvre entière de Colette.
      synonyms: [complet, intégral]
      antonyms: [partiel, incomplet]
    - definition: Qui est sans réserve.
      example: Vous avez mon entière confiance.
      synonyms: [total, absolu, plein]
    - definition: Qui n'admet aucun compromis.
      example: Elle a un caractère entier.
      synonyms: [intransigeant, inflexible]
      antonyms: [souple]
- lemma: entièrement
  category: adv.
  senses:
    - definition: En totalité, sans restriction.
      example: La maison a été entièrement rénovée.
      synonyms: [complètement, totalement, intégralement]
      antonyms: [partiellement]
- lemma: entourer
  category: v.
  senses:
    - definition: Être ou mettre de tous les côtés de quelque chose.
      example: Un mur entoure le parc.
      synonyms: [encercler, ceinturer, enclore, ceindre (litt.)]
    - definition: Apporter sa présence et son affection à quelqu'un.
      example: Ses amis l'ont beaucoup entourée.
      synonyms: [soutenir, épauler, réconforter]
      antonyms: [délaisser]
- lemma: entraîner
  category: v.
  senses:
    - definition: Avoir pour conséquence.
      example: La grève a entraîné des retards.
      synonyms: [provoquer, causer, occasionner, engendrer]
    - definition: Emmener avec soi, de gré ou de force.
      example: Le courant entraîne la barque.
      synonyms: [emporter, pousser, charrier]
      antonyms: [retenir]
    - definition: Préparer par des exercices répétés.
      example: Elle entraîne de jeunes nageurs.
      synonyms: [former, préparer, exercer]
- lemma: entrée
  category: n.f.
  senses:
    - definition: Action de pénétrer dans un lieu ou d'être admis dans un groupe.
      example: Il prépare son entrée à l'université.
      synonyms: [admission, arrivée]
      antonyms: [sortie]
    - definition: Endroit par où l'on pénètre dans un lieu ; première pièce d'un logement.
      example: Attends-moi dans l'entrée.
      synonyms: [vestibule, hall]
    - definition: Plat servi au début du repas.
      example: Comme entrée, je prendrai une salade.
      synonyms: [hors-d'œuvre]
    - definition: Droit d'assister à un spectacle, de visiter un lieu.
      example: J'ai deux entrées pour le musée.
      synonyms: [billet, place, ticket]
- lemma: entreprise
  category: n.f.
  senses:
    - definition: Organisation qui produit des biens ou des services pour les vendre.
      example: Elle a créé sa propre entreprise.
      synonyms: [société, affaire, firme, compagnie, boîte (fam.)]
    - definition: Action d'envergure dans laquelle on se lance.
      example: Traverser ce désert est une entreprise risquée.
      synonyms: [projet, opération, aventure]
  analogies:
    personnes de l'entreprise: [patron, cadre, salarié, actionnaire, associé, apprenti]
    vie de l'entreprise: [capital, bilan, bénéfice, fusion, filiale, faillite]
- lemma: entrer
  category: v.
  etymology: Du latin intrare.
  senses:
    - definition: Passer du dehors au dedans.
      example: Elle entre dans la salle.
      synonyms: [pénétrer, s'introduire, rentrer]
      antonyms: [sortir]
    - definition: Devenir membre d'un groupe ou commencer à être dans un état.
      example: Il est entré dans l'armée à vingt ans.
      synonyms: [s'engager, s'enrôler]
    - definition: Fournir des données à un appareil.
      example: Entrez votre code.
      synonyms: [saisir, taper, composer]
- lemma: entretenir
  category: v.
  senses:
    - definition: Garder en bon état.
      example: Il entretient bien son jardin.
      synonyms: [soigner, tenir]
      antonyms: [négliger]
    - definition: Faire durer.
      example: Les petits cadeaux entretiennent l'amitié.
      synonyms: [maintenir, nourrir, cultiver]
    - definition: Fournir à quelqu'un de quoi vivre.
      example: Elle entretient toute sa famille.
      synonyms: [nourrir]
    - definition: Avoir une conversation.
      labels: [pronominal]
      example: Je me suis entretenu avec le maire.
      synonyms: [parler, discuter, converser (sout.)]
- lemma: entretien
  category: n.m.
  senses:
    - definition: Conversation suivie sur un sujet précis.
      example: La directrice m'a accordé un entretien.
      synonyms: [entrevue, rendez-vous, audience]
    - definition: Soins qui gardent une chose en bon état.
      example: L'entretien de la chaudière est annuel.
      synonyms: [maintenance, révision]
- lemma: envelopper
  category: v.
  senses:
    - definition: Couvrir de tous côtés d'une matière souple.
      example: Enveloppez les verres dans du papier.
      synonyms: [emballer, empaqueter]
      antonyms: [déballer]
    - definition: Entourer complètement.
      example: La brume enveloppe la vallée.
      synonyms: [recouvrir, baigner, noyer, voiler]
- lemma: envie
  category: n.f.
  etymology: Du latin invidia, « jalousie ».
  senses:
    - definition: Désir ou besoin d'avoir, de faire quelque chose.
      example: J'ai une grande envie de voyager.
      synonyms: [désir, besoin, soif]
    - definition: Dépit ressenti devant le bonheur ou les biens d'autrui.
      example: Sa fortune suscite l'envie.
      synonyms: [jalousie, convoitise]
- lemma: environ
  category: adv.
  senses:
    - definition: À peu près.
      example: Le trajet dure environ deux heures.
      synonyms: [approximativement]
      antonyms: [exactement, précisément]
- lemma: environnement
  category: n.m.
  senses:
    - definition: Ensemble des milieux naturels dont dépendent les êtres vivants.
      example: Chacun doit protéger l'environnement.
      synonyms: [nature, planète]
    - definition: Conditions dans lesquelles on vit ou on travaille.
      example: Il a grandi dans un environnement stimulant.
      synonyms: [milieu, cadre, contexte, entourage]
  analogies:
    atteintes à l'environnement: [pollution, déforestation, déchet, pesticide, réchauffement]
    protéger l'environnement: [écologie, recyclage, compost, reboisement, sobriété]
- lemma: envisager
  category: v.
  etymology: Dérivé de visage.
  senses:
    - definition: Avoir comme projet possible.
      example: Ils envisagent de déménager.
      synonyms: [projeter, prévoir]
      antonyms: [exclure]
    - definition: Examiner par la pensée.
      example: Envisageons toutes les hypothèses.
      synonyms: [considérer, examiner, étudier]
- lemma: envoyé
  category: n.
  senses:
    - definition: Personne chargée d'aller remplir une mission quelque part.
      example: Le roi a reçu l'envoyé du sultan.
      synonyms: [émissaire, messager, représentant, délégué, ambassadeur]
- lemma: envoyer
  category: v.
  etymology: Du bas latin inviare, de via, « route ».
  senses:
    - definition: Faire parvenir quelque chose à quelqu'un.
      example: Je t'envoie le colis demain.
      synonyms: [expédier, adresser, poster, transmettre]
      antonyms: [recevoir]
    - definition: Faire aller quelqu'un quelque part.
      example: Le journal a envoyé un reporter sur place.
      synonyms: [dépêcher, déléguer, détacher]
      antonyms: [rappeler]
    - definition: Projeter dans une direction.
      example: Envoie-moi le ballon !
      synonyms: [lancer, jeter, passer]
  analogies:
    envoyer du courrier: [enveloppe, timbre, adresse, expéditeur, destinataire, affranchir]
