- lemma: arrière
  category: n.m.
  senses:
    - definition: Partie d'une chose opposée à celle qui se présente la première.
      example: Les bagages sont à l'arrière du train.
      synonyms: [queue, fond]
      antonyms: [avant]
    - definition: Joueur placé près de son propre but.
      labels: [sport]
      example: L'arrière a dégagé le ballon.
      synonyms: [défenseur]
- lemma: arriver
  category: v.
  etymology: Du latin populaire arripare, « toucher la rive ».
  senses:
    - definition: Parvenir au lieu où l'on se rendait.
      example: Nous arriverons au sommet avant midi.
      synonyms: [parvenir]
      antonyms: [partir]
    - definition: Obtenir le résultat que l'on cherchait.
      example: Je n'arrive pas à ouvrir ce bocal.
      synonyms: [réussir, parvenir]
      antonyms: [échouer]
    - definition: Avoir lieu.
      example: L'accident est arrivé hier soir.
      synonyms: [survenir, se produire, se passer, advenir (sout.)]
- lemma: art
  category: n.m.
  etymology: Du latin ars, artis, « habileté, métier ».
  senses:
    - definition: Création d'œuvres qui visent la beauté ou l'émotion, et ensemble de ces œuvres.
      example: Ce musée est consacré à l'art moderne.
    - definition: Manière habile de faire quelque chose.
      example: Elle a l'art de mettre les gens à l'aise.
      synonyms: [don, talent, génie, chic (fam.)]
    - definition: Ensemble des règles et des procédés d'un métier.
      example: Il maîtrise l'art de la reliure.
      synonyms: [technique, métier, science]
  analogies:
    disciplines: [peinture, sculpture, architecture, musique, danse, gravure]
    courants: [baroque, romantisme, impressionnisme, cubisme, surréalisme]
    montrer les œuvres: [musée, galerie, exposition, vernissage, collection]
- lemma: article
  category: n.m.
  etymology: Du latin articulus, « jointure, division ».
  senses:
    - definition: Texte qui forme un tout dans un journal, une revue ou un dictionnaire.
      example: Elle a publié un article sur la sécheresse.
      synonyms: [papier (fam.), reportage, chronique, texte]
    - definition: Objet proposé à la vente.
      example: Cet article est en solde.
      synonyms: [produit, marchandise]
    - definition: Division numérotée d'une loi ou d'un contrat.
      example: Relisez le dernier article du bail.
      synonyms: [clause, disposition, paragraphe]
    - definition: Déterminant qui précède le nom et en marque le genre et le nombre.
      labels: [grammaire]
      example: Le mot « la » est un article défini.
- lemma: artiste
  category: n.
  senses:
    - definition: Personne qui crée des œuvres, en particulier des tableaux ou des sculptures.
      example: L'artiste expose ses toiles à Bruxelles.
      synonyms: [créateur, plasticien]
    - definition: Personne qui joue, chante ou danse devant un public.
      example: Les artistes reviennent saluer.
      synonyms: [interprète, comédien, acteur]
- lemma: aspect
  category: n.m.
  etymology: Du latin aspectus, « regard ».
  senses:
    - definition: Manière dont un être ou une chose se présente à la vue.
      example: La maison a un aspect délabré.
      synonyms: [apparence, allure, air, physionomie]
    - definition: Chacun des côtés par lesquels on peut considérer une question.
      example: Examinons l'aspect financier du projet.
      synonyms: [côté, volet, dimension, facette]
- lemma: assemblée
  category: n.f.
  senses:
    - definition: Ensemble de personnes réunies en un même lieu.
      example: Toute l'assemblée s'est levée.
      synonyms: [assistance, auditoire, public, salle]
    - definition: Corps dont les membres se réunissent pour délibérer.
      example: L'assemblée a voté le budget.
      synonyms: [parlement, chambre, conseil]
  analogies:
    en séance: [débat, motion, amendement, vote, quorum]
    grandes réunions: [congrès, colloque, concile, synode, convention]
- lemma: asseoir
  category: v.
  senses:
    - definition: Se poser sur un siège, le poids du corps portant sur les fesses.
      labels: [pronominal]
      example: Elle s'assoit près de la fenêtre.
      synonyms: [s'installer, se mettre, se poser (fam.)]
      antonyms: [se lever]
    - definition: Installer quelqu'un sur un siège.
      example: Il assoit le bébé dans sa poussette.
      synonyms: [installer, placer, mettre]
    - definition: Établir solidement.
      labels: [figuré]
      example: Ce succès a assis sa réputation.
      synonyms: [établir, affermir, consolider]
      antonyms: [ébranler]
- lemma: assez
  category: adv.
  senses:
    - definition: Autant qu'il en faut.
      example: Nous avons assez de pain.
      synonyms: [suffisamment]
      antonyms: [insuffisamment]
    - definition: À un degré notable, sans être très élevé.
      example: Le film est assez drôle.
      synonyms: [plutôt, relativement, passablement]
- lemma: assister
  category: v.
  etymology: Du latin assistere, « se tenir auprès ».
  senses:
    - definition: Être présent comme spectateur ou comme témoin.
      example: Nous avons assisté au concert.
    - definition: Se tenir auprès de quelqu'un pour lui prêter son concours.
      example: Deux infirmiers assistent la chirurgienne.
      synonyms: [aider, seconder, épauler]
- lemma: association
  category: n.f.
  senses:
    - definition: Groupement de personnes unies dans un but commun, souvent non lucratif.
      example: Elle préside une association de quartier.
      synonyms: [club, amicale, collectif, groupement]
    - definition: Réunion de plusieurs éléments.
      example: L'association de ces deux saveurs surprend.
      synonyms: [combinaison, alliance, mariage, union]
      antonyms: [dissociation]
  analogies:
    membres: [adhérent, bénévole, président, trésorier, secrétaire]
    fonctionnement: [cotisation, statut, subvention, don, assemblée]
- lemma: associé
  category: n.
  senses:
    - definition: Personne qui partage avec d'autres la propriété ou la conduite d'une entreprise.
      example: Elle a fondé ce cabinet avec deux associés.
      synonyms: [partenaire, collaborateur]
- lemma: assurance
  category: n.f.
  senses:
    - definition: Contrat qui garantit une indemnité en cas de dommage, moyennant une cotisation.
      example: Mon assurance prend en charge le vol.
      synonyms: [police, couverture]
    - definition: Confiance en soi.
      example: Elle répond avec assurance.
      synonyms: [aplomb, aisance, fermeté]
      antonyms: [timidité, embarras]
    - definition: Parole par laquelle on garantit quelque chose.
      example: J'ai reçu l'assurance que tout serait prêt.
      synonyms: [garantie, promesse, confirmation]
  analogies:
    le contrat: [prime, franchise, avenant, bonus, malus]
    après un dommage: [sinistre, constat, expertise, indemnité, remboursement]
- lemma: assurer
  category: v.
  senses:
    - definition: Donner une chose pour certaine.
      example: Il m'assure qu'il viendra.
      synonyms: [affirmer, certifier, garantir, jurer]
    - definition: Faire en sorte qu'une chose fonctionne ou ne manque pas.
      example: Un car assure la liaison avec la gare.
      synonyms: [effectuer, permettre]
    - definition: Garantir par contrat contre un risque.
      example: Ce contrat assure la maison contre l'incendie.
      synonyms: [couvrir, garantir]
    - definition: Contrôler pour ne plus avoir de doute.
      labels: [pronominal]
      example: Assurez-vous que la porte est fermée.
      synonyms: [vérifier, contrôler]
    - definition: Se montrer à la hauteur.
      example: Elle a assuré pendant l'entretien.
      labels: [familier]
- lemma: atelier
  category: n.m.
  etymology: De l'ancien français astelle, « éclat de bois ».
  senses:
    - definition: Local où travaille un artisan, un artiste ou une équipe d'ouvriers.
      example: Le menuisier nous ouvre son atelier.
    - definition: Séance où un petit groupe pratique une activité.
      example: Elle anime un atelier d'écriture.
      synonyms: [stage, séance, cours]
  analogies:
    équipement: [établi, étau, outil, tour, chevalet]
    selon le métier: [forge, menuiserie, imprimerie, fonderie, scierie]
- lemma: attacher
  category: v.
  senses:
    - definition: Faire tenir au moyen d'un lien.
      example: Il attache la barque au ponton.
      synonyms: [amarrer, fixer, lier, arrimer]
      antonyms: [détacher]
    - definition: Reconnaître à une chose une certaine valeur.
      example: J'attache de l'importance à ce détail.
      synonyms: [accorder, donner, attribuer, prêter]
    - definition: Se prendre d'affection.
      labels: [pronominal]
      example: Les enfants se sont attachés à ce chien.
      antonyms: [se détacher]
- lemma: attaquer
  category: v.
  etymology: De l'italien attaccare.
  senses:
    - definition: Porter les premiers coups contre quelqu'un.
      example: Des bandits ont attaqué les voyageurs.
      synonyms: [agresser, assaillir]
      antonyms: [défendre]
    - definition: S'en prendre à quelqu'un ou à ses idées par la parole ou par l'écrit.
      example: L'opposition attaque le ministre.
      synonyms: [critiquer, fustiger, éreinter]
      antonyms: [défendre, soutenir]
    - definition: Abîmer peu à peu une matière.
      example: La rouille attaque le fer.
      synonyms: [ronger, corroder, altérer]
    - definition: Se mettre à une tâche avec énergie.
      example: Demain, j'attaque le dernier chapitre.
      synonyms: [commencer, entamer, aborder]
- lemma: atteindre
  category: v.
  senses:
    - definition: Parvenir à un lieu, à un niveau ou à un résultat.
      example: Nous avons atteint le refuge à la nuit.
      synonyms: [gagner, rejoindre, rallier]
    - definition: Toucher avec un projectile.
      example: La flèche a atteint la cible.
      synonyms: [toucher, frapper]
      antonyms: [manquer, rater]
    - definition: Faire du mal, au physique ou au moral.
      example: Vos reproches ne m'atteignent pas.
      synonyms: [toucher, blesser, affecter]
- lemma: attendre
  category: v.
  etymology: Du latin attendere, « tendre vers ».
  senses:
    - definition: Rester quelque part jusqu'à la venue de quelqu'un ou de quelque chose.
      example: J'attends le bus depuis une heure.
      synonyms: [guetter]
    - definition: Laisser passer du temps avant d'agir ou d'être servi.
      example: Veuillez attendre quelques minutes.
      synonyms: [patienter, poireauter (fam.)]
    - definition: Compter sur quelque chose.
      example: Nous attendons beaucoup de cette rencontre.
      synonyms: [espérer, escompter]
    - definition: Tenir un événement pour probable.
      labels: [pronominal]
      example: Je ne m'attendais pas à te trouver ici.
- lemma: attente
  category: n.f.
  senses:
    - definition: Temps passé à patienter jusqu'à ce qu'une chose se produise.
      example: Il y a une heure d'attente au guichet.
      synonyms: [queue, délai]
    - definition: Ce que l'on espère de quelqu'un ou de quelque chose.
      example: Le résultat répond à nos attentes.
      synonyms: [espérance, espoir, souhait, aspiration]
- lemma: attention
  category: n.f.
  etymology: Du latin attentio.
  senses:
    - definition: Effort de l'esprit qui se fixe sur un objet.
      example: Ce travail demande beaucoup d'attention.
      synonyms: [concentration, vigilance, application, soin]
      antonyms: [distraction, inattention]
    - definition: Geste qui montre que l'on pense à quelqu'un.
      example: Elle entoure son père de mille attentions.
      synonyms: [prévenance, égard, gentillesse]
    - definition: S'emploie seul pour avertir d'un danger.
      example: Attention, la marche est haute !
- lemma: attirer
  category: v.
  senses:
    - definition: Faire venir vers soi.
      example: L'aimant attire le fer.
      antonyms: [repousser]
    - definition: Éveiller l'intérêt ou le désir.
      example: Ce métier l'a toujours attirée.
      synonyms: [séduire, tenter, intéresser, fasciner]
      antonyms: [rebuter]
    - definition: Avoir pour effet, pour quelqu'un, une réaction ou un désagrément.
      example: Sa franchise lui attire des ennuis.
      synonyms: [valoir, causer, occasionner]
- lemma: attitude
  category: n.f.
  etymology: De l'italien attitudine.
  senses:
    - definition: Manière de se conduire envers quelqu'un ou devant une situation.
      example: Son attitude a choqué ses collègues.
      synonyms: [comportement, conduite, réaction]
    - definition: Manière de tenir son corps.
      example: Le modèle garde une attitude naturelle.
      synonyms: [posture, pose, position, maintien]
- lemma: attraper
  category: v.
  etymology: Dérivé de trappe.
  senses:
    - definition: Réussir à prendre ce qui bouge ou ce qui fuit.
      example: Le chat a attrapé une souris.
      synonyms: [capturer, prendre, saisir, choper (fam.)]
      antonyms: [lâcher]
    - definition: Être gagné par une maladie.
      example: J'ai attrapé la grippe.
      synonyms: [contracter, choper (fam.)]
- lemma: attribuer
  category: v.
  etymology: Du latin attribuere.
  senses:
    - definition: Donner à quelqu'un dans un partage ou une distribution.
      example: Le jury lui a attribué le premier prix.
      synonyms: [décerner, accorder, octroyer, adjuger]
      antonyms: [retirer]
    - definition: Rapporter à un auteur ou à une cause.
      example: On attribue la panne au gel.
      synonyms: [imputer]
- lemma: augmentation
  category: n.f.
  senses:
    - definition: Fait de devenir plus grand, plus nombreux ou plus cher.
      example: L'augmentation des loyers inquiète les étudiants.
      synonyms: [hausse, montée, progression, accroissement]
      antonyms: [baisse, diminution]
    - definition: Hausse de salaire.
      example: Elle a obtenu une augmentation.
      synonyms: [revalorisation, rallonge (fam.)]
- lemma: augmenter
  category: v.
  senses:
    - definition: Rendre plus grand ou plus élevé.
      example: La compagnie augmente ses tarifs.
      synonyms: [relever, majorer, hausser, accroître]
      antonyms: [baisser, réduire]
    - definition: Devenir plus grand ou plus élevé.
      example: Le nombre de visiteurs augmente.
      synonyms: [croître, progresser, grimper, monter]
      antonyms: [diminuer, baisser]
- lemma: auparavant
  category: adv.
  senses:
    - definition: À un moment antérieur à celui dont on parle.
      example: Je l'avais rencontré un an auparavant.
      synonyms: [avant]
      antonyms: [après, ensuite]
- lemma: aussi
  category: adv.
  senses:
    - definition: De même, ou en plus.
      example: Elle parle aussi le portugais.
      synonyms: [également]
    - definition: À un degré égal, ou à un tel degré.
      example: Je ne le croyais pas aussi têtu.
      synonyms: [si, tellement]
    - definition: En tête de phrase, introduit une conséquence.
      labels: [soutenu]
      example: Il était tard, aussi sommes-nous rentrés.
- lemma: aussitôt
  category: adv.
  senses:
    - definition: Au moment même, sans le moindre délai.
      example: J'ai sonné et elle a aussitôt ouvert.
      synonyms: [immédiatement, instantanément, sur-le-champ, illico (fam.)]
- lemma: autant
  category: adv.
  senses:
    - definition: En même quantité ou au même degré.
      example: Elle travaille autant que toi.
    - definition: En si grande quantité, à un tel point.
      example: Je n'avais jamais vu autant de monde.
      synonyms: [tant, tellement]
- lemma: auteur
  category: n.
  etymology: Du latin auctor, « celui qui fait croître, fondateur ».
  senses:
    - definition: Personne qui a écrit un livre ou créé une œuvre.
      example: C'est mon auteur préféré.
      synonyms: [écrivain]
    - definition: Personne qui est à l'origine d'un acte.
      example: On recherche l'auteur de l'incendie.
      synonyms: [responsable]
  analogies:
    selon le genre: [poète, dramaturge, essayiste, scénariste, parolier, biographe]
    publier: [manuscrit, éditeur, pseudonyme, dédicace, préface]
- lemma: auto
  category: n.f.
  etymology: Abréviation de automobile.
  senses:
    - definition: Véhicule à moteur et à quatre roues qui transporte quelques personnes.
      example: Nous irons en auto.
      synonyms: [voiture, automobile, bagnole (fam.), char (Québec)]
- lemma: autoriser
  category: v.
  senses:
    - definition: Donner le droit de faire quelque chose.
      example: Le médecin autorise les visites.
      synonyms: [permettre, accepter, admettre, tolérer]
      antonyms: [interdire, défendre]
    - definition: Fournir une raison valable à quelque chose.
      example: Ces résultats autorisent un certain optimisme.
      synonyms: [justifier, permettre, légitimer]
- lemma: autorité
  category: n.f.
  etymology: Du latin auctoritas.
  senses:
    - definition: Droit de commander et de se faire obéir.
      example: Le service est placé sous son autorité.
      synonyms: [commandement, direction, contrôle, tutelle]
    - definition: Qualité de celui qui sait imposer le respect.
      example: Ce professeur manque d'autorité.
      synonyms: [fermeté, poigne, ascendant]
    - definition: Au pluriel, représentants de la puissance publique.
      example: Les autorités ont fermé la frontière.
    - definition: Personne dont le savoir est reconnu de tous.
      example: C'est une autorité en matière de droit.
      synonyms: [référence, sommité, expert]
- lemma: autour
  category: adv.
  senses:
    - definition: Dans l'espace qui environne quelqu'un ou quelque chose.
      example: On voit une ferme et des champs tout autour.
      synonyms: [alentour]
    - definition: Suivi de « de », indique une valeur approximative.
      example: Le billet coûte autour de vingt euros.
- lemma: autre
  category: adj.
  etymology: Du latin alter.
  senses:
    - definition: Qui n'est pas le même.
      example: Mon avis est tout autre.
      synonyms: [différent, distinct]
      antonyms: [même, identique]
    - definition: Qui vient en plus.
      example: Voulez-vous un autre café ?
      synonyms: [second, nouveau]
- lemma: autrefois
  category: adv.
  senses:
    - definition: Dans un passé lointain.
      example: Autrefois, on lavait le linge à la rivière.
      synonyms: [jadis, anciennement, avant]
      antonyms: [aujourd'hui, actuellement]
- lemma: autrement
  category: adv.
  senses:
    - definition: D'une façon différente.
      example: Il faut s'y prendre autrement.
      synonyms: [différemment]
      antonyms: [pareillement]
    - definition: Dans le cas contraire.
      example: Dépêche-toi, autrement tu rateras le train.
      synonyms: [sinon]
- lemma: avancer
  category: v.
  senses:
    - definition: Se déplacer vers ce qui est en face de soi.
      example: Le cortège avance lentement.
      synonyms: [progresser, marcher, cheminer]
      antonyms: [reculer]
    - definition: Se rapprocher de son achèvement.
      example: Les travaux avancent bien.
      synonyms: [progresser, évoluer]
      antonyms: [stagner, piétiner]
    - definition: Fixer à un moment plus proche que prévu.
      example: Nous avons avancé notre départ.
      synonyms: [hâter]
      antonyms: [retarder, reporter]
    - definition: Proposer une idée comme digne d'examen.
      example: Elle avance une hypothèse audacieuse.
      synonyms: [émettre, proposer, formuler]
    - definition: Fournir une somme qui sera remboursée.
      example: Peux-tu m'avancer dix euros ?
      synonyms: [prêter]
    - definition: Indiquer une heure plus tardive que l'heure réelle.
      example: Ma montre avance de cinq minutes.
      antonyms: [retarder]
