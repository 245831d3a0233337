- lemma: parc
  category: n.m.
  senses:
    - definition: Grand terrain planté d'arbres, aménagé pour l'agrément.
      example: Nous avons pique-niqué dans le parc.
      synonyms: [jardin, square]
    - definition: Territoire où la faune et la flore sont protégées.
      example: La chasse est interdite dans le parc national.
      synonyms: [réserve]
    - definition: Terrain clos où l'on garde des animaux.
      example: Le berger ramène les moutons au parc.
      synonyms: [enclos]
    - definition: Ensemble des véhicules ou des équipements dont on dispose.
      example: La ville renouvelle son parc d'autobus.
      synonyms: [flotte]
  analogies:
    dans un parc: [allée, pelouse, banc, bassin, kiosque, bosquet]
- lemma: parcourir
  category: v.
  senses:
    - definition: Aller en tous sens à travers un lieu.
      example: Elle a parcouru l'Asie à vélo.
      synonyms: [sillonner, traverser, explorer, arpenter]
    - definition: Accomplir un trajet.
      example: Nous avons parcouru trente kilomètres.
      synonyms: [couvrir, faire, franchir]
    - definition: Lire rapidement.
      example: J'ai parcouru le journal.
      synonyms: [feuilleter, survoler]
- lemma: pardon
  category: n.m.
  senses:
    - definition: Fait de renoncer à punir une faute ou à en garder rancune.
      example: Il a imploré le pardon de son père.
      synonyms: [indulgence, clémence, grâce, absolution]
      antonyms: [rancune, vengeance]
    - definition: Mot de politesse par lequel on s'excuse ou l'on fait répéter.
      example: Pardon, je ne vous avais pas vu.
- lemma: pardonner
  category: v.
  senses:
    - definition: Cesser d'en vouloir à quelqu'un pour une faute.
      example: Elle a pardonné ce mensonge.
      synonyms: [excuser, oublier]
      antonyms: [punir]
    - definition: Considérer avec indulgence.
      example: Pardonnez ma franchise.
      synonyms: [excuser]
- lemma: pareil
  category: adj.
  senses:
    - definition: Qui présente les mêmes caractères qu'un autre.
      example: Ces deux maisons sont pareilles.
      synonyms: [identique, semblable, similaire]
      antonyms: [différent]
    - definition: De cette sorte.
      example: Je n'ai jamais vu une pareille tempête.
      synonyms: [tel, semblable]
- lemma: parent
  category: n.
  etymology: Du latin parens, de parere, « enfanter ».
  senses:
    - definition: Le père ou la mère.
      example: Mes parents habitent à Lille.
      synonyms: [géniteur]
    - definition: Personne de la même famille.
      example: Il a invité ses parents et ses amis.
      synonyms: [proche]
  analogies:
    liens de famille: [frère, sœur, oncle, tante, cousin, neveu, aïeul]
- lemma: parfait
  category: adj.
  etymology: Du latin perfectus, « achevé ».
  senses:
    - definition: Qui n'a aucun défaut.
      example: Elle parle un anglais parfait.
      synonyms: [impeccable, irréprochable, excellent]
      antonyms: [imparfait, défectueux]
    - definition: Qui convient tout à fait.
      example: C'est l'endroit parfait pour se reposer.
      synonyms: [idéal, rêvé]
    - definition: Qui est tel sans aucune réserve.
      example: Il régnait un calme parfait.
      synonyms: [total, complet, absolu]
      antonyms: [relatif]
- lemma: parfaitement
  category: adv.
  senses:
    - definition: Sans le moindre défaut.
      example: Elle joue parfaitement son rôle.
      synonyms: [admirablement, impeccablement, merveilleusement]
      antonyms: [mal]
    - definition: Au plus haut degré.
      example: C'est parfaitement inutile.
      synonyms: [totalement, absolument, complètement, tout à fait]
- lemma: parfois
  category: adv.
  senses:
    - definition: Dans certains cas, à certains moments.
      example: Il vient parfois dîner chez nous.
      synonyms: [quelquefois, de temps en temps, occasionnellement]
      antonyms: [toujours, jamais]
- lemma: pari
  category: n.m.
  senses:
    - definition: Convention par laquelle celui qui aura raison recevra un enjeu.
      example: J'ai perdu mon pari, je t'invite.
    - definition: Entreprise dont le succès est incertain.
      example: Ouvrir une librairie ici était un pari.
      synonyms: [défi, gageure, risque]
- lemma: parisien
  category: adj.
  senses:
    - definition: Qui se rapporte à la capitale de la France ou à ses habitants.
      example: Le métro parisien date de 1900.
      synonyms: [parigot (fam.)]
- lemma: parlement
  category: n.m.
  senses:
    - definition: Assemblée ou ensemble des assemblées qui votent les lois.
      example: Le Parlement a adopté la réforme.
      synonyms: [assemblée, chambre]
  analogies:
    au parlement: [député, sénateur, hémicycle, session, amendement, scrutin]
- lemma: parler
  category: v.
  etymology: Du latin chrétien parabolare.
  senses:
    - definition: Articuler des mots pour exprimer sa pensée.
      example: Parlez plus fort, je vous entends mal.
      synonyms: [s'exprimer]
      antonyms: [se taire]
    - definition: Échanger des propos avec quelqu'un.
      example: Nous avons parlé toute la soirée.
      synonyms: [discuter, bavarder, causer, converser, jaser (Québec)]
    - definition: Savoir se servir d'une langue.
      example: Elle parle le portugais.
      synonyms: [pratiquer, maîtriser]
    - definition: Avoir pour sujet.
      example: Ce livre parle de l'exil.
      synonyms: [traiter]
    - definition: Révéler ce que l'on tenait caché.
      example: Le suspect a fini par parler.
      synonyms: [avouer]
  analogies:
    parler bas: [murmurer, chuchoter, susurrer, marmonner, souffler]
    parler avec peine: [bégayer, bafouiller, bredouiller, balbutier, zézayer]
- lemma: parole
  category: n.f.
  etymology: Du latin chrétien parabola.
  senses:
    - definition: Mot ou phrase que l'on prononce.
      example: Ses paroles m'ont réconforté.
      synonyms: [mot, propos]
    - definition: Faculté ou droit de s'exprimer de vive voix.
      example: Il a retrouvé l'usage de la parole.
      synonyms: [langage, voix]
    - definition: Engagement pris sur l'honneur.
      example: Elle a tenu sa parole.
      synonyms: [promesse, engagement, serment]
    - definition: Au pluriel, texte d'une chanson.
      example: Je connais l'air, mais pas les paroles.
      synonyms: [texte]
- lemma: partager
  category: v.
  senses:
    - definition: Diviser en plusieurs lots.
      example: Partage la tarte en six.
      synonyms: [diviser, découper, répartir, fractionner]
      antonyms: [réunir]
    - definition: Avoir ou utiliser en commun.
      example: Je partage mon bureau avec une collègue.
    - definition: Faire sien le sentiment ou l'avis d'un autre.
      example: Je partage votre point de vue.
      synonyms: [approuver, épouser]
    - definition: Rendre un contenu accessible à d'autres.
      example: Elle a partagé ses photos en ligne.
      synonyms: [diffuser, publier]
- lemma: partenaire
  category: n.
  etymology: De l'anglais partner.
  senses:
    - definition: Personne avec qui l'on est associé dans un jeu, une danse ou un spectacle.
      example: Je cherche un partenaire pour le tournoi.
      synonyms: [coéquipier, équipier]
      antonyms: [adversaire]
    - definition: Entreprise ou pays avec lequel on coopère.
      example: Nous avons consulté nos partenaires.
      synonyms: [associé, allié]
      antonyms: [concurrent]
    - definition: Personne avec qui l'on a une relation amoureuse.
      example: Il vit avec son partenaire depuis dix ans.
      synonyms: [compagnon, conjoint]
- lemma: parti
  category: n.m.
  senses:
    - definition: Organisation qui réunit des personnes de mêmes opinions politiques.
      example: Son parti a remporté les élections.
      synonyms: [formation, mouvement]
    - definition: Solution que l'on choisit.
      labels: [soutenu]
      example: J'ai pris le parti de me taire.
      synonyms: [décision, résolution]
    - definition: Avantage que l'on retire de quelque chose.
      example: Elle sait tirer parti de tout.
      synonyms: [profit, avantage]
  analogies:
    vie d'un parti: [militant, adhérent, congrès, programme, candidat, campagne]
- lemma: participation
  category: n.f.
  senses:
    - definition: Fait de se joindre à une action commune.
      example: Merci de votre participation.
      synonyms: [collaboration, concours, contribution, présence]
      antonyms: [abstention]
    - definition: Somme que l'on verse pour une dépense commune.
      example: On demande une participation de dix euros.
      synonyms: [contribution, quote-part, cotisation]
- lemma: participer
  category: v.
  etymology: Du latin participare.
  senses:
    - definition: Se joindre à une action menée à plusieurs.
      example: Tous les élèves participent au spectacle.
      synonyms: [collaborer, contribuer, s'associer]
      antonyms: [s'abstenir]
    - definition: Payer une fraction d'une dépense.
      example: Chacun participe aux frais.
      synonyms: [contribuer]
- lemma: particulier
  category: adj.
  senses:
    - definition: Qui appartient en propre à quelqu'un ou à quelque chose.
      example: Cette coutume est particulière à la région.
      synonyms: [propre, spécifique]
      antonyms: [commun, général]
    - definition: Qui sort de l'ordinaire.
      example: Ce fromage a un goût très particulier.
      synonyms: [spécial, singulier, original, étrange]
      antonyms: [banal]
    - definition: Réservé à une seule personne.
      example: Il prend des cours particuliers.
      synonyms: [individuel, privé]
      antonyms: [collectif]
- lemma: particulièrement
  category: adv.
  senses:
    - definition: À un degré inhabituel.
      example: L'hiver a été particulièrement rude.
      synonyms: [spécialement, exceptionnellement, singulièrement, très]
    - definition: Plus que le reste.
      example: Il aime la musique, particulièrement le jazz.
      synonyms: [surtout, notamment, principalement]
- lemma: partie
  category: n.f.
  senses:
    - definition: Élément d'un tout.
      example: Une partie du toit s'est envolée.
      synonyms: [portion, morceau, fraction, section]
      antonyms: [totalité, ensemble]
    - definition: Suite de coups joués jusqu'à ce qu'il y ait un gagnant.
      example: La partie a duré trois heures.
      synonyms: [match]
    - definition: Personne engagée dans un procès ou un contrat.
      labels: [droit]
      example: Les deux parties ont signé l'accord.
    - definition: Domaine que l'on connaît bien.
      example: La mécanique n'est pas ma partie.
      synonyms: [spécialité, domaine, rayon (fam.)]
- lemma: partir
  category: v.
  etymology: Du latin partiri, « partager ».
  senses:
    - definition: Quitter un lieu.
      example: Il est tard, je dois partir.
      synonyms: [s'en aller, se retirer, filer (fam.), se sauver (fam.)]
      antonyms: [arriver, rester]
    - definition: Se mettre en mouvement ou en marche.
      example: Le moteur est parti du premier coup.
      synonyms: [démarrer]
      antonyms: [s'arrêter]
    - definition: Avoir pour origine.
      example: L'incendie est parti de la cuisine.
      synonyms: [venir, provenir]
    - definition: Cesser d'être visible ou présent.
      example: La tache est partie au lavage.
      synonyms: [disparaître, s'effacer]
- lemma: partout
  category: adv.
  senses:
    - definition: En n'importe quel lieu, sans exception.
      example: J'ai cherché mes clés partout.
      antonyms: [nulle part]
- lemma: parvenir
  category: v.
  etymology: Du latin pervenire.
  senses:
    - definition: Obtenir un résultat après des efforts.
      example: Je suis parvenu à le convaincre.
      synonyms: [réussir, arriver]
      antonyms: [échouer]
    - definition: Atteindre sa destination.
      example: Ils sont parvenus au sommet avant midi.
      synonyms: [arriver, accéder]
- lemma: pascal
  category: adj.
  senses:
    - definition: Qui concerne la fête chrétienne de la Résurrection ou la fête juive de la sortie d'Égypte.
      example: Les routes seront chargées pendant le week-end pascal.
- lemma: passage
  category: n.m.
  senses:
    - definition: Action de traverser un lieu ou de s'y arrêter peu de temps.
      example: Le passage du col est difficile en hiver.
      synonyms: [traversée, franchissement]
    - definition: Endroit par où l'on peut aller d'un lieu à un autre.
      example: Un passage étroit mène à la cour.
      synonyms: [couloir, chemin, ruelle, accès]
    - definition: Fragment d'une œuvre.
      example: Elle nous a lu un passage de son roman.
      synonyms: [extrait, morceau, page]
    - definition: Changement d'un état à un autre.
      example: Le passage à la retraite se prépare.
      synonyms: [transition]
- lemma: passer
  category: v.
  senses:
    - definition: Se déplacer sans s'arrêter devant un point ou à travers un lieu.
      example: Les camions ne passent plus dans le village.
      synonyms: [circuler, transiter]
      antonyms: [s'arrêter]
    - definition: Employer un certain temps.
      example: Elle a passé deux heures à lire.
      synonyms: [employer, consacrer]
    - definition: Avoir lieu.
      labels: [pronominal]
      example: L'histoire se passe à Venise.
      synonyms: [se dérouler, se situer, se produire]
    - definition: Remettre à quelqu'un.
      example: Passe-moi le sel.
      synonyms: [donner, tendre, filer (fam.)]
    - definition: S'écouler ou prendre fin.
      example: La douleur va passer.
      synonyms: [cesser, disparaître, se dissiper]
      antonyms: [durer]
    - definition: Subir un examen, une épreuve.
      example: Elle passe son permis demain.
    - definition: Aller brièvement quelque part.
      example: Je passerai chez toi ce soir.
      synonyms: [venir]
    - definition: Vivre sans quelque chose.
      labels: [pronominal]
      example: Il ne peut pas se passer de café.
      synonyms: [se priver]
- lemma: passion
  category: n.f.
  etymology: Du latin passio, « souffrance ».
  senses:
    - definition: Goût très vif pour une activité.
      example: Elle a la passion des voyages.
      synonyms: [amour, goût, virus (fam.)]
      antonyms: [aversion]
    - definition: Amour intense qui domine la raison.
      example: Il lui a avoué sa passion.
      synonyms: [amour, adoration, flamme (litt.)]
      antonyms: [indifférence]
    - definition: Chaleur que l'on met dans ses paroles ou ses actes.
      example: Elle défend ses idées avec passion.
      synonyms: [ardeur, fougue, ferveur, enthousiasme]
      antonyms: [froideur]
- lemma: patient
  category: adj.
  etymology: Du latin patiens, « qui supporte ».
  senses:
    - definition: Qui sait attendre ou supporter sans s'énerver.
      example: Il est très patient avec les enfants.
      synonyms: [calme, indulgent, tolérant]
      antonyms: [impatient]
    - definition: Mené longtemps sans découragement.
      example: C'est le fruit d'un travail patient.
      synonyms: [persévérant, opiniâtre, assidu]
- lemma: patient
  category: n.
  senses:
    - definition: Personne qui reçoit des soins médicaux.
      example: Le chirurgien rassure son patient.
      synonyms: [malade]
- lemma: patrimoine
  category: n.m.
  etymology: Du latin patrimonium, « héritage du père ».
  senses:
    - definition: Ensemble des biens d'une personne ou d'une famille.
      example: Il a dilapidé le patrimoine familial.
      synonyms: [fortune, héritage, capital, bien]
    - definition: Richesses qu'une collectivité a reçues du passé.
      example: Ces chansons font partie de notre patrimoine.
      synonyms: [héritage]
- lemma: patron
  category: n.
  etymology: Du latin patronus, « protecteur ».
  senses:
    - definition: Personne qui dirige une entreprise ou des employés.
      example: Elle a demandé une augmentation à son patron.
      synonyms: [employeur, chef, directeur, boss (fam.)]
      antonyms: [employé]
    - definition: Saint qui protège une ville, un métier ou ceux qui portent son nom.
      example: Saint Éloi est le patron des orfèvres.
      synonyms: [protecteur]
- lemma: patron
  category: n.m.
  senses:
    - definition: Forme de papier d'après laquelle on taille un vêtement.
      example: Épinglez le patron sur le tissu.
      synonyms: [modèle, gabarit]
- lemma: pause
  category: n.f.
  etymology: Du latin pausa.
  senses:
    - definition: Courte interruption d'une activité.
      example: Faisons une pause de dix minutes.
      synonyms: [arrêt, halte, interruption, break (fam.)]
    - definition: Bref moment où l'on cesse de parler ou de jouer.
      example: L'orateur marqua une pause.
      synonyms: [silence, temps]
- lemma: pauvre
  category: adj.
  etymology: Du latin pauper.
  senses:
    - definition: Qui manque d'argent pour vivre.
      example: Il est né dans une famille pauvre.
      synonyms: [démuni, indigent, nécessiteux, misérable]
      antonyms: [riche, aisé]
    - definition: Qui produit ou contient peu.
      example: Rien ne pousse sur ce sol pauvre.
      synonyms: [stérile, ingrat, maigre]
      antonyms: [fertile, riche]
    - definition: Placé avant le nom, qui inspire la pitié.
      example: Le pauvre homme a tout perdu.
      synonyms: [malheureux, infortuné (litt.)]
- lemma: payer
  category: v.
  etymology: Du latin pacare, « apaiser ».
  senses:
    - definition: Verser l'argent que l'on doit.
      example: J'ai payé la facture.
      synonyms: [régler, acquitter]
      antonyms: [encaisser]
    - definition: Donner à quelqu'un le prix de son travail.
      example: L'entreprise paie bien ses employés.
      synonyms: [rémunérer, rétribuer]
    - definition: Subir les conséquences d'une faute.
      example: Il a payé cher son imprudence.
      synonyms: [expier]
    - definition: Donner un résultat avantageux.
      example: Ses efforts ont fini par payer.
      synonyms: [rapporter, fructifier]
  analogies:
    moyens de payer: [chèque, carte, virement, prélèvement, billet, monnaie]
    ce qu'on paie: [loyer, impôt, amende, salaire, facture, dette]
- lemma: pays
  category: n.m.
  etymology: Du latin pagus, « canton ».
  senses:
    - definition: Territoire d'une nation, délimité par des frontières.
      example: Elle a visité tous les pays d'Europe.
      synonyms: [nation]
    - definition: Région considérée dans ce qu'elle a de propre.
      example: Goûtez les vins du pays.
      synonyms: [région, terroir, coin (fam.)]
    - definition: Lieu où l'on est né.
      example: Il rêve de revoir son pays.
      synonyms: [patrie]
  analogies:
    organisation d'un pays: [capitale, frontière, province, région, gouvernement]
    changer de pays: [émigrer, immigrer, s'expatrier, exil, passeport, visa]
- lemma: paysan
  category: n.
  senses:
    - definition: Personne qui vit de la culture de la terre ou de l'élevage.
      example: Les paysans rentrent les foins.
      synonyms: [agriculteur, cultivateur, fermier]
      antonyms: [citadin]
  analogies:
    travaux du paysan: [labourer, semer, moissonner, faucher, traire, récolter]
    à la ferme: [grange, étable, champ, tracteur, charrue, bétail]
- lemma: peau
  category: n.f.
  etymology: Du latin pellis.
  senses:
    - definition: Tissu souple qui recouvre le corps des humains et des animaux.
      example: Protège ta peau du soleil.
      synonyms: [épiderme]
    - definition: Dépouille d'un animal, préparée pour l'usage.
      example: Elle porte des gants de peau.
      synonyms: [cuir]
    - definition: Enveloppe d'un fruit ou d'un légume.
      example: Retirez la peau des pêches.
      synonyms: [pelure]
  analogies:
    marques sur la peau: [ride, cicatrice, bouton, tatouage, verrue, ampoule]
    constitution de la peau: [derme, épiderme, pore, poil, pigment]
- lemma: pêcher
  category: v.
  etymology: Du latin piscari.
  senses:
    - definition: Prendre ou chercher à prendre des poissons ou d'autres animaux aquatiques.
      example: Il a pêché trois truites.
      synonyms: [prendre, attraper, capturer]
    - definition: Trouver on ne sait où.
      labels: [familier]
      example: Où as-tu pêché cette idée ?
      synonyms: [trouver, dénicher, dégoter (fam.)]
  analogies:
    matériel pour pêcher: [canne, ligne, hameçon, appât, moulinet, filet, épuisette]
- lemma: peindre
  category: v.
  etymology: Du latin pingere.
  senses:
    - definition: Couvrir d'une couche de couleur.
      example: Nous avons peint les volets en bleu.
      synonyms: [badigeonner, laquer, colorer]
    - definition: Représenter avec des couleurs.
      example: Monet a peint son jardin bien des fois.
      synonyms: [représenter, figurer]
    - definition: Faire voir par des mots.
      example: Ce roman peint la vie de province.
      synonyms: [décrire, dépeindre, évoquer]
