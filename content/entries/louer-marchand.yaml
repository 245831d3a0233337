- lemma: louer
  category: v.
  etymology: Du latin locare, « placer », pour la location, et laudare pour l'éloge.
  senses:
    - definition: Obtenir pour un temps, en payant, l'usage d'un bien.
      example: Nous avons loué un bateau pour la semaine.
      synonyms: [affréter]
    - definition: Céder pour un temps l'usage d'un bien contre paiement.
      example: Elle loue une chambre à des étudiants.
    - definition: Dire tout le bien que l'on pense de quelqu'un ou de quelque chose.
      example: Chacun loue son courage.
      synonyms: [vanter, saluer, célébrer, exalter]
      antonyms: [blâmer, critiquer]
- lemma: louis
  category: n.m.
  etymology: Du nom de Louis XIII.
  senses:
    - definition: Ancienne pièce d'or française à l'effigie du roi.
      example: On a trouvé vingt louis sous le plancher.
- lemma: lourd
  category: adj.
  senses:
    - definition: Difficile à porter à cause de son poids.
      example: Ce carton est trop lourd pour moi.
      synonyms: [pesant]
      antonyms: [léger]
    - definition: Difficile à supporter par son importance.
      example: Elle a de lourdes responsabilités.
      synonyms: [écrasant, accablant, grave, gros]
    - definition: Qui manque de finesse.
      example: Ses plaisanteries sont un peu lourdes.
      synonyms: [grossier, maladroit, balourd]
      antonyms: [fin, subtil]
    - definition: Chaud et humide, en parlant du temps.
      example: L'air est lourd, l'orage approche.
      synonyms: [étouffant, oppressant, orageux]
- lemma: lumière
  category: n.f.
  etymology: Du latin luminaria, « flambeaux ».
  senses:
    - definition: Rayonnement qui rend les choses visibles.
      example: La lumière du matin entre dans la chambre.
      synonyms: [clarté, lueur, éclat, luminosité, rayonnement, brillance]
      antonyms: [obscurité, ombre]
    - definition: Appareil ou installation qui éclaire.
      example: Éteins la lumière en sortant.
      synonyms: [lampe, éclairage, électricité, loupiote (fam.)]
    - definition: Ce qui rend une affaire compréhensible.
      labels: [figuré]
      example: Ce témoignage apporte une lumière nouvelle sur l'accident.
      synonyms: [éclairage, éclaircissement, explication]
    - definition: Au pluriel, savoir qui aide à comprendre.
      labels: [figuré]
      example: J'ai besoin de vos lumières.
      synonyms: [connaissance, compétence]
    - definition: Personne d'une grande intelligence, surtout dans une phrase négative.
      labels: [familier]
      example: Il est serviable, mais ce n'est pas une lumière.
      synonyms: [génie, aigle, phénix]
  analogies:
    jeux de lumière: [reflet, halo, rayon, pénombre, contre-jour, clair-obscur, miroitement]
    sources de lumière: [soleil, lampe, bougie, phare, projecteur, lanterne, torche]
    émettre de la lumière: [briller, luire, scintiller, étinceler, éblouir, éclairer]
- lemma: lundi
  category: n.m.
  etymology: Du latin Lunae dies, « jour de la Lune ».
  senses:
    - definition: Premier jour de la semaine, qui suit le dimanche.
      example: La boutique est fermée le lundi.
- lemma: lune
  category: n.f.
  etymology: Du latin luna.
  senses:
    - definition: Astre qui tourne autour de la Terre et l'éclaire la nuit en renvoyant les rayons du Soleil.
      example: La lune est pleine ce soir.
    - definition: Corps naturel en orbite autour d'une planète.
      example: Mars possède deux lunes.
      synonyms: [satellite]
  analogies:
    aspects de la lune: [croissant, quartier, phase, éclipse, halo]
    exploration de la Lune: [astronaute, fusée, alunir, cratère, orbite]
- lemma: lunette
  category: n.f.
  etymology: Diminutif de lune, à cause de la forme ronde.
  senses:
    - definition: Au pluriel, paire de verres montés que l'on pose sur le nez pour corriger ou protéger la vue.
      example: Je ne peux pas lire sans mes lunettes.
      synonyms: [verre]
    - definition: Instrument d'optique en forme de tube, qui grossit les objets lointains.
      example: Il observe Saturne avec une lunette.
      synonyms: [longue-vue, télescope]
  analogies:
    parties des lunettes: [monture, verre, branche, charnière, plaquette]
    troubles de la vue: [myopie, presbytie, astigmatisme, hypermétropie, strabisme]
- lemma: lutter
  category: v.
  etymology: Du latin luctari.
  senses:
    - definition: Faire des efforts soutenus pour vaincre un obstacle ou défendre une cause.
      example: Elle lutte pour l'égalité des salaires.
      synonyms: [se battre, combattre, militer, batailler]
      antonyms: [capituler, céder]
    - definition: Affronter un adversaire corps à corps.
      example: Les deux garçons luttaient dans le sable.
      synonyms: [se battre, s'empoigner, se bagarrer (fam.)]
- lemma: lycée
  category: n.m.
  etymology: Du grec Lukeion, gymnase d'Athènes où enseignait Aristote.
  senses:
    - definition: Établissement d'enseignement secondaire qui prépare au baccalauréat.
      example: Ma fille entre au lycée en septembre.
      synonyms: [bahut (fam.), gymnase (Suisse), athénée (Belgique)]
  analogies:
    personnes du lycée: [lycéen, professeur, proviseur, surveillant, interne]
    études au lycée: [seconde, première, terminale, baccalauréat, dissertation]
- lemma: machine
  category: n.f.
  etymology: Du latin machina, « engin, invention ».
  senses:
    - definition: Assemblage de pièces qui utilise de l'énergie pour accomplir un travail.
      example: Cette machine remplit mille bouteilles à l'heure.
      synonyms: [appareil, engin, dispositif, automate]
    - definition: Grande organisation au fonctionnement impersonnel.
      labels: [figuré]
      example: La machine administrative est lente.
      synonyms: [appareil, système, mécanique]
  analogies:
    pièces d'une machine: [moteur, engrenage, piston, courroie, levier, rouage]
    entretenir une machine: [régler, graisser, réparer, dépanner, réviser]
- lemma: madame
  category: n.f.
  senses:
    - definition: Titre que l'on donne à une femme à qui l'on s'adresse ou dont on parle.
      example: Bonjour, madame, que désirez-vous ?
- lemma: mademoiselle
  category: n.f.
  senses:
    - definition: Titre que l'on donne à une jeune fille et, traditionnellement, à une femme non mariée.
      example: Mademoiselle, vous oubliez votre écharpe !
- lemma: magasin
  category: n.m.
  etymology: De l'arabe makhâzin, « entrepôts ».
  senses:
    - definition: Établissement où l'on expose et vend des marchandises.
      example: Le magasin ouvre à neuf heures.
      synonyms: [boutique, commerce, échoppe]
    - definition: Lieu où l'on conserve des stocks.
      example: Les pièces sont rangées dans le magasin de l'usine.
      synonyms: [entrepôt, dépôt, réserve]
  analogies:
    sortes de magasins: [épicerie, supermarché, librairie, quincaillerie, bazar, boulangerie]
    dans un magasin: [vitrine, rayon, caisse, comptoir, vendeur, client]
- lemma: magazine
  category: n.m.
  etymology: Mot anglais, lui-même emprunté au français magasin.
  senses:
    - definition: Publication périodique, généralement illustrée.
      example: Elle feuillette un magazine dans la salle d'attente.
      synonyms: [revue, périodique, hebdomadaire, mensuel]
    - definition: Émission régulière consacrée à un domaine.
      example: Il présente un magazine scientifique à la radio.
      synonyms: [émission, programme]
- lemma: magnifique
  category: adj.
  etymology: Du latin magnificus, « qui fait de grandes choses ».
  senses:
    - definition: D'une beauté éclatante.
      example: D'ici, la vue est magnifique.
      synonyms: [splendide, superbe, grandiose, somptueux, sublime]
      antonyms: [affreux, horrible]
    - definition: Digne d'admiration par sa qualité.
      example: Vous avez fait un travail magnifique.
      synonyms: [remarquable, admirable, excellent, formidable]
      antonyms: [lamentable]
- lemma: mai
  category: n.m.
  etymology: Du latin Maius, mois de la déesse Maia.
  senses:
    - definition: Cinquième mois de l'année.
      example: Le muguet fleurit en mai.
- lemma: main
  category: n.f.
  etymology: Du latin manus.
  senses:
    - definition: Extrémité du bras, munie de cinq doigts, qui sert à toucher et à saisir.
      example: Lave-toi les mains avant de manger.
      synonyms: [menotte (fam.), patte (fam.), paluche (fam.), pogne (pop.)]
    - definition: Manière de faire où se reconnaît l'habileté de quelqu'un.
      example: On reconnaît dans ce portrait la main du maître.
      synonyms: [patte, griffe, touche, style]
    - definition: Ensemble des cartes que détient un joueur.
      example: Avec trois as, j'avais une belle main.
      synonyms: [jeu]
  analogies:
    parties de la main: [paume, doigt, pouce, index, phalange, ongle, poignet]
    gestes de la main: [saisir, caresser, applaudir, serrer, palper, gifler]
    couvrir la main: [gant, moufle, mitaine, manchon, gantelet]
- lemma: maintenant
  category: adv.
  senses:
    - definition: Au moment où l'on parle.
      example: Elle vit maintenant à Nantes.
      synonyms: [à présent, actuellement, aujourd'hui, désormais, présentement]
      antonyms: [autrefois]
    - definition: Sans attendre davantage.
      example: Il faut partir maintenant.
      synonyms: [immédiatement, tout de suite, sur-le-champ]
- lemma: maintenir
  category: v.
  senses:
    - definition: Faire durer dans le même état.
      example: Il faut maintenir la paix.
      synonyms: [préserver, conserver, sauvegarder, entretenir]
      antonyms: [rompre]
    - definition: Empêcher de bouger ou de tomber.
      example: Deux poutres maintiennent le mur.
      synonyms: [soutenir, retenir, fixer, caler]
    - definition: Continuer d'affirmer.
      example: Je maintiens que j'ai raison.
      synonyms: [soutenir, répéter, confirmer]
- lemma: maire
  category: n.
  etymology: Du latin major, « plus grand ».
  senses:
    - definition: Personne élue pour diriger une commune.
      example: Le maire a inauguré la nouvelle école.
      synonyms: [bourgmestre (Belgique), syndic (Suisse), édile (sout.)]
- lemma: maison
  category: n.f.
  etymology: Du latin mansio, « séjour ».
  senses:
    - definition: Bâtiment d'habitation, souvent destiné à une seule famille.
      example: Ils ont acheté une maison avec un jardin.
      synonyms: [demeure, habitation, pavillon, villa, baraque (fam.)]
    - definition: Lieu où l'on vit avec les siens.
      example: Il a quitté la maison à dix-huit ans.
      synonyms: [foyer, domicile, logis (litt.), bercail (fam.)]
    - definition: Entreprise commerciale.
      example: Notre maison a été fondée en 1920.
      synonyms: [entreprise, société, établissement, firme]
    - definition: Famille noble ou régnante.
      example: Elle descend de la maison de Savoie.
      synonyms: [dynastie, lignée]
  analogies:
    parties de la maison: [toit, façade, cave, grenier, escalier, cuisine, salon, chambre]
    sortes de maisons: [chalet, chaumière, villa, manoir, mas, bungalow]
    bâtir une maison: [architecte, maçon, charpentier, couvreur, chantier, fondation]
- lemma: maître
  category: n.m.
  etymology: Du latin magister.
  senses:
    - definition: Celui qui commande ou qui possède.
      example: Le maître du domaine nous a reçus.
      synonyms: [propriétaire, seigneur, patron]
      antonyms: [serviteur, esclave]
    - definition: Celui qui enseigne, en particulier à l'école primaire.
      example: Le maître écrit la date au tableau.
      synonyms: [instituteur, enseignant, professeur]
      antonyms: [élève]
    - definition: Celui qui excelle dans un art et sert de modèle.
      example: C'est un maître du roman policier.
      synonyms: [virtuose, expert, génie, as (fam.)]
    - definition: Titre donné aux avocats et aux notaires.
      example: Maître, vous avez la parole.
- lemma: majeur
  category: adj.
  etymology: Du latin major, « plus grand ».
  senses:
    - definition: Très important.
      example: L'eau est un enjeu majeur.
      synonyms: [capital, essentiel, primordial, crucial]
      antonyms: [mineur, secondaire]
    - definition: Qui a l'âge légal pour exercer tous ses droits.
      example: Tu voteras quand tu seras majeur.
      synonyms: [adulte]
      antonyms: [mineur]
- lemma: majorité
  category: n.f.
  senses:
    - definition: La plus grande partie d'un ensemble.
      example: La majorité des élèves vient à pied.
      synonyms: [plupart]
      antonyms: [minorité]
    - definition: Nombre de voix qui l'emporte dans un vote, ou camp qui le réunit.
      example: La majorité a voté le budget.
      antonyms: [opposition, minorité]
    - definition: Âge auquel la loi reconnaît à chacun tous ses droits.
      example: Il héritera à sa majorité.
- lemma: mal
  category: adv.
  etymology: Du latin male.
  senses:
    - definition: D'une façon qui ne convient pas ou ne satisfait pas.
      example: Ce travail est mal fait.
      synonyms: [incorrectement, imparfaitement, maladroitement]
      antonyms: [bien]
    - definition: Avec peine.
      example: Je comprends mal sa décision.
      synonyms: [difficilement]
      antonyms: [facilement]
- lemma: mal
  category: n.m.
  etymology: Du latin malum.
  senses:
    - definition: Souffrance du corps.
      example: Ce mal l'empêche de dormir.
      synonyms: [douleur, souffrance]
    - definition: Ce qui nuit à quelqu'un.
      example: Cette rumeur lui a fait du mal.
      synonyms: [tort]
      antonyms: [bien]
    - definition: Effort pénible.
      example: J'ai eu du mal à le convaincre.
      synonyms: [peine, difficulté]
    - definition: Ce que la morale condamne.
      example: Il ne distingue pas le bien du mal.
      antonyms: [bien]
- lemma: malade
  category: adj.
  etymology: Du latin male habitus, « en mauvais état ».
  senses:
    - definition: Dont la santé est altérée.
      example: Elle est malade depuis lundi.
      synonyms: [souffrant, indisposé, patraque (fam.)]
      antonyms: [bien portant, sain]
    - definition: Qui a perdu le sens commun.
      labels: [familier]
      example: Tu es malade de rouler si vite !
      synonyms: [fou, cinglé (fam.), dingue (fam.)]
- lemma: malade
  category: n.
  senses:
    - definition: Personne dont la santé est altérée.
      example: Le médecin visite ses malades.
      synonyms: [patient]
- lemma: maladie
  category: n.f.
  senses:
    - definition: Altération de la santé, qui se reconnaît à certains symptômes.
      example: Cette maladie se soigne très bien.
      synonyms: [affection, pathologie, mal, trouble]
      antonyms: [santé]
    - definition: Habitude excessive dont on ne peut se défaire.
      labels: [figuré]
      example: Il a la maladie du rangement.
      synonyms: [manie, obsession]
  analogies:
    maladies courantes: [grippe, rhume, angine, bronchite, varicelle, diabète]
    cours d'une maladie: [contagion, incubation, symptôme, diagnostic, rechute, convalescence, guérison]
- lemma: malheur
  category: n.m.
  etymology: De mal et heur, « sort, chance ».
  senses:
    - definition: Événement qui frappe cruellement quelqu'un.
      example: Un grand malheur a touché cette famille.
      synonyms: [drame, épreuve, catastrophe, tragédie]
    - definition: Situation de profonde souffrance ou de sort contraire.
      example: Ils sont restés unis dans le malheur.
      synonyms: [adversité, détresse, infortune (litt.)]
      antonyms: [bonheur]
- lemma: malheureusement
  category: adv.
  senses:
    - definition: D'une manière que l'on regrette, par un sort contraire.
      example: Je ne pourrai malheureusement pas venir.
      synonyms: [hélas]
      antonyms: [heureusement]
- lemma: malheureux
  category: adj.
  senses:
    - definition: Qui souffre moralement.
      example: Il est très malheureux depuis son départ.
      synonyms: [triste, affligé, abattu]
      antonyms: [heureux]
    - definition: Qui a des suites fâcheuses.
      example: Elle a eu un mot malheureux.
      synonyms: [regrettable, fâcheux, malencontreux, maladroit]
    - definition: Qui ne mérite pas qu'on s'y arrête.
      example: Tant d'histoires pour un malheureux euro !
      synonyms: [misérable, pauvre, petit]
- lemma: maman
  category: n.f.
  senses:
    - definition: Nom affectueux que l'on donne à sa mère.
      example: Le petit réclame sa maman.
      synonyms: [mère]
- lemma: manche
  category: n.f.
  etymology: Du latin manica, de manus, « main ».
  senses:
    - definition: Partie d'un vêtement qui couvre le bras.
      example: Il retrousse ses manches.
    - definition: Chacune des parties successives d'un jeu ou d'une compétition.
      example: Elle a remporté la première manche.
      synonyms: [set, partie]
- lemma: manche
  category: n.m.
  senses:
    - definition: Partie allongée par laquelle on tient un outil ou un instrument.
      example: Le manche de la casserole est brûlant.
      synonyms: [poignée]
- lemma: mandat
  category: n.m.
  etymology: Du latin mandatum, « charge confiée ».
  senses:
    - definition: Fonction confiée à un élu, ou durée de cette fonction.
      example: La présidente achève son second mandat.
    - definition: Pouvoir donné à quelqu'un d'agir au nom d'un autre.
      example: Il a reçu mandat de vendre la maison.
      synonyms: [procuration, pouvoir, mission, délégation]
    - definition: Ordre écrit délivré par un juge.
      example: Un mandat d'arrêt a été lancé contre lui.
- lemma: manger
  category: v.
  etymology: Du latin manducare, « mâcher ».
  senses:
    - definition: Mâcher et avaler un aliment.
      example: Elle mange une pomme.
      synonyms: [croquer, déguster, dévorer, avaler, bouffer (fam.)]
    - definition: Prendre un repas.
      example: Nous mangeons souvent au restaurant.
      synonyms: [déjeuner, dîner, se restaurer (sout.)]
      antonyms: [jeûner]
    - definition: Faire disparaître peu à peu.
      labels: [figuré]
      example: Les travaux ont mangé toutes nos économies.
      synonyms: [engloutir, absorber, dévorer]
  analogies:
    façons de manger: [grignoter, picorer, savourer, mastiquer, engloutir, s'empiffrer (fam.)]
    envie de manger: [faim, appétit, fringale, gourmandise, voracité]
- lemma: manière
  category: n.f.
  senses:
    - definition: Forme particulière que prend une action.
      example: Il y a plusieurs manières de résoudre ce problème.
      synonyms: [façon, méthode, moyen, procédé]
    - definition: Au pluriel, comportement en société.
      example: Je n'aime pas ses manières.
      synonyms: [façon, attitude, conduite]
- lemma: manifestation
  category: n.f.
  senses:
    - definition: Rassemblement public destiné à faire entendre une opinion ou une revendication.
      example: La manifestation a traversé le centre-ville.
      synonyms: [défilé, cortège, marche, manif (fam.)]
    - definition: Signe par lequel une chose se laisse voir.
      example: Ces manifestations d'amitié m'ont touché.
      synonyms: [marque, témoignage, démonstration, expression]
    - definition: Événement culturel, commercial ou sportif ouvert au public.
      example: Cette manifestation attire des milliers de visiteurs.
      synonyms: [événement, festival, rencontre]
- lemma: manquer
  category: v.
  etymology: De l'italien mancare, « faire défaut ».
  senses:
    - definition: Être absent ou en quantité insuffisante.
      example: L'eau commence à manquer.
      synonyms: [faire défaut, se raréfier]
      antonyms: [abonder]
    - definition: Ne pas avoir assez de quelque chose.
      example: Il manque de patience.
      antonyms: [déborder, regorger]
    - definition: Ne pas atteindre, ne pas réussir ou laisser passer.
      example: J'ai manqué mon train.
      synonyms: [rater, louper (fam.)]
      antonyms: [attraper]
    - definition: Causer du regret par son absence.
      example: Mes amis me manquent.
    - definition: Être tout près de faire quelque chose.
      example: Elle a manqué tomber.
      synonyms: [faillir]
- lemma: manteau
  category: n.m.
  etymology: Du latin mantellum.
  senses:
    - definition: Vêtement long et chaud que l'on porte dehors par-dessus les autres.
      example: Mets ton manteau, il gèle.
      synonyms: [pardessus, paletot, pelisse]
    - definition: Ce qui recouvre entièrement une étendue.
      labels: [figuré]
      example: Un manteau de neige couvre la plaine.
      synonyms: [couche, tapis, voile]
  analogies:
    vêtements de dessus: [imperméable, parka, caban, cape, anorak, doudoune]
    parties d'un manteau: [col, capuche, doublure, revers, manche, poche]
- lemma: manuel
  category: adj.
  etymology: Du latin manualis, de manus, « main ».
  senses:
    - definition: Qui demande surtout l'adresse des doigts et le travail des bras.
      example: Il a choisi un métier manuel.
      antonyms: [intellectuel]
    - definition: Que l'utilisateur actionne lui-même.
      example: Cette voiture a une boîte manuelle.
      antonyms: [automatique]
- lemma: manuel
  category: n.m.
  senses:
    - definition: Livre qui présente l'essentiel d'une matière ou l'emploi d'un appareil.
      example: Consultez votre manuel de grammaire.
      synonyms: [livre, guide, précis, abrégé]
- lemma: marchand
  category: n.
  senses:
    - definition: Personne dont le métier est d'acheter des produits pour les revendre.
      example: Le marchand installe son étal.
      synonyms: [commerçant, vendeur, détaillant, négociant]
      antonyms: [client]
