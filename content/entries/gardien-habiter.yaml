- lemma: gardien
  category: n.
  senses:
    - definition: Personne chargée de surveiller un lieu, des personnes ou des animaux.
      example: Le gardien fait sa ronde.
      synonyms: [surveillant, vigile, veilleur, concierge]
    - definition: Joueur qui défend le but.
      example: Le gardien a arrêté le tir.
      synonyms: [goal, portier]
    - definition: Celui qui veille au maintien d'une valeur.
      example: Il se veut le gardien des traditions.
      synonyms: [défenseur, protecteur, garant]
- lemma: gare
  category: n.f.
  etymology: Dérivé de garer.
  senses:
    - definition: Lieu où les trains ou les cars s'arrêtent pour prendre et déposer des voyageurs.
      example: Je viendrai te chercher à la gare.
      synonyms: [station]
  analogies:
    dans la gare: [quai, voie, guichet, hall, consigne, buffet]
    prendre le train: [billet, horaire, correspondance, contrôleur, wagon, terminus]
- lemma: garer
  category: v.
  senses:
    - definition: Mettre un véhicule à l'arrêt hors de la circulation.
      example: Où as-tu garé la voiture ?
      synonyms: [ranger, parquer, stationner (Québec)]
    - definition: Mettre son véhicule en stationnement.
      example: Je me suis garé devant la poste.
      labels: [pronominal]
      synonyms: [stationner, se ranger]
  analogies:
    où se garer: [parking, garage, box, place, stationnement]
- lemma: gars
  category: n.m.
  senses:
    - definition: Homme, souvent jeune.
      labels: [familier]
      example: C'est un gars sympathique.
      synonyms: [garçon, homme, type (fam.), mec (fam.)]
- lemma: gâteau
  category: n.m.
  senses:
    - definition: Pâtisserie faite le plus souvent de farine, d'œufs, de beurre et de sucre.
      example: Elle a choisi un gâteau au chocolat.
      synonyms: [pâtisserie]
    - definition: Profit à partager.
      labels: [familier]
      example: Chacun veut sa part du gâteau.
      synonyms: [butin, magot (fam.)]
  analogies:
    sortes de gâteaux: [cake, éclair, baba, millefeuille, génoise, madeleine, charlotte]
    faire un gâteau: [pâte, levure, moule, fouet, four, glaçage]
- lemma: gauche
  category: adj.
  senses:
    - definition: Situé du côté du cœur.
      example: Il écrit de la main gauche.
      antonyms: [droit]
    - definition: Qui manque d'aisance ou d'adresse.
      example: Il se sent gauche dans ce costume.
      synonyms: [maladroit, emprunté, malhabile, empoté (fam.)]
      antonyms: [adroit, habile]
- lemma: gauche
  category: n.f.
  senses:
    - definition: Côté du corps où bat le cœur ; direction correspondante.
      example: La poste est sur votre gauche.
      antonyms: [droite]
    - definition: Ensemble des courants politiques qui mettent en avant l'égalité et la réforme sociale.
      example: La gauche a remporté la mairie.
      antonyms: [droite]
- lemma: gaz
  category: n.m.
  etymology: Mot créé par le chimiste Van Helmont d'après le latin chaos.
  senses:
    - definition: Corps qui n'est ni solide ni liquide et occupe tout l'espace disponible.
      example: L'hélium est un gaz très léger.
    - definition: Combustible volatil qui sert au chauffage et à la cuisson.
      example: Pense à couper le gaz.
    - definition: Au pluriel, air accumulé dans l'intestin.
      example: Les haricots donnent des gaz.
      synonyms: [flatulence, ballonnement]
  analogies:
    gaz courants: [oxygène, azote, hydrogène, méthane, butane, propane]
    distribuer le gaz: [gazoduc, bonbonne, conduite, compteur, brûleur]
- lemma: gêner
  category: v.
  senses:
    - definition: Empêcher d'agir ou de se dérouler librement.
      example: Ce camion gêne la circulation.
      synonyms: [entraver, perturber, bloquer]
      antonyms: [faciliter]
    - definition: Causer un désagrément.
      example: La fumée vous gêne-t-elle ?
      synonyms: [déranger, incommoder, importuner]
    - definition: Mettre mal à l'aise.
      example: Vos compliments me gênent.
      synonyms: [embarrasser, troubler, intimider]
- lemma: général
  category: adj.
  etymology: Du latin generalis, « qui appartient à un genre ».
  senses:
    - definition: Qui concerne tous les cas ou tous les membres d'un groupe.
      example: Sa victoire a provoqué la surprise générale.
      synonyms: [unanime, collectif, commun]
      antonyms: [particulier, individuel]
    - definition: Qui s'en tient à l'ensemble, sans les détails.
      example: Donnez-moi une idée générale du projet.
      synonyms: [global, sommaire]
      antonyms: [précis, détaillé]
    - definition: Précédé de « en », le plus souvent.
      example: En général, je déjeune à midi.
- lemma: général
  category: n.m.
  senses:
    - definition: Officier du rang le plus élevé dans les armées de terre et de l'air.
      example: Le général passe les troupes en revue.
  analogies:
    autres officiers: [lieutenant, capitaine, commandant, colonel, amiral]
- lemma: généralement
  category: adv.
  senses:
    - definition: Dans la plupart des cas.
      example: Je me lève généralement à sept heures.
      synonyms: [habituellement, ordinairement, normalement]
      antonyms: [rarement, exceptionnellement]
- lemma: génération
  category: n.f.
  senses:
    - definition: Ensemble des personnes qui ont à peu près le même âge.
      example: Cette chanson a marqué toute une génération.
    - definition: Chaque degré d'une filiation.
      example: Ils sont vignerons depuis cinq générations.
    - definition: Série de produits d'un même stade technique.
      example: Voici une nouvelle génération de batteries.
    - definition: Action de produire.
      example: La génération du rapport prend une minute.
      synonyms: [production, création]
- lemma: génial
  category: adj.
  senses:
    - definition: Qui témoigne de dons créateurs hors du commun.
      example: C'est un inventeur génial.
      synonyms: [brillant, prodigieux, inspiré]
      antonyms: [médiocre]
    - definition: Qui plaît énormément.
      labels: [familier]
      example: La soirée était géniale.
      synonyms: [formidable, fantastique, super (fam.), extra (fam.)]
      antonyms: [nul]
- lemma: génie
  category: n.m.
  etymology: Du latin genius, « divinité protectrice ».
  senses:
    - definition: Aptitude créatrice hors du commun ; personne qui la possède.
      example: Mozart était un génie.
      synonyms: [prodige]
    - definition: Être surnaturel doté de pouvoirs magiques.
      example: Un génie sortit de la lampe.
      synonyms: [esprit, djinn]
    - definition: Ensemble des techniques de construction ou de production d'un domaine.
      example: Elle étudie le génie civil.
- lemma: genou
  category: n.m.
  etymology: Du latin geniculum, diminutif de genu.
  senses:
    - definition: Articulation qui unit la cuisse à la jambe.
      example: Il s'est écorché le genou en tombant.
  analogies:
    anatomie du genou: [rotule, ménisque, ligament, fémur, tibia, jarret]
    plier le genou: [s'agenouiller, s'accroupir, génuflexion, révérence, flexion]
- lemma: genre
  category: n.m.
  etymology: Du latin genus, generis, « origine, espèce ».
  senses:
    - definition: Ensemble d'êtres, de choses ou d'œuvres qui ont des traits communs.
      example: Quel genre de musique aimes-tu ?
      synonyms: [type, sorte, style, espèce]
    - definition: Manière de se tenir et de s'habiller.
      example: Il a un drôle de genre.
      synonyms: [allure, air, style]
    - definition: Catégorie grammaticale qui oppose le masculin et le féminin.
      example: L'adjectif s'accorde en genre et en nombre.
    - definition: Dimension sociale et personnelle du fait d'être homme, femme ou autre.
      example: Elle étudie les inégalités de genre.
  analogies:
    genres littéraires: [roman, poésie, théâtre, essai, conte, nouvelle]
- lemma: gens
  category: n.m.
  etymology: Ancien pluriel de gent, du latin gens, « peuple ».
  senses:
    - definition: Personnes en nombre indéterminé (toujours au pluriel).
      example: Beaucoup de gens attendent sur le quai.
      synonyms: [personne, monde]
- lemma: gentil
  category: adj.
  etymology: Du latin gentilis, « de la famille, de la race ».
  senses:
    - definition: Qui se montre bon et attentionné.
      example: Nos voisins sont très gentils.
      synonyms: [aimable, serviable, bienveillant, sympathique]
      antonyms: [méchant, désagréable]
    - definition: Qui se tient bien, en parlant d'un enfant.
      example: Sois gentil chez ta grand-mère.
      synonyms: [sage, obéissant]
      antonyms: [vilain]
- lemma: gérer
  category: v.
  etymology: Du latin gerere, « porter, accomplir ».
  senses:
    - definition: Conduire les affaires d'une entreprise, s'occuper de biens.
      example: Elle gère un petit hôtel.
      synonyms: [administrer, diriger, tenir]
    - definition: Faire face à une situation délicate.
      example: Il a bien géré la crise.
      synonyms: [traiter, maîtriser, affronter]
- lemma: geste
  category: n.m.
  etymology: Du latin gestus.
  senses:
    - definition: Mouvement de la main, du bras ou de la tête.
      example: Il m'a salué d'un geste.
      synonyms: [signe, mouvement]
    - definition: Action qui frappe, notamment par sa générosité.
      example: Votre geste nous a touchés.
      synonyms: [acte, action, attention]
- lemma: gestion
  category: n.f.
  etymology: Du latin gestio.
  senses:
    - definition: Action d'administrer des biens, une organisation ou une situation.
      example: On lui a confié la gestion du domaine.
      synonyms: [administration, direction, conduite, gérance]
- lemma: glacer
  category: v.
  senses:
    - definition: Pénétrer d'un froid très vif.
      example: Ce vent me glace.
      synonyms: [geler, transir, frigorifier (fam.)]
      antonyms: [réchauffer]
    - definition: Paralyser de peur ou de gêne.
      example: Son regard m'a glacé.
      synonyms: [pétrifier, figer, paralyser]
    - definition: Couvrir un mets d'une couche lisse et brillante.
      example: Glacez les éclairs au chocolat.
      synonyms: [napper]
- lemma: glisser
  category: v.
  senses:
    - definition: Se déplacer d'un mouvement continu sur une surface lisse.
      example: La luge glisse sur la neige.
      synonyms: [filer]
    - definition: Perdre son appui ou son adhérence.
      example: La voiture a glissé sur le verglas.
      synonyms: [déraper, patiner, chasser]
    - definition: Faire passer adroitement ou discrètement.
      example: Il a glissé un billet dans ma poche.
      synonyms: [introduire, mettre, fourrer (fam.)]
    - definition: Entrer sans se faire remarquer.
      labels: [pronominal]
      example: Le chat s'est glissé dans la chambre.
      synonyms: [se faufiler, s'introduire, se couler]
- lemma: goût
  category: n.m.
  etymology: Du latin gustus.
  senses:
    - definition: Impression qu'un aliment laisse dans la bouche ; sens qui la perçoit.
      example: Cette sauce a un goût de noisette.
      synonyms: [saveur, parfum]
    - definition: Attirance pour quelque chose.
      example: Elle a le goût de l'aventure.
      synonyms: [amour, passion, penchant]
      antonyms: [dégoût, aversion]
    - definition: Aptitude à reconnaître ce qui est beau.
      example: La maison est meublée avec goût.
      synonyms: [élégance, raffinement]
      antonyms: [vulgarité]
  analogies:
    saveurs: [sucré, salé, acide, amer, fade, épicé]
    exercer son goût: [papille, palais, langue, déguster, savourer, gourmet]
- lemma: gouvernement
  category: n.m.
  senses:
    - definition: Ensemble des ministres qui conduisent la politique d'un État.
      example: Le gouvernement présente son budget.
      synonyms: [exécutif, cabinet, pouvoir]
    - definition: Manière dont le pouvoir est organisé dans un pays.
      example: Ils réclament un gouvernement démocratique.
      synonyms: [régime, système]
  analogies:
    vie du gouvernement: [ministre, portefeuille, décret, remaniement, coalition, censure]
    formes de gouvernement: [démocratie, monarchie, république, dictature, oligarchie]
- lemma: grand
  category: adj.
  etymology: Du latin grandis.
  senses:
    - definition: Dont la taille ou les dimensions dépassent la moyenne.
      example: Ils ont un grand jardin.
      synonyms: [vaste, étendu, spacieux, immense]
      antonyms: [petit]
    - definition: Qui dépasse la moyenne en quantité ou en intensité.
      example: J'ai ressenti une grande joie.
      synonyms: [vif, intense, profond, immense]
      antonyms: [léger, faible]
    - definition: Qui se distingue par son talent ou son importance.
      example: C'est un grand écrivain.
      synonyms: [illustre, éminent, remarquable]
      antonyms: [médiocre]
    - definition: Qui a achevé ou bien avancé sa croissance.
      example: Tu comprendras quand tu seras grand.
      synonyms: [adulte]
      antonyms: [petit]
- lemma: grandir
  category: v.
  senses:
    - definition: Gagner en taille, avancer vers l'âge adulte.
      example: Comme cet enfant a grandi !
      synonyms: [pousser, se développer]
      antonyms: [rapetisser]
    - definition: Devenir plus intense.
      example: L'inquiétude grandit.
      synonyms: [augmenter, croître, monter, s'amplifier]
      antonyms: [diminuer]
    - definition: Donner plus de valeur morale.
      example: Ce pardon le grandit.
      synonyms: [honorer, élever, ennoblir]
      antonyms: [abaisser]
- lemma: gratuit
  category: adj.
  etymology: Du latin gratuitus.
  senses:
    - definition: Que l'on obtient sans payer.
      example: L'entrée est gratuite le dimanche.
      synonyms: [libre]
      antonyms: [payant]
    - definition: Qui est sans preuve ou sans motif.
      example: Cette accusation est gratuite.
      synonyms: [injustifié, infondé, arbitraire]
      antonyms: [fondé]
- lemma: grave
  category: adj.
  etymology: Du latin gravis, « lourd ».
  senses:
    - definition: Qui peut avoir des conséquences très fâcheuses.
      example: La situation est grave.
      synonyms: [sérieux, critique, alarmant, dramatique]
      antonyms: [bénin, anodin]
    - definition: Qui montre un grand sérieux.
      example: Il nous a reçus d'un air grave.
      synonyms: [solennel, sérieux, sévère]
      antonyms: [enjoué, léger]
    - definition: Qui se situe dans le bas de l'échelle des sons.
      example: Elle a une voix grave.
      synonyms: [bas, profond]
      antonyms: [aigu]
- lemma: graver
  category: v.
  senses:
    - definition: Tracer en creux dans une matière dure.
      example: Ils ont gravé leurs initiales dans la pierre.
      synonyms: [inscrire, tailler, ciseler]
    - definition: Fixer durablement dans l'esprit.
      labels: [figuré]
      example: Ce jour est gravé dans ma mémoire.
      synonyms: [imprimer, inscrire, ancrer]
      antonyms: [effacer]
  analogies:
    art de graver: [burin, eau-forte, estampe, matrice, taille-douce]
- lemma: grec
  category: adj.
  etymology: Du latin graecus.
  senses:
    - definition: De la Grèce, ancienne ou moderne, ou de ses habitants.
      example: Nous avons visité les îles grecques.
      synonyms: [hellénique]
- lemma: grec
  category: n.m.
  senses:
    - definition: Langue d'Homère et de Platon, parlée aujourd'hui à Athènes sous sa forme moderne.
      example: Elle étudie le latin et le grec.
- lemma: grève
  category: n.f.
  etymology: Le sens social vient de la place de Grève, à Paris, où les ouvriers attendaient l'embauche.
  senses:
    - definition: Arrêt collectif du travail pour appuyer des revendications.
      example: La grève des cheminots se poursuit.
      synonyms: [débrayage]
    - definition: Terrain de sable ou de galets au bord de l'eau.
      example: Les vagues meurent sur la grève.
      synonyms: [plage, rivage]
  analogies:
    faire grève: [syndicat, préavis, piquet, revendication, manifestation, négociation]
- lemma: gros
  category: adj.
  etymology: Du latin grossus, « épais ».
  senses:
    - definition: Qui occupe beaucoup de place.
      example: Le facteur apporte un gros colis.
      synonyms: [volumineux, énorme, imposant]
      antonyms: [petit]
    - definition: Dont le corps est plus large et plus lourd que la moyenne.
      example: Ce chat est trop gros.
      synonyms: [gras, corpulent, obèse, dodu]
      antonyms: [maigre, mince]
    - definition: Important par la quantité ou les conséquences.
      example: Tu as fait une grosse erreur.
      synonyms: [grave, lourd, sérieux]
      antonyms: [léger]
- lemma: groupe
  category: n.m.
  etymology: De l'italien gruppo, « nœud, assemblage ».
  senses:
    - definition: Ensemble de personnes ou de choses réunies.
      example: Un groupe de touristes visite le château.
      synonyms: [bande, troupe, équipe]
    - definition: Petite formation de musiciens.
      example: Il est batteur dans un groupe.
      synonyms: [orchestre, formation, ensemble]
    - definition: Ensemble d'entreprises sous une même direction.
      example: Ce groupe possède dix filiales.
      synonyms: [conglomérat, holding, consortium]
  analogies:
    groupes d'animaux: [troupeau, meute, essaim, banc, harde, volée]
- lemma: guère
  category: adv.
  senses:
    - definition: Avec « ne », pas beaucoup ou pas souvent.
      example: Je n'aime guère les voyages.
      synonyms: [peu]
      antonyms: [beaucoup]
- lemma: guerre
  category: n.f.
  etymology: Du francique werra, « querelle ».
  senses:
    - definition: Lutte armée entre des États ou des groupes.
      example: La guerre a duré quatre ans.
      synonyms: [conflit]
      antonyms: [paix]
    - definition: Opposition acharnée menée sans armes.
      example: Les deux enseignes se livrent une guerre des prix.
      synonyms: [bataille, lutte, combat]
  analogies:
    opérations de guerre: [offensive, siège, bombardement, invasion, embuscade, blocus]
    fin de la guerre: [trêve, cessez-le-feu, armistice, capitulation, traité]
- lemma: gueule
  category: n.f.
  etymology: Du latin gula, « gosier ».
  senses:
    - definition: Bouche de certains animaux, surtout carnassiers.
      example: Le chien tient un os dans sa gueule.
    - definition: Visage ou bouche d'une personne.
      labels: [populaire]
      example: Il a une drôle de gueule.
      synonyms: [tête, figure, tronche (fam.), bouille (fam.)]
    - definition: Aspect qui fait de l'effet.
      labels: [familier]
      example: Ce décor a de la gueule.
      synonyms: [allure, classe, cachet]
- lemma: guider
  category: v.
  senses:
    - definition: Accompagner en montrant le chemin.
      example: Un berger nous a guidés jusqu'au col.
      synonyms: [conduire, mener, piloter]
      antonyms: [égarer]
    - definition: Aider à choisir une direction, une conduite.
      example: Son professeur l'a guidée dans ses lectures.
      synonyms: [orienter, conseiller, diriger, éclairer]
- lemma: habiller
  category: v.
  senses:
    - definition: Mettre des vêtements à quelqu'un.
      example: Il habille le bébé.
      synonyms: [vêtir, couvrir]
      antonyms: [déshabiller, dévêtir]
    - definition: Mettre ses vêtements.
      labels: [pronominal]
      example: Habille-toi chaudement.
      synonyms: [se vêtir, se couvrir, se fringuer (fam.)]
      antonyms: [se déshabiller]
    - definition: Couvrir pour décorer.
      example: Des boiseries habillent les murs.
      synonyms: [recouvrir, orner, garnir]
- lemma: habitant
  category: n.
  senses:
    - definition: Personne qui vit d'ordinaire dans un lieu.
      example: Les habitants de l'immeuble se connaissent tous.
      synonyms: [résident, occupant]
  analogies:
    sortes d'habitants: [citadin, villageois, banlieusard, insulaire, montagnard, riverain]
- lemma: habiter
  category: v.
  etymology: Du latin habitare.
  senses:
    - definition: Avoir sa demeure quelque part.
      example: Elle habite à Marseille.
      synonyms: [vivre, résider, demeurer, loger, crécher (fam.)]
    - definition: Occuper durablement l'esprit de quelqu'un.
      labels: [soutenu]
      example: Une étrange passion l'habite.
      synonyms: [animer, hanter, posséder]
