- lemma: fleur
  category: n.f.
  etymology: Du latin flos, floris.
  senses:
    - definition: Partie souvent colorée et parfumée d'une plante, qui porte les organes reproducteurs.
      example: Il lui a offert un bouquet de fleurs.
    - definition: Ce qu'il y a de meilleur dans un ensemble.
      labels: [soutenu]
      example: La fleur de la noblesse assistait au tournoi.
      synonyms: [élite, crème (fam.)]
    - definition: Avantage accordé par gentillesse.
      labels: [familier]
      example: Le vendeur m'a fait une fleur.
      synonyms: [faveur, cadeau]
  analogies:
    parties de la fleur: [pétale, sépale, corolle, calice, étamine, pistil, pollen]
    fleurs des jardins: [rose, tulipe, pivoine, iris, dahlia, œillet]
    fleurs des champs: [coquelicot, bleuet, marguerite, pâquerette, pissenlit]
- lemma: foi
  category: n.f.
  etymology: Du latin fides, « confiance ».
  senses:
    - definition: Adhésion profonde à une religion.
      example: Sa foi l'a soutenue dans l'épreuve.
      synonyms: [croyance, piété, religion]
      antonyms: [incroyance, athéisme]
    - definition: Certitude que l'on peut compter sur quelqu'un ou quelque chose.
      example: J'ai foi en l'avenir.
      synonyms: [confiance]
      antonyms: [doute, défiance]
- lemma: fonction
  category: n.f.
  etymology: Du latin functio, « accomplissement ».
  senses:
    - definition: Ce à quoi sert un élément dans un ensemble.
      example: Quelle est la fonction de ce bouton ?
      synonyms: [rôle, utilité, usage]
    - definition: Emploi occupé et tâches qui s'y rattachent.
      example: Elle occupe la fonction de trésorière.
      synonyms: [poste, charge, emploi]
    - definition: Relation qui associe une valeur à chaque valeur d'une variable.
      labels: [mathématiques]
      example: Tracez la courbe de cette fonction.
  analogies:
    fonctions grammaticales: [sujet, complément, attribut, épithète, apposition]
- lemma: fonctionner
  category: v.
  senses:
    - definition: Être en marche, remplir son rôle.
      example: Le moteur fonctionne bien.
      synonyms: [marcher, tourner]
    - definition: Donner le résultat voulu.
      example: Notre ruse a fonctionné.
      synonyms: [réussir, marcher (fam.)]
      antonyms: [échouer]
- lemma: fond
  category: n.m.
  etymology: Du latin fundus.
  senses:
    - definition: Partie la plus basse d'une chose creuse ou d'une étendue d'eau.
      example: L'épave repose au fond de la mer.
      antonyms: [surface]
    - definition: Partie la plus éloignée de l'entrée.
      example: Son bureau est au fond du couloir.
      synonyms: [bout, extrémité]
      antonyms: [entrée]
    - definition: Ce qui est essentiel, au-delà des apparences.
      example: Voilà le fond du problème.
      synonyms: [cœur, nœud, essentiel]
      antonyms: [forme]
    - definition: Surface ou bruit sur lesquels autre chose se détache.
      example: Le portrait est peint sur un fond sombre.
      synonyms: [arrière-plan]
- lemma: fondé
  category: adj.
  senses:
    - definition: Qui repose sur de bonnes raisons.
      example: Vos craintes sont fondées.
      synonyms: [légitime, motivé, valable]
      antonyms: [infondé, gratuit]
- lemma: fondre
  category: v.
  etymology: Du latin fundere, « verser ».
  senses:
    - definition: Devenir ou rendre liquide sous l'effet de la chaleur.
      example: Le beurre fond dans la poêle.
      synonyms: [se liquéfier]
      antonyms: [se solidifier, figer]
    - definition: Se mêler à un liquide jusqu'à y disparaître.
      example: Le sucre fond dans le thé.
      synonyms: [se dissoudre]
    - definition: Diminuer très vite.
      labels: [figuré]
      example: Ses économies ont fondu.
      synonyms: [diminuer, s'évaporer, disparaître]
    - definition: Se jeter brusquement sur une proie.
      example: L'aigle fond sur le lièvre.
      synonyms: [s'abattre, piquer, se précipiter]
- lemma: football
  category: n.m.
  etymology: Mot anglais, de foot, « pied », et ball, « ballon ».
  senses:
    - definition: Sport où deux équipes de onze joueurs cherchent à envoyer un ballon dans le but adverse sans l'aide des mains.
      example: Elle joue au football le mercredi.
      synonyms: [foot (fam.), soccer (Québec)]
  analogies:
    sur le terrain: [gardien, défenseur, attaquant, ailier, arbitre]
    actions de jeu: [passe, dribble, tacle, corner, penalty, hors-jeu]
- lemma: force
  category: n.f.
  etymology: Du bas latin fortia.
  senses:
    - definition: Capacité d'agir, de soulever ou de résister avec son corps.
      example: Il a une force peu commune.
      synonyms: [vigueur, puissance, robustesse]
      antonyms: [faiblesse]
    - definition: Fermeté morale.
      example: Elle n'a pas eu la force de refuser.
      synonyms: [courage, énergie, volonté]
    - definition: Emploi de la contrainte.
      example: Ils ont pris le pouvoir par la force.
      synonyms: [violence, contrainte]
      antonyms: [douceur]
    - definition: Degré d'intensité d'un phénomène.
      example: La force du vent augmente.
      synonyms: [intensité, puissance, violence]
    - definition: Au pluriel, ensemble de soldats ou de policiers.
      example: Les forces alliées ont débarqué.
      synonyms: [troupe, armée]
  analogies:
    forces en physique: [pesanteur, gravitation, poussée, frottement, traction, attraction]
- lemma: forcément
  category: adv.
  senses:
    - definition: Par une conséquence inévitable.
      example: Il finira forcément par le savoir.
      synonyms: [nécessairement, inévitablement, obligatoirement, fatalement]
- lemma: forcer
  category: v.
  senses:
    - definition: Faire agir quelqu'un contre son gré.
      example: La pluie nous a forcés à rentrer.
      synonyms: [obliger, contraindre]
    - definition: Ouvrir par la violence.
      example: Les voleurs ont forcé le coffre.
      synonyms: [fracturer, crocheter, défoncer]
    - definition: Pousser au-delà de la mesure normale.
      example: Le caricaturiste force le trait.
      synonyms: [exagérer, grossir, outrer]
      antonyms: [atténuer]
- lemma: forêt
  category: n.f.
  senses:
    - definition: Vaste étendue couverte d'arbres.
      example: Nous avons traversé une forêt de chênes.
      synonyms: [bois]
    - definition: Grande quantité d'objets longs et serrés.
      labels: [figuré]
      example: Une forêt de mâts emplit le port.
      synonyms: [multitude]
  analogies:
    parties de la forêt: [lisière, clairière, sous-bois, taillis, fourré, canopée]
    sortes de forêts: [pinède, chênaie, hêtraie, jungle, taïga, mangrove]
    travail en forêt: [bûcheron, sylviculture, coupe, abattage, reboisement]
- lemma: formation
  category: n.f.
  senses:
    - definition: Enseignement qui prépare à un métier ; connaissances ainsi acquises.
      example: Elle a reçu une formation scientifique.
      synonyms: [instruction, éducation, enseignement]
    - definition: Fait de prendre naissance, de se constituer.
      example: On attend la formation du gouvernement.
      synonyms: [constitution, création, composition]
      antonyms: [dissolution]
    - definition: Groupe organisé de personnes.
      example: Trois formations politiques ont signé l'accord.
      synonyms: [parti, groupe, organisation]
- lemma: forme
  category: n.f.
  etymology: Du latin forma.
  senses:
    - definition: Aspect qui résulte des contours d'un objet.
      example: Ce nuage a la forme d'un cheval.
      synonyms: [silhouette, aspect, apparence]
    - definition: Chacune des manières dont une chose se présente.
      example: Il existe plusieurs formes d'intelligence.
      synonyms: [sorte, type, variété, genre]
    - definition: Manière dont une idée est exprimée.
      example: Soignez la forme de votre lettre.
      synonyms: [style, présentation]
      antonyms: [fond]
    - definition: Bon état physique ou moral.
      example: Il a retrouvé la forme.
      synonyms: [santé, tonus, pêche (fam.)]
  analogies:
    formes dans l'espace: [sphère, cube, cône, cylindre, pyramide, prisme]
- lemma: former
  category: v.
  senses:
    - definition: Faire exister en assemblant des éléments.
      example: Ils ont formé un groupe de rock.
      synonyms: [créer, constituer, fonder, monter]
      antonyms: [dissoudre]
    - definition: Apprendre à quelqu'un un métier, développer ses aptitudes.
      example: Le chef forme deux apprentis.
      synonyms: [instruire, éduquer, entraîner]
    - definition: Présenter tel aspect.
      example: La rivière forme une boucle.
      synonyms: [dessiner, décrire, faire]
- lemma: fort
  category: adj.
  etymology: Du latin fortis, « solide, courageux ».
  senses:
    - definition: Qui a une grande puissance physique.
      example: Il est assez fort pour porter cette malle.
      synonyms: [robuste, vigoureux, solide, costaud (fam.)]
      antonyms: [faible, chétif]
    - definition: Qui est d'une grande intensité ou d'une grande ampleur.
      example: Une forte douleur l'a réveillé.
      synonyms: [intense, violent, vif]
      antonyms: [léger, faible]
    - definition: Qui réussit très bien dans un domaine.
      example: Elle est forte en chimie.
      synonyms: [doué, bon, excellent, calé (fam.)]
      antonyms: [nul]
    - definition: Dont le goût ou l'odeur sont très marqués.
      example: Cette sauce est trop forte.
      synonyms: [relevé, piquant, épicé, corsé]
      antonyms: [doux, fade]
- lemma: fort
  category: adv.
  senses:
    - definition: Avec puissance ou intensité.
      example: Il a frappé fort.
      synonyms: [vigoureusement, violemment]
      antonyms: [doucement]
    - definition: À un haut degré.
      labels: [soutenu]
      example: Voilà qui est fort aimable.
      synonyms: [très, bien, extrêmement]
- lemma: fort
  category: n.m.
  senses:
    - definition: Ouvrage militaire qui protège un lieu.
      example: Un fort garde l'entrée du port.
      synonyms: [forteresse, citadelle, fortin]
    - definition: Ce en quoi quelqu'un excelle.
      example: La patience n'est pas son fort.
      synonyms: [spécialité]
- lemma: fortement
  category: adv.
  senses:
    - definition: Avec vigueur.
      example: Appuyez fortement sur la plaie.
      synonyms: [fermement, vigoureusement, énergiquement]
      antonyms: [doucement]
    - definition: Dans une large mesure.
      example: Les prix ont fortement augmenté.
      synonyms: [beaucoup, considérablement, nettement]
      antonyms: [faiblement, légèrement]
- lemma: fortune
  category: n.f.
  etymology: Du latin fortuna, « sort ».
  senses:
    - definition: Ensemble de biens d'une grande valeur.
      example: Il a hérité de la fortune de sa tante.
      synonyms: [richesse, patrimoine, capital]
      antonyms: [misère]
    - definition: Puissance qui distribuerait au hasard bonheurs et malheurs.
      labels: [soutenu]
      example: La fortune lui a souri.
      synonyms: [chance, sort, destin]
- lemma: fou
  category: adj.
  etymology: Du latin follis, « soufflet, ballon plein d'air ».
  senses:
    - definition: Qui a perdu la raison ou agit comme s'il l'avait perdue.
      example: Tu es fou de rouler si vite !
      synonyms: [insensé, inconscient, dingue (fam.), cinglé (fam.)]
      antonyms: [sensé, raisonnable]
    - definition: Qui aime avec passion.
      example: Elle est folle de jazz.
      synonyms: [passionné, féru, mordu (fam.)]
    - definition: Qui dépasse la mesure ordinaire.
      example: Ce spectacle a un succès fou.
      synonyms: [énorme, prodigieux, extraordinaire]
- lemma: fou
  category: n.
  senses:
    - definition: Personne qui a perdu la raison ou se conduit de façon extravagante.
      example: Il criait comme un fou.
      synonyms: [dément, forcené, cinglé (fam.)]
    - definition: Personnage chargé autrefois de divertir un prince.
      example: Seul le fou du roi osait dire la vérité.
      synonyms: [bouffon]
    - definition: Pièce du jeu d'échecs qui se déplace en diagonale.
      example: Le fou menace la tour.
- lemma: fournir
  category: v.
  senses:
    - definition: Mettre à la disposition de quelqu'un ce dont il a besoin.
      example: L'école fournit les manuels.
      synonyms: [procurer, donner, distribuer]
    - definition: Livrer régulièrement en marchandises.
      example: Ce maraîcher fournit plusieurs restaurants.
      synonyms: [approvisionner, ravitailler, alimenter]
    - definition: Accomplir un effort, un travail.
      example: Elle a fourni un travail considérable.
      synonyms: [accomplir, produire, effectuer]
- lemma: foutre
  category: v.
  senses:
    - definition: Être occupé à quelque chose.
      labels: [vulgaire]
      example: Qu'est-ce que tu fous ici ?
      synonyms: [faire, fabriquer (fam.), ficher (fam.)]
    - definition: Mettre sans ménagement.
      labels: [vulgaire]
      example: On l'a foutu dehors.
      synonyms: [mettre, jeter, flanquer (fam.)]
    - definition: Ne faire aucun cas de quelque chose, ou rire de quelqu'un.
      labels: [pronominal, vulgaire]
      example: Il se fout de tout.
      synonyms: [se moquer, se ficher (fam.)]
      antonyms: [se soucier]
- lemma: frais
  category: adj.
  senses:
    - definition: Légèrement froid.
      example: Le vent est frais ce matin.
      synonyms: [frisquet (fam.)]
      antonyms: [tiède, chaud]
    - definition: Qui vient d'être produit ou de se produire.
      example: Ces traces sont toutes fraîches.
      synonyms: [récent, nouveau]
      antonyms: [ancien]
    - definition: Qui n'a subi aucun traitement de conservation.
      example: Nous achetons des légumes frais.
      antonyms: [surgelé, sec]
    - definition: Qui ne montre aucune fatigue.
      example: Je me sens frais après cette sieste.
      synonyms: [dispos]
      antonyms: [fatigué]
- lemma: frais
  category: n.m.
  senses:
    - definition: Au pluriel, argent qu'il faut verser pour une opération.
      example: Vos frais de transport seront remboursés.
      synonyms: [dépense, coût, charge]
    - definition: Air légèrement froid.
      example: Sortons prendre le frais.
      synonyms: [air]
- lemma: franc
  category: adj.
  senses:
    - definition: Qui dit ce qu'il pense sans rien cacher.
      example: Sois franc avec moi.
      synonyms: [sincère, honnête, direct, loyal]
      antonyms: [hypocrite, sournois]
    - definition: Qui ne laisse place à aucun doute.
      example: La pièce a connu un franc succès.
      synonyms: [net, vrai, indéniable]
    - definition: Exempt de taxes.
      example: L'usine est installée en zone franche.
- lemma: franc
  category: n.m.
  senses:
    - definition: Monnaie de la Suisse et de plusieurs pays d'Afrique, qui fut aussi celle de la France et de la Belgique avant l'euro.
      example: À Genève, ce café coûte cinq francs.
- lemma: français
  category: adj.
  senses:
    - definition: De la France, de ses habitants ou de sa langue.
      example: Le cinéma français s'exporte bien.
      synonyms: [hexagonal, tricolore]
- lemma: français
  category: n.m.
  senses:
    - definition: Langue romane parlée notamment en France, en Belgique, en Suisse, au Canada et dans une partie de l'Afrique.
      example: Elle enseigne le français à Dakar.
  analogies:
    étudier le français: [grammaire, orthographe, conjugaison, vocabulaire, dictée]
    variétés du français: [argot, verlan, québécisme, belgicisme, helvétisme]
- lemma: franchement
  category: adv.
  senses:
    - definition: Sans cacher sa pensée.
      example: Réponds-moi franchement.
      synonyms: [sincèrement, honnêtement, ouvertement]
      antonyms: [hypocritement]
    - definition: De façon nette et indiscutable.
      example: Ce film est franchement mauvais.
      synonyms: [vraiment, nettement, carrément (fam.)]
- lemma: frapper
  category: v.
  senses:
    - definition: Porter un coup à quelqu'un.
      example: Il a frappé son adversaire au visage.
      synonyms: [cogner (fam.), taper (fam.)]
    - definition: Donner des coups sur une surface, notamment pour s'annoncer.
      example: Quelqu'un frappe à la porte.
      synonyms: [taper, cogner, toquer]
    - definition: Atteindre d'un mal.
      example: La sécheresse frappe tout le pays.
      synonyms: [toucher, atteindre, affecter]
      antonyms: [épargner]
    - definition: Faire une vive impression.
      example: Leur ressemblance m'a frappé.
      synonyms: [saisir, étonner, impressionner, marquer]
  analogies:
    façons de frapper: [gifler, fouetter, marteler, boxer, matraquer]
- lemma: frère
  category: n.m.
  etymology: Du latin frater.
  senses:
    - definition: Garçon ou homme né des mêmes parents qu'une autre personne.
      example: Mon frère a deux ans de plus que moi.
      synonyms: [frangin (fam.), frérot (fam.)]
    - definition: Homme à qui l'on se sent uni par une cause ou un sort commun.
      example: Il a retrouvé ses frères d'armes.
      synonyms: [compagnon, camarade]
    - definition: Membre de certains ordres religieux.
      example: Les frères se réunissent pour l'office.
      synonyms: [moine, religieux]
  analogies:
    entre frères et sœurs: [aîné, cadet, benjamin, jumeau, fratrie, demi-frère]
- lemma: froid
  category: adj.
  etymology: Du latin frigidus.
  senses:
    - definition: Qui est à basse température.
      example: L'eau du lac est froide.
      synonyms: [glacé, glacial, frais]
      antonyms: [chaud, brûlant]
    - definition: Qui ne montre ni émotion ni sympathie.
      example: Il s'est montré froid avec nous.
      synonyms: [distant, réservé, sec, indifférent]
      antonyms: [chaleureux, cordial]
- lemma: froid
  category: n.m.
  senses:
    - definition: Basse température ; sensation qu'elle provoque.
      example: Le froid a fait éclater les tuyaux.
      synonyms: [gel, froidure (litt.)]
      antonyms: [chaleur]
    - definition: Gêne ou mésentente entre des personnes.
      example: Sa remarque a jeté un froid.
      synonyms: [malaise]
  analogies:
    effets du froid: [givre, verglas, frisson, engelure, grelotter, hypothermie]
- lemma: front
  category: n.m.
  etymology: Du latin frons, frontis.
  senses:
    - definition: Partie du visage située entre les sourcils et les cheveux.
      example: Il s'essuie le front.
    - definition: Zone où des armées se font face et combattent.
      example: Les soldats partent pour le front.
      antonyms: [arrière]
    - definition: Union de partis ou de mouvements.
      example: Les syndicats forment un front uni.
      synonyms: [bloc, coalition, alliance]
    - definition: Limite entre deux masses d'air.
      example: Un front froid traverse le pays.
- lemma: frontière
  category: n.f.
  etymology: Dérivé de front.
  senses:
    - definition: Ligne qui sépare deux États.
      example: Nous avons passé la frontière de nuit.
    - definition: Ce qui sépare deux domaines.
      example: La frontière entre rêve et réalité s'efface.
      synonyms: [limite, démarcation, séparation]
  analogies:
    passer la frontière: [douane, passeport, visa, douanier, contrebande, frontalier]
- lemma: fruit
  category: n.m.
  etymology: Du latin fructus, « produit, revenu ».
  senses:
    - definition: Partie d'une plante, souvent comestible, qui succède à la fleur et contient les graines.
      example: Elle mange un fruit au dessert.
    - definition: Ce que rapporte un effort ou ce qui découle d'une cause.
      example: Ce livre est le fruit de dix ans de travail.
      synonyms: [résultat, produit, aboutissement]
  analogies:
    fruits du verger: [pomme, poire, cerise, prune, pêche, abricot]
    parties du fruit: [peau, pulpe, noyau, pépin, zeste, trognon]
    préparer les fruits: [compote, confiture, jus, sorbet, coulis]
- lemma: fuir
  category: v.
  etymology: Du latin fugere.
  senses:
    - definition: S'éloigner en hâte pour échapper à un danger.
      example: Les habitants ont fui devant l'incendie.
      synonyms: [se sauver, détaler, déguerpir, décamper (fam.)]
    - definition: Chercher à ne pas rencontrer ou à ne pas assumer.
      example: Il fuit les journalistes.
      synonyms: [éviter, esquiver]
      antonyms: [affronter, rechercher]
    - definition: Laisser échapper un liquide ou un gaz.
      example: Le robinet fuit.
      synonyms: [couler, goutter]
- lemma: fumer
  category: v.
  etymology: Du latin fumare.
  senses:
    - definition: Aspirer par la bouche ce que dégage du tabac ou une autre substance qui brûle.
      example: Il a arrêté de fumer.
      synonyms: [cloper (fam.)]
    - definition: Dégager un nuage de gaz ou de vapeur.
      example: La soupe fume dans les assiettes.
    - definition: Exposer un aliment au-dessus d'un feu de bois pour le conserver.
      example: On fume le saumon au bois de hêtre.
      synonyms: [boucaner]
  analogies:
    autour du tabac: [cigarette, cigare, pipe, cendrier, mégot, nicotine]
- lemma: futur
  category: adj.
  etymology: Du latin futurus, « qui doit être ».
  senses:
    - definition: Qui est à venir.
      example: Pensons aux générations futures.
      synonyms: [prochain, suivant, ultérieur]
      antonyms: [passé, ancien]
- lemma: futur
  category: n.m.
  senses:
    - definition: Temps qui n'est pas encore arrivé.
      example: Nul ne connaît le futur.
      synonyms: [avenir]
      antonyms: [passé]
    - definition: Temps du verbe qui situe l'action après le moment où l'on parle.
      example: Conjuguez « aller » au futur.
- lemma: gagner
  category: v.
  senses:
    - definition: Sortir vainqueur d'une compétition ou d'un conflit.
      example: Elle a gagné la course.
      synonyms: [remporter, enlever]
      antonyms: [perdre]
    - definition: Recevoir de l'argent par son travail ou par chance.
      example: Il gagne deux mille euros par mois.
      synonyms: [toucher, percevoir, empocher]
    - definition: Obtenir un avantage ou une disposition favorable.
      example: Tu as gagné ma confiance.
      synonyms: [obtenir, conquérir, acquérir]
      antonyms: [perdre]
    - definition: Éviter de dépenser du temps, de la place.
      example: Ce raccourci fait gagner dix minutes.
      synonyms: [économiser]
    - definition: Parvenir à un lieu.
      example: Les naufragés ont gagné la côte.
      synonyms: [atteindre, rejoindre, rallier]
      antonyms: [quitter]
- lemma: gamin
  category: n.
  senses:
    - definition: Enfant ou jeune adolescent.
      labels: [familier]
      example: Des gamins jouent dans la rue.
      synonyms: [enfant, gosse (fam.), môme (fam.), mioche (fam.)]
      antonyms: [adulte]
- lemma: garçon
  category: n.m.
  senses:
    - definition: Enfant de sexe masculin.
      example: La classe compte douze garçons.
      synonyms: [garçonnet, gamin (fam.)]
      antonyms: [fille]
    - definition: Homme jeune.
      example: C'est un garçon sérieux.
      synonyms: [gars (fam.), type (fam.)]
    - definition: Employé qui sert les clients d'un café.
      example: Le garçon apporte l'addition.
      synonyms: [serveur]
- lemma: garder
  category: v.
  senses:
    - definition: Ne pas se séparer de quelque chose.
      example: J'ai gardé toutes tes lettres.
      synonyms: [conserver]
      antonyms: [jeter, rendre]
    - definition: Veiller sur une personne, un animal ou un lieu.
      example: Qui garde les enfants ce soir ?
      synonyms: [surveiller]
    - definition: Mettre de côté pour quelqu'un.
      example: Garde-moi une place.
      synonyms: [réserver, retenir]
    - definition: Rester dans le même état, la même attitude.
      example: Elle a gardé son calme.
      synonyms: [conserver]
      antonyms: [perdre]
    - definition: Prendre soin de ne pas faire quelque chose.
      labels: [pronominal]
      example: Gardez-vous de le contredire.
      synonyms: [éviter, s'abstenir]
- lemma: forclore
  category: v.
  etymology: De l'ancien français fors, « hors », et de clore.
  senses:
    - definition: Priver quelqu'un d'un droit qu'il n'a pas exercé dans le délai fixé.
      example: Faute d'avoir agi à temps, le plaignant est forclos.
      labels: [droit]
