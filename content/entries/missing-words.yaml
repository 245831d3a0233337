- lemma: a cappella
  category: loc. adv.
  etymology: Locution italienne, « à la manière de la chapelle ».
  senses:
    - definition: Sans accompagnement d'instruments.
      example: Le chœur a chanté a cappella.
- lemma: ad hominem
  category: loc. adj.
  etymology: Locution latine, « contre l'homme ».
  senses:
    - definition: Se dit d'un argument qui vise l'adversaire lui-même, ses actes ou ses paroles, plutôt que sa thèse.
      example: Le débat a tourné aux attaques ad hominem.
      synonyms: [personnel]
- lemma: à emporter
  category: loc. adj.
  senses:
    - definition: Se dit d'un plat ou d'une boisson que l'on achète pour les consommer ailleurs.
      example: Je voudrais deux cafés à emporter.
- lemma: à l'échelle de
  category: loc. prép.
  senses:
    - definition: Au niveau d'un ensemble donné, ou en proportion de sa taille.
      example: Il faut agir à l'échelle de la région.
- lemma: à l'encontre de
  category: loc. prép.
  senses:
    - definition: En opposition avec.
      example: Cette décision va à l'encontre de nos intérêts.
      synonyms: [contre]
- lemma: à l'étranger
  category: loc. adv.
  senses:
    - definition: Dans un pays autre que le sien.
      example: Elle a fait ses études à l'étranger.
- lemma: à l'inverse
  category: loc. adv.
  senses:
    - definition: D'une façon tout opposée.
      example: Paul aime la ville ; sa sœur, à l'inverse, la fuit.
      synonyms: [au contraire, inversement, en revanche]
- lemma: à l'unité
  category: loc. adv.
  senses:
    - definition: Un par un, et non par lot.
      example: Ces yaourts sont vendus à l'unité.
      synonyms: [séparément]
- lemma: à la base
  category: loc. adv.
  senses:
    - definition: Dans les premiers temps, avant tout changement.
      labels: [familier]
      example: À la base, je voulais être pilote.
      synonyms: [initialement, à l'origine]
- lemma: à la retraite
  category: loc. adj.
  senses:
    - definition: Qui a cessé de travailler en raison de son âge.
      example: C'est un médecin à la retraite.
      synonyms: [retraité]
- lemma: à supposer que
  category: loc. conj.
  senses:
    - definition: En admettant l'hypothèse que ; se construit avec le subjonctif.
      example: À supposer qu'il vienne, où dormira-t-il ?
- lemma: à titre indicatif
  category: loc. adv.
  senses:
    - definition: Pour donner une idée, sans engagement.
      example: Ces prix sont donnés à titre indicatif.
- lemma: appel vidéo
  category: loc. nom.
  senses:
    - definition: Conversation à distance où chacun voit l'autre sur un écran.
      example: Nous faisons un appel vidéo chaque dimanche.
- lemma: assistant vocal
  category: loc. nom.
  senses:
    - definition: Logiciel qui comprend des demandes parlées et y répond.
      example: Elle demande la météo à son assistant vocal.
- lemma: au bout de
  category: loc. prép.
  senses:
    - definition: À l'extrémité de.
      example: La poste est au bout de la rue.
    - definition: Quand une durée s'est écoulée.
      example: Il est revenu au bout d'une heure.
      synonyms: [après]
- lemma: au chômage
  category: loc. adj.
  senses:
    - definition: Privé d'emploi et à la recherche d'un travail.
      example: Il est au chômage depuis six mois.
- lemma: au complet
  category: loc. adv.
  senses:
    - definition: Sans qu'il manque personne ni rien.
      example: La famille au complet assistait au mariage.
- lemma: au début
  category: loc. adv.
  senses:
    - definition: Dans les premiers moments.
      example: Au début, je ne comprenais rien.
      synonyms: [d'abord, initialement]
      antonyms: [à la fin]
- lemma: au-delà de
  category: loc. prép.
  senses:
    - definition: Plus loin que.
      example: Le village se trouve au-delà du col.
      synonyms: [après, derrière]
    - definition: Plus qu'une limite donnée.
      example: Au-delà de vingt kilos, le bagage est payant.
- lemma: au départ
  category: loc. adv.
  senses:
    - definition: Dans la première phase d'une action ou d'un projet.
      example: Au départ, nous n'étions que trois.
      synonyms: [initialement, à l'origine]
      antonyms: [finalement]
- lemma: au-dessus de
  category: loc. prép.
  senses:
    - definition: Plus haut que.
      example: Un miroir est accroché au-dessus de la cheminée.
      antonyms: [au-dessous de]
    - definition: À un degré ou à un rang supérieur à.
      example: Nul n'est au-dessus de la loi.
- lemma: avoir chaud
  category: loc. verb.
  senses:
    - definition: Éprouver une sensation de température élevée.
      example: Ouvre la fenêtre si tu as chaud.
      antonyms: [avoir froid]
    - definition: Échapper de peu à un danger.
      labels: [familier]
      example: La voiture m'a frôlé, j'ai eu chaud !
- lemma: avoir confiance
  category: loc. verb.
  senses:
    - definition: Se sentir sûr de quelqu'un ou de quelque chose.
      example: Tu peux avoir confiance, elle tiendra parole.
      antonyms: [se méfier]
- lemma: avoir conscience
  category: loc. verb.
  senses:
    - definition: Savoir clairement ce qu'il en est.
      example: Il faut avoir conscience des risques.
      synonyms: [se rendre compte]
      antonyms: [ignorer]
- lemma: avoir froid
  category: loc. verb.
  senses:
    - definition: Éprouver une sensation pénible due au manque de chaleur.
      example: Couvre-toi, tu vas avoir froid.
      synonyms: [geler (fam.), grelotter]
      antonyms: [avoir chaud]
- lemma: avoir l'intention
  category: loc. verb.
  senses:
    - definition: Se proposer de faire quelque chose.
      example: Elle semble avoir l'intention de déménager.
      synonyms: [projeter, envisager, prévoir]
- lemma: avoir la flemme
  category: loc. verb.
  senses:
    - definition: Ne pas avoir envie de faire le moindre effort.
      example: Il lui arrive d'avoir la flemme de cuisiner.
      labels: [familier]
- lemma: avoir le trac
  category: loc. verb.
  senses:
    - definition: Ressentir de l'angoisse avant de paraître en public ou de subir une épreuve.
      example: Il est normal d'avoir le trac avant un concert.
- lemma: avoir le vertige
  category: loc. verb.
  senses:
    - definition: Ressentir un malaise et une peur de tomber au-dessus du vide.
      example: Un couvreur ne doit pas avoir le vertige.
- lemma: avoir sommeil
  category: loc. verb.
  senses:
    - definition: Éprouver l'envie de dormir.
      example: Les enfants commencent à avoir sommeil.
- lemma: avoir tendance
  category: loc. verb.
  senses:
    - definition: Être porté à agir ou à évoluer d'une certaine façon.
      example: Avec l'âge, on peut avoir tendance à grossir.
      synonyms: [tendre]
- lemma: avoir trait
  category: loc. verb.
  senses:
    - definition: Suivi de « à », être en rapport avec un sujet.
      example: Vos questions doivent avoir trait au programme.
      synonyms: [se rapporter]
- lemma: bague de fiançailles
  category: loc. nom.
  senses:
    - definition: Anneau, souvent orné d'une pierre, offert lors d'une promesse de mariage.
      example: Elle nous a montré sa bague de fiançailles.
- lemma: bien à vous
  category: loc.
  senses:
    - definition: Formule courtoise par laquelle on termine une lettre ou un courriel.
      example: Il termine tous ses messages par « Bien à vous ».
      synonyms: [cordialement]
- lemma: bien-être animal
  category: loc. nom.
  senses:
    - definition: État d'une bête dont les besoins physiques et le comportement naturel sont respectés.
      example: Cet élevage veille au bien-être animal.
- lemma: big bang
  category: loc. nom.
  etymology: Expression anglaise, « grand boum ».
  senses:
    - definition: Phase très dense et très chaude par laquelle a commencé l'expansion de l'Univers.
      labels: [astronomie]
      example: Le big bang remonte à près de quatorze milliards d'années.
- lemma: boîte mail
  category: loc. nom.
  senses:
    - definition: Espace où l'on reçoit et conserve ses courriels.
      labels: [familier]
      example: Ma boîte mail est pleine.
      synonyms: [messagerie]
- lemma: borne de recharge
  category: loc. nom.
  senses:
    - definition: Installation où l'on branche un véhicule électrique pour remplir sa batterie.
      example: Le parking dispose d'une borne de recharge.
- lemma: carte SIM
  category: loc. nom.
  senses:
    - definition: Puce qui identifie un abonné sur un réseau de téléphonie mobile.
      example: Insérez la carte SIM dans le téléphone.
- lemma: changer d'avis
  category: loc. verb.
  senses:
    - definition: Adopter une autre opinion ou une autre décision.
      example: Tu peux encore changer d'avis.
      synonyms: [se raviser]
- lemma: chaque fois que
  category: loc. conj.
  senses:
    - definition: Dans tous les cas où.
      example: Il sourit chaque fois que je le croise.
      synonyms: [quand, lorsque]
- lemma: code postal
  category: loc. nom.
  senses:
    - definition: Suite de chiffres ou de lettres qui, dans une adresse, sert au tri du courrier.
      example: Indiquez le code postal avant le nom de la ville.
- lemma: code promo
  category: loc. nom.
  senses:
    - definition: Suite de caractères qui donne droit à une réduction lors d'un achat.
      labels: [familier]
      example: Saisissez votre code promo avant de payer.
- lemma: congé de maternité
  category: loc. nom.
  senses:
    - definition: Arrêt de travail accordé à une femme avant et après son accouchement.
      example: Son congé de maternité commence en mars.
- lemma: congé de paternité
  category: loc. nom.
  senses:
    - definition: Arrêt de travail accordé au père à la naissance de son enfant.
      example: Il a pris son congé de paternité en juin.
- lemma: congé parental
  category: loc. nom.
  senses:
    - definition: Période pendant laquelle un salarié cesse ou réduit son activité pour élever un jeune enfant.
      example: Elle reprend son poste après un congé parental.
- lemma: coupe du monde
  category: loc. nom.
  senses:
    - definition: Compétition sportive qui réunit les meilleures équipes ou les meilleurs athlètes de tous les pays.
      example: Il rêve de disputer une coupe du monde.
      synonyms: [mondial]
- lemma: courrier indésirable
  category: loc. nom.
  senses:
    - definition: Ensemble des messages électroniques non sollicités, publicitaires ou frauduleux.
      example: Ce filtre bloque le courrier indésirable.
      synonyms: [spam, pourriel]
- lemma: d'affilée
  category: loc. adv.
  senses:
    - definition: Sans interruption.
      example: Il a dormi douze heures d'affilée.
      synonyms: [de suite]
- lemma: d'ores et déjà
  category: loc. adv.
  senses:
    - definition: Dès maintenant, sans attendre la suite.
      example: Vous pouvez d'ores et déjà réserver vos places.
      synonyms: [déjà]
- lemma: d'une part
  category: loc. adv.
  senses:
    - definition: Introduit le premier de deux points que l'on met en parallèle.
      example: D'une part, c'est cher ; d'autre part, c'est loin.
      synonyms: [premièrement, d'abord]
- lemma: dans le cadre de
  category: loc. prép.
  senses:
    - definition: Dans les limites ou à l'occasion d'une activité plus large.
      example: Elle voyage dans le cadre de son travail.
- lemma: dans les meilleurs délais
  category: loc. adv.
  senses:
    - definition: Aussi tôt que possible.
      example: Nous vous répondrons dans les meilleurs délais.
      synonyms: [rapidement, au plus vite]
- lemma: dans un premier temps
  category: loc. adv.
  senses:
    - definition: Pour commencer, avant les étapes suivantes.
      example: Dans un premier temps, nous réparerons le toit.
      synonyms: [d'abord]
      antonyms: [ensuite]
- lemma: de bonne humeur
  category: loc. adj.
  senses:
    - definition: Gai et bien disposé.
      example: Elle est de bonne humeur ce matin.
      synonyms: [gai, joyeux, enjoué]
      antonyms: [de mauvaise humeur]
- lemma: de côté
  category: loc. adv.
  senses:
    - definition: En biais, ou vers la droite ou la gauche.
      example: Le crabe marche de côté.
      synonyms: [latéralement, obliquement]
    - definition: En réserve ou à l'écart.
      example: Elle a un peu d'argent de côté.
- lemma: de mauvaise humeur
  category: loc. adj.
  senses:
    - definition: Irritable et mal disposé.
      example: Il est de mauvaise humeur au réveil.
      synonyms: [maussade, grincheux, grognon (fam.)]
      antonyms: [de bonne humeur]
- lemma: de toute urgence
  category: loc. adv.
  senses:
    - definition: Sans le moindre délai.
      example: Il faut l'opérer de toute urgence.
      synonyms: [immédiatement, sur-le-champ]
- lemma: dépôt de garantie
  category: loc. nom.
  senses:
    - definition: Somme qu'un locataire verse à son arrivée pour couvrir d'éventuels dégâts ou impayés.
      example: Le propriétaire a rendu le dépôt de garantie.
      synonyms: [caution]
- lemma: deus ex machina
  category: loc. nom.
  etymology: Locution latine, « dieu descendu au moyen d'une machine ».
  senses:
    - definition: Personnage ou événement inattendu qui vient dénouer une situation sans issue.
      example: Un oncle fortuné sert de deus ex machina au dernier acte.
- lemma: données personnelles
  category: loc. nom.
  senses:
    - definition: Informations qui permettent d'identifier quelqu'un, directement ou non.
      example: La loi protège vos données personnelles.
- lemma: donner envie
  category: loc. verb.
  senses:
    - definition: Faire naître un désir.
      example: Ces photos vont te donner envie de voyager.
- lemma: du fait de
  category: loc. prép.
  senses:
    - definition: Par suite de.
      example: Le vol est retardé du fait de la neige.
      synonyms: [à cause de, en raison de]
- lemma: écran tactile
  category: loc. nom.
  senses:
    - definition: Surface d'affichage que l'on commande en la touchant du doigt.
      example: Choisissez votre billet sur l'écran tactile.
- lemma: en baisse
  category: loc. adj.
  senses:
    - definition: Qui diminue.
      example: Les températures sont en baisse.
      antonyms: [en hausse]
- lemma: en bonne santé
  category: loc. adj.
  senses:
    - definition: Qui ne souffre d'aucune maladie.
      example: La mère et l'enfant sont en bonne santé.
      synonyms: [bien portant]
      antonyms: [malade]
- lemma: en colère
  category: loc. adj.
  senses:
    - definition: Qui éprouve un violent mécontentement.
      example: Elle est en colère contre son frère.
      synonyms: [fâché, furieux, irrité]
      antonyms: [calme]
- lemma: en conclusion
  category: loc. adv.
  senses:
    - definition: Pour finir un exposé ou un raisonnement.
      example: En conclusion, le projet est viable.
      synonyms: [en définitive, en somme]
- lemma: en contrepartie
  category: loc. adv.
  senses:
    - definition: Pour compenser ce qui est donné ou perdu.
      example: Il est logé et, en contrepartie, entretient le jardin.
      synonyms: [en échange, en retour]
- lemma: en cours de
  category: loc. prép.
  senses:
    - definition: Pendant le déroulement de.
      example: Votre dossier est en cours de traitement.
- lemma: en danger
  category: loc. adj.
  senses:
    - definition: Exposé à un mal grave ou à la disparition.
      example: Cette espèce est en danger.
      synonyms: [menacé]
      antonyms: [en sécurité]
- lemma: en dernier recours
  category: loc. adv.
  senses:
    - definition: Quand tous les autres moyens ont échoué.
      example: On n'opère qu'en dernier recours.
- lemma: en désordre
  category: loc. adj.
  senses:
    - definition: Où rien n'est à sa place.
      example: Sa chambre est toujours en désordre.
      synonyms: [sens dessus dessous]
- lemma: en dessous de
  category: loc. prép.
  senses:
    - definition: Plus bas que.
      example: La température est tombée en dessous de zéro.
      synonyms: [sous]
      antonyms: [au-dessus de]
- lemma: en différé
  category: loc. adv.
  senses:
    - definition: Après l'enregistrement, et non au moment où l'événement a lieu.
      example: Le match sera diffusé en différé.
      antonyms: [en direct]
- lemma: en échange
  category: loc. adv.
  senses:
    - definition: Pour prix de ce qui est donné.
      example: Je te prête mon vélo ; en échange, tu fais les courses.
      synonyms: [en contrepartie, en retour]
- lemma: en espèces
  category: loc. adv.
  senses:
    - definition: Avec des billets et des pièces.
      example: Il a réglé la note en espèces.
      synonyms: [en liquide, cash (fam.)]
- lemma: en état de
  category: loc. prép.
  senses:
    - definition: Dans les conditions voulues pour.
      example: Il n'est pas en état de conduire.
      synonyms: [en mesure de]
- lemma: en grève
  category: loc. adj.
  senses:
    - definition: Qui a cessé le travail, avec d'autres, pour appuyer une revendication.
      example: Les cheminots sont en grève.
- lemma: en hausse
  category: loc. adj.
  senses:
    - definition: Qui augmente.
      example: Les loyers sont en hausse.
      antonyms: [en baisse]
- lemma: en l'absence de
  category: loc. prép.
  senses:
    - definition: Alors qu'une personne n'est pas là ou qu'une chose manque.
      example: En l'absence de preuves, il a été relâché.
      synonyms: [faute de, sans]
      antonyms: [en présence de]
- lemma: en liquide
  category: loc. adv.
  senses:
    - definition: Avec des billets et des pièces, sans chèque ni carte.
      example: Peut-on payer en liquide ?
      synonyms: [en espèces, cash (fam.)]
- lemma: en marge de
  category: loc. prép.
  senses:
    - definition: À l'écart de.
      example: Il vit en marge de la société.
      synonyms: [en dehors de]
    - definition: À l'occasion d'un événement, mais hors de son programme.
      example: Les deux ministres se sont vus en marge du sommet.
- lemma: en mode
  category: loc. prép.
  senses:
    - definition: Dans l'état d'esprit ou à la manière qu'indique le mot suivant.
      labels: [familier]
      example: Depuis vendredi, je suis en mode vacances.
- lemma: en moyenne
  category: loc. adv.
  senses:
    - definition: Si l'on répartit également le total entre tous les cas.
      example: Je dors en moyenne sept heures par nuit.
- lemma: en priorité
  category: loc. adv.
  senses:
    - definition: Avant toute autre personne ou toute autre chose.
      example: Les blessés seront évacués en priorité.
      synonyms: [prioritairement, d'abord]
- lemma: en provenance de
  category: loc. prép.
  senses:
    - definition: Qui arrive de tel lieu.
      example: Le train en provenance de Lille entre en gare.
      antonyms: [à destination de]
- lemma: en sécurité
  category: loc. adj.
  senses:
    - definition: À l'abri de tout danger.
      example: Ici, vous êtes en sécurité.
      synonyms: [à l'abri]
      antonyms: [en danger]
- lemma: en solde
  category: loc. adj.
  senses:
    - definition: Vendu au rabais pour écouler un stock.
      example: Ce manteau est en solde.
- lemma: en stock
  category: loc. adj.
  senses:
    - definition: Présent dans les réserves d'un commerce.
      example: Ce modèle n'est plus en stock.
      synonyms: [disponible]
      antonyms: [épuisé]
- lemma: en temps voulu
  category: loc. adv.
  senses:
    - definition: Au moment qui conviendra.
      example: Vous serez prévenus en temps voulu.
- lemma: en théorie
  category: loc. adv.
  senses:
    - definition: Si l'on s'en tient au raisonnement ou à la règle, sans considérer les faits.
      example: En théorie, le trajet dure une heure.
      synonyms: [théoriquement, en principe]
      antonyms: [en pratique]
- lemma: en toute hâte
  category: loc. adv.
  senses:
    - definition: Avec la plus grande rapidité.
      example: Il est parti en toute hâte.
      synonyms: [précipitamment]
      antonyms: [lentement]
- lemma: en vente
  category: loc. adj.
  senses:
    - definition: Proposé aux acheteurs.
      example: Les billets sont en vente au guichet.
      synonyms: [disponible]
- lemma: état des lieux
  category: loc. nom.
  senses:
    - definition: Document qui décrit un logement à l'arrivée ou au départ d'un locataire.
      example: Nous signerons l'état des lieux lundi.
    - definition: Examen d'ensemble d'une situation.
      labels: [figuré]
      example: Le rapport dresse un état des lieux de l'hôpital.
      synonyms: [bilan, panorama]
- lemma: faire affaire
  category: loc. verb.
  senses:
    - definition: Conclure un marché.
      example: Je suis heureux de faire affaire avec vous.
      synonyms: [traiter]
- lemma: faire croire
  category: loc. verb.
  senses:
    - definition: Amener quelqu'un à tenir pour vrai ce qui, souvent, ne l'est pas.
      example: Il a voulu nous faire croire qu'il était malade.
- lemma: faire l'objet
  category: loc. verb.
  senses:
    - definition: Suivi de « de », être ce sur quoi porte une action.
      example: Cet incident va faire l'objet d'une enquête.
- lemma: faire la sieste
  category: loc. verb.
  senses:
    - definition: Dormir un moment après le repas de midi.
      example: Il aime faire la sieste sous le tilleul.
- lemma: faire obstacle
  category: loc. verb.
  senses:
    - definition: Empêcher ou gêner la réalisation de quelque chose.
      example: Rien ne peut faire obstacle à ce projet.
      synonyms: [s'opposer]
- lemma: faire parvenir
  category: loc. verb.
  senses:
    - definition: Veiller à ce qu'une chose arrive à son destinataire.
      example: Merci de nous faire parvenir votre dossier.
      synonyms: [envoyer, adresser, transmettre]
- lemma: faire référence
  category: loc. verb.
  senses:
    - definition: Suivi de « à », renvoyer à un fait, à un texte ou à une personne.
      example: Ce titre semble faire référence à un poème.
      synonyms: [renvoyer, se référer, faire allusion]
    - definition: Être reconnu comme un modèle dans son domaine.
      example: Cet ouvrage continue de faire référence.
      synonyms: [faire autorité]
- lemma: famille recomposée
  category: loc. nom.
  senses:
    - definition: Foyer formé d'un couple et d'enfants dont l'un au moins est né d'une union précédente.
      example: Elle a grandi dans une famille recomposée.
- lemma: happy hour
  category: loc. nom.
  etymology: Expression anglaise, « heure heureuse ».
  senses:
    - definition: Moment de la journée où un bar vend ses boissons à prix réduit.
      example: Ce bar propose un happy hour de dix-huit à vingt heures.
- lemma: harcèlement scolaire
  category: loc. nom.
  senses:
    - definition: Violences, moqueries ou mises à l'écart répétées qu'un élève subit de la part d'autres élèves.
      example: Le collège lutte contre le harcèlement scolaire.
      synonyms: [intimidation (Québec)]
- lemma: hors-sujet
  category: n.m.
  senses:
    - definition: Développement qui ne répond pas à la question posée.
      example: Lisez bien l'énoncé pour éviter le hors-sujet.
- lemma: interrelation
  category: n.f.
  senses:
    - definition: Lien par lequel plusieurs choses agissent les unes sur les autres.
      example: Elle étudie les interrelations entre le climat et la forêt.
      synonyms: [interaction]
- lemma: jour férié
  category: loc. nom.
  senses:
    - definition: Date de fête légale, où l'on ne travaille généralement pas.
      example: Le 1er mai est un jour férié.
- lemma: la plupart du temps
  category: loc. adv.
  senses:
    - definition: Dans presque tous les cas.
      example: La plupart du temps, je déjeune au bureau.
      synonyms: [généralement, habituellement, d'ordinaire]
      antonyms: [rarement]
- lemma: lanceur d'alerte
  category: loc. nom.
  senses:
    - definition: Personne qui révèle, dans l'intérêt général, un danger ou un abus dont elle a eu connaissance.
      example: Un lanceur d'alerte a dévoilé la fraude.
- lemma: limitation de vitesse
  category: loc. nom.
  senses:
    - definition: Allure maximale autorisée sur une route.
      example: Respectez la limitation de vitesse.
- lemma: lors de
  category: loc. prép.
  senses:
    - definition: Au moment de, à l'occasion de.
      example: Ils se sont connus lors d'un stage.
      synonyms: [pendant, durant, au cours de]
- lemma: message vocal
  category: loc. nom.
  senses:
    - definition: Courte communication parlée, enregistrée pour être écoutée plus tard.
      example: Je t'ai laissé un message vocal.
- lemma: mettre en commun
  category: loc. verb.
  senses:
    - definition: Réunir des biens ou des moyens pour que tous en disposent.
      example: Nous allons mettre en commun nos économies.
      synonyms: [partager, mutualiser]
- lemma: mettre en contact
  category: loc. verb.
  senses:
    - definition: Permettre à des personnes d'entrer en relation.
      example: Je peux vous mettre en contact avec un avocat.
- lemma: mettre en vente
  category: loc. verb.
  senses:
    - definition: Proposer aux acheteurs.
      example: Le musée va mettre en vente mille billets supplémentaires.
- lemma: mise de fonds
  category: loc. nom.
  senses:
    - definition: Somme que l'on engage au départ dans une affaire ou un achat.
      example: Ce commerce exige une mise de fonds importante.
      synonyms: [investissement, apport]
- lemma: mise en ligne
  category: loc. nom.
  senses:
    - definition: Action de rendre un contenu accessible sur Internet.
      example: La mise en ligne des résultats est prévue à midi.
      synonyms: [publication]
- lemma: montre connectée
  category: loc. nom.
  senses:
    - definition: Petit appareil porté au poignet, qui donne l'heure, mesure l'activité et communique avec un téléphone.
      example: Sa montre connectée compte ses pas.
- lemma: objet connecté
  category: loc. nom.
  senses:
    - definition: Appareil de la vie courante qui échange des données par un réseau.
      example: Ce thermostat est un objet connecté.
- lemma: par le biais de
  category: loc. prép.
  senses:
    - definition: En passant par tel intermédiaire ou tel moyen.
      example: Elle a trouvé ce poste par le biais d'une amie.
      synonyms: [par l'intermédiaire de, grâce à, via]
- lemma: pas du tout
  category: loc. adv.
  senses:
    - definition: En aucune façon.
      example: Je ne suis pas du tout fatigué.
      synonyms: [nullement (sout.), aucunement (sout.)]
      antonyms: [tout à fait]
- lemma: perte de temps
  category: loc. nom.
  senses:
    - definition: Occupation qui n'apporte rien d'utile.
      example: Cette réunion a été une perte de temps.
- lemma: pour autant
  category: loc. adv.
  senses:
    - definition: Malgré cela, surtout dans une phrase négative ou interrogative.
      example: Il est riche, mais il n'est pas heureux pour autant.
- lemma: prélèvement à la source
  category: loc. nom.
  senses:
    - definition: Mode de perception de l'impôt, retenu sur un revenu au moment où il est versé.
      example: Le prélèvement à la source figure sur la fiche de paie.
- lemma: prendre place
  category: loc. verb.
  senses:
    - definition: S'asseoir ou se mettre à l'endroit prévu.
      example: Veuillez prendre place autour de la table.
      synonyms: [s'installer, s'asseoir]
- lemma: prendre rendez-vous
  category: loc. verb.
  senses:
    - definition: Convenir du jour et de l'heure d'une rencontre.
      example: Je dois prendre rendez-vous chez le dentiste.
- lemma: prendre sa retraite
  category: loc. verb.
  senses:
    - definition: Cesser définitivement son activité professionnelle.
      example: Elle compte prendre sa retraite l'an prochain.
- lemma: qualité de vie
  category: loc. nom.
  senses:
    - definition: Degré de bien-être qu'offrent les conditions d'existence.
      example: Ils ont quitté Paris pour une meilleure qualité de vie.
- lemma: quart-temps
  category: n.m.
  senses:
    - definition: Chacune des quatre périodes d'un match, notamment au basket-ball.
      labels: [sport]
      example: L'équipe a pris l'avantage au dernier quart-temps.
- lemma: quel que
  category: loc.
  senses:
    - definition: Suivi du verbe « être » au subjonctif, indique qu'aucun cas ne fait exception ; le premier mot s'accorde avec le sujet.
      example: Nous partirons, quel que soit le temps.
- lemma: qui que
  category: loc.
  senses:
    - definition: Suivi du subjonctif, indique que l'identité de la personne ne change rien.
      example: Qui que vous soyez, vous devez attendre.
- lemma: réalité augmentée
  category: loc. nom.
  senses:
    - definition: Technique qui superpose des images de synthèse à ce que l'on voit autour de soi.
      example: La réalité augmentée fait apparaître le château disparu.
- lemma: reconnaissance faciale
  category: loc. nom.
  senses:
    - definition: Identification automatique d'une personne d'après les traits de son visage.
      example: Ce téléphone se déverrouille par reconnaissance faciale.
- lemma: relevé d'identité bancaire
  category: loc. nom.
  senses:
    - definition: En France, document qui donne les coordonnées d'un compte et le nom de son titulaire.
      example: Joignez un relevé d'identité bancaire à votre demande.
- lemma: rentrée scolaire
  category: loc. nom.
  senses:
    - definition: Reprise des cours après les vacances d'été.
      example: La rentrée scolaire a lieu début septembre.
- lemma: rupture conventionnelle
  category: loc. nom.
  senses:
    - definition: En France, fin d'un contrat de travail décidée d'un commun accord par l'employeur et le salarié.
      labels: [droit]
      example: Elle a négocié une rupture conventionnelle.
- lemma: sans contact
  category: loc. adj.
  senses:
    - definition: Qui fonctionne quand on approche une carte ou un téléphone d'un lecteur.
      example: Nous acceptons le paiement sans contact.
- lemma: se faire du souci
  category: loc. verb.
  senses:
    - definition: Être tourmenté par une crainte.
      example: Il est inutile de se faire du souci pour lui.
      synonyms: [s'inquiéter, se tracasser, s'en faire (fam.)]
- lemma: siège auto
  category: loc. nom.
  senses:
    - definition: Fauteuil adapté à la taille d'un enfant, que l'on fixe dans une voiture pour le protéger.
      example: Attache le bébé dans son siège auto.
- lemma: ski nautique
  category: loc. nom.
  senses:
    - definition: Sport où l'on glisse debout sur l'eau, tiré par un bateau.
      example: Elle fait du ski nautique sur le lac.
- lemma: soins intensifs
  category: loc. nom.
  senses:
    - definition: Surveillance et traitement continus des malades dont la vie est menacée, ou service qui les assure.
      example: Le blessé a été admis en soins intensifs.
- lemma: soins palliatifs
  category: loc. nom.
  senses:
    - definition: Traitements et accompagnement qui soulagent une personne atteinte d'une maladie grave, sans viser la guérison.
      example: Elle est infirmière en soins palliatifs.
- lemma: sous peine de
  category: loc. prép.
  senses:
    - definition: En s'exposant, dans le cas contraire, à telle sanction ou à telle conséquence.
      example: Il est interdit de fumer sous peine d'amende.
- lemma: système immunitaire
  category: loc. nom.
  senses:
    - definition: Ensemble des organes, des cellules et des molécules qui défendent le corps contre les infections.
      example: Le vaccin stimule le système immunitaire.
- lemma: taxe d'habitation
  category: loc. nom.
  senses:
    - definition: En France, impôt local lié à l'occupation d'un logement.
      example: Il paie une taxe d'habitation sur sa résidence secondaire.
- lemma: taxe foncière
  category: loc. nom.
  senses:
    - definition: Impôt local dû par le propriétaire d'un terrain ou d'un bâtiment.
      example: La taxe foncière a encore augmenté.
- lemma: temps partiel
  category: loc. nom.
  senses:
    - definition: Durée de travail inférieure à la durée normale.
      example: Elle a demandé un temps partiel.
      antonyms: [temps plein]
- lemma: temps plein
  category: loc. nom.
  senses:
    - definition: Durée de travail égale à la durée normale.
      example: Il est passé d'un mi-temps à un temps plein.
      antonyms: [temps partiel]
- lemma: tiers-lieu
  category: n.m.
  senses:
    - definition: Espace ouvert à tous, distinct du domicile et du bureau, où l'on vient travailler, apprendre ou se rencontrer.
      example: L'ancienne gare est devenue un tiers-lieu.
- lemma: tous les jours
  category: loc. adv.
  senses:
    - definition: Sans qu'une journée fasse exception.
      example: Elle nage tous les jours.
      synonyms: [quotidiennement]
- lemma: tout au long de
  category: loc. prép.
  senses:
    - definition: Pendant toute la durée ou sur toute l'étendue de.
      example: Il m'a soutenu tout au long de mes études.
      synonyms: [pendant, durant]
- lemma: transition écologique
  category: loc. nom.
  senses:
    - definition: Passage à des modes de production et de consommation qui ménagent le climat et la nature.
      example: La région investit dans la transition écologique.
- lemma: une fois de plus
  category: loc. adv.
  senses:
    - definition: Comme cela s'est déjà souvent produit.
      example: Une fois de plus, il est en retard.
      synonyms: [de nouveau]
- lemma: visio
  category: n.f.
  etymology: Abréviation de visioconférence.
  senses:
    - definition: Réunion ou conversation à distance, par écrans interposés.
      labels: [familier]
      example: J'ai une visio à dix heures.
      synonyms: [visioconférence]
- lemma: voiture autonome
  category: loc. nom.
  senses:
    - definition: Automobile capable de rouler sans intervention d'un conducteur.
      example: Une voiture autonome repère les piétons grâce à ses capteurs.
- lemma: vox populi
  category: loc. nom.
  etymology: Locution latine, « voix du peuple ».
  senses:
    - definition: Opinion du plus grand nombre.
      labels: [soutenu]
      example: La vox populi l'avait condamné avant le procès.
- lemma: appointements
  category: n.m.
  senses:
    - definition: Au pluriel, somme fixe versée régulièrement à un employé.
      example: Ses appointements lui suffisent à peine.
      synonyms: [salaire, rémunération]
- lemma: audiovisuel
  category: adj.
  senses:
    - definition: Qui associe le son et l'image.
      example: L'école s'est équipée de matériel audiovisuel.
- lemma: blue-jean
  category: n.m.
  etymology: De l'anglais blue jeans.
  senses:
    - definition: Pantalon de toile bleue très solide.
      example: Il porte un blue-jean délavé.
      synonyms: [jean]
- lemma: boiter
  category: v.
  senses:
    - definition: Marcher d'un pas inégal, en s'appuyant plus sur une jambe que sur l'autre.
      example: Il boite depuis son accident.
      synonyms: [claudiquer (sout.), clopiner (fam.)]
    - definition: Manquer d'équilibre ou de cohérence.
      labels: [figuré]
      example: Votre raisonnement boite.
      synonyms: [clocher (fam.)]
- lemma: chariot
  category: n.m.
  etymology: Dérivé de char.
  senses:
    - definition: Petit véhicule à roues que l'on pousse pour transporter des achats ou des bagages.
      example: Elle remplit son chariot au supermarché.
      synonyms: [caddie]
    - definition: Voiture à quatre roues, tirée par des bêtes, qui porte des charges.
      example: Deux bœufs tirent le chariot de foin.
- lemma: contremaître
  category: n.m.
  senses:
    - definition: Personne qui dirige une équipe d'ouvriers.
      example: Le contremaître répartit le travail dans l'atelier.
- lemma: irakien
  category: adj.
  senses:
    - definition: De l'Irak ou de ses habitants.
      example: Le Tigre traverse le territoire irakien.
- lemma: postmoderne
  category: adj.
  senses:
    - definition: Qui rompt avec les avant-gardes du vingtième siècle en mêlant librement les styles et les références.
      example: Ce musée est un exemple d'architecture postmoderne.
- lemma: revolver
  category: n.m.
  etymology: Mot anglais, de to revolve, « tourner ».
  senses:
    - definition: Arme à feu de poing dont les cartouches sont logées dans un barillet.
      example: Le shérif a dégainé son revolver.
      synonyms: [flingue (fam.)]
- lemma: socioprofessionnel
  category: adj.
  senses:
    - definition: Qui classe les personnes d'après leur métier et leur place dans la société.
      example: L'enquête distingue six catégories socioprofessionnelles.
- lemma: train-train
  category: n.m.
  senses:
    - definition: Répétition monotone des mêmes occupations.
      labels: [familier]
      example: Il veut échapper au train-train quotidien.
      synonyms: [routine, ronron (fam.)]
- lemma: tsar
  category: n.m.
  etymology: Mot slave, issu du latin Caesar.
  senses:
    - definition: Titre des anciens empereurs de Russie et des souverains de Bulgarie et de Serbie.
      example: Le dernier tsar de Russie abdiqua en 1917.
      synonyms: [empereur]
- lemma: ultraviolet
  category: adj.
  senses:
    - definition: Se dit d'un rayonnement invisible, de longueur d'onde plus courte que celle de la lumière visible.
      example: Les rayons ultraviolets brûlent la peau.
- lemma: ultraviolet
  category: n.m.
  senses:
    - definition: Rayonnement invisible, émis notamment par le Soleil, qui fait bronzer et peut brûler la peau.
      example: Cette crème protège des ultraviolets.
