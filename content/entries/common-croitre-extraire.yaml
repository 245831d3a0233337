- lemma: croître
  category: v.
  etymology: Du latin crescere.
  senses:
    - definition: Devenir plus grand ou plus important.
      example: La population ne cesse de croître.
      synonyms: [augmenter, grandir, progresser]
      antonyms: [décroître, diminuer]
    - definition: Se développer, en parlant d'une plante.
      example: L'olivier croît en terrain sec.
      synonyms: [pousser, prospérer]
- lemma: cultiver
  category: v.
  senses:
    - definition: Travailler la terre pour y faire pousser des plantes.
      example: Ils cultivent dix hectares.
      synonyms: [exploiter, travailler]
    - definition: Entretenir avec soin.
      example: Elle cultive ses dons.
      labels: [figuré]
      synonyms: [développer, entretenir, perfectionner]
      antonyms: [négliger]
    - definition: Enrichir son esprit.
      example: Il lit pour se cultiver.
      labels: [pronominal]
      synonyms: [s'instruire, apprendre, se former]
- lemma: débuter
  category: v.
  senses:
    - definition: Entrer dans sa première phase.
      example: Le spectacle débute à vingt heures.
      synonyms: [commencer, démarrer, s'ouvrir]
      antonyms: [finir]
    - definition: Faire ses premiers pas dans une activité.
      example: Elle a débuté au théâtre.
      synonyms: [commencer, se lancer]
- lemma: déchirer
  category: v.
  senses:
    - definition: Mettre en morceaux en tirant.
      example: Elle a déchiré la lettre.
      synonyms: [déchiqueter]
    - definition: Diviser ou faire souffrir cruellement.
      example: La guerre civile déchire le pays.
      labels: [figuré]
      synonyms: [diviser, ravager, meurtrir]
- lemma: décourager
  category: v.
  senses:
    - definition: Ôter l'énergie ou l'espoir à.
      example: Cet échec l'a découragé.
      synonyms: [démoraliser, abattre, démotiver]
      antonyms: [encourager]
    - definition: Ôter l'envie d'agir.
      example: On l'a découragée de partir.
      synonyms: [dissuader]
- lemma: défier
  category: v.
  senses:
    - definition: Inviter à se mesurer à soi.
      example: Il m'a défié aux échecs.
    - definition: Refuser de se soumettre à.
      example: Elle défie l'autorité.
      synonyms: [braver, narguer]
    - definition: Ne pas accorder sa confiance.
      example: Défiez-vous des apparences.
      labels: [pronominal, soutenu]
      synonyms: [se méfier]
      antonyms: [se fier]
- lemma: définitif
  category: adj.
  etymology: Du latin definitivus.
  senses:
    - definition: Sur quoi l'on ne reviendra pas.
      example: Ma décision est définitive.
      synonyms: [irrévocable, ferme, irréversible]
      antonyms: [provisoire]
- lemma: délivrer
  category: v.
  senses:
    - definition: Rendre la liberté à.
      example: La police a délivré les otages.
      synonyms: [libérer]
      antonyms: [emprisonner]
    - definition: Débarrasser d'un mal.
      example: Cet aveu l'a délivré d'un grand poids.
      synonyms: [soulager, libérer, décharger]
    - definition: Remettre officiellement.
      example: La mairie délivre ce certificat.
      synonyms: [fournir, remettre, établir]
- lemma: déployer
  category: v.
  senses:
    - definition: Ouvrir dans toute son étendue.
      example: L'aigle déploie ses ailes.
      synonyms: [étendre, ouvrir, déplier]
      antonyms: [replier]
    - definition: Mettre en œuvre largement.
      example: Elle a déployé toute son énergie.
      synonyms: [employer, mobiliser, prodiguer]
- lemma: dépouiller
  category: v.
  etymology: Du latin despoliare.
  senses:
    - definition: Priver quelqu'un de ce qu'il possède.
      example: Des brigands ont dépouillé les voyageurs.
      synonyms: [dévaliser, détrousser (litt.), voler]
    - definition: Examiner un à un des documents.
      example: Elle dépouille les archives du village.
      synonyms: [analyser, éplucher (fam.), étudier]
- lemma: dérober
  category: v.
  senses:
    - definition: Prendre furtivement le bien d'autrui.
      example: On lui a dérobé sa montre.
      labels: [soutenu]
      synonyms: [voler, subtiliser, chiper (fam.), piquer (fam.)]
      antonyms: [restituer]
    - definition: Éviter de faire face.
      example: Il se dérobe à ses obligations.
      labels: [pronominal]
      synonyms: [se soustraire, échapper]
    - definition: Cesser de soutenir.
      example: Ses jambes se dérobèrent sous elle.
      labels: [pronominal]
      synonyms: [fléchir, céder, flancher (fam.)]
- lemma: désagréable
  category: adj.
  senses:
    - definition: Qui cause une impression pénible.
      example: Une odeur désagréable monte de la cave.
      synonyms: [déplaisant, incommodant, gênant]
      antonyms: [agréable]
    - definition: Qui manque d'amabilité.
      example: Le vendeur a été désagréable.
      synonyms: [désobligeant, revêche, discourtois]
      antonyms: [aimable]
- lemma: détacher
  category: v.
  senses:
    - definition: Libérer de ses liens ou séparer d'un ensemble.
      example: Détachez la barque avant de monter.
      synonyms: [délier, libérer, décrocher]
      antonyms: [attacher]
    - definition: Apparaître nettement sur un fond.
      example: Le clocher se détache sur le ciel.
      labels: [pronominal]
      synonyms: [se découper, se profiler, ressortir]
    - definition: Perdre peu à peu son affection ou son intérêt.
      example: Elle s'est détachée de ses anciens amis.
      labels: [pronominal]
      synonyms: [s'éloigner, se désintéresser]
      antonyms: [s'attacher]
- lemma: dévorer
  category: v.
  etymology: Du latin devorare.
  senses:
    - definition: Manger avec avidité.
      example: Il a dévoré son repas.
      synonyms: [engloutir, avaler, engouffrer (fam.)]
      antonyms: [grignoter]
    - definition: Lire très vite, avec passion.
      example: J'ai dévoré ce roman en une nuit.
      labels: [figuré]
    - definition: Faire souffrir sans répit.
      example: La jalousie le dévore.
      labels: [figuré]
      synonyms: [ronger, consumer, tourmenter]
- lemma: différer
  category: v.
  etymology: Du latin differre.
  senses:
    - definition: Ne pas être semblable.
      example: Nos avis diffèrent sur ce point.
      synonyms: [diverger, s'opposer]
      antonyms: [concorder]
    - definition: Remettre à plus tard.
      example: Il a différé son départ.
      synonyms: [reporter, retarder, repousser, ajourner]
      antonyms: [avancer]
- lemma: discret
  category: adj.
  etymology: Du latin discretus, « séparé ».
  senses:
    - definition: Qui évite de s'imposer ou d'attirer l'attention.
      example: Nos voisins sont très discrets.
      synonyms: [réservé, effacé]
      antonyms: [envahissant]
    - definition: Qui sait garder un secret.
      example: Tu peux lui parler, elle est discrète.
      antonyms: [indiscret, bavard]
    - definition: Qui se remarque peu.
      example: Il porte une cravate discrète.
      synonyms: [sobre, simple]
      antonyms: [voyant]
- lemma: dissimuler
  category: v.
  etymology: Du latin dissimulare.
  senses:
    - definition: Soustraire aux regards ou ne pas laisser paraître.
      example: Elle dissimulait mal son inquiétude.
      synonyms: [cacher, masquer, déguiser, camoufler]
      antonyms: [montrer, révéler]
- lemma: distinct
  category: adj.
  etymology: Du latin distinctus.
  senses:
    - definition: Qui ne se confond pas avec autre chose.
      example: Ce sont deux problèmes distincts.
      synonyms: [différent, séparé, indépendant]
      antonyms: [identique]
    - definition: Qui se perçoit nettement.
      example: Parlez d'une voix distincte.
      synonyms: [clair, net, audible]
      antonyms: [indistinct]
- lemma: distraire
  category: v.
  etymology: Du latin distrahere, « tirer en divers sens ».
  senses:
    - definition: Faire passer le temps agréablement à.
      example: Ce film distraira les enfants.
      synonyms: [divertir, amuser, égayer]
      antonyms: [ennuyer]
    - definition: Détourner l'attention de.
      example: Ne distrayez pas le conducteur.
      synonyms: [déconcentrer, déranger, troubler]
- lemma: distribuer
  category: v.
  etymology: Du latin distribuere.
  senses:
    - definition: Donner à chacun une part.
      example: Elle distribue les rôles.
      synonyms: [répartir, attribuer]
    - definition: Acheminer vers les destinataires.
      example: Le facteur distribue le courrier.
      synonyms: [livrer, porter, remettre]
      antonyms: [ramasser]
- lemma: diviser
  category: v.
  etymology: Du latin dividere.
  senses:
    - definition: Séparer en plusieurs parts.
      example: On a divisé le terrain en six lots.
      synonyms: [partager, fractionner, découper, morceler, scinder]
      antonyms: [réunir]
    - definition: Mettre en désaccord.
      example: Ce projet divise les habitants.
      synonyms: [opposer, désunir, brouiller]
      antonyms: [unir, rassembler]
    - definition: Calculer combien de fois un nombre en contient un autre.
      example: Divisez le total par quatre.
      antonyms: [multiplier]
- lemma: ébranler
  category: v.
  senses:
    - definition: Faire trembler.
      example: L'explosion a ébranlé l'immeuble.
      synonyms: [secouer]
    - definition: Rendre moins ferme.
      example: Cet argument a ébranlé mes certitudes.
      labels: [figuré]
      synonyms: [entamer, affaiblir, saper]
      antonyms: [affermir]
    - definition: Se mettre en marche.
      example: Le convoi s'ébranla.
      labels: [pronominal]
      synonyms: [démarrer, partir]
      antonyms: [s'arrêter]
- lemma: éclatant
  category: adj.
  senses:
    - definition: Qui frappe par sa lumière ou sa couleur.
      example: Le linge est d'un blanc éclatant.
      synonyms: [éblouissant, lumineux, resplendissant]
      antonyms: [terne]
    - definition: Qui s'impose à tous.
      example: Elle a remporté un succès éclatant.
      labels: [figuré]
      synonyms: [retentissant, triomphal, spectaculaire]
      antonyms: [modeste]
- lemma: efforcer
  category: v.
  senses:
    - definition: Mettre toute son énergie à.
      example: Il s'efforce de rester calme.
      labels: [pronominal]
      synonyms: [tâcher, essayer, tenter]
- lemma: effrayer
  category: v.
  senses:
    - definition: Faire peur à.
      example: L'orage effraie les chevaux.
      synonyms: [apeurer, affoler, épouvanter, terrifier, effaroucher]
      antonyms: [rassurer]
- lemma: éliminer
  category: v.
  etymology: Du latin eliminare, « faire sortir ».
  senses:
    - definition: Écarter au terme d'un choix ou d'une épreuve.
      example: Le jury a éliminé dix candidats.
      synonyms: [écarter, exclure, refuser, recaler (fam.)]
      antonyms: [retenir]
    - definition: Faire disparaître.
      example: Ce produit élimine les taches.
      synonyms: [supprimer, enlever, effacer]
- lemma: émettre
  category: v.
  etymology: Du latin emittere, « envoyer au-dehors ».
  senses:
    - definition: Produire et répandre au-dehors.
      example: Cette lampe émet une lumière douce.
      synonyms: [diffuser, répandre, produire]
    - definition: Faire connaître un avis.
      example: Elle a émis des réserves.
      synonyms: [exprimer, formuler, énoncer]
    - definition: Mettre en circulation.
      example: La banque émet de nouveaux billets.
- lemma: émouvoir
  category: v.
  etymology: Du latin emovere, « ébranler ».
  senses:
    - definition: Toucher la sensibilité de.
      example: Sa lettre m'a ému.
      synonyms: [toucher, attendrir, remuer, bouleverser, troubler]
- lemma: emparer
  category: v.
  senses:
    - definition: Prendre de force ou avec vivacité.
      example: Le voleur s'est emparé du sac.
      labels: [pronominal]
      synonyms: [se saisir]
    - definition: Gagner tout entier, en parlant d'un sentiment.
      example: La panique s'empara de la foule.
      labels: [pronominal, figuré]
- lemma: encombrer
  category: v.
  senses:
    - definition: Gêner en prenant trop de place.
      example: Des cartons encombrent le couloir.
      synonyms: [obstruer, embarrasser, bloquer]
      antonyms: [dégager]
- lemma: enfuir
  category: v.
  senses:
    - definition: S'éloigner en hâte pour échapper à quelqu'un.
      example: Le prisonnier s'est enfui.
      labels: [pronominal]
      synonyms: [se sauver, s'échapper, s'évader, s'éclipser]
- lemma: entamer
  category: v.
  senses:
    - definition: Se mettre à faire.
      example: Ils ont entamé des négociations.
      synonyms: [commencer, engager, ouvrir, amorcer]
      antonyms: [achever]
    - definition: Prélever un premier morceau de.
      example: Qui a entamé le gâteau ?
      synonyms: [attaquer (fam.)]
      antonyms: [finir]
    - definition: Commencer à affaiblir.
      example: Rien n'entame sa confiance.
      labels: [figuré]
      synonyms: [ébranler, altérer, affaiblir]
- lemma: entreprendre
  category: v.
  senses:
    - definition: Se mettre à une tâche d'une certaine ampleur.
      example: La ville entreprend de grands travaux.
      synonyms: [engager, lancer, entamer, commencer]
      antonyms: [achever]
- lemma: entrevoir
  category: v.
  senses:
    - definition: Distinguer à peine ou un court instant.
      example: J'ai entrevu son visage dans la foule.
      synonyms: [apercevoir, entrapercevoir, distinguer]
    - definition: Commencer à se faire une idée de.
      example: On entrevoit une solution.
      labels: [figuré]
      synonyms: [pressentir, deviner, discerner]
- lemma: envahir
  category: v.
  etymology: Du latin invadere, « pénétrer dans ».
  senses:
    - definition: Entrer de force et en nombre dans un territoire.
      example: L'armée a envahi le pays voisin.
      synonyms: [occuper, conquérir, investir]
      antonyms: [évacuer]
    - definition: Se répandre dans tout un lieu ou tout un être.
      example: Une grande tristesse l'envahit.
      synonyms: [gagner, submerger, saisir]
- lemma: épanouir
  category: v.
  senses:
    - definition: S'ouvrir pleinement, en parlant d'une fleur.
      example: Les roses s'épanouissent en juin.
      labels: [pronominal]
      synonyms: [éclore, s'ouvrir, fleurir]
      antonyms: [se faner]
    - definition: Développer avec bonheur toutes ses facultés.
      example: Elle s'épanouit dans son métier.
      labels: [pronominal, figuré]
      synonyms: [se réaliser, s'accomplir]
      antonyms: [s'étioler]
- lemma: épargner
  category: v.
  senses:
    - definition: Mettre de l'argent de côté.
      example: Elle épargne pour ses études.
      synonyms: [économiser]
      antonyms: [dépenser, gaspiller]
    - definition: Dispenser quelqu'un d'une chose pénible.
      example: Cela vous épargnera un déplacement.
      synonyms: [éviter]
      antonyms: [imposer]
    - definition: Laisser indemne.
      example: L'incendie a épargné la chapelle.
      antonyms: [frapper]
- lemma: épuiser
  category: v.
  senses:
    - definition: Fatiguer à l'extrême.
      example: Cette marche m'a épuisé.
      synonyms: [exténuer, éreinter, harasser, crever (fam.)]
      antonyms: [reposer]
    - definition: Employer jusqu'au bout.
      example: Nous avons épuisé nos réserves.
      synonyms: [consommer, vider]
      antonyms: [reconstituer]
- lemma: essuyer
  category: v.
  senses:
    - definition: Sécher ou nettoyer en frottant.
      example: Essuie la table avec ce torchon.
      synonyms: [éponger, sécher, nettoyer]
    - definition: Avoir à supporter quelque chose de fâcheux.
      example: L'équipe a essuyé une lourde défaite.
      labels: [figuré]
      synonyms: [subir, connaître, encaisser (fam.)]
- lemma: étaler
  category: v.
  senses:
    - definition: Répartir en couche fine ou disposer sur une surface.
      example: Étalez la confiture sur la pâte.
      synonyms: [étendre, répartir]
    - definition: Montrer avec ostentation.
      example: Il aime étaler sa richesse.
      synonyms: [exhiber, afficher, exposer]
      antonyms: [cacher]
    - definition: Répartir dans le temps.
      example: Vous pouvez étaler les paiements sur un an.
      synonyms: [échelonner, répartir, fractionner]
- lemma: éternel
  category: adj.
  etymology: Du bas latin aeternalis.
  senses:
    - definition: Qui n'a pas de fin.
      example: Ils se sont juré un amour éternel.
      synonyms: [impérissable, indestructible]
      antonyms: [éphémère]
    - definition: Qui lasse à force de revenir.
      example: J'en ai assez de ses éternelles plaintes.
      synonyms: [sempiternel, perpétuel, continuel, incessant]
- lemma: évanouir
  category: v.
  senses:
    - definition: Perdre connaissance.
      example: Il s'est évanoui à la vue du sang.
      labels: [pronominal]
      synonyms: [défaillir, se pâmer (litt.)]
    - definition: Disparaître sans laisser de trace.
      example: Nos espoirs se sont évanouis.
      labels: [pronominal]
      synonyms: [se dissiper, s'envoler, se volatiliser]
- lemma: évoluer
  category: v.
  senses:
    - definition: Se transformer peu à peu.
      example: Les mentalités évoluent.
      synonyms: [changer, se transformer, progresser]
      antonyms: [stagner]
    - definition: Se déplacer par mouvements successifs.
      example: Les patineurs évoluent sur la glace.
      synonyms: [se mouvoir, se déplacer]
- lemma: exagérer
  category: v.
  etymology: Du latin exaggerare, « entasser ».
  senses:
    - definition: Présenter comme plus grand qu'en réalité.
      example: Il exagère les difficultés.
      synonyms: [grossir, amplifier, dramatiser, gonfler]
      antonyms: [minimiser]
    - definition: Aller trop loin dans sa conduite.
      example: Encore en retard, tu exagères !
      synonyms: [abuser, charrier (fam.)]
- lemma: exciter
  category: v.
  etymology: Du latin excitare, « éveiller ».
  senses:
    - definition: Faire naître ou rendre plus vif.
      example: Ce mystère excite ma curiosité.
      synonyms: [éveiller, piquer, attiser, aiguiser, stimuler]
    - definition: Rendre nerveux ou plein d'ardeur.
      example: L'approche des fêtes excite les enfants.
      synonyms: [agiter, énerver, électriser]
      antonyms: [calmer]
- lemma: exploiter
  category: v.
  senses:
    - definition: Tirer parti de.
      example: Elle a su exploiter son avantage.
      synonyms: [utiliser, employer]
      antonyms: [gaspiller]
    - definition: Profiter abusivement du travail de.
      example: Ce patron exploite ses ouvriers.
      synonyms: [pressurer]
- lemma: extraire
  category: v.
  etymology: Du latin extrahere.
  senses:
    - definition: Retirer d'un lieu, d'une substance ou d'un ensemble.
      example: On extrait l'huile des olives.
      synonyms: [tirer, retirer]
