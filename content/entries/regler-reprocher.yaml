- lemma: régler
  category: v.
  senses:
    - definition: Trouver une issue définitive à une affaire.
      example: Nous avons réglé ce différend.
      synonyms: [résoudre, trancher, arranger, clore]
    - definition: Verser ce que l'on doit.
      example: Je vais régler la facture.
      synonyms: [payer, acquitter, solder]
    - definition: Mettre un appareil au point.
      example: Règle la hauteur du siège.
      synonyms: [ajuster, adapter]
      antonyms: [dérégler]
- lemma: regretter
  category: v.
  senses:
    - definition: Être mécontent de ce que l'on a fait ou de ce qui arrive.
      example: Je regrette cet incident.
      synonyms: [déplorer]
      antonyms: [se féliciter]
    - definition: Souffrir de l'absence de ce que l'on a perdu.
      example: Il regrette sa jeunesse.
      synonyms: [pleurer]
- lemma: régulier
  category: adj.
  etymology: Du latin regularis.
  senses:
    - definition: Qui garde le même rythme ou revient à intervalles égaux.
      example: Il marche d'un pas régulier.
      synonyms: [égal, constant, uniforme, cadencé]
      antonyms: [irrégulier, saccadé]
    - definition: Conforme à la loi ou à la norme.
      example: La procédure est régulière.
      synonyms: [légal, réglementaire, valide, correct]
      antonyms: [illégal, irrégulier]
    - definition: Dont les formes sont bien proportionnées.
      example: Elle a un visage régulier.
      synonyms: [harmonieux, symétrique]
- lemma: régulièrement
  category: adv.
  senses:
    - definition: À intervalles égaux ou rapprochés.
      example: Il nous écrit régulièrement.
      synonyms: [périodiquement, souvent, fréquemment, assidûment]
      antonyms: [irrégulièrement]
    - definition: Conformément à la loi.
      example: Elle a été régulièrement élue.
      synonyms: [légalement, dûment]
      antonyms: [illégalement]
- lemma: reine
  category: n.f.
  etymology: Du latin regina.
  senses:
    - definition: Femme qui gouverne une monarchie, ou épouse d'un monarque.
      example: La reine salue la foule.
      synonyms: [souveraine]
    - definition: Femme ou chose qui l'emporte sur toutes les autres.
      example: Elle fut la reine de la soirée.
      synonyms: [vedette, star]
    - definition: Femelle reproductrice chez les abeilles et les fourmis.
      example: La ruche n'a qu'une reine.
  analogies:
    cour: [roi, princesse, dauphin, couronne, diadème, trône]
    ruche: [abeille, ouvrière, essaim, alvéole, pondre]
- lemma: rejeter
  category: v.
  senses:
    - definition: Ne pas admettre une demande, une idée ou une personne.
      example: Le conseil a rejeté la proposition.
      synonyms: [refuser, repousser, écarter]
      antonyms: [accepter, adopter]
    - definition: Renvoyer hors de soi.
      example: L'usine rejette des fumées.
      synonyms: [émettre, évacuer, cracher, expulser]
      antonyms: [absorber]
    - definition: Faire retomber un tort sur un autre.
      example: Il rejette la faute sur son frère.
      synonyms: [reporter]
- lemma: rejoindre
  category: v.
  senses:
    - definition: Aller retrouver quelqu'un, ou arriver à sa hauteur.
      example: Partez devant, je vous rejoins.
      synonyms: [retrouver, rattraper]
      antonyms: [quitter]
    - definition: Parvenir à un lieu.
      example: Nous rejoindrons le refuge avant la nuit.
      synonyms: [gagner, atteindre, regagner, rallier]
    - definition: Devenir membre de.
      example: Elle a rejoint notre équipe.
      synonyms: [intégrer, rallier]
      antonyms: [quitter]
- lemma: réjouir
  category: v.
  senses:
    - definition: Rendre heureux.
      example: Cette nouvelle me réjouit.
      synonyms: [ravir, enchanter, combler, égayer]
      antonyms: [attrister, désoler]
    - definition: Éprouver une vive satisfaction.
      labels: [pronominal]
      example: Je me réjouis de votre succès.
      synonyms: [se féliciter]
      antonyms: [se désoler]
- lemma: relatif
  category: adj.
  senses:
    - definition: Qui a pour objet.
      example: Voici les pièces relatives à la vente.
      synonyms: [afférent (sout.), lié]
    - definition: Qui dépend d'un point de comparaison ; qui reste incomplet.
      example: Ce fut un succès relatif.
      synonyms: [limité, partiel, modeste]
      antonyms: [absolu]
    - definition: Se dit d'un pronom qui rattache une proposition à un nom.
      labels: [grammaire]
      example: Le mot « dont » est un pronom relatif.
- lemma: relation
  category: n.f.
  etymology: Du latin relatio, « rapport, récit ».
  senses:
    - definition: Ce qui unit deux choses ou deux faits.
      example: Il existe une relation entre tabac et cancer.
      synonyms: [lien, rapport, corrélation]
    - definition: Ensemble des échanges entre des personnes ou des groupes.
      example: Nos relations sont cordiales.
      synonyms: [rapport, contact, lien]
    - definition: Personne que l'on fréquente sans intimité.
      example: C'est une relation de travail.
      synonyms: [connaissance, contact, fréquentation]
- lemma: relever
  category: v.
  senses:
    - definition: Remettre debout ou diriger vers le haut.
      example: Relève la tête.
      synonyms: [redresser, lever, soulever]
      antonyms: [baisser]
    - definition: Porter à un niveau supérieur.
      example: La banque relève ses taux.
      synonyms: [augmenter, majorer, hausser]
      antonyms: [abaisser]
    - definition: Remarquer et consigner.
      example: J'ai relevé trois erreurs.
      synonyms: [noter, repérer, constater]
    - definition: Être du ressort de.
      example: Cette affaire relève du tribunal.
      synonyms: [dépendre]
    - definition: Donner plus de goût à.
      example: Relevez la sauce avec du piment.
      synonyms: [assaisonner, épicer, corser]
    - definition: Prendre la place de quelqu'un à son poste.
      example: On relève la sentinelle à minuit.
      synonyms: [remplacer, relayer]
- lemma: religieux
  category: adj.
  senses:
    - definition: Qui concerne la foi et le culte.
      example: Elle étudie l'art religieux.
      synonyms: [sacré, liturgique, spirituel]
      antonyms: [profane, laïque]
    - definition: Qui pratique sa foi avec ferveur.
      example: Sa famille est très religieuse.
      synonyms: [croyant, pieux, pratiquant, dévot]
      antonyms: [athée]
- lemma: religion
  category: n.f.
  etymology: Du latin religio.
  senses:
    - definition: Ensemble de croyances et de rites qui relient une communauté au sacré.
      example: Chacun est libre de pratiquer sa religion.
      synonyms: [culte, foi, croyance, confession]
  analogies:
    grandes traditions: [christianisme, islam, judaïsme, bouddhisme, hindouisme]
    pratiques: [prière, rite, jeûne, pèlerinage, offrande]
    lieux de culte: [église, mosquée, synagogue, temple, pagode]
- lemma: remarquer
  category: v.
  senses:
    - definition: Avoir l'attention attirée par.
      example: J'ai remarqué un changement.
      synonyms: [noter, constater, observer, apercevoir, déceler]
    - definition: Distinguer parmi d'autres.
      example: Un entraîneur l'a remarquée à douze ans.
      synonyms: [repérer, découvrir, distinguer]
- lemma: remercier
  category: v.
  senses:
    - definition: Exprimer sa gratitude à quelqu'un.
      example: Je vous remercie de votre aide.
    - definition: Mettre fin à l'emploi de quelqu'un.
      example: Le club a remercié son entraîneur.
      synonyms: [congédier, licencier, renvoyer, virer (fam.)]
      antonyms: [engager]
- lemma: remettre
  category: v.
  etymology: Du latin remittere, « renvoyer ».
  senses:
    - definition: Placer une chose là où elle était, ou dans son état antérieur.
      example: Remets ce livre sur l'étagère.
      synonyms: [replacer, reposer, ranger]
      antonyms: [enlever]
    - definition: Faire passer entre les mains de quelqu'un.
      example: Il m'a remis les clés.
      synonyms: [donner, confier, livrer, transmettre]
    - definition: Renvoyer à plus tard.
      example: La réunion est remise à jeudi.
      synonyms: [reporter, repousser, ajourner, différer]
      antonyms: [avancer]
    - definition: Retrouver la santé ou le calme.
      labels: [pronominal]
      example: Elle se remet lentement.
      synonyms: [se rétablir, guérir, récupérer]
- lemma: remonter
  category: v.
  senses:
    - definition: Gravir de nouveau, ou aller vers l'amont.
      example: Les saumons remontent la rivière.
      antonyms: [descendre]
    - definition: Revenir à un niveau plus élevé.
      example: Les prix remontent.
      synonyms: [augmenter, grimper, se redresser]
      antonyms: [redescendre]
    - definition: Avoir son origine à telle époque.
      example: Cette église remonte au douzième siècle.
    - definition: Redonner de l'énergie à.
      example: Ce café va te remonter.
      synonyms: [revigorer, réconforter, ragaillardir, requinquer (fam.)]
      antonyms: [déprimer]
    - definition: Assembler de nouveau des pièces, ou retendre le ressort d'un mécanisme.
      example: Il a remonté le moteur en une heure.
      antonyms: [démonter]
- lemma: remplacer
  category: v.
  senses:
    - definition: Mettre une chose au lieu d'une autre.
      example: Il faut remplacer cette ampoule.
      synonyms: [changer, renouveler]
      antonyms: [garder]
    - definition: Exercer les fonctions d'un autre.
      example: Elle remplace le directeur cet été.
      synonyms: [suppléer, relayer, relever]
- lemma: remplir
  category: v.
  senses:
    - definition: Rendre plein un récipient.
      example: Remplis la carafe d'eau fraîche.
      synonyms: [emplir (litt.)]
      antonyms: [vider]
    - definition: Occuper entièrement un espace ou une durée.
      example: La foule remplit la place.
      synonyms: [emplir (litt.), envahir, occuper]
      antonyms: [vider]
    - definition: Porter sur un document les indications demandées.
      example: Remplissez ce formulaire.
      synonyms: [compléter, renseigner]
    - definition: S'acquitter de.
      example: Il a rempli sa mission.
      synonyms: [accomplir, exécuter, assumer]
- lemma: remporter
  category: v.
  senses:
    - definition: Obtenir à l'issue d'une lutte ou d'un concours.
      example: Elle a remporté le premier prix.
      synonyms: [gagner, obtenir, conquérir, décrocher (fam.), rafler (fam.)]
      antonyms: [perdre]
    - definition: Repartir avec ce que l'on avait apporté.
      example: Le livreur a remporté le colis.
      synonyms: [reprendre]
- lemma: rencontrer
  category: v.
  senses:
    - definition: Se trouver en présence de quelqu'un, par hasard ou sur rendez-vous.
      example: J'ai rencontré ta sœur au marché.
      synonyms: [croiser, voir]
      antonyms: [manquer]
    - definition: Faire la connaissance de quelqu'un.
      example: Elle a rencontré son mari à l'université.
      synonyms: [connaître]
    - definition: Se heurter à.
      example: Nous avons rencontré des difficultés.
      synonyms: [connaître, éprouver, affronter]
    - definition: Disputer un match contre.
      example: Nantes rencontre Lyon samedi.
      synonyms: [affronter]
- lemma: rendre
  category: v.
  etymology: Du latin reddere.
  senses:
    - definition: Remettre à quelqu'un ce qu'on a reçu de lui ou ce qui lui revient.
      example: Rends-moi mon stylo.
      synonyms: [restituer, redonner, rapporter]
      antonyms: [garder]
    - definition: Faire devenir.
      example: Cette nouvelle le rend heureux.
    - definition: Exprimer par le langage ou par l'art.
      example: La traduction rend bien l'ironie du texte.
      synonyms: [restituer, reproduire, exprimer]
    - definition: Aller quelque part.
      labels: [pronominal]
      example: Elle se rend à Genève.
      synonyms: [aller, partir]
    - definition: Cesser le combat et se soumettre.
      labels: [pronominal]
      example: La garnison s'est rendue.
      synonyms: [capituler, céder, se livrer]
      antonyms: [résister]
- lemma: rendu
  category: n.m.
  senses:
    - definition: Qualité avec laquelle une image ou une œuvre restitue son modèle.
      example: Cet écran offre un bon rendu des couleurs.
      synonyms: [restitution, reproduction]
- lemma: renforcer
  category: v.
  senses:
    - definition: Rendre plus solide.
      example: Il faut renforcer la digue.
      synonyms: [consolider, fortifier, étayer]
      antonyms: [fragiliser]
    - definition: Rendre plus intense ou plus efficace.
      example: Son silence renforce mes soupçons.
      synonyms: [accroître, accentuer, conforter, confirmer]
      antonyms: [affaiblir, atténuer]
- lemma: rentrer
  category: v.
  senses:
    - definition: Revenir chez soi ou dans un lieu que l'on avait quitté.
      example: Elle rentre à la maison vers six heures.
      synonyms: [revenir, retourner]
      antonyms: [sortir, partir]
    - definition: Mettre à l'abri, à l'intérieur.
      example: Il faut rentrer les foins.
      synonyms: [engranger, remiser, abriter]
      antonyms: [sortir]
    - definition: Trouver place dans quelque chose.
      example: Tout rentre dans la valise.
      synonyms: [tenir, entrer, loger]
- lemma: répandre
  category: v.
  senses:
    - definition: Laisser couler ou tomber sur une surface.
      example: Il a répandu du vin sur la nappe.
      synonyms: [renverser, verser, déverser]
    - definition: Émettre autour de soi.
      example: Le lilas répand un doux parfum.
      synonyms: [dégager, exhaler, diffuser]
    - definition: Faire connaître à un grand nombre de gens.
      example: Qui a répandu cette rumeur ?
      synonyms: [propager, diffuser, colporter, ébruiter]
      antonyms: [étouffer]
- lemma: réparer
  category: v.
  etymology: Du latin reparare.
  senses:
    - definition: Remettre en bon état.
      example: Il répare son vélo.
      synonyms: [arranger, restaurer, retaper (fam.), rafistoler (fam.)]
      antonyms: [casser, abîmer]
    - definition: Effacer les conséquences d'une faute.
      example: Comment réparer mon erreur ?
      synonyms: [corriger, racheter, rattraper, compenser]
  analogies:
    gestes: [recoller, souder, recoudre, repriser, colmater, dépanner]
    métiers: [mécanicien, plombier, cordonnier, horloger, garagiste]
- lemma: repartir
  category: v.
  senses:
    - definition: S'en aller de nouveau, ou retourner d'où l'on vient.
      example: Ils repartent demain pour Rome.
      antonyms: [rester, revenir]
    - definition: Se remettre en marche après un arrêt.
      example: L'activité repart enfin.
      synonyms: [reprendre, redémarrer, recommencer]
      antonyms: [s'arrêter]
- lemma: repas
  category: n.m.
  senses:
    - definition: Nourriture que l'on prend en une fois, à certaines heures de la journée.
      example: Le repas est prêt.
      synonyms: [déjeuner, dîner, souper, bouffe (fam.)]
  analogies:
    légers: [collation, goûter, casse-croûte, pique-nique, brunch]
    de fête: [banquet, festin, réveillon, buffet, gueuleton (fam.)]
    déroulement: [apéritif, entrée, plat, fromage, dessert, café]
- lemma: répéter
  category: v.
  etymology: Du latin repetere, « redemander ».
  senses:
    - definition: Dire une nouvelle fois.
      example: Il répète toujours la même chose.
      synonyms: [redire, ressasser, rabâcher (fam.), seriner (fam.)]
    - definition: Faire de nouveau.
      example: Répétez l'opération trois fois.
      synonyms: [refaire, recommencer, renouveler, réitérer]
    - definition: S'exercer avant de jouer en public.
      example: Les comédiens répètent la dernière scène.
      synonyms: [travailler, préparer]
    - definition: Faire connaître ce que l'on vous a confié.
      example: Ne le répète à personne.
      synonyms: [rapporter, raconter, révéler]
      antonyms: [taire]
- lemma: répondre
  category: v.
  etymology: Du latin respondere.
  senses:
    - definition: Dire ou écrire quelque chose en retour.
      example: Elle a répondu qu'elle n'en savait rien.
      synonyms: [répliquer, rétorquer, riposter]
      antonyms: [demander]
    - definition: Être conforme à.
      example: Ce produit répond à nos besoins.
      synonyms: [correspondre, satisfaire, convenir]
    - definition: Avec « de », se porter garant de quelqu'un ou de quelque chose.
      example: Je réponds de son honnêteté.
- lemma: réponse
  category: n.f.
  senses:
    - definition: Ce que l'on dit, écrit ou fait en retour d'une demande ou d'une attaque.
      example: Sa réponse ne s'est pas fait attendre.
      synonyms: [réplique, riposte, repartie, réaction]
      antonyms: [question]
    - definition: Ce qui résout un problème.
      example: La réponse se trouve à la page suivante.
      synonyms: [solution, clé, explication]
- lemma: repos
  category: n.m.
  senses:
    - definition: Arrêt de l'activité, qui permet de reprendre des forces.
      example: Accordez-vous un moment de repos.
      synonyms: [détente, pause, répit, délassement]
      antonyms: [travail, effort]
    - definition: Absence de trouble ou d'inquiétude.
      example: Ce doute trouble son repos.
      synonyms: [tranquillité, paix, quiétude (sout.)]
      antonyms: [agitation]
  analogies:
    temps libre: [congé, vacances, week-end, récréation, retraite]
    s'allonger: [sieste, sommeil, lit, hamac, divan]
- lemma: reposer
  category: v.
  senses:
    - definition: Cesser son activité pour chasser la fatigue.
      labels: [pronominal]
      example: Tu devrais te reposer un peu.
      synonyms: [se détendre, se délasser, se relaxer, souffler]
      antonyms: [se fatiguer]
    - definition: Avoir pour base.
      example: L'accusation repose sur un seul témoignage.
      synonyms: [s'appuyer, se fonder, se baser]
    - definition: Remettre à sa place ce que l'on avait soulevé.
      example: Il repose son verre sur la table.
      synonyms: [remettre, replacer]
    - definition: Rester immobile, sans être remué.
      example: Laissez reposer la pâte une heure.
    - definition: Être enterré quelque part.
      labels: [soutenu]
      example: Il repose dans le cimetière de son village.
- lemma: reprendre
  category: v.
  senses:
    - definition: Se saisir de nouveau de ce que l'on avait laissé, donné ou perdu.
      example: Elle a repris ses affaires.
      synonyms: [récupérer, remporter]
      antonyms: [rendre]
    - definition: Continuer après une interruption.
      example: Les cours reprennent lundi.
      synonyms: [recommencer, redémarrer]
      antonyms: [cesser]
    - definition: Signaler à quelqu'un son erreur.
      example: Il me reprend à chaque faute.
      synonyms: [corriger]
    - definition: Retrouver la maîtrise de soi.
      labels: [pronominal]
      example: Elle a hésité, puis s'est reprise.
      synonyms: [se ressaisir, se dominer]
- lemma: représentant
  category: n.m.
  senses:
    - definition: Personne chargée d'agir au nom d'une autre ou d'un groupe.
      example: Les salariés élisent leurs représentants.
      synonyms: [délégué, mandataire, porte-parole]
    - definition: Personne qui visite la clientèle pour le compte d'une entreprise.
      example: Un représentant nous a montré son catalogue.
      synonyms: [commercial, démarcheur, vendeur]
    - definition: Individu pris comme modèle d'une catégorie.
      example: Le lynx est un représentant de la famille des félins.
      synonyms: [membre, spécimen, exemple]
- lemma: représentation
  category: n.f.
  senses:
    - definition: Image, figure ou idée qui rend une chose perceptible.
      example: Cette carte est une représentation fidèle du relief.
      synonyms: [image, reproduction, figuration, description]
    - definition: Fait de jouer une pièce devant le public.
      example: La représentation commence à vingt heures.
      synonyms: [spectacle, séance]
    - definition: Fait d'agir au nom d'autrui ; ensemble de ceux qui en sont chargés.
      example: La représentation syndicale a été reçue.
      synonyms: [délégation]
- lemma: représenter
  category: v.
  senses:
    - definition: Faire voir par une image ou un signe.
      example: Ce tableau représente un port.
      synonyms: [montrer, figurer, dépeindre, évoquer]
    - definition: Agir ou parler au nom de.
      example: Un avocat représente la famille.
    - definition: Équivaloir à.
      example: Le loyer représente un tiers de mes dépenses.
      synonyms: [constituer, former]
    - definition: Se faire une image mentale de.
      labels: [pronominal]
      example: Représentez-vous la scène.
      synonyms: [s'imaginer, se figurer]
- lemma: reprocher
  category: v.
  senses:
    - definition: Blâmer quelqu'un pour une chose dont on le tient responsable.
      example: Elle lui reproche son retard.
    - definition: Se sentir coupable de.
      labels: [pronominal]
      example: Je me reproche d'avoir cédé.
      synonyms: [se repentir, regretter, s'accuser]
      antonyms: [se féliciter]
