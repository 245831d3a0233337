- lemma: abandonner
  category: v.
  senses:
    - definition: Quitter pour toujours un être ou un lieu, sans plus s'en occuper.
      example: Les habitants ont abandonné le village après le séisme.
      synonyms: [quitter, déserter, délaisser, fuir]
    - definition: Cesser de poursuivre ce qu'on avait entrepris.
      example: Elle a abandonné ses études à vingt ans.
      synonyms: [arrêter, interrompre, cesser, lâcher (fam.)]
      antonyms: [continuer, poursuivre]
    - definition: Se laisser aller sans résistance à un sentiment ou à un état.
      labels: [pronominal]
      example: Il s'abandonne à la rêverie.
      synonyms: [se livrer, céder, succomber]
      antonyms: [résister]
- lemma: abattre
  category: v.
  senses:
    - definition: Faire tomber ce qui était dressé.
      example: Les ouvriers ont abattu la cloison.
      synonyms: [démolir, renverser, détruire, raser]
      antonyms: [dresser, élever]
    - definition: Tuer un animal, ou tuer quelqu'un avec une arme à feu.
      example: Le fugitif a été abattu à la frontière.
      synonyms: [tuer, exécuter, descendre (fam.)]
    - definition: Ôter à quelqu'un ses forces ou son courage.
      example: Cet échec l'a profondément abattu.
      synonyms: [démoraliser, décourager, accabler, déprimer]
      antonyms: [réconforter]
- lemma: abord
  category: n.m.
  senses:
    - definition: Précédé de « d' », marque ce qui vient en premier lieu.
      example: Lis d'abord la consigne.
    - definition: Manière dont une personne reçoit ceux qui viennent à elle.
      example: Le directeur est d'un abord facile.
      synonyms: [contact, accès, commerce (litt.)]
    - definition: Au pluriel, espace qui entoure immédiatement un lieu.
      example: Les abords du stade sont interdits aux voitures.
      synonyms: [alentours, environs, parages]
- lemma: abri
  category: n.m.
  senses:
    - definition: Lieu où l'on est protégé des intempéries ou du danger.
      example: Les randonneurs cherchent un abri pour la nuit.
      synonyms: [refuge, gîte, toit, asile]
    - definition: Construction légère qui protège des personnes ou du matériel.
      example: La tondeuse est rangée dans l'abri de jardin.
      synonyms: [cabane, remise, cabanon]
  analogies:
    contre les intempéries: [auvent, préau, tente, hutte, hangar, porche]
    en temps de guerre: [bunker, casemate, blockhaus, tranchée, souterrain]
- lemma: absence
  category: n.f.
  etymology: Du latin absentia.
  senses:
    - definition: Fait de ne pas se trouver là où l'on est attendu ou là où l'on vit.
      example: Son absence a duré trois mois.
      synonyms: [éloignement, disparition]
      antonyms: [présence]
    - definition: Fait, pour une chose, de manquer.
      example: L'absence de preuves a conduit à un non-lieu.
      synonyms: [manque, défaut, inexistence]
      antonyms: [existence, présence]
    - definition: Brève défaillance de l'attention ou de la mémoire.
      example: J'ai eu un moment d'absence.
      synonyms: [distraction, inattention, oubli]
- lemma: absent
  category: adj.
  senses:
    - definition: Qui ne se trouve pas là où on pourrait l'attendre.
      example: Deux élèves sont absents ce matin.
      synonyms: [manquant]
      antonyms: [présent]
    - definition: Dont l'esprit est ailleurs.
      example: Elle écoutait d'un air absent.
      synonyms: [distrait, rêveur, lointain, inattentif]
      antonyms: [attentif]
- lemma: absolument
  category: adv.
  senses:
    - definition: Sans la moindre réserve, au plus haut degré.
      example: Cette histoire est absolument fausse.
      synonyms: [totalement, complètement, entièrement, parfaitement]
      antonyms: [relativement]
    - definition: À tout prix, sans qu'il soit possible de faire autrement.
      example: Il faut absolument partir avant la nuit.
      synonyms: [impérativement, obligatoirement, nécessairement]
- lemma: accepter
  category: v.
  etymology: Du latin acceptare, « recevoir ».
  senses:
    - definition: Dire oui à ce qui est offert ou proposé.
      example: Le jury a accepté sa candidature.
      synonyms: [retenir, admettre, approuver, agréer (sout.)]
      antonyms: [refuser, rejeter]
    - definition: Subir une chose pénible sans se révolter.
      example: Il accepte mal la critique.
      synonyms: [supporter, tolérer, endurer, encaisser (fam.)]
- lemma: accès
  category: n.m.
  etymology: Du latin accessus, « approche ».
  senses:
    - definition: Voie ou possibilité d'entrer dans un lieu.
      example: Un camion bloque l'accès du parc.
      synonyms: [entrée, passage]
      antonyms: [sortie]
    - definition: Possibilité d'obtenir ou d'utiliser quelque chose.
      example: La loi garantit l'accès aux soins.
    - definition: Manifestation brusque et passagère d'un mal ou d'un sentiment.
      example: Il a eu un accès de fièvre.
      synonyms: [poussée, crise, bouffée]
- lemma: accident
  category: n.m.
  etymology: Du latin accidens, « ce qui survient ».
  senses:
    - definition: Événement imprévu qui cause des dégâts ou des blessures.
      example: Un accident a paralysé l'autoroute.
      synonyms: [collision, carambolage, accrochage]
    - definition: Fait fortuit qui trouble le cours normal des choses.
      example: Cette mauvaise note n'est qu'un accident.
      synonyms: [incident, mésaventure, contretemps, péripétie]
  analogies:
    dans les transports: [dérapage, tonneau, déraillement, naufrage, crash]
    porter secours: [ambulance, pompier, secouriste, brancard, urgence]
- lemma: accompagner
  category: v.
  senses:
    - definition: Aller quelque part avec quelqu'un.
      example: Je vous accompagne jusqu'à la gare.
      synonyms: [conduire, escorter, emmener, suivre]
    - definition: S'ajouter à une chose pour la compléter.
      example: Une sauce aux herbes accompagne le poisson.
      synonyms: [compléter, agrémenter, garnir]
    - definition: Soutenir quelqu'un tout au long d'une démarche ou d'une épreuve.
      example: L'association accompagne les jeunes dans leur recherche d'emploi.
      synonyms: [aider, épauler, guider, assister]
    - definition: Jouer la partie musicale qui soutient une mélodie.
      example: Elle accompagne le chanteur au piano.
- lemma: accomplir
  category: v.
  senses:
    - definition: Mener une action jusqu'à son terme.
      example: L'équipe a accompli un travail remarquable.
      synonyms: [réaliser, effectuer, exécuter, faire]
    - definition: Devenir réalité.
      labels: [pronominal]
      example: La prophétie s'est accomplie.
      synonyms: [se réaliser, se concrétiser, se vérifier]
- lemma: accord
  category: n.m.
  senses:
    - definition: Arrangement conclu entre plusieurs parties.
      example: Les deux pays ont signé un accord.
      synonyms: [convention, traité, pacte, entente, compromis]
    - definition: Réponse favorable qui permet d'agir.
      example: Il nous faut l'accord du propriétaire.
      synonyms: [autorisation, consentement, permission, aval, assentiment (sout.)]
      antonyms: [refus]
    - definition: État de personnes ou de choses qui vont bien ensemble.
      example: Un parfait accord règne entre eux.
      synonyms: [entente, harmonie, concorde (sout.)]
      antonyms: [désaccord, discorde]
    - definition: Ensemble de notes jouées en même temps.
      labels: [musique]
      example: Elle plaque un accord sur sa guitare.
    - definition: Correspondance de genre, de nombre ou de personne entre des mots.
      labels: [grammaire]
      example: Vérifiez l'accord du participe passé.
    - definition: Précédé de « d' », marque que l'on est du même avis ou que l'on accepte.
      example: Je suis d'accord avec toi.
- lemma: accorder
  category: v.
  senses:
    - definition: Consentir à donner.
      example: La banque leur a accordé un prêt.
      synonyms: [octroyer, consentir, allouer, concéder]
      antonyms: [refuser]
    - definition: Régler un instrument de musique pour qu'il sonne juste.
      example: Il accorde son violon avant le concert.
      antonyms: [désaccorder]
    - definition: Donner à un mot le genre, le nombre ou la personne qu'un autre lui impose.
      labels: [grammaire]
      example: On accorde le verbe avec son sujet.
    - definition: Aller bien ensemble.
      labels: [pronominal]
      example: Ces deux couleurs s'accordent à merveille.
      synonyms: [s'harmoniser, se marier, s'assortir]
      antonyms: [jurer]
- lemma: accrocher
  category: v.
  senses:
    - definition: Suspendre à un clou, à une patère ou à un autre support.
      example: Accroche ton manteau dans l'entrée.
      synonyms: [suspendre, pendre]
      antonyms: [décrocher]
    - definition: Heurter légèrement au passage.
      example: Le bus a accroché mon rétroviseur.
      synonyms: [heurter, toucher, érafler]
    - definition: Se tenir avec force, refuser de lâcher prise.
      labels: [pronominal]
      example: Elle s'accroche à la rampe.
      synonyms: [se cramponner, s'agripper, se retenir]
- lemma: accueil
  category: n.m.
  senses:
    - definition: Manière de recevoir une personne, une œuvre ou une idée.
      example: Merci de votre accueil si chaleureux.
      synonyms: [réception, hospitalité]
    - definition: Endroit où l'on reçoit et renseigne les visiteurs.
      example: Déposez la clé à l'accueil.
      synonyms: [réception, guichet, comptoir]
- lemma: accueillir
  category: v.
  senses:
    - definition: Recevoir quelqu'un à son arrivée ou lui faire une place chez soi.
      example: Ils ont accueilli une étudiante pendant un an.
      synonyms: [recevoir, héberger, loger]
      antonyms: [chasser]
    - definition: Réagir d'une certaine façon à une nouvelle ou à une proposition.
      example: Le personnel a bien accueilli cette décision.
      synonyms: [recevoir, prendre]
- lemma: accusé
  category: n.
  senses:
    - definition: Personne à qui la justice impute un crime et qui doit en répondre.
      example: L'accusé clame son innocence.
      synonyms: [prévenu, inculpé]
    - definition: Suivi de « de réception », avis qui confirme qu'un envoi est bien arrivé.
      example: Envoyez la lettre avec accusé de réception.
  analogies:
    au procès: [avocat, procureur, juré, témoin, box, plaidoirie]
    issue du procès: [verdict, acquittement, condamnation, peine, appel]
- lemma: accuser
  category: v.
  etymology: Du latin accusare.
  senses:
    - definition: Présenter quelqu'un comme coupable.
      example: On l'a accusé sans aucune preuve.
      synonyms: [incriminer, dénoncer, charger]
      antonyms: [disculper, innocenter]
    - definition: Faire ressortir, rendre plus visible.
      example: Cette lumière accuse ses rides.
      synonyms: [accentuer, souligner, marquer]
      antonyms: [atténuer, estomper]
- lemma: achat
  category: n.m.
  senses:
    - definition: Action d'obtenir un bien contre de l'argent.
      example: Ils économisent pour l'achat d'une maison.
      synonyms: [acquisition]
      antonyms: [vente]
    - definition: Ce qu'on s'est procuré en payant.
      example: Elle range ses achats dans le coffre.
      synonyms: [emplette, course, commission]
  analogies:
    lieux de vente: [magasin, boutique, marché, supermarché, brocante]
    paiement: [prix, facture, reçu, acompte, remise, crédit]
- lemma: acheter
  category: v.
  senses:
    - definition: Obtenir quelque chose en le payant.
      example: Nous avons acheté un vélo d'occasion.
      synonyms: [acquérir, se procurer, s'offrir, se payer (fam.)]
      antonyms: [vendre]
    - definition: S'assurer la complicité de quelqu'un avec de l'argent.
      example: Il a tenté d'acheter un témoin.
      synonyms: [corrompre, soudoyer, suborner (sout.)]
- lemma: achever
  category: v.
  senses:
    - definition: Mener à sa fin ce qui était commencé.
      example: Elle vient d'achever son roman.
      synonyms: [terminer, finir, boucler (fam.)]
      antonyms: [commencer, entamer]
    - definition: Donner le coup de grâce à un être blessé.
      example: Le chasseur a achevé le sanglier.
      synonyms: [tuer, abattre]
    - definition: Ôter à quelqu'un ses dernières forces.
      labels: [figuré]
      example: Cette dernière montée m'a achevé.
      synonyms: [épuiser, exténuer, anéantir]
- lemma: acquérir
  category: v.
  senses:
    - definition: Devenir propriétaire d'un bien.
      example: Le musée a acquis deux tableaux.
      synonyms: [acheter, obtenir, se procurer]
      antonyms: [vendre, céder]
    - definition: Arriver à posséder une qualité par l'effort ou avec le temps.
      example: Elle a acquis une grande assurance.
      synonyms: [gagner, développer, prendre]
      antonyms: [perdre]
- lemma: acte
  category: n.m.
  etymology: Du latin actum, « chose faite ».
  senses:
    - definition: Ce que fait une personne, considéré dans son intention ou ses effets.
      example: C'est un acte de courage.
      synonyms: [geste, action, trait]
    - definition: Écrit qui constate officiellement un fait ou une convention.
      example: Le notaire a rédigé l'acte.
      synonyms: [document, contrat, titre, certificat]
    - definition: Chacune des grandes parties d'une pièce de théâtre.
      example: Le héros meurt au dernier acte.
- lemma: acteur
  category: n.
  etymology: Du latin actor, « celui qui agit ».
  senses:
    - definition: Artiste qui joue un rôle sur scène ou à l'écran.
      example: Cet acteur a débuté au théâtre.
      synonyms: [comédien, interprète, artiste]
    - definition: Personne ou groupe qui prend une part importante à un événement.
      example: Les acteurs du conflit vont se rencontrer.
      synonyms: [protagoniste, participant, intervenant]
      antonyms: [spectateur]
  analogies:
    sur l'affiche: [vedette, star, figurant, doublure, cascadeur]
    le métier: [rôle, réplique, audition, répétition, tournage, trac]
- lemma: actif
  category: adj.
  senses:
    - definition: Qui déploie beaucoup d'énergie et aime à s'occuper.
      example: À quatre-vingts ans, elle reste très active.
      synonyms: [dynamique, énergique, entreprenant, vif]
      antonyms: [inactif, passif]
    - definition: Qui produit un effet marqué.
      example: Ce poison est très actif.
      synonyms: [puissant, efficace, fort]
    - definition: Qui exerce ou recherche un emploi.
      example: La population active a augmenté.
      antonyms: [inactif]
- lemma: action
  category: n.f.
  etymology: Du latin actio.
  senses:
    - definition: Ce que fait quelqu'un pour réaliser une intention.
      example: Cette action généreuse l'honore.
      synonyms: [acte, geste, initiative, démarche]
      antonyms: [inaction]
    - definition: Effet qu'une chose produit sur une autre.
      example: La roche s'use sous l'action du gel.
      synonyms: [effet, influence]
    - definition: Suite des événements d'un récit ou d'un film.
      example: L'action se déroule à Lisbonne.
      synonyms: [intrigue, histoire, récit]
    - definition: Titre qui représente une part du capital d'une société.
      labels: [finance]
      example: Il a vendu toutes ses actions.
      synonyms: [titre, part, valeur]
- lemma: activité
  category: n.f.
  senses:
    - definition: Ce à quoi l'on consacre son temps, par métier ou par goût.
      example: Le jardinage est son activité préférée.
      synonyms: [occupation, passe-temps, loisir]
    - definition: Mouvement d'un lieu où l'on travaille et circule beaucoup.
      example: Une grande activité règne sur le port.
      synonyms: [animation, agitation, effervescence]
      antonyms: [calme, inactivité]
    - definition: État de ce qui fonctionne.
      example: L'usine est encore en activité.
      synonyms: [service, fonctionnement, marche]
- lemma: actuel
  category: adj.
  senses:
    - definition: Qui existe ou a lieu au moment où l'on parle.
      example: La situation actuelle est préoccupante.
      synonyms: [présent]
      antonyms: [ancien, passé, futur]
    - definition: Qui répond aux préoccupations de notre époque.
      example: Le propos de cette pièce reste très actuel.
      synonyms: [moderne, contemporain]
      antonyms: [démodé, dépassé]
- lemma: actuellement
  category: adv.
  senses:
    - definition: Dans la période présente.
      example: Elle travaille actuellement à Lyon.
      synonyms: [maintenant, aujourd'hui, présentement (Québec)]
      antonyms: [autrefois]
- lemma: adapter
  category: v.
  etymology: Du latin adaptare, « ajuster à ».
  senses:
    - definition: Modifier une chose pour qu'elle convienne à une autre.
      example: Adaptez votre vitesse à l'état de la route.
      synonyms: [ajuster, conformer, accorder, proportionner]
    - definition: Transformer une œuvre pour un autre mode d'expression.
      example: Elle a adapté ce roman pour le cinéma.
      synonyms: [transposer]
    - definition: Se faire à de nouvelles conditions.
      labels: [pronominal]
      example: Il s'est vite adapté au climat.
      synonyms: [s'habituer, s'accoutumer, s'acclimater]
- lemma: adieu
  category: n.m.
  etymology: De la formule « je vous recommande à Dieu ».
  senses:
    - definition: Salut adressé à quelqu'un que l'on quitte pour longtemps ou pour toujours.
      example: Leurs adieux sur le quai furent déchirants.
- lemma: admettre
  category: v.
  etymology: Du latin admittere, « laisser venir ».
  senses:
    - definition: Reconnaître pour vrai.
      example: J'admets que je me suis trompé.
      synonyms: [reconnaître, avouer, concéder, convenir]
      antonyms: [nier, contester]
    - definition: Laisser entrer dans un lieu ou dans un groupe.
      example: L'école admet cent élèves par an.
      synonyms: [accepter, recevoir, accueillir]
      antonyms: [refuser]
    - definition: Juger supportable ou permis.
      example: Elle n'admet aucun retard.
      synonyms: [tolérer, accepter, permettre, souffrir (litt.)]
- lemma: administratif
  category: adj.
  senses:
    - definition: Qui concerne les services de l'État ou la gestion d'un organisme.
      example: Les démarches administratives ont pris un mois.
      synonyms: [officiel, réglementaire, bureaucratique (péj.)]
- lemma: administration
  category: n.f.
  senses:
    - definition: Ensemble des services publics et de leurs agents.
      example: Elle a fait carrière dans l'administration.
    - definition: Action de gérer des biens ou un organisme.
      example: On lui a confié l'administration du domaine.
      synonyms: [gestion, direction, gérance, conduite]
    - definition: Action de faire prendre un remède.
      example: L'administration du vaccin ne prend qu'une minute.
  analogies:
    services publics: [ministère, préfecture, mairie, fisc, douane]
    démarches: [formulaire, dossier, guichet, attestation, formalité]
- lemma: admirer
  category: v.
  etymology: Du latin admirari, « s'étonner ».
  senses:
    - definition: Éprouver une estime émerveillée pour quelqu'un ou pour ses qualités.
      example: J'admire cette femme pour son courage.
      synonyms: [estimer, respecter, vénérer]
      antonyms: [mépriser]
    - definition: Regarder avec plaisir ce qu'on trouve beau.
      example: Nous avons admiré le coucher du soleil.
      synonyms: [contempler]
- lemma: adorer
  category: v.
  etymology: Du latin adorare, « prier ».
  senses:
    - definition: Aimer avec passion.
      example: Il adore ses petits-enfants.
      synonyms: [chérir, aimer, idolâtrer, aduler]
      antonyms: [détester, haïr]
    - definition: Rendre un culte à une divinité.
      example: Les Incas adoraient le Soleil.
      synonyms: [vénérer, honorer, révérer]
- lemma: adresser
  category: v.
  senses:
    - definition: Faire parvenir un message ou un objet à quelqu'un.
      example: Adressez votre demande au secrétariat.
      synonyms: [envoyer, transmettre, expédier]
      antonyms: [recevoir]
    - definition: Parler à quelqu'un ou avoir recours à lui.
      example: Adressez-vous au gardien.
      labels: [pronominal]
      synonyms: [parler]
- lemma: adulte
  category: n.
  etymology: Du latin adultus, « qui a grandi ».
  senses:
    - definition: Personne sortie de l'adolescence.
      example: L'entrée coûte dix euros pour les adultes.
      antonyms: [enfant]
- lemma: adulte
  category: adj.
  senses:
    - definition: Qui est parvenu au terme de sa croissance.
      example: Un éléphant adulte pèse plusieurs tonnes.
      synonyms: [mature]
    - definition: Qui fait preuve de maturité.
      example: Adopte une attitude plus adulte.
      synonyms: [mûr, responsable, raisonnable]
      antonyms: [puéril, immature]
- lemma: adversaire
  category: n.
  senses:
    - definition: Personne que l'on affronte dans un combat, un jeu ou un conflit.
      example: Elle a battu son adversaire en deux manches.
      synonyms: [rival, concurrent, opposant]
      antonyms: [allié, partenaire]
    - definition: Personne hostile à une idée ou à un projet.
      example: Les adversaires de la réforme manifestent.
      synonyms: [détracteur, ennemi, pourfendeur]
      antonyms: [partisan, défenseur]
