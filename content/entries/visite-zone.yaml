- lemma: visite
  category: n.f.
  senses:
    - definition: Fait d'aller voir quelqu'un chez lui.
      example: Ta visite m'a fait plaisir.
      synonyms: [venue, passage]
    - definition: Fait de parcourir un lieu pour le découvrir.
      example: La visite du château dure une heure.
      synonyms: [tour, découverte]
    - definition: Contrôle fait par un médecin, un expert.
      example: Il passe une visite médicale.
      synonyms: [examen, consultation, contrôle]
- lemma: visiter
  category: v.
  etymology: Du latin visitare, « aller voir souvent ».
  senses:
    - definition: Parcourir un lieu pour le connaître ou l'examiner.
      example: Nous avons visité la Bretagne.
      synonyms: [découvrir, parcourir, explorer]
    - definition: Se rendre auprès de quelqu'un par devoir ou par charité.
      example: Elle visite les malades.
  analogies:
    tourisme: [guide, circuit, excursion, musée, monument, itinéraire]
- lemma: vite
  category: adv.
  senses:
    - definition: À vive allure.
      example: Tu marches trop vite.
      synonyms: [rapidement, vivement]
      antonyms: [lentement, doucement]
    - definition: En peu de temps, sans tarder.
      example: Il sera vite guéri.
      synonyms: [bientôt, rapidement, promptement]
- lemma: vitesse
  category: n.f.
  senses:
    - definition: Distance parcourue par unité de temps.
      example: Le train roule à une vitesse constante.
      synonyms: [allure, rythme, cadence]
    - definition: Fait d'aller ou d'agir en peu de temps.
      example: Elle calcule avec une vitesse étonnante.
      synonyms: [rapidité, promptitude, célérité (sout.), vélocité (sout.)]
      antonyms: [lenteur]
    - definition: Chacune des combinaisons d'engrenages d'une transmission.
      example: Passe la troisième vitesse.
      synonyms: [rapport]
  analogies:
    variations: [accélérer, ralentir, freiner, foncer, sprinter]
    mesure: [compteur, radar, chronomètre, nœud, tachymètre]
- lemma: vivant
  category: adj.
  senses:
    - definition: Qui n'est pas mort ; qui naît, croît et se reproduit.
      example: On a retrouvé l'alpiniste vivant.
      antonyms: [mort]
    - definition: Plein de mouvement et d'entrain.
      example: C'est un quartier très vivant.
      synonyms: [animé, dynamique, gai]
      antonyms: [morne]
    - definition: Toujours en usage.
      example: Cette coutume reste vivante.
      synonyms: [actuel, présent]
      antonyms: [désuet]
- lemma: vivre
  category: v.
  etymology: Du latin vivere.
  senses:
    - definition: Être au monde, ne pas être mort.
      example: Cet auteur a vécu au siècle dernier.
      synonyms: [exister]
      antonyms: [mourir]
    - definition: Avoir sa demeure quelque part.
      example: Ils vivent à la campagne.
      synonyms: [habiter, résider, demeurer, loger]
    - definition: Tirer sa subsistance de.
      example: Elle vit de sa musique.
    - definition: Faire l'expérience de.
      example: Nous avons vécu des moments difficiles.
      synonyms: [connaître, traverser, passer]
- lemma: voie
  category: n.f.
  etymology: Du latin via.
  senses:
    - definition: Espace aménagé pour aller d'un lieu à un autre.
      example: Cette voie mène au port.
      synonyms: [route, chemin, rue, artère]
    - definition: Bande d'une chaussée, ou paire de rails.
      example: Restez sur la voie de droite.
      synonyms: [file, couloir]
    - definition: Conduite que l'on suit, moyen que l'on emploie.
      example: Ils ont choisi la voie du dialogue.
      synonyms: [chemin, option, solution]
  analogies:
    terrestres: [autoroute, avenue, boulevard, piste, sentier]
    chemin de fer: [rail, traverse, ballast, aiguillage, quai]
- lemma: voiler
  category: v.
  senses:
    - definition: Couvrir d'une étoffe, ou rendre moins visible.
      example: La brume voile les sommets.
      synonyms: [masquer, cacher, estomper, dissimuler]
      antonyms: [dévoiler, découvrir]
    - definition: Déformer une pièce plane.
      example: Le choc a voilé la roue.
      synonyms: [gauchir, fausser, tordre]
      antonyms: [redresser]
- lemma: voile
  category: n.m.
  etymology: Du latin velum.
  senses:
    - definition: Étoffe qui couvre la tête ou le visage.
      example: La mariée relève son voile.
      synonyms: [voilette, mantille]
    - definition: Ce qui empêche de voir nettement.
      example: Un voile de brume couvre le lac.
      synonyms: [rideau, nappe, écran]
- lemma: voile
  category: n.f.
  senses:
    - definition: Pièce de toile qui reçoit le vent pour faire avancer un bateau.
      example: Hissez la voile !
    - definition: Navigation sportive à la force du vent.
      example: Elle fait de la voile en Bretagne.
  analogies:
    gréement: [mât, foc, bôme, drisse, écoute, hauban]
    naviguer: [hisser, affaler, louvoyer, régate, catamaran]
- lemma: voir
  category: v.
  etymology: Du latin videre.
  senses:
    - definition: Percevoir par les yeux.
      example: D'ici, on voit la mer.
      synonyms: [apercevoir, distinguer, découvrir, discerner]
    - definition: Être spectateur de.
      example: As-tu vu ce film ?
      synonyms: [regarder, visionner]
    - definition: Se trouver avec quelqu'un.
      example: Je vois mon avocat demain.
      synonyms: [rencontrer, consulter, retrouver]
    - definition: Se rendre compte de.
      example: Je vois ce que tu veux dire.
      synonyms: [comprendre, saisir, deviner]
    - definition: Considérer avec attention.
      example: Nous verrons ce point plus tard.
      synonyms: [examiner, étudier, aborder]
- lemma: voire
  category: adv.
  etymology: Du latin vera, « choses vraies ».
  senses:
    - definition: Et même.
      example: Il faudra des mois, voire des années.
- lemma: voisin
  category: n.m.
  etymology: Du latin vicinus, de vicus, « quartier, village ».
  senses:
    - definition: Personne qui habite ou se trouve tout près.
      example: Mon voisin arrose mes plantes.
  analogies:
    habiter à côté: [palier, immeuble, mitoyen, clôture, riverain, quartier]
- lemma: voisin
  category: adj.
  senses:
    - definition: Situé à faible distance.
      example: Il attend dans la pièce voisine.
      synonyms: [attenant, contigu, adjacent, proche]
      antonyms: [éloigné, lointain]
    - definition: Qui présente une ressemblance.
      example: Ces deux mots ont des sens voisins.
      synonyms: [proche, analogue, semblable, similaire]
      antonyms: [différent, opposé]
- lemma: voiture
  category: n.f.
  etymology: Du latin vectura, « transport ».
  senses:
    - definition: Véhicule à moteur et à quatre roues qui transporte quelques personnes.
      example: Elle gare sa voiture devant la maison.
      synonyms: [automobile, auto, véhicule, bagnole (fam.), char (Québec)]
    - definition: Élément d'un train où prennent place les voyageurs.
      example: Nos places sont dans la voiture de tête.
      synonyms: [wagon]
    - definition: Véhicule tiré par des chevaux.
      example: Le cocher arrête la voiture.
      synonyms: [attelage, calèche, fiacre]
  analogies:
    modèles: [berline, break, coupé, cabriolet, monospace, limousine]
    parties: [moteur, volant, capot, coffre, portière, pare-brise, pneu]
    conduire: [démarrer, accélérer, freiner, doubler, stationner]
- lemma: voix
  category: n.f.
  etymology: Du latin vox.
  senses:
    - definition: Ensemble des sons que l'on produit en parlant ou en chantant.
      example: Elle a une voix grave.
      synonyms: [timbre]
    - definition: Choix exprimé par un électeur.
      example: Il a obtenu mille voix.
      synonyms: [suffrage, vote]
    - definition: Ce que l'on entend en soi comme un avertissement.
      example: Écoute la voix de la raison.
      synonyms: [appel, conseil]
    - definition: Forme du verbe qui indique si le sujet fait ou subit l'action.
      labels: [grammaire]
      example: Mettez la phrase à la voix passive.
  analogies:
    chant: [soprano, alto, ténor, baryton, basse]
    qualités: [aigu, grave, rauque, nasillard, sonore]
    s'exprimer: [parler, chanter, crier, murmurer, chuchoter]
- lemma: vol
  category: n.m.
  senses:
    - definition: Déplacement dans l'air d'un oiseau, d'un insecte ou d'un appareil.
      example: Il observe le vol des hirondelles.
    - definition: Trajet en avion.
      example: Le vol dure six heures.
      synonyms: [voyage, trajet]
    - definition: Action de s'emparer du bien d'autrui.
      example: Il a été condamné pour un vol.
      synonyms: [larcin, cambriolage, chapardage (fam.)]
      antonyms: [restitution]
  analogies:
    en avion: [décollage, altitude, escale, turbulence, atterrissage]
    délits: [braquage, pillage, escroquerie, recel, effraction]
- lemma: voler
  category: v.
  etymology: Du latin volare.
  senses:
    - definition: Se soutenir et se déplacer dans l'air.
      example: Des mouettes volent au-dessus du port.
      synonyms: [planer, voltiger, voleter]
    - definition: Prendre ce qui appartient à autrui.
      example: On m'a volé mon sac.
      synonyms: [dérober, subtiliser, prendre, piquer (fam.), faucher (fam.)]
      antonyms: [rendre, restituer]
    - definition: Aller très vite.
      example: Elle a volé à son secours.
      synonyms: [courir, se précipiter, accourir]
  analogies:
    dans les airs: [aile, oiseau, avion, planeur, hélicoptère, montgolfière]
    malfaiteurs: [cambrioleur, pickpocket, escroc, brigand, pillard]
- lemma: volontaire
  category: adj.
  etymology: Du latin voluntarius.
  senses:
    - definition: Fait exprès ou sans contrainte.
      example: Cet oubli était volontaire.
      synonyms: [intentionnel, délibéré]
      antonyms: [involontaire, accidentel]
    - definition: Qui fait preuve de fermeté dans ses décisions.
      example: C'est une enfant volontaire.
      synonyms: [décidé, déterminé, tenace, résolu]
      antonyms: [velléitaire]
- lemma: volontaire
  category: n.
  senses:
    - definition: Personne qui se propose d'elle-même pour une tâche.
      example: Nous cherchons des volontaires pour nettoyer la plage.
      synonyms: [bénévole]
- lemma: volonté
  category: n.f.
  etymology: Du latin voluntas.
  senses:
    - definition: Faculté de décider et de s'en tenir à sa décision.
      example: Il faut de la volonté pour arrêter de fumer.
      synonyms: [détermination, ténacité, persévérance, caractère]
      antonyms: [faiblesse]
    - definition: Ce que quelqu'un a décidé ou demande.
      example: Nous respecterons sa volonté.
      synonyms: [souhait, désir, décision, vœu]
- lemma: volume
  category: n.m.
  etymology: Du latin volumen, « rouleau de manuscrit ».
  senses:
    - definition: Espace qu'occupe un corps ; mesure de cet espace.
      example: Calculez le volume de la cuve.
      synonyms: [capacité, contenance]
    - definition: Importance globale.
      example: Le volume des ventes augmente.
      synonyms: [quantité, masse, montant]
    - definition: Force d'un son.
      example: Baisse le volume.
      synonyms: [son]
    - definition: Livre, seul ou comme partie d'un ouvrage.
      example: Ce dictionnaire compte six volumes.
      synonyms: [tome]
  analogies:
    solides: [cube, sphère, cylindre, cône, pyramide, prisme]
- lemma: voter
  category: v.
  senses:
    - definition: Exprimer son choix dans une élection, une consultation.
      example: Elle a voté pour le maire sortant.
      synonyms: [se prononcer]
      antonyms: [s'abstenir]
    - definition: Décider à la majorité des suffrages.
      example: Les députés ont voté le budget.
      synonyms: [adopter, approuver, ratifier]
      antonyms: [rejeter]
  analogies:
    au bureau: [urne, bulletin, isoloir, électeur, dépouillement]
    consultations: [élection, scrutin, référendum, plébiscite, primaire]
- lemma: vouloir
  category: v.
  senses:
    - definition: Avoir l'intention ferme ou le désir de.
      example: Je veux partir demain.
      synonyms: [désirer, souhaiter, compter, entendre (sout.)]
      antonyms: [refuser]
    - definition: Demander avec autorité.
      example: Le client veut des excuses.
      synonyms: [exiger, réclamer, demander, attendre]
    - definition: Avec « bien », donner son accord.
      example: Je veux bien t'aider.
    - definition: Avec « en », garder de la rancune à quelqu'un.
      example: Tu m'en veux encore ?
- lemma: voyage
  category: n.m.
  etymology: Du latin viaticum, « provisions de route ».
  senses:
    - definition: Déplacement vers un lieu assez éloigné.
      example: Ils préparent un voyage en Asie.
      synonyms: [périple, expédition, séjour]
    - definition: Allée et venue faite pour transporter quelque chose.
      example: Il a fallu trois voyages pour tout monter.
      synonyms: [trajet, tour]
  analogies:
    sortes: [croisière, excursion, pèlerinage, traversée, safari, tournée]
    préparatifs: [valise, passeport, visa, billet, itinéraire, réservation]
- lemma: voyager
  category: v.
  senses:
    - definition: Se rendre dans des lieux éloignés, voir du pays.
      example: Elle a beaucoup voyagé.
      synonyms: [bourlinguer (fam.), se déplacer, circuler]
    - definition: Être transporté.
      example: Ces fruits voyagent mal.
- lemma: vrai
  category: adj.
  etymology: Du latin verus.
  senses:
    - definition: Conforme aux faits.
      example: Ce qu'il dit est vrai.
      synonyms: [exact, juste, véridique, avéré]
      antonyms: [faux, mensonger]
    - definition: Qui est bien ce qu'il paraît être.
      example: Ce sont de vraies perles.
      synonyms: [véritable, authentique]
      antonyms: [faux, artificiel]
    - definition: Qui compte le plus.
      example: Le vrai problème est ailleurs.
      synonyms: [principal, véritable]
- lemma: vraiment
  category: adv.
  senses:
    - definition: Dans les faits.
      example: A-t-il vraiment dit cela ?
      synonyms: [réellement, effectivement, véritablement]
    - definition: Renforce une affirmation.
      example: C'est vraiment délicieux.
      synonyms: [franchement, absolument, très]
- lemma: vu
  category: prép.
  senses:
    - definition: En tenant compte de.
      example: Vu l'heure, nous ferions mieux de rentrer.
- lemma: web
  category: n.m.
  etymology: Mot anglais, « toile d'araignée ».
  senses:
    - definition: Ensemble des pages reliées entre elles que l'on consulte par Internet.
      example: J'ai trouvé cette recette sur le web.
      synonyms: [toile, net (fam.)]
  analogies:
    navigation: [site, page, lien, navigateur, internaute, télécharger]
- lemma: zone
  category: n.f.
  etymology: Du grec zônê, « ceinture ».
  senses:
    - definition: Partie délimitée d'une surface, d'un territoire.
      example: Cette zone est interdite au public.
      synonyms: [secteur, espace, périmètre, aire, région]
    - definition: Domaine abstrait aux limites plus ou moins nettes.
      example: Ce pays étend sa zone d'influence.
      synonyms: [sphère, champ, aire]
