- lemma: rare
  category: adj.
  etymology: Du latin rarus, « clairsemé ».
  senses:
    - definition: Que l'on rencontre peu souvent.
      example: C'est un phénomène rare sous nos climats.
      synonyms: [exceptionnel, inhabituel, insolite, inaccoutumé]
      antonyms: [fréquent, courant, commun]
    - definition: Peu fourni.
      example: Une herbe rare couvre le plateau.
      synonyms: [clairsemé, maigre, épars]
      antonyms: [dense, abondant]
- lemma: rarement
  category: adv.
  senses:
    - definition: Peu souvent.
      example: Il sort rarement le soir.
      synonyms: [peu, exceptionnellement]
      antonyms: [souvent, fréquemment]
- lemma: rassembler
  category: v.
  senses:
    - definition: Faire venir des personnes au même endroit.
      example: Le guide rassemble les touristes devant le car.
      synonyms: [réunir, regrouper, grouper]
      antonyms: [disperser]
    - definition: Mettre en un tout des choses éparses.
      example: Elle rassemble des documents pour sa thèse.
      synonyms: [réunir, recueillir, collecter, accumuler]
      antonyms: [éparpiller]
- lemma: ravir
  category: v.
  etymology: Du latin rapere, « saisir ».
  senses:
    - definition: Procurer un très vif plaisir à.
      example: Ce spectacle a ravi les enfants.
      synonyms: [enchanter, charmer, émerveiller, enthousiasmer, emballer (fam.)]
      antonyms: [désoler]
    - definition: Prendre de force ou par ruse.
      labels: [soutenu]
      example: Elle lui a ravi la première place.
      synonyms: [prendre, enlever, arracher, souffler (fam.)]
- lemma: rayon
  category: n.m.
  senses:
    - definition: Trait de lumière qui part d'une source.
      example: Un rayon de soleil traverse la chambre.
      synonyms: [rai (litt.), trait, faisceau]
    - definition: Partie d'un magasin réservée à une sorte d'articles.
      example: Cherchez au rayon des jouets.
      synonyms: [comptoir, stand]
    - definition: Planche d'un meuble de rangement.
      example: Le dictionnaire est sur le rayon du haut.
      synonyms: [étagère, tablette, planche]
    - definition: Segment qui joint le centre d'un cercle à son bord.
      example: Tracez un cercle de cinq centimètres de rayon.
    - definition: Chacune des tiges qui relient le moyeu d'une roue à la jante.
      example: Un rayon de ma roue avant est cassé.
  analogies:
    lumière: [lueur, reflet, laser, ultraviolet, infrarouge, réfraction]
    cercle: [centre, diamètre, circonférence, arc, compas]
- lemma: réaction
  category: n.f.
  senses:
    - definition: Manière de répondre à un événement ou à une parole.
      example: Sa réaction m'a surpris.
      synonyms: [réponse, attitude, riposte, réflexe]
    - definition: Transformation de substances mises en présence, ou réponse d'un organisme à un agent.
      example: Cette réaction dégage de la chaleur.
    - definition: Courant politique hostile au progrès social.
      example: Il dénonçait les forces de la réaction.
      synonyms: [conservatisme]
- lemma: réalisation
  category: n.f.
  senses:
    - definition: Passage d'un projet à l'existence concrète.
      example: La réalisation du plan prendra deux ans.
      synonyms: [exécution, accomplissement, concrétisation]
    - definition: Ce que l'on a créé ou mené à bien.
      example: Ce viaduc est sa plus belle réalisation.
      synonyms: [œuvre, ouvrage, création, réussite]
    - definition: Direction du tournage d'un film ou d'une émission.
      example: L'actrice est passée à la réalisation.
- lemma: réaliser
  category: v.
  senses:
    - definition: Faire exister ce qui n'était qu'un projet ou un désir.
      example: Elle a réalisé son projet.
      synonyms: [concrétiser, accomplir, exécuter]
    - definition: Prendre nettement conscience de.
      example: Il ne réalise pas la gravité de la situation.
      synonyms: [comprendre, saisir, mesurer]
    - definition: Diriger la fabrication d'un film ou d'une émission.
      example: Elle a réalisé trois documentaires.
      synonyms: [tourner, diriger]
- lemma: réalité
  category: n.f.
  senses:
    - definition: Ce qui existe effectivement, par opposition à ce que l'on imagine.
      example: Regarde la réalité en face.
      synonyms: [vérité, réel]
      antonyms: [fiction, illusion, rêve]
    - definition: Caractère de ce qui a bien lieu ou a bien eu lieu.
      example: Nul ne conteste la réalité des faits.
      synonyms: [existence, matérialité, authenticité]
- lemma: récemment
  category: adv.
  senses:
    - definition: Il y a peu de temps.
      example: Ils se sont récemment installés ici.
      synonyms: [dernièrement, nouvellement, fraîchement]
      antonyms: [autrefois, jadis]
- lemma: récent
  category: adj.
  etymology: Du latin recens, « frais ».
  senses:
    - definition: Qui existe ou s'est produit depuis peu.
      example: Cet immeuble est récent.
      synonyms: [neuf, nouveau, moderne]
      antonyms: [ancien, vieux]
- lemma: recette
  category: n.f.
  etymology: Du latin recepta, « choses reçues ».
  senses:
    - definition: Indication des ingrédients et des gestes nécessaires pour préparer un plat.
      example: Donne-moi ta recette de crêpes.
    - definition: Moyen de réussir quelque chose.
      example: Il n'y a pas de recette pour être heureux.
      synonyms: [méthode, formule, secret, truc (fam.)]
    - definition: Total des sommes encaissées.
      example: Le boulanger compte la recette du jour.
      synonyms: [gain, rentrée, produit]
      antonyms: [dépense]
  analogies:
    préparer un plat: [ingrédient, doser, éplucher, mélanger, assaisonner, mijoter, cuisson]
    comptes: [caisse, budget, bénéfice, encaisser, comptabilité]
- lemma: recevoir
  category: v.
  etymology: Du latin recipere.
  senses:
    - definition: Entrer en possession de ce qui est donné ou envoyé.
      example: Elle a reçu une prime en décembre.
      synonyms: [obtenir, toucher, percevoir]
      antonyms: [donner, envoyer]
    - definition: Faire entrer chez soi un invité, un visiteur.
      example: Nous recevons des amis ce soir.
      synonyms: [accueillir, inviter, héberger]
    - definition: Être atteint par quelque chose de fâcheux.
      example: Il a reçu un coup.
      synonyms: [prendre, encaisser (fam.)]
    - definition: Déclarer qu'un candidat a réussi.
      example: Elle a été reçue au concours.
      synonyms: [admettre]
      antonyms: [recaler (fam.), refuser]
- lemma: recherche
  category: n.f.
  senses:
    - definition: Effort fait pour trouver quelqu'un ou quelque chose.
      example: Les recherches de la police n'ont rien donné.
      synonyms: [investigation, enquête, fouille]
    - definition: Ensemble des travaux qui font progresser les connaissances.
      example: Ses recherches portent sur le sommeil.
      synonyms: [étude, travail, expérimentation]
    - definition: Souci du détail élégant.
      example: Il s'habille avec recherche.
      synonyms: [raffinement, soin, élégance]
      antonyms: [négligence]
- lemma: rechercher
  category: v.
  senses:
    - definition: S'appliquer à découvrir ou à retrouver.
      example: La police recherche le voleur.
      synonyms: [chercher, traquer, poursuivre]
    - definition: Tenter d'obtenir.
      example: Il recherche la gloire.
      synonyms: [viser, ambitionner, convoiter, briguer]
      antonyms: [fuir]
- lemma: récit
  category: n.m.
  senses:
    - definition: Exposé oral ou écrit d'événements vrais ou imaginaires.
      example: Son récit nous a captivés.
      synonyms: [histoire, narration, relation (sout.), témoignage]
  analogies:
    genres: [conte, roman, nouvelle, épopée, fable, légende, biographie]
    éléments: [narrateur, personnage, intrigue, péripétie, épisode, dénouement]
- lemma: réclamer
  category: v.
  etymology: Du latin reclamare, « protester ».
  senses:
    - definition: Demander avec insistance ou comme un dû.
      example: Les salariés réclament une augmentation.
      synonyms: [exiger, revendiquer, demander]
    - definition: Rendre nécessaire.
      example: Ce travail réclame de la patience.
      synonyms: [nécessiter, exiger, requérir, demander]
    - definition: Invoquer la caution de.
      labels: [pronominal]
      example: Il se réclame d'un maître illustre.
      synonyms: [se recommander, se prévaloir]
- lemma: recommander
  category: v.
  senses:
    - definition: Signaler comme digne de confiance ou d'intérêt.
      example: Je vous recommande cet hôtel.
      synonyms: [conseiller, indiquer, suggérer]
      antonyms: [déconseiller]
    - definition: Engager vivement à une conduite.
      example: Le médecin recommande le repos.
      synonyms: [préconiser, prescrire, prôner, conseiller]
      antonyms: [déconseiller]
- lemma: reconnaître
  category: v.
  etymology: Du latin recognoscere.
  senses:
    - definition: Retrouver l'identité de quelqu'un ou de quelque chose grâce à sa mémoire.
      example: J'ai reconnu sa voix.
      synonyms: [identifier, distinguer]
      antonyms: [confondre]
    - definition: Admettre pour vrai ou pour légitime.
      example: Il a reconnu son erreur.
      synonyms: [avouer, admettre, confesser, concéder]
      antonyms: [nier, contester]
    - definition: Parcourir un lieu pour l'étudier.
      example: Les coureurs reconnaissent le parcours.
      synonyms: [explorer, repérer, inspecter]
- lemma: record
  category: n.m.
  etymology: Emprunté à l'anglais record, « enregistrement ».
  senses:
    - definition: Résultat qui dépasse tous les précédents, notamment en sport.
      example: Cette traversée en six jours est un record.
      synonyms: [exploit, performance, prouesse]
- lemma: recourir
  category: v.
  senses:
    - definition: Faire appel à quelqu'un ou se servir d'un moyen.
      example: Il a fallu recourir à un expert.
      synonyms: [s'adresser]
    - definition: Disputer de nouveau une épreuve de vitesse.
      example: Ce cheval blessé ne pourra pas recourir.
- lemma: reçu
  category: n.m.
  senses:
    - definition: Écrit qui atteste la remise d'une somme ou d'un objet.
      example: Conservez votre reçu.
      synonyms: [récépissé, quittance, justificatif, ticket]
- lemma: reculer
  category: v.
  senses:
    - definition: Aller en arrière.
      example: L'armée a dû reculer.
      synonyms: [se replier, refluer, se retirer]
      antonyms: [avancer]
    - definition: Perdre de l'importance.
      example: Le chômage recule.
      synonyms: [diminuer, baisser, régresser]
      antonyms: [progresser]
    - definition: Renoncer devant une difficulté.
      example: Il est trop tard pour reculer.
      synonyms: [renoncer, céder, se dérober, flancher (fam.)]
    - definition: Remettre à plus tard.
      example: Nous avons reculé notre départ.
      synonyms: [repousser, retarder, différer, reporter]
      antonyms: [avancer]
- lemma: récupérer
  category: v.
  etymology: Du latin recuperare.
  senses:
    - definition: Rentrer en possession de.
      example: J'ai récupéré mes affaires.
      synonyms: [reprendre, retrouver, recouvrer (sout.)]
      antonyms: [perdre]
    - definition: Retrouver ses forces.
      example: Il lui faut deux jours pour récupérer.
      synonyms: [se remettre, se rétablir, se reposer]
    - definition: Recueillir pour un nouvel usage.
      example: Nous récupérons l'eau de pluie.
      synonyms: [collecter, recycler, réutiliser]
      antonyms: [jeter]
- lemma: réduction
  category: n.f.
  senses:
    - definition: Action de rendre plus petit ou moins important.
      example: On annonce une réduction des dépenses.
      synonyms: [diminution, baisse, compression, limitation]
      antonyms: [augmentation, hausse]
    - definition: Baisse accordée sur un prix.
      example: Les étudiants ont droit à une réduction.
      synonyms: [remise, rabais, ristourne]
      antonyms: [majoration]
- lemma: réduire
  category: v.
  etymology: Du latin reducere, « ramener ».
  senses:
    - definition: Rendre moins grand ou moins nombreux.
      example: Il faut réduire nos dépenses.
      synonyms: [diminuer, restreindre, limiter, comprimer]
      antonyms: [augmenter, accroître]
    - definition: Amener de force à un état.
      example: La peur l'a réduit au silence.
      synonyms: [contraindre, condamner, forcer]
    - definition: Changer en menus éléments.
      example: Réduisez les amandes en poudre.
      synonyms: [transformer]
- lemma: réel
  category: adj.
  etymology: Du latin médiéval realis, de res, « chose ».
  senses:
    - definition: Qui existe ou a existé en fait.
      example: Ce film s'inspire de faits réels.
      synonyms: [authentique, vrai, véridique, avéré]
      antonyms: [imaginaire, fictif, irréel]
    - definition: Que l'on constate nettement.
      example: Elle a fait de réels progrès.
      synonyms: [véritable, net, notable, indéniable]
- lemma: réellement
  category: adv.
  senses:
    - definition: En fait, et non en apparence.
      example: Que s'est-il réellement passé ?
      synonyms: [vraiment, véritablement, effectivement]
      antonyms: [apparemment]
- lemma: refaire
  category: v.
  senses:
    - definition: Exécuter une nouvelle fois.
      example: Refais ton calcul.
      synonyms: [recommencer, reprendre, répéter]
    - definition: Remettre en état.
      example: Ils ont refait la toiture.
      synonyms: [rénover, restaurer, réparer, retaper (fam.)]
- lemma: référence
  category: n.f.
  senses:
    - definition: Indication qui permet de retrouver un texte, un dossier ou un article.
      example: Les références figurent en bas de page.
      synonyms: [renvoi, source, note]
    - definition: Ce qui sert de base de comparaison.
      example: Cet ouvrage reste la référence du domaine.
      synonyms: [modèle, norme, étalon, repère]
    - definition: Au pluriel, témoignages sur la valeur d'un candidat.
      example: Elle a d'excellentes références.
      synonyms: [recommandation, attestation, certificat]
- lemma: réfléchir
  category: v.
  etymology: Du latin reflectere, « courber en arrière ».
  senses:
    - definition: Concentrer sa pensée sur une question.
      example: Laisse-moi réfléchir un instant.
      synonyms: [penser, méditer, raisonner, cogiter (fam.)]
    - definition: Renvoyer la lumière, le son ou une image.
      example: Le lac réfléchit la lumière.
      synonyms: [refléter, renvoyer, réverbérer]
      antonyms: [absorber]
- lemma: réflexion
  category: n.f.
  senses:
    - definition: Travail de la pensée qui examine une question à fond.
      example: Ce choix demande une longue réflexion.
      synonyms: [méditation, délibération, examen, étude]
      antonyms: [irréflexion]
    - definition: Parole adressée à quelqu'un, souvent désobligeante.
      example: Garde tes réflexions pour toi.
      synonyms: [remarque, commentaire, observation, critique]
    - definition: Renvoi d'une onde par une surface.
      example: La réflexion du soleil sur la neige éblouit.
      synonyms: [réverbération, reflet]
- lemma: réforme
  category: n.f.
  senses:
    - definition: Changement apporté à une institution en vue de l'améliorer.
      example: Le Parlement débat de la réforme du lycée.
      synonyms: [refonte, réorganisation, révision, transformation]
- lemma: refuser
  category: v.
  senses:
    - definition: Ne pas accepter ce qui est proposé.
      example: Elle a refusé notre offre.
      synonyms: [rejeter, décliner, repousser, écarter]
      antonyms: [accepter]
    - definition: Ne pas accorder ce qui est demandé.
      example: On lui a refusé l'accès au dossier.
      synonyms: [interdire, dénier (sout.)]
      antonyms: [accorder]
    - definition: Ne pas admettre à un examen.
      example: Le jury a refusé dix candidats.
      synonyms: [éliminer, ajourner, recaler (fam.)]
      antonyms: [recevoir]
- lemma: regard
  category: n.m.
  senses:
    - definition: Mouvement ou expression des yeux qui se portent sur quelque chose.
      example: Elle a le regard vif.
      synonyms: [œil]
    - definition: Manière de considérer les choses.
      example: Ce livre offre un regard neuf sur l'école.
      synonyms: [vision, perspective, éclairage]
  analogies:
    expressions des yeux: [perçant, fuyant, hagard, tendre, malicieux, vitreux]
    signes des yeux: [œillade, ciller, cligner, sourciller, écarquiller]
- lemma: regarder
  category: v.
  senses:
    - definition: Diriger les yeux vers.
      example: Elle regarde les passants.
      synonyms: [observer, contempler, examiner, fixer, zieuter (fam.)]
    - definition: Être l'affaire de.
      example: Cela ne te regarde pas.
      synonyms: [concerner]
    - definition: Tenir pour.
      example: On le regarde comme un maître.
      synonyms: [considérer]
  analogies:
    avec attention: [scruter, dévisager, inspecter, admirer, toiser]
    en cachette: [épier, guetter, lorgner, espionner, surveiller]
- lemma: régime
  category: n.m.
  etymology: Du latin regimen, « direction ».
  senses:
    - definition: Forme d'organisation politique d'un État.
      example: Le pays vit sous un régime autoritaire.
      synonyms: [gouvernement, système, pouvoir]
    - definition: Manière réglée de se nourrir, pour sa santé ou pour maigrir.
      example: Il suit un régime sans sel.
      synonyms: [diète]
    - definition: Ensemble de dispositions légales propres à un domaine.
      example: Ils ont changé de régime fiscal.
      synonyms: [statut, système]
    - definition: Vitesse de rotation d'un moteur.
      example: La turbine tourne à plein régime.
  analogies:
    formes de gouvernement: [démocratie, république, monarchie, empire, dictature, oligarchie]
    alimentation: [calorie, diététique, jeûne, maigrir, végétarien]
- lemma: région
  category: n.f.
  etymology: Du latin regio.
  senses:
    - definition: Étendue de pays qui doit son unité à sa géographie, à son histoire ou à son administration.
      example: Cette région est connue pour ses vins.
      synonyms: [contrée, pays, province, territoire, coin (fam.)]
    - definition: Partie déterminée du corps.
      example: La douleur touche la région lombaire.
      synonyms: [zone, partie]
  analogies:
    divisions administratives: [département, canton, district, comté, commune]
    identité locale: [terroir, patois, folklore, accent, spécialité]
- lemma: régional
  category: adj.
  senses:
    - definition: Propre à une partie d'un pays.
      example: Goûtez les spécialités régionales.
      synonyms: [local, provincial]
- lemma: règle
  category: n.f.
  etymology: Du latin regula.
  senses:
    - definition: Principe qui indique ce qu'il faut faire dans un cas donné.
      example: Chacun doit respecter les règles.
      synonyms: [loi, norme, consigne, convention, prescription]
    - definition: Instrument allongé qui sert à tracer des traits droits et à mesurer.
      example: Soulignez le titre à la règle.
    - definition: Au pluriel, écoulement de sang qui marque le début du cycle menstruel.
      example: Elle a des règles douloureuses.
      synonyms: [menstruation]
  analogies:
    manquements: [infraction, entorse, dérogation, enfreindre, tricher]
    instruments de tracé: [équerre, compas, rapporteur, crayon, té]
