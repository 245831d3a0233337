- lemma: abeille
  category: n.f.
  etymology: Du provençal abelha.
  senses:
    - definition: Insecte qui vit en colonie et produit le miel.
      example: Les abeilles butinent la lavande.
  analogies:
    la colonie: [ruche, essaim, reine, ouvrière, alvéole, rayon]
    récolte et produits: [miel, cire, pollen, nectar, propolis]
- lemma: apparent
  category: adj.
  etymology: Du latin apparens.
  senses:
    - definition: Qui se voit nettement.
      example: La fissure est très apparente.
      synonyms: [visible, manifeste, évident]
      antonyms: [invisible]
    - definition: Qui n'est pas tel qu'il semble.
      example: Son calme n'est qu'apparent.
      synonyms: [trompeur, illusoire, superficiel]
      antonyms: [réel]
- lemma: creux
  category: adj.
  senses:
    - definition: Vide à l'intérieur.
      example: Un hibou niche dans cet arbre creux.
      synonyms: [évidé]
      antonyms: [plein]
    - definition: Pauvre de sens.
      example: Son discours est creux.
      labels: [figuré]
      synonyms: [vide, vain, insignifiant]
      antonyms: [profond]
    - definition: Où l'activité est faible.
      example: Voyagez aux heures creuses.
      synonyms: [calme]
- lemma: dévoué
  category: adj.
  senses:
    - definition: Toujours prêt à servir ou à aider.
      example: C'est un ami dévoué.
      synonyms: [fidèle, loyal, serviable, empressé]
      antonyms: [égoïste]
- lemma: doué
  category: adj.
  senses:
    - definition: Qui a des aptitudes naturelles.
      example: C'est une élève très douée.
      synonyms: [talentueux, brillant, capable]
    - definition: Qui possède par nature telle qualité.
      example: L'homme est un être doué de raison.
      synonyms: [doté, pourvu]
      antonyms: [dépourvu]
- lemma: enveloppe
  category: n.f.
  senses:
    - definition: Pochette de papier où l'on glisse une lettre.
      example: Collez un timbre sur l'enveloppe.
    - definition: Ce qui entoure et protège.
      example: La bogue est l'enveloppe de la châtaigne.
      synonyms: [coque]
    - definition: Somme affectée à un usage.
      example: La mairie dispose d'une enveloppe d'un million.
      synonyms: [budget, crédit, dotation]
- lemma: épaisseur
  category: n.f.
  senses:
    - definition: Dimension d'un corps entre ses deux faces.
      example: Mesurez l'épaisseur du mur.
      synonyms: [largeur]
    - definition: Caractère de ce qui est dense.
      example: L'épaisseur du brouillard nous retarde.
      synonyms: [densité, opacité]
      antonyms: [légèreté]
    - definition: Richesse d'une œuvre ou d'un personnage.
      example: Ce héros manque d'épaisseur.
      labels: [figuré]
      synonyms: [consistance, profondeur, relief]
- lemma: fontaine
  category: n.f.
  etymology: Du latin fontana.
  senses:
    - definition: Construction d'où coule de l'eau.
      example: Les enfants boivent à la fontaine.
- lemma: fumée
  category: n.f.
  senses:
    - definition: Nuage de gaz et de particules qui sort d'un corps en feu.
      example: Une fumée noire monte de l'usine.
- lemma: gouverner
  category: v.
  etymology: Du latin gubernare, « diriger un navire ».
  senses:
    - definition: Exercer le pouvoir politique sur.
      example: Elle a gouverné le pays dix ans.
      synonyms: [diriger, administrer, conduire]
    - definition: Exercer son empire sur.
      example: La peur gouverne ses choix.
      labels: [soutenu]
      synonyms: [dicter, guider, régir, commander]
- lemma: illustre
  category: adj.
  etymology: Du latin illustris, « éclatant ».
  senses:
    - definition: Dont le renom est très grand.
      example: Un illustre savant est né ici.
      synonyms: [célèbre, fameux, renommé, éminent]
      antonyms: [obscur, inconnu]
- lemma: immédiat
  category: adj.
  etymology: Du latin immediatus.
  senses:
    - definition: Qui se produit sans délai.
      example: L'effet du médicament est immédiat.
      synonyms: [instantané]
      antonyms: [tardif, différé]
    - definition: Que rien ne sépare de ce dont on parle.
      example: Adressez-vous à votre supérieur immédiat.
      synonyms: [direct]
      antonyms: [lointain]
- lemma: inscription
  category: n.f.
  etymology: Du latin inscriptio.
  senses:
    - definition: Fait de porter un nom sur une liste ou un registre.
      example: L'inscription au club est gratuite.
      synonyms: [adhésion, affiliation]
      antonyms: [radiation]
    - definition: Texte gravé ou tracé sur une surface.
      example: L'inscription de la stèle est effacée.
      synonyms: [épigraphe, épitaphe]
- lemma: lame
  category: n.f.
  etymology: Du latin lamina.
  senses:
    - definition: Partie tranchante d'un outil ou d'une arme.
      example: La lame du couteau est émoussée.
    - definition: Bande plate et mince.
      example: Une lame du parquet grince.
      synonyms: [latte, planche]
    - definition: Forte vague.
      example: Une lame a balayé le pont.
      synonyms: [vague, déferlante, rouleau]
- lemma: marée
  category: n.f.
  senses:
    - definition: Montée et descente périodiques des eaux du littoral.
      example: La marée découvre les rochers.
    - definition: Masse considérable qui avance.
      example: Une marée de manifestants envahit la place.
      labels: [figuré]
      synonyms: [flot, vague, déferlement]
  analogies:
    ses phases: [flux, reflux, jusant, étale, flot]
- lemma: onde
  category: n.f.
  etymology: Du latin unda, « eau agitée ».
  senses:
    - definition: Vibration qui se propage.
      example: Le son est une onde.
      synonyms: [vibration, oscillation]
    - definition: Eau de la mer, d'un lac ou d'une rivière.
      example: Un cygne glisse sur l'onde.
      labels: [soutenu]
      synonyms: [eau, flot (litt.)]
- lemma: paroi
  category: n.f.
  etymology: Du latin paries, « mur ».
  senses:
    - definition: Surface qui limite une pièce ou un récipient.
      example: Une mince paroi sépare les chambres.
      synonyms: [cloison, mur]
    - definition: Versant rocheux presque vertical.
      example: Ils escaladent la paroi nord.
      synonyms: [face, muraille, falaise]
- lemma: poignée
  category: n.f.
  senses:
    - definition: Partie par laquelle on saisit un objet.
      example: La poignée du sac a cédé.
      synonyms: [anse]
    - definition: Quantité que contient la main fermée.
      example: Ajoutez une poignée de riz.
    - definition: Petit nombre de personnes.
      example: Une poignée de curieux attendait.
      labels: [figuré]
      synonyms: [groupe, quarteron (péj.)]
      antonyms: [foule]
- lemma: préfet
  category: n.m.
  etymology: Du latin praefectus, « placé à la tête ».
  senses:
    - definition: En France, représentant de l'État dans un département ou une région.
      example: Le préfet a interdit la manifestation.
- lemma: provision
  category: n.f.
  etymology: Du latin provisio, « prévoyance ».
  senses:
    - definition: Ensemble de choses utiles mises de côté.
      example: Nous avons une bonne provision de bois.
      synonyms: [réserve, stock]
    - definition: Au pluriel, nourriture achetée pour le ménage.
      example: Elle range les provisions.
      synonyms: [vivres]
    - definition: Somme déposée pour couvrir un paiement.
      example: Il a signé un chèque sans provision.
      synonyms: [couverture]
- lemma: retarder
  category: v.
  etymology: Du latin retardare.
  senses:
    - definition: Faire arriver après le moment prévu.
      example: La neige a retardé les secours.
      synonyms: [ralentir, freiner]
      antonyms: [accélérer]
    - definition: Remettre à un autre moment.
      example: Nous avons retardé notre départ.
      synonyms: [différer, reporter, repousser]
      antonyms: [avancer]
    - definition: Marquer une heure moins avancée que l'heure réelle.
      example: Ma montre retarde de cinq minutes.
      antonyms: [avancer]
- lemma: réveil
  category: n.m.
  senses:
    - definition: Moment où l'on sort du sommeil.
      example: Il prend un café dès son réveil.
      synonyms: [lever]
      antonyms: [endormissement]
    - definition: Petite pendule qui sonne à l'heure choisie.
      example: Mon réveil n'a pas sonné.
      synonyms: [alarme]
    - definition: Retour à l'activité.
      example: On assiste au réveil de l'économie.
      labels: [figuré]
      synonyms: [reprise, renaissance, renouveau]
- lemma: spirituel
  category: adj.
  etymology: Du latin spiritualis.
  senses:
    - definition: Qui concerne l'âme ou la religion.
      example: Elle a une vie spirituelle intense.
      synonyms: [intérieur, religieux, mystique]
      antonyms: [matériel]
    - definition: Qui amuse par sa finesse.
      example: Sa réponse était très spirituelle.
      synonyms: [fin, drôle, piquant, malicieux]
      antonyms: [lourd]
- lemma: suspect
  category: adj.
  etymology: Du latin suspectus.
  senses:
    - definition: Qui éveille la méfiance.
      example: Son comportement est suspect.
      synonyms: [louche, douteux, équivoque, étrange]
      antonyms: [irréprochable]
- lemma: toxique
  category: adj.
  etymology: Du grec toxikon, « poison pour les flèches ».
  senses:
    - definition: Qui empoisonne l'organisme.
      example: Ces vapeurs sont toxiques.
      synonyms: [nocif, délétère, dangereux]
      antonyms: [inoffensif]
    - definition: Qui nuit à l'équilibre moral.
      example: Elle a mis fin à une relation toxique.
      labels: [figuré]
      synonyms: [malsain, destructeur, néfaste]
      antonyms: [sain]
- lemma: volet
  category: n.m.
  senses:
    - definition: Panneau mobile qui protège une fenêtre.
      example: Ferme les volets avant la nuit.
      synonyms: [persienne, contrevent]
    - definition: Partie d'un ensemble.
      example: Le second volet de la réforme concerne l'école.
      labels: [figuré]
      synonyms: [partie, aspect, chapitre]
