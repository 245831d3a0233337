- lemma: république
  category: n.f.
  etymology: Du latin res publica, « chose publique ».
  senses:
    - definition: Régime où le pouvoir n'est pas héréditaire et où les dirigeants sont en principe élus ; État ainsi gouverné.
      example: La république fut proclamée après la chute du roi.
      antonyms: [monarchie]
  analogies:
    institutions: [président, parlement, sénat, gouvernement, constitution]
    vie civique: [citoyen, suffrage, élection, référendum, laïcité, démocratie]
- lemma: réseau
  category: n.m.
  etymology: Diminutif de rets, « filet ».
  senses:
    - definition: Ensemble de voies, de lignes ou d'appareils reliés entre eux.
      example: Un réseau de canaux irrigue la plaine.
      synonyms: [système, maillage, lacis, entrelacs]
    - definition: Ensemble de personnes en contact, qui agissent de concert.
      example: La police a démantelé un réseau de faussaires.
      synonyms: [organisation, filière, groupe]
    - definition: Dans « réseau social », service en ligne où l'on échange des messages et des images.
      example: La vidéo a fait le tour des réseaux sociaux.
  analogies:
    informatique: [serveur, routeur, connexion, câble, protocole, fibre]
    transports: [ligne, correspondance, nœud, embranchement, desserte]
- lemma: réserver
  category: v.
  etymology: Du latin reservare.
  senses:
    - definition: Faire garder d'avance une place, une chambre.
      example: J'ai réservé deux places.
      synonyms: [retenir, louer]
    - definition: Mettre de côté pour une personne ou un usage.
      example: Je réserve cette bouteille pour ton anniversaire.
      synonyms: [garder, conserver]
    - definition: Destiner à quelqu'un.
      example: Ils nous ont réservé une surprise.
      synonyms: [préparer, ménager]
- lemma: résistance
  category: n.f.
  senses:
    - definition: Action de s'opposer à une attaque ou à une autorité.
      example: Le projet se heurte à une vive résistance.
      synonyms: [opposition, hostilité, refus]
      antonyms: [soumission]
    - definition: Aptitude à supporter l'effort, les chocs ou l'usure.
      example: Ce mulet est d'une grande résistance.
      synonyms: [endurance, robustesse, solidité]
      antonyms: [fragilité]
    - definition: Conducteur qui transforme le courant électrique en chaleur.
      example: La résistance du four a grillé.
- lemma: résoudre
  category: v.
  etymology: Du latin resolvere, « délier ».
  senses:
    - definition: Trouver la réponse à un problème.
      example: Elle a résolu l'énigme.
      synonyms: [élucider, éclaircir, démêler, déchiffrer]
    - definition: Finir par accepter de faire quelque chose.
      labels: [pronominal]
      example: Il s'est résolu à vendre.
      synonyms: [se décider, se résigner, consentir]
- lemma: respect
  category: n.m.
  etymology: Du latin respectus, « regard en arrière, égard ».
  senses:
    - definition: Sentiment qui porte à traiter quelqu'un avec de grands égards.
      example: J'ai beaucoup de respect pour elle.
      synonyms: [estime, considération, déférence, vénération]
      antonyms: [mépris, irrespect]
    - definition: Fait de se conformer à une règle.
      example: Il veille au respect de la loi.
      synonyms: [observation, application]
      antonyms: [violation]
- lemma: respecter
  category: v.
  senses:
    - definition: Traiter avec égards et considération.
      example: Il respecte ses aînés.
      synonyms: [honorer, estimer, vénérer, révérer (sout.)]
      antonyms: [mépriser]
    - definition: Se conformer à une règle, à un engagement.
      example: Respectez les consignes.
      synonyms: [observer, suivre, appliquer]
      antonyms: [enfreindre, violer]
- lemma: responsabilité
  category: n.f.
  senses:
    - definition: Obligation d'assumer ses actes et d'en réparer les suites.
      example: Il reconnaît sa responsabilité dans l'accident.
      synonyms: [culpabilité, implication]
      antonyms: [irresponsabilité]
    - definition: Fonction qui donne le pouvoir de décider et oblige à rendre des comptes.
      example: On lui a confié la responsabilité du chantier.
      synonyms: [charge, direction, conduite]
- lemma: responsable
  category: adj.
  senses:
    - definition: Qui doit rendre compte d'un acte ou qui en est la cause.
      example: Il se sent responsable de cet échec.
      synonyms: [coupable, comptable (sout.)]
      antonyms: [innocent]
    - definition: Qui pèse les conséquences de ses actes.
      example: Adoptez une attitude responsable.
      synonyms: [réfléchi, raisonnable, sérieux]
      antonyms: [irresponsable]
- lemma: responsable
  category: n.
  senses:
    - definition: Personne qui dirige un service ou une organisation.
      example: Je voudrais parler au responsable.
      synonyms: [chef, directeur, dirigeant, gérant]
    - definition: Personne qui a causé un dommage.
      example: Les responsables seront punis.
      synonyms: [coupable, fautif, auteur]
- lemma: ressembler
  category: v.
  senses:
    - definition: Avoir des traits communs avec.
      example: Ce dialecte ressemble à l'italien.
      synonyms: [s'apparenter]
      antonyms: [différer]
    - definition: Être conforme au caractère de quelqu'un.
      example: Ce retard ne lui ressemble pas.
- lemma: ressentir
  category: v.
  senses:
    - definition: Être affecté par une impression physique ou une émotion.
      example: Elle ressent une grande fatigue.
      synonyms: [éprouver, sentir, connaître]
    - definition: Subir les suites fâcheuses de.
      labels: [pronominal]
      example: Son travail se ressent de ses insomnies.
      synonyms: [pâtir, souffrir]
- lemma: ressource
  category: n.f.
  senses:
    - definition: Au pluriel, argent ou biens dont dispose une personne, un pays.
      example: Cette famille a de faibles ressources.
      synonyms: [revenu, moyen]
    - definition: Ce qui peut tirer d'embarras.
      example: La fuite était sa dernière ressource.
      synonyms: [recours, solution, expédient, chance]
- lemma: restaurant
  category: n.m.
  etymology: De restaurer ; le mot a d'abord désigné un bouillon fortifiant.
  senses:
    - definition: Établissement où l'on sert des repas contre paiement.
      example: Nous dînons dans un petit restaurant du port.
      synonyms: [auberge, brasserie, bistrot (fam.), resto (fam.), gargote (péj.)]
  analogies:
    sortes d'établissements: [pizzeria, crêperie, cafétéria, cantine, rôtisserie]
    personnel: [chef, cuisinier, serveur, sommelier, plongeur]
    à table: [menu, carte, couvert, commande, addition, pourboire]
- lemma: reste
  category: n.m.
  senses:
    - definition: Ce qui demeure d'un tout dont on a ôté une partie.
      example: Je paierai le reste demain.
      synonyms: [solde, reliquat, complément, différence]
    - definition: Au pluriel, ce qui subsiste d'un repas, d'une chose détruite ou d'un mort.
      example: On a dégagé les restes d'un temple.
      synonyms: [vestige, ruine, débris, trace]
- lemma: rester
  category: v.
  etymology: Du latin restare, « s'arrêter ».
  senses:
    - definition: Continuer d'être dans un lieu.
      example: Nous resterons trois jours à Nice.
      synonyms: [demeurer, séjourner, s'attarder]
      antonyms: [partir]
    - definition: Se maintenir dans le même état.
      example: Elle est restée calme.
      synonyms: [demeurer]
    - definition: Exister encore après la disparition des autres éléments.
      example: Il ne reste rien du château.
      synonyms: [subsister, demeurer]
      antonyms: [disparaître]
- lemma: résultat
  category: n.m.
  senses:
    - definition: Ce que produit une action ou un fait.
      example: Ce succès est le résultat d'un long travail.
      synonyms: [fruit, aboutissement, conséquence, effet, produit]
      antonyms: [cause]
    - definition: Issue d'un calcul, d'un examen, d'un match ou d'un vote.
      example: Quel est le résultat du match ?
      synonyms: [score, issue, bilan]
- lemma: retard
  category: n.m.
  senses:
    - definition: Fait d'arriver ou d'agir après le moment prévu.
      example: Le train a dix minutes de retard.
      antonyms: [avance]
    - definition: État de ce qui est moins avancé qu'il ne devrait.
      example: Le pays comble son retard technique.
      synonyms: [décalage, handicap]
      antonyms: [avance]
- lemma: retenir
  category: v.
  etymology: Du latin retinere.
  senses:
    - definition: Empêcher de partir, de tomber ou de se manifester.
      example: Elle retient ses larmes.
      synonyms: [contenir, réprimer, refouler, ravaler]
      antonyms: [lâcher]
    - definition: Garder en mémoire.
      example: Retenez bien ce numéro.
      synonyms: [mémoriser, enregistrer, apprendre]
      antonyms: [oublier]
    - definition: Juger digne d'être pris en compte.
      example: Le jury a retenu son projet.
      synonyms: [choisir, sélectionner, adopter]
      antonyms: [écarter]
    - definition: Faire garder d'avance pour soi.
      example: J'ai retenu une chambre.
      synonyms: [réserver, louer]
    - definition: Garder une partie d'une somme.
      example: On retient les cotisations sur le salaire.
      synonyms: [prélever, déduire]
- lemma: retirer
  category: v.
  senses:
    - definition: Faire sortir une chose de la place qu'elle occupe.
      example: Retire tes chaussures.
      synonyms: [enlever, ôter, quitter]
      antonyms: [mettre]
    - definition: Revenir sur ce que l'on a dit ou accordé.
      example: Il a retiré sa plainte.
      synonyms: [annuler, abandonner]
      antonyms: [maintenir]
    - definition: Obtenir un avantage de quelque chose.
      example: Elle en a retiré un gros bénéfice.
      synonyms: [tirer, obtenir, recueillir]
    - definition: Quitter un lieu ou une activité.
      labels: [pronominal]
      example: Les invités se retirent.
      synonyms: [partir, s'éclipser, s'éloigner]
- lemma: retour
  category: n.m.
  senses:
    - definition: Fait de regagner son point de départ.
      example: Je t'appellerai à mon retour.
      antonyms: [départ, aller]
    - definition: Fait de se produire de nouveau.
      example: On annonce le retour du froid.
      synonyms: [réapparition, reprise, regain]
      antonyms: [disparition]
    - definition: Avis reçu sur ce que l'on a fait.
      example: Nous avons eu de bons retours sur le spectacle.
      synonyms: [écho, commentaire, réaction]
- lemma: retourner
  category: v.
  senses:
    - definition: Aller de nouveau dans un lieu.
      example: Elle retourne dans son pays.
      synonyms: [rentrer, repartir, revenir]
    - definition: Mettre à l'envers ou sur l'autre face.
      example: Retournez le moule sur un plat.
      synonyms: [renverser]
    - definition: Faire repartir vers l'expéditeur.
      example: Retournez-nous le contrat signé.
      synonyms: [renvoyer, réexpédier]
    - definition: Faire un mouvement pour regarder derrière soi.
      labels: [pronominal]
      example: Il est parti sans se retourner.
- lemma: retrait
  category: n.m.
  senses:
    - definition: Action de reprendre ou d'enlever quelque chose.
      example: Il risque le retrait de son permis.
      synonyms: [suppression, annulation, confiscation]
    - definition: Action de prendre de l'argent sur un compte.
      example: J'ai fait un retrait de cent euros.
      synonyms: [prélèvement]
      antonyms: [dépôt, versement]
    - definition: Fait de quitter une position.
      example: Le retrait des troupes a commencé.
      synonyms: [repli, départ, évacuation, recul]
- lemma: retrouver
  category: v.
  senses:
    - definition: Découvrir ce que l'on avait perdu ou oublié.
      example: J'ai retrouvé mes clés.
      synonyms: [récupérer]
      antonyms: [perdre, égarer]
    - definition: Avoir de nouveau un état, une faculté.
      example: Il a retrouvé sa liberté.
      synonyms: [recouvrer (sout.), regagner, reconquérir]
      antonyms: [perdre]
    - definition: Être de nouveau avec quelqu'un.
      example: Je te retrouve à la gare.
      synonyms: [rejoindre, revoir]
      antonyms: [quitter]
    - definition: Être soudain dans telle situation.
      labels: [pronominal]
      example: Il s'est retrouvé sans travail.
- lemma: réunion
  category: n.f.
  senses:
    - definition: Rencontre de personnes venues discuter ou agir ensemble.
      example: La réunion commence à neuf heures.
      synonyms: [séance, assemblée, rencontre, conférence]
    - definition: Action de joindre des éléments séparés.
      example: La ville est née de la réunion de trois villages.
      synonyms: [fusion, regroupement, rassemblement]
      antonyms: [séparation]
  analogies:
    sortes de rencontres: [colloque, congrès, séminaire, meeting, sommet, conseil]
    déroulement: [convocation, présider, débat, vote, procès-verbal]
- lemma: réunir
  category: v.
  senses:
    - definition: Mettre ensemble des personnes ou des choses.
      example: Elle a réuni toute sa famille.
      synonyms: [rassembler, regrouper, grouper, convoquer]
      antonyms: [disperser, séparer]
    - definition: Faire communiquer.
      example: Un couloir réunit les deux ailes.
      synonyms: [relier, joindre, raccorder]
      antonyms: [séparer]
- lemma: réussir
  category: v.
  etymology: De l'italien riuscire, « ressortir ».
  senses:
    - definition: Atteindre le but que l'on visait.
      example: Il a réussi à la convaincre.
      synonyms: [parvenir, arriver]
      antonyms: [échouer]
    - definition: Mener à bien ce que l'on entreprend.
      example: Elle a réussi son examen.
      antonyms: [rater, manquer]
    - definition: Avoir une issue heureuse.
      example: Notre plan a réussi.
      synonyms: [aboutir, fonctionner, marcher (fam.)]
      antonyms: [échouer, rater]
    - definition: Être bénéfique à.
      example: L'air marin lui réussit.
      synonyms: [convenir, profiter]
      antonyms: [nuire]
- lemma: revanche
  category: n.f.
  senses:
    - definition: Fait de reprendre l'avantage après un échec ou une offense.
      example: Il prépare sa revanche.
      synonyms: [vengeance, riposte]
    - definition: Seconde partie qui donne au perdant une chance de gagner.
      example: J'ai perdu, jouons la revanche.
- lemma: rêve
  category: n.m.
  senses:
    - definition: Suite d'images qui traversent l'esprit pendant le sommeil.
      example: J'ai fait un rêve étrange.
      synonyms: [songe (litt.)]
    - definition: Ce que l'on désire ardemment.
      example: Son rêve est de devenir pilote.
      synonyms: [ambition, désir, idéal, souhait, aspiration]
    - definition: Idée séduisante mais hors d'atteinte.
      example: Cette paix n'était qu'un rêve.
      synonyms: [illusion, chimère, utopie, mirage]
      antonyms: [réalité]
  analogies:
    pendant la nuit: [sommeil, cauchemar, dormeur, onirique, inconscient]
    imagination: [fantasme, vision, fantaisie, évasion, hallucination]
- lemma: réveiller
  category: v.
  senses:
    - definition: Tirer du sommeil.
      example: Le tonnerre m'a réveillé.
      synonyms: [éveiller (sout.)]
      antonyms: [endormir]
    - definition: Faire renaître.
      example: Cette photo réveille de vieux souvenirs.
      synonyms: [raviver, ranimer, ressusciter]
      antonyms: [apaiser]
- lemma: révéler
  category: v.
  etymology: Du latin revelare, « dévoiler ».
  senses:
    - definition: Faire connaître ce qui était caché.
      example: Il a révélé son secret.
      synonyms: [dévoiler, divulguer, livrer, avouer]
      antonyms: [cacher, taire]
    - definition: Être le signe de.
      example: Ce dessin révèle un vrai talent.
      synonyms: [montrer, dénoter, indiquer, trahir]
    - definition: Apparaître tel à l'expérience.
      labels: [pronominal]
      example: La tâche s'est révélée difficile.
      synonyms: [s'avérer, se montrer, apparaître]
- lemma: revenir
  category: v.
  senses:
    - definition: Se rendre de nouveau là où l'on était.
      example: Elle revient de Londres demain.
      synonyms: [rentrer]
      antonyms: [partir]
    - definition: Se présenter de nouveau.
      example: La douleur est revenue.
      synonyms: [réapparaître, reparaître, reprendre]
      antonyms: [disparaître]
    - definition: Être le droit ou le devoir de.
      example: La décision vous revient.
      synonyms: [appartenir, incomber, échoir (sout.)]
    - definition: Coûter au total.
      example: Le repas revient à vingt euros.
      synonyms: [se monter, s'élever]
    - definition: Être équivalent à quelque chose.
      example: Se taire reviendrait à mentir.
      synonyms: [équivaloir]
    - definition: Avec « sur », examiner de nouveau ou annuler.
      example: Il est revenu sur sa promesse.
- lemma: revenu
  category: n.m.
  senses:
    - definition: Somme que l'on perçoit de son travail ou de ses biens.
      example: Ses revenus ont augmenté.
      synonyms: [gain, ressource, rentrée, rémunération]
      antonyms: [dépense]
  analogies:
    du travail: [salaire, traitement, honoraires, cachet, pension]
    du capital: [rente, loyer, dividende, intérêt, plus-value]
- lemma: rêver
  category: v.
  senses:
    - definition: Voir des images et des scènes en dormant.
      example: J'ai rêvé que je volais.
    - definition: Désirer vivement.
      example: Elle rêve de faire le tour du monde.
      synonyms: [ambitionner, brûler (litt.)]
    - definition: Laisser aller son imagination.
      example: Il rêve au lieu d'écouter.
      synonyms: [rêvasser, songer, planer (fam.)]
- lemma: revoir
  category: v.
  senses:
    - definition: Se trouver de nouveau en présence de.
      example: J'espère vous revoir bientôt.
      synonyms: [retrouver]
    - definition: Examiner de nouveau pour améliorer.
      example: Il faut revoir ce texte.
      synonyms: [réviser, corriger, remanier, reprendre]
    - definition: Étudier de nouveau.
      example: Revois ta leçon.
      synonyms: [réviser, repasser, relire]
- lemma: révolution
  category: n.f.
  etymology: Du latin revolutio, « retour, cycle ».
  senses:
    - definition: Renversement brusque d'un régime politique.
      example: La révolution a chassé le dictateur.
      synonyms: [insurrection, soulèvement, révolte]
    - definition: Changement profond dans un domaine.
      example: L'imprimerie fut une révolution.
      synonyms: [bouleversement, mutation, tournant]
    - definition: Tour complet d'un astre sur son orbite.
      example: La révolution de la Terre dure un an.
  analogies:
    soulèvement: [émeute, barricade, insurgé, grève, manifestation]
    changement de régime: [renverser, abdication, abolir, proclamer, constitution]
- lemma: revue
  category: n.f.
  senses:
    - definition: Publication périodique, souvent spécialisée.
      example: Elle est abonnée à une revue d'histoire.
      synonyms: [magazine, périodique, bulletin]
    - definition: Examen d'un ensemble, élément par élément.
      example: Faisons la revue du matériel.
      synonyms: [inventaire, inspection, examen]
    - definition: Présentation solennelle de troupes.
      example: La foule assiste à la revue militaire.
      synonyms: [défilé, parade]
- lemma: richesse
  category: n.f.
  senses:
    - definition: Possession de grands biens.
      example: Il étale sa richesse.
      synonyms: [fortune, opulence, aisance, prospérité]
      antonyms: [pauvreté, misère]
    - definition: Qualité de ce qui contient beaucoup d'éléments précieux ou variés.
      example: J'admire la richesse de son vocabulaire.
      synonyms: [abondance, variété, diversité, étendue]
      antonyms: [pauvreté, indigence]
- lemma: riche
  category: adj.
  senses:
    - definition: Qui possède beaucoup d'argent ou de biens.
      example: Il vient d'une famille riche.
      synonyms: [fortuné, aisé, nanti, opulent, friqué (fam.)]
      antonyms: [pauvre, démuni]
    - definition: Qui contient ou produit beaucoup.
      example: La terre est riche dans cette vallée.
      synonyms: [fertile, fécond, généreux]
      antonyms: [pauvre, stérile]
    - definition: D'un luxe coûteux.
      example: De riches tapis couvrent le sol.
      synonyms: [somptueux, luxueux, précieux]
      antonyms: [modeste]
- lemma: ridicule
  category: adj.
  etymology: Du latin ridiculus, de ridere, « rire ».
  senses:
    - definition: Qui attire la moquerie.
      example: Ce chapeau est ridicule.
      synonyms: [grotesque, risible, cocasse]
    - definition: Contraire au bon sens.
      example: Il serait ridicule de renoncer maintenant.
      synonyms: [absurde, stupide, insensé]
      antonyms: [raisonnable]
    - definition: Très faible.
      example: Je l'ai eu pour une somme ridicule.
      synonyms: [dérisoire, insignifiant, infime, minime]
      antonyms: [énorme]
- lemma: rire
  category: v.
  etymology: Du latin ridere.
  senses:
    - definition: Exprimer sa gaieté par un mouvement du visage et des expirations saccadées.
      example: Toute la salle s'est mise à rire.
      synonyms: [s'esclaffer, pouffer, rigoler (fam.), se marrer (fam.)]
      antonyms: [pleurer]
    - definition: Ne pas parler sérieusement.
      example: Je disais cela pour rire.
      synonyms: [plaisanter, s'amuser, blaguer (fam.)]
    - definition: Tourner en dérision.
      example: Tout le monde rit de lui.
      synonyms: [se moquer, se gausser (litt.)]
  analogies:
    ce qui amuse: [blague, plaisanterie, gag, farce, humour, chatouille]
    qui amuse: [clown, humoriste, comique, pitre, bouffon]
- lemma: rire
  category: n.m.
  senses:
    - definition: Manifestation sonore de la gaieté.
      example: Sa réponse a déclenché un rire général.
      synonyms: [rigolade (fam.)]
