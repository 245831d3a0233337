- lemma: perspective
  category: n.f.
  senses:
    - definition: Événement que l'on envisage comme possible.
      example: La perspective de partir la réjouit.
      synonyms: [idée, éventualité, espoir]
    - definition: Manière de considérer une question.
      example: Abordons le sujet dans une autre perspective.
      synonyms: [optique]
    - definition: Art de figurer la profondeur sur une surface plane.
      example: Ce peintre maîtrise la perspective.
- lemma: philosophe
  category: n.
  etymology: Du grec philosophos, « ami de la sagesse ».
  senses:
    - definition: Personne qui réfléchit avec méthode sur l'être, le savoir et la morale.
      example: Ce philosophe s'interroge sur la liberté.
      synonyms: [penseur, théoricien]
    - definition: Personne qui prend la vie avec sérénité.
      example: Il a accueilli sa défaite en philosophe.
      synonyms: [sage]
- lemma: plafond
  category: n.m.
  senses:
    - definition: Surface qui ferme une pièce par le haut.
      example: Un lustre pend au plafond.
      antonyms: [plancher]
    - definition: Niveau à ne pas dépasser.
      example: Vous avez atteint le plafond autorisé.
      labels: [figuré]
      synonyms: [maximum, limite]
      antonyms: [plancher, minimum]
- lemma: plaie
  category: n.f.
  etymology: Du latin plaga, « coup ».
  senses:
    - definition: Ouverture faite dans la chair.
      example: Il faut désinfecter la plaie.
      synonyms: [blessure, coupure, entaille, lésion]
    - definition: Chose très nuisible.
      example: La corruption est la plaie de ce pays.
      labels: [figuré]
      synonyms: [fléau, calamité, mal]
- lemma: pli
  category: n.m.
  senses:
    - definition: Partie d'une matière souple rabattue sur elle-même, ou marque qui en reste.
      example: Ta robe fait des plis.
      synonyms: [fronce, godet]
    - definition: Envoi postal sous enveloppe.
      example: Un coursier a déposé ce pli.
      synonyms: [lettre, courrier, message]
    - definition: Manière d'agir acquise à la longue.
      example: Il a vite pris le pli.
      labels: [figuré]
      synonyms: [habitude]
- lemma: poème
  category: n.m.
  etymology: Du grec poiêma.
  senses:
    - definition: Texte, souvent en vers, qui joue du rythme, des sons et des images.
      example: Elle récite un poème de Verlaine.
  analogies:
    ses formes: [sonnet, ode, ballade, élégie, haïku, rondeau]
    ses éléments: [vers, strophe, rime, quatrain, alexandrin, césure]
- lemma: poésie
  category: n.f.
  etymology: Du grec poiêsis, « création ».
  senses:
    - definition: Art d'émouvoir par le rythme, les sons et les images de la langue.
      example: Elle lit surtout de la poésie.
      antonyms: [prose]
    - definition: Qualité de ce qui touche et fait rêver.
      example: Ce paysage est plein de poésie.
      synonyms: [charme, magie, beauté]
      antonyms: [prosaïsme]
  analogies:
    ses procédés: [rime, métaphore, allitération, assonance, enjambement]
    ceux qui la font: [poète, barde, troubadour, trouvère, aède]
- lemma: poil
  category: n.m.
  etymology: Du latin pilus.
  senses:
    - definition: Fin filament qui pousse sur la peau des mammifères.
      example: Le chat laisse des poils sur le canapé.
    - definition: Ce qui couvre tout le corps d'un animal à fourrure.
      example: Ce cheval a le poil brillant.
      synonyms: [pelage, robe]
  analogies:
    sur le visage: [barbe, moustache, sourcil, cil, duvet, favoris]
    sur les animaux: [fourrure, toison, crin, laine, soie, crinière]
- lemma: poison
  category: n.m.
  etymology: Du latin potio, « breuvage ».
  senses:
    - definition: Substance capable de tuer ou de rendre malade.
      example: Ce champignon contient un poison violent.
      synonyms: [toxique, toxine]
      antonyms: [antidote]
    - definition: Ce qui corrompt ou fait du mal.
      example: Le soupçon est un poison.
      labels: [figuré]
      synonyms: [venin, fléau]
- lemma: poursuite
  category: n.f.
  senses:
    - definition: Action de courir après quelqu'un ou de chercher à obtenir.
      example: La poursuite s'est achevée sur les toits.
      synonyms: [chasse, traque, course]
    - definition: Fait de continuer.
      example: Ils ont voté la poursuite de la grève.
      synonyms: [continuation, prolongation, maintien]
      antonyms: [arrêt]
    - definition: Action en justice.
      example: Le parquet engage des poursuites.
      synonyms: [procédure, action]
- lemma: prairie
  category: n.f.
  senses:
    - definition: Terrain couvert d'herbe.
      example: Les vaches paissent dans la prairie.
      synonyms: [pré, pâturage, herbage, pâture]
- lemma: préoccupation
  category: n.f.
  etymology: Du latin praeoccupatio.
  senses:
    - definition: Pensée qui inquiète ou absorbe l'esprit.
      example: L'emploi est leur première préoccupation.
      synonyms: [souci, inquiétude]
      antonyms: [insouciance]
- lemma: préparation
  category: n.f.
  etymology: Du latin praeparatio.
  senses:
    - definition: Travail fait d'avance en vue de quelque chose.
      example: La préparation du voyage a pris un mois.
      synonyms: [organisation, planification, élaboration]
      antonyms: [improvisation]
    - definition: Mélange d'ingrédients.
      example: Versez la préparation dans un moule.
      synonyms: [mélange, pâte, appareil]
- lemma: prétention
  category: n.f.
  senses:
    - definition: Trop haute idée que l'on a de soi.
      example: Sa prétention agace tout le monde.
      synonyms: [vanité, suffisance, arrogance, fatuité]
      antonyms: [modestie]
    - definition: Ce que l'on réclame comme un dû.
      example: Quelles sont vos prétentions salariales ?
      synonyms: [exigence, revendication, attente]
- lemma: prétexte
  category: n.m.
  etymology: Du latin praetextus.
  senses:
    - definition: Raison avancée pour cacher le vrai motif.
      example: Il a trouvé un prétexte pour partir.
      synonyms: [excuse, alibi, faux-fuyant, échappatoire]
    - definition: Ce qui donne lieu de faire quelque chose.
      example: Cet anniversaire fut le prétexte d'une grande fête.
      synonyms: [occasion]
- lemma: procédé
  category: n.m.
  senses:
    - definition: Manière de s'y prendre pour obtenir un résultat.
      example: Ce procédé de fabrication est récent.
      synonyms: [méthode, technique, mode, système]
    - definition: Façon d'agir envers autrui.
      example: Je n'aime pas ses procédés.
      synonyms: [manière, agissements, conduite]
- lemma: profession
  category: n.f.
  etymology: Du latin professio, « déclaration ».
  senses:
    - definition: Activité régulière dont on tire ses revenus.
      example: Quelle est votre profession ?
      synonyms: [métier, emploi, travail, activité]
    - definition: Ensemble de ceux qui exercent le même métier.
      example: Toute la profession est en grève.
      synonyms: [corporation]
- lemma: profondeur
  category: n.f.
  senses:
    - definition: Distance de la surface ou du bord jusqu'au point le plus bas.
      example: Le puits a dix mètres de profondeur.
    - definition: Qualité de ce qui va au-delà des apparences.
      example: J'admire la profondeur de son analyse.
      labels: [figuré]
      synonyms: [pénétration, acuité, richesse]
      antonyms: [superficialité]
- lemma: proie
  category: n.f.
  etymology: Du latin praeda, « butin ».
  senses:
    - definition: Animal qu'un autre chasse pour le manger.
      example: Le lion guette sa proie.
      synonyms: [victime]
      antonyms: [prédateur]
    - definition: Personne dont on profite.
      example: Les touristes sont des proies faciles.
      labels: [figuré]
      synonyms: [victime, cible]
- lemma: prudence
  category: n.f.
  etymology: Du latin prudentia.
  senses:
    - definition: Attitude de qui prévoit les dangers et les évite.
      example: Avancez avec prudence.
      synonyms: [précaution, circonspection]
      antonyms: [imprudence, témérité]
- lemma: quai
  category: n.m.
  senses:
    - definition: Ouvrage ou voie qui borde un port, un cours d'eau.
      example: Le bateau s'approche du quai.
      synonyms: [embarcadère, débarcadère, appontement]
    - definition: Plateforme qui longe la voie dans une gare.
      example: Je t'attendrai sur le quai.
- lemma: querelle
  category: n.f.
  etymology: Du latin querela, « plainte ».
  senses:
    - definition: Opposition vive, avec échange de paroles hostiles.
      example: Une querelle a éclaté entre voisins.
      synonyms: [dispute, altercation, conflit, différend]
      antonyms: [réconciliation]
- lemma: raisonnement
  category: n.m.
  senses:
    - definition: Enchaînement d'idées qui mène à une conclusion.
      example: Je ne suis pas votre raisonnement.
      synonyms: [argumentation, démonstration, logique, déduction]
- lemma: récolte
  category: n.f.
  etymology: De l'italien ricolta.
  senses:
    - definition: Ramassage des produits de la terre, ou ces produits.
      example: La récolte des olives commence en novembre.
      synonyms: [cueillette, ramassage]
    - definition: Ce que l'on rassemble en cherchant.
      example: Il revient avec une belle récolte d'anecdotes.
      labels: [figuré]
      synonyms: [moisson, collecte, butin]
- lemma: reconnaissance
  category: n.f.
  senses:
    - definition: Sentiment éprouvé envers un bienfaiteur.
      example: Je tiens à vous dire ma reconnaissance.
      synonyms: [gratitude]
      antonyms: [ingratitude]
    - definition: Fait d'admettre comme vrai ou légitime.
      example: Ils réclament la reconnaissance de leurs droits.
      synonyms: [acceptation, consécration]
      antonyms: [négation]
    - definition: Examen préalable d'un lieu.
      example: Deux soldats sont partis en reconnaissance.
      synonyms: [exploration, repérage]
- lemma: recours
  category: n.m.
  etymology: Du latin recursus, « retour ».
  senses:
    - definition: Moyen ou personne dont on attend un secours.
      example: Vous êtes mon dernier recours.
      synonyms: [ressource, espoir, secours]
    - definition: Demande de réexamen d'une décision.
      example: Elle a déposé un recours.
      synonyms: [appel, pourvoi, réclamation]
- lemma: reflet
  category: n.m.
  etymology: De l'italien riflesso.
  senses:
    - definition: Image ou lumière renvoyée par une surface.
      example: Il observe son reflet dans l'eau.
      synonyms: [image]
    - definition: Ce qui traduit ou reproduit autre chose.
      example: La langue est le reflet d'une société.
      labels: [figuré]
      synonyms: [miroir, expression, écho]
- lemma: refus
  category: n.m.
  senses:
    - definition: Fait de ne pas accepter ou de ne pas accorder.
      example: Sa demande s'est heurtée à un refus.
      synonyms: [rejet, veto, opposition]
      antonyms: [accord, acceptation]
- lemma: règlement
  category: n.m.
  senses:
    - definition: Ensemble des prescriptions qui s'imposent à un groupe.
      example: Le règlement interdit de fumer.
      synonyms: [consigne]
    - definition: Action de payer.
      example: Le règlement se fait par chèque.
      synonyms: [paiement, versement]
    - definition: Action de mettre fin à un différend.
      example: On espère un règlement rapide du conflit.
      synonyms: [résolution, dénouement, conclusion]
- lemma: règne
  category: n.m.
  etymology: Du latin regnum.
  senses:
    - definition: Période où un souverain exerce le pouvoir.
      example: Le château date du règne de François Ier.
      synonyms: [époque, temps]
    - definition: Pouvoir dominant de quelque chose.
      example: Il dénonce le règne de l'argent.
      labels: [figuré]
      synonyms: [domination, empire, suprématie]
    - definition: Grande division du monde vivant.
      example: Les mousses appartiennent au règne végétal.
- lemma: regret
  category: n.m.
  senses:
    - definition: Mécontentement d'avoir fait ou omis quelque chose.
      example: Il n'a exprimé aucun regret.
      synonyms: [remords, repentir]
      antonyms: [satisfaction]
    - definition: Tristesse causée par ce qu'on a perdu.
      example: Elle garde le regret de son pays.
      synonyms: [nostalgie]
- lemma: relativement
  category: adv.
  senses:
    - definition: Dans une certaine mesure.
      example: L'examen était relativement facile.
      synonyms: [assez, plutôt, passablement]
- lemma: remède
  category: n.m.
  etymology: Du latin remedium.
  senses:
    - definition: Ce qu'on emploie pour soigner un mal.
      example: Ce remède calme la toux.
      synonyms: [médicament, traitement, potion]
    - definition: Moyen de faire cesser une difficulté.
      example: Le travail est un remède à l'ennui.
      labels: [figuré]
      synonyms: [antidote, solution, palliatif]
- lemma: rencontre
  category: n.f.
  senses:
    - definition: Fait de se trouver en présence de quelqu'un.
      example: Leur rencontre a duré une heure.
      synonyms: [entrevue, entretien, rendez-vous]
    - definition: Épreuve sportive entre deux adversaires.
      example: La rencontre s'est achevée sur un nul.
      synonyms: [match, partie]
- lemma: renseignement
  category: n.m.
  senses:
    - definition: Ce que l'on fait savoir à quelqu'un qui le demande.
      example: Puis-je vous demander un renseignement ?
      synonyms: [information, indication, précision, tuyau (fam.)]
    - definition: Recherche d'informations utiles à la sécurité d'un État.
      example: Il a fait carrière dans le renseignement.
      synonyms: [espionnage]
- lemma: reproche
  category: n.m.
  senses:
    - definition: Parole par laquelle on blâme quelqu'un.
      example: Elle l'accable de reproches.
      synonyms: [critique, remontrance, réprimande, blâme]
      antonyms: [compliment, éloge]
- lemma: réputation
  category: n.f.
  etymology: Du latin reputatio, « examen ».
  senses:
    - definition: Opinion que le public a de quelqu'un ou de quelque chose.
      example: Ce restaurant doit sa réputation à ses desserts.
      synonyms: [renommée, renom, notoriété, célébrité]
- lemma: réserve
  category: n.f.
  senses:
    - definition: Quantité gardée pour plus tard.
      example: Nous avons une réserve de bois.
      synonyms: [provision, stock]
    - definition: Attitude de qui ne se livre pas.
      example: Elle parle avec réserve.
      synonyms: [retenue, discrétion, prudence]
      antonyms: [exubérance]
    - definition: Restriction apportée à un accord.
      example: J'émets des réserves sur ce plan.
      synonyms: [doute, objection, réticence]
    - definition: Territoire où la nature est protégée.
      example: La chasse est interdite dans la réserve.
      synonyms: [parc, sanctuaire]
- lemma: résolution
  category: n.f.
  etymology: Du latin resolutio, « action de dénouer ».
  senses:
    - definition: Choix arrêté après réflexion.
      example: J'ai pris la résolution de partir.
      synonyms: [décision, parti]
    - definition: Fermeté dans l'action.
      example: Elle avance avec résolution.
      synonyms: [détermination, fermeté, énergie]
      antonyms: [hésitation]
    - definition: Fait de venir à bout d'une difficulté.
      example: La résolution du conflit prendra du temps.
      synonyms: [règlement, dénouement]
    - definition: Finesse de détail d'une image.
      example: Cet écran offre une haute résolution.
      synonyms: [définition]
- lemma: ressemblance
  category: n.f.
  senses:
    - definition: Rapport entre des êtres ou des choses qui ont des traits communs.
      example: La ressemblance entre ces deux récits est frappante.
      synonyms: [similitude, analogie, parenté]
      antonyms: [différence, dissemblance]
- lemma: ressort
  category: n.m.
  senses:
    - definition: Pièce élastique qui reprend sa forme après une pression.
      example: Les ressorts du lit grincent.
    - definition: Force cachée qui fait agir.
      example: La jalousie est le ressort de l'intrigue.
      labels: [figuré]
      synonyms: [moteur, mobile, cause]
    - definition: Domaine dont une autorité a la charge.
      example: Cela n'est pas de mon ressort.
      synonyms: [compétence, responsabilité, domaine]
- lemma: révélation
  category: n.f.
  etymology: Du latin revelatio.
  senses:
    - definition: Fait de rendre public ce qui était secret.
      example: Ces révélations ont fait scandale.
      synonyms: [divulgation, aveu, confidence]
      antonyms: [dissimulation]
    - definition: Découverte soudaine qui éclaire.
      example: Ce voyage fut pour elle une révélation.
      synonyms: [illumination, découverte, déclic]
- lemma: révolte
  category: n.f.
  etymology: De l'italien rivolta.
  senses:
    - definition: Action collective contre l'autorité.
      example: La révolte gagne les campagnes.
      synonyms: [rébellion, insurrection, soulèvement, émeute]
      antonyms: [soumission]
    - definition: Violent refus intérieur.
      example: Cette injustice suscite un sentiment de révolte.
      synonyms: [indignation, colère]
      antonyms: [résignation]
- lemma: rigueur
  category: n.f.
  etymology: Du latin rigor, « raideur ».
  senses:
    - definition: Exactitude sans défaillance.
      example: Ce travail manque de rigueur.
      synonyms: [précision, exactitude, méthode, sérieux]
      antonyms: [négligence]
    - definition: Dureté extrême.
      example: On craint la rigueur de l'hiver.
      synonyms: [dureté, rudesse, âpreté, sévérité]
      antonyms: [douceur]
- lemma: rive
  category: n.f.
  etymology: Du latin ripa.
  senses:
    - definition: Bande de terre qui borde un cours d'eau ou un lac.
      example: Il a gagné la rive à la nage.
      synonyms: [berge, bord, rivage]
- lemma: rocher
  category: n.m.
  senses:
    - definition: Grande masse de pierre qui fait saillie.
      example: La barque s'est brisée sur un rocher.
      synonyms: [roc, écueil, récif, brisant]
- lemma: ruine
  category: n.f.
  etymology: Du latin ruina, « chute ».
  senses:
    - definition: Ce qui reste d'un bâtiment écroulé.
      example: Nous avons visité les ruines du château.
      synonyms: [vestige, reste, décombres]
    - definition: Perte de tous ses biens.
      example: Le jeu l'a mené à la ruine.
      synonyms: [faillite, banqueroute, misère]
      antonyms: [fortune]
    - definition: Destruction complète.
      example: Ce fut la ruine de ses espoirs.
      labels: [figuré]
      synonyms: [effondrement, anéantissement, fin]
- lemma: ruisseau
  category: n.m.
  senses:
    - definition: Petit cours d'eau.
      example: Un ruisseau traverse le pré.
      synonyms: [ru, ruisselet]
- lemma: rupture
  category: n.f.
  etymology: Du latin ruptura.
  senses:
    - definition: Fait de céder ou de se casser net.
      example: La rupture du câble a causé l'accident.
      synonyms: [cassure]
    - definition: Fin brutale d'une relation ou d'un accord.
      example: Il se remet mal de leur rupture.
      synonyms: [séparation, brouille, divorce]
      antonyms: [réconciliation]
    - definition: Changement net.
      example: Ce livre marque une rupture dans son œuvre.
      synonyms: [tournant, coupure, cassure]
      antonyms: [continuité]
