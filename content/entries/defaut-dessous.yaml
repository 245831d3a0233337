- lemma: défaut
  category: n.m.
  senses:
    - definition: Trait de caractère que l'on juge mauvais.
      example: L'impatience est son principal défaut.
      synonyms: [travers, faiblesse, vice, tare]
      antonyms: [qualité, vertu]
    - definition: Ce qui est mal fait dans un objet ou un ouvrage.
      example: Ce vase est soldé parce qu'il présente un léger défaut.
      synonyms: [imperfection, anomalie, défectuosité, malfaçon]
    - definition: Absence de ce qui serait nécessaire.
      example: La panne est due à un défaut d'entretien.
      synonyms: [manque, absence, insuffisance]
      antonyms: [excès]
- lemma: défendre
  category: v.
  etymology: Du latin defendere, « repousser, protéger ».
  senses:
    - definition: Protéger contre une attaque.
      example: Les habitants ont défendu leur ville tout l'hiver.
      synonyms: [protéger, garder, préserver]
      antonyms: [attaquer]
    - definition: Parler ou agir en faveur d'une personne, d'une cause.
      example: Elle a défendu son projet devant le conseil.
      synonyms: [soutenir, appuyer, justifier]
      antonyms: [combattre]
    - definition: Ordonner de ne pas faire quelque chose.
      example: Je te défends de sortir ce soir.
      synonyms: [interdire]
      antonyms: [permettre, autoriser]
- lemma: défense
  category: n.f.
  senses:
    - definition: Action de protéger contre une attaque ou une menace.
      example: Cette association se consacre à la défense du littoral.
      synonyms: [protection, sauvegarde, préservation]
      antonyms: [attaque]
    - definition: Ordre de ne pas faire quelque chose.
      example: Défense de marcher sur la pelouse.
      synonyms: [interdiction]
      antonyms: [permission, autorisation]
    - definition: Ensemble des arguments ou des avocats qui soutiennent un accusé.
      example: La parole est à la défense.
      antonyms: [accusation]
    - definition: Longue dent qui sort de la bouche de certains mammifères.
      example: Les défenses de l'éléphant sont en ivoire.
    - definition: Dans un sport d'équipe, ensemble des joueurs qui protègent leur but.
      example: La défense a bien résisté.
      antonyms: [attaque]
  analogies:
    ouvrages de défense: [rempart, muraille, bastion, citadelle, tranchée, barricade]
    défense en justice: [avocat, plaidoirie, alibi, témoin, acquittement]
- lemma: définition
  category: n.f.
  etymology: Du latin definitio, de finis, « limite ».
  senses:
    - definition: Énoncé qui donne le sens d'un mot ou les caractères d'une notion.
      example: Cherche la définition de ce terme.
      synonyms: [signification, explication]
    - definition: Nombre de points dont se compose une image.
      example: Cet écran offre une excellente définition.
      synonyms: [résolution, netteté, précision]
- lemma: dégager
  category: v.
  senses:
    - definition: Libérer de ce qui encombre ou retient.
      example: Il faut dégager la route avant la nuit.
      synonyms: [déblayer, libérer, désencombrer, débloquer]
      antonyms: [encombrer, obstruer]
    - definition: Laisser échapper une odeur, un gaz, de la chaleur.
      example: Ces lis dégagent un parfum entêtant.
      synonyms: [répandre, diffuser, émettre, exhaler (sout.)]
    - definition: Tirer d'un ensemble pour mettre en évidence.
      example: Dégagez les idées principales du texte.
      synonyms: [extraire, isoler, tirer]
- lemma: degré
  category: n.m.
  senses:
    - definition: Unité qui sert à mesurer la température ou les angles.
      example: Il fait trente degrés à l'ombre.
    - definition: Niveau atteint dans une progression ou une hiérarchie.
      example: Elle est parvenue au plus haut degré de son art.
      synonyms: [niveau, échelon, stade]
- lemma: dehors
  category: adv.
  senses:
    - definition: À l'extérieur d'un lieu, en plein air.
      example: Les enfants jouent dehors.
      antonyms: [dedans]
- lemma: déjà
  category: adv.
  etymology: De dès et de l'ancien français ja, « maintenant ».
  senses:
    - definition: Dès ce moment, plus tôt qu'on ne s'y attendait.
      example: Tu as déjà fini ?
    - definition: Au moins une fois dans le passé.
      example: J'ai déjà vu ce film.
      antonyms: [jamais]
- lemma: déjeuner
  category: n.m.
  etymology: Du latin populaire disjejunare, « rompre le jeûne ».
  senses:
    - definition: Repas du milieu de la journée.
      example: Le déjeuner est servi à midi et demi.
      synonyms: [dîner (Québec)]
    - definition: Repas du matin, au Canada, en Belgique et en Suisse.
      example: Il prend des tartines au déjeuner.
      synonyms: [petit-déjeuner]
  analogies:
    plats du déjeuner: [entrée, salade, sandwich, fromage, dessert]
    où déjeuner: [cantine, brasserie, cafétéria, réfectoire, bistrot]
- lemma: déjeuner
  category: v.
  senses:
    - definition: Prendre le repas de midi ou celui du matin.
      example: Nous avons déjeuné en terrasse.
      synonyms: [manger, se restaurer, dîner (Québec)]
- lemma: délai
  category: n.m.
  senses:
    - definition: Temps accordé pour faire quelque chose.
      example: Vous avez un délai de quinze jours pour répondre.
      synonyms: [période, durée]
    - definition: Temps supplémentaire obtenu avant une échéance.
      example: Il a demandé un délai à son propriétaire.
      synonyms: [sursis, répit, report, prolongation]
- lemma: demain
  category: adv.
  etymology: Du latin de mane, « à partir du matin ».
  senses:
    - definition: Le jour qui suit celui où l'on parle.
      example: Je te rappellerai demain.
      antonyms: [hier]
    - definition: Dans un avenir plus ou moins proche.
      example: Ces métiers auront peut-être disparu demain.
      synonyms: [bientôt, prochainement]
- lemma: demander
  category: v.
  etymology: Du latin demandare, « confier ».
  senses:
    - definition: Faire savoir ce que l'on souhaite obtenir.
      example: Elle a demandé une augmentation.
      synonyms: [réclamer, solliciter, revendiquer, quémander (péj.)]
    - definition: Poser une question pour connaître quelque chose.
      example: Il m'a demandé l'heure.
    - definition: Rendre nécessaire.
      example: Ce travail demande de la patience.
      synonyms: [exiger, nécessiter, réclamer, requérir (sout.)]
    - definition: Être dans l'incertitude et chercher une réponse en soi-même.
      labels: [pronominal]
      example: Je me demande s'il viendra.
- lemma: démarche
  category: n.f.
  senses:
    - definition: Action entreprise auprès d'une autorité pour obtenir quelque chose.
      example: Il a fait les démarches nécessaires à la mairie.
      synonyms: [formalité, demande, requête]
    - definition: Manière de conduire un raisonnement ou un travail.
      example: Sa démarche est rigoureuse.
      synonyms: [méthode, approche, raisonnement, cheminement]
    - definition: Façon de se mouvoir à pied.
      example: Je l'ai reconnue à sa démarche.
      synonyms: [allure, pas, dégaine (fam.)]
- lemma: demeurer
  category: v.
  etymology: Du latin demorari, « s'attarder ».
  senses:
    - definition: Continuer d'être dans un état.
      example: La question demeure sans réponse.
      synonyms: [rester]
    - definition: Avoir son domicile quelque part.
      example: Ils demeurent rue des Lilas.
      synonyms: [habiter, résider, vivre, loger]
- lemma: demi
  category: adj.
  etymology: Du latin dimidius, « partagé en deux ».
  senses:
    - definition: Qui représente la moitié d'une unité.
      example: Le trajet dure une heure et demie.
- lemma: démontrer
  category: v.
  senses:
    - definition: Établir une vérité par un raisonnement ou par des faits.
      example: L'enquête a démontré son innocence.
      synonyms: [prouver, établir, attester, confirmer]
      antonyms: [réfuter, infirmer]
- lemma: dénoncer
  category: v.
  etymology: Du latin denuntiare, « faire savoir ».
  senses:
    - definition: Signaler publiquement comme condamnable.
      example: Le rapport dénonce de graves abus.
      synonyms: [condamner, critiquer, stigmatiser, fustiger (sout.)]
      antonyms: [approuver]
    - definition: Désigner un coupable à une autorité.
      example: Il a refusé de dénoncer ses complices.
      synonyms: [livrer, trahir, vendre, balancer (fam.), moucharder (fam.)]
      antonyms: [couvrir]
    - definition: Annoncer la fin d'un accord.
      example: Le pays a dénoncé le traité.
      synonyms: [rompre, résilier, annuler]
- lemma: dent
  category: n.f.
  etymology: Du latin dens, dentis.
  senses:
    - definition: Organe dur et blanc planté dans la mâchoire, qui sert à mordre et à mâcher.
      example: Le bébé a sa première dent.
      synonyms: [quenotte (fam.), ratiche (pop.)]
    - definition: Chacune des pointes d'un outil ou d'un mécanisme.
      example: Il manque une dent à ce peigne.
      synonyms: [pointe]
  analogies:
    sortes de dents: [incisive, canine, prémolaire, molaire, croc]
    parties de la dent: [émail, ivoire, pulpe, racine, couronne]
    soins des dents: [dentiste, carie, plombage, détartrage, dentifrice, orthodontie]
- lemma: départ
  category: n.m.
  senses:
    - definition: Action de quitter un lieu, de se mettre en route.
      example: Le départ est fixé à huit heures.
      antonyms: [arrivée, retour]
    - definition: Fait de quitter un emploi ou une fonction.
      example: La ministre a annoncé son départ.
      synonyms: [démission, retrait]
    - definition: Premier moment d'une action.
      example: Tout allait bien au départ.
      synonyms: [début, commencement, démarrage]
      antonyms: [fin]
- lemma: département
  category: n.m.
  senses:
    - definition: Division du territoire français où l'État est représenté par un préfet.
      example: La Creuse est un département rural.
    - definition: Branche spécialisée d'une administration, d'une université ou d'une entreprise.
      example: Elle dirige le département juridique.
      synonyms: [service, secteur, pôle]
  analogies:
    administration du département: [préfet, préfecture, sous-préfecture, chef-lieu, conseiller]
    autres territoires: [région, arrondissement, canton, commune, province]
- lemma: dépasser
  category: v.
  senses:
    - definition: Laisser derrière soi en allant plus vite.
      example: Une moto nous a dépassés dans la côte.
      synonyms: [doubler, devancer, distancer]
    - definition: Aller au-delà d'une limite ou d'une quantité.
      example: La facture dépasse mille euros.
      synonyms: [excéder]
    - definition: Sortir d'un alignement, faire saillie.
      example: Un clou dépasse de la planche.
      synonyms: [sortir, ressortir, saillir]
    - definition: Être trop difficile à comprendre pour quelqu'un.
      example: Son attitude me dépasse.
      synonyms: [dérouter, déconcerter, sidérer]
- lemma: dépendre
  category: v.
  senses:
    - definition: Être déterminé par autre chose.
      example: La récolte dépend de la pluie.
    - definition: Être sous l'autorité ou à la charge de quelqu'un.
      example: Ce musée dépend du ministère.
      synonyms: [relever]
- lemma: dépense
  category: n.f.
  senses:
    - definition: Somme d'argent employée à payer quelque chose.
      example: Nous devons réduire nos dépenses.
      synonyms: [frais, charge, achat, débours]
      antonyms: [recette, revenu]
    - definition: Usage que l'on fait de ses forces ou d'une ressource.
      example: Ce chauffage limite la dépense d'énergie.
      synonyms: [consommation, utilisation]
      antonyms: [économie]
- lemma: dépenser
  category: v.
  senses:
    - definition: Employer de l'argent à des achats.
      example: Il a dépensé cent euros en livres.
      synonyms: [débourser, payer, claquer (fam.)]
      antonyms: [économiser, épargner]
    - definition: Faire beaucoup d'efforts physiques.
      labels: [pronominal]
      example: Les enfants ont besoin de se dépenser.
      synonyms: [bouger, se défouler, se démener]
- lemma: déplacer
  category: v.
  senses:
    - definition: Mettre à un autre endroit.
      example: Aide-moi à déplacer l'armoire.
      synonyms: [bouger, pousser, déménager, transporter]
    - definition: Fixer à un autre moment.
      example: Peut-on déplacer le rendez-vous ?
      synonyms: [décaler, reporter, repousser, avancer]
    - definition: Aller d'un lieu à un autre.
      labels: [pronominal]
      example: Elle se déplace à vélo.
      synonyms: [circuler, voyager, se mouvoir]
- lemma: déposer
  category: v.
  senses:
    - definition: Laisser quelque part ce que l'on portait ou transportait.
      example: Déposez vos valises dans l'entrée.
      synonyms: [poser, laisser, mettre, placer]
      antonyms: [prendre]
    - definition: Remettre en lieu sûr ou à un service officiel.
      example: Il a déposé son dossier à la préfecture.
      synonyms: [remettre, porter, présenter]
      antonyms: [retirer]
    - definition: Dire en justice ce que l'on sait.
      example: Elle a déposé contre son ancien patron.
      synonyms: [témoigner]
    - definition: Tomber au fond d'un liquide ou former une couche sur une surface.
      example: La poussière se dépose sur les meubles.
      labels: [pronominal]
- lemma: député
  category: n.
  etymology: Du bas latin deputatus, « délégué ».
  senses:
    - definition: Personne élue pour siéger dans une assemblée législative.
      example: Les députés ont voté le budget.
      synonyms: [parlementaire, élu, représentant]
  analogies:
    travail du député: [loi, amendement, motion, commission, débat, vote]
    élection du député: [circonscription, mandat, siège, suppléant, législature]
- lemma: déranger
  category: v.
  senses:
    - definition: Troubler quelqu'un dans ses occupations ou son repos.
      example: Excusez-moi de vous déranger.
      synonyms: [gêner, importuner, ennuyer, embêter (fam.)]
    - definition: Mettre en désordre.
      example: Qui a dérangé mes papiers ?
      synonyms: [déplacer, mélanger, bouleverser, chambouler (fam.)]
      antonyms: [ranger]
- lemma: dernier
  category: adj.
  senses:
    - definition: Qui vient après tous les autres.
      example: C'est votre dernière chance.
      synonyms: [ultime]
      antonyms: [premier]
    - definition: Qui est le plus proche du moment présent, dans le passé.
      example: Nous avons déménagé l'an dernier.
      synonyms: [passé]
      antonyms: [prochain]
- lemma: dérouler
  category: v.
  senses:
    - definition: Avoir lieu, en parlant d'une suite d'événements.
      labels: [pronominal]
      example: L'action se déroule à Venise.
      synonyms: [se passer, se situer, se produire]
    - definition: Étendre ce qui était tourné sur soi-même.
      example: Elle déroule la carte sur la table.
      synonyms: [déployer, étaler, étendre]
      antonyms: [enrouler, rouler]
- lemma: descendre
  category: v.
  etymology: Du latin descendere.
  senses:
    - definition: Aller du haut vers le bas.
      example: Il a descendu l'escalier quatre à quatre.
      synonyms: [dévaler, dégringoler (fam.)]
      antonyms: [monter, gravir]
    - definition: Porter en un lieu plus bas.
      example: Peux-tu descendre les valises ?
      antonyms: [monter]
    - definition: Quitter un véhicule.
      example: Les voyageurs descendent du train.
      synonyms: [sortir, débarquer]
      antonyms: [monter]
    - definition: Atteindre un niveau moins élevé.
      example: La température va descendre cette nuit.
      synonyms: [baisser, diminuer, chuter]
      antonyms: [augmenter]
    - definition: Avoir pour ancêtre.
      example: Elle descend d'une famille de marins.
- lemma: description
  category: n.f.
  senses:
    - definition: Présentation en mots de l'aspect d'un être, d'un lieu ou d'une chose.
      example: Le témoin a donné une description précise du voleur.
      synonyms: [portrait, signalement]
- lemma: désigner
  category: v.
  etymology: Du latin designare, « marquer d'un signe ».
  senses:
    - definition: Faire voir précisément par un geste ou une marque.
      example: Il me désigna une chaise.
      synonyms: [montrer, indiquer, signaler]
    - definition: Choisir pour une fonction.
      example: L'équipe a désigné son capitaine.
      synonyms: [nommer, choisir, élire]
    - definition: Être le nom ou le symbole de quelque chose.
      example: Ce mot désigne un outil de menuisier.
      synonyms: [dénommer, représenter, dénoter]
- lemma: désir
  category: n.m.
  senses:
    - definition: Élan qui porte à vouloir obtenir ou réaliser quelque chose.
      example: Elle a le désir de voyager.
      synonyms: [envie, souhait, ambition, volonté]
    - definition: Attirance physique pour quelqu'un.
      example: Il éprouvait du désir pour elle.
      synonyms: [attirance, concupiscence (litt.)]
      antonyms: [répulsion]
- lemma: désirer
  category: v.
  etymology: Du latin desiderare, « regretter l'absence de ».
  senses:
    - definition: Avoir envie de quelque chose.
      example: Je désire parler au responsable.
      synonyms: [souhaiter, vouloir]
    - definition: Éprouver une attirance physique pour quelqu'un.
      example: Il la désirait en secret.
      synonyms: [convoiter]
- lemma: désoler
  category: v.
  etymology: Du latin desolare, « laisser seul, dépeupler ».
  senses:
    - definition: Causer de la peine ou une vive contrariété.
      example: Ce gâchis me désole.
      synonyms: [navrer, attrister, consterner, affliger, chagriner]
      antonyms: [réjouir, ravir]
- lemma: désormais
  category: adv.
  senses:
    - definition: À partir de maintenant.
      example: Le magasin ouvrira désormais le dimanche.
      synonyms: [dorénavant, maintenant]
      antonyms: [auparavant]
- lemma: dessin
  category: n.m.
  senses:
    - definition: Image faite de traits sur une surface ; art de la réaliser.
      example: Elle a fait un dessin de la maison.
      synonyms: [croquis, esquisse, schéma, illustration]
    - definition: Ligne qui marque la forme d'une chose.
      example: J'admire le dessin de ses lèvres.
      synonyms: [contour, ligne, tracé]
  analogies:
    matériel de dessin: [crayon, fusain, pastel, gomme, plume, calque]
    techniques du dessin: [hachure, perspective, lavis, estompe, sanguine]
- lemma: dessiner
  category: v.
  senses:
    - definition: Représenter par des traits.
      example: L'enfant dessine un cheval.
      synonyms: [tracer, crayonner, esquisser, croquer]
    - definition: Commencer à apparaître, prendre forme.
      labels: [pronominal]
      example: Une solution se dessine.
      synonyms: [se profiler, s'ébaucher, se préciser, émerger]
      antonyms: [s'estomper]
- lemma: dessous
  category: adv.
  senses:
    - definition: À la face inférieure ou plus bas qu'une chose.
      example: Soulève le pot, la clé est dessous.
      antonyms: [dessus]
- lemma: dessous
  category: n.m.
  senses:
    - definition: Face ou partie inférieure d'une chose.
      example: Le dessous de la casserole est noirci.
      synonyms: [fond]
      antonyms: [dessus]
    - definition: Au pluriel, aspects cachés d'une affaire.
      example: Ce livre révèle les dessous de la négociation.
      synonyms: [secret, coulisse]
    - definition: Au pluriel, pièces de lingerie portées à même la peau.
      example: Elle a acheté des dessous en soie.
      synonyms: [sous-vêtement]
