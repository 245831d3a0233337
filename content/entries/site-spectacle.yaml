- lemma: site
  category: n.m.
  etymology: Du latin situs, « position ».
  senses:
    - definition: Lieu considéré pour son aspect ou pour l'usage qu'on en fait.
      example: Le château occupe un site grandiose.
      synonyms: [lieu, emplacement, endroit, cadre]
    - definition: Ensemble de pages accessibles sur Internet à une même adresse.
      example: Les horaires sont sur le site de la mairie.
      synonyms: [portail]
- lemma: situation
  category: n.f.
  senses:
    - definition: Ensemble des circonstances où se trouve une personne, un pays.
      example: La situation économique s'améliore.
      synonyms: [conjoncture, contexte, état]
    - definition: Place qu'occupe un lieu, un bâtiment.
      example: L'hôtel jouit d'une situation idéale.
      synonyms: [emplacement, position, localisation]
    - definition: Travail stable et bien payé.
      example: Elle a une belle situation.
      synonyms: [emploi, poste, place]
- lemma: situer
  category: v.
  senses:
    - definition: Déterminer la place de quelque chose dans l'espace ou le temps.
      example: Sais-tu situer Oslo sur la carte ?
      synonyms: [localiser, placer, repérer]
    - definition: Être à tel endroit ou à tel moment.
      labels: [pronominal]
      example: Le village se situe en altitude.
      synonyms: [se trouver]
- lemma: social
  category: adj.
  etymology: Du latin socialis, de socius, « compagnon ».
  senses:
    - definition: Qui concerne la vie en groupe et les rapports entre les individus.
      example: La politesse facilite la vie sociale.
      synonyms: [collectif]
      antonyms: [individuel]
    - definition: Qui concerne les conditions de vie et de travail, et leur amélioration.
      example: La ville construit des logements sociaux.
- lemma: société
  category: n.f.
  etymology: Du latin societas.
  senses:
    - definition: Ensemble d'individus qui vivent sous des règles communes.
      example: Chacun a des devoirs envers la société.
      synonyms: [collectivité, communauté]
    - definition: Entreprise formée par des personnes qui mettent des biens en commun.
      example: Elle dirige une société de transport.
      synonyms: [entreprise, compagnie, firme, boîte (fam.)]
    - definition: Groupe organisé autour d'un intérêt commun.
      example: Il préside une société d'astronomie.
      synonyms: [association, club, cercle]
  analogies:
    vie collective: [classe, famille, institution, coutume, loi, citoyen]
    affaires: [actionnaire, capital, filiale, gérant, dividende]
- lemma: soigner
  category: v.
  senses:
    - definition: S'employer à rétablir la santé de.
      example: Ce médecin soigne mon asthme.
      synonyms: [traiter]
    - definition: Veiller au bien-être de.
      example: Cet hôtel soigne ses clients.
      synonyms: [choyer, dorloter, bichonner (fam.)]
      antonyms: [maltraiter]
    - definition: Apporter de l'application à.
      example: Soignez la présentation.
      synonyms: [peaufiner, travailler, fignoler (fam.)]
      antonyms: [bâcler, négliger]
  analogies:
    remèdes: [médicament, pansement, pommade, piqûre, sirop]
    professionnels: [médecin, infirmier, chirurgien, dentiste, vétérinaire]
- lemma: soin
  category: n.m.
  senses:
    - definition: Attention que l'on met à bien faire.
      example: Elle plie le linge avec soin.
      synonyms: [application, minutie, attention, précaution]
      antonyms: [négligence]
    - definition: Au pluriel, actes qui entretiennent ou rétablissent la santé.
      example: Le blessé a reçu les premiers soins.
      synonyms: [secours, traitement]
    - definition: Tâche confiée à quelqu'un.
      example: Je vous laisse le soin de conclure.
      synonyms: [charge, responsabilité, mission]
- lemma: soir
  category: n.m.
  etymology: Du latin sero, « tard ».
  senses:
    - definition: Fin du jour et premières heures de la nuit.
      example: Je t'appellerai ce soir.
      antonyms: [matin]
  analogies:
    fin du jour: [couchant, pénombre, brunante (Québec), vespéral, étoile]
    occupations: [dîner, souper, veillée, coucher, berceuse]
- lemma: soirée
  category: n.f.
  senses:
    - definition: Temps compris entre la fin du jour et le coucher.
      example: Nous avons passé la soirée au coin du feu.
      synonyms: [veillée]
      antonyms: [matinée]
    - definition: Fête ou spectacle donnés après la tombée du jour.
      example: Elle organise une soirée pour ses trente ans.
      synonyms: [fête, réception]
- lemma: sol
  category: n.m.
  etymology: Du latin solum pour la terre ; la note vient de la première syllabe de solve, dans un hymne latin.
  senses:
    - definition: Surface sur laquelle on marche.
      example: Des jouets jonchent le sol.
      synonyms: [plancher, terre]
    - definition: Couche superficielle de la terre, où poussent les plantes.
      example: La vigne aime les sols calcaires.
      synonyms: [terrain, terre, terroir]
    - definition: Cinquième note de la gamme de do.
      example: Le morceau est en sol majeur.
  analogies:
    revêtements: [parquet, carrelage, moquette, dalle, linoléum]
    composition: [humus, argile, limon, sable, calcaire]
- lemma: soldat
  category: n.m.
  etymology: De l'italien soldato, de soldo, « solde ».
  senses:
    - definition: Personne qui sert dans une armée.
      example: Les soldats montent au front.
      synonyms: [militaire, combattant, troufion (fam.)]
      antonyms: [civil]
  analogies:
    sortes: [fantassin, artilleur, parachutiste, légionnaire, conscrit, mercenaire]
    équipement: [uniforme, casque, fusil, treillis, paquetage]
    vie militaire: [caserne, régiment, garnison, permission, manœuvre]
- lemma: soleil
  category: n.m.
  etymology: Du latin sol.
  senses:
    - definition: Étoile autour de laquelle tourne la Terre et qui lui donne le jour.
      example: Le soleil se lève à l'est.
    - definition: Lumière et chaleur reçues de cet astre.
      example: Le chat dort au soleil.
      antonyms: [ombre]
  analogies:
    course dans le ciel: [aube, aurore, zénith, couchant, crépuscule, éclipse]
    effets: [bronzage, hâle, insolation, canicule, éblouir]
    se protéger: [parasol, ombrelle, chapeau, store, visière]
- lemma: solide
  category: adj.
  etymology: Du latin solidus, « massif ».
  senses:
    - definition: Qui résiste aux chocs, à l'usure ou à la fatigue.
      example: Cette échelle est solide.
      synonyms: [résistant, robuste, costaud (fam.)]
      antonyms: [fragile]
    - definition: Sur quoi l'on peut compter.
      example: Elle a des arguments solides.
      synonyms: [sérieux, fondé, valable, sûr]
      antonyms: [faible]
    - definition: Qui a une forme propre et ne coule pas.
      example: La glace est de l'eau à l'état solide.
      antonyms: [liquide, gazeux]
- lemma: solution
  category: n.f.
  etymology: Du latin solutio, « action de délier ».
  senses:
    - definition: Réponse à un problème, moyen de sortir d'une difficulté.
      example: Nous cherchons une solution à cette crise.
      synonyms: [issue, remède, réponse]
    - definition: Liquide dans lequel un corps a fondu de façon homogène.
      labels: [chimie]
      example: Rincez avec une solution salée.
- lemma: sombrer
  category: v.
  senses:
    - definition: S'enfoncer dans l'eau, en parlant d'un bateau.
      example: Le cargo a sombré en une heure.
      synonyms: [couler, faire naufrage]
      antonyms: [flotter]
    - definition: Se laisser gagner par un état sans pouvoir réagir.
      example: Il a sombré dans le désespoir.
      synonyms: [tomber, s'enfoncer, glisser, plonger]
- lemma: sombre
  category: adj.
  senses:
    - definition: Qui reçoit peu de lumière, ou tire sur le noir.
      example: Le couloir est sombre.
      synonyms: [obscur, noir, ténébreux]
      antonyms: [clair, lumineux]
    - definition: Marqué par la tristesse ou l'inquiétude.
      example: Il a l'air sombre ce matin.
      synonyms: [morose, triste, maussade, lugubre]
      antonyms: [gai, joyeux]
- lemma: sommeil
  category: n.m.
  etymology: Du latin somnus.
  senses:
    - definition: État d'une personne qui dort.
      example: Un bruit a troublé son sommeil.
      synonyms: [repos]
      antonyms: [veille, éveil]
    - definition: Envie de dormir.
      example: Le sommeil me gagne.
      synonyms: [somnolence, torpeur]
  analogies:
    dormir: [bâiller, s'assoupir, rêver, ronfler, sieste]
    troubles: [insomnie, cauchemar, somnambulisme, apnée, narcolepsie]
    literie: [lit, matelas, oreiller, couette, drap]
- lemma: somme
  category: n.f.
  etymology: Du latin summa, « point le plus haut, total ».
  senses:
    - definition: Quantité d'argent.
      example: Il me doit une grosse somme.
      synonyms: [montant]
    - definition: Résultat d'une addition ; ensemble de choses qui s'ajoutent.
      example: Calculez la somme de ces nombres.
      synonyms: [total]
- lemma: somme
  category: n.m.
  senses:
    - definition: Court moment passé à dormir.
      example: Je vais faire un somme.
      synonyms: [sieste, roupillon (fam.)]
- lemma: sommet
  category: n.m.
  etymology: Du latin summum, « le point le plus haut ».
  senses:
    - definition: Point le plus élevé.
      example: Ils ont atteint le sommet de la montagne.
      synonyms: [cime, faîte, haut, crête]
      antonyms: [base, pied]
    - definition: Degré suprême.
      example: Elle est au sommet de sa gloire.
      synonyms: [apogée, faîte, zénith, summum]
    - definition: Rencontre de chefs d'État.
      example: Le sommet se tient à Genève.
      synonyms: [conférence]
  analogies:
    relief: [pic, aiguille, dôme, arête, col]
    y monter: [ascension, alpiniste, escalade, cordée, gravir]
- lemma: songer
  category: v.
  etymology: Du latin somniare, « rêver ».
  senses:
    - definition: Avoir présent à l'esprit, ou avoir en projet.
      example: Songez à votre avenir.
      synonyms: [penser, réfléchir]
    - definition: Laisser errer sa pensée.
      labels: [littéraire]
      example: Il songeait, le front contre la vitre.
      synonyms: [rêver, rêvasser, méditer]
- lemma: sonner
  category: v.
  etymology: Du latin sonare.
  senses:
    - definition: Produire un tintement ou un signal.
      example: Les cloches sonnent.
      synonyms: [tinter, carillonner, retentir, résonner]
    - definition: Actionner le timbre d'une porte.
      example: Le facteur a sonné deux fois.
    - definition: Étourdir par un coup.
      labels: [familier]
      example: Le choc l'a sonné.
      synonyms: [assommer, étourdir, ébranler]
- lemma: sorte
  category: n.f.
  senses:
    - definition: Ensemble d'êtres ou de choses qui ont des caractères communs.
      example: On cultive ici plusieurs sortes de pommes.
      synonyms: [espèce, variété, type, genre, catégorie]
    - definition: Dans certaines locutions, façon de faire.
      example: Ne parle pas de la sorte.
- lemma: sortie
  category: n.f.
  senses:
    - definition: Passage par où l'on quitte un lieu ; moment où on le quitte.
      example: Où est la sortie ?
      synonyms: [issue, porte]
      antonyms: [entrée]
    - definition: Fait d'aller se distraire hors de chez soi.
      example: Nous avons prévu une sortie en forêt.
      synonyms: [promenade, excursion, balade, virée (fam.)]
    - definition: Présentation d'une nouveauté au public.
      example: La sortie du livre est prévue en mars.
      synonyms: [parution, publication, lancement]
- lemma: sortir
  category: v.
  senses:
    - definition: Aller hors d'un lieu.
      example: Elle sort du bureau à six heures.
      synonyms: [partir]
      antonyms: [entrer, rentrer]
    - definition: Aller se distraire hors de chez soi.
      example: Ils sortent tous les samedis.
    - definition: Tirer une chose de l'endroit où elle se trouve.
      example: Il sort une lettre de sa poche.
      synonyms: [tirer, retirer, extraire]
      antonyms: [rentrer]
    - definition: Être présenté au public.
      example: Son roman sort demain.
      synonyms: [paraître]
    - definition: Venir à bout d'une situation difficile.
      labels: [pronominal]
      example: Elle s'est sortie de ce mauvais pas.
      synonyms: [se tirer, se dégager, se dépêtrer]
- lemma: souci
  category: n.m.
  senses:
    - definition: Pensée qui trouble l'esprit ; ce qui la cause.
      example: Il a des soucis d'argent.
      synonyms: [ennui, tracas, problème, préoccupation, inquiétude]
    - definition: Importance que l'on attache à quelque chose.
      example: Elle a le souci du détail.
      synonyms: [soin, goût]
    - definition: Plante des jardins à fleurs jaunes ou orange.
      example: Des soucis bordent l'allée.
- lemma: souffler
  category: v.
  etymology: Du latin sufflare.
  senses:
    - definition: Chasser de l'air par la bouche.
      example: Inspirez, puis soufflez lentement.
      synonyms: [expirer]
      antonyms: [inspirer]
    - definition: Se déplacer, en parlant du vent.
      example: Le mistral souffle depuis hier.
    - definition: Prendre un peu de repos.
      example: Laisse-moi souffler.
      synonyms: [respirer, se reposer, récupérer]
    - definition: Dire tout bas.
      example: Il m'a soufflé la réponse.
      synonyms: [chuchoter, murmurer, glisser]
- lemma: souffrir
  category: v.
  etymology: Du latin sufferre, « supporter ».
  senses:
    - definition: Éprouver une douleur physique ou morale.
      example: Le malade ne souffre plus.
    - definition: Subir un dommage.
      example: Les vignes ont souffert du gel.
      synonyms: [pâtir]
    - definition: Accepter sans réagir.
      labels: [soutenu]
      example: Il ne souffre pas la contradiction.
      synonyms: [supporter, tolérer, admettre]
- lemma: souhaiter
  category: v.
  senses:
    - definition: Avoir envie qu'une chose arrive.
      example: Je souhaite vous rencontrer.
      synonyms: [désirer, vouloir, espérer]
      antonyms: [redouter]
    - definition: Exprimer un vœu à quelqu'un.
      example: Je vous souhaite une bonne année.
- lemma: soulever
  category: v.
  senses:
    - definition: Porter à une faible hauteur.
      example: Aide-moi à soulever cette malle.
      synonyms: [lever, hisser]
      antonyms: [poser]
    - definition: Faire naître une réaction.
      example: Ce projet soulève l'enthousiasme.
      synonyms: [susciter, provoquer, déclencher]
    - definition: Proposer à la discussion.
      example: Elle a soulevé un point important.
      synonyms: [aborder, évoquer]
    - definition: Entrer en lutte contre le pouvoir.
      labels: [pronominal]
      example: Le peuple s'est soulevé.
      synonyms: [se révolter, s'insurger, se rebeller]
      antonyms: [se soumettre]
- lemma: soumis
  category: adj.
  senses:
    - definition: Qui obéit sans résister.
      example: Il a pris un air soumis.
      synonyms: [docile, obéissant, résigné, servile (péj.)]
      antonyms: [rebelle, insoumis]
- lemma: soumettre
  category: v.
  etymology: Du latin submittere, « placer dessous ».
  senses:
    - definition: Réduire à l'obéissance.
      example: César a soumis la Gaule.
      synonyms: [conquérir, assujettir, asservir, dompter]
      antonyms: [libérer]
    - definition: Proposer au jugement de quelqu'un.
      example: Je vous soumets mon projet.
      synonyms: [présenter, proposer, exposer]
    - definition: Faire subir une règle, une épreuve.
      example: On soumet les pilotes à des contrôles.
      synonyms: [astreindre, assujettir]
- lemma: souper
  category: n.m.
  senses:
    - definition: Repas du soir au Québec, en Belgique et en Suisse ; en France, repas pris tard dans la nuit.
      example: Le souper est servi.
      synonyms: [dîner]
- lemma: souper
  category: v.
  senses:
    - definition: Prendre le repas du soir, ou un repas tard dans la nuit.
      example: Venez souper à la maison.
      synonyms: [dîner, manger]
- lemma: source
  category: n.f.
  etymology: De sourdre, « jaillir ».
  senses:
    - definition: Eau qui sort de terre, ou endroit où naît un cours d'eau.
      example: Nous avons bu à la source.
      synonyms: [fontaine]
    - definition: Ce qui produit quelque chose.
      example: Ce malentendu est la source de nos ennuis.
      synonyms: [origine, cause, racine]
      antonyms: [conséquence]
    - definition: Document ou personne d'où vient une information.
      example: Citez vos sources.
      synonyms: [référence, informateur]
  analogies:
    eau souterraine: [nappe, puits, résurgence, geyser, ruisseau]
    couler: [jaillir, sourdre, suinter, ruisseler, tarir]
- lemma: sourire
  category: v.
  etymology: Du latin subridere.
  senses:
    - definition: Relever légèrement les coins de la bouche en signe de plaisir ou de sympathie.
      example: Elle sourit au photographe.
    - definition: Être agréable ou favorable à.
      example: Cette idée ne me sourit guère.
      synonyms: [plaire, convenir, agréer (sout.)]
      antonyms: [déplaire]
- lemma: sourire
  category: n.m.
  senses:
    - definition: Expression de plaisir ou de bienveillance qui étire les lèvres sans bruit.
      example: Il nous accueille avec un grand sourire.
  analogies:
    visage: [lèvre, fossette, commissure, rictus, risette]
    nuances: [radieux, timide, narquois, complice, moqueur]
- lemma: soutenir
  category: v.
  etymology: Du latin sustinere.
  senses:
    - definition: Empêcher de tomber en servant d'appui.
      example: Quatre piliers soutiennent la voûte.
      synonyms: [porter, supporter, étayer, maintenir]
    - definition: Apporter son aide ou son approbation à.
      example: Ses amis l'ont soutenue.
      synonyms: [aider, épauler, appuyer, encourager]
      antonyms: [abandonner]
    - definition: Dire avec force qu'une chose est vraie.
      example: Il soutient qu'il n'a rien vu.
      synonyms: [affirmer, assurer, maintenir, prétendre]
      antonyms: [nier]
- lemma: soutien
  category: n.m.
  senses:
    - definition: Aide matérielle ou morale.
      example: Merci de votre soutien.
      synonyms: [appui, aide, concours, encouragement]
    - definition: Personne sur qui repose un groupe, une cause.
      example: Il est le principal soutien du maire.
      synonyms: [allié, défenseur, partisan]
      antonyms: [adversaire]
- lemma: souvenir
  category: n.m.
  etymology: Du latin subvenire, « se présenter à l'esprit ».
  senses:
    - definition: Image du passé que garde la mémoire.
      example: Il me reste un vague souvenir de cette maison.
      synonyms: [réminiscence, image, impression]
      antonyms: [oubli]
    - definition: Objet qui rappelle un lieu ou une personne.
      example: Elle a rapporté des souvenirs du Japon.
  analogies:
    mémoire: [se rappeler, évoquer, nostalgie, commémorer, amnésie]
    traces du passé: [album, photographie, relique, journal, mémorial]
- lemma: souvenir
  category: v.
  senses:
    - definition: Avoir encore ou de nouveau à l'esprit une chose passée.
      labels: [pronominal]
      example: Je me souviens qu'il neigeait.
      synonyms: [se rappeler, se remémorer]
      antonyms: [oublier]
- lemma: souvent
  category: adv.
  etymology: Du latin subinde.
  senses:
    - definition: À de nombreuses reprises, ou dans bien des cas.
      example: Il pleut souvent ici.
      synonyms: [fréquemment, régulièrement, couramment]
      antonyms: [rarement]
- lemma: spécial
  category: adj.
  etymology: Du latin specialis, de species, « espèce ».
  senses:
    - definition: Propre à une personne, à un usage, à une occasion.
      example: Il faut un outil spécial.
      synonyms: [particulier, spécifique]
      antonyms: [ordinaire, général]
    - definition: Qui déroute par son caractère inhabituel.
      example: Son humour est un peu spécial.
      synonyms: [bizarre, singulier, étrange, particulier]
      antonyms: [banal]
- lemma: spécialiste
  category: n.
  senses:
    - definition: Personne qui connaît à fond un domaine précis.
      example: C'est un spécialiste du droit maritime.
      synonyms: [expert, connaisseur, professionnel]
      antonyms: [profane]
    - definition: Médecin qui se consacre à une seule branche de la médecine.
      example: On m'a adressé à un spécialiste.
      antonyms: [généraliste]
- lemma: spectacle
  category: n.m.
  etymology: Du latin spectaculum, de spectare, « regarder ».
  senses:
    - definition: Divertissement présenté à un public.
      example: Le spectacle dure deux heures.
      synonyms: [représentation, séance, show (fam.)]
    - definition: Ce qui s'offre au regard.
      example: La ville inondée offrait un triste spectacle.
      synonyms: [tableau, scène, vision, vue]
  analogies:
    genres: [théâtre, opéra, ballet, concert, cirque, cabaret]
    déroulement: [répétition, affiche, billet, entracte, applaudissement, rappel]
