- lemma: confirmer
  category: v.
  etymology: Du latin confirmare, « affermir ».
  senses:
    - definition: Établir plus sûrement qu'une chose est vraie.
      example: Les analyses confirment le diagnostic.
      synonyms: [corroborer, vérifier, valider, conforter]
      antonyms: [infirmer, démentir]
    - definition: Rendre définitif ce qui était prévu.
      example: Merci de confirmer votre réservation.
      synonyms: [valider]
      antonyms: [annuler]
- lemma: conflit
  category: n.m.
  etymology: Du latin conflictus, « choc ».
  senses:
    - definition: Lutte armée entre des États ou des groupes.
      example: Le conflit a fait des milliers de victimes.
      synonyms: [guerre, affrontement]
      antonyms: [paix]
    - definition: Vive opposition d'intérêts ou de sentiments.
      example: Un conflit oppose les deux héritiers.
      synonyms: [différend, désaccord, litige, querelle]
      antonyms: [accord, entente]
- lemma: confondre
  category: v.
  etymology: Du latin confundere, « mêler ».
  senses:
    - definition: Prendre une personne ou une chose pour une autre.
      example: Je confonds toujours leurs prénoms.
      synonyms: [mélanger]
      antonyms: [distinguer]
    - definition: Prouver publiquement la faute de quelqu'un.
      example: Ses empreintes ont permis de le confondre.
      synonyms: [démasquer]
    - definition: Ne plus former qu'un.
      labels: [pronominal]
      example: Le ciel et la mer se confondent.
      synonyms: [se mêler, se fondre, s'unir]
- lemma: congé
  category: n.m.
  etymology: Du latin commeatus, « permission de circuler ».
  senses:
    - definition: Période pendant laquelle on est autorisé à ne pas travailler.
      example: J'ai pris une semaine de congé.
      synonyms: [vacances, repos]
    - definition: Avis qui met fin à un bail ou à un emploi.
      example: Le locataire a donné son congé.
      synonyms: [préavis]
- lemma: connaissance
  category: n.f.
  senses:
    - definition: Ce que l'on a appris par l'étude ou l'expérience.
      example: Elle a une bonne connaissance du droit.
      synonyms: [maîtrise, compréhension, expérience]
      antonyms: [ignorance]
    - definition: Personne que l'on fréquente sans en être l'ami.
      example: J'ai croisé une vieille connaissance.
      synonyms: [relation]
      antonyms: [inconnu]
    - definition: État de celui qui perçoit ce qui l'entoure.
      example: Le blessé a perdu connaissance.
      synonyms: [conscience]
- lemma: connaître
  category: v.
  etymology: Du latin cognoscere.
  senses:
    - definition: Avoir présent à l'esprit ce que l'on a appris.
      example: Elle connaît la réponse.
      synonyms: [savoir]
      antonyms: [ignorer]
    - definition: Avoir déjà rencontré quelqu'un ou fréquenté un lieu.
      example: Je le connais depuis l'enfance.
    - definition: Faire l'expérience de quelque chose.
      example: Ils ont connu des années difficiles.
      synonyms: [vivre, traverser, subir]
- lemma: connu
  category: adj.
  senses:
    - definition: Dont beaucoup de gens ont entendu parler.
      example: C'est une actrice connue.
      synonyms: [célèbre, renommé, réputé, illustre]
      antonyms: [inconnu, obscur]
    - definition: Dont on sait l'existence ou la nature.
      example: Les causes de la panne sont connues.
      synonyms: [établi]
      antonyms: [inconnu]
- lemma: consacrer
  category: v.
  etymology: Du latin consecrare.
  senses:
    - definition: Employer entièrement à une fin.
      example: Elle consacre sa vie à la recherche.
      synonyms: [vouer, dédier, donner]
    - definition: Rendre durable et reconnu de tous.
      example: L'usage a consacré cette expression.
      synonyms: [entériner, ratifier, confirmer]
    - definition: Dédier à Dieu par un rite.
      example: L'évêque a consacré la nouvelle église.
      synonyms: [bénir]
      antonyms: [profaner]
- lemma: conscience
  category: n.f.
  etymology: Du latin conscientia.
  senses:
    - definition: Perception que l'on a de soi-même et du monde.
      example: Il a une conscience aiguë du danger.
      synonyms: [perception, sentiment, notion]
      antonyms: [inconscience]
    - definition: Faculté de juger ses propres actes en bien ou en mal.
      example: Sa conscience lui interdit de mentir.
      synonyms: [morale, éthique]
    - definition: Soin que l'on met à bien faire son travail.
      example: Elle remplit sa tâche avec conscience.
      synonyms: [sérieux, application, rigueur]
      antonyms: [négligence]
- lemma: conseil
  category: n.m.
  etymology: Du latin consilium, « délibération ».
  senses:
    - definition: Opinion donnée à quelqu'un sur ce qu'il devrait faire.
      example: J'ai suivi tes conseils.
      synonyms: [recommandation, avis, suggestion]
    - definition: Groupe de personnes chargées de délibérer ou d'administrer.
      example: Le conseil se réunit lundi.
      synonyms: [assemblée, comité, commission]
- lemma: conseiller
  category: v.
  senses:
    - definition: Indiquer à quelqu'un ce qu'il ferait bien de faire ou de choisir.
      example: Je vous conseille ce restaurant.
      synonyms: [recommander, suggérer, indiquer]
      antonyms: [déconseiller]
    - definition: Éclairer quelqu'un de ses avis.
      example: Un avocat la conseille dans ses démarches.
      synonyms: [guider, orienter, assister]
- lemma: conseiller
  category: n.
  senses:
    - definition: Personne dont le rôle est de donner des avis.
      example: Le ministre consulte ses conseillers.
      synonyms: [consultant, expert]
    - definition: Membre de certaines assemblées ou juridictions.
      example: Elle a été élue conseillère municipale.
- lemma: conséquence
  category: n.f.
  etymology: Du latin consequentia, de consequi, « suivre ».
  senses:
    - definition: Ce qu'un fait ou un acte entraîne.
      example: La sécheresse aura de graves conséquences.
      synonyms: [effet, répercussion, suite, retombée]
      antonyms: [cause]
- lemma: conserver
  category: v.
  etymology: Du latin conservare.
  senses:
    - definition: Maintenir en bon état.
      example: Le froid conserve les aliments.
      synonyms: [préserver, protéger]
      antonyms: [altérer, gâter]
    - definition: Ne pas se défaire de quelque chose, ne pas le perdre.
      example: Conservez votre ticket.
      synonyms: [garder]
      antonyms: [jeter, perdre]
  analogies:
    procédés: [congeler, saler, fumer, sécher, stériliser, confire]
    lieux de garde: [cave, cellier, réfrigérateur, archives, musée]
- lemma: considérer
  category: v.
  etymology: Du latin considerare.
  senses:
    - definition: Avoir telle opinion.
      example: Je considère qu'il a raison.
      synonyms: [estimer, juger, penser, trouver]
    - definition: Soumettre à une réflexion attentive.
      example: Considérons les faits un par un.
      synonyms: [examiner, étudier, envisager, peser]
      antonyms: [négliger]
    - definition: Regarder longuement.
      example: Elle considérait l'inconnu en silence.
      synonyms: [observer, contempler, dévisager]
- lemma: consister
  category: v.
  senses:
    - definition: Avoir pour nature ou pour objet.
      example: Son travail consiste à accueillir les visiteurs.
    - definition: Être formé de certains éléments.
      example: Le repas consiste en une soupe et un fruit.
- lemma: consommation
  category: n.f.
  senses:
    - definition: Usage que l'on fait de biens, d'aliments ou d'énergie.
      example: Nous avons réduit notre consommation d'eau.
      synonyms: [utilisation, usage, dépense]
      antonyms: [production]
    - definition: Ce que l'on commande dans un café.
      example: Il a réglé les consommations.
      synonyms: [boisson, verre]
- lemma: constater
  category: v.
  etymology: Du latin constat, « il est certain ».
  senses:
    - definition: Se rendre compte par soi-même de la réalité d'un fait.
      example: Je constate que rien n'a changé.
      synonyms: [remarquer, observer, noter, voir]
    - definition: Attester par un acte officiel.
      example: Le médecin a constaté le décès.
      synonyms: [certifier, attester, établir]
- lemma: constituer
  category: v.
  etymology: Du latin constituere, « établir ».
  senses:
    - definition: Être les éléments d'un tout.
      example: Cinq îles constituent l'archipel.
      synonyms: [former, composer]
    - definition: Avoir la nature ou la valeur de quelque chose.
      example: Ce virage constitue un danger.
      synonyms: [représenter, être]
    - definition: Mettre sur pied en réunissant des éléments.
      example: Elle a constitué une équipe solide.
      synonyms: [former, créer, monter, réunir]
      antonyms: [dissoudre]
- lemma: constitution
  category: n.f.
  senses:
    - definition: Loi fondamentale qui organise les pouvoirs d'un État.
      example: Le pays s'est doté d'une nouvelle constitution.
    - definition: Action de mettre sur pied.
      example: La constitution du dossier prend du temps.
      synonyms: [élaboration, établissement, création, formation]
    - definition: Ensemble des caractères physiques d'une personne.
      example: Il est de constitution robuste.
      synonyms: [nature, complexion (litt.), tempérament]
- lemma: construction
  category: n.f.
  senses:
    - definition: Action de bâtir ou d'assembler.
      example: La construction du pont a duré trois ans.
      synonyms: [édification, réalisation]
      antonyms: [démolition, destruction]
    - definition: Ce qui est bâti.
      example: Des constructions neuves bordent la plage.
      synonyms: [bâtiment, immeuble, édifice, bâtisse]
    - definition: Manière dont sont disposés les éléments d'une phrase ou d'une œuvre.
      example: La construction du roman est habile.
      synonyms: [structure, composition, architecture]
  analogies:
    matériaux: [béton, brique, pierre, ciment, acier, bois]
    sur le chantier: [grue, échafaudage, bétonnière, truelle, maçon]
- lemma: construire
  category: v.
  etymology: Du latin construere.
  senses:
    - definition: Réaliser un bâtiment ou une machine en assemblant ses parties.
      example: Ils font construire une maison.
      synonyms: [bâtir, édifier, élever, ériger]
      antonyms: [démolir, détruire]
    - definition: Former peu à peu par l'esprit ou par l'effort.
      example: Elle a construit une théorie originale.
      synonyms: [élaborer, bâtir, échafauder, forger]
- lemma: consulter
  category: v.
  etymology: Du latin consultare, « délibérer ».
  senses:
    - definition: Demander son avis à quelqu'un.
      example: Vous devriez consulter un spécialiste.
      synonyms: [voir, interroger]
    - definition: Regarder un document pour y trouver un renseignement.
      example: Il consulte ses notes.
      synonyms: [regarder, compulser, parcourir]
    - definition: Recevoir des patients.
      example: Ce médecin consulte le matin.
      synonyms: [recevoir]
- lemma: contact
  category: n.m.
  etymology: Du latin contactus, de tangere, « toucher ».
  senses:
    - definition: État de deux corps qui se touchent.
      example: Le contact du métal froid la fit frissonner.
    - definition: Lien établi entre des personnes.
      example: Nous sommes restés en contact.
      synonyms: [relation, rapport, liaison]
    - definition: Personne à qui l'on peut s'adresser.
      example: Elle a des contacts au ministère.
      synonyms: [relation, connaissance]
    - definition: Liaison qui laisse passer le courant électrique.
      example: Coupez le contact.
- lemma: contenir
  category: v.
  etymology: Du latin continere.
  senses:
    - definition: Avoir en soi.
      example: Cette boîte contient des lettres.
      synonyms: [renfermer, receler, abriter]
    - definition: Avoir telle capacité.
      example: La salle peut contenir mille personnes.
      synonyms: [accueillir, recevoir]
    - definition: Empêcher d'avancer ou de se manifester.
      example: Il a du mal à contenir ses larmes.
      synonyms: [retenir, réprimer, refouler, maîtriser]
- lemma: content
  category: adj.
  etymology: Du latin contentus.
  senses:
    - definition: Qui éprouve du plaisir à ce qui lui arrive.
      example: Je suis content de te revoir.
      synonyms: [heureux, ravi, enchanté]
      antonyms: [triste, fâché]
    - definition: Qui trouve que quelque chose répond à son attente.
      example: Elle est contente de sa voiture.
      synonyms: [satisfait]
      antonyms: [mécontent, déçu]
- lemma: contenu
  category: n.m.
  senses:
    - definition: Ce qui se trouve dans un récipient.
      example: Elle a vidé le contenu de son sac.
      antonyms: [contenant]
    - definition: Ce qu'exprime un texte ou un discours.
      example: J'ignore le contenu de cette lettre.
      synonyms: [teneur, substance, fond]
      antonyms: [forme]
    - definition: Texte, image ou vidéo diffusés en ligne.
      example: Ce site propose des contenus gratuits.
- lemma: contexte
  category: n.m.
  etymology: Du latin contextus, « assemblage ».
  senses:
    - definition: Ensemble des circonstances dans lesquelles se produit un fait.
      example: Le contexte économique est favorable.
      synonyms: [situation, conjoncture, environnement, climat]
    - definition: Ce qui précède et suit un mot ou une phrase et en éclaire le sens.
      example: Cette citation est sortie de son contexte.
- lemma: continuer
  category: v.
  etymology: Du latin continuare.
  senses:
    - definition: Ne pas interrompre ce que l'on a commencé.
      example: Elle continue ses études.
      synonyms: [poursuivre, prolonger]
      antonyms: [arrêter, interrompre]
    - definition: Ne pas prendre fin.
      example: La fête a continué jusqu'à l'aube.
      synonyms: [durer, se poursuivre, se prolonger]
      antonyms: [cesser]
- lemma: contraire
  category: adj.
  etymology: Du latin contrarius.
  senses:
    - definition: Qui diffère du tout au tout, ou va dans l'autre sens.
      example: Ils sont partis dans des directions contraires.
      synonyms: [opposé, inverse]
      antonyms: [identique, semblable]
    - definition: Qui ne respecte pas une règle ou un intérêt.
      example: C'est contraire au règlement.
      antonyms: [conforme]
- lemma: contraire
  category: n.m.
  senses:
    - definition: Ce qui diffère du tout au tout d'une autre chose.
      example: Il fait le contraire de ce qu'il dit.
      synonyms: [inverse, opposé]
    - definition: Précédé de « au », introduit une affirmation opposée à la précédente.
      example: Tu ne me déranges pas, au contraire.
- lemma: contrat
  category: n.m.
  etymology: Du latin contractus.
  senses:
    - definition: Acte par lequel des personnes s'obligent les unes envers les autres.
      example: Lisez le contrat avant de le signer.
      synonyms: [convention, accord, engagement]
  analogies:
    éléments: [clause, avenant, signature, échéance, partie]
    sortes: [bail, mandat, police, abonnement, prêt]
    y mettre fin: [résilier, rompre, dénoncer, annuler, expirer]
- lemma: contribuer
  category: v.
  etymology: Du latin contribuere, « fournir sa part ».
  senses:
    - definition: Avoir sa part dans un résultat ou dans une dépense.
      example: Chacun a contribué au succès de la fête.
      synonyms: [participer, concourir, aider, collaborer]
      antonyms: [nuire]
- lemma: contrôle
  category: n.m.
  etymology: De contre-rôle, « registre tenu en double ».
  senses:
    - definition: Examen destiné à s'assurer que tout est en règle.
      example: Le contrôle des bagages est obligatoire.
      synonyms: [vérification, inspection, examen]
    - definition: Pouvoir de diriger ou de dominer.
      example: Il a perdu le contrôle de son véhicule.
      synonyms: [maîtrise]
    - definition: Exercice noté fait en classe.
      example: Nous avons un contrôle de géographie.
      synonyms: [interrogation, devoir, évaluation, test]
- lemma: contrôler
  category: v.
  senses:
    - definition: Examiner pour s'assurer que tout est en règle.
      example: Le douanier contrôle les passeports.
      synonyms: [vérifier, examiner, inspecter]
    - definition: Tenir en son pouvoir.
      example: Elle contrôle bien ses émotions.
      synonyms: [maîtriser, dominer, contenir]
- lemma: convaincre
  category: v.
  etymology: Du latin convincere.
  senses:
    - definition: Amener quelqu'un, par des raisons, à admettre une idée ou à agir.
      example: Je l'ai convaincu de rester.
      synonyms: [persuader]
      antonyms: [dissuader]
- lemma: convaincu
  category: adj.
  senses:
    - definition: Qui tient fermement une chose pour vraie.
      example: Je suis convaincu de son innocence.
      synonyms: [certain, sûr]
      antonyms: [sceptique]
    - definition: Qui adhère pleinement à une cause.
      example: C'est une pacifiste convaincue.
      synonyms: [fervent, résolu, ardent]
- lemma: convenir
  category: v.
  etymology: Du latin convenire, « venir ensemble ».
  senses:
    - definition: Être approprié aux besoins ou aux goûts de quelqu'un.
      example: Cet horaire me convient.
      synonyms: [aller, plaire, agréer (sout.)]
      antonyms: [déplaire]
    - definition: Arrêter d'un commun accord.
      example: Nous sommes convenus de nous revoir.
      synonyms: [décider, prévoir]
    - definition: Tenir pour vrai ce que l'on contestait.
      example: Je conviens que j'ai eu tort.
      synonyms: [admettre, reconnaître, avouer]
      antonyms: [nier]
    - definition: À la forme impersonnelle, être souhaitable.
      example: Il convient de rester prudent.
      synonyms: [importer]
- lemma: conversation
  category: n.f.
  etymology: Du latin conversatio, « fréquentation ».
  senses:
    - definition: Échange de propos sur un ton familier.
      example: Nous avons eu une longue conversation.
      synonyms: [discussion, entretien, échange, dialogue]
  analogies:
    façons de parler: [bavarder, causer, discuter, papoter, chuchoter]
    moments: [question, réplique, aparté, digression, confidence]
- lemma: cool
  category: adj.
  etymology: Mot anglais, « frais ».
  senses:
    - definition: Qui ne s'énerve pas et laisse faire.
      labels: [familier]
      example: Ses parents sont très cool.
      synonyms: [décontracté, détendu, tolérant]
      antonyms: [strict]
    - definition: Qui plaît beaucoup.
      labels: [familier]
      example: Cette soirée était vraiment cool.
      synonyms: [agréable, chouette (fam.), sympa (fam.), génial (fam.)]
      antonyms: [nul]
- lemma: copain
  category: n.m.
  etymology: De l'ancien français compain, « compagnon ».
  senses:
    - definition: Garçon ou homme avec qui l'on aime partager ses loisirs.
      labels: [familier]
      example: Il joue au ballon avec ses copains.
      synonyms: [ami, camarade, pote (fam.)]
    - definition: Garçon ou homme avec qui l'on a une relation sentimentale.
      labels: [familier]
      example: Elle nous a présenté son copain.
      synonyms: [amoureux, compagnon, chum (Québec)]
