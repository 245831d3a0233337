- lemma: le
  category: art.
  etymology: Du latin ille, « celui-là ».
  forms: [la, les, l']
  senses:
    - definition: Article défini, placé devant un nom qui désigne un être ou une chose déjà identifiés.
      example: Ferme le portail en sortant.
    - definition: Donne au nom une valeur générale.
      example: Le chat est un animal indépendant.
- lemma: la
  category: art.
  forms: [l']
  senses:
    - definition: Article défini féminin singulier, élidé devant une voyelle ou un h muet.
      example: La lune éclaire le jardin.
- lemma: les
  category: art.
  senses:
    - definition: Article défini pluriel des deux genres.
      example: Les enfants sont couchés.
- lemma: un
  category: art.
  etymology: Du latin unus.
  forms: [une, des]
  senses:
    - definition: Article indéfini, qui présente quelqu'un ou quelque chose de non encore identifié.
      example: Un inconnu a sonné à la porte.
- lemma: une
  category: art.
  senses:
    - definition: Article indéfini féminin singulier.
      example: J'ai une idée.
- lemma: des
  category: art.
  senses:
    - definition: Article indéfini pluriel.
      example: Elle a acheté des cerises.
    - definition: Article contracté, mis pour « de les ».
      example: Le chien des voisins aboie.
- lemma: du
  category: art.
  senses:
    - definition: Article contracté, mis pour « de le ».
      example: Je reviens du marché.
    - definition: Article partitif, qui indique une quantité indéterminée de ce qui ne se compte pas.
      example: Veux-tu du pain ?
- lemma: au
  category: art.
  forms: [aux]
  senses:
    - definition: Article contracté, mis pour « à le ».
      example: Nous allons au cinéma.
- lemma: aux
  category: art.
  senses:
    - definition: Article contracté, mis pour « à les ».
      example: Elle parle aux élèves.
- lemma: mon
  category: dét.
  forms: [ma, mes]
  senses:
    - definition: Possessif qui renvoie à la personne qui parle.
      example: J'ai oublié mon parapluie.
- lemma: ton
  category: dét.
  forms: [ta, tes]
  senses:
    - definition: Possessif qui renvoie à la personne que l'on tutoie.
      example: Prends ton manteau.
- lemma: son
  category: dét.
  forms: [sa, ses]
  senses:
    - definition: Possessif qui renvoie à la personne ou à la chose dont on parle.
      example: Elle promène son chien.
- lemma: notre
  category: dét.
  forms: [nos]
  senses:
    - definition: Possessif qui renvoie à un groupe dont fait partie la personne qui parle.
      example: Voici notre maison.
- lemma: votre
  category: dét.
  forms: [vos]
  senses:
    - definition: Possessif qui renvoie à plusieurs interlocuteurs, ou à un seul par politesse.
      example: Puis-je voir votre billet ?
- lemma: leur
  category: dét.
  forms: [leurs]
  senses:
    - definition: Possessif qui renvoie aux personnes ou aux choses dont on parle.
      example: Les voisins ont vendu leur voiture.
- lemma: ce
  category: dét.
  forms: [cet, cette, ces]
  senses:
    - definition: Démonstratif qui désigne ce que l'on montre, ce dont on vient de parler ou un moment proche.
      example: Regarde ce tableau.
- lemma: quel
  category: dét.
  forms: [quelle, quels, quelles]
  senses:
    - definition: Interroge sur l'identité ou la nature d'un être ou d'une chose.
      example: Quel train prends-tu ?
    - definition: Marque l'admiration, la surprise ou l'indignation.
      example: Quel beau temps !
- lemma: chaque
  category: dét.
  senses:
    - definition: Désigne un à un tous les éléments d'un ensemble.
      example: Chaque élève a son casier.
- lemma: quelque
  category: dét.
  forms: [quelques]
  senses:
    - definition: Au pluriel, indique un petit nombre.
      example: Il reste quelques places.
    - definition: Au singulier, indique une quantité ou une identité indéterminée.
      example: J'ai quelque peine à le croire.
- lemma: plusieurs
  category: dét.
  senses:
    - definition: Indique un nombre indéterminé, supérieur à un et le plus souvent à deux.
      example: Je l'ai appelé plusieurs fois.
- lemma: aucun
  category: dét.
  forms: [aucune, aucuns, aucunes]
  senses:
    - definition: Pas un seul.
      example: Je n'ai aucun doute.
      synonyms: [nul (sout.)]
- lemma: nul
  category: dét.
  forms: [nulle]
  senses:
    - definition: Pas le moindre.
      labels: [soutenu]
      example: Je n'ai nul besoin d'aide.
      synonyms: [aucun]
- lemma: tout
  category: dét.
  forms: [toute, tous, toutes]
  senses:
    - definition: Indique l'intégralité d'une chose ou d'un ensemble.
      example: Il a plu tout le week-end.
    - definition: N'importe quel.
      example: Tout retard sera signalé.
      synonyms: [chaque]
- lemma: certains
  category: dét.
  forms: [certaines]
  senses:
    - definition: Désigne une partie non précisée d'un ensemble.
      example: Certains oiseaux ne volent pas.
- lemma: tel
  category: dét.
  forms: [telle, tels, telles]
  senses:
    - definition: Désigne un être ou une chose que l'on ne veut pas préciser.
      example: On vous convoque tel jour, à telle heure.
- lemma: maint
  category: dét.
  forms: [mainte, maints, maintes]
  senses:
    - definition: Un grand nombre de.
      labels: [littéraire]
      example: Je l'ai averti à maintes reprises.
- lemma: zéro
  category: dét.
  senses:
    - definition: Numéral qui indique une quantité nulle (0).
      example: Elle a fait zéro faute.
- lemma: un
  category: dét.
  forms: [une]
  senses:
    - definition: Numéral qui exprime le plus petit entier non nul (1).
      example: La planche mesure un mètre.
- lemma: deux
  category: dét.
  senses:
    - definition: Numéral qui vaut un plus un (2).
      example: Ils ont deux enfants.
- lemma: trois
  category: dét.
  senses:
    - definition: Numéral qui vaut deux plus un (3).
      example: Un triangle a trois côtés.
- lemma: quatre
  category: dét.
  senses:
    - definition: Numéral qui vaut trois plus un (4).
      example: L'année compte quatre saisons.
- lemma: cinq
  category: dét.
  senses:
    - definition: Numéral qui vaut quatre plus un (5).
      example: La main a cinq doigts.
- lemma: six
  category: dét.
  senses:
    - definition: Numéral qui vaut cinq plus un (6).
      example: Un dé a six faces.
- lemma: sept
  category: dét.
  senses:
    - definition: Numéral qui vaut six plus un (7).
      example: La semaine compte sept jours.
- lemma: huit
  category: dét.
  senses:
    - definition: Numéral qui vaut sept plus un (8).
      example: L'araignée a huit pattes.
- lemma: neuf
  category: dét.
  senses:
    - definition: Numéral qui vaut huit plus un (9).
      example: Le chantier a duré neuf mois.
- lemma: dix
  category: dét.
  senses:
    - definition: Numéral qui vaut neuf plus un (10).
      example: J'arrive dans dix minutes.
- lemma: onze
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus un (11).
      example: L'équipe aligne onze joueurs.
- lemma: douze
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus deux (12).
      example: L'année compte douze mois.
- lemma: treize
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus trois (13).
      example: Sa fille a treize ans.
- lemma: quatorze
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus quatre (14).
      example: Un sonnet compte quatorze vers.
- lemma: quinze
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus cinq (15).
      example: Revenez dans quinze jours.
- lemma: seize
  category: dét.
  senses:
    - definition: Numéral qui vaut dix plus six (16).
      example: Chaque joueur dispose de seize pièces.
- lemma: vingt
  category: dét.
  forms: [vingts]
  senses:
    - definition: Numéral qui vaut deux fois dix (20).
      example: Ce livre coûte vingt euros.
- lemma: trente
  category: dét.
  senses:
    - definition: Numéral qui vaut trois fois dix (30).
      example: Avril compte trente jours.
- lemma: quarante
  category: dét.
  senses:
    - definition: Numéral qui vaut quatre fois dix (40).
      example: Il fait quarante degrés à l'ombre.
- lemma: cinquante
  category: dét.
  senses:
    - definition: Numéral qui vaut cinq fois dix (50).
      example: Le bassin mesure cinquante mètres.
- lemma: soixante
  category: dét.
  senses:
    - definition: Numéral qui vaut six fois dix (60).
      example: Une heure dure soixante minutes.
- lemma: cent
  category: dét.
  forms: [cents]
  senses:
    - definition: Numéral qui vaut dix fois dix (100).
      example: Un siècle dure cent ans.
- lemma: mille
  category: dét.
  senses:
    - definition: Numéral invariable qui vaut dix fois cent (1 000).
      example: Le village compte mille habitants.
- lemma: je
  category: pron.
  forms: [j']
  senses:
    - definition: Désigne, comme sujet, la personne qui parle.
      example: Je pars demain.
- lemma: tu
  category: pron.
  senses:
    - definition: Désigne, comme sujet, la personne à qui l'on parle familièrement.
      example: Tu as raison.
- lemma: il
  category: pron.
  forms: [ils]
  senses:
    - definition: Sujet masculin de la troisième personne.
      example: Paul est là, il t'attend.
    - definition: Sujet des verbes impersonnels.
      example: Il neige.
- lemma: elle
  category: pron.
  forms: [elles]
  senses:
    - definition: Féminin de la troisième personne, sujet ou complément après une préposition.
      example: Anne m'a écrit, elle arrive lundi.
- lemma: "on"
  category: pron.
  etymology: Du latin homo, « homme ».
  senses:
    - definition: Sujet qui désigne une personne indéterminée ou les gens en général.
      example: On frappe à la porte.
    - definition: Nous.
      labels: [familier]
      example: Ma sœur et moi, on s'entend bien.
- lemma: nous
  category: pron.
  senses:
    - definition: Désigne un groupe dont fait partie la personne qui parle.
      example: Nous dînons à huit heures.
- lemma: vous
  category: pron.
  senses:
    - definition: Désigne plusieurs interlocuteurs, ou un seul par politesse.
      example: Vous pouvez entrer.
- lemma: me
  category: pron.
  forms: [m']
  senses:
    - definition: Complément de la première personne du singulier, placé avant le verbe.
      example: Elle me regarde.
- lemma: te
  category: pron.
  forms: [t']
  senses:
    - definition: Complément de la deuxième personne du singulier, placé avant le verbe.
      example: Je te remercie.
- lemma: se
  category: pron.
  forms: [s']
  senses:
    - definition: Complément réfléchi ou réciproque de la troisième personne.
      example: Il se lave les mains.
- lemma: moi
  category: pron.
  senses:
    - definition: Forme accentuée de la première personne du singulier.
      example: Viens avec moi.
- lemma: toi
  category: pron.
  senses:
    - definition: Forme accentuée de la deuxième personne du singulier.
      example: Ce cadeau est pour toi.
- lemma: soi
  category: pron.
  senses:
    - definition: Forme réfléchie accentuée, qui renvoie le plus souvent à un sujet indéterminé.
      example: Chacun rentre chez soi.
- lemma: lui
  category: pron.
  senses:
    - definition: Complément indirect de la troisième personne du singulier, aux deux genres.
      example: Je lui ai écrit.
    - definition: Forme accentuée de la troisième personne du masculin singulier.
      example: Je pars sans lui.
- lemma: eux
  category: pron.
  senses:
    - definition: Forme accentuée de la troisième personne du masculin pluriel.
      example: Nous dînons chez eux.
- lemma: leur
  category: pron.
  senses:
    - definition: Complément indirect invariable de la troisième personne du pluriel.
      example: Dis-leur de venir.
    - definition: Après l'article défini, désigne ce qui est à eux ou à elles.
      example: Notre jardin touche le leur.
- lemma: le
  category: pron.
  forms: [la, les, l']
  senses:
    - definition: Complément direct de la troisième personne, qui reprend un nom ou une idée.
      example: Ce film, je le connais.
- lemma: en
  category: pron.
  senses:
    - definition: Remplace un complément introduit par « de » ou un nom dont on indique la quantité.
      example: Des pommes, j'en ai trois.
- lemma: "y"
  category: pron.
  senses:
    - definition: Remplace un complément de lieu ou un complément introduit par « à ».
      example: Ce projet, j'y pense souvent.
- lemma: ce
  category: pron.
  forms: [c', ç']
  senses:
    - definition: Démonstratif neutre, employé avec le verbe être ou devant une relative.
      example: Dis-moi ce que tu veux.
- lemma: ceci
  category: pron.
  senses:
    - definition: Désigne la chose la plus proche ou annonce ce qui va suivre.
      example: Retenez bien ceci.
- lemma: cela
  category: pron.
  senses:
    - definition: Désigne une chose que l'on montre ou reprend ce qui vient d'être dit.
      example: Cela ne m'étonne pas.
      synonyms: [ça (fam.)]
- lemma: ça
  category: pron.
  senses:
    - definition: Démonstratif neutre de la langue parlée, qui désigne une chose ou une situation.
      example: Ça me fait plaisir.
      synonyms: [cela]
- lemma: celui
  category: pron.
  forms: [celle, ceux, celles]
  senses:
    - definition: Démonstratif qui reprend un nom, devant un complément ou une relative.
      example: Prends celui de gauche.
- lemma: celui-ci
  category: pron.
  forms: [celle-ci, ceux-ci, celles-ci]
  senses:
    - definition: Désigne l'être ou l'objet le plus proche, ou le dernier nommé.
      example: De ces deux manteaux, je préfère celui-ci.
- lemma: celui-là
  category: pron.
  forms: [celle-là, ceux-là, celles-là]
  senses:
    - definition: Désigne l'être ou l'objet le plus éloigné, ou le premier nommé.
      example: Montrez-moi plutôt celui-là.
- lemma: mien
  category: pron.
  forms: [mienne, miens, miennes]
  senses:
    - definition: Après l'article défini, désigne ce qui est à moi.
      example: Ce stylo est le mien.
- lemma: tien
  category: pron.
  forms: [tienne, tiens, tiennes]
  senses:
    - definition: Après l'article défini, désigne ce qui est à toi.
      example: Mon vélo est crevé, prête-moi le tien.
- lemma: sien
  category: pron.
  forms: [sienne, siens, siennes]
  senses:
    - definition: Après l'article défini, désigne ce qui est à lui ou à elle.
      example: J'ai mon billet, mais Léa a perdu le sien.
- lemma: nôtre
  category: pron.
  forms: [nôtres]
  senses:
    - definition: Après l'article défini, désigne ce qui est à nous.
      example: Leur train part avant le nôtre.
- lemma: vôtre
  category: pron.
  forms: [vôtres]
  senses:
    - definition: Après l'article défini, désigne ce qui est à vous.
      example: Voilà mon avis, donnez-moi le vôtre.
- lemma: qui
  category: pron.
  senses:
    - definition: Relatif sujet, ou complément désignant une personne après une préposition.
      example: Écoute l'oiseau qui chante.
    - definition: Interroge sur l'identité d'une personne.
      example: Qui a téléphoné ?
- lemma: que
  category: pron.
  forms: [qu']
  senses:
    - definition: Relatif complément direct ou attribut.
      example: Le livre que je lis est passionnant.
    - definition: Interroge sur une chose.
      example: Que fais-tu ?
- lemma: quoi
  category: pron.
  senses:
    - definition: Interrogatif ou relatif désignant une chose, surtout après une préposition.
      example: À quoi penses-tu ?
- lemma: dont
  category: pron.
  senses:
    - definition: Relatif qui remplace un complément introduit par « de ».
      example: Voici le film dont je t'ai parlé.
- lemma: où
  category: pron.
  senses:
    - definition: Relatif qui indique le lieu ou le moment.
      example: C'est la ville où je suis né.
    - definition: Interroge sur le lieu.
      example: Où vas-tu ?
- lemma: lequel
  category: pron.
  forms: [laquelle, lesquels, lesquelles, auquel, auxquels, auxquelles, duquel, desquels, desquelles]
  senses:
    - definition: Relatif employé surtout après une préposition.
      example: Le banc sur lequel je suis assis est humide.
    - definition: Interroge sur un choix à faire dans un ensemble.
      example: Lequel préfères-tu ?
- lemma: chacun
  category: pron.
  forms: [chacune]
  senses:
    - definition: Toute personne ou toute chose d'un ensemble, prise à part.
      example: Chacun paiera sa part.
- lemma: quelqu'un
  category: pron.
  forms: [quelqu'une, quelques-uns, quelques-unes]
  senses:
    - definition: Une personne indéterminée ; au pluriel, un petit nombre.
      example: Quelqu'un vous demande.
- lemma: quelque chose
  category: pron.
  senses:
    - definition: Un objet ou un fait que l'on ne précise pas.
      example: J'ai quelque chose à te dire.
      antonyms: [rien]
- lemma: personne
  category: pron.
  senses:
    - definition: Aucun être humain.
      example: Personne n'est venu.
      synonyms: [nul (sout.)]
- lemma: rien
  category: pron.
  etymology: Du latin rem, accusatif de res, « chose ».
  senses:
    - definition: Aucune chose.
      example: Je n'ai rien entendu.
      antonyms: [tout]
- lemma: tout
  category: pron.
  forms: [tous, toutes]
  senses:
    - definition: L'ensemble des choses ou, au pluriel, des êtres dont on parle.
      example: Tout est prêt.
      antonyms: [rien]
- lemma: autrui
  category: pron.
  senses:
    - definition: Le prochain, les gens par opposition à soi.
      example: Respectez le bien d'autrui.
- lemma: quiconque
  category: pron.
  senses:
    - definition: Toute personne, sans distinction.
      example: Elle le sait mieux que quiconque.
- lemma: à
  category: prép.
  etymology: Du latin ad, « vers ».
  senses:
    - definition: Introduit le lieu, la destination ou le moment.
      example: Nous arriverons à Lyon à midi.
    - definition: Introduit le destinataire ou le possesseur.
      example: Donne ce livre à Marie.
    - definition: Introduit l'usage, le moyen ou la manière.
      example: Il est venu à pied.
- lemma: de
  category: prép.
  forms: [d']
  senses:
    - definition: Marque l'origine ou le point de départ.
      example: Ce train vient de Lille.
    - definition: Marque l'appartenance, la matière ou le contenu.
      example: C'est la maison de mes parents.
    - definition: Marque la cause, le moyen ou la manière.
      example: Il tremble de froid.
- lemma: en
  category: prép.
  senses:
    - definition: Introduit un lieu, une époque ou une durée.
      example: Nous irons en Italie en mai.
    - definition: Introduit une matière, un état ou un moyen.
      example: La table est en chêne.
    - definition: Forme le gérondif.
      example: Il siffle en travaillant.
- lemma: dans
  category: prép.
  senses:
    - definition: À l'intérieur de.
      example: Les clés sont dans le tiroir.
    - definition: Au bout de tel délai.
      example: Je reviens dans une heure.
    - definition: Indique une situation ou un état.
      example: Ils vivent dans la peur.
- lemma: par
  category: prép.
  senses:
    - definition: Indique le lieu de passage, le moyen ou la cause.
      example: Nous passerons par Dijon.
    - definition: Introduit l'agent d'un verbe passif.
      example: L'arbre a été frappé par la foudre.
    - definition: Marque la distribution.
      example: Elle nage deux fois par semaine.
- lemma: pour
  category: prép.
  senses:
    - definition: Indique le but, la destination ou le bénéficiaire.
      example: Il économise pour voyager.
    - definition: En faveur de.
      example: J'ai voté pour ce projet.
      antonyms: [contre]
    - definition: En raison de.
      example: Le musée est fermé pour travaux.
- lemma: sur
  category: prép.
  senses:
    - definition: Indique une position plus haute, avec contact.
      example: Pose le plat sur la table.
      antonyms: [sous]
    - definition: Au sujet de.
      example: Elle écrit un livre sur les abeilles.
    - definition: Marque une proportion.
      example: Un élève sur trois vient à pied.
- lemma: sous
  category: prép.
  senses:
    - definition: Indique une position plus basse que ce qui couvre ou domine.
      example: Le chat dort sous le lit.
      antonyms: [sur]
    - definition: Marque la dépendance ou l'époque d'un règne.
      example: Il a servi sous ses ordres.
- lemma: avec
  category: prép.
  senses:
    - definition: En compagnie de.
      example: Elle voyage avec son frère.
      antonyms: [sans]
    - definition: Indique le moyen ou la manière.
      example: Ouvre la boîte avec précaution.
- lemma: sans
  category: prép.
  senses:
    - definition: Marque l'absence ou la privation.
      example: Je bois mon café sans sucre.
      antonyms: [avec]
- lemma: chez
  category: prép.
  etymology: Du latin casa, « cabane, maison ».
  senses:
    - definition: Dans la demeure ou le local de.
      example: Je vais chez le dentiste.
    - definition: Dans le caractère, l'œuvre ou le groupe de.
      example: Ce thème est fréquent chez Balzac.
- lemma: vers
  category: prép.
  senses:
    - definition: En direction de.
      example: Ils marchent vers la mer.
    - definition: Aux environs de.
      example: Passe vers midi.
- lemma: entre
  category: prép.
  senses:
    - definition: Dans l'espace ou le temps qui sépare deux repères.
      example: Assieds-toi entre nous.
    - definition: Marque un choix, une comparaison ou une relation.
      example: J'hésite entre ces deux modèles.
- lemma: contre
  category: prép.
  senses:
    - definition: En opposition à.
      example: Ils ont voté contre la loi.
      antonyms: [pour]
    - definition: Au contact de.
      example: Appuie l'échelle contre le mur.
    - definition: En échange de.
      example: Il a troqué ses billes contre un ballon.
- lemma: avant
  category: prép.
  senses:
    - definition: Marque l'antériorité dans le temps, l'espace ou le rang.
      example: Rentre avant la nuit.
      antonyms: [après]
- lemma: après
  category: prép.
  senses:
    - definition: Marque la postériorité dans le temps, l'espace ou le rang.
      example: Nous sortirons après le dîner.
      antonyms: [avant]
    - definition: Précédé de « d' », introduit la source d'une information ou d'un avis.
      example: D'après la météo, il va neiger.
- lemma: devant
  category: prép.
  senses:
    - definition: En face de, ou en présence de.
      example: Attends-moi devant la gare.
      antonyms: [derrière]
- lemma: derrière
  category: prép.
  senses:
    - definition: Du côté opposé à la face de, ou à la suite de.
      example: Le jardin est derrière la maison.
      antonyms: [devant]
- lemma: depuis
  category: prép.
  senses:
    - definition: Indique le point de départ d'une durée ou d'un parcours.
      example: Il pleut depuis lundi.
- lemma: dès
  category: prép.
  senses:
    - definition: À partir de tel moment, sans attendre.
      example: Nous partirons dès l'aube.
- lemma: pendant
  category: prép.
  senses:
    - definition: Au cours de.
      example: Il a dormi pendant le trajet.
      synonyms: [durant]
- lemma: durant
  category: prép.
  senses:
    - definition: Tout au long de.
      example: Le col est fermé durant l'hiver.
      synonyms: [pendant]
- lemma: jusque
  category: prép.
  forms: [jusqu', jusques]
  senses:
    - definition: Marque la limite que l'on atteint.
      example: La musique s'entend jusque dans la rue.
- lemma: parmi
  category: prép.
  senses:
    - definition: Au milieu de, au nombre de.
      example: Je le compte parmi mes amis.
- lemma: selon
  category: prép.
  senses:
    - definition: Conformément à, ou en fonction de.
      example: Le prix varie selon la saison.
      synonyms: [suivant]
    - definition: De l'avis de.
      example: Selon le médecin, ce n'est pas grave.
- lemma: malgré
  category: prép.
  senses:
    - definition: En dépit de.
      example: Ils sont sortis malgré la pluie.
      synonyms: [nonobstant (sout.)]
- lemma: sauf
  category: prép.
  senses:
    - definition: À l'exception de.
      example: Nous ouvrons tous les jours sauf le lundi.
      synonyms: [excepté, hormis (sout.)]
- lemma: hormis
  category: prép.
  senses:
    - definition: À l'exception de.
      labels: [soutenu]
      example: Tous sont venus, hormis son frère.
      synonyms: [sauf, excepté]
- lemma: envers
  category: prép.
  senses:
    - definition: À l'égard de.
      example: Elle est généreuse envers ses proches.
- lemma: hors
  category: prép.
  senses:
    - definition: À l'extérieur de, sans inclure.
      example: Les prix sont indiqués hors taxes.
- lemma: outre
  category: prép.
  senses:
    - definition: En plus de.
      example: Outre le russe, elle parle le grec.
- lemma: via
  category: prép.
  senses:
    - definition: En passant par.
      example: Ce vol rejoint Québec via Montréal.
      synonyms: [par]
- lemma: voici
  category: prép.
  senses:
    - definition: Présente ce qui est proche ou ce qui va suivre.
      example: Voici votre chambre.
- lemma: voilà
  category: prép.
  senses:
    - definition: Présente quelqu'un ou quelque chose, ou résume ce qui précède.
      example: Voilà toute l'histoire.
- lemma: afin de
  category: loc. prép.
  forms: [afin]
  senses:
    - definition: Dans le but de.
      example: Elle part tôt afin d'éviter la foule.
      synonyms: [pour]
- lemma: et
  category: conj.
  senses:
    - definition: Relie deux mots ou deux propositions en marquant l'addition ou la succession.
      example: Achète du pain et du lait.
- lemma: ou
  category: conj.
  senses:
    - definition: Marque une alternative ou une équivalence.
      example: Veux-tu du thé ou du café ?
- lemma: mais
  category: conj.
  etymology: Du latin magis, « davantage ».
  senses:
    - definition: Introduit une opposition, une restriction ou une correction.
      example: Le studio est petit mais lumineux.
- lemma: donc
  category: conj.
  senses:
    - definition: Introduit une conséquence ou une conclusion.
      example: Il pleut, donc nous restons.
- lemma: or
  category: conj.
  senses:
    - definition: Introduit un fait nouveau dans un récit ou un raisonnement.
      example: Il se dit ruiné ; or il vient d'acheter un bateau.
- lemma: ni
  category: conj.
  senses:
    - definition: Relie des éléments dans une phrase négative.
      example: Il ne boit ni thé ni café.
- lemma: car
  category: conj.
  senses:
    - definition: Introduit l'explication de ce qui précède.
      example: Couvre-toi, car il gèle.
      synonyms: [parce que]
- lemma: que
  category: conj.
  forms: [qu']
  senses:
    - definition: Introduit une subordonnée qui complète un verbe.
      example: Je crois que tu as raison.
    - definition: Introduit le second terme d'une comparaison.
      example: Elle est plus grande que moi.
    - definition: Avec « ne », marque la restriction.
      example: Je n'ai que dix euros.
- lemma: si
  category: conj.
  forms: [s']
  senses:
    - definition: Introduit une condition ou une hypothèse.
      example: Si tu viens, préviens-moi.
    - definition: Introduit une interrogation indirecte.
      example: Je me demande si elle dort.
- lemma: comme
  category: conj.
  senses:
    - definition: Introduit une comparaison ou un exemple.
      example: Il nage comme un poisson.
    - definition: Introduit une cause, en tête de phrase.
      example: Comme il pleuvait, nous sommes rentrés.
      synonyms: [puisque]
    - definition: En qualité de.
      example: Elle travaille comme interprète.
- lemma: quand
  category: conj.
  senses:
    - definition: Au moment où, ou chaque fois que.
      example: Appelle-moi quand tu arrives.
      synonyms: [lorsque]
- lemma: lorsque
  category: conj.
  forms: [lorsqu']
  senses:
    - definition: Au moment où.
      example: Je sortais lorsque le téléphone a sonné.
      synonyms: [quand]
- lemma: puisque
  category: conj.
  forms: [puisqu']
  senses:
    - definition: Introduit une cause connue ou évidente.
      example: Puisque tu insistes, je reste.
- lemma: quoique
  category: conj.
  forms: [quoiqu']
  senses:
    - definition: Introduit une concession, avec le subjonctif.
      example: Il sort, quoiqu'il pleuve.
      synonyms: [bien que]
- lemma: sinon
  category: conj.
  senses:
    - definition: Dans le cas contraire.
      example: Dépêche-toi, sinon tu vas rater le train.
      synonyms: [autrement]
- lemma: soit
  category: conj.
  senses:
    - definition: Répété, marque une alternative.
      example: Viens soit lundi, soit mardi.
    - definition: Introduit une équivalence.
      example: Il a payé la moitié, soit cent euros.
      synonyms: [c'est-à-dire]
- lemma: parce que
  category: loc. conj.
  forms: [parce qu', parce]
  senses:
    - definition: Introduit la cause, en réponse à la question « pourquoi ? ».
      example: Il boite parce que son genou lui fait mal.
      synonyms: [car]
- lemma: tandis que
  category: loc. conj.
  forms: [tandis qu', tandis]
  senses:
    - definition: Marque la simultanéité ou le contraste de deux faits.
      example: Elle aime la mer, tandis que lui préfère la montagne.
- lemma: bien que
  category: loc. conj.
  forms: [bien qu']
  senses:
    - definition: Introduit une concession, avec le subjonctif.
      example: Elle travaille, bien qu'il soit tard.
      synonyms: [quoique]
- lemma: afin que
  category: loc. conj.
  forms: [afin qu']
  senses:
    - definition: Introduit le but, avec le subjonctif.
      example: Parlez fort afin que chacun entende.
- lemma: ne
  category: adv.
  forms: [n']
  senses:
    - definition: Marque la négation devant le verbe, le plus souvent avec « pas », « plus », « jamais » ou « rien ».
      example: Je ne sais pas.
    - definition: S'emploie sans valeur négative dans certaines subordonnées.
      labels: [soutenu]
      example: Je crains qu'il ne pleuve.
- lemma: oui
  category: adv.
  senses:
    - definition: Exprime une réponse affirmative ou un accord.
      example: Tu viens avec nous ? Oui.
      synonyms: [d'accord, certainement, volontiers, ouais (fam.)]
      antonyms: [non]
- lemma: non
  category: adv.
  senses:
    - definition: Exprime un refus ou un désaccord en réponse à une question.
      example: Non, je ne viendrai pas.
      antonyms: [oui]
