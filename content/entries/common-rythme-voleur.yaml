- lemma: rythme
  category: n.m.
  etymology: Du grec rhuthmos.
  senses:
    - definition: Retour régulier de temps forts et de temps faibles.
      example: Ils dansent au rythme des tambours.
      synonyms: [cadence, tempo]
    - definition: Vitesse à laquelle se déroule une action.
      example: Chacun avance à son rythme.
      synonyms: [allure, vitesse, cadence, pas]
- lemma: sacrifice
  category: n.m.
  etymology: Du latin sacrificium.
  senses:
    - definition: Privation que l'on accepte en vue d'un bien.
      example: Ses études ont demandé bien des sacrifices.
      synonyms: [privation, renoncement, effort]
    - definition: Offrande rituelle à une divinité.
      example: Le prêtre accomplit le sacrifice.
      synonyms: [immolation, offrande]
- lemma: sagesse
  category: n.f.
  senses:
    - definition: Qualité de qui juge et agit avec mesure.
      example: Elle a eu la sagesse d'attendre.
      synonyms: [prudence, bon sens, intelligence]
      antonyms: [folie, imprudence]
    - definition: Calme et docilité d'un enfant.
      example: Il est d'une sagesse exemplaire.
      synonyms: [docilité, obéissance]
      antonyms: [turbulence]
- lemma: satisfaction
  category: n.f.
  etymology: Du latin satisfactio.
  senses:
    - definition: Plaisir d'obtenir ce qu'on souhaitait.
      example: Elle regarde son travail avec satisfaction.
      synonyms: [contentement, plaisir, joie, fierté]
      antonyms: [mécontentement, déception]
    - definition: Action de répondre à un besoin.
      example: Il ne pense qu'à la satisfaction de ses désirs.
      synonyms: [assouvissement, réalisation]
      antonyms: [frustration]
- lemma: saveur
  category: n.f.
  etymology: Du latin sapor.
  senses:
    - definition: Qualité d'un aliment que perçoit la langue.
      example: Ces tomates n'ont aucune saveur.
      synonyms: [goût]
      antonyms: [fadeur]
    - definition: Ce qui donne de l'attrait.
      example: Son accent fait toute la saveur du récit.
      labels: [figuré]
      synonyms: [sel, piquant, charme]
  analogies:
    les principales: [sucré, salé, acide, amer, umami]
    ce qui la relève: [épice, aromate, condiment, sel, assaisonnement]
- lemma: scandale
  category: n.m.
  etymology: Du grec skandalon, « piège, obstacle ».
  senses:
    - definition: Affaire malhonnête qui émeut l'opinion.
      example: Ce scandale a coûté son poste au ministre.
      synonyms: [affaire]
    - definition: Fait qui révolte.
      example: Ces prix sont un scandale.
      synonyms: [honte, infamie]
    - definition: Protestation bruyante.
      example: Il a fait un scandale au guichet.
      synonyms: [esclandre, scène, éclat]
- lemma: séjour
  category: n.m.
  senses:
    - definition: Temps que l'on passe dans un lieu.
      example: Notre séjour à Rome fut trop court.
      synonyms: [passage, vacances]
    - definition: Pièce principale d'un logement.
      example: Le séjour donne sur le jardin.
      synonyms: [salon, living]
- lemma: sensation
  category: n.f.
  etymology: Du bas latin sensatio.
  senses:
    - definition: Ce que le corps ou l'esprit éprouve.
      example: J'ai une sensation de froid.
      synonyms: [impression]
    - definition: Forte impression produite sur le public.
      example: Son arrivée a fait sensation.
- lemma: sensibilité
  category: n.f.
  etymology: Du latin sensibilitas.
  senses:
    - definition: Aptitude à s'émouvoir.
      example: Elle joue avec beaucoup de sensibilité.
      synonyms: [émotion, sentiment, délicatesse]
      antonyms: [froideur]
    - definition: Aptitude à réagir à une action extérieure.
      example: Sa sensibilité au froid s'est accrue.
      synonyms: [vulnérabilité]
      antonyms: [résistance]
    - definition: Courant d'opinion.
      example: Toutes les sensibilités sont représentées.
      synonyms: [tendance, courant, opinion]
- lemma: sentier
  category: n.m.
  senses:
    - definition: Chemin étroit où l'on passe à pied.
      example: Un sentier monte jusqu'au refuge.
      synonyms: [chemin, sente (litt.), piste, raidillon]
- lemma: séparation
  category: n.f.
  etymology: Du latin separatio.
  senses:
    - definition: Fait de se quitter.
      example: Leur séparation a peiné les enfants.
      synonyms: [rupture, divorce]
    - definition: Action de mettre à part, ou ce qui met à part.
      example: Une haie marque la séparation entre les jardins.
      synonyms: [limite, démarcation, frontière]
      antonyms: [jonction]
- lemma: serment
  category: n.m.
  etymology: Du latin sacramentum.
  senses:
    - definition: Affirmation ou promesse solennelle.
      example: Il a trahi son serment.
      synonyms: [parole, promesse, engagement, vœu]
- lemma: signal
  category: n.m.
  senses:
    - definition: Geste, son ou lumière convenus pour avertir.
      example: Attendez mon signal pour partir.
      synonyms: [signe, ordre]
    - definition: Fait qui annonce ou déclenche quelque chose.
      example: Cette fatigue est un signal inquiétant.
      synonyms: [indice, symptôme, avertissement]
- lemma: signification
  category: n.f.
  etymology: Du latin significatio.
  senses:
    - definition: Ce que veut dire un mot, un geste ou un fait.
      example: J'ignore la signification de ce terme.
      synonyms: [sens, acception, définition]
- lemma: simplicité
  category: n.f.
  etymology: Du latin simplicitas.
  senses:
    - definition: Caractère de ce qui est facile à comprendre ou à faire.
      example: J'apprécie la simplicité de cette recette.
      synonyms: [facilité]
      antonyms: [complexité]
    - definition: Absence de prétention ou d'ornement.
      example: Elle nous a reçus avec simplicité.
      synonyms: [naturel, modestie, bonhomie]
      antonyms: [affectation]
- lemma: soif
  category: n.f.
  etymology: Du latin sitis.
  senses:
    - definition: Besoin de boire.
      example: Cette chaleur donne soif.
    - definition: Désir ardent.
      example: Sa soif de pouvoir est insatiable.
      labels: [figuré]
      synonyms: [appétit, désir, faim, besoin]
      antonyms: [dégoût]
- lemma: soigneusement
  category: adv.
  senses:
    - definition: Avec application et attention.
      example: Elle plie soigneusement ses vêtements.
      synonyms: [minutieusement, méticuleusement, consciencieusement]
      antonyms: [négligemment]
- lemma: solitude
  category: n.f.
  etymology: Du latin solitudo.
  senses:
    - definition: Situation d'une personne sans compagnie.
      example: Il souffre de la solitude.
      synonyms: [isolement]
      antonyms: [compagnie]
- lemma: souffle
  category: n.m.
  senses:
    - definition: Air que l'on rejette en respirant.
      example: Il retenait son souffle.
      synonyms: [respiration]
    - definition: Léger mouvement de l'air.
      example: Un souffle agite les feuilles.
      synonyms: [brise, zéphyr (litt.)]
    - definition: Force créatrice.
      example: Ce roman manque de souffle.
      labels: [figuré]
      synonyms: [inspiration, élan, ampleur]
- lemma: soupçon
  category: n.m.
  etymology: Du bas latin suspectio.
  senses:
    - definition: Idée, sans preuve, que quelqu'un a mal agi.
      example: Son silence éveille les soupçons.
      synonyms: [suspicion, doute, méfiance]
      antonyms: [confiance]
    - definition: Très petite quantité.
      example: Ajoutez un soupçon de lait.
      synonyms: [goutte, nuage, pointe, larme]
- lemma: spectateur
  category: n.
  etymology: Du latin spectator.
  senses:
    - definition: Personne qui assiste à une représentation ou à un match.
      example: Les spectateurs applaudissent.
    - definition: Personne qui voit un événement sans y prendre part.
      example: Il est resté simple spectateur du conflit.
      synonyms: [témoin, observateur]
      antonyms: [acteur]
- lemma: subitement
  category: adv.
  senses:
    - definition: En un instant et sans que rien l'annonce.
      example: Le temps a subitement changé.
      synonyms: [soudainement, brusquement, soudain]
      antonyms: [progressivement]
- lemma: succession
  category: n.f.
  etymology: Du latin successio.
  senses:
    - definition: Ensemble de choses qui viennent l'une après l'autre.
      example: Ce fut une succession de malentendus.
      synonyms: [suite, série, enchaînement, cascade]
    - definition: Transmission des biens d'un défunt ou d'une fonction.
      example: Le notaire règle la succession.
      synonyms: [héritage]
- lemma: supplice
  category: n.m.
  etymology: Du latin supplicium.
  senses:
    - definition: Souffrance très vive.
      example: Cette attente est un supplice.
      synonyms: [torture, calvaire, martyre, tourment]
      antonyms: [délice]
    - definition: Peine corporelle infligée à un condamné.
      example: Il subit le supplice de la roue.
      synonyms: [châtiment, peine, torture]
- lemma: surveillance
  category: n.f.
  senses:
    - definition: Action d'observer avec attention pour contrôler ou protéger.
      example: Les enfants sont sous ma surveillance.
      synonyms: [garde, contrôle, supervision]
- lemma: symbole
  category: n.m.
  etymology: Du grec sumbolon, « signe de reconnaissance ».
  senses:
    - definition: Être ou objet qui représente une idée.
      example: La colombe est le symbole de la paix.
      synonyms: [emblème, image, incarnation]
    - definition: Signe fixé par convention.
      example: Fe est le symbole du fer.
- lemma: sympathie
  category: n.f.
  etymology: Du grec sumpatheia.
  senses:
    - definition: Penchant spontané pour quelqu'un.
      example: J'ai de la sympathie pour elle.
      synonyms: [amitié, affection, estime]
      antonyms: [antipathie]
    - definition: Part que l'on prend à la peine d'autrui.
      example: Recevez ce témoignage de sympathie.
      synonyms: [compassion, solidarité]
      antonyms: [indifférence]
- lemma: symptôme
  category: n.m.
  etymology: Du grec sumptôma, « coïncidence ».
  senses:
    - definition: Trouble qui révèle une maladie.
      example: La fièvre est un symptôme de la grippe.
      synonyms: [signe, manifestation]
    - definition: Ce qui révèle un état caché.
      example: L'abstention est le symptôme d'un malaise.
      labels: [figuré]
      synonyms: [indice, signe, marque, révélateur]
- lemma: tache
  category: n.f.
  senses:
    - definition: Marque qui salit.
      example: Il y a une tache sur ta chemise.
      synonyms: [salissure, trace, éclaboussure, auréole]
    - definition: Petite surface d'une autre couleur que le reste.
      example: Ce chien a des taches noires.
      synonyms: [marque, moucheture]
    - definition: Ce qui ternit l'honneur.
      example: Sa réputation est sans tache.
      labels: [figuré]
      synonyms: [souillure, flétrissure (litt.)]
- lemma: teinte
  category: n.f.
  senses:
    - definition: Couleur considérée dans son degré ou son mélange.
      example: Les feuilles prennent une teinte dorée.
      synonyms: [couleur, nuance, ton, coloris]
    - definition: Légère apparence.
      example: Il y avait dans sa voix une teinte de regret.
      labels: [figuré]
      synonyms: [pointe, touche, soupçon]
- lemma: ténèbres
  category: n.f.
  etymology: Du latin tenebrae.
  senses:
    - definition: Obscurité profonde (toujours au pluriel).
      example: Une lueur perça les ténèbres.
      labels: [soutenu]
      synonyms: [obscurité, nuit, noir, ombre]
      antonyms: [lumière]
- lemma: tension
  category: n.f.
  etymology: Du latin tensio.
  senses:
    - definition: État de relations proches du conflit.
      example: La tension monte entre les deux pays.
      synonyms: [hostilité, crispation, animosité]
      antonyms: [détente]
    - definition: État d'une personne sous pression.
      example: La tension se lisait sur son visage.
      synonyms: [nervosité, stress, anxiété]
      antonyms: [calme]
    - definition: Pression du sang dans les artères.
      example: Le médecin prend ma tension.
    - definition: Différence de potentiel électrique.
      example: Cet appareil fonctionne sous une tension de douze volts.
      synonyms: [voltage]
- lemma: terreur
  category: n.f.
  etymology: Du latin terror.
  senses:
    - definition: Peur extrême qui paralyse.
      example: Elle poussa un cri de terreur.
      synonyms: [effroi, épouvante, frayeur, panique]
    - definition: Violence exercée pour soumettre une population.
      example: Le tyran gouverne par la terreur.
      synonyms: [peur, intimidation, répression]
- lemma: transformation
  category: n.f.
  etymology: Du latin transformatio.
  senses:
    - definition: Passage d'un état ou d'un aspect à un autre.
      example: Le quartier a subi une profonde transformation.
      synonyms: [changement, métamorphose, mutation, modification]
- lemma: trésor
  category: n.m.
  etymology: Du latin thesaurus.
  senses:
    - definition: Amas d'objets précieux, souvent caché.
      example: Les pirates ont enterré leur trésor.
      synonyms: [butin, magot (fam.), fortune]
    - definition: Chose ou personne de très grande valeur.
      example: Cette église est un trésor de l'art roman.
      labels: [figuré]
      synonyms: [joyau, merveille, bijou]
- lemma: triomphe
  category: n.m.
  etymology: Du latin triumphus.
  senses:
    - definition: Victoire ou réussite éclatante.
      example: Sa dernière pièce est un triomphe.
      synonyms: [succès, réussite, consécration]
      antonyms: [échec, fiasco]
    - definition: Acclamation du public.
      example: La salle lui a fait un triomphe.
      synonyms: [ovation]
- lemma: troupeau
  category: n.m.
  senses:
    - definition: Groupe d'animaux élevés ou vivant ensemble.
      example: Le berger rentre son troupeau.
      synonyms: [bétail]
  analogies:
    ceux qui le gardent: [berger, vacher, chevrier, bouvier, pâtre]
    où il vit: [pâturage, alpage, enclos, étable, bergerie]
- lemma: vacances
  category: n.f.
  senses:
    - definition: Période où l'on cesse le travail ou l'école pour se reposer.
      example: Nous prenons nos vacances en août.
      synonyms: [congé]
  analogies:
    où loger: [hôtel, camping, gîte, auberge, location]
    que faire: [baignade, randonnée, excursion, croisière, farniente]
- lemma: vainement
  category: adv.
  senses:
    - definition: Sans obtenir de résultat.
      example: J'ai vainement tenté de le joindre.
      synonyms: [en vain, inutilement]
- lemma: vainqueur
  category: n.m.
  senses:
    - definition: Personne qui l'emporte dans un combat ou une compétition.
      example: Le vainqueur reçoit une coupe.
      synonyms: [gagnant, champion, lauréat]
      antonyms: [vaincu, perdant]
- lemma: vallée
  category: n.f.
  senses:
    - definition: Dépression allongée creusée par un cours d'eau ou un glacier.
      example: Le village est au fond de la vallée.
      synonyms: [val, vallon, combe]
- lemma: vanité
  category: n.f.
  etymology: Du latin vanitas.
  senses:
    - definition: Désir d'être admiré, joint au contentement de soi.
      example: Ces éloges flattent sa vanité.
      synonyms: [orgueil, amour-propre, fatuité, suffisance]
      antonyms: [modestie]
    - definition: Caractère de ce qui est sans effet ni valeur.
      example: Il mesure la vanité de ses efforts.
      labels: [soutenu]
      synonyms: [inutilité, inanité (litt.), futilité]
      antonyms: [utilité]
- lemma: vapeur
  category: n.f.
  etymology: Du latin vapor.
  senses:
    - definition: Eau à l'état de gaz ou de fines gouttelettes.
      example: La vapeur s'échappe de la casserole.
    - definition: Gaz qui se dégage d'une substance.
      example: Les vapeurs d'essence sont toxiques.
      synonyms: [émanation, exhalaison, effluve]
- lemma: variété
  category: n.f.
  etymology: Du latin varietas.
  senses:
    - definition: Caractère d'un ensemble aux éléments différents.
      example: J'aime la variété de ces paysages.
      synonyms: [diversité, richesse, multiplicité]
      antonyms: [monotonie, uniformité]
    - definition: Subdivision d'une espèce.
      example: Il cultive dix variétés de pommes.
      synonyms: [sorte, type, espèce]
    - definition: Chanson destinée au grand public.
      example: Elle écoute de la variété française.
- lemma: vengeance
  category: n.f.
  senses:
    - definition: Mal que l'on rend pour punir une offense.
      example: Il prépare sa vengeance.
      synonyms: [revanche, représailles, riposte]
      antonyms: [pardon]
- lemma: vigueur
  category: n.f.
  etymology: Du latin vigor.
  senses:
    - definition: Force et énergie.
      example: Elle se défend avec vigueur.
      synonyms: [énergie, force, ardeur, fermeté]
      antonyms: [mollesse]
    - definition: État d'une règle qui s'applique.
      example: La loi entre en vigueur demain.
      synonyms: [application]
- lemma: violemment
  category: adv.
  senses:
    - definition: Avec une force brutale.
      example: Il a violemment claqué la porte.
      synonyms: [brutalement, rudement, furieusement]
      antonyms: [doucement]
- lemma: vœu
  category: n.m.
  etymology: Du latin votum.
  senses:
    - definition: Désir de voir une chose s'accomplir.
      example: Son vœu le plus cher est de revenir.
      synonyms: [souhait, désir, rêve]
    - definition: Promesse faite à Dieu ou à soi-même.
      example: Il a fait le vœu de ne plus boire.
      synonyms: [serment, promesse]
- lemma: voleur
  category: n.
  senses:
    - definition: Personne qui s'empare du bien d'autrui.
      example: Les voleurs sont entrés par la fenêtre.
      synonyms: [cambrioleur, malfaiteur, bandit]
    - definition: Personne qui fait payer trop cher.
      example: Ce garagiste est un voleur.
      synonyms: [escroc, filou, arnaqueur (fam.)]
