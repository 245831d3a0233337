- lemma: imaginer
  category: v.
  etymology: Du latin imaginari.
  senses:
    - definition: Former dans son esprit la représentation de quelque chose.
      example: Imagine une plage déserte.
      synonyms: [se représenter, se figurer, visualiser]
    - definition: Tenir pour probable.
      example: J'imagine que tu as faim.
      synonyms: [supposer, penser, présumer]
    - definition: Trouver quelque chose de nouveau.
      example: Elle a imaginé un système ingénieux.
      synonyms: [inventer, concevoir, créer]
    - definition: Croire à tort.
      labels: [pronominal]
      example: Il s'imagine qu'on lui en veut.
      synonyms: [croire, se figurer]
- lemma: immédiatement
  category: adv.
  senses:
    - definition: Sans le moindre délai.
      example: Les secours sont partis immédiatement.
      synonyms: [aussitôt, sur-le-champ, instantanément, illico (fam.)]
      antonyms: [ultérieurement]
    - definition: Sans rien entre les deux.
      example: Tournez immédiatement après le pont.
      synonyms: [juste, directement]
- lemma: immense
  category: adj.
  etymology: Du latin immensus, « sans mesure ».
  senses:
    - definition: Dont l'étendue ou l'importance est très grande.
      example: Une immense plaine s'ouvrait devant nous.
      synonyms: [vaste, gigantesque, infini, démesuré]
      antonyms: [minuscule, infime]
- lemma: immeuble
  category: n.m.
  etymology: Du latin immobilis, « qui ne bouge pas ».
  senses:
    - definition: Bâtiment à plusieurs étages, divisé en logements ou en bureaux.
      example: Notre immeuble n'a pas d'ascenseur.
      synonyms: [bâtiment, résidence, édifice]
  analogies:
    parties d'un immeuble: [hall, palier, appartement, balcon, cave, loge]
    vie de l'immeuble: [locataire, copropriétaire, syndic, concierge, voisin]
- lemma: immobilier
  category: adj.
  senses:
    - definition: Qui concerne les terrains et les bâtiments, leur vente ou leur location.
      example: Ils ont obtenu un prêt immobilier.
      antonyms: [mobilier]
- lemma: immobilier
  category: n.m.
  senses:
    - definition: Secteur de la construction, de la vente et de la location de bâtiments.
      example: Elle a investi dans l'immobilier.
      synonyms: [pierre]
  analogies:
    acheter ou louer: [agence, notaire, promoteur, bail, loyer, hypothèque]
- lemma: impliquer
  category: v.
  etymology: Du latin implicare, « envelopper ».
  senses:
    - definition: Avoir pour conséquence ou pour condition nécessaire.
      example: Ce poste implique de nombreux voyages.
      synonyms: [supposer, entraîner, nécessiter]
      antonyms: [exclure]
    - definition: Mettre en cause dans une affaire fâcheuse.
      example: On l'a impliqué dans ce scandale.
      synonyms: [compromettre]
      antonyms: [disculper]
    - definition: Donner beaucoup de soi dans une activité.
      labels: [pronominal]
      example: Elle s'implique dans la vie du quartier.
      synonyms: [s'investir, s'engager]
- lemma: importance
  category: n.f.
  senses:
    - definition: Caractère de ce qui compte par son intérêt ou ses conséquences.
      example: Cette découverte est d'une grande importance.
      synonyms: [portée, valeur, intérêt]
      antonyms: [insignifiance]
    - definition: Caractère de ce qui est grand en quantité.
      example: On ignore l'importance des dégâts.
      synonyms: [ampleur, étendue, gravité]
- lemma: important
  category: adj.
  senses:
    - definition: Qui compte beaucoup par son intérêt ou ses conséquences.
      example: J'ai une décision importante à prendre.
      synonyms: [capital, essentiel, majeur, crucial]
      antonyms: [insignifiant, secondaire]
    - definition: Grand par la quantité.
      example: Il a versé une somme importante.
      synonyms: [considérable, élevé, gros, substantiel]
      antonyms: [minime, modique]
    - definition: Qui a du pouvoir ou un rang élevé.
      example: C'est un personnage important.
      synonyms: [influent, puissant, éminent]
- lemma: importer
  category: v.
  senses:
    - definition: Avoir de l'intérêt ou des conséquences pour quelqu'un.
      example: Seul le résultat importe.
      synonyms: [compter]
    - definition: Faire entrer dans un pays des produits venus de l'étranger.
      example: La France importe du café.
      antonyms: [exporter]
    - definition: Faire entrer dans un logiciel des données venues d'ailleurs.
      example: Importez vos contacts.
      synonyms: [charger, transférer]
      antonyms: [exporter]
    - definition: Entre « n' » et un mot interrogatif, marque l'indifférence du choix.
      example: Assieds-toi n'importe où.
- lemma: imposer
  category: v.
  senses:
    - definition: Obliger à accepter ou à subir.
      example: Le vainqueur a imposé ses conditions.
      synonyms: [dicter, prescrire, fixer]
    - definition: Soumettre à un prélèvement fiscal.
      example: L'État impose les bénéfices.
      synonyms: [taxer]
      antonyms: [exonérer]
    - definition: Se faire reconnaître comme le meilleur.
      labels: [pronominal]
      example: Elle s'est imposée en finale.
      synonyms: [gagner, triompher, vaincre]
    - definition: Être indispensable.
      labels: [pronominal]
      example: Une pause s'impose.
- lemma: impossible
  category: adj.
  senses:
    - definition: Qui ne peut pas exister ou être fait.
      example: On lui a confié une mission impossible.
      synonyms: [irréalisable, infaisable, impraticable]
      antonyms: [possible, réalisable]
    - definition: Très pénible à supporter.
      labels: [familier]
      example: Il a un caractère impossible.
      synonyms: [insupportable, invivable, infernal]
      antonyms: [facile]
- lemma: impôt
  category: n.m.
  etymology: Du latin impositum, « ce qui est placé sur ».
  senses:
    - definition: Somme que l'État ou une collectivité prélève pour couvrir les dépenses publiques.
      example: Le gouvernement promet de baisser les impôts.
      synonyms: [taxe, contribution, prélèvement]
  analogies:
    payer l'impôt: [fisc, contribuable, déclaration, barème, percepteur, abattement]
    impôts d'autrefois: [dîme, gabelle, taille, corvée, octroi]
- lemma: impression
  category: n.f.
  etymology: Du latin impressio, « action d'appuyer sur ».
  senses:
    - definition: Effet produit sur l'esprit ou sur les sens ; opinion qui en naît.
      example: Ce lieu donne une impression de calme.
      synonyms: [sensation, sentiment]
    - definition: Sentiment qu'une chose est vraie, sans en avoir la preuve.
      example: J'ai l'impression qu'il va pleuvoir.
    - definition: Reproduction de textes ou de dessins sur du papier, du tissu.
      example: L'impression du livre commence lundi.
      synonyms: [tirage]
  analogies:
    techniques d'impression: [typographie, offset, sérigraphie, lithographie, gravure]
- lemma: incapable
  category: adj.
  senses:
    - definition: Qui n'est pas en état de faire quelque chose.
      example: Je suis incapable de retenir un numéro.
      antonyms: [capable]
    - definition: Qui n'a pas les qualités que demande sa tâche.
      example: Le pays était dirigé par un roi incapable.
      synonyms: [incompétent, inapte, nul]
      antonyms: [compétent]
- lemma: inclure
  category: v.
  etymology: Du latin includere, « enfermer ».
  senses:
    - definition: Contenir en soi.
      example: Le prix inclut le transport.
      synonyms: [comprendre, englober, couvrir]
      antonyms: [exclure]
    - definition: Mettre dans un ensemble.
      example: Il faut inclure cette clause dans le contrat.
      synonyms: [insérer, intégrer, introduire, ajouter]
      antonyms: [retirer]
- lemma: inconnu
  category: adj.
  senses:
    - definition: Dont on ne sait rien.
      example: La cause de l'accident reste inconnue.
      synonyms: [indéterminé, mystérieux, ignoré]
      antonyms: [connu]
    - definition: Qui n'a aucune notoriété.
      example: Le prix va à un auteur inconnu.
      synonyms: [obscur, anonyme]
      antonyms: [célèbre]
- lemma: inconnu
  category: n.
  senses:
    - definition: Personne que l'on n'a jamais rencontrée.
      example: Un inconnu m'a abordé dans la rue.
      synonyms: [étranger]
    - definition: Au masculin, ce qui échappe au savoir ou à l'expérience.
      example: Il a peur de l'inconnu.
- lemma: incroyable
  category: adj.
  senses:
    - definition: Qu'il est difficile de tenir pour vrai.
      example: Son récit est incroyable.
      synonyms: [invraisemblable, inimaginable, inconcevable]
      antonyms: [crédible, vraisemblable]
    - definition: Qui dépasse de loin l'ordinaire.
      example: Tu as une chance incroyable.
      synonyms: [extraordinaire, inouï, prodigieux, fou (fam.)]
      antonyms: [banal]
- lemma: indépendance
  category: n.f.
  senses:
    - definition: Situation de celui qui n'est soumis à personne et subvient à ses besoins.
      example: Elle tient à son indépendance.
      synonyms: [autonomie, liberté]
      antonyms: [dépendance, soumission]
    - definition: Situation d'un État qui se gouverne lui-même.
      example: Le pays a proclamé son indépendance en 1960.
      synonyms: [souveraineté]
- lemma: indépendant
  category: adj.
  senses:
    - definition: Qui n'est soumis à aucune autorité ni à aucune influence.
      example: C'est un journal indépendant.
      synonyms: [libre, autonome]
      antonyms: [dépendant, soumis]
    - definition: Qui est sans lien avec autre chose.
      example: Les deux problèmes sont indépendants.
      synonyms: [distinct, séparé]
      antonyms: [lié]
    - definition: Qui travaille à son compte.
      example: Elle est traductrice indépendante.
      antonyms: [salarié]
- lemma: indiquer
  category: v.
  etymology: Du latin indicare.
  senses:
    - definition: Faire voir ou faire connaître avec précision.
      example: Pouvez-vous m'indiquer la sortie ?
      synonyms: [montrer, désigner, signaler]
    - definition: Être le signe de quelque chose.
      example: Ces traces indiquent le passage d'un cerf.
      synonyms: [révéler, signaler, trahir, dénoter]
- lemma: individu
  category: n.m.
  etymology: Du latin individuum, « ce qui ne peut être divisé ».
  senses:
    - definition: Être humain ou être vivant considéré isolément.
      example: Chaque individu a des droits.
      synonyms: [personne, être]
      antonyms: [collectivité]
    - definition: Homme que l'on ne connaît pas ou dont on se méfie.
      example: Un individu rôdait près du garage.
      synonyms: [homme, inconnu, type (fam.), quidam]
- lemma: individuel
  category: adj.
  senses:
    - definition: Qui concerne une seule personne ou lui est réservé.
      example: Chacun dispose d'un casier individuel.
      synonyms: [personnel, particulier, privé]
      antonyms: [collectif, commun]
- lemma: industrie
  category: n.f.
  etymology: Du latin industria, « activité, application ».
  senses:
    - definition: Ensemble des activités qui transforment des matières premières en biens produits en série.
      example: L'industrie emploie un tiers des habitants de la vallée.
    - definition: Branche d'activité organisée à grande échelle.
      example: L'industrie du cinéma se porte bien.
      synonyms: [secteur, filière]
  analogies:
    branches de l'industrie: [métallurgie, chimie, textile, automobile, aéronautique, agroalimentaire]
    lieux de production: [usine, atelier, manufacture, raffinerie, fonderie]
- lemma: industriel
  category: adj.
  senses:
    - definition: Qui concerne les usines et la production à grande échelle.
      example: Le Nord fut une grande région industrielle.
      synonyms: [manufacturier]
    - definition: Fabriqué en grande série.
      example: Ce pain industriel n'a pas de goût.
      antonyms: [artisanal]
- lemma: industriel
  category: n.
  senses:
    - definition: Personne qui possède ou dirige des usines.
      example: Les industriels du textile s'inquiètent.
      synonyms: [fabricant, producteur, entrepreneur]
- lemma: info
  category: n.f.
  etymology: Abréviation de information.
  senses:
    - definition: Fait porté à la connaissance de quelqu'un.
      labels: [familier]
      example: Merci pour l'info.
      synonyms: [information, renseignement, tuyau (fam.)]
    - definition: Au pluriel, journal de radio ou de télévision.
      labels: [familier]
      example: Il regarde les infos de vingt heures.
      synonyms: [journal, actualité, nouvelle]
- lemma: information
  category: n.f.
  senses:
    - definition: Fait ou précision que l'on porte à la connaissance de quelqu'un.
      example: Je cherche des informations sur ce stage.
      synonyms: [renseignement, précision, indication, donnée]
    - definition: Événement rapporté par les médias ; diffusion de tels événements.
      example: L'information a fait le tour du monde.
      synonyms: [nouvelle, annonce]
    - definition: Enquête conduite par un juge d'instruction.
      labels: [droit]
      example: Le parquet a ouvert une information judiciaire.
      synonyms: [instruction, enquête]
  analogies:
    moyens d'information: [presse, radio, télévision, journal, internet]
    produire l'information: [journaliste, reportage, dépêche, source, interview, communiqué]
- lemma: informatique
  category: n.f.
  etymology: Mot créé en 1962, de information et automatique.
  senses:
    - definition: Science et technique du traitement des données par ordinateur.
      example: Elle fait des études d'informatique.
  analogies:
    matériel: [ordinateur, processeur, mémoire, clavier, serveur, imprimante]
    programmation: [logiciel, algorithme, code, langage, compilateur, bogue]
- lemma: informatique
  category: adj.
  senses:
    - definition: Qui concerne les ordinateurs et leurs programmes.
      example: Une panne informatique a bloqué les guichets.
- lemma: informer
  category: v.
  etymology: Du latin informare, « façonner, instruire ».
  senses:
    - definition: Mettre au courant.
      example: Informez-moi de votre décision.
      synonyms: [avertir, prévenir, aviser, instruire (sout.)]
    - definition: Chercher à savoir.
      labels: [pronominal]
      example: Il s'est informé sur les tarifs.
      synonyms: [se renseigner, se documenter]
- lemma: ingénieur
  category: n.
  etymology: De l'ancien français engin, « machine de guerre ».
  senses:
    - definition: Personne que sa formation scientifique rend apte à concevoir et à diriger des travaux techniques.
      example: Un ingénieur a calculé la résistance du pont.
  analogies:
    travail de l'ingénieur: [conception, calcul, plan, prototype, brevet, chantier]
- lemma: initiative
  category: n.f.
  etymology: Du latin initiare, « commencer ».
  senses:
    - definition: Action de celui qui propose ou entreprend le premier quelque chose.
      example: Je salue cette heureuse initiative.
      synonyms: [démarche, action, entreprise, idée]
    - definition: Qualité de celui qui sait agir de lui-même.
      example: Ce poste demande de l'initiative.
      synonyms: [autonomie, dynamisme]
      antonyms: [passivité]
- lemma: inquiet
  category: adj.
  etymology: Du latin inquietus, « agité ».
  senses:
    - definition: Troublé par la crainte ou l'incertitude.
      example: Elle est inquiète de ne pas avoir de nouvelles.
      synonyms: [soucieux, anxieux, préoccupé, angoissé]
      antonyms: [tranquille, serein]
- lemma: inquiéter
  category: v.
  senses:
    - definition: Causer de la crainte ou du souci.
      example: Sa toux m'inquiète.
      synonyms: [préoccuper, alarmer, tracasser, angoisser]
      antonyms: [rassurer, tranquilliser]
    - definition: Se faire du souci.
      labels: [pronominal]
      example: Ne t'inquiète pas pour moi.
      synonyms: [se tracasser, se tourmenter, s'alarmer]
      antonyms: [se rassurer]
- lemma: inscrire
  category: v.
  etymology: Du latin inscribere, « écrire sur ».
  senses:
    - definition: Noter ou graver pour garder une trace.
      example: Inscrivez la date en haut de la page.
      synonyms: [écrire, noter, marquer, porter]
      antonyms: [effacer, rayer]
    - definition: Faire porter un nom sur la liste d'un établissement, d'un groupe.
      example: Elle a inscrit son fils au judo.
      antonyms: [radier]
    - definition: Faire porter son nom sur une liste.
      example: Je me suis inscrit au concours.
      labels: [pronominal]
      antonyms: [se désinscrire]
    - definition: Prendre place dans un ensemble plus large.
      labels: [pronominal]
      example: Cette mesure s'inscrit dans un vaste plan.
      synonyms: [s'insérer, s'intégrer, entrer]
- lemma: inscrit
  category: n.
  senses:
    - definition: Personne dont le nom est porté sur une liste.
      example: La moitié des inscrits ont voté.
- lemma: insister
  category: v.
  etymology: Du latin insistere, « s'appuyer sur ».
  senses:
    - definition: S'arrêter sur un point pour en marquer l'importance.
      example: Le professeur insiste sur cette règle.
      synonyms: [appuyer, s'attarder, s'appesantir]
      antonyms: [glisser]
    - definition: Continuer à demander ou à essayer.
      example: Inutile d'insister, c'est non.
      synonyms: [s'obstiner, persévérer, s'acharner]
      antonyms: [renoncer]
- lemma: installation
  category: n.f.
  senses:
    - definition: Mise en place d'un appareil ou d'un logiciel.
      example: L'installation de la chaudière prendra un jour.
      synonyms: [pose, montage]
      antonyms: [démontage]
    - definition: Ensemble d'appareils ou de locaux aménagés pour un usage.
      example: La ville rénove ses installations sportives.
      synonyms: [équipement, infrastructure, aménagement]
    - definition: Fait de venir vivre quelque part.
      example: Ils fêtent leur installation à Rennes.
      synonyms: [emménagement, arrivée]
- lemma: installer
  category: v.
  etymology: Du latin médiéval installare, « mettre dans sa stalle ».
  senses:
    - definition: Mettre en place et en état de servir.
      example: Le technicien installe l'antenne.
      synonyms: [poser, monter, placer]
      antonyms: [démonter, enlever]
    - definition: Mettre un logiciel sur un appareil.
      example: Installez la dernière version de l'application.
      labels: [informatique]
      antonyms: [désinstaller]
    - definition: Venir vivre dans un lieu.
      labels: [pronominal]
      example: Ils se sont installés à la campagne.
      synonyms: [s'établir, se fixer, emménager]
    - definition: Prendre place confortablement.
      labels: [pronominal]
      example: Installez-vous dans ce fauteuil.
      synonyms: [s'asseoir, se mettre, se caler (fam.)]
- lemma: instant
  category: n.m.
  senses:
    - definition: Très court espace de temps.
      example: Attendez un instant.
      synonyms: [moment, seconde, minute]
      antonyms: [éternité]
- lemma: institut
  category: n.m.
  etymology: Du latin institutum, « ce qui est établi ».
  senses:
    - definition: Établissement de recherche ou d'enseignement.
      example: Elle travaille dans un institut de biologie.
      synonyms: [centre, laboratoire, école]
    - definition: Établissement commercial qui donne des soins.
      example: Il a ouvert un institut de beauté.
      synonyms: [salon]
