- lemma: mercredi
  category: n.m.
  etymology: Du latin Mercurii dies, « jour de Mercure ».
  senses:
    - definition: Troisième jour de la semaine, qui précède le jeudi.
      example: Les enfants vont à la piscine le mercredi.
- lemma: merde
  category: n.f.
  etymology: Du latin merda.
  senses:
    - definition: Matière fécale.
      labels: [vulgaire]
      example: Il a marché dans une merde de chien.
      synonyms: [crotte, excrément]
    - definition: Chose sans aucune valeur.
      labels: [vulgaire]
      example: Ce téléphone, c'est de la merde.
      synonyms: [camelote (fam.), pacotille]
    - definition: Situation très difficile.
      labels: [vulgaire]
      example: Sans voiture, on est dans la merde.
      synonyms: [embarras, pétrin (fam.), mouise (pop.)]
- lemma: mère
  category: n.f.
  etymology: Du latin mater.
  senses:
    - definition: Femme qui a mis au monde ou adopté un enfant.
      example: Il téléphone à sa mère tous les dimanches.
      synonyms: [maman]
    - definition: Femelle qui a eu des petits.
      example: Le poulain suit sa mère.
    - definition: Ce qui donne naissance à autre chose.
      labels: [figuré]
      example: La nécessité est la mère de l'invention.
      synonyms: [source, origine, cause]
  analogies:
    devenir mère: [grossesse, accouchement, maternité, allaiter, adoption]
    famille: [père, fille, fils, grand-mère, belle-mère, tante]
- lemma: mériter
  category: v.
  senses:
    - definition: Avoir droit, par sa conduite, à une récompense, ou s'exposer à une punition.
      example: Tu as bien mérité ces vacances.
      synonyms: [gagner]
    - definition: Être assez important ou assez bon pour justifier quelque chose.
      example: Ce village mérite le détour.
      synonyms: [valoir, justifier]
- lemma: merveilleux
  category: adj.
  senses:
    - definition: Qui suscite une vive admiration.
      example: Nous avons passé une soirée merveilleuse.
      synonyms: [magnifique, extraordinaire, splendide, fabuleux, exquis]
      antonyms: [affreux]
    - definition: Qui relève de la magie ou du surnaturel.
      example: Aladin possède une lampe merveilleuse.
      synonyms: [magique, enchanté, féerique]
- lemma: message
  category: n.m.
  senses:
    - definition: Information que l'on fait parvenir à quelqu'un.
      example: Je lui ai laissé un message.
      synonyms: [mot, billet, note]
    - definition: Idée qu'une œuvre ou une personne veut transmettre.
      example: Le message du film est clair.
      synonyms: [sens, leçon, morale, propos]
  analogies:
    sortes de messages: [lettre, courriel, texto, télégramme, dépêche, communiqué]
    transmettre un message: [expéditeur, destinataire, messagerie, envoyer, répondre]
- lemma: mesure
  category: n.f.
  etymology: Du latin mensura.
  senses:
    - definition: Évaluation d'une grandeur à l'aide d'une unité, ou valeur ainsi obtenue.
      example: Le menuisier prend les mesures de la fenêtre.
      synonyms: [dimension, cote]
    - definition: Décision prise pour atteindre un but.
      example: Le gouvernement annonce des mesures contre le chômage.
      synonyms: [disposition, décision, action]
    - definition: Qualité de celui qui évite les excès.
      example: Elle s'exprime toujours avec mesure.
      synonyms: [modération, retenue, pondération]
      antonyms: [excès, démesure]
    - definition: Division d'un morceau en parties d'égale durée.
      labels: [musique]
      example: Le chef bat la mesure.
      synonyms: [cadence, rythme]
  analogies:
    instruments de mesure: [règle, balance, thermomètre, chronomètre, baromètre, compteur]
    unités de mesure: [mètre, gramme, litre, seconde, degré, watt]
- lemma: mesurer
  category: v.
  senses:
    - definition: Déterminer une grandeur à l'aide d'un instrument.
      example: On mesure la vitesse du vent.
      synonyms: [évaluer, calculer, relever]
    - definition: Avoir pour taille.
      example: Il mesure un mètre quatre-vingts.
      synonyms: [faire, atteindre]
    - definition: Se rendre compte de l'importance d'une chose.
      example: Tu ne mesures pas les risques.
      synonyms: [évaluer, apprécier, saisir]
    - definition: Comparer ses forces à celles d'un autre.
      labels: [pronominal]
      example: Elle va se mesurer à la championne.
      synonyms: [se confronter, s'attaquer, se frotter (fam.)]
- lemma: méthode
  category: n.f.
  etymology: Du grec methodos, « poursuite, recherche ».
  senses:
    - definition: Suite ordonnée de moyens que l'on emploie pour arriver à un résultat.
      example: Quelle est la meilleure méthode pour apprendre une langue ?
      synonyms: [technique, procédé, démarche, manière]
    - definition: Qualité d'un esprit qui procède avec ordre.
      example: Il travaille avec méthode.
      synonyms: [rigueur, ordre, logique]
    - definition: Ouvrage qui enseigne pas à pas les bases d'une discipline.
      example: J'ai acheté une méthode de guitare.
      synonyms: [manuel, cours]
- lemma: métier
  category: n.m.
  etymology: Du latin ministerium, « service ».
  senses:
    - definition: Travail que l'on a appris et dont on tire ses revenus.
      example: Quel métier veux-tu faire plus tard ?
      synonyms: [profession, travail, emploi, boulot (fam.)]
    - definition: Habileté que donne une longue pratique.
      example: Ce jeune acteur manque encore de métier.
      synonyms: [expérience, savoir-faire, technique]
    - definition: Machine servant à fabriquer des tissus.
      example: L'atelier conserve un vieux métier à tisser.
  analogies:
    métiers manuels: [menuisier, plombier, boulanger, maçon, couturier, mécanicien]
    apprendre un métier: [apprentissage, formation, stage, diplôme, vocation]
- lemma: mettre
  category: v.
  etymology: Du latin mittere, « envoyer ».
  senses:
    - definition: Faire passer une chose à un endroit.
      example: Mets les assiettes sur la table.
      synonyms: [poser, placer, déposer, disposer]
      antonyms: [enlever, ôter]
    - definition: Passer un vêtement sur soi.
      example: Elle a mis son manteau.
      synonyms: [enfiler, revêtir, endosser]
      antonyms: [enlever, retirer]
    - definition: Employer un certain temps ou une certaine somme.
      example: J'ai mis deux heures à le réparer.
      synonyms: [passer]
    - definition: Faire fonctionner un appareil.
      example: Peux-tu mettre le chauffage ?
      synonyms: [allumer, brancher]
      antonyms: [éteindre]
    - definition: Entrer dans une action.
      labels: [pronominal]
      example: Il s'est mis à pleuvoir.
      synonyms: [commencer]
      antonyms: [cesser]
    - definition: Prendre une place ou une position.
      labels: [pronominal]
      example: Mettez-vous près de la fenêtre.
      synonyms: [s'installer, se placer]
- lemma: meurtre
  category: n.m.
  senses:
    - definition: Action de tuer volontairement un être humain.
      example: Il est accusé du meurtre de son associé.
      synonyms: [assassinat, homicide]
  analogies:
    enquête sur un meurtre: [victime, suspect, mobile, alibi, indice, autopsie]
- lemma: midi
  category: n.m.
  etymology: De mi, « milieu », et de l'ancien français di, « jour ».
  senses:
    - definition: Milieu de la journée, douzième heure.
      example: Nous déjeunons à midi.
      antonyms: [minuit]
    - definition: Direction opposée au nord.
      example: La terrasse est exposée au midi.
      synonyms: [sud]
      antonyms: [nord]
- lemma: mieux
  category: adv.
  etymology: Du latin melius.
  senses:
    - definition: D'une façon plus satisfaisante.
      example: Je dors mieux depuis que j'ai déménagé.
      antonyms: [pis]
    - definition: Précédé de l'article, de la façon la plus satisfaisante.
      example: C'est elle qui chante le mieux.
- lemma: mignon
  category: adj.
  senses:
    - definition: Qui plaît par sa grâce, son air charmant ou sa petitesse.
      example: Ce chaton est vraiment mignon.
      synonyms: [adorable, charmant, joli, craquant (fam.)]
      antonyms: [laid]
    - definition: Qui cherche à faire plaisir.
      labels: [familier]
      example: Sois mignon, aide-moi.
      synonyms: [gentil, aimable]
- lemma: milieu
  category: n.m.
  etymology: De mi et lieu.
  senses:
    - definition: Point situé à égale distance des bords, ou du début et de la fin.
      example: Une fontaine occupe le milieu de la place.
      synonyms: [centre, cœur]
      antonyms: [bord, extrémité]
    - definition: Groupe social dans lequel on vit.
      example: Il vient d'un milieu modeste.
      synonyms: [environnement, entourage, classe, monde]
    - definition: Ensemble des conditions naturelles où vit une espèce.
      example: On observe les loups dans leur milieu.
      synonyms: [habitat, environnement, biotope]
- lemma: militaire
  category: adj.
  etymology: Du latin militaris, de miles, « soldat ».
  senses:
    - definition: Qui concerne l'armée ou la guerre.
      example: Le pays a lancé une opération militaire.
      synonyms: [armé, guerrier]
      antonyms: [civil]
- lemma: militaire
  category: n.
  senses:
    - definition: Personne qui sert dans l'armée.
      example: Des militaires gardent l'aéroport.
      synonyms: [soldat]
      antonyms: [civil]
  analogies:
    grades: [caporal, sergent, lieutenant, capitaine, colonel, général]
    vie militaire: [caserne, régiment, uniforme, garnison, permission, manœuvre]
- lemma: milliard
  category: n.m.
  senses:
    - definition: Nombre qui s'écrit avec un 1 suivi de neuf zéros.
      example: La Terre compte plus de huit milliards d'habitants.
- lemma: millier
  category: n.m.
  senses:
    - definition: Quantité égale ou à peu près égale à dix centaines.
      example: Un millier de personnes attendaient sur la place.
- lemma: million
  category: n.m.
  etymology: De l'italien milione.
  senses:
    - definition: Nombre qui s'écrit avec un 1 suivi de six zéros.
      example: Le film a attiré un million de spectateurs.
- lemma: mine
  category: n.f.
  senses:
    - definition: Aspect du visage, qui révèle la santé ou l'humeur.
      example: Tu as une mine fatiguée.
      synonyms: [air, visage, figure, tête (fam.)]
    - definition: Exploitation d'où l'on extrait du charbon, des métaux ou du sel.
      example: Cette mine de cuivre est épuisée.
    - definition: Réserve très riche.
      labels: [figuré]
      example: Ce livre est une mine de renseignements.
      synonyms: [source, trésor, réservoir]
    - definition: Engin explosif caché dans le sol ou dans l'eau.
      example: Le camion a sauté sur une mine.
    - definition: Fin bâton qui forme le cœur d'un crayon.
      example: J'ai cassé la mine en appuyant trop fort.
  analogies:
    dans la mine: [galerie, puits, filon, minerai, grisou, terril]
- lemma: mineur
  category: adj.
  etymology: Du latin minor, « plus petit ».
  senses:
    - definition: De peu d'importance.
      example: Ce n'est qu'un problème mineur.
      synonyms: [secondaire, accessoire, négligeable, minime]
      antonyms: [majeur, capital]
    - definition: Qui n'a pas encore l'âge légal pour exercer tous ses droits.
      example: Elle a deux enfants mineurs.
      antonyms: [majeur]
- lemma: mineur
  category: n.m.
  senses:
    - definition: Personne qui n'a pas atteint l'âge de la majorité.
      example: La vente d'alcool est interdite aux mineurs.
      antonyms: [adulte]
    - definition: Ouvrier qui extrait du sous-sol le charbon ou les métaux.
      example: Les mineurs descendaient au fond avant l'aube.
- lemma: minimum
  category: n.m.
  etymology: Mot latin signifiant « le plus petit ».
  senses:
    - definition: La plus petite quantité possible ou nécessaire.
      example: Il se contente de faire le minimum.
      antonyms: [maximum]
- lemma: ministère
  category: n.m.
  etymology: Du latin ministerium, « service ».
  senses:
    - definition: Administration que dirige un membre du gouvernement.
      example: Elle a obtenu le ministère de la Santé.
      synonyms: [portefeuille]
    - definition: Charge d'un prêtre ou d'un pasteur.
      example: Il exerce son ministère à la campagne.
      synonyms: [sacerdoce, apostolat]
- lemma: ministre
  category: n.
  etymology: Du latin minister, « serviteur ».
  senses:
    - definition: Membre du gouvernement placé à la tête d'un grand service de l'État.
      example: La ministre de l'Éducation présente sa réforme.
  analogies:
    autour du ministre: [gouvernement, cabinet, portefeuille, décret, remaniement]
- lemma: minute
  category: n.f.
  etymology: Du latin minutus, « menu ».
  senses:
    - definition: Durée de soixante secondes.
      example: Le train part dans dix minutes.
    - definition: Très court espace de temps.
      example: Attends une minute, j'arrive.
      synonyms: [instant, moment, seconde]
- lemma: mise
  category: n.f.
  senses:
    - definition: Action de placer dans un lieu ou dans un état.
      example: La mise en bouteilles a lieu au printemps.
    - definition: Somme que l'on risque au jeu ou dans une affaire.
      example: Il a doublé sa mise.
      synonyms: [enjeu, investissement]
    - definition: Façon d'être habillé.
      labels: [soutenu]
      example: Sa mise est toujours soignée.
      synonyms: [tenue, toilette, habillement]
- lemma: mission
  category: n.f.
  etymology: Du latin missio, « envoi ».
  senses:
    - definition: Tâche que l'on confie à quelqu'un.
      example: Elle a pour mission de former les nouveaux.
      synonyms: [tâche, charge, mandat]
    - definition: Raison d'être d'une personne ou d'une institution.
      example: La mission de l'école est d'instruire.
      synonyms: [rôle, vocation, fonction, but]
    - definition: Groupe de personnes envoyées quelque part dans un but précis.
      example: Une mission scientifique part pour l'Antarctique.
      synonyms: [expédition, délégation, équipe]
- lemma: mobile
  category: adj.
  etymology: Du latin mobilis.
  senses:
    - definition: Qui peut bouger ou être déplacé.
      example: Une cloison mobile sépare les deux salles.
      synonyms: [amovible]
      antonyms: [fixe, immobile]
- lemma: mobile
  category: n.m.
  senses:
    - definition: Ce qui pousse quelqu'un à agir.
      example: On ignore le mobile du crime.
      synonyms: [motif, raison, cause]
    - definition: Téléphone que l'on emporte avec soi.
      example: Appelle-moi sur mon mobile.
      synonyms: [portable, cellulaire (Québec)]
- lemma: mode
  category: n.f.
  etymology: Du latin modus, « mesure, manière ».
  senses:
    - definition: Goût collectif et passager, notamment dans la façon de s'habiller.
      example: La mode des cheveux courts est revenue.
      synonyms: [vogue, tendance]
    - definition: Création et commerce des vêtements.
      example: Elle travaille dans la mode.
      synonyms: [couture, habillement, prêt-à-porter]
  analogies:
    monde de la mode: [couturier, styliste, mannequin, défilé, collection, griffe]
- lemma: mode
  category: n.m.
  senses:
    - definition: Façon particulière dont une chose se fait.
      example: Quel mode de paiement choisissez-vous ?
      synonyms: [moyen, type, forme, méthode]
    - definition: Forme du verbe qui indique comment l'action est envisagée.
      labels: [grammaire]
      example: L'impératif est le mode de l'ordre.
- lemma: modeler
  category: v.
  senses:
    - definition: Donner une forme à une matière molle.
      example: Le sculpteur modèle l'argile.
      synonyms: [façonner, pétrir, travailler]
    - definition: Régler sur un exemple.
      example: Il modèle sa conduite sur celle de son frère.
      synonyms: [calquer, régler]
- lemma: moderne
  category: adj.
  etymology: Du bas latin modernus, « récent ».
  senses:
    - definition: Qui appartient à l'époque présente.
      example: La vie moderne laisse peu de répit.
      synonyms: [actuel, contemporain]
      antonyms: [ancien]
    - definition: Qui bénéficie des derniers progrès.
      example: L'hôpital dispose d'un matériel moderne.
      synonyms: [récent, sophistiqué]
      antonyms: [vétuste, désuet]
- lemma: modifier
  category: v.
  etymology: Du latin modificare, « régler ».
  senses:
    - definition: Rendre en partie différent.
      example: Nous avons dû modifier nos projets.
      synonyms: [changer, transformer, remanier, revoir, corriger]
      antonyms: [maintenir]
- lemma: moindre
  category: adj.
  etymology: Du latin minor.
  senses:
    - definition: Plus petit en quantité ou en importance.
      example: Ce tissu est d'une qualité moindre.
      synonyms: [inférieur]
      antonyms: [supérieur]
    - definition: Précédé de l'article, le plus petit qui soit.
      example: Il sursaute au moindre bruit.
- lemma: mois
  category: n.m.
  etymology: Du latin mensis.
  senses:
    - definition: Chacune des douze divisions de l'année, ou durée d'environ trente jours.
      example: Les travaux dureront trois mois.
    - definition: Somme due pour une trentaine de jours de travail ou de location.
      example: Il me doit deux mois de loyer.
      synonyms: [mensualité]
  analogies:
    divisions du calendrier: [jour, semaine, quinzaine, trimestre, semestre, année]
- lemma: moitié
  category: n.f.
  etymology: Du latin medietas, « milieu ».
  senses:
    - definition: Chacune des deux parts égales d'un tout.
      example: Prends la moitié du gâteau.
      antonyms: [double]
    - definition: Personne avec qui l'on vit en couple.
      labels: [familier]
      example: Il est venu avec sa moitié.
      synonyms: [épouse, conjoint]
- lemma: moment
  category: n.m.
  etymology: Du latin momentum, « mouvement, instant ».
  senses:
    - definition: Espace de temps assez court.
      example: Patientez un moment.
      synonyms: [instant, minute, seconde]
    - definition: Temps qui convient pour agir.
      example: C'est le moment de partir.
      synonyms: [heure, occasion, temps]
    - definition: Partie d'une vie ou d'une histoire.
      example: Elle traverse un moment difficile.
      synonyms: [période, passage, phase]
