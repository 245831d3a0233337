- lemma: scolaire
  category: adj.
  etymology: Du latin schola, « école ».
  senses:
    - definition: Qui concerne l'enseignement et les élèves.
      example: L'année scolaire commence en septembre.
    - definition: Qui applique des leçons sans originalité.
      labels: [péjoratif]
      example: Son style reste un peu scolaire.
      synonyms: [académique, appliqué, livresque]
      antonyms: [original]
- lemma: séance
  category: n.f.
  etymology: De seoir, « être assis ».
  senses:
    - definition: Réunion de travail d'une assemblée.
      example: Le président ouvre la séance.
      synonyms: [réunion, session, audience]
    - definition: Temps consacré à une activité ou à un soin.
      example: Il lui faut dix séances de rééducation.
    - definition: Présentation d'un film ou d'un spectacle à une heure donnée.
      example: Nous irons à la séance de vingt heures.
      synonyms: [projection, représentation]
- lemma: sec
  category: adj.
  etymology: Du latin siccus.
  senses:
    - definition: Qui ne contient pas ou plus d'eau.
      example: Le sol est sec en été.
      synonyms: [aride]
      antonyms: [humide, mouillé]
    - definition: Sans douceur ni amabilité.
      example: Il a répondu d'un ton sec.
      synonyms: [cassant, brusque, froid, tranchant]
      antonyms: [aimable, chaleureux]
    - definition: Sans graisse.
      example: C'est un petit homme sec.
      synonyms: [maigre, décharné]
      antonyms: [gras]
    - definition: Se dit d'un vin peu sucré.
      example: Servez un vin blanc sec.
      antonyms: [doux, moelleux]
- lemma: second
  category: adj.
  etymology: Du latin secundus, « suivant ».
  senses:
    - definition: Qui vient juste après le premier.
      example: Je te laisse une seconde chance.
      synonyms: [deuxième, autre, nouveau]
- lemma: second
  category: n.m.
  senses:
    - definition: Personne qui aide un chef et le remplace au besoin.
      example: Le capitaine appelle son second.
      synonyms: [adjoint, lieutenant, assistant]
- lemma: secondaire
  category: adj.
  senses:
    - definition: De moindre importance.
      example: C'est un détail secondaire.
      synonyms: [accessoire, mineur, annexe, marginal]
      antonyms: [essentiel, principal]
    - definition: Se dit de l'enseignement qui suit l'école élémentaire.
      example: Elle a fait ses études secondaires à Lille.
- lemma: secourir
  category: v.
  etymology: Du latin succurrere, « courir vers ».
  senses:
    - definition: Venir en aide à une personne en danger ou dans le besoin.
      example: Des marins ont secouru les naufragés.
      synonyms: [aider, assister, sauver]
      antonyms: [abandonner]
- lemma: secours
  category: n.m.
  senses:
    - definition: Aide apportée à une personne en danger ou dans le besoin.
      example: Elle a demandé du secours.
      synonyms: [aide, assistance, renfort]
    - definition: Au pluriel, équipes envoyées auprès de victimes.
      example: Les secours sont arrivés très vite.
      synonyms: [sauveteur, secouriste]
  analogies:
    intervenants: [pompier, ambulancier, urgentiste, brancardier, infirmier]
    matériel: [ambulance, civière, bouée, extincteur, défibrillateur]
- lemma: secret
  category: n.m.
  etymology: Du latin secretus, « mis à l'écart ».
  senses:
    - definition: Ce que l'on sait et que l'on ne doit pas dire.
      example: Elle n'a jamais trahi mes secrets.
    - definition: Moyen ou explication que peu de gens connaissent.
      example: Quel est le secret de sa réussite ?
      synonyms: [clé, recette, mystère]
    - definition: Silence gardé sur une affaire.
      example: J'exige le secret sur ce dossier.
      synonyms: [discrétion, silence, confidentialité]
      antonyms: [publicité]
- lemma: secret
  category: adj.
  senses:
    - definition: Que l'on tient caché.
      example: Ils ont conclu un accord secret.
      synonyms: [confidentiel, clandestin, occulte, caché]
      antonyms: [public]
    - definition: Qui ne se confie pas.
      example: C'est un garçon très secret.
      synonyms: [réservé, renfermé, discret]
      antonyms: [expansif]
- lemma: secrétaire
  category: n.
  senses:
    - definition: Personne chargée du courrier, des dossiers et des rendez-vous d'une autre.
      example: Prenez rendez-vous auprès de mon secrétaire.
      synonyms: [assistant]
    - definition: Responsable de l'administration d'une assemblée, d'un parti, d'une organisation.
      example: Elle a été élue secrétaire du syndicat.
- lemma: secteur
  category: n.m.
  etymology: Du latin sector, de secare, « couper ».
  senses:
    - definition: Ensemble d'activités économiques de même nature.
      example: Le secteur du bâtiment recrute.
      synonyms: [branche, domaine, filière]
    - definition: Partie d'un territoire.
      example: La police surveille le secteur.
      synonyms: [zone, quartier, périmètre, coin (fam.)]
    - definition: Réseau de distribution électrique.
      example: Branchez l'appareil sur le secteur.
- lemma: section
  category: n.f.
  etymology: Du latin sectio, « coupure ».
  senses:
    - definition: Partie d'un ouvrage, d'une voie ou d'un ensemble.
      example: Cette section de l'autoroute est fermée.
      synonyms: [tronçon, portion, partie, segment]
    - definition: Groupe formé au sein d'une organisation.
      example: Il dirige la section locale du parti.
      synonyms: [antenne, cellule, branche]
    - definition: Action de couper ; surface que fait apparaître une coupe.
      example: Ce tube a une section carrée.
      synonyms: [coupe, profil]
- lemma: sécurité
  category: n.f.
  etymology: Du latin securitas, « absence de souci ».
  senses:
    - definition: Situation où aucun danger n'est à craindre.
      example: L'équipage veille à la sécurité des passagers.
      synonyms: [sûreté, protection]
      antonyms: [insécurité, danger]
    - definition: État d'esprit de celui qui se sent à l'abri.
      example: Sa présence me donne un sentiment de sécurité.
      synonyms: [confiance, tranquillité, sérénité]
      antonyms: [inquiétude]
  analogies:
    équipements: [casque, ceinture, harnais, alarme, verrou, garde-fou]
    personnel: [vigile, gardien, policier, gendarme, pompier]
- lemma: seigneur
  category: n.m.
  etymology: Du latin senior, « plus âgé ».
  senses:
    - definition: Maître d'une terre et de ses habitants, au temps de la féodalité.
      example: Les paysans devaient des corvées au seigneur.
      synonyms: [suzerain, châtelain, maître]
      antonyms: [vassal]
    - definition: Avec une majuscule, nom donné à Dieu.
      example: Les fidèles prient le Seigneur.
  analogies:
    féodalité: [fief, vassal, serf, château, hommage, corvée]
    titres: [duc, marquis, comte, vicomte, baron]
- lemma: sein
  category: n.m.
  etymology: Du latin sinus, « pli ».
  senses:
    - definition: Chacune des deux glandes de la poitrine qui, chez la femme, produisent le lait.
      example: Elle donne le sein à son bébé.
    - definition: Dans « au sein de », intérieur d'un groupe ou d'un ensemble.
      example: Le débat fait rage au sein du parti.
      synonyms: [cœur]
- lemma: semaine
  category: n.f.
  etymology: Du latin septimana, de septem, « sept ».
  senses:
    - definition: Période de sept jours, notamment du lundi au dimanche.
      example: Je reviens dans une semaine.
      synonyms: [huitaine]
    - definition: Ensemble des jours de travail, par opposition au samedi et au dimanche.
      example: En semaine, je me lève tôt.
  analogies:
    jours: [lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche]
    emploi du temps: [agenda, calendrier, hebdomadaire, week-end, quinzaine]
- lemma: sembler
  category: v.
  etymology: Du latin simulare, « imiter ».
  senses:
    - definition: Avoir l'air, donner l'impression d'être.
      example: Tu sembles fatigué.
      synonyms: [paraître]
    - definition: À la forme impersonnelle, être probable d'après les apparences.
      example: Il semble que le vent se calme.
- lemma: sensible
  category: adj.
  etymology: Du latin sensibilis.
  senses:
    - definition: Qui s'émeut facilement.
      example: C'est un enfant très sensible.
      synonyms: [émotif, impressionnable, tendre]
      antonyms: [insensible, froid]
    - definition: Qui réagit au moindre contact, à la moindre variation.
      example: Elle a la peau sensible.
      synonyms: [fragile, délicat, irritable]
      antonyms: [résistant]
    - definition: Assez grand pour être remarqué.
      example: Les progrès sont sensibles.
      synonyms: [notable, net, appréciable, perceptible]
      antonyms: [imperceptible]
    - definition: Qui exige des précautions particulières.
      example: C'est un sujet sensible.
      synonyms: [délicat, épineux, brûlant]
- lemma: sentiment
  category: n.m.
  senses:
    - definition: État affectif durable, tel que l'amour, la haine ou la tristesse.
      example: Il cache ses sentiments.
      synonyms: [émotion, affect]
    - definition: Connaissance intuitive.
      example: J'ai le sentiment qu'on nous observe.
      synonyms: [impression, sensation, intuition]
    - definition: Manière de juger.
      labels: [soutenu]
      example: Quel est votre sentiment sur ce point ?
      synonyms: [avis, opinion, jugement]
  analogies:
    agréables: [amour, amitié, joie, tendresse, gratitude, fierté]
    pénibles: [haine, jalousie, honte, tristesse, peur, remords]
- lemma: sentir
  category: v.
  etymology: Du latin sentire.
  senses:
    - definition: Percevoir par le corps.
      example: Je sens une douleur au genou.
      synonyms: [ressentir, éprouver, percevoir]
    - definition: Percevoir par l'odorat.
      example: Sens un peu ce parfum.
      synonyms: [humer, respirer, renifler]
    - definition: Répandre une odeur.
      example: Le linge sent la lavande.
      synonyms: [embaumer, fleurer (litt.)]
    - definition: Connaître par intuition.
      example: Elle a senti le danger.
      synonyms: [pressentir, deviner, flairer]
    - definition: Avoir l'impression d'être dans tel état.
      labels: [pronominal]
      example: Je me sens mieux.
      synonyms: [se trouver]
- lemma: séparer
  category: v.
  etymology: Du latin separare.
  senses:
    - definition: Éloigner l'un de l'autre des êtres ou des choses qui étaient ensemble.
      example: Séparez les blancs des jaunes.
      synonyms: [isoler, dissocier, détacher]
      antonyms: [réunir, unir]
    - definition: Former une limite entre des espaces.
      example: Une cloison sépare la pièce en deux.
      synonyms: [diviser, partager, couper]
    - definition: Cesser de vivre ensemble.
      labels: [pronominal]
      example: Ses parents se sont séparés.
      synonyms: [se quitter, rompre, divorcer]
- lemma: septembre
  category: n.m.
  etymology: Du latin september, septième mois de l'ancienne année romaine.
  senses:
    - definition: Neuvième mois de l'année, qui compte trente jours.
      example: Les vendanges commencent en septembre.
- lemma: série
  category: n.f.
  etymology: Du latin series, « enchaînement ».
  senses:
    - definition: Ensemble de choses de même nature qui se suivent.
      example: Il m'a posé une série de questions.
      synonyms: [suite, succession, ensemble, kyrielle]
    - definition: Fiction télévisée en plusieurs épisodes.
      example: Nous suivons une série policière.
      synonyms: [feuilleton]
    - definition: Grand nombre d'objets identiques fabriqués à la chaîne.
      example: Ce meuble est produit en série.
- lemma: sérieusement
  category: adv.
  senses:
    - definition: Avec application, ou sans plaisanter.
      example: Elle travaille sérieusement.
      synonyms: [consciencieusement, assidûment, soigneusement]
      antonyms: [négligemment]
    - definition: À un degré inquiétant.
      example: Il est sérieusement blessé.
      synonyms: [gravement, grièvement, sévèrement]
      antonyms: [légèrement]
- lemma: sérieux
  category: adj.
  etymology: Du latin serius.
  senses:
    - definition: Qui agit avec soin et à qui l'on peut se fier.
      example: C'est un élève sérieux.
      synonyms: [consciencieux, appliqué, fiable, réfléchi]
      antonyms: [négligent, étourdi]
    - definition: Qui ne rit pas, ne plaisante pas.
      example: Il a pris un air sérieux.
      synonyms: [grave, sévère, solennel]
      antonyms: [enjoué]
    - definition: Qui peut avoir des suites importantes.
      example: Nous avons un sérieux problème.
      synonyms: [grave, gros, important]
      antonyms: [léger, anodin]
- lemma: serrer
  category: v.
  senses:
    - definition: Tenir en exerçant une pression.
      example: Elle serre son fils contre elle.
      synonyms: [presser, étreindre, enlacer]
      antonyms: [lâcher]
    - definition: Tirer ou tourner pour bien fixer.
      example: Serrez l'écrou à fond.
      synonyms: [visser, bloquer]
      antonyms: [desserrer]
    - definition: Rapprocher en laissant peu d'espace.
      example: Il a fallu serrer les invités autour de la table.
      synonyms: [tasser, entasser, rapprocher]
      antonyms: [espacer]
    - definition: Gêner le corps, en parlant d'un vêtement.
      example: Ce col me serre.
      synonyms: [comprimer, étrangler, gêner]
- lemma: service
  category: n.m.
  etymology: Du latin servitium, « esclavage ».
  senses:
    - definition: Ce que l'on fait pour être utile à quelqu'un.
      example: Puis-je te demander un service ?
      synonyms: [faveur, aide]
    - definition: Division d'une administration ou d'une entreprise.
      example: Adressez-vous au service du personnel.
      synonyms: [département, bureau, direction]
    - definition: Travail dont on est chargé, notamment auprès de clients ou de l'État.
      example: Il prend son service à huit heures.
      synonyms: [poste, garde]
    - definition: Activité économique qui ne produit pas de biens matériels.
      example: La banque propose de nouveaux services.
      synonyms: [prestation]
    - definition: Assortiment de vaisselle.
      example: Elle a sorti son service à thé.
    - definition: Mise en jeu de la balle.
      labels: [sport]
      example: Ce joueur a un service puissant.
      synonyms: [engagement]
- lemma: servir
  category: v.
  etymology: Du latin servire, « être esclave ».
  senses:
    - definition: Être utile, avoir tel usage.
      example: Cet outil sert à percer le cuir.
    - definition: Présenter un plat, une boisson ; fournir un client.
      example: On nous a servi du thé.
      synonyms: [offrir, verser, apporter, donner]
    - definition: Se dévouer à une personne, à une cause.
      example: Il a bien servi nos intérêts.
      synonyms: [défendre, soutenir, favoriser]
      antonyms: [desservir, trahir]
    - definition: Faire usage de.
      labels: [pronominal]
      example: Elle se sert d'un couteau pour ouvrir le colis.
      synonyms: [user (sout.)]
- lemma: seuil
  category: n.m.
  senses:
    - definition: Dalle ou pièce de bois au bas d'une porte ; entrée d'une maison.
      example: Elle attend sur le seuil de la maison.
      synonyms: [pas, entrée]
    - definition: Niveau à partir duquel un changement se produit.
      example: Le seuil d'alerte est dépassé.
      synonyms: [niveau, limite, cote]
    - definition: Commencement d'une période.
      labels: [soutenu]
      example: Nous voici au seuil de l'hiver.
      synonyms: [début, orée (litt.), aube (litt.)]
      antonyms: [fin]
- lemma: seul
  category: adj.
  etymology: Du latin solus.
  senses:
    - definition: Qui est sans compagnie ou sans aide.
      example: Il se sent seul dans cette ville.
      synonyms: [isolé, esseulé, solitaire, délaissé]
      antonyms: [accompagné]
    - definition: À l'exclusion de tout autre.
      example: C'est mon seul regret.
      synonyms: [unique]
- lemma: seulement
  category: adv.
  senses:
    - definition: Sans rien de plus.
      example: Je veux seulement comprendre.
      synonyms: [uniquement, simplement, juste]
    - definition: Pas avant tel moment.
      example: Il est arrivé seulement hier.
    - definition: En tête de proposition, introduit une restriction.
      example: J'irais bien, seulement je travaille.
      synonyms: [cependant, toutefois]
- lemma: sexe
  category: n.m.
  etymology: Du latin sexus.
  senses:
    - definition: Ensemble des caractères qui distinguent le mâle de la femelle.
      example: Ils ignorent le sexe du bébé.
    - definition: Organes génitaux externes.
      example: Une feuille de vigne cache le sexe de la statue.
    - definition: Ce qui touche au désir et au plaisir charnels.
      example: Ce livre parle de sexe sans tabou.
      synonyms: [sexualité, érotisme]
- lemma: siècle
  category: n.m.
  etymology: Du latin saeculum, « génération, époque ».
  senses:
    - definition: Période de cent ans.
      example: Ce chêne a plus d'un siècle.
    - definition: Période de l'histoire marquée par un homme, un mouvement.
      example: Il faut vivre avec son siècle.
      synonyms: [époque, temps]
    - definition: Durée qui paraît très longue.
      labels: [familier]
      example: Cela fait un siècle que je t'attends.
      synonyms: [éternité]
- lemma: siège
  category: n.m.
  senses:
    - definition: Meuble ou place faits pour s'asseoir.
      example: Prenez un siège.
      synonyms: [chaise, fauteuil]
    - definition: Lieu où est établie la direction d'un organisme.
      example: La société a son siège à Lyon.
    - definition: Place d'un élu dans une assemblée.
      example: Le parti a perdu dix sièges.
      synonyms: [mandat]
    - definition: Opération d'une armée qui entoure une place pour la prendre.
      example: Le siège de la ville dura six mois.
      synonyms: [blocus, encerclement]
  analogies:
    pour s'asseoir: [tabouret, banc, banquette, canapé, strapontin, pouf, trône]
    parties: [dossier, assise, accoudoir, pied, coussin]
- lemma: signe
  category: n.m.
  etymology: Du latin signum, « marque ».
  senses:
    - definition: Ce qui permet de deviner ou de prévoir quelque chose.
      example: La fièvre est un signe d'infection.
      synonyms: [indice, symptôme, marque, manifestation]
    - definition: Mouvement fait pour communiquer.
      example: Il m'a fait un signe de la main.
      synonyms: [geste]
    - definition: Marque écrite qui a une valeur convenue.
      example: Que veut dire ce signe sur la carte ?
      synonyms: [symbole, caractère, pictogramme]
    - definition: Chacune des douze divisions du zodiaque.
      example: Elle est du signe du Lion.
- lemma: signer
  category: v.
  etymology: Du latin signare, « marquer ».
  senses:
    - definition: Apposer son nom sur un écrit pour l'approuver ou s'en dire l'auteur.
      example: Signez le contrat au bas de la page.
      synonyms: [parapher]
    - definition: Tracer sur soi une croix, de la main.
      labels: [pronominal]
      example: Elle se signe en entrant dans l'église.
- lemma: signifier
  category: v.
  etymology: Du latin significare.
  senses:
    - definition: Avoir pour sens, en parlant d'un mot ou d'un symbole.
      example: Que signifie ce mot ?
      synonyms: [vouloir dire, désigner]
    - definition: Être l'indice de quelque chose, ou l'avoir pour conséquence.
      example: Son silence signifie qu'il refuse.
      synonyms: [indiquer, impliquer, montrer]
    - definition: Faire savoir de façon ferme ou officielle.
      example: On lui a signifié son renvoi.
      synonyms: [notifier, annoncer, communiquer]
- lemma: silence
  category: n.m.
  etymology: Du latin silentium.
  senses:
    - definition: Absence de bruit.
      example: J'aime le silence de la nuit.
      synonyms: [calme, paix, tranquillité]
      antonyms: [bruit, vacarme]
    - definition: Fait de ne pas parler ou de ne rien révéler.
      example: Le témoin s'enferme dans le silence.
      synonyms: [mutisme]
    - definition: Interruption du son dans un morceau.
      labels: [musique]
      example: Marquez bien les silences.
      synonyms: [pause]
- lemma: silencieux
  category: adj.
  senses:
    - definition: Qui ne fait pas de bruit, où l'on n'entend rien.
      example: La maison est silencieuse.
      synonyms: [calme, tranquille, paisible]
      antonyms: [bruyant]
    - definition: Qui ne parle pas ou parle peu.
      example: Il est resté silencieux toute la soirée.
      synonyms: [muet, taciturne, coi (litt.)]
      antonyms: [bavard, loquace]
- lemma: simple
  category: adj.
  etymology: Du latin simplex.
  senses:
    - definition: Aisé à comprendre ou à faire.
      example: La règle du jeu est simple.
      synonyms: [facile, élémentaire, clair, enfantin]
      antonyms: [compliqué, complexe]
    - definition: Sans ornement ni prétention.
      example: Ils mènent une vie simple.
      synonyms: [modeste, sobre, frugal]
      antonyms: [luxueux, sophistiqué]
    - definition: Avant le nom, qui n'est rien de plus.
      example: C'est une simple formalité.
      synonyms: [pur, banal]
    - definition: Formé d'un seul élément.
      example: Faites un nœud simple.
      antonyms: [double, composé]
- lemma: simplement
  category: adv.
  senses:
    - definition: Sans complication ni recherche.
      example: Elle s'habille simplement.
      synonyms: [sobrement, modestement]
    - definition: Sans rien de plus.
      example: Je voulais simplement t'aider.
      synonyms: [seulement, juste, uniquement]
