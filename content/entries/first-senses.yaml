# Words that the sources lack, or whose first sense there is not the current one.
- lemma: ô
  category: interj.
  senses:
    - definition: Introduit une apostrophe ou une invocation solennelle.
      labels: [littéraire]
      example: Ô mer, rends-nous nos marins !
    - definition: Renforce l'expression d'un sentiment vif.
      labels: [littéraire]
      example: Ô surprise, la porte était ouverte !
- lemma: c'est
  category: loc.
  senses:
    - definition: Présente ou identifie une personne, une chose.
      example: C'est mon voisin.
    - definition: Avec « qui » ou « que », met en relief un élément de la phrase.
      example: C'est demain que nous partons.
- lemma: chevalier
  category: n.m.
  senses:
    - definition: Au Moyen Âge, noble admis à combattre en armure sur sa monture.
      example: Le chevalier entre dans la lice.
    - definition: Membre d'un ordre honorifique, au premier grade.
      example: Il a été nommé chevalier de la Légion d'honneur.
- lemma: chaussée
  category: n.f.
  senses:
    - definition: Partie d'une voie où circulent les véhicules.
      example: La pluie rend la chaussée glissante.
    - definition: Levée de terre qui retient l'eau ou sert de passage.
      example: Une chaussée traverse le marais.
- lemma: pavillon
  category: n.m.
  senses:
    - definition: Maison individuelle de taille modeste.
      example: Ils habitent un pavillon en banlieue.
    - definition: Bâtiment isolé dans un ensemble.
      example: Le pavillon du Japon attire les visiteurs.
    - definition: Drapeau d'un navire.
      example: Le cargo navigue sous pavillon grec.
    - definition: Partie évasée de l'oreille ou d'un instrument à vent.
      example: Le pavillon de la trompette brille.
- lemma: bassin
  category: n.m.
  senses:
    - definition: Construction destinée à contenir de l'eau.
      example: Des carpes nagent dans le bassin.
    - definition: Territoire arrosé par un fleuve et ses affluents.
      example: Le bassin de la Loire est immense.
    - definition: Ceinture osseuse située à la base du tronc.
      example: Il s'est fracturé le bassin.
- lemma: planche
  category: n.f.
  senses:
    - definition: Pièce de bois plate, plus longue que large.
      example: Il scie une planche de chêne.
    - definition: Page d'illustrations dans un livre.
      example: Cette planche représente des papillons.
    - definition: Au pluriel, la scène d'un théâtre.
      example: Elle est montée sur les planches à quinze ans.
- lemma: maîtrise
  category: n.f.
  senses:
    - definition: Contrôle que l'on exerce sur soi ou sur quelque chose.
      example: Il a perdu la maîtrise de son véhicule.
    - definition: Connaissance sûre d'un art, d'une technique.
      example: Sa maîtrise du russe impressionne.
    - definition: Diplôme universitaire de deuxième cycle.
      example: Elle prépare une maîtrise en histoire.
- lemma: citation
  category: n.f.
  senses:
    - definition: Passage emprunté mot pour mot à un auteur.
      example: Le livre s'ouvre sur une citation de Montaigne.
    - definition: Convocation devant un tribunal.
      labels: [droit]
      example: Il a reçu une citation à comparaître.
- lemma: mélancolie
  category: n.f.
  senses:
    - definition: Tristesse vague, mêlée de rêverie.
      example: L'automne le remplit de mélancolie.
    - definition: Forme grave de dépression.
      labels: [psychiatrie]
      example: Le médecin a diagnostiqué une mélancolie.
- lemma: sou
  category: n.m.
  senses:
    - definition: Ancienne pièce de monnaie de faible valeur.
      example: Le pain coûtait alors quatre sous.
    - definition: Au pluriel, argent.
      labels: [familier]
      example: Il compte ses sous.
- lemma: dé
  category: n.m.
  senses:
    - definition: Petit cube aux faces marquées de points, utilisé dans les jeux.
      example: À toi de lancer le dé.
    - definition: Étui qui protège le doigt quand on coud.
      example: Elle pousse l'aiguille avec son dé.
    - definition: Petit morceau cubique.
      example: Coupez le jambon en dés.
- lemma: altérer
  category: v.
  senses:
    - definition: Changer en mal.
      example: La lumière peut altérer les couleurs.
    - definition: Donner soif.
      labels: [soutenu]
      example: Cette longue marche nous a altérés.
- lemma: décliner
  category: v.
  senses:
    - definition: Perdre de sa force, aller vers sa fin.
      example: Le jour commence à décliner.
    - definition: Refuser avec courtoisie.
      example: Je dois décliner votre invitation.
    - definition: Énoncer son nom, ses titres.
      example: Veuillez décliner votre identité.
    - definition: Donner les formes d'un mot selon les cas.
      labels: [grammaire]
      example: L'élève apprend à décliner un nom latin.
- lemma: revendiquer
  category: v.
  senses:
    - definition: Réclamer comme un droit.
      example: Les salariés vont revendiquer une augmentation.
    - definition: Se déclarer l'auteur ou le responsable d'un acte.
      example: Personne n'a revendiqué ce geste.
- lemma: galerie
  category: n.f.
  senses:
    - definition: Passage couvert, plus long que large.
      example: Une galerie relie les deux ailes du château.
    - definition: Lieu où l'on expose et vend des œuvres d'art.
      example: Elle tient une galerie à Lyon.
    - definition: Couloir souterrain.
      example: La taupe creuse une galerie.
- lemma: bourse
  category: n.f.
  senses:
    - definition: Aide financière accordée pour des études.
      example: Elle a obtenu une bourse.
    - definition: Avec une majuscule, marché des valeurs financières.
      example: La Bourse a chuté ce matin.
    - definition: Petit sac où l'on garde des pièces de monnaie.
      example: Il tire un écu de sa bourse.
- lemma: compromis
  category: n.m.
  senses:
    - definition: Accord obtenu par des concessions réciproques.
      example: Les deux camps ont trouvé un compromis.
    - definition: Contrat qui précède une vente.
      labels: [droit]
      example: Ils ont signé le compromis chez le notaire.
- lemma: transaction
  category: n.f.
  senses:
    - definition: Opération commerciale ou financière.
      example: La banque a refusé la transaction.
    - definition: Accord qui met fin à un litige par des concessions.
      labels: [droit]
      example: Une transaction leur a évité le procès.
