- lemma: transformer
  category: v.
  etymology: Du latin transformare.
  senses:
    - definition: Donner un autre aspect ou une autre nature à.
      example: Ce voyage l'a transformé.
      synonyms: [changer, métamorphoser, transfigurer]
      antonyms: [conserver]
    - definition: Faire servir à un autre usage.
      example: Ils ont transformé la grange en atelier.
      synonyms: [convertir, aménager, reconvertir]
- lemma: transmettre
  category: v.
  etymology: Du latin transmittere, « envoyer au-delà ».
  senses:
    - definition: Faire parvenir à quelqu'un.
      example: Je lui transmettrai votre message.
      synonyms: [communiquer, remettre, adresser]
    - definition: Faire passer à ses descendants, à ses successeurs.
      example: Il a transmis son domaine à sa fille.
      synonyms: [léguer, céder, laisser]
    - definition: Faire passer d'un corps à un autre.
      example: Ce moustique transmet le paludisme.
      synonyms: [propager, véhiculer, inoculer]
- lemma: transport
  category: n.m.
  senses:
    - definition: Déplacement de personnes ou de marchandises d'un lieu à un autre.
      example: Le transport des colis se fait par camion.
      synonyms: [acheminement, expédition, transfert]
    - definition: Vive émotion qui met hors de soi.
      labels: [littéraire]
      example: Elle l'accueillit avec des transports de joie.
      synonyms: [élan, effusion, débordement]
  analogies:
    voyageurs: [autobus, métro, tramway, train, avion, taxi]
    marchandises: [fret, cargaison, conteneur, camion, cargo, logistique]
- lemma: travail
  category: n.m.
  senses:
    - definition: Effort soutenu fait pour obtenir un résultat.
      example: Ce jardin demande beaucoup de travail.
      synonyms: [effort, peine, labeur (litt.)]
      antonyms: [repos, oisiveté]
    - definition: Activité par laquelle on gagne sa vie.
      example: Elle cherche un travail.
      synonyms: [emploi, poste, métier, boulot (fam.), job (fam.)]
      antonyms: [chômage]
    - definition: Ce que l'on a à faire ou ce que l'on a fait.
      example: J'ai terminé mon travail.
      synonyms: [tâche, ouvrage, besogne]
    - definition: Au pluriel, opérations de construction ou de réparation.
      example: La rue est fermée pendant les travaux.
      synonyms: [chantier]
  analogies:
    lieux: [bureau, atelier, usine, chantier, magasin]
    carrière: [embauche, contrat, salaire, promotion, licenciement, retraite]
- lemma: travailler
  category: v.
  senses:
    - definition: Fournir un effort suivi, ou exercer un métier.
      example: Elle travaille dix heures par jour.
      synonyms: [bosser (fam.), trimer (fam.), œuvrer (sout.)]
      antonyms: [se reposer, chômer]
    - definition: Soumettre une matière à une action qui lui donne forme.
      example: Il travaille le cuir.
      synonyms: [façonner]
    - definition: Chercher à améliorer par l'exercice.
      example: Travaille ton anglais.
      synonyms: [perfectionner, étudier, potasser (fam.)]
    - definition: Causer du souci à.
      example: Cette histoire me travaille.
      synonyms: [préoccuper, tracasser, tourmenter]
- lemma: travailleur
  category: n.m.
  senses:
    - definition: Personne qui exerce un métier.
      example: Les travailleurs réclament une hausse des salaires.
      synonyms: [salarié, ouvrier, employé]
- lemma: travailleur
  category: adj.
  senses:
    - definition: Qui aime l'effort.
      example: C'est un élève travailleur.
      synonyms: [appliqué, studieux, assidu, bosseur (fam.)]
      antonyms: [paresseux, fainéant]
- lemma: travers
  category: n.m.
  etymology: Du latin transversus, « oblique ».
  senses:
    - definition: Petite imperfection du caractère.
      example: Chacun a ses travers.
      synonyms: [défaut, manie, faiblesse]
      antonyms: [qualité]
    - definition: Dans des locutions, sens de la largeur ou de l'épaisseur, ou direction oblique.
      example: Un arbre est tombé en travers de la route.
- lemma: traverser
  category: v.
  senses:
    - definition: Aller d'un bord à l'autre de.
      example: Nous avons traversé la rivière.
      synonyms: [franchir, passer]
    - definition: Pénétrer de part en part.
      example: La pluie a traversé mon manteau.
      synonyms: [transpercer, percer, pénétrer]
    - definition: Passer par une période.
      example: Le pays traverse une crise.
      synonyms: [vivre, connaître, subir]
- lemma: très
  category: adv.
  etymology: Du latin trans, « au-delà ».
  senses:
    - definition: À un haut degré.
      example: Elle est très contente.
      synonyms: [extrêmement, bien, fort (sout.), drôlement (fam.), vachement (fam.)]
      antonyms: [peu]
- lemma: tribunal
  category: n.m.
  etymology: Mot latin désignant l'estrade des magistrats.
  senses:
    - definition: Ensemble de magistrats chargés de rendre la justice ; lieu où ils siègent.
      example: Le tribunal l'a condamné à une amende.
      synonyms: [cour, juridiction, justice]
  analogies:
    acteurs: [juge, procureur, avocat, greffier, juré, prévenu, témoin]
    procès: [audience, plaidoirie, réquisitoire, verdict, jugement, appel]
- lemma: triste
  category: adj.
  etymology: Du latin tristis.
  senses:
    - definition: Qui a du chagrin.
      example: Il est triste depuis ton départ.
      synonyms: [malheureux, mélancolique, morose, abattu, cafardeux (fam.)]
      antonyms: [gai, joyeux]
    - definition: Qui fait de la peine.
      example: J'ai appris une triste nouvelle.
      synonyms: [douloureux, pénible, affligeant, navrant]
      antonyms: [heureux, réjouissant]
    - definition: Sans éclat ni gaieté.
      example: Ce quartier est triste en hiver.
      synonyms: [morne, sinistre, lugubre, terne]
      antonyms: [riant]
- lemma: troisième
  category: adj.
  senses:
    - definition: Qui vient juste après le deuxième.
      example: Mars est le troisième mois de l'année.
- lemma: tromper
  category: v.
  senses:
    - definition: Faire croire à quelqu'un ce qui est faux.
      example: Le vendeur nous a trompés.
      synonyms: [duper, berner, abuser, leurrer, rouler (fam.)]
      antonyms: [détromper]
    - definition: Commettre une erreur.
      labels: [pronominal]
      example: Tout le monde peut se tromper.
      synonyms: [se méprendre (sout.), se fourvoyer (sout.), se planter (fam.)]
    - definition: Être infidèle à son conjoint.
      example: Il trompe sa femme.
      synonyms: [trahir]
    - definition: Échapper à une surveillance.
      example: Elle a trompé la vigilance des gardiens.
      synonyms: [déjouer, endormir]
- lemma: trop
  category: adv.
  senses:
    - definition: Plus qu'il ne faut.
      example: Ce café est trop sucré.
      synonyms: [excessivement, exagérément]
      antonyms: [insuffisamment]
    - definition: À un très haut degré.
      labels: [familier]
      example: Ce chaton est trop mignon.
      synonyms: [très, tellement, vraiment]
- lemma: trou
  category: n.m.
  senses:
    - definition: Enfoncement dans une surface.
      example: Les ouvriers ont creusé un trou dans le jardin.
      synonyms: [creux, cavité, excavation, fosse]
      antonyms: [bosse]
    - definition: Vide qui traverse une chose de part en part.
      example: Il regarde par un trou de la palissade.
      synonyms: [ouverture, orifice, brèche, fente]
    - definition: Ce qui manque dans un ensemble.
      example: Il y a un trou dans son récit.
      synonyms: [lacune, vide, blanc]
    - definition: Localité isolée.
      labels: [familier]
      example: Il n'est jamais sorti de son trou.
      synonyms: [bled (fam.), patelin (fam.)]
  analogies:
    dans le sol: [puits, terrier, cratère, gouffre, ornière]
    en faire: [creuser, percer, forer, perforer, poinçonner]
- lemma: trouble
  category: n.m.
  senses:
    - definition: Émotion qui fait perdre son assurance.
      example: Elle n'a pu cacher son trouble.
      synonyms: [émoi, embarras, confusion, désarroi]
      antonyms: [sérénité]
    - definition: Mauvais fonctionnement d'un organe ou de l'esprit.
      example: Il souffre d'un trouble de la vision.
      synonyms: [dérèglement, anomalie, dysfonctionnement]
    - definition: Au pluriel, agitation dans un pays.
      example: Des troubles ont éclaté dans la capitale.
      synonyms: [émeute, désordre]
- lemma: trouble
  category: adj.
  senses:
    - definition: Qui manque de transparence ou de netteté.
      example: L'eau de l'étang est trouble.
      synonyms: [boueux, opaque, vaseux]
      antonyms: [limpide, clair]
    - definition: Qui éveille les soupçons.
      example: Il a un passé trouble.
      synonyms: [louche, suspect, douteux, équivoque]
- lemma: troupe
  category: n.f.
  senses:
    - definition: Groupe de soldats.
      example: Les troupes ont franchi la frontière.
      synonyms: [armée, unité, force]
    - definition: Groupe d'artistes qui se produisent ensemble.
      example: La troupe part en tournée.
      synonyms: [compagnie]
    - definition: Ensemble de personnes ou d'animaux qui vont ensemble.
      example: Une troupe d'enfants le suivait.
      synonyms: [bande, groupe, ribambelle]
- lemma: trouver
  category: v.
  senses:
    - definition: Découvrir ce que l'on cherchait, ou rencontrer par hasard.
      example: J'ai trouvé un bel appartement.
      synonyms: [découvrir, dénicher, dégoter (fam.)]
      antonyms: [perdre]
    - definition: Parvenir à une idée par la réflexion.
      example: Elle a trouvé un moyen de le convaincre.
      synonyms: [imaginer, inventer, concevoir]
    - definition: Avoir telle opinion.
      example: Je trouve ce film trop long.
      synonyms: [juger, estimer]
    - definition: Être en tel lieu ou dans tel état.
      labels: [pronominal]
      example: La gare se trouve à deux pas.
      synonyms: [se situer, être]
- lemma: truc
  category: n.m.
  senses:
    - definition: Ce que l'on ne sait pas ou ne veut pas nommer.
      labels: [familier]
      example: À quoi sert ce truc ?
      synonyms: [chose, objet, machin (fam.), bidule (fam.)]
    - definition: Moyen habile.
      labels: [familier]
      example: Je connais un truc pour enlever les taches.
      synonyms: [astuce, procédé, recette, combine (fam.)]
- lemma: tuer
  category: v.
  senses:
    - definition: Faire mourir de façon violente.
      example: Les bandits ont tué le gardien.
      synonyms: [assassiner, abattre, exécuter, supprimer, descendre (fam.)]
      antonyms: [épargner]
    - definition: Causer la disparition de.
      example: La routine tue l'enthousiasme.
      synonyms: [détruire, étouffer, anéantir, ruiner]
    - definition: Accabler de fatigue.
      labels: [familier]
      example: Ces escaliers me tuent.
      synonyms: [épuiser, exténuer, éreinter, crever (fam.)]
- lemma: type
  category: n.m.
  etymology: Du grec tupos, « empreinte, modèle ».
  senses:
    - definition: Ensemble de traits qui définissent une catégorie.
      example: Quel type de voiture cherchez-vous ?
      synonyms: [genre, sorte, modèle, catégorie]
    - definition: Être ou chose qui réunit au plus haut point les traits de sa catégorie.
      example: C'est le type même du savant distrait.
      synonyms: [modèle, archétype, exemple, incarnation]
    - definition: Homme quelconque.
      labels: [familier]
      example: Un type m'a demandé l'heure.
      synonyms: [individu, homme, gars (fam.), mec (fam.), bonhomme (fam.)]
- lemma: œuf
  category: n.m.
  etymology: Du latin ovum.
  senses:
    - definition: Corps à coquille pondu par les oiseaux, notamment celui de la poule, que l'on mange.
      example: Cassez trois œufs dans un bol.
    - definition: Cellule née de la fécondation, d'où se développe un être vivant.
      labels: [biologie]
      example: L'œuf commence aussitôt à se diviser.
      synonyms: [zygote]
  analogies:
    parties: [coquille, blanc, jaune, germe, albumen]
    en cuisine: [omelette, meringue, mayonnaise, coquetier, pocher, mollet]
    au nid: [pondre, couver, éclore, couvée, poussin]
- lemma: union
  category: n.f.
  senses:
    - definition: Fait de se joindre pour former un tout ou agir d'un commun accord.
      example: L'union des deux partis a permis la victoire.
      synonyms: [alliance, entente, fusion, rapprochement]
      antonyms: [division, désunion]
    - definition: Vie commune de deux conjoints.
      example: Trois enfants sont nés de cette union.
      synonyms: [mariage]
      antonyms: [divorce]
    - definition: Groupement de personnes ou d'États.
      example: Il préside l'union des commerçants.
      synonyms: [association, fédération, ligue]
- lemma: unique
  category: adj.
  etymology: Du latin unicus.
  senses:
    - definition: Dont il n'existe pas d'autre.
      example: C'est son unique défaut.
      synonyms: [seul]
      antonyms: [multiple]
    - definition: Qui n'a pas son pareil.
      example: Elle a un talent unique.
      synonyms: [exceptionnel, incomparable, inimitable, singulier]
      antonyms: [banal, commun]
- lemma: uniquement
  category: adv.
  senses:
    - definition: À l'exclusion de toute autre chose.
      example: Il boit uniquement de l'eau.
      synonyms: [seulement, exclusivement]
- lemma: unir
  category: v.
  etymology: Du latin unire.
  senses:
    - definition: Mettre ensemble pour former un tout.
      example: Unissons nos forces.
      synonyms: [joindre, associer, rassembler, conjuguer]
      antonyms: [diviser, séparer]
    - definition: Attacher par un sentiment ou par le mariage.
      example: Une longue amitié les unit.
      synonyms: [lier, rapprocher, souder]
      antonyms: [désunir, opposer]
- lemma: unité
  category: n.f.
  etymology: Du latin unitas.
  senses:
    - definition: Caractère de ce qui forme un tout.
      example: Il veut préserver l'unité du groupe.
      synonyms: [cohésion, cohérence, harmonie]
      antonyms: [division]
    - definition: Grandeur qui sert de base pour mesurer les autres.
      example: Le mètre est une unité de longueur.
    - definition: Élément d'un ensemble, compté à part.
      example: Ces stylos sont vendus à l'unité.
      synonyms: [pièce]
    - definition: Groupe organisé au sein d'une armée, d'un établissement.
      example: Le soldat a rejoint son unité.
      synonyms: [formation, corps, régiment]
  analogies:
    mesures: [mètre, gramme, litre, seconde, watt, volt, degré]
- lemma: univers
  category: n.m.
  etymology: Du latin universum, « le tout ».
  senses:
    - definition: Ensemble de tout ce qui existe.
      example: Les astronomes étudient l'origine de l'univers.
      synonyms: [cosmos, monde]
    - definition: Cadre réel ou imaginaire propre à quelqu'un, à une activité.
      example: Elle découvre l'univers de la mode.
      synonyms: [monde, milieu, domaine, sphère]
  analogies:
    astres: [galaxie, étoile, planète, comète, nébuleuse, astéroïde]
    étude: [astronomie, cosmologie, télescope, observatoire, sonde]
- lemma: université
  category: n.f.
  etymology: Du latin médiéval universitas, « communauté ».
  senses:
    - definition: Établissement d'enseignement supérieur et de recherche.
      example: Elle entre à l'université en septembre.
      synonyms: [faculté, fac (fam.)]
  analogies:
    diplômes: [licence, master, maîtrise, doctorat, thèse]
    vie étudiante: [campus, amphithéâtre, cours, semestre, bourse, examen]
- lemma: urgence
  category: n.f.
  senses:
    - definition: Nécessité d'agir sans attendre.
      example: Il a compris l'urgence de la situation.
    - definition: Cas qui demande des soins ou une intervention sans délai.
      example: Le médecin a été appelé pour une urgence.
    - definition: Au pluriel, service d'un hôpital qui accueille les cas pressants.
      example: On l'a conduit aux urgences.
- lemma: usage
  category: n.m.
  senses:
    - definition: Fait de se servir de quelque chose.
      example: L'usage du téléphone est interdit.
      synonyms: [utilisation, emploi]
    - definition: Ce à quoi sert une chose.
      example: J'ignore l'usage de cet outil.
      synonyms: [fonction, destination, utilité]
    - definition: Pratique habituelle dans un groupe ou dans une langue.
      example: Respectez les usages du pays.
      synonyms: [coutume, tradition, habitude, convention]
- lemma: user
  category: v.
  senses:
    - definition: Détériorer peu à peu par le frottement ou l'emploi.
      example: Il a usé ses manches.
      synonyms: [élimer, râper, abîmer]
    - definition: Diminuer les forces de.
      example: Ce métier l'a usé.
      synonyms: [épuiser, miner, affaiblir]
    - definition: Avoir recours à.
      labels: [soutenu]
      example: Elle a usé de son influence.
      synonyms: [se servir, jouer]
- lemma: usine
  category: n.f.
  etymology: Du latin officina, « atelier ».
  senses:
    - definition: Établissement où l'on fabrique des produits à l'aide de machines.
      example: Cette usine emploie mille personnes.
      synonyms: [fabrique, manufacture]
  analogies:
    sortes: [aciérie, raffinerie, fonderie, filature, scierie, conserverie]
    production: [atelier, chaîne, machine, robot, ouvrier, contremaître]
- lemma: utile
  category: adj.
  etymology: Du latin utilis.
  senses:
    - definition: Qui rend service, qui répond à un besoin.
      example: Tes conseils m'ont été utiles.
      synonyms: [profitable, précieux, bénéfique, salutaire]
      antonyms: [inutile, superflu, nuisible]
- lemma: utilisation
  category: n.f.
  senses:
    - definition: Action ou manière de se servir de quelque chose.
      example: L'utilisation de cet appareil est simple.
      synonyms: [emploi, usage, maniement]
- lemma: utiliser
  category: v.
  senses:
    - definition: Se servir de quelque chose.
      example: Utilisez un couteau bien aiguisé.
      synonyms: [employer, prendre]
    - definition: Tirer parti de quelqu'un ou de quelque chose.
      example: Il a su utiliser cette occasion.
      synonyms: [exploiter]
      antonyms: [négliger]
- lemma: œuvrer
  category: v.
  senses:
    - definition: Consacrer ses efforts à une cause.
      example: Elle œuvre pour la paix.
      synonyms: [travailler, agir, militer]
- lemma: œuvre
  category: n.f.
  etymology: Du latin opera, « travail ».
  senses:
    - definition: Ce que produit un artiste ou un écrivain.
      example: Ce roman est son œuvre la plus connue.
      synonyms: [ouvrage, création, production, réalisation]
    - definition: Activité tournée vers un but ; son résultat.
      example: Les ouvriers se mettent à l'œuvre.
      synonyms: [ouvrage, travail, tâche]
    - definition: Organisation charitable.
      example: Il a légué ses biens à une œuvre.
      synonyms: [fondation, association]
  analogies:
    productions artistiques: [tableau, sculpture, roman, poème, symphonie, film]
    étapes: [inspiration, esquisse, ébauche, retouche, achèvement]
- lemma: vacance
  category: n.f.
  etymology: De vacant, du latin vacare, « être vide, être libre ».
  senses:
    - definition: Au pluriel, période où l'on cesse le travail ou les études pour se reposer.
      example: Nous prenons nos vacances en août.
      synonyms: [congé]
    - definition: État d'un poste sans titulaire.
      example: Sa démission entraîne la vacance du siège.
  analogies:
    partir: [valise, voyage, séjour, tourisme, croisière]
    se loger: [hôtel, camping, gîte, location, chalet]
- lemma: vague
  category: n.f.
  senses:
    - definition: Masse d'eau qui se soulève et retombe à la surface de la mer, d'un lac.
      example: Une vague a renversé la barque.
      synonyms: [lame, rouleau, déferlante]
    - definition: Phénomène qui se propage soudain avec ampleur.
      example: Une vague de touristes envahit la ville.
      synonyms: [flot, afflux, marée, déferlement]
  analogies:
    mer: [houle, ressac, écume, embrun, clapotis, tsunami]
    mouvements: [déferler, onduler, se briser, refluer, moutonner]
- lemma: vague
  category: adj.
  etymology: Du latin vagus, « errant ».
  senses:
    - definition: Qui manque de netteté.
      example: J'en garde un souvenir vague.
      synonyms: [flou, imprécis, confus, indistinct]
      antonyms: [précis, net]
