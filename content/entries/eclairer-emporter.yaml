- lemma: éclairer
  category: v.
  senses:
    - definition: Répandre de la lumière sur quelque chose.
      example: Un lustre éclaire le salon.
      synonyms: [illuminer]
      antonyms: [assombrir, obscurcir]
    - definition: Aider quelqu'un à comprendre.
      example: Pouvez-vous m'éclairer sur ce point ?
      synonyms: [renseigner, informer, instruire]
  analogies:
    pour éclairer: [lampe, bougie, lanterne, torche, projecteur, réverbère]
- lemma: éclater
  category: v.
  senses:
    - definition: Se rompre avec violence, souvent avec bruit.
      example: Le pneu a éclaté sur l'autoroute.
      synonyms: [exploser, crever, péter (fam.)]
    - definition: Commencer ou se manifester brusquement.
      example: Une révolte a éclaté dans la capitale.
      synonyms: [se déclencher, se déclarer, survenir]
    - definition: Manifester soudain et bruyamment une émotion.
      example: Elle a éclaté de rire.
    - definition: Prendre un très vif plaisir.
      labels: [pronominal, familier]
      example: On s'est éclatés à cette fête.
      synonyms: [s'amuser, se régaler, se défouler]
      antonyms: [s'ennuyer]
- lemma: école
  category: n.f.
  etymology: Du latin schola, du grec skholê, « loisir consacré à l'étude ».
  senses:
    - definition: Établissement où l'on donne un enseignement collectif.
      example: Les enfants vont à l'école à pied.
    - definition: Groupe d'artistes ou de penseurs qui partagent les mêmes principes.
      example: Ce poète appartient à l'école romantique.
      synonyms: [courant, mouvement, tendance]
  analogies:
    personnes de l'école: [élève, écolier, instituteur, professeur, directeur, surveillant]
    lieux de l'école: [classe, cour, préau, cantine, gymnase]
    fournitures: [cartable, cahier, trousse, manuel, ardoise, règle]
- lemma: économie
  category: n.f.
  etymology: Du grec oikonomia, « administration de la maison ».
  senses:
    - definition: Ensemble des activités de production, d'échange et de consommation ; leur étude.
      example: L'économie du pays repose sur le tourisme.
    - definition: Ce que l'on évite de dépenser.
      example: Ce raccourci permet une économie de temps.
      synonyms: [gain]
      antonyms: [gaspillage, perte]
    - definition: Au pluriel, argent mis de côté.
      example: Il a placé toutes ses économies.
      synonyms: [épargne, pécule, réserve]
  analogies:
    notions d'économie: [marché, offre, demande, capital, monnaie, concurrence]
    conjoncture: [croissance, inflation, récession, chômage, crise, reprise]
- lemma: économique
  category: adj.
  senses:
    - definition: Qui concerne la production et l'échange des richesses.
      example: Le pays traverse une crise économique.
    - definition: Qui réduit la dépense.
      example: Le car est plus économique que le train.
      synonyms: [avantageux, abordable]
      antonyms: [coûteux, cher, onéreux]
- lemma: écouter
  category: v.
  etymology: Du latin auscultare.
  senses:
    - definition: Prêter attention à des sons, à des paroles.
      example: J'écoute la radio en cuisinant.
    - definition: Tenir compte de ce que dit quelqu'un.
      example: Tu aurais dû écouter mes conseils.
      synonyms: [suivre, respecter]
      antonyms: [ignorer, négliger]
- lemma: écran
  category: n.m.
  senses:
    - definition: Surface sur laquelle s'affichent ou sont projetées des images.
      example: L'écran de mon ordinateur est rayé.
      synonyms: [moniteur]
    - definition: Ce qui s'interpose pour protéger ou pour cacher.
      example: La haie forme un écran contre le vent.
      synonyms: [barrière, rideau, rempart, protection]
  analogies:
    appareils à écran: [téléviseur, ordinateur, tablette, téléphone, liseuse]
    affichage: [pixel, résolution, luminosité, contraste, curseur, icône]
- lemma: écraser
  category: v.
  senses:
    - definition: Aplatir ou briser par une forte pression.
      example: Écrasez deux gousses d'ail.
      synonyms: [broyer, piler, presser, écrabouiller (fam.)]
    - definition: Vaincre complètement.
      example: Notre équipe a écrasé ses adversaires.
      synonyms: [battre, laminer, anéantir, pulvériser (fam.)]
    - definition: Faire peser une charge excessive sur quelqu'un.
      example: Le roi écrasait le peuple d'impôts.
      synonyms: [accabler, surcharger]
    - definition: Se briser en tombant.
      labels: [pronominal]
      example: Le drone s'est écrasé dans un champ.
      synonyms: [s'abattre, se fracasser]
- lemma: écrier
  category: v.
  senses:
    - definition: Dire d'une voix forte, sous le coup d'une émotion.
      example: « Enfin ! » s'écria-t-elle.
      labels: [pronominal]
      synonyms: [s'exclamer, lancer]
      antonyms: [murmurer]
- lemma: écrire
  category: v.
  etymology: Du latin scribere.
  senses:
    - definition: Tracer des signes qui représentent des mots.
      example: Écrivez votre nom en haut de la page.
      synonyms: [inscrire, noter, marquer]
      antonyms: [effacer]
    - definition: Composer un texte, une œuvre.
      example: Elle écrit son premier roman.
      synonyms: [rédiger, composer, pondre (fam.)]
    - definition: Adresser une lettre ou un message.
      example: Il écrit à sa mère chaque semaine.
    - definition: Employer les lettres qui conviennent pour un mot.
      example: Comment écrit-on ce nom ?
      synonyms: [orthographier]
  analogies:
    pour écrire: [stylo, crayon, plume, encre, clavier, papier]
    personnes qui écrivent: [auteur, écrivain, rédacteur, scribe, journaliste, poète]
- lemma: écrit
  category: n.m.
  senses:
    - definition: Document ou ouvrage rédigé.
      example: Ses écrits ont été publiés après sa mort.
      synonyms: [texte, œuvre, ouvrage]
    - definition: Partie d'un examen où l'on compose sur une copie.
      example: Elle a réussi l'écrit du concours.
      antonyms: [oral]
- lemma: écrit
  category: adj.
  senses:
    - definition: Exprimé par des signes tracés ou imprimés.
      example: Il faut une autorisation écrite.
      antonyms: [oral, verbal]
- lemma: écriture
  category: n.f.
  etymology: Du latin scriptura.
  senses:
    - definition: Système de signes visibles qui représente une langue.
      example: L'écriture arabe se lit de droite à gauche.
    - definition: Façon personnelle de former les lettres.
      example: Son écriture est illisible.
    - definition: Action ou manière de composer un texte.
      example: L'écriture de ce livre lui a pris dix ans.
      synonyms: [rédaction, composition]
  analogies:
    signes d'écriture: [lettre, idéogramme, hiéroglyphe, rune, accent, chiffre]
    arts et sciences de l'écriture: [calligraphie, typographie, graphologie, paléographie, sténographie]
- lemma: édition
  category: n.f.
  etymology: Du latin editio, de edere, « faire paraître ».
  senses:
    - definition: Publication et commerce des livres.
      example: Il a financé l'édition de ses poèmes.
      synonyms: [publication, impression]
    - definition: Ensemble des exemplaires d'un ouvrage ou d'un journal parus en une fois.
      example: La première édition est épuisée.
      synonyms: [tirage, version]
    - definition: Chaque tenue d'une manifestation périodique.
      example: Le festival fête sa dixième édition.
  analogies:
    métiers de l'édition: [auteur, correcteur, maquettiste, imprimeur, diffuseur, libraire]
- lemma: éducation
  category: n.f.
  etymology: Du latin educatio.
  senses:
    - definition: Action de former et d'instruire quelqu'un, surtout un enfant.
      example: Ils veillent à l'éducation de leur fille.
      synonyms: [formation, instruction]
    - definition: Connaissance et pratique des bonnes manières.
      example: Cet homme manque d'éducation.
      synonyms: [savoir-vivre, politesse, courtoisie]
      antonyms: [grossièreté]
- lemma: effacer
  category: v.
  etymology: Dérivé de face.
  senses:
    - definition: Faire disparaître ce qui était tracé ou enregistré.
      example: J'ai effacé ce mot par erreur.
      synonyms: [supprimer, gommer, enlever]
    - definition: Faire oublier.
      example: Le temps efface les mauvais souvenirs.
      synonyms: [estomper, dissiper, chasser]
      antonyms: [raviver]
    - definition: Se mettre de côté pour laisser la place.
      labels: [pronominal]
      example: Il s'effaça pour la laisser entrer.
      synonyms: [s'écarter, se pousser, reculer]
- lemma: effectuer
  category: v.
  senses:
    - definition: Mener à bien une opération.
      example: Le garagiste a effectué la réparation.
      synonyms: [faire, réaliser, exécuter, accomplir]
- lemma: effet
  category: n.m.
  etymology: Du latin effectus, « réalisation, résultat ».
  senses:
    - definition: Ce qui est produit par une cause.
      example: On mesure déjà les effets de la sécheresse.
      synonyms: [conséquence, résultat, répercussion, impact]
      antonyms: [cause]
    - definition: Impression produite sur quelqu'un.
      example: Son discours a fait un effet déplorable.
      synonyms: [impression]
    - definition: Au pluriel, vêtements et objets d'une personne.
      example: N'oubliez pas vos effets personnels.
      synonyms: [affaire, objet]
    - definition: Précédé de « en », confirme ou explique ce qui précède.
      example: En effet, je m'étais trompé.
- lemma: efficace
  category: adj.
  etymology: Du latin efficax.
  senses:
    - definition: Qui produit le résultat attendu.
      example: Ce remède est très efficace.
      synonyms: [actif, puissant, performant]
      antonyms: [inefficace, inopérant]
    - definition: Qui accomplit bien et vite son travail.
      example: Nous cherchons un assistant efficace.
      synonyms: [compétent, capable, productif]
- lemma: effort
  category: n.m.
  senses:
    - definition: Mobilisation de ses forces pour vaincre une difficulté.
      example: Il a soulevé la malle sans effort.
      synonyms: [peine, mal, difficulté]
    - definition: Dépense ou concession que l'on consent.
      example: L'État demande un effort aux contribuables.
      synonyms: [sacrifice, contribution]
- lemma: égal
  category: adj.
  etymology: Du latin aequalis.
  senses:
    - definition: De même quantité, de même valeur ou qui a les mêmes droits.
      example: Coupez la tarte en parts égales.
      synonyms: [identique, équivalent, pareil]
      antonyms: [inégal, différent]
    - definition: Qui ne varie pas.
      example: Elle est d'une humeur égale.
      synonyms: [constant, stable, régulier]
      antonyms: [changeant]
    - definition: Qui n'importe pas à quelqu'un.
      example: Cela m'est égal.
      synonyms: [indifférent]
- lemma: également
  category: adv.
  senses:
    - definition: En plus, de même.
      example: Elle parle également le russe.
      synonyms: [aussi]
    - definition: Dans la même mesure.
      example: Les gains seront répartis également.
      synonyms: [équitablement, uniformément, pareillement]
      antonyms: [inégalement]
- lemma: égalité
  category: n.f.
  senses:
    - definition: Situation de personnes qui ont les mêmes droits.
      example: Elle milite pour l'égalité entre femmes et hommes.
      synonyms: [parité, équité]
      antonyms: [inégalité, discrimination]
    - definition: Rapport entre des grandeurs de même valeur.
      example: Démontrez l'égalité de ces deux angles.
      synonyms: [équivalence, identité]
      antonyms: [différence]
    - definition: Situation d'adversaires qui ont le même nombre de points.
      example: Les deux équipes sont à égalité.
- lemma: égard
  category: n.m.
  senses:
    - definition: Marque de respect et d'attention, surtout au pluriel.
      example: On l'a reçue avec beaucoup d'égards.
      synonyms: [considération, déférence, respect, prévenance]
      antonyms: [mépris]
    - definition: Point de vue sous lequel on considère une chose.
      example: À cet égard, il a raison.
    - definition: Entre « à l' » et « de », introduit la personne visée par une attitude.
      example: Il est injuste à l'égard de son frère.
- lemma: église
  category: n.f.
  etymology: Du grec ekklêsia, « assemblée », par le latin.
  senses:
    - definition: Édifice où les chrétiens célèbrent leur culte.
      example: L'église du village date du Moyen Âge.
    - definition: Communauté de chrétiens, avec son clergé (avec une majuscule).
      example: Le pape est le chef de l'Église catholique.
  analogies:
    parties d'une église: [nef, chœur, transept, abside, clocher, crypte, sacristie]
    mobilier: [autel, chaire, bénitier, confessionnal, orgue]
    sortes d'églises: [cathédrale, basilique, abbatiale, collégiale, chapelle]
- lemma: élection
  category: n.f.
  etymology: Du latin electio, « choix ».
  senses:
    - definition: Désignation d'une ou de plusieurs personnes par un vote.
      example: L'élection aura lieu en avril.
      synonyms: [scrutin, vote, consultation]
  analogies:
    avant le vote: [candidat, campagne, programme, sondage, meeting, investiture]
    le jour du vote: [urne, isoloir, bulletin, dépouillement, abstention, ballottage]
- lemma: électrique
  category: adj.
  etymology: Du grec êlektron, « ambre jaune », par le latin scientifique.
  senses:
    - definition: Qui produit du courant, le transporte ou fonctionne grâce à lui.
      example: Elle roule en voiture électrique.
    - definition: Chargé d'une vive tension nerveuse.
      labels: [figuré]
      example: L'ambiance était électrique.
      synonyms: [tendu, survolté, explosif]
      antonyms: [détendu]
  analogies:
    installation électrique: [prise, interrupteur, câble, fusible, disjoncteur, compteur]
    unités électriques: [volt, ampère, watt, ohm, coulomb]
- lemma: élément
  category: n.m.
  etymology: Du latin elementum.
  senses:
    - definition: Chacune des choses qui forment un ensemble.
      example: Il manque un élément au mécanisme.
      synonyms: [pièce, composant, partie, constituant]
      antonyms: [ensemble]
    - definition: Milieu où un être est à son aise.
      example: Sur scène, elle est dans son élément.
      synonyms: [milieu, univers]
    - definition: Espèce chimique définie par le nombre de protons de ses atomes.
      example: L'hydrogène est l'élément le plus léger.
    - definition: Au pluriel, forces de la nature.
      example: Les marins luttaient contre les éléments.
- lemma: élever
  category: v.
  senses:
    - definition: S'occuper d'un enfant ou d'un animal pendant sa croissance.
      example: Elle a élevé seule ses trois fils.
      synonyms: [éduquer]
    - definition: Porter plus haut ou à un degré supérieur.
      example: Il faut élever la température du four.
      synonyms: [augmenter, monter, hausser, relever]
      antonyms: [abaisser, baisser]
    - definition: Construire en hauteur.
      example: La ville lui a élevé une statue.
      synonyms: [ériger, dresser, édifier]
    - definition: Atteindre un certain montant.
      labels: [pronominal]
      example: Les frais s'élèvent à mille euros.
      synonyms: [se monter, se chiffrer]
- lemma: éloigner
  category: v.
  etymology: Dérivé de loin.
  senses:
    - definition: Mettre à une plus grande distance.
      example: Éloigne ta chaise du feu.
      synonyms: [écarter, reculer]
      antonyms: [approcher, rapprocher]
    - definition: Aller à une distance de plus en plus grande.
      labels: [pronominal]
      example: Le bateau s'éloigne du quai.
      synonyms: [s'écarter, partir]
      antonyms: [s'approcher]
- lemma: élu
  category: n.
  senses:
    - definition: Personne désignée par un vote.
      example: Les élus de la région se sont réunis.
      synonyms: [représentant, délégué, mandataire]
    - definition: Personne choisie par le cœur ou par le destin.
      example: Qui est l'heureux élu ?
- lemma: embrasser
  category: v.
  etymology: Dérivé de bras.
  senses:
    - definition: Donner un ou plusieurs baisers.
      example: Elle embrasse ses enfants avant de partir.
    - definition: Choisir une carrière, se rallier à une cause.
      labels: [soutenu]
      example: Il a embrassé la cause des insurgés.
      synonyms: [épouser, adopter, rejoindre]
    - definition: Saisir dans toute son étendue.
      example: Cette étude embrasse trois siècles.
      synonyms: [couvrir, englober]
- lemma: émission
  category: n.f.
  senses:
    - definition: Programme de radio ou de télévision.
      example: Je ne manque jamais cette émission.
      synonyms: [programme, magazine]
    - definition: Action de répandre au-dehors un gaz, un rayonnement, un son.
      example: Il faut réduire les émissions de méthane.
      synonyms: [rejet, dégagement, émanation]
    - definition: Mise en circulation de monnaie ou de titres.
      example: La banque centrale contrôle l'émission des billets.
  analogies:
    faire une émission: [animateur, studio, plateau, régie, antenne, générique]
- lemma: emmener
  category: v.
  senses:
    - definition: Prendre quelqu'un avec soi pour aller ailleurs.
      example: J'emmène les enfants à la piscine.
      synonyms: [conduire, accompagner, mener]
- lemma: émotion
  category: n.f.
  senses:
    - definition: Trouble soudain causé par un sentiment vif.
      example: Sa voix tremblait d'émotion.
      synonyms: [trouble, saisissement, émoi (litt.)]
      antonyms: [indifférence, impassibilité]
  analogies:
    grandes émotions: [joie, peur, colère, tristesse, surprise, dégoût]
    signes d'émotion: [rougir, pâlir, trembler, larme, frisson, sanglot]
- lemma: empêcher
  category: v.
  etymology: Du bas latin impedicare, « prendre au piège ».
  senses:
    - definition: Mettre quelqu'un dans l'impossibilité de faire quelque chose.
      example: Le bruit m'empêche de dormir.
      antonyms: [permettre]
    - definition: Faire obstacle à une action, à un événement.
      example: Rien n'a pu empêcher la catastrophe.
      synonyms: [éviter, prévenir, arrêter, conjurer]
      antonyms: [permettre, favoriser]
    - definition: Se forcer à ne pas faire quelque chose.
      labels: [pronominal]
      example: Je n'ai pas pu m'empêcher de rire.
      synonyms: [se retenir, s'abstenir, se défendre]
- lemma: empire
  category: n.m.
  etymology: Du latin imperium, « commandement ».
  senses:
    - definition: Vaste ensemble de territoires soumis à un même souverain ou à un même État.
      example: Alexandre a conquis un immense empire.
    - definition: Groupe économique très puissant.
      example: Elle a bâti un empire de la presse.
      synonyms: [groupe, conglomérat]
    - definition: Domination morale.
      labels: [soutenu]
      example: Il a agi sous l'empire de la colère.
      synonyms: [emprise, influence, effet]
  analogies:
    à la tête d'un empire: [empereur, impératrice, tsar, sultan, césar]
- lemma: emploi
  category: n.m.
  senses:
    - definition: Travail rémunéré.
      example: Elle cherche un emploi à Lyon.
      synonyms: [travail, poste, place, boulot (fam.), job (fam.)]
      antonyms: [chômage]
    - definition: Action ou manière de se servir d'une chose.
      example: L'emploi de ce produit est interdit.
      synonyms: [usage, utilisation]
  analogies:
    chercher un emploi: [candidature, annonce, entretien, recruteur, embauche, contrat]
    quitter un emploi: [démission, licenciement, retraite, préavis, indemnité]
- lemma: employé
  category: n.
  senses:
    - definition: Personne qui travaille contre un salaire, notamment dans un bureau ou un commerce.
      example: La banque compte deux cents employés.
      synonyms: [salarié, agent, collaborateur]
      antonyms: [employeur, patron]
- lemma: employer
  category: v.
  senses:
    - definition: Se servir de quelque chose.
      example: Employez des mots simples.
      synonyms: [utiliser]
    - definition: Faire travailler contre un salaire.
      example: L'usine emploie cent personnes.
      synonyms: [occuper, salarier]
    - definition: Consacrer ses efforts à quelque chose.
      labels: [pronominal]
      example: Il s'emploie à les réconcilier.
      synonyms: [s'appliquer, s'attacher, travailler, s'évertuer]
- lemma: emporter
  category: v.
  senses:
    - definition: Prendre avec soi en quittant un lieu.
      example: Emporte un parapluie.
      synonyms: [prendre]
      antonyms: [laisser]
    - definition: Entraîner avec force.
      example: La crue a emporté le pont.
      synonyms: [arracher, balayer, entraîner]
    - definition: Avec le pronom « l' », avoir le dessus.
      example: La raison l'a emporté.
      synonyms: [gagner, triompher, prévaloir]
    - definition: Se mettre en colère.
      labels: [pronominal]
      example: Il s'emporte pour un rien.
      synonyms: [se fâcher, s'énerver, s'irriter]
      antonyms: [se calmer]
