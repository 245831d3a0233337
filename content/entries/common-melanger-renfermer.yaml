- lemma: mélanger
  category: v.
  senses:
    - definition: Unir des choses différentes en un tout.
      example: Mélangez la farine et les œufs.
      synonyms: [mêler, amalgamer, combiner]
      antonyms: [séparer]
    - definition: Prendre l'un pour l'autre.
      example: Je mélange toujours leurs prénoms.
      synonyms: [confondre, intervertir]
      antonyms: [distinguer]
- lemma: ménager
  category: v.
  senses:
    - definition: Employer avec mesure.
      example: Ménagez vos forces.
      synonyms: [économiser, épargner, préserver]
      antonyms: [gaspiller]
    - definition: Traiter avec égards.
      example: La critique ne l'a pas ménagé.
      synonyms: [épargner]
      antonyms: [malmener]
    - definition: Préparer avec soin.
      example: Je vous ai ménagé un entretien avec elle.
      synonyms: [arranger, organiser, préparer]
- lemma: mépriser
  category: v.
  senses:
    - definition: Juger indigne d'estime.
      example: Il méprise les flatteurs.
      synonyms: [dédaigner]
      antonyms: [estimer, respecter, admirer]
    - definition: Ne faire aucun cas de.
      example: Ces sauveteurs méprisent le danger.
      synonyms: [braver, ignorer, négliger]
      antonyms: [craindre]
- lemma: misérable
  category: adj.
  etymology: Du latin miserabilis.
  senses:
    - definition: D'une extrême pauvreté.
      example: Ils vivaient dans un quartier misérable.
      synonyms: [pauvre, miséreux, sordide]
      antonyms: [riche]
    - definition: Sans valeur ni importance.
      example: Ils se battent pour une somme misérable.
      synonyms: [dérisoire, insignifiant, minable (fam.)]
      antonyms: [considérable]
- lemma: modeste
  category: adj.
  etymology: Du latin modestus, « mesuré ».
  senses:
    - definition: Qui ne fait pas étalage de ses mérites.
      example: Malgré son succès, elle est restée modeste.
      synonyms: [humble, simple, discret]
      antonyms: [vaniteux, orgueilleux]
    - definition: Peu important ou sans luxe.
      example: Ils vivent d'un revenu modeste.
      synonyms: [modique, faible, limité]
      antonyms: [considérable]
- lemma: mortel
  category: adj.
  etymology: Du latin mortalis.
  senses:
    - definition: Qui ôte la vie.
      example: Il a reçu un coup mortel.
      synonyms: [fatal]
    - definition: Dont la vie doit finir.
      example: Tous les hommes sont mortels.
      antonyms: [immortel]
    - definition: Extrêmement ennuyeux.
      example: Cette soirée était mortelle.
      labels: [familier]
      synonyms: [assommant (fam.), sinistre, soporifique]
      antonyms: [passionnant]
- lemma: mou
  category: adj.
  etymology: Du latin mollis.
  senses:
    - definition: Qui cède facilement à la pression.
      example: Ce matelas est trop mou.
      synonyms: [souple, moelleux]
      antonyms: [dur, ferme]
    - definition: Qui manque d'énergie.
      example: Je le trouve un peu mou ce matin.
      synonyms: [apathique, indolent, amorphe, nonchalant]
      antonyms: [énergique]
- lemma: multiplier
  category: v.
  etymology: Du latin multiplicare.
  senses:
    - definition: Augmenter beaucoup le nombre de.
      example: Il multiplie les démarches.
      synonyms: [accumuler, enchaîner, répéter]
      antonyms: [réduire]
    - definition: Faire le produit d'un nombre par un autre.
      example: Multipliez sept par huit.
      antonyms: [diviser]
    - definition: Devenir de plus en plus nombreux.
      example: Les incidents se multiplient.
      labels: [pronominal]
      synonyms: [s'accumuler, proliférer, augmenter]
      antonyms: [se raréfier]
- lemma: naïf
  category: adj.
  etymology: Du latin nativus, « naturel ».
  senses:
    - definition: Qui croit trop facilement ce qu'on lui dit.
      example: Tu es bien naïf de le croire.
      synonyms: [crédule, candide, ingénu, niais (péj.)]
      antonyms: [méfiant]
    - definition: D'une simplicité sans artifice.
      example: Ce conte a un charme naïf.
      synonyms: [simple, naturel, ingénu]
      antonyms: [affecté]
- lemma: nécessiter
  category: v.
  senses:
    - definition: Rendre indispensable.
      example: Ce travail nécessite de la patience.
      synonyms: [exiger, demander, réclamer, requérir (sout.)]
- lemma: négliger
  category: v.
  etymology: Du latin negligere.
  senses:
    - definition: Ne pas accorder assez de soin à.
      example: Il néglige ses amis.
      synonyms: [délaisser, oublier, abandonner]
      antonyms: [choyer]
    - definition: Ne pas tenir compte de.
      example: Ne négligez aucune piste.
      synonyms: [ignorer, écarter, omettre, dédaigner]
- lemma: net
  category: adj.
  etymology: Du latin nitidus, « brillant ».
  senses:
    - definition: Que l'on perçoit ou comprend sans hésitation.
      example: J'en garde un souvenir très net.
      synonyms: [clair, précis, distinct]
      antonyms: [flou]
    - definition: Sans tache ni désordre.
      example: Sa cuisine est toujours nette.
      synonyms: [propre, impeccable]
      antonyms: [sale]
    - definition: Dont on a déduit les frais ou l'emballage.
      example: Quel est votre salaire net ?
      antonyms: [brut]
- lemma: nier
  category: v.
  etymology: Du latin negare.
  senses:
    - definition: Déclarer qu'une chose est fausse ou n'existe pas.
      example: L'accusé nie les faits.
      synonyms: [contester, démentir]
      antonyms: [avouer, reconnaître, affirmer]
- lemma: noyer
  category: v.
  etymology: Du latin necare, « tuer ».
  senses:
    - definition: Mourir asphyxié dans l'eau.
      example: Il a failli se noyer dans le lac.
      labels: [pronominal]
    - definition: Recouvrir d'eau.
      example: La crue a noyé les prés.
      synonyms: [inonder, submerger, engloutir]
    - definition: Faire disparaître dans une masse confuse.
      example: Il noie l'essentiel dans les détails.
      labels: [figuré]
      synonyms: [diluer, perdre, délayer]
- lemma: obscur
  category: adj.
  etymology: Du latin obscurus.
  senses:
    - definition: Privé de lumière.
      example: Il s'engagea dans un couloir obscur.
      synonyms: [sombre, noir, ténébreux]
      antonyms: [clair]
    - definition: Difficile à comprendre.
      example: Ce passage reste obscur.
      synonyms: [confus, hermétique, nébuleux, abscons (sout.)]
      antonyms: [limpide]
    - definition: Sans renom.
      example: C'est l'œuvre d'un poète obscur.
      synonyms: [inconnu, ignoré, méconnu]
      antonyms: [célèbre]
- lemma: odieux
  category: adj.
  etymology: Du latin odiosus.
  senses:
    - definition: Qui inspire le dégoût et l'indignation.
      example: C'est un crime odieux.
      synonyms: [ignoble, abject, abominable, révoltant]
      antonyms: [admirable]
    - definition: Très désagréable.
      example: Il a été odieux toute la soirée.
      synonyms: [insupportable, détestable, exécrable]
      antonyms: [charmant]
- lemma: opérer
  category: v.
  etymology: Du latin operari, « travailler ».
  senses:
    - definition: Soumettre à une intervention chirurgicale.
      example: On doit l'opérer du genou.
    - definition: Mener à bien une action.
      example: L'entreprise a opéré un changement radical.
      synonyms: [effectuer, réaliser, accomplir]
    - definition: Produire son effet.
      example: Le remède commence à opérer.
      synonyms: [agir, fonctionner, marcher (fam.)]
- lemma: paisible
  category: adj.
  senses:
    - definition: Que rien ne trouble ni n'agite.
      example: Ils mènent une vie paisible.
      synonyms: [tranquille, calme, serein]
      antonyms: [agité, mouvementé]
- lemma: pénible
  category: adj.
  senses:
    - definition: Qui demande un effort fatigant.
      example: Il fait un métier pénible.
      synonyms: [dur, éprouvant, harassant]
      antonyms: [facile]
    - definition: Qui cause du chagrin ou de la gêne.
      example: Ce fut une scène pénible.
      synonyms: [douloureux, triste, affligeant]
      antonyms: [agréable]
    - definition: Difficile à supporter, en parlant d'une personne.
      example: Que tu es pénible !
      labels: [familier]
      synonyms: [agaçant, insupportable, casse-pieds (fam.)]
- lemma: percer
  category: v.
  senses:
    - definition: Faire un trou à travers.
      example: Il a percé la planche.
      synonyms: [trouer, perforer]
      antonyms: [boucher]
    - definition: Parvenir à comprendre ce qui est caché.
      example: Nul n'a percé ce mystère.
      labels: [figuré]
      synonyms: [élucider, pénétrer, éclaircir]
    - definition: Accéder à la notoriété.
      example: Cette actrice a mis dix ans à percer.
      synonyms: [réussir, s'imposer, émerger]
- lemma: percevoir
  category: v.
  etymology: Du latin percipere.
  senses:
    - definition: Saisir par les sens ou par l'esprit.
      example: Je perçois une hésitation dans sa voix.
      synonyms: [discerner, sentir, déceler, distinguer]
    - definition: Recevoir une somme due.
      example: Elle perçoit un loyer chaque mois.
      synonyms: [toucher, encaisser, recevoir]
      antonyms: [verser]
- lemma: périr
  category: v.
  etymology: Du latin perire.
  senses:
    - definition: Mourir, souvent de mort violente.
      example: Trois marins ont péri dans le naufrage.
      labels: [soutenu]
      synonyms: [mourir, succomber, disparaître]
      antonyms: [survivre]
- lemma: perpétuel
  category: adj.
  etymology: Du latin perpetualis.
  senses:
    - definition: Qui ne cesse jamais ou revient sans arrêt.
      example: Il vit dans une inquiétude perpétuelle.
      synonyms: [continuel, constant, permanent, incessant]
      antonyms: [passager]
- lemma: persister
  category: v.
  etymology: Du latin persistere.
  senses:
    - definition: Demeurer ferme dans une attitude.
      example: Il persiste dans son refus.
      synonyms: [s'obstiner, s'entêter, persévérer]
      antonyms: [renoncer]
    - definition: Durer malgré tout.
      example: La fièvre persiste.
      synonyms: [durer, continuer, subsister]
      antonyms: [cesser]
- lemma: persuader
  category: v.
  etymology: Du latin persuadere.
  senses:
    - definition: Amener quelqu'un à croire ou à vouloir quelque chose.
      example: Je l'ai persuadé de rester.
      synonyms: [convaincre]
      antonyms: [dissuader]
- lemma: plier
  category: v.
  etymology: Du latin plicare.
  senses:
    - definition: Rabattre une matière souple sur elle-même.
      example: Pliez la feuille en deux.
      synonyms: [replier]
      antonyms: [déplier]
    - definition: Se courber sous une force.
      example: Les branches plient sous la neige.
      synonyms: [ployer (litt.), fléchir, se courber]
    - definition: Accepter d'obéir.
      example: Il faut se plier au règlement.
      labels: [pronominal]
      synonyms: [se soumettre, se conformer, obéir]
      antonyms: [résister]
- lemma: poli
  category: adj.
  senses:
    - definition: Qui respecte les règles du savoir-vivre.
      example: Il est toujours poli avec ses voisins.
      synonyms: [courtois, correct, civil (sout.), respectueux]
      antonyms: [impoli, grossier]
    - definition: Rendu lisse et brillant.
      example: Le sol est en marbre poli.
      synonyms: [lisse, luisant]
      antonyms: [rugueux]
- lemma: préoccuper
  category: v.
  etymology: Du latin praeoccupare, « s'emparer d'avance de ».
  senses:
    - definition: Donner du souci à.
      example: Sa santé me préoccupe.
      synonyms: [inquiéter, tracasser, tourmenter]
      antonyms: [rassurer]
    - definition: Accorder son attention à.
      example: Il ne se préoccupe pas de l'avenir.
      labels: [pronominal]
      synonyms: [se soucier, s'inquiéter]
      antonyms: [se désintéresser]
- lemma: préserver
  category: v.
  etymology: Du latin praeservare.
  senses:
    - definition: Mettre à l'abri d'un mal ou de la destruction.
      example: Il faut préserver les forêts.
      synonyms: [protéger, sauvegarder, conserver, défendre]
      antonyms: [détruire]
- lemma: probable
  category: adj.
  etymology: Du latin probabilis.
  senses:
    - definition: Qui a de bonnes chances d'être vrai ou d'arriver.
      example: C'est l'hypothèse la plus probable.
      synonyms: [vraisemblable, plausible, crédible]
      antonyms: [improbable]
- lemma: procéder
  category: v.
  etymology: Du latin procedere, « avancer ».
  senses:
    - definition: Agir selon une méthode.
      example: Comment faut-il procéder ?
      synonyms: [agir, opérer, faire]
    - definition: Exécuter une tâche dans les formes.
      example: Nous allons procéder au vote.
    - definition: Tirer son origine de.
      example: Cette erreur procède d'un malentendu.
      labels: [soutenu]
      synonyms: [découler, provenir, résulter]
- lemma: procurer
  category: v.
  etymology: Du latin procurare, « prendre soin de ».
  senses:
    - definition: Faire obtenir.
      example: Son oncle lui a procuré un emploi.
      synonyms: [fournir, trouver, assurer]
    - definition: Être la cause d'un état ou d'un sentiment.
      example: La lecture me procure un grand plaisir.
      synonyms: [apporter, donner, offrir]
    - definition: Faire en sorte d'avoir.
      example: Où peut-on se procurer ce livre ?
      labels: [pronominal]
      synonyms: [obtenir, acquérir, trouver, dénicher]
- lemma: projeter
  category: v.
  senses:
    - definition: Avoir l'intention de faire.
      example: Nous projetons un voyage en Grèce.
      synonyms: [envisager, prévoir, préparer, planifier]
    - definition: Lancer avec force.
      example: Le volcan projette des cendres.
      synonyms: [lancer, cracher, éjecter]
    - definition: Faire apparaître sur un écran.
      example: On projette ce film ce soir.
      synonyms: [passer, diffuser, présenter]
- lemma: protester
  category: v.
  etymology: Du latin protestari, « déclarer hautement ».
  senses:
    - definition: Exprimer avec force son opposition.
      example: Les riverains protestent contre le bruit.
      synonyms: [s'élever, s'insurger, râler (fam.)]
      antonyms: [acquiescer]
- lemma: punir
  category: v.
  etymology: Du latin punire.
  senses:
    - definition: Infliger une peine pour une faute.
      example: Le tribunal a puni les coupables.
      synonyms: [sanctionner, condamner, châtier (sout.)]
      antonyms: [récompenser]
- lemma: qualifier
  category: v.
  senses:
    - definition: Désigner par un terme qui décrit ou qui juge.
      example: Comment qualifier une telle attitude ?
      synonyms: [nommer, appeler, définir, caractériser]
    - definition: Gagner le droit de disputer l'épreuve suivante.
      example: L'équipe s'est qualifiée pour la finale.
      labels: [pronominal]
- lemma: raisonnable
  category: adj.
  senses:
    - definition: Qui fait preuve de bon sens.
      example: Sois raisonnable et va te coucher.
      synonyms: [sage, sensé, réfléchi]
      antonyms: [déraisonnable]
    - definition: Qui n'a rien d'excessif.
      example: Les prix sont raisonnables.
      synonyms: [modéré, acceptable, correct, abordable]
      antonyms: [exorbitant]
- lemma: recueillir
  category: v.
  etymology: Du latin recolligere, « rassembler ».
  senses:
    - definition: Réunir des éléments dispersés.
      example: Nous avons recueilli cent témoignages.
      synonyms: [rassembler, collecter, récolter, réunir]
    - definition: Prendre chez soi un être sans abri.
      example: Ils ont recueilli un chat errant.
      synonyms: [adopter, héberger, accueillir]
      antonyms: [abandonner]
    - definition: S'absorber dans la méditation ou la prière.
      example: Elle se recueille sur la tombe de sa mère.
      labels: [pronominal]
      synonyms: [méditer, prier]
- lemma: rédiger
  category: v.
  etymology: Du latin redigere, « ramener ».
  senses:
    - definition: Mettre par écrit dans la forme voulue.
      example: Elle rédige son rapport.
      synonyms: [écrire, composer, établir]
- lemma: redoutable
  category: adj.
  senses:
    - definition: Que l'on a de bonnes raisons de craindre.
      example: Elle affronte une adversaire redoutable.
      synonyms: [dangereux, terrible, effrayant]
      antonyms: [inoffensif]
- lemma: redouter
  category: v.
  senses:
    - definition: Craindre vivement.
      example: Il redoute la réaction de son père.
      synonyms: [craindre, appréhender]
      antonyms: [souhaiter, espérer]
- lemma: redresser
  category: v.
  senses:
    - definition: Remettre à la verticale ou en ligne.
      example: Il faut redresser ce poteau.
      synonyms: [relever]
      antonyms: [pencher, tordre]
    - definition: Remettre en bon état de marche.
      example: Elle a redressé les comptes de l'entreprise.
      labels: [figuré]
      synonyms: [rétablir, assainir, restaurer]
- lemma: réfugier
  category: v.
  senses:
    - definition: Se retirer en un lieu pour y être en sûreté.
      example: Nous nous sommes réfugiés dans une grange.
      labels: [pronominal]
      synonyms: [s'abriter, se cacher, se retirer]
- lemma: régner
  category: v.
  etymology: Du latin regnare.
  senses:
    - definition: Exercer le pouvoir souverain.
      example: Ce roi a régné quarante ans.
      synonyms: [gouverner]
    - definition: Être établi quelque part, y dominer.
      example: Le calme règne dans la maison.
      synonyms: [dominer]
- lemma: relier
  category: v.
  senses:
    - definition: Faire communiquer ou mettre en rapport.
      example: Un pont relie les deux rives.
      synonyms: [joindre, unir, raccorder, réunir]
      antonyms: [séparer]
    - definition: Assembler les feuillets d'un livre sous une couverture.
      example: Elle a fait relier sa thèse.
- lemma: remarquable
  category: adj.
  senses:
    - definition: Qui attire l'attention par ses qualités.
      example: Vous avez fait un travail remarquable.
      synonyms: [excellent, exceptionnel, admirable, brillant]
      antonyms: [médiocre, quelconque]
- lemma: renfermer
  category: v.
  senses:
    - definition: Avoir en soi.
      example: Ce coffre renferme des papiers précieux.
      synonyms: [contenir, receler (sout.), abriter]
    - definition: Cesser de se confier.
      example: Depuis son échec, il se renferme.
      labels: [pronominal]
      synonyms: [se replier, s'isoler]
      antonyms: [s'ouvrir]
