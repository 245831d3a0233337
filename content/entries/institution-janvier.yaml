- lemma: institution
  category: n.f.
  senses:
    - definition: Organisme ou règle durable établis par la loi ou la coutume.
      example: La Cour des comptes est une institution ancienne.
      synonyms: [organisme, organe, instance]
    - definition: Action d'établir quelque chose de durable.
      example: On lui doit l'institution de ce prix.
      synonyms: [création, instauration, fondation]
      antonyms: [abolition]
    - definition: Établissement privé d'enseignement ou de soins.
      example: Elle a été élevée dans une institution religieuse.
      synonyms: [école, pensionnat, établissement]
- lemma: instrument
  category: n.m.
  etymology: Du latin instrumentum, « matériel, outillage ».
  senses:
    - definition: Objet fabriqué pour exécuter un travail ou une mesure.
      example: Le chirurgien prépare ses instruments.
      synonyms: [outil, appareil, ustensile]
    - definition: Objet conçu pour produire de la musique.
      example: De quel instrument joues-tu ?
    - definition: Personne ou chose dont on se sert pour arriver à un but.
      example: La radio devint un instrument de propagande.
      synonyms: [moyen, outil, arme]
  analogies:
    instruments à cordes: [violon, alto, violoncelle, guitare, harpe]
    instruments à vent: [flûte, clarinette, hautbois, trompette, saxophone]
    instruments de mesure: [thermomètre, baromètre, balance, chronomètre, rapporteur]
- lemma: intégrer
  category: v.
  etymology: Du latin integrare, « rendre complet ».
  senses:
    - definition: Faire entrer dans un ensemble.
      example: Nous avons intégré vos remarques au rapport.
      synonyms: [incorporer, ajouter, inclure]
      antonyms: [exclure]
    - definition: Être admis dans une école, une équipe.
      example: Elle a intégré l'équipe nationale.
      synonyms: [rejoindre]
      antonyms: [quitter]
    - definition: Trouver sa place dans un groupe.
      labels: [pronominal]
      example: Il s'est vite intégré dans sa classe.
      synonyms: [s'insérer, s'adapter, s'acclimater]
- lemma: intelligent
  category: adj.
  etymology: Du latin intelligens, de intelligere, « comprendre ».
  senses:
    - definition: Qui comprend vite et raisonne bien.
      example: C'est une enfant très intelligente.
      synonyms: [brillant, vif, perspicace, malin, futé (fam.)]
      antonyms: [bête, stupide]
    - definition: Qui témoigne d'un bon jugement.
      example: Tu as fait un choix intelligent.
      synonyms: [judicieux, sensé, astucieux]
      antonyms: [absurde]
- lemma: intention
  category: n.f.
  etymology: Du latin intentio, « action de tendre vers ».
  senses:
    - definition: Ce que l'on se propose de faire.
      example: Mon intention n'était pas de vous blesser.
      synonyms: [but, objectif, volonté, dessein (sout.)]
- lemma: interdire
  category: v.
  etymology: Du latin interdicere.
  senses:
    - definition: Ordonner de ne pas faire quelque chose.
      example: Le règlement interdit les paris.
      synonyms: [défendre, prohiber, proscrire]
      antonyms: [autoriser, permettre]
    - definition: Rendre impossible.
      example: Le brouillard interdit tout décollage.
      synonyms: [empêcher, exclure]
- lemma: interdit
  category: adj.
  senses:
    - definition: Qui n'est pas autorisé.
      example: La baignade est interdite.
      synonyms: [défendu, prohibé, illégal]
      antonyms: [permis, autorisé]
    - definition: Frappé d'un étonnement qui laisse sans voix.
      example: La nouvelle l'a laissé interdit.
      synonyms: [stupéfait, pantois, ébahi]
- lemma: interdit
  category: n.m.
  senses:
    - definition: Règle sociale ou religieuse qui proscrit un acte.
      example: Elle a bravé tous les interdits.
      synonyms: [tabou, prohibition]
- lemma: intéressant
  category: adj.
  senses:
    - definition: Qui retient l'attention.
      example: J'ai lu un article intéressant.
      synonyms: [captivant, passionnant, instructif]
      antonyms: [ennuyeux, inintéressant]
    - definition: Qui procure un gain ou une économie.
      example: Ce tarif est intéressant.
      synonyms: [avantageux, attractif]
      antonyms: [désavantageux]
- lemma: intéressé
  category: adj.
  senses:
    - definition: Qui ne recherche que son avantage personnel.
      example: Il est trop intéressé pour aider sans contrepartie.
      synonyms: [calculateur, cupide, vénal]
      antonyms: [désintéressé, généreux]
    - definition: Qui est en cause dans une affaire.
      example: Les parties intéressées seront convoquées.
      synonyms: [concerné]
- lemma: intéressé
  category: n.
  senses:
    - definition: Personne dont il est question.
      example: Demandons son avis à l'intéressé.
- lemma: intéresser
  category: v.
  senses:
    - definition: Retenir l'attention, éveiller la curiosité de quelqu'un.
      example: Ce sujet m'intéresse.
      synonyms: [passionner, captiver, attirer, brancher (fam.)]
      antonyms: [ennuyer]
    - definition: Avoir des conséquences pour quelqu'un.
      example: Cette loi intéresse tous les locataires.
      synonyms: [concerner, toucher, viser]
    - definition: Porter son attention sur quelque chose.
      labels: [pronominal]
      example: Elle s'intéresse à l'astronomie.
      antonyms: [se désintéresser]
- lemma: intérêt
  category: n.m.
  etymology: Du latin interest, « il importe ».
  senses:
    - definition: Attention que l'on porte à ce qui plaît ou paraît important.
      example: Il nous a écoutés avec intérêt.
      synonyms: [attention, curiosité]
      antonyms: [indifférence]
    - definition: Qualité de ce qui mérite l'attention.
      example: Ce film est sans intérêt.
      synonyms: [attrait, valeur, importance]
    - definition: Ce qui est utile ou profitable à quelqu'un.
      example: J'agis dans ton intérêt.
      synonyms: [avantage, bien, profit]
    - definition: Somme que l'emprunteur verse au prêteur en plus du capital.
      example: Ce placement rapporte des intérêts.
- lemma: intérieur
  category: n.m.
  etymology: Du latin interior.
  senses:
    - definition: Espace compris entre les limites d'une chose.
      example: L'intérieur du coffret est tapissé de velours.
      synonyms: [dedans]
      antonyms: [extérieur]
    - definition: Logement, considéré dans son aménagement.
      example: Ils ont un intérieur chaleureux.
      synonyms: [logis, foyer, chez-soi]
- lemma: intérieur
  category: adj.
  senses:
    - definition: Qui est au-dedans.
      example: La paroi intérieure du four est émaillée.
      synonyms: [interne]
      antonyms: [extérieur, externe]
    - definition: Qui concerne un pays dans ses frontières.
      example: Le marché intérieur se redresse.
      synonyms: [national]
      antonyms: [international]
    - definition: Qui se passe dans l'esprit.
      example: Elle a une vie intérieure très riche.
      synonyms: [intime, spirituel]
- lemma: international
  category: adj.
  senses:
    - definition: Qui concerne plusieurs pays ou leurs rapports.
      example: Le commerce international ralentit.
      synonyms: [mondial, planétaire]
      antonyms: [national, local]
  analogies:
    relations internationales: [diplomatie, ambassade, traité, sommet, alliance, embargo]
- lemma: interner
  category: v.
  senses:
    - definition: Placer d'autorité dans un hôpital psychiatrique ou dans un camp.
      example: Le régime a fait interner ses opposants.
      synonyms: [enfermer, emprisonner, détenir]
      antonyms: [libérer]
- lemma: internet
  category: n.m.
  etymology: Mot anglais, abréviation de internetwork, « ensemble de réseaux reliés ».
  senses:
    - definition: Réseau mondial qui relie les ordinateurs et leur permet d'échanger des données.
      example: J'ai trouvé cette recette sur internet.
      synonyms: [web, toile, net (fam.)]
  analogies:
    naviguer sur internet: [site, navigateur, lien, courriel, forum, téléchargement]
    se connecter: [modem, routeur, fibre, serveur, débit]
- lemma: interpréter
  category: v.
  etymology: Du latin interpretari, « expliquer, traduire ».
  senses:
    - definition: Donner un sens à quelque chose.
      example: Comment interpréter son silence ?
      synonyms: [comprendre, expliquer, déchiffrer, analyser]
    - definition: Jouer un rôle ou une œuvre musicale.
      example: Elle interprète une sonate de Schubert.
      synonyms: [jouer, exécuter]
- lemma: interroger
  category: v.
  etymology: Du latin interrogare.
  senses:
    - definition: Poser des questions à quelqu'un.
      example: La police interroge les témoins.
      synonyms: [questionner, entendre, cuisiner (fam.)]
    - definition: Examiner pour trouver une réponse.
      example: Le logiciel interroge une base de données.
      synonyms: [consulter]
    - definition: Se poser des questions.
      labels: [pronominal]
      example: Je m'interroge sur ses intentions.
      synonyms: [se questionner]
- lemma: interrompre
  category: v.
  etymology: Du latin interrumpere, « couper par le milieu ».
  senses:
    - definition: Faire cesser, pour un temps ou pour toujours.
      example: La pluie a interrompu le match.
      synonyms: [arrêter, suspendre, stopper]
      antonyms: [poursuivre, reprendre]
    - definition: Couper la parole à quelqu'un.
      example: Cesse de m'interrompre !
      synonyms: [couper]
- lemma: intervenir
  category: v.
  etymology: Du latin intervenire, « survenir entre ».
  senses:
    - definition: Prendre part à une action pour en changer le cours.
      example: Un passant est intervenu pour les séparer.
      synonyms: [s'interposer, agir, s'entremettre]
      antonyms: [s'abstenir]
    - definition: Prendre la parole dans un débat.
      example: Elle interviendra après le ministre.
      synonyms: [parler, s'exprimer]
    - definition: Avoir lieu au cours d'un processus.
      example: Un changement est intervenu hier.
      synonyms: [survenir, se produire, arriver]
- lemma: intervention
  category: n.f.
  senses:
    - definition: Action de prendre part à une situation pour la modifier.
      example: L'intervention des pompiers a été rapide.
      synonyms: [action, opération]
    - definition: Prise de parole.
      example: Son intervention a été très applaudie.
      synonyms: [discours, allocution, exposé]
    - definition: Acte chirurgical.
      example: L'intervention se fera sous anesthésie.
      synonyms: [opération]
- lemma: introduire
  category: v.
  etymology: Du latin introducere, « conduire dans ».
  senses:
    - definition: Faire entrer une chose dans une autre, ou quelqu'un dans un lieu.
      example: Introduisez votre carte dans le lecteur.
      synonyms: [insérer, glisser, mettre, enfoncer]
      antonyms: [retirer, extraire]
    - definition: Faire adopter une nouveauté.
      example: Il a introduit cette culture en Europe.
      synonyms: [importer, implanter, acclimater]
    - definition: Entrer sans y être invité.
      labels: [pronominal]
      example: Un voleur s'est introduit dans la maison.
      synonyms: [pénétrer, se glisser, se faufiler]
- lemma: inutile
  category: adj.
  senses:
    - definition: Qui ne sert à rien.
      example: Tous nos efforts ont été inutiles.
      synonyms: [vain, superflu, infructueux, stérile]
      antonyms: [utile, nécessaire]
- lemma: inventer
  category: v.
  senses:
    - definition: Concevoir le premier une chose nouvelle.
      example: Braille a inventé une écriture pour les aveugles.
      synonyms: [créer, concevoir, imaginer]
      antonyms: [copier]
    - definition: Tirer de son imagination ce que l'on donne pour vrai.
      example: Il a inventé toute cette histoire.
      synonyms: [fabriquer, forger, imaginer]
- lemma: investissement
  category: n.m.
  senses:
    - definition: Emploi d'argent en vue d'un profit futur ; somme ainsi employée.
      example: Cet appartement est un bon investissement.
      synonyms: [placement]
    - definition: Énergie que l'on met dans une activité.
      example: Je vous remercie de votre investissement.
      synonyms: [implication, engagement, dévouement]
- lemma: invité
  category: n.
  senses:
    - definition: Personne que l'on a priée de venir à un repas, à une fête ou à une émission.
      example: Les invités arrivent à huit heures.
      synonyms: [convive, hôte]
- lemma: inviter
  category: v.
  etymology: Du latin invitare.
  senses:
    - definition: Prier quelqu'un de venir ou lui offrir un repas, une sortie.
      example: Ils nous ont invités à leur mariage.
      synonyms: [convier]
    - definition: Pousser avec douceur à faire quelque chose.
      example: Je vous invite à réfléchir.
      synonyms: [engager, inciter, encourager, exhorter (sout.)]
- lemma: issue
  category: n.f.
  etymology: De l'ancien verbe issir, « sortir ».
  senses:
    - definition: Passage par où l'on peut sortir.
      example: La police surveille toutes les issues.
      synonyms: [sortie, porte, ouverture]
    - definition: Moyen de se tirer d'une difficulté.
      example: Je ne vois pas d'autre issue.
      synonyms: [solution, échappatoire]
      antonyms: [impasse]
    - definition: Manière dont une affaire se termine.
      example: L'issue du procès est incertaine.
      synonyms: [résultat, dénouement, conclusion]
- lemma: italien
  category: adj.
  senses:
    - definition: De l'Italie ou de ses habitants.
      example: Il adore l'opéra italien.
      synonyms: [transalpin]
- lemma: italien
  category: n.m.
  senses:
    - definition: Langue romane parlée en Italie et dans le sud de la Suisse.
      example: Elle a appris l'italien à Florence.
- lemma: jambe
  category: n.f.
  etymology: Du bas latin gamba, « jarret du cheval ».
  senses:
    - definition: Membre inférieur de l'être humain, et plus précisément sa partie entre le genou et le pied.
      example: Il s'est cassé la jambe au ski.
      synonyms: [patte (fam.), guibole (fam.), gambette (fam.)]
    - definition: Chacune des deux parties d'un pantalon qui descendent vers les pieds.
      example: Il faut raccourcir les jambes de ce jean.
  analogies:
    parties de la jambe: [cuisse, genou, mollet, cheville, tibia, péroné]
    se servir de ses jambes: [marcher, courir, sauter, enjamber, pédaler, boiter]
- lemma: janvier
  category: n.m.
  etymology: Du latin januarius, « mois de Janus ».
  senses:
    - definition: Premier mois de l'année, qui compte trente et un jours.
      example: On échange ses vœux en janvier.
