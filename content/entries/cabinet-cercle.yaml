- lemma: cabinet
  category: n.m.
  senses:
    - definition: Local où exerce un médecin, un avocat ou un autre membre d'une profession libérale.
      example: L'avocate reçoit à son cabinet.
      synonyms: [bureau]
    - definition: Ensemble des ministres d'un État, ou équipe des conseillers d'un ministre.
      example: Le cabinet a démissionné après le vote.
      synonyms: [gouvernement, ministère]
    - definition: Au pluriel, lieu où l'on fait ses besoins.
      example: Les cabinets sont au fond de la cour.
      synonyms: [toilettes]
- lemma: cacher
  category: v.
  senses:
    - definition: Mettre hors de la vue, dans un lieu où l'on ne cherchera pas.
      example: Elle a caché la clé sous un pot.
      synonyms: [dissimuler, camoufler, planquer (fam.)]
      antonyms: [montrer]
    - definition: Empêcher de voir en faisant écran.
      example: Un nuage cache le soleil.
      synonyms: [masquer, voiler, occulter]
    - definition: Garder secret.
      example: Il nous a caché la vérité.
      synonyms: [taire, dissimuler, celer (litt.)]
      antonyms: [révéler, avouer]
- lemma: cadeau
  category: n.m.
  senses:
    - definition: Chose que l'on offre pour faire plaisir.
      example: J'ai reçu un beau cadeau.
      synonyms: [présent (sout.), don]
  analogies:
    occasions: [anniversaire, mariage, naissance, fête, étrenne]
    présentation: [paquet, ruban, emballage, coffret, surprise]
- lemma: cadre
  category: n.m.
  etymology: De l'italien quadro, « carré ».
  senses:
    - definition: Bordure rigide qui entoure un tableau, une photo ou un miroir.
      example: Le portrait est dans un cadre doré.
    - definition: Ce qui entoure un lieu de vie ou une scène.
      example: L'hôtel est situé dans un cadre magnifique.
      synonyms: [décor, environnement, site, paysage]
    - definition: Limites dans lesquelles s'inscrit une action.
      example: Cela sort du cadre de ma mission.
      synonyms: [champ, domaine, périmètre]
    - definition: Salarié qui exerce des fonctions de direction ou de conception.
      example: Les cadres de l'usine sont en réunion.
      synonyms: [responsable, dirigeant, manager]
- lemma: café
  category: n.m.
  etymology: De l'arabe qahwa, par le turc.
  senses:
    - definition: Boisson noire et stimulante préparée avec les graines torréfiées d'un arbuste tropical.
      example: Je prends un café sans sucre.
      synonyms: [expresso, jus (fam.), caoua (fam.)]
    - definition: Établissement où l'on sert des boissons.
      example: Nous avons rendez-vous dans un café.
      synonyms: [bar, brasserie, bistrot (fam.), troquet (fam.)]
  analogies:
    variétés et recettes: [arabica, robusta, moka, cappuccino, décaféiné]
    préparation: [torréfier, moudre, filtre, percolateur, cafetière, marc]
- lemma: caisse
  category: n.f.
  etymology: Du latin capsa, « coffre », par l'ancien provençal.
  senses:
    - definition: Grande boîte rigide servant à transporter ou à ranger.
      example: On a livré une caisse de pommes.
      synonyms: [cageot, cagette, carton]
    - definition: Endroit d'un commerce où l'on paie, et tiroir où l'on garde l'argent.
      example: Il y a la queue à la caisse.
      synonyms: [comptoir]
    - definition: Organisme qui gère des fonds.
      example: Elle a écrit à sa caisse de retraite.
    - definition: Véhicule automobile.
      labels: [familier]
      example: Il a une nouvelle caisse.
      synonyms: [voiture, bagnole (fam.)]
- lemma: calcul
  category: n.m.
  etymology: Du latin calculus, « caillou servant à compter ».
  senses:
    - definition: Opération ou suite d'opérations sur des nombres.
      example: Je me suis trompé dans mon calcul.
      synonyms: [compte, opération, décompte]
    - definition: Raisonnement par lequel on cherche son intérêt.
      example: Attendre était un mauvais calcul.
      synonyms: [stratégie, plan, tactique]
    - definition: Petite masse pierreuse qui se forme dans un organe.
      labels: [médecine]
      example: Il souffre d'un calcul rénal.
  analogies:
    opérations: [addition, soustraction, multiplication, division, puissance]
    résultats: [somme, différence, produit, quotient, reste]
- lemma: calme
  category: adj.
  senses:
    - definition: Sans agitation ni bruit.
      example: Nous habitons une rue calme.
      synonyms: [tranquille, paisible, silencieux]
      antonyms: [bruyant, agité]
    - definition: Qui garde la maîtrise de ses émotions.
      example: Elle est restée très calme.
      synonyms: [serein, posé, placide, impassible]
      antonyms: [nerveux, énervé]
- lemma: calme
  category: n.m.
  senses:
    - definition: Absence d'agitation et de bruit.
      example: J'aime le calme de la campagne.
      synonyms: [tranquillité, paix, silence, quiétude (sout.)]
      antonyms: [agitation, tumulte]
    - definition: Maîtrise de soi.
      example: Gardez votre calme.
      synonyms: [sang-froid, sérénité, flegme]
      antonyms: [nervosité]
- lemma: calmer
  category: v.
  senses:
    - definition: Ramener quelqu'un à la tranquillité.
      example: Sa voix a calmé l'enfant.
      synonyms: [apaiser, rassurer, tranquilliser]
      antonyms: [énerver, exciter]
    - definition: Rendre moins vif.
      example: Ce sirop calme la toux.
      synonyms: [soulager, apaiser, atténuer, adoucir]
      antonyms: [aggraver, aviver]
- lemma: camarade
  category: n.
  etymology: De l'espagnol camarada, « chambrée ».
  senses:
    - definition: Personne avec qui l'on partage des études, un travail ou des jeux.
      example: Il a invité ses camarades de classe.
      synonyms: [compagnon, copain (fam.)]
    - definition: Nom que se donnent les membres de certains partis et syndicats.
      example: Camarades, la grève continue !
- lemma: camp
  category: n.m.
  etymology: Du latin campus, « plaine ».
  senses:
    - definition: Lieu où des troupes ou des voyageurs s'installent sous des tentes ou dans des baraques.
      example: Les alpinistes ont établi leur camp sur le glacier.
      synonyms: [bivouac, campement]
    - definition: Enceinte où l'on regroupe ou enferme des personnes.
      example: Il a passé deux ans dans un camp de prisonniers.
    - definition: Groupe qui s'oppose à un autre.
      example: Elle a changé de camp.
      synonyms: [parti, bord, clan, équipe]
- lemma: campagne
  category: n.f.
  senses:
    - definition: Étendue de terres cultivées, de prés et de bois, loin des agglomérations.
      example: Ils vivent à la campagne.
      synonyms: [cambrousse (fam.)]
      antonyms: [ville]
    - definition: Ensemble d'actions menées pendant un temps pour convaincre le public.
      example: La mairie lance une campagne de prévention.
      synonyms: [opération, action]
    - definition: Suite d'opérations militaires.
      example: Il a participé à la campagne d'Italie.
      synonyms: [expédition, guerre]
  analogies:
    paysage: [champ, pré, bocage, haie, verger, sentier]
    habitat: [village, hameau, ferme, grange, chaumière]
- lemma: canadien
  category: adj.
  senses:
    - definition: Du Canada ou de ses habitants.
      example: L'hiver canadien est rigoureux.
- lemma: canal
  category: n.m.
  etymology: Du latin canalis, de canna, « roseau ».
  senses:
    - definition: Voie d'eau creusée pour la navigation ou l'irrigation.
      example: Une péniche glisse sur le canal.
    - definition: Tube naturel par lequel circule un liquide dans l'organisme.
      example: Le canal lacrymal est bouché.
      synonyms: [conduit]
    - definition: Moyen par lequel passe une information.
      example: Je l'ai appris par un autre canal.
      synonyms: [voie, intermédiaire, circuit]
  analogies:
    navigation: [écluse, bief, péniche, halage, batelier]
    conduire l'eau: [rigole, aqueduc, vanne, fossé, digue]
- lemma: cancer
  category: n.m.
  etymology: Du latin cancer, « crabe ».
  senses:
    - definition: Maladie due à la multiplication incontrôlée de cellules anormales.
      example: Elle a guéri d'un cancer du sein.
    - definition: Mal qui s'étend et ronge une société.
      labels: [figuré]
      example: La corruption est le cancer de ce régime.
      synonyms: [fléau, gangrène, plaie]
  analogies:
    formes: [leucémie, mélanome, lymphome, sarcome, carcinome]
    prise en charge: [dépistage, biopsie, chimiothérapie, radiothérapie, rémission]
- lemma: candidat
  category: n.
  etymology: Du latin candidatus, « vêtu de blanc », comme ceux qui briguaient une charge à Rome.
  senses:
    - definition: Personne qui se présente à une élection, à un examen ou à un emploi.
      example: Nous avons reçu dix candidats pour ce poste.
      synonyms: [postulant, prétendant, aspirant]
- lemma: capable
  category: adj.
  senses:
    - definition: Qui est en mesure de faire quelque chose.
      example: Il est capable de nager deux heures.
      antonyms: [incapable]
    - definition: Qui a les qualités requises pour son travail.
      example: C'est une ingénieure très capable.
      synonyms: [compétent, qualifié, habile, doué]
      antonyms: [incompétent]
- lemma: capacité
  category: n.f.
  etymology: Du latin capacitas, de capax, « qui peut contenir ».
  senses:
    - definition: Pouvoir de faire ou de comprendre quelque chose.
      example: Elle a une grande capacité d'adaptation.
      synonyms: [faculté, facilité]
      antonyms: [incapacité]
    - definition: Quantité que peut recevoir un récipient ou un lieu.
      example: La cuve a une capacité de mille litres.
      synonyms: [contenance, volume]
- lemma: capitaine
  category: n.
  etymology: Du bas latin capitaneus, de caput, « tête ».
  senses:
    - definition: Personne qui commande un navire.
      example: Le capitaine donne l'ordre d'appareiller.
      synonyms: [commandant, patron, skipper]
    - definition: Officier dont le grade est juste au-dessus de celui de lieutenant.
      example: Le capitaine rassemble sa compagnie.
    - definition: Joueur qui dirige et représente son équipe.
      example: La capitaine a soulevé la coupe.
- lemma: capital
  category: n.m.
  senses:
    - definition: Somme que l'on possède et qui peut rapporter un revenu.
      example: Elle a placé un petit capital.
      synonyms: [pécule, avoir, patrimoine, magot (fam.)]
    - definition: Ensemble des apports faits à une société par ses propriétaires.
      example: L'État détient la moitié du capital.
- lemma: capital
  category: adj.
  etymology: Du latin capitalis, de caput, « tête ».
  senses:
    - definition: Qui est de la plus haute importance.
      example: Ce témoignage est capital.
      synonyms: [essentiel, primordial, crucial, décisif]
      antonyms: [secondaire, accessoire]
    - definition: Qui entraîne la mort du condamné.
      example: La peine capitale a été abolie.
- lemma: caractère
  category: n.m.
  etymology: Du grec kharaktêr, « empreinte », par le latin.
  senses:
    - definition: Manière habituelle de sentir et de réagir, propre à une personne.
      example: Il a un caractère facile.
      synonyms: [tempérament, nature, naturel, personnalité]
    - definition: Trait qui distingue une chose.
      example: Cette visite a un caractère officiel.
      synonyms: [aspect, côté, allure]
    - definition: Fermeté dans les décisions.
      example: Elle a fait preuve de caractère.
      synonyms: [volonté, détermination, énergie]
      antonyms: [mollesse]
    - definition: Signe d'écriture ou d'imprimerie.
      example: Le titre est en gros caractères.
      synonyms: [lettre, signe]
- lemma: carré
  category: n.m.
  etymology: Du latin quadratus.
  senses:
    - definition: Figure à quatre côtés égaux et à quatre angles droits.
      example: Tracez un carré de cinq centimètres de côté.
    - definition: Morceau ou surface qui a quatre côtés à peu près égaux.
      example: Il cultive un carré de terre.
      synonyms: [parcelle, lopin, coin]
    - definition: Produit d'un nombre par lui-même.
      example: Le carré de trois est neuf.
- lemma: carré
  category: adj.
  senses:
    - definition: Qui a quatre côtés égaux et quatre angles droits.
      example: Le donjon est une tour carrée.
    - definition: Qui est sans détour ni flottement.
      example: Il est carré en affaires.
      synonyms: [franc, direct, rigoureux]
- lemma: carrière
  category: n.f.
  senses:
    - definition: Vie professionnelle considérée dans ses étapes.
      example: Elle a choisi la carrière d'avocate.
      synonyms: [profession, métier]
    - definition: Terrain d'où l'on extrait de la pierre ou du sable.
      example: Ce marbre vient d'une carrière italienne.
  analogies:
    étapes professionnelles: [embauche, promotion, avancement, mutation, reconversion, retraite]
    matériaux extraits: [marbre, granit, calcaire, ardoise, gravier]
- lemma: carte
  category: n.f.
  etymology: Du latin charta, « papier ».
  senses:
    - definition: Représentation à échelle réduite d'une région du monde.
      example: Cherchons le village sur la carte.
      synonyms: [plan]
    - definition: Petit rectangle illustré qui fait partie d'un jeu.
      example: À toi de distribuer les cartes.
    - definition: Petit document rigide qui atteste une identité, ouvre un droit ou permet de payer.
      example: Présentez votre carte à l'entrée.
      synonyms: [badge]
    - definition: Liste des plats d'un restaurant.
      example: Le serveur apporte la carte.
      synonyms: [menu]
    - definition: Rectangle de papier fort sur lequel on écrit un court message.
      example: Elle nous a envoyé une carte de Rome.
  analogies:
    géographie: [atlas, planisphère, mappemonde, échelle, légende]
    jeux: [belote, bridge, poker, tarot, rami]
    couleurs et figures: [pique, cœur, carreau, trèfle, as, roi, dame, valet]
- lemma: cas
  category: n.m.
  etymology: Du latin casus, « chute, événement ».
  senses:
    - definition: Ce qui arrive ou peut arriver.
      example: Le règlement ne prévoit pas ce cas.
      synonyms: [situation, éventualité, circonstance, hypothèse]
    - definition: Manifestation d'une maladie chez une personne.
      example: On signale trois cas de rougeole.
    - definition: Forme que prend un mot selon sa fonction, dans les langues à déclinaisons.
      labels: [grammaire]
      example: Le latin compte six cas.
- lemma: casser
  category: v.
  etymology: Du latin quassare, « secouer ».
  senses:
    - definition: Mettre en morceaux par un choc ou une pression.
      example: J'ai cassé une assiette.
      synonyms: [briser, fracasser, péter (fam.)]
    - definition: Mettre hors d'usage.
      example: Tu vas casser la télécommande.
      synonyms: [abîmer, détraquer, démolir, bousiller (fam.)]
      antonyms: [réparer]
    - definition: Déclarer nulle une décision de justice.
      labels: [droit]
      example: La cour a cassé le jugement.
      synonyms: [annuler, invalider]
      antonyms: [confirmer]
    - definition: Quitter un lieu.
      labels: [pronominal, familier]
      example: Il est tard, je me casse.
      synonyms: [partir, filer (fam.), se tirer (fam.)]
- lemma: catégorie
  category: n.f.
  etymology: Du grec katêgoria, par le latin.
  senses:
    - definition: Ensemble de personnes ou de choses de même nature.
      example: Les livres sont rangés par catégories.
      synonyms: [genre, type, classe, famille, groupe]
- lemma: catholique
  category: adj.
  etymology: Du grec katholikos, « universel ».
  senses:
    - definition: Qui appartient à l'Église chrétienne dont le pape est le chef.
      example: Elle a grandi dans une famille catholique.
    - definition: En tournure négative, conforme à la morale ou à la règle.
      labels: [familier]
      example: Ses méthodes ne sont pas très catholiques.
      synonyms: [honnête, orthodoxe, régulier]
  analogies:
    clergé: [pape, cardinal, évêque, prêtre, curé, diacre]
    rites: [messe, baptême, communion, confession, confirmation]
- lemma: cause
  category: n.f.
  etymology: Du latin causa.
  senses:
    - definition: Ce qui fait qu'une chose existe ou se produit.
      example: On ignore la cause de la panne.
      synonyms: [origine, raison, source]
      antonyms: [conséquence, effet]
    - definition: Ensemble d'idées ou d'intérêts que l'on défend.
      example: Elle se bat pour une noble cause.
      synonyms: [idéal]
    - definition: Affaire portée devant un tribunal.
      labels: [droit]
      example: L'avocat a gagné sa cause.
      synonyms: [procès, affaire]
    - definition: Entre « à » et « de », introduit la raison d'un fait, souvent fâcheux.
      example: Le match est annulé à cause de la pluie.
- lemma: causer
  category: v.
  senses:
    - definition: Être à l'origine de quelque chose.
      example: La grêle a causé de gros dégâts.
      synonyms: [provoquer, occasionner, entraîner, engendrer]
    - definition: S'entretenir familièrement avec quelqu'un.
      example: Les voisines causent sur le palier.
      synonyms: [bavarder, discuter, parler, papoter (fam.), jaser (Québec)]
- lemma: céder
  category: v.
  etymology: Du latin cedere, « s'en aller ».
  senses:
    - definition: Renoncer à une chose au profit de quelqu'un.
      example: Il a cédé sa place à une dame âgée.
      synonyms: [laisser, donner, abandonner]
      antonyms: [garder]
    - definition: Ne plus s'opposer à une pression.
      example: Le gouvernement a fini par céder.
      synonyms: [capituler, plier, s'incliner, fléchir]
      antonyms: [résister]
    - definition: Se briser sous l'effort.
      example: La digue a cédé.
      synonyms: [rompre, lâcher, craquer]
      antonyms: [tenir]
    - definition: Transférer la propriété d'un bien.
      example: Elle a cédé son commerce.
      synonyms: [vendre, transmettre]
      antonyms: [acquérir]
- lemma: célébrer
  category: v.
  etymology: Du latin celebrare.
  senses:
    - definition: Marquer un événement par une réjouissance ou une cérémonie.
      example: La ville célèbre son millénaire.
      synonyms: [fêter, commémorer]
    - definition: Accomplir solennellement un rite.
      example: Le maire a célébré leur mariage.
    - definition: Faire publiquement l'éloge de quelque chose.
      example: Le poète célèbre la nature.
      synonyms: [chanter, glorifier, louer, exalter]
      antonyms: [dénigrer]
- lemma: cellule
  category: n.f.
  etymology: Du latin cellula, « petite chambre ».
  senses:
    - definition: Plus petite unité vivante d'un organisme.
      example: On observe les cellules au microscope.
    - definition: Petite pièce où vit un détenu ou un religieux.
      example: Le prisonnier regagne sa cellule.
      synonyms: [cachot, geôle (litt.)]
    - definition: Petit groupe formé au sein d'une organisation.
      example: Une cellule de crise a été créée.
      synonyms: [comité, équipe, unité]
  analogies:
    constituants: [noyau, membrane, cytoplasme, chromosome, mitochondrie]
    dans l'organisme: [neurone, globule, ovule, spermatozoïde, lymphocyte]
- lemma: censé
  category: adj.
  senses:
    - definition: Dont on admet ou dont on attend qu'il fasse telle chose.
      example: Il est censé arriver à midi.
      synonyms: [supposé, présumé]
- lemma: centaine
  category: n.f.
  senses:
    - definition: Groupe de cent unités, exactement ou environ.
      example: Une centaine de personnes attendaient.
- lemma: central
  category: adj.
  senses:
    - definition: Qui est situé au milieu.
      example: Prenez l'allée centrale.
      synonyms: [médian]
      antonyms: [périphérique, latéral]
    - definition: Dont tout le reste dépend.
      example: Elle a joué un rôle central.
      synonyms: [essentiel, fondamental, majeur, capital]
      antonyms: [secondaire, marginal]
- lemma: centre
  category: n.m.
  etymology: Du latin centrum, du grec kentron, « pointe ».
  senses:
    - definition: Point situé à égale distance des bords d'un espace.
      example: Une fontaine se dresse au centre de la place.
      synonyms: [milieu, cœur]
      antonyms: [périphérie, bord]
    - definition: Lieu où sont regroupées des activités.
      example: Elle dirige un centre de recherche.
      synonyms: [institut, établissement, pôle]
    - definition: Courant politique situé entre la droite et la gauche.
      example: Le centre a voté pour la réforme.
- lemma: cependant
  category: adv.
  etymology: De ce et pendant.
  senses:
    - definition: Malgré ce qui vient d'être dit.
      example: Le projet est coûteux, il est cependant nécessaire.
      synonyms: [pourtant, toutefois, néanmoins]
- lemma: cercle
  category: n.m.
  etymology: Du latin circulus.
  senses:
    - definition: Courbe fermée dont tous les points sont à égale distance d'un même point.
      example: Trace un cercle au compas.
      synonyms: [rond, circonférence]
    - definition: Groupe de personnes unies par des relations ou des goûts communs.
      example: Elle fréquente un cercle de lecteurs.
      synonyms: [club, groupe, société, cénacle (sout.)]
  analogies:
    géométrie: [rayon, diamètre, arc, corde, tangente]
    objets ronds: [anneau, cerceau, roue, disque, couronne]
